import { drawFace } from '../rig/face';
import { NO_BUBBLE, bubble } from '../rig/helmet';
import { OUTLINE, line, oval, patch, place, shape, type Point } from '../../svg';
import type { Acting, Character, Coat, FaceLayout, Figure, Pose } from '../rig/types';

const FINE_OUTLINE = 2.6;
const BODY =
  'M12 34C-12 34-22 54-30 60c-5 3-9-2-8-10c8-2 13-9 11-18c-7 0-12 3-14 8c-3-5-9-7-15-5c-1 8 3 14 8 16c-3 32 20 54 58 54c28 0 45-12 45-33c0-22-19-38-43-38z';
const JETS = 'M14 32c0-10 4-16 12-16M14 32c0-12-5-19-13-18M14 30V10';
const SPOUT = line(JETS, 8) + line(JETS, 4, '#8FE3FF');
const belly = (coat: Coat): string =>
  patch('M53 82C34 93 0 94-31 90c10 10 24 15 41 15c23 0 38-8 43-23z', coat.pale) +
  line('M-6 96q4 4 9 6M8 96q2 4 6 6M22 95q1 4 3 6', 1.2, coat.trim);
/** From behind she is a dome with her flukes raised in the middle. */
const rear = (coat: Coat): string =>
  place(SPOUT, { x: 4, y: 0 }) +
  shape('M16 34c27 0 42 18 42 39s-17 32-42 32s-42-11-42-32s15-39 42-39z', coat.fur) +
  patch(oval(30, 45, 2.2) + oval(38, 50, 1.6) + oval(0, 46, 1.6), coat.trim) +
  shape(
    'M2 98c7-4 8-12 6-18c-12 1-21-7-22-18c11-3 20 0 25 6c4-7 13-11 24-9c0 11-6 18-15 20c2 7 5 14 12 18',
    coat.shade,
  );
const GLASS = bubble(oval(6, 60, 73, 62), 'M-38 20q9-8 20-12');
const FACE: FaceLayout = { eyes: [20, 0], cheeks: [30, 13], mouth: [0, 10], mouthScale: 1.15 };
const FACE_AT: Point = [21, 65];
const FIN_LENGTH = 22;
const LEADING_ROOT: Point = [50, 80];
const TRAILING_ROOT: Point = [-12, 83];
const REAR_ROOT: Point = [-18, 80];

/** Fin angles (leading, trailing) in degrees clockwise from pointing right, then the lean of the body. */
const SWIMS: Record<Pose, readonly [number, number, number]> = {
  stand: [50, 120, 0],
  wave: [-25, 120, 0],
  point: [-5, 130, 0],
  cheer: [-38, 225, -8],
  run: [70, 165, 8],
  jump: [-20, 150, -26],
  float: [15, 150, -10],
  sit: [65, 80, 0],
  think: [55, 5, -5],
  reach: [-30, 130, -18],
  hold: [140, 30, 0],
  shrug: [-15, 195, 6],
  tiptoe: [30, 140, -14],
  sleep: [70, 50, 6],
  walk: [60, 145, 3],
  hips: [80, 60, -8],
  fly: [-10, 170, -14],
};

function fin(coat: Coat, root: Point, angle: number): string {
  return place(shape('M0-6c10-5 23-2 28 4C23 8 9 9 0 6', coat.shade), { x: root[0], y: root[1], rotate: angle });
}

function drawBody(
  coat: Coat,
  { mood, look, view }: Omit<Acting, 'pose'>,
  outline: number,
  faceScale: number,
): { body: string; eyes: string } {
  const freckles = patch(oval(-4, 46, 2.2) + oval(-11, 52, 1.6) + oval(3, 41, 1.4), coat.trim);
  const skin = SPOUT + patch(BODY, coat.fur) + belly(coat) + freckles + line(BODY, outline);
  if (view === 'back') return { body: rear(coat), eyes: '' };
  const { features, eyes } = drawFace(FACE, mood, look, coat.marking);
  const onFace = (content: string): string => place(content, { x: FACE_AT[0], y: FACE_AT[1], scale: faceScale });
  return {
    body: skin + onFace(features) + place(coat.hat, { x: 35, y: 43, rotate: 27, scale: 0.85 }),
    eyes: onFace(eyes),
  };
}

function drawFigure(coat: Coat, acting: Acting): Figure {
  const [leadingAngle, trailingAngle, lean] = SWIMS[acting.pose];
  const { body, eyes } = drawBody(coat, acting, FINE_OUTLINE, 0.72);
  const leading = fin(coat, LEADING_ROOT, leadingAngle);
  const trailing = fin(coat, TRAILING_ROOT, trailingAngle);
  const fromBehind = acting.view === 'back';
  const clasped = acting.pose === 'hold' && !fromBehind;
  const { tint, rim } = acting.helmet ? GLASS : NO_BUBBLE;
  const radians = (leadingAngle * Math.PI) / 180;
  const tip: Point = [
    LEADING_ROOT[0] + FIN_LENGTH * Math.cos(radians),
    LEADING_ROOT[1] + FIN_LENGTH * Math.sin(radians),
  ];
  return {
    behind: tint + (fromBehind ? fin(coat, REAR_ROOT, 180 - SWIMS.stand[0]) : ''),
    leadingArm: clasped ? '' : leading,
    body: fromBehind ? body : body + trailing,
    eyes,
    front: (clasped ? leading : '') + rim,
    fingers: clasped ? leading + trailing : '',
    grip: clasped ? [20, 96] : tip,
    shoulder: LEADING_ROOT,
    eyeLine: FACE_AT[1],
    lean,
    drop: 0,
  };
}

/** Oona: no suit. She acts with her fins and the lean of her body, and her head is all of her. */
export const whale = (coat: Coat): Character => ({
  top: 7,
  ground: 106,
  outline: FINE_OUTLINE,
  portrait: { height: 0.66, x: 0.44 },
  figure: (acting) => drawFigure(coat, acting),
  head: (acting) => {
    const { body, eyes } = drawBody(coat, acting, OUTLINE, 0.8);
    const whole = body + eyes + fin(coat, TRAILING_ROOT, 120);
    return acting.helmet ? GLASS.tint + whole + GLASS.rim : whole;
  },
});
