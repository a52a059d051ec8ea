import { answerGate, gateLockLeftMs, settleGate, type GateQuestion, type Settings } from '@space-visitors/domain';
import { create } from 'zustand';
import type { Device } from '../device';
import type { SavedRecord, Store } from '../save/record';

// Android and browsers report that a page has opened a moment before the app goes behind it.
const HANDOVER_MS = 2000;
const LONGEST_ABSENCE_MS = 10 * 60_000;

export interface GateStore {
  /** Held only in memory, so a restart or a reload ends it. */
  useHasPass: Store<boolean>;
  endPass: () => void;
  submitGateAnswer: (question: GateQuestion, answer: number) => boolean;
  gateLockSeconds: () => number;
  /** Brings the stored lock in line with the clock. */
  settleGateLock: () => void;
  /**
   * Opens something outside the app (a permission dialog, the mail composer, a file picker), and keeps the pass
   * for as long as that is open, up to ten minutes.
   */
  openOutside: <T>(open: () => Promise<T>) => Promise<T>;
  /** Leaving the app ends the pass, unless by `openOutside`. After a long absence, a child may be holding the phone. */
  notePassForeground: (isInForeground: boolean) => void;
}

export function createGate(settings: SavedRecord<Settings>, { clock }: Device): GateStore {
  const useHasPass = create<boolean>(() => false);

  const nowMs = (): number => Date.parse(clock.now().at);
  let openCount = 0;
  let handoverEndsAt = 0;
  let leftAt: number | undefined;

  function endPass(): void {
    useHasPass.setState(false, true);
  }

  function submitGateAnswer(question: GateQuestion, answer: number): boolean {
    const { isPassed, gate } = answerGate(settings.get(), question, answer, clock.now().at);
    void settings.update((before) => ({ ...before, ...gate }));
    useHasPass.setState(isPassed, true);
    return isPassed;
  }

  function gateLockSeconds(): number {
    return Math.ceil(gateLockLeftMs(settings.get(), clock.now().at) / 1000);
  }

  function settleGateLock(): void {
    void settings.update((before) => settleGate(before, clock.now().at));
  }

  async function openOutside<T>(open: () => Promise<T>): Promise<T> {
    openCount++;
    const openedAt = nowMs();
    // An iPhone shows these as sheets over the app, which never leaves the foreground.
    const cancelLimit = clock.after(LONGEST_ABSENCE_MS, endPass);
    try {
      return await open();
    } finally {
      openCount--;
      cancelLimit();
      // Timers stand still while the device sleeps.
      if (nowMs() - openedAt > LONGEST_ABSENCE_MS) endPass();
      handoverEndsAt = nowMs() + HANDOVER_MS;
    }
  }

  function notePassForeground(isInForeground: boolean): void {
    if (isInForeground) {
      if (leftAt !== undefined && nowMs() - leftAt > LONGEST_ABSENCE_MS) endPass();
      leftAt = undefined;
      handoverEndsAt = 0;
    } else if (openCount > 0 || nowMs() < handoverEndsAt) leftAt = nowMs();
    else endPass();
  }

  return { useHasPass, endPass, submitGateAnswer, gateLockSeconds, settleGateLock, openOutside, notePassForeground };
}
