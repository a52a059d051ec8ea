import type { HeroOptions } from '../../../heroes';
import {
  actor,
  blobPath,
  character,
  COLOURS,
  cycle,
  dots,
  flat,
  glow,
  hearts,
  ink,
  INK,
  join,
  picture,
  place,
  porthole,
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
import { curledEla, ela, spaceEla } from '../cast/ela';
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

/** Ela, making herself small behind the crumb that she holds at arm's length. */
function behindCrumb(options: Pick<HeroOptions, 'x' | 'y' | 'size' | 'mood'>): string {
  const { x, y, size } = options;
  return spaceEla({
    ...options,
    pose: 'cower',
    reachFor: [x + size * 0.6, y - size * 0.25],
    lookAt: [x + size, y - size * 0.2],
    holding: planetCrumb(size * 0.04, -size * 0.08, size * 0.08),
  });
}

const FAR_SPECK: Point = [440, 175];

export const pictures: ChapterPictures = {
  cover: picture(sky(['#1FA9A8', '#176A94']), rays(), behindCrumb({ x: 275, y: 345, size: 430, mood: 'giggling' })),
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
        { x: 170, y: 370, size: 270, pose: 'cower', mood: 'sad', lookAt: [486, 330], wearing: { head: partyHat } },
        {
          opens: { motion: 'glide', y: 50, after: 1500, ms: 900, sound: 'hum' },
          tap: 'hold',
          tapped: { mood: 'wonder' },
        },
      ),
      heap(4, { x: 175, y: 548, scale: 1.3 }),
      heap(3, { x: 70, y: 480, scale: 1.3 }),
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
        { x: 220, y: 320, size: 350, mood: 'straining' },
        {
          opens: { motion: 'squash', after: 300, ms: 500, sound: 'pop' },
          before: { mood: 'excited' },
          tap: 'wiggle',
          tapped: { mood: 'curious' },
          pivot: [225, 400],
        },
      ),
      character(
        'pinch',
        spacePinch,
        { x: 475, y: 400, scale: 0.7, mood: 'talking', claws: ['out', 'down'], lookAt: [240, 240] },
        { idle: 'float', opens: { motion: 'glide', x: 240, ms: 1000 }, tap: AHEM, tapped: { mood: 'smug' } },
      ),
    ),
    picture(
      emptySpace('blue'),
      tether('M610 590Q420 560 385 370'),
      character(
        'ela',
        curledEla,
        { x: 385, y: 320, scale: 1.1, rotate: 14, isPeeping: true },
        {
          opens: { motion: 'glide', turn: 140, ms: 2600 },
          before: { isPeeping: false },
          tap: 'wiggle',
          tapped: { isPeeping: false },
          pivot: [385, 320],
        },
      ),
      character(
        'pinch',
        spacePinch,
        { x: 150, y: 470, scale: 0.85, mood: 'smug', claws: ['out', 'up'], lookAt: [360, 280] },
        { idle: 'float', tap: AHEM, tapped: { mood: 'laughing' } },
      ),
      questionMark({ x: 120, y: 285, rotate: -10 }),
      thoughtBubble({ x: 225, y: 130, width: 130, height: 100, towards: [300, 200], content: pebble(0, 0, 32) }),
    ),
    picture(
      emptySpace('deep'),
      flat.path('M384 306L340 190L490 265Z', COLOURS.ice, { opacity: 0.2 }),
      porthole(...FAR_SPECK, 92, flat.circle(...FAR_SPECK, 92, '#0B0930')),
      actor('speck', [glow(...FAR_SPECK, 30, COLOURS.gold, 0.9), pebble(...FAR_SPECK, 7)], {
        opens: { motion: 'dawn', ms: 1000 },
        tap: 'swell',
        pivot: 'middle',
      }),
      tether('M-10 590Q120 590 185 470'),
      spyglass({ x: 250, y: 346, rotate: -16 }),
      character(
        'ela',
        spaceEla,
        {
          x: 180,
          y: 415,
          size: 290,
          pose: 'float',
          tilt: -28,
          mood: 'surprised',
          reachFor: [
            [305, 328],
            [268, 340],
          ],
          lookAt: [400, 300],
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
