import { HERO_COLOURS, heroHead } from '../../../heroes';
import {
  cabin,
  clip,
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
  speechBubble,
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
  shadow(190, 490, 170),
  moonCaptain({ x: 190, y: 490, scale: 0.72, pose: 'show', mood: 'tender', look: [1, -1] }),
  shadow(395, 498, 90),
  moonPip(395, 496, 140, { view: 'back', pose: 'reach' }),
);

const paw = [
  ink.path('M-48 90L-84 470H84L48 90Z', '#F7F5FF', { width: 8 }),
  stroke('M-46 220q46 22 92 0M-50 260q50 22 100 0', COLOURS.lilac, 6),
  ink.path('M-56 70Q-70 40-96 10C-116-20-84-44-62-14C-70-100 74-104 72-10Q72 44 56 70Z', HERO_COLOURS.mouse.suit, {
    width: 8,
  }),
  stroke('M-20-68V-38M22-68V-38', undefined, 6),
  ink.rect(-66, 62, 132, 38, HERO_COLOURS.mouse.suit, { radius: 18, width: 8 }),
];

const behindOnePaw = picture(
  moonscape(480, DUST.dim),
  moonCaptain({ x: 165, y: 600, scale: 0.68, pose: 'show', mood: 'surprised', look: [1, -1] }),
  glow(325, 185, 210, COLOURS.blue, 0.9),
  earth({ x: 328, y: 178, r: 60 }),
  place(paw, { x: 356, y: 208, rotate: -20 }),
  // The edge of Pip's own helmet, since we look through her eyes.
  flat.circle(300, 300, 400, 'none', { stroke: COLOURS.ice, width: 130, opacity: 0.3 }),
  flat.circle(300, 300, 335, 'none', { stroke: COLOURS.ice, width: 7 }),
  stroke('M44 200Q70 130 130 84', COLOURS.white, 12, { opacity: 0.6 }),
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
  teacup({ x: 318, y: 310, scale: 0.46 }),
  ink.rect(452, 258, 44, 52, COLOURS.gold, { radius: 8, width: 4 }),
  stroke('M484 258V208', COLOURS.ice, 4),
  stroke('M462 276h24M462 290h24', undefined, 4),
  soundWaves({ x: 484, y: 210, rotate: -110, gap: 12, colour: COLOURS.gold }),
  ladybug({ x: 408, y: 345, scale: 1, mood: 'sad', waving: true }),
];

const dotCalls = picture(
  blackSky('call'),
  hilltop(200, 490),
  speechBubble({ x: 375, y: 232, width: 330, height: 330, towards: [222, 392], colour: COLOURS.gold }),
  clip(flat.circle(375, 232, 150), emptyCup),
  shadow(150, 537, 130),
  moonPip(145, 535, 195, { pose: 'shrug', mood: 'surprised', look: 'right' }),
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
  moon({ x: 120, y: 190, r: 40 }),
  earth({ x: 490, y: 150, r: 190 }),
  rocket({ x: 275, y: 345, scale: 1.3, rotate: 52, flame: 0.8 }),
  porthole(292, 330, 72, [
    captainHead({ x: 262, y: 336, scale: 0.5 }),
    heroHead('mouse', { x: 326, y: 348, size: 76, mood: 'laughing' }),
  ]),
);

const littleHelmet = [
  flat.circle(0, 0, 44, '#A8E0FA'),
  ink.circle(0, 0, 44),
  stroke('M-30-10q6-18 22-22', COLOURS.white, 6),
  flat.circle(0, 0, 36, 'none', { stroke: COLOURS.white, width: 2 }),
  ink.ellipse(0, 36, 32, 10, HERO_COLOURS.mouse.suit, { width: 4 }),
  sparkles({ x: -60, y: -80, width: 120, height: 40, count: 3, colour: COLOURS.orange }),
];

const meantIt = picture(
  cabin({ view: [space(), earth({ x: 340, y: 150, r: 78 })], x: 300, y: 140, r: 105, wall: '#FFD9B8' }),
  captain({
    x: 295,
    y: 640,
    scale: 1.12,
    pose: 'present',
    mood: 'tender',
    look: [1, 0.4],
    nod: 5,
    inLeft: place(littleHelmet, { x: -6, y: -60 }),
  }),
  pip(470, 436, 150, { pose: 'hold', mood: 'wonder', look: 'left' }),
  hearts({ x: 488, y: 195, scale: 0.8 }),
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
      pip(-22, -46, 215, { pose: 'hold', mood: 'asleep', tilt: 14 }),
      ladybug({ x: 84, y: -112, scale: 0.72, rotate: -16, mood: 'calm' }),
    ],
  }),
  crumb({ x: 440, y: 534, scale: 0.8 }),
  sleepMarks({ x: 190, y: 225 }),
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
