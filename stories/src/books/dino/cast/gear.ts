import { COLOURS, flat, ink, join, polar, stroke, tube, type Point } from '../../../kit';

export const SUIT = '#F7F5FF';

/** A glass bubble over a head that is drawn about 0,0. */
export function helmet(r: number): string {
  return join(
    flat.circle(0, 0, r, COLOURS.ice, { opacity: 0.08 }),
    ink.circle(0, 0, r, 'none', { width: 6 }),
    flat.circle(0, 0, r, 'none', { stroke: COLOURS.ice, width: 2.5 }),
    stroke(`M${polar(212, r - 8)}A${r} ${r} 0 0 1 ${polar(240, r - 8)}`, COLOURS.white, 3.5),
  );
}

/** A suited arm from a shoulder to a gloved hand. */
export function sleeve(shoulder: Point, hand: Point, glove: string, thickness: number): string {
  return tube(`M${shoulder}L${hand}`, SUIT, thickness, 4) + ink.circle(...hand, thickness * 0.72, glove, { width: 4 });
}
