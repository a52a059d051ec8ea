import type { GameCard, GameRound } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Moving } from '@/components/common/Moving';
import { QUESTION_MARK } from '@/constants/art/games';
import { FLOAT } from '@/constants/keyframes';
import { COLOURS } from '@/constants/theme';
import { useLargeText } from '@/hooks/useTextScale';
import { useLanguage, useTranslate } from '@/store/language';
import { CardFace } from '../CardFace';
import { cardShape } from '../cardShape';
import { cardWords } from '../cardWords';
import { BOARD, cardWidth, fullBar } from '../tableLayout';

const ROW_GAP = 3;

function Clue({ card, width, full }: { card: GameCard; width: number; full?: number }): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const { paper, room } = cardShape(width);
  return (
    <View testID="clue" accessible role="img" aria-label={cardWords(t, language, card)} style={[paper, styles.clue]}>
      <CardFace card={card} room={room} full={full} />
    </View>
  );
}

interface ClueBoardProps {
  round: GameRound;
  clues: GameCard[];
  /** Once it is found. */
  answer: GameCard | undefined;
  unit: number;
}

/** One visitor to compare the cards with, or a row that ends in a gap for the answer. */
export function ClueBoard({ round, clues, answer, unit }: ClueBoardProps): ReactElement {
  const hasLargeText = useLargeText();
  const full = fullBar(round);
  if (clues.length === 1) {
    // As wide as the cards, so that its bar and theirs have one scale.
    return (
      <Moving keyframes={FLOAT} ms={4200}>
        <Clue card={clues[0]!} width={cardWidth(round, unit, hasLargeText)} full={full} />
      </Moving>
    );
  }

  const width = Math.floor((BOARD.width * unit - ROW_GAP * clues.length) / (clues.length + 1));
  return (
    <View style={styles.row}>
      {[...clues, ...(answer ? [answer] : [])].map((card, i) => (
        <Clue key={i} card={card} width={width} full={full} />
      ))}
      {!answer && <Drawing svg={QUESTION_MARK} style={[styles.gap, { width }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Flat and white, where a card that can be tapped is cream with a thick edge.
  clue: { backgroundColor: COLOURS.white, borderBottomWidth: 3 },
  row: { flexDirection: 'row', gap: ROW_GAP },
  gap: { borderRadius: 16, borderWidth: 3, borderStyle: 'dashed', borderColor: COLOURS.gold },
});
