import { COLUMN, GAP } from '@/constants/theme';
import type { ScreenShape } from '@/hooks/useScreenShape';

export const TILE_GAP = 10;
export const HALVES_GAP = 2 * GAP;

/** A narrower half has no room for Earth Shield's levels to wind, or for large text. */
export const ROOMY_FROM = 700;
/** A tile's outline, and the space around and between its two pictures. */
const TILE_TRIM = 24;

export interface PlayLayout {
  maxWidth: number;
  /** Earth Shield beside the games, and not above them. */
  isSideBySide: boolean;
  /** The part of the width that the games take. */
  gamesShare: number;
  columns: number;
  pictureSize: number;
}

export function playLayout({ width, isTablet, isWide }: ScreenShape, hasLargeText: boolean): PlayLayout {
  const isSideBySide = isWide && (width >= ROOMY_FROM || !hasLargeText);
  const maxWidth = isSideBySide ? 1156 : isTablet ? 760 : COLUMN;
  const gamesShare = isSideBySide ? (isTablet ? 0.6 : 0.5) : 1;
  const columns = (isTablet ? 4 : 2) / (hasLargeText ? 2 : 1);
  const shelf = (Math.min(width - 2 * GAP, maxWidth) - (isSideBySide ? HALVES_GAP : 0)) * gamesShare;
  const tile = (shelf - TILE_GAP * (columns - 1)) / columns;
  const pictureSize = Math.min(isTablet ? 68 : 62, Math.floor((tile - TILE_TRIM) / 2));
  return { maxWidth, isSideBySide, gamesShare, columns, pictureSize };
}
