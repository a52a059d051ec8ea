import {
  COLOURS,
  dottedTrail,
  earth,
  fade,
  flat,
  ground,
  ink,
  join,
  picture,
  place,
  questionMark,
  rays,
  sky,
  sparkle,
  sparkles,
  stars,
  stroke,
  thoughtBubble,
  tube,
  type FaceMood,
  type Seed,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bo, boOnGround, pillow } from '../cast/bo';
import { flit } from '../cast/flit';
import { letter } from '../cast/goose';
import { nukaHead } from '../cast/nuka';
import { forest, logHouse, nightBubble, POLAR_SKY, SNOW, snowfield, snowyFir } from '../scenery/outdoors';
import { lamp, LAMPLIGHT, sled } from '../scenery/props';
import { AS_POINTER, brightStars, dipper, northStar, starTrails } from '../scenery/starPictures';

const LUGGAGE = [pillow({ x: -28, y: -82, scale: 0.65 }), lamp({ x: 52, y: -128, scale: 0.7 })];

const BANANA = ink.path('M-34 28C-50-14-4-42 32-20l9-3 3 9-10 4C0-12-20 2-26 30Z', COLOURS.gold, { width: 4 });

function polarNight(seed: Seed, count = 60): string {
  return sky(POLAR_SKY) + stars({ seed, count });
}

function tuckedIn(mood: FaceMood): string {
  return join(
    pillow({ x: -30, y: -84, scale: 0.72, rotate: -14 }),
    flit({ x: 22, y: -104, scale: 0.6, wings: 'folded', mood, rotate: 8 }),
    ink.path('M-14-44Q-14-84 30-78Q80-84 80-44Z', '#E8607A'),
  );
}

function tracks(d: string, size = 11): string {
  return dottedTrail(d, '#7687CE', size);
}

const cover = picture(
  sky(POLAR_SKY),
  starTrails([410, 170], 16),
  northStar(410, 170, 70),
  ground({ y: 500, colour: SNOW }),
  bo(225, 570, 390, { pose: 'reach', mood: 'wonder', look: 'up' }),
);

const packing = picture(
  sky('dusk'),
  forest(420, '#6B4A94', 90),
  ground({ y: 430, colour: '#F3D9EC' }),
  snowyFir(545, 450, 1.1),
  thoughtBubble({
    x: 385,
    y: 175,
    width: 210,
    height: 165,
    towards: [285, 262],
    colour: '#34459A',
    content: [sparkles({ x: -80, y: -55, width: 160, height: 110 }), nukaHead({ y: 6, mood: 'worried', scale: 0.9 })],
  }),
  sled(LUGGAGE, { x: 405, y: 560 }),
  boOnGround(190, 545, 330, {
    pose: 'shrug',
    mood: 'surprised',
    look: 'right',
    holding: letter({ x: 34, y: -30, scale: 0.85, rotate: 10 }),
  }),
);

const choosing = picture(
  polarNight(42),
  brightStars([[465, 150]], 36),
  snowfield(410),
  snowyFir(520, 470, 0.7),
  sled(LUGGAGE, { x: 110, y: 535, scale: 0.85 }),
  boOnGround(305, 545, 290, { pose: 'point', mood: 'proud', tilt: -10 }),
  flit({ x: 150, y: 215, scale: 0.72, mood: 'thinking', look: [1, 0] }),
  questionMark({ x: 250, y: 140, scale: 0.8 }),
);

const banana = picture(
  polarNight(43, 40),
  dottedTrail('M130 150Q290 50 460 140', COLOURS.gold, 4),
  [
    [130, 150],
    [240, 103],
    [355, 102],
  ].map(([x = 0, y = 0], i) => place(sparkle(x, y, 17), { opacity: 0.3 + i * 0.15 })),
  brightStars([[460, 140]], 28),
  snowfield(275),
  stroke('M125 610C50 420 170 340 320 425', '#A9B8EC', 44),
  tracks('M116 610C38 412 170 328 322 416'),
  tracks('M132 596C68 420 176 354 312 432'),
  thoughtBubble({ x: 205, y: 255, width: 130, height: 100, towards: [298, 262], content: BANANA }),
  snowyFir(250, 575, 0.6),
  snowyFir(530, 340, 0.45),
  snowyFir(40, 380, 0.5),
  sled([pillow({ y: -82, scale: 0.65 })], { x: 345, y: 440, scale: 0.5, rotate: 14 }),
  boOnGround(455, 500, 200, {
    pose: 'walk',
    mood: 'worried',
    look: 'right',
    holding: lamp({ lit: false, scale: 0.45 }),
  }),
  flit({ x: 340, y: 270, scale: 0.45, mood: 'worried' }),
);

const lost = picture(
  sky(['#0B0A30', '#1B2A72']),
  stars({ seed: 44, count: 30 }),
  forest(400, '#26357F', 210),
  ground({ y: 410, colour: '#7F8DD0' }),
  sled(tuckedIn('worried'), { x: 215, y: 540, scale: 1.55 }),
  boOnGround(420, 550, 360, { pose: 'walk', flip: true, mood: 'worried', look: 'up' }),
  stroke('M500 490q9 10 0 20M514 484q12 16 0 32', COLOURS.ice, 4),
  lamp({ x: 85, y: 490, scale: 0.7, lit: false, rotate: -10 }),
);

const wheeling = picture(
  sky(POLAR_SKY),
  starTrails([300, 190], 70),
  northStar(300, 190),
  snowfield(490),
  sled(tuckedIn('sleepy'), { x: 170, y: 550, scale: 0.75 }),
  boOnGround(345, 555, 225, { pose: 'sit', view: 'back' }),
);

const pointing = picture(
  polarNight(46, 40),
  snowfield(500),
  dipper(AS_POINTER, { x: 235, y: 290, scale: 0.62, rotate: -22 }),
  boOnGround(170, 565, 245, { pose: 'reach', mood: 'wonder', look: 'up' }),
  flit({ x: 410, y: 440, scale: 0.72, mood: 'excited', wings: 'raised', look: [0, -1] }),
  nightBubble({
    x: 432,
    y: 235,
    width: 180,
    height: 200,
    towards: [412, 372],
    content: [
      stroke('M0-44V66', COLOURS.gold, 3, { dash: '5 7' }),
      earth({ y: 24, r: 36 }),
      northStar(0, -52, 14),
      stroke('M-50 20Q0 52 50 20l-2 14m2-14l-14-1', COLOURS.white, 4),
    ],
  }),
);

const straightOn = picture(
  polarNight(47),
  northStar(300, 105, 26),
  snowfield(300),
  tracks('M262 610L290 420', 14),
  tracks('M338 596L310 420', 14),
  stroke('M215 610L262 470M385 610L338 470', '#8F9FDC', 5),
  snowyFir(175, 345, 0.45),
  snowyFir(440, 355, 0.5),
  snowyFir(100, 450, 0.95),
  snowyFir(520, 480, 1.1),
  boOnGround(300, 405, 205, { pose: 'walk', view: 'back' }),
  stroke('M243 352L262 470M360 347L338 470', COLOURS.orange, 4),
  tube('M245 490V540M355 490V540', COLOURS.coral, 8, 4),
  ink.path('M255 462H345L372 520H228Z', COLOURS.wood),
  pillow({ x: 280, y: 472, scale: 0.55, rotate: -4 }),
  lamp({ x: 345, y: 440, scale: 0.6, lit: false }),
  flit({ x: 420, y: 205, scale: 0.55, mood: 'laughing', rotate: 12 }),
);

const arrival = picture(
  polarNight(48, 30),
  snowfield(410),
  rays({ x: 385, y: 340, colour: LAMPLIGHT, opacity: 0.25 }),
  logHouse({ x: 385, y: 450, scale: 1.1, snowy: true, blazing: true }),
  flat.path('M297 452H363L400 600H170Z', fade(LAMPLIGHT, 0.9)),
  boOnGround(150, 565, 290, { pose: 'think', mood: 'shy', look: 'right' }),
  flit({ x: 175, y: 175, scale: 0.6, mood: 'surprised', look: [1, 0] }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [packing, choosing, banana, lost, wheeling, pointing, straightOn, arrival],
};
