import {
  COLOURS,
  cycle,
  darken,
  dots,
  earth,
  flat,
  glow,
  ink,
  INK,
  join,
  lighten,
  linear,
  place,
  porthole,
  sky,
  stars,
  stroke,
  sun,
  times,
  tube,
  type Fragment,
  type Placement,
} from '../../../kit';
import { handle } from './props';

export const WALLS = { mint: '#BFEBE2', lilac: '#D5CBF7', sunny: '#FFE2A6', night: '#3B3A8C' };

/** A module seen from the side: lockers above and below, and a padded wall between them. */
export function moduleWall(wall: string): string {
  const lockers = (y: number): Fragment => [
    ink.rect(-120, y, 840, 100, darken(wall, 0.3)),
    times(8, (i) => [
      ink.rect(i * 104 - 108, y + 16, 88, 66, cycle([lighten(wall, 0.3), darken(wall, 0.1)], i), {
        radius: 10,
        width: 3,
      }),
      flat.rect(i * 104 - 78, y + 42, 28, 10, cycle([COLOURS.coral, COLOURS.blue, COLOURS.gold], i), { radius: 5 }),
    ]),
  ];
  return join(
    flat.rect(-150, -150, 900, 900, darken(wall, 0.45)),
    flat.rect(-150, 80, 900, 440, linear([lighten(wall, 0.15), darken(wall, 0.1)])),
    stroke('M-99 230H699M-99 370H699M75 90V510M225 90V510M375 90V510M525 90V510', darken(wall, 0.14), 3),
    dots(
      times(12, (i) => [150 + (i % 4) * 150, 160 + (i >> 2) * 140]),
      darken(wall, 0.2),
      8,
    ),
    tube('M-120 104H720', darken(wall, 0.22), 8, 3),
    stroke('M-40 112q60 50 120 0q40 34 90 0M400 112q50 40 100 0q60 56 130 0', darken(wall, 0.3), 4),
    lockers(-14),
    lockers(510),
  );
}

/** Turns a scene about the middle of the picture, since orbit has no up or down. */
export function adrift(rotate: number, ...scene: Fragment[]): string {
  return place(place(scene, { x: -300, y: -300 }), { x: 300, y: 300, rotate });
}

/** Lettuces growing under a pink lamp. */
export function spaceGarden(at: Placement): string {
  const leaf = ink.path('M0 26Q-26 6-12-14Q0-26 12-14Q26 6 0 26Z', COLOURS.green, { width: 3 });
  const parts = [
    ink.rect(-70, -46, 140, 92, '#F7A8E0', { radius: 14, width: 4 }),
    stroke('M-50-33H50', COLOURS.white, 6),
    times(3, (i) => place(leaf, { x: i * 40 - 40, y: 8, rotate: i * 12 - 12 })),
    ink.rect(-74, 28, 148, 22, COLOURS.steel, { radius: 8, width: 4 }),
  ];
  return place(parts, at);
}

/** A module seen down its length, with `far` showing through the hatch at its end. */
export function moduleTunnel(wall: string, far: Fragment, opening = 80): string {
  return join(
    flat.rect(0, 0, 600, 600, darken(wall, 0.28)),
    [340, 260, 195].map((r, i) =>
      flat.circle(300, 300, r, darken(wall, 0.14 - i * 0.07), { stroke: darken(wall, 0.4), width: 9 - i * 2 }),
    ),
    times(6, (i) =>
      place(
        [
          stroke('M0-195V-430', darken(wall, 0.35), 3),
          place([handle({ y: 310, scale: 0.75 }), flat.rect(-26, 220, 52, 12, COLOURS.white, { radius: 6 })], {
            rotate: 30,
          }),
        ],
        { x: 300, y: 300, rotate: i * 60 },
      ),
    ),
    porthole(300, 300, opening, far, COLOURS.steel),
  );
}

/** What a window at x,y of radius r shows: Earth's curve by day, at sunrise or by night. */
export function orbitView(time: 'day' | 'sunrise' | 'night', x: number, y: number, r: number): string {
  const globe = { x, y: y + r * 1.95, r: r * 1.7, rotate: 70 };
  return join(
    sky('space'),
    stars({ x: x - r, y: y - r, width: r * 2, height: r * 1.3, count: 18 }),
    time === 'sunrise' && sun({ x, y, r: r * 0.36 }),
    earth(globe),
    time === 'night' && flat.circle(globe.x, globe.y, globe.r, INK, { opacity: 0.7 }),
  );
}

export function orbitWindow(time: Parameters<typeof orbitView>[0], x: number, y: number, r: number): string {
  return join(
    time === 'sunrise' && glow(x, y, r * 2.4, COLOURS.white, 0.8),
    porthole(x, y, r, orbitView(time, x, y, r), COLOURS.paper),
  );
}

/** The space station from outside, 440 wide. */
export function station(at: Placement): string {
  const panels = [-200, -136, 136, 200].map((x) => [
    ink.rect(x - 25, -112, 50, 224, '#3B6FE0', { radius: 4, width: 4 }),
    stroke(`M${x} -110V110${times(7, (i) => `M${x - 23} ${i * 28 - 84}h46`).join('')}`, '#9CD0FF', 2),
  ]);
  const parts = [
    panels,
    tube('M-226 0H226', COLOURS.steel, 10, 4),
    ink.rect(-28, -96, 56, 200, '#D9D4F2', { radius: 22 }),
    ink.rect(-92, -38, 184, 76, COLOURS.white, { radius: 32 }),
    stroke('M-24-64h48M-24 72h48', COLOURS.coral, 8),
    [-52, 0, 52].map((x) => ink.circle(x, 0, 15, COLOURS.gold, { width: 4 })),
  ];
  return place(parts, at);
}

/** The round way out, with a wheel in its middle. */
export function hatch(x: number, y: number): string {
  return join(
    ink.circle(x, y, 122, COLOURS.gold),
    flat.circle(x, y, 112, 'none', { stroke: INK, width: 14, dash: '22 22' }),
    ink.circle(x, y, 102, COLOURS.steel),
    tube(`M${x - 50} ${y}h100M${x} ${y - 50}v100m0 0a50 50 0 1 1 .1 0`, COLOURS.coral, 9, 4),
  );
}

/** A sleeping bag strapped to the wall, with its opening at x,y. */
export function sleepingBag(colour: string, sleeper: Fragment, at: Placement): string {
  const parts = [
    ink.rect(-76, -76, 152, 110, COLOURS.white, { radius: 40 }),
    sleeper,
    ink.path('M-72 20Q0 44 72 20Q90 210 0 210T-72 20Z', colour),
    stroke('M0 34V204', COLOURS.white, 4, { dash: '4 9' }),
    tube('M-92 84Q0 102 92 84M-80 150Q0 168 80 150', COLOURS.gold, 8, 3.5),
  ];
  return place(parts, at);
}
