import {
  dottedTrail,
  glow,
  picture,
  place,
  polar,
  questionMark,
  shadow,
  sparkle,
  speechBubble,
  speedLines,
  stroke,
  thoughtBubble,
  times,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bolt } from '../cast/bolt';
import { blueCrayon, dragon } from '../cast/dragon';
import { juno } from '../cast/juno';
import { drawing, skate, trail } from '../scenery/clues';
import { blueSun, cover, dustPuff, gust, landscape, smallSun, soilFromAbove, twinRocks } from '../scenery/mars';
import { magnifier } from '../scenery/props';

const sweptAway = picture(
  landscape({ light: 'windy', horizon: 370, seed: 41 }),
  place(trail([20, 570], [330, 520], { count: 5, far: 0.7 }), { opacity: 0.4 }),
  dustPuff({ x: 290, y: 540, scale: 1.4 }),
  gust({ x: 190, y: 160 }),
  gust({ x: 480, y: 470, scale: 0.8 }),
  bolt({ x: 105, y: 500, scale: 0.72, mood: 'surprised', nod: 14, look: [1, -1] }),
  juno({ x: 275, y: 500, size: 230, pose: 'reach', mood: 'surprised', look: 'right' }),
  drawing({ x: 425, y: 205, rotate: 14 }),
);

const noGood = picture(
  landscape({ horizon: 390, seed: 42 }),
  bolt({
    x: 465,
    y: 540,
    scale: 1,
    flip: true,
    mood: 'thinking',
    look: [1, 1],
    hand: [84, -70],
    holding: drawing({ x: 46, y: 4, scale: 0.6, rotate: 8, flip: true }),
  }),
  juno({ x: 165, y: 550, size: 270, pose: 'hips', mood: 'proud', tilt: -5 }),
  thoughtBubble({
    x: 330,
    y: 160,
    width: 220,
    height: 160,
    towards: [245, 268],
    content: [
      dragon({ x: -14, y: 4, scale: 0.92, holding: blueCrayon({ rotate: 18 }) }),
      questionMark({ x: 74, y: -26, scale: 0.6, colour: '#FF9A45' }),
    ],
  }),
);

const bootPrints = times(64, (i) => {
  const [x, y] = polar(i * 13, 270 - i * 2.3 + (i % 2) * 18, [300, 320]);
  return place(stroke('M0-7V3M0 14h.1', '#8E3426', 10), {
    x: Math.round(x),
    y: Math.round(y),
    rotate: i * 13,
    opacity: 0.6,
  });
});

const inCircles = picture(
  soilFromAbove('windy', 43),
  bootPrints,
  bolt({ x: 440, y: 215, scale: 0.55, flip: true, mood: 'deadpan', look: [1, 1] }),
  place(juno({ x: 140, y: 270, size: 130, pose: 'run', mood: 'determined', flip: true }), { opacity: 0.55 }),
  place(juno({ x: 480, y: 500, size: 140, pose: 'run', mood: 'worried' }), { opacity: 0.55 }),
  dustPuff({ x: 150, y: 470, scale: 0.8 }),
  speedLines({ x: 190, y: 400, length: 80 }),
  juno({
    x: 280,
    y: 490,
    size: 230,
    pose: 'run',
    mood: 'surprised',
    look: 'down',
    holding: magnifier({ rotate: 120, scale: 0.85 }),
  }),
);

const givingUp = picture(
  landscape({ light: 'evening', horizon: 420, seed: 44 }),
  juno({ x: 205, y: 640, size: 430, mood: 'sad', look: 'down', tilt: -3 }),
  bolt({ x: 495, y: 640, scale: 1.6, flip: true, look: [1, 0.3], nod: 10, hand: [136, -104] }),
  speechBubble({
    x: 430,
    y: 175,
    width: 150,
    height: 140,
    towards: [440, 290],
    content: juno({ x: 4, y: 46, size: 100, pose: 'sit', mood: 'proud' }),
  }),
);

const sitting = picture(
  landscape({
    light: 'evening',
    horizon: 400,
    seed: 45,
    bare: true,
    beyond: [
      place([smallSun(330, 120), smallSun(395, 210)], { opacity: 0.45 }),
      dottedTrail('M345 140L378 186M408 236L428 280'),
      glow(442, 320, 170, '#8FC4FF', 0.7),
      smallSun(442, 320),
    ],
  }),
  twinRocks({ x: 450, y: 420, scale: 0.55, colour: '#8A5668' }),
  juno({ x: 215, y: 550, size: 340, pose: 'sit', mood: 'worried', look: 'right' }),
  stroke('M72 400q-14 22-6 48M52 394q-18 30-8 62M112 240q-16 8-20 26M318 240q16 8 20 26', '#FFF0D2', 5),
  bolt({ x: 460, y: 570, scale: 0.7, mood: 'calm' }),
);

const blueSunset = picture(
  landscape({ light: 'sunset', horizon: 400, seed: 46, bare: true, beyond: blueSun(310, 335) }),
  twinRocks({ x: 310, y: 418, scale: 0.8 }),
  glow(310, 470, 200, '#7FC4FF', 0.4),
  juno({ x: 130, y: 570, size: 200, pose: 'sit', view: 'back' }),
  bolt({ x: 490, y: 570, scale: 0.75, flip: true, fromBehind: true, nod: 8 }),
);

const theSameView = picture(
  landscape({ light: 'sunset', horizon: 290, seed: 47, bare: true, beyond: blueSun(300, 235, 240) }),
  twinRocks({ x: 300, y: 305, scale: 0.85 }),
  bolt({
    x: 490,
    y: 560,
    scale: 1,
    flip: true,
    mood: 'proud',
    hand: [92, -116],
    holding: drawing({ x: 92, y: -14, flip: true, scale: 0.95 }),
  }),
  juno({ x: 125, y: 560, size: 220, pose: 'reach', mood: 'wonder', look: 'right' }),
  sparkle(392, 356, 16),
);

const hmm = picture(
  landscape({ light: 'sunset', horizon: 330, seed: 48, bare: true, beyond: blueSun(370, 322, 250) }),
  twinRocks({ x: 350, y: 400, scale: 1.7 }),
  glow(380, 470, 170, '#DDF6FF', 0.6),
  trail([335, 570], [385, 350], { count: 9, near: 1 }),
  bolt({ x: 500, y: 450, scale: 0.62, flip: true, mood: 'surprised', look: [1, 0.5] }),
  juno({ x: 185, y: 550, size: 300, pose: 'think', mood: 'curious', look: 'right' }),
  shadow(450, 532, 120),
  skate({ x: 445, y: 496, scale: 1.15 }),
  thoughtBubble({
    x: 335,
    y: 160,
    width: 130,
    height: 80,
    towards: [272, 232],
    content: stroke('M-28 0h.1M0 0h.1M28 0h.1', undefined, 14),
  }),
);

export const pictures: ChapterPictures = {
  cover: cover(
    { light: 'sunset', beyond: blueSun(460, 410, 420) },
    juno({ x: 200, y: 570, size: 380, pose: 'point', mood: 'wonder', look: 'right' }),
  ),
  pages: [sweptAway, noGood, inCircles, givingUp, sitting, blueSunset, theSameView, hmm],
};
