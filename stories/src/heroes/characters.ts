import { ANIMALS, type AnimalType } from '@space-visitors/domain';
import { CREAM, INK, PINK, ROSE } from '../svg';
import { bear } from './animals/bear';
import { dino } from './animals/dino';
import { elephant } from './animals/elephant';
import { fox } from './animals/fox';
import { mouse } from './animals/mouse';
import { rabbit } from './animals/rabbit';
import { tiger } from './animals/tiger';
import { whale } from './whale/whale';
import { suited } from './rig/suited';
import type { Character, Coat } from './rig/types';

const SUITED = { mouse, rabbit, fox, tiger, bear, elephant, dino };

export function characterIn(animal: AnimalType, coat: Coat): Character {
  return animal === 'whale' ? whale(coat) : suited(SUITED[animal], coat);
}

/** Each hero's own coat and suit, and a pastel to put behind them on a card. */
export const HERO_COLOURS: Record<AnimalType, Coat & { tint: string }> = {
  mouse: { fur: '#BDB6D6', pale: '#F1EDFB', shade: '#A39BC4', trim: PINK, suit: '#FFB62E', tint: '#FFD6E0' },
  rabbit: { fur: '#FFF8F0', pale: '#FFFFFF', shade: '#E6DCE6', trim: PINK, suit: ROSE, tint: '#CDEFE3' },
  fox: { fur: '#FF8A3C', pale: CREAM, shade: '#E06E2C', trim: '#5B2F4B', suit: '#2FBFB0', tint: '#FFE0BC' },
  tiger: { fur: '#FFB62E', pale: CREAM, shade: '#E89A22', trim: INK, suit: '#AE78F0', tint: '#E9DBFF' },
  bear: { fur: '#B87945', pale: '#F6DAB0', shade: '#9C6238', trim: '#F0C795', suit: '#5C86F2', tint: '#D5E2FF' },
  elephant: { fur: '#9CC6F5', pale: CREAM, shade: '#86B6EE', trim: '#FFC4D4', suit: '#8FCF4E', tint: '#FFF0B3' },
  dino: { fur: '#63CB7B', pale: CREAM, shade: '#3EA55B', trim: '#FF7A6B', suit: '#FF7A6B', tint: '#D9F3CB' },
  whale: { fur: '#5C86F2', pale: '#E4EEFF', shade: '#4C72DE', trim: '#A9C4FF', suit: '#5C86F2', tint: '#CDF1FB' },
};

export const CHARACTERS = Object.fromEntries(
  ANIMALS.map((animal) => [animal, characterIn(animal, HERO_COLOURS[animal])]),
) as Record<AnimalType, Character>;
