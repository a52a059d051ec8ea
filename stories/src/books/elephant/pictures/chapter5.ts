import { heroHead, type HeroOptions } from '../../../heroes';
import {
  actor,
  character,
  cloud,
  COLOURS,
  dots,
  flat,
  glow,
  hearts,
  join,
  picture,
  place,
  rays,
  scatter,
  shadow,
  sky,
  times,
  tube,
  type Placement,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { auntieHippo, type AuntieOptions } from '../cast/auntie';
import { ela, spaceEla } from '../cast/ela';
import { peepingEyes, pinch, spacePinch } from '../cast/pinch';
import { AHEM, POPS_UP, reactsAt } from '../cues';
import {
  ceres,
  craterFloor,
  crayoned,
  dugHole,
  elaRocket,
  emptySpace,
  gleamingCrumb,
  pullArrows,
  saltDrift,
  tether,
} from '../scenery/belt';
import { bag, find, fullBag, gallery, openBag } from '../scenery/collection';
import { beach, bedroom, birthdayCake } from '../scenery/home';

const teaspoon = find('spoon', { x: 26, y: -4, rotate: 80, scale: 0.9 });

/** Bags of salt, stacked on x,y. The top row is left off for a bag to land on. */
function bagPile(rows: number, at: Placement): string {
  const stacked = times(rows - 1, (row) =>
    times(row + 2, (i) =>
      fullBag({ x: (i - (row + 1) / 2) * 84, y: (row + 2 - rows) * 66, rotate: ((i + row) % 3) * 6 - 6 }),
    ),
  );
  return place(stacked, at);
}

function ladenRocket(mood: HeroOptions['mood']): string {
  return join(
    [-1, 1].map((side) =>
      times(3, (i) => fullBag({ x: 300 + side * (104 + i * 26), y: 235 + i * 68, rotate: side * 12, scale: 0.9 })),
    ),
    elaRocket({
      x: 300,
      y: 300,
      scale: 1.6,
      window: [
        flat.circle(0, 0, 40, COLOURS.paper),
        heroHead('elephant', { x: -9, y: -4, size: 62, mood, lookAt: [60, 70] }),
        bag({ x: 17, y: 46, scale: 0.24 }, peepingEyes({ y: 6, scale: 1.3 })),
      ],
    }),
    tube('M176 174Q300 214 424 174M126 312Q300 400 474 312', COLOURS.wood, 4, 2.5),
  );
}

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#FFC85C', '#FF8A6B']),
    rays(),
    ceres({ x: 300, y: 560, r: 215 }),
    spaceEla({ x: 225, y: 220, size: 310, pose: 'sit', mood: 'laughing', tilt: -12, lookAt: [420, 280] }),
    spacePinch({ x: 430, y: 350, rotate: 26, scale: 0.82, mood: 'happy', lookAt: [220, 220] }),
  ),
  pages: [
    picture(
      emptySpace('blue', 5),
      actor('ceres', ceres({ x: 365, y: 235, r: 175 }), {
        opens: { motion: 'glide', scale: 0.35, x: 60, y: -50, ms: 2400 },
        tap: 'swell',
        pivot: 'middle',
      }),
      tether('M-10 590Q110 600 145 470'),
      character(
        'ela',
        spaceEla,
        {
          x: 155,
          y: 420,
          size: 240,
          pose: 'float',
          mood: 'wonder',
          reachFor: [
            [340, 330],
            [300, 420],
          ],
        },
        {
          opens: { motion: 'shiver', after: 2000 },
          before: { mood: 'curious' },
          tap: 'shiver',
          tapped: { mood: 'excited' },
        },
      ),
      character(
        'pinch',
        spacePinch,
        { x: 430, y: 525, scale: 0.64, mood: 'talking', claws: ['down', 'up'], lookAt: [170, 380] },
        { idle: 'float', tap: AHEM, tapped: { mood: 'worried' } },
      ),
    ),
    picture(
      craterFloor(350, 'blue'),
      actor('salt', saltDrift({ x: 440, y: 505, scale: 0.95 }), { tap: 'swell' }),
      shadow(470, 383, 80),
      character(
        'pinch',
        spacePinch,
        { x: 470, y: 365, scale: 0.5, lookAt: [220, 330] },
        { tap: AHEM, tapped: { mood: 'worried' } },
      ),
      character(
        'ela',
        (options: HeroOptions) => shadow(190, 520, 170) + spaceEla(options),
        {
          x: 190,
          y: 365,
          size: 310,
          pose: 'tiptoe',
          mood: 'wonder',
          reachFor: [330, 440],
          lookAt: [430, 440],
          holding: teaspoon,
        },
        { opens: { motion: 'walk', x: -130 }, tap: 'shiver', tapped: { mood: 'embarrassed' } },
      ),
    ),
    picture(
      craterFloor(380),
      actor('last bag', fullBag({ x: 400, y: 178, scale: 0.85, rotate: 6 }), {
        opens: { motion: 'leap', x: -150, y: 190, turn: -90, after: 300 },
        tap: 'wiggle',
      }),
      bagPile(6, { x: 400, y: 452, scale: 0.85 }),
      dugHole({ x: 330, y: 535, scale: 0.8 }),
      shadow(150, 512, 150),
      character(
        'ela',
        spaceEla,
        {
          x: 150,
          y: 385,
          size: 250,
          pose: 'shrug',
          mood: 'embarrassed',
          reachFor: [250, 440],
          lookAt: [450, 470],
          holding: teaspoon,
        },
        { opens: reactsAt(1700), before: { mood: 'determined' }, tap: 'wiggle', tapped: { mood: 'giggling' } },
      ),
      shadow(465, 548, 120),
      bag(
        { x: 465, y: 548, scale: 0.68 },
        character(
          'pinch',
          spacePinch,
          { x: 0, y: -2, scale: 0.85, mood: 'talking', lookAt: [-300, -40] },
          { opens: { motion: 'leap', x: -120, y: 60, after: 1800 }, tap: AHEM, tapped: { mood: 'asleep' } },
        ),
      ),
    ),
    picture(
      craterFloor(420, 'teal'),
      shadow(300, 495, 360),
      character(
        'rocket',
        ({ mood }: Pick<HeroOptions, 'mood'>) => ladenRocket(mood),
        { mood: 'worried' },
        {
          idle: undefined,
          opens: { motion: 'lunge', y: -60, turn: 3, after: 300, ms: 1800 },
          before: { mood: 'determined' },
          tap: { motion: 'hop', sound: 'bump' },
          tapped: { mood: 'straining' },
        },
      ),
      cloud({ x: 245, y: 505, scale: 0.5, colour: '#D9D4F2', outline: true }),
      cloud({ x: 355, y: 510, scale: 0.42, colour: '#D9D4F2', outline: true }),
      actor(
        'pull',
        [100, 500].map((x) => place(pullArrows(0, 2, [0]), { x, y: 510 })),
        {
          opens: { motion: 'fall', y: -50, after: 1200, ms: 900 },
        },
      ),
    ),
    picture(
      craterFloor(340),
      elaRocket({ x: 450, y: 262, scale: 0.6 }),
      bag({ x: 515, y: 440, scale: 0.42 }, [
        flat.circle(0, -20, 62, COLOURS.ice, { opacity: 0.35 }),
        peepingEyes({ y: 6, scale: 1.3 }),
      ]),
      dugHole({ x: 400, y: 490, scale: 1.1 }),
      actor('salt', saltDrift({ x: 385, y: 500, scale: 0.66 }), {
        opens: { motion: 'glide', scale: 0.15, ms: 3000, sound: 'twinkle' },
        tap: 'glimmer',
        pivot: [385, 505],
      }),
      actor(
        'pouring',
        [
          flat.path('M362 352Q384 380 372 490H402Q412 370 392 330Z', COLOURS.white),
          dots(scatter({ x: 352, y: 380, width: 70, height: 70, count: 12 }), COLOURS.ice, 5),
        ],
        { idle: 'flicker' },
      ),
      openBag({ x: 285, y: 305, rotate: 112, scale: 0.78 }),
      shadow(165, 487, 170),
      character(
        'ela',
        spaceEla,
        {
          x: 165,
          y: 340,
          size: 290,
          pose: 'hold',
          mood: 'happy',
          reachFor: [
            [300, 372],
            [255, 372],
          ],
          lookAt: [400, 480],
        },
        { opens: reactsAt(2000), before: { mood: 'sad' }, tap: 'hold', tapped: { mood: 'calm' } },
      ),
    ),
    picture(
      craterFloor(370, 'plum'),
      glow(300, 330, 300, COLOURS.pink, 0.55),
      saltDrift({ x: 520, y: 420, scale: 0.7 }),
      shadow(255, 532, 290),
      bag(
        { x: 312, y: 518, scale: 0.92, rotate: 24 },
        character(
          'pinch',
          spacePinch,
          { x: 16, y: -4, scale: 0.85, mood: 'shy', claws: ['up', 'down'], lookAt: [-150, -90] },
          { opens: POPS_UP, before: { mood: 'talking' }, tap: AHEM, tapped: { mood: 'laughing' } },
        ),
      ),
      character(
        'ela',
        spaceEla,
        {
          x: 205,
          y: 360,
          size: 340,
          mood: 'calm',
          tilt: 3,
          reachFor: [
            [365, 425],
            [300, 490],
          ],
          lookAt: [380, 330],
        },
        { opens: reactsAt(1200), before: { mood: 'surprised' }, tap: 'hold', tapped: { mood: 'laughing' } },
      ),
      actor('hearts', hearts({ x: 430, y: 215 }), { opens: { motion: 'appear', after: 1400, sound: 'twinkle' } }),
    ),
    picture(
      bedroom(),
      glow(200, 330, 260, COLOURS.white, 0.7),
      gallery((['bone', 'ceres', 'top', 'peanut'] as const).map((world) => crayoned(world, { scale: 0.66 }))),
      shadow(150, 527, 170),
      character(
        'ela',
        ela,
        { x: 150, y: 392, size: 270, pose: 'shrug', mood: 'laughing', lookAt: [400, 300] },
        { opens: { motion: 'hop', after: 1500 }, before: { mood: 'shy' }, tap: 'wiggle', tapped: { mood: 'excited' } },
      ),
      character(
        'auntie',
        (options: AuntieOptions) => shadow(425, 535, 190) + auntieHippo(options),
        {
          x: 425,
          y: 535,
          scale: 0.92,
          mood: 'talking',
          lookAt: [170, 340],
          hands: [
            [300, 442],
            [520, 372],
          ],
          holding: [birthdayCake({ x: 298, y: 430, scale: 0.8 }), gleamingCrumb(516, 335, 32)],
        },
        { opens: { motion: 'walk', x: 190, ms: 1500 }, tap: 'wiggle', tapped: { mood: 'laughing' } },
      ),
    ),
    picture(
      beach('sunset', 300),
      shadow(195, 522, 240),
      shadow(415, 526, 190),
      character(
        'ela',
        ela,
        { x: 185, y: 355, size: 330, pose: 'sit', mood: 'shy', reachFor: [350, 430], lookAt: [415, 340] },
        { opens: reactsAt(1900), before: { mood: 'worried' }, tap: 'wiggle', tapped: { mood: 'laughing' } },
      ),
      bag(
        { x: 415, y: 526, scale: 1.05 },
        character(
          'pinch',
          pinch,
          { x: 4, y: 12, scale: 0.92, mood: 'happy', claws: ['out', 'down'], lookAt: [-200, -60] },
          {
            opens: { motion: 'leap', x: 150, y: 100, turn: 20, after: 500 },
            before: { mood: 'dry' },
            tap: AHEM,
            tapped: { mood: 'shy' },
          },
        ),
      ),
      actor('hearts', hearts({ x: 335, y: 195 }), { opens: { motion: 'appear', after: 2000, sound: 'twinkle' } }),
    ),
  ],
};
