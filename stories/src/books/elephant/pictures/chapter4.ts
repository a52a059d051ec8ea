import {
  asteroid,
  COLOURS,
  dottedTrail,
  droplet,
  exclamationMark,
  flat,
  glow,
  hearts,
  picture,
  questionMark,
  rays,
  shadow,
  sky,
  sleepMarks,
  soundWaves,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { spaceEla } from '../cast/ela';
import { pinch } from '../cast/pinch';
import { emptySpace, littleMoon, parentAsteroid, parentGround } from '../scenery/belt';
import { bag, drawing, finds } from '../scenery/collection';

function pebble(x: number, y: number, r = 16): string {
  return asteroid({ x, y, r, colour: '#E8B98A', seed: x });
}

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#3560BE', '#4DB2F5']),
    parentGround(470),
    littleMoon(455, 290, 80),
    pinch({ x: 455, y: 195, mood: 'asleep', helmet: true, scale: 0.85 }),
    spaceEla(205, 320, 360, { pose: 'think', mood: 'curious', look: 'left' }),
  ),
  pages: [
    picture(
      emptySpace('teal', 4),
      parentAsteroid(90, 520, 230),
      littleMoon(410, 340, 92),
      pinch({ x: 410, y: 240, helmet: true, mood: 'asleep', scale: 0.85, rotate: 6 }),
      sleepMarks({ x: 490, y: 215, scale: 0.6 }),
      spaceEla(175, 230, 210, {
        pose: 'point',
        look: 'right',
        tilt: 12,
        holding: drawing([parentAsteroid(14, 14, 38), littleMoon(-48, -10, 14)], { x: 26, y: 22, scale: 0.45 }),
      }),
    ),
    picture(
      emptySpace('plum', 3),
      dottedTrail('M220 110Q420 110 490 270'),
      littleMoon(500, 330, 36),
      pinch({ x: 505, y: 292, helmet: true, mood: 'asleep', scale: 0.3, rotate: 15 }),
      parentGround(390),
      shadow(310, 495, 170),
      bag({ x: 145, y: 520, scale: 0.95 }, [pebble(-34, -4, 22), pebble(32, -6, 22), pebble(0, -18, 24)]),
      spaceEla(310, 345, 290, { pose: 'tiptoe', mood: 'singing', flip: true, holding: pebble(4, -18, 20) }),
      pebble(440, 490),
      pebble(400, 540, 20),
    ),
    picture(
      emptySpace('deep', 5),
      parentGround(470),
      flat.circle(440, 210, 62, 'none', { stroke: COLOURS.lilac, width: 4, dash: '10 14' }),
      questionMark({ x: 440, y: 212, colour: COLOURS.lilac }),
      spaceEla(225, 380, 430, { pose: 'think', mood: 'worried', look: 'right' }),
      soundWaves({ x: 390, y: 330, rotate: -10 }),
    ),
    picture(
      emptySpace('blue', 4),
      parentGround(430),
      shadow(215, 515, 190),
      spaceEla(205, 380, 270, { pose: 'reach', mood: 'sad', look: 'right' }),
      bag({ x: 340, y: 240, rotate: 140, scale: 0.9 }),
      finds(
        [
          [450, 385],
          [395, 440],
          [500, 300],
          [490, 470],
          [350, 510],
          [480, 190],
          [290, 130],
          [130, 160],
          [420, 535],
        ],
        0.9,
      ),
      pebble(440, 470),
      pebble(390, 130),
      pebble(535, 390),
      droplet({ x: 178, y: 345, scale: 0.45 }),
    ),
    picture(
      emptySpace('plum', 4),
      rays({ y: 400, colour: COLOURS.gold }),
      (
        [
          [-56, 10],
          [0, -52],
          [56, 10],
        ] as const
      ).map(([x, y], i) =>
        drawing(
          [
            dottedTrail('M-56 10A56 60 0 1 1 56 10A56 56 0 0 1-56 10', COLOURS.lilac, 4),
            parentAsteroid(0, 10, 30),
            littleMoon(x, y, 14),
          ],
          { x: 150 + i * 150, y: i === 1 ? 150 : 185, scale: 0.85, rotate: i * 10 - 10 },
        ),
      ),
      spaceEla(300, 450, 340, { pose: 'cheer', mood: 'wonder', look: 'up' }),
      exclamationMark({ x: 475, y: 350, rotate: 14, scale: 1.3 }),
    ),
    picture(
      emptySpace('teal', 5),
      glow(190, 320, 280, COLOURS.gold, 0.7),
      littleMoon(190, 365, 95),
      pinch({ x: 190, y: 262, helmet: true, claws: 1, flip: true, scale: 0.85, rotate: -8 }),
      parentGround(400),
      soundWaves({ x: 270, y: 215, rotate: 20, colour: COLOURS.gold }),
      shadow(410, 545, 170),
      spaceEla(410, 415, 260, { pose: 'cheer', view: 'back' }),
    ),
    picture(
      emptySpace('plum', 5),
      flat.ellipse(430, 200, 100, 58, 'none', { stroke: COLOURS.paper, width: 3, dash: '3 10', rotate: -20 }),
      parentAsteroid(430, 200, 48),
      littleMoon(505, 148, 15),
      glow(240, 360, 250, COLOURS.pink, 0.6),
      spaceEla(205, 330, 350, { pose: 'float', mood: 'laughing', tilt: 26 }),
      pinch({ x: 352, y: 460, helmet: true, mood: 'laughing', claws: 2, scale: 0.98, rotate: -14 }),
      hearts({ x: 475, y: 420 }),
    ),
  ],
};
