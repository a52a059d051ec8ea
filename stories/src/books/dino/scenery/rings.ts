import { flat, join, linear, place, saturn, sky, space, stars, stroke } from '../../../kit';
import type { Globe, Placement, Point, Seed } from '../../../kit';
import { iceDust, iceField } from './ice';

export const GOLDEN_SPACE = ['#241C66', '#6B429F', '#E79A86'];
export const BLUE_SPACE = ['#0F1745', '#1B3C80', '#2C7FA8'];

/** Just above the rings: a plain of ice from `horizon` down, with Saturn's ball standing in it. */
export function ringPlain(horizon: number, ball: Globe, seed: Seed, colours?: readonly string[]): string {
  const depth = 600 - horizon;
  const lane = (share: number): string => `M-10 ${horizon + depth * share}q310 ${depth * share * 0.4} 620 0`;
  return join(
    colours ? [sky(colours), stars({ seed, count: 50, height: horizon })] : space(seed),
    saturn({ y: horizon, rings: false, outline: false, rotate: 0, ...ball }),
    flat.rect(0, horizon, 600, depth, linear(['#F3E2C6', '#A9A3DC', '#54489F'])),
    stroke(lane(0.05) + lane(0.14) + lane(0.3), '#8B7CC0', 4, { opacity: 0.45 }),
    iceField({ y: horizon + 16, height: depth, seed, largest: 30 }),
  );
}

/** Looking down on the rings from above Saturn's pole. The dark gap lies at 1.82 times `r`. */
export function ringsFromAbove([x, y]: Point, r: number): string {
  const ring = (at: number, width: number, colour: string): string =>
    flat.circle(x, y, at * r, 'none', { stroke: colour, width: width * r });
  return join(
    ring(1.11, 0.25, '#77689A'),
    ring(1.33, 0.2, '#BFA392'),
    ring(1.61, 0.37, '#FBEBC8'),
    [1.5, 1.58, 1.7].map((at) => ring(at, 0.02, '#E8CFA2')),
    ring(1.82, 0.07, '#40356E'),
    ring(2, 0.3, '#E3C79B'),
    [1.93, 2.06].map((at) => ring(at, 0.015, '#F6E2BC')),
    ['#EBC583', '#F9E2AC', '#EDBE7A', '#F5D89C', '#C9B48E'].map((band, i) =>
      flat.circle(x, y, r * (1 - i * 0.17), band),
    ),
  );
}

/** The big gap, which holds a little ice, running to the horizon. `half` is half its width at the foot. */
export function gapAhead(horizon: number, half: number, seed: Seed): string {
  const bank = [
    flat.path(
      `M${half * 0.16} ${horizon}Q${half * 0.4} ${horizon + 130} ${half} 600H700V${horizon}Z`,
      linear(['#FBEBC8', '#A9A3DC']),
    ),
    stroke(`M${half * 0.16 + 50} ${horizon + 4}Q${half * 0.4 + 90} ${horizon + 110} ${half + 170} 600`, '#B79FB5', 5),
    iceField({ x: half * 0.62 + 30, width: 190, y: horizon + 20, height: 230, count: 26, largest: 20, seed }),
    iceField({ x: half * 0.3 + 20, width: 130, y: horizon + 8, height: 70, count: 12, largest: 8, seed }),
  ];
  return join(
    space(seed),
    flat.rect(0, horizon, 600, 600 - horizon, linear(['#4A3F86', '#2C2468'])),
    iceField({ x: 130, width: 340, y: horizon + 20, height: 580 - horizon, count: 6, largest: 13, seed }),
    place(bank, { x: 300 }),
    place(bank, { x: 300, flip: true }),
  );
}

/** The big gap seen from above, with thick ice beyond `top` and below `bottom`. */
export function gapAcross(top: number, bottom: number, seed: Seed): string {
  return join(
    sky(BLUE_SPACE),
    iceField({ y: top + 20, height: bottom - top - 30, count: 9, largest: 10, seed: `${seed}/thin` }),
    flat.path(`M0 0H600V${top}Q300 ${top + 24} 0 ${top}Z`, linear(['#B7A6D4', '#FBEBC8'])),
    flat.path(`M0 600H600V${bottom}Q300 ${bottom + 24} 0 ${bottom}Z`, linear(['#F0D9B0', '#9C90D0'])),
    iceField({ height: top - 8, count: 34, largest: 13, seed }),
    iceField({ y: bottom + 26, height: 580 - bottom, count: 30, largest: 20, seed: `${seed}/near` }),
  );
}

/** The faint, wide ring that the spray of Enceladus feeds. */
export function mistyRing(at: Placement): string {
  const mist = [64, 42, 20].map((width) =>
    flat.ellipse(0, 0, 250, 92, 'none', { stroke: '#9FD8FF', width, opacity: 0.2 }),
  );
  return place([mist, iceDust({ x: -170, y: 62, width: 340, height: 44, count: 24 })], at);
}
