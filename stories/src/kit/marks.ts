import { COLOURS } from './colours';
import { cycle, polar, starPath, times } from '../svg/geometry';
import { flat, ink, stroke, tube } from './shapes';
import { scatter, type Scatter } from './skies';
import { join, place, type Placement } from './svg';

/** Marks are centred on x,y and about 60 across, unless they say otherwise. */
export interface Mark extends Placement {
  colour?: string;
}

/** Streaks trailing to the left of x,y, for something that moves right. */
export function speedLines({
  colour = COLOURS.white,
  length = 130,
  spread = 90,
  ...at
}: Mark & { length?: number; spread?: number } = {}): string {
  const streaks = [0.55, 0.9, 1, 0.7].map(
    (share, i) => `M${cycle([-22, 0, -12, -28], i)} ${(i / 3 - 0.5) * spread}h${-length * share}`,
  );
  return place(stroke(streaks.join(''), colour, 5), { opacity: 0.75, ...at });
}

/** Dots along path data: a hop, an orbit, a way home. */
export function dottedTrail(d: string, colour: string = COLOURS.paper, size = 6): string {
  return stroke(d, colour, size, { dash: `0.1 ${size * 2.6}` });
}

export function musicNote({ colour = COLOURS.gold, double, ...at }: Mark & { double?: boolean } = {}): string {
  const d = double
    ? 'M-14-22L26-31V14A12 10 0 1 1 18 4.6V-15L-6-10V22A12 10 0 1 1-14 12.6Z'
    : 'M-2-30H6Q8-20 18-16Q28-8 20 4Q18-8 6-10V20A13 11 0 1 1-2 10Z';
  return place(ink.path(d, colour, { width: 3.5 }), at);
}

/** Three notes drifting up and to the right of x,y. */
export function musicNotes({ colour, ...at }: Mark = {}): string {
  const notes = [COLOURS.gold, COLOURS.pink, COLOURS.ice].map((own, i) =>
    musicNote({
      x: i * 52,
      y: cycle([0, -48, -62], i),
      scale: cycle([0.7, 0.95, 0.8], i),
      rotate: i * 12 - 12,
      double: i === 1,
      colour: colour ?? own,
    }),
  );
  return place(notes, at);
}

/** Arcs spreading to the right from x,y. */
export function soundWaves({
  colour = COLOURS.ice,
  count = 3,
  gap = 22,
  ...at
}: Mark & { count?: number; gap?: number } = {}): string {
  const arcs = times(count, (i) => {
    const r = gap * (i + 1.3);
    return stroke(`M${polar(-36, r)}A${r} ${r} 0 0 1 ${polar(36, r)}`, colour, 6, { opacity: 1 - (i / count) * 0.7 });
  });
  return place(arcs, at);
}

export function heart({ colour = '#FF6F91', ...at }: Mark = {}): string {
  const shape = ink.path('M0 26C-44-2-26-40 0-16C26-40 44-2 0 26Z', colour, { width: 4 });
  return place([shape, stroke('M-19-8q0-8 7-8', COLOURS.white, 3.5, { opacity: 0.8 })], at);
}

/** Three hearts rising from x,y. */
export function hearts({ colour, ...at }: Mark = {}): string {
  const spots = [
    { scale: 0.5, rotate: -12 },
    { x: 36, y: -38, scale: 0.85, rotate: 14 },
    { x: -10, y: -72, scale: 0.6, rotate: -16 },
  ];
  return place(
    spots.map((spot) => heart({ ...spot, colour })),
    at,
  );
}

function punctuation(d: string, { colour = COLOURS.gold, ...at }: Mark): string {
  return place([tube(d, colour, 9, 4), ink.circle(0, 30, 7, colour, { width: 4 })], at);
}

export function questionMark(mark: Mark = {}): string {
  return punctuation('M-15-18C-14-38 18-38 17-18C16-6 0-6 0 9', mark);
}

export function exclamationMark(mark: Mark = {}): string {
  return punctuation('M0-32V9', mark);
}

/** Three zigzags rising to the right of x,y. */
export function sleepMarks({ colour = COLOURS.ice, ...at }: Mark = {}): string {
  const zigzag = tube('M-11-12H11L-11 12H11', colour, 6, 3);
  return place(
    times(3, (i) => place(zigzag, { x: i * 30, y: i * -34 - i * i * 3, scale: 0.6 + i * 0.25, rotate: -10 })),
    at,
  );
}

/** A spiky flash, to go behind a surprise. */
export function burst({ colour = COLOURS.gold, r = 70, ...at }: Mark & { r?: number } = {}): string {
  return place(
    [
      ink.path(starPath(11, r, r * 0.68), colour),
      flat.path(starPath(11, r * 0.66, r * 0.46), COLOURS.white, { opacity: 0.55 }),
    ],
    at,
  );
}

/** Pale beams from x,y to beyond the picture's edges, for a big moment or a cover. */
export function rays({ colour = COLOURS.white, ...at }: Mark = {}): string {
  const beams = times(
    12,
    (i) => `M0 0L${polar(i * 30, 900).map(Math.round)} ${polar(i * 30 + 14, 900).map(Math.round)}Z`,
  );
  return place(flat.path(beams.join(''), colour), { x: 300, y: 300, opacity: 0.14, ...at });
}

export function confetti({ count = 30, colour, ...area }: Scatter = {}): string {
  const spots = scatter({ ...area, count });
  const party = [COLOURS.gold, COLOURS.pink, COLOURS.teal, COLOURS.blue, COLOURS.coral];
  return join(
    party.map((own, turn) => {
      const bits = spots.flatMap(([x, y], i) =>
        i % party.length === turn ? `M${x} ${y}${cycle(['l8 5', 'q9-8 12 4', 'l-4 9', 'h.1'], i)}` : [],
      );
      return bits.length > 0 && stroke(bits.join(''), colour ?? own, 6);
    }),
  );
}

/** A drop of water, or of sweat. */
export function droplet({ colour = '#8FD8FF', ...at }: Mark = {}): string {
  return place(ink.path('M0-20Q14 0 13 8A13 13 0 0 1-13 8Q-14 0 0-20Z', colour, { width: 3.5 }), at);
}
