import {
  COLOURS,
  craters,
  dots,
  fade,
  flat,
  glow,
  ground,
  join,
  nebula,
  place,
  rock,
  scatter,
  sky,
  sparkles,
  stars,
  asteroid,
  type Placement,
} from '../../../kit';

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

/** The whole comet, with its head at x,y. */
export function wholeComet(at: Placement): string {
  const parts = [
    cometTail({}),
    sparkles({ x: 70, y: -70, width: 380, height: 140, colour: COLOURS.white }),
    glow(0, 0, 120, COLOURS.white, 0.9),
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
