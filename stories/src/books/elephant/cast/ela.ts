import { hero, heroPoints, type HeroOptions, type HeroPoints } from '../../../heroes';

export function ela(options: HeroOptions): string {
  return hero('elephant', options);
}

export function spaceEla(options: HeroOptions): string {
  return ela({ ...options, helmet: true });
}

export function elaPoints(options: HeroOptions): HeroPoints {
  return heroPoints('elephant', options);
}
