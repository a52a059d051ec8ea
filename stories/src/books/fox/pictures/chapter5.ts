import {
  actor,
  exclamationMark,
  flat,
  glow,
  hearts,
  ink,
  picture,
  place,
  questionMark,
  sparkle,
  sparkles,
  speechBubble,
  stroke,
  times,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bolt } from '../cast/bolt';
import { dragon, imagined } from '../cast/dragon';
import { juno, stillJuno } from '../cast/juno';
import { penguin } from '../cast/penguin';
import { feather, fishCan, footprint, scrape, skate, trail } from '../scenery/clues';
import { potatoMoon, starMoon } from '../scenery/landmarks';
import { blueSun, cover, dustPuff, iceSheet, landscape, smallSun, soilFromAbove } from '../scenery/mars';
import { magnifier, spade } from '../scenery/props';

const clues = Object.entries({
  footprint: footprint({ scale: 1.5 }),
  feather: feather({ rotate: 30, scale: 0.85 }),
  can: fishCan({ y: 10, scale: 0.78 }),
  skate: skate({ x: -5, y: 4, scale: 0.9 }),
}).map(([name, clue], i) => {
  const card = [ink.rect(-51, -56, 102, 112, '#FFFBEF', { radius: 12 }), clue];
  return actor(name, place(card, { x: 132 + i * 112, y: i % 3 ? 468 : 440, rotate: 9 - i * 6 }), {
    opens: { motion: 'appear', after: i * 550 },
  });
});

// She turns to the reader, whom the page asks to guess.
const allTheClues = picture(
  landscape({ light: 'morning', horizon: 190, seed: 51 }),
  bolt(
    { x: 455, y: 345, scale: 0.82, flip: true, mood: 'thinking', lookAt: [340, 460] },
    { tap: 'squash', tapped: { mood: 'dizzy' } },
  ),
  juno(
    { x: 270, y: 395, size: 255, pose: 'think', mood: 'thinking' },
    {
      opens: { motion: 'hold', ms: 2800, sound: null },
      before: { lookAt: [380, 480] },
      tap: { motion: 'squash', sound: 'hum' },
      tapped: { mood: 'determined' },
    },
  ),
  actor('clues', clues, { tap: 'hop' }),
  questionMark({ x: 120, y: 230, rotate: -14, scale: 1.3 }),
);

const thereHeWas = picture(
  landscape({ light: 'morning', horizon: 290, seed: 52 }),
  bolt(
    { x: 300, y: 345, scale: 0.55, mood: 'surprised', lookAt: [420, 400] },
    { opens: { motion: 'glide', x: -170, sound: null }, tap: 'squash', tapped: { mood: 'excited' } },
  ),
  trail([60, 580], [340, 540], { count: 5, near: 0.8, far: 0.8 }),
  juno(
    {
      x: 145,
      y: 520,
      size: 255,
      mood: 'talking',
      reachFor: [300, 430],
      lookAt: [420, 380],
      holding: skate({ scale: 0.62, x: 16, y: 22, rotate: 10 }),
    },
    { opens: { motion: 'walk', x: -150 }, tap: 'squash', tapped: { mood: 'proud' } },
  ),
  penguin(
    { x: 425, y: 525, scale: 1.15, flip: true, mood: 'sad', feet: 'sitting', lookAt: [170, 330], flippers: [5, 5] },
    {
      opens: { motion: 'squash', after: 1800, ms: 1400, sound: 'hum' },
      before: { lookAt: [340, 560] },
      tap: { motion: 'shiver', sound: 'hum' },
      tapped: { mood: 'crying' },
    },
  ),
  skate({ x: 515, y: 530, scale: 0.62, rotate: 14 }),
  imagined(
    {
      x: 425,
      y: 175,
      width: 180,
      height: 110,
      towards: [430, 280],
      content: [iceSheet({ y: 22, scale: 0.26 }), skate({ y: -2, scale: 0.7, rotate: -10 })],
    },
    2600,
  ),
);

const notSoFast = picture(
  landscape({ horizon: 230, seed: 53 }),
  penguin(
    { x: 345, y: 305, scale: 0.64, flip: true, mood: 'sad', feet: 'sitting', lookAt: [200, 330] },
    { tap: { motion: 'squash', sound: 'hum' }, tapped: { mood: 'curious' } },
  ),
  actor('scrape', scrape({ x: 335, y: 505, scale: 0.68, crumbs: 0.6 }), {
    opens: { motion: 'dawn', after: 300, ms: 1000, sound: null },
    tap: 'glimmer',
  }),
  bolt(
    { x: 470, y: 500, mood: 'surprised', lookAt: [190, 330], rear: 8 },
    {
      opens: { motion: 'glide', x: -110, ms: 1500, sound: 'patter' },
      before: { mood: 'proud', lookAt: undefined },
      tap: 'shiver',
      tapped: { mood: 'embarrassed' },
    },
  ),
  juno(
    { x: 150, y: 530, size: 265, pose: 'stand', mood: 'calling', reachFor: [300, 380], lookAt: [480, 340] },
    {
      opens: { motion: 'squash', after: 700, ms: 700, sound: 'pop' },
      before: { mood: 'curious', reachFor: undefined, lookAt: [335, 505] },
      tap: 'swell',
      tapped: { mood: 'proud' },
    },
  ),
  actor('surprise', exclamationMark({ x: 455, y: 205, rotate: -8 }), {
    opens: { motion: 'appear', after: 1500, sound: null },
  }),
);

const whiteCrumbs = picture(
  soilFromAbove('day', 54),
  bolt(
    { x: 365, y: 250, scale: 0.72, mood: 'curious', lookAt: [300, 480] },
    { tap: 'squash', tapped: { mood: 'thinking' } },
  ),
  penguin(
    { x: 475, y: 420, scale: 0.92, flip: true, mood: 'surprised', lookAt: [330, 480], rotate: -10, flippers: [50, 20] },
    { tap: 'hop', tapped: { mood: 'wonder' } },
  ),
  actor('crumbs', scrape({ x: 325, y: 480, scale: 1.55 }), { tap: 'swell', pivot: 'middle' }),
  juno(
    {
      x: 140,
      y: 425,
      size: 265,
      pose: 'crouch',
      mood: 'curious',
      lookAt: [300, 470],
      holding: magnifier({
        rotate: 128,
        scale: 1.7,
        view: place(scrape({ x: 13, y: 3, scale: 0.55 }), { scale: 2, rotate: 212 }),
      }),
    },
    {
      opens: { motion: 'lunge', x: 22, y: 6, ms: 2000, sound: 'hum' },
      tap: { motion: 'hold' },
      tapped: { mood: 'thinking' },
    },
  ),
  actor(
    'shine',
    [sparkle(190, 470, 16, '#FFFFFF'), sparkle(470, 462, 18, '#FFFFFF'), sparkle(380, 440, 14, '#FFFFFF')],
    {
      idle: 'shimmer',
      opens: 'dawn',
    },
  ),
);

const fourDays = times(4, (day) => {
  const card = [
    ink.rect(-52, -58, 104, 116, '#FFF0CE', { radius: 14 }),
    flat.rect(-49, 0, 98, 55, '#EC8450', { radius: 11 }),
    times(day + 1, (i) => ink.circle(i * 22 - day * 11, -32, 8, '#FFD66E', { width: 3 })),
    scrape({ y: 27, scale: 0.34, crumbs: (3 - day) * 0.55 }),
  ];
  const placed = place(card, { x: 132 + day * 112, y: 160 });
  return day === 0 ? placed : actor(`day ${day + 1}`, placed, { opens: { motion: 'appear', after: day * 700 } });
});

const waiting = picture(
  landscape({ light: 'evening', horizon: 370, seed: 55 }),
  fourDays,
  bolt({ x: 125, y: 470, scale: 0.76, mood: 'asleep', nod: 20 }, { tap: 'hop', tapped: { mood: 'surprised', nod: 0 } }),
  penguin(
    {
      x: 470,
      y: 495,
      scale: 0.9,
      flip: true,
      mood: 'surprised',
      feet: 'sitting',
      lookAt: [340, 525],
      flippers: [60, 60],
    },
    { tap: 'wiggle', tapped: { mood: 'excited' } },
  ),
  juno(
    { x: 280, y: 490, size: 215, pose: 'point', mood: 'excited', pointAt: [380, 500] },
    {
      opens: { motion: 'hop', after: 2300, ms: 600 },
      before: { mood: 'thinking' },
      tap: 'hop',
      tapped: { mood: 'laughing' },
    },
  ),
  actor('crumbs', scrape({ x: 345, y: 528, scale: 0.8, crumbs: 0 }), {
    opens: { motion: 'hold', ms: 2100, sound: null },
    before: scrape({ x: 345, y: 528, scale: 0.8 }),
    tap: 'glimmer',
  }),
);

const hiddenIce = picture(
  landscape({ horizon: 260, seed: 56, beyond: smallSun(300, 120) }),
  actor(
    'ice',
    [
      iceSheet({ x: 300, y: 470, scale: 1.15 }),
      sparkles({ x: 80, y: 450, width: 440, height: 90, count: 7, colour: '#FFFFFF' }),
    ],
    {
      opens: { motion: 'dawn', after: 400 },
      tap: 'glimmer',
    },
  ),
  bolt(
    {
      x: 125,
      y: 385,
      scale: 0.8,
      mood: 'excited',
      lookAt: [260, 440],
      claw: [206, 362],
      holding: spade({ rotate: -10 }),
    },
    {
      opens: { motion: 'swing', turn: 7, sound: 'patter' },
      before: { mood: 'straining' },
      tap: 'squash',
      tapped: { mood: 'laughing' },
    },
  ),
  ink.path('M176 424Q190 392 214 404Q240 384 258 420Z', '#C95C3C', { width: 4 }),
  dustPuff({ x: 545, y: 420 }),
  stroke('M548 330q18 22 10 50', '#FFFFFF', 5),
  juno(
    { x: 450, y: 435, size: 215, pose: 'hips', mood: 'laughing', lookAt: [290, 420] },
    {
      opens: { motion: 'swing', turn: -8, sound: null },
      before: { mood: 'determined' },
      tap: 'wiggle',
      tapped: { mood: 'giggling' },
    },
  ),
  penguin(
    { x: 315, y: 540, scale: 0.95, mood: 'surprised', feet: 'sitting', lookAt: [370, 540], flippers: [100, 100] },
    {
      opens: { motion: 'hop', after: 1700, ms: 600 },
      before: { mood: 'sad', flippers: [5, 5] },
      tap: 'hop',
      tapped: { mood: 'laughing' },
    },
  ),
);

const skating = picture(
  landscape({ light: 'evening', horizon: 290, seed: 57 }),
  iceSheet({ x: 300, y: 480, scale: 1.6 }),
  stroke('M60 500C60 420 280 430 300 490S540 560 540 480S340 430 300 490S60 570 60 500', '#7FBFE8', 4),
  bolt(
    { x: 480, y: 430, scale: 0.76, flip: true, mood: 'surprised', lookAt: [330, 380], rear: 14, claw: [400, 330] },
    {
      opens: { motion: 'glide', x: -220, ms: 2600, sound: null },
      before: { mood: 'laughing' },
      tap: { motion: 'swing', x: 26 },
      tapped: { mood: 'dizzy' },
    },
  ),
  juno(
    { x: 136, y: 490, size: 210, pose: 'landOnBottom', mood: 'surprised', lookAt: [330, 380] },
    {
      opens: { motion: 'glide', x: -150, ms: 2600, sound: null },
      before: { mood: 'laughing' },
      tap: { motion: 'swing', x: 26 },
      tapped: { mood: 'laughing' },
    },
  ),
  stroke('M10 462h70M0 482h90', '#FFFFFF', 6),
  actor('twirl', stroke('M268 452C190 490 300 520 400 496M410 446q56 18 20 40', '#5B8FE0', 6), {
    opens: { motion: 'appear', after: 2400, sound: null },
  }),
  penguin(
    {
      x: 335,
      y: 535,
      scale: 1.02,
      flip: true,
      mood: 'excited',
      feet: 'skating',
      lookAt: [140, 340],
      flippers: [85, 110],
      rotate: -8,
    },
    {
      opens: { motion: 'swing', x: 130, turn: 10, ms: 2400, sound: 'whoosh' },
      before: { mood: 'laughing' },
      tap: { motion: 'hop', sound: 'whoosh' },
      tapped: { mood: 'proud' },
    },
  ),
  actor(
    'name',
    speechBubble({
      x: 300,
      y: 165,
      width: 180,
      height: 140,
      towards: [305, 290],
      content: dragon({ scale: 0.8, x: 6, y: 4 }),
    }),
    {
      opens: { motion: 'appear', after: 2200 },
      tap: 'wiggle',
    },
  ),
);

const threeFriends = picture(
  landscape({
    light: 'sunset',
    horizon: 310,
    seed: 58,
    bare: true,
    beyond: [blueSun(300, 310, 300), starMoon(490, 150, 14), potatoMoon(170, 150, 20)],
  }),
  iceSheet({ x: 300, y: 515, scale: 1.3 }),
  glow(300, 480, 240, '#4FB4FF', 0.4),
  bolt(
    { x: 475, y: 515, scale: 0.92, flip: true, mood: 'excited', lookAt: [150, 330], claw: [384, 440] },
    {
      opens: { motion: 'wiggle', after: 2200, ms: 600 },
      before: { mood: 'deadpan' },
      tap: 'wiggle',
      tapped: { mood: 'giggling' },
    },
  ),
  juno(
    { x: 145, y: 525, size: 232, pose: 'shrug', mood: 'excited', lookAt: [460, 330] },
    {
      opens: { motion: 'wiggle', after: 2400, ms: 600 },
      before: { mood: 'surprised' },
      tap: 'hop',
      tapped: { mood: 'giggling' },
    },
  ),
  penguin(
    {
      x: 305,
      y: 545,
      scale: 0.92,
      flip: true,
      mood: 'laughing',
      feet: 'skating',
      lookAt: [150, 340],
      flippers: [100, 80],
    },
    {
      opens: { motion: 'hop', after: 2800, sound: 'giggle' },
      before: { mood: 'curious', flippers: [20, 20] },
      tap: 'hop',
      tapped: { mood: 'giggling' },
    },
  ),
  actor('hearts', hearts({ x: 360, y: 285, scale: 0.8 }), {
    idle: 'float',
    opens: { motion: 'appear', after: 3500, sound: 'twinkle' },
  }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    { light: 'morning' },
    iceSheet({ x: 300, y: 490, scale: 1.3 }),
    stillJuno({
      x: 225,
      y: 540,
      size: 390,
      pose: 'wave',
      mood: 'thinking',
      lookAt: [480, 300],
      holding: skate({ x: 50, y: -30, scale: 1.9, rotate: -10 }),
    }),
  ),
  pages: [allTheClues, thereHeWas, notSoFast, whiteCrumbs, waiting, hiddenIce, skating, threeFriends],
};
