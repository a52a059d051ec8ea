import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import type { KeyframedProps } from './keyframedProps';

/** A view that plays keyframes off the JavaScript thread. */
export function Keyframed({ playback, paused, style, children }: KeyframedProps): ReactElement {
  return (
    <Animated.View
      // iOS leaves a stopped view at its last frame until one of its props changes, which an animation is not.
      testID={playback && 'moving'}
      style={[
        style,
        playback && {
          animationName: playback.keyframes,
          animationDuration: playback.ms,
          animationDelay: playback.delayMs,
          animationFillMode: 'backwards',
          animationTimingFunction: playback.easing,
          animationIterationCount: playback.loops ? 'infinite' : 1,
          animationPlayState: paused ? 'paused' : 'running',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
