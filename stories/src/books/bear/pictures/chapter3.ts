import {
  COLOURS,
  exclamationMark,
  flat,
  glow,
  ink,
  linear,
  picture,
  place,
  rays,
  shadow,
  sky,
  soundWaves,
  star,
  stars,
  stroke,
  times,
  tube,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bo, boHead, boOnGround, paw, pillow } from '../cast/bo';
import { flit } from '../cast/flit';
import { goose } from '../cast/goose';
import { curtainedWindow, DARK_WALL, headboard, quilt, room } from '../scenery/indoors';
import { forest, logHouse, meadow, NIGHT_GRASS, nightSky, tufts } from '../scenery/outdoors';
import { lamp, LAMPLIGHT } from '../scenery/props';
import {
  AS_DUCK,
  AS_GREAT_BEAR,
  AS_LINES,
  AS_MONSTER,
  crown,
  dipper,
  sandwich,
  SAUCEPAN,
  swan,
} from '../scenery/starPictures';

/** The saucepan upside down, with the middle of its rim at x,y. */
function panHat(x: number, y: number, scale: number): string {
  return place(place(SAUCEPAN, { x: -53 }), { x, y, scale, rotate: 172, flip: true });
}

const cover = picture(
  sky('night'),
  dipper(AS_LINES, { x: 345, y: 135, scale: 1.4 }),
  bo(330, 850, 620, { mood: 'surprised' }),
  panHat(330, 322, 2),
);

const underTheBed = picture(
  room(DARK_WALL, 430),
  curtainedWindow(170, 70, 300, 170, [nightSky(31, 20), dipper(AS_MONSTER, { x: 325, y: 155, scale: 0.72 })]),
  flat.rect(50, 350, 500, 175, '#17123F'),
  glow(280, 460, 210, LAMPLIGHT, 0.45),
  boHead(240, 445, 215, 'worried', 'up'),
  paw(150, 522),
  paw(320, 522),
  pillow({ x: 425, y: 475, scale: 0.72, rotate: -5 }),
  ink.path(
    'M50 300Q160 280 250 268Q380 284 550 300V372q-31 22-62 0t-63 0t-62-6t-63-6t-62 0t-63 6t-62 6t-63 0Z',
    '#E8607A',
  ),
  times(6, (i) => star(105 + i * 78, 322 + (i % 2) * 8, 14, COLOURS.gold, i * 20)),
  tube('M48 535V250M552 535V270', '#D58E4C', 22),
);

const drawing = picture(
  room('#8A5F9E', 250),
  lamp({ x: 335, y: 182, scale: 0.95 }),
  bo(190, 420, 350, { mood: 'worried', look: 'down' }),
  flit({ x: 440, y: 195, scale: 0.85, mood: 'thinking', wings: 'folded', look: [-1, 1] }),
  ink.path('M-10 296H610V610H-10Z', linear(['#E0A463', COLOURS.wood])),
  ink.rect(85, 300, 430, 245, '#23266E', { rotate: -3, radius: 6, stroke: COLOURS.paper }),
  dipper([AS_MONSTER, AS_LINES], { x: 310, y: 420, scale: 1.15, rotate: -3 }),
  tube('M60 570l80 6', COLOURS.pink, 12, 4),
  tube('M440 574l80-14', COLOURS.gold, 12, 4),
  tube('M262 276L288 358', COLOURS.pink, 11, 4),
  paw(270, 305),
  paw(112, 305),
);

const shoo = picture(
  nightSky(33, 40, 'plum'),
  dipper(AS_MONSTER, { x: 275, y: 175, scale: 1.3, rotate: 4 }),
  meadow(480),
  logHouse({ x: 55, y: 510, scale: 0.75 }),
  boOnGround(290, 555, 225, { pose: 'point', mood: 'worried', look: 'up' }),
  panHat(287, 364, 0.9),
  pillow({ x: 245, y: 500, scale: 0.5, rotate: -12 }),
  stroke('M345 520q8 8 0 16M358 516q10 12 0 24', COLOURS.ice, 3),
  soundWaves({ x: 362, y: 402, scale: 0.35, rotate: -40, count: 2 }),
);

const duck = picture(
  nightSky(34, 40, 'teal'),
  dipper(AS_DUCK, { x: 335, y: 185, scale: 1.3 }),
  meadow(530),
  flit({ x: 440, y: 375, scale: 0.9, mood: 'laughing', wings: 'raised', rotate: 10 }),
  bo(215, 680, 380, { pose: 'think', mood: 'curious', look: 'up' }),
  panHat(207, 356, 1.4),
);

const itFits = picture(
  nightSky(35, 40),
  rays({ x: 445, y: 250, opacity: 0.08 }),
  glow(445, 250, 200, COLOURS.ice, 0.4),
  meadow(520),
  boOnGround(165, 560, 300, {
    pose: 'reach',
    mood: 'wonder',
    look: 'right',
    holding: place(dipper(SAUCEPAN, { x: 150, y: 49 }), { rotate: -46, scale: 1 }),
  }),
  flit({ x: 425, y: 440, scale: 0.62, mood: 'excited', look: [0, -1] }),
);

const laughing = picture(
  nightSky(36, 40),
  swan({ x: 155, y: 235, scale: 1.05 }),
  crown({ x: 300, y: 125 }),
  sandwich({ x: 440, y: 230, scale: 1.1, rotate: 8 }),
  meadow(400),
  shadow(230, 525, 290),
  bo(230, 560, 280, { pose: 'jump', mood: 'laughing', tilt: -62 }),
  flit({ x: 455, y: 420, scale: 0.8, wings: 'folded', mood: 'laughing', rotate: 55 }),
  place(SAUCEPAN, { x: 440, y: 555, scale: 0.55, rotate: -8 }),
);

const greatBear = picture(
  sky('space'),
  stars({ seed: 37 }),
  dipper(AS_GREAT_BEAR, { x: 232, y: 180, scale: 0.96 }),
  forest(540),
  flat.path('M20 610Q300 440 600 610Z', NIGHT_GRASS),
  tufts(570, '#4FA893'),
  bo(300, 545, 190, { pose: 'wave', view: 'back' }),
  flit({ x: 430, y: 430, scale: 0.5, look: [0, -1], wings: 'raised' }),
  pillow({ x: 205, y: 522, scale: 0.42, rotate: -14 }),
);

const post = picture(
  room(DARK_WALL, 560),
  curtainedWindow(245, 100, 300, 290, [nightSky(38), goose({ x: 425, y: 195 })]),
  soundWaves({ x: 335, y: 195, rotate: 215, scale: 0.55, colour: COLOURS.gold }),
  headboard(-30, 290, 270),
  pillow({ x: 320, y: 485, scale: 0.7, rotate: 10 }),
  bo(160, 660, 380, { mood: 'surprised', look: 'right' }),
  quilt(0, 520, 420),
  exclamationMark({ x: 160, y: 215, rotate: -8 }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [underTheBed, drawing, shoo, duck, itFits, laughing, greatBear, post],
};
