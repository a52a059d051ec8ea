import {
  actor,
  burst,
  dottedTrail,
  glow,
  heart,
  milkyWay,
  nebula,
  picture,
  questionMark,
  shadow,
  speechBubble,
  speedLines,
  star,
  stroke,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bolt } from '../cast/bolt';
import { dragon, dragonEgg, imagined } from '../cast/dragon';
import { juno, junoPoints, stillJuno, type JunoOptions } from '../cast/juno';
import { fishCan, trail, treads } from '../scenery/clues';
import { potatoMoon, starMoon } from '../scenery/landmarks';
import { boulder, cover, landscape, smallSun } from '../scenery/mars';
import { beam, torch } from '../scenery/props';

// The quick moon rises in the west, on Juno's side, and the slow one in the east, on Bolt's.
const WATCHING_WEST: JunoOptions = {
  x: 195,
  y: 505,
  size: 240,
  pose: 'sit',
  view: 'side',
  mood: 'determined',
  grip: [138, 448],
  lookAt: [0, 340],
  holding: torch({ rotate: -14 }),
};
const [torchX, torchY] = junoPoints(WATCHING_WEST).hand;

const onWatch = picture(
  landscape({ light: 'night', horizon: 380, seed: 31, beyond: milkyWay({ y: 190, rotate: -18 }) }),
  glow(300, 440, 260, '#FFC98A', 0.35),
  actor('torchlight', beam({ x: torchX - 34, y: torchY - 9, flip: true, rotate: 14 }), {
    opens: { motion: 'dawn', ms: 700, sound: 'pop' },
  }),
  actor('headlight', beam({ x: 492, y: 438, rotate: -14 }), {
    opens: { motion: 'dawn', after: 900, ms: 700, sound: 'pop' },
  }),
  bolt(
    { x: 430, y: 500, scale: 0.96, view: 'side', mood: 'excited', lookAt: [600, 280] },
    { tap: { motion: 'squash', sound: 'hum' }, tapped: { mood: 'sleepy' } },
  ),
  juno(WATCHING_WEST, { tap: 'squash', tapped: { mood: 'talking' } }),
  boulder(50, 600, 70, 'night'),
  boulder(560, 600, 60, 'night'),
);

const potatoRises = picture(
  landscape({
    light: 'night',
    horizon: 440,
    seed: 32,
    bare: true,
    beyond: actor(
      'potato',
      [speedLines({ x: 130, y: 280, rotate: -76, spread: 70, length: 90 }), potatoMoon(160, 195, 64)],
      {
        opens: { motion: 'glide', x: -70, y: 340, ms: 2400 },
        tap: 'wiggle',
        pivot: [160, 195],
      },
    ),
  }),
  bolt(
    { x: 470, y: 535, scale: 0.98, view: 'side', mood: 'curious', lookAt: [800, 240] },
    { tap: 'squash', tapped: { mood: 'wonder' } },
  ),
  juno(
    {
      x: 268,
      y: 545,
      size: 250,
      pose: 'point',
      view: 'side',
      mood: 'excited',
      pointAt: [110, 330],
      lookAt: [165, 215],
    },
    {
      opens: { motion: 'hop', after: 900, ms: 600 },
      before: { pose: 'sit', mood: 'curious', pointAt: undefined, lookAt: [90, 400] },
      tap: 'hop',
      tapped: { mood: 'laughing' },
    },
  ),
  imagined(
    { x: 400, y: 155, width: 140, height: 115, towards: [330, 255], content: dragonEgg({ scale: 0.9, rotate: 12 }) },
    2300,
  ),
);

const tinyLight = picture(
  landscape({
    light: 'night',
    horizon: 450,
    seed: 33,
    bare: true,
    beyond: actor('star', starMoon(480, 180, 26), {
      idle: 'shimmer',
      opens: { motion: 'glide', y: 46, ms: 4000, sound: 'twinkle' },
      tap: 'swell',
      pivot: 'middle',
    }),
  }),
  juno(
    { x: 165, y: 540, size: 255, pose: 'foldArms', view: 'side', flip: true, mood: 'grumpy' },
    {
      opens: { motion: 'hold', ms: 1800, sound: null },
      before: { mood: 'happy' },
      tap: 'shiver',
      tapped: { mood: 'cross' },
    },
  ),
  bolt(
    { x: 370, y: 545, scale: 1.12, mood: 'wonder', lookAt: [480, 180], claw: [492, 330] },
    {
      opens: { motion: 'squash', after: 300, sound: 'pop' },
      before: { claw: undefined },
      tap: 'squash',
      tapped: { mood: 'talking' },
    },
  ),
);

const quarrel = picture(
  landscape({ light: 'night', horizon: 420, seed: 34 }),
  glow(300, 380, 300, '#FF5F6D', 0.55),
  bolt(
    { x: 455, y: 545, scale: 1.12, flip: true, mood: 'cross', lookAt: [200, 360], nod: 8 },
    {
      opens: { motion: 'lunge', x: -16, after: 900, ms: 700, sound: 'bump' },
      before: { mood: 'shouting' },
      tap: 'shiver',
      tapped: { mood: 'sad' },
    },
  ),
  juno(
    {
      x: 175,
      y: 550,
      size: 280,
      pose: 'stomp',
      view: 'side',
      mood: 'shouting',
      pointAt: [420, 420],
      lookAt: [420, 350],
    },
    {
      opens: { motion: 'lunge', x: 30, turn: 4, after: 1800, ms: 900, sound: 'bump' },
      before: { mood: 'cross' },
      tap: { motion: 'squash', sound: 'bump' },
      tapped: { mood: 'cross' },
    },
  ),
  stroke('M328 290l16 22l-22 14l22 20l-14 24', '#FFD66E', 7),
  actor('potato', [burst({ x: 205, y: 145, r: 84, colour: '#FF9A8A' }), potatoMoon(205, 145, 36)], {
    opens: 'appear',
    tap: 'shiver',
  }),
  actor(
    'star',
    speechBubble({
      x: 420,
      y: 180,
      width: 150,
      height: 120,
      towards: [430, 285],
      colour: '#CFF1FF',
      content: star(0, 2, 40),
    }),
    {
      opens: { motion: 'appear', after: 900 },
      tap: 'swell',
    },
  ),
);

const rollingAway = picture(
  landscape({ light: 'night', horizon: 270, seed: 35 }),
  treads('M290 560Q330 420 420 345', 14),
  treads('M390 570Q390 430 470 348', 14),
  bolt(
    { x: 460, y: 345, scale: 0.62, mood: 'sad', view: 'side', nod: 24 },
    {
      opens: { motion: 'glide', x: -70, y: 140, scale: 1.6, ms: 3000, sound: null },
      tap: { motion: 'lunge', x: 14, sound: null },
      tapped: { mood: 'crying' },
    },
  ),
  juno(
    { x: 180, y: 545, size: 300, pose: 'slump', mood: 'sad', lookAt: [470, 240] },
    {
      opens: { motion: 'hold', ms: 2200, sound: null },
      before: { pose: 'foldArms', mood: 'proud', lookAt: undefined },
      tap: { motion: 'squash', sound: 'hum' },
      tapped: { mood: 'worried' },
    },
  ),
  boulder(540, 570, 56, 'night'),
);

const twoMoons = picture(
  landscape({
    light: 'night',
    horizon: 470,
    seed: 36,
    bare: true,
    beyond: [
      nebula({ y: 260, seed: 3, colours: ['#4F8DF5', '#2EC4B0'] }),
      dottedTrail('M20 200Q200 110 370 190', '#C9C2FF'),
      actor('star', starMoon(375, 112, 26), { idle: 'shimmer', tap: 'swell', pivot: 'middle' }),
      actor('potato', potatoMoon(450, 225, 50), {
        opens: { motion: 'glide', x: -330, y: -70, turn: -30, after: 800, ms: 3000 },
        tap: 'wiggle',
        pivot: 'middle',
      }),
    ],
  }),
  bolt(
    { x: 375, y: 545, scale: 0.88, mood: 'wonder', lookAt: [470, 200] },
    { tap: 'squash', tapped: { mood: 'excited' } },
  ),
  juno(
    { x: 175, y: 545, size: 220, pose: 'stand', mood: 'wonder', pointAt: [420, 300], lookAt: [430, 180] },
    {
      opens: { motion: 'walk', x: -130, ms: 2200 },
      before: { pose: 'tiptoe', mood: 'worried', pointAt: undefined, lookAt: [360, 400] },
      tap: 'squash',
      tapped: { mood: 'surprised' },
    },
  ),
);

const HANDSHAKE: Point = [272, 440];

const sorry = picture(
  landscape({
    light: 'night',
    horizon: 430,
    seed: 37,
    beyond: actor('moons', [starMoon(300, 120), potatoMoon(440, 160, 36)], { idle: 'float', tap: 'glimmer' }),
  }),
  glow(300, 420, 280, '#FFC98A', 0.5),
  bolt(
    { x: 425, y: 540, scale: 1.16, flip: true, mood: 'happy', lookAt: [200, 340], claw: [284, 440] },
    {
      opens: { motion: 'hold', ms: 1600, sound: null },
      before: { mood: 'sad', claw: undefined },
      tap: { motion: 'hold', sound: 'giggle' },
      tapped: { mood: 'laughing' },
    },
  ),
  juno(
    { x: 195, y: 540, size: 290, mood: 'shy', grip: HANDSHAKE, lookAt: [400, 350] },
    {
      opens: { motion: 'hold', ms: 1900, sound: null },
      before: { mood: 'worried' },
      tap: { motion: 'hold', sound: 'giggle' },
      tapped: { mood: 'giggling' },
    },
  ),
  actor('heart', heart({ x: 338, y: 245 }), {
    idle: 'float',
    opens: { motion: 'appear', after: 1900, sound: 'twinkle' },
    tap: 'swell',
  }),
);

const sardines = picture(
  landscape({ light: 'morning', horizon: 340, seed: 38, beyond: smallSun(500, 230) }),
  trail([410, 560], [620, 500], { count: 5, far: 0.6 }),
  bolt(
    { x: 465, y: 465, scale: 0.88, flip: true, mood: 'surprised', lookAt: [190, 360] },
    {
      opens: { motion: 'hop', after: 2000, sound: null },
      before: { mood: 'curious', lookAt: [320, 490] },
      tap: 'wiggle',
      tapped: { mood: 'proud' },
    },
  ),
  juno(
    { x: 165, y: 530, size: 255, pose: 'think', mood: 'thinking', lookAt: [320, 490] },
    { tap: 'squash', tapped: { mood: 'talking' } },
  ),
  shadow(325, 520, 120),
  actor('can', fishCan({ x: 325, y: 488, rotate: -5 }), {
    opens: { motion: 'wiggle', sound: 'patter' },
    tap: { motion: 'hop', sound: 'bump' },
  }),
  imagined(
    {
      x: 330,
      y: 150,
      width: 240,
      height: 140,
      towards: [236, 248],
      content: [
        dragon({ x: -36, y: 4, scale: 0.8, holding: fishCan({ x: 12, y: -14, scale: 0.45 }) }),
        questionMark({ x: 74 }),
      ],
    },
    1300,
  ),
);

export const pictures: ChapterPictures = {
  cover: cover(
    { light: 'night' },
    potatoMoon(440, 160, 90),
    starMoon(110, 110, 36),
    stillJuno({ x: 210, y: 580, size: 340, pose: 'reach', mood: 'wonder', lookAt: [440, 160] }),
  ),
  pages: [onWatch, potatoRises, tinyLight, quarrel, rollingAway, twoMoons, sorry, sardines],
};
