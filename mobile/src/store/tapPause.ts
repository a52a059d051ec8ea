import { create } from 'zustand';
import type { Box } from '@/constants/box';

const DOUBLE_TAP_MS = 500;
const LONG_ENOUGH_TO_SEE_MS = 800;
/** A child who goes on tapping past this many means it. */
const MOST_STRAY_TAPS = 12;

export interface TapPause {
  /** Where in the window a button was just pressed. Without one, the pause covers the whole screen. */
  button?: { id: string; area: Box | undefined };
  /** How many more taps may each start it afresh. */
  straysLeft?: number;
}

/** Children tap twice. While a pause is on, the second tap lands on nothing. */
export const useTapPauses = create<TapPause[]>(() => []);

function start(pause: TapPause, forMs: number): void {
  useTapPauses.setState((pauses) => [...pauses, pause], true);
  setTimeout(() => useTapPauses.setState((pauses) => pauses.filter((other) => other !== pause), true), forMs);
}

/** For when the screen changes under the finger. */
export function pauseTaps(forMs = DOUBLE_TAP_MS): void {
  start({}, forMs);
}

/** For news that may arrive in the middle of a run of taps. It lasts until the tapping stops. */
export function pauseForNews(): void {
  start({ straysLeft: MOST_STRAY_TAPS }, LONG_ENOUGH_TO_SEE_MS);
}

export function noteStrayTap(): void {
  const straysLeft = useTapPauses.getState().findLast((pause) => pause.straysLeft !== undefined)?.straysLeft;
  if (straysLeft) start({ straysLeft: straysLeft - 1 }, LONG_ENOUGH_TO_SEE_MS);
}

/** True for a first tap, which pauses the whole screen; false for a second tap or a second finger. */
export function claimTap(): boolean {
  if (useTapPauses.getState().some(({ button }) => !button)) return false;
  pauseTaps();
  return true;
}

/** A tap that follows a button to its new place is meant. */
function hasLeft(was: Box | undefined, is: Box | undefined): boolean {
  if (!was || !is) return false;
  const [x, y] = [is.left + is.width / 2 - was.left, is.top + is.height / 2 - was.top];
  return x < 0 || y < 0 || x > was.width || y > was.height;
}

/** As `claimTap`, but pauses only the button's own place, whatever comes to lie there. Its neighbours still answer. */
export function claimButton(id: string, area: Box | undefined): boolean {
  if (useTapPauses.getState().some(({ button }) => !button || (button.id === id && !hasLeft(button.area, area))))
    return false;
  start({ button: { id, area } }, DOUBLE_TAP_MS);
  return true;
}
