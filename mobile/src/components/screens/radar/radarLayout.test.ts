import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_VISITORS } from '@space-visitors/domain';
import fc from 'fast-check';
import { layOutRadar } from './radarLayout';
import { nearestOrbit, placeOnScreen } from './radarView';
import { distanceBetween } from './spreadAngles';

test('on a small phone any sky has big enough tokens, none overlaps, and a tap picks the one it lands on', () => {
  const tenths = fc.constantFrom(9, 40, 1950).chain((max) => fc.array(fc.nat(max), { maxLength: 40, size: 'max' }));
  const holds = fc.property(tenths, fc.nat(20), (distances, spin) => {
    const sky = distances.map((n, i) => ({
      ...SAMPLE_VISITORS[i % 12],
      id: `${i}`,
      lunarDist: n / 10,
      missKm: n * 38_440,
    }));
    const { tokens, tokenSize } = layOutRadar(sky, 360);
    const view = { spin, zoom: 1 + spin / 20, side: 360 };
    assert.equal(tokens.length, Math.min(31, sky.length));
    assert.ok(tokenSize >= (sky.length <= 12 ? 56 : sky.length <= 23 ? 40 : 28));
    tokens.forEach((token, i) => {
      assert.ok(tokens.slice(i + 1).every((other) => distanceBetween(token, other) >= tokenSize));
      assert.equal(nearestOrbit(tokens, placeOnScreen(token, view), view, tokenSize), i);
    });
  });
  fc.assert(holds, { seed: 1, numRuns: 300 });
});
