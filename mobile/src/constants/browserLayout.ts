import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const inBrowser = (style: object): ViewStyle & TextStyle => (Platform.OS === 'web' ? style : {});

/** Styles that spare a browser from going over the whole screen for a small change. */
export const BROWSER_LAYOUT = StyleSheet.create({
  /** Fills its parent, whose size it has no say in. What changes inside is laid out by itself, and clipped. */
  sealed: { position: 'absolute', inset: 0, ...inBrowser({ contain: 'strict' }) },
  /** For a plain column. As a flex box, it would measure every child again when one of them changes. */
  stacked: inBrowser({ display: 'block' }),
  /** For what moves, or lies over what moves. Otherwise, at every frame, it is tried against each layer under it. */
  ownLayer: inBrowser({ willChange: 'transform' }),
  /** Painted as a part of its parent, so it lies under any sibling that is not, and an `absolute` child ignores its place. */
  merged: inBrowser({ position: 'static', zIndex: 'auto' }),
});
