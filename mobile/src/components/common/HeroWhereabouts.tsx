import type { AnimalType } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { HeroFace } from './HeroFace';
import { Pill } from './Pill';

export function HeroWhereabouts({ animal }: { animal: AnimalType }): ReactElement | null {
  const text = useWhereabouts(animal);
  if (text === undefined) return null;
  return (
    <Pill
      testID="whereabouts"
      picture={<HeroFace animal={animal} size={32} />}
      text={text}
      size={17}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
});
