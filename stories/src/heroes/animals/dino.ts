import { CREAM, GOLD, INK, WHITE, line, oval, ovalPair, patch, shape } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

/** Rumi: the widest build, clawed feet and a huge tail. */
export const dino = ({ fur, shade, trim }: Coat): SuitedParts => ({
  crown: 5,
  ears: shape('M-32 40V18l17 9L0 7l15 20l17-9v22z', trim),
  innerEars: '',
  skull:
    shape(
      'M0 24c22 0 35 12 37 34c8 6 11 14 10 23c-2 18-22 26-47 26s-45-8-47-26c-1-9 2-17 10-23c2-22 15-34 37-34z',
      fur,
    ) + patch(oval(-6, 34, 3.5) + oval(6, 32, 2.5) + oval(2, 41, 2.5), shade),
  nape: shape('M0 46l7 12l-7 6l-7-6zM0 70l7 12l-7 6l-7-6z', trim, 3),
  face: {
    eyes: [19, 56],
    cheeks: [32, 76],
    mouth: [0, 81],
    mouthScale: 1.35,
    nose: patch(ovalPair(6, 70, 2, 2.6), INK),
    smile: line('M-15 1q15 13 30 0M-17 2l3-3M17 2l-3-3', 2.4) + shape('M3 7.5c1 6 7 4 6-2z', WHITE, 1.5),
    teeth: patch('M-8 2q2 6 5 1zM8 2q-2 6-5 1z', WHITE),
  },
  hatSeat: { x: 19, y: 33, rotate: 27 },
  build: { chest: 27, belly: 37, torso: 70, legs: 20, limb: 14 },
  outfit: shape(oval(0, 34, 8), GOLD, 2.5) + line('M-8 32c-16 10 8 10 20 0q3-4-4-3', 2.2),
  tail:
    shape('M-14-16l-10-22l-9 16l-3-25l-12 14l2-26l-16 9l4 34z', trim, 3) +
    shape('M0-22c-24 8-50 4-62-36c-14 34 2 76 56 72c20-2 22-36 6-36z', fur) +
    patch(oval(-27, -3, 5) + oval(-42, -9, 4) + oval(-53, -21, 3), shade),
  foot: shape('M-12 1q0-6 10-6c13 0 22 4 22 15h-28q-4 0-4-4z', fur, 3.5) + shape('M3 10q2-9 8 0q4-10 11 0z', CREAM, 2),
});
