import { freeSecondsLeft, hasTimeForVisitor, isShieldUnlimited } from '@space-visitors/domain';
import { useEntitlement, usePlus, useShield, useToday } from '@/store';
import { useMotion } from './useMotion';

/** False once a free child's minute is spent, or too short for anything but carrying on with a paused level. */
export function useShieldIsOpen(isPaused = false): boolean {
  const today = useToday();
  const { slowdown } = useMotion();
  const plus = usePlus();
  const isUnlimited = useEntitlement((entitlement) => isShieldUnlimited(entitlement, plus));
  const hasSeconds = useShield((record) =>
    isPaused ? freeSecondsLeft(record, today) > 0 : hasTimeForVisitor(record, today, slowdown),
  );
  return isUnlimited || hasSeconds;
}
