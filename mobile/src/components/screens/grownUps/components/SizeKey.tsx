import { ANIMALS, diameterRange, type AnimalType } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { HeroFace } from '@/components/common/HeroFace';
import { useLargeText } from '@/hooks/useTextScale';
import { useTranslate } from '@/store/language';
import { Section } from './Section';

/** Which sizes of rock are which animal. */
export function SizeKey(): ReactElement {
  const t = useTranslate();
  const hasLargeText = useLargeText();

  function range(animal: AnimalType): string {
    const { min, max } = diameterRange(animal);
    if (min === undefined) return t('grownUps.facts.underMetres', { max });
    return max === undefined ? t('grownUps.facts.fromMetres', { min }) : t('grownUps.facts.metres', { min, max });
  }

  return (
    <Section testID="size-key" icon="bulb" title={t('grownUps.facts.sizeKey')}>
      <View style={styles.key}>
        {ANIMALS.map((animal) => (
          <View key={animal} style={[styles.animal, { width: hasLargeText ? '100%' : '50%' }]}>
            <View accessible role="img" aria-label={t(`animals.${animal}`)}>
              <HeroFace animal={animal} size={32} />
            </View>
            <AppText size={15} style={styles.range}>
              {range(animal)}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  animal: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  range: { flex: 1 },
});
