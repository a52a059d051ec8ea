import type { HeroOptions } from '../../../heroes';
import {
  actor,
  character,
  COLOURS,
  dottedTrail,
  flat,
  glow,
  ink,
  lighten,
  milkyWay,
  picture,
  place,
  SIZE,
  sky,
  sparkle,
  speechBubble,
  star,
  stars,
  stroke,
  sun,
  type FaceMood,
  type Placement,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bo, boHead, boOnGround, boOnTheMove, boPeeking, livingBo, livingPillow, paw } from '../cast/bo';
import { flit, flyingFlit, hangingFlit, perchedFlit } from '../cast/flit';
import { livingPapa, papa } from '../cast/papa';
import { curtainedWindow, headboard, quilt, room } from '../scenery/indoors';
import {
  branch,
  forest,
  logHouse,
  longPath,
  meadow,
  NIGHT_GRASS,
  nightBubble,
  nightSky,
  tufts,
} from '../scenery/outdoors';
import { jar, lamp, net, NET_ON_HEAD } from '../scenery/props';
import { brightStars } from '../scenery/starPictures';

const cover = picture(
  sky('night'),
  glow(430, 370, 260, COLOURS.gold),
  bo({ x: 170, y: 700, size: 560, mood: 'wonder', lookAt: [448, 400] }),
  ink.rect(-10, 530, 620, 80, COLOURS.wood),
  jar({ x: 455, y: 545, scale: 2.5 }),
  star(458, 440, 66),
);

const customer: HeroOptions = {
  x: 305,
  y: 555,
  size: 270,
  pose: 'walk',
  mood: 'talking',
  grip: [392, 445],
  lookAt: [455, 300],
};

const shopping = picture(
  sky(['#2B2273', '#6B429F', '#DB6F96']),
  stars({ count: 24, height: 250 }),
  meadow(450),
  branch(205),
  hangingFlit({ x: 465, y: 200, scale: 0.8, mood: 'thinking', lookAt: [330, 380] }, { tapped: { mood: 'giggling' } }),
  livingPillow({ x: 470, y: 515, scale: 0.62, rotate: 6 }),
  actor(
    'bo and papa',
    [
      net({ x: 68, y: 445, rotate: -2, scale: 0.62 }),
      papa({ x: 148, y: 295, scale: 0.95, mood: 'happy', lookAt: [455, 300] }),
      boOnGround(
        { ...customer, holding: jar({ x: 8, y: -4, scale: 0.8 }) },
        { tap: 'squash', tapped: { mood: 'shy' } },
      ),
    ],
    { opens: { motion: 'walk', x: -220 } },
  ),
  actor(
    'wish',
    speechBubble({
      x: 290,
      y: 150,
      width: 160,
      height: 150,
      towards: [305, 285],
      content: [sun({ y: 8, r: 22 }), jar({ y: 52, scale: 1.05 })],
    }),
    { opens: { motion: 'appear', after: 1900 }, tap: 'swell' },
  ),
);

const crumbs = picture(
  nightSky(22, 110),
  milkyWay({ y: 190 }),
  meadow(490),
  actor(
    'stars',
    brightStars(
      [
        [215, 125],
        [275, 165],
        [310, 100],
        [160, 180],
        [370, 135],
      ],
      8,
    ),
    {
      opens: { motion: 'dawn', after: 900 },
      tap: 'glimmer',
    },
  ),
  flyingFlit(
    { x: 445, y: 265, scale: 0.85, mood: 'excited', wings: 'pointing', lookAt: [280, 130], rotate: 16 },
    { opens: { motion: 'glide', x: 70, y: 130, ms: 1300 }, tap: 'spin', tapped: { mood: 'laughing' } },
  ),
  boOnGround(
    {
      x: 185,
      y: 565,
      size: 320,
      pose: 'hips',
      mood: 'thinking',
      grip: [305, 405],
      lookAt: [300, 130],
      holding: lamp({ y: -6, scale: 0.9 }),
    },
    { tap: 'squash', tapped: { mood: 'proud' } },
  ),
);

const swishing = picture(
  nightSky(23, 70, 'teal'),
  meadow(470),
  stroke('M110 280Q140 130 290 110Q400 110 420 200M150 270Q175 170 285 150Q355 150 378 205', COLOURS.white, 5, {
    opacity: 0.45,
  }),

  boOnGround(
    {
      x: 245,
      y: 545,
      size: 320,
      pose: 'landOnBottom',
      view: 'threeQuarter',
      mood: 'dizzy',
      wearing: { head: NET_ON_HEAD },
    },
    {
      opens: { motion: 'swing', turn: 13, ms: 2400, sound: 'whoosh' },
      before: { pose: 'reach', mood: 'determined', wearing: {}, holding: net({ rotate: 14, scale: 0.95 }) },
      tap: 'wiggle',
      tapped: { mood: 'embarrassed' },
    },
  ),
  perchedFlit(
    { x: 480, y: 440, scale: 0.75, mood: 'giggling', lookAt: [260, 340] },
    { tap: 'wiggle', tapped: { mood: 'laughing' } },
  ),
);

/** Flit with the lamp in her toes. */
function lampInFlight({ mood = 'laughing', lookAt, ...at }: Placement & { mood?: FaceMood; lookAt?: Point }): string {
  return lamp({ ...at, pivot: [0, -104] }) + flit({ ...at, mood, lookAt, wings: 'raised' });
}

const talkingNet = picture(
  nightSky(24, 40, 'plum'),
  forest(560, undefined, 130),
  actor('sun', nightBubble({ x: 285, y: 125, width: 170, height: 140, towards: [360, 205], content: sun({ r: 40 }) }), {
    opens: 'appear',
    tap: 'swell',
  }),
  livingBo(
    { x: 195, y: 670, size: 390, pose: 'foldArms', mood: 'grumpy', lookAt: [440, 280], wearing: { head: NET_ON_HEAD } },
    { tap: 'shiver', tapped: { mood: 'surprised' } },
  ),
  character(
    'flit',
    lampInFlight,
    { x: 435, y: 255, scale: 0.9, mood: 'excited', lookAt: [190, 370] },
    {
      idle: 'float',
      opens: { motion: 'glide', y: 140, after: 1200 },
      before: { mood: 'talking' },
      tap: { motion: 'swing', turn: 10 },
      tapped: { mood: 'giggling' },
      pivot: 'top',
    },
  ),
);

const shrinking = picture(
  nightSky(25, 40),
  longPath(),
  actor(
    'sizes',
    [
      dottedTrail('M150 190Q380 150 470 265', COLOURS.lilac, 4),
      (
        [
          [250, 120, 0.75],
          [350, 165, 0.45],
          [425, 210, 0.26],
        ] as const
      ).map(([x, y, scale]) => lamp({ x, y, scale })),
    ],
    { opens: { motion: 'dawn', after: 2200, sound: null } },
  ),
  actor('flit', lampInFlight({ x: 480, y: 278, scale: 0.18 }), {
    idle: 'float',
    opens: { motion: 'glide', x: -200, y: -120, scale: 3.4, ms: 3400 },
    tap: 'glimmer',
    pivot: 'middle',
  }),
  livingPapa({ x: 95, y: 295, scale: 1, mood: 'curious', lookAt: [480, 280] }),
  boOnGround(
    { x: 245, y: 570, size: 270, pose: 'stomp', view: 'side', mood: 'shouting', pointAt: [480, 300] },
    { opens: { motion: 'hop', after: 3000 }, before: { mood: 'surprised' }, tap: 'hop', tapped: { mood: 'crying' } },
  ),
);

const asBigAsEver = picture(
  nightSky(26, 40),
  place(longPath(), { x: SIZE, flip: true }),
  logHouse({ x: 80, y: 336, scale: 0.2 }),
  livingPapa(
    { x: 128, y: 365, scale: 0.55, mood: 'happy', lookAt: [450, 380] },
    { motion: 'walk', x: 12, y: -125, scale: 0.5, ms: 2800, sound: null },
  ),
  ink.path('M385 545Q402 500 398 455H502Q498 500 518 545Z', '#7A4A3C'),
  ink.ellipse(450, 455, 52, 14, '#D9A66B'),
  actor('lamp', lamp({ x: 450, y: 290, scale: 1.4 }), { tap: 'glimmer' }),
  perchedFlit(
    { x: 450, y: 213, scale: 0.72, mood: 'happy', lookAt: [270, 330] },
    { tap: 'wiggle', tapped: { mood: 'proud' } },
  ),
  boOnTheMove(
    { x: 265, y: 560, size: 290, mood: 'wonder', reachFor: [420, 400] },
    {
      opens: { motion: 'walk', x: -90, y: -170, scale: 0.35, ms: 2400 },
      before: { pose: 'run', mood: 'straining', reachFor: undefined, view: 'threeQuarter' },
      tap: 'squash',
      tapped: { mood: 'thinking' },
    },
  ),
);

const FARAWAY_SUNS = [
  [130, 170, COLOURS.gold],
  [300, 100, COLOURS.ice],
  [450, 150, COLOURS.orange],
  [490, 290, COLOURS.gold],
  [230, 225, COLOURS.coral],
  [310, 320, COLOURS.ice],
  [385, 245, COLOURS.paper],
] as const;

const thousandSuns = picture(
  sky('space'),
  milkyWay({ y: 200, seed: 3 }),
  stars({ seed: 27, count: 170, height: 440 }),
  forest(540, '#1A2160', 60),
  flat.path('M-60 610Q280 430 660 610Z', NIGHT_GRASS),
  tufts(575, '#4FA893'),
  actor(
    'suns',
    FARAWAY_SUNS.map(([x, y, colour]) => glow(x, y, 46, colour, 0.9) + sparkle(x, y, 17, lighten(colour, 0.6))),
    { idle: 'shimmer', opens: { motion: 'dawn', ms: 2600 }, tap: 'glimmer' },
  ),
  papa({ x: 105, y: 362, scale: 0.88, mood: 'wonder', lookAt: [300, 100] }),
  livingPillow({ x: 365, y: 503, scale: 0.55, rotate: -12 }),
  livingBo(
    { x: 245, y: 540, size: 240, pose: 'sit', view: 'side', mood: 'wonder', pointAt: [450, 150] },
    { tap: 'squash', tapped: { mood: 'calm' } },
  ),
  perchedFlit({ x: 455, y: 475, scale: 0.55, lookAt: [300, 100] }, { tap: 'wiggle', tapped: { mood: 'calm' } }),
);

const CAUGHT_STARS: Point[] = [
  [-14, -24],
  [16, -44],
  [-8, -66],
];
const JAR = { x: 425, y: 362, scale: 1.45 };
const drowsy: HeroOptions = { x: 175, y: 400, size: 280, view: 'threeQuarter', look: 'right' };

const oneEye = picture(
  room('#54439C', 560),
  curtainedWindow(285, 100, 270, 260, nightSky(28, 60)),
  headboard(-20, 270, 300),
  actor('suns', place([glow(0, -46, 150, COLOURS.gold, 0.7), brightStars(CAUGHT_STARS, 12)], JAR), {
    opens: 'dawn',
    tap: 'glimmer',
  }),
  jar(JAR),
  livingPillow({ x: 345, y: 470, rotate: 14, scale: 0.8 }),
  actor('bo', boPeeking(drowsy), {
    idle: 'breathe',
    opens: { motion: 'hold', after: 1400 },
    before: boHead({ ...drowsy, mood: 'wonder' }),
    tap: 'hold',
    tapped: boHead({ ...drowsy, mood: 'sleepy' }),
  }),
  quilt(0, 500, 430),
  paw(100, 507),
  paw(250, 497),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [shopping, crumbs, swishing, talkingNet, shrinking, asBigAsEver, thousandSuns, oneEye],
};
