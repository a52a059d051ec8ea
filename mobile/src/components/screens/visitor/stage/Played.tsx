import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Keyframed } from '@/components/common/Keyframed';
import type { Playback } from '@/components/common/keyframedProps';
import { useMotion } from '@/hooks/useMotion';
import type { Cue } from './cues';

type Anchor = readonly [across: number, down: number];

const MIDDLE: Anchor = [0.5, 0.5];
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

/** Only for the time in which the piece is seen to change: a waiting or finished animation costs a browser nothing. */
function playbackOf(all: readonly Cue[], slowdown: number): Playback | undefined {
  const seen = all.flatMap(({ opacity }, index) => (opacity === 0 ? [] : index));
  const cues = all.slice(Math.max(0, Math.min(...seen) - 1), Math.max(...seen) + 2);
  if (cues.length < 2) return undefined;
  const startMs = cues[0]!.ms;
  const ms = cues[cues.length - 1]!.ms - startMs;
  return {
    keyframes: Object.fromEntries(
      cues.map((cue) => [`${((100 * (cue.ms - startMs)) / ms).toFixed(3)}%`, styleOf(cue)]),
    ),
    delayMs: startMs * slowdown,
    ms: ms * slowdown,
    easing: 'linear',
  };
}

/** A piece of a scene. It follows its cues once, off the JavaScript thread, and at half speed when motion is calm. */
export function Played({ cues, still, width, height, anchor = MIDDLE, style, children }: PlayedProps): ReactElement {
  const { isStill, slowdown } = useMotion();
  const last = cues[cues.length - 1]!;
  const [left, top] = [anchor[0] * width, anchor[1] * height];
  return (
    <Keyframed
      playback={isStill ? undefined : playbackOf(cues, slowdown)}
      style={[
        styles.piece,
        { width, height, left: -left, top: -top, transformOrigin: [left, top, 0] },
        style,
        styleOf((isStill && still) || last),
      ]}
    >
      {children}
    </Keyframed>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
