import { seededRandom } from '@space-visitors/domain';

export type Point = readonly [x: number, y: number];
export type Seed = number | string;
/** Gives the next seeded number between two bounds. */
export type Between = (low: number, high: number) => number;

export interface Area {
  x?: number;
  y?: number;
  width?: number;
  height?: number;
}

export function round(value: number, places = 1): number {
  const scale = 10 ** places;
  return Math.round(value * scale) / scale;
}

export function randomFrom(seed: Seed): Between {
  const random = seededRandom(String(seed));
  return (low, high) => low + random() * (high - low);
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** Item `index` of a list that starts again when it runs out. */
export function cycle<T>(items: readonly T[], index: number): T {
  return items[index % items.length] as T;
}

/** The point `distance` from `centre`; 0 degrees is right and 90 is down. */
export function polar(degrees: number, distance: number, centre: Point = [0, 0]): Point {
  const radians = (degrees * Math.PI) / 180;
  return [centre[0] + Math.cos(radians) * distance, centre[1] + Math.sin(radians) * distance];
}

/** The direction from one point to another, in `polar`'s degrees. */
export function angleTo(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

export function distanceTo(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** A point as path data. */
export function spell([x, y]: Point): string {
  return `${round(x)} ${round(y)}`;
}

/** Path data joining the points with straight lines, closed. */
export function outlineOf(points: readonly Point[]): string {
  return `M${points.map(spell).join('L')}Z`;
}

/** Path data for a smooth curve through the points. */
export function curveThrough(points: readonly Point[], closed = false): string {
  const last = points.length - 1;
  const at = (index: number): Point =>
    cycle(points, closed ? index + points.length : Math.min(Math.max(index, 0), last));
  const handle = (index: number, towards: number): Point => {
    const [here, ahead, behind] = [at(index), at(index + towards), at(index - towards)];
    return [here[0] + (ahead[0] - behind[0]) / 6, here[1] + (ahead[1] - behind[1]) / 6];
  };
  const spans = times(closed ? last + 1 : last, (i) => [handle(i, 1), handle(i + 1, -1), at(i + 1)]);
  return `M${spell(at(0))}${spans.map((span) => `C${span.map(spell).join(' ')}`).join('')}${closed ? 'Z' : ''}`;
}

/** Path data for a seeded lump about its centre, 0,0 unless given. `lumpiness` runs from 0 (round) to about 0.4. */
export function blobPath(r: number, seed: Seed, lumpiness = 0.18, centre?: Point): string {
  const between = randomFrom(seed);
  return curveThrough(
    times(9, (i) => polar(i * 40 + between(-9, 9), r * between(1 - lumpiness, 1 + lumpiness / 2), centre)),
    true,
  );
}

/** Path data for a star or a spiky burst about 0,0, with one tip upwards. */
export function starPath(tips: number, outer: number, inner: number): string {
  return outlineOf(times(tips * 2, (i) => polar((i * 180) / tips - 90, i % 2 ? inner : outer)));
}
