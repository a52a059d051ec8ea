import {
  COLOURS,
  confetti,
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
  const [half, tall] = [rows * 27, rows * 44];
  const mound = ink.path(
    `M${-half} 0Q${-half * 0.6} ${-tall} 0 ${-tall}Q${half * 0.6} ${-tall} ${half} 0Q0 16 ${-half} 0Z`,
    '#C58BB4',
    THIN,
  );
  const oddments = confetti({ x: -half * 0.6, y: -tall * 0.7, width: half * 1.2, height: tall * 0.7, count: rows * 8 });
  return place([mound, oddments, finds(points.flat(), 0.92)], at);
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

/** Stands open on x,y. Its mouth is at -120, and `contents` are drawn about there. */
export function openBag(at: Placement, contents?: Fragment): string {
  return place(
    [
      ink.ellipse(0, -122, 68, 18, darken(CLOTH, 0.6)),
      place(contents, { y: -120 }),
      ink.path('M-56-98C-96-50-86 0-40 0H40C86 0 96-50 56-98Z', CLOTH),
      flat.path('M54-94C90-48 82-3 40-3H10Q76-20 54-94Z', INK, { opacity: 0.13 }),
      ink.path('M-68-122Q0-96 68-122L58-94Q0-76-58-94Z', '#FFD680'),
      stroke('M-38-72q-10 14-10 30', darken(CLOTH), 4),
    ],
    at,
  );
}

/** The famous bag: the one with the patch. */
export function bag(at: Placement, contents?: Fragment): string {
  return openBag(at, contents) + place(PATCH, at);
}

/** A spare bag, stuffed and tied, standing on x,y and about 100 tall. */
export function fullBag(at: Placement): string {
  return place(
    [
      ink.path('M-12-76C-66-56-62 0-26 0H26C62 0 66-56 12-76L26-100Q0-92-26-100Z', CLOTH, { width: 4 }),
      flat.path('M-21-98Q0-116 21-98Q0-92-21-98Z', COLOURS.white),
      stroke('M-14-76H14', COLOURS.coral, 7),
    ],
    at,
  );
}

/** Its eyepiece is at x,y, and it looks 140 to the right. */
export function spyglass(at: Placement): string {
  return place(
    [
      ink.rect(0, -9, 46, 18, COLOURS.gold, { radius: 4, width: 4 }),
      ink.path('M20-13L128-20V20L20 13Z', COLOURS.coral, { width: 4 }),
      ink.rect(122, -24, 18, 48, COLOURS.gold, { radius: 6, width: 4 }),
    ],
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
