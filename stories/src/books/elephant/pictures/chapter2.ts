import type { HeroOptions } from '../../../heroes';
import {
  actor,
  blobPath,
  character,
  COLOURS,
  crater,
  cycle,
  dots,
  dottedTrail,
  earth,
  flat,
  glow,
  hearts,
  ink,
  INK,
  join,
  moon,
  picture,
  place,
  questionMark,
  rays,
  sky,
  soundWaves,
  stroke,
  thoughtBubble,
  times,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { auntieHippo } from '../cast/auntie';
import { ela, spaceEla } from '../cast/ela';
import { pinch, spacePinch } from '../cast/pinch';
import { AHEM, reactsAt } from '../cues';
import { elaRocket, emptySpace, oddAsteroid, pebble, planetCrumb, tether } from '../scenery/belt';
import { cabinOfFinds, sockLine } from '../scenery/cabin';
import { crayon, drawing, heap, spyglass } from '../scenery/collection';
import { bedroom, birthdayCake } from '../scenery/home';

const NIGHT_PAPER = flat.rect(-72, -72, 144, 144, '#2A2278');

const crowdedPoster = join(
  NIGHT_PAPER,
  times(16, (i) =>
    place(ink.path(blobPath(17, i, 0.35), cycle([COLOURS.stone, '#C9955E', '#E8B98A'], i), { width: 2 }), {
      x: (i % 4) * 34 - 52 + (i % 2) * 3,
      y: Math.floor(i / 4) * 34 - 54 + (i % 3) * 3,
      rotate: i * 47,
    }),
  ),
  dots(
    times(16, (i) => [(i % 4) * 34 - 48, Math.floor(i / 4) * 34 - 54]),
    INK,
    7,
    0.25,
  ),
);

const partyHat = join(
  ink.path('M-20 30L-2-18L20 28Q0 36-20 30Z', COLOURS.gold, { width: 3 }),
  ink.circle(-2, -20, 6, COLOURS.coral, { width: 3 }),
);

/** A paper asteroid over her helmet, with a slot for her eyes. */
const disguise = join(
  ink.path(
    'M-72 40Q-74-4-34-16Q-6-34 30-20Q76-14 78 36Q88 78 52 104Q8 124-36 108Q-78 90-72 40ZM-20 44Q-26 58-20 72H42Q48 58 42 44Z',
    COLOURS.stone,
    { width: 3.5 },
  ),
  crater(-36, 14, 15, COLOURS.stone, 0.9),
  crater(32, 8, 11, COLOURS.stone, 0.9),
  crater(-42, 80, 9, COLOURS.stone, 0.9),
  crater(26, 93, 8, COLOURS.stone, 0.9),
);

interface Hiding extends Pick<HeroOptions, 'x' | 'y' | 'size'> {
  isPeeking?: boolean;
}

/** Ela, holding the crumb in front of her face. */
function behindCrumb({ x, y, size, isPeeking }: Hiding): string {
  const height = isPeeking ? -0.035 : -0.22;
  const at = (across: number, down: number): Point => [x + across * size, y + down * size];
  const grip = [at(0.18, height / 2), at(-0.18, height / 2)] as const;
  return join(
    spaceEla({ x, y, size, grip, pose: 'float', view: 'front', flip: false, look: 'right', mood: 'excited' }),
    planetCrumb(...at(0, height), size * 0.175),
  );
}

const farSpeck = join(
  dottedTrail('M-96-26H-34', COLOURS.violet, 4),
  earth({ x: -116, y: -26, r: 17 }),
  moon({ x: -22, y: -26, r: 9 }),
  dottedTrail('M-90 24H112', COLOURS.coral, 4),
  elaRocket({ x: -116, y: 24, scale: 0.15, rotate: 90 }),
  pebble(124, 24, 8),
);

export const pictures: ChapterPictures = {
  cover: picture(sky(['#1FA9A8', '#176A94']), rays(), behindCrumb({ x: 300, y: 345, size: 430, isPeeking: true })),
  pages: [
    picture(
      bedroom(),
      stroke('M0 60Q300 140 600 60', COLOURS.wood, 3),
      times(7, (i) =>
        place(ink.path('M-22 0H22L0 44Z', cycle([COLOURS.teal, COLOURS.gold, COLOURS.coral], i), { width: 3 }), {
          x: 90 + i * 70,
          y: 100 - (i - 3) ** 2 * 2.2,
          rotate: (3 - i) * 3.5,
        }),
      ),
      character(
        'ela',
        ela,
        { x: 160, y: 335, size: 270, pose: 'cower', mood: 'giggling', lookAt: [400, 290], wearing: { head: partyHat } },
        {
          opens: { motion: 'glide', y: 70, after: 1500, ms: 900, sound: 'giggle' },
          tap: 'wiggle',
          tapped: { mood: 'shy' },
        },
      ),
      heap(3, { x: 225, y: 520, scale: 1.45 }),
      heap(4, { x: 110, y: 560, scale: 1.35 }),
      character(
        'auntie',
        auntieHippo,
        {
          x: 372,
          y: 520,
          scale: 0.9,
          mood: 'puzzled',
          lookAt: [600, 250],
          hands: [
            [487, 446],
            [335, 440],
          ],
          holding: birthdayCake({ x: 486, y: 432, scale: 0.8 }),
        },
        { opens: { motion: 'walk', x: -30, ms: 1200 }, tap: 'hold', tapped: { mood: 'talking' } },
      ),
      questionMark({ x: 480, y: 215, rotate: 12, colour: COLOURS.violet }),
    ),
    picture(
      cabinOfFinds('#F6E3C5', { x: 140, y: 150, r: 48 }),
      sockLine(),
      actor('poster', drawing(crowdedPoster, { x: 410, y: 225, scale: 1.35, rotate: 5 }), {
        tap: { motion: 'swing', turn: 5 },
        pivot: 'top',
      }),
      character(
        'ela',
        ela,
        { x: 195, y: 345, size: 290, pose: 'float', mood: 'excited', pointAt: [380, 260], lookAt: [420, 420] },
        { idle: 'float', tap: 'hop', tapped: { mood: 'proud' } },
      ),
      character(
        'pinch',
        pinch,
        { x: 420, y: 485, rotate: 8, scale: 0.95, claws: ['eye', 'eye'] },
        {
          idle: 'float',
          opens: { ...AHEM, after: 700 },
          before: { claws: ['down', 'down'] },
          tap: 'hold',
          tapped: { claws: ['down', 'eye'], mood: 'smug' },
        },
      ),
    ),
    picture(
      emptySpace('teal'),
      actor(
        'rope',
        [
          tether('M150 440C300 500 270 330 400 250'),
          character(
            'ela',
            spaceEla,
            { x: 400, y: 225, size: 170, pose: 'shrug', mood: 'worried', tilt: 10, lookAt: [600, 170] },
            { opens: reactsAt(2300), before: { mood: 'determined' }, tap: 'hold', tapped: { lookAt: [200, 170] } },
          ),
        ],
        { opens: { motion: 'glide', scale: 0.55, turn: 14 }, pivot: [150, 440] },
      ),
      elaRocket({ x: 130, y: 440, scale: 1.3, rotate: 14, window: flat.circle(0, 0, 40, COLOURS.paper) }),
      character(
        'pinch',
        pinch,
        { x: 135, y: 440, scale: 0.5, mood: 'talking', claws: ['out', 'down'], lookAt: [400, 200] },
        { tap: AHEM, tapped: { mood: 'smug' } },
      ),
      soundWaves({ x: 205, y: 375, rotate: -35, gap: 16 }),
    ),
    picture(
      emptySpace('plum', 2),
      glow(230, 270, 260, COLOURS.pink, 0.35),
      tether('M-10 560Q160 560 225 400'),
      character(
        'ela',
        behindCrumb,
        { x: 230, y: 320, size: 370 },
        {
          opens: { motion: 'squash', after: 300, ms: 500, sound: 'pop' },
          before: { isPeeking: true },
          tap: 'wiggle',
          tapped: { isPeeking: true },
          pivot: [225, 400],
        },
      ),
      character(
        'pinch',
        spacePinch,
        { x: 450, y: 490, scale: 0.88, mood: 'talking', claws: ['out', 'down'], lookAt: [240, 240] },
        { idle: 'float', opens: { motion: 'glide', x: 240, ms: 1000 }, tap: AHEM, tapped: { mood: 'smug' } },
      ),
    ),
    picture(
      emptySpace('blue'),
      tether('M610 590Q420 560 385 370'),
      character(
        'ela',
        spaceEla,
        {
          x: 375,
          y: 270,
          size: 330,
          pose: 'curl',
          mood: 'sulking',
          tilt: 14,
          lookAt: [130, 330],
          wearing: { head: disguise },
        },
        {
          opens: { motion: 'glide', turn: 40, ms: 2600 },
          tap: 'wiggle',
          tapped: { mood: 'surprised' },
          pivot: [385, 360],
        },
      ),
      character(
        'pinch',
        spacePinch,
        { x: 150, y: 470, scale: 0.85, mood: 'smug', claws: ['out', 'up'], lookAt: [360, 280] },
        { idle: 'float', tap: AHEM, tapped: { mood: 'laughing' } },
      ),
      questionMark({ x: 135, y: 255, rotate: -10 }),
    ),
    picture(
      emptySpace('deep'),
      actor(
        'distance',
        thoughtBubble({ x: 285, y: 140, width: 330, height: 140, towards: [205, 250], content: farSpeck }),
        {
          opens: { motion: 'appear', after: 1500 },
        },
      ),
      actor('speck', [glow(505, 345, 26, COLOURS.gold, 0.9), pebble(505, 345, 5)], {
        opens: { motion: 'dawn', ms: 1000 },
        tap: 'swell',
        pivot: 'middle',
      }),
      tether('M-10 590Q120 590 165 490'),
      spyglass({ x: 266, y: 354, rotate: -2 }),
      character(
        'ela',
        spaceEla,
        {
          x: 165,
          y: 435,
          size: 270,
          pose: 'float',
          view: 'side',
          mood: 'surprised',
          grip: [262, 440],
          lookAt: [505, 345],
        },
        { opens: reactsAt(1200), before: { mood: 'thinking' }, tap: 'hold', tapped: { mood: 'dizzy' } },
      ),
      character(
        'pinch',
        spacePinch,
        { x: 420, y: 530, scale: 0.66, mood: 'worried', lookAt: [200, 400] },
        { idle: 'float', tap: 'shiver', tapped: { mood: 'dry' } },
      ),
    ),
    picture(
      emptySpace('plum', 3),
      actor('warmth', glow(380, 300, 290, COLOURS.gold, 0.75), { opens: { motion: 'dawn', after: 1100 } }),
      character(
        'ela',
        spaceEla,
        { x: 405, y: 440, size: 450, pose: 'hold', mood: 'shy', tilt: -3, lookAt: [130, 330] },
        {
          opens: reactsAt(1500),
          before: { mood: 'grumpy' },
          tap: 'wiggle',
          tapped: { mood: 'laughing' },
          pivot: [405, 560],
        },
      ),
      character(
        'pinch',
        spacePinch,
        { x: 140, y: 400, scale: 0.95, mood: 'happy', claws: ['out', 'down'], lookAt: [380, 310] },
        { opens: { motion: 'glide', x: -70, y: 60, ms: 1000, sound: 'pop' }, tap: AHEM, tapped: { mood: 'shy' } },
      ),
      actor('hearts', hearts({ x: 160, y: 210 }), {
        opens: { motion: 'appear', after: 1600, sound: null },
      }),
    ),
    picture(
      cabinOfFinds('#D9D0F7', { x: 405, y: 215, r: 112 }),
      drawing([NIGHT_PAPER, pebble(30, -22, 8)], { x: 165, y: 150, scale: 0.85, rotate: -6 }),
      actor('bone', oddAsteroid('bone', { x: 405, y: 215, scale: 0.88, rotate: -24 }), {
        opens: { motion: 'glide', scale: 0.05, turn: -70, ms: 2600 },
        tap: 'spin',
        pivot: 'middle',
      }),
      character(
        'ela',
        ela,
        {
          x: 195,
          y: 375,
          size: 265,
          pose: 'float',
          mood: 'surprised',
          lookAt: [405, 215],
          holding: crayon({ y: -14, rotate: 20 }),
        },
        { idle: 'float', opens: reactsAt(2000), before: { mood: 'proud' }, tap: 'hop', tapped: { mood: 'wonder' } },
      ),
      character(
        'pinch',
        pinch,
        { x: 425, y: 495, scale: 0.85, mood: 'surprised', claws: ['up', 'up'], lookAt: [400, 215] },
        { opens: reactsAt(2300), before: { mood: 'dry' }, tap: 'shiver' },
      ),
    ),
  ],
};
