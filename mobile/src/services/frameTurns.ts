import { onSpareFrame } from './spareFrame';

const waiting = new Set<() => void>();
let isDealing = false;

function deal(): void {
  const [next] = waiting;
  isDealing = next !== undefined;
  if (!next) return;
  waiting.delete(next);
  onSpareFrame(deal);
  next();
}

/** Runs jobs one to a frame, for work that would hold up several if done together. Gives the way to cancel. */
export function inOwnFrame(job: () => void): () => void {
  waiting.add(job);
  if (!isDealing) onSpareFrame(deal);
  isDealing = true;
  return () => void waiting.delete(job);
}
