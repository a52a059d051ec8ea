import { isCloserThanMoon } from '@space-visitors/domain';

export interface ScaleShape {
  /** Bends the logarithm. Above 1 it gives more room to the far visitors, who are most of them. */
  bend: number;
  /** Where the Moon's ring lies between the innermost and the outermost orbit, from 0 to 1. */
  moonShare: number;
}

export type RadarScale = (moons: number) => number;

/** From Moons to a radius. Whatever its shape, farther is never drawn nearer, and rings and visitors share it. */
export function radarScale(
  inner: number,
  outer: number,
  farthest: number,
  { bend, moonShare }: ScaleShape,
): RadarScale {
  const moonRing = inner + (outer - inner) * moonShare;
  const depth = Math.min(moonRing - inner, 26 - 17 * moonShare);
  return (moons) =>
    isCloserThanMoon(moons)
      ? moonRing - depth * (1 - 0.4 * moons)
      : moonRing + (outer - moonRing) * (Math.log(moons) / Math.log(farthest)) ** bend;
}
