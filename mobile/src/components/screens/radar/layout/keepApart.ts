import { TURN, withinOneTurn, type Disc } from './orbit';

/** The least distance between two discs' centres, as a share of the distance at which they touch. */
const AIR = 1.02;
const HAIR = 1e-9;
/** A push that is still going round after this many laps never ends: the ring is too full. */
const MOST_LAPS = 5;

/** The angle that two discs need between them. It is 0 when their rings are far enough apart. */
function gapBetween(a: Disc, b: Disc): number {
  const spacing = (AIR * (a.size + b.size)) / 2;
  if (Math.abs(a.radius - b.radius) >= spacing) return 0;
  const cosine = (a.radius ** 2 + b.radius ** 2 - spacing ** 2) / (2 * a.radius * b.radius);
  return cosine < -1 ? Infinity : Math.acos(Math.min(1, cosine));
}

/** A disc whose ring is near enough for another to meet it, and the nearest that it may be ahead of that one and behind it. */
interface Neighbour {
  index: number;
  ahead: number;
  behind: number;
}

/** Each disc's neighbours. The discs are in order of angle, and the way back to an earlier one is round the turn. */
function neighboursOf(discs: readonly Disc[]): Neighbour[][] | undefined {
  const neighbours = discs.map((): Neighbour[] => []);
  for (let i = 0; i < discs.length; i++) {
    for (let j = i + 1; j < discs.length; j++) {
      const gap = gapBetween(discs[i]!, discs[j]!);
      if (gap === Infinity) return undefined;
      if (gap === 0) continue;
      neighbours[i]!.push({ index: j, ahead: gap, behind: TURN - gap });
      neighbours[j]!.push({ index: i, ahead: gap - TURN, behind: -gap });
    }
  }
  return neighbours;
}

/** Has each disc push those ahead of it (1) or behind it (-1) until all have their gaps. */
function push(from: readonly number[], neighbours: readonly Neighbour[][], way: 1 | -1): number[] | undefined {
  const angles = [...from];
  const count = angles.length;
  const hasToPush = angles.map(Number.isFinite);
  for (let lap = 0; lap < MOST_LAPS; lap++) {
    let hasMoved = false;
    for (let i = way > 0 ? 0 : count - 1; i >= 0 && i < count; i += way) {
      if (!hasToPush[i]) continue;
      hasToPush[i] = false;
      for (const { index, ahead, behind } of neighbours[i]!) {
        const limit = angles[i]! + (way > 0 ? ahead : behind);
        if (way * (limit - angles[index]!) <= HAIR) continue;
        angles[index] = limit;
        hasToPush[index] = hasMoved = true;
      }
    }
    if (!hasMoved) return angles;
  }
  return undefined;
}

/** Lets each disc slip back towards its wanted angle, as far as its neighbours leave room. */
function settle(from: readonly number[], wanted: readonly number[], neighbours: readonly Neighbour[][]): number[] {
  const angles = [...from];
  for (let lap = 0; lap < MOST_LAPS; lap++) {
    wanted.forEach((angle, i) => {
      if (angles[i] === angle) return;
      let nearest = angle;
      for (const { index, ahead, behind } of neighbours[i]!) {
        nearest = Math.min(angles[index]! - ahead, Math.max(angles[index]! - behind, nearest));
      }
      angles[i] = nearest;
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
  const neighbours = neighboursOf(all.map(({ disc }) => disc));
  if (!neighbours) return undefined;

  const limits = (way: 1 | -1): number[] | undefined =>
    push(
      all.map(({ disc }) => (disc === fixed ? start : -way * Infinity)),
      neighbours,
      way,
    );
  const [lowest, highest] = [limits(1), limits(-1)];
  if (!lowest || !highest) return undefined;
  const wanted = all.map(({ angle }, i) => Math.min(highest[i]!, Math.max(lowest[i]!, angle)));

  // Pushing one way and pushing the other both keep every gap, and so does the point half-way between them.
  const [ahead, behind] = [push(wanted, neighbours, 1), push(wanted, neighbours, -1)];
  if (!ahead || !behind) return undefined;
  const halfWay = ahead.map((angle, i) => (angle + behind[i]!) / 2);
  const settled = settle(halfWay, wanted, neighbours);
  const slides = new Map(all.map(({ disc, angle }, i) => [disc, settled[i]! - angle]));
  return discs.map((disc) => ({ ...disc, angle: disc.angle + slides.get(disc)! }));
}
