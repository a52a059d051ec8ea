import { COLOURS, flat, ink, join, tube, type Fragment, type Placement } from '../../../kit';
import { taviFace } from '../cast/tavi';
import { card } from './home';

export function portrait(content: Fragment, at: Placement, colour: string = COLOURS.blue): string {
  return card([flat.rect(-100, -100, 200, 200, colour), content], at);
}

export const FROM_THE_LEFT = taviFace(190, 'proud', { view: 'side', flip: true });
export const FROM_THE_RIGHT = taviFace(190, 'proud', { view: 'side' });
export const BABY_TAVI = [
  ink.circle(0, 6, 90, COLOURS.white, { width: 4, stroke: COLOURS.blue, dash: '14 8' }),
  taviFace(160, 'excited'),
  ink.ellipse(0, 38, 26, 17, COLOURS.blue, { width: 4 }),
  tube('M0 42a15 15 0 1 0 .1 0', COLOURS.pink, 5, 3),
];

export const PICTURES_OF_ME = join(
  portrait(false, { x: 30, y: -26, scale: 0.28, rotate: 30 }),
  portrait(taviFace(190, 'proud'), { x: 18, y: -38, scale: 0.32, rotate: 10 }),
);
