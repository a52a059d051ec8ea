import { OUTLINE, place, toLocal, type Point } from '../../svg';
import { frontBody } from './frontBody';
import { NECK, drawHead } from './head';
import { HELMET_TOP, NO_BUBBLE, helmetFor } from './helmet';
import { FOOT_HEIGHT, HIP_INSET, aimArm, drawArm, type PosedArm } from './limbs';
import { turnedBody } from './turnedBody';
import {
  isFrontPose,
  type Acting,
  type Character,
  type Coat,
  type Dressed,
  type Figure,
  type SuitedParts,
} from './types';

function drawFigure(parts: Dressed, acting: Acting, top: number, ground: number): Figure {
  const { pose, view = 'front', headView = view, lookAt, aims = [] } = acting;
  const body =
    isFrontPose(pose) && (view === 'front' || view === 'back')
      ? frontBody(parts, pose, view === 'back', ground - top)
      : turnedBody(parts, acting, { top, ground });
  const { lean, drop, nod } = body;
  const onBody = (point: Point): Point => toLocal(point, { y: drop, rotate: lean, pivot: [0, (top + ground) / 2] });
  const aimed = (i: 0 | 1): PosedArm => {
    const aim = aims[i];
    return aim ? aimArm(body.arms[i], { ...aim, at: onBody(aim.at) }) : body.arms[i];
  };
  const [leading, trailing] = [aimed(0), aimed(1)];
  const { head, eyes, at, mouth } = drawHead(
    parts,
    { ...acting, view: headView, lookAt: lookAt && onBody(lookAt) },
    { rotate: nod, pivot: [0, NECK] },
  );
  const { tint, rim } = acting.helmet ? helmetFor(headView) : NO_BUBBLE;
  const { behind, leadingArm, front } = body.draw([leading, trailing]);
  const clasped = pose === 'hold';
  return {
    behind,
    leadingArm,
    collar: body.collar,
    body: place(tint + head, at),
    eyes: place(eyes, at),
    front: place(rim, at) + front,
    fingers: drawArm(parts, leading).glove + (clasped ? drawArm(parts, trailing).glove : ''),
    grip: clasped ? [(leading.end[0] + trailing.end[0]) / 2, leading.end[1] - 4] : leading.end,
    hands: [leading.end, trailing.end],
    mouth,
    headAt: at,
    helmetTop: HELMET_TOP,
    shoulder: leading.root,
    eyeLine: parts.face.eyes[1] - NECK,
    lean,
    drop,
  };
}

/** Puts a hero's parts on the shared two-legged rig. */
export function suited(animal: (coat: Coat) => SuitedParts, coat: Coat): Character {
  const parts = { ...animal(coat), coat };
  const top = parts.crown - NECK;
  const ground = parts.build.torso - HIP_INSET + parts.build.legs + FOOT_HEIGHT;
  return {
    top,
    ground,
    outline: OUTLINE,
    portrait: { height: 0.88, x: 0.5 },
    figure: (acting) => drawFigure(parts, acting, top, ground),
    head: (acting) => {
      const { head, eyes, at } = drawHead(parts, acting, acting.lookAt ? { y: 60, pivot: [0, 60] } : {});
      const { tint, rim } = acting.helmet ? helmetFor(acting.view) : NO_BUBBLE;
      return place(tint + head + eyes + rim, at);
    },
  };
}
