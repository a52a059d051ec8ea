import { answerGate, gateLockLeftMs, settleGate, type GateQuestion } from '@space-visitors/domain';
import { create } from 'zustand';
import { now } from '@/services/clock';
import { changeSettings, settingsPart, useSettings } from './settings';

// Android and browsers report that a page has opened a moment before the app goes behind it.
const HANDOVER_MS = 2000;
const LONGEST_ERRAND_MS = 10 * 60_000;

/** Held only in memory, so a restart or a reload ends it. */
export const useHasPass = create<boolean>(() => false);

let openErrands = 0;
let handoverEndsAt = 0;
let leftOnErrandAt: number | undefined;

export function endPass(): void {
  useHasPass.setState(false, true);
}

export function submitGateAnswer(question: GateQuestion, answer: number): boolean {
  const { isPassed, gate } = answerGate(useSettings.getState(), question, answer, now().at);
  void changeSettings(gate);
  useHasPass.setState(isPassed, true);
  return isPassed;
}

export function gateLockSeconds(): number {
  return Math.ceil(gateLockLeftMs(useSettings.getState(), now().at) / 1000);
}

/** Brings the stored lock in line with the clock. */
export function settleGateLock(): void {
  void settingsPart.update((settings) => settleGate(settings, now().at));
}

/** Opens something outside the app (a permission dialog, the mail composer, a browser) without ending the pass. */
export async function runErrand<T>(errand: () => Promise<T>): Promise<T> {
  openErrands++;
  try {
    return await errand();
  } finally {
    openErrands--;
    handoverEndsAt = Date.now() + HANDOVER_MS;
  }
}

/** Leaving the app ends the pass, unless it is for an errand. After a long one, a child may be holding the phone. */
export function notePassForeground(isInForeground: boolean): void {
  if (isInForeground) {
    if (leftOnErrandAt !== undefined && Date.now() - leftOnErrandAt > LONGEST_ERRAND_MS) endPass();
    leftOnErrandAt = undefined;
    handoverEndsAt = 0;
  } else if (openErrands > 0 || Date.now() < handoverEndsAt) leftOnErrandAt = Date.now();
  else endPass();
}
