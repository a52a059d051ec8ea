import { MAX_VISITORS_A_DAY, type Flyby } from '@space-visitors/domain';

/** NeoWs can list one rock as both `(2017 AE5)` and `755140 (2017 AE5)`, under two ids. */
function rockOf({ designation }: Flyby): string {
  return /\(([^()]+)\)\s*$/.exec(designation)?.[1] ?? designation;
}

function lowestIdFirst(a: Flyby, b: Flyby): number {
  return a.id.localeCompare(b.id, 'en', { numeric: true });
}

/**
 * One date's flybys after a refresh, nearest first. Newer figures win, and known rocks stay, because NeoWs sometimes
 * sends only part of a day. A rock keeps the id it was first given, since its name and any follow hang on that id.
 */
export function mergeDay(known: readonly Flyby[], fresh: readonly Flyby[]): Flyby[] {
  const idOfRock = new Map(known.map((flyby) => [rockOf(flyby), flyby.id]));
  const byId = new Map(known.map((flyby) => [flyby.id, flyby]));
  const refreshed = new Set<string>();
  for (const flyby of fresh.toSorted(lowestIdFirst)) {
    const id = idOfRock.get(rockOf(flyby)) ?? flyby.id;
    if (refreshed.has(id) && id !== flyby.id) continue;
    idOfRock.set(rockOf(flyby), id);
    refreshed.add(id);
    byId.set(id, { ...flyby, id });
  }
  return [...byId.values()].sort((a, b) => a.missKm - b.missKm || lowestIdFirst(a, b)).slice(0, MAX_VISITORS_A_DAY);
}
