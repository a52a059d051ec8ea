import { buttonNose } from '../rig/features';
import { GOLD, INK, line, marked, oval, patch, shape } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

const SKULL = 'M0 30c22 0 36 12 42 32l10 12l-8 3l3 7c-12 14-30 23-47 23s-35-9-47-23l3-7l-8-3l10-12c6-20 20-32 42-32z';
const TAIL = 'M0 4c-34 12-62-12-56-54c28 2 36 28 54 38q10 8 2 16z';

/** Juno: a brush of a tail and a detective's badge. */
export const fox = ({ fur, pale, shade, trim }: Coat): SuitedParts => ({
  crown: 10,
  ears: shape('M-38 58c-6-16-6-34-2-46c14 3 27 13 33 24zM38 58c6-16 6-34 2-46c-14 3-27 13-33 24z', fur),
  innerEars: patch('M-33 46c-2-8-2-16-1-23c7 3 12 8 16 14zM33 46c2-8 2-16 1-23c-7 3-12 8-16 14z', trim),
  skull: shape(SKULL, fur),
  mask:
    patch('M-50 73c18-7 38-5 50 9c12-14 32-16 50-9l-6 4l3 7c-12 14-30 23-47 23s-35-9-47-23l3-7z', pale) +
    line(SKULL, 4),
  face: {
    eyes: [18, 62],
    cheeks: [28, 81],
    mouth: [0, 88],
    mouthScale: 0.95,
    splitLip: true,
    nose: buttonNose(78, 5.5, INK),
  },
  turned: {
    threeQuarter: {
      head:
        shape('M-38 58c-6-16-7-34-3-46c14 3 28 12 35 23zM35 56c5-15 4-33-1-45c-12 4-22 12-28 23z', fur) +
        patch('M-32 46c-2-8-3-16-2-23c7 3 13 8 17 13zM31 44c1-7 1-15-1-21c-5 3-9 7-12 12z', trim) +
        marked(
          'M0 30C21 30 34 42 39 60C41 69 48 73 54 77C54 94 28 107 2 107C-17 107-35 98-47 84L-44 77L-52 74L-42 62C-36 42-22 30 0 30z',
          fur,
          patch('M-50 73C-28 65 0 70 18 79Q36 84 53 77C54 94 28 107 2 107C-17 107-35 98-47 84l3-7z', pale),
        ),
      face: {
        middle: 8,
        eyes: [15, 61],
        cheeks: [-16, 82],
        mouth: [23, 87],
        mouthScale: 0.88,
        splitLip: true,
        nose: buttonNose(77, 6.5, INK, 26),
      },
    },
    side: {
      head:
        shape('M0 36C4 24 12 15 21 11C26 22 27 38 24 50z', shade) +
        marked(
          'M-4 30C16 30 27 42 31 58C33 68 44 72 57 73C59 80 54 86 47 90C40 99 26 107 0 107C-18 107-34 98-45 86L-41 79L-50 75L-41 63C-37 43-25 30-4 30z',
          fur,
          patch(
            'M-48 75C-28 66-4 70 12 77C26 83 44 81 57 76Q56 85 47 90C40 99 26 107 0 107C-18 107-34 98-45 86l4-7z',
            pale,
          ),
        ) +
        shape('M-33 48C-35 35-31 20-23 10C-11 16-3 26 0 38', fur) +
        patch('M-25 44c-1-8 0-16 4-22c6 5 11 11 13 17z', trim),
      face: { middle: 14, eyes: [0, 62], cheeks: [-2, 84], mouth: [46, 90], nose: patch(oval(55, 74, 6, 5.5), INK) },
    },
  },
  hatSeat: { y: 35, scale: 0.95 },
  build: { chest: 20, belly: 25, torso: 58, legs: 25, limb: 12 },
  outfit: shape('M0 18l10 3c0 11-3 16-10 20c-7-4-10-9-10-20z', GOLD, 2.5) + line(`${oval(-1, 27, 3.5)}M2 30l2 3`, 1.8),
  tail: patch(TAIL, fur) + patch('M-56-50q14 1 24 12l-9 1l1 10l-8-4l-6 9q-4-12-2-28z', pale) + line(TAIL, 4),
  foot: shape('M-9-4h16q12 3 13 11q0 3-3 3h-23q-3 0-3-3z', '#8A4A5E', 3.5),
});
