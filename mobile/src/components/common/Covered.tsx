import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** What may lie under a dialog or off the screen. While it does, no finger, screen reader or Tab key reaches it. */
export function Covered({ isCovered, style, ...props }: ViewProps & { isCovered: boolean }): ReactElement {
  // `inert` is the browser's; phones ignore it.
  return (
    <View
      {...props}
      {...{ inert: isCovered }}
      // A phone would otherwise fold this view away while it is uncovered, and move every child as that changes.
      collapsable={false}
      aria-hidden={isCovered}
      style={[styles.fill, isCovered && styles.untouchable, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
