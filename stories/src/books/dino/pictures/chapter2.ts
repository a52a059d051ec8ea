import {
  actor,
  burst,
  COLOURS,
  dottedTrail,
  flat,
  ink,
  moon,
  picture,
  questionMark,
  rays,
  saturn,
  shadow,
  sky,
  soundWaves,
  space,
  sparkles,
  speechBubble,
  stroke,
  tube,
  zoom,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { dilly } from '../cast/dilly';
import { drawLamb } from '../cast/flock';
import { drawRumi, rumi, rumiPoints, swish, SWISH, WAG, WRAPPED_UP, type RumiOptions } from '../cast/rumi';
import { houseboat, lilyRug, pondPicture, washingLine } from '../scenery/houseboat';
import { chunk, iceField } from '../scenery/ice';
import { basket, ship, sock } from '../scenery/props';
import { BLUE_SPACE, gapAcross, gapAhead, GOLDEN_SPACE, ringPlain, ringsFromAbove } from '../scenery/rings';

const UPTURNED_BASKET = basket({ x: 138, y: 460, rotate: -4, scale: 1.22 });

const sockBasket = picture(
  houseboat({ window: [470, 170, 70], view: [space(2), saturn({ x: 480, y: 170, r: 36 })] }),
  washingLine({ x: 50, y: 105 }),
  lilyRug({ x: 370, y: 530, scale: 0.9 }),
  shadow(135, 538, 120),
  dilly(
    { x: 135, y: 455, scale: 1.05, mood: 'grumpy', lookAt: [370, 400], indoors: true },
    {
      opens: { motion: 'squash', after: 1150, ms: 500, sound: null },
      before: { mood: 'happy' },
      tap: 'shiver',
      tapped: { mood: 'giggling' },
    },
  ),
  actor('basket', [sock({ x: 78, y: 482, rotate: 8, colour: COLOURS.violet }), UPTURNED_BASKET], {
    opens: { motion: 'leap', x: 105, y: 85, turn: 184, after: 150 },
    before: UPTURNED_BASKET,
    tap: 'hop',
    pivot: 'middle',
  }),
  sock({ x: 225, y: 545, rotate: 100, colour: COLOURS.gold }),
  sock({ x: 205, y: 262, rotate: 40, colour: COLOURS.pink }),
  rumi(
    {
      x: 385,
      y: 375,
      size: 305,
      helmet: false,
      pose: 'jump',
      flip: false,
      mood: 'embarrassed',
      lookAt: [135, 400],
      tail: { lift: -32, acts: { opens: { ...SWISH, turn: -24 }, tap: SWISH } },
    },
    {
      opens: { motion: 'hop', ms: 1200, sound: null },
      before: { mood: 'singing', lookAt: [560, 300] },
      tap: 'squash',
      tapped: { mood: 'shy' },
    },
  ),
);

const sorryIce = picture(
  sky(['#3A3190', '#7668BE', '#B9A8F5']),
  iceField({ count: 40, seed: 22 }),
  chunk({ x: 165, y: 140, r: 66, seed: 9 }),
  chunk({ x: 490, y: 450, r: 86, seed: 6 }),

  burst({ x: 408, y: 232, r: 34 }),
  actor('ice', chunk({ x: 80, y: 350, r: 64, seed: 2 }), {
    opens: { motion: 'lunge', x: -45, turn: -20, after: 200, sound: 'bump' },
    tap: 'wiggle',
    pivot: 'middle',
  }),
  actor('other ice', chunk({ x: 465, y: 185, r: 70, seed: 5 }), {
    opens: { motion: 'lunge', x: 40, y: -35, turn: 25, after: 1400, sound: 'bump' },
    tap: 'wiggle',
    pivot: 'middle',
  }),
  burst({ x: 145, y: 345, r: 30 }),
  rumi(
    {
      x: 290,
      y: 335,
      size: 300,
      pose: 'slump',
      flip: false,
      mood: 'sad',
      lookAt: [465, 200],
      tail: { lift: 12, acts: { opens: { ...SWISH, turn: -18, sound: null } } },
    },
    {
      opens: { motion: 'lunge', x: 22, y: -14, after: 800, ms: 1200, sound: null },
      before: { mood: 'embarrassed', lookAt: [90, 345] },
      tap: 'squash',
      tapped: { mood: 'embarrassed' },
    },
  ),
  chunk({ x: 250, y: 585, r: 92, seed: 14 }),
);

const GAP = [335, 262] as const;

const thinAsANoodle = picture(
  houseboat({ window: [310, 225, 215], view: [space(5), ringsFromAbove([190, 20], 155)] }),
  actor(
    'gap',
    [
      dottedTrail('M405 440L352 296', COLOURS.coral, 8),
      flat.circle(...GAP, 30, 'none', { stroke: COLOURS.coral, width: 7 }),
    ],
    { opens: { motion: 'appear', after: 500 }, tap: 'glimmer', pivot: [410, 450] },
  ),
  shadow(190, 560, 200),
  rumi(
    { x: 195, y: 425, size: 270, helmet: false, pose: 'hips', view: 'side', mood: 'worried', lookAt: GAP },
    {
      opens: { motion: 'lunge', turn: 9, after: 1100, sound: null },
      before: { mood: 'curious' },
      tap: 'shiver',
      tapped: { mood: 'surprised' },
    },
  ),
  shadow(470, 548, 110),
  dilly(
    { x: 470, y: 470, scale: 0.98, rotate: 8, wings: 'point', mood: 'talking', lookAt: GAP, indoors: true },
    { tap: 'hop', tapped: { mood: 'laughing' } },
  ),
);

const worriedParcel = picture(
  zoom(
    [
      houseboat({ window: [450, 230, 55], view: space(8), wall: '#FBD9D9' }),
      pondPicture({ x: 185, y: 190, scale: 0.8 }),
    ],
    { x: 330, y: 335, scale: 1.25 },
  ),
  lilyRug({ x: 255, y: 535, scale: 1.1 }),
  rumi(
    {
      x: 255,
      y: 345,
      size: 385,
      helmet: false,
      pose: 'stand',
      mood: 'worried',
      lookAt: [460, 380],
      ...WRAPPED_UP,
      tail: { ...WRAPPED_UP.tail, acts: { tap: { ...WAG, turn: 6 } } },
    },
    {
      opens: { motion: 'squash', ms: 1600, sound: 'hum' },
      before: { mood: 'straining' },
      tap: 'shiver',
      tapped: { mood: 'straining' },
    },
  ),
  shadow(465, 542, 130),
  dilly(
    {
      x: 465,
      y: 448,
      scale: 1.18,
      wings: 'forward',
      mood: 'thinking',
      lookAt: [270, 290],
      indoors: true,
      holding: [
        stroke('M60 30q16 20 0 30t10 20', COLOURS.violet, 5),
        ink.circle(58, 18, 17, COLOURS.lilac, { width: 4 }),
      ],
    },
    { tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
);

const towed: RumiOptions = { x: 235, y: 400, size: 250, pose: 'cower', mood: 'straining', tilt: 8, ...WRAPPED_UP };

const squeezyBit = picture(
  gapAhead(170, 340, 3),
  stroke('M420 440l30 70M380 520l14 60M120 520l-26 60', COLOURS.white, 5, { opacity: 0.6 }),
  actor(
    'tow',
    [
      stroke(`M390 286Q420 430 ${rumiPoints(towed).hand}`, COLOURS.gold, 5),
      actor('rocket', ship({ x: 400, y: 215, scale: 0.68, rotate: 8 }), { tap: 'squash' }),
      rumi(towed, { tap: { motion: 'hold', sound: 'patter' }, tapped: { mood: 'scared' } }),
    ],
    { idle: 'float', opens: { motion: 'glide', x: -70, y: 150, scale: 1.3, ms: 2600 }, pivot: 'middle' },
  ),
);

const roomForTheMoon = picture(
  gapAcross(95, 500, 6),
  actor(
    'moon',
    [
      moon({ x: 385, y: 305, r: 148, opacity: 0.7, outline: false }),
      flat.circle(385, 305, 148, 'none', { stroke: COLOURS.white, width: 4, dash: '12 12' }),
    ],
    { opens: { motion: 'dawn', after: 500 }, tap: 'swell', pivot: 'middle' },
  ),
  rumi(
    { x: 150, y: 245, size: 180, pose: 'float', mood: 'wonder', lookAt: [385, 280], ...WRAPPED_UP },
    {
      idle: 'float',
      opens: { motion: 'hold', sound: null },
      before: { mood: 'straining' },
      tap: 'wiggle',
      tapped: { mood: 'laughing' },
      pivot: 'middle',
    },
  ),
  dilly(
    { x: 160, y: 430, scale: 0.64, rotate: -12, wings: 'point', legs: 'float', mood: 'laughing', lookAt: [385, 305] },
    { idle: 'float', tap: 'spin', pivot: 'middle' },
  ),
);

const twirl = picture(
  sky(GOLDEN_SPACE),
  rays({}),
  iceField({ seed: 7, count: 7, largest: 13 }),
  flat.ellipse(300, 390, 240, 74, 'none', { stroke: COLOURS.gold, width: 7, dash: '150 36', rotate: -14 }),
  sparkles({ seed: 4, count: 8, colour: COLOURS.white }),
  actor('ribbon', tube('M90 200q30-80 70-50t60-50', COLOURS.violet, 10, 3.5), {
    idle: 'float',
    opens: { motion: 'glide', x: 110, y: 200, turn: -120, sound: null },
    tap: 'wiggle',
    pivot: 'middle',
  }),
  swish({ x: 150, y: 370 }),
  actor('ice', chunk({ x: 100, y: 310, r: 17, seed: 3 }), {
    opens: { motion: 'glide', x: 30, y: 40, turn: -200, after: 1900, ms: 700, sound: 'pop' },
    tap: 'spin',
    pivot: 'middle',
  }),
  rumi(
    {
      x: 325,
      y: 325,
      size: 350,
      pose: 'jump',
      view: 'threeQuarter',
      mood: 'laughing',
      tilt: 6,
      tail: { lift: -28, acts: { opens: { ...SWISH, after: 1700 } } },
    },
    { idle: 'float', opens: { motion: 'spin', ms: 1800 }, tap: 'spin', tapped: { mood: 'singing' }, pivot: 'middle' },
  ),
);

const saturnSaysBaa = picture(
  ringPlain(400, { x: 500, r: 190 }, 9, BLUE_SPACE),
  actor(
    'baa',
    speechBubble({
      x: 400,
      y: 165,
      width: 170,
      height: 130,
      towards: [455, 270],
      content: drawLamb({ x: 14, y: 12, scale: 0.72, mood: 'calling', indoors: true }),
    }),
    { opens: { motion: 'appear', after: 900 }, tap: 'wiggle', pivot: [455, 270] },
  ),
  soundWaves({ x: 205, y: 232, rotate: -50, gap: 12 }),
  rumi(
    { x: 185, y: 385, size: 280, pose: 'think', mood: 'curious', lookAt: [470, 230], tilt: -8 },
    {
      idle: 'float',
      opens: { motion: 'wiggle', sound: null },
      before: { mood: 'sleepy' },
      tap: 'squash',
      tapped: { mood: 'surprised' },
    },
  ),
  dilly(
    { x: 355, y: 450, scale: 0.9, rotate: -14, wings: 'wide', legs: 'float', mood: 'surprised', lookAt: [470, 230] },
    {
      idle: 'float',
      opens: { motion: 'wiggle', sound: null },
      before: { mood: 'calm' },
      tap: 'hop',
      tapped: { mood: 'giggling' },
    },
  ),
  actor('question', questionMark({ x: 125, y: 185, rotate: -14 }), {
    opens: { motion: 'appear', after: 1700, sound: null },
  }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky('space'),
    ringsFromAbove([20, 20], 270),
    drawRumi({
      x: 345,
      y: 350,
      size: 400,
      pose: 'jump',
      view: 'threeQuarter',
      mood: 'laughing',
      tilt: 8,
      tail: { lift: -28 },
    }),
  ),
  pages: [sockBasket, sorryIce, thinAsANoodle, worriedParcel, squeezyBit, roomForTheMoon, twirl, saturnSaysBaa],
};
