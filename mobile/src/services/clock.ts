import type { IsoDate, Moment } from '@space-visitors/domain';

const MINUTE_MS = 60_000;

function localDate(instant: Date): IsoDate {
  return new Date(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 10);
}

export function now(): Moment {
  const instant = new Date();
  return { at: instant.toISOString(), date: localDate(instant) };
}
