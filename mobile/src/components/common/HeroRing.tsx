import { ANIMALS, type AnimalType } from '@space-visitors/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';

interface HeroRingProps {
  width: number;
  height: number;
  drawHero: (animal: AnimalType, size: number, place: number) => ReactNode;
}

/** All eight heroes round the cup that forty chapters win. */
export function HeroRing({ width, height, drawHero }: HeroRingProps): ReactElement {
  const size = Math.round(Math.min(Math.sqrt(width * height) * 0.32, Math.min(width, height) * 0.38));
  return (
    <View style={[styles.middle, { width, height }]}>
      <Icon name="cup" size={Math.min(size * 1.15, Math.min(width, height) - size * 1.9)} />
      {ANIMALS.map((animal, place) => {
        // The largest is at the top.
        const turn = ((place + 1) / ANIMALS.length) * 2 * Math.PI;
        const left = ((width - size) / 2) * (1 + Math.sin(turn));
        const top = ((height - size) / 2) * (1 - Math.cos(turn));
        return (
          <View key={animal} style={[styles.middle, styles.hero, { left, top, width: size, height: size }]}>
            {drawHero(animal, size, place)}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
  hero: { position: 'absolute', pointerEvents: 'box-none' },
});
