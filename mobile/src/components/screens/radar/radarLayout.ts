import { ANIMALS, isCloserThanMoon, nearestFirst, sizeRank, type Visitor } from '@space-visitors/domain';
import { evenOut } from './evenOut';
import { radarScale, type RadarScale, type ScaleShape } from './radarScale';
import { distanceBetween, GOLDEN_ANGLE, spreadAngles, type Orbit } from './spreadAngles';

/** The busiest day on record. Past it, the rest are in the visitor row only. */
const MOST_ON_RADAR = 31;

// Sizes are for a Radar 360 dp across, and grow with it.
const PHONE_SIDE = 360;
const EARTH_RADIUS = 25;
const RING_MOONS = [1, 10, 100];
const ROOM_FOR_A_LABEL = 17;
/** The least distance between two tokens' centres, in tokens. */
const AIR = 1.02;
const FIRST_ANGLE = -0.9;

export interface Token extends Orbit {
  visitor: Visitor;
  /** The side of the animal's picture: larger animals are drawn larger. */
  artSize: number;
}

export interface RadarLayout {
  side: number;
  /** The width of every token's touch target. */
  tokenSize: number;
  tokens: Token[];
  rings: { moons: number; radius: number }[];
  earthSize: number;
  moon: Orbit;
}

/** The nearest, but always one of each kind of animal, so that every hero who is here can be seen. */
function visitorsToDraw(visitors: readonly Visitor[]): Visitor[] {
  const sorted = nearestFirst(visitors);
  const oneOfEach = ANIMALS.flatMap((animal) => sorted.find((visitor) => visitor.animal === animal) ?? []);
  return nearestFirst([...new Set([...oneOfEach, ...sorted])].slice(0, MOST_ON_RADAR));
}

function tokenSizes(count: number): number[] {
  if (count <= 4) return [80, 68, 56];
  if (count <= 9) return [62, 56];
  if (count <= 12) return [56];
  return count <= 23 ? [56, 52, 48, 44, 40] : [44, 40, 36, 32, 28];
}

/**
 * What to try, best first: each size on a scale that still looks natural, then ever stronger scales. The last puts
 * everybody near the rim, where all must fit.
 */
function attempts(visitors: Visitor[]): { size: number; shape: ScaleShape }[] {
  const sizes = tokenSizes(visitors.length);
  const moonShare = visitors.some((visitor) => isCloserThanMoon(visitor.lunarDist)) ? 0.2 : 0;
  const natural = [1.4, 1, 2].map((bend) => ({ bend, moonShare }));
  const strong = [
    ...[2.8, 3.6, 0.6].map((bend) => ({ bend, moonShare })),
    ...[0.4, 0.6, 0.8, 1].map((share) => ({ bend: 1, moonShare: share })),
  ];
  return [
    ...sizes.flatMap((size) => natural.map((shape) => ({ size, shape }))),
    ...strong.flatMap((shape) => sizes.slice(-2).map((size) => ({ size, shape }))),
  ];
}

function fit(visitors: Visitor[]): { size: number; scale: RadarScale; orbits: Orbit[] } {
  const farthest = Math.max(100, ...visitors.map((visitor) => visitor.lunarDist));
  for (const { size, shape } of attempts(visitors)) {
    const scale = radarScale(EARTH_RADIUS + size * 0.44, (PHONE_SIDE - size * 1.08) / 2, farthest, shape);
    const radii = visitors.map((visitor) => scale(visitor.lunarDist));
    const orbits =
      spreadAngles(radii, size * AIR, FIRST_ANGLE, GOLDEN_ANGLE) ?? spreadAngles(radii, size * AIR, FIRST_ANGLE, 0);
    if (orbits) return { size, scale, orbits };
  }
  throw new Error(`${visitors.length} visitors do not fit on the Radar`);
}

function labelledRings(scale: RadarScale): RadarLayout['rings'] {
  const rings: RadarLayout['rings'] = [];
  for (const moons of RING_MOONS) {
    if (scale(moons) - (rings.at(-1)?.radius ?? 0) >= ROOM_FOR_A_LABEL) rings.push({ moons, radius: scale(moons) });
  }
  return rings;
}

/** Each label is at the top of its ring. The Moon's is in words, so it has two ends to keep clear. */
function labelSpots(rings: RadarLayout['rings']): Orbit[] {
  return rings.flatMap(({ moons, radius }) =>
    (moons === 1 ? [-16, 16] : [0]).map((x) => ({ radius: Math.hypot(x, radius), angle: Math.atan2(-radius, x) })),
  );
}

/** The Moon goes where its ring is emptiest, in the half away from the ring's label. */
function placeMoon(radius: number, orbits: Orbit[]): Orbit {
  const room = (moon: Orbit): number => Math.min(radius * 2, ...orbits.map((orbit) => distanceBetween(moon, orbit)));
  return Array.from({ length: 12 }, (_, i) => ({ radius, angle: (i * Math.PI) / 11 })).sort(
    (a, b) => room(b) - room(a),
  )[0]!;
}

export function layOutRadar(sky: readonly Visitor[], side: number): RadarLayout {
  const visitors = visitorsToDraw(sky);
  const { size, scale, orbits: packed } = fit(visitors);
  const rings = labelledRings(scale);
  const orbits = evenOut(packed, size * AIR, labelSpots(rings));
  const zoom = side / PHONE_SIDE;
  const zoomed = <T extends { radius: number }>(round: T): T => ({ ...round, radius: round.radius * zoom });
  return {
    side,
    tokenSize: size * zoom,
    tokens: visitors.map((visitor, i) => ({
      ...zoomed(orbits[i]!),
      visitor,
      artSize: size * zoom * (0.79 + 0.03 * sizeRank(visitor.animal)),
    })),
    rings: rings.map(zoomed),
    earthSize: 2 * EARTH_RADIUS * zoom,
    moon: zoomed(placeMoon(scale(1), orbits)),
  };
}
