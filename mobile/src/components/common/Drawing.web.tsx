import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrawingProps } from './drawingProps';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** An image, not inline SVG: it is one element however detailed, and a downloaded one can run and load nothing. */
export function Drawing({ svg, size, crop = false, onDrawn, style }: DrawingProps): ReactElement {
  return (
    <View style={[styles.box, size !== undefined && { width: size, height: size }, style]}>
      <img
        alt=""
        onLoad={onDrawn}
        src={`data:image/svg+xml,${encodeURIComponent(svg)}`}
        style={{ ...FILL, objectFit: crop ? 'cover' : 'contain' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
});
