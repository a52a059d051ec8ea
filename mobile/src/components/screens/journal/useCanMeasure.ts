/** A phone keeps a screen's layout while another covers it. */
export function useCanMeasure(): boolean {
  return true;
}
