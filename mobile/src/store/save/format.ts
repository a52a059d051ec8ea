import * as v from 'valibot';

/** Raising this needs a fixture of the released format, and a test that opens it. */
export const SAVE_FORMAT = 2;

export const KEY_PREFIX = 'space-visitors/';

/** What one stored record holds. */
export interface RecordKind<T> {
  schema: v.GenericSchema<unknown, T>;
  initial: T;
  /** By the format that each leads to. The data has not been checked yet: one that throws means damage. */
  migrations?: Record<number, (data: never) => unknown>;
  /** The record that held these fields in an earlier format. It is read for as long as this one is absent. */
  movedFrom?: string;
  /** Adds to another tab's `value` whatever this tab had that must never be lost. */
  merge?: (value: T, ours: T) => T;
  /** It can be fetched again, so it has no second copy, and gives way when room runs out. */
  isCache?: boolean;
}

export class NewerSaveError extends Error {}

export const FormatSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: FormatSchema, data: v.optional(v.unknown()) }),
);

export function textOf(data: unknown): string {
  return JSON.stringify({ format: SAVE_FORMAT, data });
}

/** Brings data up to today's format, unchecked. Gives undefined if a migration cannot make sense of it. */
export function migrate<T>({ migrations }: RecordKind<T>, format: number, data: unknown): unknown {
  if (format > SAVE_FORMAT) throw new NewerSaveError(`The save has format ${format}`);
  try {
    let migrated = data;
    for (let next = format + 1; next <= SAVE_FORMAT; next++)
      migrated = migrations?.[next]?.(migrated as never) ?? migrated;
    return migrated;
  } catch {
    return undefined;
  }
}

/** A stored text's data in today's format, unchecked. Throws if a newer version of the app wrote it. */
export function dataOf<T>(kind: RecordKind<T>, text: string | null): unknown {
  const envelope = v.safeParse(EnvelopeSchema, text);
  return envelope.success ? migrate(kind, envelope.output.format, envelope.output.data) : undefined;
}

/** Undefined unless the text is whole. */
export function openText<T>(kind: RecordKind<T>, text: string | null): { value: T } | undefined {
  const data = dataOf(kind, text);
  const parsed = v.safeParse(kind.schema, data);
  return data !== undefined && parsed.success ? { value: parsed.output } : undefined;
}
