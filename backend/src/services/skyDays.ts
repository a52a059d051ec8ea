import {
  addDays,
  animalsAmong,
  MAX_SKY_BYTES,
  visitorFromFlyby,
  type IsoDate,
  type IsoTime,
  type Sky,
  type Visitor,
} from '@space-visitors/domain';
import type { Feed, Listing } from './feed';
import { mergeDay } from './mergeDay';

/** Every date of the last good call has an entry, so an empty day differs from one that was never fetched. */
export type Days = Record<IsoDate, Listing[]>;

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

function visitorOf({ nasaOrbit: _orbit, isTraced: _isTraced, ...flyby }: Listing): Visitor {
  return visitorFromFlyby(flyby);
}

/** Should the week be larger than a device accepts, its last days list only their animals. */
export function skyOf(days: Days, date: IsoDate, fetchedAt: IsoTime): Sky {
  const visitorsOn = (day: IsoDate): Visitor[] => (days[day] ?? []).map(visitorOf);
  const visitors = visitorsOn(date);
  const sky: Sky = {
    day: { date, visitorIds: visitors.map(({ id }) => id), fetchedAt, source: 'live' },
    visitors,
    coming: Object.keys(days)
      .filter((later) => later > date)
      .sort()
      .map((later) => ({ date: later, visitors: visitorsOn(later) }))
      .map((later) => ({ date: later.date, animals: animalsAmong(later.visitors), visitors: later.visitors })),
  };
  for (const later of sky.coming.toReversed()) {
    if (Buffer.byteLength(JSON.stringify(sky)) <= MAX_SKY_BYTES) break;
    later.visitors = [];
  }
  return sky;
}
