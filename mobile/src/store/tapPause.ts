import { create } from 'zustand';

const DOUBLE_TAP_MS = 500;

/** Children tap twice. While this is on, the second tap lands on nothing. */
export const useTapsPaused = create<boolean>(() => false);

let resume: ReturnType<typeof setTimeout> | undefined;

export function pauseTaps(forMs = DOUBLE_TAP_MS): void {
  useTapsPaused.setState(true, true);
  clearTimeout(resume);
  resume = setTimeout(() => useTapsPaused.setState(false, true), forMs);
}

/** True for a first tap, which starts the pause; false for a second tap or a second finger. */
export function claimTap(): boolean {
  if (useTapsPaused.getState()) return false;
  pauseTaps();
  return true;
}
