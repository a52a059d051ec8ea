import * as v from 'valibot';

type Schema = v.GenericSchema;
type Table = Record<string, unknown>;

function isTable(value: unknown): value is Table {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * The best value that some copies of a stored record give between them, newest copy first. Whatever is damaged in one
 * copy comes from the next, field by field and entry by entry, and at last from `fallback`.
 */
export function recover(schema: Schema, copies: unknown[], fallback: unknown): unknown {
  const [newest, ...older] = copies;
  const parsed = v.safeParse(schema, newest);
  // valibot takes an array for an object, which would read a damaged table as an empty one.
  const isMisread = Array.isArray(newest) && (schema.type === 'object' || schema.type === 'record');
  if (parsed.success && !isMisread) return parsed.output;
  if (copies.length === 0) return fallback;

  const mended = v.safeParse(schema, mend(schema, copies, fallback));
  return mended.success ? mended.output : recover(schema, older, fallback);
}

function mend(schema: Schema, copies: unknown[], fallback: unknown): unknown {
  const tables = copies.filter(isTable);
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
  if ('item' in schema && Array.isArray(copies[0])) {
    const lists = copies.filter(Array.isArray);
    const items = copies[0].map((_, i) =>
      recover(
        schema.item as Schema,
        lists.map((list) => list[i]),
        undefined,
      ),
    );
    return items.filter((item) => item !== undefined);
  }
  return undefined;
}
