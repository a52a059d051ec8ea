import {
  COLOURS,
  cycle,
  darken,
  dots,
  flat,
  ink,
  INK,
  join,
  place,
  randomFrom,
  stroke,
  times,
  tube,
} from '../../../kit';
import type { Fragment, Placement, Point } from '../../../kit';

const THIN = { width: 3.5 };
const PAINTS = [COLOURS.coral, COLOURS.teal, COLOURS.gold, COLOURS.pink, COLOURS.blue];

/** Each is about 60 across, around 0,0. */
const FINDS = {
  button: (colour: string) => ink.circle(0, 0, 22, colour, THIN) + stroke('M-6-6h.1M6-6h.1M-6 6h.1M6 6h.1', INK, 5.5),
  sock: (colour: string) =>
    ink.path('M-14-32H12V4L28 14Q34 32 14 32L-10 18Q-16 12-14 0Z', colour, THIN) +
    stroke('M-10-22H8M-10-10H8', COLOURS.white, 5),
  spoon: () => ink.path('M-4-6C-24-16-12-40 0-40S24-16 4-6L6 32Q0 40-6 32Z', '#DDE3F5', THIN),
  teapot: (colour: string) =>
    ink.path('M-20-8Q-42-12-36 6Q-32 14-20 14M20 2L38-14L36 2L22 18', 'none', { width: 5 }) +
    ink.path('M-16 24C-36 0-18-18-5-18C-10-30 10-30 5-18C18-18 36 0 16 24Z', colour, THIN),
  duck: () =>
    ink.path('M20-18L36-12L20-6Z', COLOURS.orange, THIN) +
    ink.path('M-30-4Q-14 4-4-2C-16-32 32-36 20-2Q34 24 0 26Q-28 26-30-4Z', '#FFE24D', THIN) +
    flat.circle(11, -15, 3, INK),
  key: (colour: string) =>
    ink.path('M-4-6A14 14 0 1 1 4-6V14H14V21H4V26H14V33H-4Z', colour, THIN) + flat.circle(0, -20, 5, INK),
};
const KINDS = Object.keys(FINDS) as (keyof typeof FINDS)[];

export function find(kind: keyof typeof FINDS, at: Placement = {}, colour: string = COLOURS.coral): string {
  return place(FINDS[kind](colour), at);
}

/** One of Ela's finds at each point, all tumbled. */
export function finds(points: readonly Point[], scale = 1): string {
  const between = randomFrom(points.length);
  return join(
    points.map(([x, y], i) =>
      find(cycle(KINDS, i), { x, y, scale, rotate: Math.round(between(-45, 45)) }, cycle(PAINTS, i)),
    ),
  );
}

/** A pile of finds standing on x,y, each row one shorter than the row below. */
export function heap(rows: number, at: Placement): string {
  const points = times(rows, (row) => times(row + 1, (i): Point => [(i - row / 2) * 46, (row - rows) * 44 + 20]));
  const mound = flat.polygon(
    [
      [0, -rows * 44],
      [rows * 25, 0],
      [-rows * 25, 0],
    ],
    '#7A4A6E',
  );
  return place([mound, finds(points.flat())], at);
}

const CLOTH = '#FFB83D';
const PATCH = join(
  ink.rect(8, -62, 38, 34, COLOURS.coral, { rotate: 10, radius: 5, width: 3.5 }),
  dots(
    [
      [20, -52],
      [35, -48],
      [25, -38],
    ],
    COLOURS.white,
    6,
  ),
);

/** The famous bag, standing open on x,y. Its mouth is at -120, and `contents` are drawn about there. */
export function bag(at: Placement, contents?: Fragment): string {
  return place(
    [
      ink.ellipse(0, -122, 68, 18, darken(CLOTH, 0.6)),
      place(contents, { y: -120 }),
      ink.path('M-56-98C-96-50-86 0-40 0H40C86 0 96-50 56-98Z', CLOTH),
      flat.path('M54-94C90-48 82-3 40-3H10Q76-20 54-94Z', INK, { opacity: 0.13 }),
      ink.path('M-68-122Q0-96 68-122L58-94Q0-76-58-94Z', '#FFD680'),
      stroke('M-38-72q-10 14-10 30', darken(CLOTH), 4),
      PATCH,
    ],
    at,
  );
}

/** A butterfly net, held at x,y, with its hoop 150 above. */
export function net(at: Placement): string {
  const mesh = 'M0-200Q130-200 140-140Q90-100 0-100';
  return place(
    [
      flat.path(mesh, COLOURS.ice, { opacity: 0.2 }),
      stroke(`${mesh}M24-170Q90-170 138-142M24-132Q80-126 136-140M48-196q18 44 0 92M90-186q14 34 0 70`, COLOURS.ice, 3),
      tube('M0 24V-100', COLOURS.wood, 8, 4),
      tube('M0-100A26 50 0 1 1 .1-100', COLOURS.coral, 7, 4),
    ],
    at,
  );
}

/** An open box with six round holes to fill, centred on x,y. */
export function roundHoleBox(at: Placement = {}): string {
  const holes = times(6, (i) => ink.circle((i % 3) * 44 - 44, i < 3 ? -22 : 22, 16, '#4A2452', THIN));
  return place([ink.rect(-76, -52, 152, 104, COLOURS.pink, { radius: 12 }), holes], at);
}

export function spade(at: Placement = {}): string {
  return place(
    [tube('M0-30V50M-14-32H14', COLOURS.wood, 8, 4), ink.path('M-26 46H26Q30 92 0 106Q-30 92-26 46Z', COLOURS.coral)],
    at,
  );
}

/** A string of drawings across the top of the picture. */
export function gallery(contents: readonly Fragment[]): string {
  return join(
    stroke('M30 70Q300 112 570 70', COLOURS.wood, 4),
    contents.map((content, i) =>
      drawing(content, { x: 135 + i * 110, y: i % 3 ? 136 : 129, scale: 0.58, rotate: 6 - i * 4 }),
    ),
  );
}

/** A sheet of drawing paper, 160 square, with its drawing about x,y. */
export function drawing(content: Fragment, at: Placement): string {
  return place([ink.rect(-80, -80, 160, 160, '#FFFCF2', { radius: 6, width: 4 }), content], at);
}

export function crayon(at: Placement = {}, colour: string = COLOURS.violet): string {
  return place([ink.path('M-8 30V-22L0-40L8-22V30Z', colour, THIN), stroke('M-6-12H6M-6 18H6', COLOURS.white, 3)], at);
}
