import type { ShieldLevel } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Drawing } from '@/components/common/Drawing';
import { Placed } from '@/components/common/Placed';
import type { Place } from '@/components/common/placedProps';
import { lookOf } from '@/constants/levelLooks';
import { xOfLane, type FieldLayout } from '../fieldLayout';
import { SHIELD_SHAPE, shieldSvg } from '../shieldArt';

interface ShieldProps {
  level: ShieldLevel;
  layout: FieldLayout;
  at: SharedValue<number>;
}

export function Shield({ level, layout, at }: ShieldProps): ReactElement {
  const slide = (): Place => {
    'worklet';
    return { x: xOfLane(at.get(), layout), y: 0, scale: 1 };
  };
  // Narrower than its reach, since a visitor who only brushes a tip is nudged too.
  const width = 2 * level.reach * layout.stageWidth - layout.visitorSize * 0.5;
  const box = { width, height: width / SHIELD_SHAPE, left: -width / 2, top: layout.lineY + layout.visitorSize * 0.4 };
  return (
    <Placed testID="shield" place={slide} style={[styles.shield, box]}>
      <Drawing svg={shieldSvg(lookOf(level).colour)} style={StyleSheet.absoluteFill} />
    </Placed>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', pointerEvents: 'none' },
});
