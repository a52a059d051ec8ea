import { flat, gazeAt, simpleFace, toLocal, type FaceMood, type Placement, type Point } from '../../../kit';

export interface Looking extends Placement {
  mood?: FaceMood;
  /** The whole figure turns to this point, unless `flip` is given. Without it, the face is to the reader. */
  lookAt?: Point;
}

interface Facing {
  at: Placement;
  /** How far the muzzle lies to the right of the head's middle. */
  turn: number;
  /** Degrees by which the head tips towards the gaze. */
  nod: number;
  face: string;
}

/** Turns Flit or Nuka towards what she looks at, and draws her face with a nose of this colour and width. */
export function facing({ mood, lookAt, ...given }: Looking, nose: string, width: number): Facing {
  const at = { ...given, flip: given.flip ?? (lookAt && toLocal(lookAt, given)[0] < 0) };
  const gaze = lookAt && gazeAt(lookAt, at);
  const turn = gaze ? 14 : 0;
  const features = simpleFace({ mood, gaze, view: gaze ? 'threeQuarter' : 'front' });
  return { at, turn, nod: gaze ? gaze[1] * 14 : 0, face: features + flat.ellipse(turn, 6, width, width * 0.7, nose) };
}
