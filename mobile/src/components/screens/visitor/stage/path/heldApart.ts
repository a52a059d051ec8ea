import type { Point } from '@space-visitors/stories/svg';
import { lerp } from '../cues';

/** Nearer than this many gaps, the visitor is drawn farther off than it is. */
const EASED_FROM = 1.2;
/** Nearer than this many, its true direction turns too quickly to follow, so it is turned evenly. */
const TURNED_FROM = 0.7;

function unwrapped(angles: number[]): number[] {
  let last = angles[0]!;
  return angles.map((angle) => (last = angle + 2 * Math.PI * Math.round((last - angle) / (2 * Math.PI))));
}

/**
 * The visitor's places, moved so that it is never within `gap` of Earth's at the same step.
 * It swings round on the side by which it really passes, and elsewhere it stays where it is.
 */
export function heldApart(visitor: readonly Point[], earth: readonly Point[], gap: number): Point[] {
  const offsets = visitor.map(([x, y], i): Point => [x - earth[i]![0], y - earth[i]![1]]);
  const distances = offsets.map(([x, y]) => Math.hypot(x, y));
  const angles = unwrapped(offsets.map(([x, y]) => Math.atan2(y, x)));

  let entered = 0;
  distances.forEach((distance, left) => {
    if (distance < gap * TURNED_FROM && left < distances.length - 1) return;
    for (let i = entered + 1; i < left; i++) {
      angles[i] = lerp(angles[entered]!, angles[left]!, (i - entered) / (left - entered));
    }
    entered = left;
  });

  return earth.map(([x, y], i) => {
    const distance = Math.max(distances[i]!, gap + distances[i]! * (1 - 1 / EASED_FROM));
    return [x + distance * Math.cos(angles[i]!), y + distance * Math.sin(angles[i]!)];
  });
}
