import { buttonNose } from '../rig/face';
import { GOLD, ROSE, line, oval, ovalPair, patch, shape, tube } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

/** Tavi: a broad chest, a ringed tail and a medal for his stripes. */
export const tiger = ({ fur, pale, trim, suit }: Coat): SuitedParts => ({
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
  hatSeat: { y: 28 },
  build: { chest: 25, belly: 27, torso: 60, legs: 26, limb: 14 },
  outfit: line('M-10 12L0 28l10-16', 5, suit) + shape(oval(0, 32, 8), GOLD, 2.5) + line('M-4 30h8M-4 34h8', 1.8),
  tail: tube('M0 0c-24 10-42 2-42-16q0-14-10-18', 9, fur) + line('M-18 0v8M-30-2l-4 7M-37-10l-8 2M-39-24l-8 3', 4),
  foot: shape('M-10 1q0-6 9-6c12 0 20 4 20 11q0 4-4 4h-21q-4 0-4-4z', fur, 3.5) + line('M6 5v5M12 5v5', 2),
});
