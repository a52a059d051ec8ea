import { levelToPlay, SHIELD_LEVELS } from '@space-visitors/domain';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useShieldIsOpen } from '@/hooks/useShieldIsOpen';
import { useShield } from '@/store';
import { ComeBackTomorrow } from './components/ComeBackTomorrow';
import { LevelInPlay } from './components/LevelInPlay';
import { LevelWaiting } from './components/LevelWaiting';
import { LevelWon } from './components/LevelWon';

type Stage = 'waiting' | 'playing' | 'won';

/** `/shield?level=3` starts at once. A bare link waits for a tap, so that it spends none of the free minute. */
export function ShieldScreen(): ReactElement {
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
  return <ComeBackTomorrow level={level} />;
}
