import { isBundled, type Catalogue, type ChapterRef, type Downloads } from '@space-visitors/domain';
import { create } from 'zustand';
import { PATIENCE_MS } from '@/services/backend';
import type { BundledBooks } from '@/services/bundledBooksTypes';
import type { DownloadOptions } from '@/services/chapters';
import type { Device } from '../device';
import type { SavedRecord, Store } from '../save/record';
import { createDownloads, type OpenedChapter } from './downloads';
import { createPacking, type PackingStore } from './packing';

export interface BooksStore extends PackingStore {
  /** Titles and covers. Empty for the first moments after launch. */
  useCatalogue: Store<Catalogue>;
  useDownloads: Store<Downloads>;
  /** Reads them once. A failed try is forgotten, so that the next call tries again. */
  loadBundledBooks: () => Promise<BundledBooks>;
  /** From the bundle, else from the device, else from the backend. A newer revision is kept for the next opening. */
  openChapter: (ref: ChapterRef, options: Required<DownloadOptions>) => Promise<OpenedChapter>;
  /** Brings the record into line with the files. */
  reconcileDownloads: () => Promise<void>;
  /** Quietly fetches the kept chapters that this release of the app has changed. */
  reviseDownloads: () => Promise<void>;
}

export function createBooks(savedDownloads: SavedRecord<Downloads>, device: Device): BooksStore {
  const { books, clock } = device;
  const useCatalogue = create<Catalogue>(() => ({}));
  const downloads = createDownloads(savedDownloads, useCatalogue, device);
  let bundled: BundledBooks | undefined;
  let reading: Promise<BundledBooks> | undefined;

  async function loadBundledBooks(): Promise<BundledBooks> {
    if (bundled) return bundled;
    bundled = await (reading ??= books.readBundledBooks().finally(() => (reading = undefined)));
    useCatalogue.setState(bundled.catalogue, true);
    return bundled;
  }

  /** A browser fetches them, and may stall. That read is left to finish if it can, and the next try starts another. */
  function waitForBundledBooks(): Promise<BundledBooks> {
    return new Promise((resolve, reject) => {
      const cancel = clock.after(PATIENCE_MS, () => {
        reading = undefined;
        reject(new Error('The first chapters have not arrived'));
      });
      loadBundledBooks().then(resolve, reject).finally(cancel);
    });
  }

  return {
    ...createPacking(downloads, device),
    useCatalogue,
    useDownloads: savedDownloads.useValue,
    loadBundledBooks,
    reconcileDownloads: downloads.reconcile,
    async reviseDownloads() {
      await loadBundledBooks();
      await downloads.reviseOutdated();
    },
    async openChapter(ref, options) {
      if (isBundled(ref)) return { chapter: (await waitForBundledBooks()).firstChapters[ref.animal], isKept: true };
      const chapter = await books.readDownloadedChapter(ref);
      if (chapter) {
        void downloads.revise(ref);
        return { chapter, isKept: true };
      }
      if (options.signal.aborted) throw new Error('The Reader was closed');
      options.onProgress(0);
      return downloads.download(ref, options);
    },
  };
}
