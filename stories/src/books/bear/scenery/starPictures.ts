import {
  COLOURS,
  cycle,
  dots,
  dottedTrail,
  flat,
  glow,
  ink,
  INK,
  join,
  linear,
  place,
  polar,
  randomFrom,
  sparkle,
  stroke,
  times,
  tube,
  type Fragment,
  type Placement,
  type Point,
} from '../../../kit';

/** The Big Dipper in its true proportions, from the tip of the handle round to the lip of the pan. */
const DIPPER: readonly Point[] = [
  [-158, -49],
  [-89, -51],
  [-50, -27],
  [0, 0],
  [11, 45],
  [95, 48],
  [106, -4],
];
/** Where the two stars at the end of the pan point, in the same coordinates. */
export const POLE: Point = [161, -264];
const HANDLE = 'M-158-49L-89-51L-50-27L0 0';
const PAN = 'M0 0L11 45L95 48L106-4Z';
const CHALK = '#A9E4FF';

export function brightStars(points: readonly Point[], r = 12): string {
  return join(points.map(([x, y]) => glow(x, y, r * 2, COLOURS.gold) + sparkle(x, y, r, '#FFF3C4')));
}

function joinedUp(points: readonly Point[], closed = true): string {
  return stroke(`M${points.join('L')}${closed ? 'Z' : ''}`, CHALK, 3) + brightStars(points, 9);
}

/** The seven stars, over whatever someone imagines them to be. */
export function dipper(imagined: Fragment, at: Placement): string {
  return place([imagined, brightStars(DIPPER)], at);
}

export const AS_LINES = stroke(HANDLE + PAN, CHALK, 3);

/** Round and goggle-eyed, so that it worries Bo and not the reader. */
export const AS_MONSTER = join(
  dots(
    [
      [-84, -62],
      [-42, -44],
      [2, -38],
      [46, -52],
    ],
    '#F08CD8',
    26,
  ),
  flat.path(
    'M-170-50Q-110-74-62-50Q-20-28 10-34Q70-70 128-40Q168-20 156 4Q130 18 92 20Q116 44 146 42Q140 72 98 70Q104 94 70 92L66 70H38Q42 94 6 92L2 50Q-40-4-92-36Q-140-34-170-50Z',
    '#9A4FBA',
    { stroke: '#F08CD8', width: 3.5 },
  ),
  dots(
    [
      [72, -42],
      [104, -48],
    ],
    COLOURS.white,
    32,
  ),
  dots(
    [
      [77, -37],
      [106, -41],
    ],
    INK,
    12,
  ),
);

export const TEETH = flat.path(
  'M100 19q8 22 15-2q9 22 15-3q10 20 14-5q12 16 12-5ZM108 33q14-14 14 7q12-16 12 3q12-18 12-1Q124 46 108 33Z',
  COLOURS.white,
);

export const AS_DUCK = join(
  flat.path('M-116-62Q-146-62-166-48Q-144-34-114-40Z', COLOURS.orange),
  flat.path('M-68-24A32 32 0 1 1-56-50Q-40-16 0-10Q60 2 116-20Q124 66 50 66Q-40 68-68-24Z', '#F2B93E'),
  stroke('M10 16Q40 46 74 16', '#C9852A', 4),
  flat.circle(-98, -62, 5, INK),
);

export const AS_GREAT_BEAR = join(
  flat.path(
    'M-166-56Q-90-74-40-40Q-10-24 20-34Q110-60 190-38L200-62Q222-74 228-48Q262-42 272-24L304-14Q308 16 268 22Q240 44 220 54L246 138Q280 146 266 164H214L166 84Q120 98 84 88L78 140Q108 150 94 166H44L30 110L8 144Q26 166 0 168H-34Q-14 70-20 10Q-80-44-166-42Z',
    '#5468D8',
    { stroke: CHALK, width: 3.5, opacity: 0.8 },
  ),
  AS_LINES,
  stroke('M106-4L200-24L294-6M200-24L196 56L240 152M196 56L95 48M11 45L50 96L66 154M11 45L-12 156', CHALK, 2, {
    dash: '2 8',
  }),
  brightStars(
    [
      [200, -24],
      [294, -6],
      [196, 56],
      [240, 152],
      [50, 96],
      [66, 154],
      [-12, 156],
    ],
    8,
  ),
  stroke('M234-20q8 9 16 0M256 6q8 8 20 3', COLOURS.white, 4),
);

/** A real saucepan, shaped and placed like the seven stars. */
export const SAUCEPAN = join(
  tube(HANDLE, COLOURS.coral, 11, 4),
  ink.path('M-3-2L7 40Q9 49 20 49H88Q97 49 99 40L109-4Z', linear(['#D5DBF5', COLOURS.steel], 0), { width: 4 }),
  tube('M-4-1L110-4', '#E9EDFA', 5, 3.5),
);

/** No brighter than the Dipper's stars, so a ring picks it out. */
export function northStar(x: number, y: number, r = 11): string {
  return join(
    glow(x, y, r * 2, COLOURS.ice),
    sparkle(x, y, r, COLOURS.white),
    flat.circle(x, y, r * 2.4, 'none', { stroke: COLOURS.gold, width: 3, dash: '7 7' }),
  );
}

export const POINTER = dottedTrail('M109-20L153-226', COLOURS.gold, 7);

/** The arcs that stars seem to draw round the pole as Earth turns. */
export function starTrails(pole: Point, count: number, reach = 400): string {
  const between = randomFrom('trails');
  return join(
    times(count, (i) => {
      const r = Math.round(48 + (i * reach) / count);
      const start = i * 137.5 + between(0, 20);
      const [from, to] = [polar(start + 48, r, pole).map(Math.round), polar(start, r, pole).map(Math.round)];
      const colour = cycle([CHALK, COLOURS.gold, COLOURS.lilac, COLOURS.paper], i);
      return stroke(`M${from}A${r} ${r} 0 0 0 ${to}`, colour, 3, { opacity: 0.55 }) + stroke(`M${to}h.1`, colour, 8);
    }),
  );
}

export function swan(at: Placement): string {
  const outline: Point[] = [
    [-72, -44],
    [-44, -64],
    [-24, -44],
    [-34, 0],
    [20, -30],
    [24, 0],
    [70, -18],
    [46, 36],
    [-36, 38],
    [-58, 8],
    [-46, -38],
  ];
  return place([flat.polygon(outline, COLOURS.white, { opacity: 0.35 }), joinedUp(outline)], at);
}

export function crown(at: Placement): string {
  const outline: Point[] = [
    [-54, -30],
    [-26, 0],
    [0, -44],
    [26, 0],
    [54, -30],
    [42, 34],
    [-42, 34],
  ];
  return place([flat.polygon(outline, COLOURS.gold, { opacity: 0.5 }), joinedUp(outline)], at);
}

export function sandwich(at: Placement): string {
  const slice: Point[] = [
    [-66, 0],
    [6, -58],
    [66, 0],
  ];
  return place(
    [
      flat.polygon(slice, '#F6DAB0', { opacity: 0.7 }),
      stroke('M-62 11q10 10 20 0t21 0t21 0t21 0t21 0t20 0', COLOURS.green, 8),
      stroke('M-56 24H56', COLOURS.coral, 8),
      flat.rect(-66, 32, 132, 16, '#F6DAB0', { opacity: 0.7 }),
      joinedUp(slice),
      joinedUp(
        [
          [-66, 48],
          [66, 48],
        ],
        false,
      ),
    ],
    at,
  );
}
