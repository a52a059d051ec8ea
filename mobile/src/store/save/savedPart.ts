import type * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { backoffMs } from '@/services/backoff';
import { KEY_PREFIX, NewerSaveError, readRecord, writeRecord } from './savedText';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** One stored record, as a store. */
export interface SavedPart<T> {
  useValue: UseBoundStore<StoreApi<T>>;
  load: () => Promise<void>;
  /**
   * Changes the value at once, then writes it. Gives false if that failed; the write is then retried until it works.
   * Throws if the record has not been read, because nothing may be written over an unread one.
   */
  update: (change: (value: T) => T) => Promise<boolean>;
  /** True once everything changed so far is stored. */
  flush: () => Promise<boolean>;
  /** False while the value is ahead of what is stored. */
  isStored: () => boolean;
}

/** The names of the parts whose last write failed. */
export const useUnsavedParts = create<string[]>(() => []);

function reportWrite(name: string, worked: boolean): void {
  const unsaved = useUnsavedParts.getState();
  if (unsaved.includes(name) !== worked) return;
  useUnsavedParts.setState(worked ? unsaved.filter((other) => other !== name) : [...unsaved, name], true);
}

const partsByKey = new Map<string, { reread: () => Promise<void>; flush: () => Promise<boolean> }>();

/**
 * Takes up what another tab wrote, so that this one does not later write its older state over it.
 * Gives false if that tab is a newer version of the app. The record is then never written from here again.
 */
export async function rereadKey(key: string): Promise<boolean> {
  try {
    await partsByKey.get(key)?.reread();
    return true;
  } catch (error) {
    return !(error instanceof NewerSaveError);
  }
}

/** Writes at once whatever waits for a retry, and each record whose two copies were found to differ. */
export async function flushSave(): Promise<void> {
  await Promise.all([...partsByKey.values()].map((part) => part.flush()));
}

export function createSavedPart<T>(name: string, schema: v.GenericSchema<unknown, T>, initial: T): SavedPart<T> {
  const useValue = create<T>(() => initial);
  let loading: Promise<void> | undefined;
  let stored: { value: T } | undefined;
  let needsMending = false;
  let writes = Promise.resolve(true);
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const isStored = (): boolean => stored?.value === useValue.getState();

  async function read(): Promise<void> {
    const { value, copiesAgree } = await readRecord(name, schema, initial);
    if (stored && !isStored()) return;
    if (!stored) needsMending = !copiesAgree;
    stored = { value };
    useValue.setState(value, true);
  }

  async function reread(): Promise<void> {
    try {
      await read();
    } catch (error) {
      if (error instanceof NewerSaveError) stored = undefined;
      throw error;
    }
  }

  async function write(): Promise<boolean> {
    if (!stored || (isStored() && !needsMending)) return true;
    clearTimeout(retry);
    const value = useValue.getState();
    try {
      await writeRecord(name, value);
      stored = { value };
      failures = 0;
    } catch {
      retry = setTimeout(flush, backoffMs(++failures, FIRST_RETRY_MS, LONGEST_RETRY_MS));
    }
    needsMending = failures > 0;
    reportWrite(name, failures === 0);
    return failures === 0;
  }

  function flush(): Promise<boolean> {
    writes = writes.then(write);
    return writes;
  }

  partsByKey.set(KEY_PREFIX + name, { reread, flush });
  return {
    useValue,
    flush,
    isStored,
    load() {
      loading ??= read().catch((error: unknown) => {
        loading = undefined;
        throw error;
      });
      return loading;
    },
    update(change) {
      if (!stored) throw new Error(`The saved ${name} has not been read`);
      useValue.setState(change(useValue.getState()), true);
      return flush();
    },
  };
}
