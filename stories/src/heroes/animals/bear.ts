import { buttonNose } from '../rig/face';
import { CREAM, GOLD, INK, oval, ovalPair, patch, shape } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

/** Bo: a round tummy, slippers and a night-light star. */
export const bear = ({ fur, pale, trim }: Coat): SuitedParts => ({
  crown: 13,
  ears: shape(ovalPair(34, 30, 15), fur),
  innerEars: patch(ovalPair(33, 31, 7.5), trim),
  skull: shape('M0 22c26 0 45 20 45 46c0 26-20 39-45 39s-45-13-45-39c0-26 19-46 45-46z', fur),
  face: {
    eyes: [19, 60],
    cheeks: [29, 77],
    mouth: [0, 84],
    splitLip: true,
    muzzle: patch(oval(0, 83, 20, 17), pale),
    nose: buttonNose(74, 7, INK),
  },
  hatSeat: { y: 28 },
  build: { chest: 26, belly: 35, torso: 66, legs: 20, limb: 15 },
  outfit: shape('M0 20l4 8l9 1l-7 6l2 9l-8-4l-8 4l2-9l-7-6l9-1z', GOLD, 2.5),
  tail: shape(oval(-11, 5, 9), fur, 3.5),
  foot: shape('M-11 1q0-5 9-5c13-2 22 3 22 10q0 4-4 4h-23q-4 0-4-4z', CREAM, 3.5) + shape(oval(13, -3, 4), GOLD, 2),
});
