import type { ReactNode, Ref } from 'react';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  ref?: Ref<View>;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** How far it shrinks under a finger. */
  pressedScale?: number;
  /** A finger that lands on it may be about to scroll. */
  isInList?: boolean;
  children?: ReactNode;
}
