import {
  addDays,
  ANIMALS,
  visitorFromFlyby,
  type Flyby,
  type IsoDate,
  type IsoTime,
  type Sky,
} from '@space-visitors/domain';
import type { Feed } from './feed';
import { mergeDay } from './mergeDay';

/** Every date of the last good call has an entry, so an empty day differs from one that was never fetched. */
export type Days = Record<IsoDate, Flyby[]>;

/** At any instant, every local date on Earth is one of these three. */
export function servedDates(utcToday: IsoDate): IsoDate[] {
  return [addDays(utcToday, -1), utcToday, addDays(utcToday, 1)];
}

/** Eight dates, the most that NeoWs gives in one call. */
export function feedRange(utcToday: IsoDate): [start: IsoDate, end: IsoDate] {
  return [addDays(utcToday, -1), addDays(utcToday, 6)];
}

export function refreshedDays(known: Days, feed: Feed, start: IsoDate, end: IsoDate): Days {
  const days: Days = {};
  for (let date = start; date <= end; date = addDays(date, 1)) {
    days[date] = mergeDay(known[date] ?? [], feed.days.get(date) ?? []);
  }
  return days;
}

export function skyOf(days: Days, date: IsoDate, fetchedAt: IsoTime): Sky {
  const visitorsOn = (day: IsoDate): Sky['visitors'] => (days[day] ?? []).map(visitorFromFlyby);
  const visitors = visitorsOn(date);
  return {
    day: { date, visitorIds: visitors.map(({ id }) => id), fetchedAt, source: 'live' },
    visitors,
    coming: Object.keys(days)
      .filter((later) => later > date)
      .sort()
      .map((later) => {
        const present = new Set(visitorsOn(later).map(({ animal }) => animal));
        return { date: later, animals: ANIMALS.filter((animal) => present.has(animal)), visitors: visitorsOn(later) };
      }),
  };
}
