import {
  COLOURS,
  dottedTrail,
  exclamationMark,
  flat,
  glow,
  INK,
  musicNote,
  neptune,
  picture,
  questionMark,
  sparkles,
  speechBubble,
  speedLines,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { gale } from '../cast/gale';
import { oona } from '../cast/oona';
import { cover, gust, neptuneClouds, starscape } from '../scenery/outerSpace';
import { ball, bouncingBall, song, turnArrow } from '../scenery/props';

const whoosh = picture(
  neptuneClouds('wild', 420, 31),
  gale({ x: 130, y: 170, scale: 0.8, rotate: 10 }),
  gust({ x: 330, y: 120, scale: 0.7 }),
  gust({ x: 90, y: 420 }),
  speedLines({ x: 440, y: 215, spread: 50, length: 90 }),
  ball(484, 205, 40, 80),
  oona({
    x: 315,
    y: 400,
    size: 200,
    tilt: 32,
    pose: 'cheer',
    mood: 'surprised',
    look: 'up',
    rider: { mood: 'surprised' },
  }),
);

const giveItBack = picture(
  neptuneClouds('wild', 480, 32),
  gale({ x: 125, y: 280, scale: 1.1 }),
  gust({ x: 110, y: 460, scale: 0.9 }),
  oona({
    x: 420,
    y: 385,
    size: 210,
    flip: true,
    pose: 'hips',
    mood: 'determined',
    look: 'left',
    rider: { mood: 'worried' },
  }),
  speechBubble({
    x: 385,
    y: 150,
    width: 190,
    height: 105,
    towards: [380, 245],
    content: [ball(-28, 0, 32), exclamationMark({ x: 40, scale: 0.85, colour: COLOURS.coral })],
  }),
);

const contest = picture(
  neptuneClouds('stormy', 470, 33),
  gale({ x: 120, y: 315, scale: 0.95 }),
  song(
    [
      [150, 215],
      [140, 150],
      [215, 100],
    ],
    0.9,
    COLOURS.ice,
  ),
  song(
    [
      [150, 410],
      [140, 470],
      [225, 505],
    ],
    1.4,
    COLOURS.ice,
  ),
  song(
    [
      [370, 200],
      [370, 155],
      [450, 140],
    ],
    0.8,
  ),
  song(
    [
      [350, 430],
      [375, 475],
      [460, 480],
    ],
    1.1,
    COLOURS.orange,
  ),
  oona({
    x: 390,
    y: 325,
    size: 195,
    flip: true,
    pose: 'cheer',
    mood: 'singing',
    rider: { mood: 'grumpy', wearing: 'earmuffs' },
  }),
);

const eep = picture(
  neptuneClouds('stormy', 520, 34),
  glow(280, 340, 340, COLOURS.lilac, 0.5),
  gale({ x: 110, y: 120, scale: 0.55, mood: 'surprised' }),
  oona({
    x: 270,
    y: 380,
    size: 300,
    pose: 'sit',
    mood: 'surprised',
    look: 'right',
    rider: { mood: 'surprised', wearing: 'earmuffs' },
  }),
  speechBubble({
    x: 474,
    y: 452,
    width: 70,
    height: 58,
    towards: [378, 440],
    content: musicNote({ scale: 0.45, rotate: 40 }),
  }),
);

const barnabysTurn = picture(
  neptuneClouds('gentle', 480, 35),
  oona({ x: 60, y: 410, size: 560, pose: 'stand', mood: 'curious', look: 'up', rider: { mood: 'surprised' } }),
  speechBubble({
    x: 460,
    y: 230,
    width: 130,
    height: 86,
    towards: [365, 275],
    content: [-28, 0, 28].map((x) => flat.circle(x, 0, 8, INK)),
  }),
);

const allTheWayRound = picture(
  neptuneClouds('gentle', 440, 36),
  oona({ x: 215, y: 440, size: 230, pose: 'think', mood: 'wonder', look: 'up', rider: { mood: 'proud' } }),
  speechBubble({
    x: 350,
    y: 170,
    width: 360,
    height: 240,
    towards: [322, 322],
    colour: '#241C66',
    content: [
      neptune({ r: 92 }),
      dottedTrail('M-92-22C-200 20-80 52 0 50S200 20 92-22', COLOURS.gold, 7),
      turnArrow({ y: 4, scale: 0.65, flip: true, rotate: 180 }),
      ball(112, 30, 20),
    ],
  }),
);

const boing = picture(
  neptuneClouds('gentle', 430, 37),
  gale({ x: 140, y: 160, scale: 0.65, mood: 'laughing' }),
  speedLines({ x: 80, y: 350, spread: 70 }),
  oona({ x: 395, y: 355, size: 230, flip: true, pose: 'cheer', mood: 'laughing', rider: { mood: 'laughing' } }),
  bouncingBall(165, 350, 56),
  sparkles({ seed: 37, y: 80, height: 90, x: 280, width: 240 }),
);

const noPing = picture(
  starscape('deep', 38),
  neptune({ x: 130, y: 640, r: 240 }),
  oona({
    x: 330,
    y: 310,
    size: 190,
    pose: 'think',
    mood: 'worried',
    look: 'up',
    rider: { mood: 'worried', look: [-1, -1] },
  }),
  ball(490, 395, 32),
  questionMark({ x: 240, y: 130, rotate: -14, colour: COLOURS.lilac }),
  questionMark({ x: 370, y: 120, scale: 0.7, rotate: 14, colour: COLOURS.lilac }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    '#1B2478',
    '#6FB0FA',
    gale({ x: 170, y: 165, scale: 1.15, rotate: 10 }),
    oona({ x: 385, y: 410, size: 250, flip: true, mood: 'singing', rider: { mood: 'grumpy', wearing: 'earmuffs' } }),
    ball(505, 150, 58),
  ),
  pages: [whoosh, giveItBack, contest, eep, barnabysTurn, allTheWayRound, boing, noPing],
};
