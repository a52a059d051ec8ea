import type { ExplorerNumber } from '@space-visitors/domain';
import type { Device } from '../device';
import type { EntitlementStore } from '../family/entitlement';
import type { ExplorerBackup } from '../save/backupFile';
import { BOOKMARKS, PREFERENCES, PROGRESS, SHIELD } from '../save/records';
import type { Save } from '../save/save';
import { backUpExplorer, restoreExplorer } from './backup';
import { createBookmarks, type BookmarksStore } from './bookmarks';
import { createJournal, MONTHS, type JournalStore } from './journal';
import { createPreferences, type PreferencesStore } from './preferences';
import { createProgress, type ProgressStore } from './progress';
import { createShield, type ShieldStore } from './shield';

const FIRST_SCREEN_MS = 1000;

/** One child's stores and actions. */
export interface Explorer extends ProgressStore, JournalStore, ShieldStore, BookmarksStore, PreferencesStore {
  number: ExplorerNumber;
  load: () => Promise<void>;
  /** Finishes what a closed app left half done. */
  catchUp: () => Promise<void>;
  backUp: () => Promise<ExplorerBackup>;
  /** Only adds, and is safe to repeat. Gives false if any of it is not stored yet. */
  restore: (backup: ExplorerBackup) => Promise<boolean>;
  close: () => Promise<void>;
  erase: () => Promise<void>;
}

export function createExplorer(number: ExplorerNumber, save: Save, device: Device, plan: EntitlementStore): Explorer {
  // The first explorer's records stay where format 1 had them: a second copy of a long save might not fit.
  const isFirst = number === 1;
  const folder = save.folder(isFirst ? '' : `explorer-${number}/`);
  const records = {
    progress: folder.record('progress', PROGRESS),
    shield: folder.record('shield', SHIELD),
    bookmarks: folder.record('bookmarks', BOOKMARKS),
    preferences: folder.record('preferences', { ...PREFERENCES, movedFrom: isFirst ? 'settings' : undefined }),
  };
  const journal = createJournal(folder, records.progress, plan.isPlusNow);
  const progress = createProgress(records.progress, device, plan.isPlusNow, journal);
  const shield = createShield(records.shield, device, plan, progress.giveSticker);

  async function catchUp(): Promise<void> {
    await progress.recountJournal();
    await records.progress.flush();
    await journal.filePendingEntries();
    await shield.giveOwedStickers();
    // A catch looks in the Journal for records and old friends.
    device.clock.after(FIRST_SCREEN_MS, () => void journal.readAhead().catch(() => {}));
  }

  return {
    ...progress,
    ...journal,
    ...shield,
    ...createBookmarks(records.bookmarks),
    ...createPreferences(records.preferences),
    number,
    load: folder.load,
    catchUp,
    backUp: () => backUpExplorer(number, records, journal),
    restore: (backup) => restoreExplorer(backup, records, journal, progress.giveSticker).finally(catchUp),
    close: folder.close,
    erase: () => folder.erase(MONTHS),
  };
}
