import * as v from 'valibot';
import { addDays, DAY_MS, daysBetween, IsoDateSchema, IsoTimeSchema, type IsoDate, type Moment } from '../common/dates';
import { ComingDaySchema, isFresh, SkySchema, type ComingDay, type Sky } from './sky';
import { animalsAmong } from '../visitors/animals';

/** A flight west, or a corrected clock, can take the date back this far. */
const PAST_DAYS_KEPT = 2;

/** The backend's last answer, as the device stores it. */
export const KeptSkySchema = v.object({
  ...SkySchema.entries,
  /** Days from earlier answers that this one does not hold. */
  others: v.optional(v.array(ComingDaySchema), []),
  /** What the device's clock read, if the backend refused its date and sent its own today. */
  wrongClock: v.optional(v.object({ at: IsoTimeSchema, date: IsoDateSchema })),
});
export type KeptSky = v.InferOutput<typeof KeptSkySchema>;

function hasVisitors({ visitors }: ComingDay): boolean {
  return visitors.length > 0;
}

function daysIn({ day, visitors, coming, others }: KeptSky): ComingDay[] {
  const answered = { date: day.date, animals: animalsAmong(visitors), visitors };
  return [answered, ...coming, ...others].sort((a, b) => daysBetween(b.date, a.date));
}

function daysClockIsOut(kept: KeptSky | null): number {
  return kept?.wrongClock ? daysBetween(kept.day.date, kept.wrongClock.date) : 0;
}

/** The device still has the date that the backend refused. */
export function isClockWrong(kept: KeptSky | null, today: IsoDate): boolean {
  return kept?.wrongClock?.date === today;
}

/** The date on which a day of `keptDays` really falls, and so the one that its Sun and Moon belong to. */
export function trueDateOf(kept: KeptSky | null, date: IsoDate): IsoDate {
  return addDays(date, -daysClockIsOut(kept));
}

/**
 * `now`, less the days by which the device's clock is out. Until the next answer, a clock counts as put right if it has
 * gone back, or was slow and has reached the backend's date.
 */
export function trueMoment(kept: KeptSky | null, now: Moment): Moment {
  if (!kept?.wrongClock) return now;
  const daysOut = daysClockIsOut(kept);
  if (now.date < kept.wrongClock.date || (daysOut < 0 && now.date >= kept.day.date)) return now;
  return { at: new Date(Date.parse(now.at) - daysOut * DAY_MS).toISOString(), date: trueDateOf(kept, now.date) };
}

/** Every kept day, oldest first. Under a wrong clock they move to the device's calendar, so "tomorrow" stays true. */
export function keptDays(kept: KeptSky): ComingDay[] {
  return daysIn(kept).map((day) => ({ ...day, date: addDays(day.date, daysClockIsOut(kept)) }));
}

/** Old days are let go, but never the last one with visitors. */
export function keepAnswer(before: KeptSky | null, answer: Sky, askedAt: Moment): KeptSky {
  const sent = daysIn({ ...answer, others: [] });
  const known = before ? daysIn(before) : [];
  const age = ({ date }: ComingDay): number => daysBetween(date, answer.day.date);
  const lastResort = sent.some(hasVisitors)
    ? undefined
    : known.filter((day) => hasVisitors(day) && age(day) >= 0).at(-1);
  const isReplaced = (day: ComingDay): boolean => sent.some(({ date }) => date === day.date);
  return {
    ...answer,
    others: known.filter((day) => day === lastResort || (!isReplaced(day) && age(day) <= PAST_DAYS_KEPT)),
    ...(answer.day.date !== askedAt.date && { wrongClock: askedAt }),
  };
}

/** A wrong clock cannot be compared with the backend's, so it counts from when it asked. */
export function needsRefresh(kept: KeptSky | null, now: Moment): boolean {
  const asked = kept?.wrongClock;
  return !isFresh(asked ? { date: asked.date, fetchedAt: asked.at } : kept?.day, now);
}
