import { hero, heroPoints, type HeroOptions, type HeroPoints } from '../../../heroes';
import { shadow } from '../../../kit';
import { dusted, RUST } from '../scenery/mars';
import { grounded } from './grounded';

const BOOTS = '#8A4A5E';

/** Here x,y is the ground between her boots. */
export interface JunoOptions extends HeroOptions {
  dusty?: 'boots' | 'all';
}

function inHelmet(options: JunoOptions): HeroOptions {
  return { ...options, helmet: true, y: options.y - options.size / 2 };
}

function figure(options: JunoOptions): string {
  const clean = hero('fox', inHelmet(options));
  if (options.dusty === 'all') return dusted(clean);
  return options.dusty ? clean.replaceAll(BOOTS, RUST) : clean;
}

function shade({ x, y, size }: JunoOptions): string {
  return shadow(x, y - 2, size * 0.62);
}

export function junoPoints(options: JunoOptions): HeroPoints {
  return heroPoints('fox', inHelmet(options));
}

/** Juno on a cover, where nothing moves. */
export function stillJuno(options: JunoOptions): string {
  return shade(options) + figure(options);
}

export const juno = grounded('juno', figure, shade);
