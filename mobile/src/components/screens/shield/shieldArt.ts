import { inkedSvg, twinkle } from '@/constants/art/svg';
import { COLOURS } from '@/constants/theme';

const { white } = COLOURS;

/** Width over height. */
export const SHIELD_SHAPE = 160 / 48;

export function shieldSvg(colour: string): string {
  return inkedSvg(
    160,
    48,
    `<path d="M7 27Q80-18 153 27c6 6 0 19-10 15Q80 20 17 42c-10 4-16-9-10-15z" fill="${colour}"/>` +
      `<path d="M24 25q16-8 34-11" stroke="${white}" stroke-width="4" opacity=".8"/>` +
      `<path d="${twinkle(80, 18, 11)}" fill="${white}" stroke-width="2"/>`,
  );
}

export function planetSvg(colour: string, hasRing: boolean): string {
  const markings = hasRing
    ? `<path d="M25 42C-14 68 20 74 54 59S112 26 73 36" stroke="${white}" stroke-width="5"/>`
    : `<g fill="${white}" stroke="none" opacity=".5"><circle cx="41" cy="42" r="6"/><circle cx="59" cy="58" r="8"/></g>`;
  return inkedSvg(100, 100, `<circle cx="50" cy="50" r="26" fill="${colour}" stroke="none"/>${markings}`);
}
