import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GAP } from '@/constants/theme';

export interface ScrollingColumnProps {
  maxWidth?: number;
  /** Sits in the middle while it fits. */
  centred?: boolean;
  /** Keeps clear of the status bar and the home bar, where no header or tab bar does. */
  clears?: 'both' | 'top' | 'bottom' | 'none';
  style?: StyleProp<ViewStyle>;
  listProps?: ScrollViewProps & { ref: Ref<ScrollView> };
  children: ReactNode;
}

/** A screen's body: it scrolls when it must, and does not stretch across a tablet. */
export function ScrollingColumn({
  maxWidth = COLUMN,
  centred,
  clears = 'bottom',
  style,
  listProps,
  children,
}: ScrollingColumnProps): ReactElement {
  const insets = useSafeAreaInsets();
  const edges = {
    paddingTop: GAP + 4 + (clears === 'both' || clears === 'top' ? insets.top : 0),
    paddingBottom: GAP + (clears === 'both' || clears === 'bottom' ? insets.bottom : 0),
    paddingLeft: GAP + insets.left,
    paddingRight: GAP + insets.right,
  };
  return (
    <ScrollView
      {...listProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, centred && styles.centred, edges]}
    >
      <View style={[styles.column, { maxWidth }, style]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Android's list follows a second finger only if the first, a thumb in the margin, landed on the list itself.
  content: { flexGrow: 1, alignItems: 'center', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center' },
  column: { width: '100%', gap: GAP },
});
