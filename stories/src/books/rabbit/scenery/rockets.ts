import { type Mood } from '../../../heroes';
import {
  COLOURS,
  flat,
  glow,
  ink,
  linear,
  place,
  porthole,
  stroke,
  type Fragment,
  type Placement,
  type Point,
} from '../../../kit';
import { GOOSE_BLUE, gertieHead, type GertieMood } from '../cast/gertie';
import { kiko, type Ears } from '../cast/kiko';
import { living } from '../cast/living';
import { mo, type MoMood } from '../cast/mo';

export const CARROT = '#FF8A2B';
export const LEAF = '#4CC46A';

interface Flight extends Omit<Placement, 'flip'> {
  flame?: boolean;
}

function fire(y: number): string {
  const tongues = 'M-30 0Q-62 60-40 128L-24 98Q-22 160 0 205Q22 160 24 98L40 128Q62 60 30 0Z';
  const layers = [
    glow(0, 80, 150, COLOURS.gold),
    ink.path(tongues, '#FF5F4A'),
    place(flat.path(tongues, COLOURS.gold), { scale: 0.72 }),
    place(flat.path(tongues, COLOURS.white), { scale: 0.38 }),
  ];
  return place(layers, { y });
}

export interface Crew {
  kiko?: Mood;
  ears?: Ears;
  mo?: MoMood;
  /** What Kiko looks at, measured from the middle of the window. He faces it, and Mo sits behind him. */
  lookAt?: Point;
  /** The crew turns over with the rocket, and so does `lookAt`. */
  strappedIn?: boolean;
}

function crew({ kiko: mood, ears, mo: moMood, lookAt = [200, 0] }: Crew): Fragment {
  const [x, size] = moMood ? [19, 158] : [0, 176];
  return [
    mood && kiko({ x, y: 30, size, mood, ears, lookAt }),
    moMood && mo({ mood: moMood, x: -42, y: 42, scale: 0.5, lookAt: [x, 10] }),
  ];
}

/** Kiko's rocket. Its tip is at -232 and its leaves end at 205; the crew stays upright unless strapped in. */
export function carrotRocket({ flame, ...at }: Flight & Crew): string {
  const fin = [
    ink.path('M60 70Q140 70 146 160Q120 160 112 146Q70 140 60 70Z', '#35A457'),
    ink.path('M34 104Q112 110 100 205Q78 200 74 182Q36 170 34 104Z', LEAF),
    stroke('M52 126Q78 146 88 182', '#217A40', 4),
  ];
  const parts = [
    flame && fire(148),
    ink.path('M-26 116H26L38 152H-38Z', COLOURS.steel),
    fin,
    place(fin, { flip: true }),
    ink.path(
      'M0-232C34-216 92-60 88 70Q86 124 0 124T-88 70C-92-60-34-216 0-232Z',
      linear(['#FFAE55', CARROT, '#EC6A1E'], 0),
    ),
    stroke('M-32-168q16 7 30 4M50-122q-20 9-40 6M-60-88q18 8 36 6M84 76q-14 10-34 12M-80 88q14 8 28 9', '#C2501A', 5),
    place(porthole(0, 0, 62, crew(at), COLOURS.paper), { y: 14, rotate: at.strappedIn ? 0 : -(at.rotate ?? 0) }),
  ];
  return place(parts, at);
}

/** Gertie's winged egg. Its tip is at -140, and she looks the way it leans. */
export function eggRocket({ mood, flame, ...at }: Flight & { mood?: GertieMood }): string {
  const { rotate = 0 } = at;
  const wing = ink.path('M60-10Q130 10 160 110q-22 6-34-12q-14 14-32-4q-20 6-40-14Z', COLOURS.white);
  const pilot = mood && gertieHead(mood, { x: rotate < 0 ? 12 : -12, y: 4, scale: 1.05, flip: rotate < 0 });
  const parts = [
    flame && place(fire(0), { y: 122, scale: 0.75 }),
    ink.path('M-22 96H22L30 126H-30Z', COLOURS.steel),
    wing,
    place(wing, { flip: true }),
    ink.path('M0-140C52-140 88-50 88 18C88 130-88 130-88 18C-88-50-52-140 0-140Z', linear(['#7FCBFF', GOOSE_BLUE], 0)),
    ink.path('M0-140Q34-140 58-92L36-80L18-96L0-80L-18-96L-36-80L-58-92Q-34-140 0-140Z', COLOURS.gold),
    place(porthole(0, 0, 60, [flat.circle(0, 0, 60, '#4A3C9E'), pilot]), { y: 10, rotate: -rotate }),
  ];
  return place(parts, at);
}

export const liveCarrot = living('carrot rocket', carrotRocket, 'float', 'middle');
export const liveEgg = living('egg rocket', eggRocket, 'float', 'middle');
