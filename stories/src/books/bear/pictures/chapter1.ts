import type { HeroOptions } from '../../../heroes';
import {
  actor,
  blobPath,
  character,
  cloud,
  COLOURS,
  dottedTrail,
  droplet,
  earth,
  fade,
  flat,
  ground,
  hills,
  INK,
  ink,
  linear,
  nightSidePath,
  picture,
  place,
  questionMark,
  rays,
  simpleFace,
  SIZE,
  sky,
  sleepMarks,
  soundWaves,
  space,
  sphere,
  starPath,
  stars,
  stroke,
  sun,
  thoughtBubble,
  tube,
  type FaceMood,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bo, boOnGround, boPoints, livingBo, livingBoHead, livingPillow, paw, pillow } from '../cast/bo';
import { flyingFlit, hangingFlit, perchedFlit } from '../cast/flit';
import { livingPapa, papa } from '../cast/papa';
import { curtainedWindow, DARK_WALL, headboard, quilt, room } from '../scenery/indoors';
import { branch, forest, logHouse, meadow, nightSky, tufts } from '../scenery/outdoors';
import { lamp, wagon } from '../scenery/props';

const SUNSET = ['#7B5CC4', '#F2859B', '#FFC477', '#FFE6A0'];

function smilingSun({ mood = 'calm', ...globe }: { x: number; y: number; r: number; mood?: FaceMood }): string {
  return sun({ ...globe, face: simpleFace({ mood, scale: 1.4 }) });
}

/** Low, red and dim, with its face above the horizon that cuts it in half. */
function settingSun({ mood = 'calm', x, y, r }: Parameters<typeof smilingSun>[0]): string {
  return ink.circle(x, y, r, '#F4644E') + simpleFace({ mood, x, y: y - r * 0.55, scale: r / 95 });
}

const cover = picture(
  sky(SUNSET),
  settingSun({ x: 455, y: 445, r: 135 }),
  ground({ y: 450, colour: '#4E9A6B' }),
  bo({ x: 175, y: 570, size: 360, pose: 'run', mood: 'calling', reachFor: [430, 430], lookAt: [450, 370] }),
);

const wideAwake = picture(
  room(DARK_WALL, 540),
  curtainedWindow(420, 110, 150, 150, sky(['#0E0B33', '#231C66'])),
  headboard(70, 170, 330),
  ink.rect(440, 420, 130, 170, COLOURS.wood, { radius: 10 }),
  ink.rect(458, 445, 94, 46, '#D58E4C', { radius: 6, width: 4 }),
  actor('lamp', lamp({ x: 490, y: 288, scale: 1.1 }), { tap: 'glimmer' }),
  livingPillow({ x: 345, y: 380, rotate: 12, scale: 0.9 }),
  livingBoHead(
    { x: 185, y: 322, size: 260, mood: 'worried', lookAt: [495, 190] },
    {
      opens: { motion: 'shiver', after: 400, ms: 1400 },
      before: { mood: 'scared' },
      tap: 'shiver',
      tapped: { mood: 'embarrassed', lookAt: [345, 380] },
    },
  ),
  quilt(50, 425, 370),
  paw(125, 425),
  paw(280, 420),
);

const running: HeroOptions = {
  x: 345,
  y: 540,
  size: 260,
  pose: 'run',
  view: 'side',
  mood: 'calling',
  lookAt: [475, 290],
};

const chase = picture(
  sky(SUNSET),
  cloud({ x: 170, y: 130, colour: '#FFD3C4' }),
  character(
    'sun',
    settingSun,
    { x: 490, y: 322, r: 68 },
    {
      opens: { motion: 'glide', y: -25, ms: 3200, sound: null },
      tap: 'swell',
      tapped: { mood: 'sleepy' },
      pivot: 'middle',
    },
  ),
  hills({ y: 345, far: '#C98A9E', near: '#5FA85E' }),
  logHouse({ x: 62, y: 362, scale: 0.3 }),
  flat.path('M-10 500Q260 510 400 450T500 380Q540 430 470 500T200 610H-10Z', '#F6D79B'),
  actor(
    'bo and wagon',
    [
      livingPapa({ x: 175, y: 250, scale: 0.68, mood: 'happy', lookAt: [345, 340] }),
      wagon({ x: 125, y: 552, rotate: -3, scale: 0.9 }, boPoints(running).otherHand),
      boOnGround(running, { tap: 'squash', tapped: { mood: 'straining' } }),
      droplet({ x: 268, y: 345, rotate: 130, scale: 0.7 }),
    ],
    { opens: { motion: 'walk', x: -230, y: 14 } },
  ),
);

const hilltop = picture(
  sky('dusk'),
  stars({ count: 16, height: 150 }),
  actor('sun', sun({ x: 485, y: 472, r: 55, outline: false }), { opens: { motion: 'glide', y: -95, ms: 2600 } }),
  ground({ y: 462, colour: '#8A5A9C', roll: 8 }),
  flat.path('M-60 610V540Q110 410 280 610Z', '#54579A'),
  flat.path('M90 610Q290 220 500 610Z', '#35706F'),
  tufts(555, '#4FA893'),
  dottedTrail('M10 540Q90 490 150 560Q200 480 260 440'),
  livingPapa({ x: 110, y: 318, scale: 0.8, mood: 'happy', lookAt: [290, 240] }),
  wagon({ x: 330, y: 585, scale: 0.62 }, [410, 580]),
  livingBo(
    { x: 290, y: 443, size: 270, pose: 'reach', view: 'side', mood: 'sad', reachFor: [470, 330], lookAt: [470, 440] },
    {
      opens: { motion: 'swing', turn: 4, ms: 2600, sound: null },
      before: { mood: 'calling' },
      tap: 'hop',
      tapped: { mood: 'calling' },
    },
  ),
  actor('question', questionMark({ x: 430, y: 180, rotate: 12 }), { opens: { motion: 'appear', after: 2700 } }),
);

const meeting = picture(
  sky(['#2B2273', '#6B429F', '#DB6F96']),
  stars({ count: 30, seed: 4, height: 350 }),
  forest(500, '#43307F', 110),
  ground({ y: 505, colour: '#35706F' }),
  branch(105),
  livingPapa({ x: 118, y: 245, scale: 1.18, mood: 'curious', lookAt: [420, 250] }),
  hangingFlit(
    { x: 435, y: 103, scale: 1.2, mood: 'excited', lookAt: [240, 360] },
    { opens: { motion: 'swing', turn: 14 }, tapped: { mood: 'laughing' } },
  ),
  boOnGround(
    { x: 262, y: 560, size: 310, pose: 'landOnBottom', mood: 'surprised', lookAt: [420, 250] },
    { opens: { motion: 'fall', y: -50, turn: 16, after: 300 }, tap: 'squash', tapped: { mood: 'curious' } },
  ),
);

const LAMP_HOOK: Point = [385, 118];

const lesson = picture(
  nightSky(5, 30),
  meadow(470),
  branch(120),
  actor(
    'lamp',
    [
      stroke(`M${LAMP_HOOK}v80`, COLOURS.paper, 4),
      place(flat.path(starPath(12, 84, 62), COLOURS.gold, { opacity: 0.55 }), { x: 385, y: 275 }),
      lamp({ x: 385, y: 196, scale: 1.1 }),
    ],
    { opens: { motion: 'swing', turn: 10 }, tap: { motion: 'swing', turn: 8 }, pivot: LAMP_HOOK },
  ),
  actor(
    'earth',
    thoughtBubble({ x: 140, y: 180, width: 120, height: 110, towards: [185, 268], content: earth({ r: 40 }) }),
    {
      opens: { motion: 'appear', after: 1600 },
    },
  ),
  stroke('M130 440Q215 410 300 440', COLOURS.gold, 7, { opacity: 0.5 }),
  boOnGround(
    { x: 215, y: 550, size: 290, pose: 'shrug', mood: 'curious', lookAt: [385, 275] },
    { tap: 'wiggle', tapped: { mood: 'dizzy' } },
  ),
  tube('M112 455Q110 492 215 494Q300 492 322 466m-26-2l28-2 2 28', COLOURS.gold, 7, 3.5),
  flyingFlit(
    { x: 462, y: 425, scale: 0.72, mood: 'talking', wings: 'raised', lookAt: [215, 340] },
    { tap: 'wiggle', tapped: { mood: 'proud' } },
  ),
);

// The shade stays where it is while Bo turns, as night does while Earth turns.
const NIGHT_SIDE = linear(
  [
    [0, INK, 0],
    [0.14, INK, 0.55],
    [1, INK, 0.55],
  ],
  0,
);

const dayAndNight = picture(
  sky(['#2B2273', '#5A50B8']),
  flat.rect(
    0,
    0,
    400,
    SIZE,
    linear(
      [
        [0, '#FFE9A8'],
        [0.75, '#F7A95C'],
        [1, '#F7A95C', 0],
      ],
      0,
    ),
  ),
  actor('lamp', [stroke('M120-10V175', COLOURS.wood, 5), lamp({ x: 120, y: 170, scale: 1.25 })], {
    tap: { motion: 'swing', turn: 6 },
    pivot: [120, 0],
  }),
  livingBo(
    { x: 375, y: 680, size: 540, view: 'side', mood: 'surprised', look: 'left' },
    {
      opens: { motion: 'hold', ms: 2400 },
      before: { flip: true, mood: 'calm' },
      tap: 'hold',
      tapped: { flip: true, mood: 'calm' },
    },
  ),
  flat.rect(350, 0, 250, SIZE, NIGHT_SIDE),
  stars({ seed: 6, count: 16, x: 430, width: 170, height: 170 }),
  actor('warmth', soundWaves({ x: 165, y: 235, colour: COLOURS.coral, gap: 20, rotate: -18 }), { idle: 'shimmer' }),
);

// Seen from above the North Pole, where Earth turns anticlockwise.
const ARCTIC = [
  place(flat.path(blobPath(38, 'asia', 0.4), COLOURS.green), { x: 28, y: -44 }),
  place(flat.path(blobPath(32, 'america', 0.4), COLOURS.green), { x: -42, y: 32 }),
  place(flat.path(blobPath(20, 'europe', 0.4), COLOURS.green), { x: 48, y: 44 }),
  flat.path(blobPath(19, 'ice', 0.3), COLOURS.white),
];
const WORLD = { x: 310, y: 410, scale: 1.6 };

const ridingTheWorld = picture(
  space(7),
  sun({ x: 20, y: 410, r: 80 }),
  flat.path('M310 250H600V570H310Z', fade('#07052A', 0.85, 0)),
  sphere({ colour: COLOURS.blue, x: WORLD.x, y: WORLD.y, r: 160 }),
  tube('M255 225Q180 240 138 305m-4-34l3 36 34-12', COLOURS.gold, 8, 4),
  actor(
    'world',
    [
      place(ARCTIC, WORLD),
      place(
        [
          papa({ x: -150, y: -96, scale: 0.58, rotate: -28, mood: 'happy', lookAt: [0, -80] }),
          livingPillow({ x: -74, y: -4, scale: 0.42, rotate: -24 }),
          livingBo(
            { x: 8, y: 4, size: 170, pose: 'sit', mood: 'talking', lookAt: [-100, -30] },
            { tap: 'squash', tapped: { mood: 'laughing' } },
          ),
          perchedFlit(
            { x: 96, y: -36, scale: 0.5, mood: 'happy', rotate: 28, lookAt: [0, -110] },
            { tap: 'wiggle', tapped: { mood: 'giggling' } },
          ),
        ],
        { x: 390, y: 271, rotate: 30 },
      ),
    ],
    { opens: { motion: 'glide', turn: 38, ms: 4200, sound: 'hum' }, pivot: [WORLD.x, WORLD.y] },
  ),
  place(flat.path(nightSidePath(0.75), '#1E1859', { opacity: 0.6 }), WORLD),
);

const sunrise = picture(
  sky('dawn'),
  rays({ x: 150, y: 350, opacity: 0.25 }),
  character(
    'sun',
    smilingSun,
    { x: 150, y: 310, r: 72, mood: 'laughing' },
    {
      opens: { motion: 'glide', y: 150, sound: 'twinkle' },
      before: { mood: 'calm' },
      tap: 'swell',
      pivot: 'middle',
    },
  ),
  hills({ y: 400, far: '#A9D49A', near: '#58B368' }),
  tufts(500, '#3C8350'),
  branch(110, '#58B368'),
  livingPapa({ x: 475, y: 315, scale: 0.88, mood: 'sleepy', lookAt: [300, 360] }),
  sleepMarks({ x: 285, y: 205, scale: 0.7, flip: true }),
  hangingFlit({ x: 360, y: 108, scale: 0.72, mood: 'sleepy' }, { tapped: { mood: 'happy' } }),
  pillow({ x: 135, y: 505, scale: 0.65, rotate: -6 }),
  boOnGround(
    { x: 305, y: 560, size: 255, pose: 'cheer', mood: 'laughing', lookAt: [150, 310] },
    { opens: { motion: 'hop', after: 1700 }, before: { mood: 'wonder' }, tap: 'hop' },
  ),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [wideAwake, chase, hilltop, meeting, lesson, dayAndNight, ridingTheWorld, sunrise],
};
