import {
  actor,
  burst,
  character,
  COLOURS,
  earth,
  exclamationMark,
  flat,
  glow,
  hills,
  ink,
  INK,
  jupiter,
  picture,
  place,
  porthole,
  rays,
  rocket,
  shadow,
  sky,
  space,
  sparkle,
  speechBubble,
  speedLines,
  stars,
  stroke,
  sun,
  telescope,
  times,
  tree,
  type Fragment,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { polka, polkaFace } from '../cast/polka';
import { drawTavi, faceOf, SCARF_RED, tavi, taviFace, type TaviOptions } from '../cast/tavi';
import { cloudBank, cloudWall, RUST, wigglyJupiter } from '../scenery/clouds';
import { card, floor, leaves, polkasRocket, snapshot, spottyWall, table } from '../scenery/home';
import { camera, comb, mirror } from '../scenery/tools';

const cover = picture(
  sky('space'),
  jupiter({ x: 370, y: 250, r: 215, spot: false }),
  drawTavi({
    x: 205,
    y: 450,
    size: 460,
    helmet: true,
    pose: 'wave',
    mood: 'proud',
    holding: camera({ x: 56, y: -34, scale: 1.4, rotate: 10 }),
  }),
);

const admiring: TaviOptions = {
  x: 225,
  y: 300,
  size: 350,
  pose: 'wave',
  mood: 'happy',
  lookAt: [400, 240],
  holding: mirror({ rotate: 14, scale: 1.1 }, taviFace(74, 'happy', { view: 'threeQuarter', flip: true })),
};
const bestStripes = picture(
  sky('day'),
  sun({ x: 490, y: 130, r: 40 }),
  hills({ y: 350 }),
  tree({ x: 50, y: 410, scale: 1.5 }),
  rays({ x: 225, y: 260, opacity: 0.22 }),
  ink.path('M125 470V530Q225 566 325 530V470Z', COLOURS.wood),
  ink.ellipse(225, 470, 100, 24, '#F0C78A'),
  tavi(admiring, { opens: 'swell', tap: 'swell', tapped: { mood: 'proud' } }),
  actor(
    'gleam',
    [sparkle(266, 352, 15, COLOURS.white), sparkle(120, 150, 16, COLOURS.white), sparkle(322, 130, 12, COLOURS.white)],
    { idle: 'shimmer', opens: { motion: 'dawn', sound: null } },
  ),
  leaves('#2E9459', { x: 20, y: 640 }),
  leaves('#2E9459', { x: 600, y: 650 }),
  ink.rect(430, 490, 40, 66, COLOURS.paper, { radius: 14 }),
  ink.path('M374 502Q382 450 450 450T526 502Z', COLOURS.gold),
  polka(
    { x: 450, y: 456, scale: 0.85, mood: 'talking', lookAt: faceOf(admiring), waving: true },
    { opens: { motion: 'leap', x: 220, y: 40, after: 900 }, tap: 'wiggle', tapped: { mood: 'proud' } },
  ),
);

const startled: TaviOptions = { x: 455, y: 392, size: 290, pose: 'jump', mood: 'surprised', lookAt: [190, 230] };
const stripesInTheSky = picture(
  sky('night'),
  stars({ height: 400 }),
  hills({ y: 420, far: '#33559A', near: '#1F5A66' }),
  glow(500, 130, 30, COLOURS.gold),
  sparkle(500, 130, 13),
  actor(
    'jupiter',
    speechBubble({
      x: 185,
      y: 205,
      width: 190,
      height: 170,
      towards: [140, 380],
      colour: '#FFF3D6',
      content: jupiter({ r: 62, spot: false }),
    }),
    { opens: 'appear', tap: 'swell', pivot: [140, 380] },
  ),
  ink.path('M62 532Q80 510 76 486H160Q156 510 176 532Z', COLOURS.wood),
  ink.ellipse(118, 486, 42, 11, '#F0C78A'),
  telescope({ x: 236, y: 530, scale: 1.05, aim: 38 }),
  polka(
    { x: 112, y: 490, scale: 0.75, mood: 'curious', lookAt: [230, 400] },
    { tap: 'hop', tapped: { mood: 'excited' } },
  ),
  shadow(455, 540, 160),
  tavi(startled, {
    opens: { motion: 'squash', after: 600, ms: 400 },
    before: { pose: 'wave', mood: 'proud' },
    tap: 'shiver',
    tapped: { mood: 'shouting' },
  }),
  actor('comb', comb({ x: 318, y: 528, rotate: 70 }), {
    opens: { motion: 'fall', x: 26, y: -135, turn: -70, after: 1000 },
    tap: 'wiggle',
    pivot: [318, 528],
  }),
  actor('shock', exclamationMark({ x: 360, y: 200, scale: 1.2, rotate: -16 }), {
    opens: { motion: 'appear', after: 900, sound: null },
  }),
);

const bothAboard = ({ mood }: { mood: 'determined' | 'laughing' }): Fragment => [
  rocket({ x: 270, y: 380, scale: 1.9, rotate: 66, flame: 1.1, colour: SCARF_RED }),
  porthole(300, 366, 86, [
    drawTavi({ x: 276, y: 404, size: 196, mood, lookAt: [470, 260] }),
    place(polkaFace(mood, [0.8, -0.6]), { x: 350, y: 394, scale: 0.75 }),
  ]),
];

const offTheyZoom = picture(
  space('off'),
  earth({ x: 110, y: 180, r: 30 }),
  glow(440, 125, 130, COLOURS.orange, 0.4),
  actor('jupiter', jupiter({ x: 440, y: 125, r: 56, spot: false, rotate: -12 }), { tap: 'swell', pivot: 'middle' }),
  speedLines({ x: 440, y: 510, rotate: -18 }),
  character(
    'rocket',
    bothAboard,
    { mood: 'determined' },
    {
      idle: 'float',
      opens: { motion: 'glide', x: -300, y: 110 },
      tap: { motion: 'lunge', x: 30, y: -12 },
      tapped: { mood: 'laughing' },
      pivot: 'middle',
    },
  ),
);

const tooClose = snapshot(
  cloudBank(-40, RUST, 130),
  cloudBank(200, RUST, 150),
  cloudBank(430, RUST, 150),
  drawTavi({ x: 290, y: 350, size: 400, helmet: true, pose: 'hips', mood: 'proud', view: 'threeQuarter' }),
);
const orangeWall = picture(
  spottyWall('day'),
  table(490),
  actor('photo', card(tooClose, { x: 250, y: 270, scale: 1.5, rotate: -6 }), {
    opens: { motion: 'glide', x: -110, y: 220, scale: 0.15, after: 400, ms: 1300 },
    tap: 'wiggle',
    pivot: 'middle',
  }),
  actor('flash', burst({ x: 168, y: 468, r: 40 }), { opens: 'appear', pivot: 'middle' }),
  actor('camera', camera({ x: 140, y: 500, rotate: -6 }), { tap: { motion: 'squash', sound: 'pop' } }),
  shadow(450, 530, 160),
  polka(
    { x: 450, y: 530, scale: 1.15, mood: 'thinking', lookAt: [260, 280] },
    {
      opens: { motion: 'hold', ms: 1900, sound: null },
      before: { mood: 'excited' },
      tap: 'squash',
      tapped: { mood: 'giggling' },
    },
  ),
);

// Eleven Earths span Jupiter's width exactly.
const elevenEarths = picture(
  space('eleven'),
  jupiter({ x: 310, y: 260, r: 209, spot: false }),
  actor(
    'earths',
    times(11, (i) => earth({ x: 120 + i * 38, y: 260, r: 19 })),
    { opens: { motion: 'dawn', after: 2200 }, tap: 'hop' },
  ),
  speedLines({ x: 310, y: 440, rotate: 156, length: 90, spread: 70 }),
  character(
    'rocket',
    polkasRocket,
    { x: 170, y: 478, rotate: 66, mood: 'wonder', gaze: [0.7, -0.7] },
    {
      idle: 'float',
      opens: { motion: 'glide', x: 190, y: -120, scale: 0.2, ms: 2400 },
      before: { mood: 'thinking' },
      tap: { motion: 'lunge', x: -50, y: 22 },
      tapped: { mood: 'calling' },
      pivot: 'middle',
    },
  ),
);

const asBigAsHeCan = picture(
  cloudWall(130),
  rays({ opacity: 0.3 }),
  tavi(
    { x: 305, y: 335, size: 380, helmet: true, pose: 'cheer', mood: 'straining' },
    {
      opens: { motion: 'glide', scale: 0.7, sound: 'hum' },
      before: { mood: 'determined' },
      tap: 'swell',
      tapped: { mood: 'proud' },
    },
  ),
  actor('effort', stroke('M122 282l-24-22M142 256l-10-30M488 282l24-22M468 256l10-30', COLOURS.white, 8), {
    opens: { motion: 'appear', after: 2000 },
    pivot: 'middle',
  }),
  // The corners of Polka's viewfinder: he is posing for her camera.
  stroke('M84 150V90h60M516 150V90h-60M84 460v60h60M516 460v60h-60', INK, 9),
);

const TINY_SPOT: Point = [324, 321];
const peering: TaviOptions = { x: 452, y: 400, size: 320, pose: 'shrug', mood: 'worried', lookAt: TINY_SPOT };
const thatTinySpot = picture(
  spottyWall('lamp'),
  floor(490),
  card(
    snapshot(
      sky('space'),
      stars({ count: 14, height: 200 }),
      jupiter({ x: 270, y: 280, r: 235, spot: false }),
      flat.circle(510, 500, 8, COLOURS.gold),
    ),
    { x: 220, y: 235, scale: 1.4, rotate: -4 },
  ),
  ink.circle(209, 88, 8, SCARF_RED, { width: 3 }),
  actor('spot', flat.circle(...TINY_SPOT, 19, 'none', { stroke: COLOURS.coral, width: 5 }), {
    opens: { motion: 'appear', after: 1700 },
    tap: 'swell',
    pivot: 'middle',
  }),
  shadow(452, 558, 170),
  tavi(peering, {
    opens: { motion: 'hold', ms: 2000, sound: null },
    before: { mood: 'curious' },
    tap: 'squash',
    tapped: { mood: 'sulking' },
  }),
  polka(
    {
      x: 228,
      y: 446,
      scale: 0.85,
      rotate: -14,
      mood: 'talking',
      flying: true,
      lookAt: faceOf(peering),
      reachFor: [306, 346],
    },
    { opens: { motion: 'glide', x: -130, y: 80, ms: 1600 }, tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
);

const secondBest = picture(
  space('grand'),
  wigglyJupiter(390, 240, 270, 2000),
  tavi(
    { x: 150, y: 455, size: 170, helmet: true, pose: 'float', mood: 'wonder', lookAt: [340, 190] },
    {
      idle: 'float',
      opens: { motion: 'glide', x: -50, y: 40, sound: 'twinkle' },
      tap: { motion: 'lunge', x: 26, y: -26 },
      tapped: { mood: 'surprised' },
      pivot: 'middle',
    },
  ),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [bestStripes, stripesInTheSky, offTheyZoom, orangeWall, elevenEarths, asBigAsHeCan, thatTinySpot, secondBest],
};
