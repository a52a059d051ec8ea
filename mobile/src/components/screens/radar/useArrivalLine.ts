import type { DayGoal } from '@space-visitors/domain';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useDayGoal } from '@/hooks/useDayGoal';
import { whenText } from '@/i18n/phrases';
import { useTranslate } from '@/store/language';
import { useFlight } from './useCatching';
import type { RadarDay } from './useRadarDay';

function lineOf(t: TFunction, { kind, date, today, visitors }: RadarDay, goal: DayGoal): string {
  if (kind === 'awaited') return t('radar.onTheirWay');
  if (kind === 'later' && date) return t('radar.say.later', { when: whenText(t, date, today) });
  if (goal.isMet) return t(goal.isEveryoneCaught ? 'radar.say.everyone' : 'radar.say.handful');
  return goal.caught.length > 0 ? t('radar.say.more') : t('radar.say.first', { count: visitors.length });
}

/** What Read to me says on the Radar. A catch changes it, but the new line waits for the child to come back. */
export function useArrivalLine(day: RadarDay): string {
  const t = useTranslate();
  const latest = lineOf(t, day, useDayGoal(day.visitors));
  const [line, setLine] = useState(latest);
  const isCatching = useFlight((flight) => flight !== null);
  if (!isCatching && line !== latest) setLine(latest);
  return line;
}
