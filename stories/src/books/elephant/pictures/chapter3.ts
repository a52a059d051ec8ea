import type { HeroOptions } from '../../../heroes';
import {
  actor,
  asteroid,
  character,
  COLOURS,
  earth,
  exclamationMark,
  glow,
  ink,
  join,
  musicNotes,
  picture,
  place,
  rays,
  sky,
  speedLines,
  stroke,
  thoughtBubble,
  tube,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { ela, elaPoints, spaceEla } from '../cast/ela';
import { pinch, spacePinch } from '../cast/pinch';
import { AHEM, reactsAt } from '../cues';
import {
  crayoned,
  elaRocket,
  emptySpace,
  littleMoon,
  oddAsteroid,
  parentAsteroid,
  pullArrows,
  tether,
} from '../scenery/belt';
import { cabinOfFinds } from '../scenery/cabin';
import { bag, crayon, drawing, gallery, rollingPin } from '../scenery/collection';
import { bun } from '../scenery/home';

/** Ela, bearing down on the rolling pin with both hands. */
function rolling(options: HeroOptions): string {
  const { hand, otherHand } = elaPoints(options);
  const middle = { x: (hand[0] + otherHand[0]) / 2 + 26, y: (hand[1] + otherHand[1]) / 2 + 22 };
  return rollingPin({ ...middle, pivot: [75, 0], rotate: -32, scale: 1.05 }) + spaceEla(options);
}

const boneIntoBun = join(
  oddAsteroid('bone', { x: -52, scale: 0.36, rotate: -20 }),
  stroke('M-4 0H24M14-10L26 0L14 10', COLOURS.coral),
  bun({ x: 60, scale: 1.15 }),
);

const sandwich = join(ink.path('M-34-8L10-30L6 18Z', '#FFE2A8', { width: 3 }), stroke('M-30-4L4 20', COLOURS.green, 5));

const picnic = join(
  ink.path('M-84-14H84L108 24H-108Z', COLOURS.white, { width: 4 }),
  stroke('M-56-11L-72 21M0-11V21M56-11L72 21M-92 4H92', COLOURS.coral, 9, { opacity: 0.6 }),
  ink.rect(66, -48, 26, 54, COLOURS.teal, { radius: 7, width: 3.5 }),
  [
    [-84, 6],
    [-68, 10],
    [-76, -4],
  ].map(([x, y]) => ink.circle(x!, y!, 8, COLOURS.violet, { width: 3 })),
);

const bonePortrait = crayoned('bone', { scale: 0.66, rotate: -14 });

const ROPE_PEG: Point = [205, 488];

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#7A5AD6', '#43309C']),
    rays(),
    oddAsteroid('bone', { x: 300, y: 475, scale: 2.6, rotate: -4 }),
    spaceEla({
      x: 275,
      y: 270,
      size: 350,
      pose: 'wave',
      mood: 'determined',
      lookAt: [500, 420],
      holding: rollingPin({ rotate: -62 }),
    }),
  ),
  pages: [
    picture(
      emptySpace('teal', 2),
      actor('bone', oddAsteroid('bone', { x: 385, y: 195, scale: 1.85, rotate: 22 }), {
        idle: 'float',
        tap: { motion: 'swing', turn: 5 },
        pivot: 'middle',
      }),
      elaRocket({ x: 425, y: 128, scale: 0.09, rotate: 100 }),
      actor(
        'plan',
        thoughtBubble({ x: 395, y: 435, width: 220, height: 110, towards: [262, 385], content: boneIntoBun }),
        {
          opens: { motion: 'appear', after: 900 },
          pivot: 'left',
        },
      ),
      tether('M-10 580Q110 590 150 470'),
      character(
        'ela',
        spaceEla,
        { x: 155, y: 425, size: 250, pose: 'float', mood: 'determined', pointAt: [385, 240] },
        { opens: reactsAt(900), before: { mood: 'thinking' }, tap: 'hop', tapped: { mood: 'excited' } },
      ),
    ),
    picture(
      emptySpace('plum', 6),
      tether('M-10 330Q120 440 255 400'),
      oddAsteroid('bone', { x: 245, y: 528, scale: 3.7 }),
      character(
        'ela',
        rolling,
        {
          x: 282,
          y: 340,
          size: 290,
          pose: 'push',
          mood: 'straining',
          reachFor: [
            [450, 430],
            [400, 470],
          ],
        },
        { opens: { motion: 'swing', x: 12, turn: 3, sound: 'patter' }, tap: 'shiver', tapped: { mood: 'curious' } },
      ),
      character(
        'pinch',
        spacePinch,
        { x: 502, y: 345, scale: 0.6, rotate: -10, mood: 'talking', lookAt: [300, 440] },
        { tap: AHEM, tapped: { mood: 'smug' } },
      ),
    ),
    picture(
      emptySpace('blue', 3),
      glow(350, 190, 230, COLOURS.coral, 0.6),
      oddAsteroid('bone', { x: 270, y: 525, scale: 3 }),
      actor('streaks', speedLines({ x: 318, y: 368, rotate: -62, length: 80, spread: 50 }), {
        opens: { motion: 'dawn', after: 1400, ms: 800, sound: null },
      }),
      actor('rope', tether(`M${ROPE_PEG}L320 260`), {
        opens: { motion: 'glide', scale: 0.3, after: 500, sound: null },
        pivot: ROPE_PEG,
      }),
      tube(`M${ROPE_PEG}m-3-12l6 22`, COLOURS.coral, 8, 3.5),
      character(
        'ela',
        spaceEla,
        { x: 330, y: 220, size: 230, pose: 'stomp', mood: 'shouting', tilt: 24, lookAt: [420, 480] },
        {
          opens: { motion: 'glide', x: -88, y: 156, turn: -24, after: 500, sound: 'boing' },
          tap: 'shiver',
          tapped: { mood: 'surprised' },
          pivot: [320, 260],
        },
      ),
      character(
        'pinch',
        spacePinch,
        { x: 485, y: 378, scale: 0.52, mood: 'surprised', lookAt: [345, 220] },
        { opens: reactsAt(800), before: { mood: 'dry' }, tap: AHEM },
      ),
    ),
    picture(
      emptySpace('deep', 6),
      character(
        'ela',
        (options: HeroOptions) => tether('M205 250C110 320 280 370 215 430S260 500 250 552') + spaceEla(options),
        { x: 210, y: 215, size: 240, pose: 'foldArms', mood: 'grumpy', tilt: -12, lookAt: [390, 420] },
        {
          idle: undefined,
          opens: { motion: 'glide', y: -60, ms: 4800, sound: 'hum' },
          tap: 'hold',
          tapped: { mood: 'sulking' },
        },
      ),
      oddAsteroid('bone', { x: 320, y: 530, scale: 3.7 }),
      place(picnic, { x: 345, y: 500, scale: 1.05 }),
      character(
        'pinch',
        spacePinch,
        {
          x: 348,
          y: 478,
          scale: 0.8,
          mood: 'happy',
          claws: ['up', 'down'],
          holding: place(sandwich, { x: 4, y: -26, scale: 0.95, rotate: 30 }),
          lookAt: [190, 220],
        },
        { tap: 'squash', tapped: { mood: 'laughing' } },
      ),
    ),
    picture(
      emptySpace('teal', 6),
      rays({ x: 170, y: 420, colour: COLOURS.gold }),
      thoughtBubble({ x: 330, y: 180, width: 400, height: 220, towards: [285, 325] }),
      actor('planet', place([earth({ r: 58 }), pullArrows(64, 1)], { x: 255, y: 180 }), {
        opens: { motion: 'squash', after: 900, ms: 1200 },
        before: place([asteroid({ r: 60, lumpiness: 0.4, colour: COLOURS.blue }), pullArrows(64, 1)], {
          x: 255,
          y: 180,
        }),
        tap: 'squash',
        pivot: 'middle',
      }),
      actor('bone', place([oddAsteroid('bone', { scale: 0.36 }), pullArrows(42, 0.38)], { x: 440, y: 180 }), {
        tap: 'shiver',
      }),
      character(
        'ela',
        spaceEla,
        { x: 185, y: 490, size: 300, pose: 'float', mood: 'wonder', pointAt: [380, 380], lookAt: [330, 230] },
        { opens: reactsAt(2100), before: { mood: 'thinking' }, tap: 'hop', tapped: { mood: 'excited' } },
      ),
      actor('idea', exclamationMark({ x: 400, y: 400, rotate: 14, scale: 1.3 }), {
        opens: { motion: 'appear', after: 2100 },
      }),
    ),
    picture(
      emptySpace('plum', 7),
      glow(280, 330, 300, COLOURS.gold, 0.5),
      oddAsteroid('bone', { x: 300, y: 435, scale: 3.7 }),
      character(
        'ela',
        spaceEla,
        { x: 305, y: 258, size: 265, pose: 'lie', view: 'threeQuarter', mood: 'calm', tilt: 12 },
        {
          opens: { motion: 'glide', x: -70, y: -130, turn: -10, ms: 2400, sound: 'hum' },
          before: { mood: 'worried' },
          tap: { motion: 'swing', turn: 3 },
          tapped: { mood: 'giggling' },
          pivot: [290, 200],
        },
      ),
      character(
        'pinch',
        spacePinch,
        { x: 498, y: 272, scale: 0.6, rotate: -24, mood: 'smug', lookAt: [220, 330] },
        { tap: AHEM, tapped: { mood: 'talking' } },
      ),
    ),
    picture(
      emptySpace('blue', 6),
      actor('bone', oddAsteroid('bone', { x: 420, y: 160, scale: 1.15, rotate: 12 }), {
        idle: 'float',
        tap: { motion: 'swing', turn: 6 },
        pivot: 'middle',
      }),
      tether('M-10 560Q120 570 168 425'),
      character(
        'ela',
        spaceEla,
        {
          x: 175,
          y: 370,
          size: 290,
          pose: 'float',
          mood: 'singing',
          lookAt: [410, 350],
          reachFor: [320, 400],
          holding: crayon({ y: -14, rotate: 25 }, COLOURS.coral),
        },
        { tap: 'wiggle', tapped: { mood: 'proud' } },
      ),
      musicNotes({ x: 110, y: 130, scale: 0.7 }),
      bag(
        { x: 420, y: 545, rotate: 6 },
        actor('drawing', drawing(bonePortrait, { y: -46, scale: 0.72, rotate: -4 }), {
          opens: { motion: 'leap', x: -20, y: -62, turn: -8, after: 700 },
          tap: 'hop',
        }),
      ),
    ),
    picture(
      cabinOfFinds('#CDEFE6', {
        x: 415,
        y: 290,
        r: 82,
        view: parentAsteroid(402, 305, 40),
      }),
      gallery([
        bonePortrait,
        ...(['potato', 'peanut', 'top'] as const).map((shape) => crayoned(shape, { scale: 0.68, rotate: -12 })),
      ]),
      actor('dot', littleMoon(458, 260, 11), {
        opens: { motion: 'appear', after: 800 },
        tap: 'swell',
        pivot: 'middle',
      }),
      character(
        'ela',
        ela,
        { x: 190, y: 360, size: 280, pose: 'float', mood: 'excited', pointAt: [458, 260] },
        { idle: 'float', opens: reactsAt(1200), before: { mood: 'thinking' }, tap: 'hop', tapped: { mood: 'wonder' } },
      ),
      character(
        'pinch',
        pinch,
        {
          x: 450,
          y: 500,
          scale: 0.85,
          mood: 'talking',
          claws: ['out', 'down'],
          lookAt: [330, 470],
          holding: drawing(
            [crayoned('parent', { x: -14, y: 16, scale: 0.48 }), crayoned('moonlet', { x: 46, y: -36, scale: 0.17 })],
            {
              x: -56,
              y: -12,
              scale: 0.62,
              rotate: -8,
            },
          ),
        },
        { tap: AHEM, tapped: { mood: 'surprised' } },
      ),
    ),
  ],
};
