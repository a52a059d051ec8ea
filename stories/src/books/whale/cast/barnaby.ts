import { flat, ink, INK, place, simpleFace, stroke, tube } from '../../../kit';
import type { FaceMood, Fragment, Placement, Point } from '../../../kit';
import { earmuffs } from '../scenery/props';

const SKINS = { usual: '#FFD08F', pink: '#FF9FBC', green: '#A9E58A' };

/** The tips of his trailing and leading arms. At rest, both are inside his shell. */
const ARMS = {
  resting: [undefined, undefined],
  raised: [undefined, [72, -98]],
  pointing: [undefined, [84, -74]],
  wide: [
    [-72, -96],
    [72, -96],
  ],
} satisfies Record<string, [Point | undefined, Point | undefined]>;

/** The lean of each of the three feathery legs that a barnacle combs the sea with. */
const CURLS = { perky: [-52, -14, 24], swept: [-112, -80, -48], blownForward: [14, 46, 78] };

export interface BarnabyOptions {
  mood?: FaceMood;
  /** Where his pupils point. Ahead of Oona is 1,0, and her face is 0,1. */
  gaze?: Point;
  facing?: 'ahead' | 'behind' | 'reader';
  skin?: keyof typeof SKINS;
  arms?: keyof typeof ARMS;
  curls?: keyof typeof CURLS;
  /** Sunk into his shell up to the eyes. */
  hiding?: boolean;
  muffled?: boolean;
}

const CURL = 'M-3 0Q-16-24-8-44Q2-58 20-52L9-45L19-39L7-34L16-27L5-22L12-14L4-10Z';
const SHELL =
  'M-84 8L-76-16L-66-24L-60-48L-47-74L-35-54L-22-60L-8-49L8-56L22-49L35-56L47-74L58-50L68-34L72-16L84 8Q0-4-84 8Z';

function head({ mood, gaze, facing = 'ahead', skin = 'usual', curls = 'perky', muffled }: BarnabyOptions): Fragment {
  const flip = facing === 'behind';
  return [
    CURLS[curls].map((rotate) =>
      place(ink.path(CURL, '#FF7F9C', { width: 4.5 }), { x: rotate / 3.4, y: -36, rotate, scale: 0.9 }),
    ),
    ink.ellipse(0, 0, 51, 46, SKINS[skin], { width: 6.5 }),
    simpleFace({
      x: facing === 'reader' ? 0 : flip ? 3 : -3,
      y: -5,
      scale: 1.08,
      view: facing === 'reader' ? 'front' : 'threeQuarter',
      flip,
      mood,
      gaze: gaze && [flip ? -gaze[0] : gaze[0], gaze[1]],
    }),
    muffled && earmuffs({ y: -4, scale: 1.14 }),
  ];
}

/** The barnacle, peeping out of his volcano of shell plates. He is about 150 tall, and stuck down at x,y. */
export function barnaby(options: BarnabyOptions & Placement = {}): string {
  const { skin = 'usual', arms = 'resting', hiding } = options;
  const tips: readonly (Point | undefined)[] = ARMS[arms];
  const parts = [
    flat.ellipse(0, -60, 46, 14, INK),
    tips.map((tip) => tip && tube(`M${Math.sign(tip[0]) * 42}-58Q${tip[0] * 0.9}-62 ${tip}`, SKINS[skin], 13, 5.5)),
    place(head(options), { y: hiding ? -64 : -87, scale: 0.88 }),
    flat.path(SHELL, '#E6E6E4'),
    flat.path('M-35-54L-58 5L-20 2ZM22-49L12 2L50 4L35-56ZM58-50L62 5L84 8Z', '#A9ADB8'),
    stroke(
      'M-35-54L-58 4M-35-54L-20 1M22-49L12 1M35-56L50 3M-16-34l12 4l10-4M-10-16l12 2M-62-18l8 3M48-30l9 2',
      '#666A80',
      4,
    ),
    ink.path(SHELL, 'none', { width: 6.5 }),
  ];
  return place(parts, options);
}
