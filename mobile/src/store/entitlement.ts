import {
  EntitlementSchema,
  hasPlus,
  NO_ENTITLEMENT,
  withStoreAnswer,
  type Entitlement,
  type Plan,
} from '@space-visitors/domain';
import { create } from 'zustand';
import { now } from '@/services/clock';
import { entitlementService } from '@/services/entitlementService';
import { createQueue } from '@/services/queue';
import { createSavedPart } from './save/savedPart';

/** The app's cached copy of what the store last said. */
export const entitlementPart = createSavedPart('entitlement', EntitlementSchema, NO_ENTITLEMENT);
export const useEntitlement = entitlementPart.useValue;

export const useLastCheckFailed = create<boolean>(() => false);

/** For drawing. A rule that spends something calls `isPlusNow`. */
export const usePlus = create<boolean>(() => false);

export function isPlusNow(): boolean {
  return hasPlus(useEntitlement.getState(), now().at, useLastCheckFailed.getState());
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
    void entitlementPart.update((cached) => withStoreAnswer(cached, answer));
    useLastCheckFailed.setState(false, true);
    return true;
  });
}

export async function checkEntitlement(): Promise<void> {
  if (!(await askStore(() => entitlementService.getEntitlement()))) useLastCheckFailed.setState(true, true);
}

/** Follows the clock. A plan that has just run out may have renewed, so the store is asked. */
export function checkPlus(): void {
  const hadPlus = usePlus.getState();
  showPlus();
  if (hadPlus && !usePlus.getState()) void checkEntitlement();
}

export function purchase(plan: Plan): Promise<boolean> {
  return askStore(() => entitlementService.purchase(plan));
}

export function restorePurchases(): Promise<boolean> {
  return askStore(() => entitlementService.restore());
}

export function manageSubscription(): Promise<boolean> {
  return askStore(() => entitlementService.manage());
}
