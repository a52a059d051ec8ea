import { isSolved, isUsedUp, pointedCard, type Attempt, type GameRound } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { Icon } from '@/components/common/Icon';
import { Moving } from '@/components/common/Moving';
import { Pill } from '@/components/common/Pill';
import { Squashy } from '@/components/common/Squashy';
import { CAR } from '@/constants/art/space';
import { PULSE } from '@/constants/keyframes';
import { COLOURS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLargeText } from '@/hooks/useTextScale';
import { useLanguage, useTranslate } from '@/store/language';
import { CardFace } from './CardFace';
import { cardShape } from './cardShape';
import { cardWords } from './cardWords';
import { BOARD, CARD_GAP, cardWidth, fullBar } from './tableLayout';

const FOUND_PAPER = '#D9F3CB';
/** The helping hand points up from under its card. Only its fingertip overlaps, and only the card's edge. */
const [HAND, FINGERTIP] = [36, 2];

interface CardGridProps {
  round: GameRound;
  attempt: Attempt;
  unit: number;
  onTap: (card: number) => void;
}

function TappableCard({ round, attempt, unit, onTap, index }: CardGridProps & { index: number }): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const card = round.cards[index]!;
  const { paper, room } = cardShape(cardWidth(round, unit, useLargeText()));
  const isFound = isUsedUp(round, attempt, index);
  const isPointed = pointedCard(round, attempt) === index;
  const isHeld = attempt.held === index;
  // A missed pair stays up until the next tap, so that no timer hurries the child.
  const isFaceDown = round.task === 'memory' && !isFound && !isHeld && !attempt.missed.includes(index);
  const label = isFaceDown ? t('games.cards.faceDown', { number: index + 1 }) : cardWords(t, language, card);
  useAnnouncement(isHeld || attempt.found.at(-1) === index ? label : undefined);

  return (
    <Squashy
      testID={`card-${index}`}
      label={label}
      repeatable={round.mechanic === 'hops'}
      disabled={isFound || isSolved(round, attempt)}
      onPress={() => onTap(index)}
      style={[
        paper,
        isFaceDown && styles.faceDown,
        isFound && styles.found,
        isHeld && styles.held,
        isPointed && styles.pointed,
      ]}
    >
      {isFaceDown ? (
        <Icon name="rocket" size={room * 0.7} />
      ) : (
        <CardFace card={card} room={room} full={fullBar(round)} />
      )}
      {isFound && (
        <View style={styles.tick}>
          <Icon name="check" size={20 * unit} />
        </View>
      )}
      {isPointed && (
        <Moving keyframes={PULSE} ms={1200} style={[styles.hand, { bottom: -HAND * unit + FINGERTIP }]}>
          <View testID="helping-hand">
            <Icon name="hand" size={HAND * unit} />
          </View>
        </Moving>
      )}
    </Squashy>
  );
}

export function CardGrid(props: CardGridProps): ReactElement {
  const t = useTranslate();
  const { round, unit } = props;
  const showsSpeeds = round.cards.some(
    (card) => card.kind === 'cars' || (card.kind === 'visitor' && card.measure === 'speed'),
  );
  return (
    <View style={[styles.part, { width: BOARD.width * unit }]}>
      <View style={[styles.grid, { gap: CARD_GAP * unit }]}>
        {round.cards.map((_, index) => (
          <TappableCard key={index} {...props} index={index} />
        ))}
      </View>
      {showsSpeeds && (
        <Pill
          picture={<Drawing svg={CAR} style={{ width: 38 * unit, height: 18 * unit }} />}
          text={t('games.carsLegend')}
          colour={COLOURS.mist}
          size={13 * unit}
          style={styles.legend}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', zIndex: 1 },
  legend: { alignSelf: 'center' },
  faceDown: { backgroundColor: COLOURS.water },
  found: { backgroundColor: FOUND_PAPER },
  held: { backgroundColor: COLOURS.gold, transform: [{ translateY: -4 }, { rotate: '-4deg' }] },
  tick: {
    position: 'absolute',
    top: -8,
    right: -5,
    padding: 2,
    borderRadius: 40,
    borderWidth: 2,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.green,
  },
  hand: { position: 'absolute', pointerEvents: 'none' },
  pointed: { zIndex: 1, backgroundColor: COLOURS.gold },
});
