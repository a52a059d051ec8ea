import { COLOURS, ink, join, place, simpleFace, stroke, tube } from '../../../kit';
import type { FaceMood, Placement, Point } from '../../../kit';
import { helmet, sleeve, SUIT } from './gear';

const FEATHERS = '#FFDD55';
const OPEN_BEAKED: readonly FaceMood[] = ['excited', 'laughing', 'surprised', 'singing'];

/** Where the right and the left wing tips go. */
const WINGS = {
  down: [40, 38, -40, 38],
  up: [56, -6, -56, -6],
  point: [62, 4, -38, 38],
  wide: [58, 22, -58, 22],
} as const;

interface DillyOptions extends Placement {
  mood?: FaceMood;
  look?: Point;
  wings?: keyof typeof WINGS;
  indoors?: boolean;
}

function beak(mood: FaceMood): string {
  const open = OPEN_BEAKED.includes(mood);
  const corner = mood === 'sad' || mood === 'grumpy' ? 15 : 9;
  return join(
    ink.path(`M-15 11Q0 ${open ? 56 : 34} 15 11Z`, open ? '#9C2F55' : '#F07F2E', { width: 3.5 }),
    ink.path(`M-21 ${corner}Q-12 8-8 3Q0-2 8 3Q12 8 21 ${corner}Q20 19 0 19T-21 ${corner}Z`, COLOURS.orange, {
      width: 3.5,
    }),
  );
}

/** About 90 across, centred on x,y. */
export function dillyHead({ mood = 'happy', look = [0, 0], indoors, ...at }: DillyOptions): string {
  const head = [
    ink.path('M-8-34Q-20-50-4-46Q2-58 8-44Q22-48 10-33Z', FEATHERS, { width: 4 }),
    ink.ellipse(0, 0, 42, 38, FEATHERS, { width: 4.5 }),
    simpleFace({ mood, look, y: -4, scale: 0.8 }),
    place(beak(mood), { x: look[0] * 6, y: look[1] * 5 }),
    !indoors && place(helmet(55), { y: -6 }),
  ];
  return place(head, at);
}

/** The duck pilot. Her neck is at x,y, her feet 78 below and her tuft 90 above. */
export function dilly({ mood, look, wings = 'down', indoors, ...at }: DillyOptions): string {
  const [rightX, rightY, leftX, leftY] = WINGS[wings];
  const leg = [
    tube('M12 52V68', COLOURS.orange, 7, 4),
    ink.path('M8 66H18L36 77Q20 81 4 77Z', COLOURS.orange, { width: 4 }),
  ];
  const body = [
    leg,
    place(leg, { flip: true }),
    ink.path('M-24 48Q-50 56-50 34Q-38 40-26 32Z', FEATHERS, { width: 4 }),
    sleeve([20, 18], [rightX, rightY], FEATHERS, 12),
    sleeve([-20, 18], [leftX, leftY], FEATHERS, 12),
    ink.ellipse(0, 31, 30, 29, SUIT, { width: 4.5 }),
    ink.path('M-28 42Q0 50 28 42Q20 60 0 60T-28 42Z', COLOURS.teal, { width: 4 }),
    stroke('M-7 30h.1M7 30h.1', COLOURS.coral, 7),
    dillyHead({ mood, look, indoors, y: -36 }),
    tube('M-22 8Q0 18 22 8', COLOURS.teal, 7, 3.5),
  ];
  return place(body, at);
}
