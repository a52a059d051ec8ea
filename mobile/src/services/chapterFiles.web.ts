import { createStore, entries, get, set } from 'idb-keyval';

const files = createStore('space-visitors', 'chapters');

export async function readChapterFile(name: string): Promise<string | undefined> {
  const bytes = await get<Uint8Array>(name, files);
  return bytes && new TextDecoder().decode(bytes);
}

/** Gives the size in bytes. IndexedDB writes all of a value or none, so there are no partial files. */
export async function writeChapterFile(name: string, text: string): Promise<number> {
  const bytes = new TextEncoder().encode(text);
  await set(name, bytes, files);
  return bytes.length;
}

export async function listChapterFiles(): Promise<Record<string, number>> {
  const stored = await entries<string, Uint8Array>(files);
  return Object.fromEntries(stored.map(([name, bytes]) => [name, bytes.length]));
}
