import type { HeroOptions } from '../../../heroes';
import {
  actor,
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
  sparkles,
  stars,
  stroke,
  thoughtBubble,
  toPlaced,
  type FaceMood,
  type Placement,
  type Point,
  type Seed,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bo, boOnGround, boOnTheMove, boPoints, pillow } from '../cast/bo';
import { flyingFlit, perchedFlit } from '../cast/flit';
import { letter } from '../cast/goose';
import { nukaHead } from '../cast/nuka';
import { livingPapa } from '../cast/papa';
import { forest, logHouse, nightBubble, POLAR_SKY, SNOW, snowfield, snowyFir } from '../scenery/outdoors';
import { lamp, LAMPLIGHT, sled } from '../scenery/props';
import { AS_LINES, brightStars, dipper, northStar, POINTER, POLE, starTrails } from '../scenery/starPictures';

const LUGGAGE = [pillow({ x: -28, y: -82, scale: 0.65 }), lamp({ x: 52, y: -128, scale: 0.7 })];

const BANANA = ink.path('M-34 28C-50-14-4-42 32-20l9-3 3 9-10 4C0-12-20 2-26 30Z', COLOURS.gold, { width: 4 });

function polarNight(seed: Seed, count = 60): string {
  return sky(POLAR_SKY) + stars({ seed, count });
}

/** The sled's load when Flit is in bed on it. */
function tuckedIn(mood: FaceMood, tapped: FaceMood): string {
  return join(
    pillow({ x: -36, y: -78, scale: 0.66, rotate: 6 }),
    perchedFlit(
      { x: -10, y: -92, scale: 0.52, rotate: -58, mood, lookAt: [150, -250] },
      { tap: 'shiver', tapped: { mood: tapped } },
    ),
    ink.path('M-8-44Q-2-80 24-96Q80-92 80-44Z', '#E8607A'),
  );
}

function tracks(d: string, size = 11): string {
  return dottedTrail(d, '#7687CE', size);
}

const cover = picture(
  sky(POLAR_SKY),
  starTrails([430, 160], 16),
  northStar(430, 160, 26),
  ground({ y: 500, colour: SNOW }),
  bo({ x: 205, y: 580, size: 390, mood: 'wonder', pointAt: [430, 160] }),
);

const packing = picture(
  sky('dusk'),
  forest(420, '#6B4A94', 90),
  ground({ y: 430, colour: '#F3D9EC' }),
  livingPapa({ x: 445, y: 262, scale: 1.12, mood: 'happy', lookAt: [200, 330] }),
  actor(
    'nuka',
    thoughtBubble({
      x: 275,
      y: 140,
      width: 170,
      height: 135,
      towards: [315, 300],
      colour: '#34459A',
      content: [
        sparkles({ x: -65, y: -45, width: 130, height: 90 }),
        nukaHead({ y: 6, mood: 'worried', scale: 0.75, lookAt: [-200, 100] }),
      ],
    }),
    { opens: 'appear', tap: 'shiver' },
  ),
  sled(
    [
      lamp({ x: 52, y: -128, scale: 0.7 }),
      actor('pillow', pillow({ x: -28, y: -82, scale: 0.65 }), {
        opens: { motion: 'leap', x: -215, y: -40, turn: -90, after: 1300 },
        tap: 'squash',
      }),
    ],
    { x: 420, y: 560 },
  ),
  boOnGround(
    {
      x: 180,
      y: 545,
      size: 320,
      pose: 'walk',
      mood: 'talking',
      grip: [280, 410],
      lookAt: [320, 385],
      holding: letter({ x: 38, y: -28, scale: 0.8, rotate: 10 }),
    },
    {
      opens: { motion: 'hold', ms: 1300, sound: null },
      before: { mood: 'curious' },
      tap: 'hop',
      tapped: { mood: 'excited' },
    },
  ),
);

const BRIGHTEST: Point = [465, 150];
const leader: HeroOptions = { x: 320, y: 545, size: 280, pose: 'walk', mood: 'talking', pointAt: BRIGHTEST };

const choosing = picture(
  polarNight(42),
  snowfield(410),
  snowyFir(530, 470, 0.7),
  actor('star', brightStars([BRIGHTEST], 38), {
    opens: { motion: 'swell', after: 1500 },
    tap: 'swell',
    pivot: 'middle',
  }),
  livingPapa({ x: 125, y: 265, scale: 1.05, mood: 'happy', lookAt: [320, 340] }),
  sled(LUGGAGE, { x: 120, y: 545, scale: 0.85 }, boPoints(leader).otherHand),
  boOnGround(leader, { tap: 'squash', tapped: { mood: 'proud' } }),
  flyingFlit(
    { x: 265, y: 150, scale: 0.58, mood: 'thinking', lookAt: [320, 330] },
    { opens: { motion: 'swing', x: 26 }, tap: 'spin', tapped: { mood: 'dizzy' } },
  ),
  questionMark({ x: 350, y: 115, scale: 0.8 }),
);

const wanderer: HeroOptions = {
  x: 440,
  y: 510,
  size: 210,
  pose: 'walk',
  view: 'threeQuarter',
  mood: 'worried',
  grip: [508, 415],
  lookAt: [520, 450],
};

const banana = picture(
  polarNight(43, 40),
  dottedTrail('M150 130Q310 80 460 140', COLOURS.gold, 4),
  snowfield(275),
  stroke('M125 610C50 420 170 340 320 435', '#A9B8EC', 44),
  tracks('M116 610C38 412 170 328 322 426'),
  tracks('M132 596C68 420 176 354 312 442'),
  snowyFir(250, 575, 0.6),
  snowyFir(545, 330, 0.45),
  snowyFir(40, 380, 0.5),
  actor('star', brightStars([[460, 140]], 30), {
    opens: { motion: 'glide', x: -310, y: -12, ms: 3000 },
    tap: 'swell',
    pivot: 'middle',
  }),
  actor('banana', thoughtBubble({ x: 115, y: 205, width: 110, height: 90, towards: [180, 260], content: BANANA }), {
    opens: { motion: 'appear', after: 1800 },
  }),
  livingPapa({ x: 232, y: 250, scale: 0.7, mood: 'thinking', lookAt: [100, 450] }),
  sled(pillow({ y: -82, scale: 0.65 }), { x: 325, y: 455, scale: 0.5, rotate: 14 }, boPoints(wanderer).otherHand),
  boOnGround(
    { ...wanderer, holding: lamp({ lit: false, scale: 0.55 }) },
    {
      opens: { motion: 'hold', after: 3000, ms: 400, sound: 'pop' },
      before: { mood: 'happy', holding: lamp({ scale: 0.55 }) },
      tap: 'shiver',
      tapped: { mood: 'surprised' },
    },
  ),
  flyingFlit(
    { x: 365, y: 235, scale: 0.45, mood: 'worried', wings: 'drooping', lookAt: [130, 450] },
    { tap: 'shiver' },
  ),
);

const lost = picture(
  sky(['#12124A', '#27398A']),
  stars({ seed: 44, count: 60 }),
  forest(400, '#26357F', 150),
  ground({ y: 410, colour: '#8F9DDC' }),
  actor(
    'stars',
    brightStars([
      [295, 165],
      [345, 95],
      [420, 140],
      [490, 175],
    ]),
    { opens: { motion: 'dawn', after: 2000 }, tap: 'glimmer' },
  ),
  livingPapa({ x: 160, y: 200, scale: 1.2, mood: 'happy', lookAt: [420, 320] }),
  sled(tuckedIn('worried', 'shy'), { x: 205, y: 540, scale: 1.5 }),
  lamp({ x: 85, y: 500, scale: 0.6, lit: false }),
  boOnGround(
    { x: 420, y: 550, size: 340, pose: 'stand', mood: 'curious', grip: [305, 440], lookAt: [320, 60] },
    {
      opens: { motion: 'shiver', ms: 2000 },
      before: { mood: 'worried', lookAt: [240, 400] },
      tap: 'hold',
      tapped: { mood: 'happy', lookAt: [240, 400] },
    },
  ),
  stroke('M490 495q9 10 0 20M504 489q12 16 0 32', COLOURS.white, 4),
);

const HUB: Point = [300, 215];

const wheeling = picture(
  sky(POLAR_SKY),
  // Facing north, the sky turns anticlockwise.
  actor('sky', [starTrails(HUB, 38, 270), brightStars([[470, 150]], 26), brightStars([[135, 290]], 18)], {
    opens: { motion: 'glide', turn: 80, ms: 4800, sound: 'hum' },
    pivot: HUB,
  }),
  actor('north star', northStar(...HUB), { tap: 'swell', pivot: 'middle' }),
  snowfield(490),
  livingPapa({ x: 110, y: 335, scale: 0.8, mood: 'happy', lookAt: HUB }),
  sled(tuckedIn('asleep', 'sleepy'), { x: 160, y: 545, scale: 0.8 }),
  boOnGround(
    { x: 400, y: 555, size: 225, pose: 'sit', view: 'side', mood: 'wonder', lookAt: HUB },
    {
      opens: { motion: 'hold', ms: 3800, sound: null },
      before: { mood: 'thinking' },
      tap: 'squash',
      tapped: { mood: 'excited' },
    },
  ),
);

const HIGH_UP: Placement = { x: 215, y: 300, scale: 0.72, rotate: -10 };
const POLE_STAR = toPlaced(POLE, HIGH_UP);

const pointing = picture(
  polarNight(46, 40),
  snowfield(500),
  dipper(AS_LINES, HIGH_UP),
  actor('pointer', place(POINTER, HIGH_UP), { opens: 'dawn' }),
  actor('north star', northStar(...POLE_STAR, 9), {
    opens: { motion: 'swell', after: 1500 },
    tap: 'swell',
    pivot: 'middle',
  }),
  actor(
    'earth',
    nightBubble({
      x: 440,
      y: 235,
      width: 165,
      height: 190,
      towards: [435, 375],
      content: [
        stroke('M0-30V66', COLOURS.gold, 3, { dash: '5 7' }),
        earth({ y: 24, r: 36 }),
        northStar(0, -54, 8),
        stroke('M-50 20Q0 52 50 20l-2 14m2-14l-14-1', COLOURS.white, 4),
      ],
    }),
    { opens: { motion: 'appear', after: 2600 } },
  ),
  boOnGround(
    { x: 150, y: 575, size: 235, pose: 'reach', mood: 'excited', pointAt: POLE_STAR },
    { tap: 'hop', tapped: { mood: 'proud' } },
  ),
  flyingFlit(
    { x: 420, y: 445, scale: 0.7, mood: 'excited', wings: 'raised', lookAt: POLE_STAR },
    { tap: 'spin', tapped: { mood: 'laughing' } },
  ),
);

const marching: HeroOptions = {
  x: 365,
  y: 500,
  size: 235,
  pose: 'walk',
  view: 'side',
  mood: 'happy',
  lookAt: [490, 130],
};

const straightOn = picture(
  polarNight(47),
  snowfield(340),
  snowyFir(545, 400, 0.8),
  stroke('M-10 545L210 516', '#A9B8EC', 34),
  tracks('M-10 538L210 510M0 551L210 523', 9),
  actor('north star', northStar(490, 130), { tap: 'swell', pivot: 'middle' }),
  actor(
    'bo and sled',
    [
      livingPapa({ x: 115, y: 295, scale: 0.88, mood: 'proud', lookAt: [365, 330] }),
      sled(
        [pillow({ x: -28, y: -82, scale: 0.65 }), lamp({ x: 52, y: -128, scale: 0.7, lit: false })],
        { x: 200, y: 520, scale: 0.7, rotate: -7 },
        boPoints(marching).otherHand,
      ),
      boOnGround(marching, { tap: 'squash', tapped: { mood: 'singing' } }),
    ],
    { opens: { motion: 'walk', x: -120, y: 16, ms: 2800 } },
  ),
  flyingFlit(
    { x: 255, y: 175, scale: 0.6, mood: 'talking', lookAt: [365, 320] },
    { opens: { motion: 'glide', x: -200, y: 20, ms: 2800, sound: null }, tap: 'wiggle', tapped: { mood: 'laughing' } },
  ),
);

const arrival = picture(
  polarNight(48, 30),
  snowfield(410),
  rays({ x: 385, y: 340, colour: LAMPLIGHT, opacity: 0.25 }),
  flat.path('M297 452H363L400 600H170Z', fade(LAMPLIGHT, 0.9)),
  actor('house', logHouse({ x: 385, y: 450, scale: 1.1, snowy: true, blazing: true }), {
    tap: 'swell',
    pivot: [385, 450],
  }),
  livingPapa({ x: 100, y: 255, scale: 1.05, mood: 'happy', lookAt: [260, 360] }),
  boOnTheMove(
    { x: 215, y: 570, size: 260, pose: 'wave', mood: 'happy', lookAt: [385, 360] },
    {
      opens: { motion: 'walk', x: -90, y: 30 },
      before: { pose: 'walk', mood: 'curious' },
      tap: 'squash',
      tapped: { mood: 'calm' },
    },
  ),
  flyingFlit(
    { x: 245, y: 150, scale: 0.55, mood: 'wonder', lookAt: [385, 340] },
    { tap: 'shiver', tapped: { mood: 'happy' } },
  ),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [packing, choosing, banana, lost, wheeling, pointing, straightOn, arrival],
};
