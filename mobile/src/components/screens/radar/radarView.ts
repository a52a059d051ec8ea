import type { Orbit } from './spreadAngles';

export const MOST_ZOOM = 2;

export interface RadarView {
  spin: number;
  zoom: number;
  side: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Zooming lowers Earth, so the outer orbits, where most visitors are, stay in view and spin past like a big wheel. */
export function earthDrop(zoom: number, side: number): number {
  'worklet';
  return (zoom - 1) * side * 0.42;
}

/** From the middle of the Radar's box. */
export function placeOnScreen(orbit: Orbit, { spin, zoom, side }: RadarView): Point {
  'worklet';
  const [radius, angle] = [orbit.radius * zoom, orbit.angle + spin];
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) + earthDrop(zoom, side) };
}

/** The index of the orbit nearest the point, or -1 if none is within `reach`. */
export function nearestOrbit(orbits: readonly Orbit[], point: Point, view: RadarView, reach: number): number {
  'worklet';
  let nearest = -1;
  let least = reach * view.zoom;
  for (let i = 0; i < orbits.length; i++) {
    const { x, y } = placeOnScreen(orbits[i]!, view);
    const distance = Math.hypot(x - point.x, y - point.y);
    if (distance <= least) [nearest, least] = [i, distance];
  }
  return nearest;
}

/** How far a movement at a point turns the Radar. Near Earth it is damped, or a small move would whirl it. */
export function turnFor(point: Point, move: Point, { zoom, side }: RadarView): number {
  'worklet';
  const [x, y] = [point.x, point.y - earthDrop(zoom, side)];
  return (x * move.y - y * move.x) / Math.max(x * x + y * y, (side / 5) ** 2);
}

const DRIFT_RADIANS_A_SECOND = 0.09;
const GLIDE_SECONDS = 4;
const REST_SECONDS = 1.2;

/** The sky glides, then rests for a moment, which gives a small finger a still target. */
export function driftSpeed(seconds: number): number {
  'worklet';
  const intoGlide = (seconds % (GLIDE_SECONDS + REST_SECONDS)) - REST_SECONDS;
  return intoGlide <= 0 ? 0 : DRIFT_RADIANS_A_SECOND * Math.sin((Math.PI * intoGlide) / GLIDE_SECONDS);
}
