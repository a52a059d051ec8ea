import { type ChapterPackage } from '@space-visitors/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { BackButton } from '@/components/common/BackButton';
import { Covered } from '@/components/common/Covered';
import { Placed } from '@/components/common/Placed';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { COLOURS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenShape } from '@/hooks/useScreenShape';
import { explorer } from '@/store';
import { useLanguage } from '@/store/language';
import { playSound } from '@/store/sounds';
import { useDrawnSheets } from '../useDrawnSheets';
import { useEnding } from '../useEnding';
import { usePageTurns } from '../usePageTurns';
import { BookSheet } from './BookSheet';
import { EndingSheet } from './EndingSheet';
import { ReaderBar } from './ReaderBar';
import { ReaderControls } from './ReaderControls';

/** Sheet 0 is the cover, then come the pages, then the ending. */
export function OpenBook({ chapter }: { chapter: ChapterPackage }): ReactElement {
  const language = useLanguage();
  const { width } = useScreenShape();
  const { animal, index, pages } = chapter;
  const ending = useEnding(chapter);
  const [at, setAt] = useState(() => Math.min(explorer().bookmarkOf(chapter), pages.length - 1));
  const last = pages.length + 1;
  const text = [chapter.title[language], ...pages.map((page) => page.text[language]), ending.spoken][at]!;
  useAnnouncement(text);

  function turnTo(to: number): void {
    setAt(to);
    playSound(to === last ? 'cheer' : 'page');
    explorer().setBookmark(chapter, to < pages.length ? to : 0);
    if (to === pages.length) void explorer().markRead({ animal, index });
  }
  const { swipe, strip } = usePageTurns(at, last, width, turnTo);
  const drawn = useDrawnSheets(at, last);

  return (
    <View testID="reader" style={styles.book}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.book}>
          <Placed place={strip} style={[styles.strip, { width: width * (last + 1) }]}>
            {drawn.map((number) => (
              <Covered key={number} isCovered={number !== at} style={[styles.slot, { left: number * width, width }]}>
                {number === last ? (
                  <EndingSheet animal={animal} ending={ending} />
                ) : (
                  <BookSheet chapter={chapter} number={number} isCurrent={number === at} />
                )}
              </Covered>
            ))}
          </Placed>
        </View>
      </GestureDetector>
      <ReaderBar>
        <BackButton icon="close" />
        <SpeakerButton text={text} />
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
