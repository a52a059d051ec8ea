import {
  actor,
  burst,
  cloud,
  COLOURS,
  comet,
  cover,
  flat,
  glow,
  ground,
  ink,
  picture,
  place,
  porthole,
  rays,
  shadow,
  sky,
  soundWaves,
  speedLines,
  spell,
  stars,
  stroke,
  times,
  tube,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { kiko, kikoPoints, liveKiko } from '../cast/kiko';
import { liveMo } from '../cast/mo';
import { alarmClock } from '../scenery/cockpit';
import { carrotRow, flyingSoil, meadow, SOIL, stump } from '../scenery/farm';
import { balloon, bowl, carrot, flag, toast, unfinished } from '../scenery/props';
import { carrotRocket, eggRocket, liveCarrot, liveEgg } from '../scenery/rockets';

const brushing = {
  x: 290,
  y: 325,
  size: 410,
  pose: 'stand',
  grip: [
    [418, 342],
    [186, 362],
  ],
  lookAt: [470, 200],
} as const;
const [teethX, teethY] = kikoPoints(brushing).mouth;
const toTeeth: Point = [teethX - 418, teethY - 334];
const toothbrush = [
  tube(`M26 4L${spell(toTeeth)}`, COLOURS.blue, 10, 4),
  place([ink.circle(-12, 4, 11, COLOURS.ice, { width: 3 }), ink.circle(8, 12, 9, COLOURS.ice, { width: 3 })], {
    x: toTeeth[0],
    y: toTeeth[1],
  }),
  place(toast({ scale: 1.3, rotate: -14 }), { x: -244, y: -18 }),
].join('');

const hurriedBreakfast = picture(
  sky(['#FFE9C2', '#FFCF94']),
  stroke(times(8, (i) => `M${i * 80 + 20} 0V470`).join(''), COLOURS.white, 22, { opacity: 0.25 }),
  porthole(124, 190, 64, place(meadow('dawn'), { x: 20, y: 76, scale: 0.36 }), COLOURS.wood),
  place(
    [
      ink.rect(-64, -80, 128, 160, '#2C2A7A', { radius: 8 }),
      comet({ x: -26, y: -6, scale: 0.26, rotate: -40 }),
      flag({ x: 0, y: 66, scale: 0.4 }),
    ],
    { x: 474, y: 190, rotate: 6 },
  ),
  ink.rect(-10, 460, 620, 150, '#C98545'),
  flat.ellipse(300, 535, 230, 42, COLOURS.coral),
  flat.ellipse(300, 535, 190, 30, 'none', { stroke: COLOURS.paper, dash: '14 12' }),
  tube('M440 460V540M570 460V540', COLOURS.wood),
  ink.path('M414 440H610v40q-26 16-51 0q-26 16-51 0q-26 16-51 0q-26 16-51 0Z', COLOURS.white),
  bowl({ x: 552, y: 408, scale: 0.85 }, COLOURS.paper),
  actor(
    'clock',
    [alarmClock(COLOURS.coral, 7, { x: 468, y: 403 }), stroke('M432 376l-10-8M504 372l10-10', COLOURS.coral, 4)],
    {
      opens: { motion: 'shiver', sound: 'twinkle' },
      tap: { motion: 'shiver', sound: 'twinkle' },
    },
  ),
  carrot({ x: 100, y: 500, rotate: 84, scale: 0.8 }),
  shadow(296, 530, 190),
  liveKiko(
    { ...brushing, mood: 'excited', holding: toothbrush },
    { opens: { motion: 'shiver', after: 700, ms: 1600 }, tap: 'shiver', tapped: { mood: 'giggling' } },
  ),
);

const hammer =
  tube('M0 14V-46', COLOURS.wood, 7, 4) + ink.rect(-24, -66, 48, 26, COLOURS.steel, { radius: 6, width: 4 });

const builtInAHurry = picture(
  meadow('day'),
  shadow(300, 480, 230),
  tube('M210 480L245 290M390 480L355 290M221 420L375 370', COLOURS.wood, 11),
  actor('rocket', carrotRocket({ x: 300, y: 268, scale: 0.92, rotate: 180 }), { opens: 'appear', tap: 'wiggle' }),
  shadow(470, 536, 130),
  liveKiko(
    { x: 470, y: 400, size: 270, pose: 'wave', mood: 'proud', lookAt: [300, 220], holding: hammer },
    { opens: { motion: 'hop', after: 1900 }, before: { mood: 'excited' }, tap: 'hop', tapped: { mood: 'laughing' } },
  ),
  stump({ x: 130, y: 496 }),
  liveMo({ mood: 'talking', x: 130, y: 498, lookAt: [300, 480] }, { tap: 'hold', tapped: { mood: 'wistful' } }),
  unfinished(136, 318, [160, 380]),
);

const wrongWay = picture(
  meadow('day', 410),
  rays({ y: 420, opacity: 0.4 }),
  [180, 440].map((x) => speedLines({ x, y: 330, rotate: 90, length: 170, spread: 50 })),
  liveCarrot(
    { x: 310, y: 378, rotate: 180, flame: true, kiko: 'surprised', strappedIn: true, lookAt: [40, -200] },
    {
      idle: undefined,
      opens: { motion: 'fall', y: -110, after: 700 },
      before: { kiko: 'calling' },
      tap: 'shiver',
      tapped: { kiko: 'dizzy' },
    },
  ),
  ground({ y: 500, colour: SOIL, roll: 6, outline: true }),
  ink.path('M170 508q20-36 66-24q20-34 60-12q40-26 66 4q64-16 90 32', SOIL),
  actor('soil', flyingSoil(310, 470), { opens: { motion: 'appear', after: 1300, sound: null } }),
  liveMo(
    { mood: 'amazed', x: 116, y: 548, scale: 0.8, lookAt: [310, 300] },
    { tap: 'squash', tapped: { mood: 'asleep' } },
  ),
);

const planted = picture(
  meadow('day', 400),
  actor('smoke', stroke('M396 250q-26-24 0-44t4-46M420 246q22-20 6-38t14-40', '#7C7899', 9, { opacity: 0.6 }), {
    idle: 'sway',
  }),
  liveCarrot(
    { x: 405, y: 404, scale: 0.95, rotate: 180, kiko: 'embarrassed', strappedIn: true, lookAt: [200, 40] },
    { idle: undefined, tap: 'shiver', tapped: { kiko: 'cross' } },
  ),
  carrotRow(510),
  liveEgg(
    { mood: 'laughing', x: 190, y: 206, scale: 0.84, rotate: 66, flame: true },
    { opens: { motion: 'glide', x: -330, y: 70 }, tap: 'wiggle', tapped: { mood: 'talking' } },
  ),
  actor('honks', soundWaves({ x: 296, y: 160, colour: COLOURS.gold, scale: 0.8, rotate: -5 }), {
    opens: { motion: 'appear', after: 1900, sound: 'giggle' },
  }),
  liveMo(
    { mood: 'talking', x: 190, y: 536, scale: 1.05, lookAt: [405, 390] },
    { tap: 'hold', tapped: { mood: 'fond' } },
  ),
);

const balloonLesson = picture(
  meadow('day', 440),
  actor('balloon', [stroke('M408 236q-8 34-30 52M452 236q8 34 30 52', COLOURS.white, 6), balloon({ x: 430, y: 156 })], {
    idle: 'float',
    opens: { motion: 'glide', y: 170, scale: 1.15, after: 600, ms: 1100 },
    tap: { motion: 'lunge', y: -90 },
    pivot: 'middle',
  }),
  actor(
    'arrows',
    [
      tube('M430 244V312M408 292L430 316L452 292', COLOURS.ice, 10, 4),
      tube('M508 190V120M486 142L508 116L530 142', COLOURS.gold, 10, 4),
    ],
    { opens: { motion: 'dawn', after: 1500, ms: 600, sound: null } },
  ),
  shadow(180, 540, 200),
  liveKiko(
    { x: 176, y: 350, size: 380, pose: 'slump', ears: 'drooping', mood: 'curious', lookAt: [430, 130] },
    {
      opens: { motion: 'hold', ms: 1500, sound: null },
      before: { mood: 'sad' },
      tap: 'swell',
      tapped: { mood: 'wonder' },
    },
  ),
  stump({ x: 430, y: 496, scale: 1.2 }),
  liveMo(
    { mood: 'happy', x: 440, y: 500, scale: 1.2, flip: true, lookAt: [430, 150] },
    { tap: 'squash', tapped: { mood: 'fond' } },
  ),
);

const pulling = { x: 180, y: 376, size: 290, pose: 'pull', lookAt: [400, 240] } as const;
const { hand, otherHand } = kikoPoints(pulling);
/** Kiko, rope and rocket heave as one, about his heels. */
const heave = (mood: 'straining' | 'laughing' | 'excited'): string[] => [
  carrotRocket({ x: 410, y: 226, scale: 0.68, rotate: 156 }),
  tube(`M${spell(otherHand)}L${spell(hand)}L372 282Q424 290 456 246`, '#F3C98B', 6, 3),
  kiko({ ...pulling, mood }),
];

const pop = picture(
  meadow('dawn', 340),
  ink.ellipse(486, 432, 70, 16, '#4A2A22'),
  actor('pop', burst({ x: 486, y: 392, r: 56 }), { opens: { motion: 'appear', after: 1450, sound: null } }),
  shadow(190, 520, 190),
  actor('heave', heave('laughing'), {
    idle: 'breathe',
    opens: { motion: 'glide', turn: 24, after: 1300, ms: 450, sound: 'pop' },
    before: heave('straining'),
    tap: { motion: 'swing', turn: 4 },
    tapped: heave('excited'),
    pivot: [200, 520],
  }),
  ink.path('M350 496q4-30 34-30q4-34 34-32Q486 460 556 434q34-2 36 28q24 4 24 46Q480 530 350 496Z', SOIL),
  actor('soil', place(flyingSoil(0, 0), { x: 486, y: 440, scale: 0.62 }), {
    opens: { motion: 'appear', after: 1450, sound: null },
  }),
  ink.ellipse(440, 552, 86, 18, COLOURS.pink),
  liveMo(
    { mood: 'calm', x: 444, y: 554, scale: 0.85, flip: true, lookAt: [180, 340] },
    { tap: 'hold', tapped: { mood: 'asleep' } },
  ),
);

const countdown = picture(
  meadow('dusk', 440),
  glow(320, 330, 330, COLOURS.gold, 0.4),
  liveCarrot(
    { x: 340, y: 320, scale: 2.1, kiko: 'happy', mo: 'talking', lookAt: [-60, 10] },
    {
      idle: undefined,
      opens: { motion: 'hold', ms: 2600, sound: null },
      before: { kiko: 'calling', mo: 'calm' },
      tap: 'shiver',
      tapped: { kiko: 'excited', mo: 'fond' },
    },
  ),
  tube('M108 600V190', COLOURS.steel, 10),
  ink.rect(74, 140, 68, 178, '#3A3480', { radius: 26 }),
  [COLOURS.coral, COLOURS.gold, '#38D15F'].map((colour, i) => [
    flat.circle(108, 174 + i * 55, 18, '#241C66'),
    actor(
      `light ${i + 1}`,
      [glow(108, 174 + i * 55, 46, colour), ink.circle(108, 174 + i * 55, 20, colour, { width: 4 })],
      {
        // Mo's “one” takes its time.
        opens: { motion: 'appear', after: 300 + i * i * 560 },
        pivot: 'middle',
      },
    ),
  ]),
);

const liftOff = picture(
  sky(['#141040', '#3D2B86', '#B8609C', '#FFB877']),
  stars({ height: 380 }),
  eggRocket({ x: 492, y: 130, scale: 0.2, rotate: 35, flame: true }),
  times(5, (i) => cloud({ x: i * 150, y: 520 + (i % 2) * 20, scale: 1.2, colour: '#F2A2B0' })),
  speedLines({ x: 180, y: 220, rotate: -66, spread: 50 }),
  speedLines({ x: 476, y: 330, rotate: -66, spread: 50 }),
  liveCarrot(
    { x: 310, y: 290, rotate: 22, flame: true, kiko: 'laughing', mo: 'happy', lookAt: [200, -200] },
    {
      opens: { motion: 'glide', x: -130, y: 320, ms: 2400 },
      before: { kiko: 'determined' },
      tap: { motion: 'lunge', x: 24, y: -60 },
      tapped: { mo: 'thrilled' },
    },
  ),
  times(4, (i) => cloud({ x: 40 + i * 175, y: 595, scale: 1.5, colour: '#FFE9DC' })),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#5BC0F5', '#FFE3A8'],
    carrotRocket({ x: 300, y: 310, scale: 1.35, rotate: 35, flame: true, kiko: 'laughing' }),
  ),
  pages: [hurriedBreakfast, builtInAHurry, wrongWay, planted, balloonLesson, pop, countdown, liftOff],
};
