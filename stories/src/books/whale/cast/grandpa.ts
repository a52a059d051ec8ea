import { clip, COLOURS, dots, flat, ink, place, simpleFace, stroke } from '../../../kit';
import type { FaceMood, Placement } from '../../../kit';

const [SKIN, FIN] = ['#9A9AD6', '#7F7CC0'];
const BODY =
  'M-30-112C50-112 90-40 136-34Q158-34 156-66Q118-80 122-122Q160-120 174-94Q194-120 230-114Q228-72 192-62C200 50 110 112-20 112C-120 112-164 70-164 6C-164-62-106-112-30-112Z';

/** An old humpback in a captain's cap, about 390 long and facing left. */
export function grandpa({ mood, ...at }: Placement & { mood?: FaceMood } = {}): string {
  const whisker = ink.path('M0 0Q22-16 40 0Q54 10 66-4Q64 30 30 26Q8 24 0 10Z', COLOURS.white, { width: 4 });
  const lens = ink.circle(34, 0, 25, 'none', { stroke: COLOURS.gold, width: 5 });
  const cap = [
    ink.path('M-52 0L-66-38Q0-72 66-38L52 0Z', COLOURS.white),
    ink.path('M-54-8H54V8Q-10 26-76 14Z', '#2F3C8F'),
    ink.circle(-6, -30, 10, COLOURS.gold, { width: 3.5 }),
  ];
  const face = [
    simpleFace({ mood, scale: 1.6 }),
    [false, true].map((flip) => [place(lens, { flip }), place(whisker, { y: 14, scale: 0.8, flip })]),
    stroke('M-9-4q9-7 18 0', COLOURS.gold),
    stroke('M-54-34q16-12 34-5M54-34q-16-12-34-5', COLOURS.white, 9),
  ];
  const parts = [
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
    ink.path('M34 40Q100 56 126 130Q50 122 14 66', FIN, { width: 6 }),
    place(face, { x: -64, y: -16 }),
    place(cap, { x: -50, y: -108, rotate: -6 }),
  ];
  return place(parts, at);
}
