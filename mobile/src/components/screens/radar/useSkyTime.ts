import { DAY_MS, daysBetween, HOUR_MS, type IsoDate } from '@space-visitors/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { clock } from '@/services/clock';
import { useToday } from '@/store';

/** The Moon moves half a degree in an hour. */
function nearestHour(): number {
  return Math.round(Date.parse(clock.now().at) / HOUR_MS) * HOUR_MS;
}

/** The time that the Sun and the Moon are drawn for: this hour, on the sky's own date. The sample sky has none. */
export function useSkyTime(date: IsoDate | null): number | undefined {
  const today = useToday();
  const [hour, setHour] = useState(nearestHour);
  useFocusEffect(
    useCallback(() => {
      const look = (): void => setHour(nearestHour());
      const timer = setInterval(look, HOUR_MS / 4);
      look();
      return () => clearInterval(timer);
    }, []),
  );
  return date === null ? undefined : hour + daysBetween(today, date) * DAY_MS;
}
