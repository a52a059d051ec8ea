import * as v from 'valibot';

type Schema = v.GenericSchema;
type Table = Record<string, unknown>;

function isTable(value: unknown): value is Table {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Parsing hides two kinds of damage: it reads a list as an empty table, and gives a lost field its default. */
function hidesDamage(stored: unknown, parsed: unknown): boolean {
  if (stored === undefined) return parsed !== undefined;
  if (Array.isArray(stored) && isTable(parsed)) return true;
  if (typeof parsed !== 'object' || parsed === null) return false;
  return Object.entries(parsed).some(([key, value]) => hidesDamage((stored as Table | null)?.[key], value));
}

/**
 * The best value that some copies of a stored record give between them, newest copy first. Whatever is damaged in one
 * copy comes from the next, field by field and entry by entry, and at last from the schema's default or `fallback`.
 */
export function recover(schema: Schema, copies: unknown[], fallback: unknown): unknown {
  const [newest, ...older] = copies;
  const parsed = v.safeParse(schema, newest);
  if (copies.length === 0) return parsed.success ? parsed.output : fallback;
  if (parsed.success && (older.length === 0 || !hidesDamage(newest, parsed.output))) return parsed.output;

  const pieces = mend(schema, copies, fallback);
  const mended = v.safeParse(schema, pieces);
  return pieces !== undefined && mended.success ? mended.output : recover(schema, older, fallback);
}

/** Puts a table or a list together from the good pieces of its copies. Any other value has no pieces. */
function mend(schema: Schema, copies: unknown[], fallback: unknown): unknown {
  if ('wrapped' in schema) return mend(schema.wrapped as Schema, copies, fallback);
  const tables = copies.filter(isTable);
  const lists = copies.filter(Array.isArray);
  const field = (fieldSchema: Schema, key: string): [string, unknown] => {
    const values = tables.filter((table) => key in table).map((table) => table[key]);
    return [key, recover(fieldSchema, values, isTable(fallback) ? fallback[key] : undefined)];
  };

  if ('entries' in schema && tables.length > 0) {
    const fields = Object.entries(schema.entries as Record<string, Schema>);
    return Object.fromEntries(fields.map(([key, fieldSchema]) => field(fieldSchema, key)));
  }
  if ('key' in schema && 'value' in schema && tables.length > 0) {
    const keys = [...new Set(tables.flatMap(Object.keys))].filter((key) => v.is(schema.key as Schema, key));
    return Object.fromEntries(
      keys.map((key) => field(schema.value as Schema, key)).filter(([, value]) => value !== undefined),
    );
  }
  if ('item' in schema && lists.length > 0) {
    const item = (i: number): unknown[] => lists.filter((list) => i < list.length).map((list): unknown => list[i]);
    const length = Math.max(...lists.map((list) => list.length));
    return Array.from({ length }, (_, i) => recover(schema.item as Schema, item(i), undefined)).filter(
      (value) => value !== undefined,
    );
  }
  return undefined;
}
