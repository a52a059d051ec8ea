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

/** The two orbits seen from the north, to one scale, in dp. */
export interface OrbitMap {
  sun: Point;
  dpPerAu: number;
  earthLine: Point[];
  visitorLine: Point[];
  /** The stretches of the visitor's line that pass over Earth's. At every other crossing it passes under. */
  bridges: Point[][];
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
  const turned = ({ x, y }: SpacePoint): Point => [x * cos - y * sin, -(x * sin + y * cos)];
  const flat = points.map(turned);
  const sides = [width - 2 * edge, height - 2 * edge];
  const spans = [0, 1].map((axis) => {
    const values = flat.map((point) => point[axis]!);
    return { low: Math.min(...values), high: Math.max(...values), side: sides[axis]! };
  });
  const fits = Math.min(...spans.map(({ low, high, side }) => side / (high - low)));
  const dpPerAu = Math.max(fits, LEAST_AU * Math.min(width, height));
  const [sunX, sunY] = spans.map(
    ({ low, high, side }) =>
      edge + clamp(side / 2 - (dpPerAu * (low + high)) / 2, dpPerAu * 0.98, side - dpPerAu * 0.98),
  );
  return {
    dpPerAu,
    onScreen(point) {
      const [x, y] = turned(point);
      return [sunX! + x * dpPerAu, sunY! + y * dpPerAu];
    },
  };
}

/** Each stretch that runs along or across Earth's line is wholly over it or wholly under it. */
function bridgesOf(points: SpacePoint[], dpPerAu: number): SpacePoint[][] {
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
  return stretches.filter((stretch) => stretch.reduce((height, { z }) => height + z, 0) >= 0);
}

export function orbitMap(orbit: Orbit, { first, last }: Timeline, box: BoxSize): OrbitMap {
  const visitorSize = clamp(Math.min(box.width, box.height) * 0.19, 30, 92);
  const earthSize = visitorSize * 0.62;
  const earth = earthOrbit(orbit.epochMs);
  const [earthPoints, visitorPoints] = [orbitPoints(earth, ORBIT_POINTS / 4), orbitPoints(orbit, ORBIT_POINTS)];
  const outline = [...earthPoints, ...visitorPoints.filter((_, i) => i % 4 === 0)];

  // The orbit's far end goes along the picture's longer side, unless another turn shows it clearly larger.
  const farEnd = visitorPoints[ORBIT_POINTS / 2]!;
  const lengthwise = (box.width >= box.height ? 0 : Math.PI / 2) - Math.atan2(farEnd.y, farEnd.x);
  const { dpPerAu, onScreen } = times(12, (i) =>
    viewOf(outline, lengthwise + (i * Math.PI) / 12, box, visitorSize * 0.55),
  ).reduce((best, next) => (next.dpPerAu > best.dpPerAu * 1.02 ? next : best));

  const steps = Math.min(MOST_STEPS, Math.ceil((last - first) / DAYS_A_STEP));
  const placesOn = (path: Orbit): Point[] =>
    times(steps + 1, (i) => onScreen(positionAt(path, orbit.epochMs + lerp(first, last, i / steps) * DAY_MS)));
  const earthPlaces = placesOn(earth);
  const inView = ([x, y]: Point): Point => [clamp(x, 0, box.width), clamp(y, 0, box.height)];
  return {
    sun: onScreen({ x: 0, y: 0, z: 0 }),
    dpPerAu,
    earthLine: earthPoints.map(onScreen),
    visitorLine: visitorPoints.map(onScreen),
    bridges: bridgesOf(visitorPoints, dpPerAu).map((bridge) => bridge.map(onScreen)),
    earthPlaces,
    visitorPlaces: heldApart(placesOn(orbit).map(inView), earthPlaces, (earthSize + visitorSize) * 0.58),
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
