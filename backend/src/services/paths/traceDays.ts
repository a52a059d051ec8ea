import type { IsoDate } from '@space-visitors/domain';
import type { Listing } from '../feed';
import type { Days } from '../skyDays';
import { tracePath } from './tracePath';

export interface PathCounts {
  visitors: number;
  withPath: number;
  /** Orbits that are still to be traced. */
  pending: number;
}

function isPending({ nasaOrbit, isTraced }: Listing): boolean {
  return nasaOrbit !== undefined && !isTraced;
}

export function countPaths(days: Days): PathCounts {
  const listings = Object.values(days).flat();
  const withPath = listings.filter(({ path }) => path).length;
  return { visitors: listings.length, withPath, pending: listings.filter(isPending).length };
}

/** Today's come first. */
export function nextDayToTrace(days: Days, today: IsoDate): Listing[] | undefined {
  return [days[today] ?? [], ...Object.values(days)].find((day) => day.some(isPending));
}

/** Writes each result into its listing, so that it is saved with the sky and never worked out twice. */
export async function traceDay(day: readonly Listing[], cancel: AbortSignal): Promise<void> {
  for (const listing of day) {
    if (cancel.aborted || listing.isTraced || !listing.nasaOrbit) continue;
    listing.path = await tracePath(listing.nasaOrbit, listing);
    listing.isTraced = true;
  }
}
