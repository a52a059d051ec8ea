import { clockParts, type IsoTime } from '@space-visitors/domain';

function format(date: Date, language: string, options: Intl.DateTimeFormatOptions): string {
  // None of the fonts has the narrow space that can stand before "PM".
  return new Intl.DateTimeFormat(language, options).format(date).replace(/\u202F/g, '\u00A0');
}

const DAY = { year: 'numeric', month: 'long', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

/** These are all in the device's time zone. */
export function formatDay(at: IsoTime, language: string): string {
  return format(new Date(at), language, DAY);
}

export function formatDayAndTime(at: IsoTime, language: string): string {
  return format(new Date(at), language, { ...DAY, ...TIME });
}

/** An `HH:mm` time, in the language's own kind of clock. */
export function formatClockTime(time: string, language: string): string {
  const { hour, minute } = clockParts(time);
  return format(new Date(2000, 0, 1, hour, minute), language, TIME);
}
