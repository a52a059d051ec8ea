import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';

/**
 * The Radar's gestures read pointer events. React and its responder system would also work through every touch event,
 * to no end, which costs a slow browser about a tenth of each frame.
 */
export function useUnsharedMoves(isTouched: SharedValue<boolean>): void {
  useEffect(() => {
    const keep = (event: Event): void => {
      if (isTouched.get()) event.stopPropagation();
    };
    window.addEventListener('touchmove', keep, { capture: true, passive: true });
    return () => window.removeEventListener('touchmove', keep, { capture: true });
  }, [isTouched]);
}
