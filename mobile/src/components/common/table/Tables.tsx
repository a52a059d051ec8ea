import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CuedColumn } from '@/components/common/CuedColumn';
import { GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useLargeText } from '@/hooks/useTextScale';
import { BOARD } from './tableLayout';

/** Kept free while it is empty, so that the cards do not move when a hint appears. */
const FEEDBACK_HEIGHT = 84;

interface TableProps {
  unit: number;
  /** Of the two lines of text. */
  scale: number;
  instruction: ReactElement;
  /** Pairs have none: they need the room for their cards. */
  board: ReactElement | null;
  cards: ReactElement;
  feedback: ReactElement;
}

/** The instruction at the top and the feedback at the foot, with the board and the cards between them. */
export function TallTable({ unit, scale, instruction, board, cards, feedback }: TableProps): ReactElement {
  const { width, isWide, isShort, isTablet } = useScreenShape();
  const insets = useSafeAreaInsets();
  const line = { width: BOARD.width * unit * (isWide ? 1.8 : 1), alignSelf: 'center' } as const;
  // Large text scrolls the cards, which then need the room more.
  const minHeight = useLargeText() && !isTablet ? 0 : FEEDBACK_HEIGHT * scale;
  const foot = { minHeight, marginBottom: insets.bottom + (isShort ? 4 : GAP) };
  return (
    <>
      <CuedColumn clears="none" maxWidth={width} style={styles.table}>
        <View style={line}>{instruction}</View>
        <View style={[styles.pieces, isWide && styles.row]}>
          {board}
          {cards}
        </View>
      </CuedColumn>
      <View style={[line, styles.feedback, foot]}>{feedback}</View>
    </>
  );
}

/** Too low for two lines of text, so each half has one: the question on the left and the answer on the right. */
export function SidewaysPhoneTable({ instruction, board, cards, feedback }: TableProps): ReactElement {
  const { width } = useScreenShape();
  const foot = <View style={styles.feedback}>{feedback}</View>;
  return (
    <CuedColumn maxWidth={width} style={[styles.table, styles.halves]}>
      <View style={styles.half}>
        {instruction}
        <View style={styles.pieces}>{board}</View>
        {!board && foot}
      </View>
      <View style={styles.half}>
        <View style={styles.pieces}>{cards}</View>
        {board && foot}
      </View>
    </CuedColumn>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, gap: 8 },
  pieces: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: 8 },
  row: { flexDirection: 'row' },
  halves: { flexDirection: 'row', gap: 2 * GAP },
  half: { flex: 1, gap: 8 },
  feedback: { minHeight: FEEDBACK_HEIGHT, justifyContent: 'center' },
});
