import { DAY_MS } from '../common/dates';

export const AU_KM = 149_597_870.7;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const JULIAN_DAY_AT_1970 = 2_440_587.5;
const J2000_MS = Date.UTC(2000, 0, 1, 12);
const PRECESSION_DEGREES_A_DAY = 1.397 / 36_525;

/** A place on the J2000 ecliptic's axes: x towards bearing 0, y towards bearing 90, and z north. */
export interface SpacePoint {
  x: number;
  y: number;
  z: number;
}

export function julianDay(atMs: number): number {
  return JULIAN_DAY_AT_1970 + atMs / DAY_MS;
}

export function msOfJulianDay(day: number): number {
  return (day - JULIAN_DAY_AT_1970) * DAY_MS;
}

/** The same angle in degrees, from 0 up to 360. */
export function degreesOf(radians: number): number {
  return (((radians / RADIANS_PER_DEGREE) % 360) + 360) % 360;
}

export function bearingOf({ x, y }: SpacePoint): number {
  return degreesOf(Math.atan2(y, x));
}

/** Almanacs count longitude from the equinox of the date, which drifts. Bearings count from that of J2000. */
export function bearingOfLongitude(radians: number, atMs: number): number {
  return degreesOf(radians - ((atMs - J2000_MS) / DAY_MS) * PRECESSION_DEGREES_A_DAY * RADIANS_PER_DEGREE);
}
