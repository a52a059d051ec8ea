import {
  actor,
  COLOURS,
  dots,
  curveThrough,
  cycle,
  flat,
  ink,
  INK,
  lighten,
  musicNote,
  place,
  speechBubble,
  sphere,
  stroke,
  tube,
} from '../../../kit';
import type { Bubble, Fragment, Placement, Point } from '../../../kit';

/** Oona's lucky ball. */
export function ball(x: number, y: number, r: number, rotate = 25): string {
  const surface = [
    flat.path('M-104-34Q0-6 104-34V22Q0 52-104 22Z', COLOURS.coral),
    flat.ellipse(0, -92, 52, 26, COLOURS.white),
  ];
  return sphere({ x, y, r, rotate, colour: '#FFD23F', surface });
}

/** Fits a head about 90 wide, with the ears level with x,y. */
export function earmuffs(at: Placement): string {
  const pads = [-46, 46].map((x) => ink.ellipse(x, 0, 14, 20, COLOURS.teal, { width: 4.5 }));
  return place([tube('M-46-10C-46-58 46-58 46-10', COLOURS.white, 5, 3.5), pads], at);
}

/** An airliner about 240 long, flying to the right. */
export function jet(at: Placement): string {
  const parts = [
    ink.path('M-116-8L-124-64H-100L-62-18Z', COLOURS.coral),
    ink.path('M-120-18H66Q108-16 122 10Q118 24 90 24H-56Q-104 16-120-18Z', COLOURS.white),
    stroke('M-50-3h.1m22 0h.1m22 0h.1m22 0h.1m22 0h.1M80-3h16', COLOURS.blue, 10),
    ink.path('M-22 12H32L-30 62H-54Z', COLOURS.coral),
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
        colour: cycle([colour, lighten(colour, 0.4)], i),
      }),
    ),
  ];
}

/** A song that pours from its first point, `after` some milliseconds. */
export function singing(
  name: string,
  points: readonly Point[],
  { scale = 1, colour = COLOURS.gold as string, after = 300 } = {},
): string {
  const opens = { motion: 'appear', ms: 1200, after, sound: 'hum' } as const;
  return actor(name, song(points, scale, colour), { idle: 'sway', opens, pivot: points[0] });
}

/** A speech or thought bubble that pops out of whoever it belongs to. */
export function popping(draw: (bubble: Bubble) => string, bubble: Bubble & { towards: Point }, after = 500): string {
  return actor('bubble', draw(bubble), { opens: { motion: 'appear', after }, pivot: bubble.towards });
}

/** Barnaby's “Oona, I think…”, which is as far as he gets. */
export function unfinished(x: number, y: number, towards: Point, after: number): string {
  const content = dots(
    [
      [-20, 0],
      [0, 0],
      [20, 0],
    ],
    INK,
    11,
  );
  return popping(speechBubble, { x, y, width: 92, height: 60, towards, content }, after);
}

/** A curved arrow about 200 long that points right, bowed upwards. */
export function turnArrow({ colour = COLOURS.paper, ...at }: Placement & { colour?: string }): string {
  return place(tube('M-100 14Q0-44 100 14M84-14L100 14L68 18', colour, 7, 3.5), at);
}

/** A very long song, unrolling down and to the left from x,y. */
export function songSheet(at: Placement): string {
  const paper = 'M0 0C-10 110-120 70-200 110S-330 170-420 130S-540 110-620 150';
  const notes: Point[] = [
    [-20, 46],
    [-84, 82],
    [-156, 96],
    [-226, 122],
    [-300, 146],
    [-376, 142],
    [-456, 116],
    [-530, 118],
  ];
  const parts = [
    tube(paper, COLOURS.paper, 54, 4),
    ink.rect(-40, -32, 80, 32, '#F0DDB0', { radius: 16, width: 4 }),
    notes.map(([x, y], i) => musicNote({ x, y, scale: 0.5, double: i % 2 === 0, colour: COLOURS.violet })),
  ];
  return place(parts, at);
}
