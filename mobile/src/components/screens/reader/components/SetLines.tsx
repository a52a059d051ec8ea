import { TYPE, type Line, type SetText, type Word } from '@space-visitors/domain';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type TextStyle } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { FingerArea } from '@/components/common/FingerArea';
import { COLOURS } from '@/constants/theme';
import { useFingers } from '@/hooks/useFingers';
import { wordAt, type DrawnLine } from '../wordAt';

interface Lettering {
  text: string;
  size: number;
  isTitle: boolean;
}

/** The layout has already allowed for the device's text size. */
function exactly(fontSize: number, lineHeight: number): { allowFontScaling: false; style: TextStyle } {
  return { allowFontScaling: false, style: { fontSize, lineHeight } };
}

interface LineProps extends Lettering {
  line: Line;
  marked?: Word;
}

function PlainLine({ text, size, isTitle, line: { words }, marked }: LineProps): ReactElement {
  const [start, end] = [words[0]!.start, words[words.length - 1]!.end];
  return (
    <AppText
      font={isTitle ? 'title' : 'body'}
      highlight={marked && [marked.start - start, marked.end - start]}
      {...exactly(size, size * TYPE.lineHeight)}
    >
      {/* With the space that follows it, so that the lines read as one text. */}
      {text.slice(start, end + 1).replace('\n', ' ')}
    </AppText>
  );
}

/** Each character has a cell as wide as its pinyin needs. */
function SpacedLine({ size, isTitle, line, marked }: LineProps): ReactElement {
  const { style, ...exact } = exactly(size, size * TYPE.lineHeight);
  const cellsOf = ({ start, cells = [] }: Word): ReactElement[] =>
    cells.map(({ character, width }, i) => (
      <AppText
        key={start + i}
        font={isTitle ? 'title' : 'body'}
        centred
        {...exact}
        style={[style, { width: width * size }]}
      >
        {character}
      </AppText>
    ));
  const underPinyin = { paddingTop: size * TYPE.pinyinRow };
  return (
    <View style={[styles.row, underPinyin]}>
      {line.words.flatMap((word) =>
        word === marked ? (
          <View
            key="marked"
            testID="spoken-word"
            style={[styles.row, styles.marked, underPinyin, { marginTop: -underPinyin.paddingTop }]}
          >
            {cellsOf(word)}
          </View>
        ) : (
          cellsOf(word)
        ),
      )}
    </View>
  );
}

const SetLine = memo(function SetLine({
  drawn,
  number,
  ...props
}: LineProps & { drawn: Map<number, DrawnLine>; number: number }): ReactElement {
  const { line, size } = props;
  const noteWidth = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    drawn.set(number, { left: layout.x / size, width: layout.width / size });
  };
  return (
    <View onLayout={noteWidth} style={line.isNewSpeaker && { marginTop: size * TYPE.speakerGap }}>
      {line.words[0]!.cells ? <SpacedLine {...props} /> : <PlainLine {...props} />}
    </View>
  );
});

/** A layer of its own, so that a screen reader reads only the characters. */
const Pinyin = memo(function Pinyin({
  set,
  size,
  centredIn,
}: {
  set: SetText;
  size: number;
  centredIn?: number;
}): ReactElement {
  const { style, ...exact } = exactly(size * TYPE.pinyinSize, size * TYPE.pinyinSize * 1.45);
  const syllables = set.lines.flatMap((line) =>
    line.words.flatMap(({ start, left: wordLeft, cells = [] }) => {
      let right = wordLeft + (centredIn === undefined ? 0 : (centredIn / size - line.width) / 2);
      return cells.flatMap(({ syllable, width }, i) => {
        right += width;
        // Wider than its cell, so that no syllable wraps.
        const place = { left: (right - width - 0.25) * size, top: line.top * size, width: (width + 0.5) * size };
        return syllable ? { key: start + i, syllable, place } : [];
      });
    }),
  );
  return (
    <View testID="pinyin" aria-hidden style={styles.pinyin}>
      {syllables.map(({ key, syllable, place }) => (
        <AppText key={key} colour={COLOURS.softInk} centred {...exact} style={[style, styles.syllable, place]}>
          {syllable}
        </AppText>
      ))}
    </View>
  );
});

interface SetLinesProps extends Lettering {
  set: SetText;
  width: number;
  isCurrent: boolean;
  marked?: Word;
  onTapWord: (word: Word) => void;
}

/** A page's words or a cover's title, in the lines that the layout broke them into. */
export function SetLines({ set, width, isCurrent, marked, onTapWord, ...lettering }: SetLinesProps): ReactElement {
  const { size, isTitle } = lettering;
  const [drawn] = useState(() => new Map<number, DrawnLine>());
  const fingers = useFingers({
    onTap({ x, y }) {
      const word = wordAt(set, drawn, x / size, y / size);
      if (word) onTapWord(word);
    },
  });
  return (
    <FingerArea fingers={fingers} scrolls style={{ width }}>
      <View
        testID={isCurrent ? 'reader-text' : undefined}
        accessible
        role={isTitle ? 'heading' : undefined}
        style={isTitle ? styles.centred : styles.flushLeft}
      >
        {set.lines.map((line, number) => (
          <SetLine
            key={number}
            {...lettering}
            line={line}
            number={number}
            drawn={drawn}
            marked={marked && line.words.includes(marked) ? marked : undefined}
          />
        ))}
      </View>
      {set.lines[0]?.words[0]?.cells && <Pinyin set={set} size={size} centredIn={isTitle ? width : undefined} />}
    </FingerArea>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  flushLeft: { alignItems: 'flex-start' },
  row: { flexDirection: 'row' },
  marked: { backgroundColor: COLOURS.gold, borderRadius: 6 },
  pinyin: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  syllable: { position: 'absolute' },
});
