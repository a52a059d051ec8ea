import { sizeRank, type AnimalType } from '@space-visitors/domain';
import { heroLayers } from '@space-visitors/stories/heroes';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FLOAT } from '@/constants/keyframes';
import { Moving } from './Moving';
import { WavingFigure } from './WavingFigure';

interface LivelyHeroProps {
  animal: AnimalType;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A hero who floats, blinks and waves. */
export function LivelyHero({ animal, size, style }: LivelyHeroProps): ReactElement {
  const phase = (sizeRank(animal) * 0.382) % 1;
  return (
    <Moving keyframes={FLOAT} ms={4200} phase={phase} style={[styles.figure, { width: size, height: size }, style]}>
      <WavingFigure layers={heroLayers(animal)} size={size} phase={phase} />
    </Moving>
  );
}

const styles = StyleSheet.create({
  figure: { pointerEvents: 'none' },
});
