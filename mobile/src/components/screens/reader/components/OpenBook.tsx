import { chapterKey, heroFullName, markRead, type ChapterPackage } from '@space-visitors/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/common/AppText';
import { BackButton } from '@/components/common/BackButton';
import { Covered } from '@/components/common/Covered';
import { Placed } from '@/components/common/Placed';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { COLOURS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenShape } from '@/hooks/useScreenShape';
import { bookmarkOf, setBookmark, useCatalogue } from '@/store/books';
import { useLanguage } from '@/store/language';
import { playSound } from '@/store/sounds';
import { takeStep } from '@/store/steps';
import { useEnding } from '../useEnding';
import { usePageTurns } from '../usePageTurns';
import { EndingSheet } from './EndingSheet';
import { ReaderBar } from './ReaderBar';
import { ReaderControls } from './ReaderControls';
import { Sheet } from './Sheet';
import { StoryText } from './StoryText';

/** Sheet 0 is the cover, then come the pages, then the ending. */
export function OpenBook({ chapter }: { chapter: ChapterPackage }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width, isTablet } = useScreenShape();
  const { animal, index, pages } = chapter;
  const cover = useCatalogue((catalogue) => catalogue[chapterKey(chapter)]?.cover);
  const ending = useEnding(chapter);
  const [at, setAt] = useState(() => Math.min(bookmarkOf(chapter), pages.length - 1));
  const last = pages.length + 1;
  const text = [chapter.title[language], ...pages.map((page) => page.text[language]), ending.spoken][at]!;
  useAnnouncement(text);

  function turnTo(to: number): void {
    setAt(to);
    playSound(to === last ? 'cheer' : 'page');
    setBookmark(chapter, to < pages.length ? to : 0);
    if (to === pages.length) void takeStep((progress, stamp) => markRead(progress, { animal, index }, stamp));
  }
  const { swipe, strip } = usePageTurns(at, last, width, turnTo);

  function sheet(number: number): ReactElement {
    const page = pages[number - 1];
    if (number === last) return <EndingSheet animal={animal} ending={ending} />;
    if (page) {
      return (
        <Sheet picture={page.picture}>
          <StoryText isCurrent={number === at} size={isTablet ? 32 : 22}>
            {page.text[language]}
          </StoryText>
        </Sheet>
      );
    }
    return (
      <Sheet picture={cover ?? pages[0]!.picture}>
        <AppText size={isTablet ? 26 : 18} colour={COLOURS.softInk} centred>
          {`${heroFullName(animal, language)}\n${t('library.chapter', { index })}`}
        </AppText>
        <StoryText isCurrent={at === 0} role="heading" font="title" size={isTablet ? 50 : 32} centred maxScale={1.4}>
          {chapter.title[language]}
        </StoryText>
      </Sheet>
    );
  }

  // Both neighbours are already drawn, so a turn never shows a blank.
  const nearby = [at - 1, at, at + 1].filter((number) => number >= 0 && number <= last);
  return (
    <View testID="reader" style={styles.book}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.book}>
          <Placed place={strip} style={[styles.strip, { width: width * (last + 1) }]}>
            {nearby.map((number) => (
              <Covered key={number} isCovered={number !== at} style={[styles.slot, { left: number * width, width }]}>
                {sheet(number)}
              </Covered>
            ))}
          </Placed>
        </View>
      </GestureDetector>
      <ReaderBar>
        <BackButton />
        <SpeakerButton text={text} staysOn />
      </ReaderBar>
      <ReaderControls at={at} pageCount={pages.length} onTurn={turnTo} />
    </View>
  );
}

const styles = StyleSheet.create({
  book: { flex: 1, overflow: 'hidden', backgroundColor: COLOURS.paper },
  strip: { flex: 1 },
  slot: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
});
