import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { backoffMs } from '@/services/backoff';
import { createQueue } from '@/services/queue';
import type { Device } from '../device';
import { COPY, readCopies, REPLACED, setAside, type FailedText } from './copies';
import { KEY_PREFIX, NewerSaveError, openText, textOf, type RecordKind } from './format';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export type Store<T> = UseBoundStore<StoreApi<T>>;

/** One stored record, as a store. */
export interface SavedRecord<T> {
  useValue: Store<T>;
  get: () => T;
  load: () => Promise<void>;
  /**
   * Changes the value at once, then writes it. Gives false if that failed; the write is then retried until it works.
   * `change` must be pure: it runs again if another tab wrote first. Throws if the record has not been read.
   */
  update: (change: (value: T) => T) => Promise<boolean>;
  /** True once everything changed so far is stored. */
  flush: () => Promise<boolean>;
  /** False while the value is ahead of what is stored. */
  isStored: () => boolean;
  /** Takes up what another tab wrote. */
  reread: () => Promise<void>;
  /** Stops all writing, for a record that is about to be erased. */
  close: () => Promise<void>;
}

export interface RecordHost extends Pick<Device, 'storage' | 'clock'> {
  writeMakingRoom: (write: () => Promise<void>) => Promise<void>;
  onWrite: (name: string, worked: boolean) => void;
  onNewerSave: () => void;
}

export function createRecord<T>(name: string, kind: RecordKind<T>, host: RecordHost): SavedRecord<T> {
  const { storage, clock } = host;
  const key = KEY_PREFIX + name;
  const useValue = create<T>(() => kind.initial);
  const get = useValue.getState;
  const inTurn = createQueue();
  let state: 'unread' | 'open' | 'closed' = 'unread';
  let loading: Promise<void> | undefined;
  let knownText: string | null = null;
  let unwritten: ((value: T) => T)[] = [];
  let needsWriting = false;
  let failed: FailedText[] = [];
  let failures = 0;
  let cancelRetry: (() => void) | undefined;

  async function read(): Promise<void> {
    const reading = await readCopies(storage, key, kind);
    let { value } = reading;
    ({ text: knownText, needsWriting, failed } = reading);
    if (kind.movedFrom && knownText === null && !needsWriting) {
      ({ value } = await readCopies(storage, KEY_PREFIX + kind.movedFrom, kind));
      needsWriting = textOf(value) !== textOf(kind.initial);
    }
    if (state === 'unread') state = 'open';
    useValue.setState(value, true);
  }

  /** Puts this tab's changes on top of another's. The merge is for two that wrote at the same instant. */
  function takeUp(text: string | null): void {
    if (text === knownText) return;
    const theirs = openText(kind, text);
    knownText = text;
    if (text !== null && !theirs && !kind.isCache) failed.push({ text, suffix: REPLACED });
    if (!theirs) return;
    const replayed = unwritten.reduce((value, change) => change(value), theirs.value);
    const value = kind.merge?.(replayed, get()) ?? replayed;
    needsWriting ||= textOf(value) !== textOf(theirs.value);
    useValue.setState(value, true);
  }

  function closeIfNewer(error: unknown): void {
    if (!(error instanceof NewerSaveError)) return;
    state = 'closed';
    host.onNewerSave();
  }

  async function writeRecord(): Promise<void> {
    for (const text of failed) await setAside(storage, key, text);
    failed = [];
    let written = { text: '', changes: 0 };
    await storage.update(key, (stored) => {
      takeUp(stored);
      written = { text: textOf(get()), changes: unwritten.length };
      return failed.length > 0 ? stored! : written.text;
    });
    if (failed.length > 0) return writeRecord();
    knownText = written.text;
    unwritten = unwritten.slice(written.changes);
    needsWriting = false;
    await writeCopy(written.text).catch(() => {});
  }

  /** The copy follows, so one of the two is always whole. With no room for it, the old one gives up its room too. */
  function writeCopy(text: string): Promise<void> {
    const remove = (): Promise<void> => storage.remove(key + COPY);
    return kind.isCache ? remove() : storage.update(key + COPY, () => text).catch(remove);
  }

  async function write(): Promise<boolean> {
    if (state !== 'open' || (unwritten.length === 0 && !needsWriting)) return state !== 'closed';
    cancelRetry?.();
    const isNewWork = unwritten.length > 0 && !kind.isCache;
    const attempt = (): Promise<void> =>
      writeRecord().catch((error: unknown) => {
        closeIfNewer(error);
        if (state === 'open') throw error;
      });
    try {
      await (isNewWork ? host.writeMakingRoom(attempt) : attempt());
      failures = 0;
    } catch {
      cancelRetry = clock.after(backoffMs(++failures, FIRST_RETRY_MS, LONGEST_RETRY_MS), flush);
    }
    host.onWrite(name, failures === 0 || !isNewWork);
    return failures === 0 && state === 'open';
  }

  const flush = (): Promise<boolean> => inTurn(write);

  return {
    useValue,
    get,
    flush,
    isStored: () => unwritten.length === 0,
    load() {
      loading ??= read().catch((error: unknown) => {
        loading = undefined;
        throw error;
      });
      return loading;
    },
    update(change) {
      if (state === 'unread') throw new Error(`The saved ${name} has not been read`);
      const value = change(get());
      if (value !== get()) {
        unwritten.push(change);
        useValue.setState(value, true);
      }
      return flush();
    },
    async reread() {
      await inTurn(async () => state === 'open' && takeUp(await storage.read(key))).catch(closeIfNewer);
      await flush();
    },
    async close() {
      state = 'closed';
      cancelRetry?.();
      await flush();
      host.onWrite(name, true);
    },
  };
}
