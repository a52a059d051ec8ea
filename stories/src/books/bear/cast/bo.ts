import {
  hero,
  HERO_COLOURS,
  heroHead,
  heroPoints,
  type HeroHeadOptions,
  type HeroOptions,
  type HeroPoints,
} from '../../../heroes';
import {
  actor,
  character,
  clip,
  COLOURS,
  flat,
  ink,
  INK,
  linear,
  place,
  shadow,
  stroke,
  type CharacterDirections,
  type Placement,
} from '../../../kit';

const SUIT = HERO_COLOURS.bear.suit;

/** In this book, Bo's x,y is where his feet are. */
function centred(options: HeroOptions): HeroOptions {
  return { ...options, y: options.y - options.size / 2 };
}

function shadowOf({ x, y, size }: HeroOptions): string {
  return shadow(x, y - 3, size * 0.7);
}

export function bo(options: HeroOptions): string {
  return hero('bear', centred(options));
}

export function boPoints(options: HeroOptions): HeroPoints {
  return heroPoints('bear', centred(options));
}

export function livingBo(options: HeroOptions, directions: CharacterDirections<HeroOptions>): string {
  return character('bo', bo, options, directions);
}

/** For a Bo who stays where he is. */
export function boOnGround(options: HeroOptions, directions: CharacterDirections<HeroOptions>): string {
  return shadowOf(options) + livingBo(options, directions);
}

/** For a Bo who travels, and takes his shadow along. */
export function boOnTheMove(options: HeroOptions, directions: CharacterDirections<HeroOptions>): string {
  return character('bo', (now: HeroOptions) => shadowOf(now) + bo(now), options, directions);
}

export function boHead(options: HeroHeadOptions): string {
  return heroHead('bear', options);
}

export function livingBoHead(options: HeroHeadOptions, directions: CharacterDirections<HeroHeadOptions>): string {
  return character('bo', boHead, options, directions);
}

/** Asleep on the far side of his face, and awake on the near one. */
export function boPeeking(head: HeroHeadOptions): string {
  const { x, y, size } = head;
  const nearEye = flat.rect(x - size * 0.17, y - size * 0.13, size * 0.24, size * 0.21);
  return boHead({ ...head, mood: 'calm' }) + clip(nearEye, boHead({ ...head, mood: 'happy' }));
}

/** A gloved paw gripping the edge of something. */
export function paw(x: number, y: number, scale = 1): string {
  return place([ink.ellipse(0, 0, 25, 20, SUIT), stroke('M-8 6v11M8 6v11', INK, 4)], { x, y, scale });
}

/** The pillow never changes its expression. About 170 wide, centred on x,y. */
export function pillow(at: Placement = {}): string {
  const slip = 'M-86-58Q0-42 86-58Q72 0 86 58Q0 46-86 58Q-72 0-86-58Z';
  const button = (x: number): string =>
    ink.circle(x, -6, 8, COLOURS.teal, { width: 3.5 }) + flat.circle(x, -6, 2.5, INK);
  return place(
    [
      flat.path(slip, linear(['#FFF8E6', '#F6DDB4'])),
      stroke('M-62-49Q-54 0-62 49M62-49Q54 0 62 49', COLOURS.pink, 9),
      ink.path(slip),
      button(-22),
      button(22),
      stroke('M-13 18H13', INK, 3.5, { dash: '4 7' }),
    ],
    at,
  );
}

/** The pillow as an actor. A tap only plumps it. */
export function livingPillow(at: Placement): string {
  return actor('pillow', pillow(at), { tap: 'squash' });
}
