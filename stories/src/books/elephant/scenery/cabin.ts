import {
  COLOURS,
  darken,
  flat,
  ink,
  join,
  lighten,
  linear,
  place,
  porthole,
  sky,
  stars,
  stroke,
  times,
  tube,
} from '../../../kit';
import type { Fragment, Placement } from '../../../kit';
import { find, fullBag } from './collection';

const HULL = '#8FCF4E';

function jar(kind: Parameters<typeof find>[0], colour: string, at: Placement): string {
  return place(
    [
      ink.rect(-26, -58, 52, 58, COLOURS.ice, { radius: 10, width: 3.5 }),
      find(kind, { y: -27, scale: 0.56 }, colour),
      ink.rect(-22, -68, 44, 12, colour, { radius: 3, width: 3.5 }),
    ],
    at,
  );
}

/** Inside Ela's rocket: her jars and spare bags are strapped down. */
export function cabinOfFinds(wall: string, window: { x: number; y: number; r: number; view?: Fragment }): string {
  const { x, y, r, view } = window;
  const outside = [
    flat.circle(x, y, r, '#1B1660'),
    stars({ x: x - r, y: y - r, width: 2 * r, height: 2 * r, count: 18 }),
    view,
  ];
  const rib = tube('M-230-10Q-310 300-230 610', HULL, 16, 4);
  return join(
    sky([lighten(wall), darken(wall, 0.08)]),
    stroke(times(5, (i) => `M0 ${60 + i * 110}q300 ${i * 22 - 44} 600 0`).join(''), darken(wall, 0.12), 3),
    place(rib, { x: 300 }),
    place(rib, { x: 300, flip: true }),
    porthole(x, y, r, outside, HULL),
    flat.rect(0, 540, 600, 60, linear(['#E0A064', COLOURS.wood])),
    stroke('M0 540H600'),
    jar('button', COLOURS.coral, { x: 60, y: 590 }),
    jar('duck', COLOURS.blue, { x: 120, y: 590 }),
    jar('key', COLOURS.gold, { x: 180, y: 590 }),
    [440, 500, 560].map((x, i) => fullBag({ x, y: 596, scale: 0.7, rotate: i * 6 - 6 })),
    tube('M0 570H600', HULL, 6, 3),
  );
}

export function sockLine(): string {
  return join(
    stroke('M60 24Q300 70 540 24', COLOURS.wood, 4),
    [COLOURS.teal, COLOURS.pink, COLOURS.violet, COLOURS.coral].map((colour, i) =>
      find('sock', { x: 165 + i * 90, y: i % 3 ? 68 : 61, scale: 0.75, rotate: 18 - i * 13 }, colour),
    ),
  );
}
