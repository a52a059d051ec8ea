import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTapsPaused } from '@/store/tapPause';

/** Lies over the whole app for a moment after a tap, so that a second one reaches neither a button nor a gesture. */
export function TapPause(): ReactElement | null {
  return useTapsPaused() ? <View testID="tap-pause" collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
