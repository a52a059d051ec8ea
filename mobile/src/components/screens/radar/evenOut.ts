import { distanceBetween, type Orbit } from './spreadAngles';

/** In radians: leaps into empty sky first, then ever finer steps. */
const STEPS = [3, 2, 1.3, 0.8, 0.5, 0.3, 0.3, 0.2, 0.2, 0.2, 0.1, 0.1, 0.1, 0.1, 0.05, 0.05];
const TURNS = 36;
const KEEP_CLEAR_WEIGHT = 4;

/** Slides each orbit away from its neighbours and from `keepClear`, never to less than `spacing` from another. */
export function evenOut(orbits: readonly Orbit[], spacing: number, keepClear: readonly Orbit[]): Orbit[] {
  const push = (distance: number): number => (spacing / distance) ** 4;
  // A spot pushes only what is about to cover it, or a small sky would gather on the far side.
  const cover = (orbit: Orbit): number =>
    keepClear.reduce((sum, spot) => sum + Math.max(0, push(distanceBetween(orbit, spot)) - 1), 0);

  // Packed neighbours cannot make way one at a time, so the whole sky first turns to its clearest side.
  const { placed } = Array.from({ length: TURNS }, (_, turn) => {
    const turned = orbits.map(({ radius, angle }) => ({ radius, angle: angle + (2 * Math.PI * turn) / TURNS }));
    return { placed: turned, covered: turned.reduce((sum, orbit) => sum + cover(orbit), 0) };
  }).sort((a, b) => a.covered - b.covered)[0]!;

  function crowding(orbit: Orbit, self: number): number {
    let sum = KEEP_CLEAR_WEIGHT * cover(orbit);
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
