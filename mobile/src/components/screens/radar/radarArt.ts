import { visitorColour } from '@space-visitors/stories/heroes';
import { flatSvg, inkedSvg, line, oval, patch, polar, round, spell, tag, times } from '@space-visitors/stories/svg';
import { COLOURS } from '@/constants/theme';
import type { Ring, Token } from './layout/radarLayout';

const { gold, ink, starlight, white } = COLOURS;
const DEGREES = 180 / Math.PI;

function gradient(
  kind: string,
  attributes: Record<string, string | number>,
  stops: [number, string, number][],
): string {
  const written = stops.map(([offset, colour, opacity]) =>
    tag('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity }),
  );
  return tag('defs', {}, tag(kind, attributes, written));
}

/** Shrinking dots behind the visitor, along its own ring. */
function trail({ visitor, radius, angle, size, way }: Token): string[] {
  if (way === 0) return [];
  return [0.6, 0.77, 0.91, 1.02].map((behind, i) => {
    const [x, y] = polar((angle - (way * behind * size) / radius) * DEGREES, radius);
    return patch(oval(x, y, round(size * (0.068 - 0.013 * i))), visitorColour(visitor), round(1 - 0.17 * i, 2));
  });
}

function sunlight(radius: number, sunAngle: number): string {
  const [cx, cy] = polar(sunAngle * DEGREES, radius);
  const spread = { id: 'day', gradientUnits: 'userSpaceOnUse', cx: round(cx), cy: round(cy), r: radius * 1.45 };
  const light = gradient('radialGradient', spread, [
    [0, '#FFC9A0', 0.62],
    [0.2, '#FF8FD0', 0.34],
    [0.55, '#8E6BFF', 0.24],
    [1, '#6C5CE0', 0],
  ]);
  return light + patch(oval(0, 0, radius), 'url(#day)');
}

interface Dish {
  side: number;
  rings: readonly Pick<Ring, 'moons' | 'radius'>[];
  tokens?: readonly Token[];
  sun?: { angle: number };
}

/** All that lies flat and turns with the sky: the rings, the sunlight and the visitors' trails. */
export function dishSvg({ side, rings, tokens = [], sun }: Dish): string {
  const rim = side / 2 - 1;
  const width = round(Math.max(2, side / 200));
  const dashed = { stroke: starlight, 'stroke-opacity': 0.6, 'stroke-dasharray': `${width} ${4 * width}` };
  const lines = rings.map(({ moons, radius }) =>
    tag('circle', {
      r: round(radius),
      'stroke-width': width,
      'stroke-linecap': 'round',
      ...(moons === 1 ? { fill: gold, stroke: gold } : { fill: white, ...dashed }),
      'fill-opacity': moons === 1 ? 0.07 : 0.03,
    }),
  );
  const glass = tag('circle', { r: rim, fill: ink, 'fill-opacity': 0.34, stroke: starlight, 'stroke-opacity': 0.22 });
  const middle = { transform: `translate(${side / 2} ${side / 2})` };
  return flatSvg(side, side, tag('g', middle, [glass, sun && sunlight(rim, sun.angle), lines, tokens.map(trail)]));
}

/** A beam that fades behind its leading edge, as slices: SVG has no gradient that goes round. */
export const SWEEP = flatSvg(
  200,
  200,
  times(10, (i) =>
    patch(`M100 100L${spell(polar(-5 * (i + 1), 99, [100, 100]))}A99 99 0 0 1 199 100z`, '#8FE9FF', 0.035),
  ),
);

/** The half that is turned from the Sun, when the Sun is to the right. */
export const NIGHT_SIDE = flatSvg(100, 100, patch('M50 5a45 45 0 0 0 0 90q-9-45 0-90z', '#120C3A', 0.46));

export const SUN_GLOW = flatSvg(
  100,
  100,
  gradient('radialGradient', { id: 'glow' }, [
    [0.3, gold, 0.55],
    [0.6, gold, 0.14],
    [1, gold, 0],
  ]) + patch(oval(50, 50, 50), 'url(#glow)'),
);

const ZS = 'M6 28h11l-11 13h11M25 7h16l-16 18h16';
export const SNORES = inkedSvg(48, 48, line(ZS, 10) + line(ZS, 4.5, white));

/** A ring with one piece for each catch that the day needs. */
export function tickRingSvg(caught: number, needed: number): string {
  const [share, gap] = [360 / needed, needed > 1 ? 15 : 1];
  const pieces = times(needed, (i) => {
    const [from, to] = [i * share + gap - 90, (i + 1) * share - gap - 90].map((at) => spell(polar(at, 19, [24, 24])));
    return line(
      `M${from}A19 19 0 ${share > 210 ? 1 : 0} 1 ${to}`,
      i < caught ? 7 : 3,
      i < caught ? COLOURS.green : COLOURS.shadowGrey,
    );
  });
  return inkedSvg(
    48,
    48,
    pieces.join('') + line('M16.5 24.5l5.5 5.5l10-11', 4.5, caught > 0 ? COLOURS.green : COLOURS.shadowGrey),
  );
}
