import {
  character,
  COLOURS,
  flat,
  ink,
  place,
  stroke,
  tube,
  type CharacterDirections,
  type Fragment,
} from '../../../kit';
import { facing, type Looking } from './facing';

const FUR = '#B08CF0';
const PALE = '#F1E4FF';
const WING = '#8559D6';

const WINGS = {
  spread: [-8, -8],
  raised: [-32, -32],
  pointing: [-38, undefined],
  drooping: [24, 24],
  folded: [undefined, undefined],
} as const;

interface FlitOptions extends Looking {
  wings?: keyof typeof WINGS;
}

function openWing(rotate: number): string {
  const web = ink.path('M0-8Q50-4 78-38Q122-26 138 22Q110 8 96 40Q70 22 52 48Q28 28 0 36Z', WING);
  return place([web, stroke('M78-34L95 34M78-34L54 42', FUR, 3.5)], { x: 20, y: 56, rotate });
}

const EAR = [
  ink.path('M10-36Q22-76 56-86Q68-44 46-14Z', FUR),
  flat.path('M26-38Q33-60 50-69Q54-46 44-30Z', COLOURS.pink),
];
const FOLDED_WING = ink.path('M26 36Q56 60 34 102Q24 90 12 98Q10 84-2 80Q16 62 26 36Z', WING, { width: 4.5 });

/** Flit the Bat, with her face at x,y and her feet 112 below it. Turn her 180 degrees to hang. */
export function flit({ wings = 'spread', ...looking }: FlitOptions): string {
  const { at, turn, nod, face } = facing(looking, '#E0568A', 4.5);
  const sides = (draw: (lift?: number) => Fragment): string[] =>
    WINGS[wings].map((lift, i) => place(draw(lift), { flip: i === 1 }));
  const head = [
    place(EAR, { x: -turn / 2 }),
    place(EAR, { flip: true }),
    ink.path('M-10-42l2-13 9 9 8-10 4 14C70-36 70 44 0 44S-70-36-10-42Z', FUR),
    flat.ellipse(turn, 17, 28, 21, PALE),
    face,
  ];
  return place(
    [
      sides((lift) => [lift !== undefined && openWing(lift), tube('M12 90V110h5', COLOURS.pink, 6, 4)]),
      ink.ellipse(0, 66, 30, 34, FUR),
      flat.ellipse(turn / 3, 70, 17, 21, PALE),
      sides((lift) => lift === undefined && FOLDED_WING),
      place(head, { rotate: nod }),
    ],
    at,
  );
}

export function perchedFlit(options: FlitOptions, directions: CharacterDirections<FlitOptions>): string {
  return character('flit', flit, { wings: 'folded', ...options }, directions);
}

export function flyingFlit(options: FlitOptions, directions: CharacterDirections<FlitOptions>): string {
  return character('flit', flit, options, { idle: 'float', pivot: 'middle', ...directions });
}

/** Here x,y is where her toes hold on. A tap swings her. */
export function hangingFlit(
  { x = 0, y = 0, scale = 1, ...options }: FlitOptions,
  directions: CharacterDirections<FlitOptions>,
): string {
  return perchedFlit(
    { x, y: y + 110 * scale, scale, rotate: 180, ...options },
    { idle: 'sway', pivot: [x, y], tap: { motion: 'swing', turn: 12 }, ...directions },
  );
}
