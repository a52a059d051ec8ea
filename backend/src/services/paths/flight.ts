import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { SpacePoint } from '@space-visitors/domain';
import { massesAt, SUN_GM, type Mass } from './solarSystem';
import { length, ORIGIN, plus, plusMotion, type Motion } from './vectors';

const STEP_DAYS_AT_1_AU = 2;
const STEP_DAYS_PER_AU_FROM_A_MASS = 10;
const STEPS_A_TURN = 4;
/** About a century of flight. It also ends one whose steps shrink without end, as when it meets a planet. */
const MAX_STEPS = 20_000;

function pull(total: SpacePoint, towards: SpacePoint, gm: number): SpacePoint {
  return plus(total, towards, gm / length(towards) ** 3);
}

function rateOfChange({ place, velocity }: Motion, masses: readonly Mass[]): Motion {
  let acceleration = pull(ORIGIN, place, -SUN_GM);
  for (const mass of masses) {
    // Each mass also pulls on the Sun, from which places are measured.
    acceleration = pull(pull(acceleration, plus(mass.place, place, -1), mass.gm), mass.place, -mass.gm);
  }
  return { place: velocity, velocity: acceleration };
}

function longestStep(place: SpacePoint, masses: readonly Mass[]): number {
  const nearest = Math.min(...masses.map((mass) => length(plus(mass.place, place, -1))));
  return Math.min(STEP_DAYS_AT_1_AU * length(place) ** 1.5, STEP_DAYS_PER_AU_FROM_A_MASS * nearest);
}

/**
 * Carries a rock from one Julian day to another, forwards or back, by fourth-order Runge–Kutta. It lets the event loop
 * run every few steps, so that no request waits for it.
 */
export async function fly(start: Motion, fromDay: number, toDay: number): Promise<Motion | undefined> {
  let [motion, day, masses] = [start, fromDay, massesAt(fromDay, start.place)];
  for (let steps = 0; day !== toDay; steps++) {
    if (steps % STEPS_A_TURN === 0) await letOthersRun();
    const longest = longestStep(motion.place, masses);
    if (steps === MAX_STEPS || !Number.isFinite(longest)) return undefined;
    const nextDay = Math.min(Math.max(toDay, day - longest), day + longest);
    const step = nextDay - day;
    const midway = massesAt(day + step / 2, plus(motion.place, motion.velocity, step / 2));
    const k1 = rateOfChange(motion, masses);
    const k2 = rateOfChange(plusMotion(motion, k1, step / 2), midway);
    const k3 = rateOfChange(plusMotion(motion, k2, step / 2), midway);
    const end = plusMotion(motion, k3, step);
    masses = massesAt(nextDay, end.place);
    const k4 = rateOfChange(end, masses);
    motion = plusMotion(motion, plusMotion(plusMotion(k1, k4), plusMotion(k2, k3), 2), step / 6);
    day = nextDay;
  }
  return motion;
}
