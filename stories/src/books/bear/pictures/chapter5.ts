import {
  clip,
  COLOURS,
  dottedTrail,
  earth,
  exclamationMark,
  flat,
  glow,
  ground,
  ink,
  join,
  picture,
  place,
  shadow,
  sky,
  sleepMarks,
  stars,
  stroke,
  sun,
  tube,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bo, boHead, boOnGround, paw, pillow } from '../cast/bo';
import { flit } from '../cast/flit';
import { mitten, nuka, nukaFromBehind, nukaHead } from '../cast/nuka';
import { curtainedWindow, DARK_WALL, headboard, quilt, room, rug } from '../scenery/indoors';
import {
  aurora,
  AURORA_GREEN,
  AURORA_PINK,
  logHouse,
  nightBubble,
  POLAR_SKY,
  SNOW,
  snowfield,
  snowyFir,
} from '../scenery/outdoors';
import { lamp, tableLamps } from '../scenery/props';
import { brightStars, dipper, SAUCEPAN } from '../scenery/starPictures';

const BRIGHT_WALL = '#FFD9A0';
const GREEN_HEM: Point[] = [
  [-20, 250],
  [130, 330],
  [290, 230],
  [450, 310],
  [610, 200],
];
const PINK_HEM: Point[] = [
  [-20, 130],
  [170, 190],
  [350, 110],
  [610, 170],
];

const NORTHERN_LIGHTS = join(
  sky(POLAR_SKY),
  stars({ seed: 55, count: 50 }),
  aurora(PINK_HEM, AURORA_PINK, 150),
  aurora(GREEN_HEM, AURORA_GREEN, 190),
);

const cover = picture(
  sky(POLAR_SKY),
  aurora(GREEN_HEM, AURORA_GREEN, 270),
  pillow({ x: 300, y: 440, scale: 2.6 }),
  boHead(300, 385, 360, 'asleep', 'ahead', -8),
);

const twelveLamps = picture(
  room(BRIGHT_WALL, 390),
  tube('M90 205H510', COLOURS.wood, 12),
  tableLamps([
    [135, 195, 0.75],
    [218, 195, 0.85],
    [300, 195, 0.7],
    [382, 195, 0.85],
    [465, 195, 0.75],
    [105, 410, 1.2],
    [190, 400, 0.9],
    [500, 410, 1.25],
  ]),
  rug(300, 490, 190, COLOURS.lilac),
  nuka({ x: 300, y: 318, scale: 1.25, seated: true, paws: 'showing', mood: 'worried' }),
  tableLamps([
    [95, 540, 1.05],
    [190, 570, 0.85],
    [415, 570, 0.85],
    [505, 540, 1.05],
  ]),
);

const storytime = picture(
  room(BRIGHT_WALL, 440),
  tableLamps([
    [40, 460, 1.1],
    [560, 460, 1.2],
  ]),
  rug(300, 525, 260, COLOURS.lilac),
  nightBubble({
    x: 305,
    y: 160,
    width: 400,
    height: 170,
    towards: [235, 280],
    content: [
      earth({ x: -122, r: 42, phase: 0.25, darkness: 0.6 }),
      sun({ x: -28, y: -26, r: 20 }),
      brightStars(
        [
          [-36, 38],
          [8, 20],
          [24, -48],
        ],
        9,
      ),
      dipper(SAUCEPAN, { x: 108, y: 4, scale: 0.5, rotate: -10 }),
    ],
  }),
  bo(165, 545, 300, { pose: 'sit', mood: 'happy', look: 'right' }),
  pillow({ x: 290, y: 510, scale: 0.55, rotate: 5 }),
  nuka({ x: 435, y: 372, scale: 1.1, seated: true, paws: 'showing', flip: true, mood: 'thinking', look: [1, 0] }),
);

const reflections = picture(
  room(BRIGHT_WALL, 590),
  curtainedWindow(80, 90, 440, 330, [
    sky(['#3A3470', '#6B5585']),
    place(
      [
        tableLamps([
          [150, 215, 0.7],
          [310, 185, 0.6],
          [455, 215, 0.7],
        ]),
        bo(245, 530, 350, { mood: 'curious' }),
        nuka({ x: 398, y: 305, mood: 'sad' }),
      ],
      { opacity: 0.72 },
    ),
    stroke('M130 330L300 110M170 340L250 236', COLOURS.white, 9, { opacity: 0.2 }),
  ]),
  bo(140, 800, 420, { view: 'back' }),
  nukaFromBehind({ x: 455, y: 480, scale: 1.2 }),
);

const confession = picture(
  room('#F7B98C', 560),
  glow(240, 300, 300, '#FFF6C8', 0.8),
  bo(225, 620, 490, { pose: 'hold', mood: 'shy' }),
  pillow({ x: 225, y: 480, scale: 1.3, rotate: -3 }),
  paw(122, 485, 1.2),
  paw(328, 475, 1.2),
  tube('M380 78H610', COLOURS.wood, 16),
  flit({ x: 455, y: 188, scale: 0.88, rotate: 180, mood: 'surprised', wings: 'folded' }),
  exclamationMark({ x: 385, y: 270, scale: 0.7, rotate: -14 }),
  nuka({ x: 462, y: 425, scale: 1.05, look: [-1, -1] }),
);

const lightsOut = picture(
  room(DARK_WALL, 440),
  tube('M60 215H330', '#7A4A3C', 12),
  ink.rect(385, 130, 170, 312, '#E8B777'),
  clip(flat.rect(400, 145, 140, 297), sky(POLAR_SKY), stars({ seed: 5 }), ground({ y: 390, colour: SNOW })),
  ink.rect(400, 145, 140, 297),
  tableLamps(
    [
      [100, 205, 0.7],
      [195, 205, 0.8],
      [290, 205, 0.7],
      [45, 470, 1.1],
      [500, 545, 1.5],
    ],
    4,
  ),
  nuka({ x: 150, y: 385, paws: 'reaching', mood: 'calm' }),
  boOnGround(338, 550, 300, { pose: 'point', look: 'right' }),
  paw(258, 478, 0.7),
  flit({ x: 225, y: 270, scale: 0.45, rotate: 180, wings: 'folded' }),
  stroke('M452 372l-8-14M470 362v-14', COLOURS.gold, 4),
);

const skyDance = picture(
  NORTHERN_LIGHTS,
  snowfield(470, '#BDEDE6'),
  logHouse({ x: 520, y: 500, scale: 0.42, snowy: true }),
  snowyFir(60, 540, 0.8),
  boOnGround(235, 550, 200, { pose: 'cheer', mood: 'wonder', look: 'up' }),
  shadow(375, 548, 90),
  nuka({ x: 375, y: 440, scale: 0.64, paws: 'cheering', mood: 'excited', look: [0, -1] }),
  flit({ x: 450, y: 335, scale: 0.42, mood: 'laughing', wings: 'raised', rotate: 18 }),
);

const tuckedInBySun = picture(
  sky(POLAR_SKY),
  stars({ seed: 57, count: 40 }),
  aurora(
    [
      [-20, 400],
      [180, 330],
      [400, 380],
      [610, 310],
    ],
    AURORA_GREEN,
    240,
  ),
  snowfield(480, '#BDEDE6'),
  nightBubble({
    x: 270,
    y: 160,
    width: 320,
    height: 170,
    towards: [405, 255],
    content: [
      sun({ x: -98, r: 32 }),
      dottedTrail('M-46-14Q30-70 82-36M-42 0Q10-14 40-34M-46 14Q30 70 82 40', COLOURS.gold, 5),
      earth({ x: 88, y: 2, r: 36 }),
      [-30, 34].map(
        (y) => glow(88, y, 34, AURORA_GREEN) + flat.ellipse(88, y, 19, 6, 'none', { stroke: AURORA_GREEN }),
      ),
    ],
  }),
  flit({ x: 455, y: 290, scale: 0.66, mood: 'excited', look: [-1, 0], rotate: 8 }),
  boOnGround(205, 570, 340, { pose: 'sit', mood: 'sleepy' }),
  nuka({ x: 345, y: 435, scale: 0.88, seated: true, mood: 'calm', rotate: -12 }),
);

const goodNight = picture(
  room('#2E2C7C', 600),
  curtainedWindow(110, 70, 270, 190, place(NORTHERN_LIGHTS, { x: 90, y: 60, scale: 0.55 })),
  lamp({ x: 165, y: 195, scale: 0.55, lit: false }),
  headboard(60, 310, 480),
  glow(280, 330, 280, AURORA_GREEN, 0.22),
  pillow({ x: 140, y: 410, scale: 0.95, rotate: -12 }),
  boHead(282, 400, 230, 'asleep', 'ahead', -10),
  nukaHead({ x: 425, y: 430, mood: 'calm', rotate: -14 }),
  quilt(40, 485, 520, '#B8549A'),
  mitten({ x: 470, y: 520, rotate: 20, scale: 0.85 }),
  paw(215, 492),
  tube('M430 78H610', '#7A4A3C', 16),
  flit({ x: 470, y: 178, scale: 0.8, rotate: 180, wings: 'folded', mood: 'calm' }),
  sleepMarks({ x: 345, y: 318, scale: 0.7 }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [twelveLamps, storytime, reflections, confession, lightsOut, skyDance, tuckedInBySun, goodNight],
};
