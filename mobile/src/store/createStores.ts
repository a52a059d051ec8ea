import type { Device } from './device';
import { createExplorer } from './explorer/explorer';
import { createBooks, type BooksStore } from './family/books';
import { createEntitlement, type EntitlementStore } from './family/entitlement';
import { createExplorers, type ExplorersStore } from './family/explorers';
import { createGate, type GateStore } from './family/gate';
import { createSettings, type SettingsStore } from './family/settings';
import { createSky, type SkyStore } from './family/sky';
import { createToday, type TodayStore } from './family/today';
import { createBackups, type Backups } from './save/backups';
import { NewerSaveError } from './save/format';
import { DOWNLOADS, ENTITLEMENT, EXPLORERS, SETTINGS, SKY } from './save/records';
import { createSave, type Save } from './save/save';

export type SaveState = 'ready' | 'unreadable' | 'newer-save';

export interface Stores
  extends SettingsStore, EntitlementStore, SkyStore, BooksStore, GateStore, TodayStore, ExplorersStore {
  save: Save;
  makeBackup: Backups['makeBackup'];
  restoreBackup: Backups['restoreBackup'];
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
  const explorers = createExplorers(family.record('explorers', EXPLORERS), (number) =>
    createExplorer(number, save, device, plan),
  );
  const { makeBackup, restoreBackup, resumeRestore, clearAbandonedRestore } = createBackups(
    settings,
    explorers,
    device,
  );

  return {
    ...createSettings(settings),
    ...createGate(settings, device),
    ...createToday(device),
    ...plan,
    ...sky,
    ...books,
    ...explorers.actions,
    save,
    makeBackup,
    restoreBackup,
    async openSave() {
      try {
        await family.load();
        await explorers.openLastPicked();
      } catch (error) {
        return error instanceof NewerSaveError ? 'newer-save' : 'unreadable';
      }
      void sky.refreshSky();
      await resumeRestore();
      return 'ready';
    },
    async catchUp() {
      await Promise.allSettled([
        save.flush(),
        plan.checkEntitlement(),
        books.reconcileDownloads(),
        explorers.actions.useExplorer.getState().catchUp(),
        explorers.eraseRemoved(),
        clearAbandonedRestore(),
      ]);
    },
  };
}
