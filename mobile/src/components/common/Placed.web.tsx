import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { BROWSER_LAYOUT } from '@/constants/browserLayout';
import type { Place, PlacedProps } from './placedProps';

function move({ x, y, scale, turn }: Place, element: HTMLElement): void {
  const factor = scale.toFixed(4);
  const rotation = turn ? ` rotateZ(${turn.toFixed(4)}rad)` : '';
  // Chromium parses the 3D forms on a fast path.
  element.style.transform = `translate3d(${x.toFixed(2)}px,${y.toFixed(2)}px,0) scale3d(${factor},${factor},1)${rotation}`;
}

/** Writes the transform itself: Reanimated's styles cost too much of a slow browser's frame for thirty visitors. */
export function Placed({ place, style, testID, children }: PlacedProps): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => move(place(), view.current!), [place]);
  useAnimatedReaction(place, (next) => {
    if (view.current) move(next, view.current);
  });
  return (
    <View ref={view} testID={testID} style={[BROWSER_LAYOUT.ownLayer, style]}>
      {children}
    </View>
  );
}
