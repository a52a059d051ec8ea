import { hero, heroHead, type HeroHeadOptions, type HeroOptions } from '../../../heroes';
import { clip, flat, ink, place, stroke, tube, type Placement } from '../../../kit';

const FUR = '#FFF8F0';
const INNER_EAR = '#FFB8CB';

export function kiko(options: HeroOptions): string {
  return hero('rabbit', options);
}

export function kikoHead(options: HeroHeadOptions): string {
  return heroHead('rabbit', options);
}

function ear(path: string): string {
  return tube(path, FUR, 17, 4) + stroke(path, INNER_EAR, 6);
}

const EARS = {
  drooping: ear('M-14-48C-36-74-60-52-60-4') + ear('M14-48C36-74 60-52 60-4'),
  parted: ear('M-22-46Q-42-62-50-98') + ear('M22-46Q40-62 48-92q8-10 18 4'),
  flat: ear('M6-48Q-30-70-72-58') + ear('M-14-40Q-44-46-80-34'),
  knotted:
    ear('M16-48Q20-72 0-84T-34-108') +
    ear('M-16-48Q-20-72 0-84T34-108') +
    ink.rect(-16, -97, 32, 26, FUR, { radius: 12, width: 4 }) +
    stroke('M-5-94q6 10 0 20', undefined, 3),
};

const BELOW_THE_EARS = flat.path('M-41-18c0-21 16-39 41-39s41 18 41 39H100V150H-100V-18z');

/** Kiko, 190 tall, with his ears doing something special. Only for poses that keep his head level. */
export function kikoWithEars(
  ears: keyof typeof EARS,
  acting: Pick<HeroOptions, 'pose' | 'mood' | 'look'>,
  at: Placement,
): string {
  return place([EARS[ears], clip(BELOW_THE_EARS, kiko({ x: 0, y: 0, size: 190, ...acting }))], at);
}
