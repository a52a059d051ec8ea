import { hero, type HeroOptions } from '../../../heroes';

type Acting = Omit<HeroOptions, 'x' | 'y' | 'size'>;

/** Ela, centred on x,y, because she floats more often than she stands. */
export function ela(x: number, y: number, size: number, acting: Acting = {}): string {
  return hero('elephant', { ...acting, x, y, size });
}

export function spaceEla(x: number, y: number, size: number, acting: Acting = {}): string {
  return ela(x, y, size, { ...acting, helmet: true });
}
