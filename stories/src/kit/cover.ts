import { rays } from './marks';
import { picture } from './picture';
import { sky } from './skies';
import type { Fragment } from './svg';

/** A cover: rays on a sky of these colours, from the top down, behind the hero and an emblem. */
export function cover(colours: readonly string[], ...subjects: Fragment[]): string {
  return picture(sky(colours), rays(), subjects);
}
