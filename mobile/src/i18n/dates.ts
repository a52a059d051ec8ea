import { clockParts, type IsoDate, type IsoTime } from '@space-visitors/domain';
import { withRegion } from './region';

const formats = new Map<string, Intl.DateTimeFormat>();

function format(date: Date, language: string, options: Intl.DateTimeFormatOptions): string {
  const locale = withRegion(language);
  // A format is slow to make. It keeps the time zone that it was made in, which a journey can change.
  const key = JSON.stringify([locale, options, date.getTimezoneOffset()]);
  if (!formats.has(key)) formats.set(key, new Intl.DateTimeFormat(locale, options));
  // None of the fonts has the narrow space that can stand before "PM".
  return formats
    .get(key)!
    .format(date)
    .replace(/\u202F/g, '\u00A0');
}

const DAY = { year: 'numeric', month: 'long', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

/** These are all in the device's time zone. */
export function formatDay(at: IsoTime, language: string): string {
  return format(new Date(at), language, DAY);
}

export function formatMonth(at: IsoTime, language: string): string {
  return format(new Date(at), language, { year: 'numeric', month: 'long' });
}

export function formatDayAndTime(at: IsoTime, language: string): string {
  return format(new Date(at), language, { ...DAY, ...TIME });
}

/** As short as it can be: 6/1, 1/6 or 1월 6일. */
export function formatDayAndMonth(date: IsoDate, language: string): string {
  const month = language === 'ko' || language === 'zh-Hans' ? 'long' : 'numeric';
  return format(new Date(`${date}T12:00:00Z`), language, { month, day: 'numeric', timeZone: 'UTC' });
}

/** "6 January", with its year if that is not today's. */
export function formatCalendarDay(date: IsoDate, today: IsoDate, language: string): string {
  const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return format(new Date(`${date}T12:00:00Z`), language, { ...DAY, year, timeZone: 'UTC' });
}

/** An `HH:mm` time, in the region's own kind of clock. */
export function formatClockTime(time: string, language: string): string {
  const { hour, minute } = clockParts(time);
  return format(new Date(2000, 0, 1, hour, minute), language, TIME);
}
