import type { IsoTime } from '../common/dates';
import { hasPlus, type Entitlement, type Plan } from './entitlement';

const PLAN_MONTHS: Record<Plan, number> = { monthly: 1, yearly: 12 };

/** A month after 31 January is the last day of February. */
function addMonths(time: IsoTime, months: number): IsoTime {
  const date = new Date(time);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + months, day);
  if (date.getUTCDate() !== day) date.setUTCDate(0);
  return date.toISOString();
}

/** What a store's record comes to at a given time: a plan past its expiry has either renewed or ended. */
export function purchasesAt(record: Entitlement, at: IsoTime): Entitlement {
  const { plus, plan, expiresAt, willRenew } = record;
  const checked = { ...record, checkedAt: at };
  if (hasPlus(record, at, false)) return checked;
  if (!plus || !willRenew || plan === null || expiresAt === null) {
    return { ...checked, plus: false, plan: null, willRenew: false };
  }
  let months = PLAN_MONTHS[plan];
  while (Date.parse(addMonths(expiresAt, months)) <= Date.parse(at)) months += PLAN_MONTHS[plan];
  return { ...checked, expiresAt: addMonths(expiresAt, months) };
}

/** A change of plan takes over at the next renewal, so it neither adds time nor takes any away. */
export function purchasePlan(record: Entitlement, plan: Plan, at: IsoTime): Entitlement {
  const current = purchasesAt(record, at);
  const expiresAt = current.plus ? current.expiresAt : addMonths(at, PLAN_MONTHS[plan]);
  return { ...current, plus: true, plan, expiresAt, willRenew: true };
}

export function toggleRenewal(record: Entitlement, at: IsoTime): Entitlement {
  const current = purchasesAt(record, at);
  return { ...current, willRenew: current.plus && !current.willRenew };
}
