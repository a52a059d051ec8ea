import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { DrawingProps } from './drawingProps';

/** A picture beside words that say the same, so screen readers skip it. */
export function Drawing({ svg, size, crop = false, onDrawn, style }: DrawingProps): ReactElement {
  return (
    <View
      aria-hidden
      onLayout={onDrawn}
      style={[styles.box, size !== undefined && { width: size, height: size }, style]}
    >
      <SvgXml xml={svg} width="100%" height="100%" preserveAspectRatio={crop ? 'xMidYMid slice' : 'xMidYMid meet'} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none', overflow: 'hidden' },
});
