import type { Cue } from '../../kit';

/** Keeps a character's `before` look until the page's action has given it a reason to change. */
export function reactsAt(ms: number): Cue {
  return { motion: 'hold', ms, sound: null };
}

/** Pinch comes up through the bag's narrow neck. */
export const POPS_UP = { motion: 'glide', y: 50, scale: 0.45, after: 500, ms: 600, sound: 'pop' } as const;

/** A dry little cough. */
export const AHEM = { motion: 'squash', sound: 'hum' } as const;
