import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { anyDate, anyVisitor, forAll, sample } from '../../test/arbitraries';
import { entryOfRow, JournalRowSchema, rowOfEntry } from '../explorer/journal';
import { nearestFirst, visitorFromFlyby, VisitorSchema } from './visitor';

test('the animal comes from the unrounded mean diameter', () => {
  const animalOf = (diameterMaxM) => visitorFromFlyby({ ...sample('mouse'), diameterMinM: 60, diameterMaxM }).animal;
  assert.deepEqual([139.9, 140].map(animalOf), ['fox', 'tiger']);
});

test('a visitor is valid, and comes back whole from its stored Journal row', () => {
  const some = (fields, requiredKeys = []) => fc.record(fields, { requiredKeys, noNullPrototype: true });
  const orbit = fc.constant([1.2, 0.3, 3.4, 237, 78.5, 0]);
  const path = some({ bearing: fc.nat(359), clockwise: fc.boolean(), orbit }, ['bearing', 'clockwise']);
  const orbitFacts = some({ firstObservedOn: anyDate, periodDays: fc.integer({ min: 100, max: 9000 }), path });
  forAll(anyVisitor, orbitFacts, (plain, facts) => {
    const visitor = { ...plain, ...facts };
    assert.ok(v.is(VisitorSchema, visitor));
    const entry = {
      id: 'a',
      kind: 'visitor',
      refId: visitor.id,
      addedAt: visitor.approachAt,
      decorationId: null,
      visitor,
    };
    assert.deepEqual(entryOfRow(v.parse(JournalRowSchema, JSON.parse(JSON.stringify(rowOfEntry(entry))))), entry);
  });
});

test('a link anywhere but NASA is refused', () => {
  for (const infoUrl of [
    'http://nasa.gov/',
    'https://nasa.gov.example/',
    'https://notnasa.gov/',
    'https://nasa.gov@a.example/',
  ]) {
    assert.equal(v.is(VisitorSchema, { ...sample('fox'), infoUrl }), false, infoUrl);
  }
});

test('nearest first is one order, however the visitors arrive and even if they tie', () => {
  const tying = fc.tuple(anyVisitor, fc.nat(3)).map(([visitor, missKm]) => ({ ...visitor, missKm }));
  forAll(fc.uniqueArray(tying, { selector: ({ id }) => id }), (visitors) => {
    const sorted = nearestFirst(visitors);
    assert.deepEqual(
      sorted.map(({ missKm }) => missKm),
      visitors.map(({ missKm }) => missKm).sort(),
    );
    assert.deepEqual(nearestFirst([...visitors].reverse()), sorted);
  });
});
