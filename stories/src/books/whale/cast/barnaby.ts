import { flat, ink, INK, place, simpleFace, stroke, tube } from '../../../kit';
import type { FaceMood, Fragment, Placement, Point } from '../../../kit';
import { earmuffs } from '../scenery/props';

const SKINS = { usual: '#FFD08F', pink: '#FF9FBC', green: '#A9E58A' };

/** The tips of his trailing and leading arms. At rest, both hold the rim of his shell. */
const ARMS = {
  resting: [undefined, undefined],
  raised: [undefined, [72, -98]],
  pointing: [undefined, [80, -64]],
  wide: [
    [-72, -96],
    [72, -96],
  ],
} satisfies Record<string, [Point | undefined, Point | undefined]>;

/** The lean of each of the three curly legs that a barnacle combs the sea with. */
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

const CURL = 'M0 0C-6-16-8-36 6-42C18-46 26-32 15-27';
const SHELL =
  'M-72 6Q-68-28-54-54Q-44-48-37-34Q-30-42-20-45Q-12-40-9-32Q0-40 9-32Q12-40 20-45Q30-42 37-34Q44-48 54-54Q68-28 72 6Q0-4-72 6Z';

function head({ mood, gaze, facing = 'ahead', skin = 'usual', curls = 'perky', muffled }: BarnabyOptions): Fragment {
  const flip = facing === 'behind';
  return [
    CURLS[curls].map((rotate) =>
      place(tube(CURL, '#FF7F9C', 8, 4.5), { x: rotate / 3.4, y: -36, rotate, scale: 0.84 }),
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
    flat.ellipse(0, -46, 54, 14, INK),
    tips.map((tip) => tip && tube(`M${Math.sign(tip[0]) * 42}-52Q${tip[0] * 0.9}-56 ${tip}`, SKINS[skin], 13, 5.5)),
    place(head(options), { y: hiding ? -54 : -76 }),
    flat.path(SHELL, '#F4EEFF'),
    flat.path('M-37-34L-46 3L-16 1L-9-32L-20-45ZM37-34L46 3L16 1L9-32L20-45Z', '#C7B4F7'),
    stroke('M-55-34L-60-6M-24-28L-29-8M0-22V-8M24-28L29-8M55-34L60-6', '#8E72DE', 4),
    ink.path(SHELL, 'none', { width: 6.5 }),
    !hiding && tips.map((tip, i) => !tip && ink.ellipse(i ? 38 : -38, -37, 11, 9, SKINS[skin])),
  ];
  return place(parts, options);
}
