import type { IsoTime } from '../common/dates';
import { isPaidUp, type Entitlement, type Plan } from './entitlement';

const PLAN_MONTHS: Record<Plan, number> = { monthly: 1, yearly: 12 };

/** On the family's own calendar, where they read the date. A month after 31 January is the last day of February. */
function addMonths(time: IsoTime, months: number): IsoTime {
  const date = new Date(time);
  const day = date.getDate();
  date.setMonth(date.getMonth() + months, day);
  if (date.getDate() !== day) date.setDate(0);
  return date.toISOString();
}

/** What a store's record comes to at a given time: a plan past its expiry has either renewed or ended. */
export function purchasesAt(record: Entitlement, at: IsoTime): Entitlement {
  const { plus, expiresAt, willRenew } = record;
  if (isPaidUp(record, at)) return { ...record, checkedAt: at };
  const plan = record.nextPlan ?? record.plan;
  const checked = { ...record, nextPlan: null, checkedAt: at };
  if (!plus || !willRenew || plan === null || expiresAt === null) {
    return { ...checked, plus: false, plan: null, willRenew: false };
  }
  let months = PLAN_MONTHS[plan];
  while (Date.parse(addMonths(expiresAt, months)) <= Date.parse(at)) months += PLAN_MONTHS[plan];
  return { ...checked, plan, expiresAt: addMonths(expiresAt, months) };
}

/** A change of plan takes over at the next renewal, so it neither adds time nor takes any away. */
export function purchasePlan(record: Entitlement, plan: Plan, at: IsoTime): Entitlement {
  const current = { ...purchasesAt(record, at), willRenew: true };
  if (current.plus) return { ...current, nextPlan: plan === current.plan ? null : plan };
  return { ...current, plus: true, plan, expiresAt: addMonths(at, PLAN_MONTHS[plan]) };
}

/** Cancelling also drops a change of plan that was waiting for the renewal. */
export function toggleRenewal(record: Entitlement, at: IsoTime): Entitlement {
  const current = purchasesAt(record, at);
  return { ...current, nextPlan: null, willRenew: current.plus && !current.willRenew };
}
