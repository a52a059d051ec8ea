import { inkedSvg, oval, patch, round } from '@space-visitors/stories/svg';
import { COLOURS } from '@/constants/theme';

const R = 44;

/** The Moon with this share of its face lit. */
export function moonPhaseSvg(lit: number, isLitOnRight: boolean): string {
  const rim = `M50 ${50 - R}a${R} ${R} 0 0 ${Number(isLitOnRight)} 0 ${2 * R}`;
  const terminator = `a${round(Math.abs(1 - 2 * lit) * R)} ${R} 0 0 ${Number(isLitOnRight === lit > 0.5)} 0 ${-2 * R}z`;
  return inkedSvg(
    100,
    100,
    `<circle cx="50" cy="50" r="${R + 2}" fill="${COLOURS.softInk}"/>` +
      patch(rim + terminator, '#FFF9E3') +
      patch(oval(36, 36, 9) + oval(66, 56, 11) + oval(40, 70, 6), COLOURS.ink, 0.12),
    5,
  );
}
