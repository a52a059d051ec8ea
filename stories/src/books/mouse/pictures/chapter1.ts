import {
  actor,
  cloud,
  COLOURS,
  dottedTrail,
  earth,
  fade,
  flat,
  glow,
  ink,
  moon,
  picture,
  place,
  polar,
  porthole,
  questionMark,
  rocket,
  shadow,
  sky,
  speechBubble,
  speedLines,
  star,
  stars,
  sun,
  thoughtBubble,
  type Point,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { captain } from '../cast/captain';
import { ladybug } from '../cast/dot';
import { pip } from '../cast/pip';
import { BEFORE_DAWN, daisy, garden, MIDNIGHT, shed, shedInside } from '../scenery/garden';
import { cheese, flowerpot, gardenMoon, lamp, pea, teacup } from '../scenery/props';

const teacupBed = picture(
  garden(MIDNIGHT, 440),
  actor('moon', gardenMoon(430, 160, 76, 0.5), {
    opens: { motion: 'glide', x: -40, y: 120 },
    tap: 'swell',
    pivot: 'middle',
  }),
  daisy({ x: 60, y: 560, scale: 1.35, rotate: 3 }),
  daisy({ x: 548, y: 600, scale: 1.05, flip: true, colour: COLOURS.pink }),
  teacup({
    x: 290,
    y: 525,
    scale: 1.1,
    sleeper: actor('pip', pip(-18, -62, 230, { pose: 'think', mood: 'shy', look: 'right' }), {
      idle: 'breathe',
      tap: 'wiggle',
      tapped: pip(-18, -62, 230, { pose: 'think', mood: 'laughing', look: 'right' }),
    }),
  }),
  actor('dot', ladybug({ x: 405, y: 392, scale: 0.8, rotate: 8 }), { tap: 'hop' }),
);

const thinningMoon = picture(
  garden(BEFORE_DAWN, 500),
  gardenMoon(128, 200, 48, 0.6),
  gardenMoon(255, 138, 48, 0.72),
  gardenMoon(372, 138, 48, 0.81),
  gardenMoon(484, 200, 48, 0.89),
  flowerpot({ x: 290, y: 640, scale: 1.25 }),
  pip(285, 492, 240, { pose: 'reach', mood: 'worried', look: 'up' }),
  daisy({ x: 450, y: 690, scale: 0.85, colour: COLOURS.pink }),
  ladybug({ x: 462, y: 458, scale: 0.85, mood: 'surprised' }),
  daisy({ x: 50, y: 680, scale: 0.9 }),
);

const accused = picture(
  garden(MIDNIGHT, 430),
  shadow(400, 532, 260),
  captain({
    x: 392,
    y: 530,
    scale: 1.05,
    rotate: -4,
    pose: 'carry',
    mood: 'booming',
    look: [-1, 1],
    nod: -6,
    inLeft: lamp({ y: 6, scale: 0.85 }),
    inRight: cheese(-8, -34, 54),
  }),
  shadow(130, 530, 130),
  pip(128, 528, 170, { pose: 'hold', mood: 'surprised', look: 'up', holding: pea(0, 10, 25) }),
  questionMark({ x: 112, y: 306, rotate: -12 }),
);

const tumble = picture(
  garden(BEFORE_DAWN, 390),
  shed({ x: 455, y: 410, scale: 0.95 }),
  speedLines({ x: 440, y: 424, length: 50, spread: 24, rotate: -30 }),
  cheese(466, 374, 40),
  lamp({ x: 396, y: 342, scale: 0.7 }),
  shadow(235, 508, 320),
  captain({ x: 350, y: 448, scale: 0.7, rotate: -80, pose: 'sprawl', mood: 'proud', nod: 62 }),
  star(104, 300, 15),
  star(156, 272, 12, COLOURS.pink, 20),
  star(214, 246, 14, COLOURS.gold, 40),
  pip(462, 548, 130, { pose: 'run', mood: 'determined', look: 'up' }),
);

const thinSlice = picture(
  shedInside(420),
  ink.path('M70 420V230Q140 140 210 230V420Z', '#4A50AC'),
  flat.path('M70 420H210L470 600H60Z', fade(COLOURS.gold, 0.4)),
  lamp({ x: 136, y: 325 }),
  flat.path('M250 478L480 600H640V540L350 462Z', '#1F1957', { opacity: 0.6 }),
  cheese(300, 356, 124, 0.86),
  glow(450, 440, 150, COLOURS.lilac, 0.25),
  pip(455, 545, 215, { pose: 'tiptoe', flip: true, mood: 'worried', look: 'left' }),
);

/** What Pip sees of the cheese from one place on her way round. */
function glimpse(x: number, y: number, towards: Point, phase: number): string {
  return thoughtBubble({
    x,
    y,
    width: 100,
    height: 100,
    towards,
    colour: '#D9D0FF',
    content: [flat.circle(0, 0, 43, '#1E1859'), cheese(0, 0, 35, phase)],
  });
}

const aroundTheCheese = picture(
  shedInside(190),
  glow(120, 330, 330, COLOURS.gold, 0.55),
  flat.path('M320 340L600 320V410L320 366Z', '#1F1957', { opacity: 0.6 }),
  dottedTrail('M480 360Q470 520 330 520Q190 520 184 400', COLOURS.gold),
  lamp({ x: 92, y: 255, scale: 0.9 }),
  cheese(330, 300, 66, 0.75),
  pip(478, 345, 120, { pose: 'tiptoe', flip: true, mood: 'worried', look: 'left' }),
  glimpse(455, 142, [474, 216], 0.88),
  pip(325, 526, 135, { pose: 'tiptoe', flip: true, mood: 'curious', look: 'up' }),
  glimpse(470, 462, [392, 446], 0.75),
  pip(190, 400, 165, { pose: 'cheer', mood: 'laughing' }),
  glimpse(205, 138, [192, 222], 0.5),
);

// The Sun is at the left, so that is the lit half of the Earth and of the Moon all the way round.
const orbit = [
  sun({ x: -120, r: 34 }),
  flat.circle(55, 0, 76, 'none', { stroke: COLOURS.lilac, width: 3, dash: '4 8' }),
  earth({ x: 55, r: 30, phase: 0.75, darkness: 0.6 }),
  [0, 90, 180, 270].map((angle) => {
    const [x, y] = polar(angle, 76, [55, 0]);
    return moon({ x, y, r: 17, phase: 0.75, darkness: 0.7 });
  }),
];

const sunnySide = picture(
  sky(['#7766C9', '#D987B0', '#FFD29A']),
  cloud({ x: 520, y: 540, colour: '#FFE0D2', scale: 1.3 }),
  speechBubble({ x: 290, y: 172, width: 390, height: 226, towards: [384, 312], colour: '#28206E', content: orbit }),
  captain({ x: 250, y: 830, scale: 1.35, mood: 'surprised', look: [1, -1], nod: 16 }),
  pip(452, 432, 150, { pose: 'point', flip: true, mood: 'laughing' }),
);

const liftOff = picture(
  garden(BEFORE_DAWN, 560),
  gardenMoon(500, 130, 40, 0.88),
  place(
    [
      rocket({ scale: 1.75, flame: 1.1 }),
      porthole(
        0,
        -40,
        118,
        captain({
          x: -40,
          y: 190,
          scale: 0.76,
          mood: 'proud',
          rider: pip(0, 24, 128, { pose: 'wave', mood: 'laughing' }),
        }),
      ),
    ],
    { x: 290, y: 262, rotate: 20 },
  ),
  cloud({ x: 70, y: 580, scale: 1.4, colour: '#FFE6D8' }),
  cloud({ x: 270, y: 606, scale: 1.4, colour: '#FFD6D0' }),
  daisy({ x: 474, y: 770, scale: 0.9 }),
  ladybug({ x: 486, y: 526, scale: 0.85, mood: 'excited', waving: true }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(MIDNIGHT),
    stars({ count: 24 }),
    gardenMoon(280, 290, 235, 0.83),
    pip(365, 560, 410, { pose: 'think', mood: 'curious', look: 'left' }),
  ),
  pages: [teacupBed, thinningMoon, accused, tumble, thinSlice, aroundTheCheese, sunnySide, liftOff],
};
