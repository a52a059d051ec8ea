import { place, toPlaced, type Placement, type Point } from '../../svg';
import { SHIFTS, drawFace } from './face';
import { GLANCES, gazeAt, pitchOf } from './gaze';
import { EXPRESSIONS } from './moods';
import type { Dressed, HeadActing } from './types';

/** The y of a head's own drawing that sits on the neck. */
export const NECK = 102;

export interface DrawnHead {
  head: string;
  eyes: string;
  /** Where the head's own drawing goes, once it has turned to look. */
  at: Placement;
  mouth: Point;
}

/** `resting` is where the pose puts the head, in the same units as `lookAt`. */
export function drawHead(parts: Dressed, acting: HeadActing, resting: Placement): DrawnHead {
  const { mood, look, lookAt, blinks, view = 'front' } = acting;
  const between: Point = [0, parts.face.eyes[1]];
  const towards = lookAt && gazeAt(lookAt, resting, between);
  if (view === 'front' || view === 'back') {
    const shift: Point = towards ? [towards[0] * 6, towards[1] * 5] : SHIFTS[look];
    const face = drawFace(parts.face, EXPRESSIONS[mood], { shift, gaze: towards, blinks, marking: parts.coat.marking });
    const { ears, innerEars, skull, mask = '', nape = '' } = parts;
    const placed = { at: resting, mouth: toPlaced(parts.face.mouth, resting) };
    if (view === 'back') return { ...placed, head: ears + skull + nape, eyes: '' };
    const hat = parts.coat.hat ? place(parts.coat.hat, parts.hatSeat) : '';
    return { ...placed, head: ears + innerEars + skull + mask + face.features + hat, eyes: face.eyes };
  }
  const flip = towards && towards[0] < -0.2;
  const pitch = towards ? pitchOf(towards) : 0;
  const at = { ...resting, flip, rotate: (resting.rotate ?? 0) + (flip ? -pitch : pitch) };
  const { head, face } = parts.turned[view];
  const gaze = lookAt ? gazeAt(lookAt, at, between) : GLANCES[look];
  const { features, eyes } = drawFace({ ...face, turn: view }, EXPRESSIONS[mood], { gaze, blinks });
  return { head: head + features, eyes, at, mouth: toPlaced(face.mouth, at) };
}
