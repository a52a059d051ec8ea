import {
  actor,
  character,
  cloud,
  COLOURS,
  cover,
  dottedTrail,
  droplet,
  glow,
  heart,
  milkyWay,
  picture,
  porthole,
  questionMark,
  rays,
  sky,
  soundWaves,
  speechBubble,
  stars,
  sun,
  type Directions,
  type Fragment,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { fish } from '../cast/fish';
import { grandpa } from '../cast/grandpa';
import { oona, stillOona } from '../cast/oona';
import { songbird } from '../cast/songbird';
import { voyager } from '../cast/voyager';
import { farSun, starscape } from '../scenery/outerSpace';
import { ball, earmuffs, goldenRecord, popping, singing, song, songSheet, turnArrow } from '../scenery/props';
import { lighthouse, openSea, waves } from '../scenery/sea';

function record(directions: Directions): string {
  return actor('record', goldenRecord({}), { pivot: [0, 0], ...directions });
}

function sounds(name: string, after: number, drawing: Fragment, tap?: Directions['tap']): string {
  return actor(name, drawing, { pivot: 'middle', opens: { motion: 'appear', after }, tap });
}

const atLast = picture(
  starscape('deep', 51),
  milkyWay({ y: 300 }),
  farSun(115, 165, 15),
  dottedTrail('M160 170L340 200', COLOURS.gold, 5),
  glow(425, 250, 190, COLOURS.gold, 0.4),
  character(
    'voyager',
    voyager,
    { x: 425, y: 210, scale: 0.66, rotate: 8, mood: 'calm', arm: 'down' },
    { idle: 'float', pivot: 'middle', tap: { motion: 'wiggle', sound: 'twinkle' }, tapped: { mood: 'curious' } },
  ),
  oona(
    {
      x: 195,
      y: 450,
      size: 140,
      pose: 'fly',
      mood: 'wonder',
      lookAt: [425, 330],
      pingsAfter: 2400,
      holding: ball(12, -14, 22),
      rider: { mood: 'excited', arms: 'pointing', gaze: [1, -0.3] },
    },
    {
      opens: { motion: 'glide', x: -220, y: 70, ms: 2400 },
      before: { mood: 'determined' },
      tap: 'hop',
      tapped: { mood: 'excited' },
    },
  ),
);

const hello = picture(
  starscape('teal', 52),
  character(
    'voyager',
    voyager,
    { x: 455, y: 275, scale: 0.82, rotate: -8, mood: 'surprised', lookAt: [240, 350] },
    {
      idle: 'float',
      pivot: 'middle',
      opens: { motion: 'hop', after: 2200, sound: 'twinkle' },
      before: { mood: 'calm' },
      tap: 'wiggle',
      tapped: { mood: 'shy' },
    },
  ),
  actor('verses', songSheet({ x: 130, y: 470, scale: 0.85, rotate: -12, flip: true }), {
    idle: 'float',
    opens: { motion: 'glide', y: -40, turn: 6, after: 1200, sound: null },
  }),
  oona(
    {
      x: 175,
      y: 350,
      size: 175,
      pose: 'wave',
      mood: 'shy',
      lookAt: [440, 300],
      rider: { mood: 'surprised', muffled: true, gaze: [0, 1], before: { mood: 'straining', ms: 1700 } },
    },
    {
      opens: { motion: 'lunge', scale: 1.18, ms: 1500 },
      before: { mood: 'proud' },
      tap: 'wiggle',
      tapped: { mood: 'talking' },
    },
  ),
  popping(
    speechBubble,
    {
      x: 320,
      y: 125,
      width: 124,
      height: 86,
      towards: [228, 190],
      content: [heart({ x: -20, scale: 0.75 }), questionMark({ x: 28, scale: 0.7 })],
    },
    1600,
  ),
);

const unheardRecord = picture(
  starscape('violet', 53),
  glow(425, 395, 210, COLOURS.gold, 0.7),
  character(
    'voyager',
    voyager,
    {
      x: 415,
      y: 250,
      scale: 1.08,
      rotate: -8,
      mood: 'sad',
      arm: 'down',
      lookAt: [425, 460],
      record: record({ tap: 'glimmer' }),
    },
    {
      pivot: 'middle',
      opens: { motion: 'lunge', y: 14, turn: -4, after: 1200, sound: 'hum' },
      before: { mood: 'talking' },
      tap: { motion: 'shiver', sound: 'twinkle' },
      tapped: { mood: 'straining' },
    },
  ),
  oona(
    {
      x: 150,
      y: 360,
      size: 185,
      pose: 'slump',
      tilt: -10,
      mood: 'worried',
      grip: [288, 422],
      lookAt: [410, 270],
      rider: { mood: 'thinking', gaze: [1, 0.8] },
    },
    { tap: { motion: 'lunge', x: 18, sound: 'hum' }, tapped: { mood: 'sad' } },
  ),
);

const spinning = picture(
  starscape('amber', 54),
  rays({ x: 420, y: 400, colour: COLOURS.gold }),
  character(
    'voyager',
    voyager,
    {
      x: 425,
      y: 235,
      scale: 1.08,
      mood: 'excited',
      arm: 'up',
      lookAt: [380, 420],
      record: record({ idle: 'turn', opens: { motion: 'glide', turn: -1080, after: 1200, ms: 3000 }, tap: 'spin' }),
    },
    {
      opens: { motion: 'hold', ms: 1600, sound: null },
      before: { mood: 'curious' },
      tap: { motion: 'squash', sound: 'twinkle' },
      tapped: { mood: 'laughing' },
    },
  ),
  turnArrow({ x: 420, y: 476, rotate: 180, scale: 0.7 }),
  oona(
    {
      x: 200,
      y: 395,
      size: 205,
      pose: 'push',
      tilt: -8,
      mood: 'excited',
      grip: [370, 404],
      lookAt: [420, 390],
      rider: { mood: 'excited', arms: 'wide', gaze: [1, 0.6], before: { mood: 'talking', arms: 'raised', ms: 1200 } },
    },
    {
      idle: 'breathe',
      opens: { motion: 'lunge', turn: -7, after: 700, ms: 900, sound: null },
      tap: 'wiggle',
      tapped: { mood: 'laughing' },
    },
  ),
);

const soundsOfEarth = picture(
  starscape('amber', 55),
  glow(300, 180, 300, COLOURS.gold, 0.5),
  song(
    [
      [455, 470],
      [535, 340],
      [470, 200],
      [310, 105],
      [172, 150],
      [120, 190],
    ],
    0.55,
  ),
  sounds('rain and birds', 300, [
    porthole(120, 190, 44, [
      cloud({ x: 120, y: 178, scale: 0.38 }),
      [100, 120, 140].map((x) => droplet({ x, y: 208, scale: 0.42 })),
    ]),
    porthole(235, 125, 44, songbird({ x: 235, y: 128, scale: 0.72 })),
  ]),
  sounds('grandpa', 1700, porthole(415, 175, 90, grandpa({ x: 452, y: 195, scale: 0.62, mood: 'singing' })), {
    motion: 'swell',
    sound: 'hum',
  }),
  character(
    'voyager',
    voyager,
    { x: 445, y: 395, scale: 0.72, rotate: 6, mood: 'calm', record: record({ idle: 'turn' }) },
    { idle: 'sway', pivot: 'middle', tap: 'swell', tapped: { mood: 'wonder' } },
  ),
  oona(
    { x: 180, y: 435, size: 160, pose: 'sit', tilt: 6, mood: 'wonder', lookAt: [415, 300], rider: { mood: 'calm' } },
    {
      opens: { motion: 'hold', ms: 2100, sound: null },
      before: { mood: 'calm' },
      tap: { motion: 'swing', turn: 5 },
      tapped: { mood: 'calm' },
    },
  ),
);

const goodbye = picture(
  starscape('violet', 56),
  milkyWay({ x: 400, y: 160 }),
  character(
    'voyager',
    voyager,
    { x: 405, y: 160, scale: 0.5, rotate: 10, mood: 'happy', arm: 'up', lookAt: [260, 400], holding: ball(0, 0, 42) },
    {
      idle: 'float',
      pivot: 'middle',
      opens: { motion: 'glide', x: 30, y: 120, scale: 1.7, after: 400, ms: 3400 },
      tap: { motion: 'wiggle', sound: 'twinkle' },
      tapped: { mood: 'laughing' },
    },
  ),
  oona(
    {
      x: 170,
      y: 440,
      size: 285,
      view: 'side',
      pose: 'wave',
      mood: 'talking',
      lookAt: [420, 220],
      reachFor: [440, 380],
      tilt: 10,
      rider: { mood: 'happy', arms: 'raised', gaze: [1, -0.6] },
    },
    { tap: 'wiggle', tapped: { mood: 'laughing' } },
  ),
);

const endOfTheSong = picture(
  sky('dusk'),
  sun({ x: 290, y: 290, r: 120, rays: false, outline: false }),
  openSea(330, '#6A6FD6', 290),
  character(
    'grandpa',
    grandpa,
    { x: 470, y: 335, scale: 0.88, rotate: -5, mood: 'calm' },
    {
      opens: { motion: 'hold', ms: 2000, sound: null },
      before: { mood: 'curious' },
      tap: { motion: 'swing', turn: 4 },
      tapped: { mood: 'singing' },
    },
  ),
  singing(
    'song',
    [
      [265, 320],
      [285, 225],
      [335, 160],
      [410, 145],
    ],
    { scale: 0.6, colour: COLOURS.paper },
  ),
  oona(
    { x: 160, y: 345, size: 175, helmet: false, pose: 'wave', tilt: -8, mood: 'singing', rider: { mood: 'calm' } },
    { idle: 'sway', tap: { motion: 'swell', sound: 'hum' }, tapped: { mood: 'happy' } },
  ),
  waves(412, '#4C7FD9', 40, 0.94),
  actor(
    'fish',
    [
      fish({ x: 205, y: 475, scale: 0.75, rotate: -14, mood: 'wonder' }),
      fish({ x: 400, y: 478, scale: 0.8, flip: true, rotate: 12, mood: 'laughing', colour: COLOURS.gold }),
    ],
    { idle: 'float', tap: 'hop' },
  ),
  actor(
    'earmuffs',
    [earmuffs({ x: 113, y: 520, scale: 0.72, rotate: -14 }), earmuffs({ x: 291, y: 523, scale: 0.76, rotate: 12 })],
    { opens: { motion: 'glide', x: 100, y: -50, after: 1600, sound: 'pop' } },
  ),
);

const listening = picture(
  sky('night'),
  milkyWay({ y: 190 }),
  stars({ seed: 58, height: 400 }),
  glow(450, 150, 110, COLOURS.gold, 0.6),
  character(
    'voyager',
    voyager,
    { x: 450, y: 130, scale: 0.26, rotate: 12, mood: 'laughing', arm: 'up', holding: ball(0, 0, 42) },
    { idle: 'float', pivot: 'middle', tap: 'swell' },
  ),
  actor('ping', soundWaves({ x: 430, y: 165, rotate: 130, count: 3, gap: 28, colour: COLOURS.gold }), {
    idle: 'shimmer',
    pivot: [430, 165],
    opens: { motion: 'appear', after: 1800, sound: 'twinkle' },
  }),
  openSea(420, '#2F62C4', 450),
  lighthouse({ x: 505, y: 424, scale: 0.7 }),
  oona(
    {
      x: 235,
      y: 415,
      size: 235,
      pingsAfter: 2200,
      pose: 'sit',
      mood: 'happy',
      lookAt: [450, 250],
      rider: { mood: 'talking', skin: 'pink', gaze: [1, -0.6], before: { mood: 'calm', ms: 2200 } },
    },
    {
      idle: 'breathe',
      opens: { motion: 'hold', ms: 2200, sound: null },
      before: { mood: 'calm' },
      tap: { motion: 'swell', sound: 'hum' },
      tapped: { mood: 'singing' },
    },
  ),
  waves(495, '#2B6CC4', 30),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#6B3566', '#F5A95A'],
    goldenRecord({ x: 395, y: 225, scale: 1.8 }),
    stillOona({
      x: 205,
      y: 430,
      size: 250,
      pose: 'arch',
      tilt: 14,
      mood: 'calm',
      rider: { mood: 'singing', arms: 'wide' },
    }),
  ),
  pages: [atLast, hello, unheardRecord, spinning, soundsOfEarth, goodbye, endOfTheSong, listening],
};
