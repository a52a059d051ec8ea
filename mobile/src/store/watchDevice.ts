import { LANGUAGES } from '@space-visitors/domain';
import { loadFonts } from '@/services/fonts';
import { watchForeground } from '@/services/foreground';
import { watchConnection } from '@/services/network';
import { watchOtherWindows } from '@/services/otherWindows';
import { preparePostcards } from '@/services/postcard';
import { prepareSounds } from '@/services/sound';
import { watchVoices } from '@/services/voiceChanges';
import { askToKeepStorage, tidyStorage } from '@/services/storage';
import { stores, useLastCheckFailed, useSettings, useToday } from './index';
import { applyLanguage, useLanguage } from './language';
import { useLaunch } from './launch';
import { watchReduceMotion } from './motion';
import { loadVoices, stopNarration } from './narration';
import { syncReminder } from './reminders';

// Polled, because a timer set for midnight is wrong as soon as the clock or the time zone changes.
const CLOCK_CHECK_MS = 1000;

/** What the first screen does not wait for. Each is tried again on reconnecting. */
async function fetchTheRest(): Promise<void> {
  await Promise.allSettled([stores.loadBundledBooks(), prepareSounds()]);
  for (const language of LANGUAGES) await loadFonts(language);
  await stores.reviseDownloads().catch(() => {});
}

function checkClock(): void {
  stores.checkDate();
  stores.checkPlus();
}

function onConnection(isOnline: boolean): void {
  stores.noteConnection(isOnline);
  if (!isOnline) return;
  void fetchTheRest();
  if (useLastCheckFailed.getState()) void stores.checkEntitlement();
}

function onForeground(isInForeground: boolean): void {
  stores.notePassForeground(isInForeground);
  // The system may end an app in the background, and a grown-up may have left it to make room.
  void stores.save.flush();
  if (!isInForeground) return stopNarration();
  checkClock();
  void Promise.allSettled([
    stores.refreshSky(),
    stores.checkEntitlement(),
    syncReminder(),
    applyLanguage(),
    loadVoices(),
  ]);
}

/** Keeps a launched app in step with the clock, the network and the device. Gives the way to stop. */
export function watchDevice(): () => void {
  void Promise.allSettled([
    tidyStorage().finally(stores.catchUp),
    askToKeepStorage(),
    syncReminder(),
    loadVoices(),
    fetchTheRest(),
    // On a slow connection, a child's books come first.
    stores.loadBundledBooks().finally(preparePostcards),
  ]);
  const clock = setInterval(checkClock, CLOCK_CHECK_MS);
  const stoppers = [
    () => clearInterval(clock),
    watchReduceMotion(),
    watchOtherWindows((key) => void stores.save.reread(key)),
    watchVoices(() => void loadVoices()),
    watchConnection(onConnection),
    watchForeground(onForeground),
    stores.save.useIsNewer.subscribe(() => useLaunch.setState('newer-save', true)),
    useToday.subscribe(() => void stores.refreshSky()),
    useSettings.subscribe((settings, before) => settings.language !== before.language && void applyLanguage()),
    useLanguage.subscribe(stopNarration),
    useLanguage.subscribe(() => void syncReminder()),
  ];
  return () => stoppers.forEach((stop) => stop());
}
