import {
  actor,
  asteroid,
  COLOURS,
  confetti,
  cover,
  glow,
  picture,
  questionMark,
  rays,
  shadow,
  sky,
  soundWaves,
  sparkle,
  speechBubble,
  speedLines,
  stroke,
  sun,
  thoughtBubble,
  tube,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { liveGertie } from '../cast/gertie';
import { floatingKiko, kiko, liveKiko } from '../cast/kiko';
import { liveMo } from '../cast/mo';
import { backSeat, buttonDesk, cockpit } from '../scenery/cockpit';
import { cometGround, cometSky, cometTail, wholeComet } from '../scenery/deepSpace';
import { cup, flag, unfinished } from '../scenery/props';
import { carrotRocket, eggRocket, liveCarrot, liveEgg } from '../scenery/rockets';

// The Sun and the comet's head are to the left on every page, so the tail always streams to the right.
const onlyATail = picture(
  cometSky(1),
  cometTail({ x: -110, y: 330, scale: 1.16, rotate: 2 }, 6),
  actor(
    'wish',
    thoughtBubble({
      x: 210,
      y: 160,
      width: 250,
      height: 150,
      towards: [226, 370],
      colour: '#4A3C9E',
      content: [
        wholeComet({ x: 44, y: 26, scale: 0.18, flip: true }),
        flag({ x: 46, y: 16, scale: 0.4 }),
        asteroid({ x: 46, y: 26, r: 20, colour: '#B9D3EC', seed: 4 }),
      ],
    }),
    { opens: { motion: 'appear', after: 2000 }, tap: 'swell', pivot: [226, 370] },
  ),
  liveEgg(
    { mood: 'keen', x: 460, y: 226, scale: 0.46, rotate: 84, flame: true },
    {
      opens: { motion: 'glide', x: -160, y: -200, sound: null },
      tap: { motion: 'lunge', x: 40 },
      tapped: { mood: 'honking' },
    },
  ),
  liveCarrot(
    { x: 250, y: 460, scale: 0.74, rotate: 84, flame: true, kiko: 'wonder', mo: 'amazed', lookAt: [120, -200] },
    { opens: { motion: 'glide', x: -260, y: 90 }, tap: { motion: 'lunge', x: 40 }, tapped: { kiko: 'determined' } },
  ),
);

const iKnow = picture(
  cockpit(
    [
      cometSky(2),
      cometTail({ x: 250, y: 250, scale: 0.5 }),
      eggRocket({ mood: 'keen', x: 490, y: 190, scale: 0.36, rotate: 90, flame: true }),
    ],
    460,
    210,
    104,
  ),
  backSeat({ x: 150, y: 440, scale: 0.85 }),
  liveMo(
    { mood: 'wistful', x: 160, y: 440, scale: 0.85, lookAt: [340, 300] },
    { tap: 'hold', tapped: { mood: 'talking' } },
  ),
  unfinished(206, 272, [196, 336]),
  floatingKiko(
    { x: 340, y: 316, size: 290, pose: 'float', tilt: 16, mood: 'talking', pointAt: [600, 350] },
    {
      opens: { motion: 'lunge', x: 24, turn: 5, after: 1500 },
      before: { mood: 'determined' },
      tap: 'hop',
      tapped: { mood: 'proud' },
    },
  ),
);

const tipOfTheTail = picture(
  cometSky(3),
  actor(
    'comet',
    [
      cometTail({ x: 104, y: 190, scale: 0.46, rotate: 20 }, 8),
      glow(104, 190, 50, COLOURS.white, 0.9),
      flag({ x: 104, y: 184, scale: 0.24 }),
      asteroid({ x: 104, y: 190, r: 12, colour: '#B9D3EC', seed: 4, plain: true }),
    ],
    { opens: { motion: 'glide', x: -44, y: -16, ms: 4000, sound: null }, tap: { motion: 'lunge', x: 20, y: 7 } },
  ),
  liveCarrot(
    { x: 410, y: 470, scale: 0.54, rotate: 96, kiko: 'surprised', mo: 'calm', lookAt: [60, -200] },
    {
      opens: { motion: 'glide', x: -280, y: -130, scale: 0.4, ms: 1500 },
      before: { kiko: 'determined' },
      tap: 'shiver',
      tapped: { kiko: 'curious' },
    },
  ),
  liveEgg(
    { mood: 'honking', x: 470, y: 180, scale: 0.44, rotate: 100 },
    {
      opens: { motion: 'glide', x: -260, y: -40, scale: 0.4, ms: 1700, sound: null },
      before: { mood: 'keen' },
      tap: 'wiggle',
      tapped: { mood: 'startled' },
    },
  ),
  actor('puzzle', questionMark({ x: 496, y: 330, scale: 1.3, rotate: 10 }), {
    opens: { motion: 'appear', after: 1700 },
  }),
);

const earsFirst = picture(
  cockpit([cometSky(4), cometTail({ x: -70, y: 190, scale: 0.28 })], 110, 200, 70),
  actor(
    'thought',
    thoughtBubble({
      x: 410,
      y: 196,
      width: 250,
      height: 210,
      towards: [286, 318],
      colour: '#9ADCF8',
      content: [
        stroke('M-106-34h50q18-2 12-16M-110 0h56M-100 34h44q18 2 12 16', COLOURS.white, 7),
        kiko({ x: 10, y: 0, size: 170, pose: 'walk', view: 'threeQuarter', ears: 'blown', mood: 'laughing' }),
      ],
    }),
    {
      opens: { motion: 'appear', after: 700, ms: 900 },
      tap: { motion: 'swing', turn: 4, sound: 'whoosh' },
      pivot: [286, 318],
    },
  ),
  floatingKiko(
    { x: 186, y: 316, size: 300, pose: 'think', tilt: -18, mood: 'thinking', lookAt: [410, 190] },
    { tap: 'hold', tapped: { mood: 'curious' } },
  ),
  liveMo(
    { mood: 'amazed', x: 430, y: 536, flip: true, lookAt: [200, 320] },
    { tap: 'squash', tapped: { mood: 'fond' } },
  ),
);

const tailFirst = picture(
  sky(['#FFC382', '#FF9A45']),
  rays({ x: 190, y: 440, opacity: 0.25 }),
  speechBubble({ x: 310, y: 190, width: 520, height: 250, towards: [290, 380], colour: '#16316E' }),
  actor('sun', sun({ x: 140, y: 196, r: 42 }), { tap: 'swell', pivot: 'middle' }),
  actor(
    'wind',
    stroke([160, 196, 232].map((y) => `M206 ${y}q10-10 20 0t20 0m-10-10l12 10l-12 10`).join(''), COLOURS.gold, 5),
    { idle: 'shimmer' },
  ),
  actor(
    'comet',
    [
      wholeComet({ x: 300, y: 204, scale: 0.3 }),
      flag({ x: 300, y: 190, scale: 0.3 }),
      asteroid({ x: 300, y: 204, r: 26, colour: '#B9D3EC', seed: 4 }),
      tube('M370 118H440M422 100L442 118L422 136', COLOURS.ice, 8, 4),
    ],
    {
      opens: { motion: 'glide', x: -24, ms: 3000 },
      tap: { motion: 'lunge', x: 20 },
    },
  ),
  liveKiko(
    {
      x: 180,
      y: 470,
      size: 360,
      pose: 'point',
      ears: 'blown',
      mood: 'excited',
      pointAt: [340, 400],
      lookAt: [440, 440],
    },
    { opens: { motion: 'hop', after: 500 }, before: { mood: 'surprised' }, tap: 'hop', tapped: { mood: 'proud' } },
  ),
  backSeat({ x: 460, y: 520, flip: true }),
  liveMo(
    { mood: 'happy', x: 450, y: 520, scale: 1.1, flip: true, lookAt: [330, 200] },
    { tap: 'squash', tapped: { mood: 'fond' } },
  ),
);

const backwards = picture(
  cockpit(
    [cometSky(6), cometTail({ x: 300, y: 200, scale: 0.4 }), speedLines({ x: 420, y: 196, flip: true, spread: 120 })],
    450,
    196,
    96,
  ),
  actor('reversing', tube('M500 196H404M432 166L400 196L432 226', COLOURS.coral, 13, 4), {
    opens: { motion: 'appear', after: 1400, sound: 'whoosh' },
    pivot: 'right',
  }),
  backSeat({ x: 130, y: 470, scale: 0.8, flip: true }),
  liveMo(
    { mood: 'thrilled', x: 126, y: 470, scale: 0.85, flip: true },
    {
      opens: { motion: 'squash', after: 1800, sound: 'pop' },
      before: { mood: 'calm' },
      tap: { motion: 'squash', sound: 'pop' },
    },
  ),
  actor('beeps', soundWaves({ x: 84, y: 430, flip: true, colour: COLOURS.white, scale: 0.7 }), {
    opens: { motion: 'appear', after: 1900 },
    pivot: 'right',
  }),
  buttonDesk({ x: 476, y: 446 }),
  liveKiko(
    { x: 316, y: 322, size: 290, pose: 'float', tilt: 22, mood: 'worried', pointAt: [420, 424] },
    {
      opens: { motion: 'lunge', turn: 5, after: 600, sound: 'pop' },
      tap: { motion: 'lunge', turn: 5, sound: 'pop' },
      tapped: { mood: 'straining' },
    },
  ),
);

const parked = carrotRocket({ x: 530, y: 316, scale: 0.34 });

const neverWon = picture(
  cometSky(7),
  cometGround(370),
  parked,
  actor('flag', flag({ x: 176, y: 520, scale: 1.15, flip: true }), {
    tap: { motion: 'swing', turn: 4 },
    pivot: [176, 520],
  }),
  liveMo(
    { mood: 'wistful', helmet: true, x: 474, y: 404, scale: 0.62, flip: true, lookAt: [110, 330] },
    { tap: 'hold', tapped: { mood: 'happy' } },
  ),
  actor(
    'dream',
    thoughtBubble({
      x: 456,
      y: 190,
      width: 120,
      height: 110,
      towards: [444, 326],
      colour: COLOURS.lilac,
      content: cup({ y: -4, scale: 0.7 }),
    }),
    { opens: { motion: 'appear', after: 1200 }, pivot: [444, 326] },
  ),
  shadow(296, 528, 170),
  liveKiko(
    { x: 296, y: 384, size: 284, pose: 'stand', flip: true, helmet: true, mood: 'shy', lookAt: [464, 370] },
    {
      opens: { motion: 'hold', ms: 2400 },
      before: { pose: 'crouch', mood: 'determined', lookAt: [110, 330] },
      tap: 'hold',
      tapped: { mood: 'calm' },
    },
  ),
);

const TRAIL = '#8FD14F';

const wonByASnail = picture(
  cometSky(8),
  rays({ x: 160, y: 440 }),
  cometGround(370),
  stroke('M510 388C400 392 430 420 500 428S560 462 480 466S420 494 490 498Q540 516 470 520H370', TRAIL, 12),
  parked,
  actor('confetti', confetti({ count: 26, x: 60, y: 70, width: 320, height: 170 }), {
    opens: { motion: 'appear', after: 3000, sound: 'twinkle' },
  }),
  flag({ x: 176, y: 520, scale: 1.15, flip: true }),
  cup({ x: 108, y: 490, scale: 0.7 }),
  liveGertie(
    {
      mood: 'laughing',
      x: 486,
      y: 190,
      scale: 0.6,
      flip: true,
      helmet: true,
      wing: 70,
      rotate: -12,
      lookAt: [200, 460],
    },
    {
      idle: 'float',
      opens: { motion: 'glide', x: 220, y: -80, after: 2600, sound: null },
      tap: 'wiggle',
      tapped: { mood: 'talking' },
    },
  ),
  shadow(366, 436, 130),
  liveKiko(
    { x: 366, y: 320, size: 230, pose: 'cheer', helmet: true, mood: 'laughing', lookAt: [200, 470] },
    { opens: { motion: 'hop', after: 3000 }, before: { mood: 'calling' }, tap: 'hop', tapped: { mood: 'calling' } },
  ),
  actor(
    'finishing',
    [
      stroke('M300 520H376', TRAIL, 12),
      liveMo(
        { mood: 'thrilled', helmet: true, x: 258, y: 524, flip: true },
        {
          opens: { motion: 'hold', ms: 3000, sound: null },
          before: { mood: 'happy' },
          tap: 'swell',
          tapped: { mood: 'fond' },
        },
      ),
    ],
    { opens: { motion: 'glide', x: 84, ms: 3000, sound: 'hum' } },
  ),
  actor('touch', sparkle(178, 466, 34, COLOURS.white), { opens: { motion: 'appear', after: 3000 }, pivot: 'middle' }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#16316E', '#1B8AA6'],
    wholeComet({ x: 90, y: 180, scale: 0.64, rotate: -4 }),
    kiko({ x: 390, y: 390, size: 350, pose: 'float', tilt: 10, mood: 'surprised', lookAt: [96, 190], helmet: true }),
  ),
  pages: [onlyATail, iKnow, tipOfTheTail, earsFirst, tailFirst, backwards, neverWon, wonByASnail],
};
