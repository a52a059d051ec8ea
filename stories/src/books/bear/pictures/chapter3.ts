import type { HeroOptions } from '../../../heroes';
import {
  actor,
  character,
  COLOURS,
  dots,
  flat,
  glow,
  ink,
  picture,
  place,
  rays,
  shadow,
  sky,
  soundWaves,
  star,
  stars,
  times,
  tube,
  type Placement,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bo, boOnTheMove, livingBo, livingBoHead, livingPillow, paw } from '../cast/bo';
import { flyingFlit, perchedFlit } from '../cast/flit';
import { goose } from '../cast/goose';
import { livingPapa, papa } from '../cast/papa';
import { curtainedWindow, DARK_WALL, headboard, quilt, room, rug } from '../scenery/indoors';
import { forest, logHouse, meadow, NIGHT_GRASS, nightSky, tufts } from '../scenery/outdoors';
import { lamp, LAMPLIGHT } from '../scenery/props';
import {
  AS_DUCK,
  AS_GREAT_BEAR,
  AS_LINES,
  AS_MONSTER,
  crown,
  dipper,
  sandwich,
  SAUCEPAN,
  swan,
  TEETH,
} from '../scenery/starPictures';

const PAN_HAT = { head: place(SAUCEPAN, { y: 39, scale: 0.66, rotate: 174, flip: true, pivot: [53, 0] }) };
const TOOTHY = [AS_MONSTER, TEETH];

const cover = picture(
  sky('night'),
  dipper(AS_LINES, { x: 370, y: 135, scale: 1.4 }),
  bo({ x: 290, y: 830, size: 580, mood: 'curious', lookAt: [520, 150], wearing: PAN_HAT }),
);

const underTheBed = picture(
  room(DARK_WALL, 430),
  curtainedWindow(190, 70, 310, 170, nightSky(31, 20)),
  place([actor('monster', AS_MONSTER, { opens: 'dawn', tap: 'wiggle', pivot: 'middle' }), dipper(false, {})], {
    x: 350,
    y: 152,
    scale: 0.7,
  }),
  flat.rect(50, 350, 500, 175, '#17123F'),
  glow(280, 460, 210, LAMPLIGHT, 0.45),
  livingBoHead(
    { x: 225, y: 445, size: 215, mood: 'calling', lookAt: [380, 150] },
    {
      opens: { motion: 'shiver', after: 1300 },
      before: { mood: 'worried' },
      tap: 'shiver',
      tapped: { mood: 'embarrassed' },
    },
  ),
  paw(145, 522),
  paw(305, 522),
  livingPillow({ x: 425, y: 475, scale: 0.72, rotate: -5 }),
  ink.path(
    'M50 300Q160 280 250 268Q380 284 550 300V372q-31 22-62 0t-63 0t-62-6t-63-6t-62 0t-63 6t-62 6t-63 0Z',
    '#E8607A',
  ),
  times(6, (i) => star(105 + i * 78, 322 + (i % 2) * 8, 14, COLOURS.gold, i * 20)),
  tube('M48 535V250M552 535V270', '#D58E4C', 22),
);

const ON_PAPER = { x: 232, y: 262, scale: 0.92 };

const drawing = picture(
  room('#8A5F9E', 470),
  rug(300, 540, 250, COLOURS.teal),
  ink.rect(62, 150, 340, 225, '#23266E', { rotate: -2, radius: 6, stroke: COLOURS.paper }),
  dots(
    [
      [78, 170],
      [384, 160],
    ],
    COLOURS.coral,
    14,
  ),
  actor(
    'monster',
    place([AS_MONSTER, actor('teeth', TEETH, { opens: { motion: 'appear', after: 2300 }, pivot: 'middle' })], ON_PAPER),
    { opens: { motion: 'dawn', after: 500 }, tap: 'glimmer' },
  ),
  dipper(AS_LINES, ON_PAPER),
  tube('M250 545l60 6', COLOURS.gold, 10, 4),
  lamp({ x: 290, y: 415, scale: 0.75 }),
  perchedFlit(
    { x: 145, y: 445, scale: 0.8, mood: 'thinking', lookAt: [300, 270] },
    { tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
  livingBo(
    {
      x: 475,
      y: 545,
      size: 300,
      pose: 'stand',
      view: 'side',
      mood: 'worried',
      grip: [372, 365],
      lookAt: [340, 290],
      holding: tube('M-3 12L14-56', COLOURS.white, 10, 4),
    },
    { opens: { motion: 'swing', turn: 2.5, ms: 2800, sound: 'patter' }, tap: 'shiver', tapped: { mood: 'scared' } },
  ),
);

const shoo = picture(
  nightSky(33, 40, 'plum'),
  meadow(480),
  logHouse({ x: 30, y: 510, scale: 0.75 }),
  place([actor('monster', TOOTHY, { idle: 'breathe', tap: 'wiggle', pivot: 'middle' }), dipper(false, {})], {
    x: 260,
    y: 165,
    scale: 1.1,
    rotate: 6,
  }),
  livingPapa({ x: 125, y: 325, scale: 0.85, mood: 'happy', lookAt: [300, 380] }),
  livingPillow({ x: 480, y: 515, scale: 0.5, rotate: 8 }),
  boOnTheMove(
    {
      x: 305,
      y: 560,
      size: 240,
      pose: 'cower',
      view: 'threeQuarter',
      mood: 'calling',
      pointAt: [440, 280],
      lookAt: [400, 210],
      wearing: PAN_HAT,
    },
    {
      opens: { motion: 'walk', x: -110, y: -10 },
      before: { pose: 'stomp', mood: 'determined' },
      tap: 'shiver',
      tapped: { mood: 'scared' },
    },
  ),
  actor('squeak', soundWaves({ x: 385, y: 365, scale: 0.4, rotate: -55, count: 2 }), {
    opens: { motion: 'appear', after: 1900 },
  }),
);

const duck = picture(
  nightSky(34, 40, 'teal'),
  meadow(530),
  place(
    [
      actor('duck', AS_DUCK, {
        opens: { motion: 'hold', ms: 1500, sound: 'giggle' },
        before: TOOTHY,
        tap: 'wiggle',
        pivot: 'middle',
      }),
      dipper(false, {}),
    ],
    { x: 325, y: 180, scale: 1.15 },
  ),
  livingBo(
    { x: 205, y: 680, size: 360, pose: 'think', mood: 'thinking', lookAt: [400, 190], wearing: PAN_HAT },
    { tap: 'squash', tapped: { mood: 'embarrassed' } },
  ),
  flyingFlit(
    { x: 455, y: 385, scale: 0.85, mood: 'talking', wings: 'pointing', lookAt: [340, 200], rotate: 20 },
    { tap: 'wiggle', tapped: { mood: 'laughing' } },
  ),
);

const comparing: HeroOptions = {
  x: 150,
  y: 560,
  size: 300,
  pose: 'reach',
  mood: 'wonder',
  grip: [262, 385],
  lookAt: [430, 240],
};
const HELD_UP: Placement = { x: 262, y: 385, rotate: -52, scale: 0.95, pivot: [-150, -49] };

const itFits = picture(
  nightSky(35, 40),
  rays({ x: 445, y: 260, opacity: 0.08 }),
  glow(445, 260, 200, COLOURS.ice, 0.4),
  meadow(520),
  shadow(150, 557, 200),
  actor('pan', place(SAUCEPAN, HELD_UP), {
    opens: { motion: 'glide', turn: 26, after: 400, sound: 'twinkle' },
    tap: { motion: 'swing', turn: 8 },
    pivot: [262, 385],
  }),
  dipper(false, HELD_UP),
  livingBo(comparing, {
    opens: { motion: 'hold', ms: 2400, sound: null },
    before: { mood: 'curious' },
    tap: 'hold',
    tapped: { mood: 'laughing' },
  }),
  flyingFlit(
    { x: 450, y: 465, scale: 0.62, mood: 'excited', lookAt: [400, 260] },
    { tap: 'spin', tapped: { mood: 'laughing' } },
  ),
);

const laughing = picture(
  nightSky(36, 40),
  meadow(400),
  place(SAUCEPAN, { x: 440, y: 560, scale: 0.55, rotate: -8 }),
  actor('swan', swan({ x: 155, y: 235, scale: 1.05 }), { opens: { motion: 'appear', after: 1400 }, pivot: 'middle' }),
  actor('crown', crown({ x: 300, y: 125 }), { opens: { motion: 'appear', after: 2100 }, pivot: 'middle' }),
  actor('sandwich', sandwich({ x: 440, y: 230, scale: 1.1, rotate: 8 }), {
    opens: { motion: 'appear', after: 2800 },
    tap: 'squash',
    pivot: 'middle',
  }),
  shadow(215, 518, 290),
  livingBo(
    { x: 225, y: 562, size: 280, pose: 'slip', view: 'threeQuarter', tilt: -18, mood: 'laughing' },
    { opens: { motion: 'fall', turn: 55, y: -40 }, tap: 'wiggle', tapped: { mood: 'giggling' }, pivot: 'middle' },
  ),
  perchedFlit(
    { x: 480, y: 445, scale: 0.72, mood: 'laughing', rotate: 62, lookAt: [200, 400] },
    {
      opens: { motion: 'fall', turn: -60, y: -30, after: 300, sound: 'giggle' },
      tap: 'wiggle',
      tapped: { mood: 'giggling' },
      pivot: 'middle',
    },
  ),
);

const greatBear = picture(
  sky('space'),
  stars({ seed: 37 }),
  forest(540),
  flat.path('M-80 610Q220 440 600 610Z', NIGHT_GRASS),
  tufts(575, '#4FA893'),
  place(
    [
      actor('great bear', AS_GREAT_BEAR, { opens: { motion: 'dawn', after: 500 }, tap: 'glimmer' }),
      dipper(AS_LINES, {}),
    ],
    { x: 232, y: 165, scale: 0.96 },
  ),
  papa({ x: 100, y: 382, scale: 0.76, mood: 'happy', lookAt: [400, 160] }),
  livingPillow({ x: 345, y: 520, scale: 0.42, rotate: 8 }),
  livingBo(
    { x: 225, y: 545, size: 200, pose: 'wave', mood: 'happy', reachFor: [320, 330], lookAt: [470, 160] },
    { opens: { motion: 'wiggle', after: 2300 }, before: { mood: 'wonder' }, tap: 'hop', tapped: { mood: 'laughing' } },
  ),
  flyingFlit(
    { x: 440, y: 420, scale: 0.55, mood: 'talking', wings: 'raised', lookAt: [460, 160] },
    { tap: 'hop', tapped: { mood: 'proud' } },
  ),
);

const mail = picture(
  room('#54439C', 560),
  curtainedWindow(275, 100, 280, 290, nightSky(38)),
  glow(410, 280, 200, LAMPLIGHT, 0.5),
  character(
    'goose',
    goose,
    { x: 400, y: 185, scale: 0.82 },
    {
      opens: { motion: 'lunge', turn: -12, after: 1200, sound: 'giggle' },
      tap: 'wiggle',
      tapped: { beaming: true },
    },
  ),
  headboard(-30, 290, 270),
  livingPillow({ x: 335, y: 490, scale: 0.7, rotate: 10 }),
  livingBo(
    { x: 150, y: 630, size: 350, mood: 'excited', reachFor: [330, 280], lookAt: [350, 240] },
    {
      opens: { motion: 'hold', ms: 1700, sound: null },
      before: { mood: 'asleep', reachFor: undefined, lookAt: [400, 460] },
      tap: 'squash',
      tapped: { mood: 'laughing' },
    },
  ),
  quilt(0, 525, 420),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [underTheBed, drawing, shoo, duck, itFits, laughing, greatBear, mail],
};
