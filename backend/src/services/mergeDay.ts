import { isDeepStrictEqual } from 'node:util';
import { MAX_VISITORS_A_DAY } from '@space-visitors/domain';
import type { Listing } from './feed';

/** NeoWs can list one rock as both `(2017 AE5)` and `755140 (2017 AE5)`, under two ids. */
function rockOf({ designation }: Listing): string {
  return /\(([^()]+)\)\s*$/.exec(designation)?.[1] ?? designation;
}

function lowestIdFirst(a: Listing, b: Listing): number {
  return a.id.localeCompare(b.id, 'en', { numeric: true });
}

/** A plain feed says nothing of orbits, so what is known stays. An outdated path stands until it is traced again. */
function updated(known: Listing | undefined, fresh: Listing): Listing {
  const listing = { ...known, ...fresh };
  const inputsOf = ({ nasaOrbit, approachAt, missKm }: Listing): unknown => [nasaOrbit, approachAt, missKm];
  return known?.isTraced && !isDeepStrictEqual(inputsOf(known), inputsOf(listing))
    ? { ...listing, isTraced: false }
    : listing;
}

/**
 * One date's flybys after a refresh, nearest first. Newer figures win, and known rocks stay, because NeoWs sometimes
 * sends only part of a day. A rock keeps the id it was first given, since its name and any follow hang on that id.
 */
export function mergeDay(known: readonly Listing[], fresh: readonly Listing[]): Listing[] {
  const idOfRock = new Map(known.map((flyby) => [rockOf(flyby), flyby.id]));
  const byId = new Map(known.map((flyby) => [flyby.id, flyby]));
  const refreshed = new Set<string>();
  for (const flyby of fresh.toSorted(lowestIdFirst)) {
    const id = idOfRock.get(rockOf(flyby)) ?? flyby.id;
    if (refreshed.has(id) && id !== flyby.id) continue;
    idOfRock.set(rockOf(flyby), id);
    refreshed.add(id);
    byId.set(id, updated(byId.get(id), { ...flyby, id }));
  }
  return [...byId.values()].sort((a, b) => a.missKm - b.missKm || lowestIdFirst(a, b)).slice(0, MAX_VISITORS_A_DAY);
}
