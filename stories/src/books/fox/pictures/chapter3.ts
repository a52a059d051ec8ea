import {
  burst,
  dottedTrail,
  glow,
  heart,
  milkyWay,
  nebula,
  picture,
  questionMark,
  shadow,
  speechBubble,
  speedLines,
  star,
  stroke,
  thoughtBubble,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bolt } from '../cast/bolt';
import { dragon, dragonEgg } from '../cast/dragon';
import { juno } from '../cast/juno';
import { fishCan, trail, treads } from '../scenery/clues';
import { potatoMoon, starMoon } from '../scenery/landmarks';
import { boulder, cover, landscape, smallSun } from '../scenery/mars';
import { magnifier } from '../scenery/props';

// The quick moon rises in the west, on Juno's side, and the slow one in the east, on Bolt's.
const onWatch = picture(
  landscape({ light: 'night', horizon: 380, seed: 31, beyond: milkyWay({ y: 190, rotate: -18 }) }),
  glow(300, 440, 260, '#FFC98A', 0.35),
  bolt({ x: 400, y: 505, scale: 1.05, mood: 'excited', look: [1, -0.3] }),
  juno({ x: 205, y: 510, size: 260, pose: 'sit', mood: 'determined', look: 'left', flip: true }),
  boulder(50, 590, 80, 'night'),
  boulder(560, 600, 60, 'night'),
);

const potatoRises = picture(
  landscape({
    light: 'night',
    horizon: 460,
    seed: 32,
    beyond: [speedLines({ x: 150, y: 300, rotate: -70, spread: 70 }), potatoMoon(180, 215, 70)],
  }),
  juno({ x: 400, y: 600, size: 310, pose: 'reach', mood: 'wonder', look: 'left', flip: true }),
  thoughtBubble({
    x: 420,
    y: 150,
    width: 140,
    height: 120,
    towards: [430, 240],
    content: dragonEgg({ scale: 0.95, rotate: 12 }),
  }),
);

const tinyLight = picture(
  landscape({ light: 'night', horizon: 450, seed: 33, beyond: starMoon(480, 170, 26) }),
  juno({ x: 95, y: 500, size: 150, pose: 'point', flip: true, look: 'left' }),
  bolt({ x: 320, y: 610, scale: 1.65, look: [1, -1], nod: -12, hand: [106, -190] }),
);

const quarrel = picture(
  landscape({ light: 'night', horizon: 420, seed: 34 }),
  glow(300, 380, 300, '#FF5F6D', 0.55),
  juno({ x: 175, y: 560, size: 280, pose: 'point', mood: 'determined', look: 'right', tilt: 7 }),
  bolt({ x: 455, y: 555, scale: 1.15, flip: true, mood: 'grumpy', nod: 8, look: [1, 0] }),
  stroke('M312 300l16 22l-22 14l22 20l-14 24', '#FFD66E', 7),
  burst({ x: 215, y: 150, r: 88, colour: '#FF9A8A' }),
  potatoMoon(215, 150, 37),
  speechBubble({
    x: 420,
    y: 180,
    width: 150,
    height: 120,
    towards: [430, 290],
    colour: '#CFF1FF',
    content: star(0, 2, 40),
  }),
);

const rollingAway = picture(
  landscape({ light: 'night', horizon: 270, seed: 35 }),
  treads('M290 560Q330 420 420 345', 14),
  treads('M390 570Q390 430 470 348', 14),
  bolt({ x: 455, y: 345, scale: 0.65, mood: 'sad', look: [1, 1], nod: 18 }),
  juno({ x: 190, y: 550, size: 320, pose: 'sit', mood: 'sad', look: 'right' }),
  boulder(540, 560, 56, 'night'),
);

const twoMoons = picture(
  landscape({
    light: 'night',
    horizon: 470,
    seed: 36,
    beyond: [
      nebula({ y: 260, seed: 3, colours: ['#4F8DF5', '#2EC4B0'] }),
      dottedTrail('M20 340Q90 200 210 176', '#C9C2FF'),
      potatoMoon(285, 170, 52),
      starMoon(440, 200, 28),
    ],
  }),
  bolt({ x: 400, y: 550, scale: 0.9, fromBehind: true, nod: -10 }),
  juno({ x: 220, y: 555, size: 220, pose: 'reach', view: 'back' }),
);

const sorry = picture(
  landscape({ light: 'night', horizon: 430, seed: 37, beyond: [starMoon(330, 120), potatoMoon(450, 150, 36)] }),
  glow(300, 420, 280, '#FFC98A', 0.5),
  bolt({ x: 445, y: 540, scale: 1.25, flip: true, mood: 'calm', nod: 8, hand: [128, -62] }),
  juno({ x: 190, y: 540, size: 290, pose: 'walk', mood: 'shy', look: 'right', tilt: 4 }),
  heart({ x: 325, y: 250 }),
);

const sardines = picture(
  landscape({ light: 'morning', horizon: 340, seed: 38, beyond: smallSun(500, 230) }),
  trail([410, 560], [620, 500], { count: 5, far: 0.6 }),
  bolt({ x: 460, y: 455, scale: 0.85, flip: true, look: [1, 1], nod: 12 }),
  juno({ x: 160, y: 530, size: 260, pose: 'think', mood: 'curious', look: 'right' }),
  magnifier({ x: 90, y: 560, rotate: 84, scale: 0.8 }),
  shadow(320, 520, 150),
  fishCan({ x: 320, y: 482, scale: 1.25, rotate: -5 }),
  thoughtBubble({
    x: 330,
    y: 145,
    width: 240,
    height: 140,
    towards: [228, 244],
    content: [
      dragon({ x: -36, y: 4, scale: 0.8, holding: fishCan({ x: 12, y: -14, scale: 0.45 }) }),
      questionMark({ x: 74 }),
    ],
  }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    { light: 'night' },
    potatoMoon(410, 170, 95),
    starMoon(130, 130, 36),
    juno({ x: 230, y: 590, size: 340, pose: 'reach', mood: 'wonder', look: 'up' }),
  ),
  pages: [onWatch, potatoRises, tinyLight, quarrel, rollingAway, twoMoons, sorry, sardines],
};
