import {
  cabin,
  cloud,
  COLOURS,
  dottedTrail,
  droplet,
  flat,
  glow,
  ground,
  hearts,
  INK,
  ink,
  picture,
  scatter,
  shadow,
  sky,
  sleepMarks,
  space,
  sparkle,
  speedLines,
  stroke,
  thoughtBubble,
  tube,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { dilly, dillyHead } from '../cast/dilly';
import { rumi, rumiHead, rumiIndoors, swish } from '../cast/rumi';
import { pebble, pebbles, titan, TITAN_HAZE, TITAN_RAIN, titanShore } from '../scenery/moons';
import { POND, ship, snowflake, thermometer, tub } from '../scenery/props';

const SPLASHING_DILLY = [
  tube('M-24-4L-62-44M24-4L62-44', '#FFDD55', 16, 4),
  ink.ellipse(0, 0, 36, 30, '#FFDD55'),
  dillyHead({ y: -54, mood: 'laughing', indoors: true }),
  ink.path('M-112 0q4-30 26-14q14-20 32-2q18-14 34 0q20-14 40 0q16-14 34 0q18-18 32 2q22-16 26 14Z', '#7FD0FA', {
    width: 4,
  }),
  [-1, 1].map((side) => [
    droplet({ x: side * 100, y: -58, rotate: side * -140, scale: 0.6 }),
    droplet({ x: side * 76, y: -100, rotate: side * -160, scale: 0.5 }),
  ]),
];

const homesick = picture(
  cabin({ x: 200, y: 215, r: 125, wall: '#C9C2EE', view: [space(41), titan({ x: 205, y: 185, r: 62 })] }),
  thoughtBubble({ x: 430, y: 190, width: 190, height: 136, towards: [430, 312], content: POND }),
  rumiIndoors({ x: 215, y: 410, size: 270, pose: 'wave', look: 'right' }),
  dilly({ x: 425, y: 445, scale: 1.2, mood: 'sad', look: [-1, -1], indoors: true }),
);

const aLake = picture(
  titanShore(270, 450, 42),
  shadow(120, 470, 150),
  ship({ x: 120, y: 350, window: false }),
  pebbles([
    [90, 550, 1],
    [500, 545, 0.9],
  ]),
  shadow(240, 535, 140),
  rumi({ x: 245, y: 435, size: 200, mood: 'wonder', look: 'right', pose: 'walk' }),
  shadow(420, 490, 80),
  speedLines({ x: 375, y: 400, length: 50, spread: 50, rotate: -25 }),
  dilly({ x: 430, y: 365, rotate: 22, wings: 'up', mood: 'laughing' }),
);

const justInTime = picture(
  titanShore(200, 640, 43),
  ink.path('M-10 440Q170 420 290 490Q340 540 330 610H-10Z', '#B9713C'),
  thermometer({ x: 440, y: 520, rotate: 10, scale: 0.85 }),
  stroke('M384 530q56 30 110 0M360 548q80 40 160 0', COLOURS.ice, 4, { opacity: 0.6 }),
  snowflake({ x: 380, y: 450, scale: 0.55 }),
  snowflake({ x: 510, y: 440, scale: 0.45 }),
  dilly({ x: 420, y: 285, rotate: 52, scale: 1.1, wings: 'up', mood: 'worried', look: [1, 0] }),
  rumi({ x: 240, y: 330, size: 320, pose: 'point', mood: 'worried', look: 'right', tilt: -4 }),
);

const slowRain = picture(
  titanShore(290, 460, 44, TITAN_RAIN),
  cloud({ x: 340, y: 105, scale: 1.7, colour: '#4A2A3C' }),
  stroke('M440 340q40 14 80 0M480 400q30 10 60 0', '#FFD9A0', 3, { opacity: 0.6 }),
  scatter({ seed: 3, count: 20, y: 110, height: 300 }).map(([x, y]) =>
    droplet({ x, y, scale: 0.8, colour: '#FFD9A0' }),
  ),
  rumi({ x: 190, y: 350, size: 330, pose: 'think', mood: 'worried', look: 'right' }),
  shadow(410, 536, 160),
  dilly({ x: 410, y: 420, scale: 1.45, rotate: 4, mood: 'sad', look: [0, 1] }),
  droplet({ x: 380, y: 384, scale: 0.45 }),
);

const noseToNose = picture(
  titanShore(150, 250, 45),
  dilly({ x: 470, y: 235, scale: 0.66, mood: 'surprised', look: [-1, 1] }),
  pebbles([
    [480, 350, 0.6],
    [130, 550, 1.1],
    [330, 560, 0.8],
  ]),
  shadow(230, 488, 380),
  rumi({ x: 170, y: 392, size: 270, pose: 'jump', tilt: 92, helmet: false, view: 'back' }),
  flat.circle(290, 362, 118, '#C99667'),
  rumiHead({ x: 290, y: 385, size: 215, mood: 'wonder', look: 'right', helmet: true, tilt: 12 }),
  glow(455, 450, 120, COLOURS.ice, 0.9),
  pebble({ x: 455, y: 455, scale: 2 }),
  sparkle(490, 395, 20, COLOURS.white),
);

const onPurpose = picture(
  titanShore(300, 400, 46),
  ship({ x: 520, y: 310, scale: 0.85, window: false }),
  shadow(380, 528, 220),
  dottedTrail('M260 370Q230 120 160 200Q120 260 135 390'),
  tub(
    pebbles([
      [-70, -14, 1.2],
      [0, -16, 1.3],
      [70, -14, 1.2],
      [-34, -44, 1.2],
      [34, -44, 1.2],
    ]),
    { x: 150, y: 535, scale: 0.72 },
  ),
  swish({ x: 245, y: 400, scale: 0.9 }),
  rumi({ x: 385, y: 378, size: 295, pose: 'hips', mood: 'determined', look: 'left' }),
  pebbles([
    [246, 300, 0.9],
    [210, 190, 1],
    [140, 245, 1],
    [132, 350, 0.9],
  ]),
);

const aPond = picture(
  cabin({ x: 210, y: 185, r: 95, view: [sky(TITAN_HAZE), ground({ y: 230, colour: '#D2853F' })] }),
  glow(220, 380, 220, COLOURS.gold),
  rumiIndoors({ x: 430, y: 365, size: 300, pose: 'cheer', mood: 'proud', flip: true }),
  flat.ellipse(220, 548, 170, 16, '#7FD0FA', { opacity: 0.7 }),
  tub(SPLASHING_DILLY, { x: 215, y: 545, scale: 1.15 }),
  hearts({ x: 320, y: 235 }),
);

const wideAwake = picture(
  cabin({ x: 400, y: 190, r: 95, wall: '#6A62B0', view: sky(TITAN_RAIN) }),
  tub(dillyHead({ y: -36, mood: 'calm', rotate: 18, indoors: true }), { x: 440, y: 505, scale: 0.8 }),
  flat.rect(0, 0, 600, 600, INK, { opacity: 0.25 }),
  sleepMarks({ x: 462, y: 335, scale: 0.8 }),
  glow(230, 380, 240, COLOURS.gold, 0.55),
  ink.ellipse(225, 528, 160, 28, COLOURS.violet),
  rumiIndoors({ x: 250, y: 380, size: 300, pose: 'sit', mood: 'shy', look: 'left', tilt: -5 }),
  thoughtBubble({ x: 160, y: 175, width: 130, height: 100, towards: [195, 268], content: snowflake({}) }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(TITAN_HAZE),
    rumiIndoors({ x: 410, y: 310, size: 440, mood: 'laughing' }),
    tub(SPLASHING_DILLY, { x: 225, y: 575, scale: 1.45 }),
  ),
  pages: [homesick, aLake, justInTime, slowRain, noseToNose, onPurpose, aPond, wideAwake],
};
