import {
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
  thoughtBubble,
  times,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bolt } from '../cast/bolt';
import { dragon } from '../cast/dragon';
import { juno } from '../cast/juno';
import { penguin } from '../cast/penguin';
import { feather, fishCan, footprint, scrape, skate, trail } from '../scenery/clues';
import { potatoMoon, starMoon } from '../scenery/landmarks';
import { blueSun, cover, dustPuff, iceSheet, landscape, smallSun, soilFromAbove } from '../scenery/mars';
import { magnifier, spade } from '../scenery/props';

const clues = [
  footprint({ scale: 1.5 }),
  feather({ rotate: 30, scale: 0.85 }),
  fishCan({ y: 10, scale: 0.78 }),
  skate({ x: -5, y: 4, scale: 0.9 }),
];

const allTheClues = picture(
  soilFromAbove('morning', 51),
  juno({ x: 300, y: 400, size: 270, pose: 'think', mood: 'curious', look: 'down' }),
  clues.map((clue, i) =>
    place([ink.rect(-51, -56, 102, 112, '#FFFBEF', { radius: 12 }), clue], {
      x: 132 + i * 112,
      y: i % 3 ? 468 : 430,
      rotate: 9 - i * 6,
    }),
  ),
  questionMark({ x: 135, y: 250, rotate: -14, scale: 1.3 }),
  questionMark({ x: 465, y: 230, rotate: 14, scale: 1.3 }),
);

const thereHeWas = picture(
  landscape({ light: 'morning', horizon: 280, seed: 52 }),
  bolt({ x: 250, y: 312, scale: 0.52, mood: 'surprised', look: [1, 0.5] }),
  trail([60, 570], [320, 520], { count: 5, near: 0.8, far: 0.8 }),
  juno({
    x: 130,
    y: 490,
    size: 210,
    pose: 'point',
    look: 'right',
    holding: skate({ scale: 0.7, x: 20, y: 26, rotate: 10 }),
  }),
  penguin({ x: 400, y: 525, scale: 1.5, mood: 'sad', feet: 'sitting', look: [-0.5, 0.6] }),
  skate({ x: 512, y: 520, scale: 0.7, rotate: 14 }),
  thoughtBubble({
    x: 420,
    y: 125,
    width: 170,
    height: 100,
    towards: [410, 212],
    content: [iceSheet({ y: 22, scale: 0.24 }), skate({ y: -2, scale: 0.7, rotate: -10 })],
  }),
);

const notSoFast = picture(
  landscape({ horizon: 230, seed: 53 }),
  penguin({ x: 345, y: 300, scale: 0.66, mood: 'sad', feet: 'sitting' }),
  scrape({ x: 345, y: 505, scale: 0.7, crumbs: 0.6 }),
  bolt({ x: 470, y: 495, scale: 0.95, mood: 'surprised', look: [-1, 0], nod: -4, rear: 8 }),
  dustPuff({ x: 360, y: 452, scale: 0.6 }),
  juno({ x: 165, y: 535, size: 290, pose: 'wave', mood: 'proud', look: 'right' }),
  exclamationMark({ x: 490, y: 210, rotate: 12 }),
);

const whiteCrumbs = picture(
  soilFromAbove('day', 54),
  penguin({ x: 465, y: 330, scale: 0.95, mood: 'surprised', look: [-1, 1], rotate: -8 }),
  scrape({ x: 320, y: 475, scale: 1.7 }),
  juno({
    x: 175,
    y: 420,
    size: 280,
    pose: 'point',
    mood: 'wonder',
    look: 'down',
    tilt: 8,
    holding: magnifier({
      rotate: 140,
      scale: 2.2,
      view: place(scrape({ x: 13, y: 3, scale: 0.55 }), { scale: 2, rotate: 212 }),
    }),
  }),
  [sparkle(170, 462, 16, '#FFFFFF'), sparkle(480, 460, 18, '#FFFFFF'), sparkle(380, 410, 14, '#FFFFFF')],
);

const fourDays = times(4, (day) =>
  place(
    [
      ink.rect(-52, -58, 104, 116, '#FFF0CE', { radius: 14 }),
      flat.rect(-49, 0, 98, 55, '#EC8450', { radius: 11 }),
      times(day + 1, (i) => ink.circle(i * 22 - day * 11, -32, 8, '#FFD66E', { width: 3 })),
      scrape({ y: 27, scale: 0.34, crumbs: (3 - day) * 0.55 }),
    ],
    { x: 132 + day * 112, y: 165 },
  ),
);

const waiting = picture(
  landscape({ light: 'evening', horizon: 370, seed: 55 }),
  fourDays,
  bolt({ x: 120, y: 480, scale: 0.75, mood: 'sleepy', nod: 16 }),
  penguin({ x: 470, y: 490, scale: 0.9, mood: 'excited', feet: 'sitting', look: [-1, 0], flippers: [60, 60] }),
  juno({ x: 300, y: 490, size: 215, pose: 'cheer', mood: 'laughing' }),
  scrape({ x: 300, y: 528, crumbs: 0 }),
);

const hiddenIce = picture(
  landscape({ horizon: 260, seed: 56, beyond: smallSun(300, 120) }),
  iceSheet({ x: 300, y: 470, scale: 1.15 }),
  bolt({
    x: 130,
    y: 385,
    scale: 0.8,
    mood: 'excited',
    look: [1, 1],
    hand: [104, -120],
    holding: spade({ rotate: -130 }),
  }),
  dustPuff({ x: 545, y: 410 }),
  dustPuff({ x: 310, y: 225, scale: 0.8 }),
  juno({ x: 435, y: 445, size: 220, pose: 'hips', mood: 'laughing', flip: true }),
  stroke('M540 330q18 22 10 50', '#FFFFFF', 5),
  penguin({ x: 285, y: 525, scale: 1.05, mood: 'surprised', feet: 'sitting', look: [0, 1], flippers: [100, 100] }),
  sparkles({ x: 80, y: 450, width: 440, height: 90, count: 7, colour: '#FFFFFF' }),
);

const skating = picture(
  landscape({ light: 'evening', horizon: 290, seed: 57 }),
  iceSheet({ x: 300, y: 480, scale: 1.6 }),
  stroke('M60 500C60 420 280 430 300 490S540 560 540 480S340 430 300 490S60 570 60 500', '#7FBFE8', 4),
  bolt({ x: 480, y: 430, scale: 0.68, flip: true, mood: 'laughing', rear: 16, hand: [100, -120] }),
  juno({ x: 135, y: 470, size: 200, pose: 'float', mood: 'surprised', look: 'right' }),
  penguin({ x: 310, y: 535, scale: 1.15, mood: 'laughing', feet: 'skating', flippers: [85, 120], rotate: 8 }),
  speechBubble({
    x: 290,
    y: 150,
    width: 180,
    height: 140,
    towards: [325, 268],
    content: dragon({ scale: 0.8, x: 6, y: 4 }),
  }),
);

const threeFriends = picture(
  landscape({
    light: 'sunset',
    horizon: 330,
    seed: 58,
    bare: true,
    beyond: [blueSun(300, 270, 300), starMoon(490, 130, 14), potatoMoon(150, 160, 20)],
  }),
  iceSheet({ x: 300, y: 515, scale: 1.3 }),
  glow(300, 480, 240, '#4FB4FF', 0.4),
  bolt({ x: 470, y: 525, scale: 0.95, flip: true, mood: 'laughing', nod: 10, hand: [96, -80] }),
  juno({ x: 150, y: 530, size: 235, pose: 'cheer', mood: 'laughing', tilt: 4 }),
  penguin({ x: 305, y: 540, scale: 0.95, mood: 'laughing', feet: 'skating', flippers: [100, 90] }),
  hearts({ x: 385, y: 280, scale: 0.7 }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    { light: 'morning' },
    iceSheet({ x: 300, y: 490, scale: 1.3 }),
    juno({
      x: 250,
      y: 540,
      size: 390,
      pose: 'wave',
      mood: 'proud',
      holding: skate({ x: 50, y: -30, scale: 1.9, rotate: -10 }),
    }),
  ),
  pages: [allTheClues, thereHeWas, notSoFast, whiteCrumbs, waiting, hiddenIce, skating, threeFriends],
};
