import type { TextStorage } from '@/services/storageTypes';
import { COPY } from './copies';

/** More than a day of play adds. */
const ROOM_WANTED = 50_000;

/** Only a copy that matches its record is spare: any other may be the last whole one. */
async function dropSpareCopies(storage: TextStorage): Promise<void> {
  const copies = (await storage.keys()).filter((key) => key.endsWith(COPY));
  let freed = 0;
  for (const key of copies) {
    const text = await storage.read(key);
    if (text === null || text !== (await storage.read(key.slice(0, -COPY.length)))) continue;
    await storage.remove(key);
    freed += text.length;
    if (freed >= ROOM_WANTED) return;
  }
}

/** Makes a write that outranks spare copies and caches. If storage refuses it, they go, in that order. */
export async function writeMakingRoom(
  storage: TextStorage,
  cacheKeys: readonly string[],
  write: () => Promise<void>,
): Promise<void> {
  try {
    return await write();
  } catch {
    await dropSpareCopies(storage).catch(() => {});
  }
  try {
    return await write();
  } catch {
    for (const key of cacheKeys) await Promise.all([storage.remove(key), storage.remove(key + COPY)]);
  }
  return write();
}
