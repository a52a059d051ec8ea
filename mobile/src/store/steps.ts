import type { Progress, Stamp } from '@space-visitors/domain';
import { now } from '@/services/clock';
import { newId } from '@/services/ids';
import { fileJournalEntries } from './journal';
import { progressPart } from './progress';

/** Applies one rule to the progress, as one write. Its Journal entries are filed afterwards. */
export async function takeStep(rule: (progress: Progress, stamp: Stamp) => Progress): Promise<void> {
  await progressPart.update((progress) => rule(progress, { ...now(), entryId: newId() }));
  // Filing first would let a Journal entry outlive the step that earned it, be that this step or one taken since.
  if (progressPart.isStored()) void fileJournalEntries();
}
