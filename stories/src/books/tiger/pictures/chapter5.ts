import {
  actor,
  COLOURS,
  flat,
  glow,
  heart,
  ink,
  INK,
  picture,
  place,
  questionMark,
  shadow,
  sky,
  soundWaves,
  space,
  stroke,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { drawPolka, polka } from '../cast/polka';
import { drawTavi, faceOf, OUTSIDE, tavi, taviFace, taviTail, type TaviOptions } from '../cast/tavi';
import { drawWoolly, woolly } from '../cast/woolly';
import { closeUp, onEuropa } from '../scenery/europa';
import { card, floor, medal, polkasRocket, snapshot, spottyWall } from '../scenery/home';
import { europa, iceBump, iceSlice, ocean } from '../scenery/moons';
import { iceScanner, mirror } from '../scenery/tools';

const DISH = mirror({ scale: 0.8, y: 6 });

const cover = picture(
  sky(['#1C5CB0', '#2FB6DA']),
  drawTavi({ x: 300, y: 295, size: 380, ...OUTSIDE, pose: 'cheer', mood: 'wonder' }),
  europa({ x: 300, y: 590, r: 250 }),
  heart({ x: 300, y: 490, scale: 3.4, colour: COLOURS.blue }),
);

const scribbles = picture(
  onEuropa(330, 420, 190, 150),
  polkasRocket({ x: 105, y: 272, scale: 0.52, mood: 'happy', window: false }),
  shadow(140, 482, 150),
  woolly(
    { x: 145, y: 420, scale: 0.62, flip: true, mood: 'drowsy', lookAt: [400, 400] },
    { tap: { motion: 'swell', sound: 'hum' }, tapped: { mood: 'sleepy' } },
  ),
  actor(
    'march',
    [
      shadow(330, 530, 150),
      tavi(
        { x: 330, y: 405, size: 250, ...OUTSIDE, pose: 'walk', mood: 'determined', pointAt: [560, 420] },
        { tap: 'hop', tapped: { mood: 'excited' } },
      ),
    ],
    { opens: { motion: 'walk', x: -70, y: -10 } },
  ),
  polka(
    { x: 470, y: 522, scale: 0.6, mood: 'curious', bubble: true, lookAt: [540, 560] },
    { opens: { motion: 'bounce', x: -90, after: 500 }, tap: 'spin', tapped: { mood: 'laughing' }, pivot: 'middle' },
  ),
  iceBump({ x: 30, y: 620, scale: 1.1 }),
);

const lookingEverywhere = picture(
  onEuropa(260, 400, 125, 88),
  iceBump({ x: 560, y: 290, scale: 0.8 }),
  shadow(450, 440, 170),
  woolly(
    { x: 456, y: 334, scale: 0.8, rotate: 30, mood: 'surprised', lookAt: [400, 450] },
    {
      opens: { motion: 'glide', x: 30, turn: -30, after: 1200, ms: 1100, sound: 'boing' },
      before: { mood: 'sleepy' },
      tap: { motion: 'lunge', turn: 9, sound: 'giggle' },
      tapped: { mood: 'giggling' },
      pivot: [466, 430],
    },
  ),
  polka(
    { x: 410, y: 490, scale: 0.52, mood: 'thinking', bubble: true, lookAt: [480, 400] },
    { tap: 'hop', tapped: { mood: 'giggling' } },
  ),
  iceBump({ x: 104, y: 480, scale: 1.5 }),
  actor('reflection', place(taviFace(116, 'happy', { view: 'threeQuarter' }), { x: 108, y: 400 }), { tap: 'glimmer' }),
  flat.path('M8 474L26 358L84 308L166 340L204 474Z', '#CFE9FC', { opacity: 0.45 }),
  stroke('M44 392l44-50M150 456l26-30', COLOURS.white, 7),
  shadow(284, 530, 150),
  tavi(
    { x: 284, y: 410, size: 240, ...OUTSIDE, pose: 'hips', mood: 'happy', lookAt: [108, 400] },
    { opens: 'swell', before: { mood: 'curious' }, tap: 'swell', tapped: { mood: 'proud' } },
  ),
);

const JIGGLING: Point = [385, 262];
const rumble = picture(
  space('creak'),
  iceSlice(330, 560, 175),
  flat.rect(0, 572, 600, 30, '#151F6B'),
  actor('rumble', soundWaves({ x: 385, y: 545, rotate: -90, gap: 42, count: 4, colour: COLOURS.violet }), {
    idle: 'shimmer',
    opens: { motion: 'dawn', sound: 'hum' },
    tap: { motion: 'swell', sound: 'hum' },
  }),
  closeUp(
    330,
    [330, 310],
    0.66,
    ink.path('M150 310L160 272L236 266L250 310ZM330 310L340 284L426 280L440 310Z', '#E9F7FF', { width: 4 }),
    tavi(
      { x: 210, y: 168, size: 210, ...OUTSIDE, pose: 'sit', mood: 'surprised', lookAt: JIGGLING },
      {
        opens: { motion: 'hold', ms: 2200, sound: null },
        before: { mood: 'thinking', lookAt: [400, 60] },
        tap: 'shiver',
        tapped: { mood: 'excited' },
      },
    ),
    actor(
      'mirror',
      [
        mirror({ x: 350, y: 272, rotate: 66, scale: 0.6 }),
        stroke('M356 222l-8-14M392 208v-16M426 222l10-14', COLOURS.white, 4),
      ],
      { opens: { motion: 'shiver', after: 1400, ms: 1800 }, tap: 'shiver' },
    ),
    polka(
      { x: 490, y: 297, scale: 0.5, mood: 'curious', bubble: true, lookAt: JIGGLING },
      { tap: 'hop', tapped: { mood: 'surprised' } },
    ),
  ),
);

const giving: TaviOptions = {
  x: 175,
  y: 375,
  size: 320,
  ...OUTSIDE,
  pose: 'wave',
  mood: 'shy',
  lookAt: [450, 370],
  holding: mirror({ rotate: 30, scale: 1.05 }, taviFace(70, 'shy', { view: 'threeQuarter', flip: true })),
};
const useThis = picture(
  onEuropa(420, 450, 140, 70),
  glow(340, 300, 170, COLOURS.gold),
  shadow(175, 537, 190),
  tavi(giving, {
    opens: { motion: 'glide', x: -24, turn: -6, after: 1200, ms: 1200, sound: 'twinkle' },
    before: { mood: 'worried' },
    tap: { motion: 'lunge', turn: 5, sound: 'twinkle' },
    tapped: { mood: 'happy' },
  }),
  shadow(400, 540, 160),
  actor('scanner', iceScanner({ x: 400, y: 540 }), { tap: { motion: 'shiver', sound: 'hum' } }),
  polka(
    { x: 470, y: 400, scale: 0.66, mood: 'wonder', bubble: true, lookAt: faceOf(giving), waving: true },
    {
      idle: 'float',
      opens: { motion: 'hold', ms: 2400, sound: null },
      before: { mood: 'thinking' },
      tap: 'swell',
      tapped: { mood: 'shy' },
    },
  ),
);

const FAR_BELOW: Point = [300, 480];
const hiddenOcean = picture(
  space('ping'),
  flat.rect(0, 360, 600, 240, '#151F6B'),
  actor('ocean', ocean(410), { opens: { motion: 'dawn', after: 1300 }, tap: 'glimmer' }),
  iceSlice(310, 410, 130),
  actor('ping', soundWaves({ x: 300, y: 310, rotate: 90, gap: 40, count: 5, colour: COLOURS.gold }), {
    opens: { motion: 'glide', scale: 0.05, ms: 1600, sound: 'pop' },
    pivot: [300, 310],
  }),
  closeUp(
    310,
    [334, 200],
    0.88,
    iceScanner({ x: 300, y: 200, scale: 0.5 }, DISH),
    tavi(
      { x: 205, y: 140, size: 120, ...OUTSIDE, pose: 'cheer', mood: 'wonder', lookAt: FAR_BELOW },
      { tap: 'hop', tapped: { mood: 'laughing' } },
    ),
    polka(
      { x: 366, y: 191, scale: 0.34, mood: 'excited', bubble: true, lookAt: FAR_BELOW },
      { tap: 'spin', pivot: 'middle' },
    ),
    woolly(
      { x: 455, y: 156, scale: 0.44, mood: 'surprised', lookAt: FAR_BELOW },
      { opens: { motion: 'hop', after: 2200 }, before: { mood: 'sleepy' }, tap: 'wiggle' },
    ),
  ),
);

const justInCase = picture(
  space('hello'),
  ocean(470),
  iceSlice(330, 470, 460),
  closeUp(
    330,
    [320, 330],
    0.62,
    woolly(
      { x: 445, y: 236, scale: 0.95, mood: 'talking', lookAt: [200, 190] },
      { tap: 'wiggle', tapped: { mood: 'wonder' } },
    ),
    tavi(
      { x: 170, y: 212, size: 235, ...OUTSIDE, pose: 'wave', mood: 'happy', lookAt: [290, 500] },
      {
        opens: { motion: 'swing', turn: 5, after: 1200, sound: 'twinkle' },
        tap: { motion: 'swing', turn: 5 },
        tapped: { mood: 'calling' },
      },
    ),
    stroke('M278 176q14 10 14 28M292 162q20 14 20 40', COLOURS.white, 4),
    polka(
      { x: 290, y: 318, scale: 0.48, mood: 'happy', bubble: true, waving: true, flip: false, lookAt: [320, 520] },
      { tap: 'hop', tapped: { mood: 'laughing' } },
    ),
  ),
  actor(
    'who',
    [glow(290, 515, 80, COLOURS.ice, 0.5), questionMark({ x: 290, y: 515, scale: 0.8, colour: COLOURS.ice })],
    { idle: 'float', opens: 'dawn', tap: 'glimmer' },
  ),
);

const honouring: TaviOptions = {
  x: 175,
  y: 365,
  size: 340,
  ...OUTSIDE,
  dress: 'medalGiven',
  mood: 'happy',
  reachFor: [370, 400],
  lookAt: [420, 340],
};
const bestFriend = picture(
  onEuropa(460, 440, 150, 80),
  glow(410, 380, 240, COLOURS.gold, 0.7),
  iceBump({ x: 440, y: 545, scale: 1.15 }),
  shadow(175, 537, 200),
  tavi(honouring, { tap: 'swell', tapped: { mood: 'laughing' } }),
  polka(
    { x: 430, y: 398, scale: 0.85, mood: 'shy', bubble: true, lookAt: faceOf(honouring) },
    {
      opens: { motion: 'hold', ms: 2300, sound: null },
      before: { mood: 'surprised' },
      tap: 'squash',
      tapped: { mood: 'proud' },
    },
  ),
  actor('medal', medal({ x: 430, y: 372 }, 68), {
    opens: { motion: 'glide', x: -90, y: 26, scale: 0.5, after: 600, ms: 1500, sound: 'twinkle' },
    tap: 'glimmer',
    pivot: 'top',
  }),
  actor('heart', heart({ x: 352, y: 250, rotate: -10 }), { idle: 'float', opens: { motion: 'appear', after: 2300 } }),
);

const lastPhoto = snapshot(
  onEuropa(400, 330, 190, 160),
  drawWoolly({ x: 430, y: 390, scale: 1.35, mood: 'laughing', lookAt: [100, 350] }),
  drawPolka({ x: 200, y: 540, mood: 'laughing', bubble: true, waving: true }),
  taviTail({ x: -40, y: 360, scale: 1.6 }),
);
const stripesAreNiceToo = picture(
  spottyWall('evening'),
  floor(530),
  glow(300, 230, 300, COLOURS.gold),
  actor(
    'photo',
    [stroke('M230 100L280 66L330 100', INK, 4), card(lastPhoto, { x: 280, y: 232, scale: 1.22, rotate: -3 })],
    { opens: { motion: 'swing', turn: 6, ms: 2600 }, tap: { motion: 'swing', turn: 5 }, pivot: [280, 66] },
  ),
  actor('medal', medal({ x: 480, y: 250, scale: 0.9 }), {
    tap: { motion: 'swing', turn: 16, sound: 'twinkle' },
    pivot: 'top',
  }),
  ink.rect(444, 420, 26, 140, COLOURS.wood, { radius: 12 }),
  ink.rect(200, 470, 26, 90, COLOURS.wood, { radius: 12 }),
  ink.ellipse(410, 480, 42, 26, COLOURS.white),
  polka(
    { x: 350, y: 512, scale: 1.1, mood: 'happy', flip: false, lookAt: [200, 260] },
    { tap: { motion: 'squash', sound: 'twinkle' }, tapped: { mood: 'calm' } },
  ),
  ink.path('M220 496Q270 466 356 492H450V540H220Z', '#FFB62E'),
  stroke('M254 492v38M294 488v42M334 494v36M374 502v28M414 502v28', INK, 9),
  actor('heart', heart({ x: 150, y: 430, scale: 0.8, rotate: -14 }), {
    idle: 'float',
    opens: { motion: 'appear', after: 2400, sound: 'twinkle' },
  }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [scribbles, lookingEverywhere, rumble, useThis, hiddenOcean, justInCase, bestFriend, stripesAreNiceToo],
};
