import { utcDate, type Moment } from '../common/dates';
import type { Visitor } from '../visitors/visitor';
import { distanceAt, orbitOf, type Orbit } from './orbit';

export interface RoughDistance {
  /** To two significant figures, because most orbits are not known better. */
  moons: number;
  isComing: boolean;
}

/** True from the day after the one on which the Radar showed it. */
export function hasPassed({ approachAt }: Visitor, now: Moment): boolean {
  const passMs = Date.parse(approachAt);
  return now.date > utcDate(passMs) && Date.parse(now.at) > passMs;
}

export function roughDistanceAt(orbit: Orbit, atMs: number): RoughDistance {
  const { moons, isComing } = distanceAt(orbit, atMs);
  return { moons: Number(moons.toPrecision(2)), isComing };
}

/** Nothing until the visitor has passed, and nothing for one whose orbit is not known. */
export function distanceNow(visitor: Visitor, now: Moment): RoughDistance | undefined {
  const orbit = orbitOf(visitor);
  return orbit && hasPassed(visitor, now) ? roughDistanceAt(orbit, Date.parse(now.at)) : undefined;
}
