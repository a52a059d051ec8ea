import { useEffect, useRef, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useFingers } from '@/hooks/useFingers';
import { useMotion } from '@/hooks/useMotion';
import type { Fingers } from '@/services/touch/fingers';
import { clamp, lerp } from '../cues';
import { nearestStop, type Timeline } from './timeline';

const TO_THE_PASS_MS = 2400;
const STEP_MS = 450;
/** A drag can pass a stop in every frame, and nobody reads that fast. */
const LEAST_SHOWN_MS = 150;
const SMOOTH = Easing.inOut(Easing.sin);

/** Where the bar lies on the stage. */
export interface Bar {
  left: number;
  width: number;
  top: number;
}

export interface TimeTravel {
  /** Days from the pass. Nothing renders as it changes. */
  day: SharedValue<number>;
  /** Goes to the next stop, and gives its day. */
  step: (way: 1 | -1) => number;
  fingers: Fingers;
}

/** Plays up to the pass and on to today. From then on a drag, a tap on the bar or a step moves the day. */
export function useTimeTravel({ first, last, today, stops }: Timeline, bar: Bar): TimeTravel {
  const { isStill, slowdown } = useMotion();
  const day = useSharedValue(isStill ? today : first);
  /** The stop that a step is on its way to, so that quick taps each count. */
  const heading = useRef<number>(undefined);

  useEffect(() => {
    if (isStill) return;
    const glide = (to: number, ms: number): number => withTiming(to, { duration: ms * slowdown, easing: SMOOTH });
    const onwards = withDelay(500 * slowdown, glide(today, clamp(today * 12, 300, 7000)));
    day.set(withSequence(glide(0, TO_THE_PASS_MS), onwards));
  }, [day, today, isStill, slowdown]);

  function goTo(stop: number): number {
    heading.current = clamp(stop, 0, stops.length - 1);
    const to = stops[heading.current]!;
    day.set(withTiming(to, { duration: isStill ? 0 : STEP_MS * slowdown, easing: Easing.out(Easing.quad) }));
    return to;
  }
  const settle = (): void => void goTo(nearestStop(stops, day.get()));

  const fingers = useFingers({
    axis: 'x',
    onTap({ x, y }) {
      const share = (x - bar.left) / bar.width;
      if (y >= bar.top && share >= 0 && share <= 1) goTo(nearestStop(stops, lerp(first, last, share)));
    },
    onDrag({ changeX }) {
      'worklet';
      day.set(clamp(day.get() + (changeX / bar.width) * (last - first), first, last));
    },
    onDragEnd() {
      'worklet';
      scheduleOnRN(settle);
    },
  });

  return { day, fingers, step: (way) => goTo((heading.current ?? nearestStop(stops, day.get())) + way) };
}

/** The stop nearest the day. It skips those that are passed too fast to read. */
export function useNearestStop(day: SharedValue<number>, { stops, today }: Timeline): number {
  const [stop, setStop] = useState(today);
  const latest = useRef(today);
  const holding = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(holding.current), []);

  function show(nearest: number): void {
    latest.current = nearest;
    if (holding.current !== undefined) return;
    setStop(nearest);
    holding.current = setTimeout(() => {
      holding.current = undefined;
      if (latest.current !== nearest) show(latest.current);
    }, LEAST_SHOWN_MS);
  }
  useAnimatedReaction(
    () => stops[nearestStop(stops, day.get())]!,
    (nearest, before) => {
      if (nearest !== before) scheduleOnRN(show, nearest);
    },
  );
  return stop;
}
