import { TURN, withinOneTurn, type Disc } from './orbit';

/** The least distance between two discs' centres, as a share of the distance at which they touch. */
const AIR = 1.02;
const HAIR = 1e-9;
/** A push that is still going round after this many laps never ends: the ring is too full. */
const MOST_LAPS = 5;

/** The angle that two discs need between them. It is 0 when their rings are far enough apart. */
function gapBetween(a: Disc, b: Disc): number {
  const spacing = (AIR * (a.size + b.size)) / 2;
  const cosine = (a.radius ** 2 + b.radius ** 2 - spacing ** 2) / (2 * a.radius * b.radius);
  return cosine < -1 ? Infinity : Math.acos(Math.min(1, cosine));
}

/** How near disc `j` may come to disc `i`, from ahead (1) or from behind (-1). The discs are in order of angle. */
function limitOf(angles: readonly number[], gaps: readonly number[][], i: number, j: number, way: 1 | -1): number {
  const gap = gaps[i]![j]!;
  if (gap === 0) return -way * Infinity;
  return angles[i]! + way * (way * (j - i) > 0 ? gap : gap - TURN);
}

/** Has each disc push those ahead of it (1) or behind it (-1) until all have their gaps. */
function push(from: readonly number[], gaps: readonly number[][], way: 1 | -1): number[] | undefined {
  const angles = [...from];
  const count = angles.length;
  for (let lap = 0; lap < MOST_LAPS; lap++) {
    let hasMoved = false;
    for (let i = way > 0 ? 0 : count - 1; i >= 0 && i < count; i += way) {
      for (let j = 0; j < count; j++) {
        const limit = limitOf(angles, gaps, i, j, way);
        if (way * (limit - angles[j]!) > HAIR) [angles[j], hasMoved] = [limit, true];
      }
    }
    if (!hasMoved) return angles;
  }
  return undefined;
}

/** Lets each disc slip back towards its wanted angle, as far as its neighbours leave room. */
function settle(from: readonly number[], wanted: readonly number[], gaps: readonly number[][]): number[] {
  const angles = [...from];
  for (let lap = 0; lap < MOST_LAPS; lap++) {
    wanted.forEach((angle, j) => {
      let nearest = angle;
      for (let i = 0; i < angles.length; i++) {
        nearest = Math.min(limitOf(angles, gaps, i, j, -1), Math.max(limitOf(angles, gaps, i, j, 1), nearest));
      }
      angles[j] = nearest;
    });
  }
  return angles;
}

/**
 * Slides discs along their rings until none overlaps, or gives nothing if they cannot fit. Neighbours keep their order,
 * a disc with room stays where it is, and the longest slide is as short as it can be. `fixed` does not move.
 */
export function keepApart<T extends Disc>(discs: readonly T[], fixed?: Disc): T[] | undefined {
  const start = fixed?.angle ?? 0;
  const inOrder = discs
    .map((disc) => ({ disc, angle: start + withinOneTurn(disc.angle - start) }))
    .sort((a, b) => a.angle - b.angle);
  const all = fixed ? [{ disc: fixed, angle: start }, ...inOrder] : inOrder;
  const gaps = all.map((a) => all.map((b) => (a === b ? 0 : gapBetween(a.disc, b.disc))));
  if (gaps.some((row) => row.includes(Infinity))) return undefined;

  const limits = (way: 1 | -1): number[] | undefined =>
    push(
      all.map(({ disc }) => (disc === fixed ? start : -way * Infinity)),
      gaps,
      way,
    );
  const [lowest, highest] = [limits(1), limits(-1)];
  if (!lowest || !highest) return undefined;
  const wanted = all.map(({ angle }, i) => Math.min(highest[i]!, Math.max(lowest[i]!, angle)));

  // Pushing one way and pushing the other both keep every gap, and so does the point half-way between them.
  const [ahead, behind] = [push(wanted, gaps, 1), push(wanted, gaps, -1)];
  if (!ahead || !behind) return undefined;
  const halfWay = ahead.map((angle, i) => (angle + behind[i]!) / 2);
  const settled = settle(halfWay, wanted, gaps);
  const slides = new Map(all.map(({ disc, angle }, i) => [disc, settled[i]! - angle]));
  return discs.map((disc) => ({ ...disc, angle: disc.angle + slides.get(disc)! }));
}
