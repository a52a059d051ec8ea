import {
  actor,
  burst,
  COLOURS,
  darken,
  dots,
  dottedTrail,
  earth,
  ink,
  moon,
  picture,
  place,
  questionMark,
  rays,
  shadow,
  sky,
  sparkles,
  speechBubble,
  thoughtBubble,
  times,
  toPlaced,
  tube,
  type CharacterDirections,
  type Fragment,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { captain, moonCaptain, type CaptainOptions } from '../cast/captain';
import { drawPip, moonPip, pip } from '../cast/pip';
import { galley, TABLE } from '../scenery/galley';
import { craterField, DUST, dustHeap, moonscape, spray } from '../scenery/moonscape';
import { flowerpot, pea, soupPot } from '../scenery/props';
import { ladder, lander, ROPE } from '../scenery/vehicles';

/** The Captain upside down, with his antlers in the ground at x,y. */
function stuck(
  { x, y, scale, ...acting }: CaptainOptions,
  dust: string,
  cues: CharacterDirections<CaptainOptions>,
): Fragment {
  return [
    moonCaptain(
      {
        x,
        y: y - 384 * scale,
        scale,
        rotate: 180,
        flip: acting.lookAt[0] > x,
        aloft: true,
        pose: 'upended',
        aerial: false,
        ...acting,
      },
      cues,
    ),
    dustHeap(dust, { x, y: y + 30 * scale, scale }),
  ];
}

const firstStep = picture(
  moonscape(420),
  lander({ x: 385, y: 500, scale: 2.1 }),
  ladder({ x: 320, y: 512, rotate: 6 }),
  moonCaptain(
    { x: 385, y: 299, scale: 0.62, aloft: true, pose: 'march', mood: 'proud', lookAt: [130, 300], nod: -10 },
    {
      opens: { motion: 'swing', turn: -7, after: 1200 },
      tap: { motion: 'swing', turn: 8 },
      tapped: { mood: 'alarmed' },
    },
  ),
  dottedTrail('M300 520Q240 540 190 528', darken(DUST.noon, 0.35)),
  moonPip(
    { x: 135, y: 528, scale: 1.05, mood: 'wonder', lookAt: [385, 150] },
    {
      opens: { motion: 'walk', x: 150, y: -10 },
      before: { pose: 'walk', mood: 'happy', lookAt: [0, 480] },
      tap: 'hop',
      tapped: { mood: 'laughing' },
    },
  ),
);

const boing = picture(
  moonscape(420, DUST.warm),
  lander({ x: 530, y: 424, scale: 0.7 }),
  ladder({ x: 500, y: 420, scale: 0.4, rotate: -50 }),
  dottedTrail('M490 300Q460 20 330 110', COLOURS.gold, 8),
  stuck({ x: 240, y: 484, scale: 0.98, mood: 'proud', lookAt: [480, 470] }, DUST.warm, {
    opens: { motion: 'leap', x: 270, y: 10, turn: 180, scale: 0.25, ms: 2200 },
    pivot: 'middle',
    before: { mood: 'alarmed' },
    tap: 'shiver',
    tapped: { mood: 'sheepish' },
  }),
  actor('dust', [spray({ x: 60, y: 500, scale: 0.7 }), spray({ x: 420, y: 490, scale: 0.7 })], {
    opens: { motion: 'appear', after: 1600, sound: 'bump' },
  }),
  moonPip(
    { x: 486, y: 530, scale: 1.1, pose: 'cower', mood: 'surprised', lookAt: [240, 380] },
    { tap: 'wiggle', tapped: { mood: 'giggling' } },
  ),
);

const hopThatFailed = [
  flowerpot({ x: 20, y: 32, scale: 0.54 }),
  dottedTrail('M-66 30Q-52-14-22 6L-32 30', COLOURS.coral, 5),
];

const tooHigh = picture(
  moonscape(410, DUST.cool),
  lander({ x: 560, y: 450, scale: 2.5 }),
  actor('ladder', ladder({ x: 585, y: 486, rotate: -88 }), {
    opens: { motion: 'fall', turn: 62, ms: 1600 },
    pivot: [585, 486],
  }),
  stuck({ x: 140, y: 452, scale: 0.62, mood: 'talking', lookAt: [300, 470] }, DUST.cool, {
    tap: 'shiver',
    tapped: { mood: 'alarmed' },
  }),
  moonPip(
    { x: 296, y: 540, scale: 1.35, pose: 'shrug', mood: 'worried', lookAt: [400, 190] },
    { tap: 'shiver', tapped: { mood: 'sad' } },
  ),
  actor(
    'flowerpot',
    thoughtBubble({
      x: 262,
      y: 140,
      width: 170,
      height: 124,
      towards: [296, 370],
      colour: '#DDF6E4',
      content: hopThatFailed,
    }),
    { opens: { motion: 'appear', after: 1700 } },
  ),
);

const tinyHop = picture(
  moonscape(490),
  dottedTrail('M140 520Q150 330 210 290', COLOURS.gold, 8),
  spray({ x: 140, y: 524, scale: 0.5 }),
  actor('shadow', shadow(305, 535, 110, 0.14), { opens: { motion: 'glide', x: -160, sound: null } }),
  actor(
    'hop',
    moonPip(
      { x: 300, y: 395, scale: 2.8, aloft: true, pose: 'float', mood: 'surprised', lookAt: [380, 560] },
      {
        idle: 'float',
        opens: { motion: 'lunge', y: -70, ms: 4200, sound: null },
        tap: 'spin',
        pivot: 'middle',
        tapped: { mood: 'laughing' },
      },
    ),
    { opens: { motion: 'glide', x: -160, y: 135, sound: 'boing' } },
  ),
  actor('who?', questionMark({ x: 470, y: 190, rotate: 14, scale: 1.2 }), { opens: { motion: 'appear', after: 2600 } }),
);

/** Arrowheads stacked above x,y, one for each Earth hop's worth of height. */
function hopHeight(x: number, y: number, hops: number): string {
  return tube(times(hops, (i) => `M${x - 16} ${y - i * 27}l16-14 16 14`).join(''), COLOURS.gold, 7, 3);
}

const twoHops = [
  earth({ x: -50, y: 84, r: 38 }),
  hopHeight(-50, 32, 1),
  moon({ x: 48, y: 72, r: 26 }),
  actor('moon hop', hopHeight(48, 32, 6), {
    opens: { motion: 'glide', scale: 0.15, after: 500, sound: 'boing' },
    tap: 'squash',
  }),
];

const sixTimes = picture(
  moonscape(470, DUST.warm),
  stuck({ x: 180, y: 505, scale: 1.08, mood: 'eager', lookAt: [450, 470] }, DUST.warm, {
    tap: 'shiver',
    tapped: { mood: 'laughing' },
  }),
  speechBubble({ x: 428, y: 228, width: 216, height: 300, towards: [296, 378], colour: '#43389A', content: twoHops }),
  moonPip(
    { x: 470, y: 532, scale: 1.15, pose: 'think', mood: 'wonder', lookAt: [420, 240] },
    {
      opens: { motion: 'hold', ms: 2400, sound: null },
      before: { mood: 'thinking' },
      tap: { motion: 'lunge', y: -70, ms: 1800, sound: 'boing' },
      tapped: { mood: 'excited' },
    },
  ),
);

const greatHop = picture(
  moonscape(500, DUST.cool),
  rays({ x: 300, y: 200, opacity: 0.08 }),
  stuck({ x: 215, y: 535, scale: 0.46, mood: 'surprised', lookAt: [290, 230] }, DUST.cool, {
    tap: 'shiver',
    tapped: { mood: 'laughing' },
  }),
  lander({ x: 590, y: 640, scale: 3.2 }),
  dottedTrail('M70 560Q70 340 180 270', COLOURS.gold, 9),
  sparkles({ x: 80, y: 100, width: 340, height: 240, count: 6, seed: 'hop' }),
  moonPip(
    { x: 280, y: 300, scale: 2, aloft: true, pose: 'fly', mood: 'excited', lookAt: [520, 180] },
    {
      idle: 'float',
      opens: { motion: 'glide', x: -210, y: 270, turn: -50, scale: 0.5, ms: 2400, sound: 'boing' },
      before: { mood: 'determined' },
      tap: 'spin',
      pivot: 'middle',
      tapped: { mood: 'laughing' },
    },
  ),
);

const WINCH: Point = [346, 312];
const popping = { x: 205, y: 128, scale: 0.66, rotate: -165, flip: false };

const pop = picture(
  moonscape(420),

  // He swings up about the winch, so the rope stays tied at both ends.
  actor(
    'rope',
    [
      tube(`M${WINCH}Q340 210 ${toPlaced([-96, -56], popping).map(Math.round)}`, ROPE, 7, 3),
      moonCaptain(
        { ...popping, aloft: true, pose: 'flail', mood: 'laughing', lookAt: [490, 290] },
        {
          opens: { motion: 'hold', ms: 1500, sound: null },
          before: { mood: 'surprised' },
          tap: 'hold',
          tapped: { mood: 'alarmed' },
        },
      ),
      place(tube('M-108-80Q-92-58-66-52M-114-68Q-98-46-72-42', ROPE, 9, 4), popping),
    ],
    { opens: { motion: 'glide', turn: -34, after: 1000, ms: 700, sound: null }, pivot: WINCH },
  ),
  dustHeap(DUST.noon, { x: 190, y: 510, scale: 1.6 }),
  actor('pop', [spray({ x: 170, y: 484, scale: 1.1 }), burst({ x: 170, y: 462, r: 44 })], {
    opens: { motion: 'appear', after: 1100 },
  }),
  lander({ x: 600, y: 764, scale: 4.2 }),
  moonPip(
    {
      x: 484,
      y: 360,
      scale: 1.3,
      aloft: true,
      pose: 'push',
      mood: 'excited',
      reachFor: [444, 320],
      lookAt: [200, 300],
    },
    {
      opens: { motion: 'lunge', x: -8, ms: 1000, sound: null },
      before: { mood: 'straining' },
      tap: 'wiggle',
      tapped: { mood: 'proud' },
    },
  ),
);

const supper = picture(
  galley(420, 220, 124, craterField(160)),
  captain(
    { x: 130, y: 590, scale: 1.1, aloft: true, mood: 'happy', lookAt: [380, 430], nod: 8 },
    { tap: 'squash', tapped: { mood: 'laughing' } },
  ),
  TABLE,
  actor('soup', [soupPot({ x: 215, y: 526, scale: 0.72 }), pea(198, 450, 13), pea(228, 450, 13)], { tap: 'wiggle' }),
  ink.ellipse(312, 518, 36, 10, COLOURS.white, { width: 4 }),
  actor(
    'pea',
    dots(
      [
        [304, 517],
        [320, 519],
      ],
      '#7ADB5E',
      4,
    ),
    { opens: { motion: 'hold', ms: 900, sound: null }, before: pea(312, 504, 13) },
  ),
  pip(
    { x: 392, y: 512, scale: 1.3, pose: 'point', mood: 'curious', pointAt: [450, 280] },
    {
      opens: { motion: 'squash', after: 700, sound: 'pop' },
      before: { mood: 'proud' },
      tap: 'hop',
      tapped: { mood: 'giggling' },
    },
  ),
  actor('why?', questionMark({ x: 490, y: 404, rotate: 10, scale: 0.8 }), { opens: { motion: 'appear', after: 1900 } }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#4B35A8', '#9560CF']),
    rays(),
    moon({ x: 300, y: 760, r: 290 }),
    drawPip({ x: 300, y: 490, scale: 3.8, helmet: true, view: 'threeQuarter', pose: 'jump', mood: 'laughing' }),
  ),
  pages: [firstStep, boing, tooHigh, tinyHop, sixTimes, greatHop, pop, supper],
};
