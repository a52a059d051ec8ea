import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import type { PlacedProps } from './placedProps';

/** A view that follows a finger or a game clock without rendering. */
export function Placed({ place, style, testID, children }: PlacedProps): ReactElement {
  // A style watches only the shared values that it names itself, not those of a worklet that it calls.
  const placed = useDerivedValue(place);
  const moved = useAnimatedStyle(() => {
    const { x, y, scale, turn } = placed.get();
    const upright = [{ translateX: x }, { translateY: y }, { scale }];
    return { transform: turn === undefined ? upright : [...upright, { rotate: `${turn}rad` }] };
  });
  return (
    <Animated.View testID={testID} style={[style, moved]}>
      {children}
    </Animated.View>
  );
}
