import { COLOURS, flat, ink, INK, place, stroke, tube, type Fragment, type Placement, type Point } from '../../../kit';

const FUR = '#A8673C';
const MUZZLE = '#E0A873';
const ANTLER =
  'M26-46Q50-50 72-50C130-36 176-66 182-116C183-134 162-134 159-118Q156-102 146-100Q140-102 142-124C142-142 120-142 119-124Q119-100 108-98Q100-98 99-116C97-134 76-132 77-114Q80-84 66-74Q48-68 28-66Z';

// Each eye and brow is the right-hand one.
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
  sad: { mouth: stroke('M-20 59Q0 45 20 59'), brow: 28, ears: 62 },
} satisfies Record<string, Expression>;

export interface HeadOptions extends Placement {
  mood?: keyof typeof EXPRESSIONS;
  /** Where he looks, each from -1 to 1. */
  look?: Point;
  helmet?: boolean;
  /** Stands on the top of the helmet. */
  aerial?: Fragment;
  /** Drawn about 0,0, a seat on his right-hand antler. */
  rider?: Fragment;
}

/** The radio's antenna, with its foot on x,y. */
export function antenna(at: Placement = {}): string {
  return place(
    [tube('M0 0V-16l-8-6 16-8-8-6V-48', COLOURS.ice, 3, 3), ink.circle(0, -54, 10, COLOURS.coral, { width: 4 })],
    at,
  );
}

/** Captain Moose's head about x,y: 370 across the antlers, in a helmet of radius 88 with a glass sleeve for each. */
export function captainHead(options: HeadOptions = {}): string {
  const { mood = 'happy', look = [0, 0], helmet, aerial = antenna(), rider, ...at } = options;
  const { mouth, brow, shut, ears = 0 }: Expression = EXPRESSIONS[mood];
  const side = [
    helmet && flat.path(ANTLER, COLOURS.ice, { stroke: COLOURS.ice, width: 20, opacity: 0.4 }),
    ink.path(ANTLER, '#FBE0A6'),
    stroke('M84-62Q134-56 158-86', '#E5B970', 5),
    place([ink.path('M0 0Q20-22 42-8Q28 18 0 12Z', FUR), flat.ellipse(22, -1, 11, 5, '#F0A79A', { rotate: -16 })], {
      x: 40,
      y: -26,
      rotate: ears,
    }),
  ];
  const eyes = [-1, 1].map((way) => [
    place(
      shut
        ? SHUT
        : [
            ink.ellipse(0, 0, 11, 13, COLOURS.white, { width: 3 }),
            flat.circle(look[0] * 4, look[1] * 5, 6.5, INK),
            flat.circle(look[0] * 4 + 2, look[1] * 5 - 2, 2, COLOURS.white),
          ],
      { x: way * 20, y: -16 },
    ),
    place(tube('M-9 0H10', COLOURS.paper, 5, 2.5), { x: way * 22, y: -35, rotate: way * brow }),
    flat.ellipse(way * 25, 22, 6, 9, '#6E3B2A', { rotate: way * -24 }),
  ]);
  const head = [
    side,
    place(side, { flip: true }),
    helmet && flat.circle(0, 0, 88, COLOURS.ice, { opacity: 0.25 }),
    ink.path('M-46 20C-58-80 58-80 46 20Z', FUR),
    ink.path('M0-2C36-2 60 12 60 40C60 68 30 78 0 78S-60 68-60 40C-60 12-36-2 0-2Z', MUZZLE),
    stroke('M-16 7Q0 4 16 7', '#F6D2A6', 5),
    eyes,
    mouth,
    ink.path('M-28-54L-36-72Q0-90 36-72L28-54Z', COLOURS.white, { width: 4 }),
    ink.path('M-30-56Q0-62 30-56Q0-38-30-56Z', '#2F57C9', { width: 4 }),
    ink.circle(0, -69, 5, COLOURS.gold, { width: 2.5 }),
    helmet && [
      place(aerial, { y: -88 }),
      ink.circle(0, 0, 88, 'none', { width: 8 }),
      flat.circle(0, 0, 88, 'none', { stroke: COLOURS.ice, width: 3.5 }),
      stroke('M-76 8q1 16 8 28', COLOURS.white, 5),
    ],
    place(rider, { x: 126, y: -84 }),
  ];
  return place(head, at);
}
