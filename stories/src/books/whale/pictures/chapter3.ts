import { burst, musicNotes, neptune, picture, questionMark, sky, space, stroke, thoughtBubble } from '../../../kit';
import type { ChapterPictures } from '../../book';
import { ball, gale, oona, radio } from '../scenery';

export const pictures: ChapterPictures = {
  cover: picture(sky('space'), neptune({ x: 400, y: 220, r: 140 }), oona(220, 400, 220, { mood: 'singing' })),
  pages: [
    picture(
      space(13),
      neptune({ x: 380, y: 480, r: 270 }),
      oona(220, 210, 160, { mood: 'happy', tilt: 45 }),
      ball(350, 140, 26),
    ),
    picture(gale('#1F45B8'), oona(220, 340, 200, { mood: 'surprised', tilt: -25 }), ball(490, 220, 30)),
    picture(gale('#182F8F'), oona(250, 340, 320, { mood: 'singing' }), musicNotes({ x: 460, y: 190 })),
    picture(
      gale('#2B2273'),
      oona(220, 410, 200, { mood: 'asleep' }),
      thoughtBubble({ x: 400, y: 190, width: 220, height: 180, towards: [290, 320] }),
      neptune({ x: 400, y: 190, r: 48 }),
      stroke('M340 180Q310 215 400 215Q490 215 460 180', '#F0483E', 6),
    ),
    picture(
      gale('#2F66DD'),
      oona(370, 340, 230, { mood: 'laughing', flip: true }),
      burst({ x: 200, y: 290 }),
      ball(185, 285, 44),
    ),
    picture(
      space(14),
      neptune({ x: 110, y: 500, r: 130 }),
      oona(300, 280, 210, { mood: 'worried' }),
      radio(470, 420, false),
      questionMark({ x: 470, y: 260 }),
    ),
  ],
};
