import { WHITE, line, patch } from './pen';

const GLASS = '#CFF1FF';

/** A glass bubble with a rim and a highlight that starts at `glint`. */
export function bubble(path: string, glint: string): string {
  return patch(path, GLASS, 0.16) + line(path, 5.5) + line(path, 2.5, GLASS) + line(glint, 3.5, WHITE);
}

/** Clears the tallest and the widest ears, and closes on the collar. */
export const HELMET = bubble('M-28 111A67 67 0 1 1 28 111Q0 119-28 111z', 'M-40 7q9-8 20-12M-48 16l1-1');
