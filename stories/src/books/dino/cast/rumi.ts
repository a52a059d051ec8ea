import { HERO_COLOURS, heroPoints, type HeroOptions, type HeroPoints } from '../../../heroes';
import { dino } from '../../../heroes/animals/dino';
import { drawCharacter } from '../../../heroes/fragments';
import { suited } from '../../../heroes/rig/suited';
import {
  actor,
  character,
  COLOURS,
  ink,
  join,
  place,
  stroke,
  tag,
  tube,
  type CharacterDirections,
  type Directions,
  type Fragment,
  type Placement,
} from '../../../kit';
import { chunk } from '../scenery/ice';

export const TAPE = '#FFE9A0';

/** The tail has a part of its own to play. It is drawn from its root, and its tip is at -62,-58. */
interface Tail {
  /** Degrees above where the pose holds it. */
  lift?: number;
  wearing?: Fragment;
  acts?: Pick<Directions, 'idle' | 'opens' | 'tap'>;
}

export interface RumiOptions extends HeroOptions {
  tail?: Tail;
}

/** What it wears is drawn with the kit, so it must not inherit the rig's outline. */
function dressTail(bare: string, { lift, wearing, acts }: Tail): string {
  const tail = place([bare, wearing && tag('g', { stroke: 'none' }, wearing)], { rotate: lift });
  return acts ? actor('tail', tail, { pivot: [0, 0], ...acts }) : tail;
}

/** He wears his helmet unless told not to. */
export function drawRumi({ tail = {}, ...options }: RumiOptions): string {
  const parts = dino(HERO_COLOURS.dino);
  const rig = suited(() => ({ ...parts, tail: dressTail(parts.tail, tail) }), HERO_COLOURS.dino);
  return drawCharacter(rig, { helmet: true, ...options }, true);
}

export function rumi(options: RumiOptions, directions: CharacterDirections<RumiOptions>): string {
  return character('rumi', drawRumi, options, directions);
}

export function rumiPoints(options: RumiOptions): HeroPoints {
  return heroPoints('dino', { helmet: true, ...options });
}

export const SWISH = { motion: 'swing', turn: 24, ms: 1100, sound: 'whoosh' } as const;
export const WAG = { motion: 'swing', turn: 12, ms: 1600, sound: 'giggle' } as const;

/** Curved streaks behind a tail that has just swung up to x,y. */
export function swish({ colour = COLOURS.white, ...at }: Placement & { colour?: string }): string {
  return place(stroke('M-6 14Q-14 84 48 116M-28 30Q-30 84 6 116M-48 52Q-46 78-32 98', colour, 6), {
    opacity: 0.85,
    ...at,
  });
}

export const TAPED = {
  wearing: {
    body: join(tube('M-30 26Q0 50 33 52M-34 54Q0 46 30 28', TAPE, 6, 2), chunk({ x: -2, y: 46, r: 11, seed: 2 })),
    helmet: join(
      chunk({ x: -32, y: -2, r: 19, seed: 5 }),
      tube('M-60 34Q-44-22-8 2', TAPE, 5, 2),
      chunk({ x: 34, y: 2, r: 12, seed: 8 }),
    ),
  },
  tail: { wearing: [chunk({ x: -66, y: -48, r: 18, seed: 3 }), tube('M-82-52L-46-34M-30-20L-44 4', TAPE, 6, 2)] },
} satisfies Partial<RumiOptions>;

export const WRAPPED_UP = {
  wearing: { body: tube('M-36 38Q0 50 35 38M6 16V66', COLOURS.violet, 8, 2.5) },
  tail: {
    lift: 14,
    wearing: [
      tube('M-6-8L-44-18M-48-20l-22 22M-48-20l-2 32', COLOURS.violet, 7, 2.5),
      ink.path('M-48-20C-88-50-88 4-48-20C-14-54-10 4-48-20Z', COLOURS.lilac, { width: 3 }),
      ink.circle(-48, -20, 6, COLOURS.violet, { width: 3 }),
    ],
  },
} satisfies Partial<RumiOptions>;
