import * as v from 'valibot';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const YEAR_DAYS = 365.25;

/** A calendar day, `YYYY-MM-DD`. */
export type IsoDate = string;
/** An instant in UTC, such as `2027-01-06T08:00:00.000Z`. */
export type IsoTime = string;

/** The clock as a rule sees it: the instant, and the date on the child's own calendar. */
export interface Moment {
  at: IsoTime;
  date: IsoDate;
}

export function utcDate(epochMs: number): IsoDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 for Sunday. */
export function weekdayOf(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

function isRealDate(date: string): boolean {
  const epochMs = Date.parse(date);
  return !Number.isNaN(epochMs) && utcDate(epochMs) === date;
}

export const IsoDateSchema = v.pipe(v.string(), v.isoDate(), v.check(isRealDate, 'Not a day in the calendar'));
export const IsoTimeSchema = v.pipe(v.string(), v.isoTimestamp());
