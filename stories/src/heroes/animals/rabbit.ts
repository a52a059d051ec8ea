import { SIDE_MOUTHS, SPLIT_SMILE, buttonNose } from '../rig/features';
import { GOLD, ROSE, WHITE, line, oval, patch, shape } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

const BUCK_TEETH = {
  smile: shape('M-5 4v5q0 2 2 2h6q2 0 2-2V4L0 1z', WHITE, 2) + SPLIT_SMILE,
  teeth: patch('M-4 2.5v4h8v-4z', WHITE),
};

/** The head without its ears, which Kiko's book sometimes draws for itself. */
export const RABBIT_SKULLS = {
  front: 'M0 42c24 0 39 17 39 37c0 19-17 29-39 29s-39-10-39-29c0-20 15-37 39-37z',
  threeQuarter: 'M0 42C22 42 35 56 37 73C42 78 43 84 41 90C38 103 20 108 0 108C-22 108-39 98-39 79C-39 59-24 42 0 42z',
};

/** Kiko: long legs, running shoes and a lightning bolt. */
export const rabbit = ({ fur, shade, trim, suit }: Coat): SuitedParts => ({
  crown: 2,
  ears: shape(
    'M-22 56c-12-22-12-50 2-52s18 26 16 48zM5 52c-1-18 3-40 17-42c12-2 26 12 22 20c-3 5-12 0-15-3c0 10-3 21-7 29z',
    fur,
  ),
  innerEars: patch('M-17 46c-6-14-6-32-2-33s9 17 8 32zM12 46c0-10 3-24 9-27c3 6 0 20-3 28z', trim),
  skull: shape(RABBIT_SKULLS.front, fur),
  face: {
    eyes: [17, 72],
    cheeks: [25, 85],
    mouth: [0, 88],
    mouthScale: 0.9,
    splitLip: true,
    nose: buttonNose(79, 4.5, ROSE),
    ...BUCK_TEETH,
  },
  turned: {
    threeQuarter: {
      head:
        shape(
          'M-25 58C-39 36-41 7-27 4S-6 30-7 52zM1 52c-2-18 1-40 15-42c12-2 26 12 22 20c-3 5-12 0-15-3c1 10-1 21-5 29z',
          fur,
        ) +
        patch('M-19 46c-8-14-10-32-6-33s11 17 12 32zM9 46c-1-10 1-24 7-27c3 6 1 20-2 28z', trim) +
        shape(RABBIT_SKULLS.threeQuarter, fur),
      face: {
        middle: 8,
        eyes: [14.5, 71],
        cheeks: [-15, 86],
        mouth: [18, 89],
        mouthScale: 0.85,
        splitLip: true,
        nose: buttonNose(80, 4.5, ROSE, 19),
        ...BUCK_TEETH,
      },
    },
    side: {
      head:
        shape('M-2 50C-8 30-8 8 6 6C18 4 28 14 25 22C22 26 15 22 13 19C15 30 14 42 12 52z', shade) +
        shape(
          'M-2 42C20 42 32 54 37 68C40 74 48 75 49 82C50 86 48 89 46 91C42 101 28 108 0 108C-24 108-39 98-39 79C-39 59-25 42-2 42z',
          fur,
        ) +
        shape('M-21 55C-36 38-42 9-29 4C-15 2-3 28-4 50', fur) +
        patch('M-15 47C-25 35-31 17-27 13C-20 14-11 32-10 46z', trim),
      face: {
        middle: 17,
        eyes: [0, 71],
        cheeks: [6, 87],
        mouth: [45, 91],
        mouthScale: 0.9,
        nose: shape(oval(47, 78, 4, 3.5), ROSE, 2),
        smile: shape('M-11 2v7h7V1', WHITE, 2) + SIDE_MOUTHS.smile,
      },
    },
  },
  hatSeat: { x: -22, y: 53, rotate: -32, scale: 0.88 },
  build: { chest: 19, belly: 23, torso: 56, legs: 28, limb: 11 },
  outfit: shape('M4 17l-11 14h6l-2 10l11-14h-6z', GOLD, 2),
  tail: shape('M-8-8c0-9-13-10-15-3c-9-1-12 10-5 14c-2 9 10 13 14 6c9 2 14-12 6-17z', fur, 3.5),
  foot: shape('M-9 0q0-5 8-5c12 0 27 3 27 11q0 4-4 4h-28q-3 0-3-4z', WHITE, 3.5) + line('M7-1l-2 5M14 0l-2 5', 3, suit),
});
