import { afterChapter, type AfterChapter, type ChapterRef } from '@space-visitors/domain';
import { useTranslation } from 'react-i18next';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { useProgress } from '@/store';

export interface Ending {
  after: AfterChapter;
  title: string;
  message?: string;
  /** All of it, for reading aloud. */
  spoken: string;
}

export function useEnding(chapter: ChapterRef): Ending {
  const { t } = useTranslation();
  const after = afterChapter(useProgress(), chapter);
  const whereabouts = useWhereabouts(chapter.animal);
  const title = t(after.kind === 'book-finished' ? 'reader.bookFinished' : 'reader.theEnd');
  const message = {
    'read-on': undefined,
    'find-hero': t(`library.lookFor.${chapter.animal}`),
    'book-finished': t('reader.sticker'),
  }[after.kind];
  const spoken = [title, message, after.kind === 'find-hero' && whereabouts].filter(Boolean).join('\n');
  return { after, title, message, spoken };
}
