import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mergeDay } from './mergeDay';

const flyby = (id, designation, missKm = 1000) => ({ id, designation, missKm });
const PROVISIONAL = flyby('3766360', '(2017 AE5)', 2000);
const NUMBERED = flyby('2755140', '755140 (2017 AE5)', 3000);

test('twins become one visitor, the same one in either order', () => {
  assert.deepEqual(mergeDay([], [PROVISIONAL, NUMBERED]), [NUMBERED]);
  assert.deepEqual(mergeDay([], [NUMBERED, PROVISIONAL]), [NUMBERED]);
});

test('a known rock keeps its id when its twin joins it or takes its place', () => {
  assert.deepEqual(mergeDay([PROVISIONAL], [NUMBERED, PROVISIONAL]), [PROVISIONAL]);
  assert.deepEqual(mergeDay([PROVISIONAL], [NUMBERED]), [{ ...NUMBERED, id: PROVISIONAL.id }]);
});

test('a renamed rock stays one visitor', () => {
  assert.deepEqual(mergeDay([flyby('1', '(A11pl3Z)')], [flyby('1', '(2025 N1)')]), [flyby('1', '(2025 N1)')]);
});

test('names with no brackets, or with brackets that differ slightly, are different rocks', () => {
  const rocks = [flyby('1', '433 Eros'), flyby('2', '1566 Icarus'), flyby('3', '(2017 AE)'), flyby('4', '(2017 AE5)')];
  assert.deepEqual(mergeDay([], rocks), rocks);
});

test('over any run of refreshes, each rock appears once, never leaves, and keeps its id', () => {
  const sighting = fc
    .tuple(fc.integer({ min: 1, max: 12 }), fc.boolean(), fc.integer({ min: 1, max: 99 }))
    .map(([rock, numbered, km]) => ({
      ...(numbered ? flyby(`2${rock}`, `${rock} (2020 A${rock})`, km) : flyby(`3${rock}`, `(2020 A${rock})`, km)),
      rock,
    }));
  const property = fc.property(fc.array(fc.array(sighting)), (refreshes) => {
    const firstIds = new Map();
    const seen = new Set();
    let day = [];
    for (const fresh of refreshes) {
      day = mergeDay(day, fresh);
      fresh.forEach(({ rock }) => seen.add(rock));
      assert.deepEqual(day.map(({ rock }) => rock).sort(), [...seen].sort());
      for (const { rock, id, missKm } of day) {
        if (!firstIds.has(rock)) firstIds.set(rock, id);
        assert.equal(id, firstIds.get(rock));
        const newFigures = fresh.filter((other) => other.rock === rock).map((other) => other.missKm);
        assert.ok(newFigures.length === 0 || newFigures.includes(missKm));
      }
    }
  });
  fc.assert(property, { seed: 20260308, numRuns: 300 });
});
