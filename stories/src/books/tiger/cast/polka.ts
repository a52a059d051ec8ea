import {
  COLOURS,
  dots,
  flat,
  INK,
  ink,
  join,
  place,
  simpleFace,
  stroke,
  type FaceMood,
  type Placement,
  type Point,
} from '../../../kit';
import { SCARF_RED } from './tavi';

const HOOD = '#3A2F78';
const SEVEN_SPOTS: Point[] = [
  [-59, -34],
  [-51, -55],
  [-39, -29],
  [-33, -49],
  [-33, -70],
  [-18, -30],
  [-15, -56],
];

export interface PolkaOptions extends Placement {
  look?: Point;
  /** Wings out, for places with air. */
  flying?: boolean;
  /** Her space bubble, for places without. */
  bubble?: boolean;
  waving?: boolean;
}

/** Her head alone, 76 across, with pilot's goggles. Her feelers droop when she is sad. */
export function polkaFace(mood: FaceMood, look: Point = [0, 0]): string {
  const drooping = mood === 'sad';
  const feeler = [
    stroke(drooping ? 'M14-32Q36-58 48-32' : 'M12-32Q14-52 28-56', INK, 4),
    drooping ? ink.circle(48, -29, 5.5, SCARF_RED, { width: 3 }) : ink.circle(30, -57, 5.5, SCARF_RED, { width: 3 }),
  ];
  return join(
    feeler,
    place(feeler, { flip: true }),
    ink.circle(0, 0, 37, HOOD, { width: 4 }),
    flat.ellipse(0, 8, 32, 26, '#FFE9CF'),
    [-11, 11].map((x) => ink.ellipse(x, -27, 10, 8, '#9BE8E0', { width: 3, stroke: COLOURS.gold })),
    simpleFace({ mood, look, y: 5, scale: 0.66 }),
  );
}

/** Polka the Ladybug stands on x,y and faces right. She is 140 wide and 120 tall. */
export function polka(mood: FaceMood, { look, flying, bubble, waving, ...at }: PolkaOptions): string {
  const legs = 'M-52-20l-5 18h7M-38-18l-2 16h7M-22-18v16h7M-6-18l2 16h7M12-22l4 20h7';
  return place(
    [
      bubble && flat.circle(0, -62, 86, COLOURS.ice, { opacity: 0.3 }),
      flying &&
        [-34, -72].map((turn) =>
          place(ink.ellipse(0, -38, 16, 38, '#E4F8FF', { width: 3, opacity: 0.9 }), {
            x: -8,
            y: -68,
            rotate: turn + 14,
          }),
        ),
      stroke(legs + (waving ? 'M48-30Q70-30 76-54' : 'M34-26l6 24h7'), INK, 5),
      waving && flat.circle(76, -56, 6, INK),
      ink.path('M-70-22C-78-104 22-112 24-34Q22-14-24-14T-70-22Z', SCARF_RED, { width: 4 }),
      dots(SEVEN_SPOTS, INK, 13),
      stroke('M-62-56q4-14 14-20', COLOURS.white, 3, { opacity: 0.6 }),
      place(polkaFace(mood, look), { x: 34, y: -58 }),
      bubble && [
        ink.circle(0, -62, 86, 'none', { width: 6 }),
        flat.circle(0, -62, 86, 'none', { stroke: COLOURS.ice, width: 2.5 }),
        stroke('M-62-106q12-18 32-25', COLOURS.white, 5),
      ],
    ],
    at,
  );
}
