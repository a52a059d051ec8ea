import {
  COLOURS,
  flat,
  ink,
  INK,
  place,
  shadow,
  simpleFace,
  stroke,
  tube,
  type FaceMood,
  type Fragment,
  type Placement,
  type Point,
} from '../../../kit';
import { skate } from '../scenery/clues';

const FEATHERS = '#38365F';
const SUIT = '#8D6BEA';

export interface PenguinOptions extends Placement {
  mood?: FaceMood;
  look?: Point;
  feet?: 'standing' | 'sitting' | 'skating';
  /** Degrees by which the left and the right flipper are raised. */
  flippers?: readonly [number, number];
}

const FOOT = {
  standing: ink.path('M12-16Q44-18 54 0H8Z', COLOURS.orange, { width: 4 }),
  sitting: place(ink.path('M0 0L-19-36l13 4l6-12l6 12l13-4Z', COLOURS.orange, { width: 4 }), {
    x: 28,
    y: 2,
    rotate: 24,
  }),
  skating: skate({ x: 30, y: -14, scale: 0.55 }),
};
const RISE = { standing: 0, sitting: 10, skating: -16 };

function head(mood: FaceMood, look: Point): Fragment {
  return [
    flat.circle(0, -146, 62, COLOURS.ice, { opacity: 0.3 }),
    stroke('M0-186q-2-12-12-13M2-186q4-12 13-11', FEATHERS, 6),
    ink.ellipse(0, -142, 50, 45, FEATHERS),
    flat.path('M0-156C-14-182-46-166-43-136C-40-94 40-94 43-136C46-166 14-182 0-156Z', COLOURS.white),
    simpleFace({ mood, look, y: -140, scale: 0.92 }),
    place(ink.path('M-10 0Q0-7 10 0L0 9Z', COLOURS.orange, { width: 3 }), { x: look[0] * 6, y: -134 + look[1] * 5 }),
    ink.circle(0, -146, 62, 'none', { width: 7 }),
    ink.circle(0, -146, 62, 'none', { width: 3, stroke: COLOURS.ice }),
    stroke('M-44-176q8-12 20-18', COLOURS.white, 4),
  ];
}

/** The penguin at the end of the trail, about 210 tall, on x,y. */
export function penguin({
  mood = 'happy',
  look = [0, 0],
  feet = 'standing',
  flippers = [15, 15],
  ...at
}: PenguinOptions): string {
  const flipper = (raised: number): string =>
    place(ink.path('M-10 0Q-14 40 2 60Q20 30 12-2Z', FEATHERS, { width: 4 }), {
      x: 42,
      y: -84,
      rotate: -raised,
    });
  const body = [
    place(flipper(flippers[0]), { flip: true }),
    flipper(flippers[1]),
    ink.path('M-38-98C-68-50-58-8 0-8S68-50 38-98Z', SUIT),
    flat.ellipse(0, -50, 33, 35, COLOURS.white),
    head(mood, look),
    tube('M24-86q14 12 10 36', COLOURS.green, 12, 4),
    tube('M-36-92Q0-76 36-92', COLOURS.green, 12, 4),
    stroke('M-18-90v8M2-88v8M30-64h9', INK, 3, { opacity: 0.3 }),
  ];
  return place([shadow(0, 0, 130), place(body, { y: RISE[feet] }), FOOT[feet], place(FOOT[feet], { flip: true })], at);
}
