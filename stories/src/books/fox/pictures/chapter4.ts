import {
  actor,
  dottedTrail,
  glow,
  picture,
  polar,
  questionMark,
  shadow,
  sparkle,
  spell,
  stroke,
  times,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bolt } from '../cast/bolt';
import { blueCrayon, dragon, imagined } from '../cast/dragon';
import { juno, stillJuno } from '../cast/juno';
import { drawing, skate, trail } from '../scenery/clues';
import { blueSun, cover, dustPuff, gust, landscape, seat, smallSun, soilFromAbove, twinRocks } from '../scenery/mars';
import { magnifier } from '../scenery/props';

const sweptAway = picture(
  landscape({ light: 'windy', horizon: 370, seed: 41 }),
  actor('footprints', trail([460, 545], [540, 520], { count: 2, near: 0.8, far: 0.8 }), {
    opens: { motion: 'hold', ms: 1000, sound: null },
    before: trail([100, 575], [640, 490], { count: 10, far: 0.7 }),
  }),
  bolt(
    { x: 115, y: 480, scale: 0.72, mood: 'surprised', lookAt: [425, 205] },
    {
      opens: { motion: 'shiver', after: 300, sound: null },
      before: { mood: 'straining' },
      tap: 'shiver',
      tapped: { mood: 'dizzy' },
    },
  ),
  juno(
    { x: 300, y: 505, size: 225, pose: 'reach', mood: 'surprised', lookAt: [425, 205] },
    {
      opens: { motion: 'shiver', after: 500, sound: null },
      before: { pose: 'cower', mood: 'straining' },
      tap: 'hop',
      tapped: { mood: 'calling' },
    },
  ),
  actor('wind', [gust({ x: 470, y: 455, scale: 0.7 }), dustPuff({ x: 470, y: 530, scale: 1.5 })], {
    opens: { motion: 'glide', x: -520 },
  }),
  gust({ x: 190, y: 160 }),
  actor('drawing', drawing({ x: 420, y: 195, rotate: 14, scale: 0.9 }), {
    idle: 'float',
    opens: { motion: 'glide', x: -540, y: -60, turn: -200, after: 700, sound: null },
    tap: 'spin',
    pivot: 'middle',
  }),
);

const noGood = picture(
  landscape({ horizon: 390, seed: 42 }),
  juno(
    { x: 170, y: 545, size: 255, pose: 'foldArms', view: 'side', flip: true, mood: 'proud', tilt: 4 },
    {
      opens: { motion: 'squash', ms: 700, sound: null },
      before: { pose: 'cheer', mood: 'grumpy' },
      tap: 'shiver',
      tapped: { mood: 'sulking' },
    },
  ),
  dottedTrail('M262 330Q320 300 330 372'),
  actor('drawing', drawing({ x: 335, y: 440, scale: 0.62, rotate: -8 }), {
    opens: { motion: 'leap', x: -110, y: -60, turn: -300, sound: 'whoosh' },
    tap: { motion: 'wiggle', sound: 'twinkle' },
    pivot: 'middle',
  }),
  bolt(
    { x: 480, y: 540, flip: true, mood: 'thinking', lookAt: [335, 440], claw: [394, 462] },
    {
      opens: { motion: 'hold', sound: null },
      before: { mood: 'surprised' },
      tap: { motion: 'hold' },
      tapped: { mood: 'happy' },
    },
  ),
  imagined(
    {
      x: 330,
      y: 160,
      width: 220,
      height: 160,
      towards: [226, 262],
      content: [
        dragon({ x: -14, y: 4, scale: 0.92, holding: blueCrayon({ rotate: 18 }) }),
        questionMark({ x: 74, y: -26, scale: 0.6, colour: '#FF9A45' }),
      ],
    },
    1600,
  ),
);

const bootPrints = times(64, (i) => {
  const heel = polar(i * 13, 270 - i * 2.3 + (i % 2) * 18, [300, 330]);
  const ahead = (by: number): string => spell(polar(i * 13 - 90, by, heel));
  return `M${spell(heel)}h.1M${ahead(11)}L${ahead(21)}`;
}).join('');

const inCircles = picture(
  soilFromAbove('windy', 43),
  stroke(bootPrints, '#8E3426', 10, { opacity: 0.6 }),
  bolt(
    { x: 445, y: 265, scale: 0.68, flip: true, mood: 'deadpan', lookAt: [280, 340] },
    {
      opens: { motion: 'hold', ms: 2600, sound: null },
      before: { mood: 'dizzy' },
      tap: 'wiggle',
      tapped: { mood: 'dizzy' },
    },
  ),
  dustPuff({ x: 130, y: 440, scale: 0.8 }),
  dustPuff({ x: 470, y: 470, scale: 0.7, flip: true }),
  juno(
    {
      x: 265,
      y: 475,
      size: 235,
      pose: 'stomp',
      mood: 'embarrassed',
      lookAt: [380, 480],
      holding: magnifier({ rotate: 120, scale: 0.85 }),
    },
    {
      opens: { motion: 'swing', x: 170, y: 20, ms: 2600, sound: 'patter' },
      before: { pose: 'run', mood: 'determined' },
      tap: 'wiggle',
      tapped: { mood: 'dizzy' },
    },
  ),
);

const givingUp = picture(
  landscape({ light: 'evening', horizon: 400, seed: 44 }),
  juno(
    { x: 165, y: 535, size: 330, pose: 'slump', mood: 'sad', lookAt: [340, 480] },
    {
      opens: { motion: 'shiver', ms: 1500, sound: 'hum' },
      before: { mood: 'crying' },
      tap: { motion: 'squash', sound: 'hum' },
      tapped: { mood: 'shy' },
    },
  ),
  actor('seat', [seat({ x: 345, y: 545, scale: 0.9 }), stroke('M318 474l-10-16M340 466v-18', '#FFF0D2', 5)], {
    opens: { motion: 'squash', after: 1500, sound: 'bump' },
    tap: { motion: 'squash', sound: 'bump' },
  }),
  bolt(
    { x: 485, y: 505, scale: 1.2, flip: true, mood: 'talking', lookAt: [240, 310], claw: [372, 490] },
    {
      opens: { motion: 'hold', ms: 1500, sound: null },
      before: { mood: 'worried', claw: undefined },
      tap: 'squash',
      tapped: { mood: 'calm' },
    },
  ),
);

const sitting = picture(
  landscape({
    light: 'evening',
    horizon: 390,
    seed: 45,
    bare: true,
    beyond: [
      dottedTrail('M350 110Q430 190 454 295'),
      actor('sun', [glow(462, 340, 150, '#8FC4FF', 0.7), smallSun(462, 340)], {
        opens: { motion: 'glide', x: -90, y: -220, ms: 4500, sound: 'hum' },
      }),
    ],
  }),
  twinRocks({ x: 462, y: 405, scale: 0.55, colour: '#8A5668' }),
  seat({ x: 200, y: 545, scale: 1.15 }),
  stroke('M72 380q-14 22-6 48M52 374q-18 30-8 62M78 212q-16 10-22 28M256 214q16 8 22 26', '#FFF0D2', 5),
  juno(
    { x: 190, y: 502, size: 290, pose: 'sit', flip: false, mood: 'grumpy', lookAt: [60, 410] },
    {
      opens: { motion: 'swing', turn: 5, ms: 2600, sound: 'patter' },
      before: { mood: 'sulking' },
      tap: 'shiver',
      tapped: { mood: 'calm' },
    },
  ),
  bolt(
    { x: 425, y: 590, scale: 0.75, mood: 'calm', nod: -6 },
    { tap: { motion: 'hold' }, tapped: { mood: 'happy', lookAt: [190, 340] } },
  ),
);

const blueSunset = picture(
  landscape({
    light: 'sunset',
    horizon: 370,
    seed: 46,
    bare: true,
    beyond: actor('sunset', blueSun(345, 374, 320), { opens: { motion: 'dawn', ms: 2400 }, tap: 'glimmer' }),
  }),
  twinRocks({ x: 345, y: 388, scale: 0.8 }),
  glow(345, 450, 190, '#7FC4FF', 0.4),
  seat({ x: 160, y: 580, scale: 0.85 }),
  juno(
    { x: 150, y: 548, size: 215, pose: 'sit', view: 'side', mood: 'wonder', lookAt: [330, 280] },
    {
      opens: { motion: 'hold', ms: 1600, sound: null },
      before: { mood: 'calm' },
      tap: 'swell',
      tapped: { mood: 'excited' },
    },
  ),
  bolt(
    { x: 465, y: 570, scale: 0.84, flip: true, view: 'side', mood: 'talking', lookAt: [300, 320] },
    { tap: 'squash', tapped: { mood: 'calm' } },
  ),
);

const theSameView = picture(
  landscape({ light: 'sunset', horizon: 270, seed: 47, bare: true, beyond: blueSun(310, 268, 230) }),
  actor('rocks', twinRocks({ x: 310, y: 285, scale: 0.85 }), {
    opens: { motion: 'squash', after: 1300, sound: 'twinkle' },
    tap: 'squash',
  }),
  actor('drawing', [drawing({ x: 312, y: 410, scale: 0.9 }), sparkle(392, 336, 16)], {
    opens: 'appear',
    tap: 'swell',
    pivot: 'right',
  }),
  bolt(
    { x: 485, y: 555, scale: 0.92, flip: true, mood: 'happy', lookAt: [150, 390], claw: [398, 462] },
    { tap: { motion: 'hold', sound: 'giggle' }, tapped: { mood: 'proud' } },
  ),
  juno(
    { x: 130, y: 555, size: 230, pose: 'point', mood: 'excited', pointAt: [310, 330], lookAt: [310, 230] },
    {
      opens: { motion: 'hop', after: 1500 },
      before: { pose: 'think', mood: 'curious', pointAt: undefined, lookAt: [310, 420] },
      tap: 'hop',
      tapped: { mood: 'laughing' },
    },
  ),
);

const hmm = picture(
  landscape({ light: 'sunset', horizon: 330, seed: 48, bare: true, beyond: blueSun(400, 334, 250) }),
  twinRocks({ x: 400, y: 345, scale: 0.85 }),
  glow(380, 470, 170, '#DDF6FF', 0.6),
  trail([280, 570], [400, 350], { count: 9, near: 1 }),
  bolt(
    { x: 490, y: 530, scale: 0.74, flip: true, mood: 'surprised', lookAt: [190, 320] },
    {
      opens: { motion: 'hold', ms: 2400, sound: null },
      before: { mood: 'deadpan' },
      tap: 'hop',
      tapped: { mood: 'proud' },
    },
  ),
  juno(
    { x: 175, y: 545, size: 280, pose: 'think', mood: 'thinking', lookAt: [420, 500] },
    {
      opens: { motion: 'swell', after: 400, ms: 1300, sound: 'hum' },
      before: { pose: 'point', mood: 'calling' },
      tap: { motion: 'squash', sound: 'hum' },
      tapped: { mood: 'curious' },
    },
  ),
  shadow(360, 530, 100),
  actor('skate', skate({ x: 355, y: 500, scale: 0.95 }), { tap: { motion: 'lunge', x: 40 } }),
  imagined(
    {
      x: 170,
      y: 140,
      width: 130,
      height: 80,
      towards: [176, 224],
      content: stroke('M-28 0h.1M0 0h.1M28 0h.1', undefined, 14),
    },
    1900,
  ),
);

export const pictures: ChapterPictures = {
  cover: cover(
    { light: 'sunset', beyond: blueSun(460, 462, 420) },
    stillJuno({ x: 200, y: 570, size: 380, pose: 'point', mood: 'wonder', pointAt: [520, 380], lookAt: [520, 240] }),
  ),
  pages: [sweptAway, noGood, inCircles, givingUp, sitting, blueSunset, theSameView, hmm],
};
