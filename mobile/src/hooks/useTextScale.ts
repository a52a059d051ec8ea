import { useWindowDimensions } from 'react-native';
import { browserTextScale } from '@/services/browserTextScale';

/** How much the device's text size enlarges text, up to the double that `AppText` allows. */
export function useTextScale(): number {
  return Math.min(2, useWindowDimensions().fontScale * browserTextScale);
}

/** Words then need a card's whole width: pictures move over them, and grids lose a column. */
export function useLargeText(): boolean {
  return useTextScale() > 1.3;
}
