import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { noteStrayTap } from '@/store/tapPause';

/** One comes with every tap, and a gesture would be slow to set up. */
export function TapCover({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View onPointerDown={noteStrayTap} style={[styles.cover, style]} />;
}

const styles = StyleSheet.create({
  cover: { touchAction: 'none', userSelect: 'none' } as ViewStyle,
});
