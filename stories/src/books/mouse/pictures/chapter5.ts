import { HERO_COLOURS } from '../../../heroes';
import {
  actor,
  clip,
  COLOURS,
  earth,
  flat,
  glow,
  ink,
  moon,
  picture,
  place,
  rays,
  rocket,
  sky,
  sleepMarks,
  soundWaves,
  space,
  sparkles,
  speechBubble,
  star,
  stroke,
  thoughtBubble,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { captain, moonCaptain } from '../cast/captain';
import { cockpit } from '../cast/cockpit';
import { dot, drawDot } from '../cast/dot';
import { drawMama, mama } from '../cast/mama';
import { drawPip, moonPip, pip } from '../cast/pip';
import { galley, TABLE } from '../scenery/galley';
import { BEFORE_DAWN, daisy, garden, MIDNIGHT } from '../scenery/garden';
import { blackSky, DUST, hilltop, moonscape } from '../scenery/moonscape';
import { crumb, SPOON_AERIAL, teacup } from '../scenery/props';
import { lander } from '../scenery/vehicles';

/** Earth as it looks from the Moon, not quite full. */
function marble(x: number, y: number, r: number): string {
  return glow(x, y, r * 2.4, COLOURS.blue, 0.45) + earth({ x, y, r, phase: 0.6, darkness: 0.6 });
}

const HOME: Point = [450, 150];

const fromTheHill = picture(
  moonscape(500, DUST.dim),
  actor('earth', marble(...HOME, 42), { opens: { motion: 'dawn', after: 600 }, tap: 'swell', pivot: 'middle' }),
  hilltop(260, 470),
  moonCaptain(
    { x: 212, y: 498, scale: 0.88, pose: 'show', mood: 'talking', lookAt: HOME, nod: -8, aerial: SPOON_AERIAL },
    { tap: 'squash', tapped: { mood: 'touched' } },
  ),
  moonPip(
    { x: 412, y: 502, scale: 1, pose: 'point', mood: 'wonder', pointAt: [480, 300], lookAt: HOME },
    { opens: { motion: 'walk', x: -70, y: -10 }, before: { mood: 'curious' }, tap: 'hop', tapped: { mood: 'excited' } },
  ),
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
  moonCaptain(
    { x: 165, y: 600, scale: 0.72, pose: 'hail', mood: 'eager', lookAt: [330, 300], aerial: SPOON_AERIAL },
    { tap: 'wiggle', tapped: { mood: 'laughing' } },
  ),
  glow(335, 185, 210, COLOURS.blue, 0.9),
  earth({ x: 346, y: 190, r: 54 }),
  actor('paw', place(paw, { x: 356, y: 208, rotate: -20 }), {
    opens: { motion: 'glide', x: 100, y: 240, after: 900 },
    tap: { motion: 'lunge', x: 70, y: 140, ms: 2000 },
  }),
  // The edge of Pip's own helmet, since we look through her eyes.
  flat.circle(300, 300, 400, 'none', { stroke: COLOURS.ice, width: 130, opacity: 0.3 }),
  flat.circle(300, 300, 335, 'none', { stroke: COLOURS.ice, width: 7 }),
  stroke('M44 200Q70 130 130 84', COLOURS.white, 12, { opacity: 0.6 }),
);

const tooSmall = picture(
  blackSky('small'),
  actor('earth', marble(...HOME, 42), {
    opens: { motion: 'glimmer', ms: 2000 },
    tap: 'swell',
    pivot: 'middle',
  }),
  hilltop(230, 490),
  moonPip(
    { x: 220, y: 510, scale: 3.3, pose: 'curl', mood: 'sad', lookAt: HOME },
    {
      opens: { motion: 'squash', after: 1400, ms: 1600, sound: null },
      before: { mood: 'worried' },
      tap: { motion: 'squash', sound: 'hum' },
      tapped: { mood: 'shy' },
    },
  ),
);

const emptyCup = [
  place(garden(MIDNIGHT, 400), { x: 200, y: 60, scale: 0.58 }),
  daisy({ x: 250, y: 340, scale: 0.62, rotate: 10 }),
  teacup({ x: 322, y: 314, scale: 0.56 }),
  ink.rect(462, 268, 44, 52, COLOURS.gold, { radius: 8, width: 4 }),
  stroke('M494 268V218', COLOURS.ice, 4),
  stroke('M472 286h24M472 300h24', undefined, 4),
  soundWaves({ x: 494, y: 220, rotate: -120, gap: 12, colour: COLOURS.gold }),
];

const dotCalls = picture(
  blackSky('call'),
  hilltop(200, 490),
  actor(
    'call',
    [
      speechBubble({ x: 375, y: 232, width: 330, height: 330, towards: [232, 392], colour: COLOURS.gold }),
      clip(flat.circle(375, 232, 150), emptyCup),
      dot(
        { x: 412, y: 350, scale: 0.85, mood: 'calling', waving: true, lookAt: [490, 280] },
        { tap: 'wiggle', tapped: { mood: 'laughing' } },
      ),
    ],
    { opens: { motion: 'appear', after: 500, ms: 900, sound: 'patter' }, pivot: [232, 392] },
  ),
  moonPip(
    { x: 150, y: 530, scale: 2.2, pose: 'shrug', mood: 'surprised', lookAt: [400, 280] },
    { opens: { motion: 'hop', after: 900 }, before: { mood: 'sad' }, tap: 'wiggle', tapped: { mood: 'shy' } },
  ),
);

const BELOVED: Point = [390, 190];

const mattersMost = picture(
  blackSky('most'),
  rays({ x: 390, y: 190, colour: COLOURS.gold, opacity: 0.13 }),
  glow(...BELOVED, 220, COLOURS.pink, 0.6),
  actor(
    'heart',
    flat.path('M390 297C210 185 290 55 390 119C490 55 570 185 390 297Z', '#FF6F91', {
      opacity: 0.6,
      stroke: COLOURS.pink,
    }),
    {
      opens: { motion: 'appear', after: 1500, ms: 1100, sound: 'twinkle' },
      tap: 'swell',
      pivot: BELOVED,
    },
  ),
  earth({ x: 390, y: 190, r: 56 }),
  actor(
    'loved ones',
    thoughtBubble({
      x: 160,
      y: 190,
      width: 176,
      height: 140,
      towards: [196, 306],
      content: [
        drawMama({ x: -26, y: 52, scale: 0.85, lookAt: [60, 0], mood: 'laughing', waving: true }),
        drawDot({ x: 44, y: 48, scale: 0.48, lookAt: [0, 0], mood: 'laughing' }),
      ],
    }),
    { opens: { motion: 'appear', after: 400 }, idle: 'float', tap: 'wiggle' },
  ),
  hilltop(260, 510),
  moonPip(
    { x: 250, y: 530, scale: 2.3, pose: 'cheer', mood: 'wonder', lookAt: BELOVED },
    {
      opens: { motion: 'hop', after: 1700, sound: null },
      before: { mood: 'thinking' },
      tap: 'hop',
      tapped: { mood: 'laughing' },
    },
  ),
);

const homeward = picture(
  space('home'),
  moon({ x: 100, y: 170, r: 34 }),
  actor('earth', earth({ x: 500, y: 96, r: 128 }), {
    opens: { motion: 'glide', scale: 0.2, ms: 3600 },
    tap: 'swell',
    pivot: 'middle',
  }),
  actor(
    'rocket',
    [
      rocket({ x: 206, y: 402, scale: 1.7, rotate: 62, flame: 0.8 }),
      place(cockpit({ mood: 'talking', lookAt: [70, 20] }, { pose: 'sit', mood: 'shy', lookAt: [-40, -10] }), {
        x: 236,
        y: 386,
      }),
    ],
    {
      opens: { motion: 'glide', x: -90, y: 48, ms: 3000, sound: null },
      idle: 'float',
      tap: { motion: 'lunge', x: 30, y: -14 },
      pivot: 'middle',
    },
  ),
);

const meantIt = picture(
  galley(490, 262, 62, [space(), earth({ x: 506, y: 274, r: 54 })]),
  captain(
    {
      x: 160,
      y: 655,
      scale: 1.45,
      aloft: true,
      pose: 'palm',
      mood: 'laughing',
      lookAt: [440, 420],
      nod: 10,
      starless: true,
    },
    {
      opens: { motion: 'hold', ms: 2300, sound: null },
      before: { mood: 'tender' },
      tap: 'hold',
      tapped: { mood: 'touched' },
    },
  ),
  TABLE,
  pip(
    { x: 452, y: 518, scale: 1.6, pose: 'hips', mood: 'proud', lookAt: [220, 330] },
    {
      opens: { motion: 'swell', after: 1400 },
      before: { mood: 'wonder' },
      tap: { motion: 'hold', sound: 'giggle' },
      tapped: { mood: 'giggling' },
    },
  ),
  actor('star', star(447, 478, 19), {
    opens: { motion: 'leap', x: -298, y: -20, turn: -360, after: 300, sound: 'twinkle' },
    tap: 'spin',
    pivot: 'middle',
  }),
  sparkles({ x: 380, y: 350, width: 150, height: 30, count: 3, colour: COLOURS.white }),
);

const goodNight = picture(
  // Earthshine shows the rest of the Moon, faintly.
  garden(
    BEFORE_DAWN,
    430,
    actor(
      'moon',
      [
        glow(390, 150, 150, '#FFF1C9', 0.25),
        moon({ x: 410, y: 150, r: 68, phase: 0.86, darkness: 0.72, outline: false }),
      ],
      {
        opens: { motion: 'glide', x: -20, y: 90, ms: 3600, sound: 'twinkle' },
        tap: 'swell',
        pivot: 'middle',
      },
    ),
  ),
  lander({ x: 70, y: 436, scale: 0.62 }),
  mama({ x: 486, y: 528, scale: 2.2, lookAt: [250, 370] }, { tap: 'hold', tapped: { mood: 'calm' } }),
  teacup({
    x: 256,
    y: 530,
    scale: 1.05,
    sleeper: [
      pip(
        { x: -26, y: -46, scale: 2.4, aloft: true, view: 'threeQuarter', pose: 'hold', mood: 'asleep', tilt: 14 },
        {
          opens: { motion: 'hold', ms: 2000, sound: null },
          before: { mood: 'sleepy' },
          tap: 'hold',
          tapped: { mood: 'calm' },
        },
      ),
      dot(
        { x: 82, y: -110, scale: 0.66, rotate: -16, mood: 'asleep', lookAt: [0, -160] },
        { tap: 'hold', tapped: { mood: 'sleepy' } },
      ),
    ],
  }),
  star(222, 428, 20),
  crumb({ x: 130, y: 530, scale: 0.8 }),
  actor('sleep', sleepMarks({ x: 150, y: 250 }), {
    opens: { motion: 'dawn', after: 2000, sound: null },
    idle: 'float',
  }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#0A0828', '#2F3FA0']),
    sparkles({ count: 10 }),
    marble(400, 200, 150),
    drawPip({ x: 200, y: 580, scale: 3.7, helmet: true, pose: 'reach', mood: 'wonder', lookAt: [400, 200] }),
  ),
  pages: [fromTheHill, behindOnePaw, tooSmall, dotCalls, mattersMost, homeward, meantIt, goodNight],
};
