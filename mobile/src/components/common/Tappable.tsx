import { useState, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useFingers } from '@/hooks/useFingers';
import { fingerGesture } from '@/services/touch/fingerGesture';
import type { TappableProps } from './tappableProps';
import { usePressWait } from './usePressWait';

/**
 * A `Pressable` that any finger can tap. React Native gives all touches to one view at a time, and Android sends them
 * to the first finger's. So touches come from the gesture, and `Pressable` serves screen readers and keyboards.
 */
export function Tappable({ onPress, style, pressedScale, isInList, ...props }: TappableProps): ReactElement {
  const [isPressed, setPressed] = useState(false);
  const whenDue = usePressWait(isInList);
  const fingers = useFingers({
    onTap: () => onPress(),
    onPressedChange: (isHeld) => whenDue(isHeld, () => setPressed(isHeld)),
  });
  const squash = isPressed && pressedScale !== undefined && { transform: [{ scale: pressedScale }] };

  function pressWithoutTouch(event?: GestureResponderEvent): void {
    if (!event?.nativeEvent.changedTouches) onPress();
  }

  return (
    <GestureDetector gesture={fingerGesture(fingers).enabled(!props.disabled)}>
      <Pressable {...props} android_disableSound onPress={pressWithoutTouch} style={[style, squash]} />
    </GestureDetector>
  );
}
