import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';
import { useMotion } from '@/hooks/useMotion';

interface MovingProps {
  /** Without any it rests, and it starts afresh when they come. */
  keyframes: CSSAnimationKeyframes | undefined;
  ms: number;
  /** How far into the loop to start, from 0 to 1, so that neighbours do not move in step. */
  phase?: number;
  steady?: boolean;
  once?: boolean;
  paused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Motion that nobody asked for. It runs off the JavaScript thread, slows when calm and stops for reduce-motion. */
export function Moving({ keyframes, ms, phase = 0, steady, once, paused, style, children }: MovingProps): ReactElement {
  const { isStill, slowdown } = useMotion();
  const isMoving = keyframes !== undefined && !isStill;
  return (
    <Animated.View
      // iOS leaves a stopped view at its last frame until one of its props changes, which an animation is not.
      testID={isMoving ? 'moving' : undefined}
      style={[
        style,
        isMoving && {
          animationName: keyframes,
          animationDuration: ms * slowdown,
          animationDelay: -Math.round(phase * ms * slowdown),
          animationTimingFunction: steady ? 'linear' : 'ease-in-out',
          animationIterationCount: once ? 1 : 'infinite',
          animationPlayState: paused ? 'paused' : 'running',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
