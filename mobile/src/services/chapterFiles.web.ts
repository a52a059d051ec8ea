import { createStore, get, keys, set } from 'idb-keyval';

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

/** IndexedDB cannot give a value's size without reading all of it. */
export async function chapterFileSize(name: string): Promise<number> {
  return (await get<Uint8Array>(name, files))?.length ?? 0;
}

export function listChapterFiles(): Promise<string[]> {
  return keys<string>(files);
}
