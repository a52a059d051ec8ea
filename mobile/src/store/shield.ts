import {
  addToJournal,
  freeSecondsLeft,
  isShieldUnlimited,
  levelsOwedSticker,
  NEW_SHIELD_RECORD,
  recordNudges,
  ShieldRecordSchema,
  spendSeconds,
  type ShieldLevel,
} from '@space-visitors/domain';
import { now } from '@/services/clock';
import { isPlusNow, useEntitlement } from './entitlement';
import { progressPart } from './progress';
import { createSavedPart } from './save/savedPart';
import { takeStep } from './steps';

const SECOND_MS = 1000;

export const shieldPart = createSavedPart('shield', ShieldRecordSchema, NEW_SHIELD_RECORD);
export const useShield = shieldPart.useValue;

/** Safe to cut short or repeat: a sticker is owed until the progress that holds it is stored. */
export async function giveOwedStickers(): Promise<void> {
  for (const { number, stickerId } of levelsOwedSticker(useShield.getState())) {
    await takeStep((progress, stamp) => addToJournal(progress, { kind: 'sticker', refId: stickerId }, stamp));
    if (!(await progressPart.flush())) return;
    await shieldPart.update((record) => ({ ...record, stickersGiven: Math.max(record.stickersGiven, number) }));
  }
}

export async function saveNudges(level: ShieldLevel, nudged: number): Promise<void> {
  await shieldPart.update((record) => recordNudges(record, level, nudged));
  await giveOwedStickers();
}

/**
 * Counts seconds of play until it is stopped, or until the free minute is over. Each is saved as it begins, so ending
 * the app gains none. Gives the way to stop.
 */
export function meterShield(onMinuteOver: () => void): () => void {
  const startedAt = performance.now();
  let paid = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function pay(): void {
    const owed = Math.max(1, Math.ceil((performance.now() - startedAt + 1) / SECOND_MS) - paid);
    const { date } = now();
    const canPay =
      isShieldUnlimited(useEntitlement.getState(), isPlusNow()) || freeSecondsLeft(useShield.getState(), date) >= owed;
    void shieldPart.update((record) => spendSeconds(record, date, owed));
    paid += owed;
    if (canPay) timer = setTimeout(pay, startedAt + paid * SECOND_MS - performance.now());
    else onMinuteOver();
  }

  pay();
  return () => clearTimeout(timer);
}
