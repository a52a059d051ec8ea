import { buttonNose } from '../rig/features';
import { GOLD, ROSE, line, marked, oval, ovalPair, patch, shape, tube } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

/** Tavi: a broad chest, a ringed tail and a medal for his stripes. */
export const tiger = ({ fur, pale, shade, trim, suit }: Coat): SuitedParts => ({
  crown: 16,
  ears: shape(ovalPair(32, 31, 13), fur),
  innerEars: patch(ovalPair(32, 31, 6.5), pale),
  skull:
    shape(
      'M0 24c26 0 43 15 45 37l9 9l-7 4l6 9l-10 2c-8 14-24 21-43 21s-35-7-43-21l-10-2l6-9l-7-4l9-9c2-22 19-37 45-37z',
      fur,
    ) +
    patch(
      'M-13 25L0 31l13-6zM-13 36q13-4 26 0q-13 6-26 0zM-8 44q8-3 16 0q-8 5-16 0zM-44 53l13 7l-15 3zM-48 70l14 1l-13 6zM44 53l-13 7l15 3zM48 70l-14 1l13 6z',
      trim,
    ),
  nape: patch('M-24 57q24-7 48 0q-24 8-48 0zM-22 72q22-7 44 0q-22 8-44 0zM-16 87q16-6 32 0q-16 7-32 0z', trim),
  face: {
    eyes: [19, 63],
    cheeks: [28, 81],
    mouth: [0, 86],
    splitLip: true,
    muzzle: patch(oval(0, 86, 21, 14), pale),
    nose: buttonNose(76, 6, ROSE),
  },
  turned: {
    threeQuarter: {
      head:
        shape(oval(-32, 32, 13) + oval(27, 29, 11, 12.5), fur) +
        patch(oval(-31, 32, 6.5) + oval(28, 29, 5, 6.5), pale) +
        marked(
          'M0 24C25 24 41 39 43 61L48 70C53 78 50 88 44 93C35 103 20 106 0 106C-19 106-35 99-43 85L-53 83L-47 74L-54 70L-45 61C-43 39-26 24 0 24z',
          fur,
          patch(
            'M-6 25L9 31l9-4zM-4 36q13-4 25 1q-12 5-25-1zM2 44q8-3 15 1q-8 4-15-1zM-43 51l20 8l-22 4zM-48 69l22 2l-20 7z',
            trim,
          ) + patch(oval(19, 86, 22, 14), pale),
        ),
      face: {
        middle: 10,
        eyes: [16, 62],
        cheeks: [-13, 82],
        mouth: [21, 86],
        mouthScale: 0.92,
        splitLip: true,
        nose: buttonNose(76, 6, ROSE, 22),
      },
    },
    side: {
      head:
        shape(oval(6, 27, 10, 11), shade) +
        marked(
          'M-4 24C18 24 33 38 37 58C39 66 52 66 54 76C55 82 53 86 50 89C46 99 30 106 0 106C-20 106-35 99-42 86L-51 83L-46 75L-53 70L-45 61C-43 39-28 24-4 24z',
          fur,
          patch(
            'M12 27L4 41l16-10zM26 37l-11 9l16-3zM-43 51l24 7l-26 5zM-47 69l28 1l-26 8zM-41 86l22-4l-16 12z',
            trim,
          ) + patch('M47 67C56 72 56 83 50 89C46 99 32 105 18 105C8 90 20 68 47 67z', pale),
        ) +
        shape('M-32 42A13.5 13.5 0 1 1-10 33', fur) +
        patch(oval(-22, 31, 6, 7), pale),
      face: {
        middle: 17,
        eyes: [0, 61],
        cheeks: [3, 82],
        mouth: [49, 89],
        nose: shape('M45 68q9-1 10 5q-1 5-4 6q-6-4-6-11z', ROSE, 2),
      },
    },
  },
  hatSeat: { y: 28 },
  build: { chest: 25, belly: 27, torso: 60, legs: 26, limb: 14 },
  outfit: line('M-10 12L0 28l10-16', 5, suit) + shape(oval(0, 32, 8), GOLD, 2.5) + line('M-4 30h8M-4 34h8', 1.8),
  tail: tube('M0 0c-24 10-42 2-42-16q0-14-10-18', 9, fur) + line('M-18 0v8M-30-2l-4 7M-37-10l-8 2M-39-24l-8 3', 4),
  foot: shape('M-10 1q0-6 9-6c12 0 20 4 20 11q0 4-4 4h-21q-4 0-4-4z', fur, 3.5) + line('M6 5v5M12 5v5', 2),
});
