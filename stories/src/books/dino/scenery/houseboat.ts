import {
  COLOURS,
  darken,
  flat,
  ink,
  join,
  lighten,
  linear,
  mix,
  place,
  polar,
  porthole,
  stroke,
  times,
  tube,
} from '../../../kit';
import type { Fragment, Placement } from '../../../kit';
import { POND, sock } from './props';

interface Room {
  /** The porthole's centre and radius. */
  window: readonly [x: number, y: number, r: number];
  view: Fragment;
  wall?: string;
  /** From 0 by day to 1 in the dark. */
  dusk?: number;
}

const RIBS = 'M110 0Q80 220 96 480M490 0Q520 220 504 480M0 74Q300 30 600 74';

/** Inside Dilly's rocket, which she has painted like a pond. The floor starts at y 480. */
export function houseboat({ window, view, wall = '#FBE8BE', dusk = 0 }: Room): string {
  const lit = (colour: string): string => mix(colour, '#2A2470', dusk);
  const reeds = 'M34 420q-4-70 6-110M58 420q4-50 16-78M566 420q6-70-4-116M542 420q-4-44-16-70';
  return join(
    flat.rect(0, 0, 600, 480, linear([lit(darken(wall, 0.1)), lit(wall)])),
    stroke(reeds, lit('#3FA565'), 5),
    stroke('M40 310l5-24M74 342l8-20M562 304l-4-24M526 350l-9-19', lit(COLOURS.wood), 13),
    flat.path(`M0 404${'q25 22 50 0'.repeat(12)}V490H0Z`, lit('#8FD8E0')),
    stroke(times(6, (i) => `M${22 + i * 100} 448q14 10 28 0q14 10 28 0`).join(''), lit('#DDF7F7'), 4),
    stroke('M200 40V480M400 40V480M0 260H600', lit(darken(wall, 0.2)), 3),
    stroke(RIBS, lit(darken(wall, 0.3)), 24),
    stroke(RIBS, lit(lighten(wall, 0.5)), 8, { dash: '0.1 34' }),
    tube('M-10 474Q300 460 610 474', lit(COLOURS.paper), 20, 4),
    porthole(...window, view, lit(COLOURS.teal)),
    ink.path('M-10 486Q300 472 610 486V610H-10Z', linear([lit('#E0AA70'), lit('#B9763F')])),
    stroke('M130 484L70 600M245 481L225 600M355 481L375 600M470 484L530 600', lit(COLOURS.wood), 3),
  );
}

export function lilyRug(at: Placement): string {
  return place(
    ink.path('M120 22C20 44-170 34-170 0C-170-42 170-42 170 0Q168 8 152 14L96 6Z', '#7ACB8A', { width: 4 }),
    at,
  );
}

/** Dilly steers with a boat's wheel. Its hub is at x,y and its foot 100 below. */
export function helm(at: Placement): string {
  const spokes = times(4, (i) => `M${polar(i * 45, 50)}L${polar(i * 45, -50)}`).join('');
  const parts = [
    ink.path('M-12 0H12L22 100H-22Z', COLOURS.teal, { width: 4 }),
    tube(spokes, '#E2A75C', 5, 3),
    tube('M-34 0a34 34 0 1 0 68 0a34 34 0 1 0-68 0', COLOURS.wood, 7, 3),
    ink.circle(0, 0, 9, COLOURS.gold, { width: 3 }),
  ];
  return place(parts, at);
}

/** A picture of home, about 110 across. */
export function pondPicture(at: Placement): string {
  return place([ink.ellipse(0, 0, 58, 43, COLOURS.gold, { width: 4 }), place(POND, { scale: 0.6 })], at);
}

/** It starts at x,y and is 260 long. */
export function washingLine(at: Placement): string {
  const socks = [COLOURS.coral, COLOURS.gold, COLOURS.blue].map((colour, i) =>
    sock({ x: 65 + i * 62, y: i === 1 ? 52 : 45, colour }),
  );
  return place([stroke('M0 0Q130 52 260 0', COLOURS.wood, 4), socks], at);
}
