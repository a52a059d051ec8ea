import {
  entryOfRow,
  journalMonth,
  JournalRowSchema,
  rowOfEntry,
  toggleDecoration,
  withoutRepeats,
  type Decoration,
  type JournalEntry,
  type JournalRow,
} from '@space-visitors/domain';
import * as v from 'valibot';
import { create } from 'zustand';
import { isPlusNow } from './entitlement';
import { progressPart, useProgress } from './progress';
import { createSavedPart, type SavedPart } from './save/savedPart';
import { listRecords } from './save/savedText';

const FOLDER = 'journal/';
const pieces = new Map<string, SavedPart<JournalRow[]>>();
const entriesOfPiece = new WeakMap<JournalRow[], JournalEntry[]>();

/** Oldest first. Null until `loadJournal` is done: launch does not wait for years of entries. */
export const useJournal = create<JournalEntry[] | null>(() => null);

function entriesOf(piece: SavedPart<JournalRow[]>): JournalEntry[] {
  const rows = piece.useValue.getState();
  const entries = entriesOfPiece.get(rows) ?? rows.map(entryOfRow);
  entriesOfPiece.set(rows, entries);
  return entries;
}

function gather(): void {
  const filed = [...pieces.keys()].sort().flatMap((month) => entriesOf(pieces.get(month)!));
  useJournal.setState(withoutRepeats([...filed, ...useProgress.getState().unfiled]), true);
}

function regather(): void {
  if (useJournal.getState()) gather();
}

useProgress.subscribe((progress, before) => {
  if (progress.unfiled !== before.unfiled) regather();
});

async function openPiece(month: string): Promise<SavedPart<JournalRow[]>> {
  let piece = pieces.get(month);
  if (!piece) {
    piece = createSavedPart<JournalRow[]>(FOLDER + month, v.array(JournalRowSchema), []);
    piece.useValue.subscribe(regather);
    pieces.set(month, piece);
  }
  await piece.load();
  return piece;
}

/** Rejects if a piece cannot be read; calling again retries it. */
export async function loadJournal(): Promise<void> {
  const names = await listRecords(FOLDER);
  await Promise.all(names.map((name) => openPiece(name.slice(FOLDER.length))));
  gather();
}

/** Changes one month's entries. Gives false if the change is not stored yet. */
async function changeJournalMonth(
  month: string,
  change: (entries: JournalEntry[]) => JournalEntry[],
): Promise<boolean> {
  const piece = await openPiece(month);
  return piece.update(() => change(entriesOf(piece)).map(rowOfEntry));
}

/** Needs Plus. What was placed stays without it. */
export async function decorateEntry(entry: JournalEntry, decoration: Decoration): Promise<void> {
  if (!isPlusNow()) return;
  await changeJournalMonth(journalMonth(entry), (entries) => toggleDecoration(entries, entry, decoration));
}

/** Moves waiting entries to their pieces. An entry stops waiting only once its piece is stored, so this is safe to cut short. */
export async function fileJournalEntries(): Promise<void> {
  const waiting = useProgress.getState().unfiled;
  for (const month of new Set(waiting.map(journalMonth))) {
    const batch = waiting.filter((entry) => journalMonth(entry) === month);
    const isFiled = await changeJournalMonth(month, (entries) => withoutRepeats([...entries, ...batch])).catch(
      () => false,
    );
    if (!isFiled) continue;
    const filedIds = new Set(batch.map((entry) => entry.id));
    await progressPart.update((progress) => ({
      ...progress,
      unfiled: progress.unfiled.filter((entry) => !filedIds.has(entry.id)),
    }));
  }
}
