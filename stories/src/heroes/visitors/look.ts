import { hashText, type Visitor } from '@space-visitors/domain';
import { cycle, darken, lighten, shape, twinkle } from '../../svg';
import type { Coat } from '../rig/types';
import { FURS } from './coats';
import { HATS } from './hats';
import { MARKINGS } from './markings';

/** All that a look depends on. */
export type Someone = Pick<Visitor, 'id' | 'animal'>;

const COLOURS = ['#FF7FA8', '#4FD8C4', '#FFA040', '#6DB9FF', '#FFD84D', '#C08CFF', '#8EDB5A', '#FF6B5E'];

/**
 * A look is the remainders of this number by 9 furs, 13 hats, 7 markings and 8 colours. Those share no factor, so any
 * 6,552 ids in a row all differ, and neighbours differ in everything. To add to a list or reorder it would change
 * every visitor that a child has caught.
 */
function serial(id: string): number {
  return /^\d{1,15}$/.test(id) ? Number(id) : hashText(id);
}

/** The colour of a visitor's hat, suit and trail. It is bright on the night sky, and ink reads on it. */
export function visitorColour({ id }: Pick<Someone, 'id'>): string {
  return cycle(COLOURS, serial(id));
}

export function coatOf({ id, animal }: Someone): Coat {
  const pick = <T>(choices: readonly T[]): T => cycle(choices, serial(id));
  const [fur, trim] = pick(FURS[animal]);
  const suit = visitorColour({ id });
  const colours = { fur, trim, suit, pale: lighten(fur, 0.78), shade: darken(fur, 0.17) };
  return {
    ...colours,
    marking: (gap) => pick(Object.values(MARKINGS))(gap, colours),
    hat: pick(Object.values(HATS))(suit),
    emblem: shape(twinkle(0, 29, 11), suit, 2.2),
  };
}
