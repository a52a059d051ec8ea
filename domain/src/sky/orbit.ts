/// <reference path="./astronomia.d.ts" />
import { kepler3 } from 'astronomia/kepler';
import { mean } from 'astronomia/planetelements';
import { DAY_MS } from '../common/dates';
import { MOON_DISTANCE_KM } from '../visitors/measures';
import type { Elements } from '../visitors/path';
import type { Visitor } from '../visitors/visitor';
import { AU_KM, bearingOfLongitude, degreesOf, julianDay, RADIANS_PER_DEGREE, type SpacePoint } from './ecliptic';

/** Gauss's constant: the radians a day of an orbit whose semi-major axis is 1 au. */
const SUN_RADIANS_A_DAY = 0.01720209895;

/** An ellipse round the Sun, and the instant at which its mean anomaly holds. */
export interface Orbit {
  elements: Elements;
  epochMs: number;
}

export function orbitOf({ path, approachAt }: Pick<Visitor, 'path' | 'approachAt'>): Orbit | undefined {
  return path?.orbit && { elements: path.orbit, epochMs: Date.parse(approachAt) };
}

export function earthOrbit(atMs: number): Orbit {
  const { axis, ecc, lon, peri } = mean('earth', julianDay(atMs));
  return { elements: [axis, ecc, 0, 0, bearingOfLongitude(peri, atMs), degreesOf(lon - peri)], epochMs: atMs };
}

export function orbitDays({ elements: [axis] }: Orbit): number {
  return (2 * Math.PI * axis ** 1.5) / SUN_RADIANS_A_DAY;
}

/** In radians, and not wrapped. */
export function meanAnomalyAt(orbit: Orbit, atMs: number): number {
  const turns = (atMs - orbit.epochMs) / DAY_MS / orbitDays(orbit);
  return orbit.elements[5] * RADIANS_PER_DEGREE + 2 * Math.PI * turns;
}

function turned(a: number, b: number, degrees: number): [number, number] {
  const [cos, sin] = [Math.cos(degrees * RADIANS_PER_DEGREE), Math.sin(degrees * RADIANS_PER_DEGREE)];
  return [a * cos - b * sin, a * sin + b * cos];
}

function pointOn([axis, eccentricity, inclination, node, perihelion]: Elements, eccentricAnomaly: number): SpacePoint {
  const [alongNode, acrossNode] = turned(
    axis * (Math.cos(eccentricAnomaly) - eccentricity),
    axis * Math.sqrt(1 - eccentricity ** 2) * Math.sin(eccentricAnomaly),
    perihelion,
  );
  const [flat, z] = turned(acrossNode, 0, inclination);
  const [x, y] = turned(alongNode, flat, node);
  return { x, y, z };
}

/** In au from the Sun. */
export function positionAt(orbit: Orbit, atMs: number): SpacePoint {
  return pointOn(orbit.elements, kepler3(orbit.elements[1], meanAnomalyAt(orbit, atMs)));
}

/** In au from the Sun. */
export function earthPosition(atMs: number): SpacePoint {
  return positionAt(earthOrbit(atMs), atMs);
}

/** The whole ellipse, from perihelion on in the direction of travel. The points crowd where it bends most. */
export function orbitPoints({ elements }: Orbit, count: number): SpacePoint[] {
  return Array.from({ length: count }, (_, index) => pointOn(elements, (2 * Math.PI * index) / count));
}

function moonsFromEarth(orbit: Orbit, atMs: number): number {
  const [rock, earth] = [positionAt(orbit, atMs), earthPosition(atMs)];
  return (Math.hypot(rock.x - earth.x, rock.y - earth.y, rock.z - earth.z) * AU_KM) / MOON_DISTANCE_KM;
}

/** How far from Earth, unrounded, and whether it will be nearer a day later. */
export function distanceAt(orbit: Orbit, atMs: number): { moons: number; isComing: boolean } {
  const moons = moonsFromEarth(orbit, atMs);
  return { moons, isComing: moonsFromEarth(orbit, atMs + DAY_MS) < moons };
}
