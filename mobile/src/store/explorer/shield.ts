import {
  freeSecondsLeft,
  isShieldUnlimited,
  levelsOwedSticker,
  recordNudges,
  spendSeconds,
  type ShieldLevel,
  type ShieldRecord,
} from '@space-visitors/domain';
import type { Device } from '../device';
import type { EntitlementStore } from '../family/entitlement';
import type { SavedRecord, Store } from '../save/record';

const SECOND_MS = 1000;

export interface ShieldStore {
  useShield: Store<ShieldRecord>;
  /** Safe to cut short or repeat: a sticker is owed until the progress that holds it is stored. */
  giveOwedStickers: () => Promise<void>;
  saveNudges: (level: ShieldLevel, nudged: number) => Promise<void>;
  /**
   * Counts seconds of play until it is stopped, or until the free minute is over. Each is saved as it begins, so ending
   * the app gains none, and the rest of one that a pause cut short is played first. Gives the way to stop.
   */
  meterShield: (onMinuteOver: () => void) => () => void;
}

export function createShield(
  shield: SavedRecord<ShieldRecord>,
  { clock }: Device,
  { useEntitlement, isPlusNow }: EntitlementStore,
  giveSticker: (stickerId: string) => Promise<boolean>,
): ShieldStore {
  async function giveOwedStickers(): Promise<void> {
    for (const { number, stickerId } of levelsOwedSticker(shield.get())) {
      if (!(await giveSticker(stickerId))) return;
      await shield.update((record) => ({ ...record, stickersGiven: Math.max(record.stickersGiven, number) }));
    }
  }

  async function saveNudges(level: ShieldLevel, nudged: number): Promise<void> {
    await shield.update((record) => recordNudges(record, level, nudged));
    await giveOwedStickers();
  }

  let prepaidMs = 0;

  function meterShield(onMinuteOver: () => void): () => void {
    const startedAt = clock.uptime() + prepaidMs;
    let paid = 0;
    let cancel: (() => void) | undefined;

    const unplayedMs = (): number => startedAt + paid * SECOND_MS - clock.uptime();

    function pay(): void {
      const owed = Math.max(1, Math.ceil((clock.uptime() - startedAt + 1) / SECOND_MS) - paid);
      const { date } = clock.now();
      const canPay =
        isShieldUnlimited(useEntitlement.getState(), isPlusNow()) || freeSecondsLeft(shield.get(), date) >= owed;
      void shield.update((record) => spendSeconds(record, date, owed));
      paid += owed;
      cancel = canPay ? clock.after(unplayedMs(), pay) : undefined;
      if (!canPay) onMinuteOver();
    }

    if (prepaidMs > 0) cancel = clock.after(prepaidMs, pay);
    else pay();
    prepaidMs = 0;
    return () => {
      if (!cancel) return;
      cancel();
      cancel = undefined;
      prepaidMs = Math.max(0, unplayedMs());
    };
  }

  return { useShield: shield.useValue, giveOwedStickers, saveNudges, meterShield };
}
