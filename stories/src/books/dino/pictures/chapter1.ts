import {
  actor,
  cloud,
  COLOURS,
  droplet,
  glow,
  ground,
  ink,
  linear,
  musicNote,
  picture,
  place,
  rays,
  saturn,
  shadow,
  sky,
  soundWaves,
  space,
  sparkle,
  sparkles,
  speechBubble,
  stroke,
  thoughtBubble,
  tube,
  zoom,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { dilly } from '../cast/dilly';
import { drawRumi, rumi, rumiPoints, swish, SWISH, TAPE, TAPED, WAG, type RumiOptions } from '../cast/rumi';
import { helm, houseboat } from '../scenery/houseboat';
import { chunk, chunks, iceDust, iceField } from '../scenery/ice';
import { flowers, kitchen, table } from '../scenery/kitchen';
import { BROKEN_PLATE, brokenTeapot, snowflake, tapeRoll, teacup, teapot } from '../scenery/props';
import { BLUE_SPACE, GOLDEN_SPACE, ringPlain } from '../scenery/rings';

const GARDEN = [sky('day'), cloud({ x: 440, y: 170, scale: 0.6 }), ground({ y: 255 })];

const teapotFlies = picture(
  kitchen('#FFE2A8', GARDEN),
  table({ x: 110, y: 415 }),
  teacup({ x: 70, y: 396, rotate: -80 }),
  shadow(310, 532, 230),
  shadow(490, 538, 100),
  actor(
    'teapot',
    [
      stroke('M160 290q4-24-4-44M132 292q0-18-6-36', COLOURS.coral, 5),
      teapot({ x: 140, y: 190, rotate: -38 }),
      [0, 1, 2].map((i) =>
        droplet({ x: 190 + i * 26, y: 112 + i * i * 7, rotate: -70, scale: 0.6, colour: '#C98443' }),
      ),
    ],
    {
      opens: { motion: 'glide', x: -10, y: 190, turn: 38, after: 500, ms: 700, sound: 'boing' },
      before: teapot({ x: 140, y: 190, rotate: -38 }),
      tap: 'spin',
      idle: 'float',
      pivot: [140, 190],
    },
  ),
  rumi(
    {
      x: 305,
      y: 372,
      size: 315,
      helmet: false,
      pose: 'walk',
      flip: false,
      mood: 'surprised',
      lookAt: [140, 190],
      reachFor: [400, 410],
      holding: flowers({ rotate: 18 }),
      tail: { acts: { opens: { ...SWISH, turn: -24, after: 200 }, tap: SWISH } },
    },
    {
      opens: { motion: 'hold', ms: 900, sound: null },
      before: { mood: 'happy', lookAt: [490, 430] },
      tap: 'shiver',
      tapped: { mood: 'embarrassed' },
    },
  ),
  dilly(
    { x: 492, y: 462, scale: 0.95, wings: 'up', mood: 'scared', lookAt: [140, 190], indoors: true },
    {
      opens: { motion: 'hop', after: 700, sound: null },
      before: { mood: 'happy' },
      tap: 'shiver',
      tapped: { mood: 'grumpy' },
    },
  ),
);

const cheerUp = picture(
  zoom(kitchen('#F6C7A6', GARDEN), { x: 150, y: 375, scale: 2 }),
  shadow(210, 500, 250),
  rumi(
    { x: 215, y: 342, size: 315, helmet: false, pose: 'curl', mood: 'sad', lookAt: [330, 500], tail: { lift: -25 } },
    { tap: 'squash', tapped: { mood: 'shy', lookAt: [440, 370] } },
  ),
  shadow(445, 500, 120),
  dilly(
    { x: 445, y: 412, scale: 1.1, wings: 'point', mood: 'talking', lookAt: [215, 340], indoors: true },
    {
      opens: { motion: 'walk', x: 110, ms: 1200 },
      before: { mood: 'worried' },
      tap: 'hop',
      tapped: { mood: 'laughing' },
    },
  ),
  brokenTeapot({ x: 345, y: 512, scale: 0.9 }),
  actor(
    'saturn',
    speechBubble({
      x: 410,
      y: 190,
      width: 220,
      height: 150,
      towards: [425, 305],
      colour: '#2B2273',
      content: saturn({ r: 42 }),
    }),
    { opens: { motion: 'appear', after: 1300 }, tap: 'swell' },
  ),
);

const smoothAsAPlate = picture(
  houseboat({ window: [385, 225, 150], view: space(3) }),
  actor('saturn', saturn({ x: 385, y: 215, r: 62, tilt: 0.4 }), {
    opens: { motion: 'glide', scale: 0.35, ms: 1800 },
    tap: 'swell',
    pivot: 'middle',
  }),
  shadow(190, 556, 200),
  rumi(
    { x: 190, y: 415, size: 285, helmet: false, pose: 'cower', mood: 'worried', lookAt: [385, 215] },
    {
      opens: { motion: 'shiver', after: 1900 },
      before: { mood: 'curious' },
      tap: 'shiver',
      tapped: { mood: 'scared' },
    },
  ),
  actor(
    'plate',
    thoughtBubble({
      x: 150,
      y: 165,
      width: 150,
      height: 112,
      towards: [160, 268],
      content: place(BROKEN_PLATE, { scale: 0.9 }),
    }),
    { opens: { motion: 'appear', after: 1800 } },
  ),
  shadow(440, 546, 170),
  helm({ x: 395, y: 445 }),
  dilly(
    { x: 480, y: 472, scale: 0.95, wings: 'point', mood: 'excited', lookAt: [385, 215], indoors: true },
    { tap: 'squash', tapped: { mood: 'laughing' } },
  ),
);

const OPEN_HATCH = [
  ink.path('M470-10Q330 280 420 610H610V-10Z', '#FFF8EA'),
  ink.path('M470-10Q452 26 438 66Q520 96 610 84V-10ZM402 530Q410 570 420 610H610V548Q500 560 402 530Z', COLOURS.teal),
  ink.ellipse(490, 330, 84, 140, '#F2C879', { width: 7 }),
  ink.ellipse(602, 330, 34, 140, COLOURS.teal, { width: 7 }),
  tube('M562 280h22M562 380h22', COLOURS.steel, 10, 4),
];

const backingOut = picture(
  ringPlain(340, { x: 130, r: 190 }, 4),
  OPEN_HATCH,
  dilly(
    { x: 495, y: 392, scale: 0.9, mood: 'talking', lookAt: [270, 280] },
    { tap: 'squash', tapped: { mood: 'scared' } },
  ),
  actor('ice', [chunk({ x: 112, y: 262, r: 34, seed: 4 }), sparkle(150, 296, 15, COLOURS.white)], {
    opens: { motion: 'glide', x: 10, y: 70, turn: -90, after: 2300, ms: 700, sound: 'bump' },
    before: chunk({ x: 112, y: 262, r: 34, seed: 4 }),
    tap: 'spin',
    pivot: [112, 262],
  }),
  actor('streaks', swish({ x: 150, y: 350, scale: 0.8 }), { opens: { motion: 'appear', after: 2200, sound: null } }),
  rumi(
    {
      x: 280,
      y: 335,
      size: 270,
      pose: 'tiptoe',
      view: 'side',
      mood: 'straining',
      tilt: -12,
      tail: { acts: { opens: { ...SWISH, after: 2100 } } },
    },
    { opens: { motion: 'walk', x: 110, y: -10, ms: 2100 }, tap: 'shiver', tapped: { mood: 'worried' } },
  ),
);

const piecesEverywhere = picture(
  sky(BLUE_SPACE),
  rays({ y: 320 }),
  iceField({ count: 46, largest: 34, seed: 12 }),
  rumi(
    { x: 295, y: 385, size: 410, pose: 'cheer', mood: 'scared', lookAt: [480, 250], tail: { lift: -30 } },
    {
      opens: { motion: 'shiver', after: 500 },
      before: { mood: 'straining' },
      tap: 'squash',
      tapped: { mood: 'crying' },
    },
  ),
  actor('ice', chunk({ x: 490, y: 215, r: 48, seed: 3 }), {
    idle: 'float',
    opens: { motion: 'glide', x: 130, y: -70, turn: 120, sound: null },
    tap: 'spin',
    pivot: 'middle',
  }),
  chunk({ x: 50, y: 590, r: 70, seed: 6 }),
  chunk({ x: 520, y: 530, r: 70, seed: 9 }),
);

const taping: RumiOptions = { x: 245, y: 365, size: 320, pose: 'hold', mood: 'sad', lookAt: [450, 380], ...TAPED };
const tapeEnd = rumiPoints(taping).hand;

const stickyTape = picture(
  ringPlain(210, { x: 470, r: 130 }, 6),
  actor(
    'taped ice',
    [
      tube(`M${tapeEnd}Q390 440 430 370T500 285M430 370Q420 450 470 475`, TAPE, 9, 3),
      chunks(
        [
          [432, 372, 38],
          [500, 285, 27],
          [470, 478, 42],
        ],
        7,
      ),
      tube('M404 392L458 348M478 290l44-12M440 452l58 48', TAPE, 9, 2.5),
    ],
    { opens: { motion: 'swing', turn: 9 }, tap: { motion: 'swing', turn: -9 }, pivot: tapeEnd },
  ),
  rumi(
    {
      ...taping,
      holding: tapeRoll({ y: 24, scale: 1.05, rotate: -20 }),
      tail: { ...TAPED.tail, acts: { opens: { ...WAG, sound: null }, tap: WAG } },
    },
    { tap: 'hold', tapped: { mood: 'crying' } },
  ),
);

const MAGNIFIED_GRAINS = [
  tube('M56 8L96-4', COLOURS.coral, 9, 3.5),
  ink.circle(136, -16, 48, COLOURS.gold, { width: 4 }),
  ink.circle(136, -16, 39, '#2B2273', { width: 3 }),
  iceDust({ x: 110, y: -42, width: 52, height: 52, count: 20 }),
];

const sugarAndHouses = picture(
  ringPlain(290, { x: 170, r: 180 }, 7, BLUE_SPACE),
  actor(
    'big ice',
    [
      chunk({ x: 450, y: 250, r: 185, seed: 14 }),
      stroke(
        'M365 340V225L450 145L535 225V340ZM428 340V280H472V340M384 240h28v28h-28ZM488 240h28v28h-28Z',
        COLOURS.violet,
        5,
        { dash: '9 10' },
      ),
    ],
    { opens: { motion: 'glide', x: 230, turn: 14, ms: 2400, sound: 'hum' }, tap: 'swell', pivot: 'middle' },
  ),
  rumi(
    {
      x: 160,
      y: 400,
      size: 230,
      pose: 'float',
      mood: 'wonder',
      lookAt: [450, 200],
      ...TAPED,
    },
    {
      opens: { motion: 'hold', ms: 1600, sound: null },
      before: { mood: 'sad' },
      tap: 'wiggle',
      tapped: { mood: 'giggling' },
    },
  ),
  dilly(
    {
      x: 420,
      y: 470,
      scale: 0.8,
      wings: 'point',
      legs: 'float',
      mood: 'talking',
      lookAt: [180, 380],
      holding: MAGNIFIED_GRAINS,
    },
    { idle: 'float', tap: 'wiggle', tapped: { mood: 'laughing' }, pivot: 'middle' },
  ),
);

const stillBeautiful = picture(
  ringPlain(370, { x: 90, r: 230 }, 8, GOLDEN_SPACE),
  glow(520, 350, 200, COLOURS.gold, 0.9),
  sparkle(520, 340, 34, COLOURS.white),
  sparkles({ y: 380, height: 200, count: 10, colour: COLOURS.white }),
  ink.path('M110 610L130 500L180 470H420L470 510L490 610Z', linear([COLOURS.white, '#93CBF0'])),
  stroke('M132 502l80 22h190l66-14M212 524l-14 80M402 524l16 80', '#7DB9E6', 4),
  stroke('M100 372q-16 20-8 44M80 366q-20 26-10 58', COLOURS.white, 5),
  rumi(
    {
      x: 240,
      y: 358,
      size: 265,
      pose: 'sit',
      view: 'side',
      mood: 'worried',
      lookAt: [440, 220],
      tail: { acts: { opens: { ...WAG, after: 1300, ms: 2400 }, tap: WAG } },
    },
    {
      opens: { motion: 'hold', ms: 1300, sound: null },
      before: { mood: 'wonder' },
      tap: 'squash',
      tapped: { mood: 'shy' },
    },
  ),
  dilly(
    { x: 390, y: 440, scale: 0.85, legs: 'sit', mood: 'calm', rotate: -8 },
    { tap: 'wiggle', tapped: { mood: 'excited' } },
  ),
  actor(
    'invitation',
    [
      soundWaves({ x: 315, y: 275, rotate: -40, gap: 11, count: 2 }),
      speechBubble({
        x: 420,
        y: 170,
        width: 180,
        towards: [350, 245],
        content: [snowflake({ x: -32 }), musicNote({ x: 36, double: true })],
      }),
    ],
    { opens: { motion: 'appear', after: 700, sound: 'twinkle' }, tap: 'wiggle', pivot: [330, 260] },
  ),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky('space'),
    saturn({ x: 360, y: 135, r: 105 }),
    drawRumi({ x: 260, y: 460, size: 400, pose: 'cower', mood: 'embarrassed', lookAt: [460, 200] }),
    chunk({ x: 495, y: 400, r: 56, seed: 6 }),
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
