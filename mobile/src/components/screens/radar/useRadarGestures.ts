import type { Visitor } from '@space-visitors/domain';
import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { BoxSize } from '@/hooks/useBoxSize';
import { useMotion } from '@/hooks/useMotion';
import { stores } from '@/store';
import type { RadarLayout } from './radarLayout';
import { MOST_ZOOM, nearestOrbit, turnFor, type Point, type RadarView } from './radarView';
import type { RadarMotion } from './useRadarMotion';
import { useUnsharedMoves } from './useUnsharedMoves';

const DRAG_DP = 12;
// Small children press and hold.
const LONGEST_TAP_MS = 3000;
const FASTEST_COAST = 7;

function holdSkyUnderFinger(isHeld: boolean): void {
  stores.holdSky('finger', isHeld);
}

export function useRadarGestures(
  layout: RadarLayout,
  box: BoxSize,
  { spin, zoom, coast, isHeld }: RadarMotion,
  onGreet: (visitor: Visitor) => void,
): ComposedGesture {
  const { isCalm } = useMotion();
  const touched = useSharedValue(-1);
  const zoomAtStart = useSharedValue(1);
  const { side, tokenSize } = layout;
  const orbits = layout.tokens.map(({ radius, angle }) => ({ radius, angle }));

  useAnimatedReaction(
    () => isHeld.get(),
    (held) => scheduleOnRN(holdSkyUnderFinger, held),
  );
  useEffect(() => () => holdSkyUnderFinger(false), []);
  useUnsharedMoves(isHeld);

  const greetToken = (index: number): void => {
    const token = layout.tokens[index];
    if (token) onGreet(token.visitor);
  };
  const view = (): RadarView => {
    'worklet';
    return { spin: spin.get(), zoom: zoom.get(), side };
  };
  const fromMiddle = ({ x, y }: Point): Point => {
    'worklet';
    return { x: x - box.width / 2, y: y - box.height / 2 };
  };

  const drag = Gesture.Pan()
    .minDistance(DRAG_DP)
    .averageTouches(true)
    .onBegin(() => {
      isHeld.set(true);
      coast.set(0);
    })
    .onChange((event) => {
      if (event.numberOfPointers > 1) return;
      spin.set(spin.get() + turnFor(fromMiddle(event), { x: event.changeX, y: event.changeY }, view()));
    })
    .onEnd((event) => {
      const speed = turnFor(fromMiddle(event), { x: event.velocityX, y: event.velocityY }, view());
      if (!isCalm) coast.set(Math.max(-FASTEST_COAST, Math.min(FASTEST_COAST, speed)));
    })
    .onFinalize(() => isHeld.set(false));

  const pinch = Gesture.Pinch()
    .onStart(() => zoomAtStart.set(zoom.get()))
    .onUpdate(({ scale }) => zoom.set(Math.max(1, Math.min(MOST_ZOOM, zoomAtStart.get() * scale))));

  // The visitor is chosen as the first finger lands, so neither the drift nor a second finger changes who is met.
  // Moving loses the race to the drag or the pinch. A `maxDistance` would, on the web, also fail any two-finger tap.
  const tap = Gesture.Tap()
    .maxDuration(LONGEST_TAP_MS)
    .onBegin((event) => touched.set(nearestOrbit(orbits, fromMiddle(event), view(), tokenSize)))
    .onEnd((_event, isTap) => {
      if (isTap) scheduleOnRN(greetToken, touched.get());
    });

  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}
