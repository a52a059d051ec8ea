import {
  COLOURS,
  flat,
  gazeAt,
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
import { grounded } from './grounded';

const FEATHERS = '#38365F';
const SUIT = '#8D6BEA';

export interface PenguinOptions extends Placement {
  mood?: FaceMood;
  /** A point of the picture. He faces right unless flipped, and only tips his head to it. */
  lookAt?: Point;
  feet?: 'standing' | 'sitting' | 'skating';
  /** Degrees by which the trailing and the leading flipper are raised. */
  flippers?: readonly [number, number];
}

const FOOT = {
  standing: ink.path('M12-16Q44-18 54 0H8Z', COLOURS.orange, { width: 4 }),
  sitting: place(ink.path('M0 0Q-14-2-19-30q4-10 11-4q8-14 16 0q7-6 11 4Q14-2 0 0Z', COLOURS.orange, { width: 4 }), {
    x: 28,
    y: 2,
    rotate: 24,
  }),
  skating: skate({ x: 30, y: -14, scale: 0.55 }),
};
const OPEN_BEAKED: readonly FaceMood[] = ['surprised', 'excited', 'laughing', 'giggling', 'wonder', 'crying'];
const LOWER_BEAK =
  flat.ellipse(16, -122, 16, 12, COLOURS.white) +
  ink.path('M10-132L34-130L31-119Z', '#B8324F', { width: 2 }) +
  ink.path('M10-129L35-119Q14-110 10-129Z', COLOURS.orange, { width: 3 });
const RISE = { standing: 0, sitting: 10, skating: -16 };

function head(mood: FaceMood, gaze?: Point): Fragment {
  const skull = [
    stroke('M-4-186q-2-12-12-13M-2-186q4-12 13-11', FEATHERS, 6),
    ink.ellipse(0, -142, 50, 45, FEATHERS),
    flat.path('M13-160C2-184-32-168-29-136C-26-94 44-94 46-138C46-166 24-180 13-160Z', COLOURS.white),
    simpleFace({ mood, gaze, view: 'threeQuarter', x: 2, y: -143, scale: 0.88 }),
    OPEN_BEAKED.includes(mood) && LOWER_BEAK,
    ink.path('M9-135Q20-143 42-133Q24-124 11-128Z', COLOURS.orange, { width: 3 }),
  ];
  return [
    flat.circle(0, -146, 62, COLOURS.ice, { opacity: 0.3 }),
    place(skull, { y: -142, pivot: [0, -142], rotate: (gaze?.[1] ?? 0) * 20 }),
    ink.circle(0, -146, 62, 'none', { width: 7 }),
    ink.circle(0, -146, 62, 'none', { width: 3, stroke: COLOURS.ice }),
    stroke('M-44-176q8-12 20-18', COLOURS.white, 4),
  ];
}

function figure({ mood = 'happy', lookAt, feet = 'standing', flippers = [15, 15], ...at }: PenguinOptions): string {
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
    flat.ellipse(13, -50, 31, 35, COLOURS.white),
    head(mood, lookAt && gazeAt(lookAt, at, [0, -143])),
    tube('M-24-86q-14 12-10 36', COLOURS.green, 12, 4),
    tube('M-36-92Q0-76 36-92', COLOURS.green, 12, 4),
    stroke('M-18-90v8M2-88v8M-39-64h9', INK, 3, { opacity: 0.3 }),
  ];
  return place([place(body, { y: RISE[feet] }), place(FOOT[feet], { x: -46 }), place(FOOT[feet], { x: 6 })], at);
}

/** The penguin at the end of the trail, about 210 tall, on x,y. */
export const penguin = grounded('penguin', figure, ({ x, y, scale }) => place(shadow(0, 0, 130), { x, y, scale }));
