import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { forAll } from '../../test/arbitraries';
import { isFresh } from './sky';

const day = { date: '2027-01-06', fetchedAt: '2027-01-06T01:00:00Z' };
const after = (ms, date = day.date) => ({ date, at: new Date(Date.parse(day.fetchedAt) + ms).toISOString() });

test('a sky is fresh for six hours, and never before it was fetched', () => {
  assert.deepEqual(
    [-1, 0, 21_600_000, 21_600_001].map((ms) => isFresh(day, after(ms))),
    [false, true, true, false],
  );
});

test('another date’s sky is stale at any age', () => {
  forAll(fc.nat(21_600_000), fc.constantFrom('2027-01-05', '2027-01-07'), (ms, date) => {
    assert.equal(isFresh(day, after(ms, date)), false);
  });
  assert.equal(isFresh(undefined, after(0)), false);
});
