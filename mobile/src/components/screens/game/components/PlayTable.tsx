import { isSolved, type AnimalType, type GameId, type MissionId } from '@space-visitors/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/common/BackButton';
import { Covered } from '@/components/common/Covered';
import { Drawing } from '@/components/common/Drawing';
import { NightSky } from '@/components/common/NightSky';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollingColumn } from '@/components/common/ScrollingColumn';
import { GAP } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { Board } from '../boards/Board';
import { GAME_ART } from '../gameArt';
import { BOARD, tableUnit } from '../tableLayout';
import { TASKS } from '../tasks';
import { usePlay } from '../usePlay';
import { CardGrid } from './CardGrid';
import { Feedback } from './Feedback';
import { SpokenLine } from './SpokenLine';
import { StarRow } from './StarRow';

/** Kept free while it is empty, so that the cards do not move when a hint appears. */
const FEEDBACK_HEIGHT = 84;

interface PlayTableProps {
  id: GameId | MissionId;
  title: string;
  host: AnimalType;
  /** Covers the table after the last round. */
  ending: ReactNode;
  onLastSolved?: () => void;
}

/** Where every game and mission is played: an instruction, a board to look at, cards to tap, and a hint. */
export function PlayTable({ id, title, host, ending, onLastSolved }: PlayTableProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const shape = useScreenShape();
  const play = usePlay(id, onLastSolved);
  const { round, roundIndex, attempt } = play;
  const { art, instruction } = TASKS[round.task];
  const unit = tableUnit(shape);
  const scale = shape.isTablet ? 1.4 : 1;
  const column = { width: BOARD.width * unit * (shape.isWide ? 1.4 : 1), alignSelf: 'center' } as const;
  const roundsWon = roundIndex + (isSolved(round, attempt) ? 1 : 0);

  return (
    <NightSky testID="game-screen">
      <Covered isCovered={play.isOver}>
        <ScreenHeader title={title} left={<BackButton />}>
          <StarRow done={roundsWon} all={play.roundCount} size={22 * scale} />
        </ScreenHeader>
        <ScrollingColumn key={roundIndex} clears="none" maxWidth={shape.width} style={styles.table}>
          <View style={column}>
            <SpokenLine
              testID="instruction"
              picture={<Drawing svg={GAME_ART[art]} size={52 * scale} />}
              text={t(`games.tasks.${instruction}`)}
              size={18 * scale}
            />
          </View>
          <View style={[styles.pieces, shape.isWide && styles.sideBySide]}>
            <Board round={round} attempt={attempt} host={host} unit={unit} />
            <CardGrid round={round} attempt={attempt} unit={unit} onTap={play.tap} />
          </View>
        </ScrollingColumn>
        <View
          style={[
            column,
            styles.feedback,
            { minHeight: FEEDBACK_HEIGHT * scale, marginBottom: insets.bottom + (shape.isShort ? 4 : GAP) },
          ]}
        >
          <Feedback play={play} host={host} scale={scale} />
        </View>
      </Covered>
      {play.isOver && ending}
    </NightSky>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, gap: 8 },
  pieces: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: 8 },
  sideBySide: { flexDirection: 'row' },
  feedback: { justifyContent: 'center' },
});
