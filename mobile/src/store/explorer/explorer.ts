import type { Device } from '../device';
import type { EntitlementStore } from '../family/entitlement';
import { BOOKMARKS, PREFERENCES, PROGRESS, SHIELD } from '../save/records';
import type { Save } from '../save/save';
import { createBookmarks, type BookmarksStore } from './bookmarks';
import { createJournal, type JournalStore } from './journal';
import { createPreferences, type PreferencesStore } from './preferences';
import { createProgress, type ProgressStore } from './progress';
import { createShield, type ShieldStore } from './shield';

/** One child's stores and actions. */
export interface Explorer extends ProgressStore, JournalStore, ShieldStore, BookmarksStore, PreferencesStore {
  load: () => Promise<void>;
  /** Finishes what a closed app left half done. */
  catchUp: () => Promise<void>;
}

export function createExplorer(save: Save, device: Device, plan: EntitlementStore): Explorer {
  const folder = save.folder('');
  const progressRecord = folder.record('progress', PROGRESS);
  const journal = createJournal(folder, progressRecord, plan.isPlusNow);
  const progress = createProgress(progressRecord, device, plan.isPlusNow, journal);
  const shield = createShield(folder.record('shield', SHIELD), device, plan, progress.giveSticker);
  return {
    ...progress,
    ...journal,
    ...shield,
    ...createBookmarks(folder.record('bookmarks', BOOKMARKS)),
    ...createPreferences(folder.record('preferences', { ...PREFERENCES, movedFrom: 'settings' })),
    load: folder.load,
    async catchUp() {
      await progress.recountJournal();
      await progressRecord.flush();
      await journal.filePendingEntries();
      await shield.giveOwedStickers();
    },
  };
}
