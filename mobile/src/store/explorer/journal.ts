import {
  entryOfRow,
  journalMonth,
  mergeEntries,
  rowOfEntry,
  toggleDecoration,
  withoutRepeats,
  type Decoration,
  type JournalEntry,
  type JournalRow,
  type Progress,
} from '@space-visitors/domain';
import { create } from 'zustand';
import type { SavedRecord, Store } from '../save/record';
import { JOURNAL_MONTH } from '../save/records';
import type { Folder } from '../save/save';

export const MONTHS = 'journal/';

export interface JournalStore {
  /** Oldest first. Null until `loadJournal` is done: launch does not wait for years of entries. */
  useJournal: Store<JournalEntry[] | null>;
  /** Rejects if a month cannot be read; calling again retries it. */
  loadJournal: () => Promise<void>;
  /** Reads a month at a time, leaving frames to the screen, so that `loadJournal` later has little to do. */
  readAhead: () => Promise<void>;
  /** As `loadJournal`, for one look: `useJournal` is then not gathered afresh at every change. */
  readEntries: () => Promise<JournalEntry[]>;
  /** Needs Plus. What was placed stays without it. */
  decorateEntry: (entry: JournalEntry, decoration: Decoration) => Promise<void>;
  /** Moves pending entries to their months. One stays pending until its month is stored, so this is safe to cut short. */
  filePendingEntries: () => Promise<void>;
  /** Adds a backup's entries. Gives false if that is not stored yet. */
  addEntries: (entries: readonly JournalEntry[]) => Promise<boolean>;
}

function byMonth(entries: readonly JournalEntry[]): Map<string, JournalEntry[]> {
  const months = new Map<string, JournalEntry[]>();
  for (const entry of entries) {
    const month = journalMonth(entry);
    if (!months.has(month)) months.set(month, []);
    months.get(month)!.push(entry);
  }
  return months;
}

export function createJournal(folder: Folder, progress: SavedRecord<Progress>, isPlusNow: () => boolean): JournalStore {
  const useJournal = create<JournalEntry[] | null>(() => null);
  const months = new Map<string, SavedRecord<JournalRow[]>>();
  let isAdding = false;
  const entriesOfRows = new WeakMap<JournalRow[], JournalEntry[]>();

  function entriesOf(rows: JournalRow[]): JournalEntry[] {
    const entries = entriesOfRows.get(rows) ?? rows.map(entryOfRow);
    entriesOfRows.set(rows, entries);
    return entries;
  }

  function allEntries(): JournalEntry[] {
    const filed = [...months.keys()].sort().flatMap((month) => entriesOf(months.get(month)!.get()));
    return withoutRepeats([...filed, ...progress.get().pendingEntries]);
  }

  function gather(): void {
    useJournal.setState(allEntries(), true);
  }

  function regather(): void {
    if (useJournal.getState() && !isAdding) gather();
  }

  progress.useValue.subscribe((after, before) => {
    if (after.pendingEntries === before.pendingEntries || !useJournal.getState()) return;
    // Another tab may be about to file one in a month that this tab has not opened.
    for (const entry of after.pendingEntries) openMonth(journalMonth(entry)).catch(() => {});
    regather();
  });

  async function openMonth(month: string): Promise<SavedRecord<JournalRow[]>> {
    let record = months.get(month);
    if (!record) {
      record = folder.lazyRecord(MONTHS + month, JOURNAL_MONTH);
      record.useValue.subscribe(regather);
      months.set(month, record);
    }
    await record.load();
    return record;
  }

  async function readAhead(): Promise<void> {
    for (const month of await folder.list(MONTHS)) entriesOf((await openMonth(month)).get());
  }

  /** Gives false if the change is not stored yet. */
  async function changeMonth(month: string, change: (entries: JournalEntry[]) => JournalEntry[]): Promise<boolean> {
    return (await openMonth(month)).update((rows) => change(entriesOf(rows)).map(rowOfEntry));
  }

  return {
    useJournal,
    async loadJournal() {
      await Promise.all((await folder.list(MONTHS)).map(openMonth));
      gather();
    },
    readAhead,
    readEntries: async () => useJournal.getState() ?? readAhead().then(allEntries),
    async decorateEntry(entry, decoration) {
      if (!isPlusNow()) return;
      await changeMonth(journalMonth(entry), (entries) => toggleDecoration(entries, entry, decoration));
    },
    async addEntries(added) {
      isAdding = true;
      try {
        let isStored = true;
        for (const [month, batch] of byMonth(added)) {
          if (!(await changeMonth(month, (entries) => mergeEntries(entries, batch)))) isStored = false;
        }
        return isStored;
      } finally {
        isAdding = false;
        regather();
      }
    },
    async filePendingEntries() {
      // Filing first would let an entry outlive the catch that earned it.
      if (!progress.isStored()) return;
      for (const [month, batch] of byMonth(progress.get().pendingEntries)) {
        const isFiled = await changeMonth(month, (entries) => withoutRepeats([...entries, ...batch])).catch(
          () => false,
        );
        if (!isFiled) continue;
        const filedIds = new Set(batch.map((entry) => entry.id));
        await progress.update((before) => ({
          ...before,
          pendingEntries: before.pendingEntries.filter((entry) => !filedIds.has(entry.id)),
        }));
      }
    },
  };
}
