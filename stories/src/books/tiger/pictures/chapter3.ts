import { heroPoints } from '../../../heroes';
import {
  actor,
  character,
  cloud,
  COLOURS,
  confetti,
  droplet,
  earth,
  flat,
  glow,
  heart,
  ink,
  jupiter,
  picture,
  place,
  polar,
  porthole,
  questionMark,
  rays,
  shadow,
  sky,
  sleepMarks,
  soundWaves,
  space,
  sparkles,
  thoughtBubble,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { polka } from '../cast/polka';
import { drawTavi, faceOf, tavi, type TaviOptions } from '../cast/tavi';
import {
  cloudBank,
  cloudWall,
  CREAM,
  curlingStripe,
  gust,
  jetPuffs,
  redSpot,
  RUST,
  stormArms,
  TAN,
} from '../scenery/clouds';
import { box, floor, jamJar, radio, spottyWall, table, teacup, toast, woolShelf } from '../scenery/home';
import { bucket, mop } from '../scenery/tools';

const cover = picture(
  sky([RUST, TAN]),
  curlingStripe({ x: 340, y: 210, scale: 1.3 }),
  redSpot({ x: 340, y: 210, scale: 1.3 }),
  drawTavi({
    x: 200,
    y: 480,
    size: 430,
    helmet: true,
    pose: 'wave',
    mood: 'surprised',
    lookAt: [420, 220],
    holding: mop({ scale: 1.4, rotate: 26 }),
  }),
);

const appalled: TaviOptions = { x: 190, y: 320, size: 340, mood: 'shouting', pointAt: [420, 240] };
const spilledJam = picture(
  spottyWall('morning'),
  porthole(425, 215, 100, [space(), jupiter({ x: 410, y: 190, r: 150, spot: false })]),
  actor('spot', redSpot({ x: 440, y: 240, scale: 0.24 }), { tap: 'swell', pivot: 'middle' }),
  tavi(appalled, {
    opens: { motion: 'hop', after: 400 },
    before: { mood: 'surprised' },
    tap: 'shiver',
    tapped: { mood: 'cross' },
  }),
  table(440),
  jamJar({ x: 105, y: 515 }),
  ink.ellipse(230, 506, 78, 26, COLOURS.white, { width: 4 }),
  actor('toast', toast({ x: 230, y: 488, rotate: -14 }), {
    opens: { motion: 'leap', x: -50, y: -70, turn: -160, after: 400, sound: 'bump' },
    pivot: 'middle',
  }),
  teacup({ x: 345, y: 478, scale: 0.7 }),
  shadow(455, 522, 120),
  polka(
    { x: 455, y: 522, scale: 0.85, mood: 'worried', lookAt: faceOf(appalled) },
    {
      opens: { motion: 'hold', ms: 2200, sound: null },
      before: { mood: 'happy' },
      tap: { motion: 'squash', sound: 'hum' },
      tapped: { mood: 'sad' },
    },
  ),
);

const sevenSpots = picture(
  spottyWall('evening'),
  glow(310, 330, 260, COLOURS.ice, 0.5),
  table(440),
  flat.rect(0, 442, 600, 160, '#3D3A96', { opacity: 0.35 }),
  jamJar({ x: 30, y: 470, scale: 2.2 }),
  teacup({ x: 600, y: 470, scale: 2 }),
  shadow(300, 506, 330),
  polka(
    { x: 305, y: 510, scale: 2.5, mood: 'sad', flip: false, lookAt: [190, 420] },
    {
      opens: { motion: 'hold', ms: 1400 },
      before: { lookAt: [600, 300] },
      tap: { motion: 'shiver', sound: 'hum' },
      tapped: { mood: 'crying' },
    },
  ),
  actor('tear', droplet({ x: 412, y: 420, scale: 0.6 }), {
    opens: { motion: 'appear', after: 2000, ms: 1000, sound: null },
    pivot: 'top',
  }),
);

const STORM_BELOW = { x: 350, y: 490, scale: 1.35 };
const diving: TaviOptions = {
  x: 215,
  y: 235,
  size: 220,
  helmet: true,
  pose: 'float',
  tilt: 14,
  mood: 'worried',
  lookAt: [370, 470],
  holding: mop({ scale: 0.75, rotate: 20 }),
};
const [bucketX, bucketY] = heroPoints('tiger', diving).otherHand;
const twoBuckets = picture(
  sky(['#241C66', '#6C7FDB', '#FFD9B0', TAN]),
  cloudBank(250, CREAM, 36),
  cloudBank(280, RUST, 56),
  curlingStripe(STORM_BELOW),
  actor('spot', redSpot(STORM_BELOW), {
    opens: { motion: 'glide', scale: 0.2, ms: 2600, sound: 'hum' },
    tap: { motion: 'swell', sound: 'hum' },
    pivot: 'middle',
  }),
  character(
    'tavi',
    (options: TaviOptions) => [
      jetPuffs({ x: 120, y: 220, rotate: 30 }),
      bucket({ x: bucketX, y: bucketY, scale: 0.7, rotate: 16 }),
      drawTavi(options),
    ],
    diving,
    {
      idle: 'float',
      opens: { motion: 'glide', x: -120, y: -80, ms: 2400 },
      before: { mood: 'determined' },
      tap: 'shiver',
      tapped: { mood: 'embarrassed' },
      pivot: 'middle',
    },
  ),
  actor(
    'buckets',
    thoughtBubble({
      x: 445,
      y: 135,
      width: 160,
      height: 110,
      towards: [326, 130],
      content: [-32, 32].map((x) => bucket({ x, y: -36, scale: 0.72 })),
    }),
    { opens: { motion: 'appear', after: 2700 }, pivot: 'left' },
  ),
);

const EYE: Point = [300, 290];
/** One turn anticlockwise, as the real storm goes. */
const WHIRL = { motion: 'glide', turn: 360, ms: 3200 } as const;
const roundAndRound = picture(
  sky(['#F28A5B', '#E25A42', '#F28A5B']),
  flat.circle(...EYE, 270, '#E25A42'),
  flat.circle(...EYE, 150, '#C93F3B'),
  place(stormArms(1), { x: EYE[0], y: EYE[1], scale: 2 }),
  actor(
    'washing',
    [
      gust({ x: 310, y: 100, flip: true, scale: 0.9 }),
      gust({ x: 220, y: 478, rotate: 20, scale: 0.9 }),
      mop({ x: 130, y: 230, rotate: -160, scale: 0.9 }),
      bucket({ x: 440, y: 250, rotate: -150 }),
      [polar(0, 170, EYE), polar(12, 190, EYE), polar(22, 165, EYE)].map(([x, y], i) =>
        ink.circle(x, y, 13 - i * 2, COLOURS.white, { width: 3 }),
      ),
    ],
    { opens: WHIRL, pivot: EYE },
  ),
  tavi(
    { x: 295, y: 290, size: 260, helmet: true, pose: 'tumble', tilt: 50, mood: 'dizzy' },
    {
      idle: 'sway',
      opens: { ...WHIRL, turn: 720, sound: null },
      before: { mood: 'scared' },
      tap: { ...WHIRL, ms: 1500 },
      tapped: { mood: 'calling' },
      pivot: EYE,
    },
  ),
  // The storm and Earth, side by side at the same scale.
  ink.rect(356, 426, 168, 96, '#241C66', { radius: 30, stroke: COLOURS.white }),
  redSpot({ x: 408, y: 474, scale: 0.2 }),
  earth({ x: 484, y: 474, r: 29 }),
);

const STORM_AFAR = { x: 340, y: 215, scale: 0.9, rotate: -6 };
const theStormDances = picture(
  place(cloudWall(100), { x: -30, y: 20, rotate: -6, scale: 1.1 }),
  curlingStripe(STORM_AFAR),
  actor('storm', redSpot(STORM_AFAR), {
    idle: 'sway',
    opens: { motion: 'swing', turn: -9, ms: 3000, sound: 'twinkle' },
    tap: { motion: 'swing', turn: -9 },
    pivot: 'middle',
  }),
  sparkles({ x: 120, y: 80, width: 420, height: 280, count: 8, colour: COLOURS.white }),
  cloud({ x: 520, y: 590, scale: 1.6, colour: CREAM }),
  character(
    'tavi',
    (options: TaviOptions) => [jetPuffs({ x: 110, y: 510, rotate: -50 }), drawTavi(options)],
    { x: 180, y: 420, size: 240, helmet: true, pose: 'float', mood: 'wonder', lookAt: [340, 230] },
    {
      idle: 'float',
      opens: { motion: 'glide', x: 110, y: -150, scale: 0.25 },
      tap: { motion: 'swell', sound: 'hum' },
      tapped: { mood: 'calling' },
      pivot: 'middle',
    },
  ),
  actor(
    'radio',
    thoughtBubble({
      x: 430,
      y: 460,
      width: 140,
      height: 104,
      towards: [292, 392],
      content: [radio({ x: -14, y: 32, scale: 0.55 }), questionMark({ x: 38, scale: 0.6 })],
    }),
    { opens: { motion: 'dawn', after: 2800, sound: null } },
  ),
);

const CUP_RIM: Point = [92, 520];
const kneeling: TaviOptions = { x: 425, y: 350, size: 350, pose: 'slump', mood: 'sad', lookAt: [240, 480] };
const underTheTeacup = picture(
  spottyWall('evening'),
  woolShelf(90, 215),
  floor(465),
  glow(230, 430, 220, COLOURS.gold, 0.5),
  shadow(430, 526, 190),
  tavi(kneeling, {
    opens: { motion: 'hold', ms: 2600, sound: null },
    before: { mood: 'curious' },
    tap: { motion: 'squash', sound: 'hum' },
    tapped: { mood: 'embarrassed' },
  }),
  shadow(195, 522, 220),
  polka(
    { x: 200, y: 522, scale: 0.85, mood: 'sad', lookAt: faceOf(kneeling) },
    { tap: { motion: 'shiver', sound: 'hum' }, tapped: { mood: 'crying' } },
  ),
  actor(
    'teacup',
    place(teacup({ rotate: 180 }), { x: CUP_RIM[0], y: CUP_RIM[1], pivot: [-54, 72], rotate: -42, scale: 1.95 }),
    {
      opens: { motion: 'glide', turn: 42, after: 500, sound: 'hum' },
      tap: { motion: 'lunge', turn: 24, sound: 'bump' },
      pivot: CUP_RIM,
    },
  ),
);

const apologising: TaviOptions = {
  x: 245,
  y: 355,
  size: 370,
  scarf: true,
  pose: 'crouch',
  mood: 'shy',
  reachFor: [400, 480],
  lookAt: [430, 480],
};
const sorry = picture(
  spottyWall('lamp'),
  floor(475),
  porthole(460, 180, 70, [space(), jupiter({ x: 460, y: 180, r: 56 })]),
  glow(300, 380, 240, COLOURS.gold),
  box({ x: 90, y: 500, scale: 0.7 }),
  actor(
    'hurry',
    [
      shadow(245, 540, 200),
      tavi(apologising, { tap: { motion: 'lunge', turn: 7, sound: 'twinkle' }, tapped: { mood: 'calm' } }),
    ],
    { opens: { motion: 'walk', x: -130, ms: 1400 } },
  ),

  shadow(465, 540, 120),
  polka(
    { x: 465, y: 540, scale: 0.88, mood: 'shy', lookAt: faceOf(apologising) },
    {
      opens: { motion: 'hold', ms: 2400, sound: null },
      before: { mood: 'sad' },
      tap: 'swell',
      tapped: { mood: 'happy' },
    },
  ),
  actor('heart', heart({ x: 445, y: 385, scale: 0.8, rotate: 12 }), {
    idle: 'float',
    opens: { motion: 'appear', after: 2400, sound: 'twinkle' },
  }),
);

const roaring: TaviOptions = {
  x: 195,
  y: 350,
  size: 370,
  scarf: true,
  pose: 'arch',
  view: 'side',
  mood: 'laughing',
  lookAt: [440, 210],
};
const louderPlease = picture(
  spottyWall('lamp'),
  floor(480),
  rays({ x: 240, y: 280, opacity: 0.45 }),
  confetti({ count: 22, height: 440 }),
  shadow(195, 536, 200),
  tavi(roaring, {
    opens: { motion: 'swell', ms: 1500, sound: 'hum' },
    before: { mood: 'calling' },
    tap: 'wiggle',
    tapped: { mood: 'singing' },
  }),
  actor('roar', soundWaves({ x: 280, y: 270, rotate: -16, gap: 24, colour: COLOURS.coral }), {
    idle: 'flicker',
    opens: { motion: 'appear', after: 300, sound: null },
    pivot: 'left',
  }),
  polka(
    { x: 455, y: 270, scale: 0.9, rotate: 22, mood: 'laughing', flying: true, waving: true, lookAt: faceOf(roaring) },
    {
      opens: { motion: 'glide', x: -70, y: 40, turn: -382, after: 400, ms: 1600, sound: 'giggle' },
      tap: 'spin',
      pivot: 'middle',
    },
  ),
  actor('radio', radio({ x: 410, y: 530, scale: 0.9 }), {
    opens: { motion: 'shiver', after: 2400 },
    tap: { motion: 'swell', sound: 'hum' },
  }),
  actor('snore', sleepMarks({ x: 470, y: 450, scale: 0.7 }), {
    idle: 'float',
    opens: { motion: 'dawn', after: 2800, sound: 'hum' },
  }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [spilledJam, sevenSpots, twoBuckets, roundAndRound, theStormDances, underTheTeacup, sorry, louderPlease],
};
