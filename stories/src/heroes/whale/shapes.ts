import {
  curveThrough,
  line,
  marked,
  oval,
  patch,
  place,
  polar,
  shape,
  spell,
  type Placement,
  type Point,
} from '../../svg';
import type { Coat, FaceLayout, Turn } from '../rig/types';
import type { Spine } from './swims';

export const FINE_OUTLINE = 2.6;

/** One view of her body. Her forehead is near 36,43 in all of them, so that what rides there stays put. */
export interface WhaleShape {
  skin: string;
  face?: { layout: FaceLayout; at: Placement };
  /** The roots of the leading and trailing fins. */
  fins: readonly [Point, Point];
  /** What her bubble must clear. The portrait has a bubble of its own. */
  extremes?: readonly Point[];
}

const JETS = 'M14 32c0-10 4-16 12-16M14 32c0-12-5-19-13-18M14 30V10';
const SPOUT = line(JETS, 8) + line(JETS, 4, '#8FE3FF');
const SPOUT_TOP: Point = [14, 8];
const FLUKES = 'M-5-5C3-7 1-20 19-24C24-15 21-5 15 0C21 5 24 15 19 24C1 20 3 7-5 5';
const FACE: FaceLayout = { eyes: [20, 0], cheeks: [30, 13], mouth: [0, 10], mouthScale: 1.15 };
const TURNED_FACES: Record<Turn, WhaleShape['face']> = {
  threeQuarter: {
    layout: { turn: 'threeQuarter', eyes: [17, 0], cheeks: [-28, 14], mouth: [5, 12], mouthScale: 1.2 },
    at: { x: 29, y: 65, scale: 0.74 },
  },
  side: {
    layout: { turn: 'side', eyes: [0, 0], cheeks: [-12, 15], mouth: [35, 17], mouthScale: 1.25 },
    at: { x: 26, y: 65, scale: 0.8 },
  },
};

const freckles = ({ trim }: Coat): string => patch(oval(-4, 46, 2.2) + oval(-11, 52, 1.6) + oval(3, 41, 1.4), trim);

/** As the app shows her: side on, with her face to the reader. */
export function portraitShape(coat: Coat, outline: number, faceScale: number): WhaleShape {
  const body =
    'M12 34C-12 34-22 54-30 60c-5 3-9-2-8-10c8-2 13-9 11-18c-7 0-12 3-14 8c-3-5-9-7-15-5c-1 8 3 14 8 16c-3 32 20 54 58 54c28 0 45-12 45-33c0-22-19-38-43-38z';
  const belly =
    patch('M53 82C34 93 0 94-31 90c10 10 24 15 41 15c23 0 38-8 43-23z', coat.pale) +
    line('M-6 96q4 4 9 6M8 96q2 4 6 6M22 95q1 4 3 6', 1.2, coat.trim);
  return {
    skin: SPOUT + marked(body, coat.fur, belly + freckles(coat), outline),
    face: { layout: FACE, at: { x: 21, y: 65, scale: faceScale } },
    fins: [
      [50, 80],
      [-12, 83],
    ],
  };
}

interface Joint {
  at: Point;
  heading: number;
  radius: number;
}

/** The length of each stretch of the spine, and her half thickness at its end. */
const TAPER: readonly Point[] = [
  [17, 33],
  [17, 26],
  [15, 17],
  [13, 10],
  [11, 6],
  [7, 5],
];

function jointsOf(head: Joint, spine: Spine, foreshortening = 1): Joint[] {
  const joints = [head];
  for (const [i, [length, radius]] of TAPER.entries()) {
    const last = joints.at(-1)!;
    const heading = last.heading + (spine[i - 1] ?? 0);
    joints.push({ at: polar(heading, length * foreshortening, last.at), heading, radius });
  }
  // Each cross-section is square to the bend that it lies in.
  return joints.map((joint, i) => ({ ...joint, heading: (joint.heading + (joints[i + 1] ?? joint).heading) / 2 }));
}

/** Points along the body: 1 is her back, -1 her belly. */
function along(joints: readonly Joint[], share: number): Point[] {
  return joints.map(({ at, heading, radius }) => polar(heading + 90, radius * share, at));
}

function bodyOn(
  joints: readonly Joint[],
  nose: readonly Point[],
  coat: Coat,
  markings: string,
  flukeScale = 1,
): Pick<WhaleShape, 'skin' | 'extremes'> {
  const { at, heading } = joints.at(-1)!;
  const edge = [...along(joints, 1).reverse(), ...nose, ...along(joints, -1)];
  const flukes = place(shape(FLUKES, coat.fur, FINE_OUTLINE / flukeScale), {
    x: at[0],
    y: at[1],
    rotate: heading,
    scale: flukeScale,
  });
  return {
    skin: marked(curveThrough(edge), coat.fur, markings, FINE_OUTLINE) + flukes,
    extremes: [...edge, SPOUT_TOP, ...[-52, 52].map((turn) => polar(heading + turn, 31 * flukeScale, at))],
  };
}

/** Swimming to the right, with a spine that bends. */
export function turnedShape(coat: Coat, turn: Turn, spine: Spine): WhaleShape {
  const joints = jointsOf({ at: [14, 70], heading: 180, radius: 36 }, spine, turn === 'side' ? 1 : 0.86);
  const chin: Point[] = [
    [53, 86],
    [38, 101],
  ];
  const under = joints.slice(0, 5);
  const pleat = (share: number): string =>
    curveThrough([[44 + share * 8, 72 - share * 27], ...along(under.slice(0, 3), share)]);
  const inner = curveThrough([along(under, -1)[4]!, ...along(under.slice(0, 4), -0.52).reverse(), [38, 88], [55, 80]]);
  const belly = curveThrough([[55, 80], ...chin, ...along(under, -1)]) + inner.replace('M', 'L');
  const markings = patch(belly, coat.pale) + line(pleat(-0.7) + pleat(-0.86), 1.2, coat.trim) + freckles(coat);
  const { skin, extremes } = bodyOn(joints, [[38, 41], [53, 58], [56, 73], ...chin], coat, markings);
  return {
    skin: SPOUT + skin,
    extremes,
    face: TURNED_FACES[turn],
    fins:
      turn === 'side'
        ? [
            [42, 93],
            [2, 88],
          ]
        : [
            [50, 83],
            [-5, 85],
          ],
  };
}

/** Head on, with her tail showing over one shoulder. */
export function frontShape(coat: Coat, spine: Spine): WhaleShape {
  const sway = spine.reduce((sum, turn) => sum + turn) / 8;
  const tail = { x: -4, y: 62, rotate: 218 + sway };
  const stock = place(
    shape('M0-20Q24-6 42-5v10Q24 8 0 20z', coat.fur) + place(shape(FLUKES, coat.fur), { x: 42, scale: 0.85 }),
    tail,
  );
  const belly =
    patch('M-29 82Q14 98 57 82C52 99 36 105 14 105S-24 99-29 82z', coat.pale) +
    line('M-8 92q2 6 6 9M6 94q0 5 2 8M22 94q0 5-2 8M36 92q-2 6-6 9', 1.2, coat.trim);
  const body = 'M14 34C40 34 58 52 58 74C58 96 39 105 14 105S-30 96-30 74C-30 52-12 34 14 34z';
  return {
    skin: stock + SPOUT + marked(body, coat.fur, belly + freckles(coat), FINE_OUTLINE),
    face: { layout: { ...FACE, eyes: [25, 0], cheeks: [36, 13], mouthScale: 1.3 }, at: { x: 14, y: 66, scale: 0.78 } },
    fins: [
      [54, 80],
      [-26, 80],
    ],
    extremes: [SPOUT_TOP, [14, 106], ...[-20, 20].map((turn) => polar(tail.rotate + turn, 63, [tail.x, tail.y]))],
  };
}

/** From behind and above, swimming away: her blowhole, both fins, and her flukes nearest the reader. */
export function backShape(coat: Coat, spine: Spine): WhaleShape {
  const head: Joint = { at: [24, 66], heading: 148, radius: 33 };
  const sway = spine.reduce((sum, turn) => sum + turn) / 40;
  const joints = jointsOf(head, [4 + sway, 8 + sway, 10 + sway, 6, 0], 0.86);
  const nose = [122, 152, 180, 208, 238].map((turn) => polar(head.heading + turn, 33, head.at));
  const ridge = line(curveThrough(along(joints.slice(1, 6), 0.12)), 2.2, coat.shade);
  const spots = [...along(joints.slice(0, 3), 0.55), ...along(joints.slice(0, 2), -0.45)];
  const markings = ridge + line(spots.map((spot) => `M${spell(spot)}h.1`).join(''), 3.6, coat.trim);
  const { skin, extremes } = bodyOn(joints, nose, coat, markings, 1.2);
  return {
    skin: skin + shape(oval(20, 52, 5, 2.6), coat.shade, 1.8) + place(SPOUT, { x: 6, y: 18 }),
    extremes,
    fins: [along(joints, -0.85)[0]!, along(joints, 0.85)[1]!],
  };
}
