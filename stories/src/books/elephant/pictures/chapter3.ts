import { heroHead, type HeroHeadOptions } from '../../../heroes';
import {
  actor,
  character,
  COLOURS,
  crater,
  earth,
  glow,
  ink,
  musicNotes,
  picture,
  place,
  questionMark,
  rays,
  shadow,
  sky,
  speechBubble,
  stars,
  flat,
  thoughtBubble,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { auntieHippo } from '../cast/auntie';
import { ela, spaceEla } from '../cast/ela';
import { pinch, spacePinch } from '../cast/pinch';
import { AHEM, reactsAt } from '../cues';
import {
  BONE_COLOUR,
  boneGround,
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
import { bag, crayon, drawing, gallery } from '../scenery/collection';
import { bun, kitchenWall, table } from '../scenery/home';
import { AERIAL, giantDog, MARKET_STALL, radio, sofa } from '../scenery/radio';

const bonePortrait = crayoned('bone', { scale: 0.66, rotate: -14 });
const peanutPortrait = crayoned('peanut', { scale: 0.68, rotate: -12 });

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#7A5AD6', '#43309C']),
    rays(),
    drawing(bonePortrait, { x: 440, y: 265, scale: 1.45, rotate: 8 }),
    ela({ x: 185, y: 335, size: 420, pose: 'float', mood: 'excited', reachFor: [370, 360], lookAt: [440, 265] }),
  ),
  pages: [
    picture(
      emptySpace('teal', 2),
      oddAsteroid('bone', { x: 300, y: 425, scale: 2.6, rotate: -8 }),
      elaRocket({ x: 345, y: 356, scale: 0.2, rotate: -10 }),
      actor('speck', [bag({ x: 297, y: 388, scale: 0.11 }), spaceEla({ x: 272, y: 375, size: 34, pose: 'cheer' })], {
        opens: { motion: 'fall', y: -70, ms: 1400 },
      }),
      actor(
        'close-up',
        [
          speechBubble({ x: 275, y: 175, width: 330, height: 205, towards: [272, 345], colour: '#1B6E78' }),
          musicNotes({ x: 322, y: 132, scale: 0.5 }),
          bag({ x: 355, y: 240, scale: 0.65, rotate: 8 }),
          character(
            'ela',
            (options: HeroHeadOptions) => heroHead('elephant', options),
            { x: 220, y: 184, size: 150, helmet: true, mood: 'singing', lookAt: [400, 230] },
            { tap: 'wiggle', tapped: { mood: 'excited' } },
          ),
        ],
        { opens: { motion: 'appear', after: 1400 } },
      ),
    ),
    picture(
      emptySpace('plum', 6),
      boneGround(420),
      shadow(165, 512, 170),
      actor('hat', bag({ x: 340, y: 292, rotate: 180, scale: 0.95 }), {
        opens: { motion: 'fall', y: -50, turn: -10, after: 300 },
        tap: 'squash',
      }),
      ink.path('M255 505Q286 475 282 408Q340 384 398 408Q394 475 425 505', BONE_COLOUR),
      crater(350, 455, 15, BONE_COLOUR, 0.9),
      tether('M-10 470Q70 490 150 430'),
      character(
        'ela',
        spaceEla,
        {
          x: 170,
          y: 372,
          size: 280,
          pose: 'pull',
          mood: 'straining',
          reachFor: [
            [285, 395],
            [275, 415],
          ],
          lookAt: [340, 340],
        },
        { opens: { motion: 'shiver', after: 900 }, tap: 'shiver', tapped: { mood: 'grumpy' } },
      ),
      shadow(480, 530, 100),
      character(
        'pinch',
        spacePinch,
        { x: 480, y: 508, scale: 0.62, mood: 'talking', claws: ['up', 'down'], lookAt: [340, 330] },
        { tap: AHEM, tapped: { mood: 'smug' } },
      ),
    ),
    picture(
      cabinOfFinds('#F6E3C5', {
        x: 135,
        y: 160,
        r: 62,
        view: oddAsteroid('bone', { x: 135, y: 160, scale: 0.52, rotate: -20 }),
      }),
      actor(
        'dog',
        speechBubble({
          x: 385,
          y: 195,
          width: 320,
          height: 260,
          towards: [410, 420],
          colour: '#DFF4FF',
          content: [
            giantDog({ x: 42, y: 88, scale: 0.95 }),
            auntieHippo({ x: -98, y: 50, scale: 0.3, mood: 'puzzled', lookAt: [40, -60] }),
          ],
        }),
        { opens: { motion: 'appear', after: 1300 }, tap: 'shiver' },
      ),
      actor('radio', radio({ x: 405, y: 510, rotate: 5 }), { idle: 'float', tap: AHEM }),
      character(
        'ela',
        ela,
        { x: 180, y: 368, size: 255, pose: 'float', mood: 'surprised', reachFor: [340, 460], lookAt: [400, 260] },
        {
          idle: 'float',
          opens: reactsAt(1600),
          before: { mood: 'talking', lookAt: [400, 460] },
          tap: 'wiggle',
          tapped: { mood: 'giggling' },
        },
      ),
    ),
    picture(
      kitchenWall(),
      actor(
        'finds',
        speechBubble({
          x: 160,
          y: 255,
          width: 215,
          height: 270,
          towards: [150, 425],
          colour: '#1D1760',
          content: [
            stars({ x: -70, y: -90, width: 140, height: 180, count: 12 }),
            oddAsteroid('potato', { y: -62, scale: 0.75, rotate: -12 }),
            oddAsteroid('peanut', { y: 62, scale: 0.75, rotate: 12 }),
            elaRocket({ x: 50, y: 2, scale: 0.13, rotate: 80 }),
          ],
        }),
        { opens: 'appear', tap: 'wiggle' },
      ),
      character(
        'auntie',
        auntieHippo,
        { x: 430, y: 600, scale: 0.92, mood: 'talking', lookAt: [160, 440], hands: [[320, 490]] },
        { opens: reactsAt(1400), before: { mood: 'puzzled' }, tap: 'wiggle', tapped: { mood: 'laughing' } },
      ),
      table(500),
      radio({ x: 160, y: 518 }),
      [290, 350, 410].map((x) => bun({ x, y: 520 })),
      actor(
        'market',
        thoughtBubble({ x: 410, y: 150, width: 230, height: 180, towards: [492, 290], content: MARKET_STALL }),
        {
          opens: { motion: 'appear', after: 1400 },
          tap: 'hop',
        },
      ),
    ),
    picture(
      emptySpace('teal', 6),
      tether('M-10 500Q90 570 175 515'),
      speechBubble({ x: 350, y: 180, width: 370, height: 235, towards: [268, 345] }),
      actor('planet', place([earth({ r: 58 }), pullArrows(62, 0.9)], { x: 283, y: 180 }), {
        opens: { motion: 'squash', after: 900, ms: 1200 },
        tap: 'squash',
        pivot: 'middle',
      }),
      actor(
        'little worlds',
        (['bone', 'peanut', 'potato'] as const).map((shape, i) =>
          oddAsteroid(shape, { x: i === 1 ? 465 : 438, y: 125 + i * 55, scale: 0.38, rotate: i * 20 - 20 }),
        ),
        { opens: { motion: 'appear', after: 2000 }, tap: 'wiggle', pivot: 'middle' },
      ),
      speechBubble({
        x: 95,
        y: 205,
        width: 115,
        height: 90,
        towards: [160, 272],
        colour: '#FFF3CF',
        content: [bun({ x: -14 }), questionMark({ x: 28, scale: 0.55 })],
      }),
      character(
        'ela',
        spaceEla,
        { x: 180, y: 465, size: 250, pose: 'float', mood: 'talking', lookAt: [400, 330], wearing: { helmet: AERIAL } },
        { opens: reactsAt(900), before: { mood: 'cross' }, tap: 'shiver', tapped: { mood: 'grumpy' } },
      ),
      character(
        'pinch',
        spacePinch,
        { x: 440, y: 490, scale: 0.75, claws: ['eye', 'down'], lookAt: [190, 420] },
        { idle: 'float', tap: AHEM, tapped: { mood: 'smug' } },
      ),
    ),
    picture(
      emptySpace('plum', 7),
      oddAsteroid('peanut', { x: 460, y: 170, scale: 0.95, rotate: 62 }),
      tether('M-10 480Q150 470 245 290'),
      questionMark({ x: 365, y: 105, scale: 0.7, rotate: 12 }),
      actor(
        'peanut',
        [
          place(
            flat.path('M-4-36C20-62 96-56 96 0S24 62-4 38C-30 60-94 54-94 0S-28-58-4-36Z', 'none', {
              stroke: '#F5D9B4',
              width: 2.5,
              dash: '4 6',
            }),
            { x: 260, y: 278, scale: 2.1, rotate: 256 },
          ),
          character(
            'ela',
            spaceEla,
            { x: 232, y: 262, size: 270, pose: 'curl', mood: 'straining', tilt: -28, wearing: { helmet: AERIAL } },
            { tap: 'hold', tapped: { mood: 'embarrassed' } },
          ),
        ],
        { idle: 'float', opens: { motion: 'spin', after: 300 }, pivot: 'middle' },
      ),
      character(
        'pinch',
        spacePinch,
        {
          x: 470,
          y: 490,
          scale: 0.8,
          mood: 'talking',
          claws: ['up', 'down'],
          lookAt: [240, 280],
          holding: crayon({ y: -30, rotate: -15, scale: 1.2 }, COLOURS.coral),
        },
        { opens: { motion: 'glide', x: 230, after: 1500, ms: 1000 }, tap: AHEM, tapped: { mood: 'smug' } },
      ),
    ),
    picture(
      emptySpace('blue', 6),
      glow(420, 420, 200, COLOURS.gold, 0.5),
      oddAsteroid('peanut', { x: 140, y: 125, scale: 0.85, rotate: -12 }),
      tether('M-10 580Q120 590 165 470'),
      character(
        'ela',
        spaceEla,
        {
          x: 170,
          y: 420,
          size: 270,
          pose: 'float',
          mood: 'excited',
          lookAt: [410, 390],
          reachFor: [320, 440],
          wearing: { helmet: AERIAL },
          holding: crayon({ y: -14, rotate: 25 }, COLOURS.coral),
        },
        { tap: 'wiggle', tapped: { mood: 'singing' } },
      ),
      actor(
        'sofa',
        speechBubble({
          x: 390,
          y: 170,
          width: 290,
          height: 200,
          towards: [205, 215],
          colour: '#FFF3CF',
          content: [
            sofa({ x: 50, y: 58, scale: 0.62 }),
            auntieHippo({
              x: -62,
              y: 70,
              scale: 0.4,
              mood: 'puzzled',
              lookAt: [60, 0],
              hands: [
                [-6, 0],
                [-12, 16],
              ],
            }),
          ],
        }),
        { opens: { motion: 'appear', after: 2200 }, tap: 'shiver', pivot: 'left' },
      ),
      bag(
        { x: 420, y: 555, rotate: 6 },
        actor('drawing', drawing(peanutPortrait, { y: -46, scale: 0.72, rotate: -4 }), {
          opens: { motion: 'leap', x: -20, y: -62, turn: -8, after: 500 },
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
