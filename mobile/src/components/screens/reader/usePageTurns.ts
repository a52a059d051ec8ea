import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Place } from '@/components/common/placedProps';
import { useFingers } from '@/hooks/useFingers';
import { useMotion } from '@/hooks/useMotion';
import type { Fingers } from '@/services/touch/fingers';

const TURN_MS = 320;
const FAR_ENOUGH = 0.18;
const FLICK_DP_A_SECOND = 500;

interface PageTurns {
  swipe: Fingers;
  turn: (to: number) => void;
  /** Slides the strip on which the sheets lie side by side. */
  strip: () => Place;
  /** The sheet on which the strip last came to rest. */
  settledAt: number;
  /** The sheets to draw: two at rest, and never more than three. */
  drawn: number[];
}

export function usePageTurns(at: number, last: number, width: number, onTurn: (to: number) => void): PageTurns {
  const { isStill, slowdown } = useMotion();
  const duration = isStill ? 0 : TURN_MS * slowdown;
  const position = useSharedValue(at);
  const [settledAt, setSettledAt] = useState(at);
  const [pulledBackAt, setPulledBackAt] = useState<number>();

  /** The sheet that the strip is sliding to, which can be ahead of `at`. */
  const heading = useSharedValue(at);

  // The sheet ahead waits until the strip rests or a finger pulls at it, so that no slide shares its frames with a new picture.
  const hasAhead = at <= settledAt;
  // Few turns go back, and a picture is hundreds of views on a phone.
  const hasBehind = at > settledAt || pulledBackAt === at;
  const drawn = [...(hasBehind ? [at - 1] : []), at, ...(hasAhead ? [at + 1] : [])].filter(
    (number) => number >= 0 && number <= last,
  );

  const slideTo = (to: number): void => {
    'worklet';
    heading.set(to);
    position.set(withTiming(to, { duration, easing: Easing.out(Easing.cubic) }));
  };
  const followAt = useEffectEvent(() => heading.get() !== at && slideTo(at));
  useEffect(() => {
    followAt();
    const settle = (): void => {
      setSettledAt(at);
      setPulledBackAt(undefined);
    };
    const sliding = setTimeout(() => startTransition(settle), duration);
    return () => clearTimeout(sliding);
  }, [at, duration]);

  /** A sheet that is drawn already slides in at once, and React catches up between the slide's frames. */
  function turn(to: number): void {
    if (!drawn.includes(to)) return onTurn(to);
    if (heading.get() !== to) slideTo(to);
    startTransition(() => onTurn(to));
  }

  const swipe = useFingers({
    axis: 'x',
    onDragStart() {
      'worklet';
      scheduleOnRN(setSettledAt, heading.get());
    },
    onDrag({ translationX }) {
      'worklet';
      const from = heading.get();
      if (translationX > 0 && pulledBackAt !== from) scheduleOnRN(setPulledBackAt, from);
      const pulled = Math.max(-1, Math.min(1, translationX / width));
      position.set(Math.max(0, Math.min(last, from - pulled)));
    },
    onDragEnd({ translationX, velocityX }, isLifted) {
      'worklet';
      const from = heading.get();
      const isFlick = Math.abs(velocityX) > FLICK_DP_A_SECOND && velocityX * translationX > 0;
      const turns = isLifted && (Math.abs(translationX) > width * FAR_ENOUGH || isFlick);
      const to = turns ? Math.max(0, Math.min(last, from - Math.sign(translationX))) : from;
      slideTo(to);
      if (to !== from) scheduleOnRN(turn, to);
    },
  });

  const strip = (): Place => {
    'worklet';
    return { x: -position.get() * width, y: 0, scale: 1 };
  };
  return { swipe, turn, strip, settledAt, drawn };
}
