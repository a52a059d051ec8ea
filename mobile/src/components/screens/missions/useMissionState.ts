import { missionState, type Mission, type MissionState } from '@space-visitors/domain';
import { usePlus } from '@/store/entitlement';
import { useProgress } from '@/store/progress';
import { useToday } from '@/store/today';

export function useMissionState(mission: Mission): MissionState {
  return missionState(useProgress(), mission, useToday(), usePlus());
}
