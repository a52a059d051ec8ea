import { create } from 'zustand';
import type { Device } from './device';
import { createExplorer, type Explorer } from './explorer/explorer';
import { createBooks, type BooksStore } from './family/books';
import { createEntitlement, type EntitlementStore } from './family/entitlement';
import { createGate, type GateStore } from './family/gate';
import { createSettings, type SettingsStore } from './family/settings';
import { createSky, type SkyStore } from './family/sky';
import { createToday, type TodayStore } from './family/today';
import { NewerSaveError } from './save/format';
import type { Store } from './save/record';
import { DOWNLOADS, ENTITLEMENT, SETTINGS, SKY } from './save/records';
import { createSave, type Save } from './save/save';

export type SaveState = 'ready' | 'unreadable' | 'newer-save';

export interface Stores extends SettingsStore, EntitlementStore, SkyStore, BooksStore, GateStore, TodayStore {
  save: Save;
  /** The stores of the child who is playing. */
  useExplorer: Store<Explorer>;
  /** Reads the save, and asks for the sky. Nothing is written until it is ready; calling again retries. */
  openSave: () => Promise<SaveState>;
  /** What the first screen does not wait for: finishes what a closed app left half done. */
  catchUp: () => Promise<void>;
}

/** Makes every store. Nothing is read, written, fetched or timed until `openSave`. */
export function createStores(device: Device): Stores {
  const save = createSave(device);
  const family = save.folder('');
  const settings = family.record('settings', SETTINGS);
  const plan = createEntitlement(family.record('entitlement', ENTITLEMENT), device);
  const sky = createSky(family.record('sky', SKY), device);
  const books = createBooks(family.record('downloads', DOWNLOADS), device);
  const useExplorer = create<Explorer>(() => createExplorer(save, device, plan));

  return {
    ...createSettings(settings),
    ...createGate(settings, device),
    ...createToday(device),
    ...plan,
    ...sky,
    ...books,
    save,
    useExplorer,
    async openSave() {
      try {
        await Promise.all([family.load(), useExplorer.getState().load()]);
      } catch (error) {
        return error instanceof NewerSaveError ? 'newer-save' : 'unreadable';
      }
      void sky.refreshSky();
      return 'ready';
    },
    async catchUp() {
      await Promise.allSettled([
        save.flush(),
        plan.checkEntitlement(),
        books.reconcileDownloads(),
        useExplorer.getState().catchUp(),
      ]);
    },
  };
}
