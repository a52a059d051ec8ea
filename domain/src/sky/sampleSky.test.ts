import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { meanDiameter } from '../visitors/measures';
import { SAMPLE_VISITORS } from './sampleSky';
import { nearestFirst, VisitorSchema } from '../visitors/visitor';

test('the sample sky is twelve valid visitors, nearest first', () => {
  assert.equal(new Set(SAMPLE_VISITORS.map(({ id }) => id)).size, 12);
  assert.ok(SAMPLE_VISITORS.every((visitor) => v.is(VisitorSchema, visitor) && visitor.source === 'sample'));
  assert.deepEqual(nearestFirst(SAMPLE_VISITORS), SAMPLE_VISITORS);
});

test('it has every animal, a tiger of about 150 m, and one closer than the Moon', () => {
  assert.equal(new Set(SAMPLE_VISITORS.map(({ animal }) => animal)).size, 8);
  assert.ok(SAMPLE_VISITORS.some((visitor) => Math.round(meanDiameter(visitor)) === 150));
  assert.ok(SAMPLE_VISITORS[0].lunarDist < 1);
});
