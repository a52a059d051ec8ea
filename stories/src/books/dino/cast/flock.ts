import { COLOURS, flat, INK, ink, place, polar, simpleFace, stroke, times, tube } from '../../../kit';
import type { FaceMood, Placement, Point } from '../../../kit';
import { helmet, sleeve, SUIT } from './gear';

const COAT = '#8E93B8';
const FLEECE = '#FFFDF5';
const LAMB_FACE = '#F9D9C0';

interface Acting extends Placement {
  mood?: FaceMood;
  look?: Point;
  indoors?: boolean;
}

/** The old sheepdog. His neck is at x,y and his feet 112 below. */
export function moss({
  mood = 'happy',
  look = [0, 0],
  indoors,
  pointing,
  ...at
}: Acting & { pointing?: boolean }): string {
  const leg = [tube('M17 72V98', COLOURS.blue, 17, 4), ink.rect(4, 96, 38, 16, COLOURS.wood, { radius: 8, width: 4 })];
  const ear = ink.path('M30-34Q62-34 60 10Q58 30 44 22Q34 0 30-34Z', '#5C5F8A', { width: 4 });
  const whiskers = [
    ink.path('M0 8Q24 2 32 26Q22 22 20 30Q6 28 0 19Q-6 28-20 30Q-22 22-32 26Q-24 2 0 8Z', FLEECE, { width: 3 }),
    flat.ellipse(0, 9, 10, 7, INK),
  ];
  const head = [
    ink.ellipse(0, 0, 48, 45, COAT, { width: 4.5 }),
    flat.path('M-8-40H8Q8-6 26 12Q36 42 0 43T-26 12Q-8-6-8-40Z', FLEECE),
    simpleFace({ mood, look, y: -4, cheeks: false }),
    place([ink.path('M-8 22v10a8 8 0 0 0 16 0V22Z', COLOURS.pink, { width: 3 }), whiskers], {
      x: look[0] * 7,
      y: look[1] * 6,
    }),
    ear,
    place(ear, { flip: true }),
    ink.path('M-38-32Q-34-60 2-58Q38-58 38-36L52-28Q0-38-38-32Z', '#C9803F', { width: 4 }),
    !indoors && helmet(72),
  ];
  const body = [
    ink.path('M30 66Q72 72 72 34Q56 52 32 46Z', COAT, { width: 4 }),
    leg,
    place(leg, { flip: true }),
    !indoors && tube('M-80 108V-30q0-22-17-22t-15 22', COLOURS.wood, 6, 3.5),
    sleeve([26, 28], pointing ? [80, 10] : [52, 58], COLOURS.blue, 15),
    sleeve([-26, 28], indoors ? [-52, 58] : [-78, 42], COLOURS.blue, 15),
    ink.rect(-36, 4, 72, 78, SUIT, { radius: 26, width: 4.5 }),
    stroke('M-33 60Q0 70 33 60', COLOURS.blue, 8),
    ink.circle(0, 38, 7, COLOURS.gold, { width: 3 }),
    place(head, { y: indoors ? -36 : -52 }),
    tube('M-26 14Q0 24 26 14', COLOURS.blue, 8, 3.5),
  ];
  return place(body, at);
}

function fleece(rx: number, ry: number, puffs: number): string {
  const corner = (i: number): string => {
    const [x, y] = polar((i * 360) / puffs, 1);
    return `${Math.round(x * rx)} ${Math.round(y * ry)}`;
  };
  const r = Math.round(((rx + ry) * 1.8) / puffs);
  const rim = times(puffs, (i) => `A${r} ${r} 0 0 1 ${corner(i + 1)}`);
  return ink.path(`M${corner(0)}${rim.join('')}Z`, FLEECE, { width: 4 });
}

/** A lamb facing right, with its chin at x,y and its boots 52 below. */
export function lamb({ mood, look, indoors, boots = COLOURS.teal, ...at }: Acting & { boots?: string }): string {
  const ear = ink.ellipse(34, -2, 12, 7, COLOURS.pink, { rotate: 24, width: 3.5 });
  const head = [
    ear,
    place(ear, { flip: true }),
    ink.ellipse(0, 0, 29, 27, LAMB_FACE, { width: 4 }),
    place(fleece(18, 7, 6), { y: -25 }),
    simpleFace({ mood, look, scale: 0.58 }),
    !indoors && helmet(48),
  ];
  const body = [
    tube('M-48 26l-3 20M-30 30v17M-8 30v17M8 26l6 19', boots, 8, 3.5),
    place(fleece(40, 26, 9), { x: -22, y: 8 }),
    place(head, { x: 4, y: -24 }),
  ];
  return place(body, at);
}

/** The littlest lamb, known by her pink boots and bow. */
export function button({ mood, look, indoors, ...at }: Acting): string {
  const bow = ink.path('M20-52l-12-11v20l25-18v20Z', '#FF6F91', { width: 3 });
  return place([lamb({ mood, look, indoors, boots: '#FF6F91' }), bow], at);
}
