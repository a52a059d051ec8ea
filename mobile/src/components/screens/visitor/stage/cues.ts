/** How a piece of a scene stands at an instant. Between two cues it changes evenly. */
export interface Cue {
  ms: number;
  x: number;
  y: number;
  scale?: number;
  /** Stretches it sideways, on top of `scale`. */
  stretch?: number;
  opacity?: number;
}

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

export function lerp(from: number, to: number, share: number): number {
  'worklet';
  return from + (to - from) * share;
}

/** How far `value` has come from one mark to another, from 0 to 1. */
export function shareOf(value: number, from: number, to: number): number {
  return clamp((value - from) / (to - from), 0, 1);
}

export function eased(share: number): number {
  return share * share * (3 - 2 * share);
}

/** Cues at even steps from one time to another. `pose` is given the share of that time. */
export function sampled(fromMs: number, toMs: number, steps: number, pose: (share: number) => Omit<Cue, 'ms'>): Cue[] {
  return Array.from({ length: steps + 1 }, (_, i) => ({ ms: lerp(fromMs, toMs, i / steps), ...pose(i / steps) }));
}

/** Springs up at a place, at a time. */
export function popsUp(x: number, y: number, ms: number): Cue[] {
  return [
    { ms, x, y, scale: 0.3, opacity: 0 },
    { ms: ms + 150, x, y, scale: 1.25 },
    { ms: ms + 280, x, y },
  ];
}

export function fades(way: 'in' | 'out', x: number, y: number, ms: number): Cue[] {
  return [
    { ms, x, y, opacity: way === 'in' ? 0 : 1 },
    { ms: ms + 280, x, y, opacity: way === 'in' ? 1 : 0 },
  ];
}
