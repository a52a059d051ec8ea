import { HOUR_MS, isFresh, skyToShow, type ShownSky, type Sky } from '@space-visitors/domain';
import { create } from 'zustand';
import { BackendRefusal } from '@/services/backend';
import { backoffMs } from '@/services/backoff';
import { fetchSky } from '@/services/sky';
import type { Device } from '../device';
import type { SavedRecord, Store } from '../save/record';

const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = HOUR_MS / 2;
const RECHECK_MS = HOUR_MS / 4;

export interface SkyStore {
  /** What the Radar draws. Null while the very first sky is awaited. */
  useSky: Store<ShownSky | null>;
  useSavedSky: Store<Sky | null>;
  /** Keeps the shown sky as it is while a finger is on it or a Visitor is open. */
  holdSky: (holder: string, isHolding: boolean) => void;
  /** Asks the backend, unless today's sky from the last six hours is here. Never rejects. */
  refreshSky: () => Promise<void>;
  noteConnection: (isConnected: boolean) => void;
}

export function createSky(savedSky: SavedRecord<Sky | null>, { clock, fetchText }: Device): SkyStore {
  const useSky = create<ShownSky | null>(() => null);

  let emptyDay: Sky | null = null;
  let isOnline = true;
  let failures = 0;
  const holds = new Set<string>();
  let refreshing: Promise<void> | undefined;
  let cancelRefresh: (() => void) | undefined;

  function show(): void {
    const shown = useSky.getState();
    if (holds.size > 0 && shown) return;
    const sky = skyToShow({ saved: savedSky.get(), emptyDay, isCutOff: !isOnline || failures > 0 });
    if (JSON.stringify(sky) !== JSON.stringify(shown)) useSky.setState(sky, true);
  }

  savedSky.useValue.subscribe(show);

  function holdSky(holder: string, isHolding: boolean): void {
    if (isHolding) holds.add(holder);
    else if (holds.delete(holder)) show();
  }

  /** Gives how long to wait before the next look. */
  async function update(): Promise<number> {
    const moment = clock.now();
    if (isFresh((emptyDay ?? savedSky.get())?.day, moment)) {
      failures = 0;
      return RECHECK_MS;
    }
    try {
      const sky = await fetchSky(fetchText, moment.date);
      failures = 0;
      emptyDay = sky.visitors.length === 0 ? sky : null;
      if (!emptyDay) void savedSky.update(() => sky);
      // Midnight can pass while the answer is on its way.
      return clock.now().date === moment.date ? RECHECK_MS : 0;
    } catch (error) {
      if (emptyDay?.day.date !== moment.date) emptyDay = null;
      const askedWait = error instanceof BackendRefusal ? Math.min(error.retryAfterMs, HOUR_MS) : 0;
      return Math.max(askedWait, backoffMs(++failures, FIRST_RETRY_MS, LONGEST_RETRY_MS));
    }
  }

  function refreshSky(): Promise<void> {
    refreshing ??= update().then((waitMs) => {
      refreshing = undefined;
      show();
      cancelRefresh?.();
      cancelRefresh = clock.after(waitMs, refreshSky);
    });
    return refreshing;
  }

  function noteConnection(isConnected: boolean): void {
    const isBack = isConnected && !isOnline;
    isOnline = isConnected;
    show();
    if (isBack) void refreshSky();
  }

  return { useSky, useSavedSky: savedSky.useValue, holdSky, refreshSky, noteConnection };
}
