import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { lightBump } from '@/services/haptics';
import { playSound } from '@/store/sounds';
import { claimTap } from '@/store/tapPause';

const DRAG_DP = 16;

export interface SquashyProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** For controls that are meant to be tapped in quick succession. Any other ignores a second tap. */
  repeatable?: boolean;
  /** A browser counts a mouse drag that ends where it began as a tap. This does not. */
  ignoresDrags?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything tappable: it squashes, clicks and bumps. */
export function Squashy({
  label,
  onPress,
  repeatable,
  ignoresDrags,
  style,
  role = 'button',
  ...props
}: SquashyProps): ReactElement {
  const touchedAt = useRef<{ x: number; y: number } | null>(null);

  function press(event?: GestureResponderEvent): void {
    const [from, to] = [touchedAt.current, event?.nativeEvent];
    touchedAt.current = null;
    if (from && to && Math.hypot(to.pageX - from.x, to.pageY - from.y) > DRAG_DP) return;
    if (!repeatable && !claimTap()) return;
    playSound('tap');
    lightBump();
    onPress();
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPointerDown={({ nativeEvent: { pageX: x, pageY: y } }) => {
        if (ignoresDrags) touchedAt.current = { x, y };
      }}
      onPress={press}
      style={({ pressed }) => [styles.rest, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  rest: { userSelect: 'none' },
  pressed: { transform: [{ scale: 0.96 }] },
});
