import { usePathname, useSegments } from 'expo-router';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { pauseTaps, useTapPauses } from '@/store/tapPause';
import { TapCover } from './TapCover';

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

/** Lies over whatever is paused, so that a second tap reaches neither a button nor a gesture. */
export function TapPause(): ReactElement | null {
  usePauseOnEachScreen();
  const pauses = useTapPauses();
  if (pauses.length === 0) return null;
  return (
    <View testID="tap-pause" style={styles.layer}>
      {pauses.map(
        ({ button }) =>
          button?.area && (
            <TapCover key={`${button.id} ${button.area.left} ${button.area.top}`} style={[styles.cover, button.area]} />
          ),
      )}
      {pauses.some(({ button }) => !button) && <TapCover style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  cover: { position: 'absolute' },
});
