/** How far an actor is from its place in the still picture: picture units, degrees clockwise, and factors. */
export interface Stance {
  x: number;
  y: number;
  turn: number;
  wide: number;
  tall: number;
  opacity: number;
}

export const AT_REST: Stance = { x: 0, y: 0, turn: 0, wide: 1, tall: 1, opacity: 1 };

export const PAGE_SOUNDS = ['pop', 'boing', 'whoosh', 'twinkle', 'giggle', 'hum', 'bump', 'patter'] as const;
export type PageSound = (typeof PAGE_SOUNDS)[number];

/** The far end of a motion that travels, measured from the actor's place. */
export interface Reach {
  x: number;
  y: number;
  turn: number;
  scale: number;
}

const wave = (t: number, times = 1): number => Math.sin(2 * Math.PI * t * times);
const arch = (t: number): number => Math.sin(Math.PI * Math.min(1, Math.max(0, t)));
const smooth = (t: number): number => t * t * (3 - 2 * t);
const sized = (size: number): Partial<Stance> => ({ wide: size, tall: size });
const squashed = (by: number): Partial<Stance> => ({ wide: 1 + by, tall: 1 - by });

function towards({ x, y, turn, scale }: Reach, share: number, lift = 0): Partial<Stance> {
  return { x: x * share, y: y * share - lift, turn: turn * share, ...sized(1 + (scale - 1) * share) };
}

/** Gives a journey weight: its last quarter is the squash of coming down. */
function landing(t: number, journey: (t: number) => Partial<Stance>): Partial<Stance> {
  return t < 0.75 ? journey(t / 0.75) : squashed(0.1 * arch((t - 0.75) * 4));
}

/** Motions that loop for as long as a page is open. Time runs from 0 to 1. */
export const IDLE_MOTIONS = {
  breathe: { ms: 3400, at: (t) => ({ wide: 1 - 0.004 * wave(t), tall: 1 + 0.012 * wave(t) }) },
  float: { ms: 4600, at: (t) => ({ y: -6 * wave(t), turn: wave(t) }) },
  sway: { ms: 4000, at: (t) => ({ turn: 3 * wave(t) }) },
  drift: { ms: 9000, at: (t) => ({ x: 14 * wave(t) }) },
  flicker: { ms: 700, at: (t) => squashed(0.04 * wave(t)) },
  shimmer: { ms: 3000, at: (t) => ({ opacity: 1 - 0.4 * arch(t) ** 2 }) },
  turn: { ms: 40_000, at: (t) => ({ turn: 360 * t }) },
} satisfies Record<string, { ms: number; at: (t: number) => Partial<Stance> }>;
export type IdleMotion = keyof typeof IDLE_MOTIONS;

/** Motions that play once. Each ends at rest, so that the still picture is what remains. */
export const ACTION_MOTIONS = {
  glide: { ms: 2000, sound: 'whoosh', at: (t, from) => towards(from, 1 - smooth(t)) },
  walk: {
    ms: 1800,
    sound: 'patter',
    at: (t, from) => ({ ...towards(from, 1 - t, 8 * Math.abs(wave(t, 3))), turn: 3 * wave(t, 3) }),
  },
  leap: {
    ms: 1400,
    sound: 'boing',
    at: (t, from) => landing(t, (u) => towards(from, 1 - u, (50 + Math.abs(from.x) / 3) * 4 * u * (1 - u))),
  },
  bounce: {
    ms: 2000,
    sound: 'boing',
    at: (t, from) => towards(from, (1 - t) ** 1.5, 130 * (1 - t) * Math.abs(wave(t ** 1.3, 1.5))),
  },
  fall: { ms: 1000, sound: 'bump', at: (t, from) => landing(t, (u) => towards(from, 1 - u * u)) },
  lunge: { ms: 1400, sound: 'whoosh', at: (t, to) => towards(to, arch(t) ** 2) },
  swing: { ms: 2000, sound: 'hum', at: (t, to) => towards(to, wave(t, 2.5) * (1 - t * t)) },
  appear: {
    ms: 600,
    sound: 'pop',
    at: (t) => ({ ...sized(0.3 + 0.7 * t + 0.4 * arch(t)), opacity: Math.min(1, 4 * t) }),
  },
  dawn: { ms: 1800, sound: 'twinkle', at: (t) => ({ opacity: smooth(t) }) },
  glimmer: { ms: 1100, sound: 'twinkle', at: (t) => ({ opacity: 1 - 0.5 * wave(t) ** 2 }) },
  hop: { ms: 800, sound: 'boing', at: (t) => landing(t, (u) => ({ y: -28 * arch(u) })) },
  wiggle: { ms: 1000, sound: 'giggle', at: (t) => ({ turn: 7 * wave(t, 3) * arch(t) }) },
  shiver: { ms: 900, sound: 'patter', at: (t) => ({ x: 6 * wave(t, 5) * arch(t) }) },
  squash: { ms: 900, sound: 'boing', at: (t) => squashed(0.1 * wave(t, 1.5) * (1 - t / 2)) },
  swell: { ms: 1100, sound: 'twinkle', at: (t) => sized(1 + 0.12 * arch(t) ** 2) },
  spin: { ms: 1400, sound: 'whoosh', at: (t) => ({ turn: -360 * (1 - smooth(t)) }) },
  hold: { ms: 1200, sound: 'hum', at: () => ({}) },
} satisfies Record<string, { ms: number; sound: PageSound; at: (t: number, reach: Reach) => Partial<Stance> }>;
export type ActionMotion = keyof typeof ACTION_MOTIONS;

export interface Action extends Reach {
  motion: ActionMotion;
  /** How long it waits at its start, and then how long it takes. */
  after: number;
  ms: number;
  sound: PageSound | null;
}

export function actionEndsAt({ after, ms }: Action): number {
  return after + ms;
}

export function actionStance(action: Action, elapsedMs: number): Stance {
  const t = Math.min(1, Math.max(0, (elapsedMs - action.after) / action.ms));
  return { ...AT_REST, ...ACTION_MOTIONS[action.motion].at(t, action) };
}

export function idleStance(motion: IdleMotion, t: number): Stance {
  return { ...AT_REST, ...IDLE_MOTIONS[motion].at(t) };
}
