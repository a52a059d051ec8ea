import {
  COLOURS,
  dottedTrail,
  flat,
  glow,
  haze,
  ink,
  lighten,
  milkyWay,
  picture,
  place,
  shadow,
  sky,
  sparkle,
  sparkles,
  star,
  stars,
  stroke,
  sun,
  thoughtBubble,
  tube,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bo, boOnGround, boPeeking, paw, pillow } from '../cast/bo';
import { flit } from '../cast/flit';
import { curtainedWindow, DARK_WALL, headboard, quilt, room } from '../scenery/indoors';
import { forest, lake, logHouse, meadow, NIGHT_GRASS, nightBubble, nightSky } from '../scenery/outdoors';
import { boat, jar, lamp, LAMPLIGHT, leaf, net, sock } from '../scenery/props';
import { AS_MONSTER, brightStars, dipper } from '../scenery/starPictures';

const CAUGHT_STARS: Point[] = [
  [-14, -28],
  [16, -46],
  [-6, -66],
];

const cover = picture(
  sky('night'),
  glow(430, 370, 260, COLOURS.gold),
  bo(190, 690, 560, { mood: 'wonder', look: 'right' }),
  ink.rect(-10, 530, 620, 80, COLOURS.wood),
  jar({ x: 445, y: 545, scale: 2.6 }),
  star(448, 440, 68),
);

const shopping = picture(
  sky(['#2B2273', '#6B429F', '#DB6F96']),
  stars({ count: 24, height: 250 }),
  meadow(450),
  logHouse({ x: 60, y: 470, scale: 0.8 }),
  thoughtBubble({
    x: 415,
    y: 190,
    width: 200,
    height: 160,
    towards: [315, 290],
    content: [sun({ y: 12, r: 24 }), jar({ y: 58, scale: 1.1 })],
  }),
  net(false, { x: 150, y: 470, rotate: -8 }),
  boOnGround(235, 545, 310, { pose: 'wave', holding: jar({ x: 8, y: 4, scale: 0.8 }) }),
  pillow({ x: 450, y: 505, scale: 0.7, rotate: 6 }),
  flit({ x: 455, y: 385, scale: 0.7, wings: 'folded', mood: 'thinking', look: [-1, 0] }),
);

const crumbs = picture(
  nightSky(22, 150),
  milkyWay({ y: 190 }),
  meadow(490),
  flit({ x: 395, y: 205, scale: 0.95, mood: 'excited', wings: 'raised', look: [0, -1], rotate: 10 }),
  boOnGround(190, 565, 320, { pose: 'shrug', mood: 'curious', look: 'up', holding: lamp({ scale: 0.85 }) }),
);

const swishing = picture(
  nightSky(23, 70, 'teal'),
  meadow(480),
  stroke('M110 250Q150 120 280 96M140 262Q175 160 265 132', COLOURS.white, 5, { opacity: 0.5 }),
  shadow(200, 558, 170),
  net(
    [
      leaf({ x: -50, y: -52, rotate: -30, scale: 0.7 }),
      flit({ y: -56, scale: 0.58, wings: 'folded', mood: 'surprised' }),
      sock({ x: 56, y: -42, scale: 0.7, rotate: 150 }),
    ],
    { x: 292, y: 388, rotate: 34, scale: 1.12 },
  ),
  bo(205, 540, 280, { pose: 'jump', mood: 'surprised', look: 'right' }),
  jar({ x: 450, y: 535, scale: 0.7 }),
);

const talkingNet = picture(
  nightSky(24, 40, 'plum'),
  forest(560, undefined, 130),
  nightBubble({
    x: 250,
    y: 150,
    width: 230,
    height: 170,
    towards: [345, 270],
    content: sun({ r: 50 }),
  }),
  net(
    [
      flit({ y: -50, scale: 0.66, wings: 'folded', mood: 'grumpy', look: [-1, 0] }),
      sock({ x: 4, y: -84, scale: 0.6, rotate: 70 }),
    ],
    { x: 400, y: 735, scale: 1.6, rotate: 4 },
  ),
  bo(180, 690, 420, { pose: 'think', mood: 'curious', look: 'right' }),
);

function lampInFlight(x: number, y: number, scale: number): string {
  return place([lamp({ y: 108 }), flit({ mood: 'laughing', wings: 'raised' })], { x, y, scale });
}

const shrinking = picture(
  nightSky(25, 50),
  lake(330),
  dottedTrail('M230 170Q380 130 500 290', COLOURS.lilac, 4),
  lampInFlight(275, 135, 0.62),
  lampInFlight(410, 205, 0.32),
  lampInFlight(480, 268, 0.13),
  [
    [275, 410, 46],
    [410, 372, 26],
    [480, 345, 11],
  ].map(([x = 0, y = 0, r = 0]) => flat.ellipse(x, y, r, r / 4, haze(LAMPLIGHT, 1))),
  flat.path('M-10 470Q220 450 400 610H-10Z', NIGHT_GRASS),
  tube('M470 610Q474 540 462 500M505 610Q500 560 516 520', NIGHT_GRASS, 5, 3),
  tube('M462 500l-7-28M516 520l9-26', COLOURS.wood, 12, 3),
  boOnGround(165, 560, 270, { pose: 'cheer', mood: 'surprised', look: 'right' }),
);

const farShore = picture(
  nightSky(26, 40),
  lake(250),
  logHouse({ x: 110, y: 252, scale: 0.2 }),
  stroke('M115 265Q30 330 90 470', COLOURS.ice, 4, { dash: '14 16', opacity: 0.6 }),
  flat.path('M610 380Q380 390 370 470T430 610H610Z', NIGHT_GRASS),
  lamp({ x: 450, y: 270, scale: 1.6 }),
  flit({ x: 450, y: 190, scale: 0.72, mood: 'proud' }),
  boat(
    [
      pillow({ x: 105, y: -88, scale: 0.5, rotate: 8 }),
      bo(0, 0, 270, { pose: 'stand', mood: 'wonder', look: 'right' }),
    ],
    { x: 215, y: 510 },
  ),
);

const thousandSuns = picture(
  sky('space'),
  milkyWay({ y: 200, seed: 3 }),
  lake(420),
  stars({ seed: 27, count: 170, height: 380 }),
  (
    [
      [130, 170, COLOURS.gold],
      [300, 100, COLOURS.ice],
      [450, 150, COLOURS.orange],
      [490, 290, COLOURS.gold],
      [220, 255, COLOURS.coral],
      [95, 310, COLOURS.ice],
      [375, 235, COLOURS.paper],
    ] as const
  ).map(([x, y, colour]) => glow(x, y, 46, colour, 0.9) + sparkle(x, y, 17, lighten(colour, 0.6))),
  sparkles({ y: 440, height: 150, count: 12 }),
  boat(
    [
      pillow({ x: -95, y: -86, scale: 0.55, rotate: -14 }),
      bo(0, -30, 230, { pose: 'point', view: 'back', tilt: -12 }),
      flit({ x: 128, y: -128, scale: 0.5, wings: 'folded', mood: 'calm' }),
    ],
    { x: 300, y: 535, scale: 0.85 },
  ),
);

const oneEye = picture(
  room(DARK_WALL, 560),
  curtainedWindow(255, 100, 290, 260, [nightSky(28, 30), dipper(AS_MONSTER, { x: 500, y: 205, scale: 1.1 })]),
  place([glow(0, -46, 90, COLOURS.gold), jar({}), brightStars(CAUGHT_STARS, 11)], { x: 420, y: 362 }),
  headboard(-20, 270, 300),
  pillow({ x: 325, y: 470, rotate: 14, scale: 0.8 }),
  boPeeking(180, 395, 280),
  quilt(0, 505, 420),
  paw(100, 512),
  paw(250, 500),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [shopping, crumbs, swishing, talkingNet, shrinking, farShore, thousandSuns, oneEye],
};
