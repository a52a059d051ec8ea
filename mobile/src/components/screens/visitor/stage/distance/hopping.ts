import { eased, lerp, sampled, type Cue } from '../cues';
import { hopPoint, type HopLayout } from './hopLayout';

const WAIT_MS = 500;
const FIRST_HOP_MS = 1200;
const MAKE_ROOM_MS = 700;
const TURN_MS = 70;
/** Beyond this many hops, the rocket takes each ten after the first at one leap. */
const MOST_ONE_BY_ONE = 30;

interface Leg {
  from: number;
  to: number;
  startMs: number;
  endMs: number;
}

export interface Hopping {
  /** While Earth and the Moon, which open the scene large, shrink into their places. */
  makeRoom: [fromMs: number, toMs: number];
  endMs: number;
  rocket: Cue[];
  /** For each line, where its hidden part begins. */
  curtains: Cue[][];
}

function legsAfterMoon(moons: number, fromMs: number): Leg[] {
  if (moons < 1) return [{ from: 0, to: moons, startMs: fromMs, endMs: fromMs + 800 }];
  const hopMs = moons <= 10 ? 420 : moons <= MOST_ONE_BY_ONE ? 210 : 170;
  const leapMs = Math.max(200, Math.min(650, 36_000 / moons));
  const legs: Leg[] = [];
  for (let [from, ms] = [1, fromMs]; from < moons;) {
    const leaps = moons > MOST_ONE_BY_ONE && from % 10 === 0 && from + 10 <= moons;
    const startMs = ms + (from % 10 === 0 ? TURN_MS : 0);
    const leg = {
      from,
      to: Math.min(moons, from + (leaps ? 10 : 1)),
      startMs,
      endMs: startMs + (leaps ? leapMs : hopMs),
    };
    legs.push(leg);
    [from, ms] = [leg.to, leg.endMs];
  }
  return legs;
}

/** How high a hop of this length goes. Part of a hop is lower too. */
export function riseOf(layout: HopLayout, hops: number): number {
  return layout.rise * Math.min(1, Math.sqrt(hops));
}

function arc(layout: HopLayout, { from, to, startMs, endMs }: Leg, steps: number, scale: number): Cue[] {
  const [start, end] = [hopPoint(layout, from, 'start'), hopPoint(layout, to, 'end')];
  return sampled(startMs, endMs, steps, (share) => ({
    x: lerp(start.x, end.x, share),
    y: start.y - 4 * riseOf(layout, to - from) * share * (1 - share),
    scale,
  }));
}

/** One hop to the Moon in `opening`, then every hop to the visitor in `layout`. */
export function hopping(opening: HopLayout, layout: HopLayout, width: number, rocketScale: number): Hopping {
  const atMoonMs = WAIT_MS + FIRST_HOP_MS;
  const makeRoom: Hopping['makeRoom'] = [atMoonMs + 400, atMoonMs + 400 + MAKE_ROOM_MS];
  const legs = legsAfterMoon(layout.moons, makeRoom[1] + TURN_MS);
  const endMs = legs[legs.length - 1]?.endMs ?? makeRoom[1];

  const [moonBefore, moonAfter] = [
    hopPoint(opening, 1, 'end'),
    hopPoint(layout, Math.min(1, Math.floor(layout.moons)), 'end'),
  ];
  const rocket = [
    ...arc(opening, { from: 0, to: 1, startMs: WAIT_MS, endMs: atMoonMs }, 16, 1),
    ...sampled(...makeRoom, 8, (share) => ({
      x: lerp(moonBefore.x, moonAfter.x, eased(share)),
      y: lerp(moonBefore.y, moonAfter.y, eased(share)),
      scale: lerp(1, rocketScale, eased(share)),
    })),
    ...legs.flatMap((leg) => arc(layout, leg, 6, rocketScale)),
  ];
  rocket.push({ ...rocket[rocket.length - 1]!, ms: endMs + 400, opacity: 0 });

  const curtains = layout.baselines.map((_, line) => {
    const edge = (hops: number, as: 'start' | 'end', ms: number): Cue => ({
      ms,
      x: hopPoint(layout, hops, as).x + (as === 'end' ? 4 : -4),
      y: 0,
    });
    const own = legs.filter(({ from, to }) => to >= 1 && hopPoint(layout, from, 'start').line === line);
    const moon = line === 0 ? [edge(0, 'start', makeRoom[1] - 150), edge(1, 'end', makeRoom[1])] : [];
    const cues = [
      ...moon,
      ...own.flatMap(({ from, to, startMs, endMs }) => [
        ...(from % 10 === 0 ? [edge(from, 'start', startMs)] : []),
        edge(to, 'end', endMs),
      ]),
    ];
    return [...cues, { ms: cues[cues.length - 1]!.ms + TURN_MS, x: width, y: 0 }];
  });
  return { makeRoom, endMs, rocket, curtains };
}
