import { GOLD, INK, WHITE, inked, line, oval, patch, shape, tube } from '../../../svg';
import { blinking } from '../../../heroes/rig/blinking';
import { gazeAt, place, type Placement, type Point } from '../../../kit';
import { underGlass } from './helmet';
import { living } from './living';

export const GOOSE_BLUE = '#3FA9F5';
const BEAK = '#FF9F2E';

const EYE = blinking(patch(oval(8, -2, 5.5, 7), INK) + patch(oval(10, -5, 2), WHITE), line('M1-1q7 6 14 0', 3.5));
const SHUT_BEAK = shape('M22-4q18 4 42 12q-6 14-46 12q-5-12 4-24z', BEAK, 3.5);
const OPEN_BEAK =
  shape('M20 6l34-2l-6 24l-28-8z', '#8A2F55', 3) +
  shape('M22-7q20-2 42 1q-12 14-44 15q-3-8 2-16zM18 14q16 4 36 18q-24 6-38-8z', BEAK, 3.5);
const WING = shape('M8-14Q-30-22-66-6q6 8 14 8q-4 10 12 10q2 10 18 8C14 26 24-6 8-14z', '#D8F0FF', 3.5);
const SMILING_BEAK = SHUT_BEAK + line('M22 8q12 7 32 3', 2.5);

const FACES = {
  happy: EYE + SMILING_BEAK,
  talking: EYE + OPEN_BEAK,
  keen: EYE + line('M-2-14l19 7', 4) + SMILING_BEAK,
  laughing: line('M0 1q8-12 16 0', 4) + OPEN_BEAK,
  startled: shape(oval(6, -2, 10, 11), WHITE, 3) + patch(oval(8, -2, 4), INK) + OPEN_BEAK,
  honking: EYE + line('M-3-15l21 9', 4) + OPEN_BEAK,
  straining: line('M1-9l13 7l-13 6', 4) + shape('M-14-2c-10 14 10 14 0 0z', '#8FE3FF', 1.5) + SHUT_BEAK,
  grumpy:
    patch('M1-3a7 7 0 0 0 14 0z', INK) +
    line('M-3-7l21 5', 4) +
    line('M0 9q7 4 13 0', 2.5, '#9A8FD0') +
    SHUT_BEAK +
    line('M22 15q10-7 32-4', 2.5),
};

export type GertieMood = keyof typeof FACES;

function head(mood: GertieMood): string {
  return [
    shape(oval(0, 0, 31, 29), WHITE),
    shape('M-31 10C-42-36 18-46 28-16Q4-22-10-12q-2 26-12 28q-7 0-9-6z', GOOSE_BLUE, 3.5),
    shape(oval(-6, -31, 10) + oval(14, -30, 10), GOLD, 3),
    patch(oval(-6, -31, 5) + oval(14, -30, 5), '#DFF6FF'),
    patch(oval(2, 15, 6, 4), '#FFB8CB'),
    FACES[mood],
  ].join('');
}

/** Her head and a little neck, for portholes and the radio's screen. */
export function gertieHead(mood: GertieMood, placement: Placement): string {
  return place(inked(tube('M-4 10q-6 20-2 36', 22, WHITE) + head(mood)), placement);
}

interface GertieOptions extends Placement {
  mood: GertieMood;
  /** She points her beak at this, so it must be in front of her. */
  lookAt?: Point;
  /** Where her long neck carries her head. */
  headAt?: Point;
  /** Degrees by which her wing is lifted; 180 points it forward. */
  wing?: number;
  /** Both wings stretch out in front, 120 from her middle. */
  pushing?: boolean;
  helmet?: boolean;
}

/** Gertie Goose, about 240 tall, facing right from the middle of her body. */
function gertie(options: GertieOptions): string {
  const { mood, lookAt, headAt = [34, -120], wing = 0, pushing, helmet } = options;
  const pitch = lookAt ? gazeAt(lookAt, options, headAt)[1] * 45 : 0;
  const foot = (x: number): string => tube(`M${x} 36v32`, 5, BEAK) + shape(`M${x - 8} 66h14l24 14h-40z`, BEAK, 3.5);
  const top = helmet ? underGlass(head(mood), oval(12, -2, 56), 'M36-40q12 6 17 16') : head(mood);
  const figure = [
    foot(-20) + foot(14),
    pushing ? place(WING, { x: 40, y: -16, rotate: 166, scale: 1.3 }) : '',
    tube(`M28-20Q18 ${headAt[1] * 0.7} ${headAt[0] - 6} ${headAt[1] + 12}`, 24, helmet ? GOOSE_BLUE : WHITE),
    shape('M-52-6l-32-30l16 4l-2-14l36 26z', WHITE),
    shape('M-62-22Q-20-14 10-36C70-50 76 48 0 48Q-58 48-62-22z', GOOSE_BLUE),
    shape('M10-42l-34-16l6 16l-12 8l40 2z', GOLD, 3) + shape('M6-46q20 4 40-4q6 8 2 15q-22 9-42 3z', GOLD, 3.5),
    place(WING, pushing ? { x: 34, y: 6, rotate: 180, scale: 1.3 } : { x: 10, y: 2, rotate: wing }),
    place(top, { x: headAt[0], y: headAt[1], rotate: pitch }),
  ];
  return place(inked(figure.join('')), options);
}

export const liveGertie = living('gertie', gertie);
