import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as rules from './index';

const { ANIMALS, SAMPLE_VISITORS } = rules;

test('each animal starts exactly at its size', () => {
  [20, 50, 100, 200, 400, 700, 1000].forEach((metres, i) => {
    assert.deepEqual([metres - 1e-9, metres].map(rules.animalForDiameter), ANIMALS.slice(i, i + 2));
  });
});

test('Moons and cars are rounded before they are judged', () => {
  assert.deepEqual(
    [0.94, 0.96].map((moons) => rules.isCloserThanMoon(rules.moonsAway(moons * 384_400))),
    [true, false],
  );
  assert.deepEqual([31_249, 31_250].map(rules.timesFasterThanCar), [312, 313]);
});

test('every language has 96 names, and the sample sky every animal', () => {
  for (const list of Object.values(rules.NAME_LISTS)) assert.equal(new Set(list.nicknames).size, 96);
  assert.equal(new Set(SAMPLE_VISITORS.map((visitor) => visitor.animal)).size, 8);
});

test('a sky is fresh for six hours, and never before it was fetched', () => {
  const day = { date: '2027-01-06', fetchedAt: '2027-01-06T01:00:00Z' };
  const fresh = ['00:59:59', '07:00:00', '07:00:01'].map((time) =>
    rules.isFresh(day, { date: day.date, at: `2027-01-06T${time}Z` }),
  );
  assert.deepEqual(fresh, [false, true, false]);
});

test('Plus has three days of grace only when the check fails', () => {
  const plus = { ...rules.NO_ENTITLEMENT, plus: true, expiresAt: '2027-01-01T00:00:00Z' };
  assert.equal(rules.hasPlus(plus, '2026-12-31T23:59:59Z', false), true);
  assert.equal(rules.hasPlus(plus, '2027-01-01T00:00:00Z', false), false);
  assert.equal(rules.hasPlus(plus, '2027-01-03T23:59:59Z', true), true);
  assert.equal(rules.hasPlus(plus, '2027-01-04T00:00:00Z', true), false);
});

test('a visitor comes back whole from its Journal row', () => {
  for (const visitor of SAMPLE_VISITORS) {
    const entry = {
      id: 'a',
      kind: 'visitor',
      refId: visitor.id,
      addedAt: visitor.approachAt,
      decorationId: null,
      visitor,
    };
    assert.deepEqual(rules.entryOfRow(rules.rowOfEntry(entry)), entry);
  }
});

test('whatever the clock and the plan do, a catch unlocks exactly what the quota allows and relocks nothing', () => {
  const catches = fc.array(fc.tuple(fc.constantFrom(...SAMPLE_VISITORS), fc.nat(12), fc.boolean()), {
    maxLength: 120,
    size: 'max',
  });
  const holds = fc.property(catches, (life) => {
    let progress = rules.NEW_PROGRESS;
    const given = [];
    for (const [visitor, day, plus] of life) {
      const { animal } = visitor;
      const date = rules.addDays('2027-01-01', day);
      const owned = (): number => given.filter((gift) => gift.animal === animal).length;
      if (owned() < 4 && !given.some((gift) => gift.date === date && (!plus || gift.animal === animal)))
        given.push({ animal, date });
      ({ progress } = rules.catchVisitor(progress, visitor, { date, at: `${date}T10:00:00Z`, entryId: 'a' }, plus));
      assert.deepEqual(
        rules.chapterStates(progress, animal),
        [0, 1, 2, 3, 4].map((i) => (i <= owned() ? 'unlocked' : 'locked')),
      );
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 200 });
});
