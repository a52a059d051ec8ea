import { inkedSvg, twinkle } from '@space-visitors/stories/svg';
import { COLOURS } from '@/constants/theme';

const { coral, white } = COLOURS;

/** Width over height. */
export const SHIELD_SHAPE = 160 / 58;

/** A dome that wears the game's own badge, so that a child knows it for the shield. */
export function shieldSvg(colour: string): string {
  return inkedSvg(
    160,
    58,
    `<path d="M4 46C20-10 140-10 156 46c1 5-3 7-7 6Q80 34 11 52c-4 1-8-1-7-6z" fill="${colour}"/>` +
      `<path d="M19 37q10-16 32-22" stroke="${white}" stroke-width="4" opacity=".8"/>` +
      `<path d="M80 11l19 6v14c0 11-8 19-19 24c-11-5-19-13-19-24v-14z" fill="${coral}"/>` +
      `<path d="${twinkle(80, 31, 12)}" fill="${white}" stroke="none"/>`,
  );
}

export function planetSvg(colour: string, hasRing: boolean): string {
  const markings = hasRing
    ? `<path d="M25 42C-14 68 20 74 54 59S112 26 73 36" stroke="${white}" stroke-width="5"/>`
    : `<g fill="${white}" stroke="none" opacity=".5"><circle cx="41" cy="42" r="6"/><circle cx="59" cy="58" r="8"/></g>`;
  return inkedSvg(100, 100, `<circle cx="50" cy="50" r="26" fill="${colour}" stroke="none"/>${markings}`);
}
