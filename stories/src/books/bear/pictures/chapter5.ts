import {
  actor,
  character,
  COLOURS,
  dottedTrail,
  earth,
  flat,
  glow,
  picture,
  shadow,
  sky,
  sleepMarks,
  stars,
  sun,
  tube,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { boHead, boOnGround, livingBoHead, livingPillow, paw, pillow } from '../cast/bo';
import { flyingFlit, hangingFlit } from '../cast/flit';
import { livingNuka, mitten, nukaHead } from '../cast/nuka';
import { papa } from '../cast/papa';
import { curtainedWindow, headboard, quilt, room } from '../scenery/indoors';
import { aurora, AURORA_GREEN, AURORA_PINK, logHouse, nightBubble, POLAR_SKY, snowfield } from '../scenery/outdoors';
import { lamp } from '../scenery/props';
import { AMONG_THE_LAMPS } from './nukasLamps';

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
  papa({ x: 90, y: 365, scale: 0.7, mood: 'wonder', lookAt: [300, 150] }),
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
    { tap: 'wiggle', tapped: { mood: 'proud' } },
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
  livingPillow({ x: 140, y: 410, scale: 0.95, rotate: -12 }),
  livingBoHead(
    { x: 272, y: 410, size: 230, mood: 'asleep', view: 'threeQuarter', tilt: 8 },
    { tap: 'hold', tapped: { mood: 'calm' } },
  ),
  character(
    'nuka',
    nukaHead,
    { x: 425, y: 428, mood: 'calm', rotate: -14, lookAt: [270, 470] },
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
  pages: [...AMONG_THE_LAMPS, skyDance, tuckedInBySun, goodNight],
};
