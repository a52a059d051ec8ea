import { LANGUAGES } from '@space-visitors/domain';
import { create } from 'zustand';
import { loadFonts } from '@/services/fonts';
import { watchForeground } from '@/services/foreground';
import { watchConnection } from '@/services/network';
import { watchOtherWindows } from '@/services/otherWindows';
import { preparePostcards } from '@/services/postcard';
import { prepareSounds } from '@/services/sound';
import { bookmarksPart, downloadsPart, loadBundledBooks, reconcileDownloads } from './books';
import { checkPlus, entitlementPart } from './entitlement';
import { watchGrownUpChoices } from './grownUps';
import { fileJournalEntries } from './journal';
import { applyLanguage } from './language';
import { watchReduceMotion } from './motion';
import { loadVoices, stopNarration } from './narration';
import { progressPart } from './progress';
import { flushSave, rereadKey } from './save/savedPart';
import { NewerSaveError } from './save/savedText';
import { settingsPart, useSettings } from './settings';
import { giveOwedStickers, shieldPart } from './shield';
import { noteConnection, refreshSky, savedSkyPart } from './sky';
import { checkDate, useToday } from './today';

// Polled, because a timer set for midnight is wrong as soon as the clock or the time zone changes.
const CLOCK_CHECK_MS = 1000;

const PARTS_READ_AT_LAUNCH = [
  settingsPart,
  progressPart,
  entitlementPart,
  savedSkyPart,
  downloadsPart,
  bookmarksPart,
  shieldPart,
];

export type LaunchState = 'reading' | 'ready' | 'unreadable' | 'newer-save';
export const useLaunch = create<LaunchState>(() => 'reading');

/** Reads the save. No screen shows, and so nothing is written, until all of it has been read. */
export async function readSave(): Promise<void> {
  // Asked for at once, so that a browser which loses the network straight after loading has the first chapters.
  void loadBundledBooks();
  const results = await Promise.allSettled(PARTS_READ_AT_LAUNCH.map((part) => part.load()));
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason as unknown] : []));
  if (errors.length === 0) void refreshSky();
  await applyLanguage();
  const failure = errors.some((error) => error instanceof NewerSaveError) ? 'newer-save' : 'unreadable';
  useLaunch.setState(errors.length === 0 ? 'ready' : failure, true);
}

/** What the first screen does not wait for. Each is tried again on reconnecting. */
async function fetchTheRest(): Promise<void> {
  await Promise.allSettled([loadBundledBooks(), prepareSounds()]);
  for (const language of LANGUAGES) await loadFonts(language);
}

function checkClock(): void {
  checkDate();
  checkPlus();
}

async function takeUpWrite(key: string): Promise<void> {
  if (!(await rereadKey(key))) useLaunch.setState('newer-save', true);
}

/** Keeps a launched app in step with the clock, the network and the device. Gives the way to stop. */
export function keepUpToDate(): () => void {
  void Promise.allSettled([
    flushSave(),
    reconcileDownloads(),
    fileJournalEntries(),
    giveOwedStickers(),
    loadVoices(),
    fetchTheRest(),
    // On a slow connection, a child's books come first.
    loadBundledBooks().finally(preparePostcards),
  ]);
  const clock = setInterval(checkClock, CLOCK_CHECK_MS);
  const stoppers = [
    () => clearInterval(clock),
    watchReduceMotion(),
    watchOtherWindows((key) => void takeUpWrite(key)),
    watchGrownUpChoices(),
    useToday.subscribe(() => void refreshSky()),
    useSettings.subscribe((settings, before) => settings.language !== before.language && void applyLanguage()),
    watchConnection((isOnline) => {
      noteConnection(isOnline);
      if (isOnline) void fetchTheRest();
    }),
    watchForeground((isInForeground) => {
      // The system may end an app in the background, and a grown-up may have left it to make room.
      void flushSave();
      if (!isInForeground) return stopNarration();
      checkClock();
      void Promise.allSettled([refreshSky(), applyLanguage(), loadVoices()]);
    }),
  ];
  return () => stoppers.forEach((stop) => stop());
}
