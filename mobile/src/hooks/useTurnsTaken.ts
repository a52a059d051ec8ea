import { startTransition, useEffect, useState } from 'react';
import { inOwnFrame } from '@/services/frameTurns';

/** Counts up to `total`, a step in each frame that nothing else has claimed. */
export function useTurnsTaken(total: number): number {
  const [count, setCount] = useState(0);
  useEffect(
    () => (count < total ? inOwnFrame(() => startTransition(() => setCount(count + 1))) : undefined),
    [count, total],
  );
  return count;
}

/** False until its turn in a later frame. */
export function useHasHadTurn(): boolean {
  return useTurnsTaken(1) === 1;
}
