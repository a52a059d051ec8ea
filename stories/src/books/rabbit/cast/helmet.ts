import { bubble } from '../../../heroes/rig/helmet';

/** Puts a drawing inside a glass bubble like the heroes' own. */
export function underGlass(wearer: string, outline: string, glint: string): string {
  const { tint, rim } = bubble(outline, glint);
  return tint + wearer + rim;
}
