import { HOUR_MS, keepAnswer, needsRefresh, skyToShow, type KeptSky, type ShownSky } from '@space-visitors/domain';
import { create } from 'zustand';
import { BackendRefusal } from '@/services/backend';
import { backoffMs } from '@/services/backoff';
import { fetchSky } from '@/services/sky';
import type { Device } from '../device';
import type { SavedRecord, Store } from '../save/record';

const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = HOUR_MS / 2;
const RECHECK_MS = HOUR_MS / 4;
const LONGEST_TOUCH_MS = 10_000;

export interface SkyStore {
  /** What the Radar draws. Null while the very first sky is awaited. */
  useSky: Store<ShownSky | null>;
  useSavedSky: Store<KeptSky | null>;
  /** Keeps the shown sky as it is until the result is called: for as long as a screen is mounted. */
  keepSky: () => () => void;
  /** The same for a finger. It lapses by itself, since a thumb may rest for good and a touch's end can go unreported. */
  holdSky: (finger: string, isHolding: boolean) => void;
  /** Asks the backend, unless today's sky from the last six hours is here. Never rejects. */
  refreshSky: () => Promise<void>;
  noteConnection: (isConnected: boolean) => void;
}

export function createSky(savedSky: SavedRecord<KeptSky | null>, { clock, fetchText }: Device): SkyStore {
  const useSky = create<ShownSky | null>(() => null);

  let isOnline = true;
  let failures = 0;
  const keepers = new Set<object>();
  const fingers = new Map<string, () => void>();
  let isOutdated = false;
  let refreshing: Promise<void> | undefined;
  let cancelRefresh: (() => void) | undefined;

  function show(): void {
    const shown = useSky.getState();
    isOutdated = keepers.size > 0 && shown !== null;
    if (isOutdated) return;
    const sky = skyToShow({ kept: savedSky.get(), today: clock.now().date, isCutOff: !isOnline || failures > 0 });
    if (JSON.stringify(sky) !== JSON.stringify(shown)) useSky.setState(sky, true);
  }

  savedSky.useValue.subscribe(show);

  function keepSky(): () => void {
    const keeper = {};
    keepers.add(keeper);
    return () => {
      if (keepers.delete(keeper) && isOutdated) show();
    };
  }

  function holdSky(finger: string, isHolding: boolean): void {
    const letGo = fingers.get(finger);
    fingers.delete(finger);
    if (isHolding) {
      const release = keepSky();
      const cancelLapse = clock.after(LONGEST_TOUCH_MS, release);
      fingers.set(finger, () => {
        cancelLapse();
        release();
      });
    }
    letGo?.();
  }

  /** Gives how long to wait before the next look. */
  async function update(): Promise<number> {
    const moment = clock.now();
    if (!needsRefresh(savedSky.get(), moment)) {
      failures = 0;
      return RECHECK_MS;
    }
    try {
      const sky = await fetchSky(fetchText, moment.date);
      failures = 0;
      void savedSky.update((kept) => keepAnswer(kept, sky, moment));
      // Midnight can pass while the answer is on its way.
      return clock.now().date === moment.date ? RECHECK_MS : 0;
    } catch (error) {
      const askedWait = error instanceof BackendRefusal ? Math.min(error.retryAfterMs, HOUR_MS) : 0;
      return Math.max(askedWait, backoffMs(++failures, FIRST_RETRY_MS, LONGEST_RETRY_MS));
    }
  }

  function refreshSky(): Promise<void> {
    // The date may have changed, and the answer may be slow.
    show();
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

  return { useSky, useSavedSky: savedSky.useValue, keepSky, holdSky, refreshSky, noteConnection };
}
