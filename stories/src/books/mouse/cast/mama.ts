import {
  COLOURS,
  dots,
  flat,
  gazeAt,
  ink,
  place,
  simpleFace,
  stroke,
  tube,
  type FaceMood,
  type Point,
} from '../../../kit';
import { onStage, type Footing } from './onStage';

const FUR = '#D2A88C';

interface MamaOptions extends Footing {
  lookAt: Point;
  mood?: FaceMood;
  waving?: boolean;
}

/** Pip's mother, 125 tall, in a spotted dress and an apron. */
export function drawMama({ x, y, scale, lookAt, mood, waving }: MamaOptions): string {
  const at = { x, y, scale, flip: lookAt[0] < x };
  const thin = { width: 2.4 };
  const figure = [
    tube('M-18-12Q-46-6-42-30T-50-48', COLOURS.pink, 2.5, 1.8),
    [-8, 11].map((foot) => ink.ellipse(foot, -3, 9, 4, COLOURS.pink, thin)),
    tube(waving ? 'M10-54Q32-56 40-78' : 'M10-54Q24-44 34-46', FUR, 6, 2.2),
    ink.path('M-11-64H11Q27-36 28-9Q0-2-28-9Q-27-36-11-64Z', COLOURS.violet, thin),
    dots(
      [
        [-19, -16],
        [-10, -24],
        [-8, -12],
        [-4, -54],
        [7, -52],
      ],
      COLOURS.paper,
      3,
    ),
    ink.path('M-2-42H20L24-16Q10-10-2-14Z', COLOURS.paper, { width: 1.8 }),
    tube('M-11-54Q-22-38-6-36', FUR, 6, 2.2),
    [-21, 16].map((ear) => [ink.circle(ear, -109, 16, FUR, thin), flat.circle(ear + 1, -108, 10, COLOURS.pink)]),
    ink.path('M-26-83C-26-112 24-112 27-88Q37-82 32-76C22-54-26-54-26-83Z', FUR, thin),
    simpleFace({ y: -86, scale: 0.52, view: 'threeQuarter', mood, gaze: gazeAt(lookAt, at, [0, -86]) }),
    ink.circle(33, -81, 3.5, COLOURS.pink, { width: 1.8 }),
    stroke('M-18-76l-14-2m14 6l-13 3', undefined, 1.4),
    ink.path('M-3-105l-9-7v12l18-12v12Z', COLOURS.coral, { width: 1.8 }),
  ];
  return place(figure, at);
}

export const mama = onStage('mama', drawMama, 70);
