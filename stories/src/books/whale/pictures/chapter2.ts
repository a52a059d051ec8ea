import {
  actor,
  character,
  COLOURS,
  cover,
  dottedTrail,
  earth,
  flat,
  glow,
  ink,
  milkyWay,
  neptune,
  picture,
  place,
  rays,
  sleepMarks,
  speedLines,
  star,
  stroke,
  sun,
  thoughtBubble,
  times,
  tube,
  type Placement,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { oona, stillOona } from '../cast/oona';
import { rock } from '../cast/rock';
import { lyingUranus, pillow, rollingUranus, type UranusOptions } from '../cast/uranus';
import { voyager } from '../cast/voyager';
import { starscape } from '../scenery/outerSpace';
import { popping, turnArrow } from '../scenery/props';

/** The near half of a spin round an upright axis, 200 wide. */
function whirl(at: Placement): string {
  return place(tube('M-92-14Q-128 14-40 24T100 4M76-4L100 4L88 26', COLOURS.paper, 5, 2.5), at);
}

const EARTH_AS_A_TOP = [
  tube('M0-58V-20', COLOURS.coral, 8, 3),
  ink.path('M-16 30L0 62L16 30Z', COLOURS.coral, { width: 3 }),
  earth({ r: 38 }),
  whirl({ y: 12, scale: 0.55 }),
];

/** Stars as they look to someone who is spinning. */
const STREAKED_STARS = stroke(
  times(9, (i) => `M${((i * 230) % 560) - 60} ${i * 74}q80 20 170 0`).join(''),
  COLOURS.paper,
  4,
  { opacity: 0.45 },
);

const TOO_SLEEPY_TO_MOVE = { motion: 'squash', sound: 'hum' } as const;

const tiredTail = picture(
  starscape('violet', 21),
  oona(
    { x: 250, y: 400, size: 240, pose: 'slump', mood: 'sleepy', rider: { mood: 'worried', gaze: [0.3, 1] } },
    {
      opens: { motion: 'glide', x: -90, y: -50, turn: -22, ms: 2200, sound: 'hum' },
      before: { mood: 'straining' },
      tap: TOO_SLEEPY_TO_MOVE,
      tapped: { mood: 'asleep' },
    },
  ),
  popping(
    thoughtBubble,
    {
      x: 160,
      y: 170,
      width: 170,
      height: 120,
      towards: [195, 315],
      colour: '#2F4C9E',
      content: [
        pillow({ y: 12, scale: 0.46, rotate: -6 }),
        sleepMarks({ x: 4, y: -4, scale: 0.45, colour: COLOURS.gold }),
      ],
    },
    2000,
  ),
  actor(
    'far friend',
    thoughtBubble({
      x: 480,
      y: 200,
      width: 120,
      height: 120,
      towards: [445, 365],
      colour: '#2F4C9E',
      content: voyager({ y: -14, scale: 0.27, lookAt: [-200, 100] }),
    }),
    { opens: { motion: 'appear', after: 3000 }, pivot: [445, 365] },
  ),
);

const overtaken = picture(
  starscape('deep', 22),
  milkyWay({ y: 400 }),
  pillow({ x: 235, y: 475, scale: 0.85, rotate: -4 }),
  oona(
    {
      x: 205,
      y: 405,
      size: 145,
      pose: 'lieOnTummy',
      tilt: 12,
      mood: 'surprised',
      lookAt: [450, 190],
      flip: false,
      rider: { mood: 'calm' },
    },
    {
      idle: 'breathe',
      opens: { motion: 'hold', ms: 2400, sound: null },
      before: { mood: 'calm' },
      tap: TOO_SLEEPY_TO_MOVE,
      tapped: { mood: 'grumpy' },
    },
  ),
  actor(
    'rock',
    [speedLines({ x: 360, y: 195, length: 110, spread: 70 }), rock({ x: 445, y: 195, scale: 0.68, flip: true })],
    {
      pivot: 'middle',
      opens: { motion: 'glide', x: -500, ms: 3600 },
      tap: { motion: 'lunge', x: 50 },
    },
  ),
);

const likeATop = picture(
  starscape('amber', 23),
  STREAKED_STARS,
  oona(
    {
      x: 385,
      y: 330,
      size: 215,
      pose: 'climb',
      tilt: -14,
      mood: 'dizzy',
      carrying: [whirl({ x: 380, y: 390, scale: 1.3 }), whirl({ x: 385, y: 470, scale: 0.8 })],
      rider: { mood: 'dizzy', skin: 'green', curls: 'swept', before: { mood: 'scared', skin: 'usual', ms: 2200 } },
    },
    {
      idle: 'sway',
      pivot: [385, 510],
      opens: { motion: 'swing', turn: 12, ms: 2200, sound: 'whoosh' },
      before: { view: 'back' },
      tap: { motion: 'swing', turn: 9, ms: 900, sound: 'whoosh' },
      tapped: { view: 'back' },
    },
  ),
  actor('seeing stars', [star(400, 150, 15), star(462, 150, 11, COLOURS.pink), star(345, 130, 13, COLOURS.ice)], {
    idle: 'float',
    opens: { motion: 'appear', after: 2200, sound: 'twinkle' },
  }),
  thoughtBubble({ x: 150, y: 450, width: 160, height: 150, towards: [225, 335], colour: '#2F4C9E' }),
  actor('top', place(EARTH_AS_A_TOP, { x: 150, y: 450 }), { idle: 'sway', tap: 'wiggle' }),
);

const alongCameUranus = picture(
  starscape('deep', 24),
  glow(390, 260, 330, COLOURS.teal, 0.55),
  character(
    'uranus',
    (look: UranusOptions) => [pillow({ x: 275, y: 350, rotate: 34, scale: 0.9 }), lyingUranus(look)],
    { x: 400, y: 255, r: 140, lookAt: [130, 480] },
    {
      idle: 'float',
      pivot: 'middle',
      opens: { motion: 'glide', x: -420, y: -110, scale: 0.5, ms: 2600 },
      before: { mood: 'calm' },
      tap: 'swell',
      tapped: { mood: 'laughing' },
    },
  ),
  oona(
    {
      x: 135,
      y: 490,
      size: 100,
      mood: 'wonder',
      pointAt: [330, 330],
      rider: { mood: 'talking', arms: 'raised', gaze: [1, -0.6] },
    },
    { opens: { motion: 'hop', after: 2200 }, before: { mood: 'dizzy' }, tap: 'hop', tapped: { mood: 'excited' } },
  ),
);

const roundTheSun = picture(
  starscape('violet', 25),
  flat.ellipse(300, 315, 275, 195, 'none', { stroke: COLOURS.lilac, width: 14, opacity: 0.5 }),
  sun({ x: 300, y: 200, r: 13, rays: false, outline: false }),
  character(
    'uranus',
    rollingUranus,
    { x: 360, y: 378, r: 88, mood: 'calm' },
    {
      idle: 'turn',
      pivot: [360, 378],
      opens: { motion: 'glide', x: -210, y: -50, turn: -360, ms: 4200, sound: 'hum' },
      tap: 'spin',
      tapped: { mood: 'laughing' },
    },
  ),
  actor('arrow', turnArrow({ x: 455, y: 265, rotate: 42, scale: 0.65, colour: COLOURS.gold }), {
    opens: { motion: 'appear', after: 3800, sound: null },
  }),
);

const tummyUp = picture(
  starscape('rose', 26),
  rays({ x: 340, y: 320, colour: COLOURS.gold }),
  dottedTrail('M-20 470C90 470 150 370 90 350S40 490 190 470', COLOURS.paper, 8),
  [turnArrow({ x: 400, y: 135, rotate: 16, scale: 0.8 }), turnArrow({ x: 330, y: 510, rotate: 182, scale: 0.8 })],
  character(
    'uranus',
    lyingUranus,
    { x: 140, y: 170, r: 52, mood: 'excited', lookAt: [330, 320] },
    { pivot: 'middle', tap: 'swell', tapped: { mood: 'laughing' } },
  ),
  oona(
    {
      x: 325,
      y: 290,
      size: 205,
      view: 'front',
      pose: 'hold',
      tilt: 104,
      mood: 'laughing',
      rider: { mood: 'surprised', facing: 'reader', arms: 'wide' },
    },
    {
      pivot: [300, 315],
      opens: { motion: 'glide', x: -130, y: 50, turn: -720, after: 500, ms: 3800 },
      before: { mood: 'excited' },
      tap: 'spin',
      tapped: { mood: 'giggling' },
    },
  ),
);

const ROLLING_IN = { motion: 'glide', x: -200, y: -30, turn: -360, ms: 4600 } as const;

const rollingTogether = picture(
  starscape('deep', 27),
  glow(320, 320, 340, COLOURS.violet, 0.7),
  stroke('M-10 290Q300 370 610 335M-10 490Q300 560 610 525', COLOURS.lilac, 14, { opacity: 0.35 }),
  character(
    'uranus',
    rollingUranus,
    { x: 405, y: 225, r: 86, mood: 'asleep' },
    {
      idle: 'turn',
      pivot: [405, 225],
      opens: { ...ROLLING_IN, sound: null },
      tap: { motion: 'swell', sound: 'hum' },
      tapped: { mood: 'happy' },
    },
  ),
  oona(
    {
      x: 225,
      y: 440,
      size: 140,
      view: 'front',
      pose: 'hold',
      tilt: -72,
      mood: 'asleep',
      rider: { mood: 'dizzy', facing: 'reader', skin: 'green', arms: 'wide' },
    },
    {
      idle: 'turn',
      pivot: [220, 415],
      opens: { ...ROLLING_IN, x: -120, sound: 'hum' },
      before: { mood: 'singing' },
      tap: TOO_SLEEPY_TO_MOVE,
      tapped: { mood: 'sleepy' },
    },
  ),
  actor('snores', sleepMarks({ x: 355, y: 485, scale: 0.8 }), {
    idle: 'float',
    opens: { motion: 'dawn', after: 3800, ms: 900, sound: null },
  }),
);

const goodAsNew = picture(
  starscape('teal', 28),
  character(
    'uranus',
    lyingUranus,
    { x: 145, y: 185, r: 72, lookAt: [300, 400] },
    { pivot: 'middle', tap: 'swell', tapped: { mood: 'laughing' } },
  ),
  glow(490, 230, 90, COLOURS.ice, 0.5),
  actor('neptune', neptune({ x: 490, y: 230, r: 26 }), { pivot: 'middle', tap: 'swell' }),
  oona(
    {
      x: 330,
      y: 425,
      size: 215,
      pose: 'cheer',
      tilt: -10,
      mood: 'excited',
      lookAt: [145, 220],
      pingsAfter: 200,
      rider: { mood: 'happy', skin: 'green', facing: 'behind', gaze: [-1, -0.2] },
    },
    {
      opens: { motion: 'hop', after: 900 },
      before: { mood: 'asleep' },
      tap: 'wiggle',
      tapped: { mood: 'laughing' },
    },
  ),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#14466E', '#2FB5B0'],
    lyingUranus({ x: 430, y: 205, r: 122, mood: 'laughing' }),
    stillOona({
      x: 280,
      y: 480,
      size: 205,
      view: 'front',
      pose: 'hold',
      tilt: -72,
      mood: 'laughing',
      rider: { mood: 'dizzy', facing: 'reader' },
    }),
  ),
  pages: [tiredTail, overtaken, likeATop, alongCameUranus, roundTheSun, tummyUp, rollingTogether, goodAsNew],
};
