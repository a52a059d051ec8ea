import * as v from 'valibot';
import type { TextStorage } from '@/services/storageTypes';
import { dataOf, openText, type RecordKind } from './format';
import { salvage } from './salvage';

export const KEY_PREFIX = 'space-visitors/';
export const COPY = '#copy';
export const DAMAGED = '#damaged';

export interface Reading<T> {
  value: T;
  /** What the record's own key held. */
  text: string | null;
  /** One copy is missing or damaged, or the app was closed between writing the two. */
  needsWriting: boolean;
  /** Texts to set aside before anything is written over them. */
  damaged: string[];
}

/** The newest whole copy, else what is valid in the damaged ones. Throws if storage fails, or the format is newer. */
export async function readCopies<T>(storage: TextStorage, key: string, kind: RecordKind<T>): Promise<Reading<T>> {
  const [text, copy] = await Promise.all([storage.read(key), storage.read(key + COPY)]);
  const texts = [...new Set([text, copy])].filter((stored) => stored !== null);
  const whole = texts.map((stored) => openText(kind, stored)).find(Boolean);
  if (whole) return { ...whole, text, needsWriting: copy !== (kind.isCache ? null : text), damaged: [] };
  if (kind.isCache) return { value: kind.initial, text, needsWriting: false, damaged: [] };

  const left = texts.map((stored) => dataOf(kind, stored)).find((data) => data !== undefined);
  const salvaged = salvage(left, kind.initial, (value) => v.is(kind.schema, value));
  const value = v.parse(v.fallback(kind.schema, kind.initial), salvaged);
  return { value, text, needsWriting: texts.length > 0, damaged: texts };
}

/** Keeps a text that could not be opened, beside any that were kept before. */
export async function setAside(storage: TextStorage, key: string, text: string): Promise<void> {
  for (let count = 1; ; count++) {
    const place = key + DAMAGED + (count === 1 ? '' : `-${count}`);
    const kept = await storage.read(place);
    if (kept === null) return storage.update(place, () => text);
    if (kept === text) return;
  }
}
