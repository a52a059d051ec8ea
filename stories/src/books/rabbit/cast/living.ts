import type { IdleMotion } from '@space-visitors/domain';
import { character, type CharacterDirections, type Directions } from '../../../kit';

type Living<Options> = (options: Options, directions?: CharacterDirections<Options>) => string;

/** Makes a member of the cast an actor, with the name and the idle motion that it has on every page. */
export function living<Options>(
  name: string,
  draw: (options: Options) => string,
  idle: IdleMotion = 'breathe',
  pivot?: Directions['pivot'],
): Living<Options> {
  return (options, directions) => character(name, draw, options, { idle, pivot, ...directions });
}
