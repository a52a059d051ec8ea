import type { IsoDate, IsoTime } from '../common/dates';
import { RECORD_KINDS, recordHolder, type RecordKind } from '../visitors/records';
import type { Visitor } from '../visitors/visitor';
import type { JournalEntry } from './journal';

export type VisitorEntry = JournalEntry & { visitor: Visitor };

/** The Journal's page of visitors. */
export interface Album {
  /** None until there are two visitors: a lone one has nobody to beat. */
  records: { kind: RecordKind; entry: VisitorEntry }[];
  /** The last to be followed comes first. */
  followed: VisitorEntry[];
  /** Newest first, and only days on which somebody joined the Journal. */
  days: { date: IsoDate; entries: VisitorEntry[] }[];
}

function hasVisitor(entry: JournalEntry): entry is VisitorEntry {
  return entry.visitor !== undefined;
}

/** `entries` come oldest first, and `dateOf` is the child's own calendar. */
export function albumOf(
  entries: readonly JournalEntry[],
  followedAt: Readonly<Record<string, IsoTime>>,
  dateOf: (at: IsoTime) => IsoDate,
): Album {
  const kept = entries.filter(hasVisitor);
  const visitors = kept.map(({ visitor }) => visitor);
  const records = (kept.length < 2 ? [] : RECORD_KINDS).map((kind) => ({
    kind,
    entry: kept[visitors.indexOf(recordHolder(visitors, kind)!)]!,
  }));

  const followed = kept
    .filter(({ refId }) => Object.hasOwn(followedAt, refId))
    .sort((a, b) => Date.parse(followedAt[b.refId]!) - Date.parse(followedAt[a.refId]!));

  const byDate = new Map<IsoDate, VisitorEntry[]>();
  for (const entry of kept) {
    const date = dateOf(entry.addedAt);
    if (!byDate.has(date)) byDate.set(date, []);
    byDate.get(date)!.unshift(entry);
  }
  const dates = [...byDate.keys()].sort().reverse();
  return { records, followed, days: dates.map((date) => ({ date, entries: byDate.get(date)! })) };
}
