import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AU_KM, bearingOf, DAY_MS, earthPosition, julianDay, moonAt, sunBearing } from '@space-visitors/domain';
import { GeoMoon, MoonPhase, RotateVector, Rotation_EQJ_ECL } from 'astronomy-engine';
import { earthMotion } from './solarSystem';
import { length, plus } from './vectors';

const degreesApart = (a, b) => Math.abs(((a - b + 540) % 360) - 180);

test('the device’s light Earth, Sun and Moon agree with the backend’s from 2020 to 2040', () => {
  for (let atMs = Date.UTC(2020, 0); atMs < Date.UTC(2040, 0); atMs += 47.3 * DAY_MS) {
    const earth = earthMotion(julianDay(atMs)).place;
    const moon = RotateVector(Rotation_EQJ_ECL(), GeoMoon(new Date(atMs)));
    assert.ok(length(plus(earthPosition(atMs), earth, -1)) * AU_KM < 30_000);
    assert.ok(degreesApart(sunBearing(atMs), bearingOf(earth) + 180) < 0.03);
    assert.ok(degreesApart(moonAt(atMs).bearing, bearingOf(moon)) < 0.03);
    assert.ok(degreesApart(moonAt(atMs).phase * 360, MoonPhase(new Date(atMs))) < 0.03);
  }
});
