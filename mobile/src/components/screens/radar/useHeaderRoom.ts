import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_GAP } from '@/components/common/TabHeader';
import { GAP, LIST_WIDTH, TOUCH } from '@/constants/theme';
import { useIsShared } from '@/hooks/useIsShared';
import { useHasVoice } from '@/hooks/useNarrator';
import { useScreenShape } from '@/hooks/useScreenShape';

/** The list narrows on a small phone held sideways, so that the corner buttons still clear the Radar. */
const LEAST_RADAR_WIDTH = 300;
const LEAST_TITLE_WIDTH = 104;

interface HeaderRoom {
  /** Of the list beside the Radar, which the header lies over on a phone held sideways. */
  listWidth: number;
  /** What the header's one to three buttons leave. */
  titleWidth: number;
}

export function useHeaderRoom(): HeaderRoom {
  const insets = useSafeAreaInsets();
  const { width, isSideways } = useScreenShape();
  const isShared = useIsShared();
  const buttons = 1 + Number(useHasVoice()) + Number(isShared);
  const taken = buttons * (TOUCH + HEADER_GAP) + 2 * GAP;
  const fullWidth = width - insets.left - insets.right;
  const listWidth = Math.min(LIST_WIDTH, Math.max(fullWidth - LEAST_RADAR_WIDTH, taken + LEAST_TITLE_WIDTH));
  return { listWidth, titleWidth: (isSideways ? listWidth : fullWidth) - taken };
}
