import {
  actor,
  character,
  COLOURS,
  cover,
  dottedTrail,
  exclamationMark,
  glow,
  musicNote,
  neptune,
  picture,
  questionMark,
  rays,
  soundWaves,
  speechBubble,
  speedLines,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { gale } from '../cast/gale';
import { oona, stillOona } from '../cast/oona';
import { cloudBank, farSun, gust, neptuneClouds, starscape } from '../scenery/outerSpace';
import { ball, jet, popping, singing, unfinished } from '../scenery/props';

const whoosh = picture(
  neptuneClouds('wild', 440, 31),
  actor(
    'gusts',
    [
      gust({ x: 380, y: 110, scale: 0.6, rotate: -8 }),
      gust({ x: 90, y: 370, scale: 0.8 }),
      gust({ x: 490, y: 490, scale: 0.6 }),
    ],
    { idle: 'drift' },
  ),
  character(
    'wind',
    gale,
    { x: 135, y: 175, scale: 0.78, rotate: 12, blowing: true },
    {
      pivot: 'middle',
      opens: { motion: 'glide', x: -240, ms: 900 },
      tap: { motion: 'lunge', x: 36, y: 10 },
      tapped: { mood: 'laughing' },
    },
  ),
  oona(
    {
      x: 270,
      y: 415,
      size: 185,
      pose: 'reach',
      tilt: 22,
      mood: 'calling',
      reachFor: [480, 260],
      rider: { mood: 'scared', curls: 'blownForward' },
    },
    {
      opens: { motion: 'swing', turn: 12, x: 14, after: 600, sound: null },
      before: { mood: 'surprised' },
      tap: { motion: 'lunge', x: 30, y: -18 },
    },
  ),
  actor('trail', dottedTrail('M425 335Q440 290 462 256', COLOURS.white, 8), {
    opens: { motion: 'dawn', after: 1200, ms: 500, sound: null },
  }),
  actor('ball', ball(484, 220, 32, 80), {
    pivot: 'middle',
    opens: { motion: 'glide', x: -66, y: 120, after: 600, ms: 1100, sound: null },
    tap: { motion: 'lunge', x: 50, y: -40 },
  }),
);

const giveItBack = picture(
  neptuneClouds('wild', 500, 32),
  character(
    'wind',
    gale,
    { x: 125, y: 215, scale: 1.05, rotate: 14, blowing: true },
    {
      pivot: 'middle',
      opens: { motion: 'lunge', x: 30, after: 1100, ms: 1100 },
      tap: 'swell',
      tapped: { mood: 'laughing' },
    },
  ),
  oona(
    {
      x: 425,
      y: 350,
      size: 215,
      view: 'side',
      pose: 'stomp',
      tilt: 22,
      flip: true,
      mood: 'shouting',
      rider: { mood: 'straining', curls: 'swept' },
    },
    {
      opens: { motion: 'lunge', x: -26, ms: 1000, sound: 'hum' },
      before: { mood: 'cross' },
      tap: 'shiver',
      tapped: { mood: 'cross' },
    },
  ),
  popping(
    speechBubble,
    {
      x: 180,
      y: 455,
      width: 180,
      height: 105,
      towards: [305, 385],
      content: [ball(-26, 0, 32), exclamationMark({ x: 40, scale: 0.85, colour: COLOURS.coral })],
    },
    300,
  ),
);

const contest = picture(
  neptuneClouds('stormy', 490, 33),
  character(
    'wind',
    gale,
    { x: 115, y: 300, scale: 0.95, rotate: -10, mood: 'shouting' },
    { idle: 'float', pivot: 'middle', tap: { motion: 'swell', sound: 'whoosh' }, tapped: { mood: 'singing' } },
  ),
  singing(
    'her high notes',
    [
      [335, 290],
      [305, 220],
      [320, 160],
    ],
    { scale: 0.65, after: 0 },
  ),
  singing(
    'its higher notes',
    [
      [190, 230],
      [215, 150],
      [180, 95],
    ],
    { scale: 0.9, colour: COLOURS.ice, after: 900 },
  ),
  singing(
    'her low notes',
    [
      [335, 330],
      [305, 405],
      [335, 465],
    ],
    { scale: 1, colour: COLOURS.orange, after: 2000 },
  ),
  singing(
    'its lower notes',
    [
      [185, 380],
      [210, 455],
      [130, 505],
    ],
    { scale: 1.5, colour: COLOURS.ice, after: 2900 },
  ),
  oona(
    {
      x: 445,
      y: 345,
      size: 185,
      view: 'side',
      pose: 'arch',
      tilt: -12,
      flip: true,
      mood: 'singing',
      rider: { mood: 'calm', muffled: true, curls: 'swept' },
    },
    { tap: { motion: 'swell', sound: 'hum' }, tapped: { mood: 'straining' } },
  ),
);

const eep = picture(
  neptuneClouds('stormy', 520, 34),
  glow(300, 340, 330, COLOURS.ice, 0.55),
  character(
    'wind',
    gale,
    { x: 120, y: 160, scale: 0.5, rotate: 14, mood: 'curious', lookAt: [420, 480] },
    { idle: 'float', pivot: 'middle', tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
  oona(
    {
      x: 245,
      y: 385,
      size: 285,
      pose: 'cheer',
      tilt: 6,
      mood: 'calling',
      look: 'right',
      rider: { mood: 'curious', muffled: true, gaze: [0.6, 1] },
    },
    {
      idle: 'breathe',
      opens: { motion: 'lunge', scale: 1.2, ms: 1900 },
      before: { mood: 'straining' },
      tap: 'squash',
      tapped: { mood: 'embarrassed' },
    },
  ),
  popping(
    speechBubble,
    { x: 482, y: 470, width: 62, height: 52, towards: [395, 445], content: musicNote({ scale: 0.4, rotate: 40 }) },
    2000,
  ),
);

const barnabysTurn = picture(
  neptuneClouds('gentle', 480, 35),
  rays({ x: 290, y: 240 }),
  oona(
    {
      x: 190,
      y: 470,
      size: 500,
      view: 'front',
      pose: 'stand',
      mood: 'curious',
      lookAt: [330, 0],
      flip: false,
      rider: {
        mood: 'surprised',
        facing: 'reader',
        arms: 'raised',
        before: { mood: 'talking', gaze: [0, 1], ms: 1800 },
      },
    },
    { idle: 'breathe', tap: { motion: 'hold' }, tapped: { mood: 'happy' } },
  ),
  unfinished(480, 170, [420, 225], 400),
);

const fasterThanAJet = picture(
  neptuneClouds('gentle', 470, 36),
  oona(
    {
      x: 175,
      y: 425,
      size: 215,
      pose: 'think',
      mood: 'curious',
      tilt: 14,
      lookAt: [400, 200],
      rider: { mood: 'talking', arms: 'raised', gaze: [1, -0.6] },
    },
    { idle: 'breathe', tap: 'squash', tapped: { mood: 'calm' } },
  ),
  cloudBank(548, '#E9FAF7', 36),
  speechBubble({ x: 385, y: 190, width: 310, height: 230, towards: [275, 325], colour: '#2A7590' }),
  actor('jet', jet({ x: 335, y: 240, scale: 0.68 }), { idle: 'float', pivot: 'middle', tap: 'shiver' }),
  character(
    'wind',
    gale,
    { x: 462, y: 158, scale: 0.4, mood: 'proud' },
    {
      idle: 'float',
      pivot: 'middle',
      opens: { motion: 'glide', x: -130, y: 10, scale: 0.6, after: 500, ms: 1200 },
      tap: { motion: 'lunge', x: 18 },
      tapped: { mood: 'laughing' },
    },
  ),
);

const ridingTheWind = picture(
  neptuneClouds('wild', 500, 37),
  farSun(130, 130, 18),
  actor(
    'ride',
    [
      speedLines({ x: 130, y: 270, length: 150, spread: 110 }),
      character(
        'wind',
        gale,
        { x: 320, y: 455, scale: 1.15, rotate: -6, mood: 'excited', lookAt: [470, 250] },
        { idle: undefined, pivot: 'middle', tap: 'squash', tapped: { mood: 'laughing' } },
      ),
      oona(
        {
          x: 285,
          y: 300,
          size: 195,
          pose: 'fly',
          tilt: -6,
          mood: 'laughing',
          rider: { mood: 'calling', arms: 'pointing', curls: 'swept', gaze: [1, 0.3] },
        },
        {
          idle: undefined,
          opens: { motion: 'lunge', x: 16, after: 1700, ms: 700, sound: null },
          before: { mood: 'determined' },
          tap: 'wiggle',
        },
      ),
    ],
    { idle: 'float', opens: { motion: 'glide', x: -330, y: 60, ms: 2000 } },
  ),
  actor('ball', ball(452, 262, 36, -20), {
    idle: 'float',
    pivot: 'middle',
    opens: { motion: 'glide', x: -110, y: -30, turn: -540, ms: 2200, sound: 'boing' },
    tap: 'hop',
  }),
);

const noPing = picture(
  starscape('deep', 38),
  glow(560, 700, 380, COLOURS.ice, 0.5),
  neptune({ x: 600, y: 745, r: 240, rotate: 14 }),
  oona(
    {
      x: 225,
      y: 400,
      size: 280,
      pose: 'float',
      tilt: 12,
      mood: 'happy',
      lookAt: [380, 100],
      holding: ball(16, -20, 40),
      rider: { mood: 'talking', arms: 'raised', gaze: [0.3, 1], before: { mood: 'proud', ms: 2200 } },
    },
    {
      opens: { motion: 'glide', x: 120, y: 110, scale: 0.7, ms: 2200 },
      before: { mood: 'worried' },
      tap: { motion: 'swing', turn: 9 },
      tapped: { mood: 'calm' },
    },
  ),
  actor(
    'silence',
    [
      soundWaves({ x: 345, y: 150, count: 2, colour: COLOURS.steel }),
      questionMark({ x: 450, y: 150, scale: 0.7, rotate: 12, colour: COLOURS.lilac }),
    ],
    { idle: 'shimmer', opens: { motion: 'dawn', after: 2200, sound: null } },
  ),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#2A7590', '#A8E0E6'],
    gale({ x: 170, y: 175, scale: 1.15, rotate: 14 }),
    stillOona({
      x: 395,
      y: 440,
      size: 250,
      pose: 'stomp',
      tilt: 20,
      flip: true,
      mood: 'shouting',
      rider: { mood: 'calm', muffled: true },
    }),
    ball(110, 450, 54),
  ),
  pages: [whoosh, giveItBack, contest, eep, barnabysTurn, fasterThanAJet, ridingTheWind, noPing],
};
