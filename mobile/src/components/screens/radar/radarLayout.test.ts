import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_VISITORS } from '@space-visitors/domain';
import fc from 'fast-check';
import { layOutRadar } from './radarLayout';
import { nearestOrbit, placeOnScreen } from './radarView';
import { distanceBetween } from './spreadAngles';

const skyAt = (distances) =>
  distances.map((lunarDist, i) => ({ ...SAMPLE_VISITORS[i % 12], id: `${i}`, lunarDist, missKm: lunarDist * 384_400 }));
const USUAL_DAY = skyAt([5.9, 6.7, 7.1, 10.6, 24, 39, 52, 66, 81, 97, 120, 143, 164, 173, 190]);

test('a usual day and the practice sky have thumb-sized tokens, and open with every ring’s label in view', () => {
  for (const sky of [USUAL_DAY, SAMPLE_VISITORS]) {
    const { tokens, tokenSize, rings } = layOutRadar(sky, 360);
    assert.equal(tokenSize, 56);
    assert.equal(rings.length, 3);
    for (const { radius } of rings) {
      assert.ok(tokens.every((token) => distanceBetween(token, { radius, angle: -Math.PI / 2 }) > tokenSize * 0.7));
    }
  }
});

test('two visitors sit on opposite sides of Earth', () => {
  const [a, b] = layOutRadar(skyAt([160, 170]), 360).tokens;
  assert.ok(Math.cos(a.angle - b.angle) < -0.9);
});

test('turning the device keeps each visitor’s place', () => {
  const angles = (side) => layOutRadar(USUAL_DAY, side).tokens.map(({ angle }) => angle);
  assert.deepEqual(angles(300), angles(820));
});

test('on a small phone any sky has big enough tokens, none overlaps, and a tap picks the one it lands on', () => {
  const tenths = fc.constantFrom(9, 40, 1950).chain((max) => fc.array(fc.nat(max), { maxLength: 40, size: 'max' }));
  const holds = fc.property(tenths, fc.nat(20), (distances, spin) => {
    const sky = skyAt(distances.map((n) => n / 10));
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
