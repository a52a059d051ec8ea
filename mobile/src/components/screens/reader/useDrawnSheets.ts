import { startTransition, useEffect, useState } from 'react';

// Longer than the slowest slide.
const REST_MS = 700;

/**
 * The sheets to keep drawn. Both neighbours always are, so a turn never shows a blank. The next two out are drawn
 * while the page is at rest, so that a slide seldom has to share its frames with a new picture.
 */
export function useDrawnSheets(at: number, last: number): number[] {
  const [restedAt, setRestedAt] = useState(Infinity);
  useEffect(() => {
    const resting = setTimeout(() => startTransition(() => setRestedAt(at)), REST_MS);
    return () => clearTimeout(resting);
  }, [at]);
  return Array.from({ length: last + 1 }, (_, number) => number).filter(
    (number) => Math.abs(number - at) <= 1 || Math.abs(number - restedAt) <= 2,
  );
}
