import {
  burst,
  clip,
  COLOURS,
  dottedTrail,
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
import { iceMountain, plain, plainsEdge, pluto } from '../scenery/pluto';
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
  plainsEdge(),
  dottedTrail('M10 340C40 130 200 110 290 290', COLOURS.violet, 9),
  shadow(380, 520, 230),
  speedLines({ x: 240, y: 370, rotate: 20, colour: COLOURS.violet }),
  oona({
    x: 370,
    y: 400,
    size: 180,
    tilt: 12,
    pose: 'run',
    mood: 'curious',
    look: 'right',
    rider: { mood: 'excited' },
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
  glow(350, 340, 300, COLOURS.blue, 0.8),
  pluto({ x: 350, y: 340, r: 215 }),
  oona({
    x: 165,
    y: 185,
    size: 140,
    tilt: 28,
    pose: 'cheer',
    mood: 'wonder',
    look: 'down',
    rider: { mood: 'excited' },
  }),
);

const reflection = picture(
  starscape('violet', 47),
  oona({
    x: 165,
    y: 370,
    size: 270,
    pose: 'point',
    mood: 'wonder',
    look: 'right',
    rider: { mood: 'surprised', look: [1, 0] },
  }),
  ink.path('M400 190L480 140L560 220L572 420L490 500L396 440Z', linear([COLOURS.white, '#9ADCF8'], 60)),
  clip(
    flat.path('M403 192L480 144L557 222L569 418L490 496L399 438Z'),
    oona({
      x: 590,
      y: 400,
      size: 290,
      flip: true,
      helmet: false,
      pose: 'stand',
      mood: 'wonder',
      rider: { mood: 'surprised' },
    }),
    stroke('M400 270L500 150M410 300L540 160', COLOURS.white, 9, { opacity: 0.5 }),
  ),
  sparkle(404, 190, 24, COLOURS.white),
);

const notGoingAnywhere = picture(
  starscape('rose', 48),
  pluto({ x: 490, y: 500, r: 110 }),
  glow(280, 300, 300, COLOURS.pink),
  oona({
    x: 225,
    y: 365,
    size: 320,
    pose: 'hold',
    mood: 'proud',
    pinging: true,
    rider: { mood: 'calm', blushing: true },
  }),
  hearts({ x: 460, y: 220, scale: 1.2 }),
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
