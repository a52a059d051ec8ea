import {
  COLOURS,
  curveThrough,
  dots,
  flat,
  ink,
  join,
  linear,
  place,
  polar,
  sky,
  stars,
  stroke,
  times,
} from '../../../kit';
import type { Placement, Point, Seed } from '../../../kit';
import { iceField } from './ice';
import { BLUE_SPACE } from './rings';

const PLEATS = 15;

/** A point of the ridge, which is nearer to a five-sided shape than to a circle. */
function onRidge(pleat: number, r: number): Point {
  const degrees = (pleat * 360) / PLEATS;
  const [x, y] = polar(degrees, r * (1 + 0.05 * polar(degrees * 5, 1)[0]));
  return [Math.round(x), Math.round(y * 0.86)];
}

/** The moon Pan, about 200 wide. From near its pole, the ridge round its middle is the crimped edge of a dumpling. */
export function pan(at: Placement): string {
  const frill = times(PLEATS * 2, (i) => onRidge(i / 2, i % 2 ? 91 : 100));
  const pleats = times(PLEATS, (i) => `M${onRidge(i + 0.5, 89)}L${onRidge(i + 0.6, 76)}`);
  const body = [
    ink.path(curveThrough(frill, true), '#F2D9A6', { width: 4 }),
    stroke(pleats.join(''), '#C79E68', 3.5),
    flat.ellipse(4, 6, 70, 60, '#D2AE7A'),
    flat.path(
      'M-66-4C-70-40-34-62-4-58C30-68 68-42 66-6C72 28 38 56 2 52C-32 60-70 34-66-4Z',
      linear(['#FFF6DF', '#EBCB96'], 60),
      { stroke: '#B98E5C', width: 3 },
    ),
    stroke('M-40-22q12-18 32-20M-36 18q14 14 34 14M22-30q16 6 22 22M18 12h.1M-12-6h.1M38 20h.1', '#D2AE7A', 4.5),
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
  seed: Seed;
}

function wave(y: number, swell: Swell, wavelength: number): Point[] {
  return times(Math.ceil(2800 / wavelength), (i) => {
    const x = (i * wavelength) / 4 - 30;
    return [x, y + swell(x) * polar(i * 90, 1)[1]];
  });
}

/** Pan's lane, from above. Pan goes right, so the waves trail it on the outer edge and run ahead on the inner one. */
export function wavyLane({ edges: [top, bottom], near, far = () => 0, wavelength = 90, seed }: Lane): string {
  const bank = (y: number, swell: Swell, outwards: 1 | -1): string => {
    const edge = wave(y, swell, wavelength);
    const wakes = [1, 2].map((i) =>
      curveThrough(wave(y + outwards * i * 26, (x) => swell(x) * (1 - i * 0.28), wavelength)),
    );
    return join(
      flat.path(`${curveThrough(edge)}V${300 + outwards * 310}H-30Z`, linear(['#FBEBC8', '#9C90D0'], outwards * 90), {
        stroke: COLOURS.white,
        width: 6,
      }),
      stroke(wakes.join(''), '#B79FB5', 4, { opacity: 0.7 }),
      dots(
        edge.map(([x, at]) => [x, at + outwards * 11]),
        COLOURS.white,
        8,
      ),
    );
  };
  return join(
    sky(BLUE_SPACE),
    stars({ seed, count: 30, y: top, height: bottom - top }),
    bank(top, far, -1),
    bank(bottom, near, 1),
    top > 90 && iceField({ height: top - 60, count: 12, largest: 11, seed }),
    bottom < 500 && iceField({ y: bottom + 75, height: 530 - bottom, count: 14, largest: 20, seed: `${seed}/near` }),
  );
}
