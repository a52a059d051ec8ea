import {
  burst,
  COLOURS,
  dottedTrail,
  exclamationMark,
  flat,
  glow,
  INK,
  musicNote,
  neptune,
  picture,
  place,
  questionMark,
  sparkles,
  speechBubble,
  speedLines,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { oona } from '../cast/oona';
import { cover, gust, neptuneClouds, starscape } from '../scenery/outerSpace';
import { ball, song, turnArrow } from '../scenery/props';

const whoosh = picture(
  neptuneClouds('wild', 400, 31),
  [gust({ x: 150, y: 150 }), gust({ x: 400, y: 470, scale: 1.2 })],
  speedLines({ x: 430, y: 190, spread: 60 }),
  ball(478, 180, 42, 80),
  oona({
    x: 235,
    y: 350,
    size: 220,
    tilt: 22,
    pose: 'cheer',
    mood: 'surprised',
    look: 'right',
    rider: { mood: 'surprised' },
  }),
);

const giveItBack = picture(
  neptuneClouds('wild', 470, 32),
  [gust({ x: 120, y: 210, scale: 1.5 }), gust({ x: 40, y: 420, scale: 1.1 })],
  oona({
    x: 385,
    y: 370,
    size: 240,
    flip: true,
    pose: 'hips',
    mood: 'determined',
    look: 'left',
    rider: { mood: 'worried' },
  }),
  speechBubble({
    x: 370,
    y: 125,
    width: 190,
    height: 105,
    towards: [345, 215],
    content: [ball(-28, 0, 32), exclamationMark({ x: 40, scale: 0.85, colour: COLOURS.coral })],
  }),
);

const contest = picture(
  neptuneClouds('stormy', 450, 33),
  [gust({ x: 130, y: 150, scale: 1.5, rotate: -16 }), gust({ x: 120, y: 490, scale: 1.5, rotate: 10 })],
  song(
    [
      [300, 280],
      [330, 130],
      [430, 100],
      [510, 170],
    ],
    1.1,
  ),
  song(
    [
      [300, 420],
      [370, 510],
      [490, 480],
    ],
    1.5,
    COLOURS.orange,
  ),
  oona({
    x: 320,
    y: 325,
    size: 220,
    flip: true,
    pose: 'cheer',
    mood: 'singing',
    rider: { mood: 'grumpy', wearing: 'earmuffs' },
  }),
);

const eep = picture(
  neptuneClouds('stormy', 520, 34),
  glow(280, 340, 340, COLOURS.lilac, 0.5),
  oona({
    x: 235,
    y: 350,
    size: 330,
    pose: 'shrug',
    mood: 'surprised',
    look: 'right',
    rider: { mood: 'surprised', wearing: 'earmuffs' },
  }),
  speechBubble({
    x: 485,
    y: 430,
    width: 66,
    height: 54,
    towards: [400, 440],
    content: musicNote({ scale: 0.4, rotate: 40 }),
  }),
);

const barnabysTurn = picture(
  neptuneClouds('gentle', 480, 35),
  oona({ x: 110, y: 400, size: 560, pose: 'stand', mood: 'curious', look: 'up', rider: { mood: 'surprised' } }),
  speechBubble({
    x: 460,
    y: 190,
    width: 120,
    height: 80,
    towards: [405, 255],
    content: [-28, 0, 28].map((x) => flat.circle(x, 0, 8, INK)),
  }),
);

const allTheWayRound = picture(
  starscape('violet', 36),
  neptune({ x: 340, y: 220, r: 145 }),
  dottedTrail('M200 180C70 240 240 300 350 292S620 230 480 176', COLOURS.gold, 8),
  place(turnArrow({ flip: true, rotate: 180 }), { x: 330, y: 236 }),
  ball(490, 252, 24),
  oona({ x: 200, y: 455, size: 220, pose: 'think', mood: 'wonder', look: 'up', rider: { mood: 'proud' } }),
);

const boing = picture(
  neptuneClouds('gentle', 430, 37),
  gust({ x: 110, y: 170 }),
  burst({ x: 215, y: 330, r: 76 }),
  speedLines({ x: 90, y: 320, spread: 70 }),
  oona({ x: 390, y: 345, size: 230, flip: true, pose: 'cheer', mood: 'laughing', rider: { mood: 'laughing' } }),
  ball(155, 322, 58, -30),
  sparkles({ seed: 37, y: 80, height: 110, x: 280, width: 240 }),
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
    [gust({ x: 220, y: 130, scale: 1.4 }), gust({ x: 330, y: 500, scale: 1.4 })],
    oona({ x: 260, y: 340, size: 280, tilt: 16, mood: 'singing', rider: { mood: 'grumpy', wearing: 'earmuffs' } }),
    ball(505, 150, 58),
  ),
  pages: [whoosh, giveItBack, contest, eep, barnabysTurn, allTheWayRound, boing, noPing],
};
