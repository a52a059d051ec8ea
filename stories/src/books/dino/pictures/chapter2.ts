import {
  burst,
  cabin,
  COLOURS,
  dottedTrail,
  droplet,
  flat,
  ink,
  moon,
  picture,
  porthole,
  questionMark,
  rays,
  saturn,
  shadow,
  sky,
  soundWaves,
  space,
  sparkles,
  speechBubble,
  stars,
  stroke,
  tube,
  zoom,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { dilly, dillyHead } from '../cast/dilly';
import { lamb } from '../cast/flock';
import { PARCEL_RIBBON, rumi, rumiIndoors, swish } from '../cast/rumi';
import { chunk, iceField } from '../scenery/ice';
import { basket, ship, sock } from '../scenery/props';
import { BLUE_SPACE, gapAcross, gapAhead, GOLDEN_SPACE, ringPlain, ringsFromAbove } from '../scenery/rings';

const LOOSE_RIBBON = tube('M90 200q40-90 90-50t70-50', COLOURS.lilac, 10, 3.5);

const sockBasket = picture(
  cabin({ x: 400, y: 190, r: 100, wall: '#DDEFE6', view: [space(2), saturn({ x: 420, y: 190, r: 50 })] }),
  swish({ x: 220, y: 330, scale: 0.9, colour: COLOURS.teal }),
  rumiIndoors({ x: 375, y: 365, size: 310, pose: 'tiptoe', mood: 'shy', look: 'left' }),
  basket(
    [
      dillyHead({ y: -26, mood: 'grumpy', look: [1, 0], indoors: true }),
      sock({ x: -18, y: -62, rotate: 70, colour: COLOURS.coral }),
    ],
    { x: 160, y: 545, scale: 1.1, rotate: -6 },
  ),
  sock({ x: 120, y: 260, rotate: -30, colour: COLOURS.violet, scale: 1.2 }),
  sock({ x: 210, y: 180, rotate: 50, colour: COLOURS.blue, scale: 1.2 }),
  sock({ x: 290, y: 545, rotate: 100, colour: COLOURS.gold }),
);

const sorryIce = picture(
  sky(['#3A3190', '#7668BE', '#B9A8F5']),
  iceField({ count: 18, seed: 22 }),
  burst({ x: 160, y: 345, r: 40 }),
  burst({ x: 385, y: 205, r: 40 }),
  rumi({ x: 305, y: 335, size: 310, pose: 'shrug', mood: 'sad', look: 'down', tilt: 6 }),
  chunk({ x: 85, y: 310, r: 76, seed: 2 }),
  chunk({ x: 450, y: 150, r: 76, seed: 5 }),
  chunk({ x: 490, y: 400, r: 90, seed: 6 }),
  chunk({ x: 170, y: 140, r: 66, seed: 9 }),
  chunk({ x: 270, y: 570, r: 92, seed: 14 }),
);

const thinAsANoodle = picture(
  sky(['#F6E3C5', '#D9C3B0']),
  porthole(300, 240, 270, [space(5), ringsFromAbove([130, 60], 165)], COLOURS.teal),
  ink.rect(-10, 520, 620, 90, '#8378C9'),
  dottedTrail('M402 372L366 270', COLOURS.coral, 8),
  flat.circle(356, 256, 26, 'none', { stroke: COLOURS.coral, width: 6 }),
  rumiIndoors({ x: 190, y: 415, size: 270, pose: 'shrug', mood: 'surprised', look: 'right' }),
  dilly({ x: 465, y: 455, scale: 1.1, wings: 'up', mood: 'excited', look: [-1, -1], indoors: true }),
);

const worriedParcel = picture(
  zoom(cabin({ x: 420, y: 220, r: 70, wall: '#FBD9D9' }), { x: 345, y: 330, scale: 1.3 }),
  shadow(270, 548, 260),
  rumiIndoors({ x: 275, y: 340, size: 410, pose: 'stand', mood: 'worried', look: 'right', wearing: PARCEL_RIBBON }),
  droplet({ x: 170, y: 215, scale: 0.9, rotate: 20 }),
  dilly({ x: 460, y: 455, scale: 1.1, mood: 'thinking', look: [-1, -1], indoors: true }),
);

const squeezyBit = picture(
  gapAhead(170, 330, 3),
  ship({ x: 365, y: 200, scale: 0.66, rotate: -24, flame: 0.4 }),
  stroke('M400 290Q420 420 290 470', COLOURS.gold, 5),
  stroke('M410 420l30 70M370 510l14 60M140 500l-26 60', COLOURS.white, 5, { opacity: 0.6 }),
  rumi({ x: 265, y: 410, size: 240, mood: 'worried', look: 'up', tilt: 14, wearing: PARCEL_RIBBON }),
  droplet({ x: 185, y: 300, scale: 0.7, rotate: 30 }),
);

const roomForTheMoon = picture(
  gapAcross(90, 500, 6),
  moon({ x: 390, y: 305, r: 148, opacity: 0.55, outline: false }),
  flat.circle(390, 305, 148, 'none', { stroke: COLOURS.white, width: 4, dash: '12 12' }),
  rumi({ x: 150, y: 250, size: 170, pose: 'stand', mood: 'wonder', look: 'right', tilt: -10, wearing: PARCEL_RIBBON }),
  dilly({ x: 170, y: 425, scale: 0.7, rotate: -12, wings: 'point', mood: 'laughing' }),
);

const twirl = picture(
  sky(GOLDEN_SPACE),
  rays({}),
  stars({ seed: 7, count: 50 }),
  flat.ellipse(300, 380, 240, 74, 'none', { stroke: COLOURS.gold, width: 7, dash: '150 36', rotate: -14 }),
  LOOSE_RIBBON,
  swish({ x: 130, y: 370, scale: 1.2 }),
  rumi({ x: 320, y: 320, size: 360, pose: 'jump', mood: 'laughing', tilt: 14 }),
  sparkles({ seed: 4, count: 10, colour: COLOURS.white }),
);

const saturnSaysBaa = picture(
  ringPlain(400, { x: 470, r: 200 }, 9, BLUE_SPACE),
  speechBubble({
    x: 410,
    y: 180,
    width: 170,
    height: 130,
    towards: [470, 290],
    content: lamb({ x: 14, y: 12, scale: 0.72, mood: 'singing', indoors: true }),
  }),
  soundWaves({ x: 340, y: 240, rotate: 155, gap: 16 }),
  rumi({ x: 195, y: 370, size: 280, pose: 'think', mood: 'curious', look: 'right', tilt: -16 }),
  dilly({ x: 380, y: 445, rotate: 14, wings: 'wide', mood: 'surprised', look: [1, -1] }),
  questionMark({ x: 190, y: 150, rotate: -10 }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky('space'),
    ringsFromAbove([20, 20], 270),
    rumi({ x: 320, y: 340, size: 400, pose: 'jump', mood: 'laughing', tilt: 12 }),
  ),
  pages: [sockBasket, sorryIce, thinAsANoodle, worriedParcel, squeezyBit, roomForTheMoon, twirl, saturnSaysBaa],
};
