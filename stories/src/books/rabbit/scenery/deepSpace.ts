import {
  cabin,
  COLOURS,
  craters,
  dots,
  fade,
  flat,
  glow,
  ground,
  ink,
  join,
  nebula,
  place,
  rock,
  scatter,
  sky,
  sparkles,
  stars,
  asteroid,
  type Fragment,
  type Placement,
} from '../../../kit';
import { flag } from './props';
import { LEAF } from './rockets';

const ICE = '#B9D3EC';

/** The blue-green dark around the comet. */
export function cometSky(seed: number): string {
  return join(
    sky(['#0E1442', '#16316E', '#1B5A86']),
    nebula({ seed, colours: ['#37C9C0', '#6A6CF0'] }),
    stars({ seed }),
  );
}

/** A comet's tail, streaming 760 to the right from x,y. */
export function cometTail(at: Placement): string {
  const parts = [
    flat.path(
      'M0-62C160-130 400-90 760-210Q600-110 540-90Q680-100 800-60Q660-40 600 10Q700 30 790 110Q640 80 540 96Q620 130 700 200C400 100 160 130 0 62C-80 40-80-40 0-62Z',
      fade('#7FE9F0', 0.8, 0),
    ),
    flat.path(
      'M0-44C140-96 320-50 560-110Q420-40 300-30Q500-50 700-10Q480 0 320 30Q460 40 580 100C320 56 140 96 0 44Z',
      fade(COLOURS.white, 0.85, 0),
    ),
    dots(scatter({ x: 60, y: -80, width: 600, height: 160, count: 34 }), COLOURS.white, 4, 0.8),
  ];
  return place(parts, at);
}

/** The whole comet, with the flag on its head at x,y. */
export function finishComet(at: Placement): string {
  const parts = [
    cometTail({}),
    sparkles({ x: 70, y: -70, width: 380, height: 140, colour: COLOURS.white }),
    glow(0, 0, 120, COLOURS.white, 0.9),
    flag({ y: -36, scale: 0.55 }),
    asteroid({ r: 48, colour: ICE, seed: 4 }),
  ];
  return place(parts, at);
}

/** Standing on the comet, with its skyline at `y`. */
export function cometGround(y: number): string {
  return join(
    glow(300, y + 60, 380, '#B8F6FF', 0.7),
    rock({ x: 40, y: y + 20, r: 90, colour: '#8FB0DA', seed: 3 }),
    rock({ x: 570, y: y + 20, r: 70, colour: '#8FB0DA', seed: 5 }),
    ground({ y, colour: ICE, roll: 10, outline: true, seed: 7 }),
    craters({ y: y + 40, height: 560 - y, count: 4, colour: ICE }),
    sparkles({ y: y + 20, height: 580 - y, colour: COLOURS.white }),
  );
}

/** Inside the carrot. The window's centre and radius are the caller's. */
export function cockpit(view: Fragment, window: { x?: number; y?: number; r?: number } = {}): string {
  return cabin({ view, wall: '#FFD3A0', trim: LEAF, ...window });
}

/** The big green button on its desk, whose top is at x,y. */
export function goButton(at: Placement): string {
  const parts = [
    ink.path('M-96 0H96L120 190H-120Z', COLOURS.violet),
    ink.ellipse(0, 0, 96, 24, COLOURS.lilac),
    glow(0, -24, 100, '#9CFFA8'),
    ink.path('M-50-4C-54-64 54-64 50-4Q0 16-50-4Z', '#38D15F'),
    flat.path('M-14-40L20-24L-14-8Z', COLOURS.white),
    dots(
      [
        [-50, 54],
        [0, 60],
        [50, 54],
      ],
      COLOURS.gold,
      18,
    ),
  ];
  return place(parts, at);
}
