import { OUTLINE, line, oval, place, round, shape, type Point } from '../../svg';
import { STANDARD_LEG, type Arm, type Leg } from './poses';
import type { Dressed } from './types';

export const JACKET = '#F7F5FF';
export const SHOULDER_Y = 18;
/** From the ankle to the ground, outline included. */
export const FOOT_HEIGHT = 12;
export const HIP_INSET = 6;

const CUFF = 'M-7-7q-4 0-4 3v8q0 3 4 3';

/** 1 is the leading side, on the right of the picture. */
type Side = 1 | -1;

export interface DrawnArm {
  sleeve: string;
  glove: string;
  hand: Point;
}

/** The outline is cut square at both ends, so that a limb flows into the suit. */
function sleeve(path: string, width: number, colour: string): string {
  return `<path d="${path}" stroke-width="${width + 2 * OUTLINE}" stroke-linecap="butt"/>${line(path, width, colour)}`;
}

export function drawArm({ build, coat }: Dressed, { bend, across, pointing }: Arm, side: Side): DrawnArm {
  const [cx, cy, x, y] = bend;
  const reach = across ? x - build.chest : x;
  const hand: Point = [side * (build.chest + reach), SHOULDER_Y + y];
  const path = `M${side * build.chest} ${SHOULDER_Y}q${side * cx} ${cy} ${side * reach} ${y}`;
  const mitten = pointing
    ? 'M-6-6q4-4 9-2h12c5 0 5 7 0 7h-6c2 12-18 13-17 1q0-4 2-6z'
    : 'M-7-4q0-3 2-6c3-4 8-1 7 2c11 0 11 16-1 16q-9 0-8-12z';
  const heading = (Math.atan2(y - cy, reach - cx) * 180) / Math.PI;
  return {
    sleeve: sleeve(path, build.limb, JACKET),
    glove: place(shape(mitten + CUFF, coat.suit, 3), {
      x: hand[0],
      y: hand[1],
      rotate: side * heading,
      scale: 0.55 + build.limb / 22,
      flip: side < 0,
    }),
    hand,
  };
}

/** Lies under the jacket and rounds off the outline of both sleeves. */
export function shoulderCaps({ build }: Dressed): string {
  const radius = build.limb / 2 + OUTLINE / 2;
  return shape(oval(-build.chest, SHOULDER_Y, radius) + oval(build.chest, SHOULDER_Y, radius), JACKET);
}

export function drawLeg({ build, coat, foot }: Dressed, { bend, dip = 0, inward }: Leg, side: Side): string {
  const [cx, cy, x, y] = bend;
  const stretch = build.legs / STANDARD_LEG;
  const hip: Point = [side * Math.round(build.belly * 0.48), build.torso - HIP_INSET];
  const path = `M${hip[0]} ${hip[1]}q${side * cx} ${round(cy * stretch)} ${side * x} ${round(y * stretch)}`;
  const toes = inward ? -side : side;
  return (
    sleeve(path, build.limb + 1, coat.suit) +
    place(foot, { x: hip[0] + side * x, y: hip[1] + y * stretch, rotate: toes * dip, flip: toes < 0 })
  );
}
