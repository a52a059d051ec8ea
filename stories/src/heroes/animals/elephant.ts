import { CREAM, GOLD, line, mirrored, oval, patch, shape, tube } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

const TUFT = 'M-4 24q0-7-4-9M2 24q1-8 6-10';
const LEATHER = '#C97F3C';

/** Ela: sturdy feet and a satchel for her finds. */
export const elephant = ({ fur, shade, trim }: Coat): SuitedParts => ({
  crown: 12,
  ears: mirrored(shape('M-24 36c-14-14-34-6-33 18c0 22 14 38 32 30z', shade)),
  innerEars: patch('M-30 44c-9-8-20-3-20 11c0 13 8 23 18 20zM30 44c9-8 20-3 20 11c0 13-8 23-18 20z', trim),
  skull: shape('M0 25c23 0 37 18 37 42s-14 38-37 38s-37-14-37-38s14-42 37-42z', fur) + line(TUFT, 2.5),
  face: {
    eyes: [17, 58],
    cheeks: [25, 72],
    mouth: [-15, 84],
    mouthScale: 0.8,
    nose:
      shape('M-7 70c0 14 3 27 11 36c11 13 33 11 39-6q-3-8-11-7c-3 7-10 9-15 3c-6-6-9-15-9-26', fur, 3.5) +
      line('M-2 67q2-2 5 0M-1 78q3 1 5-1M1 87q3 0 5-2', 2),
  },
  turned: {
    threeQuarter: {
      head:
        shape('M20 34c10-14 28-8 28 10c0 12-5 20-14 22z', shade) +
        shape('M2 25c23 0 37 18 37 42s-14 38-37 38s-37-14-37-38s14-42 37-42z', fur) +
        line(TUFT, 2.5) +
        shape('M-18 38C-32 20-58 28-57 54C-57 78-40 96-21 83', fur) +
        patch('M-23 45C-34 33-50 39-49 55C-49 70-38 83-25 76q-4-15 2-31z', trim),
      face: {
        middle: 10,
        eyes: [14.5, 57],
        cheeks: [-10, 73],
        mouth: [-2, 86],
        mouthScale: 0.85,
        nose:
          shape(
            'M10 72C12 90 20 104 35 103C48 102 56 93 57 81Q52 75 45 78C44 85 41 89 36 88C30 87 28 78 27 70',
            fur,
            3.5,
          ) + line('M16 70q3-2 6-1M17 79q3 1 6-1M21 89q3 0 5-3', 2),
      },
    },
    side: {
      head:
        shape(
          'M-6 25C16 25 29 38 33 56C35 68 38 76 43 75C48 74 47 64 46 57Q52 51 59 55C63 72 58 91 43 91Q36 91 32 88C29 99 17 105-3 105C-27 105-42 91-42 67C-42 43-28 25-6 25z',
          fur,
        ) +
        line(TUFT, 2.5) +
        line('M41 80v5M51 77l4 3', 2) +
        shape('M-7 40C-20 20-54 26-54 54C-54 80-32 98-11 82', fur) +
        patch('M-13 46C-25 33-46 38-46 55C-46 72-30 85-16 75q-4-14 3-29z', trim),
      face: { middle: 16, eyes: [0, 58], cheeks: [4, 75], mouth: [31, 88], mouthScale: 0.9 },
    },
  },
  hatSeat: { y: 31, scale: 1.1 },
  build: { chest: 26, belly: 33, torso: 66, legs: 21, limb: 16 },
  outfit:
    tube('M18 10Q6 32-14 42', 2, LEATHER) +
    shape('M-30 36h28v16q0 7-7 7h-14q-7 0-7-7z', LEATHER, 3) +
    shape('M-31 35h30v6q-15 12-30 0z', '#E8A85C', 2.5) +
    shape(oval(-16, 47, 3), GOLD, 1.8),
  tail: tube('M0 0q-20 8-30-2', 3, shade) + shape('M-28 0q-14 2-14-12q14-2 14 12z', '#5C86F2', 3),
  foot:
    shape('M-11-4h23q4 7 4 14h-29q-1-7 2-14z', fur, 3.5) +
    patch('M-6 8a3 4 0 0 1 6 0zM1 8a3 4 0 0 1 6 0zM8 8a3 4 0 0 1 6 0z', CREAM),
});
