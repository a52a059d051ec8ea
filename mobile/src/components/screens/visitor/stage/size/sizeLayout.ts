import { UNIT_METRES, type CountedLength, type LengthUnit } from '@space-visitors/domain';
import { ROCK_ASPECT } from '@space-visitors/stories/heroes';
import type { BoxSize } from '@/hooks/useBoxSize';
import { clamp, lerp, shareOf } from '../cues';

const EDGE = 8;
const LABEL_STEPS = [1, 2, 5, 10, 20, 50, 100];

export const UNIT_HEIGHTS_M: Record<LengthUnit, number> = { children: UNIT_METRES.children, buses: 3.2, fields: 68 };

/** The last frame of How big, in dp. */
export interface SizeLayout {
  dpPerMetre: number;
  /** From 0 for the smallest rocks to 1 for a whale's. */
  grandeur: number;
  rock: { left: number; bottom: number; width: number; height: number };
  row: { left: number; bottom: number; unitWidth: number };
  /** In metres. A few fields are seen at a slant, to leave room for the rock. */
  unitHeights: Record<LengthUnit, number>;
  figure: number;
  /** The side of the circle that shows the child again, once the child is a speck. */
  lens: number;
  textSize: number;
}

export function sizeLayout(metres: number, { unit, count }: CountedLength, { width, height }: BoxSize): SizeLayout {
  const side = Math.min(width, height);
  const grandeur = shareOf(Math.log(metres), Math.log(5), Math.log(1500));
  const rowMetres = UNIT_METRES[unit] * count;
  const span = Math.max(metres, rowMetres);
  const unitHeights = { ...UNIT_HEIGHTS_M, fields: Math.min(UNIT_HEIGHTS_M.fields, span * 0.12) };
  const figure = Math.max(side * lerp(0.34, 0.18, grandeur), Math.min(42, side * 0.25));
  const textSize = clamp(side / 21, 11, 22);
  const lens = unit === 'children' ? 0 : clamp(side * 0.11, 24, 64);
  const [gap, under] = [side * 0.035, textSize * 1.7];

  const across = width - 2 * Math.max(lens / 2 + 4, 2 * EDGE);
  const down = height - 2 * EDGE - figure * 0.92 - gap - under;
  const fits = Math.min(across / span, down / (metres * ROCK_ASPECT + unitHeights[unit]));
  const dpPerMetre = fits * lerp(0.8, 1, grandeur);

  const [rockWidth, rowHeight] = [metres * dpPerMetre, unitHeights[unit] * dpPerMetre];
  const spare = down - rockWidth * ROCK_ASPECT - rowHeight;
  const bottom = height - EDGE - under - spare / 2;
  return {
    dpPerMetre,
    grandeur,
    rock: {
      left: (width - rockWidth) / 2,
      bottom: bottom - rowHeight - gap,
      width: rockWidth,
      height: rockWidth * ROCK_ASPECT,
    },
    row: { left: (width - rowMetres * dpPerMetre) / 2, bottom, unitWidth: UNIT_METRES[unit] * dpPerMetre },
    unitHeights,
    figure,
    lens,
    textSize,
  };
}

/** The numbers under the row: every one where there is room, else every second, fifth or tenth, and always the last. */
export function rowNumbers(count: number, { row: { unitWidth }, textSize }: SizeLayout): number[] {
  const room = textSize * (0.58 * String(count).length + 0.6);
  const step = LABEL_STEPS.find((each) => each * unitWidth >= room) ?? count;
  const steps = Array.from({ length: Math.floor(count / step) }, (_, i) => (i + 1) * step);
  // The last is larger.
  return [...steps.filter((number) => (count - number) * unitWidth >= room * 1.15), count];
}
