import type { ChapterPackage, ChapterRef } from '@space-visitors/domain';
import { useEffect, useState } from 'react';
import { stores } from '@/store';
import { useLanguage } from '@/store/language';

export type ChapterLoad =
  | { status: 'opening' }
  | { status: 'downloading'; fraction: number }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; chapter: ChapterPackage; wasDownloaded: boolean };

/** Leaving the Reader cancels a download. */
export function useChapter({ animal, index }: ChapterRef): ChapterLoad {
  const [load, setLoad] = useState<ChapterLoad>({ status: 'opening' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const leaving = new AbortController();
    const show = (next: ChapterLoad): void => (leaving.signal.aborted ? undefined : setLoad(next));
    let wasDownloaded = false;
    const onProgress = (fraction: number): void => {
      wasDownloaded = true;
      show({ status: 'downloading', fraction });
    };
    stores
      .openChapter({ animal, index }, { language: useLanguage.getState(), signal: leaving.signal, onProgress })
      .then(
        (chapter) => show({ status: 'ready', chapter, wasDownloaded }),
        () => show({ status: 'failed', retry: () => setAttempt(attempt + 1) }),
      );
    return () => leaving.abort();
  }, [animal, index, attempt]);

  return load;
}
