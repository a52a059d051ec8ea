import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@space-visitors/domain';
import { failedCall, goodCall, msUntilNextCall, postponed } from './callSchedule';

test("a day of failures stays within DEMO_KEY's 10 an hour and 50 a day", () => {
  const times = [];
  for (let last = null, now = 0; now < DAY_MS; now += msUntilNextCall(last, now)) {
    last = failedCall(last, now, false);
    times.push(now);
  }
  assert.deepEqual([times.filter((time) => time < HOUR_MS).length, times.length], [6, 29]);
});

test('Retry-After lengthens a wait, up to a day, and never shortens it', () => {
  const waitFor = (untilMs) => postponed(failedCall(null, 0, true), untilMs).waitMs;
  assert.deepEqual([1000, 2 * HOUR_MS, Infinity].map(waitFor), [HOUR_MS, 2 * HOUR_MS, DAY_MS]);
});

test('a small step back of the clock causes no extra call', () => {
  assert.equal(msUntilNextCall(goodCall(DAY_MS), DAY_MS - 1000), HOUR_MS + 1000);
});
