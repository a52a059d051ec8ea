import { Platform, StyleSheet, type ViewStyle } from 'react-native';

const inBrowser = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});

/** Styles that spare a browser from laying out the whole screen for a small change. */
export const BROWSER_LAYOUT = StyleSheet.create({
  /** Fills its parent, whose size it has no say in. What changes inside is laid out by itself, and clipped. */
  sealed: { position: 'absolute', inset: 0, ...inBrowser({ contain: 'strict' }) },
  /** For a plain column. As a flex box, it would measure every child again when one of them changes. */
  stacked: inBrowser({ display: 'block' }),
});
