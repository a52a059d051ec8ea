import { CAR_KMH, HOUR_MS } from '@space-visitors/domain';

const PLANE_KMH = 900;
const TRACK_KM = 12;
/** The track is shortened for a slow visitor, and lengthened for one that would be gone before it was seen. */
const LONGEST_MS = 4000;
const SHORTEST_MS = 350;

export type Racer = 'visitor' | 'plane' | 'car';

/** How long each takes over one track, at its true speed and in real time. */
export function raceTimes(speedKmh: number): Record<Racer, number> {
  const visitor = Math.min(LONGEST_MS, Math.max(SHORTEST_MS, (TRACK_KM / speedKmh) * HOUR_MS));
  return { visitor, plane: (visitor * speedKmh) / PLANE_KMH, car: (visitor * speedKmh) / CAR_KMH };
}
