import { WHITE, line, patch, type Point } from '../../svg';
import type { View } from './types';

const GLASS = '#CFF1FF';

/** The tint goes behind the wearer, so that their colours stay strong. */
export interface Bubble {
  tint: string;
  rim: string;
}

export const NO_BUBBLE: Bubble = { tint: '', rim: '' };

export function bubble(path: string, glint: string): Bubble {
  return { tint: patch(path, GLASS, 0.25), rim: line(path, 5.5) + line(path, 2.5, GLASS) + line(glint, 3.5, WHITE) };
}

/** Clears the tallest and the widest ears, and closes on the collar. */
const HELMET = bubble('M-28 111A67 67 0 1 1 28 111Q0 119-28 111z', 'M-40 7q9-8 20-12M-48 16l1-1');
/** With room for a snout. */
const TURNED_HELMET = bubble('M-26 111A69 66.5 0 1 1 32 110Q3 119-26 111z', 'M-38 8q9-8 20-12M-46 17l1-1');

export const HELMET_TOP: Point = [0, -17];

export function helmetFor(view?: View): Bubble {
  return view === 'threeQuarter' || view === 'side' ? TURNED_HELMET : HELMET;
}
