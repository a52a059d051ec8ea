import {
  COLOURS,
  dottedTrail,
  flat,
  heart,
  hearts,
  picture,
  place,
  sky,
  space,
  speedLines,
  stars,
  times,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { dilly } from '../cast/dilly';
import { button, lamb, moss } from '../cast/flock';
import { rumi, swish } from '../cast/rumi';
import { chunk } from '../scenery/ice';
import { titan } from '../scenery/moons';
import { BLUE_SPACE, gapAcross, gapAhead, GOLDEN_SPACE, pan, ringPlain } from '../scenery/rings';

const allInARow = picture(
  ringPlain(300, { x: 90, r: 170 }, 31),
  moss({ x: 185, y: 250, scale: 0.95, mood: 'proud', pointing: true }),
  lamb({ x: 130, y: 465, scale: 0.85, mood: 'calm' }),
  lamb({ x: 225, y: 465, scale: 0.85, boots: COLOURS.gold }),
  button({ x: 305, y: 475, scale: 0.68, look: [1, -1] }),
  rumi({ x: 440, y: 345, size: 250, pose: 'wave', look: 'left' }),
);

const lambsEverywhere = picture(
  sky(GOLDEN_SPACE),
  stars({ seed: 32 }),
  dottedTrail('M230 340Q130 300 150 220M230 380Q180 400 160 450M250 300Q280 120 370 130'),
  swish({ x: 225, y: 350 }),
  rumi({ x: 375, y: 385, size: 280, pose: 'shrug', mood: 'surprised', look: 'left' }),
  lamb({ x: 165, y: 175, rotate: -40, scale: 1.05, mood: 'surprised' }),
  lamb({ x: 140, y: 475, rotate: 130, scale: 1.05, mood: 'laughing', boots: COLOURS.gold }),
  flat.circle(435, 150, 76, 'none', { stroke: COLOURS.white, width: 4, dash: '70 40' }),
  button({ x: 428, y: 145, rotate: 185, scale: 0.85, mood: 'surprised' }),
);

const chase = picture(
  place(ringPlain(400, { x: 150, r: 110 }, 33, BLUE_SPACE), { x: -120, y: -10, rotate: -10, scale: 1.25 }),
  speedLines({ x: 150, y: 370, length: 150, spread: 140 }),
  rumi({ x: 235, y: 340, size: 280, pose: 'fly', mood: 'determined' }),
  speedLines({ x: 410, y: 150, length: 60, spread: 40, rotate: -25 }),
  lamb({ x: 470, y: 135, scale: 0.7, rotate: -25, mood: 'worried', look: [-1, 0] }),
  button({ x: 500, y: 300, scale: 0.7, rotate: -8, mood: 'worried', look: [-1, 0] }),
  speedLines({ x: 385, y: 445, length: 70, spread: 50, rotate: 18 }),
  lamb({ x: 470, y: 470, rotate: 18, mood: 'surprised', boots: COLOURS.gold }),
);

const aRealShepherd = picture(
  gapAhead(250, 300, 34),
  pan({ x: 305, y: 210, scale: 1.6, rotate: -8 }),
  moss({ x: 165, y: 450, scale: 1.05, rotate: -14, pointing: true, look: [1, -1] }),
  rumi({ x: 440, y: 450, size: 250, pose: 'think', mood: 'curious', look: 'up', flip: true }),
);

const tinyTugs = picture(
  gapAcross(170, 400, 35),
  dottedTrail('M20 292Q150 302 230 300', COLOURS.gold),
  [135, 165].map((r) => flat.ellipse(350, 298, r, r * 0.72, 'none', { stroke: COLOURS.gold, width: 3, dash: '4 14' })),
  times(9, (i) => [
    chunk({ x: 20 + i * 70, y: 172 + (i < 5 ? 0 : (i % 2) * 16), r: 17, seed: i }),
    chunk({ x: 20 + i * 70, y: 416 - (i < 5 ? (i % 2) * 16 : 0), r: 19, seed: i + 9 }),
  ]),
  pan({ x: 350, y: 300, scale: 1.05 }),
  rumi({ x: 150, y: 470, size: 190, mood: 'wonder', look: 'right', tilt: 8 }),
  moss({ x: 480, y: 490, scale: 0.75, flip: true, pointing: true, mood: 'proud' }),
);

const beingAMoon = picture(
  ringPlain(430, { x: 300, r: 290 }, 36, GOLDEN_SPACE),
  dottedTrail('M110 190Q60 330 170 400T420 400', COLOURS.white),
  button({ x: 130, y: 205, scale: 0.62, rotate: 30, look: [1, 1] }),
  lamb({ x: 135, y: 320, scale: 0.75, rotate: 20, boots: COLOURS.gold, look: [1, 0] }),
  lamb({ x: 230, y: 400, scale: 0.85, mood: 'excited', look: [1, 0] }),
  rumi({ x: 405, y: 320, size: 260, pose: 'float', mood: 'asleep', tilt: 18 }),
);

const lunch = picture(
  ringPlain(470, { x: 60, r: 150 }, 37, BLUE_SPACE),
  moss({ x: 165, y: 200, scale: 0.8, rotate: -8, mood: 'laughing', pointing: true }),
  rumi({ x: 385, y: 350, size: 370, pose: 'hips', mood: 'proud' }),
  lamb({ x: 170, y: 400, scale: 1.05, rotate: 10, mood: 'singing' }),
  lamb({ x: 215, y: 510, scale: 0.9, rotate: -24, mood: 'excited', boots: COLOURS.gold }),
  heart({ x: 105, y: 340, scale: 0.6, colour: COLOURS.green }),
);

const orangeMoon = picture(
  space(38),
  titan({ x: 440, y: 170, r: 70 }),
  chunk({ x: 450, y: 500, r: 70, seed: 14 }),
  dilly({ x: 447, y: 368, scale: 0.95, mood: 'sad', look: [0, -1] }),
  rumi({ x: 265, y: 380, size: 300, pose: 'float', mood: 'curious', look: 'right', tilt: 10 }),
  button({ x: 135, y: 400, rotate: 14, mood: 'calm' }),
  hearts({ x: 115, y: 295, scale: 0.8 }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(BLUE_SPACE),
    rumi({ x: 370, y: 330, size: 420, pose: 'wave' }),
    button({ x: 190, y: 450, scale: 1.8, mood: 'laughing' }),
  ),
  pages: [allInARow, lambsEverywhere, chase, aRealShepherd, tinyTugs, beingAMoon, lunch, orangeMoon],
};
