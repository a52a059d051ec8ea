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

/** Olympus Mons, a shield ringed by cliffs, 660 wide and 150 tall on x,y. */
export function shieldVolcano(at: Placement): string {
  const parts = [
    ink.path('M-330 0l16-44H314L330 0Q0 50-330 0Z', '#A8472F'),
    stroke('M-270-20l-6 24M-200-12l-4 24M-120-8l-2 26M-30-4v26M60-6l2 26M150-8l4 24M240-16l6 22', '#7E3430', 5),
    ink.path('M-314-44C-210-80-130-142-56-150H56C130-142 210-80 314-44Q0 6-314-44Z', linear(['#F59B62', '#D9633C'])),
    stroke('M-76-126Q-130-90-200-56M-26-116Q-44-80-76-42M36-116Q56-80 86-42M84-124Q136-88 206-56', '#C2532F', 4, {
      opacity: 0.6,
    }),
    crater(0, -136, 42, '#D9633C', 0.2),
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
