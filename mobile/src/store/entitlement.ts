import { EntitlementSchema, hasPlus, NO_ENTITLEMENT } from '@space-visitors/domain';
import { create } from 'zustand';
import { now } from '@/services/clock';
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

export function checkPlus(): void {
  usePlus.setState(isPlusNow(), true);
}

useEntitlement.subscribe(checkPlus);
useLastCheckFailed.subscribe(checkPlus);
