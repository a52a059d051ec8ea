import { COLOURS } from './colours';
import { cycle, randomFrom, starPath, times, type Area, type Point, type Seed } from '../svg/geometry';
import { haze, linear, type Stop } from './paint';
import { dots, flat, ink } from './shapes';
import { join, place, SIZE, type Placement } from './svg';

const SKIES = {
  space: ['#141040', '#241C66', '#3D2B86'],
  night: ['#15174F', '#27308A', '#4A56B0'],
  dusk: ['#2B2273', '#6B429F', '#DB6F96', '#FFB877', '#FFD98F'],
  dawn: ['#6C7FDB', '#BBA4E8', '#FFBFC0', '#FFE3A8', '#FFF1C9'],
  day: ['#4FAEF2', '#93D5FA', '#E2F6FF'],
};
export type SkyName = keyof typeof SKIES;

/** Fills the picture with a named sky, or with your own stops from top to bottom. */
export function sky(kind: SkyName | readonly Stop[] = 'space'): string {
  return flat.rect(0, 0, SIZE, SIZE, linear(typeof kind === 'string' ? SKIES[kind] : kind));
}

export interface Scatter extends Area {
  seed?: Seed;
  count?: number;
  colour?: string;
}

/** Seeded points in an area, by default the whole picture. */
export function scatter({ seed = 1, count = 20, x = 0, y = 0, width = SIZE, height = SIZE }: Scatter = {}): Point[] {
  const between = randomFrom(seed);
  return times(count, () => [Math.round(between(x, x + width)), Math.round(between(y, y + height))]);
}

/** A four-pointed twinkle. */
export function sparkle(x: number, y: number, r = 10, colour: string = COLOURS.gold): string {
  const w = +(r * 0.16).toFixed(1);
  const d = `M${x} ${y - r}q${w} ${r - w} ${r} ${r}q${w - r} ${w} ${-r} ${r}q${-w} ${w - r} ${-r} ${-r}q${r - w} ${-w} ${r} ${-r}Z`;
  return flat.path(d, colour);
}

export function sparkles({ count = 6, colour, ...area }: Scatter = {}): string {
  return join(scatter({ ...area, count }).map(([x, y], i) => sparkle(x, y, cycle([11, 6, 8], i), colour)));
}

/** A starfield of about 2 kB. Give `height` to keep it above a horizon. */
export function stars({ seed = 1, count = 80, colour = COLOURS.paper, ...area }: Scatter = {}): string {
  const layer = (share: number): Scatter => ({ ...area, seed: `${seed}/${share}`, count: Math.round(count * share) });
  return join(
    dots(scatter(layer(0.55)), '#C9C2FF', 2.2, 0.6),
    dots(scatter(layer(0.28)), colour, 3.2, 0.85),
    dots(scatter(layer(0.11)), colour, 4.8),
    sparkles({ ...layer(0.06), colour: '#FFE9AE' }),
  );
}

/** A chunky outlined five-pointed star. */
export function star(x: number, y: number, r = 24, colour: string = COLOURS.gold, rotate = 0): string {
  return place(ink.path(starPath(5, r, r * 0.54), colour, { width: Math.min(5, r / 5) }), { x, y, rotate });
}

/** Clouds of coloured light, reaching about `r` from x,y. */
export function nebula({ x = 300, y = 300, r = 260, seed = 1 as Seed, colours = ['#E060C0', '#4F8DF5'] } = {}): string {
  const between = randomFrom(seed);
  const near = (centre: number): number => Math.round(centre + between(-0.5, 0.5) * r);
  return join(
    times(6, (i) =>
      flat.ellipse(near(x), near(y), r * 0.8, r * 0.45, haze(cycle(colours, i), 0.36), {
        rotate: Math.round(between(-55, 5)),
      }),
    ),
  );
}

/** A pale river of stars across the whole picture, through x,y. */
export function milkyWay({ seed = 1, ...at }: Placement & { seed?: Seed } = {}): string {
  const between = randomFrom(seed);
  const dust = (count: number): Point[] =>
    times(count, () => [between(-440, 440), between(-45, 45) + between(-45, 45)]);
  const band = [
    flat.ellipse(0, 0, 640, 150, haze('#9C8CFF', 0.55)),
    flat.ellipse(-110, 8, 330, 70, haze('#FFB8E2', 0.45)),
    flat.ellipse(90, -8, 380, 52, haze('#FFF1D6', 0.55)),
    flat.ellipse(-60, 6, 240, 16, haze('#241C66', 0.45), { rotate: 3 }),
    dots(dust(130), COLOURS.white, 1.8, 0.7),
    dots(dust(36), COLOURS.paper, 3.2),
  ];
  return place(band, { x: 300, y: 260, rotate: -32, ...at });
}

/** A ready backdrop: the space sky, a faint nebula and stars. */
export function space(seed: Seed = 1): string {
  const between = randomFrom(seed);
  const centre = { x: Math.round(between(100, 500)), y: Math.round(between(100, 500)) };
  return join(sky('space'), place(nebula({ ...centre, seed, r: 320 }), { opacity: 0.6 }), stars({ seed }));
}
