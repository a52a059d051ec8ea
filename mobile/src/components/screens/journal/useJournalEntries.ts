import type { JournalEntry } from '@space-visitors/domain';
import { useEffect, useState } from 'react';
import { explorer, useJournal } from '@/store';

export interface JournalReading {
  /** Null until they have been read. */
  entries: JournalEntry[] | null;
  hasFailed: boolean;
  retry: () => void;
}

export function useJournalEntries(): JournalReading {
  const entries = useJournal();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed)
      explorer()
        .loadJournal()
        .catch(() => setHasFailed(true));
  }, [hasFailed]);
  return { entries, hasFailed, retry: () => setHasFailed(false) };
}
