import {
  actor,
  asteroid,
  COLOURS,
  confetti,
  cover,
  fade,
  flat,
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
import { kiko, kikoHead, liveKiko } from '../cast/kiko';
import { liveMo } from '../cast/mo';
import { backSeat, buttonDesk, cockpit } from '../scenery/cockpit';
import { cometGround, cometSky, cometTail, wholeComet } from '../scenery/deepSpace';
import { cup, flag, unfinished } from '../scenery/props';
import { carrotRocket, eggRocket, liveCarrot, liveEgg } from '../scenery/rockets';

// The Sun and the comet's head are to the left on every page, so the tail always streams to the right.
const onlyATail = picture(
  cometSky(1),
  cometTail({ x: -340, y: 190, scale: 1.7, rotate: 4 }),
  actor(
    'wish',
    thoughtBubble({
      x: 190,
      y: 170,
      width: 170,
      height: 140,
      towards: [244, 316],
      colour: COLOURS.lilac,
      content: [
        flag({ x: -22, y: 22, scale: 0.44 }),
        asteroid({ x: -16, y: 34, r: 26, colour: '#B9D3EC', seed: 4 }),
        questionMark({ x: 48, y: 4, scale: 0.8 }),
      ],
    }),
    { opens: { motion: 'appear', after: 2000 }, tap: 'swell', pivot: [244, 316] },
  ),
  liveEgg(
    { mood: 'keen', x: 450, y: 210, scale: 0.54, rotate: 70, flame: true },
    {
      opens: { motion: 'glide', x: -200, y: 80, sound: null },
      tap: { motion: 'lunge', x: 40, y: -14 },
      tapped: { mood: 'honking' },
    },
  ),
  liveCarrot(
    { x: 270, y: 430, scale: 0.95, rotate: 74, flame: true, kiko: 'wonder', mo: 'amazed', lookAt: [120, -200] },
    {
      opens: { motion: 'glide', x: -260, y: 90 },
      tap: { motion: 'lunge', x: 40, y: -12 },
      tapped: { kiko: 'determined' },
    },
  ),
);

const iKnow = picture(
  cockpit(
    [
      cometSky(2),
      cometTail({ x: 120, y: 220, scale: 0.8 }),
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
  unfinished(226, 272, [204, 336]),
  shadow(350, 536, 180),
  liveKiko(
    { x: 350, y: 366, size: 340, pose: 'point', view: 'side', mood: 'talking', pointAt: [600, 340] },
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
  flat.path(
    'M-10 60Q200 170 400 210Q330 226 290 250Q420 250 500 330Q380 310 320 340Q380 370 410 420Q200 440-10 560Z',
    fade('#BFF6FA', 0.85, 0),
  ),
  stroke('M-10 250q140 40 260 20t190 30q40 20 44-8t-26-12', COLOURS.white, 7, { opacity: 0.8 }),
  liveCarrot(
    { x: 230, y: 440, scale: 0.95, rotate: 80, kiko: 'surprised', mo: 'calm' },
    {
      opens: { motion: 'glide', x: -300, ms: 1300 },
      before: { kiko: 'determined' },
      tap: 'shiver',
      tapped: { kiko: 'curious' },
    },
  ),
  liveEgg(
    { mood: 'honking', x: 270, y: 160, scale: 0.72, rotate: 100 },
    {
      opens: { motion: 'glide', x: -340, ms: 1500, sound: null },
      before: { mood: 'keen' },
      tap: 'wiggle',
      tapped: { mood: 'startled' },
    },
  ),
  actor(
    'puzzle',
    [questionMark({ x: 450, y: 190, scale: 1.3, rotate: -10 }), questionMark({ x: 500, y: 220, rotate: 14 })],
    {
      opens: { motion: 'appear', after: 1500 },
    },
  ),
);

const earsFirst = picture(
  cockpit([cometSky(4), cometTail({ x: -200, y: 210, scale: 0.7 })], 110, 200, 70),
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
  shadow(200, 548, 190),
  liveKiko(
    { x: 196, y: 366, size: 360, pose: 'think', mood: 'thinking', lookAt: [410, 190] },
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
      wholeComet({ x: 330, y: 204, scale: 0.34 }),
      asteroid({ x: 330, y: 204, r: 26, colour: '#B9D3EC', seed: 4 }),
      tube('M340 124H430M412 106L432 124L412 142', COLOURS.ice, 8, 4),
    ],
    {
      opens: { motion: 'glide', x: -44, ms: 3000 },
      tap: { motion: 'lunge', x: 20 },
    },
  ),
  liveKiko(
    { x: 180, y: 470, size: 360, pose: 'point', mood: 'excited', pointAt: [340, 400], lookAt: [440, 440] },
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
    [cometSky(6), cometTail({ x: 160, y: 200, scale: 0.7 }), speedLines({ x: 420, y: 196, flip: true, spread: 120 })],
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
  shadow(280, 536, 170),
  liveKiko(
    { x: 280, y: 370, size: 330, pose: 'tiptoe', mood: 'worried', pointAt: [420, 424] },
    {
      opens: { motion: 'lunge', turn: 5, after: 600, sound: 'pop' },
      tap: { motion: 'lunge', turn: 5, sound: 'pop' },
      tapped: { mood: 'straining' },
    },
  ),
);

const neverWon = picture(
  cometSky(7),
  carrotRocket({ x: 566, y: 350, scale: 0.36 }),
  cometGround(420),
  actor('flag', flag({ x: 110, y: 470, scale: 1.6 }), { tap: { motion: 'swing', turn: 4 }, pivot: [110, 470] }),
  shadow(410, 526, 190),
  liveKiko(
    { x: 410, y: 360, size: 330, pose: 'stand', helmet: true, mood: 'shy', lookAt: [240, 460] },
    {
      opens: { motion: 'hold', ms: 2400 },
      before: { pose: 'crouch', mood: 'determined', lookAt: [160, 240] },
      tap: 'hold',
      tapped: { mood: 'calm' },
    },
  ),
  liveMo(
    { mood: 'wistful', helmet: true, x: 226, y: 534, scale: 1.05, flip: true, lookAt: [160, 240] },
    { tap: 'hold', tapped: { mood: 'happy' } },
  ),
);

const wonByASnail = picture(
  cometSky(8),
  rays({ x: 220, y: 420 }),
  cometGround(450),
  actor('confetti', confetti({ count: 26, x: 60, y: 70, width: 480, height: 200 }), {
    opens: { motion: 'appear', after: 3000, sound: 'twinkle' },
  }),
  flag({ x: 140, y: 520, scale: 1.6 }),
  cup({ x: 84, y: 486, scale: 0.8 }),
  liveGertie(
    {
      mood: 'laughing',
      x: 500,
      y: 226,
      scale: 0.8,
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
  actor('touch', sparkle(146, 470, 40, COLOURS.white), { opens: { motion: 'appear', after: 3000 }, pivot: 'middle' }),
  shadow(390, 510, 150),
  liveKiko(
    { x: 386, y: 380, size: 260, pose: 'cheer', helmet: true, mood: 'laughing', lookAt: [200, 470] },
    { opens: { motion: 'hop', after: 3000 }, before: { mood: 'calling' }, tap: 'hop', tapped: { mood: 'calling' } },
  ),
  liveMo(
    { mood: 'thrilled', helmet: true, x: 236, y: 538, scale: 1.05, flip: true },
    {
      opens: { motion: 'glide', x: 70, ms: 3000, sound: 'hum' },
      before: { mood: 'happy' },
      tap: 'swell',
      tapped: { mood: 'fond' },
    },
  ),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#16316E', '#1B8AA6'],
    wholeComet({ x: 150, y: 190, scale: 1.5, rotate: -10 }),
    kikoHead({ x: 390, y: 410, size: 320, mood: 'curious', lookAt: [150, 190], helmet: true }),
  ),
  pages: [onlyATail, iKnow, tipOfTheTail, earsFirst, tailFirst, backwards, neverWon, wonByASnail],
};
