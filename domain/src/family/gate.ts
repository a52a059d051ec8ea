import type { IsoTime } from '../common/dates';
import type { Settings } from './settings';

export const GATE_TRIES = 3;
const GATE_LOCK_MS = 60_000;
const MISSES_KEPT_MS = 10 * 60_000;
export const GATE_ANSWER_DIGITS = 3;

export type GateQuestion = readonly [teen: number, factor: number];
export type GateRecord = Pick<Settings, 'gateMisses' | 'gateMissedAt' | 'gateFailUntil'>;

/** Beyond the times tables, which are schoolwork at this age. */
const QUESTIONS = [12, 13, 14, 15, 16, 17, 18, 19].flatMap((teen) =>
  [6, 7, 8, 9].map((factor): GateQuestion => [teen, factor]),
);

const productOf = ([teen, factor]: GateQuestion): number => teen * factor;

/** `roll` is from 0 up to 1. The answer is never that of the question before. */
export function gateQuestion(roll: number, before?: GateQuestion): GateQuestion {
  const choices = QUESTIONS.filter((question) => !before || productOf(question) !== productOf(before));
  return choices[Math.floor(roll * choices.length)]!;
}

export function gateLockLeftMs({ gateFailUntil }: GateRecord, at: IsoTime): number {
  const leftMs = gateFailUntil === null ? 0 : Date.parse(gateFailUntil) - Date.parse(at);
  return Math.min(Math.max(leftMs, 0), GATE_LOCK_MS);
}

/** Misses count only while someone keeps trying, so a grown-up does not inherit last week's. */
export function recentGateMisses({ gateMisses, gateMissedAt }: GateRecord, at: IsoTime): number {
  const isRecent = gateMissedAt !== null && Math.abs(Date.parse(at) - Date.parse(gateMissedAt)) < MISSES_KEPT_MS;
  return isRecent ? gateMisses : 0;
}

const OPEN_GATE: GateRecord = { gateMisses: 0, gateMissedAt: null, gateFailUntil: null };

function lockedFrom(at: IsoTime): GateRecord {
  return { ...OPEN_GATE, gateFailUntil: new Date(Date.parse(at) + GATE_LOCK_MS).toISOString() };
}

/** Clears a lock that has run out, and shortens one that a clock set back has stretched past a minute. */
export function settleGate<T extends GateRecord>(gate: T, at: IsoTime): T {
  if (gate.gateFailUntil === null) return gate;
  const leftMs = Date.parse(gate.gateFailUntil) - Date.parse(at);
  if (leftMs <= 0) return { ...gate, gateFailUntil: null };
  return leftMs > GATE_LOCK_MS ? { ...gate, ...lockedFrom(at) } : gate;
}

export function answerGate(
  gate: GateRecord,
  question: GateQuestion,
  answer: number,
  at: IsoTime,
): { isPassed: boolean; gate: GateRecord } {
  if (gateLockLeftMs(gate, at) > 0) return { isPassed: false, gate };
  if (answer === productOf(question)) return { isPassed: true, gate: OPEN_GATE };
  const gateMisses = recentGateMisses(gate, at) + 1;
  return {
    isPassed: false,
    gate: gateMisses < GATE_TRIES ? { ...OPEN_GATE, gateMisses, gateMissedAt: at } : lockedFrom(at),
  };
}

/** Where a pass leads. A link can ask for a grown-up screen and nothing else. */
export function pathBehindGate(asked: unknown): string {
  const isGrownUpPath = typeof asked === 'string' && /^\/grown-ups\/(facts|postcard)\/[0-9A-Za-z-]+$/.test(asked);
  return isGrownUpPath ? asked : '/grown-ups';
}
