import { buttonNose } from '../rig/face';
import { GOLD, ROSE, line, oval, ovalPair, patch, shape, tube } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

/** Pip: the slightest build, with a crescent Moon on her chest. */
export const mouse = ({ fur, pale, trim }: Coat): SuitedParts => ({
  crown: 12,
  ears: shape(ovalPair(34, 36, 22), fur),
  innerEars: patch(ovalPair(33, 37, 13), trim),
  skull: shape('M0 36c24 0 39 17 39 38c0 20-18 32-39 32s-39-12-39-32c0-21 15-38 39-38z', fur),
  face: {
    eyes: [16, 69],
    cheeks: [25, 82],
    mouth: [0, 88],
    mouthScale: 0.9,
    splitLip: true,
    muzzle: patch(oval(0, 89, 18, 12), pale),
    nose: buttonNose(78, 5, ROSE) + line('M-34 80l-14-3M-33 88l-14 3M34 80l14-3M33 88l14 3', 2),
  },
  hatSeat: { y: 41, scale: 0.95 },
  build: { chest: 18, belly: 23, torso: 54, legs: 18, limb: 10 },
  outfit: shape(oval(0, 28, 9), '#4536B0', 2) + patch('M1 22a6 6 0 1 0 5 8a5 5 0 0 1-5-8z', GOLD),
  tail: tube('M0 0c-22 12-44 8-44-8c0-12-12-18-17-9', 3.5, trim),
  foot: shape('M-8 0q0-4 7-4c10 0 17 4 17 10q0 4-4 4h-17q-3 0-3-4z', ROSE, 3.5),
});
