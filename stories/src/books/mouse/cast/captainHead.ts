import { blinking } from '../../../heroes/rig/blinking';
import {
  COLOURS,
  flat,
  ink,
  INK,
  join,
  place,
  round,
  stroke,
  tube,
  type Fragment,
  type Placement,
  type Point,
} from '../../../kit';

const FUR = '#A8673C';
const MUZZLE = '#E0A873';
const ANTLER =
  'M26-46Q50-50 72-50C130-36 176-66 182-116C183-134 162-134 159-118Q156-102 146-100Q140-102 142-124C142-142 120-142 119-124Q119-100 108-98Q100-98 99-116C97-134 76-132 77-114Q80-84 66-74Q48-68 28-66Z';

const EYES: readonly Point[] = [
  [-8, -21],
  [26, -23],
];
const HELMET_RADIUS = 92;

const SHUT = stroke('M-9 2Q0-9 9 2', INK, 4.5);
const SMILE = stroke('M-30 46Q0 66 30 46');
const GRIN = ink.path('M-30 44Q0 52 30 44Q24 72 0 72T-30 44Z', INK) + flat.ellipse(0, 65, 14, 7, '#FF7E93');
const ROAR = ink.ellipse(0, 58, 23, 19, INK) + flat.ellipse(0, 67, 14, 8, '#FF7E93');

interface Expression {
  mouth: string;
  /** Degrees by which the brows' outer ends drop. */
  brow: number;
  shut?: boolean;
  /** Degrees by which the ears drop. */
  ears?: number;
  blushing?: boolean;
}

const EXPRESSIONS = {
  happy: { mouth: SMILE, brow: 8 },
  tender: { mouth: SMILE, brow: 22, ears: 16 },
  proud: { mouth: stroke('M-22 52Q10 62 32 42'), brow: 4, shut: true },
  laughing: { mouth: GRIN, brow: 12, shut: true },
  eager: { mouth: GRIN, brow: 6 },
  booming: { mouth: ROAR, brow: -20 },
  singing: { mouth: ROAR, brow: 14, shut: true },
  surprised: { mouth: ink.ellipse(0, 55, 9, 10, INK), brow: 14, ears: -12 },
  talking: { mouth: ink.path('M-20 47Q0 53 20 47Q14 66 0 66T-20 47Z', INK), brow: 14 },
  puzzled: { mouth: stroke('M-18 56L20 50'), brow: -10, ears: 20 },
  alarmed: { mouth: ROAR, brow: 26, ears: -20 },
  sheepish: { mouth: stroke('M-22 54q7-7 14 0t15 0t15 0'), brow: 26, ears: 36, blushing: true },
  touched: { mouth: SMILE, brow: 24, shut: true, ears: 16, blushing: true },
  sad: { mouth: stroke('M-20 59Q0 45 20 59'), brow: 28, ears: 62 },
} satisfies Record<string, Expression>;

export interface HeadOptions {
  mood?: keyof typeof EXPRESSIONS;
  /** The way that his pupils point, at most 1 long. */
  gaze?: Point;
  helmet?: boolean;
  /** Stands on the top of the helmet. */
  aerial?: Fragment;
}

/** The radio's antenna, with its foot on x,y. */
export function antenna(at: Placement = {}): string {
  return place(
    [tube('M0 0V-16l-8-6 16-8-8-6V-48', COLOURS.ice, 3, 3), ink.circle(0, -54, 10, COLOURS.coral, { width: 4 })],
    at,
  );
}

/** Captain Moose's head about 0,0, turned to the right: 360 across the antlers, which have a glass sleeve each. */
export function captainHead({ mood = 'happy', gaze = [1, 0], helmet, aerial = antenna() }: HeadOptions): Fragment {
  const { mouth, brow, shut, ears = 0, blushing }: Expression = EXPRESSIONS[mood];
  const antler = [
    helmet && flat.path(ANTLER, COLOURS.ice, { stroke: COLOURS.ice, width: 20, opacity: 0.4 }),
    ink.path(ANTLER, '#FBE0A6'),
    stroke('M84-62Q134-56 158-86', '#E5B970', 5),
  ];
  const ear = place(
    [ink.path('M0 0Q20-22 42-8Q28 18 0 12Z', FUR), flat.ellipse(22, -1, 11, 5, '#F0A79A', { rotate: -16 })],
    { x: 38, y: -30, rotate: ears },
  );
  const shutEyes = join(EYES.map(([x, y]) => place(SHUT, { x, y })));
  const openEyes = join(
    EYES.map(([x, y]) => [
      ink.ellipse(x, y, 11.5, 13.5, COLOURS.white, { width: 3 }),
      flat.circle(round(x + gaze[0] * 5), round(y + gaze[1] * 6), 6.5, INK),
      flat.circle(round(x + gaze[0] * 5 + 2), round(y + gaze[1] * 6 - 2), 2, COLOURS.white),
    ]),
  );
  return [
    place(antler, { x: -10 }),
    place(antler, { flip: true }),
    helmet && flat.circle(0, 0, HELMET_RADIUS, COLOURS.ice, { opacity: 0.25 }),
    place(ear, { x: -8 }),
    place(ear, { flip: true }),
    ink.path('M-10 68Q-46 62-48 14C-58-84 58-84 46 20Z', FUR),
    ink.path('M-6 2C16-10 52-12 70 6C88 26 80 60 50 69C20 80-28 76-32 44C-33 24-22 10-6 2Z', MUZZLE),
    stroke('M20 3Q36-2 50 2', '#F6D2A6', 5),
    flat.ellipse(40, 21, 6, 9, '#6E3B2A', { rotate: 24 }),
    flat.ellipse(66, 20, 4.5, 8, '#6E3B2A', { rotate: -18 }),
    ink.path('M-28-56L-38-72Q-2-90 32-74L28-56Z', COLOURS.white, { width: 4 }),
    ink.path('M-28-57Q6-65 46-57Q20-44-28-57Z', '#2F57C9', { width: 4 }),
    ink.circle(8, -71, 5, COLOURS.gold, { width: 2.5 }),
    blushing && flat.ellipse(-31, 6, 10, 7, '#FF6F8B'),
    place(mouth, { x: 16, y: 3, scale: 0.88 }),
    EYES.map(([x, y], i) => place(tube('M-9 0H9', COLOURS.paper, 5, 2.5), { x, y: y - 19, rotate: i ? brow : -brow })),
    shut ? shutEyes : blinking(openEyes, shutEyes),
    helmet && [
      place(aerial, { y: -HELMET_RADIUS }),
      ink.circle(0, 0, HELMET_RADIUS, 'none', { width: 8 }),
      flat.circle(0, 0, HELMET_RADIUS, 'none', { stroke: COLOURS.ice, width: 3.5 }),
      stroke('M-79 8q1 16 8 28', COLOURS.white, 5),
    ],
  ];
}
