import {
  cloud,
  COLOURS,
  dottedTrail,
  exclamationMark,
  glow,
  jupiter,
  mars,
  milkyWay,
  moon,
  musicNote,
  picture,
  questionMark,
  rays,
  saturn,
  sky,
  soundWaves,
  sparkle,
  speedLines,
  stars,
  sun,
  thoughtBubble,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { fish } from '../cast/fish';
import { grandpa } from '../cast/grandpa';
import { oona } from '../cast/oona';
import { voyager } from '../cast/voyager';
import { cover, starscape } from '../scenery/outerSpace';
import { ball, bouncingBall, song } from '../scenery/props';
import { bubbles, lighthouse, openSea, seabed, splash, underwater, waves } from '../scenery/sea';

const nightSong = picture(
  sky('night'),
  stars({ height: 300 }),
  moon({ x: 130, y: 140, r: 44 }),
  openSea(300, '#2F62C4', 110),
  lighthouse({ x: 510, y: 304, scale: 0.7 }),
  song([
    [330, 300],
    [400, 210],
    [380, 130],
    [470, 80],
  ]),
  oona({ x: 250, y: 280, size: 230, helmet: false, pose: 'cheer', mood: 'singing', rider: { mood: 'grumpy' } }),
  waves(368, '#2B7AD1', 20, 0.92),
  bubbles('night', 400, 150),
  seabed(),
  fish({ x: 160, y: 462, scale: 0.85, muffled: true, mood: 'grumpy' }),
  fish({ x: 310, y: 490, scale: 0.7, muffled: true, mood: 'sleepy', colour: COLOURS.pink }),
  fish({ x: 450, y: 450, scale: 0.9, flip: true, muffled: true, mood: 'worried', colour: COLOURS.gold }),
);

const grandpasTale = picture(
  underwater(),
  grandpa({ x: 450, y: 380, scale: 0.95, mood: 'thinking' }),
  thoughtBubble({
    x: 240,
    y: 150,
    width: 250,
    height: 160,
    towards: [330, 272],
    colour: '#2B2273',
    content: [
      voyager({ x: -36, y: -12, scale: 0.36 }),
      musicNote({ x: 56, y: -20, scale: 0.6 }),
      questionMark({ x: 84, y: 16, scale: 0.6 }),
    ],
  }),
  oona({
    x: 165,
    y: 430,
    size: 170,
    helmet: false,
    pose: 'reach',
    mood: 'wonder',
    look: 'up',
    rider: { mood: 'worried' },
  }),
);

const liftOff = picture(
  sky('dawn'),
  sun({ x: 480, y: 440, r: 84, rays: false, outline: false }),
  cloud({ x: 90, y: 170, scale: 0.8 }),
  openSea(460, '#4C9BE8', 480),
  splash({ x: 190, y: 530, scale: 0.95 }),
  grandpa({ x: 470, y: 520, scale: 0.45, mood: 'laughing' }),
  waves(530, '#3C8FE0'),
  oona({ x: 290, y: 245, size: 230, pose: 'jump', mood: 'laughing', rider: { mood: 'surprised' } }),
  ball(488, 190, 40),
);

const lookingBack = picture(
  starscape('violet', 3),
  sun({ x: 110, y: 170, r: 17 }),
  mars({ x: 170, y: 250, r: 11, phase: 0.75 }),
  jupiter({ x: 90, y: 520, r: 170 }),
  oona({
    x: 385,
    y: 300,
    size: 220,
    flip: true,
    pose: 'shrug',
    mood: 'surprised',
    look: 'left',
    rider: { mood: 'thinking' },
  }),
  ball(226, 372, 40),
  exclamationMark({ x: 250, y: 140, rotate: -14 }),
);

const growingSong = picture(
  starscape('rose', 5),
  rays({ x: 240, y: 380 }),
  song(
    [
      [330, 330],
      [440, 300],
      [490, 230],
    ],
    1.2,
  ),
  song(
    [
      [250, 260],
      [250, 130],
      [350, 110],
    ],
    1.4,
    COLOURS.ice,
  ),
  sun({ x: 470, y: 130, r: 15 }),
  oona({ x: 240, y: 400, size: 290, pose: 'cheer', mood: 'singing', rider: { mood: 'grumpy', wearing: 'earmuffs' } }),
  ball(480, 420, 50),
);

const runawayBall = picture(
  starscape('teal', 6),
  jupiter({ x: 540, y: 560, r: 110 }),
  dottedTrail('M330 320Q390 190 500 130'),
  ball(372, 250, 36),
  ball(436, 178, 19, 90),
  glow(502, 128, 36, COLOURS.gold),
  ball(502, 128, 8),
  oona({
    x: 215,
    y: 410,
    size: 220,
    pose: 'cheer',
    mood: 'worried',
    look: 'right',
    rider: { mood: 'thinking', look: [1, -1] },
  }),
);

const bigAsEver = picture(
  starscape('amber', 7),
  sun({ x: 330, y: 110, r: 14 }),
  speedLines({ x: 50, y: 370, spread: 180 }),
  oona({ x: 215, y: 370, size: 280, pose: 'fly', mood: 'laughing', rider: { mood: 'proud' } }),
  bouncingBall(466, 335, 54),
);

const firstPing = picture(
  starscape('deep', 8),
  milkyWay({ y: 220 }),
  saturn({ x: 490, y: 490, r: 56 }),
  sparkle(490, 140, 14, COLOURS.white),
  soundWaves({ x: 490, y: 140, rotate: 160, count: 5, gap: 30, colour: COLOURS.gold }),
  oona({ x: 220, y: 380, size: 230, pose: 'fly', mood: 'wonder', look: 'up', pinging: true, rider: { mood: 'calm' } }),
  ball(420, 340, 38),
);

export const pictures: ChapterPictures = {
  cover: cover(
    '#5B34A8',
    '#E8798F',
    sun({ x: 490, y: 120, r: 48 }),
    oona({ x: 260, y: 360, size: 310, mood: 'surprised', look: 'right', rider: { mood: 'thinking' } }),
  ),
  pages: [nightSong, grandpasTale, liftOff, lookingBack, growingSong, runawayBall, bigAsEver, firstPing],
};
