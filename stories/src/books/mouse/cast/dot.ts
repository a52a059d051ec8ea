import {
  character,
  COLOURS,
  dots,
  gazeAt,
  ink,
  INK,
  place,
  simpleFace,
  stroke,
  type CharacterDirections,
  type FaceMood,
  type Placement,
  type Point,
} from '../../../kit';

interface DotOptions extends Placement {
  lookAt: Point;
  mood?: FaceMood;
  waving?: boolean;
}

/** Dot the ladybug, about 110 tall, standing on x,y. */
export function drawDot({ lookAt, mood, waving, ...spot }: DotOptions): string {
  const at = { ...spot, flip: lookAt[0] < (spot.x ?? 0) };
  const half = [
    stroke('M9-12V-2h8'),
    ink.path('M0-62C44-66 54-20 36-10Q16-12 0-40Z', '#F2483F', { width: 4 }),
    dots(
      [
        [29, -44],
        [34, -23],
      ],
      INK,
      10,
    ),
    stroke('M10-90q2-16 14-18', INK, 4),
    ink.circle(26, -108, 5, COLOURS.gold, { width: 3 }),
  ];
  const figure = [
    half,
    place(half, { flip: true }),
    ink.ellipse(0, -30, 18, 22, '#5B4A9E', { width: 4 }),
    waving && stroke('M16-40Q44-46 52-76', INK, 5) + ink.circle(52, -78, 5, '#FFE2C4', { width: 3 }),
    ink.ellipse(0, -68, 30, 26, '#FFE2C4', { width: 4 }),
    ink.path('M-28-77Q-20-94 0-94T28-77Q10-86 0-79Q-10-86-28-77Z', '#3A2C7A', { width: 3 }),
    simpleFace({ y: -68, scale: 0.54, mood, view: 'threeQuarter', gaze: gazeAt(lookAt, at, [0, -68]) }),
  ];
  return place(figure, at);
}

export function dot(options: DotOptions, cues: CharacterDirections<DotOptions>): string {
  return character('dot', drawDot, options, cues);
}
