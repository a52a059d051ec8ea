import type { Row } from './pageRows';

/** Until a row of its type has been measured. */
const GUESSED_HEIGHT = 120;

type Named = Pick<Row, 'key' | 'type'>;

export interface RowHeights {
  /** A row that was never drawn is taken to be as high as the first of its type. */
  of: (rows: readonly Named[]) => readonly number[];
  /** Gives whether the row is the first of its type. */
  note: (row: Named, height: number) => boolean;
}

/** A scroll asks for thousands of heights, so they are looked up again only once one has changed. */
export function rowHeights(): RowHeights {
  const byKey = new Map<string, number>();
  const byType = new Map<string, number>();
  const heightOf = ({ key, type }: Named): number => byKey.get(key) ?? byType.get(type) ?? GUESSED_HEIGHT;
  let known: { rows: readonly Named[]; heights: number[] } | undefined;
  return {
    of(rows) {
      if (known?.rows !== rows) known = { rows, heights: rows.map(heightOf) };
      return known.heights;
    },
    note(row, height) {
      const isFirst = !byType.has(row.type);
      if (isFirst || height !== heightOf(row)) known = undefined;
      if (isFirst) byType.set(row.type, height);
      byKey.set(row.key, height);
      return isFirst;
    },
  };
}
