import type { IsoDate, IsoTime } from '../common/dates';
import type { Visitor } from '../visitors/visitor';
import type { JournalEntry } from './journal';
import type { Progress } from './progress';

/** Up to this many visitors, the day's goal is all of them. */
const MOST_IN_A_GOAL = 7;
const HANDFUL = 5;
const NOBODY: readonly string[] = [];

/** The ids of the visitors caught on this date, in the order of catching. Only the latest date's are kept. */
export function caughtOn({ caught }: Progress, date: IsoDate): readonly string[] {
  return caught?.date === date ? caught.visitorIds : NOBODY;
}

export function noteCaught(progress: Progress, visitorIds: readonly string[], date: IsoDate): Progress {
  return { ...progress, caught: { date, visitorIds: [...new Set([...caughtOn(progress, date), ...visitorIds])] } };
}

/** For a save with no list of the day's catches, the Journal tells. An entry made by following is no catch. */
export function caughtInJournal(
  progress: Progress,
  entries: readonly JournalEntry[],
  isToday: (at: IsoTime) => boolean,
): string[] {
  return entries
    .filter(
      ({ kind, refId, addedAt }) => kind === 'visitor' && isToday(addedAt) && progress.followedAt[refId] !== addedAt,
    )
    .map(({ refId }) => refId);
}

export interface DayGoal {
  /** Those of the sky's visitors who are caught. There may be more than `needed`. */
  caught: Visitor[];
  needed: number;
  isMet: boolean;
  isEveryoneCaught: boolean;
}

/** Everyone, or a handful on a busy day. */
export function dayGoal(visitors: readonly Visitor[], caughtIds: readonly string[]): DayGoal {
  const caught = caughtIds.flatMap((id) => visitors.find((visitor) => visitor.id === id) ?? []);
  const needed = visitors.length <= MOST_IN_A_GOAL ? visitors.length : HANDFUL;
  const isMet = needed > 0 && caught.length >= needed;
  return { caught, needed, isMet, isEveryoneCaught: isMet && caught.length === visitors.length };
}
