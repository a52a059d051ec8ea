import {
  COLOURS,
  cycle,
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
const POLE: Point = [172, -278];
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

export const AS_MONSTER = join(
  flat.path(
    'M-172-52L-92-66L-78-88L-60-54L-38-68L-30-36L-4-54L4-24L26-56L42-26L56-62L72-30L150-34L158-4L84 20L146 42L128 66L96 66L92 92H70L66 68H36L30 92H8L2 50Q-40-4-92-38Z',
    '#8B3FA8',
    { stroke: '#F08CD8', width: 3.5 },
  ),
  flat.path('M100 15l12 14 4-19 13 14 4-19 14 15 6-23ZM104 27l16-2 1 8 14-9 5 16Z', COLOURS.white),
  flat.circle(70, -6, 12, COLOURS.gold),
  flat.circle(72, -3, 5, INK),
  stroke('M54-24L86-12', INK, 5),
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

export function northStar(x: number, y: number, r = 22): string {
  return glow(x, y, r * 3, COLOURS.ice, 0.7) + sparkle(x, y, r, COLOURS.white);
}

export const AS_POINTER = join(AS_LINES, dottedTrail(`M106-4L${POLE}`, COLOURS.gold), northStar(...POLE));

/** The arcs that stars seem to draw round the pole as Earth turns. */
export function starTrails(pole: Point, count: number): string {
  const between = randomFrom('trails');
  return join(
    times(count, (i) => {
      const r = Math.round(48 + (i * 400) / count);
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
