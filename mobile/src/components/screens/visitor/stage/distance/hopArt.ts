import { flatSvg, oval, patch, round, times } from '@space-visitors/stories/svg';
import { COLOURS } from '@/constants/theme';
import type { BoxSize } from '@/hooks/useBoxSize';
import { clamp } from '../cues';
import { dots, stroke } from '../stageArt';
import { hopPoint, riderFoot, type HopLayout } from './hopLayout';
import { riseOf } from './hopping';

const TENS = [COLOURS.starlight, '#7CC4FF'];

function penWidth({ hop }: HopLayout): number {
  return round(clamp(hop / 10, 1.4, 4.5));
}

function hopPath(layout: HopLayout, from: number, hops: number): string {
  const { x, y } = hopPoint(layout, from, 'start');
  const length = hops * layout.hop;
  return `M${round(x)} ${round(y)}q${round(length / 2)} ${round(-2 * riseOf(layout, hops))} ${round(length)} 0`;
}

export function firstHopSvg(layout: HopLayout, { width, height }: BoxSize): string {
  return flatSvg(width, height, dots(hopPath(layout, 0, 1), penWidth(layout), COLOURS.gold));
}

/** Every hop, the one to the Moon in gold. */
export function hopsSvg(layout: HopLayout, { width, height }: BoxSize): string {
  const pen = penWidth(layout);
  const tens = times(layout.tens, (ten) => {
    const starts = times(10, (i) => ten * 10 + i).filter((from) => from > 0 && from < layout.moons);
    const landings = starts.map((from) => hopPoint(layout, Math.min(layout.moons, from + 1), 'end'));
    const colour = TENS[(ten + (layout.columns % 2 ? 0 : Math.floor(ten / layout.columns))) % 2]!;
    return [
      stroke(starts.map((from) => hopPath(layout, from, Math.min(1, layout.moons - from))).join(''), pen, colour),
      patch(landings.map(({ x, y }) => oval(x, y, round(pen * 1.3))).join(''), colour),
    ];
  });
  return flatSvg(width, height, [layout.moons > 1 && tens, stroke(hopPath(layout, 0, 1), pen, COLOURS.gold)]);
}

/** The line up from the last landing to the visitor, and the short hop to one that is closer than the Moon. */
export function arrivalSvg(layout: HopLayout, { width, height }: BoxSize): string {
  // Not the visitor's own colour: a spot of orange beside Earth would look like fire.
  const colour = COLOURS.starlight;
  const [landing, foot, pen] = [hopPoint(layout, layout.moons, 'end'), riderFoot(layout), penWidth(layout)];
  return flatSvg(width, height, [
    layout.moons < 1 && stroke(hopPath(layout, 0, layout.moons), pen, colour),
    foot.x === landing.x && dots(`M${landing.x} ${landing.y}V${foot.y}`, Math.max(2, pen * 0.8), colour),
    patch(oval(landing.x, landing.y, round(pen * 1.8)), colour),
  ]);
}
