import type { ShieldRecord } from '../play/shield/record';
import { noteCaught } from './dailyCatches';
import { withoutRepeats, type JournalEntry } from './journal';
import type { DailyQuota, Progress } from './progress';

// Joining two histories of one child: another tab's, or a backup's. Each join only adds, and repeating it adds nothing.

function joinTables<T>(
  ours: Readonly<Record<string, T>>,
  theirs: Readonly<Record<string, T>>,
  join: (ours: T, theirs: T) => T = (value) => value,
): Record<string, T> {
  const joined = { ...ours };
  for (const [key, value] of Object.entries(theirs)) {
    joined[key] = Object.hasOwn(ours, key) ? join(ours[key]!, value) : value;
  }
  return joined;
}

function later(ours: string, theirs: string): string {
  return Date.parse(theirs) > Date.parse(ours) ? theirs : ours;
}

function joinQuotas(ours: DailyQuota, theirs: DailyQuota): DailyQuota {
  return {
    storyHeroes: [...new Set([...ours.storyHeroes, ...theirs.storyHeroes])],
    missionsDone: { ...ours.missionsDone, ...joinTables(ours.missionsDone, theirs.missionsDone, Math.max) },
  };
}

/** `ours`, with all that was earned or spent in `theirs`. */
export function mergeProgress(ours: Progress, theirs: Progress): Progress {
  const merged = {
    ...ours,
    heroCaughtAt: joinTables(ours.heroCaughtAt, theirs.heroCaughtAt),
    unlockedAt: joinTables(ours.unlockedAt, theirs.unlockedAt),
    readAt: joinTables(ours.readAt, theirs.readAt),
    ...(theirs.rereadAt && { rereadAt: joinTables(ours.rereadAt ?? {}, theirs.rereadAt, later) }),
    missionDoneAt: joinTables(ours.missionDoneAt, theirs.missionDoneAt),
    quotas: joinTables(ours.quotas, theirs.quotas, joinQuotas),
  };
  const { caught } = theirs;
  return caught && caught.date === ours.caught?.date ? noteCaught(merged, caught.visitorIds, caught.date) : merged;
}

/** Unlike another tab, a backup brings its follows too: it cannot know that one was taken back. */
export function restoreProgress(ours: Progress, backup: Progress): Progress {
  const followedAt = joinTables(ours.followedAt, backup.followedAt);
  const caught = (backup.caught?.date ?? '') > (ours.caught?.date ?? '') ? backup.caught : ours.caught;
  return { ...mergeProgress({ ...ours, caught }, backup), followedAt, needsRecount: true };
}

export function mergeShield(ours: ShieldRecord, theirs: ShieldRecord): ShieldRecord {
  return {
    ...ours,
    levelsWon: Math.max(ours.levelsWon, theirs.levelsWon),
    stickersGiven: Math.max(ours.stickersGiven, theirs.stickersGiven),
    nudged: joinTables(ours.nudged, theirs.nudged, Math.max),
    secondsUsed: joinTables(ours.secondsUsed, theirs.secondsUsed, Math.max),
  };
}

/** Oldest first. */
export function mergeEntries(ours: readonly JournalEntry[], theirs: readonly JournalEntry[]): JournalEntry[] {
  return withoutRepeats([...ours, ...theirs]).sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt));
}
