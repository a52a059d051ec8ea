import {
  cabin,
  cloud,
  COLOURS,
  droplet,
  exclamationMark,
  glow,
  ground,
  ink,
  linear,
  musicNote,
  picture,
  rays,
  saturn,
  shadow,
  sky,
  space,
  sparkle,
  sparkles,
  speechBubble,
  stroke,
  tube,
  zoom,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { dilly } from '../cast/dilly';
import { rumi, rumiIndoors, swish, TANGLED_TAPE } from '../cast/rumi';
import { chunk, iceDust, iceField } from '../scenery/ice';
import { kitchen, table } from '../scenery/kitchen';
import { brokenTeapot, ship, snowflake, tapeRoll, teacup, teapot } from '../scenery/props';
import { BLUE_SPACE, GOLDEN_SPACE, ringPlain } from '../scenery/rings';

const teapotFlies = picture(
  kitchen('#FFE2A8', [sky('day'), cloud({ x: 440, y: 170, scale: 0.6 }), ground({ y: 255 })]),
  table({ x: 130, y: 410, rotate: -9 }),
  teacup({ x: 70, y: 372, rotate: -40 }),
  shadow(340, 532, 240),
  swish({ x: 160, y: 330, colour: COLOURS.coral }),
  rumiIndoors({ x: 335, y: 365, size: 330, pose: 'shrug', mood: 'surprised', look: 'left' }),
  stroke('M176 300q4-30-6-56M148 300q0-22-8-44', COLOURS.coral, 5),
  teapot({ x: 160, y: 185, rotate: -38, scale: 1.15 }),
  [0, 1, 2].map((i) => droplet({ x: 218 + i * 28, y: 100 + i * i * 9, rotate: -70, scale: 0.7, colour: '#C98443' })),
  dilly({ x: 490, y: 470, scale: 0.85, wings: 'up', mood: 'surprised', look: [-1, -1], indoors: true }),
);

const cheerUp = picture(
  zoom(kitchen('#F6C7A6', sky('day')), { x: 152, y: 385, scale: 2 }),
  rumiIndoors({ x: 205, y: 340, size: 320, pose: 'sit', mood: 'sad', look: 'down' }),
  speechBubble({
    x: 420,
    y: 190,
    width: 220,
    height: 150,
    towards: [436, 305],
    colour: '#2B2273',
    content: saturn({ r: 42 }),
  }),
  shadow(430, 504, 130),
  dilly({ x: 430, y: 412, scale: 1.15, wings: 'point', flip: true, look: [1, 0], indoors: true }),
  brokenTeapot({ x: 290, y: 512 }),
);

const smoothAsAPlate = picture(
  cabin({ x: 345, y: 240, r: 185, view: [space(3), saturn({ x: 350, y: 220, r: 80, tilt: 0.38 })] }),
  rumiIndoors({ x: 190, y: 430, size: 290, pose: 'think', mood: 'worried', look: 'right' }),
  droplet({ x: 128, y: 340, scale: 0.7 }),
  dilly({ x: 460, y: 465, wings: 'up', mood: 'excited', look: [-1, -1], indoors: true }),
);

const backingOut = picture(
  ringPlain(330, { x: 130, r: 190 }, 4),
  ship({ x: 490, y: 260, scale: 1.35, rotate: 10 }),
  stroke('M440 330Q400 420 330 350', COLOURS.gold, 6),
  chunk({ x: 130, y: 335, r: 36, seed: 4, rotate: 20 }),
  swish({ x: 160, y: 360, scale: 0.9 }),
  rumi({ x: 295, y: 320, size: 270, pose: 'tiptoe', mood: 'asleep', tilt: -8 }),
  sparkle(150, 290, 16, COLOURS.white),
);

const piecesEverywhere = picture(
  sky(BLUE_SPACE),
  rays({ y: 320 }),
  iceField({ count: 26, largest: 34, seed: 12 }),
  rumi({ x: 305, y: 385, size: 430, pose: 'cheer', mood: 'surprised' }),
  chunk({ x: 70, y: 540, r: 80, seed: 6 }),
  chunk({ x: 530, y: 520, r: 66, seed: 9 }),
  exclamationMark({ x: 480, y: 180, scale: 1.4, rotate: 14 }),
);

const stickyTape = picture(
  ringPlain(210, { x: 470, r: 130 }, 6),
  tube('M300 380Q400 440 450 370T540 300M420 400Q400 480 470 490', '#FFE9A0', 9, 3),
  chunk({ x: 452, y: 372, r: 36, seed: 1 }),
  chunk({ x: 525, y: 300, r: 26, seed: 7 }),
  chunk({ x: 470, y: 490, r: 42, seed: 11 }),
  rumi({
    x: 275,
    y: 345,
    size: 330,
    pose: 'hold',
    mood: 'sad',
    tilt: -8,
    wearing: TANGLED_TAPE,
    holding: tapeRoll({}),
  }),
);

const sugarAndHouses = picture(
  ringPlain(270, { x: 300, r: 210 }, 7, BLUE_SPACE),
  chunk({ x: 480, y: 370, r: 175, seed: 14 }),
  rumi({ x: 185, y: 390, size: 220, pose: 'hold', mood: 'wonder', look: 'right', wearing: TANGLED_TAPE }),
  dilly({ x: 350, y: 410, scale: 0.9, rotate: -10, wings: 'point', mood: 'laughing' }),
  iceDust({ x: 240, y: 480, width: 120, height: 50, count: 40 }),
);

const stillBeautiful = picture(
  ringPlain(370, { x: 120, r: 230 }, 8, GOLDEN_SPACE),
  glow(520, 340, 200, COLOURS.gold, 0.9),
  sparkle(520, 330, 34, COLOURS.white),
  sparkles({ y: 380, height: 200, count: 16, colour: COLOURS.white }),
  ink.path('M110 610L140 500L190 474H420L470 510L490 610Z', linear([COLOURS.white, '#93CBF0'])),
  stroke('M142 502l70 22h190l66-14M212 524l-14 80M402 524l16 80', '#7DB9E6', 4),
  stroke('M118 350q-16 20-8 44M98 344q-20 26-10 58', COLOURS.white, 5),
  rumi({ x: 255, y: 350, size: 260, pose: 'sit', mood: 'wonder', look: 'right' }),
  dilly({ x: 395, y: 425, scale: 0.8, mood: 'calm', rotate: -6 }),
  speechBubble({
    x: 435,
    y: 185,
    width: 180,
    towards: [350, 260],
    content: [snowflake({ x: -32 }), musicNote({ x: 36, double: true })],
  }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky('space'),
    saturn({ x: 320, y: 150, r: 115 }),
    rumi({ x: 290, y: 450, size: 420, pose: 'shrug', mood: 'surprised' }),
    chunk({ x: 505, y: 420, r: 56, seed: 6 }),
  ),
  pages: [
    teapotFlies,
    cheerUp,
    smoothAsAPlate,
    backingOut,
    piecesEverywhere,
    stickyTape,
    sugarAndHouses,
    stillBeautiful,
  ],
};
