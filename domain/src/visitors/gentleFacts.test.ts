import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anyVisitor, forAll, sample } from '../../test/arbitraries';
import { gentleFacts, ownFacts } from './gentleFacts';

test('the comparisons of a 150 m visitor are true', () => {
  const visitor = { ...sample('tiger'), diameterMinM: 100, diameterMaxM: 200, speedKmh: 38_440, missKm: 3_000_000 };
  assert.deepEqual(ownFacts(visitor), [
    { kind: 'buses', count: 13 },
    { kind: 'hoursToMoon', count: 10 },
    { kind: 'minutesRoundEarth', count: 63 },
    { kind: 'lightSeconds', count: 10 },
  ]);
});

test('every count is a whole number from 2 to 999, because the sentences have no singular', () => {
  forAll(anyVisitor, (visitor) => {
    for (const { count } of ownFacts(visitor)) assert.ok(Number.isInteger(count) && count >= 2 && count <= 999);
  });
});

test('a visitor always gets the same facts, and one of its own whenever one fits', () => {
  forAll(anyVisitor, (visitor) => {
    const { own } = gentleFacts(visitor);
    assert.deepEqual(gentleFacts({ ...visitor }), gentleFacts(visitor));
    assert.equal(
      ownFacts(visitor).some(({ kind }) => kind === own?.kind),
      ownFacts(visitor).length > 0,
    );
  });
});
