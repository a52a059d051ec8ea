import {
  asteroid,
  COLOURS,
  crater,
  darken,
  dots,
  dottedTrail,
  exclamationMark,
  flat,
  ink,
  linear,
  picture,
  place,
  questionMark,
  rays,
  rock,
  scatter,
  shadow,
  sky,
  speechBubble,
  speedLines,
  stroke,
  thoughtBubble,
  type Fragment,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { moonCaptain } from '../cast/captain';
import { antenna } from '../cast/captainHead';
import { moonPip } from '../cast/pip';
import { blackSky, craterField, craterFloor, DUST, moonscape, spray } from '../scenery/moonscape';
import { crumb } from '../scenery/props';
import { buggy, wagon } from '../scenery/vehicles';

function crew(aerial?: string): Fragment {
  return [
    moonCaptain({ x: -30, y: -14, scale: 0.8, pose: 'show', mood: 'laughing', aerial }),
    moonPip(134, -126, 108, { pose: 'point', look: 'right' }),
  ];
}

const bowls = picture(
  craterField(320, DUST.warm),
  thoughtBubble({
    x: 415,
    y: 165,
    width: 200,
    height: 160,
    towards: [300, 250],
    content: [
      asteroid({ r: 58, seed: 4 }),
      stroke('M0-56V56M-56 0H56', COLOURS.coral, 9),
      ink.path('M0-54C-50-96-50-34 0-54C50-96 50-34 0-54Z', COLOURS.coral, { width: 3 }),
    ],
  }),
  shadow(205, 542, 220),
  moonCaptain({ x: 205, y: 540, scale: 0.85, pose: 'show', mood: 'eager', look: [1, -1] }),
  shadow(440, 537, 100),
  moonPip(440, 535, 150, { pose: 'think', mood: 'curious', look: 'up' }),
);

const widestCrater = picture(
  moonscape(170),
  crater(360, 275, 235, DUST.noon, 0.34),
  stroke('M0 520Q100 530 200 522M0 540Q200 552 420 532', darken(DUST.noon, 0.3), 6, { dash: '4 12' }),
  wagon({ x: 175, y: 520, scale: 0.56 }),
  buggy({ x: 415, y: 525, scale: 0.62, crew: crew() }),
);

const slide = picture(
  blackSky('slide'),
  flat.path('M200 600V330Q420 330 600 250V600Z', darken(DUST.cool, 0.45)),
  flat.path('M0 180H70C150 200 200 520 600 560V600H0Z', linear([DUST.noon, DUST.cool])),
  stroke('M0 180H70C150 200 200 520 600 560', COLOURS.white, 6),
  crater(80, 400, 44, DUST.noon, 0.5),
  crater(190, 530, 54, DUST.cool, 0.45),
  spray({ x: 225, y: 385, rotate: -40, scale: 1.2 }),
  speedLines({ x: 180, y: 270, rotate: 50, length: 110 }),
  moonCaptain({
    x: 290,
    y: 500,
    scale: 0.88,
    rotate: 14,
    pose: 'flail',
    mood: 'singing',
    rider: moonPip(0, 14, 112, { pose: 'cheer', mood: 'laughing' }),
  }),
);

const noRock = picture(
  craterFloor(410),
  shadow(270, 532, 240),
  moonCaptain({ x: 262, y: 530, scale: 1, rotate: -5, pose: 'peer', mood: 'sad', look: [1, 1], nod: 14 }),
  questionMark({ x: 110, y: 280, rotate: -16, colour: COLOURS.ice }),
  questionMark({ x: 490, y: 290, rotate: 16, colour: COLOURS.ice }),
  moonPip(485, 540, 125, { pose: 'shrug', mood: 'worried', look: 'left' }),
);

const lump = picture(
  craterFloor(330, DUST.noon),
  shadow(470, 368, 130),
  moonCaptain({ x: 470, y: 385, scale: 0.45, pose: 'sit', mood: 'surprised', look: [-1, 1] }),
  crater(395, 478, 112, DUST.noon),
  dottedTrail('M265 330Q360 300 392 440', COLOURS.gold, 7),
  asteroid({ x: 335, y: 338, r: 15, colour: DUST.warm }),
  spray({ x: 395, y: 486, scale: 1.2 }),
  shadow(170, 522, 150),
  moonPip(170, 520, 250, { pose: 'point', mood: 'determined', look: 'right', tilt: 5 }),
  exclamationMark({ x: 170, y: 165, scale: 1.1 }),
);

const twinkle = picture(
  moonscape(215, DUST.cool),
  dots(scatter({ y: 300, height: 300, count: 50 }), darken(DUST.cool, 0.3), 6),
  rock({ x: 530, y: 360, r: 70, colour: DUST.dim }),
  shadow(230, 500, 340),
  moonPip(235, 505, 370, { pose: 'sit', mood: 'wonder', look: 'right', tilt: 16 }),
  crumb({ x: 445, y: 500, scale: 1.8 }),
);

const longAgo: Fragment = [
  flat.path('M-132 24H132Q80 78 0 78T-132 24Z', DUST.noon),
  crater(0, 34, 96, DUST.noon, 0.26),
  spray({ y: 34, scale: 0.8 }),
  speedLines({ x: -14, y: -26, rotate: 60, length: 40, spread: 16, colour: COLOURS.gold }),
  asteroid({ x: -4, y: -10, r: 11 }),
];

const bigMarks = picture(
  craterFloor(470, DUST.warm),
  moonCaptain({ x: 170, y: 715, scale: 1.25, pose: 'show', mood: 'tender', look: [1, 0], nod: -4 }),
  moonPip(385, 492, 175, { pose: 'wave', mood: 'proud', holding: crumb({ x: 4, y: -8, scale: 0.8 }) }),
  speechBubble({ x: 370, y: 160, width: 300, height: 170, towards: [392, 282], colour: '#43389A', content: longAgo }),
);

const bump = picture(
  moonscape(430, DUST.dim),
  shadow(420, 530, 260),
  wagon({ x: 118, y: 520, scale: 0.62, load: crumb({ x: 30 }) }),
  rock({ x: 480, y: 532, r: 44, colour: DUST.noon }),
  spray({ x: 330, y: 525, scale: 0.6 }),
  place(
    [
      buggy({ crew: crew(antenna({ rotate: 40, scale: 1.2 })) }),
      stroke('M-46-330q-8-16 0-32M26-362q16 8 18 26M34-378q24 10 26 38', COLOURS.gold, 5),
    ],
    { x: 385, y: 502, scale: 0.86, rotate: -9 },
  ),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#12707F', '#2EC4B0']),
    rays(),
    flat.rect(0, 440, 600, 160, DUST.noon),
    crater(300, 505, 230, DUST.noon, 0.26),
    moonPip(260, 530, 390, { pose: 'wave', mood: 'wonder', holding: crumb({ x: 44, y: -4, scale: 2.4 }) }),
  ),
  pages: [bowls, widestCrater, slide, noRock, lump, twinkle, bigMarks, bump],
};
