import { hero, type HeroOptions } from '../../../heroes';

type Acting = Omit<HeroOptions, 'x' | 'y' | 'size'>;

/** Pip with her feet on x,y. */
export function pip(x: number, y: number, size: number, acting: Acting = {}): string {
  return hero('mouse', { x, y: y - size / 2, size, ...acting });
}

/** Pip out on the Moon, where she always wears her helmet. */
export function moonPip(x: number, y: number, size: number, acting: Acting = {}): string {
  return pip(x, y, size, { helmet: true, ...acting });
}
