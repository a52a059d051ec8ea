import {
  actor,
  character,
  COLOURS,
  dottedTrail,
  exclamationMark,
  flat,
  glow,
  hearts,
  join,
  picture,
  polar,
  questionMark,
  rays,
  shadow,
  sky,
  sleepMarks,
  soundWaves,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { spaceEla } from '../cast/ela';
import { spacePinch } from '../cast/pinch';
import { AHEM, reactsAt } from '../cues';
import { crayoned, emptySpace, littleMoon, parentAsteroid, parentGround, pebble } from '../scenery/belt';
import { bag, drawing, finds } from '../scenery/collection';

/** One of Ela's three drawings, with the dot `angle` degrees round its path. */
function sketch(angle: number): string {
  const [x, y] = polar(angle, 56, [0, 6]);
  return join(
    flat.circle(0, 6, 56, 'none', { stroke: COLOURS.lilac, width: 3, dash: '4 8' }),
    crayoned('parent', { y: 6, scale: 0.36 }),
    crayoned('moonlet', { x, y, scale: 0.2 }),
  );
}

const SPILT: readonly Point[] = [
  [470, 400],
  [440, 490],
  [495, 310],
  [510, 470],
  [425, 250],
  [490, 195],
];

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#3560BE', '#4DB2F5']),
    parentGround(470),
    littleMoon(465, 290, 80),
    spacePinch({ x: 465, y: 195, mood: 'asleep', scale: 0.85 }),
    spaceEla({ x: 215, y: 320, size: 360, pose: 'think', mood: 'worried', lookAt: [0, 260] }),
  ),
  pages: [
    picture(
      emptySpace('teal', 4),
      parentAsteroid(130, 640, 250),
      actor(
        'moon',
        [
          littleMoon(425, 335, 88),
          character(
            'pinch',
            spacePinch,
            { x: 425, y: 237, mood: 'asleep', scale: 0.8, rotate: 6 },
            { opens: reactsAt(1800), before: { mood: 'talking' }, tap: AHEM, tapped: { mood: 'dry' } },
          ),
          sleepMarks({ x: 470, y: 130, scale: 0.6 }),
        ],
        { opens: { motion: 'glide', x: -60, y: -35, turn: -8, ms: 3000, sound: 'hum' }, pivot: 'middle' },
      ),
      character(
        'ela',
        spaceEla,
        {
          x: 165,
          y: 320,
          size: 250,
          pose: 'sit',
          mood: 'thinking',
          reachFor: [250, 385],
          lookAt: [425, 240],
          holding: drawing(sketch(0), { x: 34, y: -6, scale: 0.5, rotate: 10 }),
        },
        { tap: 'hold', tapped: { mood: 'proud' } },
      ),
    ),
    picture(
      emptySpace('plum', 3),
      dottedTrail('M250 95Q470 110 505 330'),
      actor(
        'moon',
        [littleMoon(500, 410, 44), spacePinch({ x: 504, y: 360, mood: 'asleep', scale: 0.34, rotate: 12 })],
        {
          opens: { motion: 'glide', x: -60, y: -220, turn: -25, ms: 4000, sound: null },
          tap: { motion: 'wiggle', sound: 'hum' },
        },
      ),
      parentGround(370),
      shadow(325, 502, 190),
      pebble(470, 505),
      pebble(405, 548, 20),
      character(
        'ela',
        spaceEla,
        {
          x: 325,
          y: 355,
          size: 290,
          pose: 'crouch',
          mood: 'excited',
          reachFor: [235, 490],
          holding: pebble(10, 6, 18),
        },
        { tap: 'wiggle', tapped: { mood: 'singing' } },
      ),
      bag({ x: 125, y: 535, scale: 0.85 }, [
        pebble(-34, -4, 22),
        pebble(32, -6, 22),
        actor('pebble', pebble(0, -18, 24), {
          opens: { motion: 'leap', x: 95, y: 70, turn: 120, after: 300 },
          tap: 'hop',
        }),
      ]),
    ),
    picture(
      emptySpace('deep', 5),
      parentGround(470),
      flat.circle(455, 175, 58, 'none', { stroke: COLOURS.lilac, width: 4, dash: '10 14' }),
      questionMark({ x: 455, y: 177, colour: COLOURS.lilac }),
      shadow(205, 552, 230),
      character(
        'ela',
        spaceEla,
        { x: 205, y: 360, size: 380, pose: 'shrug', view: 'side', mood: 'calling', lookAt: [455, 190] },
        { opens: reactsAt(900), before: { mood: 'worried' }, tap: 'shiver', tapped: { mood: 'sad' } },
      ),
      actor('call', soundWaves({ x: 375, y: 305, rotate: -14, gap: 26 }), {
        opens: { motion: 'appear', after: 900, ms: 900, sound: 'hum' },
        pivot: 'left',
      }),
    ),
    picture(
      emptySpace('blue', 4),
      parentGround(430),
      shadow(185, 517, 190),
      actor('treasures', [finds(SPILT, 0.9), pebble(425, 440, 12), pebble(365, 520), pebble(365, 165)], {
        idle: 'float',
        opens: { motion: 'glide', scale: 0.1, turn: -25, ms: 2600, sound: 'twinkle' },
        tap: { motion: 'swing', turn: 4 },
        pivot: [390, 415],
      }),
      actor('bag', bag({ x: 298, y: 368, rotate: 116, scale: 0.8 }), {
        opens: { motion: 'wiggle', sound: null },
        pivot: [295, 385],
      }),
      character(
        'ela',
        spaceEla,
        {
          x: 185,
          y: 380,
          size: 270,
          mood: 'crying',
          reachFor: [
            [305, 385],
            [275, 420],
          ],
          lookAt: [400, 400],
        },
        { opens: reactsAt(1800), before: { mood: 'worried' }, tap: 'hold', tapped: { mood: 'sad' } },
      ),
    ),
    picture(
      emptySpace('plum', 4),
      rays({ y: 400, colour: COLOURS.gold }),
      [180, 270, 360].map((angle, i) =>
        actor(
          `drawing ${i + 1}`,
          drawing(sketch(angle), { x: 150 + i * 150, y: i === 1 ? 150 : 180, scale: 0.85, rotate: i * 10 - 10 }),
          { opens: { motion: 'appear', after: i * 650 }, tap: 'swell', pivot: 'middle' },
        ),
      ),
      character(
        'ela',
        spaceEla,
        { x: 235, y: 470, size: 330, pose: 'point', mood: 'excited', pointAt: [450, 290], lookAt: [400, 170] },
        { opens: reactsAt(2000), before: { mood: 'sad' }, tap: 'hop', tapped: { mood: 'wonder' } },
      ),
      actor('idea', exclamationMark({ x: 470, y: 400, rotate: 14, scale: 1.3 }), {
        opens: { motion: 'appear', after: 2000, sound: 'twinkle' },
      }),
    ),
    picture(
      emptySpace('teal', 5),
      glow(180, 340, 280, COLOURS.gold, 0.7),
      actor(
        'moon',
        [
          littleMoon(180, 305, 76),
          character(
            'pinch',
            spacePinch,
            { x: 180, y: 217, scale: 0.8, rotate: -6, mood: 'talking', claws: ['up', 'down'], lookAt: [420, 330] },
            { opens: reactsAt(2800), before: { mood: 'asleep' }, tap: AHEM, tapped: { mood: 'happy' } },
          ),
        ],
        { opens: { motion: 'glide', x: -10, y: 350, ms: 3000, sound: 'twinkle' } },
      ),
      parentGround(400),
      shadow(420, 535, 170),
      character(
        'ela',
        spaceEla,
        { x: 420, y: 400, size: 270, pose: 'reach', view: 'side', mood: 'excited', reachFor: [220, 280] },
        { opens: reactsAt(1700), before: { mood: 'worried' }, tap: 'hop', tapped: { mood: 'laughing' } },
      ),
    ),
    picture(
      emptySpace('plum', 5),
      flat.circle(440, 165, 72, 'none', { stroke: COLOURS.paper, width: 3, dash: '3 10' }),
      parentAsteroid(440, 165, 44),
      actor('moon', littleMoon(497, 124, 15), {
        opens: { motion: 'glide', turn: -300, ms: 4500, sound: 'twinkle' },
        tap: 'spin',
        pivot: [440, 165],
      }),
      glow(250, 370, 250, COLOURS.pink, 0.6),
      actor(
        'hug',
        [
          character(
            'pinch',
            spacePinch,
            { x: 372, y: 440, scale: 0.8, rotate: 8, mood: 'shy', claws: ['up', 'up'], lookAt: [220, 260] },
            { tap: 'hold', tapped: { mood: 'laughing' } },
          ),
          character(
            'ela',
            spaceEla,
            {
              x: 200,
              y: 350,
              size: 340,
              pose: 'float',
              mood: 'calm',
              tilt: 6,
              reachFor: [
                [318, 425],
                [305, 470],
              ],
              lookAt: [340, 400],
            },
            { tap: 'hold', tapped: { mood: 'laughing' } },
          ),
        ],
        { idle: 'float' },
      ),
      hearts({ x: 478, y: 360, scale: 0.8 }),
    ),
  ],
};
