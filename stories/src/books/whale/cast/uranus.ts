import { COLOURS, dots, flat, gazeAt, ink, place, simpleFace, sphere, stroke, tube, uranus } from '../../../kit';
import type { FaceMood, Placement, Point } from '../../../kit';

export interface UranusOptions {
  x: number;
  y: number;
  r: number;
  mood?: FaceMood;
  lookAt?: Point;
}

const LYING = -72;

/** Fits an upright globe of radius 100. */
const NIGHTCAP = [
  ink.path('M-64-78Q-46-160 20-158Q74-152 92-108Q66-122 48-118L64-78Z', COLOURS.violet, { width: 4 }),
  stroke('M-38-114Q0-128 34-116M-14-140q26-8 46 2', COLOURS.lilac, 8),
  tube('M-64-74Q0-100 64-74', COLOURS.white, 15, 3.5),
  ink.circle(95, -104, 13, COLOURS.gold, { width: 4 }),
];

function sleepyhead(rotate: number, { x, y, mood = 'happy', lookAt }: UranusOptions): string {
  const gaze = lookAt && gazeAt(lookAt, { x, y, rotate });
  return place([simpleFace({ y: -30, scale: 1.35, mood, gaze }), NIGHTCAP], { rotate });
}

/** Uranus in a nightcap, with its rings round its waist, so that anyone can see that it is lying down. */
export function lyingUranus(options: UranusOptions): string {
  const { x, y, r } = options;
  return uranus({ x, y, r, rotate: LYING, tilt: 0.42, face: sleepyhead(LYING, options) });
}

const RING_MARKS: Point[] = [
  [128, 0],
  [64, 111],
  [-64, 111],
  [-128, 0],
  [-64, -111],
  [64, -111],
];

/** Uranus end on, where its rings are a wheel: turning this drawing is just how the planet turns. */
export function rollingUranus(options: UranusOptions): string {
  const { x, y, r } = options;
  const wheel = [
    flat.circle(0, 0, 128, 'none', { stroke: '#DDF3FF', width: 16 }),
    dots(RING_MARKS, COLOURS.blue, 11),
    sphere({ colour: '#9AE3E6', surface: flat.circle(0, 0, 72, '#C4F4F0') }),
    sleepyhead(LYING, options),
  ];
  return place(wheel, { x, y, scale: r / 100 });
}

/** About 240 long. */
export function pillow(at: Placement): string {
  const d =
    'M-126-62Q-112-64-100-54Q0-88 100-54Q112-64 126-62Q128-48 116-38Q134 0 116 38Q128 48 126 62Q112 64 100 54Q0 88-100 54Q-112 64-126 62Q-128 48-116 38Q-134 0-116-38Q-128-48-126-62Z';
  return place(
    [ink.path(d, COLOURS.paper), stroke('M-102-44l26 16M-102 44l26-16M102-44l-26 16M102 44l-26-16', '#D9B98A', 5)],
    at,
  );
}
