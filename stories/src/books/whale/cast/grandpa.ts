import { clip, COLOURS, dots, flat, gazeAt, ink, place, simpleFace, stroke } from '../../../kit';
import type { FaceMood, Placement, Point } from '../../../kit';

const [SKIN, FIN] = ['#9A9AD6', '#7F7CC0'];
const BODY =
  'M-30-112C50-112 90-40 136-34Q158-34 156-66Q118-80 122-122Q160-120 174-94Q194-120 230-114Q228-72 192-62C200 50 110 112-20 112C-120 112-164 70-164 6C-164-62-106-112-30-112Z';
const FACE = { x: -66, y: -20, flip: true };
const FINS = {
  resting: { x: 24, y: 52, rotate: 42 },
  offering: { x: -124, y: 66, rotate: 184 },
  pondering: { x: 24, y: 76, rotate: 190 },
  waving: { x: 44, y: 10, rotate: -68 },
} satisfies Record<string, Placement>;

export interface GrandpaOptions extends Placement {
  mood?: FaceMood;
  lookAt?: Point;
  fin?: keyof typeof FINS;
}

/** An old humpback in a captain's cap, about 390 long and facing left. */
export function grandpa({ mood, lookAt, fin = 'resting', ...at }: GrandpaOptions): string {
  const whisker = ink.path('M0 0Q22-16 40 0Q54 10 66-4Q64 30 30 26Q8 24 0 10Z', COLOURS.white, { width: 4 });
  const cap = [
    ink.path('M-52 0L-66-38Q0-72 66-38L52 0Z', COLOURS.white),
    ink.path('M-54-8H54V8Q-10 26-76 14Z', '#2F3C8F'),
    ink.circle(-6, -30, 10, COLOURS.gold, { width: 3.5 }),
  ];
  const [across, down] = lookAt ? gazeAt(lookAt, at, [FACE.x, FACE.y]) : [];
  const face = [
    simpleFace({ mood, scale: 1.6, view: 'threeQuarter', gaze: lookAt && [-across!, down!] }),
    [-10, 45].map((x) => ink.circle(x, 0, 23, 'none', { stroke: COLOURS.gold })),
    [0.62, 0.8].map((scale, i) => place(whisker, { x: 23, y: 20, scale, flip: i === 1 })),
    stroke('M13-4q5-5 9 0M-33-4l-26-8', COLOURS.gold),
    stroke(
      mood === 'worried' ? 'M-30-28q20 0 32-12M64-28q-18 0-28-12' : 'M-30-32q16-12 32-5M64-32q-14-12-28-5',
      COLOURS.white,
      9,
    ),
  ];
  const flipper = (held: keyof typeof FINS): string =>
    place(ink.path('M0-17Q70-34 136 4Q66 38 0 17', FIN, { width: 6 }), FINS[held]);
  const parts = [
    fin === 'offering' && flipper(fin),
    flat.path(BODY, SKIN),
    clip(
      flat.path(BODY),
      flat.ellipse(-40, 128, 190, 66, '#EFEAFF'),
      stroke('M-110 76q20 22 50 30M-66 72q16 22 44 32M-20 72q14 20 40 28', SKIN, 3),
    ),
    dots(
      [
        [40, -56],
        [62, -36],
        [36, -28],
      ],
      '#C9C6F2',
      11,
    ),
    ink.path(BODY, 'none', { width: 6 }),
    place(face, FACE),
    place(cap, { x: -50, y: -108, rotate: -6 }),
    flipper(fin === 'offering' ? 'resting' : fin),
  ];
  return place(parts, at);
}
