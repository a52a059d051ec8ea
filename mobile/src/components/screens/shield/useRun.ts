import {
  nextEventAt,
  nudgedSoFar,
  pauseRun,
  playEvent,
  startRun,
  type ShieldLevel,
  type ShieldRun,
} from '@space-visitors/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMotion } from '@/hooks/useMotion';
import { watchForeground } from '@/services/foreground';
import { lightBump } from '@/services/haptics';
import { explorer, useShield } from '@/store';
import { playSound } from '@/store/sounds';

export interface RunOptions {
  /** The run to carry on with, if one was paused. */
  paused?: ShieldRun;
  /** The child paused, the app left the foreground, or the free minute is over. */
  onPause: (run: ShieldRun) => void;
  onWin: () => void;
}

/** Plays a level from where it was left, on timers of its own. It renders at each event, and never for a frame. */
export function useRun(
  level: ShieldLevel,
  whereIsShield: () => number,
  { paused, onPause, onWin }: RunOptions,
): { run: ShieldRun; pause: () => void } {
  const { slowdown } = useMotion();
  const [run, setRun] = useState(() => {
    const nudged = nudgedSoFar(useShield.getState(), level);
    return paused?.nudged === nudged ? paused : startRun(level, nudged, slowdown);
  });
  const [startedAt] = useState(() => performance.now());
  const isWon = run.nudged === level.visitors;
  const pause = (): void => (isWon ? onWin() : onPause(pauseRun(run, performance.now() - startedAt)));
  const stop = useEffectEvent(pause);

  const play = useEffectEvent(() => {
    const next = playEvent(run, whereIsShield());
    if (next.nudged > run.nudged) {
      void explorer().saveNudges(level, next.nudged);
      playSound('chime');
      lightBump();
    }
    if (nextEventAt(next) === null) onWin();
    else setRun(next);
  });

  useEffect(() => {
    const timer = setTimeout(() => play(), startedAt + nextEventAt(run)! - performance.now());
    return () => clearTimeout(timer);
  }, [run, startedAt]);

  useEffect(() => {
    if (isWon) return;
    const stopMeter = explorer().meterShield(() => stop());
    const stopWatching = watchForeground((isInForeground) => {
      if (isInForeground) return;
      // At once: a phone may freeze the app before it renders, and the meter would count the time away.
      stopMeter();
      stop();
    });
    return () => {
      stopMeter();
      stopWatching();
    };
  }, [isWon]);

  return { run, pause };
}
