import {
  cloud,
  dottedTrail,
  exclamationMark,
  neptune,
  picture,
  sky,
  space,
  sparkles,
  speedLines,
  sphere,
  uranus,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { ball, oona, radio } from '../scenery';

export const pictures: ChapterPictures = {
  cover: picture(sky('space'), uranus({ x: 400, y: 220, r: 110 }), oona(210, 410, 210, { mood: 'laughing', tilt: 70 })),
  pages: [
    picture(space(7), uranus({ x: 390, y: 270, r: 115 }), oona(150, 420, 110, { mood: 'wonder' }), radio(120, 260)),
    picture(
      space(8),
      uranus({ x: 460, y: 220, r: 75 }),
      oona(230, 370, 290, { mood: 'worried' }),
      exclamationMark({ x: 340, y: 150 }),
    ),
    picture(
      space(9),
      sphere({ x: 720, y: 320, r: 340, colour: '#9FE3EA' }),
      oona(270, 320, 220, { mood: 'determined', tilt: 15 }),
      cloud({ x: 410, y: 340, scale: 1.3 }),
      speedLines({ x: 130, y: 330 }),
    ),
    picture(
      space(10),
      uranus({ x: 340, y: 250, r: 130 }),
      dottedTrail('M500 130Q560 250 500 370'),
      oona(170, 450, 150, { mood: 'curious', view: 'back' }),
      ball(450, 470, 34),
    ),
    picture(
      space(11),
      uranus({ x: 440, y: 200, r: 70 }),
      oona(270, 360, 240, { mood: 'laughing', tilt: 90 }),
      sparkles({ seed: 2 }),
      ball(470, 440, 32),
    ),
    picture(
      space(12),
      oona(220, 300, 220, { mood: 'surprised', tilt: 180 }),
      radio(400, 440),
      neptune({ x: 490, y: 220, r: 16 }),
    ),
  ],
};
