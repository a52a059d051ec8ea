import { usePathname, useSegments } from 'expo-router';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Box } from '@/constants/box';
import { useFingers } from '@/hooks/useFingers';
import { noteStrayTap, pauseTaps, useTapPauses } from '@/store/tapPause';

/** The tabs count as one screen: their bar stays under the finger. */
function usePauseOnEachScreen(): void {
  const path = usePathname();
  const screen = useSegments()[0] === '(tabs)' ? 'tabs' : path;
  const shown = useRef(screen);
  useLayoutEffect(() => {
    if (screen !== shown.current) pauseTaps();
    shown.current = screen;
  }, [screen]);
}

/** On Android, a view with neither a background nor a gesture lets gestures through. */
function Cover({ area }: { area?: Box }): ReactElement {
  const fingers = useFingers({ onPressedChange: (isPressed) => isPressed && noteStrayTap() });
  return (
    <GestureDetector gesture={fingers}>
      <View collapsable={false} style={[styles.cover, area ?? StyleSheet.absoluteFill]} />
    </GestureDetector>
  );
}

/** Lies over whatever is paused, so that a second tap reaches neither a button nor a gesture. */
export function TapPause(): ReactElement | null {
  usePauseOnEachScreen();
  const pauses = useTapPauses();
  if (pauses.length === 0) return null;
  return (
    <View testID="tap-pause" style={styles.layer}>
      {pauses.map(
        ({ button }) =>
          button?.area && <Cover key={`${button.id} ${button.area.left} ${button.area.top}`} area={button.area} />,
      )}
      {pauses.some(({ button }) => !button) && <Cover />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  cover: { position: 'absolute' },
});
