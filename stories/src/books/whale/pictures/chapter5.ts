import {
  cloud,
  COLOURS,
  dottedTrail,
  droplet,
  glow,
  heart,
  hearts,
  ink,
  milkyWay,
  picture,
  porthole,
  questionMark,
  rays,
  sky,
  soundWaves,
  sparkle,
  speechBubble,
  stars,
  stroke,
  sun,
  tube,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { fish } from '../cast/fish';
import { grandpa } from '../cast/grandpa';
import { oona } from '../cast/oona';
import { songbird } from '../cast/songbird';
import { voyager } from '../cast/voyager';
import { cover, farSun, starscape } from '../scenery/outerSpace';
import { ball, earmuffs, goldenRecord, song, songSheet, turnArrow } from '../scenery/props';
import { lighthouse, openSea, waves } from '../scenery/sea';

const atLast = picture(
  starscape('deep', 51),
  milkyWay({ y: 280 }),
  farSun(130, 150, 14),
  glow(410, 230, 190, COLOURS.gold, 0.4),
  dottedTrail('M170 158L320 192', COLOURS.gold),
  voyager({ x: 400, y: 215, scale: 0.62, rotate: -62, mood: 'calm' }),
  oona({ x: 195, y: 435, size: 190, view: 'back', tilt: 8, pinging: true }),
  ball(370, 480, 34),
);

const hello = picture(
  starscape('teal', 52),
  songSheet({ x: 350, y: 385 }),
  voyager({ x: 430, y: 230, scale: 0.72, rotate: -8, mood: 'surprised' }),
  oona({ x: 185, y: 350, size: 195, pose: 'point', mood: 'shy', look: 'right', rider: { mood: 'proud' } }),
  speechBubble({
    x: 225,
    y: 130,
    width: 150,
    height: 100,
    towards: [185, 200],
    content: [heart({ x: -22, scale: 0.8 }), questionMark({ x: 30, scale: 0.75 })],
  }),
);

const unheardRecord = picture(
  starscape('violet', 53),
  glow(380, 420, 200, COLOURS.gold, 0.7),
  voyager({ x: 370, y: 255, scale: 1.35, rotate: -6, mood: 'sad' }),
  [sparkle(430, 380, 22, COLOURS.white), sparkle(335, 455, 14, COLOURS.white)],
  oona({
    x: 125,
    y: 250,
    size: 140,
    tilt: 22,
    pose: 'think',
    mood: 'wonder',
    look: 'down',
    rider: { mood: 'thinking', look: [1, 1] },
  }),
);

const spinning = picture(
  starscape('amber', 54),
  voyager({ x: 440, y: 190, scale: 0.68, rotate: 8, mood: 'excited', record: false }),
  glow(420, 430, 190, COLOURS.gold),
  goldenRecord({ x: 420, y: 430, scale: 0.98 }),
  tube('M440 296L500 340L462 394', COLOURS.ice, 7, 4),
  ink.path('M450 384L474 398L448 418Z', COLOURS.coral, { width: 4 }),
  turnArrow({ x: 420, y: 540, rotate: 180, scale: 0.8 }),
  oona({
    x: 175,
    y: 360,
    size: 210,
    tilt: 12,
    pose: 'point',
    mood: 'determined',
    look: 'right',
    rider: { mood: 'excited' },
  }),
);

const soundsOfEarth = picture(
  starscape('amber', 55),
  rays({ x: 450, y: 470, colour: COLOURS.gold }),
  stroke('M450 470C560 300 440 130 300 150S120 200 110 230', COLOURS.gold, 70, { opacity: 0.25 }),
  porthole(125, 215, 50, [
    cloud({ x: 125, y: 200, scale: 0.42 }),
    [103, 125, 147].map((x) => droplet({ x, y: 236, scale: 0.45 })),
  ]),
  porthole(245, 135, 50, songbird({ x: 245, y: 138, scale: 0.8 })),
  porthole(415, 205, 100, grandpa({ x: 445, y: 228, scale: 0.62, mood: 'singing' })),
  goldenRecord({ x: 460, y: 470, scale: 0.62 }),
  song(
    [
      [460, 430],
      [490, 360],
    ],
    0.9,
  ),
  oona({ x: 215, y: 440, size: 195, pose: 'hold', mood: 'wonder', look: 'up', rider: { mood: 'calm' } }),
);

const goodbye = picture(
  starscape('violet', 56),
  milkyWay({ x: 400, y: 160 }),
  dottedTrail('M290 400Q350 370 370 310'),
  voyager({ x: 390, y: 180, scale: 0.66, rotate: 12, mood: 'laughing' }),
  ball(497, 226, 32),
  oona({
    x: 185,
    y: 420,
    size: 210,
    pose: 'wave',
    mood: 'happy',
    look: 'right',
    rider: { mood: 'happy', look: [1, -1] },
  }),
  hearts({ x: 400, y: 450, scale: 0.8 }),
);

const endOfTheSong = picture(
  sky('dusk'),
  sun({ x: 290, y: 270, r: 120, rays: false, outline: false }),
  openSea(330, '#6A6FD6', 290),
  grandpa({ x: 470, y: 335, scale: 0.85, mood: 'laughing' }),
  oona({ x: 170, y: 350, size: 185, helmet: false, mood: 'singing', rider: { mood: 'singing' } }),
  song(
    [
      [250, 310],
      [265, 210],
      [330, 150],
      [410, 140],
    ],
    0.7,
    COLOURS.paper,
  ),
  waves(418, '#4C7FD9', 40, 0.94),
  fish({ x: 200, y: 490, scale: 0.75, mood: 'calm' }),
  fish({ x: 400, y: 492, scale: 0.75, flip: true, mood: 'laughing', colour: COLOURS.gold }),
  [earmuffs({ x: 95, y: 540, scale: 0.65, rotate: -40 }), earmuffs({ x: 305, y: 545, scale: 0.65, rotate: 160 })],
);

const listening = picture(
  sky('night'),
  milkyWay({ y: 190 }),
  stars({ seed: 58, height: 400 }),
  glow(440, 140, 110, COLOURS.gold, 0.6),
  voyager({ x: 440, y: 128, scale: 0.26, rotate: 12, mood: 'laughing' }),
  ball(482, 146, 12),
  soundWaves({ x: 420, y: 160, rotate: 125, count: 3, gap: 34, colour: COLOURS.gold }),
  openSea(420, '#2F62C4', 450),
  lighthouse({ x: 510, y: 424, scale: 0.7 }),
  oona({
    x: 240,
    y: 400,
    size: 250,
    helmet: false,
    mood: 'happy',
    look: 'up',
    rider: { mood: 'calm', blushing: true },
  }),
  waves(495, '#2B6CC4', 30),
  fish({ x: 440, y: 520, scale: 0.55, flip: true, mood: 'calm', colour: COLOURS.pink }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    '#6B3566',
    '#F5A95A',
    goldenRecord({ x: 385, y: 225, scale: 1.8 }),
    oona({ x: 225, y: 410, size: 250, pose: 'cheer', mood: 'singing', rider: { mood: 'singing' } }),
  ),
  pages: [atLast, hello, unheardRecord, spinning, soundsOfEarth, goodbye, endOfTheSong, listening],
};
