import { pitchOf } from '../../../heroes/rig/gaze';
import { COLOURS, flat, gazeAt, ink, join, polar, stroke, tube } from '../../../kit';
import type { FaceMood, Placement, Point } from '../../../kit';

export const SUIT = '#F7F5FF';

/** Side characters are drawn facing right, and turn to face `lookAt` unless `flip` is given. */
export interface Acting extends Placement {
  mood?: FaceMood;
  lookAt?: Point;
  /** No helmet. */
  indoors?: boolean;
}

/** Where someone stands, how far their head tips, and where their pupils point, given where their eyes are drawn. */
export function turnToLook(at: Placement, lookAt: Point | undefined, eyes: Point): [Placement, number, Point?] {
  if (!lookAt) return [at, 0];
  const turned = { flip: lookAt[0] < (at.x ?? 0), ...at };
  const gaze = gazeAt(lookAt, turned, eyes);
  return [turned, pitchOf(gaze), gaze];
}

/** A glass bubble over a head that is drawn about 0,0. */
export function helmet(r: number): string {
  return join(
    ink.circle(0, 0, r, 'none', { width: 6 }),
    flat.circle(0, 0, r, 'none', { stroke: COLOURS.ice, width: 2.5 }),
    stroke(`M${polar(212, r - 8)}A${r} ${r} 0 0 1 ${polar(240, r - 8)}`, COLOURS.white, 3.5),
  );
}

/** A suited arm from a shoulder to a gloved hand. */
export function sleeve(shoulder: Point, hand: Point, glove: string, thickness: number): string {
  return tube(`M${shoulder}L${hand}`, SUIT, thickness, 4) + ink.circle(...hand, thickness * 0.72, glove, { width: 4 });
}
