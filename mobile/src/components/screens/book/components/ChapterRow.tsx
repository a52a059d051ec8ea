import { chapterKey, chapterMark, type ChapterRef } from '@space-visitors/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChapterSlot } from '@/components/common/ChapterSlots';
import { Drawing } from '@/components/common/Drawing';
import { Icon } from '@/components/common/Icon';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { COLOURS, GAP, OUTLINE } from '@/constants/theme';
import { chapterHref } from '@/hooks/navigation';
import { useLargeText } from '@/hooks/useTextScale';
import { useBookmarks, useCatalogue, useProgress } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';

/** A locked chapter opens too: the Reader then says which animal to look for. */
export function ChapterRow({ chapter, large }: { chapter: ChapterRef; large: boolean }): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const state = chapterMark(useProgress(), useBookmarks(), chapter);
  const listing = useCatalogue((catalogue) => catalogue[chapterKey(chapter)]);
  const number = t('library.chapter', { index: chapter.index });
  const title = listing?.title[language] ?? '';
  const isLocked = state === 'locked';
  const isStacked = useLargeText() && !large;
  const side = large ? 112 : 80;

  return (
    <Squashy
      testID={`chapter-${chapterKey(chapter)}`}
      label={[number, title, t(`library.state.${state}`)].join(', ')}
      onPress={() => router.push(chapterHref(chapter))}
      style={[styles.card, !isStacked && styles.row, isLocked && styles.locked]}
    >
      <View style={[styles.cover, { width: side, minHeight: side }, isStacked && styles.coverOver]}>
        {listing && <Drawing svg={listing.cover} crop style={[StyleSheet.absoluteFill, isLocked && styles.dimmed]} />}
        {isLocked && <Icon name="lock" size={side * 0.45} />}
      </View>
      <View style={isStacked ? styles.wordsUnder : styles.words}>
        <AppText size={large ? 18 : 14} colour={COLOURS.softInk}>
          {number}
        </AppText>
        <AppText font="title" size={large ? 26 : 19}>
          {title}
        </AppText>
      </View>
      <View style={isStacked && styles.corner}>
        <ChapterSlot index={chapter.index} state={state} size={large ? 46 : 34} />
      </View>
    </Squashy>
  );
}

const styles = StyleSheet.create({
  card: { ...PAPER, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP - 2, paddingRight: GAP - 2 },
  locked: { backgroundColor: COLOURS.mist },
  cover: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLOURS.skyTop,
    borderColor: COLOURS.ink,
    borderRightWidth: OUTLINE,
  },
  coverOver: { borderBottomWidth: OUTLINE },
  corner: { position: 'absolute', top: 2 * GAP, right: GAP },
  dimmed: { opacity: 0.35 },
  words: { flex: 1, paddingVertical: 4 },
  wordsUnder: { padding: GAP },
});
