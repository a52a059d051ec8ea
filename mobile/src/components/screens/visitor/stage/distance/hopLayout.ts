import type { BoxSize } from '@/hooks/useBoxSize';
import { clamp } from '../cues';

const EDGE = 10;
const MOST_COLUMNS = 4;

/** Where the hops of How far lie: in tens, as many tens to a line as makes each hop largest. */
export interface HopLayout {
  moons: number;
  tens: number;
  columns: number;
  /** The length and the height of a whole hop. */
  hop: number;
  rise: number;
  left: number;
  /** From the start of a ten to the start of the next on its line. */
  tenWidth: number;
  /** Where each line's hops land. */
  baselines: number[];
  /** From one baseline to the next. The last has more room above it, for the visitor. */
  pitch: number;
  earth: number;
  moon: number;
  rider: number;
  textSize: number;
}

function inColumns(moons: number, columns: number, { width, height }: BoxSize): HopLayout {
  const side = Math.min(width, height);
  const tens = Math.max(1, Math.ceil(moons / 10));
  const lines = Math.ceil(tens / columns);
  const earth = clamp(side * (moons <= 1 ? 0.22 : moons <= 5 ? 0.17 : 0.11), 20, 110);
  const rider = clamp(side * (lines === 1 ? 0.36 : lines < 6 ? 0.26 : 0.21), 36, 170);
  const left = EDGE + earth + 3;
  const pitch = Math.min(side * 0.22, (height - 2 * EDGE - rider - earth / 2) / lines);
  const textSize = clamp(Math.min(side / 19, pitch * 0.85), 8, 24);

  const numberRoom = tens > 1 ? textSize * 2.3 : 0;
  const tenWidth = (width - left - EDGE - Math.max(0, rider / 2 - numberRoom)) / columns;
  const hop = (tenWidth - numberRoom) / clamp(Math.ceil(moons), 1, 10);
  const rise = lines === 1 ? Math.min(hop * 0.7, height * 0.24) : Math.min(hop * 0.8, pitch * 0.62);

  const above = lines === 1 ? rider + Math.max(rise, earth * 0.75) : Math.max(rise, earth / 2);
  const between = lines === 1 ? 0 : (lines - 1) * pitch + rider;
  const below = lines === 1 ? Math.max(earth / 2, textSize * 2) : 6;
  const first = (height - above - between - below) / 2 + above;
  const baselines = Array.from({ length: lines }, (_, i) => first + (i === lines - 1 ? between : i * pitch));
  const moon = clamp(hop * 0.6, 9, earth * 0.5);
  return { moons, tens, columns, hop, rise, left, tenWidth, baselines, pitch, earth, moon, rider, textSize };
}

export function hopLayout(moons: number, box: BoxSize): HopLayout {
  const choices = clamp(Math.ceil(moons / 10), 1, MOST_COLUMNS);
  const legibility = ({ hop, pitch }: HopLayout): number => Math.min(hop, pitch * 0.9);
  return Array.from({ length: choices }, (_, i) => inColumns(moons, i + 1, box)).reduce((best, next) =>
    legibility(next) > legibility(best) ? next : best,
  );
}

export interface HopPoint {
  x: number;
  y: number;
  line: number;
}

/** The point so many hops out. A whole ten is the end of one run of hops and the start of the next. */
export function hopPoint(layout: HopLayout, hops: number, as: 'start' | 'end'): HopPoint {
  const ten = Math.max(0, as === 'start' ? Math.floor(hops / 10) : Math.ceil(hops / 10) - 1);
  const line = Math.floor(ten / layout.columns);
  const x = layout.left + (ten % layout.columns) * layout.tenWidth + (hops - ten * 10) * layout.hop;
  return { x, y: layout.baselines[line]!, line };
}

/** Where the visitor's rock floats: over the last landing, and well clear of Earth and the Moon. */
export function riderFoot(layout: HopLayout): { x: number; y: number } {
  const { x, y, line } = hopPoint(layout, layout.moons, 'end');
  if (line > 0) return { x, y: y - layout.rise - 3 };
  // Straight above Earth, it would seem to be coming down.
  return { x: Math.max(x, layout.left + layout.rider * 0.6), y: y - Math.max(layout.rise, layout.earth * 0.75) - 3 };
}

/** A number under each hop while there are few, and after that one beside each ten. */
export function hopNumbers(layout: HopLayout): { hops: number; x: number; y: number }[] {
  const { moons, tens, textSize, rise } = layout;
  const step = tens > 1 ? 10 : 1;
  return Array.from({ length: Math.floor(moons / step) }, (_, i) => {
    const hops = (i + 1) * step;
    const { x, y } = hopPoint(layout, hops, 'end');
    const under = Math.max(textSize, layout.moon / 2 + textSize * 0.7);
    return tens > 1 ? { hops, x: x + textSize * 1.15, y: y - rise * 0.3 } : { hops, x, y: y + under };
  });
}
