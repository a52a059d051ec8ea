import { heroHead } from '../../../heroes';
import {
  cloud,
  crater,
  dottedTrail,
  earth,
  exclamationMark,
  flat,
  ink,
  picture,
  place,
  questionMark,
  shadow,
  simpleFace,
  sleepMarks,
  sparkle,
  speechBubble,
  stroke,
  thoughtBubble,
  times,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bolt } from '../cast/bolt';
import { dragon } from '../cast/dragon';
import { juno } from '../cast/juno';
import { feather, trail, treads } from '../scenery/clues';
import { everest, pointyVolcano, shieldVolcano } from '../scenery/landmarks';
import { boulder, cover, dustPuff, landscape, smallSun } from '../scenery/mars';
import { magnifier, peaCan, poster } from '../scenery/props';

const settingOut = picture(
  landscape({ light: 'morning', horizon: 370, seed: 21 }),
  trail([400, 520], [590, 390]),
  bolt({ x: 125, y: 490, scale: 0.85, look: [1, -0.5] }),
  juno({ x: 295, y: 540, size: 240, pose: 'point', look: 'right' }),
  thoughtBubble({
    x: 385,
    y: 165,
    width: 240,
    height: 165,
    towards: [340, 282],
    content: [pointyVolcano({ x: 42, y: 58, scale: 0.95 }), dragon({ x: -50, y: 10, scale: 0.68 })],
  }),
  boulder(40, 600, 70, 'morning'),
);

const longWalk = picture(
  landscape({
    horizon: 410,
    seed: 22,
    bare: true,
    slope: 4,
    beyond: [
      dottedTrail('M60 210Q300 0 540 190', '#FFFFFF'),
      place([smallSun(140, 152), smallSun(300, 100)], { opacity: 0.4 }),
      smallSun(460, 138),
    ],
  }),
  treads('M-10 502L120 490', 12),
  bolt({ x: 125, y: 490, scale: 0.85, rotate: -4, mood: 'deadpan', look: [1, -1], hand: [106, -190] }),
  juno({ x: 395, y: 650, size: 390, pose: 'walk', mood: 'sleepy', look: 'up' }),
  sparkle(314, 256, 20, '#FFFFFF'),
  sparkle(488, 264, 20, '#FFFFFF'),
);

const posters = picture(
  landscape({ horizon: 340, seed: 23, bare: true, slope: 3 }),
  poster({ x: 30, y: 375, scale: 0.4 }),
  poster({ x: 580, y: 360, scale: 0.4, rotate: 8 }),
  bolt({ x: 110, y: 490, scale: 0.8, mood: 'deadpan', look: [1, 0] }),
  poster({ x: 135, y: 335, scale: 0.45, rotate: -6 }),
  poster({ x: 392, y: 540, scale: 1.12, rotate: 24 }),
  juno({ x: 305, y: 545, size: 235, pose: 'point', mood: 'determined', look: 'right' }),
  dustPuff({ x: 400, y: 545, scale: 0.6 }),
  thoughtBubble({
    x: 310,
    y: 145,
    width: 230,
    height: 145,
    towards: [305, 262],
    content: dragon({ x: -14, y: 4, scale: 0.8, rotate: 8, holding: pointyVolcano({ x: 18, y: -4, scale: 0.66 }) }),
  }),
);

const underBolt = picture(
  landscape({ light: 'morning', horizon: 300, seed: 24, bare: true, slope: 3 }),
  poster({ x: 510, y: 330, scale: 0.6, rotate: 6 }),
  bolt({ x: 215, y: 510, scale: 1.4, rear: 24, mood: 'deadpan', look: [1, 1], nod: 30 }),
  juno({
    x: 420,
    y: 530,
    size: 260,
    pose: 'point',
    mood: 'curious',
    look: 'left',
    flip: true,
    tilt: -24,
    holding: magnifier({ rotate: 84 }),
  }),
  questionMark({ x: 400, y: 190, rotate: 10 }),
  boulder(570, 570, 80, 'morning'),
);

const runawayPeas = picture(
  landscape({ horizon: 340, seed: 25, bare: true, slope: 8, beyond: smallSun(160, 150) }),
  bolt({ x: 225, y: 395, scale: 0.75, rotate: -7, flip: true, mood: 'thinking', look: [1, 1], hand: [110, -60] }),
  flat.path('M350 452L540 428L590 500L360 530Z', '#FFFBEF'),
  stroke('M400 448l18 72M450 442l26 70M500 436l34 70M356 478l198-26M360 506l212-28', '#FF6F61', 9, { opacity: 0.6 }),
  juno({ x: 425, y: 495, size: 240, pose: 'reach', mood: 'surprised', look: 'left', flip: true, tilt: -14 }),
  dottedTrail('M350 500Q310 450 280 506Q240 460 200 500'),
  shadow(135, 535, 110),
  peaCan({ x: 135, y: 485, rotate: -62, scale: 1.2 }),
  stroke('M84 440q26-26 62-22M190 520q-10 14-24 18', '#FFFFFF', 5),
);

const aboveTheClouds = picture(
  landscape({ light: 'high', horizon: 230, seed: 26, bare: true }),
  [crater(120, 290, 26, '#D9714F'), crater(330, 275, 16, '#D9714F'), crater(240, 390, 30, '#D9714F')],
  flat.rect(0, 228, 600, 372, '#FBD5AE', { opacity: 0.45 }),
  times(4, (i) => cloud({ x: 40 + i * 165, y: 300 + (i % 2) * 18, scale: 0.5, opacity: 0.9 })),
  [cloud({ x: 100, y: 400, scale: 1.1 }), cloud({ x: 270, y: 370, scale: 0.75 }), cloud({ x: 540, y: 390 })],
  ink.path('M-10 540Q260 470 610 430V610H-10Z', '#C95C3C'),
  treads('M0 560Q120 530 220 528', 12),
  bolt({ x: 255, y: 535, scale: 0.75, fromBehind: true, flip: true, rotate: -5 }),
  juno({ x: 425, y: 545, size: 260, pose: 'cheer', view: 'back' }),
  exclamationMark({ x: 425, y: 180, scale: 1.1 }),
);

const wholeVolcano = picture(
  landscape({ light: 'high', horizon: 390, seed: 27, bare: true }),
  shieldVolcano({ x: 300, y: 440 }),
  [cloud({ x: 40, y: 392, scale: 0.6 }), cloud({ x: 565, y: 384, scale: 0.55 })],
  dottedTrail('M130 410Q150 380 190 346'),
  bolt({ x: 190, y: 342, scale: 0.3, mood: 'excited', rotate: -12 }),
  juno({ x: 245, y: 322, size: 70, pose: 'cheer', mood: 'laughing' }),
  speechBubble({
    x: 310,
    y: 155,
    width: 170,
    height: 160,
    towards: [262, 246],
    content: heroHead('fox', { x: 0, y: 4, size: 116, helmet: true, mood: 'wonder' }),
  }),
  ink.circle(420, 462, 60, '#DDF3FF'),
  everest({ x: 420, y: 490, scale: 0.78 }),
  earth({ x: 472, y: 504, r: 22 }),
);

const theFeather = picture(
  landscape({ light: 'high', horizon: 310, seed: 28, bare: true }),
  crater(400, 370, 210, '#D9714F', 0.24),
  simpleFace({ x: 400, y: 368, mood: 'sleepy', scale: 1.3 }),
  sleepMarks({ x: 462, y: 338, scale: 0.8 }),
  bolt({ x: 480, y: 560, scale: 0.62, flip: true, mood: 'deadpan', look: [1, 0] }),
  juno({
    x: 180,
    y: 570,
    size: 290,
    pose: 'point',
    mood: 'determined',
    look: 'right',
    holding: feather({ x: 28, y: -44, rotate: 32, scale: 1.1 }),
  }),
  thoughtBubble({
    x: 350,
    y: 160,
    width: 230,
    height: 165,
    towards: [246, 262],
    content: dragon({ chicken: true, y: 6 }),
  }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    { light: 'high' },
    shieldVolcano({ x: 300, y: 550 }),
    juno({ x: 300, y: 440, size: 310, pose: 'shrug', mood: 'curious' }),
  ),
  pages: [settingOut, longWalk, posters, underBolt, runawayPeas, aboveTheClouds, wholeVolcano, theFeather],
};
