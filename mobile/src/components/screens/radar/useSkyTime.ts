import { DAY_MS, daysBetween, HOUR_MS, trueDateOf, type IsoDate } from '@space-visitors/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { clock } from '@/services/clock';
import { useSavedSky, useToday } from '@/store';

/** The Moon moves half a degree in an hour. */
function nearestHour(): number {
  return Math.round(Date.parse(clock.now().at) / HOUR_MS) * HOUR_MS;
}

/** The time that the Sun and the Moon are drawn for: this hour, on the sky's own date. The sample sky has none. */
export function useSkyTime(date: IsoDate | null): number | undefined {
  const today = useToday();
  const trueDate = useSavedSky((kept) => (date === null ? null : trueDateOf(kept, date)));
  const [hour, setHour] = useState(nearestHour);
  useFocusEffect(
    useCallback(() => {
      const look = (): void => setHour(nearestHour());
      const timer = setInterval(look, HOUR_MS / 4);
      look();
      return () => clearInterval(timer);
    }, []),
  );
  return trueDate === null ? undefined : hour + daysBetween(today, trueDate) * DAY_MS;
}
