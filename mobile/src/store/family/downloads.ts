import {
  chapterKey,
  HOUR_MS,
  LATER_CHAPTERS,
  type Catalogue,
  type ChapterPackage,
  type ChapterRef,
  type Downloads,
} from '@space-visitors/domain';
import type { DownloadOptions } from '@/services/chapters';
import { createQueue } from '@/services/queue';
import type { Device } from '../device';
import type { SavedRecord, Store } from '../save/record';

/** As long as a shared cache may keep the backend's answer. */
const CURRENT_FOR_MS = HOUR_MS;

export interface OpenedChapter {
  chapter: ChapterPackage;
  /** False if it arrived whole but the device had no room for it. */
  isKept: boolean;
}

/** The chapter files on the device. */
export interface ChapterDownloads {
  download: (ref: ChapterRef, options: DownloadOptions) => Promise<OpenedChapter>;
  /** Replaces a kept chapter's file if the backend has another revision. Gives false if that is still to do. */
  revise: (ref: ChapterRef) => Promise<boolean>;
  /** Revises the chapters that were kept before this release of the app changed them. */
  reviseOutdated: () => Promise<void>;
  /** The files are the truth: the app can be closed between writing one and recording it. */
  reconcile: () => Promise<void>;
}

export function createDownloads(
  saved: SavedRecord<Downloads>,
  useCatalogue: Store<Catalogue>,
  { books, clock }: Device,
): ChapterDownloads {
  const writeInTurn = createQueue();
  const reviseInTurn = createQueue();
  const fetchedAt = new Map<string, number>();
  const listedRevision = (ref: ChapterRef): string | undefined => useCatalogue.getState()[chapterKey(ref)]?.revision;

  function record(ref: ChapterRef, bytes: number): void {
    const file = { localPath: books.chapterFileName(ref), bytes, checkedFor: listedRevision(ref) };
    fetchedAt.set(chapterKey(ref), clock.uptime());
    void saved.update((downloads) => ({ ...downloads, [chapterKey(ref)]: file }));
  }

  async function keep(ref: ChapterRef, text: string): Promise<boolean> {
    try {
      record(ref, await writeInTurn(() => books.writeChapterFile(books.chapterFileName(ref), text)));
      return true;
    } catch {
      return false;
    }
  }

  async function reviseNow(ref: ChapterRef): Promise<boolean> {
    if (clock.uptime() - (fetchedAt.get(chapterKey(ref)) ?? -Infinity) < CURRENT_FOR_MS) return true;
    const { chapter, text } = await books.fetchChapter(ref);
    const kept = await books.readDownloadedChapter(ref);
    // A backend that sends no revision is older than whatever is kept.
    if (!kept || (chapter.revision !== undefined && chapter.revision !== kept.revision)) return keep(ref, text);
    record(ref, await books.chapterFileSize(books.chapterFileName(ref)));
    return true;
  }

  const revise = (ref: ChapterRef): Promise<boolean> => reviseInTurn(() => reviseNow(ref)).catch(() => false);

  return {
    revise,
    async download(ref, options) {
      const { chapter, text } = await books.fetchChapter(ref, options);
      return { chapter, isKept: await keep(ref, text) };
    },
    async reviseOutdated() {
      for (const ref of LATER_CHAPTERS) {
        const file = saved.get()[chapterKey(ref)];
        if (file && file.checkedFor !== listedRevision(ref) && !(await revise(ref))) return;
      }
    },
    async reconcile() {
      const recorded = saved.get();
      const names = await writeInTurn(books.listChapterFiles);
      const changes = new Map<string, Downloads[string] | undefined>();
      for (const ref of LATER_CHAPTERS) {
        const localPath = books.chapterFileName(ref);
        const isThere = names.includes(localPath);
        if (isThere === chapterKey(ref) in recorded) continue;
        changes.set(
          chapterKey(ref),
          isThere ? { localPath, bytes: await books.chapterFileSize(localPath) } : undefined,
        );
      }
      if (changes.size === 0) return;
      // Only the differences are applied, because a download can finish meanwhile.
      await saved.update((known) => {
        const downloads = { ...known };
        for (const [key, file] of changes) {
          if (file) downloads[key] ??= file;
          else delete downloads[key];
        }
        return downloads;
      });
    },
  };
}
