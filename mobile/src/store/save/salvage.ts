type Table = Record<string, unknown>;

const isTable = (value: unknown): value is Table =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** `empty` with each entry of `damaged` that is valid in it, so that one bad value does not cost a child the rest. */
export function salvage(damaged: unknown, empty: unknown, isValid: (value: unknown) => boolean): unknown {
  if (Array.isArray(damaged) && Array.isArray(empty)) return damaged.filter((item) => isValid([item]));
  if (!isTable(damaged) || !isTable(empty)) return empty;
  const entries = Object.entries(damaged).flatMap(([key, value]): [string, unknown][] => {
    const fits = (candidate: unknown): boolean => isValid({ ...empty, [key]: candidate });
    if (fits(value)) return [[key, value]];
    return Object.hasOwn(empty, key) ? [[key, salvage(value, empty[key], fits)]] : [];
  });
  return { ...empty, ...Object.fromEntries(entries) };
}
