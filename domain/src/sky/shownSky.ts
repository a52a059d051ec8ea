import type { IsoDate } from '../common/dates';
import { SAMPLE_VISITORS } from './sampleSky';
import type { Sky } from './sky';
import type { Visitor } from '../visitors/visitor';

export interface SkyKnowledge {
  /** The last sky with visitors in it. */
  saved: Sky | null;
  /** The last answer, if it had no visitors. */
  emptyDay: Sky | null;
  /** The device is offline, or the last refresh failed. */
  isCutOff: boolean;
}

export interface ShownSky {
  visitors: readonly Visitor[];
  coming: Sky['coming'];
  /** The day that the visitors flew past, or null for the sample sky. */
  date: IsoDate | null;
  isPractice: boolean;
  /** This is an earlier day's sky, shown while today's visitors are on their way. */
  isAwaitingToday?: boolean;
}

/** Live, then saved, then the sample. Null while the very first answer is awaited. */
export function skyToShow({ saved, emptyDay, isCutOff }: SkyKnowledge): ShownSky | null {
  if (saved && !emptyDay) {
    return { visitors: saved.visitors, coming: saved.coming, date: saved.day.date, isPractice: isCutOff };
  }
  if (!emptyDay && !isCutOff) return null;
  return { visitors: SAMPLE_VISITORS, coming: emptyDay?.coming ?? [], date: null, isPractice: true };
}
