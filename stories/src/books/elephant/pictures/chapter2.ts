import {
  asteroid,
  blobPath,
  cabin,
  COLOURS,
  cycle,
  darken,
  dottedTrail,
  flat,
  glow,
  ink,
  join,
  milkyWay,
  musicNotes,
  picture,
  place,
  questionMark,
  rays,
  sky,
  sparkles,
  speechBubble,
  stroke,
  times,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { ela, spaceEla } from '../cast/ela';
import { pinch } from '../cast/pinch';
import { elaRocket, emptySpace, oddAsteroid, tether } from '../scenery/belt';
import { bag, drawing, finds, net } from '../scenery/collection';

const crowdedPoster = join(
  flat.rect(-72, -72, 144, 144, '#2A2278'),
  times(25, (i) => {
    const fill = cycle([COLOURS.stone, '#C9955E', '#E8B98A'], i);
    const lump = ink.path(blobPath(14, i, 0.35), fill, { width: 2 }) + flat.circle(3, -3, 3, darken(fill));
    return place(lump, {
      x: (i % 5) * 27 - 54 + (i % 2) * 3,
      y: Math.floor(i / 5) * 27 - 56 + (i % 3) * 3,
      rotate: i * 47,
    });
  }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#1FA9A8', '#176A94']),
    rays(),
    spaceEla(215, 350, 370, {
      pose: 'point',
      mood: 'surprised',
      look: 'right',
      holding: net({ scale: 1.35, rotate: 12 }),
    }),
  ),
  pages: [
    picture(
      cabin({ x: 190, y: 115, r: 52, view: emptySpace('deep') }),
      drawing(crowdedPoster, { x: 405, y: 235, scale: 1.45, rotate: 5 }),
      ela(205, 325, 290, { pose: 'point', mood: 'laughing', tilt: -10 }),
      pinch({ x: 430, y: 490, rotate: 12, scale: 0.9 }),
      finds(
        [
          [290, 110],
          [305, 520],
          [530, 400],
        ],
        0.8,
      ),
    ),
    picture(
      emptySpace('teal'),
      elaRocket({ x: 95, y: 450, scale: 1.25, rotate: 22, window: pinch({ y: 30, scale: 0.55, flip: true }) }),
      tether('M160 470C300 570 200 420 285 380'),
      spaceEla(300, 320, 280, {
        pose: 'run',
        mood: 'determined',
        look: 'right',
        holding: net({ rotate: 16, scale: 0.9 }),
      }),
    ),
    picture(
      emptySpace('blue'),
      dottedTrail('M160 290C200 380 250 130 330 170S520 300 380 380'),
      spaceEla(180, 210, 150, {
        pose: 'point',
        mood: 'determined',
        flip: true,
        holding: net({ scale: 0.45, rotate: 10 }),
      }),
      spaceEla(410, 190, 150, { pose: 'run', mood: 'worried', holding: net({ scale: 0.45, rotate: 20 }) }),
      spaceEla(350, 410, 215, {
        pose: 'point',
        mood: 'surprised',
        tilt: 165,
        flip: true,
        holding: net({ scale: 0.6, rotate: 60 }),
      }),
      pinch({ x: 150, y: 480, helmet: true, flip: true, scale: 0.8, claws: 1 }),
    ),
    picture(
      emptySpace('plum', 2),
      rays({ x: 400, y: 290, opacity: 0.08 }),
      net({ x: 255, y: 335, scale: 1.25, rotate: 90 }),
      pinch({ x: 439, y: 318, helmet: true, scale: 0.9, claws: 1 }),
      spaceEla(165, 345, 290, { pose: 'float', mood: 'laughing', tilt: 10 }),
    ),
    picture(
      emptySpace('deep'),
      speechBubble({
        x: 310,
        y: 175,
        width: 420,
        height: 190,
        towards: [420, 345],
        colour: '#DCE6FF',
        content: [
          dottedTrail('M-145 10H150', COLOURS.violet, 5),
          asteroid({ x: -170, y: 10, r: 15 }),
          asteroid({ x: 172, y: 10, r: 13, seed: 3 }),
          elaRocket({ y: -22, scale: 0.13, rotate: 90 }),
        ],
      }),
      spaceEla(190, 425, 240, { pose: 'float', mood: 'sad', look: 'right' }),
      pinch({ x: 420, y: 485, helmet: true, claws: 2, mood: 'happy', scale: 0.95 }),
    ),
    picture(
      emptySpace('blue', 2),
      milkyWay(),
      stroke('M60 520C-20 300 160 60 400 100C580 140 560 420 330 480C160 520 90 400 250 360', COLOURS.paper, 4),
      glow(300, 290, 230, COLOURS.pink, 0.5),
      spaceEla(300, 285, 310, { pose: 'jump', mood: 'laughing', tilt: 24 }),
      pinch({ x: 455, y: 420, helmet: true, claws: 2, mood: 'laughing', scale: 0.7, rotate: 130 }),
      musicNotes({ x: 95, y: 240, scale: 0.8 }),
      sparkles({ x: 80, y: 80, width: 440, height: 440, count: 9 }),
    ),
    picture(
      cabin({
        x: 390,
        y: 200,
        r: 115,
        wall: '#D9D0F7',
        view: [emptySpace('deep', 3), oddAsteroid('bone', { x: 392, y: 200, scale: 0.92, rotate: -24 })],
      }),
      ela(195, 325, 280, { pose: 'float', mood: 'surprised', look: 'right' }),
      bag({ x: 300, y: 545, scale: 0.75, rotate: -14 }),
      pinch({ x: 440, y: 470, mood: 'surprised', claws: 2, scale: 0.85 }),
      questionMark({ x: 225, y: 130, rotate: -10 }),
    ),
  ],
};
