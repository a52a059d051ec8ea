import type { RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View, ViewProps } from 'react-native';

const SCROLL_EVENT_MS = 50;

export type ListProps = ScrollViewProps & { ref?: RefObject<ScrollView | null> };
export type RowProps = ViewProps & { ref?: RefObject<View | null> };

/** The props with which a list reports how far down it is scrolled. */
export function useScrollReport(onTop: (top: number) => void): ListProps {
  return { scrollEventThrottle: SCROLL_EVENT_MS, onScroll: ({ nativeEvent }) => onTop(nativeEvent.contentOffset.y) };
}

/** The props with which a row reports its height. */
export function useHeightReport(onHeight: (height: number) => void): RowProps {
  return { onLayout: ({ nativeEvent }) => onHeight(nativeEvent.layout.height) };
}
