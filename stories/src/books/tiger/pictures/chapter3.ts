import {
  clip,
  cloud,
  COLOURS,
  confetti,
  droplet,
  earth,
  flat,
  glow,
  heart,
  hearts,
  ink,
  jupiter,
  picture,
  place,
  porthole,
  questionMark,
  rays,
  shadow,
  sky,
  sleepMarks,
  soundWaves,
  space,
  sparkles,
  speechBubble,
  stroke,
  thoughtBubble,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { polka } from '../cast/polka';
import { tavi, taviOutside } from '../cast/tavi';
import { cloudBank, cloudWall, CREAM, gust, jetPuffs, redSpot, RUST, TAN } from '../scenery/clouds';
import { box, polkasCabin, jamJar, radio, tabletop, teacup, toast } from '../scenery/home';
import { bucket, mop } from '../scenery/tools';

const cover = picture(
  sky([RUST, TAN]),
  redSpot({ x: 340, y: 210, scale: 1.3 }),
  taviOutside(200, 480, 430, 'wave', 'surprised', { holding: mop({ scale: 1.4, rotate: 26 }) }),
);

const spilledJam = picture(
  tabletop(450, '#FFEFB8', [
    porthole(410, 210, 115, [space(), jupiter({ x: 370, y: 160, r: 170 })]),
    tavi(200, 330, 340, 'point', 'surprised', { look: 'right', tilt: -6 }),
  ]),
  ink.ellipse(230, 516, 84, 30, COLOURS.white, { width: 4 }),
  toast({ x: 230, y: 498, rotate: -14 }),
  jamJar({ x: 110, y: 520 }),
  teacup({ x: 356, y: 500, scale: 0.8 }),
  polka('surprised', { x: 470, y: 530, scale: 0.8, flip: true, look: [1, -1] }),
);

const sevenSpots = picture(
  tabletop(440, '#8E9BD6', glow(310, 330, 260, COLOURS.ice, 0.5)),
  flat.rect(0, 442, 600, 160, '#3D3A96', { opacity: 0.35 }),
  jamJar({ x: 50, y: 470, scale: 2.2 }),
  teacup({ x: 570, y: 470, scale: 2 }),
  shadow(300, 506, 330),
  polka('sad', { x: 305, y: 510, scale: 2.6, look: [-1, 1] }),
  droplet({ x: 432, y: 412, scale: 0.6 }),
);

const twoBuckets = picture(
  sky(['#241C66', '#6C7FDB', '#FFD9B0', TAN]),
  cloudBank(250, CREAM, 36),
  cloudBank(280, RUST, 56),
  redSpot({ x: 350, y: 490, scale: 1.45 }),
  jetPuffs({ x: 130, y: 200, rotate: 30 }),
  bucket({ x: 158, y: 268, scale: 0.8, rotate: 16 }),
  taviOutside(232, 240, 220, 'float', 'worried', { look: 'down', tilt: 22, holding: mop({ scale: 0.75, rotate: 24 }) }),
  thoughtBubble({
    x: 440,
    y: 150,
    width: 160,
    height: 110,
    towards: [320, 130],
    content: [-32, 32].map((x) => bucket({ x, y: -36, scale: 0.72 })),
  }),
);

const roundAndRound = picture(
  sky([RUST, TAN]),
  redSpot({ x: 300, y: 300, scale: 2.1, rotate: -18 }),
  gust({ x: 340, y: 100, flip: true, rotate: -12 }),
  gust({ x: 260, y: 520, rotate: -4 }),
  // The storm and Earth, side by side at the same scale.
  ink.rect(372, 410, 160, 96, '#241C66', { radius: 30, stroke: COLOURS.white }),
  clip(flat.ellipse(422, 458, 39, 27), redSpot({ x: 422, y: 458, scale: 0.2 })),
  earth({ x: 494, y: 458, r: 29 }),
  mop({ x: 180, y: 170, rotate: -112 }),
  bucket({ x: 440, y: 220, rotate: -140 }),
  [
    ink.circle(420, 260, 13, COLOURS.white, { width: 3 }),
    ink.circle(462, 288, 9, COLOURS.white, { width: 3 }),
    ink.circle(490, 330, 14, COLOURS.white, { width: 3 }),
  ],
  taviOutside(290, 320, 280, 'jump', 'surprised', { tilt: -125 }),
);

const theStormDances = picture(
  place(cloudWall(100), { x: -30, y: 20, rotate: -6, scale: 1.1 }),
  redSpot({ x: 340, y: 215, scale: 0.92, rotate: -6 }),
  sparkles({ x: 120, y: 80, width: 420, height: 280, count: 8, colour: COLOURS.white }),
  cloud({ x: 520, y: 570, scale: 1.6, colour: CREAM }),
  jetPuffs({ x: 120, y: 540, rotate: -40 }),
  taviOutside(195, 440, 250, 'cheer', 'wonder', { look: 'right', tilt: 8 }),
  soundWaves({ x: 290, y: 420, colour: COLOURS.violet, gap: 15 }),
  speechBubble({
    x: 440,
    y: 460,
    width: 140,
    height: 110,
    towards: [356, 434],
    content: [radio({ x: -14, y: 32, scale: 0.55 }), questionMark({ x: 38, scale: 0.6 })],
  }),
);

const underTheTeacup = picture(
  tabletop(450, '#7F86C9', [
    glow(230, 400, 260, COLOURS.gold, 0.5),
    tavi(410, 360, 400, 'stand', 'sad', { look: 'left', tilt: -8 }),
  ]),
  shadow(190, 520, 250),
  polka('sad', { x: 200, y: 520, scale: 1.05, look: [1, -1] }),
  teacup({ x: 112, y: 350, scale: 1.9, rotate: 152 }),
);

const sorry = picture(
  polkasCabin({ x: 400, y: 190, r: 100, wall: '#FFE0B8', view: [space(), jupiter({ x: 400, y: 190, r: 80 })] }),
  glow(240, 330, 240, COLOURS.gold),
  box({ x: 96, y: 590, scale: 0.8 }),
  shadow(250, 545, 200),
  tavi(250, 355, 380, 'hold', 'shy', { scarf: true, look: 'right' }),
  teacup({ x: 510, y: 550, scale: 0.9 }),
  polka('surprised', { x: 424, y: 550, scale: 0.9, flip: true, look: [1, -1] }),
  heart({ x: 410, y: 380, scale: 0.8, rotate: 12 }),
);

const louderPlease = picture(
  sky(['#FFD66E', '#FF9DB8']),
  rays({ x: 250, y: 280, opacity: 0.35 }),
  confetti({ count: 26 }),
  tavi(245, 370, 440, 'cheer', 'laughing', { scarf: true }),
  polka('laughing', { x: 250, y: 176, scale: 0.8, waving: true }),
  hearts({ x: 400, y: 190 }),
  ink.rect(390, 520, 230, 100, '#D99A55', { radius: 12 }),
  radio({ x: 468, y: 520 }),
  stroke('M404 470l-14-10M402 492h-18', COLOURS.white, 5),
  sleepMarks({ x: 452, y: 410, scale: 0.9 }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [spilledJam, sevenSpots, twoBuckets, roundAndRound, theStormDances, underTheTeacup, sorry, louderPlease],
};
