import { buttonNose } from '../rig/face';
import { GOLD, INK, line, oval, patch, shape } from '../../svg';
import type { Coat, SuitedParts } from '../rig/types';

const SKULL = 'M0 30c22 0 36 12 42 32l10 12l-8 3l3 7c-12 14-30 23-47 23s-35-9-47-23l3-7l-8-3l10-12c6-20 20-32 42-32z';
const TAIL = 'M0 4c-34 12-62-12-56-54c28 2 36 28 54 38q10 8 2 16z';

/** Juno: a brush of a tail and a detective's badge. */
export const fox = ({ fur, pale, trim }: Coat): SuitedParts => ({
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
  hatSeat: { y: 35, scale: 0.95 },
  build: { chest: 20, belly: 25, torso: 58, legs: 25, limb: 12 },
  outfit: shape('M0 18l10 3c0 11-3 16-10 20c-7-4-10-9-10-20z', GOLD, 2.5) + line(`${oval(-1, 27, 3.5)}M2 30l2 3`, 1.8),
  tail: patch(TAIL, fur) + patch('M-56-50q14 1 24 12l-9 1l1 10l-8-4l-6 9q-4-12-2-28z', pale) + line(TAIL, 4),
  foot: shape('M-9-4h16q12 3 13 11q0 3-3 3h-23q-3 0-3-3z', '#8A4A5E', 3.5),
});
