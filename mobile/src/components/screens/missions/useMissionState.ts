import { missionState, type Mission, type MissionState } from '@space-visitors/domain';
import { usePlus, useProgress, useToday } from '@/store';

export function useMissionState(mission: Mission): MissionState {
  return missionState(useProgress(), mission, useToday(), usePlus());
}
