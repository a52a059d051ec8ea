import { blinking } from '../../../heroes/rig/blinking';
import { clip, COLOURS, flat, gazeAt, ink, INK, join, place, stroke, tube } from '../../../kit';
import type { Fragment, Placement, Point } from '../../../kit';

const RED = '#FF6B57';
const THROAT = '#8E2447';
const OUTLINE =
  'M-46-8Q-58-30-42-44Q-46-66-24-68Q-20-90 2-84Q10-104 28-94Q40-112 58-112Q66-96 60-80Q76-70 64-54Q78-38 60-26Q62-4 38-4Q-4 4-46-8Z';

const SHELL = join(
  flat.path(OUTLINE, '#FFF0D2'),
  clip(
    flat.path(OUTLINE),
    stroke('M-36-72Q20-56 40 6M-2-94Q44-74 70-24M26-108Q52-96 72-66', '#9A6BE0', 12),
    flat.path('M70-120Q66-20-20 4H90Z', INK, { opacity: 0.12 }),
  ),
  ink.path(OUTLINE, 'none', { width: 4 }),
  flat.ellipse(-16, -25, 24, 17, '#45275E'),
);

const SMILE = stroke('M-10-25Q0-14 10-25', INK, 3.5);
const MOODS = {
  dry: { eyes: 'lidded', mouth: stroke('M-8-22H8', INK, 3.5) },
  talking: { eyes: 'lidded', mouth: ink.ellipse(0, -21, 7, 3.5, THROAT, { width: 3 }) },
  smug: { eyes: 'lidded', mouth: stroke('M-9-22Q2-17 10-27', INK, 3.5) },
  happy: { eyes: 'open', mouth: SMILE },
  shy: { eyes: 'open', mouth: SMILE },
  laughing: { eyes: 'smiling', mouth: ink.path('M-11-28H11Q10-13 0-13T-11-28Z', THROAT, { width: 3 }) },
  surprised: { eyes: 'wide', mouth: flat.ellipse(0, -21, 5, 7, INK) },
  worried: { eyes: 'wide', mouth: stroke('M-10-20q3-6 7-1t7 0t6 0', INK, 3) },
  asleep: { eyes: 'shut', mouth: flat.ellipse(0, -21, 3.5, 4, INK) },
} as const;
type Eyes = (typeof MOODS)[keyof typeof MOODS]['eyes'];

/** Where each pincer is and how it is turned, as the right one would be. */
const CLAWS = {
  down: [48, -30, 40],
  up: [50, -64, 12],
  out: [62, -42, 72],
  eye: [21, -63, -32],
} as const;
type Claw = keyof typeof CLAWS;

/** Both eyeballs, about the point between them. */
function eyeballs(eyes: Eyes, [across, down]: Point): string {
  const both = (draw: (x: number) => Fragment): string => join([-15, 15].map(draw));
  const closed = (lid: string): string =>
    both((x) => [ink.circle(x, 0, 13, RED, { width: 3.5 }), stroke(`M${x - 7} ${lid}`, INK, 3)]);
  const shut = closed('0q7 7 14 0');
  if (eyes === 'shut') return shut;
  if (eyes === 'smiling') return closed('3q7-10 14 0');
  const isLidded = eyes === 'lidded';
  const [dx, dy] = [Math.round(across * 6), Math.round(isLidded ? 3 + down * 3 : down * 6)];
  const open = both((x) => [
    ink.circle(x, 0, 13, COLOURS.white, { width: 3.5 }),
    flat.circle(x + dx, dy, eyes === 'wide' ? 4 : 6, INK),
    eyes === 'open' && flat.circle(x + dx + 2, dy - 2, 2, COLOURS.white),
    isLidded && ink.path(`M${x - 12.6}-3A13 13 0 0 1 ${x + 12.6}-3Z`, RED, { width: 3 }),
  ]);
  return blinking(open, shut);
}

function claw(held: Claw): string {
  const [x, y, rotate] = CLAWS[held];
  const pincer = ink.path('M0 12C-20 10-20-16-6-22L0-6L9-21C22-12 18 10 0 12Z', RED, { width: 3.5 });
  return tube(`M28-24Q50-16 ${x} ${y + 6}`, RED, 6, 3.5) + place(pincer, { x, y, rotate });
}

export interface PinchOptions extends Placement {
  x: number;
  y: number;
  mood?: keyof typeof MOODS;
  /** He turns to this point, and leans his eye stalks towards it. */
  lookAt?: Point;
  /** The leading claw, then the other. */
  claws?: readonly [Claw, Claw];
  /** Drawn about the leading claw. */
  holding?: Fragment;
  helmet?: boolean;
}

/** The hermit crab, standing on x,y, about 150 wide and 120 tall. Unless he is looking at something, he faces left. */
export function pinch(options: PinchOptions): string {
  const { mood = 'dry', claws = ['down', 'down'], lookAt, holding, helmet, ...placed } = options;
  const at = { flip: lookAt && lookAt[0] > placed.x, ...placed };
  const gaze: Point = lookAt ? gazeAt(lookAt, at, [-10, -66]) : [0, 0];
  const turn = Math.round(gaze[0] * 8);
  const isShy = mood === 'shy';
  const crab = [
    tube('M-16-16Q-32-12-32-2M-6-12L-12-1M16-16Q32-12 32-2M6-12L12-1', RED, 4, 3),
    tube(`M-10-36Q-13-50 ${turn - 15}-66M10-36Q13-50 ${turn + 15}-66`, RED, 5, 3.5),
    ink.ellipse(0, -27, 30, 20, RED, { width: 4 }),
    place(eyeballs(MOODS[mood].eyes, gaze), { x: turn, y: -66 }),
    place([stroke('M-19-28h3M16-28h3', isShy ? '#E02A68' : '#FFC0B0', isShy ? 12 : 7), MOODS[mood].mouth], {
      x: turn * 0.7,
    }),
    holding && place(holding, { x: -CLAWS[claws[0]][0], y: CLAWS[claws[0]][1] }),
    claw(claws[1]),
    place(claw(claws[0]), { flip: true }),
  ];
  const bubble = helmet && [
    ink.circle(-2, -56, 90, 'none', { width: 7 }),
    flat.circle(-2, -56, 90, 'none', { stroke: COLOURS.ice, width: 3.5 }),
    stroke('M-64-98q12-18 30-26', COLOURS.white, 5),
  ];
  const tint = helmet && flat.circle(-2, -56, 90, COLOURS.ice, { opacity: 0.25 });
  return place([tint, place(SHELL, { x: 10, y: -6 }), place(crab, { x: -10 }), bubble], at);
}

/** In his bubble, which reaches 34 below x,y. */
export function spacePinch(options: PinchOptions): string {
  return pinch({ ...options, helmet: true });
}

/** All that shows of a stowaway: two eyes on stalks that rise from x,y. */
export function peepingEyes(at: Placement): string {
  return place([tube('M-8 0L-15-30M8 0L15-30', RED, 5, 3.5), place(eyeballs('lidded', [0, 0]), { y: -36 })], at);
}
