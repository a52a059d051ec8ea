import * as v from 'valibot';
import { DAY_MS, IsoTimeSchema, type IsoTime } from './dates';

export const GRACE_MS = 3 * DAY_MS;

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export const EntitlementSchema = v.object({
  plus: v.boolean(),
  plan: v.nullable(v.picklist(PLANS)),
  expiresAt: v.nullable(IsoTimeSchema),
  legacyShield: v.boolean(),
  checkedAt: IsoTimeSchema,
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  plus: false,
  plan: null,
  expiresAt: null,
  legacyShield: false,
  checkedAt: '1970-01-01T00:00:00.000Z',
};

/** Grace is for a store that cannot be asked. An expiry that the store could have renewed, and did not, is final. */
export function hasPlus(entitlement: Entitlement, at: IsoTime, lastCheckFailed: boolean): boolean {
  if (!entitlement.plus || entitlement.expiresAt === null) return false;
  return Date.parse(at) < Date.parse(entitlement.expiresAt) + (lastCheckFailed ? GRACE_MS : 0);
}
