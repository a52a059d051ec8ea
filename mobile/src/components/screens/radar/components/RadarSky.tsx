import type { Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Drawing } from '@/components/common/Drawing';
import { RoundButton } from '@/components/common/RoundButton';
import { EARTH, MOON } from '@/constants/art/space';
import type { BoxSize } from '@/hooks/useBoxSize';
import { layOutRadar } from '../radarLayout';
import { MOST_ZOOM } from '../radarView';
import { useRadarGestures } from '../useRadarGestures';
import { useRadarMotion } from '../useRadarMotion';
import { Orbiting } from './Orbiting';
import { RadarDish } from './RadarDish';
import { VisitorToken } from './VisitorToken';

const CENTRE = { radius: 0, angle: 0 };

interface RadarSkyProps {
  visitors: readonly Visitor[];
  box: BoxSize;
  isShowing: boolean;
  onGreet: (visitor: Visitor) => void;
}

export function RadarSky({ visitors, box, isShowing, onGreet }: RadarSkyProps): ReactElement {
  const { t } = useTranslation();
  const layout = layOutRadar(visitors, Math.min(box.width, box.height));
  const { side, earthSize } = layout;
  const motion = useRadarMotion(isShowing);
  const gestures = useRadarGestures(layout, box, motion, onGreet);
  const corner = Math.min(12, 2 + (Math.max(box.width, box.height) - side) / 4);

  return (
    <>
      <GestureDetector gesture={gestures}>
        <View testID="radar" collapsable={false} style={styles.sky}>
          <RadarDish layout={layout} motion={motion} isShowing={isShowing} />
          <Orbiting orbit={CENTRE} side={side} size={earthSize} motion={motion}>
            <Drawing svg={EARTH} size={earthSize * MOST_ZOOM} />
          </Orbiting>
          <Orbiting orbit={layout.moon} side={side} size={earthSize * 0.38} motion={motion}>
            <Drawing svg={MOON} size={earthSize * 0.38 * MOST_ZOOM} />
          </Orbiting>
          {layout.tokens.map((token) => (
            <VisitorToken key={token.visitor.id} token={token} layout={layout} motion={motion} />
          ))}
        </View>
      </GestureDetector>
      <RoundButton
        testID="zoom-out"
        icon="minus"
        label={t('radar.zoomOut')}
        repeatable
        onPress={() => motion.zoomBy(-1)}
        style={[styles.zoom, { left: corner, bottom: corner / 2 }]}
      />
      <RoundButton
        testID="zoom-in"
        icon="plus"
        label={t('radar.zoomIn')}
        repeatable
        onPress={() => motion.zoomBy(1)}
        style={[styles.zoom, { right: corner, bottom: corner / 2 }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden' },
  zoom: { position: 'absolute' },
});
