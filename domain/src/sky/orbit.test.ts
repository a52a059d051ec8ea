import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../common/dates';
import { distanceAt, earthOrbit, orbitDays, orbitPoints, positionAt } from './orbit';
import { moonAt, sunBearing } from './sunAndMoon';

const rounded = ({ x, y, z }) => [x, y, z].map((au) => Math.round(au * 1000) / 1000 + 0);

test('an orbit runs from perihelion to aphelion in half its period, and rises north from its node', () => {
  const orbit = { elements: [4, 0.75, 30, 90, 0, 0], epochMs: 0 };
  assert.equal(Math.round(orbitDays(orbit)), 2922);
  assert.deepEqual(rounded(positionAt(orbit, 0)), [0, 1, 0]);
  assert.deepEqual(rounded(positionAt(orbit, -(orbitDays(orbit) / 2) * DAY_MS)), [0, -7, 0]);
  assert.deepEqual(orbitPoints(orbit, 4).map(rounded), [
    [0, 1, 0],
    [-2.291, -3, 1.323],
    [0, -7, 0],
    [2.291, -3, -1.323],
  ]);
});

test('a rock just outside Earth’s orbit is coming before they line up, and going after', () => {
  const atMs = Date.parse('2027-01-03');
  const [axis, ...rest] = earthOrbit(atMs).elements;
  const orbit = { elements: [axis * 1.1, ...rest], epochMs: atMs };
  assert.equal(Math.round(distanceAt(orbit, atMs).moons), 38);
  assert.deepEqual(
    [-20, 20].map((days) => distanceAt(orbit, atMs + days * DAY_MS).isComing),
    [true, false],
  );
});

test('the Moon is new beside the Sun at a solar eclipse, and full at a lunar one', () => {
  const solar = Date.parse('2024-04-08T18:21:00Z');
  assert.ok(Math.abs(moonAt(solar).bearing - sunBearing(solar)) < 0.1 && moonAt(solar).lit < 0.001);
  const { phase, lit } = moonAt(Date.parse('2025-03-14T06:55:00Z'));
  assert.ok(Math.abs(phase - 0.5) < 0.001 && lit > 0.999);
});
