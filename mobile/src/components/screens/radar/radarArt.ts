import { flatSvg } from '@space-visitors/stories/svg';
import { COLOURS } from '@/constants/theme';
import type { RadarLayout } from './radarLayout';

export function ringsSvg({ side, rings }: Pick<RadarLayout, 'side' | 'rings'>): string {
  const circle = (radius: number, look: string): string =>
    `<circle cx="${side / 2}" cy="${side / 2}" r="${radius}" ${look}/>`;
  const lines = rings.map(({ moons, radius }) =>
    moons === 1
      ? circle(radius, `fill="${COLOURS.gold}" fill-opacity=".08" stroke="${COLOURS.gold}" stroke-width="2.5"`)
      : circle(
          radius,
          `fill="#fff" fill-opacity=".035" stroke="${COLOURS.starlight}" stroke-opacity=".75" stroke-width="2" stroke-dasharray="3 7" stroke-linecap="round"`,
        ),
  );
  return flatSvg(side, side, circle(side / 2 - 1, 'fill="#6C5CE0" fill-opacity=".2"') + lines.join(''));
}

/** A beam that fades behind its leading edge, as slices: SVG has no gradient that goes round. */
export const SWEEP = flatSvg(
  200,
  200,
  [50, 38, 27, 17, 8]
    .map((degrees) => {
      const angle = (degrees * Math.PI) / 180;
      const [x, y] = [100 + 99 * Math.cos(angle), 100 - 99 * Math.sin(angle)].map((value) => value.toFixed(1));
      return `<path d="M100 100L${x} ${y}A99 99 0 0 1 199 100z" fill="#8FE9FF" opacity=".045"/>`;
    })
    .join(''),
);
