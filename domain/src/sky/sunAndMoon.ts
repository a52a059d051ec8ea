import { position } from 'astronomia/moonposition';
import { MOON_DISTANCE_KM } from '../visitors/measures';
import { bearingOf, bearingOfLongitude, julianDay } from './ecliptic';
import { earthPosition } from './orbit';

export interface MoonPlace {
  bearing: number;
  /** Its distance today, from 0.93 to 1.06. */
  moons: number;
  /** 0 is new, 0.25 first quarter, 0.5 full and 0.75 last quarter. */
  phase: number;
  /** The share of its face that is lit, seen from Earth. */
  lit: number;
}

export function sunBearing(atMs: number): number {
  return (bearingOf(earthPosition(atMs)) + 180) % 360;
}

export function moonAt(atMs: number): MoonPlace {
  const { lon, range } = position(julianDay(atMs));
  const bearing = bearingOfLongitude(lon, atMs);
  const phase = ((bearing - sunBearing(atMs) + 360) % 360) / 360;
  return { bearing, moons: range / MOON_DISTANCE_KM, phase, lit: (1 - Math.cos(2 * Math.PI * phase)) / 2 };
}
