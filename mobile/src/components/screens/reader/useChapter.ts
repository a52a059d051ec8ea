import { isBundled, type ChapterPackage, type ChapterRef } from '@space-visitors/domain';
import { useEffect, useState } from 'react';
import { watchReconnection } from '@/services/reconnection';
import { stores, useCatalogue } from '@/store';
import { useLanguage } from '@/store/language';

/** A chapter on the device opens sooner than this, with no card flashing by first. */
const BLINK_MS = 500;

export type ChapterLoad =
  | { status: 'opening' }
  | { status: 'downloading'; fraction: number }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; chapter: ChapterPackage; isKept: boolean; wasDownloaded: boolean };

/** Leaving the Reader cancels a download. One that failed is tried again on reconnecting. */
export function useChapter({ animal, index }: ChapterRef): ChapterLoad {
  const [load, setLoad] = useState<ChapterLoad>({ status: 'opening' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const leaving = new AbortController();
    const show = (next: ChapterLoad): void => (leaving.signal.aborted ? undefined : setLoad(next));
    let wasDownloaded = false;
    const onProgress = (fraction: number): void => {
      clearTimeout(blink);
      wasDownloaded = true;
      show({ status: 'downloading', fraction });
    };
    const blink = setTimeout(() => onProgress(0), BLINK_MS);
    stores
      .openChapter({ animal, index }, { language: useLanguage.getState(), signal: leaving.signal, onProgress })
      .finally(() => clearTimeout(blink))
      .then(
        (opened) => show({ status: 'ready', ...opened, wasDownloaded }),
        () => show({ status: 'failed', retry: () => setAttempt(attempt + 1) }),
      );
    return () => leaving.abort();
  }, [animal, index, attempt]);

  const retry = load.status === 'failed' ? load.retry : undefined;
  useEffect(() => {
    if (!retry) return;
    const stoppers = [
      watchReconnection(retry),
      // The first chapters come with the catalogue, which may only have been slow.
      useCatalogue.subscribe(() => isBundled({ animal, index }) && retry()),
    ];
    return () => stoppers.forEach((stop) => stop());
  }, [retry, animal, index]);

  return load;
}
