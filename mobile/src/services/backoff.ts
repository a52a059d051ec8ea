/** Doubles with each failure in a row, with some scatter so that devices do not all return together. */
export function backoffMs(failures: number, firstMs: number, longestMs: number): number {
  return Math.min(longestMs, firstMs * 2 ** (failures - 1)) * (1 + Math.random() / 4);
}
