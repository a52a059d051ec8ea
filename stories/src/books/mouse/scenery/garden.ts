import {
  COLOURS,
  flat,
  ground,
  ink,
  INK,
  join,
  place,
  polar,
  sky,
  stars,
  stroke,
  times,
  tree,
  tube,
  type Fragment,
  type Placement,
  type Stop,
} from '../../../kit';

export const MIDNIGHT: Stop[] = ['#15174F', '#27308A', '#5560BC'];
/** A waning Moon is up in the hours before sunrise. */
export const BEFORE_DAWN: Stop[] = ['#1C1A5E', '#40348F', '#9A5AA8', '#FFB08A'];

/** Sky, far trees, a fence and a lawn that starts at `lawn`. `inSky` is behind the trees. */
export function garden(stops: readonly Stop[], lawn: number, inSky?: Fragment): string {
  const fence = times(14, (i) => `M${i * 46 - 8} ${lawn + 30}v-86l17-18 17 18v86z`).join('');
  return join(
    sky(stops),
    stars({ seed: lawn, height: lawn - 100, count: 60 }),
    inSky,
    flat.path(
      `M0 ${lawn}v-96q50-50 96 0q50-24 84 20q60-30 110 8q60-44 120-8q30-56 90-26q50-44 100-6V${lawn}z`,
      '#29407F',
    ),
    flat.rect(0, lawn - 40, 600, 12, '#55569F'),
    flat.path(fence, '#6E6DB8'),
    ground({ y: lawn, colour: '#35987A', roll: 8, seed: lawn }),
    stroke(
      times(7, (i) => `M${30 + i * 88} ${lawn + 50 + ((i * 37) % 70)}l-6-14m12 14l2-20m6 20l8-13`).join(''),
      '#66C594',
      4,
    ),
  );
}

/** A daisy 250 tall, growing from x,y. */
export function daisy({ colour = COLOURS.white, ...at }: Placement & { colour?: string } = {}): string {
  const petals = times(8, (i) =>
    ink.ellipse(...polar(i * 45, 32, [14, -250]), 22, 13, colour, { rotate: i * 45, width: 4 }),
  );
  return place(
    [
      tube('M0 0Q-14-130 14-250', '#4DBB7A', 8, 4),
      ink.path('M-4-80Q10-140 60-136Q52-84-4-80Z', '#4DBB7A', { width: 4 }),
      petals,
      ink.circle(14, -250, 18, COLOURS.gold, { width: 4 }),
    ],
    at,
  );
}

/** The shed under its tree, with the open door's sill on x,y. */
export function shed(at: Placement = {}): string {
  const parts = [
    tree({ x: 70, y: -60, scale: 1.5, colour: '#2F8570' }),
    ink.path('M-130 0V-170L110-204V0Z', '#B8605A'),
    stroke('M-130-40H110M-130-80H110M-130-120H110M-130-160H110', INK, 3, { opacity: 0.3 }),
    tube('M-146-168L126-208', '#5B4A9E', 16),
    ink.rect(-112, -134, 48, 48, '#3B3384', { stroke: COLOURS.paper }),
    ink.rect(-44, -156, 100, 156, '#120D33'),
    ink.path('M56-156L108-146V16L56 0Z', COLOURS.wood),
    stroke('M73-152V5M90-149V10M58-128L106-116L58-30L106-16', INK, 3, { opacity: 0.6 }),
  ];
  return place(parts, at);
}

/** Fills the picture with the inside of the shed: planks, a shelf of jars and a floor that starts at `floor`. */
export function shedInside(floor: number): string {
  return join(
    flat.rect(0, 0, 600, 600, '#1F1957'),
    stroke(times(8, (i) => `M${40 + i * 76} 0V${floor}`).join(''), '#17124A', 4),
    times(3, (i) => flat.rect(400 + i * 56, floor - 340 + i * 8, 42, 60 - i * 8, '#3B3384', { radius: 10 })),
    flat.rect(380, floor - 280, 230, 14, '#463A86'),
    flat.rect(0, floor, 600, 600 - floor, '#3A2B66'),
    stroke(times(6, (i) => `M0 ${floor + 14 * i * (i + 2)}H600`).join(''), '#281D57', 4),
  );
}
