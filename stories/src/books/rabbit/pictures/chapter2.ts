import {
  actor,
  burst,
  COLOURS,
  cover,
  dots,
  dottedTrail,
  droplet,
  earth,
  flat,
  haze,
  picture,
  rays,
  scatter,
  soundWaves,
  space,
  speechBubble,
  speedLines,
  spell,
  stroke,
  toPlaced,
  tube,
  zoom,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { liveGertie } from '../cast/gertie';
import { floatingKiko, kiko, kikoPoints, liveKiko } from '../cast/kiko';
import { liveMo, mo } from '../cast/mo';
import { bell, bowl, handle, noodle, unfinished } from '../scenery/props';
import { eggRocket, liveCarrot } from '../scenery/rockets';
import {
  adrift,
  moduleTunnel,
  moduleWall,
  orbitView,
  orbitWindow,
  spaceGarden,
  station,
  WALLS,
} from '../scenery/station';

/** Kiko wears some of Gertie's lunch from the splat onwards. */
const NOODLY = {
  head:
    stroke('M-40 78q-10-26 12-30t26-2t26 4q16-2 22 14', undefined, 7) +
    stroke('M-40 78q-10-26 12-30t26-2t26 4q16-2 22 14', '#FFE08A', 3.5),
};

const arrival = picture(
  space(21),
  earth({ x: 470, y: 740, r: 330, rotate: 20 }),
  actor(
    'station',
    [station({ x: 370, y: 180, scale: 0.7, rotate: 8 }), eggRocket({ x: 354, y: 284, scale: 0.24, rotate: 8 })],
    {
      idle: 'float',
      tap: 'swell',
      pivot: 'middle',
    },
  ),
  liveCarrot(
    { x: 180, y: 446, scale: 0.82, rotate: 62, flame: true, kiko: 'determined', mo: 'calm', lookAt: [200, -200] },
    { opens: { motion: 'glide', x: -260, y: 140 }, tap: { motion: 'lunge', x: 26, y: -14 }, tapped: { kiko: 'proud' } },
  ),
);

const greatBigHop = picture(
  moduleTunnel(WALLS.mint, [flat.circle(300, 300, 80, '#4A3C9E'), bell({ x: 300, y: 304, scale: 0.6 })], 60),
  speedLines({ x: 470, y: 430, rotate: -96, colour: COLOURS.white }),
  floatingKiko(
    { x: 450, y: 240, size: 310, pose: 'jump', mood: 'laughing', lookAt: [300, 250], tilt: -8 },
    {
      opens: { motion: 'glide', x: 20, y: 190, after: 1500, ms: 700, sound: 'boing' },
      before: { mood: 'determined', pose: 'crouch' },
      tap: 'squash',
      tapped: { mood: 'excited' },
    },
  ),
  handle({ x: 180, y: 574, scale: 1.7 }),
  liveMo(
    { mood: 'talking', x: 180, y: 504, scale: 1.1, lookAt: [450, 220] },
    { tap: 'hold', tapped: { mood: 'amazed' } },
  ),
  unfinished(140, 320, [186, 380]),
);

const splat = picture(
  moduleWall(WALLS.sunny),
  dottedTrail('M250 500L170 100L80 230L170 280', COLOURS.violet, 8),
  burst({ x: 170, y: 104, r: 36, colour: COLOURS.coral }),
  burst({ x: 80, y: 230, r: 36, colour: COLOURS.coral }),
  liveGertie(
    {
      mood: 'startled',
      x: 484,
      y: 366,
      scale: 1.05,
      flip: true,
      wing: 70,
      rotate: 20,
      headAt: [14, -120],
      lookAt: [280, 300],
    },
    {
      opens: { motion: 'shiver', after: 1100, sound: null },
      before: { mood: 'happy' },
      tap: 'shiver',
      tapped: { mood: 'honking' },
    },
  ),
  floatingKiko(
    { x: 250, y: 310, size: 290, pose: 'dive', view: 'threeQuarter', mood: 'dizzy', tilt: -14, wearing: NOODLY },
    {
      opens: { motion: 'bounce', x: -170, y: -60, turn: -200, ms: 1400 },
      before: { mood: 'scared', wearing: {} },
      tap: 'spin',
      tapped: { mood: 'surprised' },
    },
  ),
  actor(
    'noodles',
    [
      bowl({ x: 390, y: 456, rotate: -50, scale: 1.1 }),
      noodle('M372 436q-50-10-14-50t20-60t10-60M364 446q-50 36-70 0t-50 10M340 210q10-50 44-34t30-36'),
      dots(scatter({ x: 330, y: 150, width: 80, height: 280, count: 8, seed: 4 }), '#3FA565', 15),
    ],
    {
      idle: 'float',
      opens: { motion: 'shiver', after: 900, ms: 400, sound: 'bump' },
      before: bowl({ x: 380, y: 350, scale: 1.1 }, '#FFE08A'),
      pivot: [390, 456],
    },
  ),
  liveMo(
    { mood: 'talking', x: 120, y: 508, scale: 0.8, lookAt: [280, 320] },
    { tap: 'hold', tapped: { mood: 'asleep' } },
  ),
);

const stuck = picture(
  moduleTunnel(WALLS.lilac, orbitView('day', 300, 300, 150), 150),
  actor('whirl', flat.circle(290, 400, 78, 'none', { stroke: COLOURS.white, width: 7, dash: '70 52' }), {
    opens: { motion: 'spin', ms: 2400, sound: null },
    pivot: 'middle',
  }),
  floatingKiko(
    {
      x: 300,
      y: 290,
      size: 340,
      pose: 'run',
      view: 'threeQuarter',
      mood: 'calling',
      lookAt: [380, 560],
      wearing: NOODLY,
    },
    {
      opens: { motion: 'shiver', ms: 2400 },
      before: { mood: 'straining' },
      tap: 'shiver',
      tapped: { mood: 'straining' },
    },
  ),
  droplet({ x: 200, y: 220, rotate: -50 }),
  droplet({ x: 180, y: 268, rotate: -80, scale: 0.7 }),
  actor('bowl', bowl({ x: 480, y: 400, rotate: 150, scale: 0.8 }), { idle: 'turn', pivot: 'middle' }),
);

const overtaken = picture(
  moduleWall(WALLS.mint),
  spaceGarden({ x: 70, y: 446, scale: 0.8 }),
  speechBubble({
    x: 430,
    y: 200,
    width: 200,
    height: 200,
    towards: [446, 336],
    colour: '#2C2A7A',
    content: [earth({ r: 42 }), flat.circle(0, 0, 72, 'none', { stroke: COLOURS.paper, width: 4, dash: '4 10' })],
  }),
  actor('station', station({ x: 430, y: 130, scale: 0.16 }), {
    opens: { motion: 'spin', ms: 4000, sound: null },
    tap: { motion: 'spin', ms: 2400 },
    pivot: [430, 200],
  }),
  floatingKiko(
    { x: 190, y: 256, size: 280, pose: 'run', mood: 'surprised', lookAt: [420, 420], tilt: 10, wearing: NOODLY },
    {
      opens: { motion: 'hold', ms: 2400, sound: null },
      before: { mood: 'straining' },
      tap: 'shiver',
      tapped: { mood: 'sulking' },
    },
  ),
  actor(
    'sliding',
    [
      stroke('M-10 504H350', '#E4FFB0', 12),
      liveMo(
        { mood: 'calm', x: 400, y: 508, scale: 1.4 },
        { tap: { motion: 'lunge', x: 26, sound: 'pop' }, tapped: { mood: 'thrilled' } },
      ),
    ],
    { opens: { motion: 'glide', x: -170, ms: 4000, sound: 'hum' } },
  ),
);

const reaching = { x: 140, y: 290, size: 270, pose: 'float', reachFor: [260, 320], lookAt: [440, 390] } as const;
const [fingertipX, fingertipY] = kikoPoints(reaching).hand;

const lifeline = picture(
  adrift(
    -18,
    moduleWall(WALLS.lilac),
    orbitWindow('day', 370, 200, 54),
    tube('M510 86V140', COLOURS.steel, 11),
    bell({ x: 510, y: 220, scale: 0.85 }),
  ),
  actor(
    'noodle',
    noodle(
      `M448 430C400 500 240 530 220 470S330 400 310 450S170 470 200 410S400 400 390 340S300 ${fingertipY} ${fingertipX + 10} ${fingertipY}`,
    ),
    {
      opens: { motion: 'glide', scale: 0.2, turn: -40, ms: 2400, sound: 'hum' },
      tap: { motion: 'swing', turn: 4 },
      pivot: [448, 430],
    },
  ),
  liveMo(
    { mood: 'happy', x: 500, y: 454, scale: 0.9, flip: true, rotate: -18, lookAt: [200, 280] },
    { tap: 'hold', tapped: { mood: 'fond' } },
  ),
  floatingKiko({ ...reaching, mood: 'embarrassed', wearing: NOODLY }, { tap: 'squash', tapped: { mood: 'shy' } }),
);

const sailing = { x: 276, y: 358, size: 360, pose: 'float', tilt: 16, lookAt: [430, 230] } as const;
const [tugX, tugY] = kikoPoints(sailing).hand;
/** Mo holds the noodle along the line that Kiko's hand travels, so that he never lets go of it. */
const alongNoodle = (x: number): Point => [x, tugY - ((x - tugX) * 40) / 170];
const [biteX, biteY] = alongNoodle(456);

const ding = picture(
  zoom(moduleWall(WALLS.sunny), { x: 330, y: 250, scale: 1.25 }),
  rays({ x: 380, y: 240, opacity: 0.3 }),
  actor(
    'bubbles',
    [26, 17, 11].map((r, i) =>
      flat.circle(100 + i * 30, 250 - i * 50, r, haze(COLOURS.blue), { stroke: COLOURS.white, width: 4 }),
    ),
    { idle: 'float' },
  ),
  tube('M400 60V110', COLOURS.steel, 13),
  actor('bell', bell({ x: 400, y: 216, scale: 1.25 }), {
    opens: { motion: 'swing', turn: -12, after: 2800, sound: 'twinkle' },
    tap: { motion: 'swing', turn: -12, sound: 'twinkle' },
    pivot: 'top',
  }),
  actor('ding', soundWaves({ x: 450, y: 206, colour: COLOURS.coral }), {
    opens: { motion: 'appear', after: 2800, sound: null },
    pivot: 'left',
  }),
  noodle(`M${spell([biteX, biteY])}L${spell(alongNoodle(150))}c-70 16-90-50-50-50s0 70-110 50`),
  liveKiko(
    { ...sailing, mood: 'wonder', wearing: NOODLY },
    {
      opens: { motion: 'glide', x: -170, y: 40, ms: 3000, sound: 'hum' },
      before: { mood: 'calm' },
      tap: 'wiggle',
      tapped: { mood: 'giggling' },
      pivot: 'middle',
    },
  ),
  handle({ x: biteX + 40, y: biteY + 82, scale: 1.2 }),
  liveMo(
    { mood: 'happy', x: biteX + 40, y: biteY + 34, scale: 0.8, flip: true, lookAt: [380, 220] },
    { tap: 'squash', tapped: { mood: 'thrilled' } },
  ),
);

const askingGertie = { x: 478, y: 350, scale: 1.15, rotate: -6, flip: true } as const;
const [wingX, wingY] = toPlaced([100, -22], askingGertie);

const noodleBack = picture(
  adrift(12, moduleWall(WALLS.mint), orbitWindow('night', 270, 170, 46)),
  liveMo(
    { mood: 'happy', x: 290, y: 510, scale: 0.75, rotate: 12, lookAt: [430, 220] },
    { tap: 'hold', tapped: { mood: 'fond' } },
  ),
  actor(
    'asking',
    [
      liveGertie(
        { ...askingGertie, mood: 'grumpy', wing: 170, lookAt: [180, 270] },
        { tap: 'hold', tapped: { mood: 'honking' } },
      ),
      bowl({ x: wingX, y: wingY, scale: 0.8 }),
    ],
    { idle: 'float', opens: { motion: 'lunge', x: -30, after: 1200, sound: 'hum' } },
  ),
  floatingKiko(
    {
      x: 170,
      y: 310,
      size: 320,
      pose: 'shrug',
      tilt: -12,
      lookAt: [440, 220],
      mood: 'shy',
      wearing: { ...NOODLY, body: noodle('M-24 22q24 14 48-4M-26 38q26 14 52-4q26 20 8 46') },
    },
    { opens: { motion: 'wiggle', ms: 1600 }, before: { mood: 'laughing' }, tap: 'spin', tapped: { mood: 'giggling' } },
  ),
);

export const pictures: ChapterPictures = {
  cover: cover(
    ['#2EC4B0', '#BFEBE2'],
    kiko({ x: 200, y: 260, size: 420, pose: 'run', mood: 'surprised', lookAt: [500, 380] }),
    mo({ mood: 'calm', x: 420, y: 550, scale: 2 }),
  ),
  pages: [arrival, greatBigHop, splat, stuck, overtaken, lifeline, ding, noodleBack],
};
