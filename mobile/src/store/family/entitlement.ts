import { hasPlus, isCheckDue, withStoreAnswer, type Entitlement, type Plan } from '@space-visitors/domain';
import { create } from 'zustand';
import { createQueue } from '@/services/queue';
import type { Device } from '../device';
import type { SavedRecord, Store } from '../save/record';

export interface EntitlementStore {
  /** The app's cached copy of what the store last said. */
  useEntitlement: Store<Entitlement>;
  useLastCheckFailed: Store<boolean>;
  /** For drawing. A rule that spends something calls `isPlusNow`. */
  usePlus: Store<boolean>;
  isPlusNow: () => boolean;
  checkEntitlement: () => Promise<void>;
  /** Follows the clock. A plan that has just run out may have renewed, so the store is asked. */
  checkPlus: () => void;
  purchase: (plan: Plan) => Promise<boolean>;
  restorePurchases: () => Promise<boolean>;
  manageSubscription: () => Promise<boolean>;
}

export function createEntitlement(
  entitlement: SavedRecord<Entitlement>,
  { clock, purchases }: Device,
): EntitlementStore {
  const useEntitlement = entitlement.useValue;

  const useLastCheckFailed = create<boolean>(() => false);

  const usePlus = create<boolean>(() => false);

  function isPlusNow(): boolean {
    return hasPlus(useEntitlement.getState(), clock.now().at, useLastCheckFailed.getState());
  }

  function showPlus(): void {
    usePlus.setState(isPlusNow(), true);
  }

  useEntitlement.subscribe(showPlus);
  useLastCheckFailed.subscribe(showPlus);

  const inTurn = createQueue();

  /** Caches the store's answer. Gives false, and keeps the cache, if there was none. */
  function askStore(ask: () => Promise<Entitlement>): Promise<boolean> {
    return inTurn(async () => {
      const answer = await ask().catch(() => undefined);
      if (!answer) return false;
      void entitlement.update((cached) => withStoreAnswer(cached, answer));
      useLastCheckFailed.setState(false, true);
      return true;
    });
  }

  async function checkEntitlement(): Promise<void> {
    if (!(await askStore(() => purchases.getEntitlement()))) useLastCheckFailed.setState(true, true);
  }

  let wasCheckDue = false;

  function checkPlus(): void {
    showPlus();
    const isDue = isCheckDue(useEntitlement.getState(), clock.now().at);
    if (isDue && !wasCheckDue) void checkEntitlement();
    wasCheckDue = isDue;
  }

  function purchase(plan: Plan): Promise<boolean> {
    return askStore(async () => {
      // A store that cannot find the running plan would start the new one today, in its place.
      if (isPlusNow()) await purchases.getEntitlement();
      return purchases.purchase(plan);
    });
  }

  function restorePurchases(): Promise<boolean> {
    return askStore(() => purchases.restore());
  }

  function manageSubscription(): Promise<boolean> {
    return askStore(() => purchases.manage());
  }

  return {
    useEntitlement,
    useLastCheckFailed,
    usePlus,
    isPlusNow,
    checkEntitlement,
    checkPlus,
    purchase,
    restorePurchases,
    manageSubscription,
  };
}
