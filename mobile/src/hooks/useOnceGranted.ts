import { useState } from 'react';

/** The first value that is not null, kept from then on: play that has begun is not ended by the clock or the plan. */
export function useOnceGranted<T>(grant: T | null): T | null {
  const [kept, keep] = useState(grant);
  if (kept === null && grant !== null) keep(grant);
  return kept ?? grant;
}
