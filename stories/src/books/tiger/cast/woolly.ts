import { pitchOf } from '../../../heroes/rig/gaze';
import {
  character,
  COLOURS,
  flat,
  gazeAt,
  INK,
  ink,
  join,
  place,
  polar,
  simpleFace,
  stroke,
  times,
  tube,
  type CharacterDirections,
  type FaceMood,
  type Placement,
  type Point,
} from '../../../kit';

const SKIN = '#E9C3A6';
const QUILT = '#FFC9DC';

function fleece(rx: number, ry: number, curls: number, colour: string): string {
  const rim = times(curls + 1, (i) => polar((i * 360) / curls, 1)).map(
    ([x, y]) => `${Math.round(x * rx)} ${Math.round(y * ry)}`,
  );
  const curl = Math.round((rx * 3.4) / curls);
  return ink.path(`M${rim.join(`A${curl} ${curl} 0 0 1 `)}Z`, colour, { width: 4.5 });
}

export interface WoollyOptions extends Placement {
  /** `peeking` has one eye open, and `drowsy` both half shut. */
  mood: FaceMood | 'peeking' | 'drowsy';
  lookAt?: Point;
  /** Her feet are 98 below y, and her tummy, when she lies, 64. */
  pose?: 'stand' | 'lie' | 'leap';
}

const HEAD: Point = [-52, -30];
/** Her spectacles, on a head that is turned to the right. */
const LENSES = [-5, 24];
const LEGS = {
  stand: [-34, -4, 44, 74].map((x) => ({ x, y: 50 })),
  lie: [
    { x: -34, y: 52, rotate: 88 },
    { x: 74, y: 50, rotate: -86 },
  ],
  leap: [-34, -4, 44, 74].map((x, i) => ({ x, y: 46, rotate: 50 - i * 34 })),
};

function face(mood: WoollyOptions['mood'], gaze?: Point): string {
  const dozing = mood === 'peeking' || mood === 'drowsy';
  const [across, down] = gaze ?? [1, 0];
  const openEye = (x: number): string[] => [
    flat.circle(x, 2, 12, COLOURS.white),
    flat.circle(x + across * 4, mood === 'drowsy' ? 6 : 2 + down * 4, 6, INK),
    mood === 'drowsy' ? ink.path(`M${x - 11} 4a11 12 0 1 1 22 0Z`, SKIN, { width: 2.5 }) : '',
  ];
  return join(
    simpleFace({ mood: dozing ? 'sleepy' : mood, view: 'threeQuarter', gaze, y: 2, scale: 0.85 }),
    mood === 'peeking' && openEye(LENSES[0]!),
    mood === 'drowsy' && LENSES.map(openEye),
  );
}

/** Mrs. Woolly in her quilted suit and nightcap, about 240 across, centred on x,y with her head to the left. */
export function drawWoolly({ mood, lookAt, pose = 'stand', ...at }: WoollyOptions): string {
  const gaze = lookAt && gazeAt(lookAt, at, HEAD);
  const behind = gaze !== undefined && gaze[0] > 0.3;
  const nod = gaze ? pitchOf(gaze) : 16;
  const head = [
    fleece(46, 44, 10, COLOURS.white),
    ink.ellipse(52, 6, 15, 8, SKIN, { width: 4, rotate: 28 }),
    ink.path('M-34-8Q-34-34 4-34T42-8Q50 44 12 44Q-34 44-34-8Z', SKIN, { width: 4 }),
    ink.ellipse(-48, 4, 19, 9, SKIN, { width: 4, rotate: -28 }),
    ink.path('M30-40Q16-84-44-62L-26-38Z', COLOURS.teal, { width: 4 }),
    ink.circle(-46, -58, 9, COLOURS.gold, { width: 3.5 }),
    place(fleece(30, 9, 7, COLOURS.white), { x: 3, y: -33 }),
    LENSES.map((x) => flat.circle(x, 2, 14, '#FFF4EA', { stroke: COLOURS.violet, width: 3 })),
    face(mood, gaze && [behind ? gaze[0] : -gaze[0], gaze[1]]),
  ];
  const helmeted = [
    flat.circle(0, -8, 76, '#6D6BB8'),
    place(head, { y: -8, pivot: [0, -8], flip: !behind, rotate: behind ? nod : -nod }),
    ink.circle(0, -8, 76, 'none', { width: 7 }),
    flat.circle(0, -8, 76, 'none', { stroke: COLOURS.ice, width: 3 }),
    stroke('M-58-38q8-16 22-24', COLOURS.white, 4),
  ];
  const leg = [tube('M0 0v36', QUILT, 13, 4), ink.rect(-15, 30, 27, 18, COLOURS.teal, { radius: 8, width: 4 })];
  return place(
    [
      LEGS[pose].map((hip) => place(leg, hip)),
      place(fleece(14, 14, 6, QUILT), { x: 116, y: -10 }),
      place(fleece(84, 58, 12, QUILT), { x: 20, y: 6 }),
      stroke('M26 22q4 14 18 8M-16 42q8 10 18 2', '#E58FB2', 4),
      tube('M62-46Q80 6 58 58', COLOURS.teal, 12, 3.5),
      ink.rect(56, -6, 28, 24, COLOURS.gold, { radius: 6, width: 3.5 }),
      place(helmeted, { x: HEAD[0], y: HEAD[1] }),
    ],
    at,
  );
}

export function woolly(options: WoollyOptions, directions?: CharacterDirections<WoollyOptions>): string {
  return character('woolly', drawWoolly, options, directions);
}
