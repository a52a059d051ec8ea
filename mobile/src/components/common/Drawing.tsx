import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import type { DrawingProps } from './drawingProps';
import { foldGroups } from './foldGroups';

/** A damaged picture is left blank, and the words beside it can still be read. */
function elementsOf(svg: string): JsxAST | null {
  try {
    return parse(svg, foldGroups);
  } catch (error) {
    console.error(error);
    return null;
  }
}

/** A picture beside words that say the same, so screen readers skip it. */
export function Drawing({ svg, size, crop = false, style }: DrawingProps): ReactElement {
  const ast = useMemo(() => elementsOf(svg), [svg]);
  return (
    <View aria-hidden style={[styles.box, size !== undefined && { width: size, height: size }, style]}>
      <SvgAst
        ast={ast}
        override={{ width: '100%', height: '100%', preserveAspectRatio: crop ? 'xMidYMid slice' : 'xMidYMid meet' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none', overflow: 'hidden' },
});
