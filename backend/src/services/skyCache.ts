import { DAY_MS, utcDate, type IsoDate, type IsoTime } from '@space-visitors/domain';
import type { Log } from '../core/log';
import { failedCall, goodCall, msUntilNextCall, postponed } from './callSchedule';
import type { Feed, Listing } from './feed';
import type { FeedQuery, FetchFeed, NeowsError } from './neowsClient';
import { countPaths, nextDayToTrace, traceDay, type PathCounts } from './paths/traceDays';
import { prepareBody, type PreparedBody } from './preparedBody';
import { feedRange, refreshedDays, servedDates, skyOf } from './skyDays';
import type { SavedSky, SkyFile } from './skyFile';

const WAIT_MS = 6_000;
const CHECK_EVERY_MS = 30_000;

interface SkyCacheOptions {
  file: SkyFile;
  fetchFeed: FetchFeed;
  /** NASA's limits go by key, so the wait that one key earned does not hold up another. */
  keyMark: string;
  now: () => number;
  log: Log;
  waitMs?: number;
}

export interface SkyStatus {
  /** Whether every date that can be asked for is held. */
  complete: boolean;
  fetchedAt: IsoTime | null;
  ageSeconds: number | null;
  failedCalls: number;
  nextCallInSeconds: number;
}

/** Holds the sky, and is the only caller of NASA: one call at a time, on a schedule that survives restarts. */
export class SkyCache {
  private readonly bodies = new Map<IsoDate, Promise<PreparedBody>>();
  private readonly stopping = new AbortController();
  private served = { utcDay: NaN, dates: [] as IsoDate[] };
  private call?: { done: Promise<void>; waiters: Set<() => void> };
  private tracing = Promise.resolve();
  private timer?: NodeJS.Timeout;

  private constructor(
    private readonly options: SkyCacheOptions,
    private readonly saved: SavedSky,
  ) {}

  static async open(options: SkyCacheOptions): Promise<SkyCache> {
    return new SkyCache(options, await options.file.read());
  }

  start(): void {
    const { keyMark, log } = this.options;
    if ((this.saved.lastCall?.keyMark ?? keyMark) !== keyMark) this.saved.lastCall = null;
    this.callIfDue();
    if (!this.call)
      log(`The last NeoWs call ${this.saved.lastCall?.failures ? 'failed' : 'was good'}. ${this.nextCall()}`);
    this.traceInBackground();
    this.timer = setInterval(() => this.callIfDue(), CHECK_EVERY_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    await this.whenIdle();
  }

  /** Settles when any call in flight has ended, and its orbits have been traced. */
  async whenIdle(): Promise<void> {
    await this.call?.done;
    await this.tracing;
  }

  /** The dates that can be asked for, oldest first. */
  dates(): readonly IsoDate[] {
    const utcDay = Math.floor(this.options.now() / DAY_MS);
    if (utcDay !== this.served.utcDay) this.served = { utcDay, dates: servedDates(utcDate(utcDay * DAY_MS)) };
    return this.served.dates;
  }

  /** A saved day comes at once. Any other waits a little for a call in flight, and may then still be missing. */
  bodyFor(date: IsoDate): Promise<PreparedBody | undefined> {
    this.callIfDue();
    return this.savedBody(date) ?? this.waitForCall().then(() => this.savedBody(date));
  }

  status(): SkyStatus {
    const { fetched, lastCall } = this.saved;
    const nowMs = this.options.now();
    return {
      complete: this.isComplete(),
      fetchedAt: fetched?.at ?? null,
      ageSeconds: fetched && Math.floor((nowMs - Date.parse(fetched.at)) / 1000),
      // A call in flight is on record as failed until it ends.
      failedCalls: Math.max((lastCall?.failures ?? 0) - (this.call ? 1 : 0), 0),
      nextCallInSeconds: this.call ? 0 : Math.ceil(msUntilNextCall(lastCall, nowMs) / 1000),
    };
  }

  pathCounts(): PathCounts {
    return countPaths(this.saved.fetched?.days ?? {});
  }

  private isComplete(): boolean {
    return this.dates().every((date) => this.saved.fetched?.days[date]);
  }

  private savedBody(date: IsoDate): Promise<PreparedBody> | undefined {
    const { fetched } = this.saved;
    if (fetched?.days[date] && !this.bodies.has(date)) {
      this.bodies.set(date, prepareBody(skyOf(fetched.days, date, fetched.at)));
    }
    return this.bodies.get(date);
  }

  private async waitForCall(): Promise<void> {
    const waiters = this.call?.waiters;
    if (!waiters) return;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(wake, this.options.waitMs ?? WAIT_MS);
      waiters.add(wake);
      function wake(): void {
        clearTimeout(timer);
        waiters?.delete(wake);
        resolve();
      }
    });
  }

  private callIfDue(): void {
    if (this.call || msUntilNextCall(this.saved.lastCall, this.options.now()) > 0) return;
    if (this.stopping.signal.aborted) return;
    const waiters = new Set<() => void>();
    const done = this.callNasa().finally(() => {
      this.call = undefined;
      waiters.forEach((wake) => wake());
    });
    this.call = { done, waiters };
  }

  private nextCall(): string {
    return `Next call in ${Math.ceil(msUntilNextCall(this.saved.lastCall, this.options.now()) / 60_000)} min.`;
  }

  private async callNasa(): Promise<void> {
    const { file, keyMark, now, log } = this.options;
    const startedMs = now();
    const [start, end] = feedRange(utcDate(startedMs));
    const query = { start, end, isDetailed: !this.saved.lastCall?.isPlainNext };
    // Saved as a failure before it is made, so that a process which keeps dying mid-call backs off too.
    const attempt = { ...failedCall(this.saved.lastCall, startedMs, this.isComplete()), keyMark };
    this.saved.lastCall = attempt;
    await file.write(this.saved);
    let outcome: string;
    try {
      const feed = await this.fetchFeed(query, attempt.failures === 1 && !this.isComplete());
      const days = refreshedDays(this.saved.fetched?.days ?? {}, feed, start, end);
      this.saved.fetched = { at: new Date(now()).toISOString(), days };
      this.saved.lastCall = { ...goodCall(startedMs), keyMark };
      this.bodies.clear();
      outcome = `The sky holds ${Object.values(days).flat().length} visitors from ${start} to ${end}`;
      if (feed.skipped > 0) outcome += `; ${feed.skipped} unreadable objects were skipped`;
    } catch (error) {
      if (this.stopping.signal.aborted) return;
      const { message, retryAfterMs = 0, isRefusal } = error as NeowsError;
      this.saved.lastCall = {
        ...postponed(attempt, now() + retryAfterMs),
        isPlainNext: query.isDetailed && !isRefusal,
      };
      outcome = `The NeoWs call failed: ${message}`;
    }
    await file.write(this.saved);
    log(`${outcome}. ${this.nextCall()}`);
    this.traceInBackground();
  }

  /** Orbits are a bonus. While devices have no sky, the plain feed is worth a second call at once. */
  private async fetchFeed(query: FeedQuery, isUrgent: boolean): Promise<Feed> {
    const { fetchFeed, log } = this.options;
    const { signal } = this.stopping;
    return fetchFeed(query, signal).catch((error: NeowsError) => {
      if (!isUrgent || error.isRefusal || signal.aborted) throw error;
      log(`The detailed NeoWs call failed: ${error.message}. Trying the plain feed.`);
      return fetchFeed({ ...query, isDetailed: false }, signal);
    });
  }

  /** The sky is served meanwhile, and each day's paths join it as they are ready. */
  private traceInBackground(): void {
    const { file, now, log } = this.options;
    const { signal } = this.stopping;
    const nextDay = (): Listing[] | undefined => nextDayToTrace(this.saved.fetched?.days ?? {}, utcDate(now()));
    this.tracing = this.tracing.then(async () => {
      const { pending } = this.pathCounts();
      if (pending === 0) return;
      for (let day = nextDay(); day && !signal.aborted; day = nextDay()) {
        await traceDay(day, signal);
        this.bodies.clear();
      }
      await file.write(this.saved);
      const { withPath, visitors } = this.pathCounts();
      if (!signal.aborted) log(`Traced ${pending} orbits. ${withPath} of ${visitors} visitors have a path.`);
    });
  }
}
