import * as v from 'valibot';
import { AnimalSchema, type AnimalType } from '../visitors/animals';
import { chapterKey, chaptersOf, isBundled, type ChapterRef } from '../books/chapters';
import { IsoDateSchema, IsoTimeSchema, type IsoDate, type Moment } from '../common/dates';
import { JournalEntrySchema, withoutRepeats, type JournalEntry } from './journal';
import { VisitorIdSchema, type Visitor } from '../visitors/visitor';

const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const NO_MISSIONS = { size: 0, distance: 0, speed: 0 };

const DailyQuotaSchema = v.object({
  storyHeroes: v.array(AnimalSchema),
  missionsDone: v.optional(v.object({ size: CountSchema, distance: CountSchema, speed: CountSchema }), NO_MISSIONS),
});
export type DailyQuota = v.InferOutput<typeof DailyQuotaSchema>;

/** One record, so that a catch is one write. */
export const ProgressSchema = v.object({
  heroCaughtAt: v.record(AnimalSchema, IsoTimeSchema),
  /** By `chapterKey`. Separate from `readAt`, so that either can vouch for the other if one is damaged. */
  unlockedAt: v.record(v.string(), IsoTimeSchema),
  readAt: v.record(v.string(), IsoTimeSchema),
  /** The last time that a chapter was read to its end again. `readAt` is the first time. */
  rereadAt: v.optional(v.record(v.string(), IsoTimeSchema)),
  /** By local date, and only for dates on which something was spent. A date seen twice finds its own record. */
  quotas: v.record(IsoDateSchema, DailyQuotaSchema),
  followedAt: v.record(VisitorIdSchema, IsoTimeSchema),
  /** Who was caught on the last date that anyone was. */
  caught: v.optional(v.object({ date: IsoDateSchema, visitorIds: v.array(VisitorIdSchema) })),
  /** The last date on which "New story tomorrow" had a card. */
  toldTomorrowOn: v.optional(IsoDateSchema),
  /** By mission id. */
  missionDoneAt: v.optional(v.record(v.string(), IsoTimeSchema), {}),
  /** Journal entries on their way to their month's record, so that they are written with whatever earned them. */
  pendingEntries: v.array(JournalEntrySchema),
  /** The Journal has entries that `recount` has not seen. */
  needsRecount: v.optional(v.boolean(), false),
});
export type Progress = v.InferOutput<typeof ProgressSchema>;

export const NEW_PROGRESS: Progress = {
  heroCaughtAt: {},
  unlockedAt: {},
  readAt: {},
  quotas: {},
  followedAt: {},
  missionDoneAt: {},
  pendingEntries: [],
  needsRecount: false,
};

/** What a rule needs from outside to add a Journal entry. */
export interface Stamp extends Moment {
  entryId: string;
}

export type ChapterState = 'locked' | 'unlocked' | 'read';

export function chapterState(progress: Progress, chapter: ChapterRef): ChapterState {
  if (chapterKey(chapter) in progress.readAt) return 'read';
  return isBundled(chapter) || chapterKey(chapter) in progress.unlockedAt ? 'unlocked' : 'locked';
}

export function chapterStates(progress: Progress, animal: AnimalType): ChapterState[] {
  return chaptersOf(animal).map((chapter) => chapterState(progress, chapter));
}

export function hasCaught(progress: Progress, animal: AnimalType): boolean {
  return animal in progress.heroCaughtAt;
}

export function quotaOn(progress: Progress, date: IsoDate): DailyQuota {
  return progress.quotas[date] ?? { storyHeroes: [], missionsDone: NO_MISSIONS };
}

export function spendQuota(progress: Progress, date: IsoDate, spent: Partial<DailyQuota>): Progress {
  return { ...progress, quotas: { ...progress.quotas, [date]: { ...quotaOn(progress, date), ...spent } } };
}

export function isFollowed(progress: Progress, visitorId: string): boolean {
  return Object.hasOwn(progress.followedAt, visitorId);
}

/** Following keeps a copy of the visitor too, for one who was opened from a link and never caught. */
export function toggleFollow(progress: Progress, visitor: Visitor, stamp: Stamp): Progress {
  const others = Object.fromEntries(Object.entries(progress.followedAt).filter(([id]) => id !== visitor.id));
  if (isFollowed(progress, visitor.id)) return { ...progress, followedAt: others };
  return keepVisitor({ ...progress, followedAt: { ...others, [visitor.id]: stamp.at } }, visitor, stamp);
}

export function keepVisitor(progress: Progress, visitor: Visitor, stamp: Stamp): Progress {
  return addToJournal(progress, { kind: 'visitor', refId: visitor.id, visitor }, stamp);
}

export function addToJournal(
  progress: Progress,
  subject: Pick<JournalEntry, 'kind' | 'refId' | 'visitor'>,
  stamp: Stamp,
): Progress {
  const entry = { id: stamp.entryId, addedAt: stamp.at, decorationId: null, ...subject };
  return { ...progress, pendingEntries: withoutRepeats([...progress.pendingEntries, entry]) };
}
