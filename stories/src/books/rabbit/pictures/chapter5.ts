import {
  cloud,
  COLOURS,
  droplet,
  earth,
  exclamationMark,
  flat,
  glow,
  hearts,
  INK,
  ink,
  milkyWay,
  moon,
  picture,
  place,
  shadow,
  sky,
  space,
  sparkle,
  speechBubble,
  speedLines,
  stars,
  stroke,
  telescope,
  thoughtBubble,
  times,
  tube,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { gertie } from '../cast/gertie';
import { grandma } from '../cast/grandma';
import { kiko, kikoHead, kikoWithEars } from '../cast/kiko';
import { mo } from '../cast/mo';
import { cockpit, cometGround, cometSky } from '../scenery/deepSpace';
import { burrow, meadow } from '../scenery/farm';
import { beam, carrot, lamp, unfinished } from '../scenery/props';
import { carrotRocket, crew } from '../scenery/rockets';
import { cover } from './cover';

const challenge = picture(
  cometSky(11),
  earth({ x: 490, y: 140, r: 14 }),
  cometGround(440),
  gertie('talking', { x: 140, y: 400, scale: 1.1, helmet: true, wing: 165, headAt: [10, -130] }),
  tube('M216 510L250 400L284 510', COLOURS.steel, 7, 4),
  lamp({ x: 290, y: 362, rotate: -42 }),
  kiko({ x: 420, y: 384, size: 270, pose: 'reach', mood: 'determined', helmet: true }),
  mo('calm', { x: 300, y: 548, scale: 0.6 }, true),
);

const click = picture(
  space(12),
  cometGround(500),
  beam(900, { x: 140, y: 280, rotate: -20 }),
  sparkle(500, 150, 60, COLOURS.white),
  tube('M66 520L104 310L142 520', COLOURS.steel, 7, 4),
  lamp({ x: 140, y: 280, rotate: -20 }, true),
  kiko({ x: 340, y: 410, size: 270, pose: 'run', mood: 'surprised', helmet: true, look: 'up' }),
  exclamationMark({ x: 500, y: 330, rotate: 14 }),
);

const tryingAgain = picture(
  sky(['#241C66', '#5A3A9E']),
  stars({ seed: 13 }),
  beam(900, { x: -20, y: 120, scale: 0.8 }),
  sparkle(500, 120, 56, COLOURS.white),
  speedLines({ x: 130, y: 250, length: 110, spread: 50 }),
  carrotRocket({
    x: 356,
    y: 350,
    scale: 1,
    rotate: 84,
    inside: kikoWithEars('flat', { mood: 'determined', look: 'right' }, { x: 14, y: 26, scale: 0.9 }),
  }),
  gertie('keen', { x: 136, y: 420, scale: 0.9, rotate: 18, helmet: true, wing: 140, headAt: [-40, -120] }),
  speedLines({ x: 330, y: 530, spread: 40 }),
);

const twoSnails = picture(
  cockpit(space(14), { x: 220, y: 190, r: 120 }),
  speechBubble({
    x: 420,
    y: 220,
    width: 220,
    height: 170,
    towards: [430, 370],
    content: [
      mo('calm', { x: -48, y: 40, scale: 0.6 }),
      ink.path('M6 40q10-10 30-12h50v12Z', '#FFF8F0', { width: 3 }),
      ink.circle(38, 12, 22, '#F2688C', { width: 3 }),
      stroke('M38 14c6-2 4-10-3-9c-11 2-9 18 3 18', INK, 3),
      kikoHead({ x: 72, y: -2, size: 80 }),
    ],
  }),
  kikoWithEars('knotted', { pose: 'hold', mood: 'laughing' }, { x: 210, y: 320, scale: 1.9, rotate: -20 }),
  droplet({ x: 84, y: 300, rotate: -70, scale: 0.7 }),
  mo('fond', { x: 430, y: 520, scale: 1.3, flip: true }),
);

const message = picture(
  meadow('night', 420),
  stroke('M470 130L300 290', '#FFE478', 14, { dash: '26 30' }),
  glow(480, 122, 90, COLOURS.gold, 0.9),
  sparkle(480, 122, 42, COLOURS.white),
  thoughtBubble({
    x: 190,
    y: 150,
    width: 190,
    height: 140,
    towards: [160, 262],
    colour: COLOURS.lilac,
    content: [kikoHead({ x: -30, y: 4, size: 100, helmet: true }), lamp({ x: 66, y: 14, scale: 0.5 }, true)],
  }),
  burrow({ x: 500, y: 490, scale: 0.75 }),
  shadow(190, 548, 240),
  telescope({ x: 264, y: 540, scale: 1.25, aim: 40 }),
  grandma({ x: 136, y: 545, scale: 1.1 }),
);

const patience = picture(
  cockpit([space(16), milkyWay(), earth({ x: 420, y: 170, r: 44 }), moon({ x: 330, y: 110, r: 13 })], {
    y: 250,
    r: 270,
  }),
  kiko({ x: 190, y: 400, size: 520, pose: 'hold', mood: 'happy', look: 'right', tilt: 8 }),
  mo('talking', { x: 440, y: 530, scale: 1.35, flip: true }),
  unfinished(450, 310, [416, 376]),
);

const bestFriend = picture(
  sky(['#141040', '#4A3C9E', '#F2A2B0', '#FFE3A8']),
  stars({ height: 260 }),
  moon({ x: 130, y: 160, r: 46 }),
  times(4, (i) => cloud({ x: i * 200, y: 420 + (i % 2) * 40, scale: 1.3, colour: '#FFD0D0' })),
  stroke('M380 76L340 230L560 190M340 230L440 114M340 230L500 152', COLOURS.paper, 4),
  place(
    [
      ink.path('M-120 30C-110-90 110-90 120 30Q80 4 40 30Q0 4-40 30Q-80 4-120 30Z', COLOURS.coral),
      ink.path('M-40 30Q-40-40 0-60Q40-40 40 30Q0 4-40 30Z', COLOURS.paper),
    ],
    { x: 484, y: 110, rotate: 32, scale: 0.9 },
  ),
  carrotRocket({ x: 280, y: 400, scale: 1.55, rotate: 12, inside: crew('shy', 'fond') }),
  hearts({ x: 466, y: 370, scale: 1.2 }),
  times(4, (i) => cloud({ x: 30 + i * 180, y: 600, scale: 1.4 })),
);

const whee = picture(
  meadow('dusk', 370),
  burrow({ x: 460, y: 420, scale: 0.9 }),
  flat.path('M426 420Q330 470-10 510V600H400Q400 490 496 420Z', '#F3C98B'),
  grandma({ x: 460, y: 436, scale: 0.6 }),
  carrotRocket({ x: 70, y: 356, scale: 0.32 }),
  shadow(240, 544, 170),
  glow(240, 280, 230, COLOURS.gold, 0.4),
  kikoWithEars('parted', { pose: 'walk', look: 'up' }, { x: 236, y: 350, scale: 2.05 }),
  mo('thrilled', { x: 244, y: 242, scale: 0.95 }),
  speedLines({ x: 116, y: 190, length: 50, spread: 50 }),
  [470, 530].map((x) => carrot({ x, y: 580, scale: 1.1 })),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#6B429F', '#FFB877'],
    beam(800, { x: -20, y: 330, rotate: -24, scale: 1.4 }),
    kikoWithEars('parted', { mood: 'laughing' }, { x: 290, y: 490, scale: 3.8 }),
    mo('thrilled', { x: 296, y: 290, scale: 1.7 }),
  ),
  pages: [challenge, click, tryingAgain, twoSnails, message, patience, bestFriend, whee],
};
