import {
  actor,
  clip,
  cloud,
  COLOURS,
  dottedTrail,
  flat,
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
  speechBubble,
  star,
  stars,
  stroke,
  toPlaced,
} from '../../../kit';
import type { Placement, Point } from '../../../kit';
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
  actor('spray', fountain({ x: 55, y: 405, scale: 0.7, distant: true }), { tap: 'swell' }),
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

/** The moon cut open, for a bubble about 400 by 270. */
const CUTAWAY = clip(
  flat.ellipse(0, 0, 186, 121),
  flat.rect(-200, -130, 400, 110, '#3B3190'),
  flat.rect(-200, 50, 400, 90, linear(['#56C4F5', '#1F3F9E'])),
  ink.path(
    'M-210-30H-6L-12 0L-2 24L-12 56Q-110 46-210 56ZM210-30H6L2 0L12 24L6 56Q110 46 210 56Z',
    linear([COLOURS.white, '#8FC6F2']),
    { width: 4 },
  ),
  stroke('M0-28L-5 0L5 24L-3 58', '#56C4F5', 9),
  stroke('M-120 84q15-12 30 0t30 0M56 86q15-12 30 0t30 0M-30 108q15-12 30 0t30 0', COLOURS.ice, 4),
  fountain({ y: -30, scale: 0.3 }),
);

const seaUnderTheIce = picture(
  snowfield(400, 54),
  fountain({ x: 565, y: 410, scale: 0.45, distant: true }),
  iceDust({ height: 420, count: 50, seed: 5 }),
  actor(
    'the sea below',
    speechBubble({
      x: 290,
      y: 195,
      width: 400,
      height: 270,
      towards: [190, 362],
      colour: COLOURS.paper,
      content: CUTAWAY,
    }),
    { opens: { motion: 'appear', after: 500, ms: 900 }, tap: 'swell', pivot: [190, 362] },
  ),
  shadow(145, 542, 120),
  moss(
    { x: 145, y: 455, scale: 0.76, hand: 'wave', mood: 'laughing', lookAt: [400, 420] },
    { tap: 'wiggle', tapped: { mood: 'talking' } },
  ),
  shadow(420, 552, 170),
  rumi(
    { x: 420, y: 440, size: 220, mood: 'wonder', lookAt: [280, 240] },
    {
      opens: { motion: 'hold', ms: 1500, sound: null },
      before: { mood: 'worried' },
      tap: 'squash',
      tapped: { mood: 'laughing' },
    },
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

/** Each dancer is placed by the hand, on the tail of the one in front. */
const BOBBINS_HOLD = { x: 372, y: 362, scale: 0.74, rotate: -24, pivot: [38, 16] } as const;
const LAMBS_HOLD = holding(BOBBINS_HOLD, [-60, 14], { scale: 0.74, rotate: -4, pivot: [38, 16] });
const DILLYS_HOLD = holding(LAMBS_HOLD, [-60, 8], { scale: 0.7, rotate: 12, pivot: [64, 6] });
const MOSS_HOLD = holding(DILLYS_HOLD, [-48, 36], { scale: 0.64, rotate: -8, pivot: [78, 36] });

function holding(leader: Placement, tail: Point, follower: Placement): Placement {
  const [x, y] = toPlaced(tail, leader);
  return { ...follower, x, y };
}

const theDance = picture(
  snowfield(440, 56),
  glow(300, 330, 340, COLOURS.pink, 0.7),
  fountain({ x: 30, y: 455, scale: 0.7, distant: true }),
  fountain({ x: 570, y: 450, scale: 0.8, distant: true }),
  sparkles({ seed: 9, count: 8, colour: COLOURS.white }),
  [140, 280, 440].map((x) => shadow(x, 530, 110, 0.14)),
  musicNotes({ x: 170, y: 220 }),
  actor(
    'line',
    [
      rumi(
        { x: 464, y: 295, size: 235, pose: 'jump', view: 'threeQuarter', mood: 'laughing', tail: { lift: -42 } },
        { idle: undefined, tap: 'hold', tapped: { mood: 'singing' } },
      ),
      bobbin({ ...BOBBINS_HOLD, legs: 'hug', mood: 'laughing' }, { idle: undefined, tap: 'wiggle', pivot: 'middle' }),
      drawLamb({ ...LAMBS_HOLD, legs: 'hug', mood: 'singing', boots: COLOURS.teal }),
      dilly(
        { ...DILLYS_HOLD, wings: 'point', legs: 'run', mood: 'laughing' },
        { idle: undefined, tap: 'wiggle', pivot: 'middle' },
      ),
      moss({ ...MOSS_HOLD, hand: 'out', mood: 'laughing' }, { idle: undefined, tap: 'wiggle', pivot: 'middle' }),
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
    fountain({ x: 100, y: 560, scale: 1.3 }),
    ground({ y: 510, colour: '#F1F9FF' }),
    drawRumi({ x: 370, y: 330, size: 400, pose: 'arch', mood: 'laughing', tail: { lift: -25 } }),
  ),
  pages: [whiteAsIcing, giantBounce, askingFirst, seaUnderTheIce, holdMyTail, theDance, madeFromASpill, thatWasMyTail],
};
