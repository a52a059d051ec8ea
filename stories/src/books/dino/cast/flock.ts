import {
  character,
  COLOURS,
  flat,
  INK,
  ink,
  place,
  simpleFace,
  stroke,
  tube,
  type CharacterDirections,
} from '../../../kit';
import { woolly } from '../scenery/ice';
import { helmet, sleeve, SUIT, turnToLook, type Acting } from './gear';

const COAT = '#8E93B8';
const EAR = '#5C5F8A';
const FLEECE = '#FFFDF5';
const LAMB_FACE = '#F9D9C0';
const BOW = '#FF6F91';

/** Where Moss's far hand goes. */
const HANDS = { down: [46, 62], wave: [84, 4], out: [78, 36], pointDown: [72, 66] } as const;

interface MossOptions extends Acting {
  hand?: keyof typeof HANDS;
}

/** The old sheepdog. His neck is at x,y and his feet 112 below. */
function drawMoss({ mood = 'happy', lookAt, indoors, hand = 'down', ...spot }: MossOptions): string {
  const [at, nod, gaze] = turnToLook(spot, lookAt, [10, -50]);
  const leg = [tube('M0 72V98', COLOURS.blue, 17, 4), ink.rect(-13, 96, 38, 16, COLOURS.wood, { radius: 8, width: 4 })];
  const head = [
    ink.path('M28-34Q58-34 56 4Q54 20 42 14Z', EAR, { width: 4 }),
    ink.ellipse(0, 0, 48, 45, COAT, { width: 4.5 }),
    flat.path('M4-40H18Q18-6 36 10Q36 42 8 43T-12 12Q4-6 4-40Z', FLEECE),
    simpleFace({ mood, gaze, view: 'threeQuarter', y: -8, cheeks: false }),
    ['laughing', 'talking'].includes(mood) && ink.path('M12 20v13a9 9 0 0 0 18 0V20Z', COLOURS.pink, { width: 3 }),
    ink.path('M20 2Q46-2 52 22Q42 20 40 28Q28 27 23 19Q14 30-2 30Q-2 22-14 25Q-8-2 20 2Z', FLEECE, { width: 3 }),
    flat.ellipse(26, 6, 10, 7, INK),
    ink.path('M-26-34Q-60-34-58 10Q-56 30-42 22Q-30 0-26-34Z', EAR, { width: 4 }),
    ink.path('M-38-32Q-34-60 2-58Q38-58 38-38L56-30Q0-40-38-32Z', '#C9803F', { width: 4 }),
    !indoors && helmet(70),
  ];
  const body = [
    ink.path('M-30 70Q-68 74-66 38Q-52 56-32 48Z', COAT, { width: 4 }),
    [18, -16].map((x) => place(leg, { x })),
    !indoors && tube('M-80 108V-30q0-22-17-22t-15 22', COLOURS.wood, 6, 3.5),
    sleeve([24, 28], HANDS[hand], COLOURS.blue, 15),
    ink.rect(-35, 4, 70, 78, SUIT, { radius: 26, width: 4.5 }),
    stroke('M-31 60Q6 71 31 60', COLOURS.blue, 8),
    ink.circle(12, 40, 7, COLOURS.gold, { width: 3 }),
    sleeve([-22, 30], indoors ? [-30, 62] : [-78, 44], COLOURS.blue, 15),
    place(head, { y: -6, pivot: [0, indoors ? 30 : 42], rotate: nod }),
    tube('M-26 14Q0 24 26 14', COLOURS.blue, 8, 3.5),
  ];
  return place(body, at);
}

export function moss(options: MossOptions, directions: CharacterDirections<MossOptions>): string {
  return character('moss', drawMoss, options, directions);
}

const LEGS = {
  stand: 'M-48 26l-3 20M-30 30v17M-8 30v17M8 26l6 19',
  leap: 'M-50 22l-20 12M-38 28l-16 15M2 26l20 12M10 16l24 5',
  hug: 'M-48 26l-8 18M-30 30l-3 17M0 28l30 2M8 16l30-2',
} as const;

interface LambOptions extends Acting {
  legs?: keyof typeof LEGS;
  /** Only Bobbin, the littlest, has pink boots and a bow. */
  boots?: string;
}

/** Its chin is at x,y and its boots 52 below. */
export function drawLamb({ mood, lookAt, indoors, legs = 'stand', boots = BOW, ...spot }: LambOptions): string {
  const [at, nod, gaze] = turnToLook(spot, lookAt, [8, -24]);
  const head = [
    ink.ellipse(30, -6, 11, 6, COLOURS.pink, { rotate: 20, width: 3.5 }),
    ink.ellipse(0, 0, 29, 27, LAMB_FACE, { width: 4 }),
    ink.ellipse(-32, 0, 12, 7, COLOURS.pink, { rotate: -28, width: 3.5 }),
    place(ink.path(woolly(18, 7, 6), FLEECE, { width: 4 }), { y: -26 }),
    boots === BOW && ink.path('M-18-27l-12-9v19l24-19v19Z', BOW, { width: 3 }),
    simpleFace({ mood, gaze, view: 'threeQuarter', scale: 0.62 }),
    !indoors && helmet(48),
  ];
  const body = [
    tube(LEGS[legs], boots, 8, 3.5),
    place(ink.path(woolly(40, 26, 9), FLEECE, { width: 4 }), { x: -22, y: 8 }),
    place(head, { x: 4, y: -24, rotate: nod }),
  ];
  return place(body, at);
}

export function bobbin(options: LambOptions, directions: CharacterDirections<LambOptions>): string {
  return character('bobbin', drawLamb, options, directions);
}

/** Bobbin curled up and seen from behind, standing on x,y. Only her bow tells her from the ice. */
export function curledUpBobbin(at: Acting): string {
  const lump = [
    place([ink.circle(0, 0, 21, LAMB_FACE, { width: 3.5 }), helmet(31)], { x: 16, y: -40 }),
    ink.path('M14-62l-12-9v19l24-19v19Z', BOW, { width: 3 }),
    place(ink.path(woolly(38, 28, 9), FLEECE, { width: 4 }), { y: -26 }),
  ];
  return place(lump, at);
}
