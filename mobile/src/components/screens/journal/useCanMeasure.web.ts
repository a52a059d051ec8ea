import { useIsFocused } from 'expo-router';

/** In a browser all of a covered screen measures zero, and FlashList would draw every row to fill it. */
export function useCanMeasure(): boolean {
  return useIsFocused();
}
