import { isSolved, type AnimalType, type Attempt, type GameRound } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOARD } from '../tableLayout';
import { ClueBoard } from './ClueBoard';
import { HopBoard } from './HopBoard';
import { RaceBoard } from './RaceBoard';
import { SlotBoard } from './SlotBoard';
import { SpotlightBoard } from './SpotlightBoard';

interface BoardProps {
  round: GameRound;
  attempt: Attempt;
  host: AnimalType;
  unit: number;
  /** How much of its full size a picture is drawn at. Clues and words keep theirs. */
  share: number;
}

function Scene({ round, attempt, host, unit, share }: BoardProps): ReactElement {
  if (round.mechanic === 'order') return <SlotBoard round={round} attempt={attempt} unit={unit * share} />;
  if (round.mechanic === 'hops') return <HopBoard round={round} attempt={attempt} host={host} unit={unit} />;
  if (round.task === 'race')
    return <RaceBoard racers={round.cards} hasRun={isSolved(round, attempt)} unit={unit * share} />;
  const answer = round.cards.find((_, card) => attempt.found.includes(card));
  if ('clues' in round && round.clues.length > 0) {
    return <ClueBoard round={round} clues={round.clues} answer={answer} unit={unit} />;
  }
  return <SpotlightBoard answer={answer} size={BOARD.height * 0.8 * unit * share} />;
}

/** What is looked at, beside the cards that are tapped. */
export function Board(props: BoardProps): ReactElement {
  return (
    <View style={[styles.board, { width: BOARD.width * props.unit }]}>
      <Scene {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  board: { alignItems: 'center', pointerEvents: 'none' },
});
