import {
  actor,
  asteroid,
  COLOURS,
  confetti,
  picture,
  questionMark,
  rays,
  shadow,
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
import { cover } from './cover';

// The Sun and the comet's head are to the left on every page, so the tail always streams to the right.
const onlyATail = picture(
  cometSky(1),
  actor('tail', cometTail({ x: -340, y: 190, scale: 1.7, rotate: 4 }), { idle: 'shimmer' }),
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
  cometTail({ x: -700, y: 300, scale: 1.6 }),
  liveCarrot(
    { x: 250, y: 410, scale: 1.1, rotate: 86, kiko: 'surprised', mo: 'calm' },
    {
      opens: { motion: 'glide', x: -300, ms: 1300 },
      before: { kiko: 'determined' },
      tap: 'shiver',
      tapped: { kiko: 'curious' },
    },
  ),
  liveEgg(
    { mood: 'honking', x: 310, y: 170, scale: 0.78, rotate: 84 },
    {
      opens: { motion: 'glide', x: -340, ms: 1500, sound: null },
      before: { mood: 'keen' },
      tap: 'wiggle',
      tapped: { mood: 'startled' },
    },
  ),
  actor(
    'puzzle',
    [questionMark({ x: 462, y: 260, scale: 1.3, rotate: -10 }), questionMark({ x: 510, y: 290, rotate: 14 })],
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
  cometSky(5),
  actor('sun', sun({ x: 110, y: 200, r: 48 }), { tap: 'swell', pivot: 'middle' }),
  actor(
    'wind',
    stroke([160, 200, 240].map((y) => `M186 ${y}q12-10 24 0t24 0m-10-10l12 10l-12 10`).join(''), COLOURS.gold, 5),
    { idle: 'drift' },
  ),
  actor(
    'comet',
    [wholeComet({ x: 310, y: 200, scale: 0.6 }), tube('M290 120H390M370 100L392 120L370 140', COLOURS.ice, 8, 4)],
    {
      opens: { motion: 'glide', x: -60, ms: 3000 },
      tap: { motion: 'lunge', x: 40 },
    },
  ),
  liveCarrot(
    { x: 310, y: 430, scale: 1.2, rotate: 90, kiko: 'excited', mo: 'happy', lookAt: [-60, 10] },
    {
      opens: { motion: 'hop', after: 900 },
      before: { kiko: 'thinking' },
      tap: 'wiggle',
      tapped: { kiko: 'proud', mo: 'fond' },
    },
  ),
);

const pressing = [392, 400] as const;

const backwards = picture(
  cockpit(
    [cometSky(6), cometTail({ x: 200, y: 200, scale: 0.7 }), speedLines({ x: 410, y: 200, flip: true })],
    470,
    200,
    88,
  ),
  backSeat({ x: 120, y: 450, scale: 0.8 }),
  liveMo(
    { mood: 'thrilled', x: 130, y: 450, scale: 0.85, flip: true },
    {
      opens: { motion: 'squash', after: 1800, sound: 'pop' },
      before: { mood: 'calm' },
      tap: { motion: 'squash', sound: 'pop' },
    },
  ),
  actor(
    'backwards',
    speechBubble({
      x: 210,
      y: 150,
      width: 210,
      height: 120,
      towards: [120, 340],
      content: [
        carrotRocket({ x: 22, scale: 0.27, rotate: 90 }),
        tube('M-46 0H-80M-68-14L-82 0L-68 14', COLOURS.coral, 6, 3),
      ],
    }),
    { opens: { motion: 'appear', after: 1800, sound: null }, pivot: [120, 340] },
  ),
  buttonDesk({ x: 456, y: 440 }),
  shadow(290, 546, 170),
  liveKiko(
    { x: 290, y: 380, size: 330, pose: 'tiptoe', mood: 'worried', pointAt: pressing },
    {
      opens: { motion: 'lunge', turn: 5, after: 600, sound: 'pop' },
      tap: { motion: 'lunge', turn: 5, sound: 'pop' },
      tapped: { mood: 'straining' },
    },
  ),
);

const neverWon = picture(
  cometSky(7),
  carrotRocket({ x: 540, y: 300, scale: 0.6 }),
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
    { mood: 'wistful', helmet: true, x: 240, y: 530, scale: 0.9, flip: true, lookAt: [160, 240] },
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
  flag({ x: 130, y: 520, scale: 1.9 }),
  cup({ x: 84, y: 486, scale: 0.8 }),
  liveGertie(
    {
      mood: 'laughing',
      x: 500,
      y: 250,
      scale: 0.85,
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
  stroke('M280 534H440', '#E4FFB0', 9),
  shadow(390, 510, 150),
  liveKiko(
    { x: 386, y: 380, size: 260, pose: 'cheer', helmet: true, mood: 'laughing', lookAt: [200, 470] },
    { opens: { motion: 'hop', after: 3000 }, before: { mood: 'calling' }, tap: 'hop', tapped: { mood: 'calling' } },
  ),
  liveMo(
    { mood: 'thrilled', helmet: true, x: 228, y: 538, scale: 1.05, flip: true },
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
