import { COLOURS, INK } from './colours';
import type { Point } from '../svg/geometry';
import { flat, ink, stroke } from './shapes';
import { place, type Placement } from './svg';

// Each eye and brow is the right-hand one, about its own centre.
const OPEN_EYE = flat.ellipse(0, 0, 6, 7.5, INK);
const WIDE_EYE = flat.ellipse(0, 0, 7.5, 9.5, INK);
const SMILING_EYE = stroke('M-7 3Q0-8 7 3', INK, 4);
const SHUT_EYE = stroke('M-7 0Q0 7 7 0', INK, 4);
const RAISED_BROW = 'M-6-17Q0-21 7-17';
const SORRY_BROW = 'M-6-17Q0-12 8-12';

const SMILE = stroke('M-10 13Q0 24 10 13', INK, 4);
const FROWN = stroke('M-8 21Q0 13 8 21', INK, 4);
const GRIN = ink.path('M-12 12H12Q11 29 0 29T-12 12Z', INK, { width: 3 }) + flat.ellipse(0, 24, 6.5, 4, '#FF7E93');

interface Expression {
  eye: string;
  mouth: string;
  brow?: string;
}

const EXPRESSIONS = {
  happy: { eye: OPEN_EYE, mouth: SMILE },
  excited: { eye: WIDE_EYE, mouth: GRIN },
  laughing: { eye: SMILING_EYE, mouth: GRIN },
  proud: { eye: SMILING_EYE, mouth: SMILE, brow: RAISED_BROW },
  calm: { eye: SHUT_EYE, mouth: SMILE },
  surprised: { eye: WIDE_EYE, mouth: flat.ellipse(0, 21, 6.5, 8.5, INK), brow: RAISED_BROW },
  thinking: { eye: OPEN_EYE, mouth: stroke('M-5 19L8 16', INK, 4), brow: RAISED_BROW },
  worried: { eye: OPEN_EYE, mouth: stroke('M-10 19q3-5 7 0t7 0t6 0', INK, 3.5), brow: SORRY_BROW },
  sad: { eye: OPEN_EYE, mouth: FROWN, brow: SORRY_BROW },
  grumpy: { eye: OPEN_EYE, mouth: FROWN, brow: 'M-8-10L8-16' },
  sleepy: { eye: SHUT_EYE, mouth: flat.ellipse(0, 18, 4, 4.5, INK) },
  singing: { eye: SMILING_EYE, mouth: flat.ellipse(0, 21, 7.5, 10, INK) },
} satisfies Record<string, Expression>;

export type FaceMood = keyof typeof EXPRESSIONS;

export interface FaceOptions extends Placement {
  mood?: FaceMood;
  /** Where it looks, each from -1 to 1. */
  look?: Point;
  cheeks?: boolean;
}

/** Eyes, cheeks and a mouth for a side character, about 90 wide with the eyes level with x,y. */
export function simpleFace({ mood = 'happy', look = [0, 0], cheeks = true, ...at }: FaceOptions = {}): string {
  const { eye, mouth, brow }: Expression = EXPRESSIONS[mood];
  const isOpen = eye === OPEN_EYE || eye === WIDE_EYE;
  const sides = [-1, 1].map((side) => [
    cheeks && flat.ellipse(side * 35, 14, 9, 6, '#FF7E93', { opacity: 0.55 }),
    place([eye, brow && stroke(brow, INK, 3.5)], { x: side * 21, flip: side < 0 }),
    isOpen && flat.circle(side * 21 + 2 + look[0], -3 + look[1], 2.4, COLOURS.white),
  ]);
  return place(place([sides, mouth], { x: look[0] * 7, y: look[1] * 6 }), at);
}
