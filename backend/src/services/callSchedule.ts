import { createHash } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@space-visitors/domain';
import * as v from 'valibot';

const FIRST_RETRY_MS = 60_000;

/** The last call to NASA: when it began, how long to wait from then, and how many in a row have failed. */
export const CallRecordSchema = v.object({
  atMs: v.pipe(v.number(), v.safeInteger()),
  waitMs: v.pipe(v.number(), v.minValue(0), v.maxValue(DAY_MS)),
  failures: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** Set when a detailed call failed in a way that a plain one might not. */
  isPlainNext: v.optional(v.boolean()),
  keyMark: v.optional(v.string()),
});
export type CallRecord = v.InferOutput<typeof CallRecordSchema>;

export function goodCall(atMs: number): CallRecord {
  return { atMs, waitMs: HOUR_MS, failures: 0 };
}

/** Calls stay hourly while there is a sky to serve. With none they start a minute apart, and double up to an hour. */
export function failedCall(previous: CallRecord | null, atMs: number, hasSky: boolean): CallRecord {
  const earlierFailures = previous?.failures ?? 0;
  const waitMs = hasSky ? HOUR_MS : Math.min(FIRST_RETRY_MS * 2 ** earlierFailures, HOUR_MS);
  return { atMs, waitMs, failures: earlierFailures + 1 };
}

/** Honours NASA's `Retry-After`, for a day at most, so that one absurd value cannot stop the sky for good. */
export function postponed(call: CallRecord, untilMs: number): CallRecord {
  return { ...call, waitMs: Math.min(Math.max(call.waitMs, untilMs - call.atMs), DAY_MS) };
}

/** A call dated more than an hour ahead was made under a clock that has since been corrected, and holds nothing up. */
export function msUntilNextCall(last: CallRecord | null, nowMs: number): number {
  if (!last || last.atMs > nowMs + HOUR_MS) return 0;
  return Math.max(last.atMs + last.waitMs - nowMs, 0);
}

/** Tells one key from another, and is far too short to give either away. */
export function markOfKey(apiKey: string): string {
  return createHash('sha256').update(apiKey).digest('hex').slice(0, 8);
}
