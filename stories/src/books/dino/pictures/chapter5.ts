import {
  actor,
  cloud,
  COLOURS,
  dottedTrail,
  glow,
  ground,
  heart,
  ink,
  linear,
  musicNotes,
  picture,
  questionMark,
  saturn,
  shadow,
  sky,
  space,
  sparkle,
  sparkles,
  star,
  stars,
  stroke,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { dilly } from '../cast/dilly';
import { bobbin, drawLamb, moss } from '../cast/flock';
import { drawRumi, rumi, SWISH, WAG } from '../cast/rumi';
import { helm, houseboat } from '../scenery/houseboat';
import { iceDust } from '../scenery/ice';
import { kitchen, stool, table } from '../scenery/kitchen';
import { enceladus, fountain, snowfield } from '../scenery/moons';
import { ship, tapeRoll, teacup, teapot } from '../scenery/props';
import { BLUE_SPACE, mistyRing } from '../scenery/rings';

const BOW_TIE = ink.path('M8 18l-15-9v19l30-19v19Z', COLOURS.violet, { width: 3 });
const ROSETTE = star(-48, -20, 15);

const whiteAsIcing = picture(
  houseboat({
    window: [370, 210, 150],
    wall: '#DDEFE6',
    view: [space(51), saturn({ x: 280, y: 150, r: 24, tilt: 0.04, outline: false })],
  }),
  actor('enceladus', enceladus({ x: 390, y: 210, r: 88, rotate: -20 }), {
    opens: { motion: 'glide', scale: 0.3, sound: 'twinkle' },
    tap: 'swell',
    pivot: 'middle',
  }),
  shadow(190, 555, 210),
  rumi(
    {
      x: 190,
      y: 400,
      size: 310,
      helmet: false,
      pose: 'stand',
      mood: 'worried',
      lookAt: [290, 480],
      reachFor: [
        [248, 486],
        [192, 490],
      ],
      wearing: { body: BOW_TIE },
    },
    { opens: { motion: 'wiggle', after: 1500, ms: 1400 }, tap: 'wiggle', tapped: { mood: 'dizzy' } },
  ),
  stroke('M275 440q12 18 0 38M292 432q16 26 0 54', COLOURS.coral, 5),
  shadow(450, 548, 170),
  helm({ x: 495, y: 445 }),
  dilly(
    { x: 405, y: 468, wings: 'point', mood: 'laughing', lookAt: [220, 440], indoors: true },
    { tap: 'hop', tapped: { mood: 'talking' } },
  ),
);

const giantBounce = picture(
  snowfield(380, 52),
  ship({ x: 95, y: 370, scale: 0.6, window: false }),
  actor('spray', fountain({ x: 470, y: 445, scale: 0.95 }), {
    opens: { motion: 'glide', scale: 0.1, after: 2100, ms: 1100 },
    tap: 'swell',
  }),
  dottedTrail('M130 420Q190-40 290 260', COLOURS.gold, 7),
  shadow(300, 522, 220),
  actor('puffs', [cloud({ x: 195, y: 508, scale: 0.55 }), cloud({ x: 405, y: 514, scale: 0.5 })], {
    opens: { motion: 'appear', after: 1800, sound: 'bump' },
  }),
  rumi(
    {
      x: 300,
      y: 395,
      size: 255,
      pose: 'landOnBottom',
      flip: true,
      mood: 'surprised',
      lookAt: [480, 220],
      tail: { lift: -45 },
    },
    {
      opens: { motion: 'leap', x: -160, y: -100, turn: -15, scale: 0.5, ms: 2400 },
      before: { mood: 'excited', lookAt: [100, 300] },
      tap: 'hop',
      tapped: { mood: 'dizzy' },
    },
  ),
);

const askingFirst = picture(
  snowfield(400, 53),
  actor('spray', fountain({ x: 100, y: 455 }), { tap: 'swell' }),
  shadow(455, 528, 140),
  moss(
    { x: 445, y: 415, scale: 1, mood: 'curious', lookAt: [260, 310] },
    { tap: 'squash', tapped: { mood: 'laughing' } },
  ),
  shadow(235, 542, 220),
  rumi(
    {
      x: 235,
      y: 378,
      size: 325,
      pose: 'hold',
      flip: false,
      mood: 'curious',
      lookAt: [450, 370],
      holding: tapeRoll({ x: 12, y: 26, scale: 1.15, rotate: 20 }),
    },
    {
      opens: { motion: 'hold', ms: 1600, sound: null },
      before: { mood: 'scared', lookAt: [90, 240] },
      tap: 'squash',
      tapped: { mood: 'shy' },
    },
  ),
  actor('question', questionMark({ x: 385, y: 190, scale: 1.5, rotate: 12 }), {
    opens: { motion: 'appear', after: 1700 },
  }),
);

const seaUnderTheIce = picture(
  snowfield(265, 54),
  ink.rect(-10, 340, 620, 110, linear(['#DDF1FF', '#8FC6F2'])),
  stroke('M40 380l30 20 40-10M500 376l26 26 40-6M170 410l40-14', COLOURS.white, 4),
  ink.path(
    'M-10 450Q140 432 292 440L306 400L296 370L310 332H326L320 372L334 402L330 440Q470 432 610 450V610H-10Z',
    linear(['#56C4F5', '#2B7FD9', '#1F3F9E']),
  ),
  stroke('M70 500q20-14 40 0t40 0M440 510q20-14 40 0t40 0M190 555q20-14 40 0t40 0', COLOURS.ice, 5, { opacity: 0.6 }),
  actor(
    'bubbles',
    (
      [
        [312, 455, 7],
        [296, 482, 10],
        [330, 500, 8],
        [308, 528, 12],
      ] as const
    ).map(([x, y, r]) => ink.circle(x, y, r, COLOURS.ice, { width: 2.5 })),
    {
      idle: 'float',
      opens: { motion: 'glide', y: 110, ms: 1300, sound: 'pop' },
      tap: 'hop',
    },
  ),
  actor('spray', fountain({ x: 318, y: 332, scale: 0.75 }), {
    opens: { motion: 'swell', after: 1100, ms: 1600, sound: 'whoosh' },
    tap: 'swell',
  }),
  iceDust({ height: 320, count: 50, seed: 5 }),
  moss(
    { x: 180, y: 258, scale: 0.7, hand: 'pointDown', mood: 'laughing', lookAt: [430, 260] },
    { tap: 'wiggle', tapped: { mood: 'talking' } },
  ),
  rumi(
    { x: 450, y: 232, size: 210, pose: 'crouch', mood: 'wonder', lookAt: [315, 380] },
    { tap: 'squash', tapped: { mood: 'laughing' } },
  ),
);

const holdMyTail = picture(
  snowfield(330, 55, { x: 190, y: 290, r: 120 }),
  actor('tune', musicNotes({ x: 120, y: 190 }), { idle: 'float', opens: 'dawn' }),
  shadow(400, 522, 250),
  rumi(
    {
      x: 405,
      y: 355,
      size: 330,
      pose: 'crouch',
      flip: false,
      mood: 'talking',
      lookAt: [160, 410],
      tail: {
        lift: -58,
        acts: { opens: { motion: 'glide', turn: 40, after: 1500, ms: 1200, sound: 'hum' }, tap: WAG },
      },
    },
    { tap: 'squash', tapped: { mood: 'laughing' } },
  ),
  bobbin(
    { x: 150, y: 418, scale: 1.1, mood: 'shy', lookAt: [380, 320] },
    {
      opens: { motion: 'glide', x: -30, y: 55, after: 400, sound: null },
      before: { mood: 'worried' },
      tap: 'shiver',
      tapped: { mood: 'giggling' },
    },
  ),
  ink.path('M-10 400Q50 380 95 435Q165 440 205 530Q225 580 205 610H-10Z', linear([COLOURS.white, '#B5D3F5'])),
);

const theDance = picture(
  snowfield(440, 56),
  glow(300, 330, 340, COLOURS.pink, 0.7),
  fountain({ x: 40, y: 480 }),
  fountain({ x: 560, y: 485, scale: 1.1 }),
  sparkles({ seed: 9, count: 8, colour: COLOURS.white }),
  [190, 300, 430].map((x) => shadow(x, 560, 110, 0.14)),
  musicNotes({ x: 350, y: 165, scale: 0.9 }),
  actor(
    'line',
    [
      moss(
        { x: 200, y: 192, scale: 0.72, rotate: -14, flip: true, hand: 'pointDown', mood: 'laughing' },
        { idle: undefined, tap: 'wiggle', pivot: 'middle' },
      ),
      dilly(
        { x: 122, y: 292, scale: 0.78, rotate: 8, wings: 'up', legs: 'run', mood: 'laughing' },
        { idle: undefined, tap: 'wiggle', pivot: 'middle' },
      ),
      drawLamb({ x: 132, y: 402, scale: 0.74, rotate: 52, legs: 'hug', mood: 'laughing', boots: COLOURS.gold }),
      drawLamb({ x: 190, y: 482, scale: 0.74, rotate: 8, legs: 'hug', mood: 'singing', boots: COLOURS.teal }),
      rumi(
        { x: 425, y: 370, size: 265, pose: 'jump', view: 'threeQuarter', mood: 'laughing', tail: { lift: -42 } },
        { idle: undefined, tap: 'squash', tapped: { mood: 'singing' } },
      ),
      bobbin(
        { x: 284, y: 458, scale: 0.72, rotate: -18, legs: 'hug', mood: 'laughing' },
        { idle: undefined, tap: 'wiggle', pivot: 'middle' },
      ),
    ],
    { idle: 'float', opens: { motion: 'bounce', x: -60, ms: 3200 }, pivot: 'middle' },
  ),
);

const madeFromASpill = picture(
  houseboat({ window: [300, 225, 215], dusk: 0.45, view: space(57) }),
  actor('misty ring', mistyRing({ x: 300, y: 195, rotate: -12, scale: 0.72 }), {
    opens: { motion: 'dawn', after: 600, ms: 2400 },
    tap: 'glimmer',
  }),
  saturn({ x: 300, y: 195, r: 50, rotate: -12, tilt: 0.37 }),
  actor(
    'enceladus',
    [fountain({ x: 378, y: 246, rotate: 250, scale: 0.25 }), enceladus({ x: 392, y: 240, r: 19, rotate: 70 })],
    {
      opens: { motion: 'glide', x: -70, y: 20, ms: 2200, sound: null },
    },
  ),
  rumi(
    { x: 165, y: 430, size: 265, helmet: false, view: 'side', mood: 'wonder', pointAt: [330, 250] },
    { tap: 'squash', tapped: { mood: 'proud' } },
  ),
  dilly(
    { x: 445, y: 480, scale: 0.9, mood: 'happy', lookAt: [330, 230], indoors: true },
    { tap: 'hop', tapped: { mood: 'laughing' } },
  ),
);

const thatWasMyTail = picture(
  kitchen('#FFD39A', [sky('night'), stars({ count: 200 }), sparkle(430, 150, 16)]),
  glow(300, 330, 300, COLOURS.gold),

  shadow(255, 494, 200),
  rumi(
    {
      x: 255,
      y: 335,
      size: 315,
      helmet: false,
      pose: 'hips',
      flip: false,
      mood: 'proud',
      lookAt: [110, 400],
      tail: { lift: -10, wearing: ROSETTE, acts: { opens: { ...WAG, after: 1400, ms: 2200 }, tap: SWISH } },
    },
    { opens: { motion: 'swell', after: 600 }, before: { mood: 'happy' }, tap: 'squash', tapped: { mood: 'laughing' } },
  ),
  shadow(110, 549, 100),
  bobbin(
    { x: 128, y: 505, scale: 0.85, mood: 'excited', lookAt: [250, 290], indoors: true },
    { opens: 'hop', tap: 'hop', tapped: { mood: 'laughing' } },
  ),
  heart({ x: 125, y: 235, rotate: -12 }),
  table({ x: 385, y: 480, scale: 0.75 }),
  stool({ x: 500, y: 470 }),
  stroke('M372 408Q358 425 364 456', '#C98443', 6),
  dilly(
    {
      x: 500,
      y: 392,
      wings: 'forward',
      mood: 'happy',
      lookAt: [362, 470],
      indoors: true,
      holding: teapot({ x: 82, y: 20, scale: 0.72, rotate: 22, mended: true }),
    },
    { tap: { motion: 'hold', sound: 'giggle' }, tapped: { mood: 'laughing' } },
  ),
  teacup({ x: 364, y: 478 }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(BLUE_SPACE),
    ground({ y: 510, colour: '#F1F9FF' }),
    fountain({ x: 100, y: 540, scale: 1.3 }),
    drawRumi({ x: 370, y: 330, size: 400, pose: 'arch', mood: 'laughing', tail: { lift: -25 } }),
  ),
  pages: [whiteAsIcing, giantBounce, askingFirst, seaUnderTheIce, holdMyTail, theDance, madeFromASpill, thatWasMyTail],
};
