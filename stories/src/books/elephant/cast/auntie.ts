import { blinking } from '../../../heroes/rig/blinking';
import { COLOURS, flat, gazeAt, ink, INK, join, place, spell, stroke, toLocal, tube } from '../../../kit';
import type { Fragment, Placement, Point } from '../../../kit';

const HIDE = '#B79BE3';
const MUZZLE = '#DCC4F5';
const THROAT = '#8E2447';
const EYES = [-2, 34];
const SHOULDERS: readonly Point[] = [
  [58, -158],
  [-58, -158],
];
const RESTING_HANDS: readonly Point[] = [
  [100, -96],
  [-70, -92],
];

const teeth = (y: number): string =>
  ink.path(`M20 ${y}v11h11v-11zM58 ${y - 1}v11h11v-11z`, COLOURS.white, { width: 3 });
const MOODS = {
  happy: { brows: 'M-12-277q9-7 18-1M26-278q9-6 17 1', mouth: teeth(-190) + stroke('M-20-204Q24-180 88-196') },
  talking: {
    brows: 'M-12-280q9-7 18-1M26-281q9-6 17 1',
    mouth: ink.path('M-12-202Q36-192 80-199Q70-174 38-175Q4-176-12-202Z', THROAT, { width: 4 }) + teeth(-195),
  },
  laughing: {
    brows: 'M-12-276q9-7 18-1M26-277q9-6 17 1',
    mouth: ink.path('M-20-208Q36-196 84-204Q74-168 36-169Q-6-170-20-208Z', THROAT, { width: 4 }) + teeth(-200),
  },
  puzzled: { brows: 'M-12-274l17-5M26-285q9-6 17 3', mouth: stroke('M2-186q14-10 30-4t36-2') },
};

function eyes(isLaughing: boolean, [across, down]: Point): string {
  const closed = (bend: number): string => stroke(EYES.map((x) => `M${x - 9}-258q9 ${bend} 18 0`).join(''), INK, 4.5);
  if (isLaughing) return closed(-12);
  const open = EYES.map((x) => [
    ink.ellipse(x, -259, 11, 12, COLOURS.white, { width: 3 }),
    flat.circle(x + Math.round(across * 4), -259 + Math.round(down * 5), 6.5, INK),
  ]);
  return blinking(join(open), closed(8));
}

export interface AuntieOptions extends Placement {
  x: number;
  y: number;
  /** She turns to this point of the picture. */
  lookAt: Point;
  mood?: keyof typeof MOODS;
  /** Points of the picture, the leading hand first. */
  hands?: readonly Point[];
  /** Drawn in the picture's own units, over her apron and under her near hand. */
  holding?: Fragment;
}

/** The baker in three-quarter view, standing on x,y and about 370 tall in her hat. */
export function auntieHippo({ lookAt, mood = 'happy', hands = [], holding, ...placed }: AuntieOptions): string {
  const at = { flip: lookAt[0] < placed.x, ...placed };
  const gaze = gazeAt(lookAt, at, [16, -259]);
  const [farArm, nearArm] = SHOULDERS.map(([x, y], i) => {
    const hand = hands[i] ? toLocal(hands[i], at) : RESTING_HANDS[i]!;
    const elbow: Point = [(x + hand[0]) / 2 + x * 0.5, (y + hand[1]) / 2 + 22];
    return tube(`M${x} ${y}Q${spell(elbow)} ${spell(hand)}`, HIDE, 28);
  });
  const body = [
    [-56, 12].map((x) => ink.rect(x, -50, 46, 50, HIDE, { radius: 14 })),
    ink.ellipse(0, -108, 88, 84, COLOURS.teal),
    ink.path('M-24-170H52L60-122Q80-90 68-52Q14-14-44-44Q-54-90-32-122Z', COLOURS.white),
    ink.path('M-4-84H38Q38-54 17-54T-4-84Z', COLOURS.pink, { width: 3.5 }),
  ];
  const head = [
    ink.ellipse(44, -290, 13, 17, HIDE, { rotate: 30 }),
    ink.ellipse(-50, -286, 15, 18, HIDE, { rotate: -35 }),
    flat.ellipse(-52, -287, 6, 9, COLOURS.pink, { rotate: -35 }),
    ink.ellipse(0, -240, 58, 60, HIDE),
    ink.path('M-36-288V-314a24 24 0 0 1 6-44a30 30 0 0 1 56 0a24 24 0 0 1 6 44V-290Q-2-300-36-288Z', COLOURS.white),
    stroke('M-34-310Q-2-318 30-310', '#D9D4F2', 4),
    ink.ellipse(28, -204, 72, 42, MUZZLE),
    stroke('M36-227v3M72-225v3', '#7C5CB0', 11),
    flat.ellipse(-24, -218, 11, 8, COLOURS.pink),
    stroke(MOODS[mood].brows, INK, 3),
    MOODS[mood].mouth,
    eyes(mood === 'laughing', gaze),
  ];
  const neck: Point = [0, -190];
  const nodded = place(head, { y: neck[1], pivot: neck, rotate: gaze[1] * 14 });
  return join(place([farArm, body, nodded], at), holding, place(nearArm, at));
}
