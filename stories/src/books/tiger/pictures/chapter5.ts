import {
  COLOURS,
  glow,
  heart,
  INK,
  ink,
  jupiter,
  linear,
  picture,
  questionMark,
  shadow,
  sky,
  sleepMarks,
  soundWaves,
  space,
  sparkle,
  stars,
  stroke,
  type Fragment,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { polka } from '../cast/polka';
import { taviFace, taviOutside, taviTail } from '../cast/tavi';
import { woolly } from '../cast/woolly';
import { card, polkasRocket, medal, snapshot, tabletop } from '../scenery/home';
import { europa, iceBump, icePlain, oceanSlice } from '../scenery/moons';
import { iceScanner, mirror } from '../scenery/tools';

const DISH = mirror({ scale: 0.8, y: 6 });

/** Europa has no air to speak of, so its sky is always dark, and Jupiter hangs in it. */
function onEuropa(skyline: number, x: number, y: number, r: number): Fragment {
  return [
    sky('space'),
    stars({ seed: skyline, height: skyline, count: 50 }),
    jupiter({ x, y, r, rotate: -10 }),
    icePlain(skyline),
  ];
}

const cover = picture(
  sky(['#1C5CB0', '#2FB6DA']),
  taviOutside(300, 295, 380, 'cheer', 'wonder', { scarf: true }),
  europa({ x: 300, y: 590, r: 250 }),
  heart({ x: 300, y: 490, scale: 3.4, colour: COLOURS.blue }),
);

const scribbles = picture(
  onEuropa(330, 400, 210, 170),
  polkasRocket('happy', { x: 110, y: 280, scale: 0.62, window: false }),
  woolly('sleepy', { x: 480, y: 370, scale: 0.62 }),
  shadow(250, 535, 160),
  taviOutside(250, 405, 260, 'point', 'determined', { scarf: true, look: 'right' }),
  polka('excited', { x: 420, y: 520, scale: 0.6, bubble: true }),
  iceBump({ x: 30, y: 610, scale: 1.1 }),
);

const lookingEverywhere = picture(
  onEuropa(230, 300, 130, 60),
  iceBump({ x: 540, y: 260 }),
  iceBump({ x: 50, y: 260, scale: 0.8 }),
  shadow(380, 408, 220),
  woolly('sleepy', { x: 372, y: 312, scale: 1.05, flip: true, rotate: 28 }),
  sleepMarks({ x: 430, y: 190, scale: 0.8 }),
  shadow(170, 440, 140),
  taviOutside(170, 325, 230, 'point', 'curious', { scarf: true, look: 'down' }),
  ink.path('M150 610L290 520L390 510L480 470L610 450V500L510 520L430 560L380 610Z', linear(['#27308A', '#5F9BE0'])),
  polka('thinking', { x: 256, y: 524, scale: 0.6, bubble: true, rotate: 26, look: [1, 1] }),
  questionMark({ x: 375, y: 462, scale: 0.6, rotate: 16 }),
);

const creak = picture(
  space('creak'),
  jupiter({ x: 440, y: 150, r: 70, rotate: -10 }),
  iceBump({ x: 550, y: 424, scale: 0.8 }),
  ink.rect(-10, 420, 620, 200, linear([COLOURS.white, '#6FAEE8'])),
  stroke('M80 424l24 40-22 30 30 46-12 64M420 424l-20 50 30 36-14 90M430 510l60 10 20 36', '#3C56A8', 5),
  soundWaves({ x: 220, y: 580, rotate: -90, gap: 32, count: 4, colour: COLOURS.violet }),
  taviOutside(320, 322, 330, 'run', 'surprised', { scarf: true, tilt: -92 }),
  polka('surprised', { x: 300, y: 170, scale: 0.6, bubble: true, flip: true, look: [1, 1], rotate: -14 }),
);

const useThis = picture(
  onEuropa(420, 440, 130, 80),
  glow(350, 230, 170, COLOURS.gold),
  shadow(180, 552, 190),
  taviOutside(185, 385, 330, 'wave', 'shy', {
    scarf: true,
    look: 'right',
    holding: mirror({ rotate: 28, scale: 1.2 }, taviFace(72, 'happy')),
  }),
  sparkle(410, 240, 16),
  shadow(410, 545, 170),
  iceScanner({ x: 404, y: 545, scale: 1.1 }),
  polka('surprised', { x: 484, y: 414, scale: 0.56, bubble: true, flip: true, look: [1, -1] }),
);

const hiddenOcean = picture(
  space('ping'),
  oceanSlice(210, 310),
  soundWaves({ x: 300, y: 210, rotate: 90, gap: 50, count: 6, colour: COLOURS.gold }),
  iceScanner({ x: 300, y: 210, scale: 0.6 }, DISH),
  taviOutside(195, 148, 125, 'cheer', 'wonder', { scarf: true, look: 'down' }),
  polka('excited', { x: 372, y: 200, scale: 0.36, bubble: true, flip: true }),
  woolly('surprised', { x: 462, y: 166, scale: 0.45 }),
);

const justInCase = picture(
  space('hello'),
  oceanSlice(365, 440),
  woolly('excited', { x: 450, y: 272, scale: 0.95 }),
  taviOutside(180, 240, 250, 'wave', 'happy', { scarf: true, look: 'down' }),
  stroke('M292 196q14 10 14 28M306 182q20 14 20 40', COLOURS.white, 4),
  polka('happy', { x: 300, y: 354, scale: 0.42, bubble: true, waving: true, look: [0, 1] }),
  glow(300, 500, 110, COLOURS.ice, 0.5),
  questionMark({ x: 300, y: 495, scale: 1.1, colour: COLOURS.ice }),
);

const bestFriend = picture(
  onEuropa(470, 440, 160, 95),
  glow(400, 400, 240, COLOURS.gold, 0.7),
  iceBump({ x: 450, y: 560, scale: 1.15 }),
  shadow(200, 560, 210),
  taviOutside(200, 375, 370, 'point', 'laughing', { scarf: true, look: 'right', medalGiven: true }),
  polka('laughing', { x: 440, y: 404, scale: 0.95, bubble: true, flip: true }),
  medal({ x: 410, y: 396, scale: 1.1 }),
  heart({ x: 350, y: 250, rotate: -10 }),
);

const stripesAreNiceToo = picture(
  tabletop(560, '#A9A0E8'),
  glow(300, 230, 300, COLOURS.gold),
  stroke('M240 90L300 50L360 90', INK, 4),
  card(
    snapshot(
      onEuropa(400, 330, 190, 160),
      woolly('laughing', { x: 430, y: 390, scale: 1.35 }),
      polka('laughing', { x: 200, y: 540, scale: 1, bubble: true, waving: true }),
      taviTail({ x: -40, y: 360, scale: 1.6 }),
    ),
    { x: 300, y: 225, scale: 1.3, rotate: -3 },
  ),
  medal({ x: 496, y: 250, scale: 0.9 }),
  ink.rect(404, 420, 26, 150, COLOURS.wood, { radius: 12 }),
  ink.rect(160, 470, 26, 100, COLOURS.wood, { radius: 12 }),
  ink.ellipse(370, 486, 46, 26, COLOURS.white),
  polka('calm', { x: 310, y: 520, scale: 1.1 }),
  ink.path('M180 500Q230 470 316 498H410V546H180Z', '#FFB62E'),
  stroke('M214 496v40M254 492v44M294 500v36M334 506v30M374 506v30', INK, 9),
  heart({ x: 140, y: 420, scale: 0.7, rotate: -14 }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [scribbles, lookingEverywhere, creak, useThis, hiddenOcean, justInCase, bestFriend, stripesAreNiceToo],
};
