import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '@/constants/theme';

/** The round buttons that float in the Reader's top corners. */
export function ReaderBar({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return <View style={[styles.bar, { top: top + GAP - 2, left: left + GAP, right: right + GAP }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
