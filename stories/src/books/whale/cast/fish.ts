import { COLOURS, darken, ink, place, simpleFace } from '../../../kit';
import type { FaceMood, Placement } from '../../../kit';
import { earmuffs } from '../scenery/props';

interface FishOptions extends Placement {
  colour?: string;
  mood?: FaceMood;
  muffled?: boolean;
}

/** One of Oona's neighbours, about 140 long and facing right. */
export function fish({ colour = COLOURS.orange, mood, muffled, ...at }: FishOptions = {}): string {
  const parts = [
    ink.path('M-40 0L-86-32Q-72 0-86 32Z', darken(colour, 0.12)),
    ink.path('M-24-30Q-12-64 18-36Z', darken(colour, 0.12)),
    ink.ellipse(0, 0, 54, 42, colour),
    simpleFace({ x: 6, y: -6, scale: 0.8, mood }),
    muffled && earmuffs({ x: 4, y: -2 }),
  ];
  return place(parts, at);
}
