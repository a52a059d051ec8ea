import {
  actor,
  COLOURS,
  dottedTrail,
  glow,
  hearts,
  picture,
  questionMark,
  sky,
  soundWaves,
  space,
  speechBubble,
  speedLines,
  thoughtBubble,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { dilly } from '../cast/dilly';
import { bobbin, curledUpBobbin, drawLamb, moss } from '../cast/flock';
import { drawRumi, rumi, WAG } from '../cast/rumi';
import { chunk, chunks, woollyField, woollyLumps } from '../scenery/ice';
import { titan } from '../scenery/moons';
import { pan, wavyLane } from '../scenery/pan';
import { brokenTeapot, sock } from '../scenery/props';
import { BLUE_SPACE, GOLDEN_SPACE, ringPlain } from '../scenery/rings';

const LUMPY_SPACE = ['#2B2273', '#6A5CB8', '#A9A3DC'];

const smallAndWhite = picture(
  sky(LUMPY_SPACE),
  woollyField(31, [
    [240, 305, 125],
    [215, 450, 125],
    [415, 175, 95],
  ]),
  rumi(
    { x: 240, y: 385, size: 290, pose: 'shrug', flip: false, mood: 'worried', lookAt: [70, 330] },
    {
      idle: 'float',
      opens: { motion: 'hold', ms: 1900, sound: null },
      before: { mood: 'curious', lookAt: [420, 170] },
      tap: 'wiggle',
      tapped: { mood: 'dizzy' },
    },
  ),
  actor(
    'bobbin',
    [
      soundWaves({ x: 312, y: 270, rotate: -45, gap: 10, count: 2 }),
      speechBubble({
        x: 415,
        y: 175,
        width: 190,
        height: 150,
        towards: [345, 245],
        colour: COLOURS.gold,
        content: drawLamb({ x: -12, y: 12, scale: 0.85, flip: true, mood: 'crying' }),
      }),
    ],
    { opens: { motion: 'appear', after: 300 }, tap: 'shiver', pivot: [330, 260] },
  ),
);

const TEN_WRONG_LUMPS = [4, 3, 2, 1].flatMap((count, row) =>
  Array.from({ length: count }, (_, i) => [46 + row * 26 + i * 52, 530 - row * 41, 24] as const),
);

const foundYou = picture(
  ringPlain(330, { x: 90, r: 150 }, 32, GOLDEN_SPACE),
  actor('wrong lumps', woollyLumps(TEN_WRONG_LUMPS), { tap: 'wiggle' }),
  rumi(
    {
      x: 325,
      y: 395,
      size: 280,
      pose: 'hold',
      view: 'side',
      flip: true,
      mood: 'embarrassed',
      lookAt: [215, 410],
      holding: woollyLumps([[26, -4, 36]]),
    },
    { opens: { motion: 'hop', ms: 1500 }, before: { mood: 'laughing' }, tap: 'squash', tapped: { mood: 'excited' } },
  ),
  dilly(
    { x: 488, y: 325, scale: 0.84, wings: 'point', legs: 'float', mood: 'calling', lookAt: [390, 150] },
    { idle: 'float', tap: 'squash', tapped: { mood: 'thinking' } },
  ),
  actor(
    'dumpling',
    speechBubble({
      x: 375,
      y: 140,
      width: 200,
      height: 160,
      towards: [445, 245],
      colour: COLOURS.gold,
      content: [pan({ y: 34, scale: 0.45 }), drawLamb({ x: 12, y: -18, scale: 0.66, mood: 'sad' })],
    }),
    { opens: { motion: 'appear', after: 1900 }, tap: 'wiggle', pivot: [445, 245] },
  ),
);

const notMyTail = picture(
  wavyLane({ edges: [175, 510], near: () => 11, wavelength: 84, planet: { x: 300, y: 10, r: 125 }, seed: 33 }),
  rumi(
    {
      x: 245,
      y: 315,
      size: 270,
      pose: 'float',
      flip: false,
      mood: 'embarrassed',
      lookAt: [110, 420],
      tail: { lift: -22, acts: { opens: { ...WAG, after: 1500, sound: null }, tap: WAG } },
    },
    {
      idle: 'float',
      opens: { motion: 'glide', x: -170, ms: 1500 },
      before: { mood: 'curious', lookAt: [400, 455] },
      tap: 'shiver',
      tapped: { mood: 'surprised' },
    },
  ),
  dilly(
    { x: 445, y: 325, scale: 0.9, rotate: 6, wings: 'wide', legs: 'float', mood: 'talking', lookAt: [250, 280] },
    { idle: 'float', tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
  actor('question', questionMark({ x: 455, y: 205, rotate: 12 }), { opens: { motion: 'appear', after: 2200 } }),
);

const expertOnMesses = picture(
  wavyLane({ edges: [20, 505], near: () => 17, wavelength: 130, colours: LUMPY_SPACE.slice(0, 2), seed: 34 }),
  rumi(
    { x: 300, y: 300, size: 280, pose: 'crouch', mood: 'excited', pointAt: [430, 490], tail: { lift: -20 } },
    {
      idle: 'float',
      opens: { motion: 'lunge', x: 16, y: 14, turn: 4, sound: 'hum' },
      before: { mood: 'thinking' },
      tap: 'wiggle',
      tapped: { mood: 'embarrassed' },
      pivot: 'middle',
    },
  ),
  actor(
    'old messes',
    thoughtBubble({
      x: 150,
      y: 150,
      width: 190,
      height: 125,
      towards: [220, 245],
      content: [
        brokenTeapot({ y: 12, scale: 0.62 }),
        sock({ x: -45, y: -26, rotate: -50, scale: 0.8, colour: COLOURS.violet }),
        sock({ x: 14, y: -32, rotate: 60, scale: 0.8, colour: COLOURS.coral }),
      ],
    }),
    { opens: { motion: 'appear', after: 1000 }, tap: 'shiver' },
  ),
  dilly(
    { x: 492, y: 190, scale: 0.84, rotate: -14, wings: 'forward', legs: 'float', mood: 'curious', lookAt: [340, 350] },
    { idle: 'float', tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
);

const biggerAndBigger = picture(
  wavyLane({ edges: [110, 430], near: (x) => 3 + (Math.max(x, 0) / 600) ** 1.5 * 58, wavelength: 130, seed: 35 }),
  actor(
    'chase',
    [
      speedLines({ x: 280, y: 335, length: 70, spread: 36 }),
      dilly(
        { x: 140, y: 280, scale: 0.74, rotate: 48, wings: 'up', legs: 'float', mood: 'excited', lookAt: [520, 380] },
        { tap: 'spin', tapped: { mood: 'laughing' }, pivot: 'middle' },
      ),
      rumi(
        { x: 370, y: 275, size: 240, pose: 'fly', view: 'side', mood: 'determined', lookAt: [560, 360] },
        { tap: { motion: 'lunge', x: 40, y: -10 }, tapped: { mood: 'excited' }, pivot: 'middle' },
      ),
    ],
    { idle: 'float', opens: { motion: 'glide', x: -330, y: 40, ms: 2600 }, pivot: 'middle' },
  ),
);

const theDumpling = picture(
  wavyLane({
    edges: [140, 505],
    planet: { x: 290, y: 0, r: 105 },
    near: (x) => (x < 420 ? 12 + x / 22 : 0),
    far: (x) => (x > 370 ? 22 : 0),
    wavelength: 100,
    seed: 36,
  }),
  actor(
    'pushed ice',
    [
      dottedTrail('M470 405Q490 425 500 445M476 195Q494 178 500 160', COLOURS.gold),
      chunks([
        [508, 468, 16],
        [506, 140, 14],
      ]),
    ],
    {
      opens: { motion: 'glide', scale: 0.5, after: 900, sound: 'pop' },
      pivot: 'middle',
    },
  ),
  actor(
    'pan',
    [
      pan({ x: 380, y: 320, scale: 1.3, rotate: -12 }),
      actor('lump', curledUpBobbin({ x: 372, y: 232, scale: 0.85 }), {
        opens: { motion: 'shiver', after: 2500 },
        tap: 'hop',
      }),
    ],
    { idle: 'float', opens: { motion: 'glide', x: -70, ms: 2400, sound: 'hum' }, tap: 'swell', pivot: 'middle' },
  ),
  rumi(
    { x: 135, y: 255, size: 165, pose: 'float', mood: 'wonder', pointAt: [375, 200] },
    {
      idle: 'float',
      opens: { motion: 'glide', x: -150, ms: 2400, sound: null },
      tap: 'wiggle',
      tapped: { mood: 'laughing' },
    },
  ),
  dilly(
    { x: 195, y: 420, scale: 0.54, rotate: 10, wings: 'up', legs: 'float', mood: 'surprised', lookAt: [380, 320] },
    { idle: 'float', opens: { motion: 'glide', x: -150, ms: 2400, sound: null }, tap: 'spin', pivot: 'middle' },
  ),
);

const foundHer = picture(
  wavyLane({ edges: [70, 640], near: () => 0, far: () => 16, colours: GOLDEN_SPACE, seed: 37 }),
  glow(260, 380, 300, COLOURS.gold, 0.5),
  pan({ x: 300, y: 700, scale: 3.5 }),
  rumi(
    { x: 375, y: 335, size: 320, pose: 'sit', flip: false, mood: 'happy', lookAt: [170, 400], tail: { lift: -28 } },
    {
      opens: { motion: 'hold', ms: 1500, sound: null },
      before: { mood: 'curious' },
      tap: 'squash',
      tapped: { mood: 'proud' },
    },
  ),
  bobbin(
    { x: 188, y: 428, scale: 1.1, rotate: 8, legs: 'hug', mood: 'laughing' },
    {
      opens: { motion: 'leap', x: -80, y: 14, after: 300 },
      before: { mood: 'excited' },
      tap: 'wiggle',
      tapped: { mood: 'calm' },
    },
  ),
  actor('hearts', hearts({ x: 150, y: 310 }), {
    idle: 'float',
    opens: { motion: 'appear', after: 1700, sound: 'twinkle' },
  }),
);

const orangeMoon = picture(
  space(38),
  actor('titan', titan({ x: 455, y: 165, r: 56 }), {
    opens: { motion: 'swell', after: 2400 },
    tap: 'swell',
    pivot: 'middle',
  }),
  actor(
    'going home',
    [
      moss({ x: 140, y: 190, scale: 0.62, rotate: -8, hand: 'wave', mood: 'talking', lookAt: [250, 350] }, {}),
      bobbin({ x: 232, y: 196, scale: 0.6, rotate: 14, legs: 'leap', mood: 'laughing' }, {}),
    ],
    {
      idle: 'float',
      opens: { motion: 'glide', x: -50, y: 55, scale: 1.2, ms: 2600 },
      tap: 'wiggle',
      pivot: 'middle',
    },
  ),
  rumi(
    { x: 255, y: 420, size: 260, pose: 'wave', view: 'threeQuarter', flip: true, mood: 'happy', lookAt: [190, 200] },
    {
      idle: 'float',
      opens: { motion: 'wiggle', ms: 2400, sound: null },
      before: { mood: 'laughing' },
      tap: 'squash',
      tapped: { mood: 'worried', lookAt: [460, 370] },
    },
  ),
  chunk({ x: 465, y: 505, r: 66, seed: 14 }),
  dilly(
    { x: 450, y: 395, scale: 0.85, legs: 'sit', mood: 'sad', lookAt: [480, 165] },
    { tap: 'hold', tapped: { mood: 'calm' } },
  ),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(BLUE_SPACE),
    pan({ x: 410, y: 480, scale: 1.7, rotate: -12 }),
    drawLamb({ x: 440, y: 310, scale: 1.4, mood: 'excited', lookAt: [170, 200] }),
    drawRumi({ x: 200, y: 250, size: 310, pose: 'float', mood: 'excited', reachFor: [420, 300] }),
  ),
  pages: [smallAndWhite, foundYou, notMyTail, expertOnMesses, biggerAndBigger, theDumpling, foundHer, orangeMoon],
};
