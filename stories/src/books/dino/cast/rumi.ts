import { hero, heroHead, type HeroHeadOptions, type HeroOptions } from '../../../heroes';
import { COLOURS, ink, place, stroke, tube, type Fragment, type Placement } from '../../../kit';
import { chunk } from '../scenery/ice';

/** Rumi's height in the units that `wearing` is drawn in. His neck is at 0,0 and his tail's tip at -89,2. */
const RIG_HEIGHT = 193;
const TAPE = '#FFE9A0';

export function rumi({ wearing, ...options }: Omit<HeroOptions, 'wearing'> & { wearing?: Fragment }): string {
  const { x, y, size, tilt, flip } = options;
  const extras = wearing ? place(wearing, { x, y, scale: size / RIG_HEIGHT, rotate: tilt, flip }) : '';
  return hero('dino', { helmet: true, ...options }) + extras;
}

export function rumiIndoors(options: Parameters<typeof rumi>[0]): string {
  return rumi({ helmet: false, ...options });
}

export function rumiHead(options: HeroHeadOptions): string {
  return heroHead('dino', options);
}

/** Curved streaks behind a tail that has just swung up to x,y. */
export function swish({ colour = COLOURS.white, ...at }: Placement & { colour?: string }): string {
  return place(stroke('M-6 14Q-14 84 48 116M-28 30Q-30 84 6 116M-48 52Q-46 78-32 98', colour, 6), {
    opacity: 0.85,
    ...at,
  });
}

export const TANGLED_TAPE: Fragment = [
  tube('M-84 24Q-20 60 38 26M-38 24Q0 56 38 56M-70 62Q-20 78 34 40M-86 20Q-104-50-52-92Q0-112 50-96', TAPE, 6, 2),
  chunk({ x: -84, y: 26, r: 17, seed: 3 }),
  chunk({ x: -48, y: -96, r: 19, seed: 5 }),
  chunk({ x: 46, y: -98, r: 14, seed: 8 }),
  chunk({ x: -52, y: 66, r: 13, seed: 2 }),
];

export const PARCEL_RIBBON: Fragment = [
  tube('M-87 24Q-30 44 36 28M-76 56Q-20 62 38 50', COLOURS.violet, 7, 2.5),
  tube('M-54 34l-14 30M-54 34l12 32', COLOURS.violet, 6, 2.5),
  ink.path('M-54 34C-90 0-90 56-54 34C-18 4-20 60-54 34Z', COLOURS.lilac, { width: 3 }),
  ink.circle(-54, 34, 6, COLOURS.violet, { width: 3 }),
];
