import { isCloserThanMoon } from '@space-visitors/domain';
import { keepApart } from './keepApart';
import { roomiestAngle, type Disc } from './orbit';
import { radarScale, type RadarScale, type ScaleShape } from './radarScale';

// Sizes are for a Radar 360 dp across, and grow with it.
export const PHONE_SIDE = 360;
export const EARTH_SIZE = 46;
export const MOON_SIZE = 20;
/** In targets. A rock's corners reach a little past its target, and none may seem to touch Earth. */
const NEAREST_TO_EARTH = 0.64;
const FIRST_FREE_ANGLE = -2.2;
/** On a busy day, smaller targets are better than a visitor this far from its bearing, in radians. */
const TOO_LONG_A_SLIDE = 0.7;
const WORTH_A_BEND = 0.05;

/** Where a visitor belongs. With no angle, any place on its ring will do. */
export interface Wish {
  moons: number;
  angle?: number;
}

export interface Fit {
  scale: RadarScale;
  /** One for each wish, all of one size. */
  discs: Disc[];
  longestSlide: number;
}

function targetSizes(count: number): number[] {
  if (count <= 4) return [80, 68, 56];
  if (count <= 9) return [62, 56];
  if (count <= 12) return [56];
  return count <= 23 ? [56, 52, 48, 44, 40] : [44, 40, 36, 32, 28];
}

function tryFit(wishes: readonly Wish[], size: number, shape: ScaleShape, moonAngle?: number): Fit | undefined {
  const farthest = Math.max(100, ...wishes.map(({ moons }) => moons));
  const scale = radarScale(EARTH_SIZE / 2 + size * NEAREST_TO_EARTH, (PHONE_SIDE - size * 1.08) / 2, farthest, shape);
  const moon = moonAngle === undefined ? undefined : { radius: scale(1), angle: moonAngle, size: MOON_SIZE };
  const wanted = wishes.map(({ moons, angle = FIRST_FREE_ANGLE }) => ({ radius: scale(moons), angle, size }));

  const isFree = (i: number): boolean => wishes[i]!.angle === undefined;
  const taken = wanted.filter((_, i) => !isFree(i));
  for (const disc of wanted.filter((_, i) => isFree(i))) {
    disc.angle = roomiestAngle(disc, moon && Math.abs(disc.radius - moon.radius) < size ? [...taken, moon] : taken);
    taken.push(disc);
  }

  const discs = keepApart(wanted, moon);
  if (!discs) return undefined;
  const slides = discs.map(({ angle }, i) => (isFree(i) ? 0 : Math.abs(angle - wanted[i]!.angle)));
  return { scale, discs, longestSlide: Math.max(0, ...slides) };
}

/**
 * The largest targets that keep everyone near their bearing, on a scale that still looks natural. A crowd gets ever
 * stronger scales, and the last puts everybody near the rim, where all must fit.
 */
export function fitVisitors(wishes: readonly Wish[], moonAngle?: number): Fit {
  const sizes = targetSizes(wishes.length);
  const moonShare = wishes.some(({ moons }) => isCloserThanMoon(moons)) ? 0.25 : 0;
  let truest: Fit | undefined;
  for (const size of sizes) {
    for (const bend of [1.4, 1, 2, 0.7]) {
      const fit = tryFit(wishes, size, { bend, moonShare }, moonAngle);
      if (fit && fit.longestSlide < (truest?.longestSlide ?? Infinity) - WORTH_A_BEND) truest = fit;
    }
    if (truest && truest.longestSlide <= TOO_LONG_A_SLIDE) break;
  }
  if (truest) return truest;

  const strongShapes = [
    ...[2.8, 3.6].map((bend) => ({ bend, moonShare })),
    ...[0.4, 0.6, 0.8, 1].map((share) => ({ bend: 1, moonShare: share })),
  ];
  // Only a crowd on the Moon's own ring leaves no room for the Moon.
  for (const moon of [moonAngle, undefined]) {
    for (const shape of strongShapes) {
      const fit = tryFit(wishes, sizes.at(-1)!, shape, moon);
      if (fit) return fit;
    }
  }
  throw new Error(`${wishes.length} visitors do not fit on the Radar`);
}
