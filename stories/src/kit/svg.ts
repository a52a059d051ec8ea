import { PICTURE_SIDE } from '@space-visitors/domain';
import { place, type Fragment } from '../svg';

export { join, place, tag, toLocal, toPlaced, type Fragment, type Placement } from '../svg';

/** The side of every picture. */
export const SIZE = PICTURE_SIDE;
/** Phones crop up to this much from each edge. */
export const SAFE_MARGIN = 75;

/** Moves the camera: the point x,y of a scene comes to the middle of the picture, `scale` times as large. */
export function zoom(scene: Fragment, { x, y, scale }: { x: number; y: number; scale: number }): string {
  return place(scene, { x: SIZE / 2 - x * scale, y: SIZE / 2 - y * scale, scale });
}
