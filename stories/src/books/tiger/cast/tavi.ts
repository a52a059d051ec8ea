import { HERO_COLOURS, heroHead, heroPoints, type HeroOptions, type Mood } from '../../../heroes';
import { tiger } from '../../../heroes/animals/tiger';
import { characterIn } from '../../../heroes/characters';
import { drawCharacter, drawHeadOf } from '../../../heroes/fragments';
import { suited } from '../../../heroes/rig/suited';
import {
  character,
  COLOURS,
  dots,
  INK,
  ink,
  join,
  place,
  stroke,
  tag,
  tube,
  type CharacterDirections,
  type Placement,
  type Point,
} from '../../../kit';

export const SCARF_RED = '#F0483E';
export const FROST = '#F4FBFF';

const COAT = HERO_COLOURS.tiger;
const FROSTY_COAT = { fur: FROST, pale: COLOURS.ice, shade: COLOURS.ice, trim: FROST, suit: '#D5ECFC' };
const FROSTY_TAIL = tube('M0 0c-24 10-42 2-42-16q0-14-10-18', FROST, 9, 4);
const LOOKS = {
  usual: characterIn('tiger', COAT),
  medalGiven: characterIn('tiger', { ...COAT, emblem: stroke('M0 14V42', COAT.suit, 3) }),
  // Frost hides his stripes and makes a fine polar bear.
  frosty: suited((coat) => ({ ...tiger(coat), tail: FROSTY_TAIL }), FROSTY_COAT),
};

export interface TaviOptions extends HeroOptions {
  scarf?: boolean;
  dress?: keyof typeof LOOKS;
}

/** How he goes out, once he has learned to like the scarf. */
export const OUTSIDE = { helmet: true, scarf: true };

const SNOW_AND_ICICLES = join(
  ink.path('M-53 84l3 17 6-15ZM43 87l4 14 4-16Z', COLOURS.ice, { width: 2 }),
  ink.path('M-22 30q-2-12 10-11q6-12 16-3q14-3 14 12q-8 7-14 2q-6 8-13 1q-8 4-13-1Z', COLOURS.white, { width: 2.5 }),
);

const WORN_SCARF = join(
  ink.path('M-24 8Q-34 26-36 44L-19 48Q-16 30-8 12Z', SCARF_RED, { width: 3.2 }),
  stroke('M-34 47l-1 5M-28 48l-1 5M-22 50l-1 5', SCARF_RED, 3),
  ink.path('M-29-3Q0 10 29-3Q36 5 29 12Q0 25-29 12Q-36 5-29-3Z', SCARF_RED, { width: 3.2 }),
  dots(
    [
      [-23, 7],
      [-9, 12],
      [7, 11],
      [22, 8],
      [-22, 26],
      [-28, 38],
    ],
    INK,
    6,
  ),
);

export function drawTavi({ scarf, dress = 'usual', ...options }: TaviOptions): string {
  const wearing = { body: scarf && WORN_SCARF, head: dress === 'frosty' && SNOW_AND_ICICLES, ...options.wearing };
  return drawCharacter(LOOKS[dress], { ...options, wearing }, true);
}

export function tavi(options: TaviOptions, directions?: CharacterDirections<TaviOptions>): string {
  return character('tavi', drawTavi, options, directions);
}

/** Where the others look when they look at him. */
export function faceOf(options: TaviOptions): Point {
  return heroPoints('tiger', options).face;
}

/** His head alone about 0,0, for mirrors, photographs and daydreams. */
export function taviFace(size: number, mood: Mood, turn: Pick<HeroOptions, 'view' | 'flip'> = {}): string {
  return heroHead('tiger', { x: 0, y: 0, size, mood, ...turn });
}

export function frostyFace(size: number, mood: Mood): string {
  return (
    drawHeadOf(LOOKS.frosty, { x: 0, y: 0, size, mood }, true) +
    place(SNOW_AND_ICICLES, { y: -size / 2, scale: size / 120 })
  );
}

/** The tail alone, curling up to the right from x,y. */
export function taviTail(at: Placement): string {
  const curl = 'M0 0C60 24 110 0 108-46Q106-84 134-96';
  return place(
    [
      tube(curl, COAT.fur, 26),
      tag('path', { d: curl, fill: 'none', stroke: INK, 'stroke-width': 26, 'stroke-dasharray': '11 22' }),
    ],
    at,
  );
}
