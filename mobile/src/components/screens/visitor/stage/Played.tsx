import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';
import { useMotion } from '@/hooks/useMotion';
import type { Cue } from './cues';

type Anchor = readonly [across: number, down: number];

export const MIDDLE: Anchor = [0.5, 0.5];
export const FOOT: Anchor = [0.5, 1];
export const BOTTOM_LEFT: Anchor = [0, 1];
export const TOP_LEFT: Anchor = [0, 0];

interface PlayedProps {
  /** In order of time. It waits at the first, and stays at the last. */
  cues: readonly Cue[];
  /** Where it stands when nothing may move, if not at its last cue. */
  still?: Cue;
  width: number;
  height: number;
  /** The point of it that the cues place. */
  anchor?: Anchor;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function styleOf({ x, y, scale = 1, stretch = 1, opacity = 1 }: Cue): Pick<ViewStyle, 'opacity' | 'transform'> {
  return { opacity, transform: [{ translateX: x }, { translateY: y }, { scaleX: scale * stretch }, { scaleY: scale }] };
}

function keyframesOf(cues: readonly Cue[], ms: number): CSSAnimationKeyframes {
  const fromTheStart = [{ ...cues[0]!, ms: 0 }, ...cues];
  return Object.fromEntries(fromTheStart.map((cue) => [`${((100 * cue.ms) / ms).toFixed(3)}%`, styleOf(cue)]));
}

/** A piece of a scene. It follows its cues once, off the JavaScript thread, and at half speed when motion is calm. */
export function Played({ cues, still, width, height, anchor = MIDDLE, style, children }: PlayedProps): ReactElement {
  const { isStill, slowdown } = useMotion();
  const last = cues[cues.length - 1]!;
  const [left, top] = [anchor[0] * width, anchor[1] * height];
  return (
    <Animated.View
      style={[
        styles.piece,
        { width, height, left: -left, top: -top, transformOrigin: [left, top, 0] },
        style,
        styleOf((isStill && still) || last),
        !isStill &&
          last.ms > 0 && {
            animationName: keyframesOf(cues, last.ms),
            animationDuration: last.ms * slowdown,
            animationTimingFunction: 'linear',
          },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
