import { PINK, ROSE, WHITE, inked, line, mirrored, oval, patch, shape, tube } from '../../../svg';
import { place, simpleFace, type FaceMood, type Placement, type Point } from '../../../kit';
import { living } from './living';

const FUR = '#E2DCEB';
const DRESS = '#2FB8A6';

interface GrandmaOptions extends Placement {
  mood: FaceMood;
  gaze?: Point;
}

/** Kiko's grandma with her arms open, 250 tall, standing on the origin and turned to the right. */
export function grandma({ mood, gaze, ...placement }: GrandmaOptions): string {
  const side = [
    shape(oval(22, -6, 20, 9), FUR),
    tube('M24-94q26 2 40-22', 13, DRESS),
    shape(oval(67, -121, 10), FUR, 3.5),
  ];
  const ear = shape('M6-178c-4-40 6-70 24-66s12 44-4 72z', FUR) + patch('M14-182q0-44 13-50q8 16-5 52z', PINK);
  const body = [
    mirrored(side.join('')),
    shape('M-26-108h52q24 50 24 94q-50 12-100 0q0-44 24-94z', DRESS),
    shape('M-16-68h48l8 44q-30 8-60 0z', '#FFF6E6', 3),
    shape('M-34-110h68q2 22-24 40q-46-18-44-40z', '#FFD66E', 3.5),
  ];
  const skull = [
    mirrored(ear),
    shape(oval(0, -147, 46, 39), FUR),
    shape('M-12-180c-8-14 6-20 11-13c4-10 20-6 17 3c12 0 10 14 0 13q-14 5-28-3z', WHITE, 3),
  ];
  const head = [
    inked(skull.join('')),
    simpleFace({ mood, gaze, view: 'threeQuarter', x: 3, y: -150, scale: 0.85 }),
    inked(line(`${oval(-2, -151, 13)}${oval(27, -151, 13)}M-15-153l-28-4`, 2.5) + patch(oval(15, -140, 4, 3), ROSE)),
  ];
  return place(
    [inked(body.join('')), place(head, { rotate: (gaze?.[1] ?? 0) * 20, pivot: [0, -116], y: -116 })],
    placement,
  );
}

export const liveGrandma = living('grandma', grandma);
