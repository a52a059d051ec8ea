import { buttonNose } from '../rig/features';
import { CREAM, GOLD, INK, marked, oval, ovalPair, patch, shape } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

/** Bo: a round tummy, slippers and a night-light star. */
export const bear = ({ fur, pale, shade, trim }: Coat): SuitedParts => ({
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
  turned: {
    threeQuarter: {
      head:
        shape(oval(-33, 31, 15) + oval(28, 28, 12.5, 14), fur) +
        patch(oval(-31, 32, 7.5) + oval(29, 28, 6, 7), trim) +
        marked(
          'M0 22C25 22 42 40 44 64C50 72 51 84 45 92C36 103 20 107 0 107C-25 107-45 94-45 68C-45 42-26 22 0 22z',
          fur,
          patch(oval(22, 84, 22, 17), pale),
        ),
      face: {
        middle: 10,
        eyes: [16, 58],
        cheeks: [-14, 78],
        mouth: [23, 85],
        mouthScale: 0.92,
        splitLip: true,
        nose: buttonNose(74, 7.5, INK, 25),
      },
    },
    side: {
      head:
        shape(oval(5, 26, 11, 12), shade) +
        marked(
          'M-5 22C17 22 32 37 36 58C38 65 53 64 55 75C56 82 54 86 50 89C46 99 30 107-2 107C-28 107-47 94-47 68C-47 42-30 22-5 22z',
          fur,
          patch('M42 63C57 66 59 81 50 89C46 98 34 104 22 105C10 92 16 66 42 63z', pale),
        ) +
        shape('M-36 42A15 15 0 1 1-11 33', fur) +
        patch(oval(-24, 31, 7, 8), trim),
      face: { middle: 17, eyes: [0, 58], cheeks: [1, 79], mouth: [49, 89], nose: patch(oval(52, 70, 7, 6), INK) },
    },
  },
  hatSeat: { y: 28 },
  build: { chest: 26, belly: 35, torso: 66, legs: 20, limb: 15 },
  outfit: shape('M0 20l4 8l9 1l-7 6l2 9l-8-4l-8 4l2-9l-7-6l9-1z', GOLD, 2.5),
  tail: shape(oval(-11, 5, 9), fur, 3.5),
  foot: shape('M-11 1q0-5 9-5c13-2 22 3 22 10q0 4-4 4h-23q-4 0-4-4z', CREAM, 3.5) + shape(oval(13, -3, 4), GOLD, 2),
});
