import { CREAM, GOLD, line, mirrored, oval, patch, shape, tube } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

const LEATHER = '#C97F3C';

/** Ela: sturdy feet and a satchel for her finds. */
export const elephant = ({ fur, shade, trim }: Coat): SuitedParts => ({
  crown: 12,
  ears: mirrored(shape('M-24 36c-14-14-34-6-33 18c0 22 14 38 32 30z', shade)),
  innerEars: patch('M-30 44c-9-8-20-3-20 11c0 13 8 23 18 20zM30 44c9-8 20-3 20 11c0 13-8 23-18 20z', trim),
  skull:
    shape('M0 25c23 0 37 18 37 42s-14 38-37 38s-37-14-37-38s14-42 37-42z', fur) +
    line('M-4 24q0-7-4-9M2 24q1-8 6-10', 2.5),
  face: {
    eyes: [17, 58],
    cheeks: [25, 72],
    mouth: [-15, 84],
    mouthScale: 0.8,
    nose:
      shape('M-7 70c0 14 3 27 11 36c11 13 33 11 39-6q-3-8-11-7c-3 7-10 9-15 3c-6-6-9-15-9-26', fur, 3.5) +
      line('M-2 67q2-2 5 0M-1 78q3 1 5-1M1 87q3 0 5-2', 2),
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
