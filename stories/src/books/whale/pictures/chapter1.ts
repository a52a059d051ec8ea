import {
  actor,
  character,
  cloud,
  COLOURS,
  cover,
  dottedTrail,
  fade,
  flat,
  glow,
  ink,
  jupiter,
  mars,
  milkyWay,
  moon,
  musicNote,
  picture,
  questionMark,
  saturn,
  sky,
  soundWaves,
  sparkle,
  speechBubble,
  speedLines,
  stars,
  stroke,
  sun,
  thoughtBubble,
  type Fragment,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { fish } from '../cast/fish';
import { grandpa } from '../cast/grandpa';
import { oona, stillOona } from '../cast/oona';
import { rock } from '../cast/rock';
import { voyager } from '../cast/voyager';
import { farSun, starscape } from '../scenery/outerSpace';
import { ball, popping, singing, song, unfinished } from '../scenery/props';
import { bubbles, lighthouse, openSea, seabed, splash, underwater, waves } from '../scenery/sea';

const nightSong = picture(
  sky('night'),
  stars({ height: 300 }),
  moon({ x: 500, y: 230, r: 30 }),
  openSea(320, '#2F62C4', 500),
  lighthouse({ x: 60, y: 324, scale: 0.6 }),
  singing(
    'song',
    [
      [320, 270],
      [385, 225],
      [395, 140],
      [470, 100],
    ],
    { scale: 1.1 },
  ),
  oona(
    {
      x: 230,
      y: 290,
      size: 215,
      helmet: false,
      view: 'side',
      pose: 'arch',
      mood: 'singing',
      rider: { mood: 'sulking', gaze: [1, 0.6] },
    },
    { idle: 'breathe', tap: { motion: 'swell', sound: 'hum' }, tapped: { mood: 'laughing' } },
  ),
  waves(368, '#2B7AD1', 20, 0.92),
  bubbles('night', 400, 150),
  seabed(),
  character(
    'orange fish',
    fish,
    { x: 170, y: 465, scale: 0.9, rotate: -14, muffled: true, mood: 'cross', lookAt: [260, 280] },
    { idle: 'float', tap: 'shiver', tapped: { mood: 'straining' } },
  ),
  character(
    'gold fish',
    fish,
    {
      x: 430,
      y: 460,
      flip: true,
      rotate: 12,
      muffled: true,
      mood: 'worried',
      colour: COLOURS.gold,
      lookAt: [260, 280],
    },
    { idle: 'float', tap: 'wiggle', pivot: 'middle', tapped: { mood: 'dizzy' } },
  ),
);

const grandpasTale = picture(
  underwater(),
  character(
    'grandpa',
    grandpa,
    { x: 465, y: 395, scale: 0.95, mood: 'worried', fin: 'scratching', lookAt: [330, 100] },
    { tap: { motion: 'wiggle', sound: 'hum' }, pivot: 'middle', tapped: { mood: 'laughing' } },
  ),
  popping(thoughtBubble, {
    x: 345,
    y: 150,
    width: 260,
    height: 150,
    towards: [385, 255],
    colour: '#3B3190',
    content: [
      voyager({ x: -48, y: -20, scale: 0.32, lookAt: [-200, 0] }),
      musicNote({ x: 28, y: -8, scale: 0.6 }),
      musicNote({ x: 56, y: 10, scale: 0.45, double: true }),
      questionMark({ x: 92, scale: 0.7, colour: COLOURS.pink }),
    ],
  }),
  oona(
    {
      x: 160,
      y: 410,
      size: 175,
      helmet: false,
      pose: 'cheer',
      mood: 'excited',
      lookAt: [400, 300],
      rider: { mood: 'worried', gaze: [0.2, 1] },
    },
    { opens: { motion: 'hop', after: 1400 }, before: { mood: 'curious' }, tap: 'hop', tapped: { mood: 'laughing' } },
  ),
);

const luckyBall = picture(
  sky('dawn'),
  cloud({ x: 70, y: 130, scale: 0.6 }),
  openSea(380, '#4C9BE8', 60),
  character(
    'grandpa',
    grandpa,
    { x: 545, y: 400, scale: 1.05, rotate: 4, mood: 'talking', fin: 'offering', lookAt: [200, 400] },
    { tap: { motion: 'squash', sound: 'hum' }, tapped: { mood: 'laughing' } },
  ),
  oona(
    {
      x: 150,
      y: 415,
      size: 195,
      pose: 'sit',
      mood: 'excited',
      reachFor: [300, 440],
      lookAt: [330, 400],
      rider: { mood: 'surprised', gaze: [-0.3, -1] },
    },
    { idle: 'breathe', tap: 'wiggle', tapped: { mood: 'laughing' } },
  ),
  actor('ball', ball(312, 405, 36), {
    opens: { motion: 'leap', x: 44, y: 10, turn: 120, after: 300 },
    tap: 'hop',
    pivot: 'middle',
  }),
  waves(505, '#3C8FE0', 30, 0.94),
  popping(
    speechBubble,
    {
      x: 350,
      y: 160,
      width: 310,
      height: 150,
      towards: [410, 310],
      colour: '#3B3190',
      content: [
        farSun(-112, 0, 13),
        dottedTrail('M-88 0q30-24 60 0t60 0', COLOURS.paper, 5),
        voyager({ x: 76, y: -18, scale: 0.29, lookAt: [-200, 0] }),
      ],
    },
    1700,
  ),
);

const liftOff = picture(
  sky('day'),
  sun({ x: 90, y: 340, r: 66, rays: false, outline: false }),
  cloud({ x: 520, y: 340, scale: 0.7 }),
  openSea(450, '#4C9BE8', 90),
  speedLines({ x: 225, y: 400, rotate: -62, length: 110, spread: 110 }),
  oona(
    {
      x: 325,
      y: 250,
      size: 205,
      view: 'side',
      pose: 'fly',
      tilt: -26,
      mood: 'laughing',
      carrying: ball(452, 170, 34),
      rider: { mood: 'scared', curls: 'swept', before: { mood: 'proud', curls: 'perky', ms: 1100 } },
    },
    { opens: { motion: 'glide', x: -150, y: 290, after: 700, ms: 1300 }, tap: { motion: 'lunge', x: 24, y: -34 } },
  ),
  actor('splash', splash({ x: 180, y: 545, scale: 0.8 }), {
    opens: { motion: 'appear', after: 900, sound: 'bump' },
    tap: 'squash',
  }),
  character(
    'grandpa',
    grandpa,
    { x: 460, y: 505, scale: 0.5, fin: 'waving', lookAt: [330, 250] },
    { tap: 'wiggle', tapped: { mood: 'laughing' } },
  ),
  waves(535, '#3C8FE0'),
);

const twelveVerses = picture(
  starscape('amber', 3),
  sun({ x: 70, y: 250, r: 46, rays: false, outline: false }),
  mars({ x: 95, y: 510, r: 84 }),
  actor('rock', rock({ x: 455, y: 420, scale: 0.85 }), { idle: 'float', tap: { motion: 'shiver', sound: 'bump' } }),
  singing(
    'song',
    [
      [335, 370],
      [395, 290],
      [470, 260],
      [490, 180],
      [430, 115],
    ],
    { scale: 0.95 },
  ),
  oona(
    {
      x: 235,
      y: 365,
      size: 190,
      pose: 'cheer',
      mood: 'singing',
      rider: { mood: 'worried', arms: 'raised', gaze: [1, 0.5] },
    },
    { tap: { motion: 'swell', sound: 'hum' }, tapped: { mood: 'wonder' } },
  ),
  ball(330, 510, 30),
  unfinished(335, 140, [312, 212], 1800),
);

const warmTail = picture(
  starscape('rose', 5),
  sun({ x: 95, y: 130, r: 46, rays: false, outline: false }),
  flat.path('M60 150L130 110L250 330L40 420Z', fade(COLOURS.gold, 0.7)),
  actor('rock', rock({ x: 475, y: 440, scale: 0.85, rotate: 8 }), { tap: { motion: 'shiver', sound: 'bump' } }),
  glow(135, 335, 130, COLOURS.orange, 0.95),
  oona(
    {
      x: 245,
      y: 385,
      size: 220,
      pose: 'shrug',
      flip: false,
      mood: 'embarrassed',
      lookAt: [60, 330],
      rider: { mood: 'sulking', gaze: [0, 1], arms: 'pointing' },
    },
    {
      opens: { motion: 'wiggle', ms: 1800 },
      before: { mood: 'laughing' },
      tap: 'squash',
      tapped: { mood: 'giggling' },
    },
  ),
  actor('warmth', stroke('M84 290q-12-12 0-24t0-24M120 262q-12-12 0-24t0-24M160 252q-12-12 0-24t0-24', '#FFE9AE', 7), {
    idle: 'shimmer',
    opens: { motion: 'dawn', after: 600 },
  }),
);

/** They hang from the tail of the `stand` pose in profile. */
function icicles(): Fragment {
  const spikes = [
    ink.path('M-88 52l3 22l4-20ZM-78 56l4 32l4-32ZM-66 56l3 21l4-19ZM-54 64l4 30l4-28ZM-41 74l3 19l4-17Z', '#A8E6FF', {
      stroke: '#EFFCFF',
      width: 1.2,
    }),
    [sparkle(-86, 90, 5, COLOURS.white), sparkle(-62, 98, 4, COLOURS.white), sparkle(-80, 30, 5, COLOURS.white)],
  ];
  return actor('icicles', spikes, {
    opens: { motion: 'appear', after: 2800, sound: 'twinkle' },
    pivot: 'top',
    tap: { motion: 'shiver', sound: 'twinkle' },
  });
}

const fartherAndFarther = picture(
  starscape('teal', 6),
  actor(
    'the way they came',
    [
      dottedTrail('M120 130Q330 130 250 220T110 330', COLOURS.ice, 5),
      sun({ x: 110, y: 130, r: 11, rays: false, outline: false }),
      mars({ x: 180, y: 132, r: 6 }),
      jupiter({ x: 275, y: 165, r: 30 }),
      saturn({ x: 160, y: 270, r: 44 }),
    ],
    { pivot: [110, 130], opens: { motion: 'glide', scale: 2.8, ms: 2800, sound: null } },
  ),
  oona(
    {
      x: 345,
      y: 410,
      size: 225,
      view: 'side',
      pose: 'stand',
      mood: 'determined',
      wearing: { body: icicles() },
      carrying: ball(505, 480, 32),
      rider: { mood: 'straining', facing: 'behind' },
    },
    { opens: { motion: 'glide', x: -70, y: -30, ms: 2800 }, tap: 'shiver', tapped: { mood: 'straining' } },
  ),
);

const firstPing = picture(
  starscape('deep', 8),
  milkyWay({ y: 240 }),
  sparkle(505, 135, 14, COLOURS.white),
  actor('signal', soundWaves({ x: 505, y: 135, rotate: 172, count: 4, gap: 30, colour: COLOURS.gold }), {
    opens: { motion: 'appear', sound: null },
    pivot: [505, 135],
    tap: 'glimmer',
  }),
  speedLines({ x: 130, y: 390, rotate: -16, spread: 220 }),
  oona(
    {
      x: 270,
      y: 400,
      size: 270,
      pose: 'fly',
      mood: 'excited',
      lookAt: [700, 330],
      pingsAfter: 500,
      holding: ball(22, -22, 40),
      rider: { mood: 'sulking', gaze: [0, 1], curls: 'swept' },
    },
    {
      opens: { motion: 'lunge', x: 50, y: -16, after: 1300 },
      before: { mood: 'surprised' },
      tap: { motion: 'lunge', x: 40, y: -12 },
      tapped: { mood: 'determined' },
    },
  ),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#5B34A8', '#E8798F'],
    rock({ x: 485, y: 440, scale: 1.1 }),
    song(
      [
        [360, 330],
        [430, 250],
        [500, 160],
      ],
      1.5,
    ),
    stillOona({
      x: 215,
      y: 370,
      size: 280,
      pose: 'cheer',
      mood: 'singing',
      rider: { mood: 'thinking', gaze: [1, 0.5] },
    }),
  ),
  pages: [nightSong, grandpasTale, luckyBall, liftOff, twelveVerses, warmTail, fartherAndFarther, firstPing],
};
