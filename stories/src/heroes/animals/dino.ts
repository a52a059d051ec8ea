import { CREAM, GOLD, INK, WHITE, line, oval, ovalPair, patch, shape } from '../rig/pen';
import { suited } from '../rig/suited';

const SKIN = '#63CB7B';
const SPOTS = '#3EA55B';
const CORAL = '#FF7A6B';

/** Rumi: the widest build, clawed feet and a huge tail. */
export const dino = suited({
  colours: { suit: CORAL, tint: '#D9F3CB' },
  crown: 5,
  ears: shape('M-32 40V18l17 9L0 7l15 20l17-9v22z', CORAL),
  innerEars: '',
  skull:
    shape(
      'M0 24c22 0 35 12 37 34c8 6 11 14 10 23c-2 18-22 26-47 26s-45-8-47-26c-1-9 2-17 10-23c2-22 15-34 37-34z',
      SKIN,
    ) + patch(oval(-6, 34, 3.5) + oval(6, 32, 2.5) + oval(2, 41, 2.5), SPOTS),
  nape: shape('M0 46l7 12l-7 6l-7-6zM0 70l7 12l-7 6l-7-6z', CORAL, 3),
  face: {
    eyes: [19, 56],
    cheeks: [32, 76],
    mouth: [0, 81],
    mouthScale: 1.35,
    nose: patch(ovalPair(6, 70, 2, 2.6), INK),
    teeth: shape('M-8 3l2 6l3-4zM8 3l-2 6l-3-4z', WHITE, 1),
  },
  build: { chest: 27, belly: 37, torso: 70, legs: 20, limb: 14 },
  outfit: shape(oval(0, 34, 8), GOLD, 2.5) + line('M-8 32c-16 10 8 10 20 0q3-4-4-3', 2.2),
  tail:
    shape('M-10-18l-9-13l-6 14l-8-13l-5 11l-2-17l-10 6z', CORAL, 3) +
    shape('M4-22c-22 8-46 10-60-22c-10 32 8 60 60 56z', SKIN) +
    patch(oval(-24, -4, 4) + oval(-37, -7, 3) + oval(-46, -15, 2), SPOTS),
  foot: shape('M-12 1q0-6 10-6c13 0 22 4 22 15h-28q-4 0-4-4z', SKIN, 3.5) + shape('M3 10q2-9 8 0q4-10 11 0z', CREAM, 2),
});
