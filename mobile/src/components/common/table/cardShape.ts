import type { ViewStyle } from 'react-native';
import { PAPER } from '@/components/common/PaperCard';
import { OUTLINE } from '@/constants/theme';

const PADDING_SHARE = 0.05;

/** The paper of a card of this width, and the room that it leaves for the card's face. */
export function cardShape(width: number): { paper: ViewStyle; room: number } {
  const padding = Math.round(width * PADDING_SHARE);
  return {
    paper: {
      ...PAPER,
      width,
      minHeight: width * 1.15,
      padding,
      gap: 3,
      borderRadius: 16,
      alignItems: 'center',
      justifyContent: 'center',
    },
    room: width - 2 * (padding + OUTLINE),
  };
}
