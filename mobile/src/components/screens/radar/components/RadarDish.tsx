import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Drawing } from '@/components/common/Drawing';
import { Moving } from '@/components/common/Moving';
import { Placed } from '@/components/common/Placed';
import type { Place } from '@/components/common/placedProps';
import { TURN } from '@/constants/keyframes';
import { COLOURS } from '@/constants/theme';
import { ringsSvg, SWEEP } from '../radarArt';
import type { RadarLayout } from '../radarLayout';
import { earthDrop } from '../radarView';
import type { RadarMotion } from '../useRadarMotion';

interface RadarDishProps {
  layout: RadarLayout;
  motion: RadarMotion;
  isShowing: boolean;
}

/** What zooms but does not spin: the rings, their labels and the beam. Only the Moon's ring names the unit. */
export function RadarDish({ layout: { side, rings }, motion: { zoom }, isShowing }: RadarDishProps): ReactElement {
  const { t } = useTranslation();
  const zoomed = (): Place => {
    'worklet';
    return { x: 0, y: earthDrop(zoom.get(), side), scale: zoom.get() };
  };
  const labelSize = Math.round(9 + side / 100);

  return (
    <Placed place={zoomed} style={[styles.dish, { width: side, height: side, margin: -side / 2 }]}>
      <Drawing svg={ringsSvg({ side, rings })} size={side} />
      <Moving keyframes={TURN} ms={9000} steady paused={!isShowing} style={StyleSheet.absoluteFill}>
        <Drawing svg={SWEEP} size={side} />
      </Moving>
      {rings.map(({ moons, radius }) => (
        <View key={moons} aria-hidden style={[styles.label, { top: side / 2 - radius - labelSize * 0.66 }]}>
          <AppText size={labelSize} colour={moons === 1 ? COLOURS.gold : COLOURS.starlight} maxScale={1}>
            {moons === 1 ? t('distance.moons', { count: moons }) : String(moons)}
          </AppText>
        </View>
      ))}
    </Placed>
  );
}

const styles = StyleSheet.create({
  dish: { position: 'absolute', left: '50%', top: '50%', alignItems: 'center', pointerEvents: 'none' },
  label: { position: 'absolute', paddingHorizontal: 5, borderRadius: 10, backgroundColor: '#33288A' },
});
