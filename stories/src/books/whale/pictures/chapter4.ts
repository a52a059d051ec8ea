import { hearts, ink, picture, questionMark, sky, space, speedLines, stars } from '../../../kit';
import type { ChapterPictures } from '../../book';
import { ball, oona, pluto, plutoIce, radio } from '../scenery';

export const pictures: ChapterPictures = {
  cover: picture(sky('space'), pluto(390, 230, 150), oona(200, 420, 200, { mood: 'shy' })),
  pages: [
    picture(
      sky(['#07051F', '#141040']),
      stars({ seed: 15, count: 40 }),
      oona(290, 320, 120, { mood: 'sad' }),
      radio(420, 360, false),
    ),
    picture(space(16), plutoIce(420), oona(280, 380, 230, { mood: 'sad' }), ball(480, 470, 34)),
    picture(
      space(17),
      plutoIce(330),
      oona(240, 390, 200, { mood: 'laughing', tilt: -25 }),
      speedLines({ x: 390, y: 430, colour: '#C58F66', flip: true }),
    ),
    picture(
      sky(['#B27C55', '#8A5A3E']),
      ink.path('M-20 620V300C80 60 330 120 400 330C460 200 560 190 620 220V620Z', '#FFF3E0'),
      oona(240, 400, 160, { mood: 'curious' }),
      questionMark({ x: 240, y: 240 }),
    ),
    picture(space(19), pluto(350, 340, 190), oona(160, 210, 130, { mood: 'wonder', tilt: 25 })),
    picture(
      space(20),
      pluto(130, 460, 80),
      oona(300, 300, 240, { mood: 'happy' }),
      hearts({ x: 180, y: 170 }),
      radio(470, 450),
    ),
  ],
};
