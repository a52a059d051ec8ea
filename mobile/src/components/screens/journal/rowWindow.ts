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

function sum(heights: readonly number[]): number {
  return heights.reduce((total, height) => total + height, 0);
}

/** The row at a height of the list, or the nearest one. */
function rowAt(heights: readonly number[], y: number): number {
  let row = 0;
  for (let bottom = heights[0] ?? 0; bottom <= y && row < heights.length - 1;) bottom += heights[++row]!;
  return row;
}

/** A moving list draws only what it must. A resting one gains a row at each call, until it is drawn far enough. */
export function nextWindow(
  heights: readonly number[],
  drawn: RowWindow,
  { top, height, isResting }: Viewport,
): RowWindow {
  if (heights.length === 0) return NO_ROWS;
  const [nearFirst, nearEnd] = [rowAt(heights, top - NEAR), rowAt(heights, top + height + NEAR) + 1];
  const [farFirst, farEnd] = [rowAt(heights, top - FAR.above), rowAt(heights, top + height + FAR.below) + 1];
  let [first, end] = [nearFirst, nearEnd];
  if (drawn.first <= nearEnd && drawn.end >= nearFirst) {
    [first, end] = [Math.min(drawn.first, first), Math.min(heights.length, Math.max(drawn.end, end))];
    const hasGrown = first < drawn.first || end > drawn.end;
    if (hasGrown || isResting) [first, end] = [Math.max(first, farFirst), Math.min(end, farEnd)];
    if (!hasGrown && isResting) {
      if (end < farEnd) end++;
      else if (first > farFirst) first--;
    }
  }
  return { first, end, above: sum(heights.slice(0, first)), below: sum(heights.slice(end)) };
}
