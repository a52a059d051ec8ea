import { angleTo, polar, toLocal, type Placement, type Point } from '../../svg';
import type { Look } from './types';

/** On a turned head, a look moves only the pupils. */
export const GLANCES: Partial<Record<Look, Point>> = {
  left: [-1, 0],
  right: [1, 0],
  up: [0.4, -0.9],
  down: [0.4, 0.9],
};

/** The direction from `eyes`, a point of a drawing that is put `at` a place, to a `target` outside that drawing. */
export function gazeAt(target: Point, at: Placement, eyes: Point = [0, 0]): Point {
  return polar(angleTo(eyes, toLocal(target, at)), 1);
}

/** Degrees by which a head that faces right tips towards a gaze. The eyes do the rest. */
export function pitchOf([x, y]: Point): number {
  return Math.min(16, Math.max(-26, angleTo([0, 0], [Math.abs(x), y]) / 2));
}
