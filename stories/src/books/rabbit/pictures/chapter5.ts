import {
  actor,
  cloud,
  COLOURS,
  cover,
  droplet,
  earth,
  exclamationMark,
  flat,
  glow,
  hearts,
  INK,
  ink,
  milkyWay,
  moon,
  picture,
  place,
  shadow,
  sky,
  space,
  sparkle,
  speechBubble,
  speedLines,
  stars,
  stroke,
  telescope,
  thoughtBubble,
  times,
  tube,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { liveGertie } from '../cast/gertie';
import { liveGrandma } from '../cast/grandma';
import { floatingKiko, kiko, kikoHead, liveKiko } from '../cast/kiko';
import { liveMo, mo, type MoMood } from '../cast/mo';
import { backSeat, cockpit } from '../scenery/cockpit';
import { cometGround, cometSky } from '../scenery/deepSpace';
import { burrow, meadow } from '../scenery/farm';
import { beam, carrot, lamp, unfinished } from '../scenery/props';
import { carrotRocket, liveCarrot } from '../scenery/rockets';

const challenge = picture(
  cometSky(11),
  actor('earth', [glow(500, 130, 44, COLOURS.blue), earth({ x: 500, y: 130, r: 16 })], {
    tap: 'swell',
    pivot: 'middle',
  }),
  cometGround(440),
  tube('M216 490L248 330L284 490', COLOURS.steel, 7, 4),
  actor('lamp', lamp({ x: 286, y: 290, rotate: -38 }), {
    opens: { motion: 'glide', turn: 40, ms: 1300, sound: 'hum' },
    pivot: [248, 322],
  }),
  shadow(126, 490, 130),
  liveGertie(
    { mood: 'talking', x: 124, y: 400, scale: 1.1, helmet: true, wing: 165, headAt: [10, -130], lookAt: [420, 330] },
    { tap: 'squash', tapped: { mood: 'keen' } },
  ),
  shadow(444, 532, 140),
  liveKiko(
    {
      x: 440,
      y: 402,
      size: 260,
      pose: 'point',
      mood: 'determined',
      helmet: true,
      pointAt: [580, 280],
      lookAt: [500, 130],
    },
    { opens: { motion: 'hop', after: 1500 }, before: { mood: 'curious' }, tap: 'hop', tapped: { mood: 'excited' } },
  ),
  liveMo(
    { mood: 'calm', helmet: true, x: 300, y: 552, scale: 0.66, lookAt: [420, 360] },
    { tap: 'hold', tapped: { mood: 'fond' } },
  ),
);

const click = picture(
  space(12),
  cometGround(490),
  actor('light', [beam(520, { x: 140, y: 270, rotate: -20 }), sparkle(500, 140, 60, COLOURS.white)], {
    opens: { motion: 'glide', scale: 0.02, after: 1100, ms: 160 },
    tap: 'glimmer',
    pivot: [140, 270],
  }),
  tube('M66 520L104 300L142 520', COLOURS.steel, 7, 4),
  actor('lamp', lamp({ x: 140, y: 270, rotate: -20 }, true), {
    opens: { motion: 'hold', ms: 1100, sound: null },
    before: lamp({ x: 140, y: 270, rotate: -20 }),
  }),
  stroke('M436 506L412 590', '#F0457A', 12),
  shadow(326, 546, 170),
  liveKiko(
    { x: 316, y: 400, size: 290, pose: 'crouch', mood: 'surprised', helmet: true, lookAt: [520, 140] },
    {
      opens: { motion: 'hold', ms: 1700, sound: null },
      before: { mood: 'determined' },
      tap: 'shiver',
      tapped: { mood: 'sulking' },
    },
  ),
  actor('gasp', exclamationMark({ x: 490, y: 330, rotate: 14 }), { opens: { motion: 'appear', after: 1700 } }),
);

const tryingAgain = picture(
  sky(['#241C66', '#5A3A9E']),
  stars({ seed: 13 }),
  actor('light', [beam(660, { x: -20, y: 130, scale: 0.8 }), sparkle(510, 130, 56, COLOURS.white)], {
    opens: { motion: 'glide', x: -620, after: 1300, ms: 220 },
    tap: 'glimmer',
  }),
  speedLines({ x: 170, y: 230, length: 110, spread: 50 }),
  speedLines({ x: 360, y: 530, spread: 40 }),
  actor(
    'pushing',
    [
      liveCarrot(
        { x: 384, y: 340, scale: 0.86, rotate: 88, kiko: 'straining', ears: 'flat' },
        { idle: undefined, tap: { motion: 'hold', sound: 'whoosh' }, tapped: { kiko: 'grumpy' } },
      ),
      liveGertie(
        {
          mood: 'straining',
          x: 146,
          y: 418,
          scale: 0.85,
          rotate: 10,
          helmet: true,
          pushing: true,
          headAt: [-24, -120],
        },
        { tap: 'shiver', tapped: { mood: 'honking' } },
      ),
    ],
    { opens: { motion: 'glide', x: -90, ms: 3000, sound: 'hum' } },
  ),
);

const twoSnails = picture(
  cockpit(space(14), 110, 190, 74),
  actor(
    'two snails',
    speechBubble({
      x: 430,
      y: 200,
      width: 240,
      height: 170,
      towards: [420, 330],
      content: [
        mo({ mood: 'calm', x: -56, y: 40, scale: 0.6 }),
        ink.path('M-4 40q10-10 30-12h50v12Z', '#FFF8F0', { width: 3 }),
        ink.circle(28, 12, 22, '#F2688C', { width: 3 }),
        stroke('M28 14c6-2 4-10-3-9c-11 2-9 18 3 18', INK, 3),
        kikoHead({ x: 66, y: -2, size: 80, view: 'threeQuarter' }),
      ],
    }),
    { opens: 'appear', tap: 'swell', pivot: [420, 330] },
  ),
  floatingKiko(
    {
      x: 210,
      y: 290,
      size: 320,
      pose: 'landOnBottom',
      tilt: -14,
      view: 'threeQuarter',
      ears: 'knotted',
      mood: 'laughing',
    },
    { opens: { motion: 'wiggle', after: 900, ms: 1800 }, tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
  droplet({ x: 76, y: 350, rotate: -70, scale: 0.7 }),
  backSeat({ x: 470, y: 450, flip: true, scale: 0.9 }),
  liveMo(
    { mood: 'happy', x: 460, y: 450, flip: true, lookAt: [200, 360] },
    { tap: 'squash', tapped: { mood: 'thrilled' } },
  ),
);

const message = picture(
  meadow('night', 420),
  actor('flashes', stroke('M470 130L410 204', '#FFE478', 14, { dash: '26 30' }), {
    opens: { motion: 'glide', scale: 0.05, ms: 1400, sound: null },
    pivot: [480, 122],
  }),
  actor('lamp', [glow(480, 122, 90, COLOURS.gold, 0.9), sparkle(480, 122, 42, COLOURS.white)], {
    idle: 'shimmer',
    opens: 'glimmer',
    tap: 'glimmer',
  }),
  actor(
    'news',
    thoughtBubble({
      x: 210,
      y: 150,
      width: 190,
      height: 130,
      towards: [170, 310],
      colour: COLOURS.lilac,
      content: [
        kikoHead({ x: -30, y: 4, size: 96, view: 'threeQuarter', helmet: true }),
        lamp({ x: 66, y: 14, scale: 0.5 }, true),
      ],
    }),
    { opens: { motion: 'appear', after: 1800 }, pivot: [170, 310] },
  ),
  burrow({ x: 500, y: 490, scale: 0.75 }),
  shadow(200, 548, 260),
  telescope({ x: 296, y: 528, scale: 1.8, aim: 50 }),
  liveGrandma(
    { mood: 'excited', gaze: [0.8, -0.6], x: 158, y: 548, scale: 0.88 },
    {
      opens: { motion: 'hop', after: 1800, sound: null },
      before: { mood: 'curious' },
      tap: 'wiggle',
      tapped: { mood: 'laughing' },
    },
  ),
);

const patience = picture(
  cockpit([space(16), milkyWay(), earth({ x: 420, y: 160, r: 44 }), moon({ x: 330, y: 120, r: 13 })], 360, 250, 196),
  floatingKiko(
    { x: 186, y: 280, size: 380, pose: 'sit', tilt: -8, mood: 'happy', lookAt: [420, 420] },
    {
      opens: { motion: 'hold', after: 900, ms: 1400 },
      before: { mood: 'talking' },
      tap: 'hold',
      tapped: { mood: 'calm' },
    },
  ),
  liveMo(
    { mood: 'talking', x: 450, y: 540, scale: 1.35, flip: true, lookAt: [220, 350] },
    { tap: 'hold', tapped: { mood: 'fond' } },
  ),
  unfinished(450, 320, [416, 386]),
);

const bestFriend = picture(
  sky(['#141040', '#4A3C9E', '#F2A2B0', '#FFE3A8']),
  stars({ height: 260 }),
  moon({ x: 110, y: 275, r: 36 }),
  times(4, (i) => cloud({ x: i * 200, y: 420 + (i % 2) * 40, scale: 1.3, colour: '#FFD0D0' })),
  actor(
    'landing',
    [
      stroke('M132 178L246 380M468 178L354 380M244 178L285 290M356 178L315 290', COLOURS.paper, 4),
      place(
        [
          ink.path('M-120 30C-110-90 110-90 120 30Q80 4 40 30Q0 4-40 30Q-80 4-120 30Z', COLOURS.coral),
          ink.path('M-40 30Q-40-40 0-60Q40-40 40 30Q0 4-40 30Z', COLOURS.paper),
        ],
        { x: 300, y: 136, scale: 1.4 },
      ),
      liveCarrot(
        { x: 300, y: 440, scale: 1.02, kiko: 'shy', mo: 'fond', lookAt: [-60, 10] },
        {
          idle: undefined,
          opens: { motion: 'hold', ms: 3000, sound: null },
          before: { kiko: 'happy', mo: 'talking' },
          tap: { motion: 'hold', sound: 'giggle' },
          tapped: { kiko: 'laughing' },
        },
      ),
    ],
    { idle: 'sway', opens: { motion: 'glide', y: -130, ms: 3000, sound: 'hum' }, pivot: [300, 200] },
  ),
  actor('hearts', hearts({ x: 440, y: 420, scale: 1.2 }), {
    idle: 'float',
    opens: { motion: 'appear', after: 3000, sound: 'twinkle' },
    tap: 'swell',
  }),
  times(4, (i) => cloud({ x: 30 + i * 180, y: 600, scale: 1.4 })),
);

const riding = (mood: MoMood): { head: string } => ({ head: mo({ mood, x: 2, y: 44, scale: 0.48 }) });

const whee = picture(
  meadow('dusk', 370),
  burrow({ x: 470, y: 420, scale: 0.9 }),
  flat.path('M436 420Q330 470-10 510V600H400Q400 490 506 420Z', '#F3C98B'),
  carrotRocket({ x: 60, y: 366, scale: 0.32 }),
  glow(240, 280, 230, COLOURS.gold, 0.4),
  liveGrandma(
    { mood: 'laughing', x: 466, y: 462, scale: 0.8, flip: true },
    { tap: 'hop', tapped: { mood: 'excited' } },
  ),
  actor(
    'stroll',
    [
      shadow(230, 544, 170),
      speedLines({ x: 116, y: 200, length: 50, spread: 50 }),
      liveKiko(
        {
          x: 226,
          y: 350,
          size: 390,
          pose: 'tiptoe',
          view: 'threeQuarter',
          ears: 'parted',
          look: 'up',
          wearing: riding('thrilled'),
        },
        { tap: 'wiggle', tapped: { mood: 'giggling', wearing: riding('amazed') } },
      ),
    ],
    { opens: { motion: 'walk', x: -90, y: 12, ms: 4600 } },
  ),
  [470, 530].map((x) => carrot({ x, y: 580, scale: 1.1 })),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#6B429F', '#FFB877'],
    beam(800, { x: -20, y: 330, rotate: -24, scale: 1.4 }),
    kiko({ x: 290, y: 490, size: 720, ears: 'parted', mood: 'laughing', wearing: riding('thrilled') }),
  ),
  pages: [challenge, click, tryingAgain, twoSnails, message, patience, bestFriend, whee],
};
