import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Place } from '@/components/common/placedProps';
import { useMotion } from '@/hooks/useMotion';

const TURN_MS = 320;
const FAR_ENOUGH = 0.18;
const FLICK_DP_A_SECOND = 500;

interface PageTurns {
  swipe: PanGesture;
  /** Slides the strip on which the sheets lie side by side. */
  strip: () => Place;
}

export function usePageTurns(at: number, last: number, width: number, onTurn: (to: number) => void): PageTurns {
  const { isStill, slowdown } = useMotion();
  const duration = isStill ? 0 : TURN_MS * slowdown;
  const position = useSharedValue(at);

  useEffect(
    () => position.set(withTiming(at, { duration, easing: Easing.out(Easing.cubic) })),
    [at, duration, position],
  );

  const swipe = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-24, 24])
    .onUpdate(({ translationX }) => {
      const pulled = Math.max(-1, Math.min(1, translationX / width));
      position.set(Math.max(0, Math.min(last, at - pulled)));
    })
    .onEnd(({ translationX, velocityX }, isDone) => {
      const isFlick = Math.abs(velocityX) > FLICK_DP_A_SECOND && velocityX * translationX > 0;
      const turns = isDone && (Math.abs(translationX) > width * FAR_ENOUGH || isFlick);
      const to = turns ? Math.max(0, Math.min(last, at - Math.sign(translationX))) : at;
      position.set(withTiming(to, { duration, easing: Easing.out(Easing.cubic) }));
      if (to !== at) scheduleOnRN(onTurn, to);
    });

  const strip = (): Place => {
    'worklet';
    return { x: -position.get() * width, y: 0, scale: 1 };
  };
  return { swipe, strip };
}
