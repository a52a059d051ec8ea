import { distance, type Point } from './fingers';

/** Small children press and hold. Any longer, and the finger is holding the device. */
const LONGEST_TAP_MS = 2000;
/** A button and the view around it each report the same finger, at all but the same point. */
const SAME_FINGER_DP = 2;

/** A finger that is down somewhere in the app. */
export interface Press {
  /** In the window. */
  at: Point;
  since: number;
  actionBefore: Point | null;
}

/** Where the finger that last tapped, dragged or scrolled had landed. */
let lastAction: Point | null = null;

export function startPress(at: Point, now: number): Press {
  return { at, since: now, actionBefore: lastAction };
}

/** This finger is the one at work, so any other that is down is resting. */
export function noteAction({ x, y }: Point): void {
  lastAction = { x, y };
}

/** Ends a press that has not moved. It was a tap, unless it lasted long or another finger was at work meanwhile. */
export function endsAsTap({ at, since, actionBefore }: Press, now: number): boolean {
  const hasRested = lastAction !== null && lastAction !== actionBefore && distance(lastAction, at) > SAME_FINGER_DP;
  if (hasRested || now - since > LONGEST_TAP_MS) return false;
  noteAction(at);
  return true;
}
