import { drawFace } from './face';
import { HELMET, NO_BUBBLE } from './helmet';
import { FOOT_HEIGHT, HIP_INSET, JACKET, SHOULDER_Y, drawArm, drawLeg, shoulderCaps } from './limbs';
import { GOLD, OUTLINE, line, ovalPair, place, shape } from '../../svg';
import { STANCES } from './poses';
import type { Acting, Character, Coat, Dressed, Figure, SuitedParts } from './types';

/** The y of a head's own drawing that sits on the neck. */
const NECK = 102;
const JACKET_SHADE = '#D9D4F2';
/** How far the centre of a lying figure is above the ground. */
const LYING_HEIGHT = 38;

function drawHead(parts: Dressed, { mood, look, view }: Omit<Acting, 'pose'>): { head: string; eyes: string } {
  if (view === 'back') return { head: parts.ears + parts.skull + (parts.nape ?? ''), eyes: '' };
  const { features, eyes } = drawFace(parts.face, mood, look, parts.coat.marking);
  return {
    head:
      parts.ears + parts.innerEars + parts.skull + (parts.mask ?? '') + features + place(parts.coat.hat, parts.hatSeat),
    eyes,
  };
}

function drawTorso({ build: { chest, belly, torso }, coat }: Dressed): string {
  const waist = torso - 16;
  const jacket = `M${-belly} ${waist}Q${-belly - 1} 18 ${4 - chest} 4H${chest - 4}Q${belly + 1} 18 ${belly} ${waist}Q0 ${waist + 10} ${-belly} ${waist}z`;
  const seat = `M${-belly} ${waist}c0 26 ${2 * belly} 26 ${2 * belly} 0z`;
  return shape(seat, coat.suit) + shape(jacket, JACKET);
}

function drawCollar({ build: { chest }, coat }: Dressed): string {
  return shape(`M${-chest} -3q-6 7 0 12q${chest} 9 ${2 * chest} 0q6-5 0-12z`, coat.suit, 3.5);
}

function drawBackpack({ build: { torso }, coat }: Dressed): string {
  const height = torso - 42;
  return (
    shape(`M-10 14h20q6 0 6 6v${height}q0 6-6 6h-20q-6 0-6-6v${-height}q0-6 6-6z`, JACKET_SHADE, 3) +
    line('M-8 22H8', 4, coat.suit) +
    shape(ovalPair(5, 31, 2.5), GOLD, 1.5)
  );
}

function drawFigure(parts: Dressed, acting: Acting, lyingDrop: number): Figure {
  const { build } = parts;
  const { arms, legs, lean = 0, lift = 0, nod, rest } = STANCES[acting.pose];
  const fromBehind = acting.view === 'back';
  const leading = drawArm(parts, arms[0], 1);
  const trailing = drawArm(parts, arms[1], -1);
  const leadingArm = leading.sleeve + leading.glove;
  const trailingArm = trailing.sleeve + trailing.glove;
  const bothLegs = drawLeg(parts, legs[1], -1) + drawLeg(parts, legs[0], 1);
  const onNeck = (content: string): string => place(content, { rotate: nod, pivot: [0, NECK] });
  const { head, eyes } = drawHead(parts, acting);
  const tailX = fromBehind ? 6 : 10 - build.belly;
  const lying = rest === 'lying';
  const tail = place(parts.tail, { x: lying ? -tailX : tailX, y: build.torso - (fromBehind ? 3 : 10), flip: lying });
  const trunk = shoulderCaps(parts) + drawTorso(parts);
  const drop = lying ? lyingDrop : rest === 'seated' ? build.legs + 1 : -lift;
  const { tint, rim } = acting.helmet ? HELMET : NO_BUBBLE;
  const glass = onNeck(rim);
  const clasped = acting.pose === 'hold';
  const shared = {
    body: drawCollar(parts) + onNeck(tint + head),
    eyes: onNeck(eyes),
    grip: clasped ? ([0, leading.hand[1] - 4] as const) : leading.hand,
    shoulder: [build.chest, SHOULDER_Y] as const,
    eyeLine: parts.face.eyes[1] - NECK,
    lean,
    drop,
  };
  if (fromBehind) {
    const behind = bothLegs + trailingArm + leadingArm + trunk + drawBackpack(parts) + tail;
    return { ...shared, behind, leadingArm: '', front: glass, fingers: clasped ? '' : leading.glove };
  }
  const dressed = trunk + shape(`M-5 ${build.torso - 14}h10v7h-10z`, GOLD, 2.2) + (parts.coat.emblem ?? parts.outfit);
  // A waving arm stays under the head so that the app can swing it; any other may cross the face.
  const waving = acting.pose === 'wave';
  return {
    ...shared,
    behind: tail + bothLegs + dressed + trailingArm,
    leadingArm: waving ? leadingArm : leading.sleeve,
    front: glass + (waving ? '' : leading.glove),
    fingers: leading.glove + (clasped ? trailing.glove : ''),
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
    figure: (acting) => drawFigure(parts, acting, (ground - top) / 2 - LYING_HEIGHT),
    head: (acting) => {
      const { head, eyes } = drawHead(parts, acting);
      return acting.helmet ? HELMET.tint + head + eyes + HELMET.rim : head + eyes;
    },
  };
}
