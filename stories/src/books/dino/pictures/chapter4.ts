import {
  actor,
  cloud,
  COLOURS,
  dottedTrail,
  droplet,
  flat,
  glow,
  ground,
  hearts,
  ink,
  picture,
  shadow,
  sky,
  sleepMarks,
  space,
  sparkle,
  speedLines,
  stroke,
  thoughtBubble,
  times,
  tube,
} from '../../../kit';
import type { Point } from '../../../kit';
import type { ChapterPictures } from '../../book';
import { dilly, dillyHead, FEATHERS } from '../cast/dilly';
import { drawRumi, rumi, rumiPoints, swish, SWISH, WAG, type RumiOptions } from '../cast/rumi';
import { bather, NEST, SPLASHES, WATER } from '../scenery/bath';
import { houseboat, lilyRug, pondPicture, washingLine } from '../scenery/houseboat';
import { pebble, pebbles, titan, TITAN_HAZE, TITAN_RAIN, titanShore } from '../scenery/moons';
import { POND, ship, snowflake, thermometer, tub } from '../scenery/props';

const SWIM_RING = [
  tube('M-40 50Q0 72 40 50', COLOURS.gold, 17, 3.5),
  stroke('M-22 51l-4 13M4 54v14M28 48l5 13', COLOURS.coral, 7),
];
const NIGHTCAP = [
  ink.path('M-74-44Q-74-76-96-78Q-62-92-50-52Z', COLOURS.blue, { width: 3 }),
  tube('M-74-43L-50-51', COLOURS.white, 6, 2.5),
  ink.circle(-97, -76, 6, COLOURS.white, { width: 2.5 }),
];

const homesick = picture(
  houseboat({ window: [470, 265, 88], wall: '#D9D2F5', view: [space(41), titan({ x: 478, y: 258, r: 48 })] }),
  actor('pond', thoughtBubble({ x: 275, y: 155, width: 190, height: 136, towards: [352, 365], content: POND }), {
    opens: { motion: 'dawn', ms: 1400 },
    tap: 'swell',
  }),
  shadow(185, 552, 210),
  rumi(
    {
      x: 185,
      y: 405,
      size: 295,
      helmet: false,
      pose: 'point',
      mood: 'excited',
      pointAt: [478, 258],
      lookAt: [390, 410],
      wearing: { body: SWIM_RING },
    },
    { opens: { motion: 'hop', after: 1500 }, before: { mood: 'worried' }, tap: 'wiggle', tapped: { mood: 'laughing' } },
  ),
  shadow(390, 542, 120),
  dilly(
    { x: 390, y: 460, scale: 1.02, mood: 'sad', lookAt: [478, 258], indoors: true },
    { tap: 'squash', tapped: { mood: 'shy' } },
  ),
);

const aLake = picture(
  titanShore(250, 440, 42),
  shadow(105, 468, 150),
  ship({ x: 105, y: 348, window: false }),
  pebbles([
    [90, 555, 1],
    [500, 550, 0.9],
  ]),
  shadow(225, 536, 140),
  rumi(
    { x: 225, y: 430, size: 215, pose: 'walk', view: 'side', mood: 'curious', lookAt: [520, 370] },
    { tap: 'squash', tapped: { mood: 'wonder' } },
  ),
  actor(
    'dash',
    [
      shadow(440, 506, 80),
      speedLines({ x: 385, y: 445, length: 50, spread: 46 }),
      dilly(
        { x: 440, y: 432, scale: 0.76, rotate: 18, wings: 'up', legs: 'run', mood: 'laughing' },
        { tap: 'hop', tapped: { mood: 'excited' } },
      ),
    ],
    { opens: { motion: 'walk', x: -125, y: 30, ms: 1500 } },
  ),
);

const BY_THE_TAIL: Point = [345, 355];

const justInTime = picture(
  titanShore(190, 640, 43),
  ink.path('M-10 430Q200 405 325 460Q370 510 345 610H-10Z', '#B9713C'),
  stroke('M394 530q56 30 110 0M370 548q80 40 160 0', COLOURS.ice, 4, { opacity: 0.6 }),
  actor(
    'cold',
    [
      thermometer({ x: 450, y: 522, rotate: 10, scale: 0.7 }),
      snowflake({ x: 398, y: 478, scale: 0.5 }),
      snowflake({ x: 510, y: 478, scale: 0.45 }),
    ],
    { opens: { motion: 'shiver', after: 1500 }, tap: 'shiver' },
  ),
  shadow(225, 492, 190),
  dilly(
    { x: 402, y: 332, rotate: 30, scale: 1.05, wings: 'up', legs: 'run', mood: 'scared', lookAt: [560, 430] },
    {
      opens: { motion: 'swing', turn: 16, sound: 'boing' },
      before: { mood: 'laughing' },
      tap: { motion: 'swing', turn: -10 },
      tapped: { mood: 'dizzy' },
      pivot: BY_THE_TAIL,
    },
  ),
  rumi(
    { x: 235, y: 340, size: 300, pose: 'pull', mood: 'calling', grip: BY_THE_TAIL, lookAt: [440, 330] },
    {
      opens: { motion: 'hold', ms: 1400, sound: null },
      before: { mood: 'straining' },
      tap: 'hold',
      tapped: { mood: 'straining' },
    },
  ),
);

const slowRain = picture(
  titanShore(280, 460, 44, TITAN_RAIN),
  stroke('M440 340q40 14 80 0M480 400q30 10 60 0', '#FFD9A0', 3, { opacity: 0.6 }),
  actor(
    'rain',
    times(13, (i) => droplet({ x: 70 + i * 39, y: 160 + ((i * 83) % 190), scale: 0.85, colour: '#FFD9A0' })),
    { opens: { motion: 'glide', y: -200, ms: 4400, sound: 'patter' } },
  ),
  cloud({ x: 150, y: 50, scale: 2.2, colour: '#5A3442' }),
  cloud({ x: 430, y: 70, scale: 2.2, colour: '#4A2A3C' }),
  shadow(175, 492, 160),
  rumi(
    { x: 175, y: 365, size: 255, pose: 'stand', mood: 'worried', lookAt: [390, 420], reachFor: [300, 400] },
    { tap: { motion: 'lunge', x: 24, turn: 5, sound: 'hum' }, tapped: { mood: 'sad' } },
  ),
  shadow(405, 530, 150),
  dilly(
    { x: 400, y: 455, scale: 1.2, rotate: 6, legs: 'sit', mood: 'sad', lookAt: [560, 480] },
    { tap: 'shiver', tapped: { mood: 'crying' } },
  ),
);

const tripped: RumiOptions = {
  x: 265,
  y: 365,
  size: 280,
  pose: 'fallFlat',
  view: 'side',
  mood: 'wonder',
  lookAt: [470, 440],
};

const noseToNose = picture(
  titanShore(130, 230, 45),
  pebbles([
    [120, 550, 1.1],
    [330, 565, 0.8],
    [530, 340, 0.5],
  ]),
  shadow(475, 262, 70),
  dilly(
    { x: 475, y: 212, scale: 0.64, wings: 'wide', mood: 'surprised', lookAt: rumiPoints(tripped).face },
    { tap: 'hop', tapped: { mood: 'curious' } },
  ),
  shadow(255, 486, 360),
  glow(455, 450, 120, COLOURS.ice, 0.9),
  rumi(tripped, {
    opens: { motion: 'fall', x: -60, y: -50, turn: -45, after: 200 },
    before: { mood: 'scared' },
    tap: 'squash',
    tapped: { mood: 'talking' },
  }),
  actor('pebble', [pebble({ x: 455, y: 452, scale: 2.1 }), sparkle(490, 392, 20, COLOURS.white)], {
    opens: { motion: 'swell', after: 1400 },
    tap: 'hop',
  }),
);

const onPurpose = picture(
  titanShore(290, 390, 46),
  ship({ x: 535, y: 305, scale: 0.85, window: false }),
  shadow(385, 528, 220),
  shadow(140, 535, 190),
  dottedTrail('M262 440Q240 130 165 210Q125 270 135 390'),
  actor(
    'flying pebbles',
    pebbles([
      [232, 280, 0.9],
      [185, 200, 1],
      [138, 275, 1],
    ]),
    {
      opens: { motion: 'leap', x: 120, y: 190, turn: 60, scale: 0.5, after: 300, sound: null },
      pivot: 'middle',
    },
  ),
  actor(
    'tub',
    tub(
      pebbles([
        [-70, -14, 1.2],
        [0, -16, 1.3],
        [70, -14, 1.2],
        [-34, -44, 1.2],
        [34, -44, 1.2],
      ]),
      { x: 140, y: 535, scale: 0.72 },
    ),
    { opens: { motion: 'squash', after: 1500, sound: 'patter' }, tap: 'shiver' },
  ),
  pebbles([
    [275, 520, 0.8],
    [310, 550, 0.9],
  ]),
  swish({ x: 250, y: 420, scale: 0.8 }),
  rumi(
    {
      x: 395,
      y: 380,
      size: 295,
      pose: 'crouch',
      flip: false,
      mood: 'determined',
      lookAt: [170, 300],
      tail: { lift: -32, acts: { opens: { ...SWISH, turn: -30, ms: 1800 }, tap: SWISH } },
    },
    { tap: 'squash', tapped: { mood: 'laughing' } },
  ),
);

const aPond = picture(
  houseboat({ window: [200, 170, 85], view: [sky(TITAN_HAZE), ground({ y: 215, colour: '#D2853F' })] }),
  pondPicture({ x: 420, y: 135, rotate: 5 }),
  glow(210, 380, 220, COLOURS.gold),
  flat.ellipse(200, 545, 170, 16, '#7FD0FA', { opacity: 0.7 }),
  shadow(425, 532, 190),
  rumi(
    {
      x: 420,
      y: 378,
      size: 305,
      helmet: false,
      pose: 'hips',
      mood: 'happy',
      lookAt: [195, 370],
      tail: { lift: 8, acts: { opens: { ...WAG, after: 1600 }, tap: WAG } },
    },
    { tap: 'swell', tapped: { mood: 'proud' } },
  ),
  tub(
    [
      actor('dilly', bather('laughing'), {
        idle: 'sway',
        opens: { motion: 'leap', y: 20, ms: 1000 },
        before: bather('wonder'),
        tap: 'wiggle',
        tapped: bather('excited'),
      }),
      WATER,
      actor('splashes', SPLASHES, { opens: { motion: 'appear', after: 750 } }),
    ],
    { x: 195, y: 542, scale: 1.05 },
  ),
  actor('hearts', hearts({ x: 285, y: 300, scale: 0.8 }), {
    opens: { motion: 'appear', after: 1400, sound: 'twinkle' },
  }),
);

const wideAwake = picture(
  houseboat({ window: [440, 190, 80], view: sky(TITAN_RAIN), dusk: 0.68 }),
  washingLine({ x: 90, y: 62, scale: 0.8, opacity: 0.5 }),
  glow(240, 400, 240, COLOURS.gold, 0.5),
  tub(WATER, { x: 495, y: 488, scale: 0.62 }),
  actor(
    'dilly',
    [
      ink.ellipse(455, 498, 42, 27, FEATHERS, { width: 4 }),
      dillyHead({ x: 425, y: 472, scale: 0.8, flip: true, mood: 'asleep', rotate: -14, indoors: true }),
    ],
    { idle: 'breathe', tap: { motion: 'squash', sound: 'hum' } },
  ),
  NEST,
  actor('snores', sleepMarks({ x: 440, y: 395, scale: 0.7 }), { idle: 'float' }),
  lilyRug({ x: 205, y: 528, scale: 0.9 }),
  rumi(
    {
      x: 245,
      y: 378,
      size: 300,
      helmet: false,
      pose: 'curl',
      flip: false,
      mood: 'shy',
      lookAt: [130, 400],
      tail: { wearing: NIGHTCAP, acts: { opens: { ...WAG, after: 1600, turn: 8 }, tap: WAG } },
    },
    {
      opens: { motion: 'hold', ms: 2200, sound: null },
      before: { mood: 'worried' },
      tap: 'squash',
      tapped: { mood: 'giggling' },
    },
  ),
  actor(
    'dance',
    thoughtBubble({ x: 175, y: 195, width: 130, height: 100, towards: [220, 285], content: snowflake({}) }),
    {
      opens: { motion: 'dawn', ms: 1200 },
    },
  ),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(TITAN_HAZE),
    drawRumi({ x: 395, y: 290, size: 400, helmet: false, mood: 'laughing', lookAt: [200, 340] }),
    tub([bather('laughing'), WATER], { x: 200, y: 580, scale: 1.4 }),
  ),
  pages: [homesick, aLake, justInTime, slowRain, noseToNose, onPurpose, aPond, wideAwake],
};
