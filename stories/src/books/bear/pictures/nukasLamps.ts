import type { HeroOptions } from '../../../heroes';
import {
  actor,
  character,
  clip,
  COLOURS,
  earth,
  flat,
  glow,
  ground,
  ink,
  picture,
  sky,
  stars,
  stroke,
  sun,
  tube,
  type Point,
} from '../../../kit';
import { bo, boOnGround, livingBo, livingPillow, paw, pillow } from '../cast/bo';
import { hangingFlit } from '../cast/flit';
import { livingNuka, nukaFromBehind } from '../cast/nuka';
import { papa } from '../cast/papa';
import { curtainedWindow, DARK_WALL, room, rug } from '../scenery/indoors';
import { nightBubble, POLAR_SKY, SNOW } from '../scenery/outdoors';
import { tableLamps } from '../scenery/props';
import { brightStars, dipper, SAUCEPAN } from '../scenery/starPictures';

const BRIGHT_WALL = '#FFD9A0';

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
  livingPillow({ x: 315, y: 520, scale: 0.5, rotate: 5 }),
);

const GLASS = '#4A3F78';

const reflections = picture(
  room(BRIGHT_WALL, 520),
  curtainedWindow(80, 90, 440, 330, [
    sky([GLASS, '#6B5585']),
    tableLamps([
      [150, 215, 0.7],
      [310, 185, 0.6],
      [455, 215, 0.7],
    ]),
    livingBo(
      { x: 255, y: 440, size: 270, mood: 'thinking' },
      { opens: { motion: 'hold', ms: 1400 }, before: { mood: 'curious' }, tap: 'hold', tapped: { mood: 'giggling' } },
    ),
    livingNuka(
      { x: 395, y: 280, scale: 0.85, mood: 'sad' },
      {
        opens: { motion: 'hold', ms: 1400, sound: null },
        before: { mood: 'curious' },
        tap: 'hold',
        tapped: { mood: 'surprised' },
      },
    ),
    flat.rect(80, 90, 440, 330, GLASS, { opacity: 0.3 }),
    stroke('M130 330L300 110M170 340L250 236', COLOURS.white, 9, { opacity: 0.2 }),
  ]),
  actor(
    'watchers',
    [bo({ x: 160, y: 580, size: 270, pose: 'cheer', view: 'back' }), nukaFromBehind({ x: 440, y: 395, scale: 0.95 })],
    {
      idle: 'breathe',
    },
  ),
);

const confession = picture(
  room('#F7B98C', 560),
  glow(240, 300, 300, '#FFF6C8', 0.8),
  tube('M370 88H610', COLOURS.wood, 16),
  character(
    'bo',
    (options: HeroOptions) =>
      bo(options) + pillow({ x: 272, y: 480, scale: 1.1, rotate: -3 }) + paw(182, 500) + paw(362, 488),
    {
      x: 190,
      y: 610,
      size: 440,
      pose: 'hold',
      mood: 'shy',
      lookAt: [460, 420],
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
  papa({ x: 478, y: 262, scale: 0.64, mood: 'happy', lookAt: [300, 360] }),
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
  hangingFlit({ x: 205, y: 218, scale: 0.52, lookAt: [330, 340] }, { tapped: { mood: 'proud' } }),
  actor(
    'cousins',
    [
      livingNuka(
        { x: 160, y: 388, paws: 'reaching', mood: 'shy', lookAt: [340, 330] },
        { tap: 'hold', tapped: { mood: 'calm' } },
      ),
      boOnGround(
        {
          x: 330,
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

/** The first five pages of chapter 5, in Nuka's room. */
export const AMONG_THE_LAMPS = [twelveLamps, storytime, reflections, confession, lightsOut];
