import { nextWantedVisit, type Visit } from '@space-visitors/domain';
import { useShallow } from 'zustand/react/shallow';
import { usePlus, useProgress } from '@/store';
import type { RadarDay } from './useRadarDay';

/** Who comes next. */
export function useWantedVisit({ sky, today }: RadarDay): Visit | undefined {
  const plus = usePlus();
  return useProgress(useShallow((progress) => (sky ? nextWantedVisit(sky, progress, today, plus) : undefined)));
}
