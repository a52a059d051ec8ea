import { create } from 'zustand';
import type { Device } from '../device';
import { DAMAGED } from './copies';
import { KEY_PREFIX, type RecordKind } from './format';
import { createRecord, type RecordHost, type SavedRecord, type Store } from './record';
import { writeMakingRoom } from './room';

/** The records of one owner: the family, or an explorer. */
export interface Folder {
  /** A record that `load` reads. */
  record: <T>(name: string, kind: RecordKind<T>) => SavedRecord<T>;
  /** A record that is read only when its own `load` is called. */
  lazyRecord: <T>(name: string, kind: RecordKind<T>) => SavedRecord<T>;
  /** Rejects if any record cannot be read; calling again retries those. */
  load: () => Promise<void>;
  /** The rest of the name of each stored record that starts with `start`, in order. */
  list: (start: string) => Promise<string[]>;
  /** Stops all writing for good. */
  close: () => Promise<void>;
  /** Closes the folder, then erases its records and the lazy ones whose names start with `start`, copies and all. */
  erase: (start: string) => Promise<void>;
}

export interface Save {
  folder: (path: string) => Folder;
  /** The names of the records whose last write failed. */
  useUnsavedRecords: Store<string[]>;
  /** A newer version of the app has written to this save. */
  useIsNewer: Store<boolean>;
  /** Writes at once whatever waits for a retry, and each record whose two copies were found to differ. */
  flush: () => Promise<void>;
  /** Takes up what another tab wrote under a storage key. */
  reread: (key: string) => Promise<void>;
  /** Whether any record was found with no whole copy, and its text set aside. */
  hasDamage: () => Promise<boolean>;
}

export function createSave({ storage, clock }: Device): Save {
  const records = new Map<string, Pick<SavedRecord<unknown>, 'flush' | 'reread'>>();
  const cacheKeys: string[] = [];
  const useUnsavedRecords = create<string[]>(() => []);
  const useIsNewer = create<boolean>(() => false);

  const host: RecordHost = {
    storage,
    clock,
    writeMakingRoom: (write) => writeMakingRoom(storage, cacheKeys, write),
    onNewerSave: () => useIsNewer.setState(true, true),
    onWrite(name, worked) {
      const unsaved = useUnsavedRecords.getState();
      if (unsaved.includes(name) !== worked) return;
      useUnsavedRecords.setState(worked ? unsaved.filter((other) => other !== name) : [...unsaved, name], true);
    },
  };

  function folder(path: string): Folder {
    const loaders: (() => Promise<void>)[] = [];
    const closers = new Map<string, () => Promise<void>>();
    let isClosed = false;

    async function close(): Promise<void> {
      isClosed = true;
      await Promise.all([...closers.values()].map((closeRecord) => closeRecord()));
    }

    const lazyRecord: Folder['record'] = (name, kind) => {
      if (isClosed) throw new Error(`The folder of ${name} is closed`);
      const record = createRecord(path + name, kind, host);
      closers.set(KEY_PREFIX + path + name, record.close);
      records.set(KEY_PREFIX + path + name, record);
      if (kind.isCache) cacheKeys.push(KEY_PREFIX + path + name);
      return record;
    };
    return {
      lazyRecord,
      close,
      async erase(start) {
        await close();
        for (const key of await storage.keys()) {
          if (closers.has(key.split('#')[0]!) || key.startsWith(KEY_PREFIX + path + start)) await storage.remove(key);
        }
      },
      record(name, kind) {
        const record = lazyRecord(name, kind);
        loaders.push(record.load);
        return record;
      },
      async load() {
        await Promise.all(loaders.map((load) => load()));
      },
      async list(start) {
        const prefix = KEY_PREFIX + path + start;
        const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
        return [...new Set(keys.map((key) => key.slice(prefix.length).split('#')[0]!))].sort();
      },
    };
  }

  return {
    folder,
    useUnsavedRecords,
    useIsNewer,
    async flush() {
      await Promise.all([...records.values()].map((record) => record.flush()));
    },
    reread: async (key) => records.get(key)?.reread(),
    hasDamage: async () => (await storage.keys()).some((key) => key.startsWith(KEY_PREFIX) && key.includes(DAMAGED)),
  };
}
