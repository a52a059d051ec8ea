import {
  COLOURS,
  cycle,
  dottedTrail,
  flat,
  glow,
  hearts,
  jupiter,
  nebula,
  picture,
  place,
  questionMark,
  shadow,
  sky,
  sleepMarks,
  space,
  sparkle,
  speedLines,
  stars,
  stroke,
  times,
  type Fragment,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { dot } from '../cast/dot';
import { tavi, taviFace, taviOutside } from '../cast/tavi';
import { woolly } from '../cast/woolly';
import { card, dotsRocket, tabletop } from '../scenery/home';
import { callisto, europa, ganymede, io, potatoMoon, potatoMoons, volcano } from '../scenery/moons';
import { mirror, pencil } from '../scenery/tools';

const PORTRAIT = [flat.rect(-100, -100, 200, 200, COLOURS.blue), taviFace(190, 'proud')];

const cover = picture(
  sky('night'),
  io({ x: 130, y: 150, r: 70 }),
  europa({ x: 310, y: 100, r: 50 }),
  woolly('sleepy', { x: 400, y: 300, scale: 1.4 }),
  place(taviFace(280, 'curious'), { x: 190, y: 440, rotate: -8 }),
);

const theSnorer = picture(
  sky('night'),
  stars({ seed: 'snore' }),
  jupiter({ x: 90, y: 90, r: 150, rotate: 10 }),
  potatoMoon(1, 410, 580, 190),
  woolly('sleepy', { x: 400, y: 320, scale: 1.25 }),
  sleepMarks({ x: 410, y: 175, scale: 1.1 }),
  taviOutside(140, 410, 215, 'float', 'curious', { scarf: true, look: 'right', tilt: 22 }),
  dot('thinking', { x: 215, y: 260, scale: 0.52, bubble: true, look: [1, 0] }),
);

const soManyMoons = picture(
  space('many'),
  potatoMoons({ seed: 'crowd', count: 16, height: 440 }),
  ganymede({ x: 440, y: 170, r: 96 }),
  io({ x: 150, y: 200, r: 62 }),
  callisto({ x: 500, y: 400, r: 70 }),
  europa({ x: 285, y: 115, r: 40 }),
  potatoMoon(0, 100, 370, 46),
  potatoMoon(4, 300, 240, 34),
  taviOutside(290, 470, 280, 'cheer', 'surprised', { view: 'back' }),
);

const comeBack = picture(
  space('circles'),
  [120, 185, 250].map((r) =>
    flat.ellipse(300, 230, r, r * 0.5, 'none', { stroke: COLOURS.lilac, width: 3, dash: '8 10', rotate: -12 }),
  ),
  jupiter({ x: 300, y: 225, r: 80, rotate: -12 }),
  europa({ x: 190, y: 272, r: 18 }),
  ganymede({ x: 440, y: 146, r: 27 }),
  callisto({ x: 130, y: 170, r: 25 }),
  potatoMoon(2, 290, 108, 14),
  speedLines({ x: 420, y: 326, rotate: -28, spread: 44, length: 80 }),
  io({ x: 465, y: 300, r: 40 }),
  taviOutside(270, 440, 230, 'fly', 'worried', { scarf: true }),
  [
    questionMark({ x: 150, y: 380, rotate: -20, scale: 0.8 }),
    questionMark({ x: 110, y: 450, rotate: -30, scale: 0.6 }),
  ],
  dot('grumpy', { x: 460, y: 520, scale: 0.68, bubble: true, flip: true, waving: true }),
);

const turningThemOver = picture(
  tabletop(430, '#E9DBFF', [
    card(PORTRAIT, { x: 110, y: 190, scale: 0.5, rotate: -8 }),
    card(PORTRAIT, { x: 490, y: 200, scale: 0.5, rotate: 7 }),
    tavi(290, 305, 370, 'wave', 'determined', {
      scarf: true,
      look: 'down',
      holding: pencil({ rotate: 16, scale: 1.1 }),
    }),
  ]),
  times(4, (i) =>
    card(i === 3 && PORTRAIT, { x: 126, y: 510 - i * 14, scale: 0.52, rotate: cycle([8, -10, 4, -6], i) }),
  ),
  card(stroke('M50-30A58 58 0 1 0 56 14', COLOURS.coral, 9), { x: 300, y: 490, scale: 0.62, rotate: 4 }),
  dot('excited', { x: 460, y: 520, scale: 0.9, flip: true, look: [1, -1] }),
);

const reallyLooking = picture(
  space('look'),
  ganymede({ x: 180, y: 170, r: 112 }),
  volcano({ x: 400, y: 128, rotate: -14, scale: 0.9 }),
  volcano({ x: 480, y: 150, rotate: 42, scale: 0.7 }),
  io({ x: 420, y: 200, r: 77 }),
  callisto({ x: 480, y: 480, r: 102 }),
  dot('proud', { x: 462, y: 376, scale: 0.62, bubble: true, flip: true, waving: true }),
  card(io({ r: 76 }), { x: 318, y: 440, scale: 0.48, rotate: 10 }),
  taviOutside(180, 440, 250, 'wave', 'wonder', {
    scarf: true,
    look: 'right',
    holding: pencil({ rotate: 84, scale: 0.7 }),
  }),
);

const DRAWINGS: Fragment[] = [
  io({ r: 76 }),
  potatoMoon(2, 0, 0, 70),
  ganymede({ r: 90 }),
  potatoMoon(3, 0, 0, 56),
  callisto({ r: 82 }),
  potatoMoon(0, 0, 0, 66),
  europa({ r: 70 }),
  potatoMoon(5, 0, 0, 74),
  potatoMoon(6, 0, 0, 50),
  potatoMoon(8, 0, 0, 72),
];

const noTwoAlike = picture(
  tabletop(540, '#FFD9C2'),
  stroke('M0 70Q300 130 600 70M0 200Q300 260 600 200', COLOURS.wood, 4),
  DRAWINGS.map((drawing, i) => {
    const along = (i % 5) - 2;
    return card(drawing, {
      x: 300 + along * 108,
      y: (i < 5 ? 140 : 270) - along * along * 4,
      scale: 0.4,
      rotate: along * -4,
    });
  }),
  shadow(260, 556, 160),
  tavi(260, 430, 250, 'think', 'happy', { scarf: true, look: 'up' }),
  hearts({ x: 130, y: 450 }),
  dot('happy', { x: 440, y: 470, scale: 0.85, flip: true, flying: true, look: [1, 0] }),
);

const aSecret = picture(
  sky(['#141040', '#27308A']),
  nebula({ x: 420, y: 160, colours: ['#4F8DF5', '#2EC4B0'] }),
  stars({ seed: 'secret' }),
  dotsRocket('happy', { x: 110, y: 170, scale: 0.42, rotate: 20, window: mirror({ y: 40, scale: 0.6 }) }),
  glow(370, 150, 150, COLOURS.ice),
  europa({ x: 370, y: 150, r: 66 }),
  sparkle(440, 96, 18, COLOURS.white),
  dottedTrail('M360 290Q340 260 352 230'),
  potatoMoon(1, 330, 760, 290),
  woolly('peeking', { x: 430, y: 410, scale: 1.15 }),
  taviOutside(170, 410, 260, 'sit', 'wonder', { scarf: true, look: 'right' }),
  dot('calm', { x: 268, y: 548, scale: 0.5, bubble: true, flip: true }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [theSnorer, soManyMoons, comeBack, turningThemOver, reallyLooking, noTwoAlike, aSecret],
};
