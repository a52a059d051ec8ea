import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { useMotion } from '@/hooks/useMotion';
import { Keyframed } from './Keyframed';
import type { Playback } from './keyframedProps';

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
  const playback: Playback | undefined = keyframes && {
    keyframes,
    ms: ms * slowdown,
    delayMs: -Math.round(phase * ms * slowdown),
    easing: steady ? 'linear' : 'ease-in-out',
    loops: !once,
  };
  return (
    <Keyframed playback={isStill ? undefined : playback} paused={paused} style={style}>
      {children}
    </Keyframed>
  );
}
