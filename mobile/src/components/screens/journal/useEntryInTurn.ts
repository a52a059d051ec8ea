import { useEffect, useState } from 'react';

const waiting = new Set<() => void>();
let isDealing = false;

function deal(): void {
  const [next] = waiting;
  isDealing = next !== undefined;
  if (!next) return;
  waiting.delete(next);
  next();
  requestAnimationFrame(deal);
}

/**
 * The entry that a card shows. Drawing a whole row of new visitors takes several frames, so cards take theirs one
 * to a frame, while the row is still off the screen.
 */
export function useEntryInTurn<Entry extends { id: string }>(entry: Entry): Entry | undefined {
  const [shown, setShown] = useState<Entry>();
  useEffect(() => {
    const show = (): void => setShown(entry);
    waiting.add(show);
    if (!isDealing) requestAnimationFrame(deal);
    isDealing = true;
    return () => void waiting.delete(show);
  }, [entry]);
  return shown?.id === entry.id ? entry : shown;
}
