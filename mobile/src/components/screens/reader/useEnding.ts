import { afterChapter, opensFinale, type AfterChapter, type ChapterRef, type Offer } from '@space-visitors/domain';
import { useLockedChapter } from '@/hooks/useLockedChapter';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { useProgress } from '@/store';
import { useTranslate } from '@/store/language';

export interface Ending {
  kind: AfterChapter['kind'];
  title: string;
  message?: string;
  offer: Offer;
  /** All of it, for reading aloud. */
  spoken: string;
}

export function useEnding(chapter: ChapterRef): Ending {
  const t = useTranslate();
  const progress = useProgress();
  const after = afterChapter(progress, chapter);
  const locked = useLockedChapter(chapter.animal);
  const whereabouts = useWhereabouts(chapter.animal);
  const { kind } = after;
  const title = t(kind === 'book-finished' ? 'reader.bookFinished' : 'reader.theEnd');
  const { message, offer }: Pick<Ending, 'message' | 'offer'> =
    after.kind === 'read-on'
      ? { offer: { kind: 'read', chapter: after.chapter } }
      : after.kind === 'book-finished'
        ? { message: t('reader.sticker'), offer: { kind: opensFinale(progress, chapter) ? 'finale' : 'library' } }
        : locked;
  const lines = [
    title,
    message,
    kind === 'find-hero' && whereabouts,
    offer.kind === 'read' && t('reader.tapGreen'),
    offer.kind === 'finale' && t('finale.tapGreen'),
  ];
  return { kind, title, message, offer, spoken: lines.filter(Boolean).join('\n') };
}
