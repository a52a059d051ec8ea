import { buttonNose } from '../rig/features';
import { GOLD, ROSE, line, marked, oval, ovalPair, patch, shape, tube } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

/** Pip: the slightest build, with a crescent Moon on her chest. */
export const mouse = ({ fur, pale, shade, trim }: Coat): SuitedParts => ({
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
  turned: {
    threeQuarter: {
      head:
        shape(oval(27, 33, 18, 21) + oval(-31, 38, 22), fur) +
        patch(oval(29, 33, 10, 13) + oval(-29, 39, 13), trim) +
        marked(
          'M0 36C21 36 35 49 38 67C40 73 49 75 49 82C48 98 24 106 4 106C-21 106-39 94-39 74C-39 53-24 36 0 36z',
          fur,
          patch('M44 75q5 3 5 7C48 98 24 106 8 106C-2 90 14 76 44 75z', pale),
        ),
      face: {
        middle: 8,
        eyes: [14, 66],
        cheeks: [-14, 83],
        mouth: [24, 87],
        mouthScale: 0.85,
        splitLip: true,
        nose: buttonNose(78, 5.5, ROSE, 26) + line('M-24 80l-20-3M-23 88l-19 4M44 81l10-4M43 88l9 0', 2),
      },
    },
    side: {
      head:
        shape(oval(4, 33, 17, 21), shade) +
        marked(
          'M-4 36C16 36 28 48 33 62C36 70 46 72 54 76C57 80 53 85 48 89C43 98 30 106 0 106C-26 106-42 94-42 74C-42 53-27 36-4 36z',
          fur,
          patch('M54 77q2 6-6 12C43 98 30 106 8 106C6 88 26 76 54 77z', pale),
        ) +
        shape(oval(-25, 38, 23), fur) +
        patch(oval(-22, 39, 13, 14), trim),
      face: {
        middle: 14,
        eyes: [0, 67],
        cheeks: [4, 84],
        mouth: [47, 89],
        mouthScale: 0.9,
        nose: shape(oval(53, 76, 4.5), ROSE, 2.5) + line('M38 79h.1M33 78h.1', 2.2),
      },
    },
  },
  hatSeat: { y: 41, scale: 0.95 },
  build: { chest: 18, belly: 23, torso: 54, legs: 18, limb: 10 },
  outfit: shape(oval(0, 28, 9), '#4536B0', 2) + patch('M1 22a6 6 0 1 0 5 8a5 5 0 0 1-5-8z', GOLD),
  tail: tube('M0 0c-22 12-44 8-44-8c0-12-12-18-17-9', 3.5, trim),
  foot: shape('M-8 0q0-4 7-4c10 0 17 4 17 10q0 4-4 4h-17q-3 0-3-4z', ROSE, 3.5),
});
