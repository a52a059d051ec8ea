import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { forAll } from '../../test/arbitraries';
import { hashText, seededRandom } from './hash';

test('the hash is 32-bit FNV-1a', () => {
  assert.deepEqual(['', 'a', 'foobar'].map(hashText), [0x811c9dc5, 0xe40c292c, 0xbf9cf968]);
});

test('a seed always gives the same numbers, spread from 0 up to 1', () => {
  const draw = (seed) => Array.from({ length: 200 }, seededRandom(seed));
  forAll(fc.string(), (seed) => {
    assert.deepEqual(draw(seed), draw(seed));
    assert.deepEqual([...new Set(draw(seed).map((number) => Math.floor(number * 5)))].sort(), [0, 1, 2, 3, 4]);
  });
});
