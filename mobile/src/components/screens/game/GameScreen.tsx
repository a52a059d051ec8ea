import { isGameId, isGameOpen, type GameId } from '@space-visitors/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Celebration } from '@/components/common/Celebration';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { NotYet } from '@/components/common/NotYet';
import { PickGameButton } from '@/components/common/PickGameButton';
import { PlayTable } from '@/components/common/table/PlayTable';
import { WayBack } from '@/components/common/WayBack';
import { GAME_LOOKS } from '@/constants/gameLooks';
import { useOnceGranted } from '@/hooks/useOnceGranted';
import { usePlus } from '@/store';
import { useTranslate } from '@/store/language';

function GameInPlay({ id, onReplay }: { id: GameId; onReplay: () => void }): ReactElement {
  const t = useTranslate();
  const isOpen = useOnceGranted(isGameOpen(id, usePlus()) || null);
  const { host } = GAME_LOOKS[id];
  if (!isOpen) {
    return (
      <NotYet
        testID="ask-grown-up"
        animal={host}
        icon="lock"
        title={t('games.askGrownUp')}
        message={t('games.othersOpen')}
      >
        <PickGameButton />
      </NotYet>
    );
  }

  const ending = (
    <Celebration testID="game-won" animal={host} title={t('games.won')}>
      <ChunkyButton testID="play-again" icon="play" label={t('games.playAgain')} onPress={onReplay} />
      <PickGameButton tone="white" />
    </Celebration>
  );
  return <PlayTable id={id} title={t(`games.names.${id}`)} host={host} ending={ending} />;
}

export function GameScreen(): ReactElement {
  const t = useTranslate();
  const { id } = useLocalSearchParams();
  const [replays, setReplays] = useState(0);
  if (!isGameId(id)) return <WayBack title={t('lost.page')} />;
  return <GameInPlay key={`${id} ${replays}`} id={id} onReplay={() => setReplays(replays + 1)} />;
}
