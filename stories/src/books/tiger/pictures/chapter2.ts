import {
  cloud,
  COLOURS,
  dots,
  droplet,
  exclamationMark,
  flat,
  glow,
  heart,
  ink,
  jupiter,
  picture,
  place,
  porthole,
  questionMark,
  scatter,
  shadow,
  sky,
  space,
  sparkles,
  stroke,
  thoughtBubble,
  tube,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { polka } from '../cast/polka';
import { frostyHead, frostyTavi, SCARF_RED, tavi, taviFace, taviOutside } from '../cast/tavi';
import { cloudBank, cloudSea, cloudWall, CREAM, gust, rope, RUST, TAN, wigglyJupiter } from '../scenery/clouds';
import { box, polkasCabin, polkasRocket, looseScarf, tabletop } from '../scenery/home';
import { comb, mirror, net, scissors } from '../scenery/tools';

const JUPITER_SKY = ['#2B2273', '#6C7FDB', '#FFD9B0', '#FFD9B0'];

const cover = picture(
  sky(JUPITER_SKY),
  cloudBank(330, CREAM, 150),
  cloudBank(470, RUST, 150),
  taviOutside(220, 400, 460, 'wave', 'laughing', { holding: net({ scale: 1.3, rotate: 16 }) }),
);

const aLovelyScarf = picture(
  polkasCabin({ x: 400, y: 280, r: 130, view: [space(), wigglyJupiter(440, 310, 170)] }),
  thoughtBubble({
    x: 200,
    y: 135,
    width: 200,
    height: 140,
    towards: [196, 250],
    content: [tube('M-30 36Q10 52 36 30T84 20', '#FF9A45', 15, 3), place(taviFace(104, 'proud'), { x: -8, y: -12 })],
  }),
  shadow(215, 548, 170),
  tavi(215, 405, 290, 'point', 'happy', { look: 'right' }),
  polka('thinking', { x: 450, y: 545, scale: 0.85, flip: true, look: [1, -1] }),
);

const noGround = picture(
  sky(JUPITER_SKY),
  glow(120, 290, 150, COLOURS.white),
  cloudSea(320),
  rope('M370 200Q330 270 308 366q-6 40 20 60'),
  polkasRocket('worried', { x: 400, y: 165, scale: 0.85, rotate: 10, flame: 0.7 }),
  taviOutside(225, 405, 230, 'reach', 'curious', { look: 'down', tilt: -6 }),
  cloud({ x: 200, y: 540, scale: 1.2, colour: CREAM }),
  questionMark({ x: 110, y: 310, rotate: -14 }),
);

const snipAndSwish = picture(
  cloudWall(200),
  rope('M310-10L300 300'),
  stroke('M400 110Q540 150 530 300M430 100Q560 140 556 240', COLOURS.white, 6, { opacity: 0.8 }),
  scissors({ x: 160, y: 322, rotate: -56, scale: 1.2 }),
  taviOutside(290, 360, 320, 'jump', 'curious', { holding: net({ rotate: 18 }) }),
  cloud({ x: 90, y: 190, scale: 0.5, colour: '#FFB877' }),
  cloud({ x: 510, y: 370, scale: 0.7, colour: '#FFB877' }),
  cloud({ x: 130, y: 530, scale: 1.3, colour: '#FFB877' }),
);

const twoWinds = picture(
  cloudBank(-30, TAN, 90),
  cloudBank(90, RUST, 90),
  cloudBank(310, CREAM, 90),
  cloudBank(530, RUST, 90),
  gust({ x: 370, y: 160, flip: true, scale: 1.2 }),
  gust({ x: 470, y: 240, flip: true, scale: 0.8 }),
  gust({ x: 170, y: 400, scale: 1.2 }),
  gust({ x: 140, y: 484, scale: 0.8 }),
  rope('M300-10Q290 130 200 200'),
  taviOutside(180, 205, 180, 'float', 'surprised', { tilt: -40 }),
  stroke('M210 290Q250 350 320 350', COLOURS.violet, 6, { dash: '2 14' }),
  taviOutside(410, 415, 235, 'jump', 'surprised', { tilt: 38 }),
);

const polarBear = picture(
  polkasCabin({ x: 330, y: 220, r: 120, view: cloudWall(70) }),
  flat.ellipse(270, 540, 130, 22, COLOURS.ice),
  rope('M290 420Q380 560 430 530t60 10q-20 24-70 14'),
  frostyTavi('surprised', { x: 265, y: 365, scale: 1.85 }),
  dots(scatter({ x: 110, y: 170, width: 320, height: 350, count: 16 }), COLOURS.white, 8),
  polka('happy', { x: 470, y: 340, scale: 0.9, flip: true, flying: true, waving: true, look: [1, 0] }),
);

const nobody = picture(
  sky(['#6C7FDB', '#A9C4F0']),
  glow(300, 260, 320, COLOURS.ice),
  mirror({ x: 300, y: 480, scale: 3.6, rotate: -6 }, [
    place(frostyHead('sad'), { scale: 0.48, y: 4 }),
    droplet({ x: -13, y: 16, scale: 0.2 }),
  ]),
  tube('M150 640Q200 520 290 490', '#F4FBFF', 56),
  ink.circle(300, 486, 42, '#F4FBFF'),
  stroke('M312 470h26M314 494h26', '#A9D8F2', 5),
  polka('happy', { x: 462, y: 500, scale: 1.05, flip: true, flying: true, look: [1, -1] }),
  heart({ x: 490, y: 340, scale: 0.7, rotate: 14 }),
);

const knitting = picture(
  tabletop(460, '#FFE0B8', [
    glow(200, 260, 240, COLOURS.gold),
    tavi(420, 360, 350, 'shrug', 'worried', { look: 'left' }),
    sparkles({ x: 330, y: 140, width: 190, height: 50, count: 4, colour: COLOURS.white }),
  ]),
  comb({ x: 500, y: 560, rotate: -80 }),
  ink.circle(130, 470, 62, SCARF_RED),
  stroke('M84 446q46-16 96 12M74 478q56-18 112 14M94 510q36-12 70 6', '#B92E36', 4),
  looseScarf({ x: 246, y: 396, rotate: 46, scale: 0.9 }),
  polka('proud', { x: 140, y: 416, scale: 1.15, waving: true }),
  tube('M196 440L296 350M222 346L262 424', COLOURS.gold, 5, 3),
);

const somethingRed = picture(
  tabletop(470, '#8E93D6', [
    porthole(380, 215, 140, [space(), jupiter({ x: 350, y: 100, r: 330 })]),
    tavi(205, 345, 350, 'shrug', 'proud', { tilt: -5 }),
  ]),
  box({ x: 316, y: 545, scale: 0.95 }),
  looseScarf({ x: 318, y: 378, rotate: 88, scale: 0.62 }),
  polka('surprised', { x: 468, y: 535, scale: 0.8, look: [0, -1], rotate: -8 }),
  exclamationMark({ x: 505, y: 405, scale: 0.7, rotate: 14 }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [aLovelyScarf, noGround, snipAndSwish, twoWinds, polarBear, nobody, knitting, somethingRed],
};
