import { OUTLINE, angleTo, distanceTo, line, oval, place, polar, round, shape, spell, type Point } from '../../svg';
import { STANDARD_LEG, type Arm, type Leg } from './poses';
import type { Aim, Build, Dressed, Hand } from './types';

export const JACKET = '#F7F5FF';
const SHOULDER_Y = 18;
/** From the ankle to the ground, outline included. */
export const FOOT_HEIGHT = 12;
export const HIP_INSET = 6;

const ARM_LENGTH = 46;
/** An arm stretches this far to grip. */
const LONGEST_ARM = 72;
/** Degrees above level at which a raised hand still clears the head. */
const STEEPEST_ARM = 24;
const CUFF = 'M-7-7q-4 0-4 3v8q0 3 4 3';
const GLOVES: Record<Hand, string> = {
  open: 'M-7-4q0-3 2-6c3-4 8-1 7 2c11 0 11 16-1 16q-9 0-8-12z',
  pointing: 'M-6-6q4-4 9-2h12c5 0 5 7 0 7h-6c2 12-18 13-17 1q0-4 2-6z',
  fist: 'M-7-4q1-5 8-5c11 0 11 18 0 18q-9 0-8-13zM8-3H3M8 3H3',
};

/** 1 is the right of the picture. */
export type Side = 1 | -1;

/** A curve from a joint, in the body's units. */
export interface Limb {
  root: Point;
  control: Point;
  end: Point;
  /** Which way the toes point, or the hand would with its thumb up. */
  side: Side;
}

export type PosedArm = Limb & { hand?: Hand };
export type PosedLeg = Limb & { dip: number };

/** The pose's x runs towards `side`. `from` is the x that a hand which comes across is measured from. */
export function poseArm({ bend: [cx, cy, x, y], across, hand }: Arm, shoulder: number, side: Side, from = 0): PosedArm {
  return {
    root: [shoulder, SHOULDER_Y],
    control: [shoulder + side * cx, SHOULDER_Y + cy],
    end: [(across ? from : shoulder) + side * x, SHOULDER_Y + y],
    side,
    hand,
  };
}

/** The arm from the same shoulder to an aim, with its slack in an elbow that hangs down. */
export function aimArm({ root }: PosedArm, { at, hand }: Aim): PosedArm {
  const angle = angleTo(root, at);
  const length = Math.min(distanceTo(root, at), hand === 'fist' ? LONGEST_ARM : ARM_LENGTH + 8);
  const side = at[0] < root[0] ? -1 : 1;
  // A hand that went straight up would land on the face, so the arm goes out and the forearm does the aiming.
  if (hand !== 'fist' && angle < -STEEPEST_ARM && angle > STEEPEST_ARM - 180 && length > ARM_LENGTH) {
    const end = polar(side > 0 ? -STEEPEST_ARM : STEEPEST_ARM - 180, ARM_LENGTH + 14, root);
    return { root, control: polar(angleTo(end, at), -24, end), end, side, hand };
  }
  const slack = Math.sqrt(Math.max(ARM_LENGTH ** 2 - length ** 2, 0)) * 0.6 + (hand === 'pointing' ? 1 : 6);
  const control = polar(angle + side * 90, slack, polar(angle, length / 2, root));
  return { root, control, end: polar(angle, length, root), side, hand };
}

export function poseLeg(
  build: Build,
  { bend: [cx, cy, x, y], dip = 0, inward }: Leg,
  hip: number,
  side: Side,
): PosedLeg {
  const stretch = build.legs / STANDARD_LEG;
  const top = build.torso - HIP_INSET;
  return {
    root: [hip, top],
    control: [hip + side * cx, top + cy * stretch],
    end: [hip + side * x, top + y * stretch],
    side: inward ? (-side as Side) : side,
    dip,
  };
}

/** The outline is cut square at both ends, so that a limb flows into the suit. */
function sleeve({ root, control, end }: Limb, width: number, colour: string): string {
  const path = `M${spell(root)}Q${spell(control)} ${spell(end)}`;
  return `<path d="${path}" stroke-width="${width + 2 * OUTLINE}" stroke-linecap="butt"/>${line(path, width, colour)}`;
}

export function drawArm({ build, coat }: Dressed, arm: PosedArm): { sleeve: string; glove: string } {
  const { control, end, side, hand = 'open' } = arm;
  return {
    sleeve: sleeve(arm, build.limb, JACKET),
    glove: place(shape(GLOVES[hand] + CUFF, coat.suit, 3), {
      x: end[0],
      y: end[1],
      rotate: round(angleTo(control, end) - (side < 0 ? 180 : 0)),
      scale: 0.55 + build.limb / 22,
      flip: side < 0,
    }),
  };
}

/** Lies under the jacket and rounds off the outline of the sleeves. */
export function shoulderCaps({ build }: Dressed, arms: readonly Limb[]): string {
  return shape(arms.map(({ root }) => oval(...root, build.limb / 2 + OUTLINE / 2)).join(''), JACKET);
}

export function drawLeg({ build, coat, foot }: Dressed, leg: PosedLeg, colour = coat.suit): string {
  const { end, side, dip } = leg;
  return (
    sleeve(leg, build.limb + 1, colour) + place(foot, { x: end[0], y: end[1], rotate: side * dip, flip: side < 0 })
  );
}
