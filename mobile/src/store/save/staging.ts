import type { TextStorage } from '@/services/storageTypes';
import { KEY_PREFIX } from './format';

const COUNT_KEY = `${KEY_PREFIX}restoring`;
const CHUNK_KEYS = `${COUNT_KEY}/`;
// Android cannot read back a value of over 2 MB.
const CHUNK_LENGTH = 500_000;

/** Stores a backup that is about to be restored. It counts only from the last write, so a kill leaves all or none. */
export async function stageBackup(storage: TextStorage, text: string): Promise<void> {
  await clearStagedBackup(storage);
  const count = Math.ceil(text.length / CHUNK_LENGTH);
  for (let i = 0; i < count; i++) {
    await storage.update(CHUNK_KEYS + i, () => text.slice(i * CHUNK_LENGTH, (i + 1) * CHUNK_LENGTH));
  }
  await storage.update(COUNT_KEY, () => String(count));
}

export async function readStagedBackup(storage: TextStorage): Promise<string | undefined> {
  const count = Number(await storage.read(COUNT_KEY));
  if (!count) return undefined;
  return (await Promise.all(Array.from({ length: count }, (_, i) => storage.read(CHUNK_KEYS + i)))).join('');
}

export async function clearStagedBackup(storage: TextStorage): Promise<void> {
  // Sorting puts the count first.
  const keys = (await storage.keys()).filter((key) => key.startsWith(COUNT_KEY)).sort();
  for (const key of keys) await storage.remove(key);
}
