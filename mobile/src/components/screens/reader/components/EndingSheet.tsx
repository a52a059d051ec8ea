import { chapterStates, type AnimalType } from '@space-visitors/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChapterSlots } from '@/components/common/ChapterSlots';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { HeroCard } from '@/components/common/HeroCard';
import { HeroWhereabouts } from '@/components/common/HeroWhereabouts';
import { NightSky } from '@/components/common/NightSky';
import { Sticker } from '@/components/common/Sticker';
import { chapterHref, goToRadar } from '@/hooks/navigation';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useProgress } from '@/store';
import type { Ending } from '../useEnding';
import { CONTROLS_HEIGHT } from './Sheet';

export function EndingSheet({
  animal,
  ending: { after, title, message },
}: {
  animal: AnimalType;
  ending: Ending;
}): ReactElement {
  const { t } = useTranslation();
  const progress = useProgress();
  const { isSideways } = useScreenShape();
  return (
    <NightSky testID="reader-ending" style={!isSideways && styles.aboveControls}>
      <HeroCard animal={animal} title={title} message={message} twinkles="star" silent>
        {after.kind === 'book-finished' ? (
          <View testID="book-sticker" style={styles.sticker}>
            <Sticker animal={animal} icon="book" size={96} />
          </View>
        ) : (
          <ChapterSlots states={chapterStates(progress, animal)} size={34} />
        )}
        {after.kind === 'read-on' && (
          <ChunkyButton
            testID="read-on"
            icon="book"
            label={t('reader.readOn', { index: after.chapter.index })}
            onPress={() => router.replace(chapterHref(after.chapter))}
          />
        )}
        {after.kind === 'find-hero' && <HeroWhereabouts animal={animal} />}
        {after.kind === 'find-hero' && (
          <ChunkyButton testID="to-radar" icon="radar" label={t('common.toRadar')} onPress={goToRadar} />
        )}
        {after.kind === 'book-finished' && (
          <ChunkyButton
            testID="to-library"
            icon="book"
            label={t('reader.toLibrary')}
            onPress={() => router.dismissTo('/library')}
          />
        )}
      </HeroCard>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  aboveControls: { paddingBottom: CONTROLS_HEIGHT - 12 },
  sticker: { alignItems: 'center', paddingVertical: 4 },
});
