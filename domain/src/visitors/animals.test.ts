import assert from 'node:assert/strict';
import { test } from 'node:test';
import { between, forAll } from '../../test/arbitraries';
import { animalForDiameter, ANIMALS, diameterRange, sizeRank } from './animals';

test('each animal starts exactly at its size', () => {
  [20, 50, 100, 200, 400, 700, 1000].forEach((metres, i) => {
    assert.deepEqual([metres - 1e-9, metres].map(animalForDiameter), ANIMALS.slice(i, i + 2));
  });
});

test('a larger rock is never a smaller animal', () => {
  forAll(between(0, 2000), between(0, 2000), (metres, more) => {
    assert.ok(sizeRank(animalForDiameter(metres)) <= sizeRank(animalForDiameter(metres + more)));
  });
});

test('the key to sizes is open at both ends', () => {
  assert.deepEqual(['mouse', 'tiger', 'whale'].map(diameterRange), [
    { min: undefined, max: 20 },
    { min: 100, max: 200 },
    { min: 1000, max: undefined },
  ]);
});
