import { levelToPlay, SHIELD_LEVELS } from '@space-visitors/domain';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShield } from '@/store/shield';
import { NotYet } from '../game/components/NotYet';
import { PickGameButton } from '../game/components/PickGameButton';
import { LevelInPlay } from './components/LevelInPlay';
import { LevelWaiting } from './components/LevelWaiting';
import { LevelWon } from './components/LevelWon';
import { lookOf } from './levelLooks';
import { useShieldIsOpen } from './useShieldIsOpen';

type Stage = 'waiting' | 'playing' | 'won';

/** `/shield?level=3` starts at once. A bare link waits for a tap, so that it spends none of the free minute. */
export function ShieldScreen(): ReactElement {
  const { t } = useTranslation();
  const asked = useLocalSearchParams().level;
  const isOpen = useShieldIsOpen();
  const isFocused = useIsFocused();
  const [levelsWonBefore, setLevelsWonBefore] = useState(() => useShield.getState().levelsWon);
  const [level, setLevel] = useState(() => levelToPlay(levelsWonBefore, Number(asked)));
  const [stage, setStage] = useState<Stage>(asked && isOpen ? 'playing' : 'waiting');

  function start(number: number): void {
    const { levelsWon } = useShield.getState();
    setLevelsWonBefore(levelsWon);
    setLevel(levelToPlay(levelsWon, number));
    setStage(isOpen ? 'playing' : 'waiting');
  }

  if (stage === 'playing' && isFocused) {
    return <LevelInPlay level={level} onStop={() => setStage('waiting')} onWin={() => setStage('won')} />;
  }
  if (stage === 'won') {
    return (
      <LevelWon
        level={level}
        isFirstWin={level.number > levelsWonBefore}
        isLast={level.number === SHIELD_LEVELS.length}
        onPlayOn={() => start(level.number + 1)}
      />
    );
  }
  if (isOpen) return <LevelWaiting level={level} onPlay={() => start(level.number)} />;
  return (
    <NotYet
      testID="shield-tomorrow"
      animal={lookOf(level).host}
      icon="moon"
      title={t('shield.tomorrow')}
      message={t('shield.tomorrowNote')}
    >
      <PickGameButton />
    </NotYet>
  );
}
