import { COLOURS, darken, gazeAt, ink, place, simpleFace } from '../../../kit';
import type { FaceMood, Placement, Point } from '../../../kit';
import { earmuffs } from '../scenery/props';

export interface FishOptions extends Placement {
  colour?: string;
  mood?: FaceMood;
  lookAt?: Point;
  muffled?: boolean;
}

/** One of Oona's neighbours, about 140 long and facing right. */
export function fish({ colour = COLOURS.orange, mood, lookAt, muffled, ...at }: FishOptions): string {
  const fin = darken(colour, 0.12);
  const parts = [
    ink.path('M-40 0L-86-32Q-72 0-86 32ZM-30-28Q-24-62 10-38Z', fin),
    ink.ellipse(0, 0, 54, 42, colour),
    ink.path('M-22 20Q-24 46-44 48Q-44 26-30 18', fin, { width: 4 }),
    simpleFace({ x: 8, y: -6, scale: 0.85, view: 'threeQuarter', mood, gaze: lookAt && gazeAt(lookAt, at) }),
    muffled && earmuffs({ x: 12, y: -4, scale: 0.95 }),
  ];
  return place(parts, at);
}
