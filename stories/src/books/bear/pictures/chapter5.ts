import {
  actor,
  character,
  clip,
  COLOURS,
  dottedTrail,
  earth,
  flat,
  glow,
  ground,
  ink,
  picture,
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
import { bo, boHead, boOnGround, livingBo, livingBoHead, paw, pillow } from '../cast/bo';
import { flyingFlit, hangingFlit } from '../cast/flit';
import { livingNuka, mitten, nukaFromBehind, nukaHead } from '../cast/nuka';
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

const cover = picture(
  sky(POLAR_SKY),
  aurora(GREEN_HEM, AURORA_GREEN, 270),
  pillow({ x: 300, y: 440, scale: 2.6 }),
  boHead({ x: 300, y: 385, size: 360, mood: 'calm', view: 'threeQuarter', tilt: -8 }),
);

const twelveLamps = picture(
  room(BRIGHT_WALL, 390),
  tube('M90 205H510', COLOURS.wood, 12),
  actor(
    'lamps',
    tableLamps([
      [135, 195, 0.75],
      [218, 195, 0.85],
      [300, 195, 0.7],
      [382, 195, 0.85],
      [465, 195, 0.75],
    ]),
    { tap: 'glimmer' },
  ),
  tableLamps([
    [105, 410, 1.2],
    [190, 400, 0.9],
    [510, 410, 1.25],
  ]),
  rug(300, 490, 190, COLOURS.lilac),
  livingNuka(
    { x: 300, y: 318, scale: 1.25, seated: true, paws: 'showing', mood: 'worried', lookAt: [420, 335] },
    {
      opens: { motion: 'shiver', after: 1200 },
      before: { mood: 'proud', paws: 'down' },
      tap: 'shiver',
      tapped: { mood: 'embarrassed' },
    },
  ),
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
    towards: [235, 290],
    content: [
      actor('earth', earth({ x: -122, r: 42, phase: 0.25, darkness: 0.6 }), {
        opens: { motion: 'appear', after: 300 },
        pivot: 'middle',
      }),
      actor(
        'suns',
        [
          sun({ x: -28, y: -26, r: 20 }),
          brightStars(
            [
              [-36, 38],
              [8, 20],
              [24, -48],
            ],
            9,
          ),
        ],
        {
          opens: { motion: 'appear', after: 1200 },
          pivot: 'middle',
        },
      ),
      actor('saucepan', dipper(SAUCEPAN, { x: 108, y: 4, scale: 0.5, rotate: -10 }), {
        opens: { motion: 'appear', after: 2100 },
        tap: 'wiggle',
        pivot: 'middle',
      }),
    ],
  }),
  livingBo(
    { x: 160, y: 545, size: 290, pose: 'sit', mood: 'talking', reachFor: [300, 420], lookAt: [340, 395] },
    { tap: 'squash', tapped: { mood: 'laughing' } },
  ),
  livingNuka(
    { x: 440, y: 385, scale: 1.05, seated: true, paws: 'showing', mood: 'curious', lookAt: [290, 170] },
    { tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
  pillow({ x: 300, y: 520, scale: 0.5, rotate: 5 }),
);

const GLASS = '#4A3F78';

const reflections = picture(
  room(BRIGHT_WALL, 590),
  curtainedWindow(80, 90, 440, 330, [
    sky([GLASS, '#6B5585']),
    tableLamps([
      [150, 215, 0.7],
      [310, 185, 0.6],
      [455, 215, 0.7],
    ]),
    livingBo(
      { x: 240, y: 530, size: 340, mood: 'thinking' },
      { opens: 'dawn', tap: 'hold', tapped: { mood: 'giggling' } },
    ),
    livingNuka(
      { x: 392, y: 305, mood: 'sad' },
      { opens: { motion: 'dawn', sound: null }, tap: 'hold', tapped: { mood: 'surprised' } },
    ),
    flat.rect(80, 90, 440, 330, GLASS, { opacity: 0.3 }),
    stroke('M130 330L300 110M170 340L250 236', COLOURS.white, 9, { opacity: 0.2 }),
  ]),
  actor('watchers', [bo({ x: 140, y: 810, size: 420, view: 'back' }), nukaFromBehind({ x: 455, y: 490, scale: 1.2 })], {
    idle: 'breathe',
  }),
);

const confession = picture(
  room('#F7B98C', 560),
  glow(240, 300, 300, '#FFF6C8', 0.8),
  tube('M370 88H610', COLOURS.wood, 16),
  livingBo(
    {
      x: 190,
      y: 610,
      size: 440,
      pose: 'hold',
      mood: 'shy',
      lookAt: [460, 420],
      holding: pillow({ x: 10, y: 10, scale: 1.05, rotate: 4 }),
    },
    {
      opens: { motion: 'swell', ms: 1800, sound: 'hum' },
      before: { mood: 'calm' },
      tap: 'hold',
      tapped: { mood: 'embarrassed' },
    },
  ),
  hangingFlit(
    { x: 445, y: 92, scale: 0.82, mood: 'surprised', wings: 'spread', lookAt: [200, 290] },
    {
      opens: { motion: 'shiver', after: 2000, ms: 500, sound: 'pop' },
      before: { mood: 'happy', wings: 'folded' },
      tapped: { mood: 'giggling' },
    },
  ),
  livingNuka(
    { x: 462, y: 420, scale: 1.05, mood: 'curious', lookAt: [200, 290] },
    { tap: 'squash', tapped: { mood: 'shy' } },
  ),
);

const SHELF = [
  [100, 205, 0.7],
  [195, 205, 0.8],
  [290, 205, 0.7],
] as const;
const JOINED_PAWS: Point = [252, 470];

const lightsOut = picture(
  room(DARK_WALL, 440),
  ink.rect(385, 130, 170, 312, '#E8B777'),
  clip(flat.rect(400, 145, 140, 297), sky(POLAR_SKY), stars({ seed: 5 }), ground({ y: 390, colour: SNOW })),
  ink.rect(400, 145, 140, 297),
  tube('M60 215H330', '#7A4A3C', 12),
  SHELF.map((spot, i) =>
    actor(`lamp ${i + 1}`, tableLamps([spot], 1), {
      opens: { motion: 'hold', after: 700 * (i + 1), ms: 100, sound: 'pop' },
      before: tableLamps([spot]),
    }),
  ),
  tableLamps(
    [
      [45, 470, 1.1],
      [530, 560, 1.2],
    ],
    2,
  ),
  hangingFlit({ x: 150, y: 218, scale: 0.45, lookAt: [330, 340] }, { tapped: { mood: 'proud' } }),
  actor(
    'cousins',
    [
      livingNuka(
        { x: 160, y: 388, paws: 'reaching', mood: 'shy', lookAt: [340, 330] },
        { tap: 'hold', tapped: { mood: 'calm' } },
      ),
      boOnGround(
        {
          x: 340,
          y: 550,
          size: 290,
          pose: 'walk',
          flip: false,
          mood: 'happy',
          reachFor: [470, 400],
          grip: JOINED_PAWS,
          lookAt: [160, 388],
        },
        { tap: 'hold', tapped: { mood: 'calm' } },
      ),
    ],
    { opens: { motion: 'walk', x: -60, after: 2400 } },
  ),
);

const skyDance = picture(
  sky(POLAR_SKY),
  stars({ seed: 55, count: 50 }),
  actor('pink', aurora(PINK_HEM, AURORA_PINK, 150), { idle: 'shimmer', opens: { motion: 'dawn', after: 1600 } }),
  actor('green', aurora(GREEN_HEM, AURORA_GREEN, 190), {
    idle: 'drift',
    opens: 'dawn',
    tap: { motion: 'swing', y: 18, sound: 'twinkle' },
  }),
  snowfield(470, '#BDEDE6'),
  logHouse({ x: 530, y: 500, scale: 0.42, snowy: true }),
  snowyFir(60, 540, 0.8),
  shadow(355, 548, 90),
  boOnGround(
    { x: 215, y: 550, size: 205, pose: 'cheer', mood: 'wonder', lookAt: [330, 180] },
    { tap: 'hop', tapped: { mood: 'laughing' } },
  ),
  livingNuka(
    { x: 355, y: 438, scale: 0.66, paws: 'cheering', mood: 'excited', lookAt: [280, 200] },
    { opens: { motion: 'hop', after: 3000 }, before: { mood: 'wonder' }, tap: 'hop', tapped: { mood: 'laughing' } },
  ),
  flyingFlit(
    { x: 465, y: 345, scale: 0.42, mood: 'laughing', wings: 'raised', rotate: 18, lookAt: [300, 200] },
    { tap: 'spin' },
  ),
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
    x: 260,
    y: 160,
    width: 320,
    height: 170,
    towards: [410, 262],
    content: [
      sun({ x: -98, r: 32 }),
      earth({ x: 88, y: 2, r: 36 }),
      actor('bits', dottedTrail('M-46-14Q30-70 82-40M-42 0Q10-14 44-34M-46 14Q30 70 82 44', COLOURS.gold, 5), {
        opens: { motion: 'glide', scale: 0.1 },
        pivot: 'left',
      }),
      actor(
        'glow',
        [-30, 34].map(
          (y) => glow(88, y, 34, AURORA_GREEN) + flat.ellipse(88, y, 19, 6, 'none', { stroke: AURORA_GREEN }),
        ),
        { opens: { motion: 'dawn', after: 1800 }, tap: 'glimmer' },
      ),
    ],
  }),
  flyingFlit(
    { x: 465, y: 300, scale: 0.62, mood: 'talking', lookAt: [220, 380], rotate: 8 },
    { tap: 'spin', tapped: { mood: 'proud' } },
  ),
  boOnGround(
    { x: 195, y: 565, size: 320, pose: 'sit', mood: 'sleepy', lookAt: [450, 240] },
    { tap: { motion: 'swell', sound: 'hum' }, tapped: { mood: 'calm' } },
  ),
  livingNuka(
    { x: 335, y: 435, scale: 0.88, seated: true, mood: 'calm', rotate: -14, lookAt: [200, 400] },
    { tap: 'hold', tapped: { mood: 'sleepy' } },
  ),
);

const goodNight = picture(
  room('#2E2C7C', 600),
  curtainedWindow(110, 70, 270, 190, [
    sky(POLAR_SKY),
    stars({ seed: 55, count: 50 }),
    aurora(
      [
        [100, 210],
        [200, 240],
        [300, 180],
        [390, 215],
      ],
      AURORA_GREEN,
      130,
    ),
  ]),
  lamp({ x: 165, y: 195, scale: 0.55, lit: false }),
  headboard(60, 310, 480),
  glow(280, 330, 280, AURORA_GREEN, 0.22),
  tube('M430 78H610', '#7A4A3C', 16),
  pillow({ x: 140, y: 410, scale: 0.95, rotate: -12 }),
  livingBoHead(
    { x: 272, y: 410, size: 230, mood: 'asleep', view: 'threeQuarter', tilt: 8 },
    { tap: 'hold', tapped: { mood: 'calm' } },
  ),
  character(
    'nuka',
    nukaHead,
    { x: 420, y: 440, mood: 'calm', rotate: -14, lookAt: [270, 470] },
    { tap: 'hold', tapped: { mood: 'sleepy' } },
  ),
  quilt(40, 485, 520, '#B8549A'),
  mitten({ x: 480, y: 535, rotate: 20, scale: 0.85 }),
  paw(215, 492),
  hangingFlit(
    { x: 470, y: 84, scale: 0.8, mood: 'shy', lookAt: [280, 400] },
    {
      opens: { motion: 'hold', ms: 1600, sound: null },
      before: { mood: 'excited', wings: 'spread' },
      tapped: { mood: 'calm' },
    },
  ),
  actor('snores', sleepMarks({ x: 345, y: 325, scale: 0.7 }), {
    idle: 'float',
    opens: { motion: 'dawn', after: 1400 },
  }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [twelveLamps, storytime, reflections, confession, lightsOut, skyDance, tuckedInBySun, goodNight],
};
