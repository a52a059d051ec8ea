import {
  actor,
  character,
  COLOURS,
  cycle,
  glow,
  ink,
  jupiter,
  nebula,
  picture,
  rays,
  shadow,
  sky,
  sleepMarks,
  space,
  sparkle,
  speechBubble,
  stars,
  thoughtBubble,
  tube,
  type Directions,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { polka } from '../cast/polka';
import { drawTavi, OUTSIDE, tavi, type TaviOptions } from '../cast/tavi';
import { drawWoolly, woolly, type WoollyOptions } from '../cast/woolly';
import { callisto, europa, ganymede, io, moonRing, moonTop, tomatoMoon, volcano } from '../scenery/moons';
import { BABY_TAVI, FROM_THE_LEFT, FROM_THE_RIGHT, PICTURES_OF_ME, portrait } from '../scenery/portraits';
import { pizza } from '../scenery/tools';

function snores(x: number, y: number, after: number, scale = 1): string {
  return actor('snores', sleepMarks({ x, y, scale }), {
    idle: 'float',
    opens: { motion: 'dawn', after, sound: 'hum' },
  });
}

const cover = picture(
  sky('night'),
  io({ x: 130, y: 130, r: 90 }),
  drawWoolly({ x: 420, y: 250, scale: 1.25, rotate: 8, mood: 'sleepy' }),
  drawTavi({ x: 160, y: 470, size: 300, ...OUTSIDE, mood: 'excited', pose: 'wave', view: 'threeQuarter' }),
);

const arriving: TaviOptions = {
  x: 150,
  y: 405,
  size: 230,
  ...OUTSIDE,
  pose: 'tiptoe',
  mood: 'curious',
  lookAt: [370, 370],
};
const neverFive = picture(
  sky('night'),
  stars({ seed: 'snore' }),
  jupiter({ x: 40, y: 130, r: 130, rotate: 10 }),
  [io, europa, ganymede, callisto].map((draw, i) =>
    actor(`moon ${i + 1}`, draw({ x: 225 + i * 78, y: 140 + Math.abs(i - 1.5) * 12, r: cycle([22, 20, 31, 28], i) }), {
      opens: { motion: 'swell', after: 600 + i * 550, ms: 600, sound: 'pop' },
      pivot: 'middle',
    }),
  ),
  moonTop(470),
  shadow(430, 502, 240),
  character(
    'woolly',
    (options: WoollyOptions) => [
      drawWoolly(options),
      options.mood === 'sleepy' && sleepMarks({ x: 450, y: 285, scale: 0.8 }),
    ],
    { x: 415, y: 386, scale: 1.2, mood: 'sleepy' },
    {
      opens: { motion: 'hold', ms: 3000, sound: null },
      before: { mood: 'talking', lookAt: [320, 140] },
      tap: { motion: 'squash', sound: 'hum' },
    },
  ),
  shadow(150, 520, 130),
  tavi(arriving, { tap: 'wiggle', tapped: { mood: 'giggling' } }),
  polka(
    { x: 262, y: 530, scale: 0.55, mood: 'curious', bubble: true, lookAt: [360, 360] },
    { tap: 'hop', tapped: { mood: 'talking' } },
  ),
);

const volunteering: TaviOptions = {
  x: 160,
  y: 380,
  size: 300,
  ...OUTSIDE,
  pose: 'wave',
  mood: 'proud',
  lookAt: [420, 300],
  holding: PICTURES_OF_ME,
};
const pictureMe = picture(
  space('five'),
  glow(175, 330, 240, COLOURS.gold, 0.5),
  moonTop(480),
  woolly(
    { x: 458, y: 452, scale: 1.12, pose: 'lie', mood: 'sleepy' },
    { tap: { motion: 'squash', sound: 'hum' }, tapped: { mood: 'asleep' } },
  ),
  polka(
    { x: 505, y: 388, scale: 0.52, rotate: -12, mood: 'worried', bubble: true, lookAt: [400, 420] },
    {
      opens: { motion: 'bounce', x: 30, sound: 'bump' },
      tap: { motion: 'hop', sound: 'bump' },
      tapped: { mood: 'calling' },
    },
  ),
  shadow(160, 530, 190),
  tavi(volunteering, {
    opens: { motion: 'swell', after: 1900 },
    before: { mood: 'thinking' },
    tap: 'swell',
    tapped: { mood: 'determined' },
  }),
);

const showing: TaviOptions = {
  x: 140,
  y: 395,
  size: 240,
  ...OUTSIDE,
  pose: 'point',
  mood: 'proud',
  pointAt: [300, 340],
};
const babyTavi = picture(
  sky('night'),
  stars({ seed: 'show', height: 460 }),
  moonTop(460),
  tube('M250 480L330 220M380 480L310 220', COLOURS.wood, 7, 4),
  actor('left', portrait(FROM_THE_LEFT, { x: 160, y: 140, scale: 0.46, rotate: -12 }), {
    idle: 'float',
    opens: { motion: 'glide', x: 160, y: 150, turn: 12, ms: 1200 },
    pivot: 'middle',
  }),
  actor('right', portrait(FROM_THE_RIGHT, { x: 440, y: 145, scale: 0.46, rotate: 12 }, COLOURS.teal), {
    idle: 'float',
    opens: { motion: 'glide', x: -120, y: 150, turn: -12, after: 900, ms: 1200 },
    pivot: 'middle',
  }),
  actor('baby', portrait(BABY_TAVI, { x: 325, y: 280, scale: 0.62 }, COLOURS.pink), {
    opens: { motion: 'appear', after: 2000 },
    tap: 'wiggle',
    pivot: 'middle',
  }),
  shadow(150, 515, 150),
  tavi(showing, { tap: 'swell', tapped: { mood: 'talking' } }),
  woolly({ x: 476, y: 476, scale: 0.78, pose: 'lie', mood: 'sleepy' }, { tap: { motion: 'squash', sound: 'hum' } }),
  polka(
    { x: 304, y: 534, scale: 0.54, rotate: -14, mood: 'sleepy', bubble: true, flip: true },
    {
      opens: { motion: 'glide', turn: 14, after: 2400, ms: 1200, sound: 'hum' },
      before: { mood: 'thinking' },
      tap: 'wiggle',
      tapped: { mood: 'surprised' },
      pivot: 'middle',
    },
  ),
  snores(455, 370, 2800, 0.8),
);

const PIZZA_MOON: Point = [330, 136];
const likeAPizza = picture(
  space('pizza'),
  actor('io', [glow(...PIZZA_MOON, 110, COLOURS.gold), io({ x: PIZZA_MOON[0], y: PIZZA_MOON[1], r: 56 })], {
    opens: { motion: 'glide', x: 200, y: 60, sound: 'twinkle' },
    tap: 'spin',
    pivot: 'middle',
  }),
  moonTop(470),
  shadow(124, 488, 110),
  tavi(
    { x: 120, y: 405, size: 170, ...OUTSIDE, pose: 'sit', mood: 'curious', lookAt: PIZZA_MOON },
    {
      opens: { motion: 'hold', ms: 1500, sound: null },
      before: { mood: 'sulking' },
      tap: 'squash',
      tapped: { mood: 'excited' },
    },
  ),
  actor(
    'pizza',
    thoughtBubble({ x: 150, y: 180, width: 140, height: 130, towards: [126, 296], content: pizza({ scale: 0.95 }) }),
    { opens: { motion: 'appear', after: 2000 } },
  ),
  woolly(
    { x: 520, y: 490, scale: 2.4, pose: 'lie', mood: 'peeking', lookAt: [150, 180] },
    {
      opens: { motion: 'hold', after: 2600, ms: 200, sound: 'pop' },
      before: { mood: 'sleepy' },
      tap: 'hold',
      tapped: { mood: 'curious' },
    },
  ),
);

const arrives = (after: number): Directions => ({ idle: 'float', opens: { motion: 'appear', after }, pivot: 'middle' });
const fourMoons = picture(
  space('look'),
  actor(
    'io',
    [
      volcano({ x: 118, y: 150, rotate: -16, scale: 0.75 }),
      volcano({ x: 176, y: 156, rotate: 40, scale: 0.6 }),
      io({ x: 134, y: 200, r: 55 }),
    ],
    { opens: 'squash', tap: { motion: 'squash', sound: 'whoosh' }, pivot: 'middle' },
  ),
  actor('ganymede', ganymede({ x: 305, y: 160, r: 84 }), arrives(900)),
  actor('callisto', callisto({ x: 465, y: 200, r: 66 }), arrives(1600)),
  actor('europa', europa({ x: 350, y: 305, r: 42 }), arrives(2300)),
  moonTop(450),
  woolly(
    { x: 466, y: 440, scale: 0.8, pose: 'lie', mood: 'drowsy', lookAt: [200, 480] },
    {
      opens: { motion: 'hold', after: 2600 },
      before: { mood: 'curious', lookAt: [300, 160] },
      tap: { motion: 'squash', sound: 'hum' },
      tapped: { mood: 'sleepy' },
    },
  ),
  polka(
    { x: 340, y: 530, scale: 0.46, mood: 'proud', bubble: true, waving: true, lookAt: [465, 200] },
    { tap: 'wiggle', tapped: { mood: 'excited' } },
  ),
  tavi({ x: 150, y: 480, size: 320, ...OUTSIDE, view: 'back', pose: 'point', pointAt: [340, 330] }, { tap: 'wiggle' }),
);

const TOMATO: Point = [400, 200];
const five = picture(
  sky(['#3D2B86', '#5B389A', '#241C66']),
  rays({ x: TOMATO[0], y: TOMATO[1], opacity: 0.16 }),
  stars({ seed: 'tomato', count: 40, height: 440 }),
  [io, ganymede, callisto, europa].map((draw, i) =>
    draw({ x: cycle([104, 186, 278, 350], i), y: 150 + i * 8, r: cycle([30, 44, 40, 25], i) }),
  ),
  actor('speck', tomatoMoon({ x: TOMATO[0], y: TOMATO[1], scale: 0.12 }), {
    opens: { motion: 'glide', x: 220, y: -30, ms: 900 },
  }),
  actor(
    'tomato',
    speechBubble({
      x: 476,
      y: 160,
      width: 120,
      height: 112,
      towards: [410, 196],
      colour: COLOURS.ice,
      content: tomatoMoon({ scale: 0.76, rotate: -10 }),
    }),
    { opens: { motion: 'appear', after: 900 }, tap: 'swell', pivot: TOMATO },
  ),
  moonTop(490),
  shadow(150, 530, 150),
  tavi(
    { x: 150, y: 400, size: 260, ...OUTSIDE, pose: 'point', mood: 'excited', pointAt: TOMATO },
    { tap: 'hop', tapped: { mood: 'laughing' } },
  ),
  shadow(430, 520, 170),
  woolly(
    { x: 440, y: 384, scale: 0.95, rotate: 12, pose: 'leap', mood: 'excited', lookAt: [390, 145] },
    {
      idle: 'float',
      opens: { motion: 'glide', y: 50, turn: -12, after: 1400, ms: 600, sound: 'boing' },
      before: { mood: 'surprised' },
      tap: 'spin',
      tapped: { mood: 'laughing' },
      pivot: 'middle',
    },
  ),
  polka(
    { x: 290, y: 530, scale: 0.58, mood: 'laughing', bubble: true, waving: true, lookAt: [400, 340] },
    { opens: { motion: 'hop', after: 1900, sound: 'giggle' }, before: { mood: 'surprised' }, tap: 'hop' },
  ),
);

const HUB: Point = [300, 255];
const pastNinety = picture(
  space('many'),
  actor(
    'inner moons',
    [
      moonRing(HUB, 150, 10),
      io({ x: 225, y: 200, r: 13 }),
      europa({ x: 385, y: 275, r: 12 }),
      ganymede({ x: 345, y: 140, r: 18 }),
      callisto({ x: 235, y: 325, r: 17 }),
    ],
    { opens: { motion: 'glide', turn: 80, ms: 4500, sound: 'twinkle' }, pivot: HUB },
  ),
  // Most of the far moons really do go the other way round.
  actor('backward moons', moonRing(HUB, 222, 18), { idle: 'turn', pivot: HUB }),
  actor('jupiter', jupiter({ x: HUB[0], y: HUB[1], r: 58 }), { tap: 'swell', pivot: 'middle' }),
  ink.circle(300, 740, 226, '#B3A9CC'),
  tavi(
    { x: 236, y: 478, size: 100, ...OUTSIDE, pose: 'arch', mood: 'sleepy', lookAt: HUB },
    {
      opens: { motion: 'swell', after: 2800, ms: 1500, sound: 'hum' },
      before: { mood: 'wonder' },
      tap: 'wiggle',
    },
  ),
  polka(
    { x: 298, y: 514, scale: 0.24, mood: 'talking', bubble: true, lookAt: [236, 460] },
    { tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
  woolly(
    { x: 378, y: 492, scale: 0.4, rotate: 14, mood: 'excited', lookAt: HUB },
    { tap: 'hop', tapped: { mood: 'laughing' } },
  ),
);

const WHITE_MOON: Point = [390, 160];
const aSecret = picture(
  sky(['#141040', '#27308A']),
  nebula({ x: 300, y: 160, colours: ['#4F8DF5', '#2EC4B0'] }),
  stars({ seed: 'secret' }),
  actor(
    'europa',
    [
      glow(...WHITE_MOON, 130, COLOURS.ice),
      europa({ x: WHITE_MOON[0], y: WHITE_MOON[1], r: 62 }),
      sparkle(456, 110, 18, COLOURS.white),
    ],
    {
      opens: { motion: 'glide', x: 120, y: 90, scale: 0.6, ms: 3000, sound: 'twinkle' },
      tap: 'glimmer',
      pivot: 'middle',
    },
  ),
  moonTop(460),
  shadow(310, 515, 460),
  woolly(
    { x: 215, y: 425, scale: 1.2, pose: 'lie', mood: 'happy', lookAt: WHITE_MOON },
    {
      opens: { motion: 'hold', ms: 2200, sound: null },
      before: { lookAt: [380, 470] },
      tap: 'swell',
      tapped: { mood: 'calm' },
    },
  ),
  tavi(
    { x: 392, y: 392, size: 230, ...OUTSIDE, pose: 'curl', mood: 'asleep', tilt: -16 },
    { tap: { motion: 'squash', sound: 'hum' }, tapped: { mood: 'calm' } },
  ),
  polka(
    { x: 516, y: 530, scale: 0.48, mood: 'shy', bubble: true, lookAt: [390, 390] },
    { idle: 'float', tap: { motion: 'lunge', x: -20, y: 8, sound: 'twinkle' }, tapped: { mood: 'calm' } },
  ),
  snores(496, 300, 0, 0.55),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [neverFive, pictureMe, babyTavi, likeAPizza, fourMoons, five, pastNinety, aSecret],
};
