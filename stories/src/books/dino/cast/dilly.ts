import {
  character,
  COLOURS,
  dots,
  INK,
  ink,
  join,
  place,
  simpleFace,
  stroke,
  tube,
  type CharacterDirections,
  type FaceMood,
  type Fragment,
  type Point,
} from '../../../kit';
import { helmet, sleeve, SUIT, turnToLook, type Acting } from './gear';

export const FEATHERS = '#FFDD55';
const OPEN_BEAKED: readonly FaceMood[] = ['excited', 'laughing', 'surprised', 'talking', 'calling', 'wonder'];
const DOWNCAST: readonly FaceMood[] = ['sad', 'crying', 'grumpy', 'worried', 'scared', 'thinking'];

/** Where the far and the near wing tips go. */
const WINGS = {
  down: [
    [34, 40],
    [-18, 44],
  ],
  up: [
    [58, 0],
    [-54, -4],
  ],
  point: [
    [64, 6],
    [-30, 40],
  ],
  wide: [
    [58, 26],
    [-54, 26],
  ],
  forward: [
    [56, 22],
    [24, 36],
  ],
} as const;

/** Degrees by which the far and the near leg swing back. */
const LEGS = { stand: [0, 0], run: [-55, 55], float: [12, 40], sit: [-80, -66] } as const;

interface DillyOptions extends Acting {
  wings?: keyof typeof WINGS;
  legs?: keyof typeof LEGS;
  /** Drawn from her neck, behind her wings. */
  holding?: Fragment;
}

const DROOPING_BEAK = join(
  ink.path('M-3 22Q-1 7 10 4Q20 0 28 8Q36 15 45 17Q52 23 45 28Q22 32-3 22Z', COLOURS.orange, { width: 3.5 }),
  stroke('M3 23Q20 12 44 26M20 9h2', INK, 2.5),
);

function beak(mood: FaceMood): string {
  if (DOWNCAST.includes(mood)) return DROOPING_BEAK;
  const lower = OPEN_BEAKED.includes(mood)
    ? ink.path('M-2 12Q0 38 24 36Q46 36 44 28L36 14Z', '#F07F2E', { width: 3.5 }) +
      ink.path('M5 15Q10 31 36 28L33 15Z', '#9C2F55', { width: 1 })
    : ink.path('M-1 14Q4 30 24 28Q40 27 44 18Z', '#F07F2E', { width: 3.5 });
  return join(
    lower,
    ink.path('M-4 9Q0 7 8 5Q16 0 24 5Q34 10 46 7Q55 8 52 15Q44 22 22 20Q6 18-4 9Z', COLOURS.orange, {
      width: 3.5,
    }),
    stroke('M19 9h2', INK, 2.5),
  );
}

function head(mood: FaceMood, gaze: Point | undefined, indoors?: boolean): Fragment {
  return [
    ink.path('M-12-33Q-26-48-9-46Q-4-58 3-44Q16-48 6-34Z', FEATHERS, { width: 4 }),
    ink.ellipse(0, 0, 41, 38, FEATHERS, { width: 4.5 }),
    simpleFace({ mood, gaze, view: 'threeQuarter', y: -8, scale: 0.85 }),
    beak(mood),
    !indoors && place(helmet(57), { x: 5, y: -7 }),
  ];
}

/** About 90 across, centred on x,y. */
export function dillyHead({ mood = 'happy', lookAt, indoors, ...spot }: Acting): string {
  const [at, nod, gaze] = turnToLook(spot, lookAt, [10, -8]);
  return place(place(head(mood, gaze, indoors), { rotate: nod }), at);
}

/** The duck pilot. Her neck is at x,y, her feet 78 below and her tuft 90 above. */
function drawDilly(options: DillyOptions): string {
  const { mood = 'happy', lookAt, wings = 'down', legs = 'stand', holding, indoors, ...spot } = options;
  const [at, nod, gaze] = turnToLook(spot, lookAt, [10, -44]);
  const leg = [
    tube('M0 0V18', COLOURS.orange, 7, 3.5),
    ink.path('M-5 17H6L24 27Q8 31-8 27Z', COLOURS.orange, { width: 3.5 }),
  ];
  const body = [
    LEGS[legs].map((rotate, i) => place(leg, { x: 11 - i * 23 + (legs === 'sit' ? 10 : 0), y: 50, rotate })),
    ink.path('M-22 52Q-52 56-52 30Q-40 38-26 32Z', FEATHERS, { width: 4 }),
    holding,
    sleeve([18, 18], WINGS[wings][0], FEATHERS, 12),
    ink.ellipse(0, 31, 30, 29, SUIT, { width: 4.5 }),
    ink.path('M-28 42Q4 51 28 42Q20 60 0 60T-28 42Z', COLOURS.teal, { width: 4 }),
    dots(
      [
        [8, 30],
        [19, 29],
      ],
      COLOURS.coral,
      7,
    ),
    sleeve([-16, 20], WINGS[wings][1], FEATHERS, 12),
    place(head(mood, gaze, indoors), { y: -8, pivot: [0, 28], rotate: nod }),
    tube('M-21 7Q0 16 20 8', COLOURS.teal, 6, 3.5),
  ];
  return place(body, at);
}

export function dilly(options: DillyOptions, directions: CharacterDirections<DillyOptions>): string {
  return character('dilly', drawDilly, options, directions);
}
