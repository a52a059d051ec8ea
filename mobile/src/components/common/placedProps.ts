import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Place {
  x: number;
  y: number;
  scale: number;
  /** In radians, clockwise. */
  turn?: number;
}

export interface PlacedProps {
  /** A worklet that reads shared values. It runs again whenever one of them changes. */
  place: () => Place;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}
