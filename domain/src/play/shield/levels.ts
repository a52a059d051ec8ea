import { candidates } from '../games/casting';
import { seededRandom } from '../../common/hash';
import type { Visitor } from '../../visitors/visitor';

/** Lengths are fractions of the field's width. */
export interface ShieldLevel {
  /** From 1. */
  number: number;
  stickerId: string;
  /** How many must be nudged past. */
  visitors: number;
  /** From one visitor setting off to the next. */
  gapMs: number;
  /** From setting off to reaching the shield's line. */
  approachMs: number;
  /** How far to either side of its middle the shield still nudges. */
  reach: number;
}

const LEVEL_COUNT = 12;
/** With no miss. Two levels fit in the free minute. */
const LEVEL_MS = 28_000;
export const LEAD_IN_MS = 1000;

export const SHIELD_LEVELS: readonly ShieldLevel[] = Array.from({ length: LEVEL_COUNT }, (_, step) => {
  const visitors = 8 + step;
  const approachMs = 4400 - step * 150;
  return {
    number: step + 1,
    stickerId: `shield-${step + 1}`,
    visitors,
    gapMs: Math.round((LEVEL_MS - LEAD_IN_MS - approachMs) / (visitors - 1)),
    approachMs,
    reach: 0.22 - step * 0.006,
  };
});

/** Who flies in a level: today's visitors, topped up from the sample sky. */
export function shieldCast(level: ShieldLevel, today: readonly Visitor[]): Visitor[] {
  const pool = candidates({ today, random: seededRandom(level.stickerId) });
  return Array.from({ length: level.visitors }, (_, i) => pool[i % pool.length]!);
}
