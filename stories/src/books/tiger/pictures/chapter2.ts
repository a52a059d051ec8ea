import { heroPoints } from '../../../heroes';
import {
  actor,
  character,
  cloud,
  COLOURS,
  dots,
  flat,
  glow,
  ink,
  INK,
  jupiter,
  picture,
  place,
  porthole,
  scatter,
  shadow,
  sky,
  space,
  stroke,
  thoughtBubble,
  tube,
  type FaceMood,
  type Fragment,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { polka } from '../cast/polka';
import { drawTavi, faceOf, FROST, frostyFace, SCARF_RED, tavi, taviFace, type TaviOptions } from '../cast/tavi';
import {
  cloudBank,
  cloudSea,
  cloudWall,
  CREAM,
  gust,
  redSpot,
  rope,
  RUST,
  TAN,
  wigglyJupiter,
} from '../scenery/clouds';
import { box, floor, looseScarf, polkasRocket, spottyWall, table, woolShelf } from '../scenery/home';
import { comb, mirror, net, scissors } from '../scenery/tools';

const JUPITER_SKY = ['#2B2273', '#6C7FDB', '#FFD9B0', '#FFD9B0'];
const WISP = '#FFB877';

const cover = picture(
  sky(JUPITER_SKY),
  cloudBank(330, CREAM, 150),
  cloudBank(470, RUST, 150),
  drawTavi({
    x: 220,
    y: 400,
    size: 460,
    helmet: true,
    pose: 'wave',
    view: 'threeQuarter',
    mood: 'determined',
    holding: net({ scale: 1.3, rotate: 16 }),
  }),
);

const choosing: TaviOptions = { x: 190, y: 400, size: 290, mood: 'excited', pointAt: [400, 260] };
const aLovelyScarf = picture(
  spottyWall('day'),
  floor(480),
  porthole(405, 265, 118, space()),
  wigglyJupiter(405, 270, 100, 0),
  actor(
    'daydream',
    thoughtBubble({
      x: 180,
      y: 145,
      width: 190,
      height: 130,
      towards: [186, 246],
      content: [tube('M-34 36Q0 54 30 32T76 20', '#F58A3C', 15, 3), place(taviFace(100, 'proud'), { x: -8, y: -12 })],
    }),
    { opens: { motion: 'appear', after: 1400 } },
  ),
  shadow(190, 545, 170),
  tavi(choosing, { tap: 'swell', tapped: { mood: 'proud' } }),
  shadow(440, 535, 110),
  polka(
    { x: 440, y: 535, scale: 0.78, mood: 'thinking', lookAt: faceOf(choosing) },
    { tap: 'shiver', tapped: { mood: 'worried' } },
  ),
);

const HARNESS = { body: rope('M-24 38Q0 48 24 38M-14 6L-10 42M14 6L10 42') };

const noGround = picture(
  sky(JUPITER_SKY),
  glow(120, 290, 150, COLOURS.white),
  cloudSea(320),
  character(
    'tavi',
    (options: TaviOptions) => [rope('M340 150V420Q338 466 256 446'), drawTavi(options)],
    {
      x: 242,
      y: 390,
      size: 220,
      helmet: true,
      pose: 'float',
      mood: 'curious',
      grip: [340, 410],
      lookAt: [330, 560],
      wearing: HARNESS,
    },
    {
      opens: { motion: 'glide', y: -50, ms: 2400 },
      before: { mood: 'determined' },
      tap: { motion: 'lunge', y: 26 },
      tapped: { mood: 'surprised' },
    },
  ),
  character(
    'rocket',
    polkasRocket,
    { x: 350, y: 135, scale: 0.9, rotate: 84, flame: 0.7, mood: 'worried', gaze: [0.1, 1] },
    { idle: undefined, tap: 'hold', tapped: { mood: 'calling' } },
  ),
  actor('cloud', cloud({ x: 250, y: 556, scale: 1.3, colour: CREAM }), {
    idle: 'drift',
    tap: { motion: 'squash', sound: 'whoosh' },
  }),
);

const swiping: TaviOptions = {
  x: 235,
  y: 290,
  size: 280,
  helmet: true,
  pose: 'fly',
  tilt: 18,
  mood: 'cross',
  reachFor: [
    [380, 430],
    [215, 460],
  ],
  lookAt: [480, 400],
  wearing: HARNESS,
  holding: net({ rotate: 84, scale: 0.9 }),
};
const [snipX, snipY] = heroPoints('tiger', swiping).otherHand;
const snipAndSwish = picture(
  cloudWall(200),
  stroke('M440 230Q500 270 508 350M466 222Q516 256 528 310', COLOURS.white, 6, { opacity: 0.8 }),
  character(
    'tavi',
    (options: TaviOptions) => [
      rope('M150-60L165 300'),
      scissors({ x: snipX, y: snipY, rotate: -160, scale: 1.1 }),
      drawTavi(options),
    ],
    swiping,
    {
      opens: { motion: 'swing', turn: -7, sound: 'whoosh' },
      before: { mood: 'determined' },
      tap: { motion: 'lunge', turn: -9 },
      tapped: { mood: 'shouting' },
      pivot: [150, -60],
    },
  ),
  actor('wisp', cloud({ x: 410, y: 510, scale: 0.7, colour: WISP, outline: true }), {
    idle: 'drift',
    opens: { motion: 'glide', x: 50, y: -90, scale: 0.6, sound: null },
    tap: { motion: 'lunge', x: 50, y: 40 },
  }),

  cloud({ x: 70, y: 570, scale: 1.3, colour: WISP }),
);

const blownAbout: TaviOptions = {
  x: 375,
  y: 385,
  size: 250,
  helmet: true,
  pose: 'fly',
  tilt: 6,
  mood: 'calling',
  reachFor: [
    [500, 470],
    [340, 520],
  ],
  lookAt: [600, 360],
  wearing: HARNESS,
};
const twoWinds = picture(
  cloudBank(-30, TAN, 90),
  cloudBank(90, RUST, 90),
  cloudBank(310, CREAM, 90),
  cloudBank(530, RUST, 90),
  actor('westward', [gust({ x: 450, y: 150, flip: true, scale: 1.1 }), gust({ x: 140, y: 200, flip: true })], {
    idle: 'drift',
    opens: { motion: 'glide', x: 260, ms: 1400 },
    tap: { motion: 'lunge', x: -70 },
  }),
  actor('eastward', [gust({ x: 150, y: 380, scale: 1.1 }), gust({ x: 170, y: 486, scale: 0.8 })], {
    idle: 'drift',
    opens: { motion: 'glide', x: -320, after: 1000, ms: 1400 },
    tap: { motion: 'lunge', x: 70 },
  }),
  character('tavi', (options: TaviOptions) => [rope('M200-60L308 420'), drawTavi(options)], blownAbout, {
    idle: 'sway',
    opens: { motion: 'lunge', turn: 26, ms: 2800, sound: null },
    before: { mood: 'scared' },
    tap: { motion: 'swing', turn: 9 },
    tapped: { mood: 'dizzy' },
    pivot: [200, -60],
  }),
);

const frozen: TaviOptions = {
  x: 235,
  y: 355,
  size: 370,
  dress: 'frosty',
  pose: 'cower',
  mood: 'scared',
  lookAt: [450, 290],
};
const polarBear = picture(
  spottyWall('day'),
  floor(480),
  porthole(440, 170, 66, place(cloudWall(110), { x: 340, y: 80, scale: 0.34 })),
  flat.ellipse(240, 538, 130, 22, COLOURS.ice),
  rope('M230 450Q340 560 420 530t70 6q-20 26-80 14'),
  tavi(frozen, { opens: { motion: 'shiver', ms: 1600 }, tap: 'shiver', tapped: { mood: 'straining' } }),
  actor('frost', dots(scatter({ x: 100, y: 170, width: 280, height: 340, count: 16 }), COLOURS.white, 9), {
    idle: 'shimmer',
    opens: { motion: 'glide', y: -40, sound: null },
  }),
  polka(
    { x: 455, y: 390, scale: 0.9, mood: 'talking', flying: true, waving: true, lookAt: faceOf(frozen) },
    {
      opens: { motion: 'glide', x: 50, y: 120, after: 900, ms: 1400, sound: null },
      before: { mood: 'surprised' },
      tap: 'wiggle',
      tapped: { mood: 'giggling' },
    },
  ),
);

// We look through Tavi's eyes, along his own frosty arm.
function inTheMirror({ mood }: { mood: FaceMood }): Fragment {
  return [
    mirror({ x: 260, y: 480, scale: 3.4, rotate: -6 }, place(frostyFace(72, mood), { y: -3 })),
    tube('M90 700Q150 530 250 490', FROST, 56),
    ink.circle(260, 486, 42, '#D5ECFC'),
    stroke('M272 470h26M274 494h26', INK, 4),
  ];
}
const nobody = picture(
  spottyWall('evening'),
  glow(260, 260, 320, COLOURS.ice),
  character(
    'tavi',
    inTheMirror,
    { mood: 'crying' },
    {
      opens: { motion: 'glide', y: 120, turn: -10, ms: 1500, sound: 'hum' },
      before: { mood: 'surprised' },
      tap: 'shiver',
      tapped: { mood: 'shy' },
      pivot: [120, 640],
    },
  ),
  polka(
    { x: 450, y: 490, scale: 1.1, mood: 'happy', flying: true, lookAt: [250, 260], reachFor: [372, 400] },
    {
      opens: { motion: 'glide', x: 270, y: 20, after: 1400, ms: 1400, sound: null },
      tap: { motion: 'lunge', x: -22, y: -16, sound: 'twinkle' },
      tapped: { mood: 'calm' },
    },
  ),
);

const unimpressed: TaviOptions = { x: 425, y: 335, size: 340, pose: 'foldArms', mood: 'grumpy', lookAt: [250, 420] };
const knitting = picture(
  spottyWall('lamp'),
  woolShelf(90, 215),
  tavi(unimpressed, {
    opens: { motion: 'shiver', after: 1800 },
    before: { mood: 'excited' },
    tap: 'squash',
    tapped: { mood: 'sulking' },
  }),
  table(455),
  comb({ x: 510, y: 500, rotate: -80 }),
  ink.circle(135, 470, 58, SCARF_RED),
  stroke('M92 448q46-16 90 12M82 478q56-18 104 14M102 508q36-12 64 6', '#B92E36', 4),
  stroke('M190 480Q230 470 236 396', SCARF_RED, 4),
  actor('scarf', looseScarf({ x: 240, y: 392, rotate: 42, scale: 0.85 }), {
    opens: { motion: 'glide', scale: 0.2, sound: 'patter' },
    tap: 'wiggle',
    pivot: [240, 392],
  }),
  actor('needles', tube('M200 424L280 346M214 350L256 420', COLOURS.gold, 5, 3), {
    opens: { motion: 'wiggle', ms: 2000, sound: null },
    pivot: 'middle',
  }),
  polka(
    { x: 136, y: 418, scale: 0.95, mood: 'talking', lookAt: faceOf(unimpressed), reachFor: [228, 392] },
    { tap: 'swell', tapped: { mood: 'proud' } },
  ),
);

const somethingRed = picture(
  spottyWall('evening'),
  floor(480),
  porthole(420, 225, 112, [space(), jupiter({ x: 470, y: 200, r: 150, spot: false })]),
  actor('spot', redSpot({ x: 440, y: 250, scale: 0.28 }), {
    opens: { motion: 'glide', x: -96, scale: 0.1, after: 1000, ms: 2400, sound: 'hum' },
    tap: 'swell',
    pivot: 'middle',
  }),
  shadow(250, 540, 170),
  box({ x: 135, y: 548, scale: 0.85 }, looseScarf({ x: 50, y: -84, rotate: 196, scale: 0.62 })),
  tavi(
    {
      x: 250,
      y: 385,
      size: 310,
      pose: 'crouch',
      mood: 'proud',
      reachFor: [
        [150, 450],
        [176, 456],
      ],
      lookAt: [100, 380],
    },
    { opens: 'squash', before: { mood: 'straining' }, tap: 'squash', tapped: { mood: 'straining' } },
  ),
  shadow(440, 535, 110),
  polka(
    { x: 440, y: 535, scale: 0.8, mood: 'giggling', flip: true, lookAt: [400, 260] },
    {
      opens: { motion: 'wiggle', after: 3000 },
      before: { mood: 'surprised' },
      tap: 'hop',
      tapped: { mood: 'laughing' },
    },
  ),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [aLovelyScarf, noGround, snipAndSwish, twoWinds, polarBear, nobody, knitting, somethingRed],
};
