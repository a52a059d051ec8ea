import {
  earth,
  glow,
  hearts,
  musicNote,
  musicNotes,
  picture,
  sky,
  soundWaves,
  space,
  sparkle,
  thoughtBubble,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { ball, grandma, oona, radio, record, seaNight, voyager, waves } from '../scenery';

export const pictures: ChapterPictures = {
  cover: picture(sky('space'), record(400, 220, 130), oona(220, 410, 220, { mood: 'singing' })),
  pages: [
    picture(space(21), sparkle(110, 190, 20), oona(190, 410, 140, { mood: 'wonder' }), voyager(410, 250, 0.8)),
    picture(
      space(22),
      oona(200, 340, 220, { mood: 'singing' }),
      radio(350, 470),
      musicNotes({ x: 300, y: 170 }),
      voyager(460, 290, 0.55),
    ),
    picture(
      space(23),
      glow(390, 400, 130, '#FFD66E'),
      voyager(390, 320, 1.7),
      oona(150, 410, 140, { mood: 'surprised' }),
    ),
    picture(
      space(24),
      record(430, 450, 80),
      oona(190, 420, 190, { mood: 'asleep' }),
      thoughtBubble({ x: 350, y: 200, width: 320, height: 200, towards: [240, 330] }),
      earth({ x: 280, y: 200, r: 48 }),
      oona(390, 205, 85, { mood: 'singing', helmet: false }),
      musicNote({ x: 455, y: 165 }),
    ),
    picture(
      space(25),
      oona(190, 340, 190, { mood: 'happy', pose: 'reach' }),
      ball(335, 350, 34),
      voyager(440, 300, 0.7),
      hearts({ x: 310, y: 180 }),
    ),
    picture(
      seaNight,
      grandma(410, 400, 210, 'singing'),
      oona(170, 420, 150, { mood: 'singing', helmet: false }),
      waves(470),
      musicNotes({ x: 280, y: 250 }),
      sparkle(160, 170, 18),
      soundWaves({ x: 165, y: 175, rotate: 60 }),
    ),
  ],
};
