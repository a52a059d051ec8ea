import { ANIMALS, moonAt, nearestFirst, sizeRank, sunBearing, type Visitor } from '@space-visitors/domain';
import type { SkyFrame } from './arrangement';
import { EARTH_SIZE, fitVisitors, MOON_SIZE, PHONE_SIDE } from './fitVisitors';
import { roomiestAngle, type Disc } from './orbit';
import type { RadarScale } from './radarScale';
import type { Rider } from './radarView';

/** The busiest day on record. Past it, the rest are in the visitor row only. */
const MOST_ON_RADAR = 31;
/** The Radar opens turned so that the Sun is high on the right. */
const SUN_ANGLE = -1.2;
const SUN_SIZE = 48;

/** Each ring, and how wide its label is. The Moon's is in words. */
const RINGS = [
  { moons: 1, size: 54 },
  { moons: 10, size: 26 },
  { moons: 100, size: 32 },
];
const LEAST_BETWEEN_RINGS = 17;
const TOP = -Math.PI / 2;

export interface Token extends Disc {
  visitor: Visitor;
  /** The side of the picture, whose corners are empty: larger animals are drawn larger. */
  artSize: number;
  /** The way it really goes round, as a sign of the angle. It is 0 where that is not known. */
  way: 1 | 0 | -1;
}

/** The disc is the ring's label, which rides the sky in a gap so that no visitor passes over it. */
export interface Ring extends Disc {
  moons: number;
}

export interface RadarLayout {
  side: number;
  tokens: Token[];
  rings: Ring[];
  earth: Disc;
  moon: Disc;
  /** The sample sky has none. */
  sun?: Rider;
}

/** The nearest, but always one of each kind of animal, so that every hero who is here can be seen. */
function visitorsToDraw(visitors: readonly Visitor[]): Visitor[] {
  const sorted = nearestFirst(visitors);
  const oneOfEach = ANIMALS.flatMap((animal) => sorted.find((visitor) => visitor.animal === animal) ?? []);
  return nearestFirst([...new Set([...oneOfEach, ...sorted])].slice(0, MOST_ON_RADAR));
}

function labelledRings(scale: RadarScale, taken: readonly Disc[]): Ring[] {
  const rings: Ring[] = [];
  for (const { moons, size } of RINGS) {
    const label = { moons, size, radius: scale(moons), angle: TOP };
    if (label.radius - (rings.at(-1)?.radius ?? 0) < LEAST_BETWEEN_RINGS) continue;
    rings.push({ ...label, angle: roomiestAngle(label, [...taken, ...rings], 0) });
  }
  return rings;
}

/** Where there is room it stands clear. At the screen's edge it comes inside the rim, behind any visitor who is there. */
function placeSun({ side, width, height, clearRadius }: SkyFrame): Rider {
  const size = (SUN_SIZE * side) / PHONE_SIDE;
  const radius = Math.min(side / 2 + size / 2, clearRadius - size / 2);
  const room = { x: (width - size) / 2, y: (height - size) / 2, radius };
  return { radius: (side - size) / 2, angle: SUN_ANGLE, size, room };
}

/** `atMs` is the time that the Sun and the Moon are drawn for. Without one, the sky claims no bearings. */
export function layOutRadar(sky: readonly Visitor[], frame: SkyFrame, atMs?: number): RadarLayout {
  const { side } = frame;
  const visitors = visitorsToDraw(sky);
  const isTrue = atMs !== undefined;
  const sun = isTrue ? sunBearing(atMs) : 0;
  // Seen from the north, bearings grow anticlockwise.
  const angleOf = (bearing: number): number => SUN_ANGLE - ((bearing - sun) * Math.PI) / 180;
  const paths = visitors.map(({ path }) => (isTrue ? path : undefined));
  const moonAngle = isTrue ? angleOf(moonAt(atMs).bearing) : -TOP;

  const wishes = visitors.map(({ lunarDist }, i) => ({
    moons: lunarDist,
    angle: paths[i] && angleOf(paths[i].bearing),
  }));
  const { scale, discs } = fitVisitors(wishes, moonAngle);
  const moon = { radius: scale(1), angle: moonAngle, size: MOON_SIZE };

  const growth = side / PHONE_SIDE;
  const grown = <T extends Disc>(disc: T): T => ({ ...disc, radius: disc.radius * growth, size: disc.size * growth });
  const rings = labelledRings(scale, [...discs, moon]).map(grown);
  return {
    side,
    tokens: discs.map(grown).map((disc, i) => ({
      ...disc,
      visitor: visitors[i]!,
      artSize: disc.size * (1.02 + 0.02 * sizeRank(visitors[i]!.animal)),
      way: paths[i] ? (paths[i].clockwise ? 1 : -1) : 0,
    })),
    rings,
    earth: grown({ radius: 0, angle: 0, size: EARTH_SIZE }),
    moon: grown(moon),
    sun: isTrue ? placeSun(frame) : undefined,
  };
}
