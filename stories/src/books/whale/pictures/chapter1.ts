import {
  actor,
  character,
  cloud,
  COLOURS,
  cover,
  dottedTrail,
  ink,
  jupiter,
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
  sun,
  thoughtBubble,
  type Fragment,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { fish } from '../cast/fish';
import { grandpa } from '../cast/grandpa';
import { oona, radioHat, stillOona } from '../cast/oona';
import { rock } from '../cast/rock';
import { voyager } from '../cast/voyager';
import { farSun, starscape } from '../scenery/outerSpace';
import { popping, singing, song, unfinished } from '../scenery/props';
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
    { x: 465, y: 395, scale: 0.95, mood: 'worried', fin: 'pondering', lookAt: [330, 100] },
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

const aRadioHat = picture(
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
      x: 135,
      y: 425,
      size: 175,
      helmet: false,
      pose: 'sit',
      mood: 'excited',
      reachFor: [300, 440],
      lookAt: [330, 400],
      rider: { mood: 'worried', gaze: [1, 0.2] },
    },
    { idle: 'breathe', tap: 'wiggle', tapped: { mood: 'laughing' } },
  ),
  actor('hat', radioHat({ x: 312, y: 436, scale: 0.6, rotate: -5 }), {
    opens: { motion: 'appear', after: 300 },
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
  sun({ x: 100, y: 290, r: 108, rays: false, outline: false }),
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
  sun({ x: 85, y: 190, r: 88, rays: false, outline: false }),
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
  unfinished(335, 140, [312, 212], 1800),
);

const stillBigAndWarm = picture(
  starscape('rose', 5),
  sun({ x: 150, y: 200, r: 88, rays: false, outline: false }),
  actor('rock', rock({ x: 490, y: 465, scale: 0.62, rotate: 8 }), { tap: { motion: 'shiver', sound: 'bump' } }),
  oona(
    {
      x: 255,
      y: 425,
      size: 190,
      pose: 'shrug',
      mood: 'embarrassed',
      lookAt: [490, 465],
      rider: { mood: 'sulking', gaze: [0, 1] },
    },
    {
      opens: { motion: 'wiggle', ms: 1800 },
      before: { mood: 'laughing' },
      tap: 'squash',
      tapped: { mood: 'giggling' },
    },
  ),
);

/** They hang from the flukes of the `stand` pose. */
function icicles(): Fragment {
  const spikes = [
    ink.path('M-82 56Q-74 52-68 57Q-60 55-52 61L-51 66L-54 80L-58 66L-63 88L-68 65L-72 79L-75 63L-79 73Z', '#CFF1FF', {
      width: 1.6,
    }),
    [sparkle(-84, 82, 4, COLOURS.white), sparkle(-70, 38, 5, COLOURS.white)],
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
      dottedTrail('M120 130Q330 130 250 220T110 310', COLOURS.ice, 5),
      sun({ x: 110, y: 130, r: 11, rays: false, outline: false }),
      jupiter({ x: 275, y: 165, r: 30 }),
      saturn({ x: 160, y: 270, r: 44 }),
    ],
    { pivot: [110, 130], opens: { motion: 'glide', scale: 2.8, ms: 2800, sound: null } },
  ),
  oona(
    {
      x: 365,
      y: 415,
      size: 260,
      pose: 'stand',
      flip: false,
      lookAt: [170, 440],
      mood: 'scared',
      wearing: { body: icicles() },
      rider: { mood: 'straining', facing: 'behind' },
    },
    {
      opens: { motion: 'glide', x: -70, y: -30, ms: 2800 },
      before: { mood: 'determined' },
      tap: 'shiver',
      tapped: { mood: 'straining' },
    },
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
  oona(
    {
      x: 205,
      y: 440,
      size: 340,
      tilt: 14,
      pose: 'fly',
      mood: 'excited',
      lookAt: [700, 330],
      pingsAfter: 500,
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
  pages: [nightSong, grandpasTale, aRadioHat, liftOff, twelveVerses, stillBigAndWarm, fartherAndFarther, firstPing],
};
