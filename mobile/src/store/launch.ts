import { create } from 'zustand';
import type { SaveState } from './createStores';
import { stores } from './index';
import { applyLanguage } from './language';

export const useLaunch = create<SaveState | 'reading'>(() => 'reading');

/** No screen shows until all of the save has been read, and the language's strings and fonts are there. */
export async function readSave(): Promise<void> {
  const state = await stores.openSave();
  await applyLanguage();
  useLaunch.setState(state, true);
}
