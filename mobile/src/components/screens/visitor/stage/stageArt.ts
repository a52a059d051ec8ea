import { inked, inkedSvg, line, oval, patch, shape, tag } from '@space-visitors/stories/svg';
import { COLOURS } from '@/constants/theme';

const { coral, gold, land, softInk, water, white } = COLOURS;

/** Darker than the sky, and flat, so that a strip of it can hide what is not yet counted. */
export const STAGE_COLOUR = '#221A5C';

export const HOPS_ICON = inkedSvg(
  64,
  40,
  `<path d="M13 20q9-20 18 8q12-30 24 0" stroke="${softInk}" stroke-dasharray=".1 5"/>` +
    shape(oval(11, 28, 9), water) +
    patch(oval(9, 27, 4), land) +
    shape(oval(31, 31, 5), white) +
    shape(oval(55, 31, 5), coral),
  2.8,
);

export const ORBIT_ICON = inkedSvg(
  64,
  40,
  line(oval(32, 20, 28, 15), 2.5, softInk) + shape(oval(22, 20, 8), gold) + shape(oval(52, 10, 6), coral),
  2.8,
);

/** A line on the stage, where an ink outline would not show. */
export function stroke(path: string, width: number, colour: string): string {
  return inked(line(path, width, colour));
}

export function dots(path: string, width: number, colour: string): string {
  return inked(
    tag('path', { d: path, stroke: colour, 'stroke-width': width, 'stroke-dasharray': `.1 ${width * 2.6}` }),
  );
}
