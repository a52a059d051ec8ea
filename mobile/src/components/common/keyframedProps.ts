import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';

export interface Playback {
  /** Of opacity and transform only. It starts afresh when they change. */
  keyframes: CSSAnimationKeyframes;
  ms: number;
  /** It waits on its first keyframe meanwhile. A negative delay starts it part of the way in. */
  delayMs: number;
  /** Between each keyframe and the next. */
  easing: 'linear' | 'ease-in-out';
  loops?: boolean;
}

export interface KeyframedProps {
  playback: Playback | undefined;
  paused?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
