import {
  burst,
  cloud,
  COLOURS,
  comet,
  flat,
  glow,
  ground,
  ink,
  picture,
  place,
  porthole,
  rays,
  shadow,
  sky,
  soundWaves,
  speedLines,
  stars,
  stroke,
  times,
  tube,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { kiko, kikoWithEars } from '../cast/kiko';
import { mo } from '../cast/mo';
import { carrotRow, flyingSoil, meadow, SOIL, stump } from '../scenery/farm';
import { balloon, bowl, carrot, flag, toast, unfinished } from '../scenery/props';
import { carrotRocket, crew, eggRocket } from '../scenery/rockets';
import { cover } from './cover';

const hurriedBreakfast = picture(
  sky(['#FFE9C2', '#FFCF94']),
  stroke(times(8, (i) => `M${i * 80 + 20} 0V470`).join(''), COLOURS.white, 22, { opacity: 0.25 }),
  porthole(140, 200, 72, place(meadow('dawn'), { x: 30, y: 80, scale: 0.36 }), COLOURS.wood),
  place(
    [
      ink.rect(-64, -80, 128, 160, '#2C2A7A', { radius: 8 }),
      comet({ x: -26, y: -6, scale: 0.26, rotate: -40 }),
      flag({ x: 0, y: 66, scale: 0.4 }),
    ],
    { x: 474, y: 190, rotate: 6 },
  ),
  ink.rect(-10, 460, 620, 150, '#C98545'),
  flat.ellipse(330, 535, 230, 42, COLOURS.coral),
  flat.ellipse(330, 535, 190, 30, 'none', { stroke: COLOURS.paper, dash: '14 12' }),
  tube('M30 410V510M130 410V510', COLOURS.wood),
  ink.path('M-10 380H160l8 50q-22 16-44 0q-22 16-44 0q-22 16-44 0q-22 16-46 0Z', COLOURS.white),
  bowl({ x: 112, y: 330, rotate: -28 }, COLOURS.paper),
  carrot({ x: 46, y: 364, rotate: 84, scale: 0.7 }),
  shadow(320, 528, 190),
  speedLines({ x: 215, y: 470, length: 80, spread: 60 }),
  kiko({
    x: 310,
    y: 318,
    size: 410,
    pose: 'run',
    mood: 'laughing',
    holding: toast({ x: 14, y: -30, scale: 1.4, rotate: 14 }),
  }),
  tube('M312 316L210 338', COLOURS.blue, 10, 4),
  [
    [300, 316, 13],
    [316, 328, 11],
    [288, 330, 9],
    [226, 280, 10],
    [200, 300, 7],
  ].map(([x = 0, y = 0, r = 0]) => ink.circle(x, y, r, COLOURS.ice, { width: 3 })),
);

const builtInAHurry = picture(
  meadow('day'),
  shadow(320, 480, 230),
  tube('M235 480L270 290M415 480L380 290M246 420L400 370', COLOURS.wood, 11),
  carrotRocket({ x: 325, y: 268, scale: 0.92, rotate: 180 }),
  shadow(456, 536, 130),
  kiko({
    x: 456,
    y: 400,
    size: 270,
    pose: 'wave',
    mood: 'proud',
    flip: true,
    holding: [
      tube('M0 14V-46', COLOURS.wood, 7, 4),
      ink.rect(-24, -66, 48, 26, COLOURS.steel, { radius: 6, width: 4 }),
    ].join(''),
  }),
  stump({ x: 140, y: 496 }),
  mo('talking', { x: 140, y: 498, scale: 1.05 }),
  unfinished(146, 318, [166, 380]),
);

const wrongWay = picture(
  meadow('day', 410),
  rays({ y: 420, opacity: 0.4 }),
  [170, 430].map((x) => speedLines({ x, y: 330, rotate: 90, length: 170, spread: 50 })),
  carrotRocket({ x: 300, y: 368, scale: 1, rotate: 180, flame: true, inside: crew('surprised') }),
  ground({ y: 500, colour: SOIL, roll: 6, outline: true }),
  ink.path('M160 508q20-36 66-24q20-34 60-12q40-26 66 4q64-16 90 32', SOIL),
  mo('amazed', { x: 116, y: 540, scale: 0.75, rotate: -6 }),
  flyingSoil(300, 490),
);

const planted = picture(
  meadow('day', 400),
  stroke('M386 250q-26-24 0-44t4-46M410 246q22-20 6-38t14-40', '#7C7899', 9, { opacity: 0.6 }),
  carrotRocket({ x: 385, y: 404, scale: 0.95, rotate: 180, inside: crew('worried') }),
  carrotRow(500),
  eggRocket('laughing', { x: 190, y: 196, scale: 0.88, rotate: 62, flame: true }),
  soundWaves({ x: 296, y: 150, colour: COLOURS.gold, scale: 0.8, rotate: -5 }),
  mo('talking', { x: 166, y: 528, scale: 1.05 }),
);

const balloonLesson = picture(
  meadow('day', 440),
  tube('M420 240V318M396 296L420 322L444 296', COLOURS.ice, 10, 4),
  stroke('M398 236q-8 34-30 52M442 236q8 34 30 52', COLOURS.white, 6),
  balloon({ x: 420, y: 146, scale: 1.05 }),
  tube('M322 190V110M300 132L322 106L344 132', COLOURS.gold, 10, 4),
  shadow(190, 540, 200),
  kikoWithEars('drooping', { pose: 'stand', mood: 'worried', look: 'right' }, { x: 196, y: 346, scale: 2 }),
  stump({ x: 430, y: 486, scale: 1.2 }),
  mo('happy', { x: 434, y: 490, scale: 1.2, flip: true }),
);

const pop = picture(
  meadow('dawn', 340),
  flat.ellipse(420, 420, 96, 26, SOIL),
  ink.ellipse(420, 420, 68, 16, '#4A2A22'),
  burst({ x: 430, y: 350, r: 76 }),
  flyingSoil(440, 410),
  carrotRocket({ x: 384, y: 215, scale: 0.68, rotate: 158 }),
  shadow(190, 510, 190),
  tube('M262 338L344 262Q392 282 432 232', '#F3C98B', 6, 3),
  kiko({
    x: 180,
    y: 366,
    size: 300,
    pose: 'wave',
    mood: 'laughing',
    tilt: -16,
    holding: tube('M16-10L0 0q-20 60 0 90t-40 60', '#F3C98B', 6, 3),
  }),
  ink.ellipse(430, 530, 96, 22, COLOURS.pink),
  tube('M510 526L496 436', COLOURS.white, 4, 3),
  ink.path('M440 452Q480 380 556 424Z', COLOURS.coral),
  mo('calm', { x: 404, y: 532, scale: 0.85, flip: true }),
);

const countdown = picture(
  meadow('dusk', 440),
  glow(300, 330, 330, COLOURS.gold, 0.4),
  carrotRocket({ x: 300, y: 340, scale: 1.75, inside: crew('determined', 'talking') }),
  tube('M82 600V190', COLOURS.steel, 10),
  ink.rect(62, 140, 68, 178, '#3A3480', { radius: 26 }),
  [COLOURS.coral, COLOURS.gold, '#38D15F'].map((colour, i) => [
    glow(96, 174 + i * 55, 46, colour),
    ink.circle(96, 174 + i * 55, 20, colour, { width: 4 }),
  ]),
);

const liftOff = picture(
  sky(['#141040', '#3D2B86', '#B8609C', '#FFB877']),
  stars({ height: 380 }),
  eggRocket('happy', { x: 492, y: 130, scale: 0.2, rotate: 35, flame: true }),
  flat.path('M226 400L120 620H250L262 420Z', '#FFF1D6', { opacity: 0.8 }),
  times(5, (i) => cloud({ x: i * 150, y: 520 + (i % 2) * 20, scale: 1.2, colour: '#F2A2B0' })),
  speedLines({ x: 190, y: 220, rotate: -66, spread: 50 }),
  speedLines({ x: 466, y: 330, rotate: -66, spread: 50 }),
  carrotRocket({ x: 316, y: 262, scale: 0.86, rotate: 22, flame: true, inside: crew('laughing', 'calm') }),
  times(4, (i) => cloud({ x: 40 + i * 175, y: 585, scale: 1.5, colour: '#FFE9DC' })),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#5BC0F5', '#FFE3A8'],
    carrotRocket({ x: 300, y: 310, scale: 1.35, rotate: 35, flame: true, inside: crew('laughing') }),
  ),
  pages: [hurriedBreakfast, builtInAHurry, wrongWay, planted, balloonLesson, pop, countdown, liftOff],
};
