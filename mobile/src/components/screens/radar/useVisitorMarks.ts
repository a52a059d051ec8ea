import { caughtOn, childName, isFollowed, type Visitor } from '@space-visitors/domain';
import { moonsAwayText, moonsText } from '@/i18n/phrases';
import { useProgress, useToday } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { useBringsStory } from './components/StoryBringers';

export interface VisitorMarks {
  isStarred: boolean;
  /** Catching it now would unlock a chapter. */
  hasStory: boolean;
  /** It has been caught today. Until then it dozes. */
  isAwake: boolean;
  /** All of it in words, for a screen reader. */
  label: string;
}

export function useVisitorMarks(visitor: Visitor, canBeCaught: boolean): VisitorMarks {
  const t = useTranslate();
  const language = useLanguage();
  const today = useToday();
  const isStarred = useProgress((progress) => isFollowed(progress, visitor.id));
  const isAwake = useProgress((progress) => canBeCaught && caughtOn(progress, today).includes(visitor.id));
  const hasStory = useBringsStory(visitor.animal) && canBeCaught;
  const [shown, away] = [moonsText(t, visitor.lunarDist), moonsAwayText(t, visitor.lunarDist)];
  const words = [
    childName(visitor, language),
    // Voice control finds a button by the words on it, and some languages word the longer phrase differently.
    away.includes(shown) ? away : shown,
    canBeCaught && t(isAwake ? 'radar.awake' : 'radar.asleep'),
    isStarred && t('radar.followed'),
    hasStory && t('radar.hasStory'),
  ];
  return { isStarred, hasStory, isAwake, label: words.filter(Boolean).join(', ') };
}
