import type { IsoDate, IsoTime } from '../common/dates';
import { caughtInJournal, noteCaught } from './dailyCatches';
import type { JournalEntry } from './journal';
import type { Progress } from './progress';

/**
 * Works out from the whole Journal, oldest first, what each catch otherwise keeps up to date. A save from the first
 * release needs it once, and so does one that a backup has added to.
 */
export function recount(
  before: Progress,
  entries: readonly JournalEntry[],
  today: IsoDate,
  dateOf: (at: IsoTime) => IsoDate,
): Progress {
  const caughtToday = caughtInJournal(before, entries, (at) => dateOf(at) === today);
  return { ...noteCaught(before, caughtToday, today), needsRecount: false };
}
