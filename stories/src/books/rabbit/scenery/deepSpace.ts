import {
  asteroid,
  COLOURS,
  craters,
  dots,
  flat,
  glow,
  ground,
  join,
  linear,
  nebula,
  place,
  rock,
  scatter,
  sky,
  sparkles,
  stars,
  stroke,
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

/** A comet's tail, widening from x,y to four wisps 780 to the right. A small `root` puts its head far away. */
export function cometTail(at: Placement, root = 56): string {
  const parts = [
    flat.path(
      `M0 ${-root}C180 ${-root - 10} 330-150 520-150Q650-150 730-220Q716-120 620-86Q720-110 790-70Q740-10 640-4Q740 10 780 84Q690 110 610 76Q670 120 680 200Q600 140 480 130C320 116 180 ${root + 10} 0 ${root}a${root} ${root} 0 0 1 0 ${-2 * root}Z`,
      linear([COLOURS.white, '#A5F0F5', '#4FB8EC'], 0),
      { stroke: '#E6FDFF', width: 6 },
    ),
    stroke(
      'M170-14C320-40 400-104 600-112M260 0Q480-20 690-56M330 24Q520 20 680 52M200 20Q380 76 560 96',
      COLOURS.white,
      9,
    ),
    dots(scatter({ x: 340, y: -90, width: 320, height: 180, count: 20 }), COLOURS.white, 8, 0.8),
  ];
  return place(parts, at);
}

/** The whole comet, with its head at x,y. */
export function wholeComet(at: Placement): string {
  const parts = [cometTail({}), glow(0, 0, 120, COLOURS.white, 0.9), asteroid({ r: 48, colour: ICE, seed: 4 })];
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
