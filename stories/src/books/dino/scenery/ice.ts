import {
  COLOURS,
  dots,
  flat,
  ink,
  join,
  outlineOf,
  place,
  polar,
  randomFrom,
  scatter,
  stroke,
  times,
} from '../../../kit';
import type { Placement, Point, Scatter, Seed } from '../../../kit';

const FROST = 'M-62-8l20 8l8 22M-42 0l14-14M18-52l12 20l24 2M-14 48l14 12M44 14l10 14';

export type Lump = readonly [x: number, y: number, r: number];

/** Faceted lumps that do not overlap. However many there are, they take four shapes. */
export function chunks(lumps: readonly Lump[], seed: Seed = 1): string {
  const between = randomFrom(seed);
  const cut = lumps.map(([x, y, r]) => {
    const corners = times(7, (i) => polar(i * 51 + between(-14, 14) - 20, r * between(0.82, 1.1), [x, y]));
    const near = (by: number): Point => [x + r * by, y + r * by];
    return { whole: corners, shaded: [near(0.15), ...corners.slice(0, 4)], lit: [near(-0.15), ...corners.slice(4)] };
  });
  const faces = (which: keyof (typeof cut)[number]): string => cut.map((lump) => outlineOf(lump[which])).join('');
  return join(
    flat.path(faces('whole'), '#D9F3FF'),
    flat.path(faces('shaded'), '#93CBF0'),
    flat.path(faces('lit'), COLOURS.white),
    ink.path(faces('whole'), 'none', { width: Math.min(5, 1.2 + Math.min(...lumps.map(([, , r]) => r)) / 8) }),
  );
}

/** One lump of ring ice about x,y. */
export function chunk({ r = 30, seed = 1, ...at }: Placement & { r?: number; seed?: Seed }): string {
  return place([chunks([[0, 0, r]], seed), r > 60 && place(stroke(FROST, '#7DB9E6', 300 / r), { scale: r / 100 })], at);
}

export function iceDust({ count = 90, seed = 1, ...area }: Scatter): string {
  return join(
    dots(scatter({ ...area, seed: `${seed}/fine`, count }), COLOURS.white, 3.5, 0.8),
    dots(scatter({ ...area, seed: `${seed}/coarse`, count: Math.round(count / 3) }), COLOURS.ice, 8),
  );
}

/** Up to `count` lumps, clear of each other. They grow to radius `largest` at the area's foot, which is nearest. */
function spreadLumps({ largest = 24, count = 22, ...area }: Scatter & { largest?: number }): Lump[] {
  const { y: top = 0, height = 600 } = area;
  const lumps: Lump[] = [];
  for (const [x, y] of scatter({ ...area, count })) {
    const r = Math.round(6 + ((y - top) / height) * (largest - 6));
    if (lumps.every((other) => Math.hypot(x - other[0], y - other[1]) > 1.2 * (r + other[2]))) lumps.push([x, y, r]);
  }
  return lumps;
}

export function iceField(area: Scatter & { largest?: number }): string {
  return iceDust({ ...area, count: (area.count ?? 22) * 4 }) + chunks(spreadLumps(area), area.seed);
}

/** Path data for a fleece, or for frosty ice that looks like one. */
export function woolly(rx: number, ry: number, puffs: number, [x, y]: Point = [0, 0]): string {
  const corner = (i: number): string => {
    const [across, down] = polar((i * 360) / puffs, 1);
    return `${Math.round(x + across * rx)} ${Math.round(y + down * ry)}`;
  };
  const r = Math.round(((rx + ry) * 1.8) / puffs);
  return `M${corner(0)}${times(puffs, (i) => `A${r} ${r} 0 0 1 ${corner(i + 1)}`).join('')}Z`;
}

/** Frosty lumps that might be a lamb. They must not overlap. */
export function woollyLumps(lumps: readonly Lump[]): string {
  const curls = lumps.map(([x, y, r]) => `M${x} ${y + r * 0.4}q${r * 0.4} ${r * 0.1} ${r * 0.6} ${r * -0.3}`);
  return join(
    ink.path(lumps.map(([x, y, r]) => woolly(r, r * 0.74, 9, [x, y])).join(''), '#F6FCFF', { width: 3.5 }),
    stroke(curls.join(''), '#93CBF0', 4),
  );
}

/** Fills the picture, but for the circles in `clear`. */
export function woollyField(seed: Seed, clear: readonly Lump[]): string {
  const lumps = spreadLumps({ seed, count: 260, largest: 44, y: -160, height: 770 });
  return woollyLumps(lumps.filter(([x, y]) => y > -20 && clear.every(([cx, cy, r]) => Math.hypot(x - cx, y - cy) > r)));
}
