import type { Flight, ShieldLevel, Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { FingerArea } from '@/components/common/FingerArea';
import { Icon } from '@/components/common/Icon';
import { Moving } from '@/components/common/Moving';
import { EARTH } from '@/constants/art/space';
import { PULSE } from '@/constants/keyframes';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { useFingers } from '@/hooks/useFingers';
import { xOfLane, type FieldLayout } from '../fieldLayout';
import type { Steering } from '../useSteering';
import { Flyer } from './Flyer';
import { Shield } from './Shield';

/** A finger that lands this near a side may be holding the device, so it steers only once it taps or drags. */
const GRIP = 28;

interface FieldProps {
  level: ShieldLevel;
  layout: FieldLayout;
  cast: Visitor[];
  flights: Flight[];
  steering: Steering;
  /** Shows a child who cannot read the hint where to touch. */
  showsHand: boolean;
}

/** A touch anywhere sends the shield there, so the child's hand need not cover it. */
export function Field({ level, layout, cast, flights, steering, showsHand }: FieldProps): ReactElement {
  const { width, stageLeft, stageWidth, earthSize, earthTop, visitorSize, lineY } = layout;
  const { drawnAt, steer } = steering;
  const steerTo = (x: number, glides: boolean): void => {
    'worklet';
    steer((x - stageLeft) / stageWidth, glides);
  };
  const fingers = useFingers({
    onDown: ({ x }) => {
      'worklet';
      if (x > GRIP && x < width - GRIP) steerTo(x, true);
    },
    onDrag: ({ x }) => {
      'worklet';
      steerTo(x, false);
    },
    onTap: ({ x }) => steerTo(x, true),
  });
  const next = flights.find((flight) => flight.leg === 'coming');
  const ring = { width: visitorSize, height: visitorSize, borderRadius: visitorSize / 2, top: lineY - visitorSize / 2 };

  return (
    <FingerArea fingers={fingers} style={styles.field}>
      <Drawing
        svg={EARTH}
        size={earthSize}
        style={{ position: 'absolute', top: earthTop, left: (width - earthSize) / 2 }}
      />
      {next && (
        <View
          testID="shield-target"
          style={[styles.target, ring, { left: xOfLane(next.lane, layout) - visitorSize / 2 }]}
        >
          {showsHand && (
            <Moving keyframes={PULSE} ms={900}>
              <Icon name="hand" size={visitorSize * 0.66} />
            </Moving>
          )}
        </View>
      )}
      <Shield level={level} layout={layout} at={drawnAt} />
      {flights.map((flight) => (
        <Flyer key={flight.id} flight={flight} visitor={cast[flight.guest]!} layout={layout} />
      ))}
    </FingerArea>
  );
}

const styles = StyleSheet.create({
  field: { position: 'absolute', inset: 0 },
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE,
    borderStyle: 'dashed',
    borderColor: COLOURS.white,
    backgroundColor: '#FFFFFF26',
    pointerEvents: 'none',
  },
});
