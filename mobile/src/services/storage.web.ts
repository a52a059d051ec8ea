import { createStore, del, get, keys, update } from 'idb-keyval';
import { tellOtherWindows } from './otherWindows';
import type { TextStorage } from './storageTypes';

// localStorage holds about 5 MB, and is read at once. What grows for years, or is a whole backup, is in IndexedDB.
const database = createStore('space-visitors-journal', 'records');
const isBulky = (key: string): boolean => /^space-visitors\/(.*\/)?(journal|restoring)\//.test(key);

async function updateBulky(key: string, change: (text: string | null) => string): Promise<void> {
  let written: string | undefined;
  await update<string>(key, (text) => (written = change(text ?? localStorage.getItem(key))), database);
  if (key in localStorage && (await get<string>(key, database)) === written) localStorage.removeItem(key);
  tellOtherWindows(key);
}

export const storage: TextStorage = {
  read: async (key) => (isBulky(key) ? await get<string>(key, database) : undefined) ?? localStorage.getItem(key),
  update: async (key, change) =>
    isBulky(key) ? updateBulky(key, change) : localStorage.setItem(key, change(localStorage.getItem(key))),
  async remove(key) {
    localStorage.removeItem(key);
    if (isBulky(key)) await del(key, database);
  },
  keys: async () => [...new Set([...Object.keys(localStorage), ...(await keys<string>(database))])],
};

/** Moves the Journal's months from localStorage, where the first release kept them. */
export async function tidyStorage(): Promise<void> {
  for (const key of Object.keys(localStorage).filter(isBulky)) await updateBulky(key, (text) => text ?? '');
}

/** Only for behind the gate, since Firefox puts the question to whoever is there. A page on plain http cannot ask. */
export async function askToKeepStorage(): Promise<boolean> {
  return isSecureContext && navigator.storage.persist();
}
