import { SHIELD_LANES } from '@space-visitors/domain';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useMotion } from '@/hooks/useMotion';

const LEFTMOST = SHIELD_LANES[0];
const RIGHTMOST = 1 - LEFTMOST;
const GLIDE_MS = 130;

export interface Steering {
  /** Where the child has sent the shield. The rules read this, so they never wait for a glide. */
  aim: SharedValue<number>;
  drawnAt: SharedValue<number>;
  /** A worklet. A tap glides; a drag keeps the shield under the finger. */
  steer: (to: number, glides: boolean) => void;
}

export function useSteering(): Steering {
  const { slowdown } = useMotion();
  const aim = useSharedValue(0.5);
  const drawnAt = useSharedValue(0.5);
  const steer = (to: number, glides: boolean): void => {
    'worklet';
    const place = Math.max(LEFTMOST, Math.min(RIGHTMOST, to));
    aim.set(place);
    drawnAt.set(glides ? withTiming(place, { duration: GLIDE_MS * slowdown }) : place);
  };
  return { aim, drawnAt, steer };
}
