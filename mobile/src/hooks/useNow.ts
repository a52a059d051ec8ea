import type { Moment } from '@space-visitors/domain';
import { useMemo } from 'react';
import { now } from '@/services/clock';
import { useToday } from '@/store';

/** The time at which a screen opened, for words that should hold still. It moves on at midnight. */
export function useNow(): Moment {
  const date = useToday();
  return useMemo(() => ({ ...now(), date }), [date]);
}
