import { caughtOn, dayGoal, type DayGoal, type Visitor } from '@space-visitors/domain';
import { useProgress, useToday } from '@/store';

/** The ids of the visitors that this explorer has caught today. */
function useCaughtToday(): readonly string[] {
  const today = useToday();
  return useProgress((progress) => caughtOn(progress, today));
}

export function useDayGoal(visitors: readonly Visitor[]): DayGoal {
  return dayGoal(visitors, useCaughtToday());
}
