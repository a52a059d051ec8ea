import type { Orbit } from '@space-visitors/domain';
import { TOUCH } from '@/constants/theme';
import type { BoxSize } from '@/hooks/useBoxSize';
import { orbitMap, type OrbitMap } from './orbitMap';
import { BAR_HEIGHT } from './TimeBar';
import { timelineOf, type Timeline } from './timeline';
import type { Bar } from './useTimeTravel';

/** Round the step buttons. */
export const EDGE = 5;

/** All of Its path that is slow to work out. */
export interface OrbitPlan {
  orbit: Orbit;
  timeline: Timeline;
  bar: Bar;
  mapBox: BoxSize;
  map: OrbitMap;
}

/** `passedByMs` is the time now, once the visitor has passed. */
export function orbitPlan(orbit: Orbit, passedByMs: number | undefined, box: BoxSize): OrbitPlan {
  const timeline = timelineOf(orbit, passedByMs);
  const barLeft = TOUCH + EDGE + 16;
  const bar = { left: barLeft, width: box.width - 2 * barLeft, top: box.height - BAR_HEIGHT - 4 };
  const mapBox = { width: box.width, height: bar.top + 6 };
  return { orbit, timeline, bar, mapBox, map: orbitMap(orbit, timeline, mapBox) };
}
