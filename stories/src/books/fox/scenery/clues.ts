import {
  COLOURS,
  dots,
  flat,
  ink,
  INK,
  join,
  place,
  stroke,
  tag,
  times,
  tube,
  type Placement,
  type Point,
} from '../../../kit';
import { twinRocks } from './mars';

const THIN = { width: 4 };
const PRINT = '#6E2624';

/** A webbed print, toes upwards. */
export function footprint(at: Placement): string {
  return place(
    flat.path('M0 20Q-8 20-22-12Q-12-8-8-12L0-24L8-12Q12-8 22-12Q8 20 0 20Z', PRINT, { stroke: PRINT, width: 4 }),
    at,
  );
}

/** Left and right prints from one point to another, shrinking from the `near` scale to the `far` one. */
export function trail([fromX, fromY]: Point, [toX, toY]: Point, { count = 7, near = 0.9, far = 0.3 } = {}): string {
  const heading = Math.atan2(toY - fromY, toX - fromX);
  const prints = times(count, (i) => {
    const along = 1 - (1 - i / count) ** 1.4;
    const scale = near + (far - near) * along;
    const aside = (i % 2 ? 20 : -20) * scale;
    return footprint({
      x: Math.round(fromX + (toX - fromX) * along - Math.sin(heading) * aside),
      y: Math.round(fromY + (toY - fromY) * along + Math.cos(heading) * aside),
      scale,
      rotate: Math.round((heading * 180) / Math.PI + (i % 2 ? 102 : 78)),
    });
  });
  return place(prints, { opacity: 0.85 });
}

/** Wheel marks or boot prints along path data. */
export function treads(d: string, width = 16): string {
  return tag('path', {
    d,
    fill: 'none',
    stroke: '#5E2226',
    'stroke-width': width,
    'stroke-dasharray': '7 8',
    opacity: 0.45,
  });
}

export function feather(at: Placement): string {
  return place(
    [
      ink.path('M0 34C-30 14-24-30 6-52C22-30 24-14 20-2l-10 4l8 6Q12 26 0 34Z', '#38365F', THIN),
      stroke('M-2 52Q-2 0 5-34M0 6l-11-12M2-10l9-10', '#B9B6E0', 3),
    ],
    at,
  );
}

export function fishCan(at: Placement): string {
  const parts = [
    ink.path('M-44-18L-30-56H44Q56-50 44-18Z', '#D5D9EE', THIN),
    ink.ellipse(8, -44, 11, 6, 'none', { width: 3 }),
    ink.rect(-52, -20, 104, 50, '#3D8BF5', { radius: 12, width: 4 }),
    ink.ellipse(0, -19, 50, 9, '#6B6F9C', THIN),
    flat.path('M-32 10Q-8-12 18 6l14-9v24l-14-8Q-8 30-32 10Z', COLOURS.white),
    dots([[-20, 8]], INK, 5),
  ];
  return place(parts, at);
}

export function skate(at: Placement): string {
  const parts = [
    stroke('M-18 12v14M22 12v14'),
    tube('M-32 28H36q12 0 12-10', '#DDE4F7', 4, 3),
    ink.path('M-30-40H4Q4-14 26-10Q44-6 40 14H-30Z', COLOURS.white, THIN),
    stroke('M-6-28H8M-2-18l12-3M8-8l8-7M-26 7H36', COLOURS.coral, 4),
  ];
  return place(parts, at);
}

/** The crayon picture of a blue sunset, 200 by 150 about x,y. */
export function drawing(at: Placement): string {
  const parts = [
    ink.rect(-100, -75, 200, 150, '#FFFBEF', { radius: 5 }),
    flat.path('M-62 44a62 72 0 0 1 124 0Z', '#9AD6FF'),
    stroke('M-40 30l22-48l-6 44l30-56l-2 52l24-42l-2 48l18-26M0-42v-18M-32-36l-10-16M32-36l10-16', '#3D8BF5', 5),
    flat.circle(0, 16, 13, COLOURS.white),
    twinRocks({ y: 46, scale: 0.54, colour: '#B5674E' }),
    stroke('M-86 52q40-8 80 0t90-2M-70 62H70', '#E4703F', 6),
  ];
  return place(parts, at);
}

/** A wheel's scrape about x,y, 260 wide, with white crumbs that shrink to nothing as `crumbs` goes from 1 to 0. */
export function scrape({ crumbs = 1, ...at }: Placement & { crumbs?: number }): string {
  const crumb = ink.path('M-13 6L-9-9L5-13L14-2L8 10Z', '#F2FCFF', { width: 3, stroke: '#5E9FD0' });
  const spots: Point[] = [
    [-70, 4],
    [-26, -6],
    [8, 12],
    [44, -4],
    [80, 6],
  ];
  const parts = join(
    flat.ellipse(0, 2, 142, 42, '#F7AE7E'),
    flat.ellipse(0, 0, 130, 32, '#8A3A2E'),
    stroke('M-100-10H90M-110 6H110M-80 20H70', '#6E2C2C', 4),
    crumbs > 0 && spots.map(([x, y], i) => place(crumb, { x, y, rotate: i * 70, scale: crumbs * (i % 2 ? 1.3 : 1) })),
  );
  return place(parts, at);
}
