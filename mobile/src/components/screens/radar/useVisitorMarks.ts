import { childName, isFollowed, type Visitor } from '@space-visitors/domain';
import { useTranslation } from 'react-i18next';
import { moonsAwayText } from '@/i18n/phrases';
import { useProgress } from '@/store';
import { useLanguage } from '@/store/language';
import { useBringsStory } from './components/StoryBringers';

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
  const isStarred = useProgress((progress) => isFollowed(progress, visitor.id));
  const hasStory = useBringsStory(visitor.animal);
  const words = [
    childName(visitor, language),
    moonsAwayText(t, visitor.lunarDist),
    isStarred && t('radar.followed'),
    hasStory && t('radar.hasStory'),
  ];
  return { isStarred, hasStory, label: words.filter(Boolean).join(', ') };
}
