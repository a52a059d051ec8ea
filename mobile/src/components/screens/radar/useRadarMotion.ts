import { useEffect } from 'react';
import {
  Easing,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  withSequence,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useMotion } from '@/hooks/useMotion';
import type { Point } from '@/services/touch/fingers';
import type { Orbit } from './layout/orbit';
import { driftSpeed, focusNear, MOST_ZOOM, type RadarView } from './layout/radarView';

const FRICTION_A_SECOND = 2.6;
const SLOWEST_COAST = 0.08;
const LONGEST_FRAME_SECONDS = 0.1;
const ZOOM_STEP = 0.5;
const ZOOM_MS = 320;
const WIGGLE_MS = 700;
const MIDDLE = { x: 0, y: 0 };

/** Shared values, so that nothing renders while the Radar moves. */
export interface RadarMotion {
  view: DerivedValue<RadarView>;
  spin: SharedValue<number>;
  zoom: SharedValue<number>;
  focus: DerivedValue<Point>;
  /** Radians a second left over from a flick. */
  coast: SharedValue<number>;
  /** Seconds since a finger last did anything. The idle drift starts with a rest. */
  idleSeconds: SharedValue<number>;
  /** The name of what was tapped last, and how far through its wiggle it is, from 0 to 1. */
  wiggler: SharedValue<string>;
  wiggled: SharedValue<number>;
  /** A worklet. Has zooming go towards whichever orbit is nearest a point of the screen. */
  aim: (orbits: readonly Orbit[], point: Point) => void;
  zoomIn: (towards: readonly Orbit[]) => void;
  zoomOut: () => void;
  wiggle: (name: string) => void;
}

export function useRadarMotion(isShowing: boolean, firstSpin: number): RadarMotion {
  const { isStill, slowdown } = useMotion();
  const spin = useSharedValue(firstSpin);
  const zoom = useSharedValue(1);
  const focusX = useSharedValue(0);
  const focusY = useSharedValue(0);
  const coast = useSharedValue(0);
  const idleSeconds = useSharedValue(0);
  const wiggler = useSharedValue('');
  const wiggled = useSharedValue(1);
  const focus = useDerivedValue(() => ({ x: focusX.get(), y: focusY.get() }));
  const view = useDerivedValue(() => ({ spin: spin.get(), zoom: zoom.get(), focus: focus.get() }));

  const frames = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const seconds = Math.min((timeSincePreviousFrame ?? 0) / 1000, LONGEST_FRAME_SECONDS) / slowdown;
    if (coast.get() !== 0) {
      spin.set(spin.get() + coast.get() * seconds);
      coast.set(Math.abs(coast.get()) < SLOWEST_COAST ? 0 : coast.get() * Math.exp(-FRICTION_A_SECOND * seconds));
    } else if (zoom.get() === 1) {
      // Zoomed in, the drift would carry the visitor out of view.
      idleSeconds.set(idleSeconds.get() + seconds);
      spin.set(spin.get() + driftSpeed(idleSeconds.get()) * seconds);
    }
  }, false);
  useEffect(() => frames.setActive(isShowing && !isStill), [frames, isShowing, isStill]);

  const duration = isStill ? 0 : ZOOM_MS * slowdown;
  const aim = (orbits: readonly Orbit[], point: Point): void => {
    'worklet';
    const { x, y } = focusNear(orbits, point, view.get());
    coast.set(0);
    focusX.set(withTiming(x, { duration }));
    focusY.set(withTiming(y, { duration }));
  };

  // Counted from where the last step is heading, so that two quick taps make two steps.
  const lastStep = useSharedValue({ to: 1, isUnderWay: false });
  function step(way: 1 | -1): void {
    const from = lastStep.get().isUnderWay ? lastStep.get().to : zoom.get();
    const steps = (way > 0 ? Math.ceil : Math.floor)(from / ZOOM_STEP + way * 0.1);
    const to = Math.min(MOST_ZOOM, Math.max(1, steps * ZOOM_STEP));
    lastStep.set({ to, isUnderWay: true });
    zoom.set(
      withTiming(to, { duration }, () => {
        if (lastStep.get().to === to) lastStep.set({ to, isUnderWay: false });
      }),
    );
  }

  return {
    view,
    spin,
    zoom,
    focus,
    coast,
    idleSeconds,
    wiggler,
    wiggled,
    aim,
    zoomIn(towards) {
      aim(towards, MIDDLE);
      step(1);
    },
    zoomOut: () => step(-1),
    wiggle(name) {
      if (isStill) return;
      wiggler.set(name);
      const swing = withTiming(1, { duration: WIGGLE_MS * slowdown, easing: Easing.linear });
      wiggled.set(withSequence(withTiming(0, { duration: 0 }), swing));
    },
  };
}
