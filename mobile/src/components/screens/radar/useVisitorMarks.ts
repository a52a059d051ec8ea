import { catchOutcome, childName, isFollowed, type Visitor } from '@space-visitors/domain';
import { useTranslation } from 'react-i18next';
import { moonsAwayText } from '@/i18n/phrases';
import { usePlus } from '@/store/entitlement';
import { useLanguage } from '@/store/language';
import { useProgress } from '@/store/progress';
import { useToday } from '@/store/today';

export interface VisitorMarks {
  isStarred: boolean;
  /** Catching it now would unlock a chapter. */
  hasStory: boolean;
  /** All of it in words, for a screen reader. */
  label: string;
}

export function useVisitorMarks(visitor: Visitor): VisitorMarks {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const plus = usePlus();
  const isStarred = useProgress((progress) => isFollowed(progress, visitor.id));
  const hasStory = useProgress((progress) => catchOutcome(progress, visitor.animal, today, plus).kind === 'unlocked');
  const words = [
    childName(visitor, language),
    moonsAwayText(t, visitor.lunarDist),
    isStarred && t('radar.followed'),
    hasStory && t('radar.hasStory'),
  ];
  return { isStarred, hasStory, label: words.filter(Boolean).join(', ') };
}
