import {
  actor,
  dottedTrail,
  exclamationMark,
  fade,
  flat,
  glow,
  mars,
  picture,
  questionMark,
  rocket,
  shadow,
  soundWaves,
  sparkle,
  speechBubble,
  speedLines,
  stroke,
  droplet,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bolt } from '../cast/bolt';
import { dragon, imagined, paintbrush } from '../cast/dragon';
import { juno, stillJuno } from '../cast/juno';
import { footprint, trail, treads } from '../scenery/clues';
import { boulder, cover, dustPuff, gust, landscape, smallSun, whirlwind } from '../scenery/mars';
import { dustyLump, magnet, magnifier, rustyBike } from '../scenery/props';

// Her answer runs ahead of her, and the question puffs along behind.
const arrival = picture(
  landscape({ light: 'morning', horizon: 350, seed: 4, beyond: smallSun(330, 110) }),
  shadow(140, 388, 170),
  rocket({ x: 140, y: 282, scale: 0.88 }),
  dustPuff({ x: 70, y: 392, scale: 0.8 }),
  actor(
    'question',
    [
      shadow(120, 522, 60),
      questionMark({ x: 124, y: 470, scale: 1.3, rotate: 16 }),
      droplet({ x: 92, y: 428, scale: 0.5, rotate: -40 }),
    ],
    { opens: { motion: 'walk', x: -180, after: 1000 }, tap: 'wiggle' },
  ),
  actor('speed', speedLines({ x: 262, y: 470, length: 80, spread: 70 }), {
    opens: { motion: 'dawn', after: 600, ms: 400, sound: null },
  }),
  juno(
    {
      x: 345,
      y: 530,
      size: 260,
      pose: 'run',
      view: 'side',
      mood: 'determined',
      holding: magnifier({ rotate: 50, scale: 0.85 }),
    },
    {
      opens: { motion: 'glide', x: -190, y: -130, scale: 0.45, ms: 1000 },
      tap: { motion: 'lunge', x: 40, ms: 700 },
      tapped: { mood: 'excited' },
    },
  ),
  actor('answer', exclamationMark({ x: 492, y: 240, scale: 1.5, rotate: 16 }), {
    opens: { motion: 'appear', after: 700 },
  }),
  boulder(570, 610, 60, 'morning'),
);

const redBoots = picture(
  landscape({ light: 'rusty', horizon: 250, seed: 2 }),
  boulder(80, 335, 62, 'rusty'),
  boulder(510, 330, 48, 'rusty'),
  boulder(462, 342, 22, 'rusty'),
  glow(310, 490, 210, '#FFD9A0', 0.9),
  treads('M-10 500Q100 520 220 512', 14),
  juno(
    { x: 275, y: 520, size: 350, pose: 'stomp', mood: 'surprised', lookAt: [400, 500], dusty: 'boots' },
    {
      opens: { motion: 'walk', x: -170, ms: 1500 },
      before: { pose: 'walk', mood: 'happy', lookAt: [600, 240], dusty: undefined },
      tap: 'squash',
      tapped: { mood: 'cross' },
    },
  ),
  actor('dust', dustPuff({ x: 440, y: 505, scale: 0.9 }), { opens: { motion: 'appear', after: 1400 }, tap: 'swell' }),
  questionMark({ x: 478, y: 190, rotate: 14, scale: 1.2 }),
  boulder(570, 610, 70, 'rusty'),
  boulder(30, 610, 64, 'rusty'),
);

const theLump = picture(
  landscape({ horizon: 340, seed: 9 }),
  treads('M230 610Q300 520 380 478', 20),
  treads('M360 610Q390 520 460 482', 20),
  actor('lump', dustyLump({ x: 425, y: 482, flip: true, scale: 0.92 }), { idle: 'breathe', tap: 'shiver' }),
  juno(
    { x: 165, y: 530, size: 240, pose: 'point', view: 'side', mood: 'shouting', pointAt: [410, 370] },
    {
      opens: { motion: 'walk', x: -150, ms: 1100 },
      before: { pose: 'tiptoe', pointAt: undefined, mood: 'curious' },
      tap: { motion: 'lunge', x: 30, ms: 700 },
      tapped: { mood: 'determined' },
    },
  ),
  imagined(
    {
      x: 320,
      y: 160,
      width: 210,
      height: 150,
      towards: [236, 262],
      content: dragon({ x: -4, y: 4, scale: 0.95, holding: paintbrush({ rotate: 16 }) }),
    },
    1300,
  ),
  boulder(560, 590, 50),
);

const LUMP = { x: 205, y: 510, scale: 1.2 };

const tickling = picture(
  landscape({ horizon: 330, seed: 5, beyond: smallSun(130, 130) }),
  actor('lump', dustyLump({ ...LUMP, swished: true }), {
    opens: { motion: 'shiver', after: 700, sound: null },
    before: dustyLump(LUMP),
    tap: { motion: 'shiver', sound: 'giggle' },
  }),
  actor('sunshine', [flat.path('M120 140H142L250 450H60Z', fade('#FFFFFF', 0.6)), sparkle(150, 400, 20, '#FFFFFF')], {
    opens: { motion: 'dawn', after: 1600 },
  }),
  stroke('M246 392q-14 26-4 52M228 384q-20 36-6 70', '#FFFFFF', 5),
  juno(
    { x: 412, y: 535, size: 290, pose: 'slump', flip: false, mood: 'happy', look: 'left' },
    { opens: { motion: 'swing', turn: 9, sound: 'whoosh' }, tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
  actor('dust', [dustPuff({ x: 100, y: 490 }), dustPuff({ x: 250, y: 515, scale: 0.8 })], {
    opens: { motion: 'appear', after: 1100, sound: null },
  }),
);

const boltWakes = picture(
  landscape({ horizon: 400, seed: 12, beyond: smallSun(130, 130) }),
  flat.path('M120 140H146L170 400H40Z', fade('#FFFFFF', 0.8)),
  dustPuff({ x: 80, y: 520 }),
  bolt(
    { x: 185, y: 525, scale: 1.15, mood: 'talking', lookAt: [430, 370], claw: [312, 370] },
    {
      opens: { motion: 'shiver', after: 200 },
      before: { mood: 'asleep', dusty: true, claw: undefined },
      tap: 'hop',
      tapped: { mood: 'laughing' },
    },
  ),
  actor('beep', soundWaves({ x: 280, y: 272, rotate: -14, colour: '#1FA896' }), {
    opens: { motion: 'appear', after: 1100 },
    pivot: 'left',
  }),
  juno(
    { x: 425, y: 535, size: 260, pose: 'landOnBottom', mood: 'surprised', lookAt: [215, 330] },
    {
      opens: { motion: 'hop', after: 900, ms: 500, sound: 'bump' },
      before: { pose: 'stand', mood: 'curious' },
      tap: 'squash',
      tapped: { mood: 'embarrassed' },
    },
  ),
  actor('surprise', exclamationMark({ x: 480, y: 210, rotate: 12 }), {
    opens: { motion: 'appear', after: 1300, sound: null },
  }),
);

const rustyDust = picture(
  landscape({ light: 'morning', horizon: 400, seed: 3 }),
  flat.path('M258 548q44-40 96 0Z', '#B53A1E'),
  actor('dust', dottedTrail('M282 490l4 36M330 462q6 30-6 64M306 484v40', '#B53A1E', 8), {
    idle: 'shimmer',
    opens: { motion: 'glide', y: 40, scale: 0.3, ms: 1100, sound: 'patter' },
  }),
  juno(
    { x: 445, y: 540, size: 265, pose: 'crouch', mood: 'wonder', lookAt: [290, 450] },
    {
      opens: { motion: 'hold', sound: null },
      before: { mood: 'curious' },
      tap: 'squash',
      tapped: { mood: 'thinking' },
    },
  ),
  bolt(
    {
      x: 145,
      y: 530,
      scale: 1.08,
      mood: 'talking',
      lookAt: [400, 370],
      claw: [252, 408],
      holding: magnet({ rotate: 46, scale: 0.95 }),
    },
    { tap: 'squash', tapped: { mood: 'proud' } },
  ),
  actor(
    'bike',
    speechBubble({
      x: 255,
      y: 165,
      width: 230,
      height: 160,
      towards: [195, 292],
      content: rustyBike({ scale: 1.25, y: 2 }),
    }),
    { opens: { motion: 'appear', after: 1400 }, tap: 'shiver', pivot: [195, 292] },
  ),
);

const theWind = picture(
  landscape({ light: 'windy', horizon: 380, seed: 6 }),
  gust({ x: 190, y: 140 }),
  bolt(
    { x: 115, y: 450, scale: 0.72, mood: 'laughing', lookAt: [290, 300] },
    {
      opens: { motion: 'hold', ms: 1500, sound: null },
      before: { mood: 'surprised' },
      tap: 'wiggle',
      tapped: { mood: 'giggling' },
    },
  ),
  juno(
    { x: 300, y: 545, size: 270, pose: 'point', mood: 'excited', pointAt: [470, 330], dusty: 'all' },
    {
      opens: { motion: 'shiver', after: 400, ms: 700, sound: null },
      before: { dusty: undefined, mood: 'straining', pose: 'cower', pointAt: undefined },
      tap: 'shiver',
      tapped: { mood: 'giggling' },
    },
  ),
  actor('wind', [whirlwind({ x: 505, y: 530, scale: 0.88 }), dustPuff({ x: 505, y: 535 })], {
    idle: 'sway',
    opens: { motion: 'glide', x: -480, ms: 2100 },
    tap: { motion: 'wiggle', sound: 'whoosh' },
  }),
);

const newTrail = picture(
  landscape({ light: 'evening', horizon: 200, seed: 8 }),
  glow(330, 450, 280, '#FFC98A', 0.55),
  actor('footprints', trail([350, 570], [300, 212], { count: 11, near: 1.4, far: 0.25 }), {
    opens: { motion: 'dawn', sound: 'patter' },
    tap: { motion: 'glimmer', sound: 'patter' },
  }),
  bolt(
    { x: 470, y: 430, scale: 0.88, flip: true, mood: 'thinking', lookAt: [380, 440], rear: 18 },
    {
      opens: { motion: 'hop', after: 1600, sound: 'bump' },
      before: { rear: 0 },
      tap: 'wiggle',
      tapped: { mood: 'deadpan' },
    },
  ),
  juno(
    {
      x: 160,
      y: 525,
      size: 260,
      pose: 'crouch',
      mood: 'curious',
      lookAt: [330, 490],
      holding: magnifier({ rotate: 92, scale: 1.35, view: footprint({ rotate: -104 }) }),
    },
    { tap: 'squash', tapped: { mood: 'wonder' } },
  ),
  questionMark({ x: 300, y: 140, rotate: 10 }),
  boulder(540, 590, 66, 'evening'),
);

export const pictures: ChapterPictures = {
  cover: cover(
    { light: 'day' },
    stillJuno({
      x: 225,
      y: 570,
      size: 410,
      pose: 'wave',
      mood: 'determined',
      lookAt: [480, 230],
      holding: magnifier({ view: mars({ r: 31 }), rotate: 30, scale: 2.3 }),
    }),
  ),
  pages: [arrival, redBoots, theLump, tickling, boltWakes, rustyDust, theWind, newTrail],
};
