import { heroHead } from '../../../heroes';
import {
  actor,
  character,
  cloud,
  COLOURS,
  dots,
  earth,
  flat,
  glow,
  ink,
  join,
  jupiter,
  mars,
  musicNotes,
  picture,
  place,
  polar,
  questionMark,
  randomFrom,
  rays,
  saturn,
  shadow,
  sky,
  sparkle,
  speechBubble,
  sun,
  thoughtBubble,
  times,
  tube,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { auntieHippo } from '../cast/auntie';
import { ela, spaceEla } from '../cast/ela';
import { pinch, spacePinch } from '../cast/pinch';
import { AHEM, POPS_UP, reactsAt } from '../cues';
import { elaRocket, emptySpace, gleamingCrumb, tether } from '../scenery/belt';
import { bag, find, heap, spyglass } from '../scenery/collection';
import { beach, bedroom, bun, crumbs, kitchen, kitchenWall, shelfOfFinds, table } from '../scenery/home';

const MAP_SUN = { x: 300, y: 215 };

/** The rocks between Mars and Jupiter, about 0,0. */
function beltRing(): string {
  const between = randomFrom('belt');
  const rocks = (count: number): Point[] => times(count, (i) => polar((i * 360) / count, between(96, 118)));
  return dots(rocks(60), '#E8C9A0', 4) + dots(rocks(27), COLOURS.paper, 7);
}

/** The Sun and its planets out to Jupiter, about 0,0. */
const innerPlanets = join(
  [30, 44, 60, 78, 146].map((r) => flat.circle(0, 0, r, 'none', { stroke: COLOURS.lilac, width: 2, opacity: 0.5 })),
  flat.circle(0, 0, 107, 'none', { stroke: COLOURS.gold, width: 32, opacity: 0.14 }),
  sun({ r: 16 }),
  flat.circle(-21, 21, 5, COLOURS.stone),
  flat.circle(14, 42, 7, COLOURS.gold),
  earth({ x: -46, y: -39, r: 12 }),
  mars({ x: 65, y: -43, r: 10 }),
  jupiter({ x: 142, y: -34, r: 24 }),
);

const sweepingBrush = join(
  tube('M0 -2H56', COLOURS.coral, 10, 4),
  ink.path('M28 8H84L92 40H24Z', COLOURS.gold, { width: 4 }),
  ink.rect(24, -6, 64, 16, COLOURS.coral, { radius: 6, width: 4 }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#FF9F7A', '#E8608C']),
    rays(),
    ela({ x: 225, y: 325, size: 440, pose: 'reach', mood: 'wonder', reachFor: [440, 270], lookAt: [455, 200] }),
    gleamingCrumb(455, 205, 68),
  ),
  pages: [
    picture(
      bedroom(),
      shelfOfFinds(),
      heap(4, { x: 30, y: 490, scale: 1.3 }),
      heap(4, { x: 560, y: 480, scale: 1.3 }),
      shadow(225, 522, 190),
      shadow(420, 532, 190),
      character(
        'ela',
        ela,
        { x: 220, y: 360, size: 320, pose: 'arch', mood: 'singing', reachFor: [370, 330] },
        { tap: 'wiggle', tapped: { mood: 'giggling' } },
      ),
      musicNotes({ x: 345, y: 250, scale: 0.8 }),
      actor(
        'bag',
        bag({ x: 420, y: 530, scale: 1.05 }, [
          find('spoon', { x: 38, y: -16, rotate: 20 }),
          find('button', { x: -36, y: -4 }),
          actor('sock', find('sock', { y: -28, scale: 1.25, rotate: 165 }, COLOURS.teal), {
            opens: { motion: 'leap', x: -62, y: -28, turn: -170, after: 300 },
            pivot: 'middle',
          }),
        ]),
        { tap: 'squash' },
      ),
    ),
    picture(
      beach('day', 250),
      shadow(175, 520, 190),
      shadow(405, 535, 240),
      character(
        'ela',
        ela,
        { x: 185, y: 355, size: 330, pose: 'cower', mood: 'surprised', lookAt: [400, 310] },
        {
          opens: { motion: 'hop', after: 900, ms: 500, sound: null },
          before: { mood: 'happy' },
          tap: 'shiver',
          tapped: { mood: 'embarrassed' },
        },
      ),
      bag(
        { x: 405, y: 535, scale: 1.3 },
        character(
          'pinch',
          pinch,
          { x: 4, y: 14, scale: 0.95, mood: 'talking', claws: ['up', 'down'], lookAt: [-150, -70] },
          { opens: POPS_UP, tap: AHEM, tapped: { mood: 'dry' } },
        ),
      ),
      find('spoon', { x: 275, y: 555, rotate: 70 }),
    ),
    picture(
      beach('night', 350),
      actor('planet', [glow(470, 150, 56, COLOURS.gold, 1), sparkle(470, 150, 22)], {
        tap: 'swell',
        pivot: 'middle',
      }),
      actor(
        'wish',
        thoughtBubble({
          x: 215,
          y: 150,
          width: 240,
          height: 160,
          towards: [225, 262],
          content: [bag({ y: 66, scale: 0.42 }), saturn({ y: -22, r: 44 })],
        }),
        { opens: { motion: 'appear', after: 700 } },
      ),
      shadow(240, 540, 160),
      character(
        'ela',
        ela,
        { x: 240, y: 405, size: 270, pose: 'reach', mood: 'surprised', view: 'side', pointAt: [470, 190] },
        { opens: reactsAt(700), before: { mood: 'happy' }, tap: 'hop', tapped: { mood: 'wonder' } },
      ),
      shadow(435, 525, 130),
      character(
        'pinch',
        pinch,
        { x: 435, y: 522, scale: 0.85, mood: 'talking', lookAt: [260, 380] },
        { tap: AHEM, tapped: { mood: 'smug' } },
      ),
    ),
    picture(
      kitchen(),
      character(
        'auntie',
        auntieHippo,
        {
          x: 435,
          y: 500,
          scale: 1.12,
          mood: 'talking',
          lookAt: [170, 330],
          hands: [
            [290, 408],
            [392, 404],
          ],
        },
        { tap: 'wiggle', tapped: { mood: 'laughing' } },
      ),
      character(
        'ela',
        ela,
        { x: 145, y: 385, size: 290, pose: 'slump', mood: 'sad', lookAt: [360, 370] },
        { tap: { motion: 'hold' }, tapped: { mood: 'curious' } },
      ),
      table(435),
      actor('dough', bun({ x: 340, y: 408, scale: 1.5 }), {
        opens: { motion: 'squash', after: 400, ms: 1400 },
        before: [
          [342, 424],
          [378, 425],
          [360, 420],
          [348, 398],
          [374, 398],
          [361, 380],
        ].map(([x, y]) => bun({ x: x! - 20, y, scale: 0.65 })),
        tap: 'squash',
      }),
      [0.55, 0.8, 0.85, 0.65, 1.3, 1.05, 1].map((scale, i) =>
        bun({ x: 105 + i * 58 + (i > 3 ? (i > 4 ? 30 : 18) : 0), y: 490, scale }),
      ),
      crumbs(100, 525, 400, 40),
    ),
    picture(
      kitchenWall(),
      glow(210, 250, 260, COLOURS.white, 0.9),
      character(
        'auntie',
        auntieHippo,
        { x: 535, y: 610, scale: 1.4, lookAt: [230, 280] },
        { tap: 'hold', tapped: { mood: 'puzzled' } },
      ),
      character(
        'ela',
        ela,
        { x: 185, y: 365, size: 400, mood: 'curious', grip: [300, 455], lookAt: [480, 190] },
        { opens: reactsAt(1300), before: { mood: 'determined' }, tap: 'hold', tapped: { mood: 'thinking' } },
      ),
      table(485),
      place(sweepingBrush, { x: 322, y: 462 }),
      actor('crumbs', crumbs(360, 498, 90, 24, 36), {
        opens: { motion: 'glide', x: 50, scale: 1.9, ms: 1100, sound: 'patter' },
        tap: 'shiver',
        pivot: 'middle',
      }),
      actor('question', questionMark({ x: 345, y: 140, scale: 1.4, rotate: 12, colour: COLOURS.coral }), {
        opens: { motion: 'appear', after: 1300 },
      }),
    ),
    picture(
      kitchenWall(),
      speechBubble({ ...MAP_SUN, width: 380, height: 320, towards: [392, 462], colour: '#1D1760' }),
      place(
        [innerPlanets, actor('belt', beltRing(), { idle: 'turn', opens: 'dawn', tap: 'glimmer', pivot: [0, 0] })],
        MAP_SUN,
      ),
      character(
        'auntie',
        auntieHippo,
        { x: 485, y: 665, scale: 0.92, mood: 'laughing', lookAt: [150, 440], hands: [[345, 500]] },
        { tap: 'wiggle', tapped: { mood: 'talking' } },
      ),
      character(
        'ela',
        ela,
        { x: 135, y: 490, size: 250, pose: 'reach', mood: 'wonder', lookAt: [300, 260] },
        { opens: reactsAt(1200), before: { mood: 'curious' }, tap: 'hop', tapped: { mood: 'excited' } },
      ),
    ),
    picture(
      beach('day', 420),
      actor(
        'rocket',
        [
          elaRocket({
            x: 215,
            y: 255,
            scale: 1.3,
            rotate: 14,
            flame: true,
            window: heroHead('elephant', { x: 0, y: 2, size: 78, mood: 'laughing', view: 'threeQuarter' }),
          }),
          speechBubble({ x: 435, y: 225, width: 200, height: 230, towards: [262, 300], colour: '#F6E3C5' }),
          spyglass({ x: 478, y: 300, rotate: -80, scale: 0.65 }),
          bag(
            { x: 425, y: 315, scale: 0.72 },
            character(
              'pinch',
              pinch,
              { x: 4, y: 12, scale: 0.92, mood: 'happy', claws: ['up', 'down'], lookAt: [-200, -60] },
              { opens: { motion: 'leap', x: 30, y: -10, turn: 20, after: 900 }, tap: AHEM, tapped: { mood: 'smug' } },
            ),
          ),
        ],
        { opens: { motion: 'glide', x: -50, y: 130, turn: -14 }, tap: { motion: 'lunge', x: 22, y: -48 } },
      ),
      cloud({ x: 110, y: 545, scale: 1.5 }),
      cloud({ x: 250, y: 580, scale: 1.2 }),
      shadow(470, 560, 100),
      character(
        'auntie',
        auntieHippo,
        { x: 470, y: 560, scale: 0.42, mood: 'talking', lookAt: [300, 230], hands: [[415, 470]] },
        { tap: 'wiggle', tapped: { mood: 'laughing' } },
      ),
    ),
    picture(
      emptySpace('plum'),
      glow(405, 185, 170, COLOURS.gold, 0.9),
      tether('M-10 420Q90 440 185 350'),
      actor('crumb', gleamingCrumb(405, 190, 44), { idle: 'float', tap: 'spin', pivot: [405, 190] }),
      character(
        'ela',
        spaceEla,
        { x: 200, y: 300, size: 310, pose: 'float', mood: 'surprised', reachFor: [400, 230], lookAt: [410, 400] },
        {
          opens: reactsAt(1000),
          before: { mood: 'wonder', lookAt: [405, 190] },
          tap: 'wiggle',
          tapped: { mood: 'giggling' },
        },
      ),
      bag(
        { x: 415, y: 555, rotate: 8 },
        character(
          'pinch',
          spacePinch,
          { x: 0, y: -2, scale: 0.8, mood: 'talking', claws: ['up', 'down'], lookAt: [-200, -160] },
          { opens: POPS_UP, tap: AHEM, tapped: { mood: 'smug' } },
        ),
      ),
    ),
  ],
};
