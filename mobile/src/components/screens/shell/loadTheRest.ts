import { LANGUAGES } from '@space-visitors/domain';
import { create } from 'zustand';
import { loadStrings } from '@/i18n';
import { clock } from '@/services/clock';
import { loadFonts } from '@/services/fonts';
import { install, isInstalled, restartIfReplaced } from '@/services/installation';
import { preparePostcards } from '@/services/postcard';
import { watchReconnection } from '@/services/reconnection';
import { prepareSounds } from '@/services/sound';
import { stores } from '@/store';
import { applyLanguage } from '@/store/language';

export type LaterScreens = typeof import('./laterScreens');

/** How long the Title and the Radar have a slow processor to themselves. A screen opened sooner loads what it needs. */
const HEAD_START_MS = 3000;
/** Sooner, so that the first tap is heard. */
const SOUNDS_AFTER_MS = 1000;

export const useLaterScreens = create<{ screens?: LaterScreens; hasFailed?: boolean }>(() => ({}));

async function loadLaterScreens(): Promise<void> {
  if (useLaterScreens.getState().screens) return;
  try {
    useLaterScreens.setState({ screens: await import('./laterScreens') });
  } catch (error) {
    useLaterScreens.setState({ hasFailed: true });
    throw error;
  }
}

/** Whether every one of them arrived. */
async function arrive(...loads: Promise<unknown>[]): Promise<boolean> {
  const hasAll = (await Promise.allSettled(loads)).every(({ status }) => status === 'fulfilled');
  if (!hasAll) await restartIfReplaced().catch(() => {});
  return hasAll;
}

/** What a child's next tap may need. */
export function loadWhatComesNext(): Promise<boolean> {
  return arrive(loadLaterScreens(), stores.loadBundledBooks());
}

/** A step at a time, so that a slow connection stays free for what the child asks for. */
async function loadFiles(): Promise<boolean> {
  const hasNext = await loadWhatComesNext();
  void prepareSounds().catch(() => {});
  if (!hasNext || !(await arrive(...LANGUAGES.map(loadStrings)))) return false;
  for (const language of LANGUAGES) await loadFonts(language);
  return arrive(preparePostcards());
}

async function loadEverything(): Promise<void> {
  const [hasFiles] = await Promise.all([loadFiles(), applyLanguage()]);
  if (hasFiles) await Promise.allSettled([install(), stores.reviseDownloads()]);
}

/** Only a browser on its first visit hurries: it may lose the network straight after loading. */
export function loadWhileOnline(): void {
  if (!isInstalled())
    loadFiles()
      .then((hasFiles) => (hasFiles ? install() : undefined))
      .catch(() => {});
}

/** Loads all that the first screen did not wait for, and tries again on reconnecting. Gives the way to stop. */
export function loadTheRest(): () => void {
  const cancel = clock.after(HEAD_START_MS, () => void loadEverything());
  const cancelSounds = clock.after(SOUNDS_AFTER_MS, () => isInstalled() && void prepareSounds().catch(() => {}));
  const stopWatching = watchReconnection(() => void loadEverything());
  return () => {
    cancel();
    cancelSounds();
    stopWatching();
  };
}
