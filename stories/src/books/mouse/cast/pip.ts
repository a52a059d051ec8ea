import { hero, type HeroOptions } from '../../../heroes';
import { onStage, type Footing } from './onStage';

/** She comes up to the Captain's belt. */
const HEIGHT = 90;

export type PipOptions = Footing & Omit<HeroOptions, 'size'>;

export function drawPip({ y, scale, ...acting }: PipOptions): string {
  const size = HEIGHT * scale;
  return hero('mouse', { ...acting, y: y - size / 2, size });
}

export const pip = onStage('pip', drawPip, 60);

/** Pip out on the Moon, where she always wears her helmet. */
export const moonPip: typeof pip = (options, cues) => pip({ helmet: true, ...options }, cues);
