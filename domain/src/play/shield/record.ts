import * as v from 'valibot';
import { IsoDateSchema, type IsoDate } from '../../common/dates';
import type { Entitlement } from '../../family/entitlement';
import { LEAD_IN_MS, SHIELD_LEVELS, type ShieldLevel } from './levels';

const FREE_SHIELD_SECONDS = 60;

const upTo = (most: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(most));

export const ShieldRecordSchema = v.object({
  levelsWon: upTo(SHIELD_LEVELS.length),
  /** Trails `levelsWon` until the Journal has the stickers, so that a kill between the two writes loses none. */
  stickersGiven: upTo(SHIELD_LEVELS.length),
  /** How far each unfinished level has got, by its number. */
  nudged: v.record(v.string(), upTo(SHIELD_LEVELS.at(-1)!.visitors)),
  /** By local date. A date seen twice finds its own count. */
  secondsUsed: v.record(IsoDateSchema, upTo(FREE_SHIELD_SECONDS)),
});
export type ShieldRecord = v.InferOutput<typeof ShieldRecordSchema>;

export const NEW_SHIELD_RECORD: ShieldRecord = { levelsWon: 0, stickersGiven: 0, nudged: {}, secondsUsed: {} };

export function isShieldUnlimited({ legacyShield }: Entitlement, plus: boolean): boolean {
  return plus || legacyShield;
}

export function freeSecondsLeft(record: ShieldRecord, date: IsoDate): number {
  return FREE_SHIELD_SECONDS - (record.secondsUsed[date] ?? 0);
}

/** What is left of the free minute is worth starting on only if the slowest level's first visitor would arrive. */
export function hasTimeForVisitor(record: ShieldRecord, date: IsoDate, slowdown: number): boolean {
  return freeSecondsLeft(record, date) * 1000 > LEAD_IN_MS + SHIELD_LEVELS[0]!.approachMs * slowdown;
}

/** Every plan's first minute is counted, so a plan that lapses brings no second one that day. */
export function spendSeconds(record: ShieldRecord, date: IsoDate, seconds: number): ShieldRecord {
  const left = freeSecondsLeft(record, date);
  if (left === 0) return record;
  const used = FREE_SHIELD_SECONDS - Math.max(0, left - seconds);
  return { ...record, secondsUsed: { ...record.secondsUsed, [date]: used } };
}

export type LevelState = 'won' | 'next' | 'locked';

export function levelState(levelsWon: number, { number }: ShieldLevel): LevelState {
  if (number <= levelsWon) return 'won';
  return number === levelsWon + 1 ? 'next' : 'locked';
}

/** The level asked for if it is open, else the furthest that is. */
export function levelToPlay(levelsWon: number, asked?: number): ShieldLevel {
  const open = SHIELD_LEVELS.filter((level) => levelState(levelsWon, level) !== 'locked');
  return open.find(({ number }) => number === asked) ?? open.at(-1)!;
}

/** Where a level carries on from. There is always a visitor left. */
export function nudgedSoFar(record: ShieldRecord, level: ShieldLevel): number {
  return Math.min(record.nudged[level.number] ?? 0, level.visitors - 1);
}

/** The last nudge wins the level, which then starts afresh. */
export function recordNudges(record: ShieldRecord, level: ShieldLevel, nudged: number): ShieldRecord {
  const isWon = nudged === level.visitors;
  return {
    ...record,
    levelsWon: isWon ? Math.max(record.levelsWon, level.number) : record.levelsWon,
    nudged: { ...record.nudged, [level.number]: isWon ? 0 : nudged },
  };
}

export function levelsOwedSticker({ stickersGiven, levelsWon }: ShieldRecord): ShieldLevel[] {
  return SHIELD_LEVELS.slice(stickersGiven, levelsWon);
}
