import { seededRandom } from '../../common/hash';
import { LEAD_IN_MS, type ShieldLevel } from './levels';

/** Where visitors cross the shield's line, from 0 at the field's left to 1 at its right. */
export const SHIELD_LANES = [0.12, 0.25, 0.37, 0.5, 0.63, 0.75, 0.88] as const;
const LEAVING_MS = { nudged: 1000, missed: 1700 };

export interface Flight {
  id: number;
  /** Its place in the level's cast. */
  guest: number;
  lane: number;
  leg: 'coming' | 'nudged' | 'missed';
  legMs: number;
  legEndsAt: number;
}

/** One go at a level. It changes only at events, and its times are milliseconds since it began or was resumed. */
export interface ShieldRun {
  level: ShieldLevel;
  /** Calm motion: visitors fly slower but set off as often, so a level takes little more of the free minute. */
  slowdown: number;
  nudged: number;
  /** The guests who are yet to set off. One who was missed joins the back. */
  waiting: number[];
  flights: Flight[];
  launches: number;
  nextLaunchAt: number;
  lastArrival: 'nudged' | 'missed' | null;
}

export function startRun(level: ShieldLevel, nudged: number, slowdown: number): ShieldRun {
  const waiting = Array.from({ length: level.visitors - nudged }, (_, i) => nudged + i);
  return { level, slowdown, nudged, waiting, flights: [], launches: 0, nextLaunchAt: LEAD_IN_MS, lastArrival: null };
}

/** The run as it stands at `ms`, with its clock set back to 0: everyone flies on from where they had got to. */
export function pauseRun(run: ShieldRun, ms: number): ShieldRun {
  const flights = run.flights.map((flight) => ({ ...flight, legEndsAt: flight.legEndsAt - ms }));
  return { ...run, flights, nextLaunchAt: run.nextLaunchAt - ms };
}

/** How much of its leg a flight had behind it when the run's clock started, from 0 to 1. */
export function flownAtStart({ legMs, legEndsAt }: Flight): number {
  return Math.min(1, Math.max(0, 1 - legEndsAt / legMs));
}

/** Null once everyone has been nudged past and has flown off. */
export function nextEventAt({ flights, waiting, nextLaunchAt }: ShieldRun): number | null {
  const times = [...flights.map((flight) => flight.legEndsAt), ...(waiting.length > 0 ? [nextLaunchAt] : [])];
  return times.length > 0 ? Math.min(...times) : null;
}

/** Plays the next event, with the shield where it now stands. */
export function playEvent(run: ShieldRun, shieldAt: number): ShieldRun {
  const at = nextEventAt(run);
  if (at === null) return run;
  const flight = run.flights.find(({ legEndsAt }) => legEndsAt === at);
  if (!flight) return launch(run, at, shieldAt);
  return flight.leg === 'coming' ? arrive(run, flight, shieldAt) : leave(run, flight);
}

function covers({ reach }: ShieldLevel, shieldAt: number, lane: number): boolean {
  return Math.abs(lane - shieldAt) <= reach;
}

/** A visitor heads for a lane that the shield does not cover, so a shield that stays still nudges nobody. */
function launch(run: ShieldRun, at: number, shieldAt: number): ShieldRun {
  const { level, launches, waiting } = run;
  const random = seededRandom(`${level.number}/${run.nudged}/${launches}`);
  const open = SHIELD_LANES.filter((lane) => !covers(level, shieldAt, lane) && lane !== run.flights.at(-1)?.lane);
  const lane = open[Math.floor(random() * open.length)]!;
  const legMs = level.approachMs * run.slowdown;
  const flight: Flight = { id: launches, guest: waiting[0]!, lane, leg: 'coming', legMs, legEndsAt: at + legMs };
  return {
    ...run,
    waiting: waiting.slice(1),
    flights: [...run.flights, flight],
    launches: launches + 1,
    nextLaunchAt: at + level.gapMs,
  };
}

function arrive(run: ShieldRun, flight: Flight, shieldAt: number): ShieldRun {
  const leg = covers(run.level, shieldAt, flight.lane) ? 'nudged' : 'missed';
  const legMs = LEAVING_MS[leg] * run.slowdown;
  const leaving: Flight = { ...flight, leg, legMs, legEndsAt: flight.legEndsAt + legMs };
  return {
    ...run,
    nudged: run.nudged + (leg === 'nudged' ? 1 : 0),
    flights: run.flights.map((other) => (other === flight ? leaving : other)),
    lastArrival: leg,
  };
}

function leave(run: ShieldRun, flight: Flight): ShieldRun {
  const flights = run.flights.filter((other) => other !== flight);
  if (flight.leg === 'nudged') return { ...run, flights };
  const nextLaunchAt = Math.max(run.nextLaunchAt, flight.legEndsAt);
  return { ...run, flights, waiting: [...run.waiting, flight.guest], nextLaunchAt };
}
