import { useStore } from 'zustand';
import { fetchText } from '@/services/backend';
import * as bundledBooks from '@/services/bundledBooks';
import * as chapterFiles from '@/services/chapterFiles';
import * as chapters from '@/services/chapters';
import { clock } from '@/services/clock';
import { entitlementService } from '@/services/entitlementService';
import { newId } from '@/services/ids';
import { waitForTurn } from '@/services/otherWindows';
import { storage } from '@/services/storage';
import { createStores } from './createStores';
import type { Explorer } from './explorer/explorer';
import type { Store } from './save/record';

/** The app's own stores, on the real device. The family's actions are called on this. */
export const stores = createStores({
  storage,
  waitForTurn,
  clock,
  fetchText,
  newId,
  purchases: entitlementService,
  books: { ...bundledBooks, ...chapterFiles, ...chapters },
});

export const { useSettings, useToday, useHasPass, useExplorer, useExplorerList } = stores;
export const { useEntitlement, useLastCheckFailed, usePlus } = stores;
export const { useSky, useSavedSky } = stores;
export const { useCatalogue, useDownloads, usePacking } = stores;
export const { useUnsavedRecords } = stores.save;

/** The child who is playing. An explorer's actions are called on this. */
export const explorer = useExplorer.getState;

interface ExplorerHook<T> {
  <Selected = T>(select?: (value: T) => Selected): Selected;
  getState: () => T;
}

/** A hook that reads the store of whichever child is playing. */
function explorerHook<T>(storeOf: (explorer: Explorer) => Store<T>): ExplorerHook<T> {
  const useSelected = <Selected>(select?: (value: T) => Selected): Selected => useStore(useExplorer(storeOf), select!);
  return Object.assign(useSelected, { getState: () => storeOf(explorer()).getState() });
}

export const useProgress = explorerHook((child) => child.useProgress);
export const useCatch = explorerHook((child) => child.useCatch);
export const useJournal = explorerHook((child) => child.useJournal);
export const useShield = explorerHook((child) => child.useShield);
export const useBookmarks = explorerHook((child) => child.useBookmarks);
export const usePreferences = explorerHook((child) => child.usePreferences);
