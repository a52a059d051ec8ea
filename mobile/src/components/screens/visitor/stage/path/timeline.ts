import { DAY_MS, orbitDays, type Orbit } from '@space-visitors/domain';
import { clamp } from '../cues';

const DAYS_BEFORE = 150;
const MONTH = 30;
const MOST_STEPS = 40;

/** The time that Its path covers, in days from the pass. */
export interface Timeline {
  first: number;
  last: number;
  /** 0 until the visitor has passed. */
  today: number;
  /** Where a step or a drag comes to rest: each month or so, the pass and today. */
  stops: number[];
}

/** From some months before the pass, through one trip round the Sun, and always past today. */
export function timelineOf(orbit: Orbit, passedByMs: number | undefined): Timeline {
  const today = passedByMs === undefined ? 0 : (passedByMs - orbit.epochMs) / DAY_MS;
  const reach = Math.max(clamp(orbitDays(orbit), 360, 1800), today + 2 * MONTH);
  const step = MONTH * Math.ceil(reach / MONTH / MOST_STEPS);
  const [before, after] = [Math.ceil(DAYS_BEFORE / step), Math.ceil(reach / step)];
  const steps = Array.from({ length: before + after + 1 }, (_, i) => (i - before) * step);
  const others = steps.filter(
    (day) => day !== today && (day === 0 || day === after * step || Math.abs(day - today) > step / 3),
  );
  return { first: -before * step, last: after * step, today, stops: [...others, today].sort((a, b) => a - b) };
}

export function nearestStop(stops: readonly number[], day: number): number {
  'worklet';
  let nearest = 0;
  for (let i = 1; i < stops.length; i++) {
    if (Math.abs(stops[i]! - day) < Math.abs(stops[nearest]! - day)) nearest = i;
  }
  return nearest;
}
