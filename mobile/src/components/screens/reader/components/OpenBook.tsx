import type { ChapterPackage } from '@space-visitors/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '@/components/common/BackButton';
import { Covered } from '@/components/common/Covered';
import { FingerArea } from '@/components/common/FingerArea';
import { Placed } from '@/components/common/Placed';
import { Speaker } from '@/components/common/SpeakerButton';
import { COLOURS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNarrator } from '@/hooks/useNarrator';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useEnding } from '../useEnding';
import { usePageTurns } from '../usePageTurns';
import { usePlaceInBook } from '../usePlaceInBook';
import { useSelfTurning } from '../useSelfTurning';
import { useSheets } from '../useSheets';
import { CoverSheet } from './CoverSheet';
import { EndingSheet } from './EndingSheet';
import { NoRoomNotice } from './NoRoomNotice';
import { ReaderBar } from './ReaderBar';
import { ReaderControls } from './ReaderControls';
import { Sheet } from './Sheet';

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function OpenBook({ chapter, isKept }: { chapter: ChapterPackage; isKept: boolean }): ReactElement {
  const { width, isSideways } = useScreenShape();
  const sheets = useSheets(chapter);
  const ending = useEnding(chapter);
  const [at, turnTo] = usePlaceInBook(chapter);
  const [openedAt] = useState(at);
  const last = sheets.length;
  const text = sheets[at]?.words.text ?? ending.spoken;
  useAnnouncement(text);
  const narrator = useNarrator(text);
  const selfTurning = useSelfTurning(narrator, () => at < last && turnTo(at + 1));

  function turnByHand(to: number): void {
    // A child who turns back wants another look.
    if (to < at) selfTurning.stop();
    turnTo(to);
  }
  const { swipe, turn, strip, settledAt, drawn } = usePageTurns(at, last, width, turnByHand);
  const layout = sheets[at]?.layout;
  const fold = layout?.isSpread ? layout.paperAt : undefined;

  function sheet(number: number): ReactElement {
    const content = sheets[number];
    const state = { isCurrent: number === at, isOpen: number === settledAt };
    if (!content)
      return (
        <EndingSheet
          animal={chapter.animal}
          ending={ending}
          isCurrent={state.isCurrent}
          turnsItself={selfTurning.isOn}
        />
      );
    if (number > 0) return <Sheet content={content} {...state} />;
    return <CoverSheet chapter={chapter} content={content} selfTurning={selfTurning} {...state} />;
  }

  return (
    <View testID="reader" style={styles.book}>
      <FingerArea fingers={swipe} scrolls style={styles.book}>
        <Placed place={strip} style={[styles.strip, { width: width * (last + 1) }]}>
          {drawn.map((number) => (
            <Covered
              key={number}
              testID="reader-sheet"
              isCovered={number !== at}
              style={[styles.slot, { left: number * width, width }]}
            >
              {sheet(number)}
            </Covered>
          ))}
        </Placed>
      </FingerArea>
      {/* A phone on its side has no height to spare, so both buttons lie over the picture. */}
      <ReaderBar endsAt={isSideways ? fold : undefined}>
        <BackButton icon="close" />
        <Speaker narrator={narrator} />
      </ReaderBar>
      {!isKept && at === openedAt && <NoRoomNotice endsAt={fold} />}
      <ReaderControls
        at={at}
        pageCount={chapter.pages.length}
        fold={fold}
        invitesTurn={narrator.hasFinished && !selfTurning.isOn}
        onTurn={turn}
      />
      {(narrator.isSpeaking || (selfTurning.isOn && at < last)) && <KeepAwake />}
    </View>
  );
}

const styles = StyleSheet.create({
  book: { flex: 1, overflow: 'hidden', backgroundColor: COLOURS.paper },
  strip: { flex: 1 },
  slot: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
});
