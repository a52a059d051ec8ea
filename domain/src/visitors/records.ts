import { meanDiameter } from './measures';
import type { Visitor } from './visitor';

export const RECORD_KINDS = ['biggest', 'nearest', 'fastest'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

const SCORES: Record<RecordKind, (visitor: Visitor) => number> = {
  biggest: meanDiameter,
  nearest: ({ missKm }) => -missKm,
  fastest: ({ speedKmh }) => speedKmh,
};

/** The earlier of equals keeps the record. */
export function recordHolder(visitors: readonly Visitor[], kind: RecordKind): Visitor | undefined {
  const score = SCORES[kind];
  return visitors.reduce<Visitor | undefined>(
    (best, visitor) => (best && score(best) >= score(visitor) ? best : visitor),
    undefined,
  );
}
