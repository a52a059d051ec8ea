/** How far beyond the screen rows are always drawn. */
const NEAR = 250;
/** How far they are drawn while the list rests, so that a flick finds them ready. Most flicks go down. */
const FAR = { above: 600, below: 1700 };

/** The rows to draw, from `first` up to `end`, and the empty heights that stand in for the rest. */
export interface RowWindow {
  first: number;
  end: number;
  above: number;
  below: number;
}

export interface Viewport {
  top: number;
  height: number;
  isResting: boolean;
}

export const NO_ROWS: RowWindow = { first: 0, end: 0, above: 0, below: 0 };

/** The row at a height of the list, or the nearest one. */
function rowAt(edges: readonly number[], y: number): number {
  let [low, high] = [0, edges.length - 2];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (edges[middle]! <= y) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * A moving list draws only what it must. A resting one gains a row at each call, until it is drawn far enough.
 * With nothing to change, it gives `drawn` itself.
 */
export function nextWindow(
  edges: readonly number[],
  drawn: RowWindow,
  { top, height, isResting }: Viewport,
): RowWindow {
  const count = edges.length - 1;
  if (count === 0) return NO_ROWS;
  const [nearFirst, nearEnd] = [rowAt(edges, top - NEAR), rowAt(edges, top + height + NEAR) + 1];
  const [farFirst, farEnd] = [rowAt(edges, top - FAR.above), rowAt(edges, top + height + FAR.below) + 1];
  let [first, end] = [nearFirst, nearEnd];
  if (drawn.first <= nearEnd && drawn.end >= nearFirst) {
    [first, end] = [Math.min(drawn.first, first), Math.min(count, Math.max(drawn.end, end))];
    const hasGrown = first < drawn.first || end > drawn.end;
    if (hasGrown || isResting) [first, end] = [Math.max(first, farFirst), Math.min(end, farEnd)];
    if (!hasGrown && isResting) {
      if (end < farEnd) end++;
      else if (first > farFirst) first--;
    }
  }
  const [above, below] = [edges[first]!, edges[count]! - edges[end]!];
  const isSame = first === drawn.first && end === drawn.end && above === drawn.above && below === drawn.below;
  return isSame ? drawn : { first, end, above, below };
}
