import {
  actor,
  character,
  cloud,
  crater,
  dottedTrail,
  earth,
  exclamationMark,
  flat,
  ink,
  linear,
  picture,
  questionMark,
  simpleFace,
  sleepMarks,
  sparkle,
  stroke,
  times,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bolt } from '../cast/bolt';
import { dragon, imagined } from '../cast/dragon';
import { juno, junoPoints, stillJuno, type JunoOptions } from '../cast/juno';
import { feather, trail, treads } from '../scenery/clues';
import { everest, pointyVolcano, shieldVolcano } from '../scenery/landmarks';
import { boulder, cover, dustPuff, landscape, smallSun } from '../scenery/mars';
import { magnifier, peaCan, poster } from '../scenery/props';

const settingOut = picture(
  landscape({ light: 'morning', horizon: 370, seed: 21 }),
  trail([410, 520], [590, 390]),
  bolt(
    { x: 130, y: 480, scale: 0.8, mood: 'curious', lookAt: [370, 180] },
    { opens: { motion: 'glide', x: -150, sound: null }, tap: 'squash', tapped: { mood: 'deadpan' } },
  ),
  juno(
    { x: 310, y: 540, size: 235, pose: 'walk', view: 'side', mood: 'excited', pointAt: [560, 400] },
    { opens: { motion: 'walk', x: -130 }, tap: 'wiggle', tapped: { mood: 'proud' } },
  ),
  imagined(
    {
      x: 385,
      y: 160,
      width: 240,
      height: 160,
      towards: [356, 272],
      content: [pointyVolcano({ x: 42, y: 58, scale: 0.95 }), dragon({ x: -50, y: 10, scale: 0.68 })],
    },
    1800,
  ),
  boulder(40, 600, 70, 'morning'),
);

const longWalk = picture(
  landscape({
    horizon: 410,
    seed: 22,
    bare: true,
    slope: 4,
    beyond: [
      dottedTrail('M40 230Q300-10 560 200', '#FFFFFF'),
      [
        [140, 154],
        [300, 102],
      ].map(([x = 0, y = 0]) => flat.circle(x, y, 20, '#FFFFFF', { opacity: 0.6 })),
      actor('sun', smallSun(470, 140), { opens: { motion: 'glide', x: -170, y: -38, ms: 3000, sound: null } }),
    ],
  }),
  treads('M-10 512L120 502', 12),
  bolt(
    { x: 150, y: 505, scale: 0.95, rotate: -4, mood: 'deadpan', lookAt: [380, 260], claw: [268, 318] },
    {
      opens: { motion: 'glide', x: -120, y: 8, ms: 2600, sound: null },
      before: { claw: undefined },
      tap: 'squash',
      tapped: { mood: 'giggling' },
    },
  ),
  juno(
    { x: 385, y: 535, size: 285, pose: 'slump', mood: 'sleepy', look: 'up' },
    {
      opens: { motion: 'walk', x: -120, y: 8, ms: 2600 },
      before: { pose: 'walk', view: 'threeQuarter', look: 'right' },
      tap: 'squash',
      tapped: { mood: 'grumpy' },
    },
  ),
  actor('points', [sparkle(388, 238, 17, '#FFFFFF'), sparkle(490, 282, 17, '#FFFFFF')], {
    idle: 'shimmer',
    opens: { motion: 'dawn', after: 2600, ms: 600 },
  }),
);

const posters = picture(
  landscape({ horizon: 340, seed: 23, bare: true, slope: 3 }),
  actor('far posters', [poster({ x: 30, y: 380, scale: 0.4 }), poster({ x: 205, y: 352, scale: 0.45, rotate: -6 })], {
    opens: 'appear',
  }),

  bolt(
    { x: 120, y: 505, scale: 0.8, mood: 'deadpan', lookAt: [320, 360] },
    { tap: 'shiver', tapped: { mood: 'talking' } },
  ),
  actor('poster', poster({ x: 384, y: 550, scale: 1.2, rotate: 28 }), {
    opens: { motion: 'squash', after: 500, sound: 'bump' },
    tap: { motion: 'squash', sound: 'bump' },
  }),
  juno(
    { x: 324, y: 545, size: 225, pose: 'pull', view: 'side', mood: 'cross', grip: [408, 500], lookAt: [470, 360] },
    {
      opens: { motion: 'squash', after: 500, sound: null },
      before: { mood: 'straining' },
      tap: 'squash',
      tapped: { mood: 'shouting' },
    },
  ),
  dustPuff({ x: 402, y: 556, scale: 0.6 }),
  imagined(
    {
      x: 300,
      y: 160,
      width: 230,
      height: 145,
      towards: [304, 278],
      content: dragon({ x: -14, y: 4, scale: 0.8, rotate: 8, holding: pointyVolcano({ x: 18, y: -4, scale: 0.66 }) }),
    },
    1500,
  ),
);

const underBolt = picture(
  landscape({ light: 'morning', horizon: 280, seed: 24, bare: true, slope: 3 }),
  poster({ x: 400, y: 285, scale: 0.5, rotate: 6 }),
  boulder(500, 305, 52, 'morning'),
  dottedTrail('M556 312Q590 380 540 420'),
  bolt(
    { x: 190, y: 505, scale: 1.2, rear: 30, mood: 'deadpan', lookAt: [370, 420], nod: 34 },
    {
      opens: { motion: 'squash', after: 900 },
      before: { rear: 0, nod: 12, mood: 'surprised' },
      tap: 'wiggle',
      tapped: { mood: 'giggling' },
    },
  ),
  juno(
    {
      x: 415,
      y: 535,
      size: 255,
      pose: 'lieOnTummy',
      view: 'side',
      mood: 'curious',
      lookAt: [200, 480],
      holding: magnifier({ rotate: 84, scale: 1.05 }),
    },
    {
      opens: { motion: 'glide', x: 90, ms: 1400, sound: 'patter' },
      tap: { motion: 'lunge', x: -24, ms: 900 },
      tapped: { mood: 'thinking' },
    },
  ),
  questionMark({ x: 300, y: 200, rotate: 10 }),
);

const runawayPeas = picture(
  landscape({ horizon: 340, seed: 25, bare: true, slope: 7, beyond: smallSun(160, 150) }),
  bolt(
    { x: 240, y: 400, scale: 0.72, rotate: -7, flip: true, mood: 'talking', lookAt: [135, 485], claw: [150, 372] },
    { tap: 'squash', tapped: { mood: 'deadpan' } },
  ),
  flat.path('M350 452L540 428L590 500L360 530Z', '#FFFBEF'),
  stroke('M400 448l18 72M450 442l26 70M500 436l34 70M356 478l198-26M360 506l212-28', '#FF6F61', 9, { opacity: 0.6 }),
  dottedTrail('M345 514L205 534'),
  actor('peas', peaCan({ x: 135, y: 495, rotate: -62, scale: 1.05 }), {
    opens: { motion: 'glide', x: 190, y: -26, turn: 540, ms: 2200, sound: 'patter' },
    tap: 'spin',
    pivot: 'middle',
  }),
  juno(
    { x: 430, y: 495, size: 240, pose: 'sit', mood: 'calling', reachFor: [135, 470], tilt: -9 },
    {
      opens: { motion: 'hop', after: 500, sound: null },
      before: { mood: 'calm', reachFor: undefined, flip: true, view: 'threeQuarter' },
      tap: 'shiver',
      tapped: { mood: 'shouting' },
    },
  ),
);

const aboveTheClouds = picture(
  landscape({ light: 'high', horizon: 450, seed: 26, bare: true }),
  ink.path('M-10 400Q300 316 610 300V610H-10Z', linear(['#C95C3C', '#F2A67E'])),
  treads('M60 520Q120 400 270 356', 10),
  times(4, (i) => cloud({ x: 60 + i * 165, y: 548 + (i % 2) * 18, scale: 0.7 })),
  actor('clouds', [cloud({ x: 130, y: 490, scale: 0.7 }), cloud({ x: 380, y: 496, scale: 0.55 })], {
    idle: 'drift',
    opens: { motion: 'glide', x: -120 },
    tap: 'swell',
  }),
  bolt(
    { x: 480, y: 326, scale: 0.62, flip: true, rotate: -4, mood: 'proud', lookAt: [200, 400] },
    { tap: 'hop', tapped: { mood: 'laughing' } },
  ),
  juno(
    { x: 320, y: 350, size: 205, view: 'side', mood: 'surprised', pointAt: [130, 490], lookAt: [130, 490] },
    {
      opens: { motion: 'hop', after: 900, ms: 600 },
      before: { pose: 'shrug', mood: 'thinking', pointAt: undefined, lookAt: [520, 220] },
      tap: 'shiver',
      tapped: { mood: 'wonder' },
    },
  ),
  actor('surprise', exclamationMark({ x: 180, y: 180, scale: 1.2, rotate: -12 }), {
    opens: { motion: 'appear', after: 1500 },
  }),
);

// They are a speck on it, so a circle shows them close up.
const wholeVolcano = picture(
  landscape({ light: 'high', horizon: 408, seed: 27, bare: true }),
  actor('volcano', shieldVolcano({ x: 300, y: 366 }), {
    opens: { motion: 'glide', scale: 1.7, ms: 2200 },
    pivot: [215, 392],
  }),
  actor(
    'clouds',
    [
      cloud({ x: 50, y: 462, scale: 0.55 }),
      cloud({ x: 190, y: 502, scale: 0.45 }),
      cloud({ x: 320, y: 506, scale: 0.4 }),
    ],
    { idle: 'drift' },
  ),
  flat.circle(208, 392, 5, '#FFD23F'),
  flat.circle(221, 390, 5, '#FFFFFF'),
  ink.path('M182 322L215 378L240 322Z', '#FFF0CE'),
  ink.circle(210, 215, 125, '#FFF0CE'),
  flat.path('M115 292L312 282A122.5 122.5 0 0 1 115 292Z', '#F59B62'),
  bolt(
    { x: 165, y: 296, scale: 0.5, mood: 'excited', lookAt: [255, 200] },
    { tap: 'wiggle', tapped: { mood: 'laughing' } },
  ),
  juno(
    { x: 255, y: 298, size: 135, pose: 'cheer', mood: 'wonder', lookAt: [160, 240] },
    { opens: { motion: 'hop', after: 2100 }, tap: 'hop', tapped: { mood: 'laughing' } },
  ),
  actor('everest', [everest({ x: 450, y: 524, scale: 0.7 }), earth({ x: 500, y: 508, r: 16 })], {
    opens: { motion: 'appear', after: 2900 },
    tap: 'swell',
    pivot: 'middle',
  }),
);

const CATCHING: JunoOptions = {
  x: 175,
  y: 550,
  size: 275,
  pose: 'stand',
  mood: 'curious',
  reachFor: [300, 430],
  lookAt: [310, 390],
};
const [featherX, featherY] = junoPoints(CATCHING).hand;

const theFeather = picture(
  landscape({ light: 'high', horizon: 300, seed: 28, bare: true }),
  crater(450, 352, 170, '#D9714F', 0.24),
  character(
    'volcano',
    simpleFace,
    { x: 440, y: 348, mood: 'asleep', scale: 1.05 },
    { tap: { motion: 'swell', sound: 'hum' }, tapped: { mood: 'sleepy' } },
  ),
  actor('snores', sleepMarks({ x: 490, y: 320, scale: 0.7 }), { idle: 'float' }),
  bolt(
    { x: 455, y: 570, scale: 0.85, flip: true, mood: 'deadpan', lookAt: [200, 380] },
    { tap: 'shiver', tapped: { mood: 'giggling' } },
  ),
  juno(CATCHING, { tap: 'squash', tapped: { mood: 'determined' } }),
  actor('feather', feather({ x: featherX + 24, y: featherY - 40, rotate: 32 }), {
    opens: { motion: 'glide', x: 130, y: -200, turn: -110 },
    pivot: 'middle',
  }),
  imagined(
    { x: 350, y: 160, width: 220, height: 160, towards: [256, 268], content: dragon({ chicken: true, y: 6 }) },
    2200,
  ),
);

export const pictures: ChapterPictures = {
  cover: cover(
    { light: 'high' },
    shieldVolcano({ x: 300, y: 415 }),
    stillJuno({ x: 250, y: 530, size: 370, pose: 'shrug', mood: 'curious', lookAt: [600, 200] }),
    questionMark({ x: 500, y: 200, scale: 2, rotate: 12 }),
  ),
  pages: [settingOut, longWalk, posters, underBolt, runawayPeas, aboveTheClouds, wholeVolcano, theFeather],
};
