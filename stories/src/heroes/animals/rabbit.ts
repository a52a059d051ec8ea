import { SPLIT_SMILE, buttonNose } from '../rig/face';
import { GOLD, ROSE, WHITE, line, patch, shape } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

/** Kiko: long legs, running shoes and a lightning bolt. */
export const rabbit = ({ fur, trim, suit }: Coat): SuitedParts => ({
  crown: 2,
  ears: shape(
    'M-22 56c-12-22-12-50 2-52s18 26 16 48zM5 52c-1-18 3-40 17-42c12-2 26 12 22 20c-3 5-12 0-15-3c0 10-3 21-7 29z',
    fur,
  ),
  innerEars: patch('M-17 46c-6-14-6-32-2-33s9 17 8 32zM12 46c0-10 3-24 9-27c3 6 0 20-3 28z', trim),
  skull: shape('M0 42c24 0 39 17 39 37c0 19-17 29-39 29s-39-10-39-29c0-20 15-37 39-37z', fur),
  face: {
    eyes: [17, 72],
    cheeks: [25, 85],
    mouth: [0, 88],
    mouthScale: 0.9,
    splitLip: true,
    nose: buttonNose(79, 4.5, ROSE),
    smile: shape('M-5 4v5q0 2 2 2h6q2 0 2-2V4L0 1z', WHITE, 2) + SPLIT_SMILE,
    teeth: patch('M-4 2.5v4h8v-4z', WHITE),
  },
  hatSeat: { x: -22, y: 53, rotate: -32, scale: 0.88 },
  build: { chest: 19, belly: 23, torso: 56, legs: 28, limb: 11 },
  outfit: shape('M4 17l-11 14h6l-2 10l11-14h-6z', GOLD, 2),
  tail: shape('M-8-8c0-9-13-10-15-3c-9-1-12 10-5 14c-2 9 10 13 14 6c9 2 14-12 6-17z', fur, 3.5),
  foot: shape('M-9 0q0-5 8-5c12 0 27 3 27 11q0 4-4 4h-28q-3 0-3-4z', WHITE, 3.5) + line('M7-1l-2 5M14 0l-2 5', 3, suit),
});
