import type * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { backoffMs } from '@/services/backoff';
import { KEY_PREFIX, readRecord, writeRecord } from './savedText';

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
}

/** The names of the parts whose last write failed. */
export const useUnsavedParts = create<string[]>(() => []);

function reportWrite(name: string, worked: boolean): void {
  const unsaved = useUnsavedParts.getState();
  if (unsaved.includes(name) !== worked) return;
  useUnsavedParts.setState(worked ? unsaved.filter((other) => other !== name) : [...unsaved, name], true);
}

const rereaders = new Map<string, () => Promise<void>>();

/** Takes up what another tab wrote, so that this one does not later write its older state over it. */
export function rereadKey(key: string): void {
  rereaders
    .get(key)?.()
    .catch(() => {});
}

export function createSavedPart<T>(name: string, schema: v.GenericSchema<unknown, T>, initial: T): SavedPart<T> {
  const useValue = create<T>(() => initial);
  let loading: Promise<void> | undefined;
  let stored: { value: T } | undefined;
  let writes = Promise.resolve(true);
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const isStored = (): boolean => stored?.value === useValue.getState();

  async function read(): Promise<void> {
    const value = await readRecord(name, schema, initial);
    if (stored && !isStored()) return;
    stored = { value };
    useValue.setState(value, true);
  }

  async function write(): Promise<boolean> {
    if (!stored || (isStored() && failures === 0)) return true;
    clearTimeout(retry);
    const value = useValue.getState();
    try {
      await writeRecord(name, value);
      stored = { value };
      failures = 0;
    } catch {
      retry = setTimeout(flush, backoffMs(++failures, FIRST_RETRY_MS, LONGEST_RETRY_MS));
    }
    reportWrite(name, failures === 0);
    return failures === 0;
  }

  function flush(): Promise<boolean> {
    writes = writes.then(write);
    return writes;
  }

  rereaders.set(KEY_PREFIX + name, read);
  return {
    useValue,
    flush,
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
