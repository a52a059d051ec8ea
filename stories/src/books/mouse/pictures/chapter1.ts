import {
  actor,
  cloud,
  COLOURS,
  dottedTrail,
  earth,
  fade,
  flat,
  glow,
  moon,
  picture,
  place,
  questionMark,
  rock,
  rocket,
  shadow,
  sky,
  speechBubble,
  stars,
  sun,
  thoughtBubble,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { captain } from '../cast/captain';
import { cockpit } from '../cast/cockpit';
import { dot } from '../cast/dot';
import { mama } from '../cast/mama';
import { drawPip, pip } from '../cast/pip';
import { BEFORE_DAWN, daisy, garden, MIDNIGHT, shed, shedInside } from '../scenery/garden';
import { cheese, gardenMoon, lamp, pea, teacup } from '../scenery/props';

const FULL_MOON: Point = [440, 160];

const teacupBed = picture(
  garden(
    MIDNIGHT,
    440,
    actor('moon', gardenMoon(...FULL_MOON, 76, 0.5), {
      opens: { motion: 'glide', x: -40, y: 200, ms: 3000, sound: 'twinkle' },
      tap: 'swell',
      pivot: 'middle',
    }),
  ),
  daisy({ x: 50, y: 560, scale: 1.35, rotate: 3 }),
  daisy({ x: 568, y: 620, scale: 1.05, flip: true, colour: COLOURS.pink }),
  teacup({
    x: 270,
    y: 525,
    scale: 1.1,
    sleeper: pip(
      { x: -24, y: -66, scale: 2.5, aloft: true, pose: 'think', mood: 'happy', lookAt: [155, -330] },
      {
        opens: { motion: 'hold', ms: 2200, sound: null },
        before: { mood: 'worried' },
        tap: 'wiggle',
        tapped: { mood: 'giggling' },
      },
    ),
  }),
  dot({ x: 384, y: 392, scale: 0.72, rotate: 4, lookAt: FULL_MOON }, { tap: 'hop', tapped: { mood: 'laughing' } }),
);

const NIGHTS = [
  [128, 200, 0.6],
  [250, 138, 0.72],
  [372, 138, 0.81],
  [490, 200, 0.89],
] as const;
const LAST_SLIVER: Point = [470, 200];

const thinningMoon = picture(
  garden(BEFORE_DAWN, 470),
  NIGHTS.map(([x, y, phase], night) =>
    actor(`night ${night + 1}`, gardenMoon(x, y, 48, phase), {
      opens: { motion: 'dawn', after: night * 600, ms: 700, sound: night === 0 ? 'twinkle' : null },
      tap: night === NIGHTS.length - 1 ? 'shiver' : undefined,
    }),
  ),
  daisy({ x: 110, y: 690, scale: 0.85, colour: COLOURS.pink }),
  dot(
    { x: 122, y: 462, scale: 0.75, mood: 'surprised', lookAt: LAST_SLIVER },
    { tap: 'shiver', tapped: { mood: 'scared' } },
  ),
  pip(
    { x: 290, y: 530, scale: 2.7, pose: 'point', mood: 'calling', pointAt: LAST_SLIVER },
    { opens: { motion: 'hop', after: 2300 }, before: { mood: 'worried' }, tap: 'shiver', tapped: { mood: 'scared' } },
  ),
);

const accused = picture(
  garden(MIDNIGHT, 430),
  glow(170, 490, 170, COLOURS.gold, 0.45),
  captain(
    {
      x: 402,
      y: 532,
      scale: 1.12,
      rotate: -7,
      pose: 'stomp',
      mood: 'booming',
      lookAt: [120, 460],
      nod: 12,
      inLeading: lamp({ y: 6, scale: 0.85, rotate: -7 }),
      inTrailing: cheese(-8, -34, 54),
    },
    {
      opens: { motion: 'walk', x: 260, ms: 2000, sound: 'bump' },
      before: { mood: 'puzzled' },
      tap: 'squash',
      tapped: { mood: 'surprised' },
    },
  ),
  pip(
    {
      x: 122,
      y: 524,
      scale: 1.15,
      pose: 'hold',
      mood: 'surprised',
      tilt: -6,
      lookAt: [350, 250],
      holding: pea(6, 4, 14),
    },
    {
      opens: { motion: 'hop', after: 1900 },
      before: { mood: 'curious' },
      tap: 'shiver',
      tapped: { mood: 'embarrassed' },
    },
  ),
  actor('me?', questionMark({ x: 108, y: 372, rotate: -12, scale: 0.8 }), {
    opens: { motion: 'appear', after: 2400, sound: null },
  }),
);

const tumble = picture(
  garden(BEFORE_DAWN, 370),
  shed({ x: 470, y: 385, scale: 1 }),
  actor('lamp', lamp({ x: 448, y: 322, scale: 0.5 }), {
    opens: { motion: 'leap', x: -230, y: 20, turn: -360, after: 300, sound: null },
    pivot: 'middle',
  }),
  actor('cheese', cheese(490, 352, 32), {
    opens: { motion: 'bounce', x: -280, y: 20, turn: -540, after: 400 },
    tap: 'spin',
    pivot: 'middle',
  }),
  shadow(206, 512, 300),
  rock({ x: 62, y: 512, r: 26 }),
  captain(
    { x: 86, y: 470, scale: 0.7, rotate: 84, aloft: true, pose: 'sprawl', mood: 'proud', lookAt: [480, 560], nod: -62 },
    {
      opens: { motion: 'fall', turn: -70, y: 20 },
      pivot: [86, 490],
      before: { mood: 'alarmed' },
      tap: 'squash',
      tapped: { mood: 'sheepish' },
    },
  ),
  pip(
    { x: 492, y: 520, scale: 0.95, pose: 'cower', mood: 'surprised', lookAt: [310, 440] },
    { tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
);

const thinSlice = picture(
  shedInside(400),
  flat.path('M90 420H170L420 600H-40Z', fade(COLOURS.gold, 0.4)),
  actor('lamp', lamp({ x: 128, y: 282, scale: 1.4 }), { tap: 'glimmer' }),
  flat.path('M230 478L440 600H640V540L330 462Z', '#1F1957', { opacity: 0.6 }),
  actor('cheese', cheese(280, 356, 124, 0.86), { tap: { motion: 'swing', turn: 6, x: 10 }, pivot: 'middle' }),
  glow(450, 440, 150, COLOURS.lilac, 0.25),
  pip(
    { x: 470, y: 530, scale: 2.3, pose: 'tiptoe', view: 'side', mood: 'surprised', lookAt: [180, 340] },
    {
      opens: { motion: 'walk', x: 190, ms: 2400 },
      before: { mood: 'curious' },
      tap: 'shiver',
      tapped: { mood: 'scared' },
    },
  ),
);

const GLIMPSES = [0.86, 0.75, 0.5];

// We go round with Pip, so the cheese fills out before our eyes.
const aroundTheCheese = picture(
  shedInside(400),
  glow(330, 400, 340, COLOURS.gold, 0.55),
  shadow(420, 462, 230),
  dottedTrail('M530 440Q590 520 420 530Q330 534 280 522', COLOURS.gold),
  cheese(410, 350, 112, 0.86),
  actor('half', cheese(410, 350, 112, 0.75), { opens: { motion: 'dawn', after: 700, ms: 600, sound: null } }),
  actor('cheese', cheese(410, 350, 112), {
    opens: { motion: 'dawn', after: 1900, ms: 600 },
    tap: 'swell',
    pivot: 'middle',
  }),
  thoughtBubble({
    x: 290,
    y: 138,
    width: 320,
    height: 116,
    towards: [222, 280],
    colour: '#8F80DC',
    content: GLIMPSES.map((phase, i) => cheese(i * 92 - 92, 0, 36, phase)),
  }),
  pip(
    { x: 212, y: 526, scale: 2.3, pose: 'cheer', mood: 'excited', lookAt: [410, 350] },
    {
      opens: { motion: 'walk', x: 300, ms: 2600 },
      before: { pose: 'tiptoe', mood: 'curious', lookAt: [100, 330] },
      tap: 'hop',
      tapped: { mood: 'laughing' },
    },
  ),
  lamp({ x: 62, y: 400, scale: 1.75 }),
);

const ONE_MONTH = { motion: 'glide', after: 900, ms: 3800, sound: null } as const;

// The Moon turns back by as much as it is carried round, so that its lit half always faces the Sun.
const orbit = [
  sun({ x: -112, r: 34 }),
  flat.circle(50, 0, 68, 'none', { stroke: COLOURS.lilac, width: 3, dash: '4 8' }),
  earth({ x: 50, r: 30, phase: 0.75, darkness: 0.6 }),
  actor(
    'month',
    actor('moon', moon({ x: 50, y: -68, r: 20, phase: 0.75, darkness: 0.7 }), {
      opens: { ...ONE_MONTH, turn: -360 },
      tap: 'swell',
      pivot: [50, -68],
    }),
    { opens: { ...ONE_MONTH, turn: 360 }, pivot: [50, 0] },
  ),
];

const sunnySide = picture(
  sky(['#7766C9', '#D987B0', '#FFD29A']),
  cloud({ x: 520, y: 540, colour: '#FFE0D2', scale: 1.3 }),
  speechBubble({ x: 256, y: 160, width: 360, height: 200, towards: [384, 272], colour: '#28206E', content: orbit }),
  captain(
    {
      x: 235,
      y: 856,
      scale: 1.55,
      aloft: true,
      mood: 'surprised',
      lookAt: [450, 330],
      nod: 12,
      rider: pip(
        { x: 0, y: 0, scale: 1, aloft: true, pose: 'point', mood: 'talking', pointAt: [-110, -110] },
        { opens: { motion: 'leap', x: -70, y: 190, ms: 1000 }, tap: 'hop', tapped: { mood: 'proud' } },
      ),
    },
    { tap: 'hold', tapped: { mood: 'eager' } },
  ),
);

const LIFTING: Point = [250, 220];

const liftOff = picture(
  garden(BEFORE_DAWN, 500),
  gardenMoon(500, 150, 40, 0.88),
  actor(
    'rocket',
    place(
      [
        rocket({ scale: 1.75, flame: 1.1 }),
        place(cockpit({ mood: 'eager', lookAt: [200, -60] }, { pose: 'sit', mood: 'excited', reachFor: [130, -10] }), {
          y: -36,
        }),
      ],
      { x: 236, y: 262, rotate: 14 },
    ),
    {
      opens: { motion: 'glide', x: -50, y: 190, ms: 2600 },
      idle: 'float',
      tap: { motion: 'lunge', x: 10, y: -40 },
      pivot: 'middle',
    },
  ),
  cloud({ x: 50, y: 580, scale: 1.4, colour: '#FFE6D8' }),
  cloud({ x: 220, y: 606, scale: 1.4, colour: '#FFD6D0' }),
  mama(
    { x: 492, y: 534, scale: 1.2, lookAt: LIFTING, waving: true },
    { idle: 'sway', tap: 'wiggle', tapped: { mood: 'laughing' } },
  ),
  dot(
    { x: 392, y: 536, scale: 0.42, mood: 'excited', waving: true, lookAt: LIFTING },
    { tap: 'hop', tapped: { mood: 'laughing' } },
  ),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(MIDNIGHT),
    stars({ count: 24 }),
    gardenMoon(280, 290, 235, 0.83),
    drawPip({ x: 375, y: 560, scale: 4.5, pose: 'think', mood: 'curious', lookAt: [90, 200] }),
  ),
  pages: [teacupBed, thinningMoon, accused, tumble, thinSlice, aroundTheCheese, sunnySide, liftOff],
};
