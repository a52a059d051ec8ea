import {
  cloud,
  COLOURS,
  dottedTrail,
  flat,
  glow,
  neptune,
  picture,
  place,
  questionMark,
  sleepMarks,
  soundWaves,
  speedLines,
  thoughtBubble,
  tube,
  uranus,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { barnaby } from '../cast/barnaby';
import { oona } from '../cast/oona';
import { cloudBank, cover, farSun, starscape, uranusClouds } from '../scenery/outerSpace';
import { ball, cloudBeard, sandwich, song, turnArrow } from '../scenery/props';

const fallenOver = picture(
  starscape('violet', 21),
  uranus({ x: 410, y: 260, r: 130 }),
  oona({
    x: 175,
    y: 430,
    size: 180,
    pose: 'shrug',
    mood: 'worried',
    look: 'right',
    rider: { mood: 'thinking', look: [1, -1] },
  }),
  ball(335, 490, 30),
  questionMark({ x: 170, y: 220, rotate: -80 }),
);

const heaveHo = picture(
  starscape('teal', 22),
  uranus({ x: 760, y: 330, r: 340, rings: false }),
  song([
    [170, 230],
    [140, 160],
    [240, 110],
    [340, 130],
  ]),
  speedLines({ x: 110, y: 370, length: 160, spread: 170 }),
  oona({ x: 275, y: 360, size: 240, pose: 'point', tilt: 8, mood: 'singing', rider: { mood: 'worried' } }),
  [
    cloud({ x: 470, y: 270, scale: 0.6, rotate: -60 }),
    cloud({ x: 470, y: 470, scale: 0.6, rotate: 240 }),
    cloud({ x: 490, y: 370, scale: 0.8, rotate: -90 }),
  ],
);

const beards = picture(
  uranusClouds(330, 23),
  [cloud({ x: 90, y: 240, scale: 0.7, rotate: -24 }), cloud({ x: 520, y: 200, scale: 0.6, rotate: 24 })],
  oona({
    x: 270,
    y: 320,
    size: 330,
    pose: 'shrug',
    mood: 'surprised',
    bearded: true,
    rider: { mood: 'grumpy', wearing: 'beard' },
  }),
  cloudBank(560, '#F2FFFD', 'front'),
);

const noSunset = picture(
  uranusClouds(400, 24),
  dottedTrail('M130 170a170 62 0 1 0 340 0a170 62 0 1 0-340 0', COLOURS.gold),
  place([farSun(130, 170, 16), farSun(300, 108, 16), farSun(300, 232, 16)], { opacity: 0.55 }),
  farSun(470, 170, 26),
  oona({ x: 280, y: 425, size: 190, pose: 'sit', mood: 'sleepy', look: 'up', rider: { mood: 'sleepy' } }),
  ball(462, 490, 34),
  sleepMarks({ x: 440, y: 360 }),
  cloudBank(560, '#E4FDF8', 'bed'),
);

const oneSandwich = picture(
  uranusClouds(440, 25),
  farSun(110, 150),
  oona({
    x: 215,
    y: 390,
    size: 270,
    pose: 'point',
    mood: 'surprised',
    look: 'right',
    rider: { mood: 'sleepy' },
    holding: sandwich({ x: 50, y: -22, scale: 1.15 }),
  }),
  thoughtBubble({
    x: 425,
    y: 160,
    width: 200,
    height: 150,
    towards: [366, 262],
    content: [
      barnaby({ y: 26, scale: 0.65, mood: 'sleepy' }),
      cloudBeard({ y: 16, scale: 0.7 }),
      tube('M62 56V0q0-16-14-12', COLOURS.wood, 5, 3),
    ],
  }),
);

const sunnyEnd = picture(
  starscape('deep', 26),
  flat.path('M90 185L320 95V275Z', COLOURS.gold, { opacity: 0.22 }),
  farSun(100, 185, 26),
  dottedTrail('M180 185H460'),
  ball(320, 185, 90, -90, 0.75),
  turnArrow({ x: 345, y: 180, rotate: 90, scale: 0.75 }),
  uranus({ x: 135, y: 420, r: 62, phase: 0.75, darkness: 0.55 }),
  oona({
    x: 400,
    y: 415,
    size: 210,
    flip: true,
    tilt: 14,
    pose: 'reach',
    mood: 'wonder',
    look: 'up',
    rider: { mood: 'proud' },
  }),
);

const rolling = picture(
  starscape('rose', 27),
  uranus({ x: 470, y: 140, r: 60 }),
  dottedTrail('M-10 330C90 330 150 230 90 200S20 330 200 400'),
  turnArrow({ x: 290, y: 150, scale: 1.2, rotate: -8 }),
  turnArrow({ x: 320, y: 535, scale: 1.2, rotate: 176 }),
  oona({ x: 310, y: 345, size: 240, tilt: 140, pose: 'cheer', mood: 'laughing', rider: { mood: 'worried' } }),
  ball(105, 470, 36, 90),
);

const blueSpeck = picture(
  starscape('teal', 28),
  uranus({ x: 20, y: 560, r: 150 }),
  glow(490, 210, 60, COLOURS.blue),
  neptune({ x: 490, y: 210, r: 20 }),
  soundWaves({ x: 490, y: 210, rotate: 165, count: 3, gap: 28, colour: COLOURS.gold }),
  oona({
    x: 230,
    y: 320,
    size: 220,
    tilt: 62,
    mood: 'curious',
    look: 'up',
    pinging: true,
    rider: { mood: 'happy', look: [0, -1] },
  }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    '#14466E',
    '#2FB5B0',
    uranus({ x: 410, y: 240, r: 140 }),
    oona({ x: 215, y: 400, size: 240, tilt: 50, mood: 'laughing', rider: { mood: 'surprised' } }),
  ),
  pages: [fallenOver, heaveHo, beards, noSunset, oneSandwich, sunnyEnd, rolling, blueSpeck],
};
