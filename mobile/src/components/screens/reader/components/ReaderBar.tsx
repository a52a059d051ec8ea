import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '@/constants/theme';

/** What floats at the Reader's top, across the screen or as far as `endsAt`. */
export function ReaderBar({ endsAt, children }: { endsAt?: number; children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const end = endsAt === undefined ? { right: right + GAP } : { width: endsAt - left - 2 * GAP };
  return <View style={[styles.bar, { top: top + GAP - 2, left: left + GAP }, end]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
