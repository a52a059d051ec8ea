import { blinking } from '../../../heroes/rig/blinking';
import {
  actor,
  COLOURS,
  dots,
  flat,
  ink,
  INK,
  place,
  stroke,
  thoughtBubble,
  tube,
  type Bubble,
  type Fragment,
  type Placement,
  type Point,
} from '../../../kit';

const SCALES = '#6FD37F';
const THIN = { width: 4 };

/** The dragon that Juno imagines, about 150 across and centred on x,y. `holding` is drawn about his paw. */
export function dragon({
  holding,
  chicken,
  ...at
}: Placement & { holding?: Fragment; chicken?: boolean } = {}): string {
  const coat = chicken ? '#55527F' : SCALES;
  const parts = [
    ink.path('M-24 52Q-66 62-72 22l-9 4l5-24l18 17l-8 1Q-56 40-28 26Z', SCALES, THIN),
    ink.path('M-14 8Q-26-36-66-34q10 10 4 22q14 0 14 14q14-2 18 16Z', chicken ? coat : COLOURS.lilac, THIN),
    tube('M-16 50v12h8M14 50v12h8', chicken ? COLOURS.orange : SCALES, 9, 4),
    ink.ellipse(-2, 26, 33, 34, coat, THIN),
    chicken
      ? stroke('M-16 22q6 8 12 0q6 8 12 0M-10 38q6 8 12 0q6 8 12 0', COLOURS.white, 3)
      : flat.ellipse(6, 31, 18, 23, '#F4F6B0'),
    chicken
      ? ink.path('M-18-48c-16-18 2-28 8-16c0-22 22-20 18-2c14-12 24 6 8 18Z', COLOURS.coral, THIN)
      : ink.path('M-18-44l-6-24l18 16M2-52l6-20l10 24', COLOURS.gold, THIN),
    ink.path('M-24-26C-26-60 18-62 24-38C62-44 64-2 30-2H0Q-24-2-24-26Z', SCALES, THIN),
    blinking(stroke('M-6-34h.1M10-37h.1', INK, 8), stroke('M-10-34h8M6-37h8', INK, 3)),
    dots(
      [
        [38, -28],
        [46, -26],
      ],
      INK,
      4,
    ),
    flat.path('M18-14l4 9l5-9Z', COLOURS.white),
    stroke('M0-19q14 9 34 3', INK, 3),
    chicken && [stroke('M-22-20L46-18', INK, 2), ink.path('M44-34l30 14l-30 14Z', COLOURS.orange, THIN)],
    holding && [place(holding, { x: 58, y: 22 }), tube('M22 18L54 24', SCALES, 9, 4)],
  ];
  return place(parts, at);
}

/** A thought that pops out of someone's head, `after` so many milliseconds. */
export function imagined(bubble: Bubble & { towards: Point }, after: number): string {
  return actor('thought', thoughtBubble(bubble), {
    opens: { motion: 'appear', after },
    tap: 'wiggle',
    pivot: bubble.towards,
  });
}

export function paintbrush(at: Placement): string {
  const parts = [
    tube('M0 20V-18', COLOURS.wood, 6, 3),
    ink.path('M-12-22V-46q6-8 12-2q6-8 12 0V-22Z', '#E4502F', THIN),
    ink.rect(-13, -26, 26, 9, COLOURS.steel, { width: 3 }),
    dots(
      [
        [22, -40],
        [26, -24],
      ],
      '#E4502F',
      7,
    ),
  ];
  return place(parts, at);
}

export function blueCrayon(at: Placement): string {
  return place([ink.path('M-9 22V-26L0-44L9-26V22Z', '#3D8BF5', THIN), stroke('M-8-18H8M-8 12H8', INK, 3)], at);
}

export function dragonEgg(at: Placement): string {
  const shell = ink.path('M0-46C34-46 52 42 0 42S-34-46 0-46Z', '#DDF5C9', THIN);
  return place(
    [
      shell,
      dots(
        [
          [-10, -22],
          [14, 22],
          [-16, 20],
        ],
        SCALES,
        15,
      ),
      stroke('M-30-2l14 8l10-12l12 10l10-10l14 6', INK, 3),
    ],
    at,
  );
}
