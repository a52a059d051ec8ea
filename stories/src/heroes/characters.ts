import type { AnimalType } from '@space-visitors/domain';
import { bear } from './animals/bear';
import { dino } from './animals/dino';
import { elephant } from './animals/elephant';
import { fox } from './animals/fox';
import { mouse } from './animals/mouse';
import { rabbit } from './animals/rabbit';
import { tiger } from './animals/tiger';
import { whale } from './animals/whale';
import type { Character } from './rig/types';

export const CHARACTERS: Record<AnimalType, Character> = { mouse, rabbit, fox, tiger, bear, elephant, dino, whale };

/** Each hero's suit colour, and a pastel to put behind them on a card. */
export const HERO_COLOURS = Object.fromEntries(
  Object.entries(CHARACTERS).map(([animal, { colours }]) => [animal, colours]),
) as Record<AnimalType, Character['colours']>;
