import {
  AnimalSchema,
  chaptersOf,
  chapterStates,
  heroFullName,
  isBookFinished,
  nextLockedChapter,
  type AnimalType,
} from '@space-visitors/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { BackButton } from '@/components/common/BackButton';
import { NightSky } from '@/components/common/NightSky';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { WayBack } from '@/components/common/WayBack';
import { GAP } from '@/constants/theme';
import { useLockedChapter } from '@/hooks/useLockedChapter';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import { useProgress } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { BookStatus } from './components/BookStatus';
import { ChapterRow } from './components/ChapterRow';

/** A lower screen would hide the fifth chapter. */
const ROOM_FOR_LARGE_ROWS = 780;

export function BookScreen(): ReactElement {
  const t = useTranslate();
  const { animal } = useLocalSearchParams();
  return v.is(AnimalSchema, animal) ? <Book animal={animal} /> : <WayBack title={t('lost.page')} />;
}

function Book({ animal }: { animal: AnimalType }): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const { height, isWide, isTablet, isSideways } = useScreenShape();
  // Enlarged, the status would fill a phone's screen.
  const hasChaptersFirst = useLargeText() && !isWide && !isTablet;
  const progress = useProgress();
  const { message } = useLockedChapter(animal);
  const allOpen = t(isBookFinished(progress, animal) ? 'reader.bookFinished' : 'library.allOpen');
  const line = nextLockedChapter(progress, animal) ? message : allOpen;
  const name = heroFullName(animal, language);
  const hasUnread = chapterStates(progress, animal).includes('unlocked');
  const spoken = `${name}\n${hasUnread ? t('library.pickChapter') : line}`;

  return (
    <NightSky testID="book-screen">
      <ScreenHeader title={name} left={<BackButton />} right={<SpeakerButton text={spoken} />} />
      <ScrollingColumn
        centred={isTablet}
        maxWidth={isWide ? 1040 : 640}
        style={[isWide && styles.sideBySide, isSideways && styles.fromTheTop, hasChaptersFirst && styles.reversed]}
      >
        <View style={isWide && styles.status}>
          <BookStatus animal={animal} line={line} />
        </View>
        <View style={[styles.chapters, isWide && styles.wideChapters]}>
          {chaptersOf(animal).map((chapter) => (
            <ChapterRow key={chapter.index} chapter={chapter} large={isTablet && height >= ROOM_FOR_LARGE_ROWS} />
          ))}
        </View>
      </ScrollingColumn>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 3 * GAP },
  fromTheTop: { alignItems: 'flex-start', gap: GAP },
  reversed: { flexDirection: 'column-reverse' },
  status: { flex: 2 },
  chapters: { gap: 8 },
  wideChapters: { flex: 3 },
});
