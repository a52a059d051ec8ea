import {
  burst,
  cabin,
  COLOURS,
  crater,
  dottedTrail,
  earth,
  ink,
  moon,
  picture,
  place,
  questionMark,
  rays,
  shadow,
  sky,
  sparkles,
  speechBubble,
  speedLines,
  stroke,
  thoughtBubble,
  tube,
  type Fragment,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { captain, moonCaptain } from '../cast/captain';
import type { HeadOptions } from '../cast/captainHead';
import { moonPip, pip } from '../cast/pip';
import { craterField, DUST, dustHeap, moonscape, spray } from '../scenery/moonscape';
import { flowerpot, pea, soupPot } from '../scenery/props';
import { ladder, lander, ROPE } from '../scenery/vehicles';

/** The Captain upside down, with his antlers in the ground at x,y. */
function stuck(x: number, y: number, scale: number, mood: HeadOptions['mood'], dust: string): string {
  return place(
    [moonCaptain({ y: -372, rotate: 180, pose: 'upended', mood, aerial: false }), dustHeap(dust, { y: 18 })],
    {
      x,
      y,
      scale,
    },
  );
}

const firstStep = picture(
  moonscape(440),
  lander({ x: 380, y: 520, scale: 2.1 }),
  ladder({ x: 310, y: 534, rotate: 6 }),
  moonCaptain({ x: 375, y: 320, scale: 0.64, pose: 'dance', mood: 'proud' }),
  shadow(130, 527, 100),
  moonPip(130, 525, 140, { pose: 'cheer', mood: 'wonder', look: 'right' }),
);

const boing = picture(
  moonscape(420, DUST.warm),
  lander({ x: 530, y: 424, scale: 0.7 }),
  ladder({ x: 500, y: 420, scale: 0.4, rotate: -50 }),
  dottedTrail('M490 300Q460 20 330 110', COLOURS.gold, 8),
  spray({ x: 130, y: 470 }),
  spray({ x: 390, y: 470 }),
  stuck(240, 484, 0.98, 'proud', DUST.warm),
  moonPip(470, 545, 120, { mood: 'surprised', look: 'left', pose: 'shrug' }),
);

const tooHighAtHome: Fragment = [
  flowerpot({ x: 28, y: 44, scale: 0.7 }),
  pip(-52, 44, 56, { pose: 'reach', mood: 'sad', look: 'up' }),
];

const tooHigh = picture(
  moonscape(450, DUST.cool),
  lander({ x: 550, y: 490, scale: 2.7 }),
  ladder({ x: 580, y: 552, rotate: -86 }),
  stuck(125, 500, 0.56, 'eager', DUST.cool),
  shadow(285, 542, 90),
  moonPip(285, 540, 135, { pose: 'shrug', mood: 'worried', look: 'up' }),
  thoughtBubble({
    x: 160,
    y: 170,
    width: 180,
    height: 130,
    towards: [270, 375],
    colour: '#DDF6E4',
    content: tooHighAtHome,
  }),
);

const tinyHop = picture(
  moonscape(490),
  dottedTrail('M140 520Q170 240 240 250M370 250Q440 250 462 520', COLOURS.gold, 8),
  spray({ x: 140, y: 524, scale: 0.5 }),
  shadow(305, 535, 110, 0.14),
  moonPip(300, 385, 260, { pose: 'float', mood: 'surprised', look: 'down' }),
  questionMark({ x: 462, y: 170, rotate: 14, scale: 1.2 }),
);

// The two hops are drawn to scale: 22 high on Earth and 132 on the Moon.
const twoHops: Fragment = [
  earth({ x: -52, y: 92, r: 36 }),
  dottedTrail('M-52 54v-22', COLOURS.gold, 5),
  pip(-52, 34, 56, { pose: 'jump' }),
  moon({ x: 48, y: 82, r: 26 }),
  dottedTrail('M48 54v-132', COLOURS.gold, 5),
  moonPip(48, -76, 56, { pose: 'jump', mood: 'laughing' }),
];

const sixTimes = picture(
  moonscape(470, DUST.warm),
  stuck(170, 505, 1.05, 'eager', DUST.warm),
  speechBubble({ x: 420, y: 232, width: 236, height: 320, towards: [290, 385], colour: '#43389A', content: twoHops }),
  moonPip(480, 556, 135, { pose: 'think', mood: 'wonder', look: 'up' }),
);

const greatHop = picture(
  moonscape(520, DUST.cool),
  rays({ x: 300, y: 200, opacity: 0.08 }),
  lander({ x: 565, y: 590, scale: 2.5 }),
  stuck(215, 545, 0.42, 'surprised', DUST.cool),
  dottedTrail('M80 560Q90 340 200 280', COLOURS.gold, 9),
  speedLines({ x: 205, y: 255, rotate: -35, length: 100 }),
  moonPip(290, 335, 240, { pose: 'fly', mood: 'laughing' }),
  sparkles({ x: 80, y: 100, width: 340, height: 240, count: 6, seed: 'hop' }),
);

const pop = picture(
  moonscape(470),
  lander({ x: 505, y: 560, scale: 2.7 }),
  crater(170, 535, 100, DUST.noon),
  burst({ x: 150, y: 470, r: 70 }),
  spray({ x: 170, y: 530, scale: 1.3 }),
  tube('M330 268Q300 200 262 170', ROPE, 8, 3),
  moonCaptain({ x: 205, y: 138, scale: 0.68, rotate: -172, pose: 'flail', mood: 'surprised' }),
  moonPip(445, 300, 130, { pose: 'wave', mood: 'laughing' }),
);

const supper = picture(
  cabin({ view: craterField(190), x: 335, y: 225, r: 160 }),
  captain({ x: 150, y: 590, scale: 0.82, mood: 'laughing', pose: 'hips' }),
  ink.rect(40, 480, 540, 140, COLOURS.paper, { radius: 20 }),
  stroke('M44 520H576M44 570H576M130 484V600M230 484V600M330 484V600M430 484V600M520 484V600', COLOURS.coral, 16, {
    opacity: 0.35,
  }),
  soupPot({ x: 250, y: 520, scale: 0.6 }),
  pea(238, 456, 11),
  pea(262, 456, 11),
  ink.ellipse(345, 522, 40, 11, COLOURS.white, { width: 4 }),
  pip(450, 520, 170, { pose: 'reach', flip: true, mood: 'curious', look: 'up' }),
  questionMark({ x: 420, y: 135, rotate: 14 }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#4B35A8', '#9560CF']),
    rays(),
    moon({ x: 300, y: 760, r: 290 }),
    moonPip(300, 450, 350, { pose: 'jump', mood: 'laughing' }),
  ),
  pages: [firstStep, boing, tooHigh, tinyHop, sixTimes, greatHop, pop, supper],
};
