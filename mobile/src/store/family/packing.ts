import { LATER_CHAPTERS } from '@space-visitors/domain';
import { create } from 'zustand';
import type { Device } from '../device';
import type { Store } from '../save/record';
import type { ChapterDownloads } from './downloads';

/** `stopped`, `offline` and `full` say why the last try ended early. */
export type Packing = 'idle' | 'packing' | 'stopped' | 'offline' | 'full';

export interface PackingStore {
  usePacking: Store<Packing>;
  /** Downloads each chapter that the device lacks, so calling it again resumes. It unlocks nothing. */
  packForTrip: () => Promise<void>;
  stopPacking: () => void;
}

export function createPacking(downloads: ChapterDownloads, { books }: Device): PackingStore {
  const usePacking = create<Packing>(() => 'idle');
  let stopping = new AbortController();

  async function packAll(signal: AbortSignal): Promise<Packing> {
    for (const ref of LATER_CHAPTERS) {
      // The file is opened, since a damaged one would otherwise be found on the trip.
      if (await books.readDownloadedChapter(ref)) continue;
      if (signal.aborted) return 'stopped';
      if (!(await downloads.download(ref, { signal })).isKept) return 'full';
    }
    await downloads.reconcile();
    return 'idle';
  }

  return {
    usePacking,
    async packForTrip() {
      if (usePacking.getState() === 'packing') return;
      const { signal } = (stopping = new AbortController());
      usePacking.setState('packing', true);
      const outcome = await packAll(signal).catch((): Packing => 'offline');
      if (!signal.aborted) usePacking.setState(outcome, true);
    },
    stopPacking() {
      stopping.abort();
      usePacking.setState('stopped', true);
    },
  };
}
