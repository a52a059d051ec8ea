import assert from 'node:assert/strict';
import { test } from 'node:test';
import { visitorFromFlyby } from '../visitors/visitor';
import { specialsOf } from './specials';

function rock(id, { metres = 60, moons = 50, kmh = 40_000, ...rest } = {}) {
  return visitorFromFlyby({
    id,
    designation: id,
    diameterMinM: metres,
    diameterMaxM: metres,
    approachAt: '2027-01-10T12:00:00.000Z',
    missKm: moons * 384_400,
    speedKmh: kmh,
    hazardous: false,
    source: 'live',
    ...rest,
  });
}
const three = [rock('a'), rock('b'), rock('c')];

test('a tenth fox like the others is nothing special, and a first whale is', () => {
  assert.deepEqual(specialsOf(rock('d'), false, three), []);
  assert.deepEqual(specialsOf(rock('d', { metres: 1200 }), true, three), ['first', 'rare', 'biggest']);
});

test('a record must beat at least three others', () => {
  const best = rock('d', { metres: 90, moons: 2, kmh: 90_000 });
  assert.deepEqual(specialsOf(best, false, three), ['biggest', 'nearest', 'fastest']);
  assert.deepEqual(specialsOf(best, false, three.slice(1)), []);
});

test('a pass inside the Moon and a new discovery are special by themselves', () => {
  assert.deepEqual(specialsOf(rock('d', { moons: 0.4, firstObservedOn: '2027-01-08' }), false, []), [
    'closerThanMoon',
    'justSpotted',
  ]);
  assert.deepEqual(specialsOf(rock('d', { moons: 0.96, firstObservedOn: '2019-01-08' }), false, []), []);
});

test('an old friend is back only on a later pass, not on another day of the same sky', () => {
  assert.deepEqual(specialsOf(rock('a', { approachAt: '2027-07-02T00:00:00.000Z' }), false, three), ['oldFriend']);
  assert.deepEqual(specialsOf(rock('a', { moons: 0.4, approachAt: '2027-01-11T00:10:00.000Z' }), false, three), []);
});
