import { blinking } from '../../../heroes/rig/blinking';
import {
  COLOURS,
  darken,
  flat,
  gazeAt,
  ink,
  INK,
  place,
  shadow,
  simpleFace,
  stroke,
  toLocal,
  tube,
  type FaceMood,
  type Fragment,
  type Placement,
  type Point,
} from '../../../kit';
import { dusted } from '../scenery/mars';
import { grounded } from './grounded';

const YELLOW = '#FFD23F';
const SHELL = '#F7F5FF';
const SCREEN = '#C5F3F0';
const SHOULDER: Point = [56, -66];
const NECK: Point = [26, -122];

/** Drawn from the ground under Bolt. */
export const SOLAR_PANEL =
  ink.path('M-112-136L-42-140L-14-102L-88-96Z', '#3D63D8') +
  stroke('M-88-135l24 35M-65-137l26 35M-99-116l69-5', '#A9D4FF', 2.5);

export interface BoltOptions extends Placement {
  mood?: FaceMood | 'deadpan';
  /** Of the head, which swivels on its mast. Three-quarter unless given. */
  view?: 'threeQuarter' | 'side' | 'back';
  /** The head turns and tips to this point of the picture, even if it is behind. */
  lookAt?: Point;
  /** Degrees by which the head tips down, in place of the tip that `lookAt` gives. */
  nod?: number;
  /** Where the claw is in the picture. Without it the arm is folded away. */
  claw?: Point;
  /** Drawn about the claw. */
  holding?: Fragment;
  /** Degrees by which the front wheels lift. */
  rear?: number;
  dusty?: boolean;
}

function wheel(x: number): string {
  return ink.circle(x, -22, 21, '#5D5A86') + ink.circle(x, -22, 9, '#CBCBE6', { width: 3 });
}

function deadpanFace([across]: Point): string {
  const eye = (x: number): string => flat.path(`M${x - 7 + across * 5}-2a7 9 0 0 0 14 0Z`, INK);
  const lids = stroke('M-17-3H4M18-3H39', INK, 4);
  return blinking(eye(-6) + eye(28) + lids, lids) + stroke('M7 20h16', INK, 4);
}

function antenna(isDrooping: boolean): string {
  return isDrooping
    ? stroke('M-20-76q-4-24-26-12') + ink.circle(-50, -84, 8, COLOURS.steel, { width: 4 })
    : stroke('M-20-76l-6-20') + ink.circle(-28, -102, 8, COLOURS.coral, { width: 4 });
}

function head({ mood = 'happy', view = 'threeQuarter' }: BoltOptions, gaze?: Point): Fragment {
  const face = (turn: 'threeQuarter' | 'side'): string =>
    mood === 'deadpan' ? deadpanFace(gaze ?? [1, 0]) : simpleFace({ mood, view: turn, gaze });
  const ear = (x: number): string => ink.ellipse(x, -39, 10, 14, YELLOW, { width: 4 });
  const sides = {
    threeQuarter: [
      flat.rect(-27, -70, 76, 62, SCREEN, { radius: 18 }),
      ear(-46),
      place(face('threeQuarter'), { x: 2, y: -43, scale: 0.88 }),
    ],
    side: [
      flat.rect(8, -70, 43, 62, SCREEN, { radius: 18 }),
      ear(-18),
      place(face('side'), { x: 14, y: -44, scale: 0.88 }),
    ],
    back: [stroke('M-20-52h40M-20-39h40M-20-26h40', COLOURS.steel), ear(-54), ear(54)],
  };
  return [antenna(mood === 'sad'), ink.rect(-54, -78, 108, 78, SHELL, { radius: 24 }), sides[view]];
}

/** Turns and tips the head towards a point of Bolt's own drawing. */
function lookingHead(options: BoltOptions, target?: Point): string {
  const [x, y] = NECK;
  const flip = target && target[0] < x;
  const slope = target ? gazeAt(target, { x, y }, [0, -44])[1] : 0;
  const at = { x, y, flip, rotate: (options.nod ?? Math.round(slope * 20)) * (flip ? -1 : 1) };
  return place(head(options, target && gazeAt(target, at, [0, -44])), at);
}

function arm(claw: Point, holding: Fragment): Fragment {
  const [x = 0, y = 0] = claw.map(Math.round);
  const elbow = [(SHOULDER[0] + x) / 2 + 12, (SHOULDER[1] + y) / 2 + 16];
  return [
    tube(`M${SHOULDER}L${elbow}L${x} ${y}`, '#CBCBE6', 7, 4),
    ink.circle(...SHOULDER, 9, COLOURS.steel, { width: 4 }),
    place([holding, tube('M-4-12a11 11 0 1 0 16 12', COLOURS.coral, 5, 3.5)], { x, y }),
  ];
}

function figure(options: BoltOptions): string {
  const { claw, holding, lookAt, rear = 0 } = options;
  const rearing: Placement = { x: -54, pivot: [-54, 0], rotate: -rear };
  const own = (point: Point): Point => toLocal(toLocal(point, options), rearing);
  const machine = [
    tube('M26-90V-126', '#CBCBE6', 10, 4),
    tube('M-42-88L-56-112', COLOURS.steel, 7, 4),
    SOLAR_PANEL,
    ink.rect(-70, -92, 140, 54, YELLOW, { radius: 16 }),
    flat.path('M-67-56H67q0 15-14 15H-53q-14 0-14-15Z', darken(YELLOW, 0.14)),
    ink.circle(-2, -70, 10, COLOURS.coral, { width: 3.5 }),
    stroke('M-50-72h.1M-36-72h.1', INK, 6),
    [-54, 0, 54].map(wheel),
    lookingHead(options, lookAt && own(lookAt)),
    claw && arm(own(claw), holding),
  ];
  const clean = place(place(machine, rearing), options);
  return options.dusty ? dusted(clean) : clean;
}

/** Bolt the rover, standing on x,y and facing right. At scale 1 he is in proportion to a Juno of size 250. */
export const bolt = grounded('bolt', figure, (at) => place(shadow(0, -2, 180), at));
