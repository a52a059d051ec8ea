import { useWindowDimensions } from 'react-native';
import { TABLET } from '@/constants/theme';

export interface ScreenShape {
  width: number;
  height: number;
  isTablet: boolean;
  /** Wider than tall: things sit side by side. */
  isWide: boolean;
  isShort: boolean;
  /** A phone on its side, where height is scarce. */
  isSideways: boolean;
}

export function useScreenShape(): ScreenShape {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET;
  const isWide = width > height;
  return { width, height, isTablet, isWide, isShort: height < 700, isSideways: isWide && !isTablet };
}
