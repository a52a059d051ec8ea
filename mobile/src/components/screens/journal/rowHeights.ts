import type { Row } from './pageRows';

/** Until a row of its type has been measured. */
const GUESSED_HEIGHT = 120;

type Named = Pick<Row, 'key' | 'type'>;

export interface RowHeights {
  /** Each row's top, then the last one's foot. A row that was never drawn is taken to be as high as the first of its type. */
  edgesOf: (rows: readonly Named[]) => readonly number[];
  /** Gives whether the row is the first of its type. */
  note: (row: Named, height: number) => boolean;
}

/** There are thousands of rows, so their heights are added up again only once one has changed. */
export function rowHeights(): RowHeights {
  const byKey = new Map<string, number>();
  const byType = new Map<string, number>();
  const heightOf = ({ key, type }: Named): number => byKey.get(key) ?? byType.get(type) ?? GUESSED_HEIGHT;
  let known: { rows: readonly Named[]; edges: number[] } | undefined;
  return {
    edgesOf(rows) {
      let foot = 0;
      if (known?.rows !== rows) known = { rows, edges: [0, ...rows.map((row) => (foot += heightOf(row)))] };
      return known.edges;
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
