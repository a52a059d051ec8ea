import {
  actor,
  asteroid,
  COLOURS,
  crater,
  darken,
  dots,
  dottedTrail,
  flat,
  ink,
  linear,
  picture,
  place,
  questionMark,
  rays,
  rock,
  scatter,
  shadow,
  sky,
  speechBubble,
  stroke,
  thoughtBubble,
  type Fragment,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { moonCaptain } from '../cast/captain';
import { antenna } from '../cast/captainHead';
import { drawPip, moonPip } from '../cast/pip';
import { blackSky, craterField, craterFloor, DUST, moonscape, spray } from '../scenery/moonscape';
import { crumb } from '../scenery/props';
import { buggy, wagon } from '../scenery/vehicles';

/** The two of them in the buggy, looking at a point of its own drawing. */
function crew(lookAt: Point, aerial?: Fragment): Fragment {
  return [
    moonCaptain(
      { x: -56, y: -32, scale: 0.8, aloft: true, pose: 'sit', mood: 'eager', lookAt, aerial },
      { tap: 'hold', tapped: { mood: 'singing' } },
    ),
    ink.rect(50, -156, 22, 60, COLOURS.coral, { radius: 10, width: 4 }),
    moonPip(
      { x: 88, y: -118, scale: 0.95, aloft: true, pose: 'wave', mood: 'excited', lookAt },
      { tap: 'wiggle', tapped: { mood: 'laughing' } },
    ),
  ];
}

const giftWrappedRock = [
  asteroid({ r: 58, seed: 4 }),
  stroke('M0-56V56M-56 0H56', COLOURS.coral, 9),
  ink.path('M0-54C-50-96-50-34 0-54C50-96 50-34 0-54Z', COLOURS.coral, { width: 3 }),
];

const bowls = picture(
  craterField(320, DUST.warm),
  moonCaptain(
    { x: 195, y: 535, scale: 1, pose: 'show', mood: 'eager', lookAt: [450, 200], nod: -6 },
    { tap: 'squash', tapped: { mood: 'proud' } },
  ),
  actor(
    'wish',
    thoughtBubble({
      x: 456,
      y: 214,
      width: 160,
      height: 160,
      towards: [322, 290],
      content: place(giftWrappedRock, { y: 8, scale: 0.88 }),
    }),
    {
      opens: { motion: 'appear', after: 700, ms: 900 },
      idle: 'float',
      tap: 'swell',
      pivot: 'left',
    },
  ),
  moonPip(
    { x: 430, y: 528, scale: 1.1, pose: 'think', mood: 'curious', lookAt: [210, 280] },
    { tap: 'hop', tapped: { mood: 'excited' } },
  ),
);

const widestCrater = picture(
  moonscape(130),
  crater(370, 232, 250, DUST.noon, 0.3),
  stroke('M0 520Q100 530 200 522M0 540Q100 548 200 540', darken(DUST.noon, 0.3), 6, { dash: '4 12' }),
  actor(
    'buggy',
    [
      shadow(270, 526, 540),
      wagon({ x: 130, y: 522, scale: 0.68 }),
      buggy({ x: 405, y: 526, scale: 0.8, crew: crew([300, -380]) }),
    ],
    {
      opens: { motion: 'glide', x: -300, ms: 2600, sound: 'hum' },
    },
  ),
);

const slide = picture(
  blackSky('slide'),
  flat.path('M200 600V330Q420 330 600 250V600Z', darken(DUST.cool, 0.45)),
  flat.path('M0 180H70C150 200 200 520 600 560V600H0Z', linear([DUST.noon, DUST.cool])),
  stroke('M0 180H70C150 200 200 520 600 560', COLOURS.white, 6),
  crater(80, 400, 44, DUST.noon, 0.5),
  crater(190, 530, 54, DUST.cool, 0.45),
  actor('dust', spray({ x: 215, y: 375, rotate: -40, scale: 1.2 }), {
    opens: { motion: 'appear', after: 2200, sound: null },
  }),
  actor(
    'slide',
    moonCaptain(
      { x: 305, y: 500, scale: 0.88, rotate: 12, aloft: true, pose: 'slide', mood: 'alarmed', lookAt: [600, 480] },
      {
        opens: { motion: 'hold', ms: 1300, sound: null },
        before: { pose: 'peer', mood: 'eager' },
        tap: { motion: 'lunge', x: 30, y: 18 },
        tapped: { mood: 'proud' },
      },
    ),
    { opens: { motion: 'glide', x: -205, y: -296, scale: 0.45, after: 1200, ms: 1500 }, pivot: [305, 500] },
  ),
  moonPip(
    { x: 104, y: 214, scale: 0.72, aloft: true, tilt: 30, pose: 'landOnBottom', mood: 'laughing', lookAt: [340, 280] },
    {
      opens: { motion: 'glide', x: -60, y: -32, turn: -30, after: 2600, ms: 900, sound: 'giggle' },
      before: { mood: 'surprised' },
      tap: 'wiggle',
      tapped: { mood: 'excited' },
    },
  ),
);

const noRock = picture(
  craterFloor(410),
  moonCaptain(
    { x: 240, y: 530, scale: 1.05, rotate: -3, pose: 'peer', mood: 'sad', lookAt: [390, 520], nod: 18 },
    {
      opens: { motion: 'swing', turn: 5, ms: 2400 },
      before: { mood: 'puzzled' },
      tap: 'squash',
      tapped: { mood: 'puzzled' },
    },
  ),
  questionMark({ x: 96, y: 280, rotate: -16, colour: COLOURS.ice }),
  moonPip(
    { x: 482, y: 530, scale: 1.1, pose: 'crouch', mood: 'thinking', lookAt: [360, 500] },
    { tap: 'wiggle', tapped: { mood: 'curious' } },
  ),
);

const lump = picture(
  craterFloor(330, DUST.noon),
  shadow(440, 374, 190),
  moonCaptain(
    { x: 450, y: 402, scale: 0.7, aloft: true, pose: 'sit', mood: 'surprised', lookAt: [380, 480], nod: 12 },
    {
      opens: { motion: 'hold', ms: 1700, sound: null },
      before: { mood: 'sad' },
      tap: 'squash',
      tapped: { mood: 'eager' },
    },
  ),
  actor('bowl', [crater(395, 488, 112, DUST.noon), spray({ x: 395, y: 496, scale: 1.1 })], {
    opens: { motion: 'appear', after: 1200, sound: 'bump' },
    tap: 'swell',
    pivot: 'middle',
  }),
  dottedTrail('M266 440Q350 360 388 460', COLOURS.gold, 7),
  actor(
    'lump',
    [rock({ x: 388, y: 498, r: 11, colour: DUST.warm }), rock({ x: 408, y: 500, r: 7, colour: DUST.warm })],
    { opens: { motion: 'leap', x: -140, y: -50, after: 300, ms: 1200, sound: 'whoosh' } },
  ),
  moonPip(
    { x: 200, y: 516, scale: 1.5, pose: 'trip', mood: 'excited', tilt: -22, lookAt: [395, 480], reachFor: [290, 440] },
    {
      opens: { motion: 'lunge', turn: -14, ms: 700, sound: null },
      before: { mood: 'determined' },
      tap: 'hop',
      tapped: { mood: 'proud' },
    },
  ),
);

const twinkle = picture(
  moonscape(215, DUST.cool),
  dots(scatter({ y: 300, height: 300, count: 50 }), darken(DUST.cool, 0.3), 6),
  rock({ x: 530, y: 330, r: 70, colour: DUST.dim }),
  shadow(220, 490, 340),
  moonPip(
    { x: 205, y: 495, scale: 3.7, aloft: true, pose: 'lieOnTummy', mood: 'wonder', lookAt: [470, 470] },
    {
      opens: { motion: 'hold', ms: 1500, sound: null },
      before: { mood: 'thinking' },
      tap: 'squash',
      tapped: { mood: 'laughing' },
    },
  ),
  actor('crumb', crumb({ x: 478, y: 500, scale: 1.6 }), {
    opens: { motion: 'dawn', after: 500, ms: 1200 },
    tap: 'swell',
    pivot: 'middle',
  }),
);

const longAgo = [
  flat.path('M-132 24H132Q80 78 0 78T-132 24Z', DUST.noon),
  actor('crater', [crater(0, 34, 96, DUST.noon, 0.26), spray({ y: 34, scale: 0.7 })], {
    opens: { motion: 'appear', after: 1300, sound: 'bump' },
    pivot: [0, 34],
  }),
  actor('rock', asteroid({ y: 26, r: 10 }), { opens: { motion: 'fall', x: -50, y: -84, after: 500, sound: null } }),
];

const bigMarks = picture(
  craterFloor(470, DUST.warm),
  moonCaptain(
    { x: 170, y: 790, scale: 1.5, aloft: true, pose: 'show', mood: 'tender', lookAt: [410, 420], nod: 0 },
    { tap: 'hold', tapped: { mood: 'touched' } },
  ),
  moonPip(
    {
      x: 410,
      y: 514,
      scale: 1.5,
      aloft: true,
      pose: 'wave',
      mood: 'talking',
      lookAt: [200, 370],
      holding: crumb({ x: 4, y: -4, scale: 0.65 }),
    },
    { tap: 'hop', tapped: { mood: 'proud' } },
  ),
  speechBubble({ x: 384, y: 150, width: 290, height: 164, towards: [440, 356], colour: '#43389A', content: longAgo }),
);

const looseAntenna = actor(
  'antenna',
  [antenna({ rotate: 34, scale: 1.2 }), stroke('M0-70q-6-12 0-22M66-62q12 8 12 24', COLOURS.gold, 5)],
  {
    opens: { motion: 'swing', turn: 26, after: 1300, ms: 2600, sound: 'boing' },
    tap: { motion: 'swing', turn: 26, sound: 'boing' },
    pivot: [0, 0],
  },
);

const bump = picture(
  moonscape(430, DUST.dim),
  shadow(400, 530, 300),
  wagon({
    x: 66,
    y: 524,
    scale: 0.76,
    load: actor('crumb', crumb({ x: 70, scale: 0.7 }), {
      opens: { motion: 'hop', after: 900, sound: null },
      tap: 'hop',
    }),
  }),
  rock({ x: 470, y: 534, r: 42, colour: DUST.noon }),
  actor('buggy', buggy({ x: 372, y: 510, scale: 0.96, rotate: -9, crew: crew([500, -180], looseAntenna) }), {
    opens: { motion: 'lunge', turn: -9, after: 500, ms: 800, sound: 'bump' },
    pivot: [240, 470],
  }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#12707F', '#2EC4B0']),
    rays(),
    flat.rect(0, 440, 600, 160, DUST.noon),
    crater(300, 505, 230, DUST.noon, 0.26),
    drawPip({
      x: 250,
      y: 530,
      scale: 4.3,
      helmet: true,
      pose: 'wave',
      mood: 'wonder',
      lookAt: [470, 280],
      holding: crumb({ x: 44, y: -4, scale: 2.4 }),
    }),
  ),
  pages: [bowls, widestCrater, slide, noRock, lump, twinkle, bigMarks, bump],
};
