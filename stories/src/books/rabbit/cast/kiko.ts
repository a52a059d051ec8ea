import {
  hero,
  HERO_COLOURS,
  heroHead,
  heroPoints,
  type HeroHeadOptions,
  type HeroOptions,
  type HeroPoints,
} from '../../../heroes';
import { rabbit, RABBIT_SKULLS } from '../../../heroes/animals/rabbit';
import { drawCharacter } from '../../../heroes/fragments';
import { suited } from '../../../heroes/rig/suited';
import type { Coat, SuitedParts } from '../../../heroes/rig/types';
import { clip, flat, ink, stroke, tube } from '../../../kit';
import { shape } from '../../../svg';
import { living } from './living';

const COAT = HERO_COLOURS.rabbit;

/** The middle line of each ear, on the rig's head. */
const EARS = {
  drooping: ['M-14 50C-36 24-60 46-58 96', 'M12 50C34 22 60 42 60 88'],
  parted: ['M-24 56Q-44 36-52 0', 'M24 56Q42 36 50 6q8-10 18 4'],
  flat: ['M6 50Q-26 26-66 38', 'M-14 58Q-44 52-74 64'],
  blown: ['M-16 52Q-10 8 44 12', 'M6 52Q24 26 68 36'],
  knotted: ['M16 50Q20 26 0 14T-34-10', 'M-16 50Q-20 26 0 14T34-10'],
};
const KNOT = ink.rect(-16, 1, 32, 26, COAT.fur, { radius: 12, width: 4 }) + stroke('M-5 4q6 10 0 20', undefined, 3);
/** Worn things are drawn over the head, so the roots of the ears are cut away. */
const ROUND_THE_SKULL = flat.path(`M-100-30V120H100V-30Z${RABBIT_SKULLS.front}`);

export type Ears = keyof typeof EARS;

export interface KikoOptions extends HeroOptions {
  /** For a head in front or three-quarter view. */
  ears?: Ears;
  /** Needs `ears`. */
  fur?: string;
}

function earless(coat: Coat): SuitedParts {
  const parts = rabbit(coat);
  const threeQuarter = { ...parts.turned.threeQuarter, head: shape(RABBIT_SKULLS.threeQuarter, coat.fur) };
  return { ...parts, ears: '', innerEars: '', turned: { ...parts.turned, threeQuarter } };
}

export function kiko({ ears, fur = COAT.fur, ...options }: KikoOptions): string {
  if (!ears) return hero('rabbit', options);
  const pair = EARS[ears].map((path) => tube(path, fur, 17, 4) + stroke(path, COAT.trim, 6));
  const head = [clip(ROUND_THE_SKULL, pair), ears === 'knotted' && KNOT, options.wearing?.head];
  return drawCharacter(suited(earless, { ...COAT, fur }), { ...options, wearing: { ...options.wearing, head } }, true);
}

export function kikoHead(options: HeroHeadOptions): string {
  return heroHead('rabbit', options);
}

export function kikoPoints(options: HeroOptions): HeroPoints {
  return heroPoints('rabbit', options);
}

export const liveKiko = living('kiko', kiko);
export const floatingKiko = living('kiko', kiko, 'float', 'middle');
