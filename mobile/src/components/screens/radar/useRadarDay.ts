import type { IsoDate, ShownSky, Visitor } from '@space-visitors/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useSky, useToday } from '@/store';

const NOBODY: readonly Visitor[] = [];

/** The day that the Radar is showing. */
export interface RadarDay {
  /** Only today's visitors can be caught. While they are `awaited`, an earlier day's stand in, if there are any. */
  kind: 'today' | 'later' | 'awaited';
  visitors: readonly Visitor[];
  /** Null for the sample sky, and before the first sky. */
  date: IsoDate | null;
  sky: ShownSky | null;
  /** A live sky's own date, whatever the device's clock says. */
  today: IsoDate;
  /** The child has opened the week, or a day in it. */
  isLookingAhead: boolean;
}

/** The day, and a way to look at one of the week's. Null, or leaving the Radar, ends the look. */
export function useRadarDay(): [RadarDay, (date: IsoDate | null) => void] {
  const sky = useSky();
  const deviceDate = useToday();
  const [peekedAt, peek] = useState<IsoDate | null>(null);
  useFocusEffect(useCallback(() => () => peek(null), []));

  if (!sky || sky.isAwaitingToday) {
    return [
      {
        kind: 'awaited',
        visitors: sky?.visitors ?? NOBODY,
        date: sky?.date ?? null,
        sky,
        today: deviceDate,
        isLookingAhead: false,
      },
      peek,
    ];
  }
  const today = (!sky.isPractice && sky.date) || deviceDate;
  const later = sky.coming.find(({ date }) => date === peekedAt && date > today);
  const { visitors, date } = later ?? sky;
  return [
    {
      kind: later ? 'later' : 'today',
      visitors,
      date,
      sky,
      today,
      isLookingAhead: peekedAt !== null && peekedAt >= today,
    },
    peek,
  ];
}
