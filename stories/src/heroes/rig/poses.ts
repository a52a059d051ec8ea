import type { FrontPose, Hand } from './types';

/** A curve's control point and end, from the joint, with x pointing away from the body. */
export type Bend = readonly [cx: number, cy: number, x: number, y: number];

export interface Arm {
  bend: Bend;
  /** The hand comes in front of the body, and its x is then measured from the middle. */
  across?: boolean;
  hand?: Hand;
}

export interface Leg {
  bend: Bend;
  /** Degrees by which the toes dip. */
  dip?: number;
  /** The toes point across the body, as on the trailing foot of a runner. */
  inward?: boolean;
}

/** Each pair is leading (right of the picture), then trailing. */
export interface Stance {
  arms: readonly [Arm, Arm];
  legs: readonly [Leg, Leg];
  lean?: number;
  lift?: number;
  nod?: number;
  rest?: 'seated' | 'lying';
}

/** The leg length that the bends are written for. */
export const STANDARD_LEG = 24;

const both = <T>(limb: T): [T, T] => [limb, limb];

const HANGING: Arm = { bend: [14, 10, 16, 28] };
const RAISED: Arm = { bend: [27, -2, 39, -28] };
const ON_HIP: Arm = { bend: [32, 14, 7, 29] };
const PLANTED = both<Leg>({ bend: [1, 12, 2, 24] });
const ASTRIDE = both<Leg>({ bend: [4, 12, 7, 24] });

export const STANCES: Record<FrontPose, Stance> = {
  stand: { arms: both(HANGING), legs: PLANTED },
  wave: { arms: [{ bend: [28, 3, 39, -21] }, HANGING], legs: PLANTED },
  point: { arms: [{ bend: [20, 2, 40, -5], hand: 'pointing' }, ON_HIP], legs: ASTRIDE, nod: -3 },
  cheer: { arms: both(RAISED), legs: ASTRIDE },
  run: {
    arms: [{ bend: [24, 18, 34, -2] }, { bend: [28, -2, 28, 20] }],
    legs: [
      { bend: [20, -2, 22, 17], dip: -22 },
      { bend: [6, 20, 27, 12], dip: 75, inward: true },
    ],
    lean: 11,
    nod: -5,
  },
  jump: {
    arms: both(RAISED),
    legs: [
      { bend: [22, -4, 17, 14], dip: 25 },
      { bend: [6, 12, 18, 19], dip: 45 },
    ],
    lean: -5,
    lift: 5,
  },
  float: {
    arms: [{ bend: [20, 4, 38, -8] }, { bend: [20, -3, 36, 8] }],
    legs: [
      { bend: [12, 6, 10, 22], dip: 35 },
      { bend: [3, 13, 14, 18], dip: 30 },
    ],
    lean: -14,
    nod: 5,
  },
  sit: { arms: both({ bend: [10, 10, 6, 24] }), legs: both({ bend: [10, 2, 22, 1], dip: -72 }), rest: 'seated' },
  think: { arms: [{ bend: [14, 30, 15, -10], across: true }, ON_HIP], legs: PLANTED, nod: -6 },
  reach: {
    arms: [{ bend: [28, -8, 42, -38] }, { bend: [18, 6, 28, 20] }],
    legs: [{ bend: [0, 12, 0, 24] }, { bend: [4, 12, 17, 13], dip: 40 }],
    nod: -9,
  },
  hold: { arms: both({ bend: [12, 24, 15, 21], across: true }), legs: PLANTED },
  shrug: { arms: both({ bend: [18, 24, 35, 3] }), legs: PLANTED, nod: 8 },
  tiptoe: {
    arms: [{ bend: [22, 18, 32, -1] }, { bend: [18, 6, 33, 16] }],
    legs: [
      { bend: [16, 2, 12, 15], dip: 32 },
      { bend: [0, 12, 3, 21], dip: 38, inward: true },
    ],
    lean: 4,
    lift: 6,
  },
  sleep: {
    arms: [
      { bend: [8, 24, 6, 24], across: true },
      { bend: [2, 18, 8, 10], across: true },
    ],
    legs: [
      { bend: [6, 12, -3, 22], dip: 15 },
      { bend: [-4, 12, 0, 24], dip: 15, inward: true },
    ],
    lean: -80,
    nod: 14,
    rest: 'lying',
  },
  walk: {
    arms: [{ bend: [12, 16, 27, 19] }, { bend: [18, 6, 22, 25] }],
    legs: [
      { bend: [8, 8, 11, 21], dip: -16 },
      { bend: [0, 14, 10, 22], dip: 22, inward: true },
    ],
    lean: 3,
  },
  hips: { arms: both(ON_HIP), legs: ASTRIDE },
  fly: {
    arms: [{ bend: [28, -10, 40, -42] }, HANGING],
    legs: [
      { bend: [4, 12, -2, 23], dip: 60 },
      { bend: [0, 12, 4, 24], dip: 70, inward: true },
    ],
    lean: 40,
    nod: -26,
  },
};
