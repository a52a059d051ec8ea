import { useDeferredValue, type ReactNode } from 'react';

/** Lets the answer to a tap be shown first. Its children follow, built a little at a time between frames. */
export function Deferred({ meanwhile, children }: { meanwhile?: ReactNode; children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : meanwhile;
}
