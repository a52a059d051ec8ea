import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sample } from '../../test/arbitraries';
import { distanceNow, hasPassed } from './distanceNow';

const on = (date, time = '12:00') => ({ date, at: `${date}T${time}:00Z` });
// A circle of 1.1 au, level with Earth on 23 September, when Earth is at longitude 0.
const outrider = {
  ...sample('fox'),
  approachAt: '2027-09-23T18:00:00.000Z',
  path: { bearing: 0, clockwise: true, orbit: [1.1, 0, 0, 0, 0, 0] },
};

test('a visitor has passed from the day after its pass, in any time zone', () => {
  assert.equal(hasPassed(outrider, on('2027-09-23', '23:00')), false);
  assert.equal(hasPassed(outrider, on('2027-09-24', '00:30')), true);
  // Evening in California, and two in the morning in Tokyo.
  assert.equal(hasPassed(outrider, { date: '2027-09-23', at: '2027-09-24T03:00:00Z' }), false);
  assert.equal(hasPassed(outrider, { date: '2027-09-24', at: '2027-09-23T17:00:00Z' }), false);
});

test('Earth leaves a slower rock behind, and catches up with it years later', () => {
  assert.equal(distanceNow(outrider, on('2027-09-23')), undefined);
  assert.deepEqual(distanceNow(outrider, on('2027-09-24')), { moons: 38, isComing: false });
  assert.equal(distanceNow(outrider, on('2031-06-24')).moons, 820);
  assert.deepEqual(distanceNow(outrider, on('2033-09-23')), { moons: 480, isComing: true });
});

test('nothing is claimed for a visitor with no orbit', () => {
  for (const path of [undefined, { bearing: 0, clockwise: true }]) {
    assert.equal(distanceNow({ ...outrider, path }, on('2028-01-01')), undefined);
  }
});
