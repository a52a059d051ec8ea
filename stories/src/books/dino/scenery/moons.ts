import { cloud, COLOURS, fade, flat, glow, ground, ink, join, linear, place, saturn, sky, sphere } from '../../../kit';
import { stars, stroke, times, type Globe, type Placement, type Seed } from '../../../kit';
import { iceDust } from './ice';

export const TITAN_HAZE = ['#C8642B', '#F09A3E', '#FFD07A'];
export const TITAN_RAIN = ['#6E3F45', '#B36A3E', '#DE9A55'];
const TITAN_SAND = '#B9713C';

export function titan(globe: Globe): string {
  const { x = 0, y = 0, r = 100 } = globe;
  const surface = stroke('M-90-50Q0-30 90-50M-100 20Q0 42 100 20', '#FFC06B', 20, { opacity: 0.5 });
  return glow(x, y, r * 1.7, COLOURS.orange, 0.9) + sphere({ colour: '#F5A03F', outline: false, surface, ...globe });
}

/** Hazy hills, a dark lake from `horizon` down, and the near beach from `shore` down. */
export function titanShore(horizon: number, shore: number, seed: Seed, haze = TITAN_HAZE): string {
  return join(
    sky(haze),
    cloud({ x: 130, y: horizon - 130, scale: 1.5, colour: '#FFD9A0', opacity: 0.3 }),
    cloud({ x: 480, y: horizon - 170, scale: 1.1, colour: '#FFD9A0', opacity: 0.25 }),
    ground({ y: horizon - 40, colour: '#D2853F', roll: 34, seed }),
    flat.rect(0, horizon, 600, shore - horizon + 40, linear(['#9A5548', '#4E2F50', '#2E2050'])),
    flat.rect(0, horizon - 2, 600, 4, '#FFD9A0'),
    stroke(`M60 ${horizon + 24}h130M360 ${horizon + 40}h170M210 ${horizon + 66}h110`, '#FFD9A0', 4, { opacity: 0.5 }),
    ground({ y: shore, colour: TITAN_SAND, roll: 12, seed: `${seed}/beach`, outline: true }),
  );
}

/** A rounded pebble of water ice under a cap of orange dust. */
export function pebble(at: Placement): string {
  const stone = [
    ink.ellipse(0, 0, 26, 19, '#BFE6FA', { width: 4 }),
    flat.path('M-22-6Q-14-18 2-17Q14-16 19-9Q8-4 0-8Q-10-2-22-6Z', '#E9A653'),
    stroke('M-13 6q5 5 12 5', COLOURS.white, 3.5),
  ];
  return place(stone, at);
}

export function pebbles(spots: readonly (readonly [x: number, y: number, scale: number])[]): string {
  return join(spots.map(([x, y, scale], i) => pebble({ x, y, scale, rotate: ((i * 23) % 40) - 20 })));
}

/** The four long cracks lie near the south pole. */
export function enceladus(globe: Globe): string {
  const cracks = times(4, (i) => `M${-58 + i * 26} ${52 + (i % 3 ? 0 : 6)}q20 14 26 42`).join('');
  const surface = [stroke(cracks, '#5BB8E8', 4), stroke('M-70-30q40-20 70 4t70-10M-50 10q30 10 60 0', '#D3E6F7', 3)];
  return sphere({ colour: '#F6FBFF', surface, ...globe });
}

/** A jet of ice grains rising about 420 from a crack at x,y. A `distant` one's crack is out of sight. */
export function fountain({ distant, ...at }: Placement & { distant?: boolean }): string {
  const jet = (half: number, height: number, colour: string, strength: number): string =>
    flat.path(
      `M-7 0Q${-half * 0.2} ${-height * 0.5} ${-half} ${-height}H${half}Q${half * 0.2} ${-height * 0.5} 7 0Z`,
      fade(colour, strength, 270),
    );
  const spray = [
    !distant && ink.path('M-74 4L-36-7L-12-3L22-9L76 2L30 9L4 5L-28 11Z', '#3D8FD6', { width: 3 }),
    jet(150, 420, '#9FD8FF', 0.6),
    jet(84, 440, COLOURS.ice, 0.85),
    jet(34, 400, COLOURS.white, 1),
    iceDust({ x: -70, y: -400, width: 140, height: 240, count: 24 }),
  ];
  return place(spray, at);
}

/** The snowfield under a black sky. From here Saturn's rings are edge on. */
export function snowfield(horizon: number, seed: Seed, planet?: Globe): string {
  return join(
    sky(['#0D0C33', '#1C2262', '#2F4A96']),
    stars({ seed, count: 50, height: horizon }),
    planet && saturn({ tilt: 0.02, outline: false, rotate: -6, ...planet }),
    ground({ y: horizon, colour: '#B5D3F5', roll: 24, seed }),
    ground({ y: horizon + 46, colour: '#F1F9FF', roll: 12, seed: `${seed}/near` }),
  );
}
