import { gazeAt, simpleFace, uranus, type FaceMood, type Point } from '../../../kit';

export interface UranusOptions {
  x: number;
  y: number;
  r: number;
  mood?: FaceMood;
  lookAt?: Point;
  /** As Oona thinks that it should be. */
  upright?: boolean;
}

/** Uranus with a face, and its rings round its waist, so that anyone can see that it is lying down. */
export function lyingUranus({ mood = 'calm', lookAt, upright, ...globe }: UranusOptions): string {
  const rotate = upright ? 0 : 98;
  const gaze = lookAt && gazeAt(lookAt, { x: globe.x, y: globe.y, rotate });
  return uranus({ ...globe, rotate, face: simpleFace({ rotate, pivot: [0, 22], scale: 1.45, mood, gaze }) });
}
