import { COLOURS, darken, INK, lighten, mix } from './colours';
import { blobPath, curveThrough, polar, randomFrom, round, times, type Point, type Seed } from '../svg/geometry';
import { oval } from '../svg/pen';
import { clip, linear } from './paint';
import { flat, ink, stroke, tube } from './shapes';
import { scatter, type Scatter } from './skies';
import { join, place, SIZE, type Placement } from './svg';

export interface GroundOptions {
  /** Height of the skyline. */
  y?: number;
  colour?: string;
  /** How far the skyline rises and dips. */
  roll?: number;
  seed?: Seed;
  outline?: boolean;
}

/** One layer of rolling ground, down to the foot of the picture. */
export function ground({ y = 450, colour = COLOURS.green, roll = 18, seed = 1, outline }: GroundOptions = {}): string {
  const between = randomFrom(seed);
  const [start, first] = [between(-130, -20), between(0, 1) < 0.5 ? 0 : 1];
  const skyline = curveThrough(
    times(6, (i): Point => [start + i * 160, y + roll * between(0.3, 1) * (i % 2 === first ? 1 : -1)]),
  );
  return join(
    flat.path(`${skyline}V${SIZE + 10}H-130Z`, linear([colour, darken(colour, 0.16)])),
    outline ? stroke(skyline) : stroke(skyline, lighten(colour, 0.2), 4),
  );
}

/** Layers of hills, from the `far` colour at height `y` to the `near` colour in front. */
export function hills({
  y = 380,
  far = '#7FC9A8',
  near = '#3FA565',
  layers = 3,
  roll = 28,
  seed = 1 as Seed,
} = {}): string {
  return join(
    times(layers, (i) =>
      ground({
        y: y + (i * (SIZE - y) * 0.75) / layers,
        colour: mix(far, near, i / Math.max(layers - 1, 1)),
        roll: roll / (1 + i * 0.4),
        seed: `${seed}/${i}`,
      }),
    ),
  );
}

/** Craters that do not touch, in ground of the given colour. However many, they are three shapes, and so three views on a phone. */
export function cratersAt(
  spots: readonly (readonly [x: number, y: number, r: number])[],
  colour: string = COLOURS.stone,
  squash = 0.35,
): string {
  const ovals = (right: number, down: number, wide: number, tall: number): string =>
    spots
      .map(([x, y, r]) => oval(x + r * right, y + r * squash * down, round(r * wide, 2), round(r * squash * tall, 2)))
      .join('');
  return join(
    flat.path(ovals(0, 0.08, 1.16, 1.22), lighten(colour, 0.28)),
    flat.path(ovals(0, 0, 1, 1), darken(colour, 0.34)),
    flat.path(ovals(0.06, 0.24, 0.84, 0.74), darken(colour, 0.16)),
  );
}

/** `squash` is 1 from above and about 0.35 from the side. */
export function crater(x: number, y: number, r: number, colour?: string, squash?: number): string {
  return cratersAt([[x, y, r]], colour, squash);
}

/** Craters over an area of ground, larger towards the front. */
export function craters({
  count = 6,
  y = 470,
  height = 110,
  colour,
  seed = 1,
  x = 0,
  width = SIZE,
}: Scatter = {}): string {
  // One to a column, so that they seldom overlap.
  const column = width / count;
  const spots = times(count, (i) =>
    scatter({ seed: `${seed}/${i}`, count: 1, x: x + (i + 0.3) * column, width: column * 0.4, y, height }),
  );
  return cratersAt(
    spots.flat().map(([cx, cy]) => [cx, cy, Math.round(13 + ((cy - y) / height) * 25)]),
    colour,
  );
}

/** The soft dark patch under something that stands on the ground. */
export function shadow(x: number, y: number, width = 120, opacity = 0.22): string {
  return flat.ellipse(x, y, width / 2, width / 10, INK, { opacity });
}

export interface StoneOptions extends Placement {
  r?: number;
  colour?: string;
  seed?: Seed;
}

/** A boulder standing on x,y, `r` to each side. */
export function rock({ r = 30, colour = COLOURS.stone, seed = 1, ...at }: StoneOptions = {}): string {
  const between = randomFrom(seed);
  const top = times(4, (i) => polar(208 + i * 41 + between(-9, 9), r * between(0.85, 1.1)));
  const body: Point[] = [[-r, 0], ...top, [r, 0]];
  const boulder = [
    flat.polygon(body, colour),
    flat.polygon([[r * 0.1, 0], [r * 0.3, -r * 0.45], ...top.slice(2), [r, 0]], darken(colour)),
    ink.polygon(body, 'none', { width: Math.min(5, 1.5 + r / 10) }),
  ];
  return place(boulder, at);
}

/** A lumpy, cratered asteroid about x,y. `plain` leaves its middle clear for a face. */
export function asteroid({
  r = 50,
  colour = COLOURS.stone,
  seed = 1,
  lumpiness,
  plain,
  ...at
}: StoneOptions & { lumpiness?: number; plain?: boolean } = {}): string {
  const between = randomFrom(`${seed}/pits`);
  const body = blobPath(r, seed, lumpiness);
  const turn = between(0, 360);
  const pits = times(r < 24 ? 2 : 4, (i) => {
    const [x, y] = polar(turn + i * 97, r * (plain ? 0.82 : between(0.36, 0.64)));
    return crater(Math.round(x), Math.round(y), Math.round(r * between(0.1, 0.19)), colour, 0.9);
  });
  const surface = [
    flat.circle(0, 0, r * 1.5, darken(colour, 0.24)),
    flat.circle(-r * 0.2, -r * 0.24, r * 1.02, colour),
    pits,
  ];
  return place([clip(flat.path(body), surface), ink.path(body, 'none', { width: Math.min(5, 1.5 + r / 12) })], at);
}

/** A puffy cloud about 170 wide, centred on x,y. */
export function cloud({
  colour = COLOURS.white,
  outline,
  ...at
}: Placement & { colour?: string; outline?: boolean } = {}): string {
  const puff = 'M-60 30a25 25 0 0 1-4-50a31 31 0 0 1 40-16a38 38 0 0 1 70 14a26 26 0 0 1 16 52Z';
  return place((outline ? ink : flat).path(puff, linear([colour, colour, mix(colour, COLOURS.violet, 0.2)])), at);
}

/** A tree about 190 tall, standing on x,y. */
export function tree({
  kind = 'round',
  colour = '#3FA565',
  trunk = COLOURS.wood,
  ...at
}: Placement & { kind?: 'round' | 'pine'; colour?: string; trunk?: string } = {}): string {
  const leaves = linear([lighten(colour, 0.12), darken(colour, 0.18)], 50);
  const tier = 'M0-70Q22-26 56-2Q0 16-56-2Q-22-26 0-70Z';
  const crown =
    kind === 'pine'
      ? times(3, (i) => place(ink.path(tier, leaves, { width: 4 + i }), { y: -36 - i * 50, scale: 1.1 - i * 0.2 }))
      : [
          ink.path(
            'M-36-70a32 32 0 0 1-22-56a34 34 0 0 1 28-44a36 36 0 0 1 62 2a33 33 0 0 1 26 42a32 32 0 0 1-22 56q-36 18-72 0Z',
            leaves,
          ),
          stroke('M-38-136q6-14 20-14M14-104q12 6 22-4M8-156q10-2 16 6', lighten(colour, 0.35), 4),
        ];
  return place([tube('M0-8V-80', trunk, 16), crown], at);
}
