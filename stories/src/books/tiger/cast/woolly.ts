import {
  COLOURS,
  flat,
  INK,
  ink,
  place,
  polar,
  simpleFace,
  stroke,
  times,
  tube,
  type FaceMood,
  type Placement,
} from '../../../kit';

const SKIN = '#E9C3A6';
const QUILT = '#FFC9DC';

function fleece(rx: number, ry: number, curls: number, colour: string): string {
  const rim = times(curls + 1, (i) => polar((i * 360) / curls, 1)).map(
    ([x, y]) => `${Math.round(x * rx)} ${Math.round(y * ry)}`,
  );
  const curl = Math.round((rx * 3.4) / curls);
  return ink.path(`M${rim.join(`A${curl} ${curl} 0 0 1 `)}Z`, colour, { width: 4.5 });
}

/** Mrs. Woolly in her quilted suit and nightcap, about 240 across, centred on x,y with her head to the left. */
export function woolly(mood: FaceMood | 'peeking', at: Placement): string {
  const head = [
    flat.circle(0, -8, 76, '#6D6BB8'),
    fleece(46, 44, 10, COLOURS.white),
    [-1, 1].map((side) => ink.ellipse(side * 53, 4, 19, 9, SKIN, { width: 4, rotate: side * 24 })),
    ink.path('M-38-8Q-38-34 0-34T38-8Q38 44 0 44T-38-8Z', SKIN, { width: 4 }),
    ink.path('M-30-40Q-16-84 44-62L26-38Z', COLOURS.teal, { width: 4 }),
    ink.circle(46, -58, 9, COLOURS.gold, { width: 3.5 }),
    place(fleece(30, 9, 7, COLOURS.white), { y: -32 }),
    [-16, 16].map((x) => flat.circle(x, 2, 13, '#FFF4EA', { stroke: COLOURS.violet, width: 3 })),
    simpleFace({ mood: mood === 'peeking' ? 'sleepy' : mood, y: 3, scale: 0.76 }),
    mood === 'peeking' && [
      flat.circle(-16, 2, 11, COLOURS.white),
      ink.circle(-17, 2, 4, INK),
      flat.circle(-15, -1, 2, COLOURS.white),
    ],
    ink.circle(0, -8, 76, 'none', { width: 7 }),
    flat.circle(0, -8, 76, 'none', { stroke: COLOURS.ice, width: 3 }),
    stroke('M-58-38q8-16 22-24', COLOURS.white, 4),
  ];
  return place(
    [
      [-34, -4, 44, 74].map((x) => [
        tube(`M${x} 50v36`, QUILT, 13, 4),
        ink.rect(x - 15, 80, 27, 18, COLOURS.teal, { radius: 8, width: 4 }),
      ]),
      place(fleece(14, 14, 6, QUILT), { x: 116, y: -10 }),
      place(fleece(84, 58, 12, QUILT), { x: 20, y: 6 }),
      stroke('M26 22q4 14 18 8M-16 42q8 10 18 2', '#E58FB2', 4),
      tube('M62-46Q80 6 58 58', COLOURS.teal, 12, 3.5),
      ink.rect(56, -6, 28, 24, COLOURS.gold, { radius: 6, width: 3.5 }),
      place(head, { x: -52, y: -30 }),
    ],
    at,
  );
}
