import { flownAtStart, type Flight, type Visitor } from '@space-visitors/domain';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { Placed } from '@/components/common/Placed';
import type { Place } from '@/components/common/placedProps';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { placeOnLeg, type FieldLayout } from '../fieldLayout';

interface FlyerProps {
  flight: Flight;
  visitor: Visitor;
  layout: FieldLayout;
}

/** Draws a flight. The rules keep their own time, and never ask where it has got to. */
export function Flyer({ flight, visitor, layout }: FlyerProps): ReactElement {
  const { id, lane, leg, legMs } = flight;
  const legsDone = leg === 'coming' ? 0 : 1;
  const flown = flownAtStart(flight);
  // From 0 to 1 on the way in, and on to 2 on the way out.
  const travelled = useSharedValue(legsDone + flown);
  useEffect(() => {
    travelled.set(legsDone + flown);
    // The flight is the game itself, so reduce-motion slows it and must not skip it.
    travelled.set(
      withTiming(legsDone + 1, {
        duration: legMs * (1 - flown),
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [legsDone, flown, legMs, travelled]);

  const fly = (): Place => {
    'worklet';
    const along = travelled.get();
    const isOut = along > 1;
    const { x, y } = placeOnLeg({ id, lane, leg: isOut ? leg : 'coming' }, isOut ? along - 1 : along, layout);
    return { x, y, scale: 1 };
  };
  const size = layout.visitorSize;
  return (
    <Placed testID={`flyer-${leg}`} place={fly} style={[styles.flyer, { left: -size / 2, top: -size / 2 }]}>
      <VisitorBadge visitor={visitor} size={size} isStarred={leg === 'nudged'} markSize={size * 0.55} />
    </Placed>
  );
}

const styles = StyleSheet.create({
  flyer: { position: 'absolute', pointerEvents: 'none' },
});
