import { COLOURS, flat, ink, place, simpleFace, stroke, tube } from '../../../kit';
import type { FaceMood, Placement, Point } from '../../../kit';
import { cloudBeard, earmuffs } from '../scenery/props';

export interface BarnabyOptions extends Placement {
  mood?: FaceMood;
  look?: Point;
  wearing?: 'earmuffs' | 'beard';
  blushing?: boolean;
  fromBehind?: boolean;
}

const SHELL = 'M-62 2Q-58-52-32-92L-16-84L0-96L16-84L32-92Q58-52 62 2Q0-10-62 2Z';

/** The barnacle, about 130 tall, stuck down at x,y. */
export function barnaby({ mood, look, wearing, blushing, fromBehind, ...at }: BarnabyOptions = {}): string {
  const parts = [
    tube('M-10-88q-4-22-20-24M0-90q-2-26 8-32M10-88q8-18 24-16', COLOURS.coral, 7, 6),
    flat.path(SHELL, blushing ? '#FFB3C7' : '#FFE6B0'),
    stroke('M-16-82l-3 10M16-82l3 10M-44-8l2-12M44-8l-2-12', blushing ? '#F27FA0' : '#E5B26A', 5),
    ink.path(SHELL, 'none', { width: 8 }),
    !fromBehind && simpleFace({ y: -48, scale: 1.05, mood, look }),
    wearing === 'earmuffs' && earmuffs({ y: -52, scale: 1.25 }),
    wearing === 'beard' && cloudBeard({ y: -12, scale: 0.6 }),
  ];
  return place(parts, at);
}
