import { INK, WHITE, inked, line, oval, patch, shape, tube } from '../../../svg';
import { blinking } from '../../../heroes/rig/blinking';
import { gazeAt, place, polar, spell, type Placement, type Point } from '../../../kit';
import { underGlass } from './helmet';
import { living } from './living';

const SKIN = '#CDE87A';
const SHELL = '#A774E8';
const THROAT = '#8A2F55';

type Eye = (x: number, y: number, gaze: Point) => string;

const shutEye = (x: number, y: number): string => shape(oval(x, y, 11), SKIN, 3) + line(`M${x - 6} ${y}q6 7 12 0`, 3);
const eyeball: Eye = (x, y, [dx, dy]) =>
  shape(oval(x, y, 11), WHITE, 3) +
  patch(oval(x + dx * 4.5, y + dy * 4.5, 5.5), INK) +
  patch(oval(x + dx * 4.5 + 2, y + dy * 4.5 - 2, 1.8), WHITE);
/** A lid that comes down further on the left or the right gives her a brow. */
const lidded =
  (left: number, right: number): Eye =>
  (x, y, gaze) => {
    const [from, to] = [polar(180 + left, 11, [x, y]), polar(-right, 11, [x, y])];
    return blinking(eyeball(x, y, gaze) + shape(`M${spell(from)}A11 11 0 0 1 ${spell(to)}z`, SKIN, 3), shutEye(x, y));
  };
const openEye: Eye = (x, y, gaze) => blinking(eyeball(x, y, gaze), shutEye(x, y));
const calmEye = lidded(22, 22);
const wistfulEye = lidded(0, 45);
const merryEye: Eye = (x, y) => shape(oval(x, y, 11), SKIN, 3) + line(`M${x - 6} ${y + 3}q6-10 12 0`, 3);

const SMILE = line('M32-46q10 10 20 0', 3);
const ROUND_MOUTH = shape(oval(43, -42, 5, 6), THROAT, 2.5);
const GRIN = shape('M30-50q12 3 24 0c0 22-24 22-24 0z', THROAT, 2.5) + patch(oval(42, -38, 6, 3), '#FF8FA8');

/** `sweep` is how far the wind bends her eye stalks back. */
const FACES = {
  calm: { eye: calmEye, mouth: SMILE, sweep: 0 },
  talking: { eye: calmEye, mouth: ROUND_MOUTH, sweep: 0 },
  happy: { eye: openEye, mouth: SMILE, sweep: 0 },
  wistful: { eye: wistfulEye, mouth: line('M33-41q9-11 18 0', 3), sweep: -6 },
  amazed: { eye: openEye, mouth: ROUND_MOUTH, sweep: 0 },
  fond: { eye: merryEye, mouth: SMILE, sweep: 0 },
  asleep: { eye: shutEye, mouth: SMILE, sweep: -8 },
  thrilled: { eye: merryEye, mouth: GRIN, sweep: 16 },
};

export type MoMood = keyof typeof FACES;

interface MoOptions extends Placement {
  mood: MoMood;
  lookAt?: Point;
  helmet?: boolean;
}

/** Mo the Snail, 130 wide and 105 tall, facing right from the middle of her foot. */
export function mo({ mood, lookAt, helmet, ...placement }: MoOptions): string {
  const gaze: Point = lookAt ? gazeAt(lookAt, placement, [42, -92]) : [1, 0];
  const { eye, mouth, sweep } = FACES[mood];
  const figure = [
    tube(`M34-62q0-14 ${-6 - sweep} -28M50-62q4-14 ${6 - sweep} -26`, 4, SKIN),
    shape('M-68 0q14-16 40-18h42q6-8 5-28c0-32 46-32 46 0q1 26-7 36Q54 0 38 0z', SKIN),
    shape(oval(-16, -46, 37), SHELL),
    line('M-16-44c8-2 6-14-4-13c-16 2-15 26 3 27c26 0 28-36 4-41', 4, '#5B34A8'),
    line('M-44-56q4-13 15-18', 4, '#E3CEFF'),
    shape('M19-28q20 10 43 2l-2 8l-12 4l-6 10l-8-11l-17-5z', '#FF6B5E', 3),
    patch(oval(28, -47, 5, 3.5), '#FF8FA8'),
    eye(31 - sweep, -93, gaze) + eye(56 - sweep, -91, gaze) + place(mouth, { x: 5 }),
  ].join('');
  return place(
    inked(helmet ? underGlass(figure, 'M-66 2A84 84 0 1 1 72 2z', 'M-54-84q10-20 30-28') : figure),
    placement,
  );
}

export const liveMo = living('mo', mo);
