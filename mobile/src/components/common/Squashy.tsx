import { useId, useRef, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';
import type { Box } from '@/constants/box';
import { lightBump } from '@/services/haptics';
import { playSound } from '@/store/sounds';
import { claimButton } from '@/store/tapPause';
import { Tappable } from './Tappable';
import type { TappableProps } from './tappableProps';

export interface SquashyProps extends Omit<TappableProps, 'pressedScale' | 'ref'> {
  /** What a screen reader says. */
  label: string;
  /** For controls that are meant to be tapped in quick succession. Any other ignores a second tap. */
  repeatable?: boolean;
}

function areaOf(view: View | null): Box | undefined {
  if (!view) return undefined;
  const { left, top, width, height } = view.getBoundingClientRect();
  return { left, top, width, height };
}

/** Everything tappable: it squashes, clicks and bumps. */
export function Squashy({ label, onPress, repeatable, style, role = 'button', ...props }: SquashyProps): ReactElement {
  const id = useId();
  const view = useRef<View>(null);

  function press(): void {
    if (!repeatable && !claimButton(id, areaOf(view.current))) return;
    playSound('tap');
    lightBump();
    onPress();
  }

  return (
    <Tappable
      {...props}
      ref={view}
      role={role}
      aria-label={label}
      onPress={press}
      pressedScale={0.96}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { userSelect: 'none' },
});
