import { useWindowDimensions } from 'react-native';

export interface ScreenShape {
  width: number;
  height: number;
  isTablet: boolean;
  /** Wider than tall: things sit side by side. */
  isWide: boolean;
  isShort: boolean;
}

export function useScreenShape(): ScreenShape {
  const { width, height } = useWindowDimensions();
  return { width, height, isTablet: Math.min(width, height) >= 600, isWide: width > height, isShort: height < 700 };
}
