import type { AnimalType, ShieldLevel } from '@space-visitors/domain';
import type { IconName } from './art/icons';

export interface LevelLook {
  /** Top and bottom. */
  sky: readonly [string, string];
  /** Of the sticker, the shield and the far planet. */
  colour: string;
  /** Who is on the sticker, and cheers at the end. */
  host: AnimalType;
  icon: IconName;
}

const LOOKS: LevelLook[] = [
  { sky: ['#16307E', '#2F8FD8'], colour: '#FFD66E', host: 'mouse', icon: 'shield' },
  { sky: ['#3B1A78', '#D9589B'], colour: '#5FE0D2', host: 'rabbit', icon: 'shield' },
  { sky: ['#0C3F5C', '#1FA99A'], colour: '#FF8FB1', host: 'fox', icon: 'shield' },
  { sky: ['#4A1B6B', '#EE7D4B'], colour: '#7CC4FF', host: 'tiger', icon: 'shield' },
  { sky: ['#241C66', '#8D63E8'], colour: '#8FE388', host: 'bear', icon: 'shield' },
  { sky: ['#123C46', '#5DAA4E'], colour: '#FFB257', host: 'elephant', icon: 'shield' },
  { sky: ['#5A1450', '#E8606A'], colour: '#FFE26E', host: 'dino', icon: 'shield' },
  { sky: ['#101C5E', '#17A2C9'], colour: '#C39BFF', host: 'whale', icon: 'shield' },
  { sky: ['#3A2070', '#DB9A35'], colour: '#5FE0D2', host: 'mouse', icon: 'moon' },
  { sky: ['#0F4A55', '#9460DD'], colour: '#FFB257', host: 'fox', icon: 'rocket' },
  { sky: ['#6A1B72', '#3C8CE7'], colour: '#8FE388', host: 'tiger', icon: 'globe' },
  { sky: ['#1B1449', '#C94BC0'], colour: '#FFD66E', host: 'whale', icon: 'cup' },
];

export function lookOf({ number }: ShieldLevel): LevelLook {
  return LOOKS[number - 1]!;
}
