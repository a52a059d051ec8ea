import { hero, heroHead, type HeroOptions, type Mood, type Pose } from '../../../heroes';
import { JACKET } from '../../../heroes/rig/limbs';
import {
  COLOURS,
  dots,
  flat,
  INK,
  ink,
  join,
  place,
  simpleFace,
  sparkle,
  stroke,
  tag,
  tube,
  type Fragment,
  type Placement,
} from '../../../kit';

const FUR = '#FFB62E';
export const SCARF_RED = '#F0483E';

type Extras = Omit<HeroOptions, 'x' | 'y' | 'size' | 'pose' | 'mood' | 'holding'> & {
  holding?: Fragment;
  scarf?: boolean;
  medalGiven?: boolean;
};
type DrawTavi = (x: number, y: number, size: number, pose: Pose, mood: Mood, extras?: Extras) => string;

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

export const tavi: DrawTavi = (x, y, size, pose, mood, { scarf, medalGiven, holding, ...options } = {}) => {
  const body = scarf && [medalGiven && flat.rect(-11, 12, 22, 27, JACKET), WORN_SCARF];
  return hero('tiger', { x, y, size, pose, mood, holding: join(holding), wearing: { body }, ...options });
};

export const taviOutside: DrawTavi = (x, y, size, pose, mood, extras) =>
  tavi(x, y, size, pose, mood, { helmet: true, ...extras });

export function taviFace(size: number, mood: Mood, helmet = false): string {
  return heroHead('tiger', { x: 0, y: 0, size, mood, helmet });
}

/** The tail alone, curling up to the right from x,y. */
export function taviTail(at: Placement): string {
  const curl = 'M0 0C60 24 110 0 108-46Q106-84 134-96';
  return place(
    [
      tube(curl, FUR, 26),
      tag('path', { d: curl, fill: 'none', stroke: INK, 'stroke-width': 26, 'stroke-dasharray': '11 22' }),
    ],
    at,
  );
}

const FROST = '#F4FBFF';

/** Tavi's frosted-over helmet, 130 across, which makes a fine polar bear. */
export function frostyHead(mood: 'surprised' | 'sad'): string {
  return join(
    [-42, 42].map((x) => [ink.circle(x, -48, 18, FROST, { width: 4 }), flat.circle(x, -48, 9, COLOURS.ice)]),
    ink.path('M-56-26Q-44-62 0-60T56-26Q70-14 62 2Q70 20 54 30Q44 58 0 56T-54 30Q-70 20-62 2Q-70-14-56-26Z', FROST, {
      width: 4,
    }),
    flat.ellipse(0, 22, 24, 19, COLOURS.ice),
    [-19, 19].map((x) => flat.circle(x, 1, 13, FUR)),
    flat.ellipse(0, 9, 7, 4.5, INK),
    simpleFace({ mood, y: 3, scale: 0.92, cheeks: false }),
    stroke('M-24-40q8-7 16-2M12-44q10-2 16 5M-52 14l7 6M52 14l-7 6', '#A9D8F2', 3),
  );
}

/** All of Tavi under cloud frost, 190 tall about x,y. */
export function frostyTavi(mood: 'surprised' | 'sad', at: Placement): string {
  const limbs = 'M-26 56C-56 66-70 50-68 30M-14 60L-17 86h-8M14 60L17 86h8M-26 18Q-50 20-60 6M26 18Q50 22 62 8';
  return place(
    [
      tube(limbs, FROST, 17, 4),
      ink.ellipse(0, 34, 35, 38, FROST, { width: 4 }),
      flat.path('M8 22a8 8 0 1 1-14 6q8 0 14-6Z', COLOURS.gold, { stroke: INK, width: 2.5 }),
      stroke('M-22 48q6 7 13 4M8 56q8 1 13-6', '#A9D8F2', 3),
      ink.path('M-62 17l4 14 5-11ZM50 25l5 15 5-18Z', COLOURS.ice, { width: 2 }),
      place(frostyHead(mood), { y: -46 }),
      sparkle(-76, -56, 9, COLOURS.white),
      sparkle(78, -22, 7, COLOURS.white),
    ],
    at,
  );
}
