import * as v from 'valibot';
import type { TextStorage } from '@/services/storageTypes';
import { dataOf, openText, type RecordKind } from './format';
import { salvage } from './salvage';

export const COPY = '#copy';
/** Where a text that failed is kept: if no copy was whole, and if one was. */
export const DAMAGED = '#damaged';
export const REPLACED = '#replaced';

export interface FailedText {
  text: string;
  suffix: typeof DAMAGED | typeof REPLACED;
}

export interface Reading<T> {
  value: T;
  /** What the record's own key held. */
  text: string | null;
  /** One copy is missing or damaged, or the app was closed between writing the two. */
  needsWriting: boolean;
  /** Texts to set aside before anything is written over them. */
  failed: FailedText[];
}

/** The newest whole copy, else what is valid in the damaged ones. Throws if storage fails, or the format is newer. */
export async function readCopies<T>(storage: TextStorage, key: string, kind: RecordKind<T>): Promise<Reading<T>> {
  const [text, copy] = await Promise.all([storage.read(key), storage.read(key + COPY)]);
  const texts = [...new Set([text, copy])].filter((stored) => stored !== null);
  const opened = texts.map((stored) => openText(kind, stored));
  const whole = opened.find(Boolean);
  if (kind.isCache) return { value: whole?.value ?? kind.initial, text, needsWriting: copy !== null, failed: [] };

  const suffix = whole ? REPLACED : DAMAGED;
  const failed = texts.filter((_, i) => !opened[i]).map((stored): FailedText => ({ text: stored, suffix }));
  if (whole) return { ...whole, text, needsWriting: copy !== text, failed };

  const left = texts.map((stored) => dataOf(kind, stored)).find((data) => data !== undefined);
  const salvaged = salvage(left, kind.initial, (value) => v.is(kind.schema, value));
  const value = v.parse(v.fallback(kind.schema, kind.initial), salvaged);
  return { value, text, needsWriting: texts.length > 0, failed };
}

/** Keeps a text that could not be opened, beside any that were kept before. */
export async function setAside(storage: TextStorage, key: string, { text, suffix }: FailedText): Promise<void> {
  for (let count = 1; ; count++) {
    const place = key + suffix + (count === 1 ? '' : `-${count}`);
    const kept = await storage.read(place);
    if (kept === null) return storage.update(place, () => text);
    if (kept === text) return;
  }
}
