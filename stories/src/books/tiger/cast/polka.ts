import { pitchOf } from '../../../heroes/rig/gaze';
import {
  character,
  COLOURS,
  dots,
  flat,
  gazeAt,
  INK,
  ink,
  join,
  place,
  simpleFace,
  stroke,
  toLocal,
  type CharacterDirections,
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

const HEAD: Point = [34, -58];
const DROOPING: FaceMood[] = ['sad', 'crying', 'worried', 'sleepy', 'asleep'];

interface PolkaOptions extends Placement {
  mood: FaceMood;
  /** She turns towards it, or looks over her shoulder if `flip` says otherwise. */
  lookAt?: Point;
  /** Her front leg goes here. */
  reachFor?: Point;
  /** Wings out, for places with air. */
  flying?: boolean;
  /** Her space bubble, for places without. */
  bubble?: boolean;
  waving?: boolean;
}

/** Her head alone, 76 across, with pilot's goggles. A gaze turns it to the right, and her feelers show how she feels. */
export function polkaFace(mood: FaceMood, gaze?: Point): string {
  const drooping = DROOPING.includes(mood);
  const feeler = [
    stroke(drooping ? 'M14-32Q36-58 48-32' : 'M12-32Q14-52 28-56', INK, 4),
    drooping ? ink.circle(48, -29, 5.5, SCARF_RED, { width: 3 }) : ink.circle(30, -57, 5.5, SCARF_RED, { width: 3 }),
  ];
  const turn = gaze ? 5 : 0;
  return join(
    feeler,
    place(feeler, { flip: true }),
    ink.circle(0, 0, 37, HOOD, { width: 4 }),
    flat.ellipse(turn, 7, 32 - turn * 0.6, 26, '#FFE9CF'),
    [-11, 11].map((x) => ink.ellipse(x + turn * 1.4, -27, 10, 8, '#9BE8E0', { width: 3, stroke: COLOURS.gold })),
    simpleFace({ mood, gaze, view: gaze && 'threeQuarter', x: turn / 3, y: 4, scale: 0.68 }),
  );
}

/** Polka the Ladybug stands on x,y and faces right. She is 140 wide and 120 tall. */
export function drawPolka({ mood, lookAt, reachFor, flying, bubble, waving, ...placed }: PolkaOptions): string {
  const at = { flip: lookAt && lookAt[0] < (placed.x ?? 0), ...placed };
  const gaze = lookAt && gazeAt(lookAt, at, HEAD);
  const behind = gaze !== undefined && gaze[0] < -0.3;
  const hand: Point | undefined = reachFor ? toLocal(reachFor, at) : waving ? [78, -50] : undefined;
  const [handX, handY] = (hand ?? []).map(Math.round);
  const legs = flying
    ? 'M-52-20l-12 12M-38-18l-10 15M-22-18l-9 16M-6-18l-8 16M12-22l-6 19'
    : 'M-52-20l-5 18h7M-38-18l-2 16h7M-22-18v16h7M-6-18l2 16h7M12-22l4 20h7';
  return place(
    [
      bubble && flat.circle(0, -62, 86, COLOURS.ice, { opacity: 0.55 }),
      flying &&
        [-20, -58].map((rotate) =>
          place(ink.ellipse(0, -38, 16, 38, '#E4F8FF', { width: 3, opacity: 0.9 }), { x: -8, y: -68, rotate }),
        ),
      stroke(legs + (hand ? `M40-26Q70-18 ${handX} ${handY}` : 'M34-26l6 24h7'), INK, 5),
      hand && flat.circle(...hand, 6, INK),
      ink.path('M-70-22C-78-104 22-112 24-34Q22-14-24-14T-70-22Z', SCARF_RED, { width: 4 }),
      dots(SEVEN_SPOTS, INK, 13),
      stroke('M-62-56q4-14 14-20', COLOURS.white, 3, { opacity: 0.6 }),
      place(polkaFace(mood, gaze && [behind ? -gaze[0] : gaze[0], gaze[1]]), {
        x: HEAD[0],
        y: HEAD[1],
        flip: behind,
        rotate: gaze && pitchOf(gaze) * (behind ? -0.8 : 0.8),
      }),
      bubble && [
        ink.circle(0, -62, 86, 'none', { width: 6 }),
        flat.circle(0, -62, 86, 'none', { stroke: COLOURS.ice, width: 2.5 }),
        stroke('M-62-106q12-18 32-25', COLOURS.white, 5),
      ],
    ],
    at,
  );
}

export function polka(options: PolkaOptions, directions?: CharacterDirections<PolkaOptions>): string {
  return character('polka', drawPolka, options, { ...(options.flying && { idle: 'float' }), ...directions });
}
