import {
  blobPath,
  COLOURS,
  crater,
  curveThrough,
  cycle,
  dots,
  flat,
  ink,
  join,
  linear,
  place,
  polar,
  radial,
  saturn,
  sky,
  stars,
  stroke,
  times,
} from '../../../kit';
import type { Globe, Placement, Point, Seed } from '../../../kit';
import { iceField, woolly, type Lump } from './ice';
import { BLUE_SPACE } from './rings';

const PLEATS = 20;

function onRidge(pleat: number, r: number): Point {
  const degrees = (pleat * 360) / PLEATS;
  const [x, y] = polar(degrees, r * (1 - 0.08 * polar(degrees * 4, 1)[0]));
  return [Math.round(x), Math.round(y * 0.88)];
}

/** The moon Pan, about 200 wide. From near its pole, the ridge round its middle is the crimped edge of a dumpling. */
export function pan(at: Placement): string {
  const frill = times(PLEATS * 2, (i) => onRidge(i / 2, i % 2 ? 94 : 100));
  const pleats = times(PLEATS, (i) => `M${onRidge(i + 0.5, 92)}L${onRidge(i + 0.5, 82)}`);
  const plump = blobPath(72, 'pan', 0.08);
  const body = [
    ink.path(curveThrough(frill, true), linear(['#FBF1DC', '#DCC3A4'], 60), {
      width: Math.min(7, 5 / (at.scale ?? 1)),
    }),
    stroke(pleats.join(''), '#BFA284', 2.5),
    place(flat.path(plump, '#B3967F', { opacity: 0.7 }), { x: 5, y: 2, scale: 0.97 }),
    place(flat.path(plump, radial(['#FFFDF4', '#F6E8CD', '#D3B795'], { cx: 0.36, cy: 0.3, r: 0.8 })), {
      y: -6,
      scale: 0.95,
    }),
    crater(-26, 14, 11, '#EBDABC', 0.9),
    crater(24, -26, 8, '#F3E5CA', 0.9),
    stroke('M10 34q20-4 34-22M14 20q12-4 19-14M-44-20q8-16 24-24', '#CDB190', 2.5),
  ];
  return place(body, at);
}

/** How high the waves are at each x. */
type Swell = (x: number) => number;

interface Lane {
  /** The y of the far and near edges. */
  edges: readonly [far: number, near: number];
  near: Swell;
  far?: Swell;
  wavelength?: number;
  colours?: readonly string[];
  /** Saturn's ball beyond the far edge, which the lane then curves round. */
  planet?: Globe;
  seed: Seed;
}

const LUMP_SIZES = [12, 8, 14, 10, 9, 13, 8];

/** Lumps of ice that nearly touch, along a line whose height at each x is given. */
function lumpsAlong(heightAt: (x: number) => number): Lump[] {
  const lumps: Lump[] = [[-10, heightAt(-10), 10]];
  for (let x = -10; x < 610; x++) {
    const [lastX, lastY, lastR] = lumps.at(-1)!;
    const r = cycle(LUMP_SIZES, lumps.length);
    if (Math.hypot(x - lastX, heightAt(x) - lastY) > (lastR + r) * 1.15) lumps.push([x, Math.round(heightAt(x)), r]);
  }
  return lumps;
}

/** Pan's lane, from above. Pan goes right, so the waves trail it on the outer edge and run ahead on the inner one. */
export function wavyLane({
  edges: [top, bottom],
  near,
  far = () => 0,
  wavelength = 90,
  colours = BLUE_SPACE,
  planet,
  seed,
}: Lane): string {
  const bend = (x: number): number => (planet ? 55 * ((x - 300) / 300) ** 2 : 0);
  const bank = (y: number, swell: Swell, outwards: 1 | -1): string => {
    const heightAt = (x: number): number => y - bend(x) + swell(x) * polar((x * 360) / wavelength, 1)[1];
    const edge = lumpsAlong(heightAt);
    const inside = edge.map(([x, at]) => `${x} ${at}`).join('L');
    const grit = (depth: number, size: number): string =>
      dots(
        edge.map(([x, at], i) => [x + ((i * depth) % 13), at + outwards * (depth + ((i * 7) % 16))]),
        COLOURS.white,
        size,
        0.85,
      );
    return join(
      flat.path(`M${inside}H620V${300 + outwards * 310}H-10Z`, '#A9A3DC', { opacity: 0.55 }),
      grit(20, 9),
      grit(43, 6),
      ink.path(edge.map(([x, at, r]) => woolly(r, r * 0.8, 7, [x, at])).join(''), '#F6FCFF', { width: 2.5 }),
    );
  };
  return join(
    sky(colours),
    stars({ seed, count: 30, y: top, height: bottom - top }),
    bank(top, far, -1),
    bottom < 600 && bank(bottom, near, 1),
    top > 90 && iceField({ height: top - 70, count: 12, largest: 11, seed }),
    bottom < 500 && iceField({ y: bottom + 75, height: 530 - bottom, count: 14, largest: 20, seed: `${seed}/near` }),
    planet && saturn({ rings: false, outline: false, rotate: 0, ...planet }),
  );
}
