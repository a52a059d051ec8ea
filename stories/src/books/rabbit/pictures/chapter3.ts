import {
  clip,
  COLOURS,
  flat,
  glow,
  haze,
  ink,
  linear,
  picture,
  place,
  polar,
  rays,
  sky,
  sleepMarks,
  soundWaves,
  space,
  stars,
  stroke,
  sun,
  times,
  tube,
  type Placement,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { gertieHead, GOOSE_BLUE, type GertieMood } from '../cast/gertie';
import { kiko, kikoHead, kikoWithEars } from '../cast/kiko';
import { mo } from '../cast/mo';
import { finishComet } from '../scenery/deepSpace';
import { bowl, carrot, handle, toast, unfinished } from '../scenery/props';
import { adrift, moduleTunnel, moduleWall, orbitWindow, sleepingBag, spaceGarden, WALLS } from '../scenery/station';
import { cover } from './cover';

const PORRIDGE = '#FFF1D0';

function gertieInBed(mood: GertieMood, at: Placement): string {
  return sleepingBag(GOOSE_BLUE, gertieHead(mood, { x: 8, y: -22, scale: 1.25, flip: true }), at);
}

const bedtime = picture(
  moduleWall(WALLS.night),
  orbitWindow('night', 440, 200, 76),
  spaceGarden({ x: 40, y: 420, scale: 0.7 }),
  glow(220, 270, 250, COLOURS.gold, 0.45),
  sleepingBag('#F2688C', kikoHead({ x: 0, y: -36, size: 160, mood: 'determined', look: 'right' }), {
    x: 210,
    y: 266,
    scale: 1.2,
    rotate: -5,
  }),
  mo('asleep', { x: 430, y: 508, scale: 1, flip: true }),
  sleepMarks({ x: 430, y: 380, scale: 0.8 }),
);

const firstBreakfast = picture(
  adrift(
    -14,
    moduleWall(WALLS.sunny),
    orbitWindow('sunrise', 200, 220, 100),
    mo('talking', { x: 130, y: 508, scale: 0.9 }),
  ),
  kiko({
    x: 420,
    y: 290,
    size: 350,
    pose: 'hold',
    mood: 'laughing',
    tilt: 18,
    holding: bowl({ y: -10, scale: 1.3 }, PORRIDGE),
  }),
  toast({ x: 506, y: 366, rotate: 30 }),
  carrot({ x: 330, y: 130, rotate: -50, scale: 0.7 }),
  unfinished(270, 410, [226, 462]),
);

const nightAndDay = picture(
  moduleWall(WALLS.sunny),
  clip(flat.path('M0 0H320L280 600H0Z'), moduleWall(WALLS.night)),
  orbitWindow('night', 180, 170, 58),
  orbitWindow('sunrise', 430, 170, 58),
  ink.circle(110, 390, 100, COLOURS.steel),
  tube('M70 390h80M110 350v80', COLOURS.coral, 8, 4),
  flat.circle(110, 390, 40, 'none', { stroke: COLOURS.coral, width: 10 }),
  kiko({ x: 214, y: 366, size: 250, pose: 'point', tilt: -14, mood: 'curious', flip: true, look: 'left' }),
  tube('M320-10L280 610', COLOURS.white, 8, 4),
  kiko({ x: 420, y: 366, size: 260, pose: 'hold', mood: 'laughing', tilt: 28, holding: toast({ y: -14, scale: 1.1 }) }),
  bowl({ x: 500, y: 450, rotate: 130, scale: 0.6 }),
);

const goodMorning = picture(
  moduleWall(WALLS.lilac),
  times(4, (i) => orbitWindow(i % 2 ? 'night' : 'sunrise', 135 + i * 110, 140, 36)),
  gertieInBed('grumpy', { x: 456, y: 318, scale: 1.1, rotate: 6 }),
  kiko({ x: 190, y: 350, size: 310, pose: 'cheer', mood: 'laughing', tilt: 16 }),
  soundWaves({ x: 276, y: 318, colour: COLOURS.coral, rotate: -8 }),
  bowl({ x: 84, y: 250, rotate: -40, scale: 0.7 }),
  bowl({ x: 310, y: 470, rotate: 160, scale: 0.7 }),
  toast({ x: 80, y: 440, rotate: -20, scale: 0.8 }),
);

const fifteenBowls = picture(
  moduleTunnel(WALLS.mint, flat.circle(300, 300, 150, '#4A3C9E'), 150),
  times(15, (i) => {
    const [x, y] = polar(i * 21 + 104, 212, [300, 300]);
    return bowl({ x, y, scale: 0.62, rotate: i * 67 });
  }),
  place(
    [
      kiko({ x: 0, y: 0, size: 320, pose: 'float', mood: 'sleepy', tilt: 14 }),
      ink.ellipse(0, 78, 70, 58, '#F7F5FF'),
      ink.path('M-64 102Q0 126 64 102C40 148-40 148-64 102Z', '#F2688C'),
      ink.path('M8 50l-22 26h12l-4 20l22-28h-12z', COLOURS.gold, { width: 3 }),
    ],
    { x: 290, y: 286, rotate: -24 },
  ),
  handle({ x: 420, y: 590, scale: 1.4 }),
  mo('talking', { x: 420, y: 532, scale: 0.95, flip: true }),
);

const waiting = picture(
  moduleWall(WALLS.night),
  orbitWindow('night', 300, 270, 200),
  stroke('M140 358Q300 278 460 358', COLOURS.blue, 4, { opacity: 0.7 }),
  kiko({ x: 240, y: 420, size: 320, view: 'back', pose: 'tiptoe' }),
  mo('calm', { x: 410, y: 508, scale: 0.85, flip: true }),
);

const sunriseArc = (lift: number): string => `M-20 ${380 - lift}Q300 ${200 - lift} 620 ${380 - lift}`;

const sixteenthSunrise = picture(
  sky(['#0B0930', '#1B1660', '#2C2A8A']),
  stars({ height: 240, count: 40 }),
  stroke(sunriseArc(34), '#3E6BF0', 34, { opacity: 0.35 }),
  stroke(sunriseArc(22), '#5FC4FF', 14),
  stroke(sunriseArc(11), COLOURS.gold, 12),
  stroke(sunriseArc(2), '#FF7A3D', 12),
  glow(360, 270, 330, '#FF9A8A', 0.7),
  rays({ x: 360, y: 270, opacity: 0.1 }),
  sun({ x: 360, y: 262, r: 58, rays: false, outline: false }),
  flat.path(`${sunriseArc(0)}V600H-20Z`, linear(['#27388F', '#0E0B38'])),
  glow(350, 290, 210, COLOURS.orange, 0.6),
  flat.ellipse(350, 284, 190, 16, haze(COLOURS.white, 1)),
  flat.circle(300, 290, 400, 'none', { stroke: '#6C5AB8', width: 170 }),
  ink.circle(300, 290, 315, 'none'),
  kiko({ x: 180, y: 450, size: 400, pose: 'hold', mood: 'wonder', look: 'right', tilt: 6 }),
  mo('amazed', { x: 456, y: 556, scale: 1.25, flip: true, rotate: -30 }),
);

const lettuceGreen = picture(
  moduleTunnel(WALLS.sunny, [space(8), finishComet({ x: 330, y: 230, scale: 0.3, rotate: -30 })], 150),
  place(
    [
      kikoWithEars('drooping', { pose: 'hold', mood: 'worried', look: 'right' }, {}),
      flat.path('M0-53c23 0 37 16 37 35s-16 27-37 27s-37-9-37-27s14-35 37-35z', '#6FD04A', { opacity: 0.5 }),
    ],
    { x: 210, y: 340, scale: 1.95, rotate: -16 },
  ),
  handle({ x: 440, y: 570, scale: 1.6 }),
  mo('happy', { x: 440, y: 504, scale: 1.2, flip: true }),
  bowl({ x: 460, y: 384, scale: 0.85, rotate: -6 }, PORRIDGE),
  toast({ x: 470, y: 322, scale: 0.8, rotate: 14 }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#FF8A6B', '#FFD98F'],
    sun({ x: 410, y: 200, r: 115 }),
    kiko({
      x: 240,
      y: 350,
      size: 520,
      pose: 'hold',
      mood: 'laughing',
      holding: bowl({ y: -24, scale: 2.2 }, PORRIDGE),
    }),
  ),
  pages: [bedtime, firstBreakfast, nightAndDay, goodMorning, fifteenBowls, waiting, sixteenthSunrise, lettuceGreen],
};
