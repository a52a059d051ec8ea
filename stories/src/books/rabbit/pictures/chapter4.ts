import {
  burst,
  COLOURS,
  confetti,
  dottedTrail,
  hearts,
  INK,
  picture,
  place,
  questionMark,
  rays,
  soundWaves,
  stroke,
  sun,
  tube,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { gertie, gertieHead } from '../cast/gertie';
import { kiko, kikoHead } from '../cast/kiko';
import { mo } from '../cast/mo';
import { cockpit, cometGround, cometSky, cometTail, finishComet, goButton } from '../scenery/deepSpace';
import { cup, flag, radio, unfinished } from '../scenery/props';
import { carrotRocket, crew, eggRocket } from '../scenery/rockets';
import { cover } from './cover';

// The Sun is to the left on every page, so the tail always streams to the right.
const cometAhead = picture(
  cometSky(1),
  sun({ x: 30, y: 110, r: 16, rays: false, outline: false }),
  cometTail({ x: 150, y: 170, scale: 1, rotate: 24, opacity: 0.6 }),
  finishComet({ x: 130, y: 162, scale: 0.6, rotate: 24 }),
  eggRocket('keen', { x: 470, y: 400, scale: 0.56, rotate: 24, flame: true }),
  carrotRocket({ x: 240, y: 420, scale: 0.78, rotate: 42, flame: true, inside: crew('wonder', 'amazed') }),
);

const likeMine = picture(
  cockpit(
    [
      cometSky(2),
      cometTail({ x: 20, y: 220, scale: 0.8 }),
      eggRocket('keen', { x: 220, y: 180, scale: 0.48, rotate: 90, flame: true }),
    ],
    { x: 210, y: 200, r: 125 },
  ),
  kiko({ x: 400, y: 310, size: 370, pose: 'hips', mood: 'proud', view: 'back', tilt: 8 }),
  mo('talking', { x: 210, y: 536, scale: 1 }),
  unfinished(150, 370, [214, 420]),
);

const onlyTail = picture(
  cometSky(3),
  cometTail({ x: -560, y: 330, scale: 1.6 }),
  stroke('M-10 160q120-40 240-10t220-20M20 500q140 30 260-4t240 14', COLOURS.ice, 8, { opacity: 0.3 }),
  carrotRocket({ x: 270, y: 350, scale: 1.3, rotate: 84, inside: crew('surprised', 'calm') }),
  questionMark({ x: 250, y: 160, scale: 1.3, rotate: -14 }),
  questionMark({ x: 340, y: 180, rotate: 14 }),
  eggRocket('startled', { x: 470, y: 180, scale: 0.36, rotate: 70 }),
);

const somethingNew = picture(
  cockpit([cometSky(4), eggRocket('keen', { x: 450, y: 170, scale: 0.24, rotate: 70, flame: true })], {
    x: 430,
    y: 190,
    r: 92,
  }),
  goButton({ x: 440, y: 450 }),
  kiko({ x: 290, y: 290, size: 420, tilt: 14, pose: 'point', mood: 'curious', look: 'left' }),
  stroke('M470 356l12-10M478 380h16', INK, 4),
  mo('happy', { x: 112, y: 424, scale: 0.9 }),
);

const tailFirst = picture(
  cometSky(5),
  sun({ x: 96, y: 210, r: 52 }),
  [170, 210, 250].map((y) => stroke(`M176 ${y}q12-10 24 0t24 0m-10-10l12 10l-12 10`, COLOURS.gold, 5)),
  finishComet({ x: 296, y: 210, scale: 0.68 }),
  tube('M370 124H470M450 104L472 124L450 144', COLOURS.ice, 8, 4),
  dottedTrail('M400 440C560 450 580 300 470 290'),
  carrotRocket({ x: 290, y: 420, scale: 0.92, rotate: -76, inside: crew('laughing', 'talking') }),
);

const smallVoice = picture(
  cockpit([cometSky(6), place(cometGround(420), { x: 40, y: 20, scale: 0.6 }), flag({ x: 170, y: 290, scale: 0.9 })], {
    x: 220,
    y: 220,
    r: 135,
  }),
  kiko({ x: 256, y: 390, size: 290, pose: 'float', tilt: 22, mood: 'worried', look: 'right' }),
  tube('M456 400V610', COLOURS.steel, 20),
  radio(gertieHead('lost', { x: 12, y: -2, scale: 1.15, flip: true }), { x: 446, y: 330, scale: 0.98, rotate: 5 }),
  mo('amazed', { x: 104, y: 424, scale: 0.7 }),
);

const leadingTheWay = picture(
  cometSky(7),
  finishComet({ x: 104, y: 180, scale: 0.6, rotate: 12 }),
  eggRocket('happy', { x: 466, y: 236, scale: 0.7, rotate: -84, flame: true }),
  carrotRocket({ x: 250, y: 410, scale: 1, rotate: -50, flame: true, inside: crew('happy', 'fond') }),
  soundWaves({ x: 316, y: 340, colour: COLOURS.gold, rotate: -40, scale: 0.9 }),
  hearts({ x: 490, y: 400, scale: 0.7 }),
);

const byABeak = picture(
  cometSky(8),
  cometGround(470),
  rays({ x: 300, y: 290 }),
  flag({ x: 296, y: 490, scale: 2 }),
  burst({ x: 304, y: 362, r: 26 }),
  kiko({ x: 160, y: 350, size: 260, pose: 'fly', mood: 'laughing', helmet: true, tilt: -8 }),
  gertie('happy', { x: 484, y: 400, flip: true, helmet: true, headAt: [108, -48], wing: 40 }),
  confetti({ count: 24, height: 300 }),
  cup({ x: 390, y: 490, scale: 0.9 }),
  mo('fond', { x: 200, y: 536, scale: 0.66 }, true),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#16316E', '#1B8AA6'],
    finishComet({ x: 170, y: 220, scale: 1.5, rotate: -14 }),
    kikoHead({ x: 390, y: 410, size: 320, mood: 'wonder', look: 'left', helmet: true }),
  ),
  pages: [cometAhead, likeMine, onlyTail, somethingNew, tailFirst, smallVoice, leadingTheWay, byABeak],
};
