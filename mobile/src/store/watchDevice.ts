import { watchForeground } from '@/services/foreground';
import { watchConnection } from '@/services/network';
import { watchOtherWindows } from '@/services/otherWindows';
import { discardPostcard } from '@/services/postcard';
import { watchVoices } from '@/services/voiceChanges';
import { tidyStorage } from '@/services/storage';
import { stores, useLastCheckFailed, useSettings, useToday } from './index';
import { applyLanguage, useLanguage } from './language';
import { useLaunch } from './launch';
import { watchReduceMotion } from './motion';
import { loadVoices, stopNarration } from './narration';
import { syncReminder } from './reminders';

// Polled, because a timer set for midnight is wrong as soon as the clock or the time zone changes.
const CLOCK_CHECK_MS = 1000;

function checkClock(): void {
  stores.checkDate();
  stores.checkPlus();
}

function onConnection(isOnline: boolean): void {
  stores.noteConnection(isOnline);
  if (isOnline && useLastCheckFailed.getState()) void stores.checkEntitlement();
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
    syncReminder(),
    loadVoices(),
    // An app that was closed while a postcard was written has left its picture.
    discardPostcard(),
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
