import {
  burst,
  COLOURS,
  dots,
  dottedTrail,
  droplet,
  earth,
  flat,
  haze,
  picture,
  place,
  rays,
  scatter,
  soundWaves,
  space,
  sparkle,
  speechBubble,
  speedLines,
  stroke,
  tube,
  zoom,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { gertie } from '../cast/gertie';
import { kiko } from '../cast/kiko';
import { mo } from '../cast/mo';
import { bell, bowl, handle, noodle, unfinished } from '../scenery/props';
import { carrotRocket, crew, eggRocket } from '../scenery/rockets';
import {
  adrift,
  moduleTunnel,
  moduleWall,
  orbitView,
  orbitWindow,
  spaceGarden,
  station,
  WALLS,
} from '../scenery/station';
import { cover } from './cover';

const arrival = picture(
  space(21),
  earth({ x: 430, y: 700, r: 330, rotate: 20 }),
  station({ x: 340, y: 176, scale: 0.8, rotate: 8 }),
  eggRocket(undefined, { x: 322, y: 294, scale: 0.26, rotate: 8 }),
  carrotRocket({ x: 190, y: 430, scale: 0.66, rotate: 58, flame: true, inside: crew('determined', 'calm') }),
);

const greatBigHop = picture(
  moduleTunnel(WALLS.mint, [flat.circle(300, 300, 80, '#4A3C9E'), bell({ x: 300, y: 296, scale: 0.5 })], 50),
  speedLines({ x: 380, y: 420, rotate: -66, colour: COLOURS.white }),
  kiko({ x: 440, y: 250, size: 320, pose: 'jump', mood: 'laughing', tilt: 24 }),
  handle({ x: 180, y: 574, scale: 1.7 }),
  mo('talking', { x: 180, y: 504, scale: 1.1 }),
  unfinished(140, 320, [180, 384]),
);

const splat = picture(
  moduleWall(WALLS.sunny),
  dottedTrail('M330 500L200 96L80 230L170 290', COLOURS.violet, 8),
  burst({ x: 200, y: 100, r: 36, colour: COLOURS.coral }),
  burst({ x: 80, y: 230, r: 36, colour: COLOURS.coral }),
  gertie('startled', { x: 468, y: 366, scale: 1.1, flip: true, wing: 70, rotate: 22 }),
  bowl({ x: 370, y: 440, rotate: -50, scale: 1.1 }),
  kiko({ x: 250, y: 300, size: 290, pose: 'fly', mood: 'surprised', tilt: 20 }),
  noodle(
    'M350 420q-60-20-20-60t20-70t-50-50t-60-30M340 430q-50 30-70-10t-60 0M340 190q20-50 50-24t40-30M290 230q40-20 56 14t44 20',
  ),
  dots(scatter({ x: 350, y: 130, width: 60, height: 300, count: 8, seed: 4 }), '#3FA565', 15),
  mo('calm', { x: 140, y: 508, scale: 0.75 }),
);

const stuck = picture(
  moduleTunnel(WALLS.lilac, orbitView('day', 300, 300, 150), 150),
  [0, 1].map((i) =>
    flat.ellipse(286, 420, 92 - i * 22, 58 - i * 14, 'none', {
      stroke: COLOURS.white,
      width: 7,
      dash: '70 34',
      rotate: i * 20,
    }),
  ),
  kiko({ x: 300, y: 290, size: 330, pose: 'run', mood: 'worried' }),
  noodle('M250 190q30-26 60-6t56 4q20 10 10 40'),
  droplet({ x: 200, y: 220, rotate: -50 }),
  droplet({ x: 424, y: 226, rotate: 50 }),
  bowl({ x: 106, y: 380, rotate: 150, scale: 0.8 }),
);

const overtaken = picture(
  moduleWall(WALLS.mint),
  spaceGarden({ x: 90, y: 446, scale: 0.8 }),
  speechBubble({
    x: 424,
    y: 200,
    width: 200,
    height: 200,
    towards: [430, 336],
    colour: '#2C2A7A',
    content: [
      earth({ r: 42 }),
      flat.circle(0, 0, 72, 'none', { stroke: COLOURS.paper, width: 4, dash: '4 10' }),
      stroke('M56-62L62-38L38-42', COLOURS.gold, 6),
      station({ y: -70, scale: 0.16 }),
    ],
  }),
  kiko({ x: 190, y: 260, size: 280, pose: 'run', mood: 'surprised', look: 'right', tilt: 24 }),
  stroke('M20 504H330', '#E4FFB0', 12),
  speedLines({ x: 290, y: 460, length: 26, spread: 46 }),
  mo('calm', { x: 396, y: 508, scale: 1.5 }),
);

const lifeline = picture(
  adrift(
    -18,
    moduleWall(WALLS.lilac),
    orbitWindow('day', 370, 200, 54),
    bell({ x: 510, y: 210, scale: 0.85 }),
    mo('happy', { x: 420, y: 508, scale: 1.15, flip: true }),
  ),
  noodle('M416 428q-60 50-80 10t24-70t-4-50q-26-12-56 4'),
  kiko({ x: 180, y: 320, size: 350, pose: 'float', mood: 'shy', look: 'right', tilt: 4 }),
);

const ding = picture(
  zoom(moduleWall(WALLS.sunny), { x: 330, y: 250, scale: 1.25 }),
  rays({ x: 350, y: 310, opacity: 0.3 }),
  [26, 17, 11].map((r, i) =>
    flat.circle(100 + i * 30, 230 - i * 50, r, haze(COLOURS.blue), { stroke: COLOURS.white, width: 4 }),
  ),
  noodle('M330 430q-30 80 30 76t70-8'),
  kiko({ x: 236, y: 350, size: 370, pose: 'tiptoe', mood: 'surprised', look: 'right', tilt: 22 }),
  tube('M424 60V124', COLOURS.steel, 15),
  bell({ x: 424, y: 276, scale: 1.65 }),
  sparkle(368, 236, 22, COLOURS.gold),
  soundWaves({ x: 472, y: 260, colour: COLOURS.coral, count: 2 }),
  handle({ x: 470, y: 600, scale: 1.5 }),
  mo('fond', { x: 470, y: 538, scale: 0.9, flip: true }),
);

const noodleBack = picture(
  adrift(
    12,
    moduleWall(WALLS.mint),
    orbitWindow('night', 270, 190, 56),
    mo('fond', { x: 370, y: 508, scale: 0.75, flip: true }),
  ),
  place([gertie('grumpy', { flip: true, wing: 170 }), bowl({ x: -92, y: -26, scale: 0.7 })], {
    x: 460,
    y: 330,
    scale: 1.2,
    rotate: -8,
  }),
  place(
    [
      kiko({ x: 0, y: 0, size: 320, pose: 'shrug', mood: 'laughing' }),
      noodle('M-44 50q44 22 88-8M-44 76q44 20 88-8M90 44q40 50 0 90t20 40'),
    ],
    { x: 180, y: 300, rotate: -20 },
  ),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#2EC4B0', '#BFEBE2'],
    kiko({ x: 230, y: 270, size: 440, pose: 'float', mood: 'surprised', tilt: -8 }),
    mo('calm', { x: 420, y: 550, scale: 2.1 }),
  ),
  pages: [arrival, greatBigHop, splat, stuck, overtaken, lifeline, ding, noodleBack],
};
