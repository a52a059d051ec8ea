/** The rows to draw, from `first` up to `end`, and the empty heights that stand in for the rest. */
export interface RowWindow {
  first: number;
  end: number;
  above: number;
  below: number;
}

/** The rows that reach between two heights of the list. There is always one, if the list has any. */
export function rowsBetween(heights: readonly number[], from: number, to: number): RowWindow {
  const window = { first: 0, end: heights.length, above: 0, below: 0 };
  let top = 0;
  heights.forEach((height, index) => {
    if (top <= from) [window.first, window.above] = [index, top];
    else if (top >= to) [window.end, window.below] = [Math.min(window.end, index), window.below + height];
    top += height;
  });
  return window;
}
