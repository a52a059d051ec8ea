import { freeSecondsLeft, isShieldUnlimited } from '@space-visitors/domain';
import { useEntitlement, usePlus, useShield, useToday } from '@/store';

/** False once a free child's minute is spent. */
export function useShieldIsOpen(): boolean {
  const today = useToday();
  const plus = usePlus();
  const isUnlimited = useEntitlement((entitlement) => isShieldUnlimited(entitlement, plus));
  const hasSeconds = useShield((record) => freeSecondsLeft(record, today) > 0);
  return isUnlimited || hasSeconds;
}
