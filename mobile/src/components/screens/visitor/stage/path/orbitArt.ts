import { flatSvg, mix, oval, outlineOf, patch, round, spell, tag, type Point } from '@space-visitors/stories/svg';
import { COLOURS } from '@/constants/theme';
import type { BoxSize } from '@/hooks/useBoxSize';
import { STAGE_COLOUR, stroke } from '../stageArt';
import type { OrbitMap } from './orbitMap';

/** Not the visitor's own colour, which can be as blue as Earth's. */
export const ORBIT_COLOUR = '#FF8FB1';
const GLOWS = [0.62, 0.48, 0.34];

/** Lines that run together for longer than this many pens only dim each other, or an orbit would seem to be broken. */
const LONGEST_CUT = 16;

const through = (points: Point[]): string => `M${points.map(spell).join('L')}`;

function lengthOf(points: Point[]): number {
  return points.slice(1).reduce((sum, [x, y], i) => sum + Math.hypot(x - points[i]![0], y - points[i]![1]), 0);
}

/** The Sun's glow and the two lines. Whichever is on top cuts a gap in the other, as a bridge does on a map. */
export function orbitsSvg(map: OrbitMap, { width, height }: BoxSize): string {
  const pen = round(Math.max(2.5, map.visitorSize / 15));
  const cut = (points: Point[], opacity: number): string =>
    tag('path', { d: through(points), fill: 'none', stroke: STAGE_COLOUR, 'stroke-width': round(pen * 3.8), opacity });
  const depth = (points: Point[]): number => (lengthOf(points) > pen * LONGEST_CUT ? 0.45 : 1);
  return flatSvg(width, height, [
    GLOWS.map((au, i) =>
      patch(oval(...map.sun, round(au * map.dpPerAu)), mix(STAGE_COLOUR, '#FF9F6B', 0.07 * (i + 1))),
    ),
    stroke(outlineOf(map.visitorLine), pen, ORBIT_COLOUR),
    map.crossings.map(({ points, isOver }) => !isOver && cut(points, depth(points))),
    stroke(outlineOf(map.earthLine), pen, COLOURS.water),
    map.crossings.map(
      ({ points, isOver }) => isOver && cut(points, depth(points)) + stroke(through(points), pen, ORBIT_COLOUR),
    ),
  ]);
}
