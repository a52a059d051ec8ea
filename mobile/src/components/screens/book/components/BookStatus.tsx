import { hasMet, isBookFinished, nextLockedChapter, type AnimalType } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { HeroFace } from '@/components/common/HeroFace';
import { HeroWhereabouts } from '@/components/common/HeroWhereabouts';
import { LivelyHero } from '@/components/common/LivelyHero';
import { Sticker } from '@/components/common/Sticker';
import { COLOURS, GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useProgress } from '@/store/progress';

/** The hero, and how to get the next chapter. */
export function BookStatus({ animal }: { animal: AnimalType }): ReactElement {
  const { t } = useTranslation();
  const { height, isWide, isTablet } = useScreenShape();
  const progress = useProgress();
  const size = Math.round(height * (isWide ? 0.4 : isTablet ? 0.2 : 0.15));
  const isFinished = isBookFinished(progress, animal);
  const allOpen = isFinished ? t('reader.bookFinished') : t('library.allOpen');

  return (
    <View style={styles.status}>
      <View style={[styles.hero, !isWide && styles.beside]}>
        {hasMet(progress, animal) ? (
          <LivelyHero animal={animal} size={size} />
        ) : (
          <HeroFace animal={animal} size={size * 0.8} silhouette />
        )}
        <AppText size={isTablet ? 24 : 17} colour={COLOURS.paper} centred={isWide} style={styles.words}>
          {nextLockedChapter(progress, animal) ? t(`library.lookFor.${animal}`) : allOpen}
        </AppText>
        {isFinished && <Sticker animal={animal} icon="book" size={isTablet ? 96 : 64} />}
      </View>
      <HeroWhereabouts animal={animal} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 8 },
  hero: { alignItems: 'center', gap: GAP },
  beside: { flexDirection: 'row', justifyContent: 'center', paddingRight: 8 },
  words: { flexShrink: 1 },
});
