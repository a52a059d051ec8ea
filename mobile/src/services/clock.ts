import { MINUTE_MS, type IsoDate, type IsoTime, type Moment } from '@space-visitors/domain';

function localDate(instant: Date): IsoDate {
  return new Date(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 10);
}

export function localDateOf(at: IsoTime): IsoDate {
  return localDate(new Date(at));
}

export function momentOf(instant: Date): Moment {
  return { at: instant.toISOString(), date: localDate(instant) };
}

export function now(): Moment {
  return momentOf(new Date());
}

export interface Clock {
  now: () => Moment;
  /** Milliseconds that never jump, whatever the clock is set to. */
  uptime: () => number;
  /** Gives the way to cancel. */
  after: (ms: number, run: () => void) => () => void;
}

export const clock: Clock = {
  now,
  uptime: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
