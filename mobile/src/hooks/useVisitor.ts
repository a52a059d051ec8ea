import { SAMPLE_VISITORS, type Visitor } from '@space-visitors/domain';
import { useEffect, useState } from 'react';
import { explorer, useJournal, useSky } from '@/store';

export type VisitorLookup =
  { status: 'looking' } | { status: 'unknown' } | { status: 'found'; visitor: Visitor; isOnRadar: boolean };

/** Finds a visitor on the Radar, else among those caught before, else in the practice sky. */
export function useVisitor(id: string | undefined): VisitorLookup {
  const sky = useSky();
  const onRadar = sky?.visitors.find((visitor) => visitor.id === id);
  const caught = useJournal(
    (entries) => entries?.find(({ kind, refId }) => kind === 'visitor' && refId === id)?.visitor,
  );
  const [hasSearched, setHasSearched] = useState(false);

  const needsJournal = !onRadar;
  useEffect(() => {
    const done = (): void => setHasSearched(true);
    if (needsJournal) explorer().loadJournal().then(done, done);
  }, [needsJournal]);

  const visitor = onRadar ?? caught ?? SAMPLE_VISITORS.find((sample) => sample.id === id);
  if (visitor) return { status: 'found', visitor, isOnRadar: visitor === onRadar };
  return { status: hasSearched && sky ? 'unknown' : 'looking' };
}
