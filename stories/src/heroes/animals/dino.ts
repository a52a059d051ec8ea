import { CREAM, GOLD, INK, WHITE, line, oval, ovalPair, patch, shape } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

const CREST = 'M-32 40V18l17 9L0 7l15 20l17-9v22z';
/** A hat would hide the crest, and leave a hippo. */
const FRILL = 'M-40 70l-17-13l16-8l-9-22l21 2l-1-22l19 13L0 0l11 20l19-13l-1 22l21-2l-9 22l16 8l-17 13z';
const TOOTHY = {
  smile: line('M-15 1q15 13 30 0M-17 2l3-3M17 2l-3-3', 2.4) + shape('M3 7.5c1 6 7 4 6-2z', WHITE, 1.5),
  teeth: patch('M-8 2q2 6 5 1zM8 2q-2 6-5 1z', WHITE),
};

/** Rumi: the widest build, clawed feet and a huge tail. */
export const dino = ({ fur, shade, trim, hat }: Coat): SuitedParts => ({
  crown: 5,
  ears: shape(hat ? FRILL : CREST, trim),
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
    ...TOOTHY,
  },
  turned: {
    threeQuarter: {
      head:
        shape('M-36 68l-14-12l15-8l-6-21l19 3L-14 7L2 24l14-9l4 20z', trim) +
        shape(
          'M-2 24C19 24 32 35 35 55C47 59 55 68 54 81C52 100 28 107 2 107C-24 107-42 98-42 78C-42 68-39 62-38 56C-36 36-24 24-2 24z',
          fur,
        ) +
        patch(oval(-12, 35, 3.5) + oval(0, 32, 2.5) + oval(-24, 46, 2.5), shade),
      face: {
        middle: 5,
        eyes: [15, 54],
        cheeks: [-19, 76],
        mouth: [19, 82],
        mouthScale: 1.25,
        nose: patch(oval(27, 69, 2, 2.6) + oval(39, 68, 1.8, 2.5), INK),
        ...TOOTHY,
      },
    },
    side: {
      head:
        shape('M-36 88l-18-9l13-12l-13-17l19-4l-3-23l19 5L-9 7L6 28z', trim) +
        shape(
          'M-6 24C12 24 24 34 28 50C44 50 57 57 57 72C57 79 55 84 52 87C47 100 30 107 0 107C-26 107-42 94-42 68C-42 42-28 24-6 24z',
          fur,
        ) +
        patch(oval(-16, 38, 3.5) + oval(-26, 50, 3) + oval(-15, 49, 2), shade),
      face: {
        middle: 10,
        eyes: [0, 54],
        cheeks: [-3, 77],
        mouth: [51, 87],
        mouthScale: 1.25,
        nose: patch(oval(46, 63, 2.4, 2.8), INK),
        smile: shape('M-13 2c1 6 6 6 7 0z', WHITE, 1.5) + line('M0 0q-17 6-31-5M-33-3l4-4', 2.4),
      },
    },
  },
  hatSeat: { x: 17, y: 32, rotate: 24, scale: 0.9 },
  build: { chest: 27, belly: 37, torso: 70, legs: 20, limb: 14 },
  outfit: shape(oval(0, 34, 8), GOLD, 2.5) + line('M-8 32c-16 10 8 10 20 0q3-4-4-3', 2.2),
  tail:
    shape('M-14-16l-10-22l-9 16l-3-25l-12 14l2-26l-16 9l4 34z', trim, 3) +
    shape('M0-22c-24 8-50 4-62-36c-14 34 2 76 56 72c20-2 22-36 6-36z', fur) +
    patch(oval(-27, -3, 5) + oval(-42, -9, 4) + oval(-53, -21, 3), shade),
  foot: shape('M-12 1q0-6 10-6c13 0 22 4 22 15h-28q-4 0-4-4z', fur, 3.5) + shape('M3 10q2-9 8 0q4-10 11 0z', CREAM, 2),
});
