import { COLOURS, gazeAt, ink, linear, place, simpleFace, stroke } from '../../../kit';
import type { FaceMood, Placement, Point } from '../../../kit';

export interface GaleOptions extends Placement {
  mood?: FaceMood;
  lookAt?: Point;
  blowing?: boolean;
}

const BODY =
  'M-300-70Q-160-50-96-84a56 56 0 0 1 92-20a54 54 0 0 1 86 44a56 56 0 0 1 14 98a54 54 0 0 1-82 56a58 58 0 0 1-98-8Q-170 60-300 90Q-230 40-180 34Q-250 4-320 14Q-240-24-176-20Q-230-34-300-70Z';

/** Neptune's wind as Oona imagines it: a streaming cloud about 240 tall that blows to the right. */
export function gale({ mood = 'singing', lookAt, blowing, ...at }: GaleOptions): string {
  const parts = [
    ink.path(BODY, linear(['#A9DCE6', COLOURS.white], 0), { stroke: '#2B6F8C' }),
    stroke('M-140-36q30 8 56-8M-150 40q34-6 58 12M-56-66q4-26 30-22M-54 52q6 26 32 20', '#8CC8D8', 5),
    simpleFace({ x: 16, y: -18, scale: 1.75, view: 'threeQuarter', mood, gaze: lookAt && gazeAt(lookAt, at) }),
    blowing &&
      stroke('M116-4h40c26 0 28-32 6-32c-12 0-14 16-2 16M120 16h64M112 36h36c24 0 26 28 6 28', COLOURS.white, 8),
  ];
  return place(parts, at);
}
