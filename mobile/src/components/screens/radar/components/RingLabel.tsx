import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { COLOURS } from '@/constants/theme';
import { useTranslate } from '@/store/language';
import type { Ring } from '../layout/radarLayout';
import { MOST_ZOOM } from '../layout/radarView';
import type { RadarMotion } from '../useRadarMotion';
import { Orbiting } from './Orbiting';

interface RingLabelProps {
  ring: Ring;
  side: number;
  motion: RadarMotion;
}

/** Only the Moon's ring names the unit. */
export function RingLabel({ ring, side, motion }: RingLabelProps): ReactElement {
  const t = useTranslate();
  const size = Math.round(8 + side / 100) * MOST_ZOOM;
  const isMoons = ring.moons === 1;
  return (
    <Orbiting aria-hidden rider={{ ...ring, size: size * 3 }} motion={motion} style={styles.rider}>
      <View style={[styles.label, { paddingHorizontal: size * 0.4, borderRadius: size }]}>
        <AppText size={size} colour={isMoons ? COLOURS.gold : COLOURS.starlight} maxScale={1}>
          {isMoons ? t('radar.moonRing') : String(ring.moons)}
        </AppText>
      </View>
    </Orbiting>
  );
}

const styles = StyleSheet.create({
  rider: { pointerEvents: 'none' },
  label: { backgroundColor: COLOURS.ink },
});
