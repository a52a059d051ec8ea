import { AnimalSchema, chaptersOf, heroFullName } from '@space-visitors/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { BackButton } from '@/components/common/BackButton';
import { NightSky } from '@/components/common/NightSky';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { WayBack } from '@/components/common/WayBack';
import { GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLanguage } from '@/store/language';
import { BookStatus } from './components/BookStatus';
import { ChapterRow } from './components/ChapterRow';

export function BookScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isWide, isTablet, isSideways } = useScreenShape();
  const { animal } = useLocalSearchParams();
  if (!v.is(AnimalSchema, animal)) return <WayBack title={t('lost.page')} />;

  return (
    <NightSky testID="book-screen">
      <ScreenHeader title={heroFullName(animal, language)} left={<BackButton />} />
      <ScrollingColumn
        centred={isTablet}
        maxWidth={isWide ? 1040 : 640}
        style={[isWide && styles.sideBySide, isSideways && styles.fromTheTop]}
      >
        <View style={isWide && styles.status}>
          <BookStatus animal={animal} />
        </View>
        <View style={[styles.chapters, isWide && styles.wideChapters]}>
          {chaptersOf(animal).map((chapter) => (
            <ChapterRow key={chapter.index} chapter={chapter} large={isTablet} />
          ))}
        </View>
      </ScrollingColumn>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 3 * GAP },
  fromTheTop: { alignItems: 'flex-start', gap: GAP },
  status: { flex: 2 },
  chapters: { gap: 8 },
  wideChapters: { flex: 3 },
});
