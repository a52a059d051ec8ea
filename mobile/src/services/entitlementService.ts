import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  EntitlementSchema,
  NO_ENTITLEMENT,
  purchasePlan,
  purchasesAt,
  toggleRenewal,
  type Entitlement,
  type Plan,
} from '@space-visitors/domain';
import * as v from 'valibot';
import { now } from './clock';

/** The app's whole dealings with a store. Each call gives the entitlement as it then is, or rejects if it cannot. */
export interface EntitlementService {
  getEntitlement(): Promise<Entitlement>;
  purchase(plan: Plan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Lets the grown-up stop or resume renewal. */
  manage(): Promise<Entitlement>;
}

// Outside the app's save, as a real store's record would be.
const PURCHASES_KEY = 'space-visitors-store/purchases';

async function parsePurchases(text: string | null): Promise<Entitlement> {
  return text === null ? NO_ENTITLEMENT : v.parse(EntitlementSchema, JSON.parse(text));
}

async function readPurchases(): Promise<Entitlement> {
  return parsePurchases(await AsyncStorage.getItem(PURCHASES_KEY));
}

async function writePurchases(record: Entitlement): Promise<Entitlement> {
  await AsyncStorage.setItem(PURCHASES_KEY, JSON.stringify(record));
  return record;
}

async function getEntitlement(): Promise<Entitlement> {
  return purchasesAt(await readPurchases(), now().at);
}

/** The local version: it takes no payment, and keeps its purchases on the device. */
export const entitlementService: EntitlementService = {
  getEntitlement,
  restore: getEntitlement,
  async purchase(plan) {
    // A damaged record must not bar a new plan for ever, but one that cannot be read just now may be whole.
    const record = await parsePurchases(await AsyncStorage.getItem(PURCHASES_KEY)).catch(() => NO_ENTITLEMENT);
    return writePurchases(purchasePlan(record, plan, now().at));
  },
  async manage() {
    return writePurchases(toggleRenewal(await readPurchases(), now().at));
  },
};
