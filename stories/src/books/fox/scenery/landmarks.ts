import {
  asteroid,
  cloud,
  COLOURS,
  crater,
  flat,
  glow,
  ink,
  join,
  linear,
  place,
  sparkle,
  stroke,
  tag,
  type Placement,
} from '../../../kit';

/** The steep, smoking cone that Juno expects, about 120 wide on x,y. */
export function pointyVolcano(at: Placement): string {
  const parts = [
    cloud({ x: 8, y: -104, scale: 0.3, colour: '#C9C2DD' }),
    ink.path('M-60 0Q-26-40-13-84H13Q26-40 60 0Z', '#9A5A48', { width: 4 }),
    ink.path('M-13-84H13L22-58q-8 10-13-2q-6 18-14 0q-10 10-17 2Z', COLOURS.orange, { width: 3 }),
  ];
  return place(parts, at);
}

/** Olympus Mons from far away: a low shield whose top, at x,y, is 44 above flanks that end 330 to each side. */
export function shieldVolcano(at: Placement): string {
  const skyline = 'M-330 44C-220 34-130 9-52 0H52C130 9 220 34 330 44';
  const flows =
    'M-56 20Q-130 34-170 52t-80 26M-36 28Q-80 50-96 70t-50 36M-6 30Q-20 60-14 80t-10 40M28 29Q60 50 66 72t44 40M54 21Q120 36 150 56t80 30';
  const parts = [
    flat.path(`${skyline}C280 160-280 160-330 44Z`, linear(['#A3432F', '#BE5536', '#D2694A'])),
    stroke(flows, '#74302C', 6, { opacity: 0.5 }),
    stroke(skyline, undefined, 4),
    crater(0, 14, 50, '#B94E33', 0.24),
  ];
  return place(parts, at);
}

/** Earth's highest mountain, 80 tall on x,y. */
export function everest(at: Placement): string {
  return place(
    [
      ink.path('M-54 0L-24-42l8 6L2-80L54 0Z', '#7C8BC9', { width: 4 }),
      ink.path('M-11-48L2-80L22-48l-11-5l-8 9l-6-9Z', COLOURS.white, { width: 3 }),
    ],
    at,
  );
}

/** Phobos, the quick moon. */
export function potatoMoon(x: number, y: number, r: number): string {
  const lump = asteroid({ r, colour: '#D9B88F', seed: 'phobos', lumpiness: 0.2 });
  return (
    glow(x, y, r * 2.3, '#FFE9C4', 0.4) + place(tag('g', { transform: 'scale(1.25 .9)' }, lump), { x, y, rotate: -20 })
  );
}

/** Deimos, which from the ground looks like a very bright star. */
export function starMoon(x: number, y: number, r = 20): string {
  return join(
    glow(x, y, r * 3.2, '#CFF1FF', 0.7),
    sparkle(x, y, r, COLOURS.white),
    flat.circle(x, y, r * 0.36, COLOURS.white),
  );
}
