import { heroHead } from '../../../heroes';
import {
  cabin,
  COLOURS,
  earth,
  flat,
  glow,
  hearts,
  ink,
  moon,
  picture,
  place,
  porthole,
  rays,
  rocket,
  shadow,
  sky,
  sleepMarks,
  soundWaves,
  space,
  sparkles,
  stroke,
  thoughtBubble,
  type Fragment,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { captain, moonCaptain } from '../cast/captain';
import { captainHead } from '../cast/captainHead';
import { ladybug } from '../cast/dot';
import { moonPip, pip } from '../cast/pip';
import { BEFORE_DAWN, daisy, garden, MIDNIGHT } from '../scenery/garden';
import { blackSky, DUST, hilltop, moonscape } from '../scenery/moonscape';
import { crumb, teacup } from '../scenery/props';
import { lander } from '../scenery/vehicles';

/** Earth as it looks from the Moon, not quite full. */
function marble(x: number, y: number, r: number): string {
  return glow(x, y, r * 2.4, COLOURS.blue, 0.45) + earth({ x, y, r, phase: 0.6, darkness: 0.6 });
}

const fromTheHill = picture(
  moonscape(500, DUST.dim),
  marble(440, 150, 42),
  hilltop(260, 470),
  moonCaptain({ x: 190, y: 490, scale: 0.72, pose: 'show', mood: 'tender', look: [1, -1] }),
  shadow(375, 492, 90),
  moonPip(375, 490, 145, { view: 'back', pose: 'reach' }),
);

const behindOnePaw = picture(
  blackSky('paw'),
  glow(446, 268, 130, COLOURS.blue, 0.9),
  earth({ x: 452, y: 262, r: 30 }),
  hilltop(250, 545),
  moonPip(250, 620, 430, { view: 'back', pose: 'reach' }),
);

const tooSmall = picture(
  blackSky('small'),
  marble(455, 135, 20),
  hilltop(230, 490),
  place(flat.rect(0, 0, 600, 600, '#241C66'), { opacity: 0.3 }),
  shadow(230, 508, 190),
  moonPip(230, 510, 280, { pose: 'sit', mood: 'sad', look: 'down', tilt: -4 }),
);

const emptyCup: Fragment = [
  place(garden(MIDNIGHT, 400), { x: 200, y: 60, scale: 0.58 }),
  daisy({ x: 250, y: 340, scale: 0.62, rotate: 10 }),
  teacup({ x: 335, y: 325, scale: 0.5 }),
  ink.rect(468, 272, 44, 52, COLOURS.coral, { radius: 8, width: 4 }),
  stroke('M500 272V222M478 290h24M478 302h24', undefined, 4),
  ladybug({ x: 432, y: 335, scale: 0.95, mood: 'sad', waving: true }),
];

const dotCalls = picture(
  moonscape(490, DUST.cool),
  porthole(375, 232, 150, emptyCup, COLOURS.ice),
  soundWaves({ x: 285, y: 335, rotate: 140, gap: 17, colour: COLOURS.gold }),
  shadow(160, 552, 140),
  moonPip(155, 550, 205, { pose: 'shrug', mood: 'surprised', look: 'right' }),
);

const mattersMost = picture(
  blackSky('most'),
  rays({ x: 300, y: 175, colour: COLOURS.gold, opacity: 0.13 }),
  glow(300, 175, 220, COLOURS.pink, 0.6),
  flat.path('M300 282C120 170 200 40 300 104C400 40 480 170 300 282Z', '#FF6F91', {
    opacity: 0.45,
    stroke: COLOURS.pink,
  }),
  marble(300, 175, 56),
  thoughtBubble({
    x: 135,
    y: 300,
    width: 110,
    height: 104,
    towards: [205, 360],
    content: ladybug({ y: 38, scale: 0.68, mood: 'laughing' }),
  }),
  thoughtBubble({
    x: 468,
    y: 300,
    width: 116,
    height: 104,
    towards: [395, 360],
    content: teacup({ x: 4, y: 24, scale: 0.28 }),
  }),
  hilltop(300, 520),
  shadow(300, 542, 140),
  moonPip(300, 540, 215, { pose: 'cheer', mood: 'wonder', look: 'up' }),
);

const homeward = picture(
  space('home'),
  moon({ x: 105, y: 490, r: 46 }),
  earth({ x: 490, y: 150, r: 190 }),
  rocket({ x: 275, y: 345, scale: 1.3, rotate: 52, flame: 0.8 }),
  porthole(292, 330, 72, [
    captainHead({ x: 262, y: 336, scale: 0.5 }),
    heroHead('mouse', { x: 326, y: 348, size: 76, mood: 'laughing' }),
  ]),
);

const littleHelmet = [
  flat.circle(0, 0, 44, COLOURS.ice, { opacity: 0.6 }),
  ink.circle(0, 0, 44),
  stroke('M-30-10q6-18 22-22', COLOURS.white, 6),
  ink.rect(-24, 36, 48, 14, '#FFB62E', { radius: 7, width: 4 }),
];

const meantIt = picture(
  cabin({ view: [space(), earth({ x: 470, y: 260, r: 150 })], x: 400, y: 200, r: 130, wall: '#FFD9B8' }),
  captain({
    x: 270,
    y: 650,
    scale: 1.2,
    pose: 'peer',
    mood: 'tender',
    look: [1, 0.4],
    nod: 5,
    inLeft: place(littleHelmet, { x: -20, y: -58, scale: 0.85 }),
  }),
  pip(452, 434, 160, { pose: 'hold', mood: 'wonder', look: 'left' }),
  hearts({ x: 470, y: 240, scale: 0.8 }),
);

const goodNight = picture(
  garden(BEFORE_DAWN, 430),
  // Earthshine shows the rest of the Moon, faintly.
  glow(400, 160, 150, '#FFF1C9', 0.25),
  moon({ x: 420, y: 160, r: 74, phase: 0.86, darkness: 0.72, outline: false }),
  lander({ x: 110, y: 436, scale: 0.62 }),
  daisy({ x: 560, y: 600, flip: true, colour: COLOURS.pink }),
  teacup({
    x: 300,
    y: 535,
    scale: 1.15,
    sleeper: [
      pip(-18, -36, 215, { pose: 'hold', mood: 'asleep', tilt: 14 }),
      ladybug({ x: 82, y: -96, scale: 0.72, rotate: -16, mood: 'calm' }),
    ],
  }),
  crumb({ x: 440, y: 534, scale: 0.8 }),
  sleepMarks({ x: 235, y: 235, flip: true }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#0A0828', '#2F3FA0']),
    sparkles({ count: 10 }),
    marble(400, 200, 150),
    moonPip(200, 590, 360, { pose: 'reach', mood: 'wonder', look: 'right' }),
  ),
  pages: [fromTheHill, behindOnePaw, tooSmall, dotCalls, mattersMost, homeward, meantIt, goodNight],
};
