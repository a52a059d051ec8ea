import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { STARFIELD } from '@/constants/art/space';
import { COLOURS } from '@/constants/theme';
import { Drawing } from './Drawing';

/** The ground of every screen. */
export function NightSky({ style, children, ...props }: ViewProps): ReactElement {
  return (
    <View {...props} style={[styles.sky, style]}>
      <LinearGradient colors={[COLOURS.skyTop, COLOURS.skyBottom]} style={StyleSheet.absoluteFill} />
      <Drawing svg={STARFIELD} crop style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, overflow: 'hidden', backgroundColor: COLOURS.skyTop },
});
