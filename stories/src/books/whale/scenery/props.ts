import {
  COLOURS,
  curveThrough,
  cycle,
  flat,
  ink,
  musicNote,
  place,
  soundWaves,
  sphere,
  stroke,
  tube,
} from '../../../kit';
import type { Fragment, Placement, Point } from '../../../kit';

/** Grandpa's lucky ball. Its white cap marks one pole. */
export function ball(x: number, y: number, r: number, rotate = 25, phase?: number): string {
  const surface = [
    flat.path('M-104-34Q0-6 104-34V22Q0 52-104 22Z', COLOURS.coral),
    flat.ellipse(0, -92, 52, 26, COLOURS.white),
  ];
  return sphere({ x, y, r, rotate, phase, darkness: 0.55, colour: '#FFD23F', surface });
}

export function bouncingBall(x: number, y: number, r: number): Fragment {
  const wobbles = [-1, 1].map((side) =>
    soundWaves({ x, y: y + side * r * 0.6, rotate: side * 90, count: 2, gap: r * 0.42 }),
  );
  return [wobbles, ball(x, y, r, -20)];
}

/** Fits a head about 90 wide, with the ears level with x,y. */
export function earmuffs(at: Placement): string {
  const pads = [-46, 46].map((x) => ink.ellipse(x, 0, 14, 20, COLOURS.teal, { width: 4.5 }));
  return place([tube('M-46-10C-46-58 46-58 46-10', COLOURS.white, 5, 3.5), pads], at);
}

/** Hangs from a chin at x,y and is about 130 wide. */
export function cloudBeard(at: Placement): string {
  const d =
    'M-54-12Q0 10 54-12a16 16 0 0 1 2 30a19 19 0 0 1-22 24a20 20 0 0 1-22 18a15 15 0 0 1-24 0a20 20 0 0 1-22-18a19 19 0 0 1-22-24a16 16 0 0 1 2-30Z';
  return place([ink.path(d, '#F2FFFD'), stroke('M-28 18q4 12 14 10M8 36q12 2 14-10', '#9AE3E6', 4)], at);
}

export function sandwich(at: Placement): string {
  const parts = [
    ink.path('M-54 16H54V32H-54Z', '#F2C57C', { width: 4 }),
    tube('M-56 12q9 10 18 0t19 0t19 0t19 0t19 0t18 0', COLOURS.green, 7, 3.5),
    ink.path('M-54 6L0-44L54 6Z', '#FFE9BD', { width: 4 }),
  ];
  return place(parts, at);
}

/** 200 across. */
export function goldenRecord(at: Placement): string {
  const parts = [
    ink.circle(0, 0, 100, '#FFC93F', { width: 6 }),
    flat.path('M0 0L-84-48A97 97 0 0 1-40-88ZM0 0L84 48A97 97 0 0 1 40 88Z', '#FFF0AE'),
    [48, 64, 80].map((r) => flat.circle(0, 0, r, 'none', { stroke: '#DB9A22', width: 3 })),
    ink.circle(0, 0, 28, COLOURS.paper, { width: 4 }),
    ink.circle(0, 0, 4, COLOURS.steel),
  ];
  return place(parts, at);
}

/** A ribbon of song through the points, with a note on each after the first. */
export function song(points: readonly Point[], scale = 1, colour: string = COLOURS.gold): Fragment {
  const d = curveThrough(points);
  return [
    stroke(d, colour, 44 * scale, { opacity: 0.22 }),
    stroke(d, colour, 4 * scale, { opacity: 0.8 }),
    points.slice(1).map(([x, y], i) =>
      musicNote({
        x,
        y,
        scale,
        double: i % 2 === 1,
        rotate: cycle([-12, 8, 16], i),
        colour: cycle([colour, COLOURS.pink, COLOURS.paper], i),
      }),
    ),
  ];
}

/** A curved arrow about 200 long that points right, bowed upwards. */
export function turnArrow({ colour = COLOURS.paper, ...at }: Placement & { colour?: string }): string {
  return place(tube('M-100 14Q0-44 100 14M84-14L100 14L68 18', colour, 7, 3.5), at);
}

/** A very long song, unrolling down and to the left from x,y. */
export function songSheet(at: Placement): string {
  const paper = 'M0 0C-10 110-120 70-200 110S-330 170-420 130';
  const notes: Point[] = [
    [-20, 46],
    [-84, 82],
    [-156, 96],
    [-226, 122],
    [-300, 146],
    [-376, 142],
  ];
  const parts = [
    tube(paper, COLOURS.paper, 54, 4),
    ink.rect(-40, -32, 80, 32, '#F0DDB0', { radius: 16, width: 4 }),
    notes.map(([x, y], i) => musicNote({ x, y, scale: 0.5, double: i % 2 === 0, colour: COLOURS.violet })),
  ];
  return place(parts, at);
}
