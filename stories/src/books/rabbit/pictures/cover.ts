import { picture, rays, sky, type Fragment } from '../../../kit';

export function cover(colours: readonly string[], ...emblem: Fragment[]): string {
  return picture(sky(colours), rays(), emblem);
}
