import { TOUCH } from '@/constants/theme';
import type { BoxSize } from '@/hooks/useBoxSize';
import type { ScreenShape } from '@/hooks/useScreenShape';

const STRIP_HEIGHT = 68;
const LINE_HEIGHT = 38;
/** The zoom buttons stand in the Radar's corners, so only the ticks between them need a row. */
const TICKS_HEIGHT = 52;
/** Wider than this, an upright Radar gives up a little of its width to show the week. */
const WIDE_ENOUGH = 480;
const LEAST_INSET = 2;
const MOST_INSET = 12;
const ROOM_FOR_THE_SUN = 20;

/** The sky's own part of the area. */
export interface SkyFrame extends BoxSize {
  top: number;
  /** The Radar's width and height. */
  side: number;
  /** How far from Earth the nearest corner button starts. */
  clearRadius: number;
}

export interface Arrangement {
  /** Where the week and the ticks are: over and under the Radar, beside it, or folded into its corners. */
  kind: 'stacked' | 'beside' | 'folded';
  /** There is room over the Radar for who comes next. */
  hasLine: boolean;
  /** The corner buttons' distance from the area's sides. */
  inset: number;
  sky: SkyFrame;
}

/** Shares out the area that the header, the visitor row and the tabs leave. No button ever covers the Radar. */
export function arrange(area: BoxSize, { isWide, isTablet }: Pick<ScreenShape, 'isWide' | 'isTablet'>): Arrangement {
  const { width } = area;
  const spare = area.height - Math.min(width, WIDE_ENOUGH) - STRIP_HEIGHT - TICKS_HEIGHT;
  const kind = isWide ? (isTablet ? 'beside' : 'folded') : spare >= 0 ? 'stacked' : 'folded';
  const hasLine = kind === 'stacked' && spare >= LINE_HEIGHT;
  const top = kind === 'stacked' ? STRIP_HEIGHT + (hasLine ? LINE_HEIGHT : 0) : 0;
  const height = area.height - top - (kind === 'stacked' ? TICKS_HEIGHT : 0);

  const middleToFoot = area.height - top - height / 2;
  const clearAt = (inset: number): number =>
    Math.hypot(width / 2 - inset - TOUCH / 2, middleToFoot - inset / 2 - TOUCH / 2) - TOUCH / 2;
  const fullSide = Math.min(width, height);
  const inset = clearAt(MOST_INSET) >= fullSide / 2 + ROOM_FOR_THE_SUN ? MOST_INSET : LEAST_INSET;
  const clearRadius = clearAt(inset);
  return {
    kind,
    hasLine,
    inset,
    sky: { top, width, height, clearRadius, side: Math.floor(Math.min(fullSide, 2 * clearRadius)) },
  };
}
