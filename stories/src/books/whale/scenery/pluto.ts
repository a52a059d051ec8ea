import { crater, darken, fade, flat, ink, linear, place, randomFrom, sky, sphere, stars, stroke } from '../../../kit';
import { times, type Fragment, type Globe, type Placement, type Seed } from '../../../kit';

const [TAN, RUST, ICE] = ['#D9A57C', '#8F4A44', '#FFF3E6'];

export function pluto(globe: Globe): string {
  const surface = [
    flat.ellipse(0, -92, 84, 36, '#EBCB9C'),
    flat.path('M-104 10Q-70-2-44 22Q-20 56-6 78Q-60 84-104 60ZM104 24Q76 30 56 66Q84 70 104 56Z', RUST),
    crater(-62, -34, 9, TAN, 1),
    crater(-30, -56, 6, TAN, 1),
    crater(66, -44, 7, TAN, 1),
    flat.path('M10 76C-84 10-40-62 10-18C60-62 102 10 10 76Z', ICE, { stroke: '#FFC9C9', width: 4 }),
    stroke('M-26 2l14 8l14-6M-12 10v16l16 8l14-10M4 34v16M30-6l10 14l16-2', '#F0D5CB', 2),
  ];
  return sphere({ ...globe, colour: TAN, surface });
}

/** A mountain of water ice, 200 tall, standing on x,y. */
export function iceMountain({ outline, ...at }: Placement & { outline?: boolean }): string {
  const peak = 'M-130 0L-70-110L-44-96L0-200L52-120L72-130L134 0';
  const parts = [
    flat.path(peak, '#B99BC9'),
    flat.path('M0-200L52-120L72-130L134 0H20L-8-80L14-130Z', '#8770AE'),
    flat.path('M0-200L36-144L14-150L0-128L-12-146L-28-134Z', ICE),
    outline && ink.path(peak),
  ];
  return place(parts, at);
}

/** Pluto's smooth ice, with its pattern of cells, under a black sky with a thin blue haze. */
export function plain(horizon: number, seed: Seed, ice = '#E4DAF0'): Fragment {
  const between = randomFrom(seed);
  const cells = times(9, (i) => {
    const row = Math.floor(i / 3);
    const [x, y] = [(i % 3) * 220 + between(-70, 20), horizon + ((row + 0.5) * (600 - horizon)) / 3];
    return `M${Math.round(x)} ${Math.round(y)}l50-10l70 6l30 16l-44 14m44-14l46-6`;
  });
  return [
    sky(['#0B0930', '#241C66']),
    stars({ seed, height: horizon, count: 60 }),
    flat.rect(0, horizon - 130, 600, 130, fade('#5FA8F5', 0.7, 270)),
    times(5, (i) =>
      iceMountain({ x: Math.round(i * 140 + between(-20, 50)), y: horizon + 2, scale: between(0.3, 0.62) }),
    ),
    flat.rect(0, horizon, 600, 600 - horizon, linear([darken(ice, 0.18), ice])),
    stroke(cells.join(''), darken(ice, 0.24), 3, { opacity: 0.6 }),
  ];
}

/** The plain from above, so that the reader sees the heart before Oona does. */
export function plainFromAbove(): Fragment {
  return [
    sky([TAN, RUST]),
    [crater(70, 510, 34, TAN, 0.8), crater(550, 470, 24, TAN, 0.8)],
    ink.path(
      'M300 110C170-50-70 70 10 290Q80 460 300 565Q520 460 590 290C670 70 430-50 300 110Z',
      linear(['#E4DAF0', ICE]),
    ),
    stroke('M130 230l50-14l56 16l14 40l-44 22m44-22l40 4M190 370l44-8l36 28M390 190l46-10l34 20', '#D5C3DE', 4),
    iceMountain({ x: 300, y: 76, scale: 0.3, outline: true }),
    iceMountain({ x: 140, y: 580, scale: 0.42, outline: true }),
    iceMountain({ x: 480, y: 585, scale: 0.5, outline: true }),
  ];
}
