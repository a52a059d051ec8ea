import { useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { followPointers } from '@/services/touch/followPointers';
import type { FingerAreaProps } from './fingerAreaProps';

export function FingerRoot(props: ViewProps): ReactElement {
  return <View {...props} />;
}

/** Reads pointer events itself: in a browser, the gesture library measures the page several times for every move. */
export function FingerArea({ fingers, scrolls, style, ...props }: FingerAreaProps): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  const latest = useEffectEvent(() => fingers);
  useLayoutEffect(() => followPointers(view.current!, () => latest()), []);
  return <View {...props} ref={view} style={[styles.area, scrolls && styles.scrolling, style]} />;
}

const styles = StyleSheet.create({
  area: { touchAction: 'none', userSelect: 'none', WebkitTouchCallout: 'none' } as ViewStyle,
  scrolling: { touchAction: 'pan-y' } as ViewStyle,
});
