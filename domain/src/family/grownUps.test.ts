import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import * as rules from '..';

const { DAY_MS, DEFAULT_SETTINGS, NO_ENTITLEMENT } = rules;
process.env.TZ = 'UTC';
const SEEDED = { seed: 5 };
const NOON = '2027-01-31T12:00:00.000Z';
const after = (ms, time = NOON) => new Date(Date.parse(time) + ms).toISOString();
const roll = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
const miss = (gate, at = NOON) => rules.answerGate(gate, [13, 7], 90, at).gate;

test('the gate asks 12 to 19 times 6 to 9, and never for the same answer twice running', () => {
  fc.assert(
    fc.property(roll, roll, (first, second) => {
      const before = rules.gateQuestion(first);
      const [teen, factor] = rules.gateQuestion(second, before);
      assert.ok(teen >= 12 && teen <= 19 && factor >= 6 && factor <= 9);
      assert.notEqual(teen * factor, before[0] * before[1]);
    }),
    SEEDED,
  );
});

test('the third miss locks the gate for 60 s, even against the right answer', () => {
  const twice = miss(miss(DEFAULT_SETTINGS));
  assert.deepEqual(rules.answerGate(twice, [13, 7], 91, NOON), {
    isPassed: true,
    gate: { gateMisses: 0, gateMissedAt: null, gateFailUntil: null },
  });
  const passes = [0, 59_999, 60_000].map((ms) => rules.answerGate(miss(twice), [13, 7], 91, after(ms)).isPassed);
  assert.deepEqual(passes, [false, false, true]);
});

test('misses are forgotten after ten minutes', () => {
  const twice = miss(miss(DEFAULT_SETTINGS));
  const locks = [599_999, 600_000, 7 * DAY_MS].map((ms) => miss(twice, after(ms)).gateFailUntil !== null);
  assert.deepEqual(locks, [true, false, false]);
});

test('wherever the clock is set, a lock is over a minute later', () => {
  const locked = miss(miss(miss(DEFAULT_SETTINGS)));
  fc.assert(
    fc.property(fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }), (jump) => {
      const settled = rules.settleGate(locked, after(jump));
      assert.equal(rules.settleGate(settled, after(jump + 60_000)).gateFailUntil, null);
    }),
    SEEDED,
  );
});

test('a pass leads only to a grown-up screen', () => {
  assert.equal(rules.pathBehindGate('/grown-ups/postcard/2465633'), '/grown-ups/postcard/2465633');
  for (const asked of [undefined, ['/grown-ups/facts/1'], '/radar', '//elsewhere', '/grown-ups/facts/../../read']) {
    assert.equal(rules.pathBehindGate(asked), '/grown-ups');
  }
});

test('settings and an entitlement saved before their newer fields open whole', () => {
  const { gateMisses: _, gateMissedAt: _at, ...settings } = DEFAULT_SETTINGS;
  const { willRenew: __, nextPlan: _next, ...entitlement } = NO_ENTITLEMENT;
  assert.deepEqual(v.parse(rules.SettingsSchema, settings), DEFAULT_SETTINGS);
  assert.deepEqual(v.parse(rules.EntitlementSchema, entitlement), NO_ENTITLEMENT);
});

test('a plan runs a calendar month or year, and changing it keeps the expiry', () => {
  const [monthly, yearly] = rules.PLANS.map((plan) => rules.purchasePlan(NO_ENTITLEMENT, plan, NOON));
  assert.deepEqual([monthly.expiresAt, yearly.expiresAt], ['2027-02-28T12:00:00.000Z', '2028-01-31T12:00:00.000Z']);
  assert.deepEqual(rules.purchasePlan(yearly, 'monthly', NOON), { ...yearly, nextPlan: 'monthly' });
});

test('a change of plan starts at the renewal, and can be taken back before it', () => {
  const monthly = rules.purchasePlan(NO_ENTITLEMENT, 'monthly', NOON);
  const changed = rules.purchasePlan(monthly, 'yearly', NOON);
  assert.equal(rules.purchasesAt(changed, after(-1, monthly.expiresAt)).plan, 'monthly');
  const { plan, nextPlan, expiresAt } = rules.purchasesAt(changed, monthly.expiresAt);
  assert.deepEqual([plan, nextPlan, expiresAt], ['yearly', null, '2028-02-28T12:00:00.000Z']);
  assert.deepEqual(rules.purchasePlan(changed, 'monthly', NOON), monthly);
});

test('a month is counted on the family’s calendar', (t) => {
  t.after(() => (process.env.TZ = 'UTC'));
  for (const [zone, bought, renews] of [
    ['Asia/Tokyo', '2027-03-01T08:00+09:00', '2027-04-01T08:00+09:00'],
    ['America/New_York', '2027-10-15T00:30-04:00', '2027-11-15T00:30-05:00'],
    ['America/Los_Angeles', '2027-01-30T20:00-08:00', '2027-02-28T20:00-08:00'],
  ]) {
    process.env.TZ = zone;
    assert.equal(rules.purchasePlan(NO_ENTITLEMENT, 'monthly', after(0, bought)).expiresAt, after(0, renews));
  }
});

test('Plus stays on while the store is asked about a renewal, and its answer is final', () => {
  const plan = rules.purchasePlan(NO_ENTITLEMENT, 'monthly', NOON);
  const at = plan.expiresAt;
  assert.deepEqual([rules.isCheckDue(plan, after(-1, at)), rules.isCheckDue(plan, at)], [false, true]);
  assert.equal(rules.hasPlus(plan, at, false), true);
  assert.equal(rules.hasPlus({ ...plan, checkedAt: at }, at, false), false);
  assert.equal(rules.hasPlus({ ...plan, willRenew: false }, at, false), false);
});

test('a plan renews until it is cancelled, and then ends exactly at its expiry', () => {
  fc.assert(
    fc.property(fc.constantFrom(...rules.PLANS), fc.nat(1000), (plan, days) => {
      const at = after(days * DAY_MS);
      const cancelled = rules.toggleRenewal(rules.purchasePlan(NO_ENTITLEMENT, plan, NOON), at);
      assert.ok(rules.hasPlus(cancelled, at, false));
      assert.ok(Date.parse(cancelled.expiresAt) - Date.parse(at) <= (plan === 'monthly' ? 31 : 366) * DAY_MS);
      const states = [-1, 0].map((ms) => rules.purchasesAt(cancelled, after(ms, cancelled.expiresAt)).plus);
      assert.deepEqual(states, [true, false]);
    }),
    SEEDED,
  );
});

test('three days of grace follow only a failed check', () => {
  const plan = { ...NO_ENTITLEMENT, plus: true, plan: 'monthly', expiresAt: NOON };
  const grace = (ms, failed) => rules.graceEnd(plan, after(ms), failed);
  assert.deepEqual(
    [grace(-1, true), grace(0, true), grace(3 * DAY_MS - 1, true), grace(3 * DAY_MS, true), grace(0, false)],
    [null, after(3 * DAY_MS), after(3 * DAY_MS), null, null],
  );
});

test('the earlier Earth Shield purchase outlives a store that has forgotten it', () => {
  const cached = { ...rules.purchasePlan(NO_ENTITLEMENT, 'yearly', NOON), legacyShield: true };
  assert.deepEqual(rules.withStoreAnswer(cached, NO_ENTITLEMENT), { ...NO_ENTITLEMENT, legacyShield: true });
});

test('a reminder time wraps round midnight', () => {
  assert.deepEqual([rules.shiftTime('23:55', 5), rules.shiftTime('00:30', -60)], ['00:00', '23:30']);
});

test('text put anywhere into a message is cut to fit, and what was there stays', () => {
  const text = (letters, maxLength) => fc.array(fc.constantFrom(...letters), { maxLength, size: 'max' });
  fc.assert(
    fc.property(text('ab', 80), text('xy', 100), fc.nat(80), (before, added, at) => {
      const kept = rules.fitBeforeCaret([...before.slice(0, at), ...added], before.slice(at));
      assert.equal(kept, [...before.slice(0, at), ...added.slice(0, 80 - before.length)].join(''));
    }),
    SEEDED,
  );
});

test('a message is one line, and keeps its markup and joined emoji as typed', () => {
  assert.equal(rules.plainLine('<b>Hi</b>\r\n👨‍👩‍👧\u0000!'), '<b>Hi</b> 👨‍👩‍👧 !');
});
