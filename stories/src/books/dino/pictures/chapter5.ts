import {
  cloud,
  COLOURS,
  dottedTrail,
  glow,
  ground,
  heart,
  ink,
  linear,
  musicNotes,
  picture,
  porthole,
  questionMark,
  saturn,
  shadow,
  sky,
  space,
  sparkle,
  sparkles,
  stars,
  stroke,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { dilly, dillyHead } from '../cast/dilly';
import { button, lamb, moss } from '../cast/flock';
import { rumi, rumiHead, rumiIndoors } from '../cast/rumi';
import { iceDust } from '../scenery/ice';
import { kitchen, table } from '../scenery/kitchen';
import { enceladus, fountain, snowfield } from '../scenery/moons';
import { ship, tapeRoll, teacup, teapot } from '../scenery/props';
import { BLUE_SPACE, mistyRing } from '../scenery/rings';

const whiteAsIcing = picture(
  space(51),
  saturn({ x: 170, y: 150, r: 60, tilt: 0.04, outline: false }),
  enceladus({ x: 425, y: 165, r: 96, rotate: -20 }),
  ship({
    x: 215,
    y: 440,
    scale: 2,
    rotate: 72,
    flame: true,
    window: [
      rumiHead({ x: -2, y: 9, size: 52, mood: 'worried', tilt: -72 }),
      dillyHead({ x: 14, y: -18, scale: 0.36, rotate: -72, mood: 'laughing', indoors: true }),
    ],
  }),
);

const giantBounce = picture(
  snowfield(380, 52),
  ship({ x: 95, y: 370, scale: 0.6 }),
  fountain({ x: 460, y: 440, scale: 1.1 }),
  dottedTrail('M130 400Q200-60 320 260', COLOURS.gold, 7),
  shadow(320, 522, 230),
  cloud({ x: 215, y: 505, scale: 0.6 }),
  cloud({ x: 420, y: 510, scale: 0.55 }),
  rumi({ x: 320, y: 395, size: 260, pose: 'sit', mood: 'surprised', tilt: -12 }),
);

const askingFirst = picture(
  snowfield(400, 53),
  fountain({ x: 95, y: 460, scale: 1.2 }),
  shadow(475, 520, 120),
  moss({ x: 470, y: 425, scale: 0.85, flip: true, look: [1, 0] }),
  rumi({
    x: 225,
    y: 370,
    size: 350,
    pose: 'wave',
    mood: 'curious',
    look: 'right',
    holding: tapeRoll({ x: 20, y: -30, scale: 1.1, rotate: -70 }),
  }),
  questionMark({ x: 400, y: 170, scale: 1.5, rotate: 12 }),
);

const seaUnderTheIce = picture(
  snowfield(265, 54),
  ink.rect(-10, 340, 620, 110, linear(['#DDF1FF', '#8FC6F2'])),
  stroke('M40 380l30 20 40-10M500 376l26 26 40-6M170 410l40-14', COLOURS.white, 4),
  ink.path(
    'M-10 450Q140 432 292 440L306 400L296 370L310 332H326L320 372L334 402L330 440Q470 432 610 450V610H-10Z',
    linear(['#56C4F5', '#2B7FD9', '#1F3F9E']),
  ),
  stroke('M70 500q20-14 40 0t40 0M440 510q20-14 40 0t40 0M190 555q20-14 40 0t40 0', COLOURS.ice, 5, { opacity: 0.6 }),
  stroke('M312 530V462m-16 18l16-18 16 18', COLOURS.white, 7),
  fountain({ x: 318, y: 332, scale: 0.8 }),
  iceDust({ height: 320, count: 50, seed: 5 }),
  moss({ x: 170, y: 240, scale: 0.85, pointing: true, mood: 'laughing' }),
  rumi({ x: 455, y: 240, size: 190, mood: 'wonder', look: 'down', flip: true }),
);

const holdMyTail = picture(
  snowfield(330, 55, { x: 200, y: 290, r: 130 }),
  musicNotes({ x: 130, y: 190 }),
  shadow(390, 525, 250),
  rumi({ x: 385, y: 350, size: 345, pose: 'sit', look: 'left', tilt: -4 }),
  button({ x: 160, y: 440, scale: 1.25, mood: 'worried', look: [1, -1] }),
  ink.path('M-10 430Q40 400 90 445Q160 450 200 540Q220 580 200 610H-10Z', linear([COLOURS.white, '#B5D3F5'])),
  iceDust({ count: 36, seed: 6 }),
);

const theDance = picture(
  snowfield(440, 56),
  glow(300, 330, 340, COLOURS.pink, 0.7),
  fountain({ x: 50, y: 480 }),
  fountain({ x: 550, y: 485, scale: 1.1 }),
  sparkles({ seed: 9, count: 18, colour: COLOURS.white }),
  [150, 290, 430].map((x) => shadow(x, 560, 110, 0.14)),
  moss({ x: 225, y: 185, scale: 0.78, rotate: 12, mood: 'laughing', pointing: true }),
  dilly({ x: 122, y: 278, scale: 0.82, rotate: -14, wings: 'up', mood: 'laughing' }),
  lamb({ x: 125, y: 395, scale: 0.85, rotate: 36, mood: 'laughing', boots: COLOURS.gold }),
  lamb({ x: 200, y: 478, scale: 0.9, rotate: 4, mood: 'singing' }),
  rumi({ x: 420, y: 365, size: 280, pose: 'jump', mood: 'laughing', tilt: 4 }),
  button({ x: 272, y: 428, scale: 0.85, rotate: -26, mood: 'laughing' }),
  musicNotes({ x: 350, y: 165, scale: 0.9 }),
);

const madeFromASpill = picture(
  sky(['#C9C2EE', '#8378C9']),
  porthole(300, 255, 250, [
    space(57),
    mistyRing({ x: 300, y: 200, rotate: -12, scale: 0.85 }),
    saturn({ x: 300, y: 200, r: 56, rotate: -12, tilt: 0.37 }),
    fountain({ x: 372, y: 268, rotate: 150, scale: 0.2 }),
    enceladus({ x: 364, y: 254, r: 20, rotate: -30 }),
  ]),
  ink.rect(-10, 535, 620, 80, '#5F52A8'),
  rumiIndoors({ x: 185, y: 440, size: 260, pose: 'point', view: 'back' }),
  dilly({ x: 420, y: 480, scale: 1.1, mood: 'excited', look: [-1, -1], indoors: true }),
);

const thatWasMyTail = picture(
  kitchen('#FFD39A', [sky('night'), stars({ count: 200 }), sparkle(430, 150, 16)]),
  glow(300, 330, 300, COLOURS.gold),
  moss({ x: 400, y: 350, scale: 0.95, mood: 'laughing', indoors: true }),
  rumiIndoors({ x: 235, y: 315, size: 330, pose: 'hips', mood: 'proud' }),
  button({ x: 120, y: 335, scale: 0.8, rotate: 16, mood: 'laughing', indoors: true }),
  heart({ x: 135, y: 215, rotate: -12 }),
  lamb({ x: 140, y: 505, scale: 0.85, mood: 'sleepy', indoors: true }),
  lamb({ x: 235, y: 530, scale: 0.85, boots: COLOURS.gold, look: [1, -1], indoors: true }),
  dilly({ x: 490, y: 432, scale: 0.9, wings: 'point', flip: true, mood: 'laughing', indoors: true }),
  table({ x: 410, y: 480, scale: 1.05 }),
  stroke('M328 418Q316 430 328 456', '#C98443', 6),
  teapot({ x: 385, y: 424, scale: 0.85, rotate: -16, flip: true, mended: true }),
  teacup({ x: 330, y: 478 }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(BLUE_SPACE),
    ground({ y: 510, colour: '#F1F9FF' }),
    fountain({ x: 130, y: 540, scale: 1.3 }),
    rumi({ x: 340, y: 320, size: 400, pose: 'cheer', mood: 'laughing', tilt: 8 }),
  ),
  pages: [whiteAsIcing, giantBounce, askingFirst, seaUnderTheIce, holdMyTail, theDance, madeFromASpill, thatWasMyTail],
};
