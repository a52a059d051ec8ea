import {
  actor,
  character,
  COLOURS,
  cover,
  dottedTrail,
  earth,
  glow,
  ink,
  jupiter,
  musicNotes,
  neptune,
  picture,
  place,
  questionMark,
  rays,
  soundWaves,
  speechBubble,
  speedLines,
  star,
  stroke,
  thoughtBubble,
  times,
  tube,
  type Fragment,
  type Placement,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { oona, stillOona } from '../cast/oona';
import { lyingUranus } from '../cast/uranus';
import { starscape } from '../scenery/outerSpace';
import { ball, popping, turnArrow, unfinished } from '../scenery/props';

/** The near half of a spin round an upright axis, 200 wide. */
function whirl(at: Placement): string {
  return place(tube('M-92-14Q-128 14-40 24T100 4M76-4L100 4L88 26', COLOURS.paper, 5, 2.5), at);
}

/** A planet of radius 34 as a spinning top. */
function top(planet: Fragment, x: number): string {
  return place(
    [
      tube('M0-54V-20', COLOURS.coral, 8, 3),
      ink.path('M-16 28L0 58L16 28Z', COLOURS.coral, { width: 3 }),
      planet,
      whirl({ y: 10, scale: 0.5 }),
    ],
    { x },
  );
}

/** Stars as they look to someone who is spinning. */
function streakedStars(rotate: number): string {
  const streaks = times(9, (i) => `M${((i * 230) % 560) - 360} ${i * 74 - 300}q80 20 170 0`);
  return place(stroke(streaks.join(''), COLOURS.paper, 4, { opacity: 0.45 }), { x: 300, y: 300, rotate });
}

const whichWay = picture(
  starscape('violet', 21),
  actor(
    'questions',
    [
      questionMark({ x: 95, y: 230, rotate: -18 }),
      questionMark({ x: 470, y: 400, rotate: 16 }),
      questionMark({ x: 400, y: 505, scale: 0.7, rotate: -10 }),
    ],
    { idle: 'shimmer' },
  ),
  oona(
    {
      x: 210,
      y: 420,
      size: 205,
      pose: 'think',
      mood: 'talking',
      lookAt: [430, 220],
      rider: { mood: 'worried', facing: 'behind', gaze: [-1, -0.3] },
    },
    {
      opens: { motion: 'swing', turn: 8, sound: null },
      before: { mood: 'thinking' },
      tap: 'wiggle',
      tapped: { mood: 'proud' },
    },
  ),
  popping(
    thoughtBubble,
    {
      x: 400,
      y: 180,
      width: 250,
      height: 180,
      towards: [345, 330],
      colour: '#2F4C9E',
      content: [top(earth({ r: 34 }), -56), top(jupiter({ r: 38 }), 54)],
    },
    1800,
  ),
);

const onlyUp = picture(
  starscape('teal', 22),
  streakedStars(0),
  actor('arrow', [dottedTrail('M306 150V92', COLOURS.gold, 8), tube('M286 96L306 72L326 96', COLOURS.gold, 7, 3)], {
    opens: { motion: 'appear', after: 1600 },
  }),
  actor('notes', musicNotes({ x: 85, y: 265 }), { idle: 'float' }),
  oona(
    {
      x: 270,
      y: 385,
      size: 220,
      view: 'front',
      pose: 'shrug',
      tilt: -6,
      mood: 'singing',
      carrying: [whirl({ x: 300, y: 450, scale: 1.75 }), whirl({ x: 300, y: 512, scale: 0.9 })],
      rider: {
        mood: 'dizzy',
        facing: 'reader',
        skin: 'green',
        curls: 'swept',
        before: { mood: 'worried', skin: 'usual', ms: 2000 },
      },
    },
    {
      idle: 'sway',
      pivot: [300, 510],
      opens: { motion: 'shiver', ms: 2000, sound: 'whoosh' },
      tap: { motion: 'shiver', sound: 'whoosh' },
      tapped: { mood: 'laughing' },
    },
  ),
  unfinished(455, 215, [385, 262], 2400),
);

const lyingDown = picture(
  starscape('deep', 23),
  glow(390, 280, 330, COLOURS.teal, 0.55),
  character(
    'uranus',
    lyingUranus,
    { x: 385, y: 275, r: 150 },
    {
      pivot: 'middle',
      opens: { motion: 'glide', x: 260, ms: 2200 },
      tap: 'wiggle',
      tapped: { mood: 'happy' },
    },
  ),
  actor('arrow', turnArrow({ x: 205, y: 220, rotate: -80, scale: 0.8 }), {
    pivot: 'middle',
    idle: 'float',
    opens: { motion: 'appear', after: 2200 },
  }),
  oona(
    {
      x: 135,
      y: 465,
      size: 115,
      view: 'side',
      pose: 'float',
      mood: 'surprised',
      lookAt: [390, 280],
      carrying: ball(220, 505, 19),
      rider: { mood: 'wonder' },
    },
    {
      opens: { motion: 'swing', turn: 12, ms: 2200, sound: null },
      before: { mood: 'dizzy' },
      tap: 'hop',
      tapped: { mood: 'wonder' },
    },
  ),
  [star(95, 320, 12), star(140, 305, 9, COLOURS.pink), star(60, 360, 8, COLOURS.ice)],
);

const sitUp = picture(
  starscape('rose', 24),
  character(
    'uranus',
    lyingUranus,
    { x: 425, y: 445, r: 190, mood: 'asleep' },
    { pivot: 'middle', tap: { motion: 'swell', sound: 'hum' }, tapped: { mood: 'sleepy' } },
  ),
  oona(
    {
      x: 175,
      y: 265,
      size: 185,
      pose: 'hips',
      mood: 'grumpy',
      pointAt: [440, 400],
      rider: { mood: 'embarrassed', gaze: [1, 0] },
    },
    { opens: { motion: 'lunge', x: 16, turn: 6, ms: 900, sound: 'bump' }, tap: 'shiver', tapped: { mood: 'calling' } },
  ),
  popping(
    speechBubble,
    {
      x: 150,
      y: 475,
      width: 190,
      height: 130,
      towards: [212, 368],
      colour: '#2F4C9E',
      content: [
        lyingUranus({ x: -14, y: 0, r: 40, upright: true, mood: 'proud' }),
        tube('M72 20V-22M60-8L72-22L84-8', COLOURS.gold, 6, 3),
      ],
    },
    900,
  ),
);

const wobble = picture(
  starscape('amber', 25),
  streakedStars(24),
  character(
    'uranus',
    lyingUranus,
    { x: 120, y: 150, r: 62, mood: 'curious', lookAt: [320, 330] },
    { pivot: 'middle', tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
  whirl({ x: 245, y: 510, scale: 1.1, rotate: 14 }),
  oona(
    {
      x: 285,
      y: 345,
      size: 245,
      view: 'front',
      pose: 'trip',
      tilt: 4,
      mood: 'scared',
      carrying: [
        soundWaves({ x: 430, y: 330, rotate: 30, count: 2, gap: 34 }),
        soundWaves({ x: 350, y: 170, rotate: 200, count: 2, gap: 30 }),
      ],
      rider: { mood: 'straining', facing: 'reader', curls: 'swept' },
    },
    {
      idle: 'sway',
      pivot: [260, 490],
      opens: { motion: 'fall', turn: -38, after: 700, ms: 1100 },
      before: { mood: 'proud' },
      tap: { motion: 'swing', turn: 14, sound: 'boing' },
      tapped: { mood: 'dizzy' },
    },
  ),
);

const overSheGoes = picture(
  starscape('violet', 26),
  rays({ x: 300, y: 480, colour: COLOURS.gold }),
  [
    turnArrow({ x: 455, y: 175, rotate: 50 }),
    turnArrow({ x: 470, y: 400, rotate: 128, scale: 0.9 }),
    turnArrow({ x: 100, y: 300, rotate: -88, scale: 0.9 }),
  ],
  oona(
    {
      x: 300,
      y: 255,
      size: 215,
      pose: 'shrug',
      tilt: 150,
      mood: 'surprised',
      pingsAfter: 2400,
      rider: { mood: 'surprised', arms: 'wide' },
    },
    {
      opens: { motion: 'glide', turn: -520, ms: 2400 },
      before: { mood: 'dizzy' },
      tap: 'spin',
      tapped: { mood: 'laughing' },
    },
  ),
  actor('signal', soundWaves({ x: 300, y: 630, rotate: -90, count: 3, gap: 30, colour: COLOURS.gold }), {
    idle: 'shimmer',
    opens: { motion: 'dawn', after: 2000, ms: 500, sound: null },
  }),
);

const rollingTogether = picture(
  starscape('teal', 27),
  glow(300, 300, 340, COLOURS.pink, 0.4),
  dottedTrail('M-10 330C70 330 110 220 60 210S20 360 130 380', COLOURS.paper),
  character(
    'uranus',
    lyingUranus,
    { x: 430, y: 225, r: 108, mood: 'laughing' },
    {
      pivot: 'middle',
      opens: { motion: 'glide', x: -120, ms: 2600, sound: null },
      tap: 'wiggle',
      tapped: { mood: 'giggling' },
    },
  ),
  oona(
    {
      x: 205,
      y: 400,
      size: 180,
      view: 'front',
      pose: 'cheer',
      tilt: 104,
      mood: 'laughing',
      rider: { mood: 'dizzy', facing: 'reader', skin: 'green', arms: 'wide' },
    },
    {
      opens: { motion: 'glide', x: -120, turn: -360, ms: 2600, sound: 'giggle' },
      tap: 'spin',
      tapped: { mood: 'giggling' },
    },
  ),
  actor('ball', ball(465, 480, 30), {
    idle: 'turn',
    pivot: 'middle',
    opens: { motion: 'glide', x: -120, turn: -720, ms: 2600, sound: null },
  }),
  turnArrow({ x: 165, y: 235, rotate: -14, scale: 0.75 }),
);

const diving = picture(
  starscape('deep', 28),
  lyingUranus({ x: 445, y: 130, r: 44, mood: 'happy', lookAt: [300, 300] }),
  glow(470, 475, 100, COLOURS.ice, 0.5),
  actor('neptune', neptune({ x: 470, y: 475, r: 30 }), { pivot: 'middle', tap: 'swell' }),
  actor('signal', soundWaves({ x: 460, y: 465, rotate: -140, gap: 28, colour: COLOURS.gold }), { idle: 'shimmer' }),
  speedLines({ x: 105, y: 225, rotate: 48, spread: 110, length: 90 }),
  oona(
    {
      x: 245,
      y: 300,
      size: 195,
      view: 'side',
      pose: 'dive',
      tilt: -16,
      mood: 'determined',
      carrying: ball(150, 400, 30),
      rider: { mood: 'calm', skin: 'green', curls: 'swept' },
    },
    {
      opens: { motion: 'glide', x: -110, y: -140, scale: 0.7 },
      tap: { motion: 'lunge', x: 30, y: 30 },
      tapped: { mood: 'laughing' },
    },
  ),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#14466E', '#2FB5B0'],
    lyingUranus({ x: 420, y: 235, r: 145, mood: 'laughing' }),
    stillOona({ x: 175, y: 405, size: 220, pose: 'cheer', tilt: 84, mood: 'laughing', rider: { mood: 'dizzy' } }),
  ),
  pages: [whichWay, onlyUp, lyingDown, sitUp, wobble, overSheGoes, rollingTogether, diving],
};
