import { degreesOf, positionAt, type Elements, type Orbit, type SpacePoint } from '@space-visitors/domain';
import { SUN_GM } from './solarSystem';
import { cross, dot, length, ORIGIN, plus, withLength, type Motion } from './vectors';

const MINUTES_A_DAY = 1440;

export function motionOn(orbit: Orbit): Motion {
  const placeAfter = (minutes: number): SpacePoint => positionAt(orbit, orbit.epochMs + minutes * 60_000);
  const moved = plus(placeAfter(1), placeAfter(-1), -1);
  return { place: placeAfter(0), velocity: plus(ORIGIN, moved, MINUTES_A_DAY / 2) };
}

/** The ellipse that a rock would keep to with only the Sun pulling. One fast enough to leave the Sun has none. */
export function elementsOf({ place, velocity }: Motion): Elements | undefined {
  const radius = length(place);
  const axis = 1 / (2 / radius - dot(velocity, velocity) / SUN_GM);
  if (!(axis > 0)) return undefined;
  const pole = withLength(cross(place, velocity), 1);
  const node = Math.atan2(pole.x, -pole.y);
  const towardsNode = { x: Math.cos(node), y: Math.sin(node), z: 0 };
  const pastNode = Math.atan2(dot(place, cross(pole, towardsNode)), dot(place, towardsNode));
  // The eccentricity times the cosine and sine of the eccentric anomaly.
  const [eCos, eSin] = [1 - radius / axis, dot(place, velocity) / Math.sqrt(SUN_GM * axis)];
  const eccentricity = Math.hypot(eCos, eSin);
  const trueAnomaly = Math.atan2(Math.sqrt(1 - eccentricity ** 2) * eSin, eCos - eccentricity ** 2);
  return [
    axis,
    eccentricity,
    degreesOf(Math.acos(pole.z)),
    degreesOf(node),
    degreesOf(pastNode - trueAnomaly),
    degreesOf(Math.atan2(eSin, eCos) - eSin),
  ];
}
