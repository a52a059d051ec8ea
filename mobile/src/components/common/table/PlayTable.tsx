import { isSolved, type AnimalType, type GameId, type MissionId } from '@space-visitors/domain';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/common/BackButton';
import { Covered } from '@/components/common/Covered';
import { Drawing } from '@/components/common/Drawing';
import { NightSky } from '@/components/common/NightSky';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SpokenLine } from '@/components/common/SpokenLine';
import { GAME_ART } from '@/constants/art/games';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTranslate } from '@/store/language';
import { Board } from './boards/Board';
import { CardGrid } from './CardGrid';
import { Feedback } from './Feedback';
import { StarRow } from './StarRow';
import { boardShare, hasNarrowLines, tableUnit } from './tableLayout';
import { SidewaysPhoneTable, TallTable } from './Tables';
import { TASKS } from './tasks';
import { usePlay } from './usePlay';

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
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const shape = useScreenShape();
  const play = usePlay(id, onLastSolved);
  const { round, roundIndex, attempt } = play;
  const { art, instruction } = TASKS[round.task];
  const hasBoard = round.mechanic !== 'pairs';
  const unit = tableUnit(shape, insets, hasBoard);
  const isNarrow = hasNarrowLines(shape);
  const scale = shape.isTablet ? 1.4 : isNarrow ? 0.88 : 1;
  const Table = shape.isSideways ? SidewaysPhoneTable : TallTable;
  const roundsWon = roundIndex + (isSolved(round, attempt) ? 1 : 0);

  return (
    <NightSky testID="game-screen">
      <Covered isCovered={play.isOver}>
        <ScreenHeader title={title} left={<BackButton />}>
          <StarRow done={roundsWon} all={play.roundCount} size={22 * scale} />
        </ScreenHeader>
        <Table
          key={roundIndex}
          unit={unit}
          scale={scale}
          instruction={
            <SpokenLine
              testID="instruction"
              picture={!isNarrow && <Drawing svg={GAME_ART[art]} size={52 * scale} />}
              text={t(`games.tasks.${instruction}`)}
              size={18 * scale}
            />
          }
          board={
            hasBoard ? (
              <Board round={round} attempt={attempt} host={host} unit={unit} share={boardShare(shape, insets)} />
            ) : null
          }
          cards={<CardGrid round={round} attempt={attempt} unit={unit} onTap={play.tap} />}
          feedback={<Feedback play={play} host={isNarrow ? undefined : host} scale={scale} />}
        />
      </Covered>
      {play.isOver && ending}
    </NightSky>
  );
}
