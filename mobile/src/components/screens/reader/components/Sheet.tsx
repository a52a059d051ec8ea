import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LivingPicture } from '@/components/common/livingPicture/LivingPicture';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { GUTTER, PAPER_LIP } from '../pageLayout';
import { useMarkedWord } from '../useMarkedWord';
import type { SheetContent } from '../useSheets';
import { ScrollingWords } from './ScrollingWords';
import { SetLines } from './SetLines';

interface WordsProps {
  content: SheetContent;
  isCurrent: boolean;
  /** What a cover has above and below its title. */
  cover?: { above: ReactNode; below: ReactNode };
}

function Words({ content: { words, layout }, isCurrent, cover }: WordsProps): ReactElement {
  const { size, text: set } = layout;
  const [marked, tapWord] = useMarkedWord(words.text, set, isCurrent);
  const markedLine = marked && !cover ? set.lines.find((line) => line.words.includes(marked)) : undefined;
  return (
    <ScrollingWords box={layout.words} followY={markedLine && (markedLine.top + set.lineHeight / 2) * size}>
      {cover?.above}
      <SetLines
        text={words.text}
        set={set}
        size={size}
        width={layout.words.width}
        isTitle={cover !== undefined}
        isCurrent={isCurrent}
        marked={marked}
        onTapWord={tapWord}
      />
      {cover?.below}
    </ScrollingWords>
  );
}

/** One page: the picture over its words, or on a wide screen a spread with the words on the facing page. */
export function Sheet({ isOpen, ...words }: WordsProps & { isOpen: boolean }): ReactElement {
  const { page, layout } = words.content;
  return (
    <View style={styles.sheet}>
      <LivingPicture page={page} isOpen={isOpen} style={[styles.picture, layout.picture]} />
      <View
        style={
          layout.isSpread
            ? [styles.paper, styles.facing, { left: layout.paperAt }]
            : [styles.paper, styles.under, { top: layout.paperAt }]
        }
      />
      <Words {...words} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: COLOURS.ink },
  picture: { position: 'absolute' },
  paper: { position: 'absolute', bottom: 0, backgroundColor: COLOURS.paper, borderColor: COLOURS.ink },
  under: {
    left: -OUTLINE,
    right: -OUTLINE,
    borderWidth: OUTLINE,
    borderBottomWidth: 0,
    borderTopLeftRadius: PAPER_LIP + OUTLINE,
    borderTopRightRadius: PAPER_LIP + OUTLINE,
  },
  facing: { top: 0, right: 0, borderLeftWidth: OUTLINE, boxShadow: `inset ${GUTTER}px 0 0 ${COLOURS.paperShade}` },
});
