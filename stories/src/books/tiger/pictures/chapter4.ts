import {
  COLOURS,
  cycle,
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
import { polka } from '../cast/polka';
import { tavi, taviFace, taviOutside } from '../cast/tavi';
import { woolly } from '../cast/woolly';
import { card, tabletop } from '../scenery/home';
import { callisto, europa, ganymede, io, moonTop, potatoMoon, potatoMoons, volcano } from '../scenery/moons';
import { mirror, pencil } from '../scenery/tools';

const PORTRAIT = [flat.rect(-100, -100, 200, 200, COLOURS.blue), taviFace(190, 'proud')];

const cover = picture(
  sky('night'),
  io({ x: 150, y: 125, r: 90 }),
  woolly('sleepy', { x: 500, y: 300, scale: 1.6 }),
  taviOutside(160, 490, 350, 'shrug', 'curious', { scarf: true }),
);

const theSnorer = picture(
  sky('night'),
  stars({ seed: 'snore' }),
  jupiter({ x: 90, y: 90, r: 130, rotate: 10 }),
  moonTop(470),
  shadow(430, 490, 220),
  woolly('sleepy', { x: 420, y: 372, scale: 1.2 }),
  sleepMarks({ x: 420, y: 220, scale: 1.1 }),
  shadow(150, 525, 130),
  taviOutside(150, 410, 230, 'tiptoe', 'curious', { scarf: true, look: 'right' }),
  polka('thinking', { x: 270, y: 235, scale: 0.58, bubble: true, look: [1, 1], rotate: 14 }),
);

const soManyMoons = picture(
  space('many'),
  potatoMoons(300, 290),
  ganymede({ x: 440, y: 170, r: 96 }),
  io({ x: 150, y: 200, r: 62 }),
  callisto({ x: 500, y: 400, r: 70 }),
  europa({ x: 285, y: 115, r: 40 }),
  potatoMoon(0, 100, 370, 46),
  potatoMoon(4, 300, 240, 34),
  taviOutside(290, 450, 230, 'cheer', 'surprised', { view: 'back' }),
);

const comeBack = picture(
  space('circles'),
  place(
    [
      [105, 145, 190, 240].map((r) =>
        flat.ellipse(0, 0, r, r * 0.55, 'none', { stroke: COLOURS.lilac, width: 3, dash: '8 10' }),
      ),
      jupiter({ r: 62 }),
      io({ x: -99, y: 20, r: 18 }),
      europa({ x: 125, y: -40, r: 16 }),
      ganymede({ x: -122, y: -80, r: 26 }),
      potatoMoon(2, 60, -150, 13),
    ],
    { x: 300, y: 215, rotate: -8 },
  ),
  speedLines({ x: 420, y: 308, rotate: -26, spread: 44, length: 70 }),
  callisto({ x: 470, y: 282, r: 40 }),
  taviOutside(250, 470, 220, 'fly', 'worried', { scarf: true }),
  questionMark({ x: 150, y: 390, rotate: -20, scale: 0.8 }),
  questionMark({ x: 110, y: 460, rotate: -30, scale: 0.6 }),
  polka('grumpy', { x: 460, y: 520, scale: 0.72, bubble: true, flip: true, waving: true }),
);

const turningThemOver = picture(
  tabletop(430, '#E9DBFF', [
    card(PORTRAIT, { x: 110, y: 190, scale: 0.5, rotate: -8 }),
    card(PORTRAIT, { x: 490, y: 200, scale: 0.5, rotate: 7 }),
    tavi(290, 305, 370, 'wave', 'happy', {
      scarf: true,
      look: 'down',
      holding: pencil({ rotate: 16, scale: 1.1 }),
    }),
  ]),
  times(4, (i) =>
    card(i === 3 && PORTRAIT, { x: 126, y: 510 - i * 14, scale: 0.52, rotate: cycle([8, -10, 4, -6], i) }),
  ),
  card(
    stroke(
      'M0-64a64 64 0 1 0 .1 0M-22-34a14 14 0 1 0 .1 0M24 4a18 18 0 1 0 .1 0M-24 22a8 8 0 1 0 .1 0',
      COLOURS.coral,
      7,
    ),
    { x: 300, y: 490, scale: 0.62, rotate: 4 },
  ),
  polka('excited', { x: 460, y: 520, scale: 0.9, flip: true, look: [1, -1] }),
);

const reallyLooking = picture(
  space('look'),
  ganymede({ x: 200, y: 150, r: 108 }),
  volcano({ x: 400, y: 128, rotate: -14, scale: 0.9 }),
  volcano({ x: 480, y: 150, rotate: 42, scale: 0.7 }),
  io({ x: 420, y: 200, r: 77 }),
  callisto({ x: 485, y: 478, r: 98 }),
  polka('proud', { x: 462, y: 376, scale: 0.62, bubble: true, flip: true, waving: true }),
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
  polka('happy', { x: 440, y: 470, scale: 0.85, flip: true, flying: true, look: [1, 0] }),
);

const aSecret = picture(
  sky(['#141040', '#27308A']),
  nebula({ x: 420, y: 160, colours: ['#4F8DF5', '#2EC4B0'] }),
  stars({ seed: 'secret' }),
  glow(310, 150, 150, COLOURS.ice),
  europa({ x: 310, y: 150, r: 70 }),
  sparkle(384, 96, 18, COLOURS.white),
  moonTop(470),
  woolly('peeking', { x: 440, y: 378, scale: 1.1 }),
  taviOutside(170, 375, 240, 'sit', 'wonder', { scarf: true, look: 'right' }),
  polka('calm', { x: 300, y: 510, scale: 0.6, bubble: true, flip: true }),
  mirror({ x: 200, y: 535, scale: 0.7, rotate: -96 }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [theSnorer, soManyMoons, comeBack, turningThemOver, reallyLooking, noTwoAlike, aSecret],
};
