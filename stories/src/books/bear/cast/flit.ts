import {
  COLOURS,
  flat,
  ink,
  place,
  simpleFace,
  stroke,
  tube,
  type FaceMood,
  type Fragment,
  type Placement,
  type Point,
} from '../../../kit';

const FUR = '#B08CF0';
const WING = '#8559D6';

const WINGS = {
  spread: [-8, -8],
  raised: [-32, -32],
  pointing: [-30, undefined],
  folded: [undefined, undefined],
} as const;

interface FlitOptions extends Placement {
  mood?: FaceMood;
  look?: Point;
  wings?: keyof typeof WINGS;
}

function openWing(rotate: number): string {
  const web = ink.path('M0-8Q50-4 78-38Q122-26 138 22Q110 8 96 40Q70 22 52 48Q28 28 0 36Z', WING);
  return place([web, stroke('M78-34L95 34M78-34L54 42', FUR, 3.5)], { x: 20, y: 56, rotate });
}

const FOLDED_WING = ink.path('M26 36Q56 60 34 102Q24 90 12 98Q10 84-2 80Q16 62 26 36Z', WING, { width: 4.5 });

/** Flit the Bat, with her face at x,y and her feet 112 below it. Turn her 180 degrees to hang. */
export function flit({ mood = 'happy', look, wings = 'spread', ...at }: FlitOptions): string {
  const sides = (draw: (lift?: number) => Fragment): string[] =>
    WINGS[wings].map((lift, i) => place(draw(lift), { flip: i === 1 }));
  return place(
    [
      sides((lift) => [
        lift !== undefined && openWing(lift),
        tube('M12 90V110h5', COLOURS.pink, 6, 4),
        ink.path('M10-36Q22-76 56-86Q68-44 46-14Z', FUR),
        flat.path('M26-38Q33-60 50-69Q54-46 44-30Z', COLOURS.pink),
      ]),
      ink.ellipse(0, 66, 30, 34, FUR),
      flat.ellipse(0, 70, 17, 21, '#F1E4FF'),
      sides((lift) => lift === undefined && FOLDED_WING),
      ink.path('M-10-42l2-13 9 9 8-10 4 14C70-36 70 44 0 44S-70-36-10-42Z', FUR),
      flat.ellipse(0, 16, 30, 22, '#F1E4FF'),
      simpleFace({ mood, look }),
      flat.ellipse((look?.[0] ?? 0) * 7, 5 + (look?.[1] ?? 0) * 6, 5, 3.5, '#E0568A'),
    ],
    at,
  );
}
