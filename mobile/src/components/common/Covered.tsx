import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface CoveredProps extends ViewProps {
  isCovered: boolean;
  /** None of it shows while it is covered, so a browser need neither lay it out nor paint it. */
  wholly?: boolean;
}

/** What may lie under a dialog or off the screen. While it does, no finger, screen reader or Tab key reaches it. */
export function Covered({ isCovered, wholly, style, ...props }: CoveredProps): ReactElement {
  // `inert` is the browser's; phones ignore it.
  return (
    <View
      {...props}
      {...{ inert: isCovered }}
      // A phone would otherwise fold this view away while it is uncovered, and move every child as that changes.
      collapsable={false}
      aria-hidden={isCovered}
      style={[styles.fill, isCovered && styles.untouchable, isCovered && wholly && styles.skipped, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  skipped: { contentVisibility: 'hidden' } as ViewStyle,
});
