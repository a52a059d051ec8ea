import assert from 'node:assert/strict';
import { test } from 'node:test';
import { between, forAll } from '../../test/arbitraries';
import { animalForDiameter, ANIMALS, sizeNeighbours, sizeRank } from './animals';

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

test('an animal stands between its neighbours, and the mouse and the whale have one each', () => {
  assert.deepEqual(['mouse', 'tiger', 'whale'].map(sizeNeighbours), [
    { smaller: undefined, larger: 'rabbit' },
    { smaller: 'fox', larger: 'bear' },
    { smaller: 'dino', larger: undefined },
  ]);
});
