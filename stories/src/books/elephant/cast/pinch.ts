import { clip, COLOURS, flat, ink, INK, join, place, stroke, tube, type Placement } from '../../../kit';

const RED = '#FF6B57';
const STRIPE = '#9A6BE0';
const SHELL =
  'M-46-8Q-58-30-42-44Q-46-66-24-68Q-20-90 2-84Q10-104 28-94Q40-112 58-112Q66-96 60-80Q76-70 64-54Q78-38 60-26Q62-4 38-4Q-4 4-46-8Z';

const MOUTHS = {
  dry: stroke('M-8-22H8', INK, 3.5),
  happy: stroke('M-10-25Q0-14 10-25', INK, 3.5),
  laughing: ink.path('M-11-28H11Q10-13 0-13T-11-28Z', '#8E2447', { width: 3 }),
  surprised: flat.ellipse(0, -21, 5, 7, INK),
  sad: stroke('M-8-18Q0-27 8-18', INK, 3.5),
  asleep: flat.ellipse(0, -21, 3.5, 4, INK),
};
type PinchMood = keyof typeof MOUTHS;

/** One eye on its stalk, about the middle of the eyeball. */
function eye(mood: PinchMood, side: number): string {
  const stalk = tube(`M0 0Q0 18 ${side * -5} 32`, RED, 5, 3.5);
  if (mood === 'asleep' || mood === 'laughing') {
    const lid = mood === 'asleep' ? 'M-7 0Q0 7 7 0' : 'M-7 3Q0-7 7 3';
    return join(stalk, ink.circle(0, 0, 12, RED, { width: 3.5 }), stroke(lid, INK, 3));
  }
  return join(
    stalk,
    ink.circle(0, 0, 13, COLOURS.white, { width: 3.5 }),
    flat.circle(-2, 2, mood === 'surprised' ? 4 : 6.5, INK),
    mood !== 'surprised' && flat.circle(0, 1, 2, COLOURS.white),
    mood === 'dry' && ink.path('M-13-1A13 13 0 0 1 13-1Z', RED, { width: 3 }),
    mood === 'sad' && [
      place(ink.path('M-12-5A13 13 0 0 1 12-5Z', RED, { width: 3 }), { rotate: side * 24 }),
      flat.path('M-10 7Q0 11 10 7Q0 19-10 7Z', '#7FD4FF'),
    ],
  );
}

function claw(raised: boolean): string {
  const pincer = ink.path('M0 12C-20 10-20-16-6-22L0-6L9-21C22-12 18 10 0 12Z', RED, { width: 3.5 });
  const [x, y] = raised ? [50, -58] : [48, -24];
  return tube(`M22-22Q46-14 ${x} ${y}`, RED, 6, 3.5) + place(pincer, { x, y: y - 6, rotate: raised ? 12 : 40 });
}

/** Pinch's lumpy, stripy home, resting on x,y. With `peeking`, his eyes are out. */
export function shell({ peeking, ...at }: Placement & { peeking?: boolean } = {}): string {
  return place(
    [
      clip(
        flat.path(SHELL),
        flat.path(SHELL, '#FFF0D2'),
        stroke('M-36-72Q20-56 40 6M-2-94Q44-74 70-24M26-108Q52-96 72-66', STRIPE, 12),
        flat.path('M70-120Q66-20-20 4H90Z', INK, { opacity: 0.12 }),
      ),
      ink.path(SHELL, 'none', { width: 4 }),
      flat.ellipse(-16, -25, 24, 17, '#45275E'),
      peeking && [
        place(eye('happy', -1), { x: -44, y: -48, rotate: -35 }),
        place(eye('dry', 1), { x: -10, y: -38, scale: 0.85 }),
      ],
    ],
    at,
  );
}

export interface PinchOptions extends Placement {
  mood?: PinchMood;
  /** How many claws are in the air. */
  claws?: 0 | 1 | 2;
  helmet?: boolean;
}

/** The hermit crab, standing on x,y, about 150 wide and 120 tall. He faces left. */
export function pinch({ mood = 'dry', claws = 0, helmet, ...at }: PinchOptions = {}): string {
  const crab = [
    tube('M-16-16Q-32-12-32-2M-6-12L-12-1M16-16Q32-12 32-2M6-12L12-1', RED, 4, 3),
    claw(claws === 2),
    place(claw(claws > 0), { flip: true }),
    [-1, 1].map((side) => place(eye(mood, side), { x: side * 15, y: -66 })),
    ink.ellipse(0, -27, 30, 20, RED, { width: 4 }),
    [-19, 19].map((x) => flat.ellipse(x, -26, 5, 3.5, '#FFC0B0')),
    MOUTHS[mood],
  ];
  const bubble = helmet && [
    ink.circle(4, -56, 88, 'none', { width: 7 }),
    flat.circle(4, -56, 88, 'none', { stroke: COLOURS.ice, width: 3.5 }),
    stroke('M-58-98q12-18 30-26', COLOURS.white, 5),
  ];
  const tint = helmet && flat.circle(4, -56, 88, COLOURS.ice, { opacity: 0.25 });
  return place([tint, shell({ x: 12, y: -8 }), place(crab, { x: -10 }), bubble], at);
}
