import type { Mood } from '../../../heroes';
import {
  actor,
  character,
  COLOURS,
  cover,
  dots,
  flat,
  glow,
  haze,
  ink,
  linear,
  picture,
  polar,
  porthole,
  sky,
  sleepMarks,
  soundWaves,
  stars,
  stroke,
  sun,
  times,
  tube,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { gertieHead, GOOSE_BLUE, type GertieMood } from '../cast/gertie';
import { floatingKiko, kiko, kikoHead, liveKiko } from '../cast/kiko';
import { liveMo } from '../cast/mo';
import { alarmClock, backSeat } from '../scenery/cockpit';
import { wholeComet } from '../scenery/deepSpace';
import { bowl, carrot, handle, toast, unfinished } from '../scenery/props';
import { LEAF } from '../scenery/rockets';
import {
  adrift,
  hatch,
  moduleTunnel,
  moduleWall,
  orbitWindow,
  sleepingBag,
  spaceGarden,
  WALLS,
} from '../scenery/station';

const PORRIDGE = '#FFF1D0';

const kikoInBed = ({ mood }: { mood: Mood }): string =>
  sleepingBag('#F2688C', kikoHead({ x: 0, y: -36, size: 160, mood, lookAt: [200, 20] }), {
    x: 170,
    y: 266,
    scale: 1.2,
    rotate: -5,
  });

const bedtime = picture(
  moduleWall(WALLS.night),
  orbitWindow('night', 370, 170, 50),
  hatch(500, 330),
  glow(180, 270, 250, COLOURS.gold, 0.45),
  character(
    'kiko',
    kikoInBed,
    { mood: 'determined' },
    { opens: 'wiggle', before: { mood: 'talking' }, tap: 'squash', tapped: { mood: 'sleepy' }, pivot: 'middle' },
  ),
  actor('clock', alarmClock(COLOURS.coral, 7, { x: 310, y: 290, rotate: 20, scale: 0.9 }), { idle: 'float' }),
  liveMo({ mood: 'asleep', x: 350, y: 508, scale: 0.95, flip: true }, { tap: 'hold', tapped: { mood: 'calm' } }),
  actor('snores', sleepMarks({ x: 326, y: 392, scale: 0.6 }), { idle: 'shimmer' }),
);

const firstBreakfast = picture(
  adrift(-14, moduleWall(WALLS.sunny), orbitWindow('night', 200, 220, 100)),
  actor('sunrise', adrift(-14, orbitWindow('sunrise', 200, 220, 100)), { opens: { motion: 'dawn', ms: 900 } }),
  liveMo(
    { mood: 'talking', x: 150, y: 552, scale: 0.95, rotate: -14, lookAt: [400, 260] },
    { tap: 'hold', tapped: { mood: 'wistful' } },
  ),
  floatingKiko(
    {
      x: 400,
      y: 290,
      size: 350,
      pose: 'hold',
      mood: 'excited',
      tilt: 8,
      lookAt: [480, 380],
      holding: bowl({ x: 14, y: -14, scale: 1.2 }, PORRIDGE),
    },
    { opens: { motion: 'shiver', after: 1600, ms: 1400 }, tap: 'squash', tapped: { mood: 'giggling' } },
  ),
  actor('toast', [toast({ x: 520, y: 440, rotate: 30 }), carrot({ x: 550, y: 290, rotate: -50, scale: 0.6 })], {
    idle: 'float',
  }),
  unfinished(250, 400, [214, 446]),
);

const atTheDoor = { x: 310, y: 340, size: 310, pose: 'float', flip: true, tilt: 6 } as const;

const nightAndDay = picture(
  moduleWall(WALLS.sunny),
  hatch(140, 370),
  orbitWindow('night', 160, 160, 60),
  actor('sunrise', orbitWindow('sunrise', 160, 160, 60), {
    opens: { motion: 'dawn', after: 1400, ms: 700 },
    tap: 'glimmer',
  }),
  actor('bowl', bowl({ x: 490, y: 210, rotate: 130, scale: 0.7 }), { idle: 'turn', pivot: 'middle' }),
  liveKiko(
    {
      ...atTheDoor,
      mood: 'curious',
      grip: [
        [200, 366],
        [392, 376],
      ],
      lookAt: [520, 400],
      holding: toast({ x: -222, y: -6, scale: 1.2, rotate: -20 }),
    },
    {
      opens: { motion: 'swing', turn: 6 },
      before: { mood: 'straining' },
      tap: { motion: 'swing', turn: 5 },
      tapped: { mood: 'giggling' },
      pivot: [200, 366],
    },
  ),
);

const gertieInBed = ({ mood }: { mood: GertieMood }): string =>
  sleepingBag(GOOSE_BLUE, gertieHead(mood, { x: 8, y: -22, scale: 1.25, flip: true }), {
    x: 466,
    y: 308,
    scale: 1.05,
    rotate: 6,
  });

const goodMorning = picture(
  moduleWall(WALLS.lilac),
  times(4, (i) =>
    porthole(
      135 + i * 110,
      140,
      36,
      [flat.circle(135 + i * 110, 140, 36, '#1B1660'), flat.circle(135 + i * 110, 210, 61, '#2B3A66')],
      COLOURS.paper,
    ),
  ),
  [0, 2].map((i) =>
    actor(`sunrise ${i}`, orbitWindow('sunrise', 135 + i * 110, 140, 36), {
      opens: { motion: 'dawn', after: i * 600, ms: 400, sound: null },
    }),
  ),
  bowl({ x: 84, y: 270, rotate: -40, scale: 0.7 }),
  bowl({ x: 320, y: 470, rotate: 160, scale: 0.7 }),
  toast({ x: 70, y: 440, rotate: -20, scale: 0.8 }),
  character(
    'gertie',
    gertieInBed,
    { mood: 'grumpy' },
    {
      opens: { motion: 'shiver', after: 1000, sound: null },
      before: { mood: 'startled' },
      tap: 'swell',
      tapped: { mood: 'honking' },
      pivot: 'middle',
    },
  ),
  floatingKiko(
    { x: 200, y: 360, size: 310, pose: 'cheer', view: 'side', mood: 'calling', lookAt: [450, 280], tilt: 14 },
    {
      opens: { motion: 'lunge', x: 50, after: 400, sound: 'boing' },
      tap: { motion: 'lunge', x: 40, sound: 'giggle' },
      tapped: { mood: 'laughing' },
    },
  ),
  soundWaves({ x: 306, y: 318, colour: COLOURS.coral, rotate: -14, scale: 0.8 }),
);

const FULL_TUMMY = [
  ink.ellipse(6, 38, 38, 33, '#F7F5FF', { width: 4 }),
  ink.path('M-29 51Q6 66 41 51C28 78-16 78-29 51Z', '#F2688C', { width: 4 }),
  ink.path('M20 22l-11 14h6l-2 10l11-14h-6z', COLOURS.gold, { width: 2 }),
];

const fifteenBowls = picture(
  moduleTunnel(WALLS.mint, flat.circle(300, 300, 150, '#4A3C9E'), 150),
  actor(
    'bowls',
    times(15, (i) => {
      const [x, y] = polar(i * 21 + 88, 205, [300, 300]);
      return bowl({ x, y, scale: 0.62, rotate: i * 67 });
    }),
    { idle: 'sway', pivot: [300, 300] },
  ),
  floatingKiko(
    {
      x: 290,
      y: 290,
      size: 320,
      pose: 'float',
      view: 'threeQuarter',
      mood: 'sleepy',
      tilt: -44,
      lookAt: [440, 330],
      wearing: { body: FULL_TUMMY },
    },
    {
      opens: { motion: 'swell', ms: 2000, sound: 'hum' },
      tap: { motion: 'squash', sound: 'pop' },
      tapped: { mood: 'surprised' },
    },
  ),
  handle({ x: 466, y: 590, scale: 1.4 }),
  liveMo(
    { mood: 'talking', x: 466, y: 532, scale: 0.95, flip: true, lookAt: [260, 260] },
    { tap: 'hold', tapped: { mood: 'fond' } },
  ),
);

const waiting = picture(
  moduleWall(WALLS.night),
  orbitWindow('night', 370, 270, 170),
  spaceGarden({ x: 40, y: 440, scale: 0.7 }),
  floatingKiko(
    {
      x: 190,
      y: 256,
      size: 340,
      pose: 'curl',
      view: 'threeQuarter',
      ears: 'drooping',
      mood: 'thinking',
      lookAt: [420, 320],
      tilt: -10,
    },
    {
      opens: { motion: 'glide', x: -150, y: -20, ms: 3000, sound: 'hum' },
      before: { mood: 'sad' },
      tap: 'hold',
      tapped: { mood: 'calm' },
    },
  ),
  liveMo(
    { mood: 'calm', x: 420, y: 508, scale: 0.85, flip: true, lookAt: [220, 280] },
    { tap: 'hold', tapped: { mood: 'fond' } },
  ),
);

const sunriseArc = (lift: number): string => `M-20 ${340 - lift}Q300 ${160 - lift} 620 ${340 - lift}`;

// Both have their backs to the window and their eyes shut, and the Sun itself is still behind Earth.
const sixteenthSunrise = picture(
  sky(['#0B0930', '#1B1660', '#2C2A8A']),
  stars({ height: 200, count: 40 }),
  stroke(sunriseArc(34), '#3E6BF0', 34, { opacity: 0.35 }),
  stroke(sunriseArc(22), '#5FC4FF', 14),
  actor('orange', stroke(sunriseArc(3), '#FF7A3D', 12), {
    opens: { motion: 'dawn', after: 400, ms: 1000, sound: null },
  }),
  actor('gold', [stroke(sunriseArc(12), COLOURS.gold, 11), glow(420, 250, 210, '#FFD66E', 0.95)], {
    opens: { motion: 'dawn', after: 1400 },
    tap: 'glimmer',
  }),
  flat.path(`${sunriseArc(0)}V600H-20Z`, linear(['#27388F', '#0E0B38'])),
  flat.ellipse(420, 262, 150, 18, haze(COLOURS.white, 1), { rotate: 12 }),
  flat.circle(320, 270, 390, 'none', { stroke: '#6B5BB8', width: 300 }),
  tube('M80 270a240 240 0 1 1 480 0a240 240 0 1 1-480 0', COLOURS.paper, 28),
  dots(
    times(16, (i) => polar(i * 22.5, 240, [320, 270])),
    COLOURS.steel,
    11,
  ),
  glow(220, 280, 190, COLOURS.gold, 0.6),
  liveKiko(
    {
      x: 200,
      y: 400,
      size: 440,
      pose: 'float',
      view: 'threeQuarter',
      flip: true,
      mood: 'calm',
      tilt: 6,
      wearing: { head: glow(0, 24, 48, '#FFB43C', 0.7) },
    },
    { opens: { motion: 'swell', after: 2600, ms: 1800, sound: 'hum' }, tap: 'wiggle', tapped: { mood: 'singing' } },
  ),
  liveMo(
    { mood: 'asleep', x: 440, y: 464, scale: 0.95, flip: true, rotate: -32 },
    { tap: 'squash', tapped: { mood: 'fond' } },
  ),
);

const throughTheDoor = [
  flat.circle(300, 300, 150, '#FFA552'),
  flat.path('M150 396Q300 370 450 396V450H150Z', LEAF),
  porthole(
    356,
    250,
    52,
    [flat.circle(356, 250, 52, '#16316E'), wholeComet({ x: 324, y: 256, scale: 0.1, rotate: -14 })],
    COLOURS.paper,
  ),
  backSeat({ x: 340, y: 362, scale: 0.42 }),
];

const lettuceGreen = picture(
  moduleTunnel(WALLS.sunny, throughTheDoor, 150),
  floatingKiko(
    {
      x: 180,
      y: 330,
      size: 350,
      pose: 'cower',
      ears: 'drooping',
      fur: '#BFE88A',
      mood: 'worried',
      lookAt: [460, 370],
      tilt: -6,
    },
    {
      opens: { motion: 'shiver', after: 1000 },
      before: { fur: '#FFF8F0', mood: 'surprised' },
      tap: 'shiver',
      tapped: { mood: 'dizzy' },
    },
  ),
  handle({ x: 440, y: 570, scale: 1.6 }),
  liveMo(
    { mood: 'happy', x: 440, y: 504, scale: 1.2, flip: true, lookAt: [200, 300] },
    { tap: 'hold', tapped: { mood: 'thrilled' } },
  ),
  actor(
    'breakfast',
    [bowl({ x: 462, y: 374, scale: 0.85, rotate: -6 }, PORRIDGE), toast({ x: 470, y: 316, scale: 0.8, rotate: 14 })],
    {
      opens: 'appear',
      tap: { motion: 'lunge', x: -110, y: -60 },
    },
  ),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#FF8A6B', '#FFD98F'],
    sun({ x: 170, y: 190, r: 115 }),
    kiko({
      x: 330,
      y: 350,
      size: 520,
      pose: 'hold',
      view: 'threeQuarter',
      mood: 'laughing',
      holding: bowl({ x: 24, y: -16, scale: 2 }, PORRIDGE),
    }),
  ),
  pages: [bedtime, firstBreakfast, nightAndDay, goodMorning, fifteenBowls, waiting, sixteenthSunrise, lettuceGreen],
};
