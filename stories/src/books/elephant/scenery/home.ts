import {
  cloud,
  COLOURS,
  darken,
  dots,
  flat,
  glow,
  ink,
  join,
  linear,
  place,
  scatter,
  sky,
  stars,
  stroke,
  times,
  tube,
} from '../../../kit';
import type { Placement } from '../../../kit';
import { finds } from './collection';

/** Ela's bedroom, with nothing in it. The floor starts at y 470. */
export function bedroom(): string {
  return join(
    sky(['#FFD9DE', '#FFB9C4']),
    stroke(times(8, (i) => `M${i * 80 + 20} 0V470`).join(''), COLOURS.white, 26, { opacity: 0.25 }),
    ink.rect(-10, 470, 620, 140, linear(['#E0A064', COLOURS.wood])),
    stroke('M0 515H600M0 562H600', darken(COLOURS.wood), 3, { opacity: 0.4 }),
  );
}

export function shelfOfFinds(): string {
  return finds(times(6, (i) => [125 + i * 70, 90])) + tube('M80 118H520', COLOURS.wood, 10, 4);
}

/** On a plate that rests on x,y. */
export function birthdayCake(at: Placement): string {
  return place(
    [
      tube('M-22-54V-74M0-54V-78M22-54V-74', COLOURS.teal, 4, 2.5),
      stroke('M-22-86v-3M0-90v-3M22-86v-3', COLOURS.orange, 10),
      ink.rect(-44, -56, 88, 52, '#C9793E', { radius: 8, width: 4 }),
      ink.path('M-44-34V-48q0-8 8-8H36q8 0 8 8V-34q-11 14-22 0q-11 14-22 0q-11 14-22 0q-11 14-22 0Z', '#FFF6E6', {
        width: 4,
      }),
      tube('M-56-2H56', COLOURS.white, 5, 3.5),
    ],
    at,
  );
}

const SHORES = {
  day: { above: 'day', sea: '#2FA9DE', sand: '#FFE3A1' },
  sunset: { above: 'dusk', sea: '#8B5BB5', sand: '#F5B98A' },
  night: { above: 'night', sea: '#1D2878', sand: '#8478B8' },
} as const;

/** Pinch's beach, with the horizon at `y`. */
export function beach(time: keyof typeof SHORES, y = 300): string {
  const { above, sea, sand } = SHORES[time];
  const shore = `M-10 ${y + 100}q80-34 160-8t160-4t160 2t160-14`;
  return join(
    sky(above),
    time === 'day' && [cloud({ x: 130, y: y - 150, scale: 0.8 }), cloud({ x: 480, y: y - 90, scale: 0.6 })],
    time === 'night' && stars({ height: y }),
    time === 'sunset' && [glow(300, y, 330, COLOURS.gold, 0.9), flat.circle(300, y, 100, '#FFE9A0')],
    flat.rect(0, y, 600, 140, sea),
    stroke(`M50 ${y + 26}h60M250 ${y + 16}h100M275 ${y + 40}h54M460 ${y + 34}h70`, COLOURS.paper, 5, { opacity: 0.55 }),
    stroke(shore, COLOURS.white, 18, { opacity: 0.75 }),
    flat.path(`${shore}V610H-10Z`, linear([sand, darken(sand, 0.1)])),
    dots(scatter({ y: y + 120, height: 480 - y, count: 30 }), darken(sand, 0.25), 4),
  );
}

export function kitchenWall(): string {
  const tiles = times(9, (i) => `M${i * 70 + 20} 0V600M0 ${i * 70 + 30}H600`).join('');
  return join(sky(['#FFF3CF', '#FFD9A0']), stroke(tiles, COLOURS.white, 4, { opacity: 0.6 }));
}

export function kitchen(): string {
  return join(
    kitchenWall(),
    ink.rect(90, 80, 150, 130, linear(['#6FC2F7', '#D8F2FF']), { radius: 14 }),
    flat.rect(93, 172, 144, 35, '#2FA9DE', { radius: 10 }),
    tube('M165 84V206M84 212H246', COLOURS.white, 7, 3.5),
  );
}

/** The kitchen table, from `y` to the foot of the picture. */
export function table(y: number): string {
  return (
    ink.rect(-10, y, 620, 620 - y, linear(['#E9AE6E', '#C98446'])) +
    flat.ellipse(300, y + 62, 260, 42, COLOURS.white, { opacity: 0.3 })
  );
}

export function bun(at: Placement): string {
  return place([ink.circle(0, 0, 24, '#FFE2A8', { width: 4 }), stroke('M-13-6q4-9 13-9', COLOURS.white, 4)], at);
}

export function crumbs(x: number, y: number, width: number, height: number, count = 24): string {
  const points = scatter({ x, y, width, height, count });
  return dots(points, '#6B3B22', 11) + dots(points, '#FFE2A8', 6);
}
