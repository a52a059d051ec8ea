import type { IsoDate } from '../common/dates';
import type { Visitor } from '../visitors/visitor';
import { keptDays, type KeptSky } from './keptSky';
import { SAMPLE_VISITORS } from './sampleSky';
import type { ComingDay } from './sky';

export interface SkyKnowledge {
  kept: KeptSky | null;
  today: IsoDate;
  /** The device is offline, or the last refresh failed. */
  isCutOff: boolean;
}

export interface ShownSky {
  visitors: readonly Visitor[];
  /** The later days, in order. One whose visitors were not sent has only its animals. */
  coming: ComingDay[];
  /** The day that the visitors flew past, or null for the sample sky. */
  date: IsoDate | null;
  isPractice: boolean;
  /** This is another day's sky, shown while today's visitors are on their way. */
  isAwaitingToday: boolean;
}

/** The kept day for today, else the last one with visitors, else the sample. Null while the sample can be waited out. */
export function skyToShow({ kept, today, isCutOff }: SkyKnowledge): ShownSky | null {
  const days = kept ? keptDays(kept) : [];
  const full = days.filter(({ visitors }) => visitors.length > 0);
  const day = full.filter(({ date }) => date <= today).at(-1) ?? full[0];
  const isEmptyToday = days.some(({ date, animals }) => date === today && animals.length === 0);
  const coming = days.filter(({ date }) => date > today);

  if (!day && !isEmptyToday && !isCutOff) return null;
  if (!day || isEmptyToday) {
    return { visitors: SAMPLE_VISITORS, coming, date: null, isPractice: true, isAwaitingToday: false };
  }
  // A clock that was wrong may have been put right since, so only a new answer can say which day is today's.
  const isTodays = day.date === today && (kept?.wrongClock?.date ?? today) === today;
  return {
    visitors: day.visitors,
    coming,
    date: day.date,
    isPractice: isCutOff,
    isAwaitingToday: !isCutOff && !isTodays,
  };
}
