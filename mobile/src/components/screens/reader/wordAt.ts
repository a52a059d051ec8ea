import type { SetText, Word } from '@space-visitors/domain';

/** Where a line was drawn, in ems. Its true width is a little under the one that it was set with. */
export interface DrawnLine {
  left: number;
  width: number;
}

function nearest<T>(items: readonly T[], distanceTo: (item: T) => number): T | undefined {
  return [...items].sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}

/** The word nearest to a point, in ems, so that a tap beside a small word still finds it. */
export function wordAt(
  { lines, lineHeight }: SetText,
  drawn: ReadonlyMap<number, DrawnLine>,
  x: number,
  y: number,
): Word | undefined {
  const line = nearest(lines, ({ top }) => Math.abs(top + lineHeight / 2 - y));
  if (!line) return undefined;
  const { left, width } = drawn.get(lines.indexOf(line)) ?? { left: 0, width: line.width };
  // Further off than this is bare paper, where a child holds the book.
  if (x < left - 1 || x > left + width + 1) return undefined;
  const along = ((x - left) * line.width) / width;
  return nearest(line.words, (word) => Math.max(word.left - along, along - word.left - word.width));
}

/** The word that a voice is reading when it reports `charIndex`. */
export function wordSpokenAt({ lines }: SetText, charIndex: number): Word | undefined {
  return lines.flatMap((line) => line.words).find((word) => word.end > charIndex);
}
