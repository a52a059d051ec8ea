import { INK, WHITE, inked, line, oval, patch, shape, tube } from '../../../svg';
import { place, type Placement } from '../../../kit';
import { underGlass } from './helmet';

const SKIN = '#CDE87A';
const SHELL = '#A774E8';
const THROAT = '#8A2F55';

type Eye = (x: number, y: number) => string;

const openEye: Eye = (x, y) =>
  shape(oval(x, y, 11), WHITE, 3) + patch(oval(x + 2, y + 1, 5.5), INK) + patch(oval(x + 4, y - 1, 1.8), WHITE);
const calmEye: Eye = (x, y) => openEye(x, y) + shape(`M${x - 11} ${y - 2}a11 10 0 0 1 22 0z`, SKIN, 3);
const merryEye: Eye = (x, y) => shape(oval(x, y, 11), SKIN, 3) + line(`M${x - 6} ${y + 3}q6-10 12 0`, 3);
const shutEye: Eye = (x, y) => shape(oval(x, y, 11), SKIN, 3) + line(`M${x - 6} ${y}q6 7 12 0`, 3);

const SMILE = line('M32-46q10 10 20 0', 3);
const ROUND_MOUTH = shape(oval(43, -42, 5, 6), THROAT, 2.5);
const GRIN = shape('M30-50q12 3 24 0c0 22-24 22-24 0z', THROAT, 2.5) + patch(oval(42, -38, 6, 3), '#FF8FA8');

/** `sweep` is how far the wind bends her eye stalks back. */
const FACES = {
  calm: { eye: calmEye, mouth: SMILE, sweep: 0 },
  talking: { eye: calmEye, mouth: ROUND_MOUTH, sweep: 0 },
  happy: { eye: openEye, mouth: SMILE, sweep: 0 },
  amazed: { eye: openEye, mouth: ROUND_MOUTH, sweep: 0 },
  fond: { eye: merryEye, mouth: SMILE, sweep: 0 },
  asleep: { eye: shutEye, mouth: SMILE, sweep: -8 },
  thrilled: { eye: merryEye, mouth: GRIN, sweep: 16 },
};

export type MoMood = keyof typeof FACES;

/** Mo the Snail, 130 wide and 105 tall, facing right from the middle of her foot. */
export function mo(mood: MoMood, placement: Placement, helmet = false): string {
  const { eye, mouth, sweep } = FACES[mood];
  const figure = [
    tube(`M34-62q0-14 ${-6 - sweep} -28M50-62q4-14 ${6 - sweep} -26`, 4, SKIN),
    shape('M-68 0q14-16 40-18h42q6-8 5-28c0-32 46-32 46 0q1 26-7 36Q54 0 38 0z', SKIN),
    shape(oval(-16, -46, 37), SHELL),
    line('M-16-44c8-2 6-14-4-13c-16 2-15 26 3 27c26 0 28-36 4-41', 4, '#5B34A8'),
    line('M-44-56q4-13 15-18', 4, '#E3CEFF'),
    shape('M19-28q20 10 43 2l-2 8l-12 4l-6 10l-8-11l-17-5z', '#FF6B5E', 3),
    patch(oval(26, -47, 4, 3) + oval(58, -47, 4, 3), '#FF8FA8'),
    eye(28 - sweep, -93) + eye(56 - sweep, -91) + mouth,
  ].join('');
  return place(
    inked(helmet ? underGlass(figure, 'M-66 2A84 84 0 1 1 72 2z', 'M-54-84q10-20 30-28') : figure),
    placement,
  );
}
