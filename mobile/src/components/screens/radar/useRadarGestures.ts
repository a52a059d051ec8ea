import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { BoxSize } from '@/hooks/useBoxSize';
import { useFingers } from '@/hooks/useFingers';
import { useMotion } from '@/hooks/useMotion';
import { useScreenShape } from '@/hooks/useScreenShape';
import type { Fingers, Point } from '@/services/touch/fingers';
import { stores } from '@/store';
import type { RadarLayout } from './layout/radarLayout';
import { MOST_ZOOM, targetAt, turnFor } from './layout/radarView';
import { targetsOf, type Target } from './layout/targets';
import type { RadarMotion } from './useRadarMotion';

const FASTEST_COAST = 7;
/** A touch this near the side of the screen is the hand that holds it, however soon it lifts. */
const GRIP_DP = 12;

function holdSkyUnderFinger(isHeld: boolean): void {
  stores.holdSky('finger', isHeld);
}

export function useRadarGestures(
  layout: RadarLayout,
  box: BoxSize,
  { view, spin, zoom, coast, idleSeconds, aim }: RadarMotion,
  onTap: (target: Target) => void,
): Fingers {
  const { isCalm } = useMotion();
  const screenWidth = useScreenShape().width;
  const { side } = layout;
  const targets = targetsOf(layout);
  const reaches = targets.map(({ radius, angle, size, room }) => ({ radius, angle, size, room }));
  const orbits = layout.tokens.map(({ radius, angle }) => ({ radius, angle }));

  /** By finger. It is chosen as the finger lands, so that the drift cannot change who is caught. */
  const targetUnder = useSharedValue<Record<number, number>>({});
  const lastTwoLandings = useSharedValue<Point[]>([]);
  const zoomAtStart = useSharedValue(1);
  useEffect(() => () => holdSkyUnderFinger(false), []);

  const fromMiddle = ({ x, y }: Point): Point => {
    'worklet';
    return { x: x - box.width / 2, y: y - box.height / 2 };
  };

  return useFingers({
    onDown: (finger) => {
      'worklet';
      const point = fromMiddle(finger);
      const stopsFlick = coast.get() !== 0;
      targetUnder.set({ ...targetUnder.get(), [finger.id]: stopsFlick ? -1 : targetAt(reaches, point, view.get()) });
      lastTwoLandings.set([...lastTwoLandings.get().slice(-1), point]);
      coast.set(0);
      idleSeconds.set(0);
      scheduleOnRN(holdSkyUnderFinger, true);
    },
    onAllUp: () => {
      'worklet';
      scheduleOnRN(holdSkyUnderFinger, false);
    },
    onDrag: (drag) => {
      'worklet';
      idleSeconds.set(0);
      spin.set(spin.get() + turnFor(fromMiddle(drag), { x: drag.changeX, y: drag.changeY }, view.get(), side));
    },
    onDragEnd: (drag, isLifted) => {
      'worklet';
      const speed = turnFor(fromMiddle(drag), { x: drag.velocityX, y: drag.velocityY }, view.get(), side);
      if (isLifted && !isCalm) coast.set(Math.max(-FASTEST_COAST, Math.min(FASTEST_COAST, speed)));
    },
    onPinchStart: () => {
      'worklet';
      const [a, b] = lastTwoLandings.get();
      if (a && b) aim(orbits, { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
      zoomAtStart.set(zoom.get());
    },
    onPinch: (scale) => {
      'worklet';
      zoom.set(Math.max(1, Math.min(MOST_ZOOM, zoomAtStart.get() * scale)));
    },
    onTap: ({ id, absoluteX }) => {
      const target = targets[targetUnder.get()[id] ?? -1];
      const isGrip = Math.min(absoluteX, screenWidth - absoluteX) < GRIP_DP;
      if (target && !(isGrip && 'visitor' in target)) onTap(target);
    },
  });
}
