import { flatSvg, mix, oval, outlineOf, patch, round, spell, tag, type Point } from '@space-visitors/stories/svg';
import { COLOURS } from '@/constants/theme';
import type { BoxSize } from '@/hooks/useBoxSize';
import { STAGE_COLOUR, stroke } from '../stageArt';
import type { OrbitMap } from './orbitMap';

const GLOWS = [0.62, 0.48, 0.34];

const through = (points: Point[]): string => `M${points.map(spell).join('L')}`;

/** The Sun's glow and the two lines. Whichever is on top cuts a gap in the other, as a bridge does on a map. */
export function orbitsSvg(map: OrbitMap, { width, height }: BoxSize, colour: string): string {
  const pen = round(Math.max(2.5, map.visitorSize / 16));
  const gap = (path: string): string =>
    tag('path', { d: path, fill: 'none', stroke: STAGE_COLOUR, 'stroke-width': pen * 4.2 });
  const [earthLine, bridges] = [outlineOf(map.earthLine), map.bridges.map(through).join('')];
  return flatSvg(width, height, [
    GLOWS.map((au, i) =>
      patch(oval(...map.sun, round(au * map.dpPerAu)), mix(STAGE_COLOUR, '#FF9F6B', 0.07 * (i + 1))),
    ),
    stroke(outlineOf(map.visitorLine), pen, colour),
    gap(earthLine),
    stroke(earthLine, pen, COLOURS.water),
    bridges !== '' && gap(bridges) + stroke(bridges, pen, colour),
  ]);
}
