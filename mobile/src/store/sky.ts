import { HOUR_MS, isFresh, SkySchema, skyToShow, type ShownSky, type Sky } from '@space-visitors/domain';
import * as v from 'valibot';
import { create } from 'zustand';
import { BackendRefusal } from '@/services/backend';
import { backoffMs } from '@/services/backoff';
import { now } from '@/services/clock';
import { fetchSky } from '@/services/sky';
import { createSavedPart } from './save/savedPart';

const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = HOUR_MS / 2;
const RECHECK_MS = HOUR_MS / 4;

export const savedSkyPart = createSavedPart<Sky | null>('sky', v.nullable(SkySchema), null);

/** What the Radar draws. Null while the very first sky is awaited. */
export const useSky = create<ShownSky | null>(() => null);

let emptyDay: Sky | null = null;
let isOnline = true;
let failures = 0;
const holds = new Set<string>();
let refreshing: Promise<void> | undefined;
let nextRefresh: ReturnType<typeof setTimeout> | undefined;

function show(): void {
  const shown = useSky.getState();
  if (holds.size > 0 && shown) return;
  const sky = skyToShow({ saved: savedSkyPart.useValue.getState(), emptyDay, isCutOff: !isOnline || failures > 0 });
  if (JSON.stringify(sky) !== JSON.stringify(shown)) useSky.setState(sky, true);
}

savedSkyPart.useValue.subscribe(show);

/** Keeps the shown sky as it is while a finger is on it or a Visitor is open. */
export function holdSky(holder: string, isHolding: boolean): void {
  if (isHolding) holds.add(holder);
  else if (holds.delete(holder)) show();
}

/** Gives how long to wait before the next look. */
async function update(): Promise<number> {
  const moment = now();
  if (isFresh((emptyDay ?? savedSkyPart.useValue.getState())?.day, moment)) {
    failures = 0;
    return RECHECK_MS;
  }
  try {
    const sky = await fetchSky(moment.date);
    failures = 0;
    emptyDay = sky.visitors.length === 0 ? sky : null;
    if (!emptyDay) void savedSkyPart.update(() => sky);
    // Midnight can pass while the answer is on its way.
    return now().date === moment.date ? RECHECK_MS : 0;
  } catch (error) {
    if (emptyDay?.day.date !== moment.date) emptyDay = null;
    const askedWait = error instanceof BackendRefusal ? Math.min(error.retryAfterMs, HOUR_MS) : 0;
    return Math.max(askedWait, backoffMs(++failures, FIRST_RETRY_MS, LONGEST_RETRY_MS));
  }
}

/** Asks the backend, unless today's sky from the last six hours is here. Never rejects. */
export function refreshSky(): Promise<void> {
  refreshing ??= update().then((waitMs) => {
    refreshing = undefined;
    show();
    clearTimeout(nextRefresh);
    nextRefresh = setTimeout(refreshSky, waitMs);
  });
  return refreshing;
}

export function noteConnection(isConnected: boolean): void {
  const isBack = isConnected && !isOnline;
  isOnline = isConnected;
  show();
  if (isBack) void refreshSky();
}
