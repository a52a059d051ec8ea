import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { forAll } from '../../test/arbitraries';
import { countedLength, isCloserThanMoon, moonsAway, timesFasterThanCar } from './measures';

test('Moons and cars are rounded before they are judged', () => {
  assert.deepEqual(
    [0.94, 0.96].map((moons) => isCloserThanMoon(moonsAway(moons * 384_400))),
    [true, false],
  );
  assert.deepEqual([31_249, 31_250].map(timesFasterThanCar), [312, 313]);
});

test('a distance in Moons is the nearest tenth, and prints with one decimal at most', () => {
  forAll(fc.nat(80_000_000), (km) => {
    assert.ok(Math.abs(moonsAway(km) - km / 384_400) <= 0.05 + 1e-9);
    assert.match(String(moonsAway(km)), /^\d+(\.\d)?$/);
  });
});

test('a length is counted in the unit that a child can count', () => {
  const counted = (metres) => Object.values(countedLength({ diameterMinM: metres, diameterMaxM: metres })).join(' ');
  assert.deepEqual([0.5, 2, 19.9, 20, 150, 199, 200, 1258, 30_000].map(counted), [
    'children 1',
    'children 2',
    'children 17',
    'buses 2',
    'buses 13',
    'buses 17',
    'fields 2',
    'fields 12',
    'fields 286',
  ]);
});
