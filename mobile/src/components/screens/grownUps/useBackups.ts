import { useState } from 'react';
import { handOverFile, pickFile } from '@/services/backupFiles';
import { stores, useToday } from '@/store';
import { switchReminder } from '@/store/reminders';
import { MAX_BACKUP_BYTES, openBackup, type Backup, type BackupFault } from '@/store/save/backupFile';

export type BackupNote = BackupFault | 'handedOver' | 'notSaved' | 'restored' | 'noRoom';

export interface BackupControls {
  isBusy: boolean;
  /** What came of the last tap. */
  note: BackupNote | undefined;
  /** A checked file that waits for the grown-up's word. */
  chosen: Backup | undefined;
  save: () => void;
  choose: () => void;
  restore: (backup: Backup) => void;
  cancel: () => void;
}

type Outcome = Backup | BackupNote | undefined;

async function saveBackup(): Promise<Outcome> {
  const text = await stores.makeBackup();
  await stores.openOutside(() => handOverFile(`space-visitors-${useToday.getState()}.json`, text));
  return 'handedOver';
}

async function chooseBackup(): Promise<Outcome> {
  const file = await stores.openOutside(() => pickFile(MAX_BACKUP_BYTES));
  if (file === 'cancelled') return undefined;
  return file === 'tooBig' ? file : openBackup(file.text);
}

async function restoreBackup(backup: Backup): Promise<Outcome> {
  if (!(await stores.restoreBackup(backup))) return 'noRoom';
  // This device has yet to allow it.
  void switchReminder(backup.settings.reminderOn);
  return 'restored';
}

export function useBackups(): BackupControls {
  const [outcome, setOutcome] = useState<Outcome>();
  const [isBusy, setIsBusy] = useState(false);

  async function run(work: Promise<Outcome>, failure: BackupNote, blocks = true): Promise<void> {
    setOutcome(undefined);
    setIsBusy(blocks);
    setOutcome(await work.catch(() => failure));
    setIsBusy(false);
  }

  return {
    isBusy,
    note: typeof outcome === 'string' ? outcome : undefined,
    chosen: typeof outcome === 'object' ? outcome : undefined,
    save: () => void run(saveBackup(), 'notSaved'),
    // Some browsers never say that their picker was closed.
    choose: () => void run(chooseBackup(), 'unreadable', false),
    restore: (backup) => void run(restoreBackup(backup), 'noRoom'),
    cancel: () => setOutcome(undefined),
  };
}
