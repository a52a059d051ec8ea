import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { recover } from './recover';

/** Raising this needs a migration from each earlier format, and a test that opens that format's fixture. */
const SAVE_FORMAT = 1;

export const KEY_PREFIX = 'space-visitors/';
const COPY = '#copy';
const DAMAGED = '#damaged';

export class NewerSaveError extends Error {}

function open(text: string | null): { data: unknown } | undefined {
  const envelope = v.safeParse(
    v.pipe(v.string(), v.parseJson(), v.looseObject({ data: v.optional(v.unknown()) })),
    text,
  );
  if (!envelope.success) return undefined;
  const { format, data } = envelope.output;
  if (typeof format === 'number' && format > SAVE_FORMAT) throw new NewerSaveError(`The save has format ${format}`);
  return { data };
}

export interface StoredRecord<T> {
  value: T;
  /** False if one copy is damaged, or the app was closed between writing the two. */
  copiesAgree: boolean;
}

/** Throws if storage cannot be read, or if a newer version of the app wrote the record. */
export async function readRecord<T>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
  initial: T,
): Promise<StoredRecord<T>> {
  const key = KEY_PREFIX + name;
  const texts = await Promise.all([AsyncStorage.getItem(key), AsyncStorage.getItem(key + COPY)]);
  const [newest, copy] = texts;
  const copies = [...new Set(texts)].flatMap((text) => open(text) ?? []).map(({ data }) => data);
  // With no copy to fall back on, what is left is set aside before anything can be written over it.
  if (copies.length === 0 && newest) await AsyncStorage.setItem(key + DAMAGED, newest);
  return { value: recover(schema, copies, initial) as T, copiesAgree: newest === copy };
}

/** The first write is the step itself. The copy follows, so one of the two is always whole. */
export async function writeRecord(name: string, data: unknown): Promise<void> {
  const text = JSON.stringify({ format: SAVE_FORMAT, data });
  await AsyncStorage.setItem(KEY_PREFIX + name, text);
  await AsyncStorage.setItem(KEY_PREFIX + name + COPY, text);
}

/** The names of the stored records that start with `start`, whichever of their two copies is there. */
export async function listRecords(start: string): Promise<string[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX + start));
  return [...new Set(keys.map((key) => key.slice(KEY_PREFIX.length).split('#')[0]!))].sort();
}
