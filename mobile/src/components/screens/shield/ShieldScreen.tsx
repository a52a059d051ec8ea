import { levelToPlay, SHIELD_LEVELS, type ShieldRun } from '@space-visitors/domain';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useShieldIsOpen } from '@/hooks/useShieldIsOpen';
import { useShield } from '@/store';
import { ComeBackTomorrow } from './components/ComeBackTomorrow';
import { LevelInPlay } from './components/LevelInPlay';
import { LevelWaiting } from './components/LevelWaiting';
import { LevelWon } from './components/LevelWon';
import { useSteering } from './useSteering';

type Stage = 'waiting' | 'playing' | 'won';

/** `/shield?level=3` starts at once. A bare link waits for a tap, so that it spends none of the free minute. */
export function ShieldScreen(): ReactElement {
  const asked = useLocalSearchParams().level;
  const [paused, setPaused] = useState<ShieldRun>();
  const isOpen = useShieldIsOpen(paused !== undefined);
  const steering = useSteering();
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

  function stop(next: Stage, run?: ShieldRun): void {
    setPaused(run);
    setStage(next);
  }

  if (stage === 'playing' && isFocused) {
    return (
      <LevelInPlay
        level={level}
        steering={steering}
        paused={paused}
        onPause={(run) => stop('waiting', run)}
        onWin={() => stop('won')}
      />
    );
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
  if (isOpen) return <LevelWaiting level={level} isPaused={paused !== undefined} onPlay={() => start(level.number)} />;
  return <ComeBackTomorrow level={level} />;
}
