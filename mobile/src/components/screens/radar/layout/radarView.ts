import type { Point } from '@/services/touch/fingers';
import type { Disc, Orbit } from './orbit';

export const MOST_ZOOM = 2;
/** At 1 the focus would stay where it is as the sky grows. This brings it inwards, and keeps Earth in or near the view. */
const PULL = 1.35;

export interface RadarView {
  spin: number;
  zoom: number;
  /** What zooming goes towards: a point of the unzoomed sky, from Earth. */
  focus: Point;
}

/** Half the width and height that something may roam in, and the farthest that it may be from Earth. */
export interface Room extends Point {
  radius: number;
}

/** With `room`, it stands farther out wherever the screen allows. */
export interface Rider extends Disc {
  room?: Room;
}

/** From the middle of the Radar. */
export function earthOnScreen({ zoom, focus }: Pick<RadarView, 'zoom' | 'focus'>): Point {
  'worklet';
  return { x: -focus.x * (zoom - 1) * PULL, y: -focus.y * (zoom - 1) * PULL };
}

type Placeable = Orbit & Pick<Rider, 'room'>;

/** From Earth, before any zoom. */
export function placeInSky({ radius, angle, room }: Placeable, spin: number): Point {
  'worklet';
  const x = Math.cos(angle + spin);
  const y = Math.sin(angle + spin);
  const out = room ? Math.max(radius, Math.min(room.radius, room.x / Math.abs(x), room.y / Math.abs(y))) : radius;
  return { x: out * x, y: out * y };
}

/** From the middle of the Radar. */
export function placeOnScreen(rider: Placeable, view: RadarView): Point {
  'worklet';
  const { x, y } = placeInSky(rider, view.spin);
  const earth = earthOnScreen(view);
  return { x: earth.x + x * view.zoom, y: earth.y + y * view.zoom };
}

/** The index of the target that the point is deepest in, or -1 if it is in none. */
export function targetAt(targets: readonly Rider[], point: Point, view: RadarView): number {
  'worklet';
  let found = -1;
  let least = 1;
  for (let i = 0; i < targets.length; i++) {
    const { x, y } = placeOnScreen(targets[i]!, view);
    const share = Math.hypot(x - point.x, y - point.y) / ((targets[i]!.size * view.zoom) / 2);
    if (share <= least) [found, least] = [i, share];
  }
  return found;
}

/** The focus that zooms towards whichever orbit is nearest the point. */
export function focusNear(orbits: readonly Orbit[], point: Point, view: RadarView): Point {
  'worklet';
  let focus = { x: 0, y: 0 };
  let least = Infinity;
  for (const orbit of orbits) {
    const { x, y } = placeOnScreen(orbit, view);
    const distance = Math.hypot(x - point.x, y - point.y);
    if (distance < least) [focus, least] = [placeInSky(orbit, view.spin), distance];
  }
  return focus;
}

/** How far a movement at a point turns the Radar. Near Earth it is damped, or a small move would whirl it. */
export function turnFor(point: Point, move: Point, view: RadarView, side: number): number {
  'worklet';
  const earth = earthOnScreen(view);
  const [x, y] = [point.x - earth.x, point.y - earth.y];
  return (x * move.y - y * move.x) / Math.max(x * x + y * y, (side / 5) ** 2);
}

/** Anticlockwise, as the Moon goes. */
const DRIFT_RADIANS_A_SECOND = -0.07;
const GLIDE_SECONDS = 4;
const REST_SECONDS = 2;

/** The sky glides, then rests for a moment, which gives a small finger a still target. */
export function driftSpeed(seconds: number): number {
  'worklet';
  const intoGlide = (seconds % (GLIDE_SECONDS + REST_SECONDS)) - REST_SECONDS;
  return intoGlide <= 0 ? 0 : DRIFT_RADIANS_A_SECOND * Math.sin((Math.PI * intoGlide) / GLIDE_SECONDS);
}
