import { clip, COLOURS, flat, ink, place, rocket, stroke, times, tube } from '../../../kit';
import type { Fragment, Placement, RocketOptions } from '../../../kit';
import { dillyHead } from '../cast/dilly';

const CHINA = '#8FC9F7';

/** Dilly's rocket, with her at the window unless someone else is. */
export function ship(options: RocketOptions): string {
  const window = dillyHead({ y: 6, scale: 0.62, indoors: true, flip: true, rotate: -(options.rotate ?? 0) });
  return rocket({ colour: COLOURS.teal, window, ...options });
}

const POT_BODY = ink.path('M-28 34Q-52 10-38-16Q-28-32 0-32T38-16Q52 10 28 34Z', CHINA);
const POT_SPOUT = ink.path('M36 18Q62 14 72-24H58Q52-4 38-6Z', CHINA);
const POT_HANDLE = tube('M-38-14Q-70-20-64 4Q-58 20-38 18', CHINA, 6, 4);
const POT_LID = ink.circle(0, -46, 7, COLOURS.gold, { width: 4 }) + ink.path('M-22-30Q0-54 22-30Z', COLOURS.white);
const POT_SPOTS = stroke('M-22-6h.1M0 14h.1M22-6h.1', COLOURS.white, 12);

/** Centred on x,y, its foot 34 below. A mended one has golden seams. */
export function teapot({ mended, ...at }: Placement & { mended?: boolean }): string {
  const seams = mended && stroke('M-8-29l12 18-14 12 8 31M4-11l20 18 17-4M-10 1l-30 6', '#F2A81D', 4.5);
  return place([POT_SPOUT, POT_HANDLE, POT_LID, POT_BODY, POT_SPOTS, seams], at);
}

export function brokenTeapot(at: Placement): string {
  const pieces = [
    flat.ellipse(0, 22, 130, 20, '#C98443', { opacity: 0.75 }),
    place(POT_SPOUT, { x: 40, y: -26, rotate: 40 }),
    place(POT_LID, { x: -80, y: 50, rotate: -14 }),
    ink.path('M-28 26Q-48 6-42-14L-22-2L-8-22L6-2L26-18L42-6Q44 12 28 26Z', CHINA),
    stroke('M-20 12h.1M16 10h.1', COLOURS.white, 11),
    ink.path('M44 36l16-16 14 18Z', CHINA, { width: 4 }),
  ];
  return place(pieces, at);
}

export function teacup(at: Placement): string {
  const cup = ink.path('M-20-26H20Q20 0 0 0T-20-26Z', COLOURS.pink, { width: 4 });
  return place([tube('M18-20q16 2-2 13', COLOURS.pink, 3, 3), cup], at);
}

export function tapeRoll(at: Placement): string {
  const roll = [
    ink.path('M0 18H52l-5 6 5 6H0Z', '#FFE9A0', { width: 3.5 }),
    ink.circle(0, 0, 30, COLOURS.gold, { width: 4 }),
    ink.circle(0, 0, 14, '#B86F32', { width: 4 }),
  ];
  return place(roll, at);
}

export function sock({ colour, ...at }: Placement & { colour: string }): string {
  const shape = ink.path('M-10-26H10V4L24 12Q30 28 12 26L-10 14Z', colour, { width: 4 });
  return place([shape, stroke('M-6-16H6M-6-7H6', COLOURS.white, 4)], at);
}

/** Upside down, with its rim on x,y. */
export function basket(at: Placement): string {
  const wicker = [
    ink.path('M-66 0H66L54-84H-54Z', '#E2A75C'),
    stroke('M-58-30H58M-54-57H54M-30-4l4-76M0-4V-80M30-4l-4-76', COLOURS.wood, 4),
    tube('M-68 0H68', '#F0C27E', 10, 4),
  ];
  return place(wicker, at);
}

/** A china plate in two halves, about 120 across. */
export const BROKEN_PLATE: Fragment = [
  ink.path('M-6-42A54 42 0 0 0-6 42L-14 18L0 2L-16-16Z', COLOURS.white, { width: 4 }),
  ink.path('M10-40A54 42 0 0 1 10 44L2 20L16 4L0-14Z', COLOURS.white, { width: 4 }),
  stroke('M-22-26Q-62 0-22 27M24-25Q66 2 24 29', COLOURS.blue, 5),
];

/** Stands on x,y, 250 wide. Its rim, where `content` is drawn from, is 100 higher. */
export function tub(content: Fragment, at: Placement): string {
  const bath = [
    place(content, { y: -100 }),
    tube('M-72-20l-10 16M72-20l10 16', COLOURS.gold, 12, 4),
    ink.path('M-118-100H118Q116-14 60-14H-60Q-116-14-118-100Z', COLOURS.pink),
    stroke('M-94-76q4 32 26 42', COLOURS.white, 6, { opacity: 0.7 }),
    tube('M-122-100H122', COLOURS.white, 12),
  ];
  return place(bath, at);
}

/** Its bulb is at x,y, and it reads as cold as it can. */
export function thermometer(at: Placement): string {
  const glass = [
    ink.rect(-14, -130, 28, 130, COLOURS.white, { radius: 14 }),
    ink.circle(0, 0, 22, COLOURS.blue),
    stroke(times(5, (i) => `M-4 ${-110 + i * 17}h12`).join(''), COLOURS.steel, 3.5),
    ink.path('M14-104h16l-6 34-5-22ZM-14-84h-15l7 32Z', COLOURS.ice, { width: 3 }),
  ];
  return place(glass, at);
}

export function snowflake(at: Placement): string {
  const arms = times(6, (i) => place(stroke('M0 0V-34M-9-28l9 9 9-9', COLOURS.blue, 5), { rotate: i * 60 }));
  return place(arms, at);
}

/** Dilly's pond at home, about 150 across, for a daydream. */
export const POND: Fragment = clip(
  flat.ellipse(0, 0, 80, 56),
  flat.rect(-80, -56, 160, 112, '#DDF4FF'),
  flat.ellipse(0, 36, 110, 46, COLOURS.green),
  ink.ellipse(0, 24, 62, 22, COLOURS.blue, { width: 3.5 }),
  stroke('M-50 14V-22M-38 8V-32', '#2F8F55', 4),
  stroke('M-50-14v-12M-38-24v-12', COLOURS.wood, 9),
  flat.ellipse(20, 26, 17, 7, '#2F8F55'),
  flat.circle(20, 20, 7, COLOURS.pink),
  flat.circle(36, -28, 12, COLOURS.gold),
);
