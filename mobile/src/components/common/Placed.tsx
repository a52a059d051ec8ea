import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { PlacedProps } from './placedProps';

/** A view that follows a finger or a game clock without rendering. */
export function Placed({ place, style, children }: PlacedProps): ReactElement {
  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = place();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return <Animated.View style={[style, moved]}>{children}</Animated.View>;
}
