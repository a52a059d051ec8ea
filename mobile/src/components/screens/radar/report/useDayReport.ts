import type { Visitor } from '@space-visitors/domain';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useDayGoal } from '@/hooks/useDayGoal';
import { useCatch, useToday } from '@/store';

interface DayReportState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The report opens when asked, and by itself on coming back from the catch that met the day's goal. */
export function useDayReport(visitors: readonly Visitor[]): DayReportState {
  const isFocused = useIsFocused();
  const { caught, needed } = useDayGoal(visitors);
  const latest = useCatch();
  const [state, setState] = useState<'shut' | 'due' | 'open'>('shut');

  const metGoal = latest !== null && !latest.isRepeat && caught[needed - 1]?.id === latest.visitorId;
  if (state === 'shut' && metGoal && !isFocused) setState('due');
  if (state === 'due' && isFocused && !latest) setState('open');
  if (state === 'open' && !isFocused) setState('shut');

  const today = useToday();
  const [day, setDay] = useState(today);
  if (day !== today) {
    setDay(today);
    setState('shut');
  }

  return { isOpen: state === 'open', open: () => setState('open'), close: () => setState('shut') };
}
