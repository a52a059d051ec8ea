import { trueMoment, type Moment } from '@space-visitors/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { now } from '@/services/clock';
import { useSavedSky, useToday } from '@/store';

/**
 * The time at which a screen opened, for words that should hold still. It moves on at midnight, and is on the backend's
 * date if that refused the device's.
 */
export function useNow(): Moment {
  const date = useToday();
  const opened = useMemo(() => ({ ...now(), date }), [date]);
  return useSavedSky(useShallow((kept) => trueMoment(kept, opened)));
}
