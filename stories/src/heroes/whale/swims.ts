import type { Pose } from '../rig/types';

/** Degrees by which the spine turns at each joint from head to tail. More than 0 lifts the tail. */
export type Spine = readonly [number, number, number, number, number];

const LEVEL: Spine = [0, 4, 10, 18, 18];
const PERKY: Spine = [4, 14, 28, 32, 14];
const STREAMING: Spine = [-4, -6, 4, 18, 22];
const BEATING: Spine = [6, 6, -10, -24, -22];
const DROOPING: Spine = [-6, -12, -18, -18, -10];
const CURLED: Spine = [-8, -24, -38, -44, -34];
const ARCHED: Spine = [12, 22, 32, 34, 24];

/** Fin angles are in degrees clockwise from pointing right. In profile only the near fin gestures. */
export type Swim = readonly [leadingFin: number, trailingFin: number, lean: number, spine: Spine, profileFin: number];

export const SWIMS: Record<Pose, Swim> = {
  stand: [50, 120, 0, LEVEL, 125],
  wave: [-25, 120, 0, PERKY, 232],
  point: [-5, 130, 0, LEVEL, 18],
  cheer: [-38, 225, -8, ARCHED, 240],
  run: [70, 165, 8, BEATING, 165],
  jump: [-20, 150, -26, DROOPING, 140],
  float: [15, 150, -10, STREAMING, 140],
  sit: [65, 80, 0, PERKY, 85],
  think: [55, 5, -5, PERKY, 5],
  reach: [-30, 130, -18, BEATING, 22],
  hold: [140, 30, 0, LEVEL, 30],
  shrug: [-15, 195, 6, PERKY, 205],
  tiptoe: [30, 140, -14, BEATING, 60],
  sleep: [70, 50, 6, DROOPING, 70],
  walk: [60, 145, 3, STREAMING, 150],
  hips: [80, 60, -8, PERKY, 170],
  fly: [-10, 170, -14, STREAMING, 172],
  foldArms: [165, 10, -8, PERKY, 10],
  stomp: [40, 150, 10, ARCHED, 150],
  slump: [88, 98, 14, DROOPING, 98],
  cower: [200, -20, -10, CURLED, -10],
  crouch: [40, 130, 16, PERKY, 110],
  push: [0, 20, 6, BEATING, 15],
  pull: [30, 25, -18, DROOPING, 35],
  climb: [20, 150, -55, STREAMING, 150],
  lie: [60, 110, -165, DROOPING, 100],
  lieOnTummy: [20, 165, 0, PERKY, 165],
  curl: [120, 45, 12, CURLED, 45],
  arch: [-20, 175, -32, ARCHED, 150],
  dive: [100, 165, 58, [-10, -12, -4, 16, 22], 165],
  trip: [-25, 215, 34, ARCHED, 220],
  slip: [-35, 215, -58, DROOPING, 215],
  tumble: [-10, 190, 150, CURLED, 130],
  landOnBottom: [-20, 190, -38, [14, 22, 14, 6, 14], 200],
  fallFlat: [10, 175, 20, [-8, -14, -4, 22, 30], 175],
};
