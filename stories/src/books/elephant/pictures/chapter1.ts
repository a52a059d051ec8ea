import {
  burst,
  cloud,
  COLOURS,
  dots,
  earth,
  exclamationMark,
  flat,
  glow,
  join,
  jupiter,
  mars,
  picture,
  place,
  polar,
  questionMark,
  randomFrom,
  rays,
  saturn,
  shadow,
  sky,
  sparkle,
  speechBubble,
  stroke,
  sun,
  thoughtBubble,
  times,
  type Point,
} from '../../../kit';
import { heroHead } from '../../../heroes';
import type { ChapterPictures } from '../../book';
import { auntieHippo } from '../cast/auntie';
import { ela, spaceEla } from '../cast/ela';
import { pinch } from '../cast/pinch';
import { elaRocket, emptySpace, planetCrumb, tether } from '../scenery/belt';
import { bag, find, finds, heap } from '../scenery/collection';
import { beach, bedroom, bun, crumbs, kitchen, kitchenWall, table } from '../scenery/home';

/** The Solar System out to Jupiter, with the belt beyond the fourth planet. */
function beltMap(): string {
  const between = randomFrom('belt');
  const belt = (count: number): Point[] => times(count, (i) => polar((i * 360) / count, between(138, 170)));
  return join(
    [42, 62, 84, 110, 205].map((r) => flat.circle(0, 0, r, 'none', { stroke: COLOURS.lilac, width: 2, opacity: 0.5 })),
    flat.circle(0, 0, 154, 'none', { stroke: COLOURS.gold, width: 44, opacity: 0.14 }),
    dots(belt(70), '#E8C9A0', 5),
    dots(belt(31), COLOURS.paper, 8),
    sun({ r: 22 }),
    flat.circle(-30, 30, 6, COLOURS.stone),
    flat.circle(20, 59, 9, COLOURS.gold),
    earth({ x: -64, y: -54, r: 15 }),
    mars({ x: 92, y: -60, r: 13 }),
    jupiter({ x: 170, y: -114, r: 34 }),
  );
}

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#FF9F7A', '#E8608C']),
    rays(),
    ela(255, 320, 430, { pose: 'reach', mood: 'wonder', look: 'right' }),
    planetCrumb(465, 205, 68),
  ),
  pages: [
    picture(
      bedroom(),
      heap(6, { x: 80, y: 500, scale: 1.1 }),
      heap(5, { x: 545, y: 490, scale: 1.1 }),
      shadow(270, 520, 190),
      bag(
        { x: 420, y: 540, scale: 1.05 },
        finds([
          [-32, -10],
          [6, -22],
          [36, -16],
        ]),
      ),
      ela(265, 360, 320, {
        pose: 'reach',
        mood: 'singing',
        holding: find('sock', { x: 8, y: 22, scale: 1.2 }, COLOURS.teal),
      }),
      finds([
        [130, 545],
        [205, 570],
        [320, 572],
        [530, 565],
      ]),
    ),
    picture(
      beach('day', 250),
      shadow(180, 520, 190),
      shadow(400, 540, 240),
      ela(180, 350, 340, { pose: 'shrug', mood: 'surprised', look: 'right', tilt: -6 }),
      bag({ x: 405, y: 540, scale: 1.35 }, pinch({ y: 10, claws: 1, scale: 1.05 })),
      exclamationMark({ x: 320, y: 170, rotate: 14, scale: 1.2 }),
      find('spoon', { x: 265, y: 555, rotate: 70 }),
    ),
    picture(
      beach('night', 370),
      glow(460, 130, 50, COLOURS.gold, 1),
      sparkle(460, 130, 20),
      thoughtBubble({
        x: 220,
        y: 165,
        width: 260,
        height: 180,
        towards: [262, 290],
        content: [bag({ y: 72, scale: 0.45 }), saturn({ y: -24, r: 48 })],
      }),
      shadow(320, 540, 160),
      ela(320, 415, 250, { pose: 'reach', view: 'back' }),
      pinch({ x: 140, y: 525, flip: true, scale: 0.85 }),
    ),
    picture(
      kitchen(),
      auntieHippo({ x: 385, y: 490, scale: 1.12 }),
      ela(160, 375, 270, { pose: 'think', mood: 'sad', look: 'right' }),
      table(435),
      bun({ x: 385, y: 402, scale: 1.55 }),
      [0.55, 0.8, 0.85, 0.65, 1.4, 1.05, 1].map((scale, i) =>
        bun({ x: 110 + i * 58 + (i > 3 ? 22 : 0), y: 490, scale }),
      ),
      crumbs(100, 525, 400, 40),
    ),
    picture(
      kitchenWall(),
      burst({ x: 275, y: 250, r: 235, colour: '#FFE9A0' }),
      ela(275, 350, 480, { pose: 'wave', mood: 'curious', look: 'right', holding: bun({ x: 6, y: -42, scale: 0.6 }) }),
      table(470),
      crumbs(210, 490, 150, 40, 44),
      pinch({ x: 455, y: 535, scale: 0.8, mood: 'surprised' }),
      questionMark({ x: 478, y: 205, scale: 1.5, rotate: 12, colour: COLOURS.coral }),
    ),
    picture(
      kitchenWall(),
      speechBubble({
        x: 290,
        y: 245,
        width: 420,
        height: 380,
        towards: [425, 490],
        colour: '#1D1760',
        content: place(beltMap(), { scale: 0.82 }),
      }),
      auntieHippo({ x: 485, y: 660, scale: 0.85, arms: 'pointing', laughing: true }),
      ela(135, 505, 240, { pose: 'cheer', mood: 'wonder', look: 'right' }),
    ),
    picture(
      beach('day', 420),
      cloud({ x: 130, y: 530, scale: 1.3 }),
      stroke('M330 330Q380 400 425 372M300 380Q310 430 325 452', COLOURS.wood, 4),
      bag({ x: 460, y: 410, scale: 0.45, rotate: -40 }),
      bag({ x: 340, y: 498, scale: 0.4, rotate: -20 }),
      elaRocket({
        x: 285,
        y: 255,
        scale: 1.35,
        rotate: 28,
        flame: true,
        window: heroHead('elephant', { x: 0, y: 2, size: 78, mood: 'laughing' }),
      }),
      finds(
        [
          [150, 290],
          [110, 200],
          [480, 250],
        ],
        0.8,
      ),
      auntieHippo({ x: 460, y: 585, scale: 0.42, arms: 'cheering', laughing: true }),
    ),
    picture(
      emptySpace('plum'),
      glow(395, 215, 170, COLOURS.gold, 0.9),
      elaRocket({ x: 95, y: 510, scale: 0.45, rotate: 20 }),
      tether('M115 505Q220 520 210 400'),
      spaceEla(230, 300, 330, { pose: 'reach', mood: 'wonder', look: 'right' }),
      planetCrumb(385, 212, 36),
      bag({ x: 410, y: 560, rotate: 8 }, pinch({ y: 0, scale: 0.85, helmet: true, claws: 1 })),
    ),
  ],
};
