import {
  cloud,
  dottedTrail,
  droplet,
  exclamationMark,
  jupiter,
  musicNotes,
  picture,
  sky,
  space,
  speechBubble,
  sun,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { ball, grandma, oona, radio, seaNight, voyager, waves } from '../scenery';

export const pictures: ChapterPictures = {
  cover: picture(sky('space'), sun({ x: 460, y: 160, r: 44 }), oona(270, 360, 270, { mood: 'surprised' })),
  pages: [
    picture(
      seaNight,
      oona(260, 390, 230, { mood: 'singing', helmet: false }),
      waves(460),
      musicNotes({ x: 370, y: 210 }),
    ),
    picture(
      seaNight,
      grandma(410, 400, 220, 'happy'),
      oona(160, 430, 130, { mood: 'wonder', helmet: false }),
      waves(480),
      speechBubble({ x: 230, y: 180, width: 230, height: 170, towards: [340, 330] }),
      voyager(230, 180, 0.55),
    ),
    picture(
      sky('dawn'),
      waves(470),
      cloud({ x: 220, y: 480, scale: 1.6 }),
      droplet({ x: 120, y: 390 }),
      droplet({ x: 330, y: 420 }),
      oona(300, 240, 200, { mood: 'laughing', tilt: -35 }),
      ball(470, 250, 36),
      radio(130, 230, false),
    ),
    picture(
      space(4),
      jupiter({ x: 510, y: 500, r: 210 }),
      sun({ x: 130, y: 200, r: 18 }),
      oona(320, 260, 200, { mood: 'surprised', flip: true }),
      ball(430, 380, 36),
      exclamationMark({ x: 220, y: 130 }),
    ),
    picture(
      space(5),
      dottedTrail('M320 330Q420 290 475 185'),
      ball(485, 165, 9),
      oona(190, 400, 290, { mood: 'worried', pose: 'reach' }),
    ),
    picture(
      space(6),
      sun({ x: 110, y: 190, r: 15 }),
      oona(230, 350, 220, { mood: 'laughing' }),
      ball(420, 410, 80),
      radio(440, 220),
    ),
  ],
};
