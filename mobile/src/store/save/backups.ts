import type { Settings } from '@space-visitors/domain';
import { createQueue } from '@/services/queue';
import type { Device } from '../device';
import type { Explorers } from '../family/explorers';
import { backupText, openBackup, type Backup } from './backupFile';
import type { SavedRecord } from './record';
import { clearStagedBackup, readStagedBackup, stageBackup } from './staging';

export interface Backups {
  /** The text of a backup of every explorer. Rejects if any record cannot be read: it is never a partial one. */
  makeBackup: () => Promise<string>;
  /** Adds a backup to what is here. Gives false, having changed nothing, if storage cannot take it. */
  restoreBackup: (backup: Backup) => Promise<boolean>;
  /** At launch: completes a restore that was cut short. Never rejects; it is tried again at the next launch. */
  resumeRestore: () => Promise<void>;
  /** Frees the room taken by a restore that was cut short before it began to count. */
  clearAbandonedRestore: () => Promise<void>;
}

export function createBackups(
  settings: SavedRecord<Settings>,
  explorers: Explorers,
  { storage, clock }: Device,
): Backups {
  const inTurn = createQueue();

  /** Safe to repeat. The staged copy stays until all of it is stored. */
  async function apply(backup: Backup): Promise<void> {
    const stored = [await explorers.enlist(backup.explorers.map(({ number }) => number))];
    for (const saved of backup.explorers) stored.push(await (await explorers.open(saved.number)).restore(saved));
    stored.push(await settings.update((before) => ({ ...before, ...backup.settings })));
    if (stored.every(Boolean)) await clearStagedBackup(storage);
  }

  async function stage(backup: Backup): Promise<void> {
    await explorers.eraseRemoved();
    for (const { number } of backup.explorers) await (await explorers.open(number)).loadJournal();
    await stageBackup(storage, backupText(backup));
  }

  async function resume(): Promise<void> {
    const text = await readStagedBackup(storage);
    if (text === undefined) return;
    const backup = openBackup(text);
    if (typeof backup === 'string') return clearStagedBackup(storage);
    await explorers.eraseRemoved();
    await apply(backup);
  }

  async function clearAbandoned(): Promise<void> {
    if ((await readStagedBackup(storage)) === undefined) await clearStagedBackup(storage);
  }

  return {
    async makeBackup() {
      const { numbers } = explorers.actions.useExplorerList.getState();
      const saved = await Promise.all(numbers.map(async (number) => (await explorers.open(number)).backUp()));
      return backupText({ savedAt: clock.now().at, settings: settings.get(), explorers: saved });
    },
    restoreBackup: (backup) =>
      inTurn(async () => {
        try {
          await stage(backup);
        } catch {
          await clearAbandoned().catch(() => {});
          return false;
        }
        await apply(backup).catch(() => {});
        return true;
      }),
    resumeRestore: () => inTurn(resume).catch(() => {}),
    clearAbandonedRestore: () => inTurn(clearAbandoned),
  };
}
