import { ACTION_MOTIONS, type Action, type ActionMotion, type IdleMotion } from '@space-visitors/domain';
import type { Point } from '../svg';
import { join, type Fragment } from './svg';

/**
 * A motion by name, or with its own figures. `x`, `y`, `turn` and `scale` are measured from the actor's place, as the
 * reader sees it, whatever flips or zooms lie round it. `sound: null` keeps it silent.
 */
export type Cue = ActionMotion | (Pick<Action, 'motion'> & Partial<Action>);

export const PIVOTS = { feet: [0.5, 1], middle: [0.5, 0.5], top: [0.5, 0], left: [0, 0.5], right: [1, 0.5] } as const;

export interface Directions {
  idle?: IdleMotion;
  /** Plays once as the page opens, and ends where the actor is drawn. */
  opens?: Cue;
  /** Its answer to a tap. Without one, it cannot be tapped. */
  tap?: Cue;
  /** What it turns and squashes about: a side of its box, or a point in the drawing's own units. The feet unless given. */
  pivot?: keyof typeof PIVOTS | Point;
  /** The same drawing as it looks until `opens` has ended. Only the shapes that differ are kept. */
  before?: Fragment;
  /** The same drawing as it looks while it answers a tap. */
  tapped?: Fragment;
}

/** What an actor's mark holds. */
export interface Role extends Pick<Directions, 'idle'>, Required<Pick<Directions, 'pivot'>> {
  name: string;
  opens?: Action;
  tap?: Action;
}

/** A drawing without the comments that mark its actors and eyes. */
export function unmarked(markup: string): string {
  return markup.replace(/<!--.*?-->/gs, '');
}

function actionOf(cue: Cue): Action {
  const given = typeof cue === 'string' ? { motion: cue } : cue;
  const { ms, sound } = ACTION_MOTIONS[given.motion];
  return { x: 0, y: 0, turn: 0, scale: 1, after: 0, ms, sound, ...given };
}

function marked(kind: string, note: string, content: string): string {
  return `<!--${kind} ${note}-->${content}<!--end-->`;
}

/** Names part of a page and says how it moves. Its eyes blink by themselves, and an actor inside another rides on it. */
export function actor(name: string, drawing: Fragment, directions: Directions): string {
  const { idle, opens, tap, pivot = 'feet' } = directions;
  const role: Role = { name, idle, pivot, opens: opens && actionOf(opens), tap: tap && actionOf(tap) };
  const looks = (['before', 'tapped'] as const).map(
    (kind) => directions[kind] !== undefined && marked(kind, unmarked(join(directions[kind])), ''),
  );
  return marked('actor', JSON.stringify(role), join(looks, drawing));
}

/** A character's other looks are changes to its options, such as a mood. */
export type CharacterDirections<Options> = Omit<Directions, 'before' | 'tapped'> &
  Partial<Record<'before' | 'tapped', Partial<Options>>>;

/** An actor that breathes, drawn from options. */
export function character<Options>(
  name: string,
  draw: (options: Options) => Fragment,
  options: NoInfer<Options>,
  directions: CharacterDirections<NoInfer<Options>> = {},
): string {
  const look = (changes?: Partial<Options>): Fragment => changes && draw({ ...options, ...changes });
  const [before, tapped] = [look(directions.before), look(directions.tapped)];
  return actor(name, draw(options), { idle: 'breathe', ...directions, before, tapped });
}
