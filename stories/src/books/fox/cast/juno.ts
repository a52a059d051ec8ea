import { hero, type HeroOptions } from '../../../heroes';
import { shadow } from '../../../kit';

/** Juno in her helmet, with x,y on the ground between her boots. `lift` raises her off her shadow. */
export function juno({ y, lift = 0, ...options }: HeroOptions & { lift?: number }): string {
  const { x, size } = options;
  return shadow(x, y - 2, size * 0.62) + hero('fox', { helmet: true, y: y - size / 2 - lift, ...options });
}
