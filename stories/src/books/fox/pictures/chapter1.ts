import {
  dottedTrail,
  exclamationMark,
  fade,
  flat,
  glow,
  mars,
  picture,
  questionMark,
  rocket,
  shadow,
  soundWaves,
  sparkle,
  sparkles,
  speechBubble,
  speedLines,
  stroke,
  thoughtBubble,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bolt } from '../cast/bolt';
import { dragon, paintbrush } from '../cast/dragon';
import { juno } from '../cast/juno';
import { footprint, trail, treads } from '../scenery/clues';
import { boulder, cover, dustPuff, gust, landscape, smallSun, whirlwind } from '../scenery/mars';
import { dustyLump, magnet, magnifier, powder, redBoot, rustyBike } from '../scenery/props';

const arrival = picture(
  landscape({ light: 'morning', horizon: 380, seed: 4, beyond: smallSun(470, 150) }),
  shadow(150, 438, 210),
  rocket({ x: 150, y: 306, scale: 1.1 }),
  dustPuff({ x: 70, y: 440 }),
  dustPuff({ x: 190, y: 500, scale: 0.8 }),
  speedLines({ x: 270, y: 440, length: 100, spread: 70 }),
  juno({
    x: 370,
    y: 530,
    size: 280,
    lift: 22,
    pose: 'run',
    mood: 'determined',
    look: 'right',
    holding: magnifier({ rotate: 28 }),
  }),
  boulder(560, 590, 70, 'morning'),
);

const redBoots = picture(
  landscape({ horizon: 230, seed: 2 }),
  boulder(90, 330, 62),
  boulder(510, 310, 44),
  boulder(470, 325, 22),
  juno({ x: 295, y: 520, size: 370, pose: 'shrug', mood: 'surprised', look: 'down' }),
  [true, false].map((flip) => redBoot({ x: 295, y: 520, scale: 2.04, flip })),
  dustPuff({ x: 190, y: 510, scale: 0.7 }),
  dustPuff({ x: 400, y: 512, scale: 0.7, flip: true }),
  questionMark({ x: 478, y: 190, rotate: 14, scale: 1.2 }),
  boulder(560, 600, 84),
  boulder(30, 610, 64),
);

const theLump = picture(
  landscape({ horizon: 340, seed: 9 }),
  treads('M210 610Q290 500 380 458', 20),
  treads('M340 610Q380 510 460 462', 20),
  dustyLump({ x: 420, y: 462, flip: true, scale: 0.95 }),
  juno({ x: 170, y: 530, size: 240, pose: 'point', mood: 'determined', look: 'right' }),
  thoughtBubble({
    x: 310,
    y: 150,
    width: 210,
    height: 150,
    towards: [232, 256],
    content: dragon({ x: -4, y: 4, scale: 0.95, holding: paintbrush({ rotate: 16 }) }),
  }),
  boulder(560, 580, 50),
);

const tickling = picture(
  landscape({ horizon: 330, seed: 5, beyond: smallSun(130, 130) }),
  dustyLump({ x: 225, y: 510, scale: 1.3, swished: true }),
  flat.path('M120 140H142L270 450H60Z', fade('#FFFFFF', 0.6)),
  juno({ x: 415, y: 540, size: 260, pose: 'hips', mood: 'laughing', tilt: 10 }),
  stroke('M286 392q-14 26-4 52M268 384q-20 36-6 70', '#FFFFFF', 5),
  dustPuff({ x: 110, y: 480 }),
  dustPuff({ x: 275, y: 505, scale: 0.9 }),
  sparkle(110, 330, 20, '#FFFFFF'),
);

const boltWakes = picture(
  landscape({ horizon: 400, seed: 12, beyond: smallSun(130, 130) }),
  flat.path('M120 140H146L190 370H50Z', fade('#FFFFFF', 0.8)),
  dustPuff({ x: 90, y: 520 }),
  bolt({ x: 215, y: 530, scale: 1.4, mood: 'excited', nod: 6, hand: [100, -120] }),
  sparkles({ x: 70, y: 280, width: 110, height: 110, count: 4, colour: '#FFFFFF' }),
  soundWaves({ x: 300, y: 190, rotate: 10, colour: '#2EC4B0' }),
  juno({ x: 462, y: 520, size: 210, lift: 46, pose: 'jump', mood: 'surprised', look: 'left', flip: true, tilt: 10 }),
  exclamationMark({ x: 470, y: 190, rotate: 12 }),
);

const rustyDust = picture(
  landscape({ light: 'morning', horizon: 400, seed: 3 }),
  juno({ x: 420, y: 540, size: 250, pose: 'think', mood: 'wonder', look: 'left', flip: true }),
  bolt({ x: 140, y: 530, scale: 1.15, mood: 'proud', hand: [92, -84], holding: magnet({ rotate: 36, scale: 1.05 }) }),
  flat.path('M270 560q40-40 90 0Z', '#B53A1E'),
  dottedTrail('M296 526l8 20M330 486q6 30-6 54M316 510v30', '#B53A1E', 7),
  speechBubble({
    x: 260,
    y: 160,
    width: 230,
    height: 160,
    towards: [195, 290],
    content: rustyBike({ scale: 1.25, y: 2 }),
  }),
);

const theWind = picture(
  landscape({ light: 'windy', horizon: 400, seed: 6 }),
  gust({ x: 150, y: 130 }),
  whirlwind({ x: 440, y: 480, scale: 1.02 }),
  bolt({ x: 120, y: 480, scale: 0.8, mood: 'laughing', nod: -10 }),
  juno({ x: 295, y: 540, size: 280, pose: 'point', mood: 'laughing' }),
  powder({ x: 295, y: 470, scale: 0.95 }),
  powder({ x: 214, y: 440, scale: 0.55 }),
  powder({ x: 255, y: 280, scale: 0.6 }),
  powder({ x: 335, y: 276, scale: 0.6, flip: true }),
  [true, false].map((flip) => redBoot({ x: flip ? 287 : 303, y: 540, scale: 1.55, flip })),
  dustPuff({ x: 450, y: 490 }),
);

const newTrail = picture(
  landscape({ light: 'evening', horizon: 200, seed: 8 }),
  glow(330, 450, 280, '#FFC98A', 0.55),
  trail([350, 570], [290, 212], { count: 11, near: 1.4, far: 0.25 }),
  bolt({ x: 455, y: 430, scale: 0.95, flip: true, mood: 'thinking', look: [0.6, 1], nod: 4, rear: 14 }),
  juno({
    x: 160,
    y: 520,
    size: 260,
    pose: 'point',
    mood: 'curious',
    look: 'right',
    tilt: 8,
    holding: magnifier({ rotate: 112, scale: 1.4, view: footprint({ rotate: -124 }) }),
  }),
  questionMark({ x: 295, y: 140, rotate: 10 }),
  boulder(540, 590, 66, 'evening'),
);

export const pictures: ChapterPictures = {
  cover: cover(
    { light: 'day' },
    juno({
      x: 245,
      y: 570,
      size: 420,
      pose: 'wave',
      mood: 'determined',
      holding: magnifier({ view: mars({ r: 31 }), rotate: 30, scale: 2.3 }),
    }),
  ),
  pages: [arrival, redBoots, theLump, tickling, boltWakes, rustyDust, theWind, newTrail],
};
