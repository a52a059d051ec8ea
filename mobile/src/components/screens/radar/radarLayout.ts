import { ANIMALS, isCloserThanMoon, nearestFirst, sizeRank, type Visitor } from '@space-visitors/domain';
import { radarScale, type RadarScale, type ScaleShape } from './radarScale';
import { distanceBetween, GOLDEN_ANGLE, spreadAngles, type Orbit } from './spreadAngles';

/** The busiest day on record. Past it, the rest are in the visitor row only. */
export const MOST_ON_RADAR = 31;

// Sizes are for a Radar 360 dp across, and grow with it.
const PHONE_SIDE = 360;
const EARTH_RADIUS = 25;
const RING_MOONS = [1, 10, 100];
const ROOM_FOR_A_LABEL = 17;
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

function tokenSizes(count: number): { best: number; least: number } {
  if (count <= 4) return { best: 84, least: 56 };
  if (count <= 12) return { best: 68, least: 56 };
  return count <= 23 ? { best: 56, least: 40 } : { best: 44, least: 28 };
}

/** The natural shape first, then ever stronger ones. The last puts everybody near the rim, where all must fit. */
function scaleShapes(hasCloseVisitor: boolean): ScaleShape[] {
  const moonShare = hasCloseVisitor ? 0.2 : 0;
  const bent = [1.6, 2.4, 3.6, 1, 0.6].map((bend) => ({ bend, moonShare }));
  return [...bent, ...[0.4, 0.6, 0.8, 1].map((share) => ({ bend: 1, moonShare: share }))];
}

function fit(visitors: Visitor[], side: number): { size: number; scale: RadarScale; orbits: Orbit[] } {
  const zoom = side / PHONE_SIDE;
  const { best, least } = tokenSizes(visitors.length);
  const farthest = Math.max(100, ...visitors.map((visitor) => visitor.lunarDist));
  const shapes = scaleShapes(visitors.some((visitor) => isCloserThanMoon(visitor.lunarDist)));

  for (const shape of shapes) {
    for (let phoneSize = best; phoneSize >= least; phoneSize -= 4) {
      const size = phoneSize * zoom;
      const scale = radarScale(EARTH_RADIUS * zoom + size * 0.36, (side - size) / 2, farthest, shape);
      const radii = visitors.map((visitor) => scale(visitor.lunarDist));
      // The least size may touch its neighbours; a larger one is worth having only with air around it.
      for (const air of phoneSize === least ? [1.42, 1.2, 1.1, 1.02] : [1.2, 1.1]) {
        const orbits =
          spreadAngles(radii, size * air, FIRST_ANGLE, GOLDEN_ANGLE) ?? spreadAngles(radii, size * air, FIRST_ANGLE, 0);
        if (orbits) return { size, scale, orbits };
      }
    }
  }
  throw new Error(`${visitors.length} visitors do not fit on the Radar`);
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
  const { size, scale, orbits } = fit(visitors, side);
  const rings: RadarLayout['rings'] = [];
  for (const moons of RING_MOONS) {
    if (scale(moons) - (rings.at(-1)?.radius ?? 0) >= ROOM_FOR_A_LABEL) rings.push({ moons, radius: scale(moons) });
  }
  return {
    side,
    tokenSize: size,
    tokens: visitors.map((visitor, i) => ({
      ...orbits[i]!,
      visitor,
      artSize: size * (0.66 + 0.05 * sizeRank(visitor.animal)),
    })),
    rings,
    earthSize: 2 * EARTH_RADIUS * (side / PHONE_SIDE),
    moon: placeMoon(scale(1), orbits),
  };
}
