import type { ShieldLevel } from '@space-visitors/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { STARFIELD } from '@/constants/art/space';
import { lookOf } from '@/constants/levelLooks';
import { useScreenShape } from '@/hooks/useScreenShape';
import { planetSvg } from '../shieldArt';

/** Each level has its own colours, and a far planet. */
export function LevelSky({ level, children }: { level: ShieldLevel; children: ReactNode }): ReactElement {
  const { isTablet } = useScreenShape();
  const { sky, colour } = lookOf(level);
  const side = level.number % 2 === 0 ? 'left' : 'right';
  return (
    <View style={styles.sky}>
      <LinearGradient colors={sky} style={StyleSheet.absoluteFill} />
      <Drawing svg={STARFIELD} crop style={StyleSheet.absoluteFill} />
      <Drawing
        svg={planetSvg(colour, level.number % 3 !== 0)}
        size={isTablet ? 300 : 170}
        style={[styles.planet, { [side]: '2%' }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, overflow: 'hidden' },
  planet: { position: 'absolute', top: '27%', opacity: 0.35 },
});
