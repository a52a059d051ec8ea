import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { lightBump } from '@/services/haptics';
import { playSound } from '@/store/sounds';
import { claimTap } from '@/store/tapPause';
import { Tappable } from './Tappable';
import type { TappableProps } from './tappableProps';

export interface SquashyProps extends Omit<TappableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  /** For controls that are meant to be tapped in quick succession. Any other ignores a second tap. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Everything tappable: it squashes, clicks and bumps. */
export function Squashy({ label, onPress, repeatable, style, role = 'button', ...props }: SquashyProps): ReactElement {
  function press(): void {
    if (!repeatable && !claimTap()) return;
    playSound('tap');
    lightBump();
    onPress();
  }

  return (
    <Tappable
      {...props}
      role={role}
      aria-label={label}
      onPress={press}
      style={(isPressed) => [styles.rest, style, isPressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  rest: { userSelect: 'none' },
  pressed: { transform: [{ scale: 0.96 }] },
});
