import {
  AU_KM,
  bearingOf,
  degreesOf,
  ElementsSchema,
  julianDay,
  meanAnomalyAt,
  msOfJulianDay,
  type Elements,
  type Flyby,
  type Orbit,
  type Path,
} from '@space-visitors/domain';
import * as v from 'valibot';
import { elementsOf, motionOn } from './elements';
import { fly } from './flight';
import { EARTH_GM, earthMotion, KMH_AS_AU_A_DAY } from './solarSystem';
import { cross, dot, length, plus, plusMotion, type Motion } from './vectors';

type Pass = Pick<Flyby, 'approachAt' | 'missKm' | 'speedKmh'>;

/** How far a traced distance may be from NASA's, as a share of it. */
const DISTANCE_TOLERANCE = 0.02;
/** NASA's time is to the minute, in which a very close visitor crosses several degrees of sky. */
const TIME_TOLERANCE_DAYS = 3 / 1440;
const MAX_DAYS_FROM_EPOCH = 50 * 365;
/** By then Earth has finished bending the orbit. */
const SETTLING_DAYS = 30;

function rounded(value: number, places: number): number {
  return Number(value.toFixed(places));
}

/** The rock's motion round the Sun at `day`. */
export async function motionAt(orbit: Orbit, day: number): Promise<Motion | undefined> {
  const epochDay = julianDay(orbit.epochMs);
  return Math.abs(day - epochDay) <= MAX_DAYS_FROM_EPOCH ? fly(motionOn(orbit), epochDay, day) : undefined;
}

/** Seen from Earth, at the closest moment within NASA's rounding of the time. */
export function closestMotion(rock: Motion, day: number): Motion {
  const { place, velocity } = plusMotion(rock, earthMotion(day), -1);
  const daysToClosest = -dot(place, velocity) / dot(velocity, velocity);
  const days = Math.min(Math.max(daysToClosest, -TIME_TOLERANCE_DAYS), TIME_TOLERANCE_DAYS);
  return { place: plus(place, velocity, days), velocity };
}

function isHeldByEarth({ missKm, speedKmh }: Pass): boolean {
  return (speedKmh * KMH_AS_AU_A_DAY) ** 2 < (2 * EARTH_GM) / (missKm / AU_KM);
}

async function orbitAfter(rock: Motion, day: number): Promise<Elements | undefined> {
  const settled = await fly(rock, day, day + SETTLING_DAYS);
  const elements = settled && elementsOf(settled);
  if (!elements) return undefined;
  const anomalyAtPass = meanAnomalyAt({ elements, epochMs: msOfJulianDay(day + SETTLING_DAYS) }, msOfJulianDay(day));
  // Five places of an au and three of a degree are both about 2,000 km.
  const row = elements.with(5, degreesOf(anomalyAtPass)).map((value, column) => rounded(value, column < 2 ? 5 : 3));
  return v.is(ElementsSchema, row) ? row : undefined;
}

/** Flies a rock from NASA's orbit to its pass and beyond. There is no path if it does not arrive where NASA says. */
export async function tracePath(orbit: Orbit, pass: Pass): Promise<Path | undefined> {
  const day = julianDay(Date.parse(pass.approachAt));
  const rock = await motionAt(orbit, day);
  if (!rock) return undefined;
  const { place, velocity } = closestMotion(rock, day);
  const agreesWithNasa = Math.abs((length(place) * AU_KM) / pass.missKm - 1) <= DISTANCE_TOLERANCE;
  if (!agreesWithNasa) return undefined;
  const after = isHeldByEarth(pass) ? undefined : await orbitAfter(rock, day);
  return {
    bearing: rounded(bearingOf(place), 1) % 360,
    clockwise: cross(place, velocity).z < 0,
    ...(after && { orbit: after }),
  };
}
