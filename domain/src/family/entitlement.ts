import * as v from 'valibot';
import { DAY_MS, IsoTimeSchema, type IsoTime } from '../common/dates';

const GRACE_MS = 3 * DAY_MS;

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export const EntitlementSchema = v.object({
  plus: v.boolean(),
  plan: v.nullable(v.picklist(PLANS)),
  /** The plan that takes over at the renewal, if it is another. */
  nextPlan: v.optional(v.nullable(v.picklist(PLANS)), null),
  expiresAt: v.nullable(IsoTimeSchema),
  willRenew: v.optional(v.boolean(), false),
  legacyShield: v.boolean(),
  checkedAt: IsoTimeSchema,
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  plus: false,
  plan: null,
  nextPlan: null,
  expiresAt: null,
  willRenew: false,
  legacyShield: false,
  checkedAt: '1970-01-01T00:00:00.000Z',
};

export function isPaidUp({ plus, expiresAt }: Entitlement, at: IsoTime): boolean {
  return plus && expiresAt !== null && Date.parse(at) < Date.parse(expiresAt);
}

/** The plan has run out since the store last spoke, so only the store knows whether it has renewed. */
export function isCheckDue(entitlement: Entitlement, at: IsoTime): boolean {
  return isPaidUp(entitlement, entitlement.checkedAt) && !isPaidUp(entitlement, at);
}

/**
 * Grace is for a store that cannot be asked, or has yet to confirm a renewal. An expiry that the store could have
 * renewed, and did not, is final.
 */
export function hasPlus(entitlement: Entitlement, at: IsoTime, lastCheckFailed: boolean): boolean {
  if (!entitlement.plus || entitlement.expiresAt === null) return false;
  const hasGrace = lastCheckFailed || (entitlement.willRenew && isCheckDue(entitlement, at));
  return Date.parse(at) < Date.parse(entitlement.expiresAt) + (hasGrace ? GRACE_MS : 0);
}

/** The end of the grace, while Plus rests on nothing else after a failed check. */
export function graceEnd(entitlement: Entitlement, at: IsoTime, lastCheckFailed: boolean): IsoTime | null {
  const isInGrace = lastCheckFailed && hasPlus(entitlement, at, true) && !isPaidUp(entitlement, at);
  return isInGrace ? new Date(Date.parse(entitlement.expiresAt!) + GRACE_MS).toISOString() : null;
}

/**
 * The cache after the store has answered. The one-time Earth Shield purchase is for good, whatever a store remembers.
 * A family that never bought anything keeps its record as it is, so that a launch writes nothing.
 */
export function withStoreAnswer(cached: Entitlement, answer: Entitlement): Entitlement {
  const isBlank = ({ expiresAt, legacyShield }: Entitlement): boolean => expiresAt === null && !legacyShield;
  if (isBlank(cached) && isBlank(answer)) return cached;
  return { ...answer, legacyShield: answer.legacyShield || cached.legacyShield };
}
