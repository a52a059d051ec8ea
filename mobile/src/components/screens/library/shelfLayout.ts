export const SHELF = { gap: 10, plank: 12, margins: 30 };
/** Holds five slots and a name at the usual text size. */
const LEAST_WIDTH = 88;
const MOST_WIDTH = 280;

export interface Shelves {
  columns: number;
  bookWidth: number;
}

/** Under a book's square cover: its name and its slots. */
export function captionSizes(bookWidth: number): { name: number; slot: number } {
  return {
    name: Math.round(Math.min(28, 10 + bookWidth / 13)),
    slot: Math.floor(Math.min(34, (bookWidth - 12) / 5.8)),
  };
}

/** The largest books that all fit without scrolling, or else as many to a shelf as are wide enough. */
export function shelfLayout(count: number, room: { width: number; height: number }, textScale: number): Shelves {
  const least = LEAST_WIDTH * Math.max(1, textScale * 0.8);
  const fits = (bookWidth: number, columns: number): boolean => {
    const { name, slot } = captionSizes(bookWidth);
    const shelfHeight = bookWidth + name * 1.35 * textScale + slot + 14 + SHELF.plank + SHELF.gap;
    return Math.ceil(count / columns) * shelfHeight - SHELF.gap <= room.height - SHELF.margins;
  };
  const widest = (columns: number): number =>
    Math.min(MOST_WIDTH, Math.floor((room.width - SHELF.margins + SHELF.gap) / columns - SHELF.gap));
  // Each shelf but the last is full, and the last is no emptier than it must be.
  const choices = [1, 2, 3, 4]
    .map((shelves) => Math.ceil(count / shelves))
    .filter((columns) => widest(columns) >= least);

  for (let bookWidth = MOST_WIDTH; bookWidth >= least; bookWidth--) {
    const columns = choices.find((columns) => bookWidth <= widest(columns) && fits(bookWidth, columns));
    if (columns) return { columns, bookWidth };
  }
  const columns = choices[0] ?? (widest(2) >= least ? 2 : 1);
  // Small, so that the next shelf peeps into view.
  return { columns, bookWidth: Math.min(Math.ceil(least), widest(columns)) };
}
