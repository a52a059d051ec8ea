import { COLOURS, flat, ink, INK, place, stroke, tube, type Placement } from '../../../kit';

const HIDE = '#B79BE3';
const MUZZLE = '#DCC4F5';

const ARMS = {
  kneading: ['M-62-160Q-104-120-48-96', 'M62-160Q104-120 48-96'],
  pointing: ['M-62-160Q-110-160-138-118', 'M62-160Q110-130 76-104'],
  cheering: ['M-62-160Q-112-170-122-218', 'M62-160Q112-170 122-218'],
};

export interface AuntieOptions extends Placement {
  arms?: keyof typeof ARMS;
  laughing?: boolean;
}

/** The baker, standing on x,y and about 370 tall in her hat. */
export function auntieHippo({ arms = 'kneading', laughing, ...at }: AuntieOptions = {}): string {
  const side = [
    ink.ellipse(50, -288, 15, 18, HIDE, { rotate: 30 }),
    flat.ellipse(52, -289, 6, 9, COLOURS.pink, { rotate: 30 }),
  ];
  const features = [
    laughing
      ? stroke('M16-254q9-12 18 0', INK, 4.5)
      : [
          flat.ellipse(24, -257, 6.5, 8.5, INK),
          flat.circle(26, -260, 2.4, COLOURS.white),
          stroke('M16-273q9-6 18 1', INK, 3),
        ],
    flat.ellipse(24, -224, 6, 8, '#7C5CB0'),
    flat.ellipse(53, -208, 11, 8, COLOURS.pink),
    ink.rect(15, -194, 12, 12, COLOURS.white, { radius: 4, width: 3 }),
  ];
  const figure = [
    [-56, 12].map((x) => ink.rect(x, -50, 44, 50, HIDE, { radius: 14 })),
    ink.ellipse(0, -108, 88, 84, COLOURS.teal),
    ink.path('M-40-170H40L48-122Q70-90 60-48Q0-14-60-48Q-70-90-48-122Z', COLOURS.white),
    ink.path('M-22-84H22Q22-54 0-54T-22-84Z', COLOURS.pink, { width: 3.5 }),
    ARMS[arms].map((arm) => tube(arm, HIDE, 28)),
    side,
    place(side, { flip: true }),
    ink.ellipse(0, -248, 56, 50, HIDE),
    ink.ellipse(0, -205, 72, 42, MUZZLE),
    laughing ? ink.path('M-38-197H38Q32-170 0-170T-38-197Z', '#8E2447', { width: 4 }) : stroke('M-42-202Q0-184 42-202'),
    features,
    place(features, { flip: true }),
    ink.path('M-34-288V-314a24 24 0 0 1 6-44a30 30 0 0 1 56 0a24 24 0 0 1 6 44V-288Q0-298-34-288Z', COLOURS.white),
    stroke('M-32-310Q0-318 32-310', '#D9D4F2', 4),
  ];
  return place(figure, at);
}
