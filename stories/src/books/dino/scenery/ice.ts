import { COLOURS, dots, flat, ink, join, place, polar, randomFrom, scatter, stroke, times } from '../../../kit';
import type { Placement, Scatter, Seed } from '../../../kit';

const FROST = 'M-62-8l20 8l8 22M-42 0l14-14M18-52l12 20l24 2M-14 48l14 12M44 14l10 14';

/** A faceted lump of ring ice about x,y. */
export function chunk({ r = 30, seed = 1, ...at }: Placement & { r?: number; seed?: Seed }): string {
  const between = randomFrom(seed);
  const corners = times(7, (i) => polar(i * 51 + between(-14, 14) - 20, r * between(0.82, 1.1)));
  const faces = [
    flat.polygon(corners, '#D9F3FF'),
    flat.polygon([[r * 0.1, r * 0.2], ...corners.slice(0, 4)], '#93CBF0'),
    flat.polygon([[-r * 0.15, -r * 0.15], ...corners.slice(4, 7)], COLOURS.white),
    r > 60 && place(stroke(FROST, '#7DB9E6', 300 / r), { scale: r / 100 }),
    ink.polygon(corners, 'none', { width: Math.min(5, 1.2 + r / 10) }),
  ];
  return place(faces, at);
}

export function iceDust({ count = 90, seed = 1, ...area }: Scatter): string {
  return join(
    dots(scatter({ ...area, seed: `${seed}/fine`, count }), COLOURS.white, 3.5, 0.8),
    dots(scatter({ ...area, seed: `${seed}/coarse`, count: Math.round(count / 3) }), COLOURS.ice, 8),
  );
}

/** Dust and lumps over an area. The lumps grow to radius `largest` at its foot, which is nearest. */
export function iceField({ largest = 24, count = 16, ...area }: Scatter & { largest?: number }): string {
  const { y: top = 0, height = 600 } = area;
  const lumps = scatter({ ...area, count })
    .sort((a, b) => a[1] - b[1])
    .map(([x, y], i) => chunk({ x, y, r: Math.round(6 + ((y - top) / height) * (largest - 6)), seed: i }));
  return join(iceDust(area), lumps);
}
