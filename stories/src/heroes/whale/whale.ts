import {
  OUTLINE,
  angleTo,
  distanceTo,
  oval,
  place,
  polar,
  round,
  shape,
  spell,
  tag,
  toLocal,
  toPlaced,
  type Point,
} from '../../svg';
import { SHIFTS, drawFace } from '../rig/face';
import { GLANCES, gazeAt, pitchOf } from '../rig/gaze';
import { NO_BUBBLE, bubble, type Bubble } from '../rig/helmet';
import { EXPRESSIONS } from '../rig/moods';
import type { Acting, Aim, Character, Coat, Figure, HeadActing } from '../rig/types';
import { FINE_OUTLINE, backShape, frontShape, portraitShape, turnedShape, type WhaleShape } from './shapes';
import { SWIMS, type Spine } from './swims';

const [TOP, GROUND] = [7, 106];
const CENTRE: Point = [0, (TOP + GROUND) / 2];
const FIN_LENGTH = 22;
/** A fin stretches this far to grip. */
const LONGEST_FIN = 40;
/** Her bubble leaves room for a rider on her forehead. */
const RIDER_TOP: Point = [53, 15];
const PROFILE_FINS: readonly Point[] = [
  [2, 88],
  [17, 92],
];
const PORTRAIT_GLASS = { ...bubble(oval(6, 60, 73, 62), 'M-38 20q9-8 20-12'), top: [6, -2] as const };

interface Fin {
  root: Point;
  angle: number;
  length: number;
}

function drawFin(coat: Coat, { root, angle, length }: Fin): string {
  const fin = shape('M0-6c10-5 23-2 28 4C23 8 9 9 0 6', coat.shade);
  const stretched =
    length === FIN_LENGTH ? fin : tag('g', { transform: `scale(${round(length / FIN_LENGTH, 2)} 1)` }, fin);
  return place(stretched, { x: root[0], y: root[1], rotate: angle });
}

const tipOf = ({ root, angle, length }: Fin): Point => polar(angle, length, root);

function aimFin(root: Point, { at, hand }: Aim): Fin {
  const angle = angleTo(root, at);
  if (hand === 'fist') return { root, angle, length: Math.min(distanceTo(root, at), LONGEST_FIN) };
  // Any steeper, and it would be lost against her head.
  return { root, angle: angle > -90 ? Math.max(angle, -35) : angle, length: FIN_LENGTH * 1.3 };
}

/** The smallest oval, near enough, that clears the points. */
function glassRound(points: readonly Point[]): Bubble & { top: Point } {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [x, y] = [(Math.min(...xs) + Math.max(...xs)) / 2, (Math.min(...ys) + Math.max(...ys)) / 2];
  const [width, height] = [Math.max(...xs) - x, Math.max(...ys) - y];
  const room = Math.max(...points.map((point) => Math.hypot((point[0] - x) / width, (point[1] - y) / height)));
  const [rx, ry] = [Math.round(width * room + 7), Math.round(height * room + 7)];
  const inside = (angle: number, share: number): string =>
    spell([x + polar(angle, rx * share)[0], y + polar(angle, ry * share)[1]]);
  return {
    ...bubble(oval(x, y, rx, ry), `M${inside(228, 0.88)}Q${inside(238, 0.9)} ${inside(248, 0.88)}`),
    top: [x, y - ry],
  };
}

function shapeOf(coat: Coat, view: HeadActing['view'], spine: Spine): WhaleShape {
  if (!view) return portraitShape(coat, FINE_OUTLINE, 0.72);
  if (view === 'front') return frontShape(coat, spine);
  return view === 'back' ? backShape(coat, spine) : turnedShape(coat, view, spine);
}

function drawBody(coat: Coat, { skin, face }: WhaleShape, acting: HeadActing): { body: string; eyes: string } {
  if (!face) return { body: skin, eyes: '' };
  const { mood, look, lookAt, blinks } = acting;
  const gaze = lookAt && gazeAt(lookAt, face.at);
  const looking = face.layout.turn
    ? { gaze: gaze ?? GLANCES[look] }
    : { gaze, shift: gaze ? ([gaze[0] * 7, gaze[1] * 6] as const) : SHIFTS[look], marking: coat.marking };
  const { features, eyes } = drawFace(face.layout, EXPRESSIONS[mood], { ...looking, blinks });
  const hat = coat.hat ? place(coat.hat, { x: 35, y: 43, rotate: 27, scale: 0.85 }) : '';
  return { body: skin + place(features, face.at) + hat, eyes: place(eyes, face.at) };
}

function drawFigure(coat: Coat, acting: Acting): Figure {
  const { pose, view, lookAt, aims = [] } = acting;
  const [leadingAngle, trailingAngle, poseLean, spine, profileAngle] = SWIMS[pose];
  const form = shapeOf(coat, view, spine);
  // She has no neck, so all of her tips towards what she looks at.
  const towards = lookAt && form.face?.layout.turn && gazeAt(lookAt, { rotate: poseLean, pivot: CENTRE }, CENTRE);
  const lean = poseLean + (towards && towards[0] > 0 ? pitchOf(towards) : 0);
  const onBody = (point: Point): Point => toLocal(point, { rotate: lean, pivot: CENTRE });
  // In profile her near fin gestures, but would cover her face if it reached, so the far one does that.
  const isNearLeading = view === 'side' && aims.length === 0;
  const roots = isNearLeading ? PROFILE_FINS : form.fins;
  const angles = isNearLeading
    ? [profileAngle, 100]
    : view === 'back'
      ? [60 + leadingAngle / 3, 195 + trailingAngle / 6]
      : [leadingAngle, trailingAngle];
  const [leading, trailing] = roots.map((root, i): Fin => {
    const aim = aims[i];
    return aim
      ? aimFin(root, { ...aim, at: onBody(aim.at) })
      : { root, angle: angles[i]!, length: view ? FIN_LENGTH * 1.2 : FIN_LENGTH };
  }) as [Fin, Fin];
  const [leadingFin, trailingFin] = [drawFin(coat, leading), drawFin(coat, trailing)];
  const { body, eyes } = drawBody(coat, form, { ...acting, lookAt: lookAt && onBody(lookAt) });
  const finTips = [leading, trailing].map((fin) => tipOf({ ...fin, length: fin.length * 1.25 }));
  const glass = form.extremes ? glassRound([...form.extremes, ...finTips, RIDER_TOP]) : PORTRAIT_GLASS;
  const { tint, rim } = acting.helmet ? glass : NO_BUBBLE;
  const clasped = pose === 'hold' && view !== 'back' && view !== 'side';
  const isLeadingOver = isNearLeading || (view !== 'back' && Math.abs(leading.angle) > 110);
  const isTrailingUnder = isNearLeading || view === 'back';
  return {
    behind: tint + (isTrailingUnder ? trailingFin : ''),
    leadingArm: isLeadingOver ? '' : leadingFin,
    collar: '',
    body: body + (isTrailingUnder ? '' : trailingFin),
    eyes,
    front: (isLeadingOver ? leadingFin : '') + rim,
    fingers: clasped ? leadingFin + trailingFin : '',
    grip: clasped ? [20, 96] : tipOf(leading),
    hands: [tipOf(leading), tipOf(trailing)],
    mouth: form.face ? toPlaced(form.face.layout.mouth, form.face.at) : [52, 48],
    headAt: {},
    helmetTop: glass.top,
    shoulder: leading.root,
    eyeLine: form.face?.at.y ?? 0,
    lean,
    drop: 0,
  };
}

function drawWhole(coat: Coat, acting: HeadActing): string {
  if (acting.view) {
    const lookAt = acting.lookAt && toLocal(acting.lookAt, { y: CENTRE[1] });
    const { behind, leadingArm, body, eyes, front } = drawFigure(coat, { ...acting, lookAt, pose: 'sit' });
    return tag('g', { 'stroke-width': FINE_OUTLINE }, [behind, leadingArm, body, eyes, front]);
  }
  const form = portraitShape(coat, OUTLINE, 0.8);
  const { body, eyes } = drawBody(coat, form, acting);
  const whole = body + eyes + drawFin(coat, { root: form.fins[1], angle: 120, length: FIN_LENGTH });
  return acting.helmet ? PORTRAIT_GLASS.tint + whole + PORTRAIT_GLASS.rim : whole;
}

/** Oona: no suit. She acts with her fins, her spine and the lean of her body, and her head is all of her. */
export const whale = (coat: Coat): Character => ({
  top: TOP,
  ground: GROUND,
  outline: FINE_OUTLINE,
  portrait: { height: 0.66, x: 0.44 },
  figure: (acting) => drawFigure(coat, acting),
  head: (acting) => drawWhole(coat, acting),
});
