import {
  actor,
  clip,
  cloud,
  COLOURS,
  cover,
  dottedTrail,
  droplet,
  flat,
  glow,
  heart,
  hearts,
  ink,
  linear,
  picture,
  questionMark,
  shadow,
  sparkle,
  speechBubble,
  stroke,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { oona, stillOona } from '../cast/oona';
import { farSun, starscape } from '../scenery/outerSpace';
import { iceMountain, plain, plainFromAbove, pluto } from '../scenery/pluto';
import { ball, popping } from '../scenery/props';

// No Charon in this sky: the heart is on the side of Pluto that always faces away from it.
const landing = picture(
  plain(330, 41),
  farSun(150, 130, 16),
  iceMountain({ x: 40, y: 440, scale: 1.1, outline: true }),
  shadow(305, 490, 270),
  oona(
    {
      x: 305,
      y: 415,
      size: 150,
      pose: 'fallFlat',
      tilt: -16,
      mood: 'sulking',
      rider: { mood: 'worried', gaze: [0, 1] },
    },
    {
      idle: 'breathe',
      pivot: 'feet',
      opens: { motion: 'fall', x: -60, y: -240, turn: -14, ms: 2400 },
      tap: 'squash',
      tapped: { mood: 'sad' },
    },
  ),
  shadow(478, 502, 56),
  actor('ball', ball(478, 478, 25), { opens: { motion: 'bounce', x: -70, y: -260, ms: 3200, sound: null } }),
);

const noFriend = picture(
  plain(400, 42, '#B9B6E6'),
  shadow(230, 552, 520),
  oona(
    {
      x: 235,
      y: 395,
      size: 330,
      pose: 'fallFlat',
      tilt: -16,
      mood: 'sad',
      look: 'down',
      carrying: droplet({ x: 232, y: 478, scale: 0.65 }),
      rider: {
        mood: 'sad',
        hiding: true,
        curls: 'swept',
        gaze: [0, 1],
        before: { mood: 'happy', hiding: false, curls: 'perky', ms: 2200 },
      },
    },
    {
      idle: 'breathe',
      pivot: 'feet',
      opens: { motion: 'squash', ms: 1400, sound: 'hum' },
      tap: { motion: 'squash', sound: 'hum' },
      tapped: { mood: 'sulking' },
    },
  ),
);

const searching = picture(
  plain(290, 43),
  ink.path('M150 600L240 545L300 548L370 500L520 486L430 524L370 580L290 578L262 600Z', linear(['#5A4AA0', '#241C66'])),
  shadow(250, 505, 200),
  oona(
    {
      x: 255,
      y: 365,
      size: 195,
      pose: 'crouch',
      tilt: 14,
      mood: 'curious',
      lookAt: [380, 540],
      rider: { mood: 'talking', arms: 'raised', gaze: [0.4, 1] },
    },
    {
      idle: 'breathe',
      opens: { motion: 'glide', x: -190, y: -20, turn: -40 },
      tap: { motion: 'lunge', x: 10, y: 20, turn: 8 },
      tapped: { mood: 'thinking' },
    },
  ),
  iceMountain({ x: 0, y: 606, scale: 1.6, outline: true }),
  iceMountain({ x: 590, y: 410, scale: 0.8 }),
  popping(
    speechBubble,
    {
      x: 430,
      y: 165,
      width: 160,
      height: 110,
      towards: [400, 290],
      content: [heart({ x: -24 }), questionMark({ x: 38, scale: 0.8 })],
    },
    1900,
  ),
);

const alongTheEdge = picture(
  plainFromAbove(),
  actor(
    'track',
    dottedTrail(
      'M300 505Q120 410 70 270C30 130 200 60 300 190C400 60 570 130 530 270Q520 310 496 346',
      COLOURS.violet,
      10,
    ),
    { opens: { motion: 'dawn', sound: null }, tap: 'glimmer' },
  ),
  oona(
    {
      x: 410,
      y: 395,
      size: 130,
      pose: 'lieOnTummy',
      flip: true,
      tilt: -34,
      mood: 'grumpy',
      look: 'down',
      rider: { mood: 'thinking', facing: 'behind', gaze: [-1, -0.4], curls: 'swept' },
    },
    {
      idle: 'breathe',
      opens: { motion: 'glide', x: 90, y: -170, turn: -30, ms: 2400 },
      tap: { motion: 'lunge', x: -34, y: 40 },
      tapped: { mood: 'sad' },
    },
  ),
);

const bounce = picture(
  plain(490, 45),
  shadow(225, 545, 130, 0.14),
  actor(
    'thump',
    [
      cloud({ x: 170, y: 522, scale: 0.45 }),
      cloud({ x: 282, y: 524, scale: 0.4, flip: true }),
      stroke('M200 540l20 8l12-10l20 12M220 548l-6 14', '#8770AE', 4),
    ],
    {
      pivot: 'middle',
      opens: { motion: 'appear', after: 400, sound: 'bump' },
    },
  ),
  actor('trail', dottedTrail('M226 526Q226 400 280 290', COLOURS.white, 8), {
    opens: { motion: 'dawn', after: 1900, ms: 900, sound: null },
  }),
  oona(
    {
      x: 330,
      y: 205,
      size: 115,
      pose: 'jump',
      mood: 'surprised',
      look: 'down',
      holding: ball(12, -15, 19),
      rider: { mood: 'laughing', arms: 'wide', before: { mood: 'worried', arms: 'resting', ms: 900 } },
    },
    {
      opens: { motion: 'glide', x: -70, y: 260, turn: 20, scale: 1.3, after: 600, ms: 2200, sound: 'boing' },
      before: { mood: 'grumpy' },
      tap: { motion: 'lunge', y: -40, sound: 'boing' },
      tapped: { mood: 'laughing' },
    },
  ),
);

const giantHeart = picture(
  starscape('rose', 46),
  glow(380, 400, 270, COLOURS.blue, 0.8),
  actor('pluto', pluto({ x: 380, y: 400, r: 180 }), {
    pivot: [385, 430],
    opens: { motion: 'glide', scale: 2.2, ms: 2600, sound: 'twinkle' },
    tap: 'swell',
  }),
  oona(
    {
      x: 165,
      y: 180,
      size: 140,
      pose: 'shrug',
      tilt: 4,
      mood: 'wonder',
      lookAt: [380, 420],
      rider: { mood: 'excited', arms: 'pointing', gaze: [1, 0.6] },
    },
    {
      opens: { motion: 'hold', ms: 2200, sound: null },
      before: { mood: 'curious' },
      tap: 'hop',
      tapped: { mood: 'laughing' },
    },
  ),
);

const MIRROR = 'M330 180L420 100L535 150L555 410L460 515L335 455Z';

const reflection = picture(
  starscape('teal', 47),
  actor(
    'mirror',
    [
      ink.path('M420 100L450 92L566 146L584 410L490 520L460 515Z', '#6FB8E0'),
      flat.path(MIRROR, linear([COLOURS.white, '#9ADCF8'], 60)),
      clip(
        flat.path(MIRROR),
        stillOona({
          x: 525,
          y: 410,
          size: 330,
          flip: true,
          pose: 'stand',
          mood: 'wonder',
          rider: { mood: 'shy', arms: 'raised' },
        }),
        stroke('M320 260L440 110M326 290L470 114', COLOURS.white, 9, { opacity: 0.5 }),
      ),
      ink.path(MIRROR),
      sparkle(332, 180, 24, COLOURS.white),
    ],
    {
      idle: 'float',
      pivot: 'middle',
      opens: { motion: 'glide', x: 200, y: -40, turn: 14, sound: 'twinkle' },
      tap: 'glimmer',
    },
  ),
  oona(
    {
      x: 130,
      y: 400,
      size: 250,
      pose: 'stand',
      mood: 'wonder',
      reachFor: [330, 430],
      lookAt: [440, 300],
      rider: { mood: 'shy', arms: 'raised', gaze: [1, 0] },
    },
    {
      opens: { motion: 'hold', ms: 2000, sound: null },
      before: { mood: 'curious' },
      tap: 'squash',
      tapped: { mood: 'laughing' },
    },
  ),
);

const notGoingAnywhere = picture(
  starscape('rose', 48),
  glow(320, 280, 320, COLOURS.pink, 0.8),
  oona(
    {
      x: 225,
      y: 435,
      size: 330,
      pose: 'sit',
      mood: 'happy',
      lookAt: [400, 100],
      tilt: 16,
      pingsAfter: 3200,
      rider: { mood: 'shy', skin: 'pink', gaze: [0.2, 1], before: { mood: 'talking', skin: 'usual', ms: 1500 } },
    },
    { idle: 'breathe', tap: { motion: 'squash', sound: 'hum' }, tapped: { mood: 'calm' } },
  ),
  actor('hearts', hearts({ x: 465, y: 290, scale: 1.2 }), { idle: 'float', opens: { motion: 'appear', after: 1600 } }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#3A2585', '#E070A5'],
    pluto({ x: 380, y: 400, r: 195 }),
    stillOona({
      x: 170,
      y: 225,
      size: 200,
      pose: 'shrug',
      mood: 'wonder',
      lookAt: [400, 400],
      rider: { skin: 'pink' },
    }),
  ),
  pages: [landing, noFriend, searching, alongTheEdge, bounce, giantHeart, reflection, notGoingAnywhere],
};
