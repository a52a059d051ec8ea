import {
  ANIMALS,
  BookmarksSchema,
  chapterKey,
  chaptersOf,
  DownloadsSchema,
  isBundled,
  type Catalogue,
  type ChapterPackage,
  type ChapterRef,
  type Downloads,
} from '@space-visitors/domain';
import { create } from 'zustand';
import { readBundledBooks } from '@/services/bundledBooks';
import type { BundledBooks } from '@/services/bundledBooksTypes';
import { chapterFileSize, listChapterFiles } from '@/services/chapterFiles';
import { chapterFileName, downloadChapter, readDownloadedChapter, type DownloadOptions } from '@/services/chapters';
import { createSavedPart } from './save/savedPart';

export const downloadsPart = createSavedPart('downloads', DownloadsSchema, {});
export const useDownloads = downloadsPart.useValue;

export const bookmarksPart = createSavedPart('bookmarks', BookmarksSchema, {});

/** Titles and covers. Empty for the first moments after launch. */
export const useCatalogue = create<Catalogue>(() => ({}));

let bundledBooks: Promise<BundledBooks> | undefined;

/** Reads them once. A failed try is forgotten, so that the next call tries again. */
export function loadBundledBooks(): Promise<BundledBooks> {
  if (!bundledBooks) {
    bundledBooks = readBundledBooks();
    bundledBooks.then(
      ({ catalogue }) => useCatalogue.setState(catalogue, true),
      () => (bundledBooks = undefined),
    );
  }
  return bundledBooks;
}

/** From the bundle, else from the device, else from the backend. */
export async function openChapter(ref: ChapterRef, options: DownloadOptions): Promise<ChapterPackage> {
  if (isBundled(ref)) return (await loadBundledBooks()).firstChapters[ref.animal];
  const downloaded = await readDownloadedChapter(ref);
  if (downloaded) return downloaded;

  if (options.signal.aborted) throw new Error('The Reader was closed');
  options.onProgress(0);
  const { chapter, bytes } = await downloadChapter(ref, options);
  const localPath = chapterFileName(ref);
  void downloadsPart.update((downloads) => ({ ...downloads, [chapterKey(ref)]: { localPath, bytes } }));
  return chapter;
}

/** The files are the truth: the app can be closed between writing one and recording it. */
export async function reconcileDownloads(): Promise<void> {
  const recorded = useDownloads.getState();
  const names = await listChapterFiles();
  const changes = new Map<string, Downloads[string] | undefined>();
  for (const ref of ANIMALS.flatMap(chaptersOf)) {
    const localPath = chapterFileName(ref);
    const isThere = names.includes(localPath);
    if (isThere === chapterKey(ref) in recorded) continue;
    changes.set(chapterKey(ref), isThere ? { localPath, bytes: await chapterFileSize(localPath) } : undefined);
  }
  if (changes.size === 0) return;
  // Only the differences are applied, because a download can finish meanwhile.
  await downloadsPart.update((known) => {
    const downloads = { ...known };
    for (const [key, file] of changes) {
      if (file) downloads[key] = file;
      else delete downloads[key];
    }
    return downloads;
  });
}

export function bookmarkOf(ref: ChapterRef): number {
  return bookmarksPart.useValue.getState()[chapterKey(ref)] ?? 0;
}

export function setBookmark(ref: ChapterRef, page: number): void {
  if (page !== bookmarkOf(ref)) void bookmarksPart.update((bookmarks) => ({ ...bookmarks, [chapterKey(ref)]: page }));
}
