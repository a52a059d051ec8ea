import {
  COLOURS,
  cycle,
  darken,
  flat,
  glow,
  lighten,
  linear,
  mix,
  nebula,
  place,
  randomFrom,
  sky,
  sparkle,
  stars,
  stroke,
  times,
} from '../../../kit';
import type { Fragment, Placement, Seed } from '../../../kit';

const TINTS = {
  violet: ['#1B1450', '#3A2585', '#6B3AA0'],
  rose: ['#2A1558', '#6B2C84', '#C25590'],
  teal: ['#0F1B48', '#14466E', '#1F8490'],
  amber: ['#2A1850', '#6B3566', '#C9764E'],
  deep: ['#0B0930', '#151248', '#241C66'],
} as const;
export type Tint = keyof typeof TINTS;

export function starscape(tint: Tint, seed: Seed): Fragment {
  return [sky(TINTS[tint]), place(nebula({ seed, r: 330 }), { opacity: 0.4 }), stars({ seed })];
}

/** The Sun from the outer planets: tiny, but far brighter than any star. */
export function farSun(x: number, y: number, r = 22): Fragment {
  return [glow(x, y, r * 3.4, COLOURS.gold, 0.8), sparkle(x, y, r * 1.3), flat.circle(x, y, r * 0.4, COLOURS.white)];
}

/** A bank of billows from height `y` to the foot of the picture. */
export function cloudBank(y: number, colour: string, seed: Seed): string {
  const between = randomFrom(seed);
  const billows = times(8, (i) => {
    const width = Math.round(between(84, 140));
    return `a${width * 0.58} ${width * 0.45} 0 0 1 ${width} ${cycle([-14, 18, 6, -10], i)}`;
  });
  const d = `M${Math.round(between(-70, -10))} ${y}${billows.join('')}V620H-80Z`;
  return flat.path(d, linear([colour, darken(colour, 0.14)]), { stroke: lighten(colour, 0.4), width: 4 });
}

function cloudLayers(y: number, far: string, near: string, seed: Seed): Fragment {
  return times(3, (i) => cloudBank(y + (i * (600 - y)) / 3, mix(far, near, i / 2), `${seed}/${i}`));
}

/** A curl of wind about 260 long, blowing to the right. */
export function gust(at: Placement): string {
  const d = 'M-150 0H60c50 0 54-58 14-58c-26 0-28 32-4 32M-110 22H110c40 0 40 44 10 44M-170 44H20';
  return place(stroke(d, COLOURS.white, 7), at);
}

/** Three colours of sky from the top down, and the nearest cloud. */
const WEATHER = {
  wild: ['#4FA9C6', '#93D6E0', '#DDF7F3', '#5DB2C6'],
  stormy: ['#143B5C', '#2A7590', '#6FB9C6', '#2C7592'],
  gentle: ['#78BFD8', '#BDE8EA', '#FFEFD9', '#9AD8DC'],
} as const;

/** Inside Neptune's weather, where every streak runs the same way. */
export function neptuneClouds(weather: keyof typeof WEATHER, y: number, seed: Seed): Fragment {
  const between = randomFrom(seed);
  const [top, middle, low, cloud] = WEATHER[weather];
  const streaks = times(9, (i) => `M${Math.round(between(-80, 480))} ${30 + i * 62}q90-14 190-4`);
  return [
    sky([top, middle, low]),
    cloudLayers(y, lighten(cloud, 0.4), cloud, seed),
    stroke(streaks.join(''), COLOURS.ice, 5, { opacity: 0.3 }),
  ];
}
