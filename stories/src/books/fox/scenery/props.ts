import {
  clip,
  COLOURS,
  dots,
  fade,
  flat,
  ink,
  linear,
  place,
  questionMark,
  scatter,
  shadow,
  stroke,
  tube,
  type Fragment,
  type Placement,
} from '../../../kit';
import { SOLAR_PANEL } from '../cast/bolt';
import { pointyVolcano } from './landmarks';
import { RUST } from './mars';

const THIN = { width: 4 };

/** Held at x,y, with its lens (radius 30) 62 above. `view` is drawn about the middle of the lens. */
export function magnifier({ view, ...at }: Placement & { view?: Fragment } = {}): string {
  const lens = [
    flat.circle(0, 0, 30, COLOURS.ice, { opacity: 0.55 }),
    view && clip(flat.circle(0, 0, 30), view),
    ink.circle(0, 0, 31, 'none', { width: 11 }),
    ink.circle(0, 0, 31, 'none', { width: 5, stroke: COLOURS.gold }),
    stroke('M-20-6q2-12 13-15', COLOURS.white, 3.5),
  ];
  return place([tube('M0 12V-28', COLOURS.wood, 8, 3), place(lens, { y: -62 })], at);
}

/** Held at x,y, poles to the right, bearded with dust. */
export function magnet(at: Placement = {}): string {
  const beard = (y: number): string =>
    dots(scatter({ seed: y, count: 26, x: 62, y: y - 14, width: 20, height: 28 }), '#B53A1E', 7);
  return place(
    [
      tube('M58-24H28a24 24 0 0 0 0 48H58', '#3D8BF5', 16, 4),
      stroke('M50-24h9M50 24h9', COLOURS.white, 16),
      beard(-24),
      beard(24),
    ],
    at,
  );
}

export function rustyBike(at: Placement): string {
  const parts = [
    [-42, 42].map((x) => ink.circle(x, 16, 25, 'none')),
    tube('M-42 16L-18-22H28L0 16ZM0 16L-22-32M42 16L24-40h14', '#8FB8D8', 5, 2.5),
    stroke('M-34 3l8-12M-6-22h22M20-11L8 5M-24 16h16M37 0l-3-9', RUST, 7),
    stroke('M-32-35h20', undefined, 8),
  ];
  return place(parts, at);
}

/** Bolt under a drift of dust, on x,y. The panel and the antenna make it look like a sleeping dragon. */
export function dustyLump({ swished, ...at }: Placement & { swished?: boolean }): string {
  const parts = [
    shadow(0, 0, 270),
    stroke('M4-196l-6-26'),
    ink.circle(-4, -228, 8, RUST, THIN),
    ink.path(
      'M-128 0Q-100-40-104-86L-122-138L-88-128L-68-148L-46-126L-30-136Q-44-206 26-206Q98-208 92-146Q90-120 70-112Q96-60 124 0Z',
      linear(['#E4633A', '#BE4328']),
    ),
    stroke(
      'M-2-162q9 8 18 0M42-162q9 8 18 0M-74-14a20 20 0 0 1 38 0M-18-12a20 20 0 0 1 38 0M38-14a20 20 0 0 1 38 0',
      '#97321F',
      4,
    ),
    dots(scatter({ count: 22, x: -84, y: -118, width: 150, height: 76 }), '#F59A68', 5),
    swished && [
      SOLAR_PANEL,
      flat.path('M-50-76q14-24 50-18q44-12 62 12q10 30-22 38q-36 12-70 2q-26-8-20-34Z', '#FFD23F', {
        stroke: '#F59A68',
        width: 5,
      }),
      ink.circle(-2, -70, 10, COLOURS.coral, THIN),
    ],
  ];
  return place(parts, at);
}

/** Held at x,y, shining to the right. */
export function torch(at: Placement = {}): string {
  return place(ink.path('M-12-8H20L36-16V16L20 8H-12Z', COLOURS.gold, THIN), at);
}

/** Lamplight spreading to the right of x,y. */
export function beam(at: Placement): string {
  return place(flat.path('M0-12L260-90V90L0 12Z', fade('#FFF3B8', 0.85, 0)), at);
}

/** A "lost volcano" sign on a stick, 200 tall on x,y. */
export function poster(at: Placement): string {
  const parts = [
    tube('M0 0V-80', COLOURS.wood, 8, 4),
    ink.rect(-56, -200, 112, 128, '#FFFBEF', { radius: 6 }),
    pointyVolcano({ x: -8, y: -86, scale: 0.66 }),
    questionMark({ x: 32, y: -164, scale: 0.55, colour: COLOURS.coral }),
  ];
  return place(parts, at);
}

export function peaCan(at: Placement): string {
  const parts = [
    ink.rect(-30, -40, 60, 80, '#D5D9EE', { radius: 9, width: 4 }),
    ink.rect(-30, -27, 60, 54, '#FFFBEF', THIN),
    ink.path('M-22 12Q-14-20 23-14Q16 20-22 12Z', '#2E9A4E', { width: 3 }),
    dots(
      [
        [-10, 5],
        [0, -1],
        [11, -6],
      ],
      '#B5F08A',
      10,
    ),
  ];
  return place(parts, at);
}

/** Held at x,y, blade downwards. */
export function spade(at: Placement = {}): string {
  return place(
    [tube('M0-20V40', COLOURS.wood, 7, 3), ink.path('M-18 36H18Q20 68 0 76Q-20 68-18 36Z', COLOURS.coral, THIN)],
    at,
  );
}
