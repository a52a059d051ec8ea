declare module 'react-native-web' {
  import type { ReactElement } from 'react';
  import type { StyleProp, ViewStyle } from 'react-native';

  /** Makes a browser's own element, with React Native's styles. */
  export function unstable_createElement(
    tag: string,
    props: Record<string, unknown> & { style: StyleProp<ViewStyle> },
  ): ReactElement;
}
