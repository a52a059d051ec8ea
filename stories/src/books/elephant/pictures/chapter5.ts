import {
  clip,
  COLOURS,
  crater,
  dottedTrail,
  droplet,
  flat,
  glow,
  hearts,
  ink,
  join,
  picture,
  place,
  rays,
  shadow,
  sky,
  sparkle,
  sparkles,
  speechBubble,
  stroke,
  thoughtBubble,
  tube,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { auntieHippo } from '../cast/auntie';
import { ela, spaceEla } from '../cast/ela';
import { pinch } from '../cast/pinch';
import { ceres, elaRocket, emptySpace, oddAsteroid, planetCrumb, saltField, saltSpots } from '../scenery/belt';
import { bag, find, gallery, spade } from '../scenery/collection';
import { beach } from '../scenery/home';

const diamond = join(
  ink.path('M-44-14L-24-36H24L44-14L0 38Z', COLOURS.ice),
  stroke('M-44-14H44M-16-14L0 36L16-14L0-35Z', COLOURS.blue, 3),
  sparkle(46, -36, 14),
);

/** A slice of Ceres: salty water climbs a crack and leaves white salt on top. */
const saltySpring = clip(
  flat.ellipse(0, 0, 132, 102),
  flat.rect(-140, -110, 280, 220, '#1B1650'),
  flat.rect(-140, -30, 280, 140, '#85809C'),
  flat.ellipse(0, 78, 96, 30, COLOURS.blue),
  stroke('M0 60L-14 32L10 4L0-28', COLOURS.blue, 14),
  stroke('M44 34V-4M32 8L44-6L56 8', COLOURS.ice, 5),
  flat.path('M-70-26Q-30-36 0-58Q30-36 70-26Z', COLOURS.white),
  sparkle(-44, -62, 11, COLOURS.white),
  sparkle(40, -70, 9, COLOURS.white),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#FFC85C', '#FF8A6B']),
    rays(),
    ceres({ x: 300, y: 545, r: 205 }),
    spaceEla(300, 235, 320, { pose: 'sit', mood: 'laughing' }),
  ),
  pages: [
    picture(
      emptySpace('blue', 5),
      ceres({ x: 350, y: 260, r: 190 }),
      spaceEla(150, 420, 230, { pose: 'cheer', mood: 'wonder', look: 'right', tilt: 10 }),
      pinch({ x: 440, y: 530, helmet: true, claws: 1, mood: 'happy', scale: 0.65 }),
    ),
    picture(
      sky(['#8F8AA8', '#5D5880']),
      crater(90, 110, 44, '#85809C', 0.9),
      crater(560, 540, 50, '#6A6589', 0.9),
      crater(540, 110, 26, '#85809C', 0.9),
      crater(390, 360, 165, '#7B7696', 0.85),
      saltSpots({ x: 385, y: 385, scale: 2 }),
      sparkles({ x: 320, y: 290, width: 190, height: 160, count: 6 }),
      spaceEla(170, 340, 260, { pose: 'fly', mood: 'wonder', look: 'right', tilt: 20 }),
      thoughtBubble({ x: 370, y: 140, width: 160, height: 120, towards: [280, 215], content: diamond }),
    ),
    picture(
      saltField(380),
      speechBubble({ x: 365, y: 190, width: 284, height: 224, towards: [410, 350], content: saltySpring }),
      shadow(200, 535, 160),
      spaceEla(200, 410, 250, { pose: 'think', mood: 'surprised', look: 'right' }),
      shadow(410, 525, 130),
      pinch({ x: 410, y: 495, helmet: true, claws: 1, mood: 'surprised', scale: 0.92 }),
    ),
    picture(
      saltField(400),
      thoughtBubble({
        x: 205,
        y: 190,
        width: 270,
        height: 210,
        towards: [290, 320],
        content: clip(
          flat.ellipse(0, 0, 122, 92),
          place([beach('day', 260), pinch({ x: 300, y: 480, mood: 'laughing', claws: 2, scale: 1.4 })], {
            x: -126,
            y: -140,
            scale: 0.42,
          }),
        ),
      }),
      shadow(370, 550, 240),
      pinch({ x: 375, y: 500, helmet: true, mood: 'sad', scale: 1.6 }),
      droplet({ x: 316, y: 428, scale: 0.6 }),
    ),
    picture(
      saltField(350),
      dottedTrail('M440 200Q440 150 400 130'),
      glow(380, 120, 26, COLOURS.blue, 1),
      flat.circle(380, 120, 5, '#9ADCF8'),
      elaRocket({ x: 445, y: 290, scale: 0.62 }),
      sparkles({ y: 420, height: 130, count: 8 }),
      shadow(235, 515, 190),
      shadow(430, 535, 120),
      spaceEla(235, 360, 310, { pose: 'point', look: 'right' }),
      pinch({ x: 425, y: 500, helmet: true, mood: 'laughing', claws: 2, scale: 0.82, rotate: 8 }),
      spade({ x: 90, y: 500, rotate: -72, scale: 0.75 }),
    ),
    picture(
      beach('day', 270),
      tube('M30 420V66M570 420V66', COLOURS.wood, 8),
      gallery([
        oddAsteroid('bone', { scale: 0.68 }),
        ceres({ r: 56 }),
        oddAsteroid('top', { scale: 0.75 }),
        oddAsteroid('peanut', { scale: 0.68 }),
      ]),
      shadow(420, 530, 190),
      shadow(170, 530, 170),
      auntieHippo({ x: 425, y: 530, scale: 0.86, arms: 'pointing', laughing: true }),
      ela(170, 395, 270, { pose: 'point', mood: 'laughing' }),
      planetCrumb(292, 392, 24),
      pinch({ x: 295, y: 560, mood: 'laughing', claws: 2, scale: 0.6 }),
      find('duck', { x: 520, y: 550 }),
      find('teapot', { x: 75, y: 550 }),
    ),
    picture(
      beach('sunset', 300),
      shadow(215, 522, 240),
      shadow(400, 526, 190),
      ela(215, 355, 330, { pose: 'sit', mood: 'proud', tilt: 5 }),
      bag({ x: 400, y: 526, scale: 1.05 }, pinch({ y: 8, mood: 'happy', claws: 1 })),
      hearts({ x: 345, y: 215 }),
    ),
  ],
};
