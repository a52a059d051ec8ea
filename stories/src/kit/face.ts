import { drawFace } from '../heroes/rig/face';
import { EXPRESSIONS, type Expression } from '../heroes/rig/moods';
import type { FaceLayout, Mood, View } from '../heroes/rig/types';
import { inked, place, type Placement, type Point } from '../svg';

export { gazeAt } from '../heroes/rig/gaze';

/** Side characters have the heroes' moods. */
export type FaceMood = Mood;

/** These are plainer than a hero's, to read on a small face. */
const PLAINER: Partial<Record<Mood, Expression>> = {
  proud: { eyes: 'smiling', brows: 'raised', mouth: 'smile' },
  surprised: { eyes: 'big', brows: 'raised', mouth: 'gasp' },
  sad: { eyes: 'open', brows: 'troubled', mouth: 'frown' },
  sleepy: { eyes: 'shut', mouth: 'ooh' },
  singing: { eyes: 'smiling', mouth: 'song' },
};

const LAYOUTS = {
  front: { eyes: [21, 0], cheeks: [35, 14], mouth: [0, 12], mouthScale: 1.2 },
  threeQuarter: {
    turn: 'threeQuarter',
    middle: 11,
    eyes: [17, 0],
    cheeks: [-20, 15],
    mouth: [15, 13],
    mouthScale: 1.1,
  },
  side: { turn: 'side', middle: 16, eyes: [0, 0], cheeks: [2, 16], mouth: [42, 19], mouthScale: 1.05 },
} satisfies Partial<Record<View, FaceLayout>>;

export interface FaceOptions extends Placement {
  mood?: FaceMood;
  /** Turned faces look right, or left with `flip`. In profile the lip is at 42,19, which belongs on the head's edge. */
  view?: keyof typeof LAYOUTS;
  /** Slides the whole face, each way from -1 to 1. */
  look?: Point;
  /** Points the pupils, and shows the whites. `gazeAt` gives it for a point of the picture. */
  gaze?: Point;
  cheeks?: boolean;
}

/** Eyes, cheeks and a mouth for a side character, about 90 wide with the eyes level with x,y. */
export function simpleFace(options: FaceOptions = {}): string {
  const { mood = 'happy', view = 'front', look = [0, 0], gaze, cheeks = true, ...at } = options;
  const expression: Expression = { ...(PLAINER[mood] ?? EXPRESSIONS[mood]), ...(!cheeks && { cheeks: 'none' }) };
  const shift: Point = [look[0] * 7, look[1] * 6];
  const { features, eyes } = drawFace(LAYOUTS[view], expression, { shift, gaze, blinks: true });
  return place(inked(features + eyes), at);
}
