import { useEffect } from 'react';
import { useFrameCallback, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useMotion } from '@/hooks/useMotion';
import { driftSpeed, MOST_ZOOM } from './radarView';

const FRICTION_A_SECOND = 2.6;
const SLOWEST_COAST = 0.02;
const LONGEST_FRAME_SECONDS = 0.1;
const ZOOM_STEP = 0.5;
const ZOOM_MS = 280;

/** Shared values, so that nothing renders while the Radar moves. */
export interface RadarMotion {
  spin: SharedValue<number>;
  zoom: SharedValue<number>;
  /** Radians a second left over from a flick. */
  coast: SharedValue<number>;
  isHeld: SharedValue<boolean>;
  zoomBy: (direction: 1 | -1) => void;
}

export function useRadarMotion(isShowing: boolean): RadarMotion {
  const { isStill, slowdown } = useMotion();
  const spin = useSharedValue(0);
  const zoom = useSharedValue(1);
  const coast = useSharedValue(0);
  const isHeld = useSharedValue(false);
  const idleSeconds = useSharedValue(0);

  const frames = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    if (isHeld.get()) return idleSeconds.set(0);
    const seconds = Math.min((timeSincePreviousFrame ?? 0) / 1000, LONGEST_FRAME_SECONDS) / slowdown;
    if (Math.abs(coast.get()) > SLOWEST_COAST) {
      spin.set(spin.get() + coast.get() * seconds);
      coast.set(coast.get() * Math.exp(-FRICTION_A_SECOND * seconds));
    } else {
      idleSeconds.set(idleSeconds.get() + seconds);
      spin.set(spin.get() + driftSpeed(idleSeconds.get()) * seconds);
    }
  }, false);
  useEffect(() => frames.setActive(isShowing && !isStill), [frames, isShowing, isStill]);

  function zoomBy(direction: 1 | -1): void {
    const steps = (direction > 0 ? Math.ceil : Math.floor)(zoom.get() / ZOOM_STEP + direction * 0.1);
    zoom.set(
      withTiming(Math.min(MOST_ZOOM, Math.max(1, steps * ZOOM_STEP)), { duration: isStill ? 0 : ZOOM_MS * slowdown }),
    );
  }

  return { spin, zoom, coast, isHeld, zoomBy };
}
