import { distanceBetween, type Orbit } from './spreadAngles';

/** In radians: leaps into empty sky first, then ever finer steps. */
const STEPS = [3, 2, 1.3, 0.8, 0.5, 0.3, 0.3, 0.2, 0.2, 0.2, 0.1, 0.1, 0.1, 0.1, 0.05, 0.05];
const KEEP_CLEAR_WEIGHT = 4;

/** Slides each orbit away from its neighbours and from `keepClear`, never to less than `spacing` from another. */
export function evenOut(orbits: readonly Orbit[], spacing: number, keepClear: readonly Orbit[]): Orbit[] {
  const placed = [...orbits];
  const push = (distance: number): number => (spacing / distance) ** 4;

  function crowding(orbit: Orbit, self: number): number {
    let sum = 0;
    // A spot pushes only what is about to cover it, or a small sky would gather on the far side.
    for (const spot of keepClear) sum += KEEP_CLEAR_WEIGHT * Math.max(0, push(distanceBetween(orbit, spot)) - 1);
    for (let i = 0; i < placed.length; i++) {
      if (i === self) continue;
      const distance = distanceBetween(orbit, placed[i]!);
      if (distance < spacing) return Infinity;
      sum += push(distance);
    }
    return sum;
  }

  for (const step of STEPS) {
    placed.forEach(({ radius, angle }, i) => {
      let least = crowding({ radius, angle }, i);
      for (const moved of [angle - step, angle + step]) {
        const there = crowding({ radius, angle: moved }, i);
        if (there < least) [least, placed[i]] = [there, { radius, angle: moved }];
      }
    });
  }
  return placed;
}
