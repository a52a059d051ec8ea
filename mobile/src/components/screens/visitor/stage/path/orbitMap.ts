import { DAY_MS, earthOrbit, orbitPoints, positionAt, type Orbit, type SpacePoint } from '@space-visitors/domain';
import { times, type Point } from '@space-visitors/stories/svg';
import type { BoxSize } from '@/hooks/useBoxSize';
import { clamp, lerp } from '../cues';
import { heldApart } from './heldApart';
import type { Timeline } from './timeline';

const ORBIT_POINTS = 240;
const DAYS_A_STEP = 3;
const MOST_STEPS = 1500;
/** Earth's orbit keeps at least this share of the picture's shorter side. A comet-like orbit then runs off the edge. */
const LEAST_AU = 0.1;
/** Lines nearer than this many dp would touch. */
const TOUCHING = 8;

/** A stretch of the visitor's line that runs across or along Earth's. It is wholly over it or wholly under it. */
export interface Crossing<P> {
  points: P[];
  isOver: boolean;
}

/** The two orbits seen from the north, to one scale, in dp. */
export interface OrbitMap {
  sun: Point;
  dpPerAu: number;
  earthLine: Point[];
  visitorLine: Point[];
  crossings: Crossing<Point>[];
  /** Where the two pictures are, at even steps along the timeline. */
  earthPlaces: Point[];
  visitorPlaces: Point[];
  earthSize: number;
  visitorSize: number;
}

interface View {
  dpPerAu: number;
  onScreen: (point: SpacePoint) => Point;
}

/** The view turned by `radians` that shows all of the points largest. */
function viewOf(points: SpacePoint[], radians: number, { width, height }: BoxSize, edge: number): View {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  const across = ({ x, y }: SpacePoint): number => x * cos - y * sin;
  const down = ({ x, y }: SpacePoint): number => -(x * sin + y * cos);
  const spanOf = (values: number[], side: number): { low: number; high: number; side: number } => ({
    low: Math.min(...values),
    high: Math.max(...values),
    side: side - 2 * edge,
  });
  const spans = [spanOf(points.map(across), width), spanOf(points.map(down), height)];
  const fits = Math.min(...spans.map(({ low, high, side }) => side / (high - low)));
  const dpPerAu = Math.max(fits, LEAST_AU * Math.min(width, height));
  const [sunX, sunY] = spans.map(
    ({ low, high, side }) =>
      edge + clamp(side / 2 - (dpPerAu * (low + high)) / 2, dpPerAu * 0.98, side - dpPerAu * 0.98),
  );
  return {
    dpPerAu,
    onScreen: (point) => [sunX! + across(point) * dpPerAu, sunY! + down(point) * dpPerAu],
  };
}

function crossingsOf(points: SpacePoint[], dpPerAu: number): Crossing<SpacePoint>[] {
  const offset = ({ x, y }: SpacePoint): number => (Math.hypot(x, y) - 1) * dpPerAu;
  const stretches: SpacePoint[][] = [];
  let isTouching = false;
  points.forEach((point, i) => {
    const next = points[(i + 1) % points.length]!;
    const touches =
      Math.min(offset(point), offset(next)) < TOUCHING && Math.max(offset(point), offset(next)) > -TOUCHING;
    if (touches && !isTouching) stretches.push([point]);
    if (touches) stretches[stretches.length - 1]!.push(next);
    isTouching = touches;
  });
  if (isTouching && stretches.length > 1 && stretches[0]![0] === points[0]) stretches[0]!.unshift(...stretches.pop()!);
  return stretches.map((points) => ({ points, isOver: points.reduce((height, { z }) => height + z, 0) >= 0 }));
}

/** The orbit's far end goes along the picture's longer side, unless another turn shows all the points clearly larger. */
function bestView(points: SpacePoint[], farEnd: SpacePoint, box: BoxSize, edge: number): View {
  const lengthwise = (box.width >= box.height ? 0 : Math.PI / 2) - Math.atan2(farEnd.y, farEnd.x);
  return times(12, (i) => viewOf(points, lengthwise + (i * Math.PI) / 12, box, edge)).reduce((best, next) =>
    next.dpPerAu > best.dpPerAu * 1.02 ? next : best,
  );
}

export function orbitMap(orbit: Orbit, { first, last }: Timeline, box: BoxSize): OrbitMap {
  const visitorSize = clamp(Math.min(box.width, box.height) * 0.175, 28, 92);
  const earthSize = visitorSize * 0.62;
  const [gap, edge] = [(earthSize + visitorSize) * 0.57, visitorSize * 0.55];
  const earth = earthOrbit(orbit.epochMs);
  const [earthPoints, visitorPoints] = [orbitPoints(earth, ORBIT_POINTS / 4), orbitPoints(orbit, ORBIT_POINTS)];
  const steps = Math.min(MOST_STEPS, Math.ceil((last - first) / DAYS_A_STEP));
  const [earthTrip, visitorTrip] = [earth, orbit].map((path) =>
    times(steps + 1, (i) => positionAt(path, orbit.epochMs + lerp(first, last, i / steps) * DAY_MS)),
  ) as [SpacePoint[], SpacePoint[]];

  // Holding the pictures apart can push the visitor outside both orbits, so a first fit finds the room that needs.
  const farEnd = visitorPoints[ORBIT_POINTS / 2]!;
  const outline = [...earthPoints, ...visitorPoints.filter((_, i) => i % 4 === 0)];
  const flat = ({ x, y }: SpacePoint): Point => [x, y];
  const gapAu = (gap * 1.15) / bestView(outline, farEnd, box, edge).dpPerAu;
  const pushed = heldApart(visitorTrip.map(flat), earthTrip.map(flat), gapAu)
    .map(([x, y]) => ({ x, y, z: 0 }))
    .filter(({ x, y }, i) => Math.hypot(x - visitorTrip[i]!.x, y - visitorTrip[i]!.y) > 0.01);
  const { dpPerAu, onScreen } = bestView([...outline, ...pushed], farEnd, box, edge);

  const earthPlaces = earthTrip.map(onScreen);
  const inView = ([x, y]: Point): Point => [clamp(x, edge, box.width - edge), clamp(y, edge, box.height - edge)];
  return {
    sun: onScreen({ x: 0, y: 0, z: 0 }),
    dpPerAu,
    earthLine: earthPoints.map(onScreen),
    visitorLine: visitorPoints.map(onScreen),
    crossings: crossingsOf(visitorPoints, dpPerAu).map(({ points, isOver }) => ({
      points: points.map(onScreen),
      isOver,
    })),
    earthPlaces,
    visitorPlaces: heldApart(visitorTrip.map(onScreen).map(inView), earthPlaces, gap),
    earthSize,
    visitorSize,
  };
}

/** The place a share of the way along the timeline. */
export function placeAlong(places: readonly Point[], share: number): { x: number; y: number } {
  'worklet';
  const step = clamp(share, 0, 1) * (places.length - 1);
  const [from, to] = [places[Math.floor(step)]!, places[Math.ceil(step)]!];
  return { x: lerp(from[0], to[0], step % 1), y: lerp(from[1], to[1], step % 1) };
}
