import { chapterStates, hasCaught, heroFullName, heroName, type AnimalType } from '@space-visitors/domain';
import { HERO_COLOURS } from '@space-visitors/stories/heroes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChapterSlots } from '@/components/common/ChapterSlots';
import { HeroFace } from '@/components/common/HeroFace';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { useProgress } from '@/store';
import { useLanguage } from '@/store/language';

/** A tile's height without its face: borders, name and slots. */
const FRAME = { small: 73, large: 92 };
const FACE = { least: 62, most: 180 };

interface HeroTileProps {
  animal: AnimalType;
  /** The room there is. A tile is taller if its face would be too small. */
  height: number;
  large: boolean;
}

export function HeroTile({ animal, height, large }: HeroTileProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const progress = useProgress();
  const faceSize = Math.max(FACE.least, Math.min(FACE.most, Math.floor(height - FRAME[large ? 'large' : 'small'])));
  const isMet = hasCaught(progress, animal);
  const states = chapterStates(progress, animal);
  const summary = t('library.summary', {
    unlocked: states.filter((state) => state !== 'locked').length,
    read: states.filter((state) => state === 'read').length,
  });

  return (
    <Squashy
      testID={`hero-${animal}`}
      label={[heroFullName(animal, language), !isMet && t('library.notMet'), summary].filter(Boolean).join(', ')}
      onPress={() => router.push(`/book/${animal}`)}
      style={styles.tile}
    >
      <View style={[styles.portrait, { backgroundColor: isMet ? HERO_COLOURS[animal].tint : COLOURS.mist }]}>
        <HeroFace animal={animal} size={faceSize} silhouette={!isMet} />
      </View>
      <View style={styles.caption}>
        <AppText font="title" size={large ? 26 : 19} centred>
          {heroName(animal, language)}
        </AppText>
        <ChapterSlots states={states} size={large ? 34 : 23} />
      </View>
    </Squashy>
  );
}

const styles = StyleSheet.create({
  tile: { ...PAPER, flex: 1, borderRadius: 18, overflow: 'hidden' },
  portrait: { alignItems: 'center', paddingVertical: 1, borderBottomWidth: OUTLINE, borderColor: COLOURS.ink },
  caption: { paddingTop: 3, paddingBottom: 7, gap: 2 },
});
