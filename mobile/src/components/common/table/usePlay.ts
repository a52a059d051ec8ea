import {
  dealRounds,
  isSolved,
  NEW_ATTEMPT,
  tapCard,
  type Attempt,
  type GameId,
  type GameRound,
  type MissionId,
} from '@space-visitors/domain';
import { useState } from 'react';
import { newId } from '@/services/ids';
import { useSky } from '@/store';
import { playSound } from '@/store/sounds';
import { pauseTaps } from '@/store/tapPause';

/** Long enough to catch a double tap, and short enough for a child who counts hops aloud. */
const BETWEEN_HOPS_MS = 150;

export interface Play {
  round: GameRound;
  roundIndex: number;
  roundCount: number;
  attempt: Attempt;
  isOver: boolean;
  tap: (card: number) => void;
  next: () => void;
}

/** One go at a game or a mission. Its rounds are dealt once, so a new sky changes nothing under a finger. */
export function usePlay(id: GameId | MissionId, onLastSolved?: () => void): Play {
  const sky = useSky();
  const [rounds] = useState(() => dealRounds(id, sky?.visitors ?? [], newId()));
  const [roundIndex, setRoundIndex] = useState(0);
  const [attempt, setAttempt] = useState(NEW_ATTEMPT);
  const [isOver, setIsOver] = useState(false);
  const round = rounds[roundIndex]!;
  const isLast = roundIndex === rounds.length - 1;

  function tap(card: number): void {
    const after = tapCard(round, attempt, card);
    if (after === attempt) return;
    setAttempt(after);
    if (after.found.length > attempt.found.length) playSound('chime');
    // A second tap must not land on Next. Hop cards take quick taps, but one must not wipe a hint.
    if (isSolved(round, after)) pauseTaps();
    else if (round.mechanic === 'hops') pauseTaps(after.missed.length > 0 ? undefined : BETWEEN_HOPS_MS);
    if (isLast && isSolved(round, after)) onLastSolved?.();
  }

  function next(): void {
    if (isLast) return setIsOver(true);
    setRoundIndex(roundIndex + 1);
    setAttempt(NEW_ATTEMPT);
  }

  return { round, roundIndex, roundCount: rounds.length, attempt, isOver, tap, next };
}
