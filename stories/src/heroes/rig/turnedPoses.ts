import type { Arm, Leg, Stance } from './poses';
import type { Pose } from './types';

/** Here x points the way that the figure faces. The leading arm is the far one, which is clear of the body. */
export interface TurnedStance extends Omit<Stance, 'rest'> {
  /** Standing, sitting or falling, the lowest part touches the ground. In the air, the centre stays put. */
  rest?: 'air' | 'back' | 'tummy';
  /** Degrees by which the tail is raised. */
  tail?: number;
  /** The leading arm is drawn over the chest. */
  hugging?: boolean;
  /** Both feet bear weight, whatever the build. */
  braced?: boolean;
}

const arm = (...bend: Arm['bend']): Arm => ({ bend });
const fist = (...bend: Arm['bend']): Arm => ({ bend, hand: 'fist' });
/** The near hand, measured from the far shoulder. */
const across = (posed: Arm): Arm => ({ ...posed, across: true });
const leg = (cx: number, cy: number, x: number, y: number, dip = 0): Leg => ({ bend: [cx, cy, x, y], dip });

const FAR_DOWN = arm(11, 11, 13, 28);
const NEAR_DOWN = arm(-8, 13, -3, 29);
const NEAR_ON_HIP = fist(-30, 14, -5, 28);
const FLUNG = [arm(36, 4, 50, -20), arm(-32, 2, -46, -22)] as const;
const PLANTED = [leg(1, 12, 2, 24), leg(0, 12, -2, 24)] as const;
const ASTRIDE = [leg(5, 12, 8, 24), leg(-3, 12, -8, 24)] as const;
const TUCKED = [leg(30, -12, 22, 10, 15), leg(30, -8, 18, 14, 20)] as const;
const TRAILED = [leg(2, 12, -3, 24, 65), leg(-2, 13, -12, 21, 85)] as const;
const ON_BACK = { legs: [leg(22, 8, 6, 25, -15), leg(2, 12, 0, 27, -10)], nod: 16, rest: 'back' } as const;

export const TURNED_STANCES: Record<Pose, TurnedStance> = {
  stand: { arms: [FAR_DOWN, NEAR_DOWN], legs: PLANTED },
  wave: { arms: [arm(38, 10, 51, -14), NEAR_DOWN], legs: PLANTED, lean: -2 },
  point: { arms: [{ bend: [22, 3, 45, 0], hand: 'pointing' }, NEAR_ON_HIP], legs: ASTRIDE, lean: 3, nod: -4 },
  cheer: { arms: FLUNG, legs: ASTRIDE, lean: -4, nod: -8, tail: 10 },
  run: {
    arms: [fist(20, 22, 35, 4), fist(-32, 0, -30, 22)],
    legs: [leg(24, -6, 27, 14, -25), leg(-8, 22, -31, 14, 85)],
    lean: 16,
    nod: -12,
    lift: 6,
    tail: -8,
  },
  jump: { arms: FLUNG, legs: [leg(26, -8, 17, 14, 25), leg(2, 18, -17, 20, 60)], lean: -4, nod: -8, lift: 14 },
  float: {
    arms: [arm(20, 10, 40, 2), arm(-20, 0, -34, 12)],
    legs: [leg(16, 6, 9, 22, 35), leg(2, 15, -13, 21, 55)],
    lean: 12,
    nod: -10,
    rest: 'air',
  },
  sit: {
    arms: [arm(10, 14, 22, 24), arm(-4, 20, 12, 26)],
    legs: [leg(14, -4, 28, -4, -70), leg(14, 4, 29, 1, -70)],
    tail: 12,
  },
  think: { arms: [fist(26, 26, 12, -6), NEAR_ON_HIP], legs: PLANTED, nod: -7, hugging: true },
  reach: {
    arms: [arm(30, -2, 50, -26), arm(-16, 8, -28, 20)],
    legs: [leg(1, 12, 1, 24, 25), leg(-4, 14, -19, 17, 55)],
    lean: 7,
    nod: -18,
  },
  hold: { arms: [arm(16, 24, 38, 16), across(arm(0, 28, 6, 22))], legs: PLANTED, lean: -2, nod: 4 },
  shrug: { arms: [arm(18, 24, 37, 6), arm(-18, 24, -35, 4)], legs: PLANTED, nod: -8 },
  tiptoe: {
    arms: [arm(18, 22, 30, 6), across(arm(2, 26, 2, 12))],
    legs: [leg(24, -4, 20, 14, 35), leg(2, 13, -7, 24, 40)],
    lean: 10,
    nod: -6,
  },
  sleep: { ...ON_BACK, arms: [arm(8, 12, 6, 24), across(arm(-4, 24, -8, 20))] },
  walk: {
    braced: true,
    arms: [arm(10, 16, 25, 21), arm(-15, 9, -19, 26)],
    legs: [leg(9, 9, 15, 22, -18), leg(-2, 14, -15, 21, 26)],
    lean: 4,
    nod: -3,
  },
  hips: { arms: [fist(32, 14, 9, 28), NEAR_ON_HIP], legs: ASTRIDE, lean: -4, nod: -3 },
  fly: {
    arms: [fist(26, -8, 44, -30), arm(-10, 12, -12, 30)],
    legs: TRAILED,
    lean: 58,
    nod: -42,
    rest: 'air',
    tail: -45,
  },
  foldArms: {
    arms: [fist(14, 26, -17, 17), across(fist(-6, 30, -2, 15))],
    legs: ASTRIDE,
    lean: -5,
    nod: -4,
    hugging: true,
  },
  stomp: {
    arms: [fist(26, 18, 38, 4), fist(-22, 6, -26, 24)],
    legs: [leg(28, -14, 27, 4, -22), leg(0, 12, -3, 24)],
    lean: 7,
    tail: 18,
  },
  slump: {
    arms: [arm(10, 14, 13, 33), arm(2, 16, 7, 34)],
    legs: [leg(5, 12, 0, 23), leg(4, 12, -4, 24)],
    lean: 10,
    nod: 13,
    tail: -28,
  },
  cower: {
    arms: [fist(24, 20, 20, 0), across(fist(2, 28, -6, 2))],
    legs: [leg(16, 8, 8, 20), leg(14, 10, 2, 22)],
    lean: -11,
    nod: 10,
    tail: -15,
    hugging: true,
  },
  crouch: {
    braced: true,
    arms: [arm(20, 8, 33, 22), arm(-2, 20, 14, 27)],
    legs: [leg(30, -14, 17, 7, -22), leg(30, -10, 10, 10, -22)],
    lean: 22,
    nod: -8,
  },
  push: {
    braced: true,
    arms: [arm(28, -2, 44, -31), across(arm(18, 14, 38, -5))],
    legs: [leg(20, 2, 12, 18, -28), leg(-2, 16, -5, 31, 0)],
    lean: 28,
    nod: -26,
    tail: -10,
  },
  pull: {
    braced: true,
    arms: [fist(18, 16, 36, 24), across(fist(10, 24, 18, 24))],
    legs: [leg(4, 14, 6, 28, 0), leg(2, 8, -18, 14, 24)],
    lean: -24,
    nod: 12,
    tail: 25,
  },
  climb: {
    arms: [fist(32, 0, 44, -30), across(fist(14, 24, 28, 10))],
    legs: [leg(30, -18, 28, 4, -12), leg(10, 12, 10, 26, 15)],
    lean: 5,
    nod: -20,
    tail: -20,
  },
  lie: { ...ON_BACK, arms: [arm(8, 12, 6, 24), arm(-6, 14, -6, 30)] },
  lieOnTummy: {
    arms: [arm(14, 4, 24, -26), arm(30, 14, 33, -14)],
    legs: [leg(8, 28, -16, 26, 60), leg(8, 14, 14, 29, 85)],
    lean: 70,
    nod: -58,
    rest: 'tummy',
    tail: -35,
  },
  curl: {
    arms: [arm(20, 8, 22, 24), across(arm(0, 28, 12, 26))],
    legs: [leg(30, -30, 27, -1, -8), leg(32, -28, 27, 1, -8)],
    lean: 8,
    nod: 14,
    tail: 10,
  },
  arch: {
    braced: true,
    arms: [arm(26, 6, 46, -6), arm(-24, 6, -42, 2)],
    legs: [leg(2, 12, -2, 25, 16), leg(-4, 12, -14, 21, 30)],
    lean: -13,
    nod: -18,
    tail: 10,
  },
  dive: {
    arms: [arm(28, -6, 42, -34), arm(-10, 12, -12, 30)],
    legs: TRAILED,
    lean: 118,
    nod: -62,
    rest: 'air',
    tail: -45,
  },
  trip: {
    arms: [arm(28, 4, 48, -12), arm(-20, 2, -40, 2)],
    legs: [leg(4, 14, 2, 29, 20), leg(-6, 20, -28, 18, 95)],
    lean: 42,
    nod: -26,
  },
  slip: {
    arms: [arm(26, 12, 50, 4), arm(-26, 4, -42, -14)],
    legs: [leg(18, 0, 32, 2, -50), leg(6, 14, 16, 25, -10)],
    lean: -52,
    nod: 20,
    lift: 16,
    tail: 55,
  },
  tumble: { arms: [arm(26, 10, 42, -4), arm(-24, 6, -38, -10)], legs: TUCKED, lean: 158, nod: 12, rest: 'air' },
  landOnBottom: {
    arms: [arm(26, 14, 48, 4), arm(-22, 6, -32, 22)],
    legs: [leg(18, -2, 36, -6, -70), leg(18, 6, 35, 9, -45)],
    lean: -20,
    nod: 14,
    tail: 38,
  },
  fallFlat: {
    arms: [arm(-22, 2, -46, 14), arm(16, 6, 17, 32)],
    legs: [leg(0, 26, -24, 26, 85), leg(8, 16, 6, 32, 80)],
    lean: 92,
    nod: -12,
    rest: 'tummy',
    tail: -50,
  },
};
