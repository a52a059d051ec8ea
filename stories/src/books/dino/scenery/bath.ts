import { COLOURS, droplet, ink, join, stroke, tube, type FaceMood } from '../../../kit';
import { dillyHead, FEATHERS } from '../cast/dilly';

export const WATER = ink.path(
  'M-112 0q4-30 26-14q14-20 32-2q18-14 34 0q20-14 40 0q16-14 34 0q18-18 32 2q22-16 26 14Z',
  '#7FD0FA',
  { width: 4 },
);

/** Drawn from the tub's rim. */
export function bather(mood: FaceMood): string {
  return join(
    tube('M-24-4L-58-40M24-4L62-36', FEATHERS, 16, 4),
    ink.ellipse(0, 4, 36, 36, FEATHERS),
    dillyHead({ y: -56, mood, indoors: true, lookAt: [200, -110] }),
  );
}

export const SPLASHES = [-1, 1].map((side) => [
  droplet({ x: side * 100, y: -58, rotate: side * -140, scale: 0.6 }),
  droplet({ x: side * 80, y: -104, rotate: side * -160, scale: 0.5 }),
]);

export const NEST = [
  ink.path('M378 500Q445 522 512 500Q510 552 445 552T378 500Z', '#D9A25C', { width: 4 }),
  stroke('M394 520q30 14 60 10M440 541q32 0 52-18M466 520l26-6', COLOURS.wood, 4),
];
