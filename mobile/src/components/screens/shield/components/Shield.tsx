import type { ShieldLevel } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Drawing } from '@/components/common/Drawing';
import { OWN_LAYER } from '@/constants/layers';
import { xOfLane, type FieldLayout } from '../fieldLayout';
import { lookOf } from '../levelLooks';
import { SHIELD_SHAPE, shieldSvg } from '../shieldArt';

interface ShieldProps {
  level: ShieldLevel;
  layout: FieldLayout;
  at: SharedValue<number>;
}

export function Shield({ level, layout, at }: ShieldProps): ReactElement {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: xOfLane(at.get(), layout) }] }));
  // Narrower than its reach, since a visitor who only brushes a tip is nudged too.
  const width = 2 * level.reach * layout.stageWidth - layout.visitorSize * 0.5;
  const box = { width, height: width / SHIELD_SHAPE, left: -width / 2, top: layout.lineY + layout.visitorSize * 0.4 };
  return (
    <Animated.View testID="shield" style={[styles.shield, OWN_LAYER, box, slide]}>
      <Drawing svg={shieldSvg(lookOf(level).colour)} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', pointerEvents: 'none' },
});
