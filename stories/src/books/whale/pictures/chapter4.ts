import {
  burst,
  clip,
  COLOURS,
  dottedTrail,
  exclamationMark,
  flat,
  glow,
  heart,
  hearts,
  ink,
  linear,
  picture,
  questionMark,
  shadow,
  sparkle,
  speedLines,
  stroke,
  thoughtBubble,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { oona } from '../cast/oona';
import { cover, farSun, starscape } from '../scenery/outerSpace';
import { iceMountain, plain, plainFromAbove, pluto } from '../scenery/pluto';
import { ball } from '../scenery/props';

const landing = picture(
  plain(340, 41),
  farSun(440, 120, 18),
  dottedTrail('M90 60Q250 100 280 290'),
  iceMountain({ x: 50, y: 450, scale: 1.1, outline: true }),
  shadow(320, 510, 230),
  oona({ x: 310, y: 400, size: 165, pose: 'sleep', mood: 'sleepy', rider: { mood: 'worried' } }),
  shadow(482, 508, 60),
  ball(480, 480, 28),
);

const noFriend = picture(
  plain(400, 42, '#B9B6E6'),
  shadow(290, 550, 420),
  oona({ x: 265, y: 325, size: 340, pose: 'sit', mood: 'sad', look: 'down', rider: { mood: 'sad', look: [-1, 1] } }),
);

const searching = picture(
  plain(300, 43),
  ink.path('M130 600L230 540L300 548L370 506L480 500L400 530L340 580L270 574L240 600Z', '#4A3D8A'),
  oona({
    x: 285,
    y: 360,
    size: 200,
    tilt: 30,
    pose: 'think',
    mood: 'curious',
    look: 'down',
    rider: { mood: 'happy', look: [1, 0] },
  }),
  iceMountain({ x: 70, y: 540, scale: 1.3, outline: true }),
  iceMountain({ x: 590, y: 480, scale: 0.8, outline: true }),
  thoughtBubble({
    x: 420,
    y: 140,
    width: 160,
    height: 110,
    towards: [400, 250],
    content: [heart({ x: -24 }), questionMark({ x: 38, scale: 0.8 })],
  }),
);

const alongTheEdge = picture(
  plainFromAbove(),
  dottedTrail(
    'M300 190C200 60 30 130 70 270Q120 410 300 510Q340 488 372 462M300 190C400 60 570 130 530 270',
    COLOURS.violet,
    9,
  ),
  shadow(400, 420, 170),
  oona({
    x: 395,
    y: 330,
    size: 145,
    tilt: -14,
    pose: 'run',
    mood: 'sad',
    look: 'down',
    rider: { mood: 'thinking', look: [-1, 0] },
  }),
);

const bounce = picture(
  plain(480, 45),
  shadow(220, 540, 130, 0.14),
  burst({ x: 220, y: 520, r: 50, colour: COLOURS.ice }),
  speedLines({ x: 255, y: 385, rotate: -75, length: 90, spread: 120 }),
  oona({ x: 300, y: 240, size: 190, tilt: -16, pose: 'jump', mood: 'surprised', rider: { mood: 'laughing' } }),
  ball(480, 300, 30),
);

const giantHeart = picture(
  starscape('rose', 46),
  glow(335, 270, 300, COLOURS.blue, 0.8),
  pluto({ x: 335, y: 270, r: 225 }),
  oona({ x: 150, y: 470, size: 170, view: 'back', tilt: 22, pose: 'cheer' }),
  exclamationMark({ x: 95, y: 290, rotate: -16 }),
);

const MIRROR = 'M340 170L440 110L548 190L566 420L460 510L334 430Z';

const reflection = picture(
  starscape('teal', 47),
  oona({
    x: 135,
    y: 400,
    size: 230,
    pose: 'stand',
    mood: 'wonder',
    look: 'right',
    rider: { mood: 'surprised', look: [1, 0] },
  }),
  ink.path(MIRROR, linear([COLOURS.white, '#9ADCF8'], 60)),
  clip(
    flat.path(MIRROR),
    oona({
      x: 555,
      y: 385,
      size: 320,
      flip: true,
      helmet: false,
      pose: 'stand',
      mood: 'wonder',
      rider: { mood: 'surprised' },
    }),
    stroke('M330 250L440 120M336 280L470 124', COLOURS.white, 9, { opacity: 0.5 }),
  ),
  ink.path(MIRROR),
  sparkle(342, 172, 24, COLOURS.white),
);

const notGoingAnywhere = picture(
  starscape('rose', 48),
  glow(300, 300, 320, COLOURS.pink),
  oona({
    x: 245,
    y: 430,
    size: 360,
    pose: 'hold',
    mood: 'proud',
    pinging: true,
    tilt: 8,
    rider: { mood: 'calm', blushing: true },
  }),
  hearts({ x: 465, y: 205, scale: 1.2 }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    '#3A2585',
    '#E070A5',
    pluto({ x: 360, y: 370, r: 205 }),
    oona({ x: 175, y: 190, size: 190, tilt: 18, mood: 'wonder', rider: { blushing: true } }),
  ),
  pages: [landing, noFriend, searching, alongTheEdge, bounce, giantHeart, reflection, notGoingAnywhere],
};
