import {
  ANIMALS,
  chapterKey,
  chaptersOf,
  isBundled,
  type Catalogue,
  type ChapterPackage,
  type ChapterRef,
  type Downloads,
} from '@space-visitors/domain';
import { create } from 'zustand';
import type { BundledBooks } from '@/services/bundledBooksTypes';
import type { DownloadOptions } from '@/services/chapters';
import type { Device } from '../device';
import type { SavedRecord, Store } from '../save/record';

export interface BooksStore {
  /** Titles and covers. Empty for the first moments after launch. */
  useCatalogue: Store<Catalogue>;
  useDownloads: Store<Downloads>;
  /** Reads them once. A failed try is forgotten, so that the next call tries again. */
  loadBundledBooks: () => Promise<BundledBooks>;
  /** From the bundle, else from the device, else from the backend. */
  openChapter: (ref: ChapterRef, options: DownloadOptions) => Promise<ChapterPackage>;
  /** The files are the truth: the app can be closed between writing one and recording it. */
  reconcileDownloads: () => Promise<void>;
}

export function createBooks(savedDownloads: SavedRecord<Downloads>, { books }: Device): BooksStore {
  const useCatalogue = create<Catalogue>(() => ({}));

  let bundledBooks: Promise<BundledBooks> | undefined;

  function loadBundledBooks(): Promise<BundledBooks> {
    if (!bundledBooks) {
      bundledBooks = books.readBundledBooks();
      bundledBooks.then(
        ({ catalogue }) => useCatalogue.setState(catalogue, true),
        () => (bundledBooks = undefined),
      );
    }
    return bundledBooks;
  }

  async function openChapter(ref: ChapterRef, options: DownloadOptions): Promise<ChapterPackage> {
    if (isBundled(ref)) return (await loadBundledBooks()).firstChapters[ref.animal];
    const downloaded = await books.readDownloadedChapter(ref);
    if (downloaded) return downloaded;

    if (options.signal.aborted) throw new Error('The Reader was closed');
    options.onProgress(0);
    const { chapter, bytes } = await books.downloadChapter(ref, options);
    const localPath = books.chapterFileName(ref);
    void savedDownloads.update((downloads) => ({ ...downloads, [chapterKey(ref)]: { localPath, bytes } }));
    return chapter;
  }

  async function reconcileDownloads(): Promise<void> {
    const recorded = savedDownloads.get();
    const names = await books.listChapterFiles();
    const changes = new Map<string, Downloads[string] | undefined>();
    for (const ref of ANIMALS.flatMap(chaptersOf)) {
      const localPath = books.chapterFileName(ref);
      const isThere = names.includes(localPath);
      if (isThere === chapterKey(ref) in recorded) continue;
      changes.set(chapterKey(ref), isThere ? { localPath, bytes: await books.chapterFileSize(localPath) } : undefined);
    }
    if (changes.size === 0) return;
    // Only the differences are applied, because a download can finish meanwhile.
    await savedDownloads.update((known) => {
      const downloads = { ...known };
      for (const [key, file] of changes) {
        if (file) downloads[key] = file;
        else delete downloads[key];
      }
      return downloads;
    });
  }

  return { useCatalogue, useDownloads: savedDownloads.useValue, loadBundledBooks, openChapter, reconcileDownloads };
}
