import {
  cabin,
  COLOURS,
  droplet,
  earth,
  flat,
  glow,
  heart,
  INK,
  ink,
  join,
  picture,
  place,
  porthole,
  rays,
  sky,
  speechBubble,
  stroke,
  times,
  zoom,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { ela, spaceEla } from '../cast/ela';
import { pinch, shell } from '../cast/pinch';
import { emptySpace, littleMoon, oddAsteroid, parentAsteroid } from '../scenery/belt';
import { crayon, drawing, gallery, roundHoleBox } from '../scenery/collection';

/** Arrows that press towards 0,0 from all round, ending `reach` away. */
function pull(reach: number, size: number): string {
  const arrow = place(ink.path('M0 0L13-15H5V-30H-5V-15H-13Z', COLOURS.coral, { width: 3 }), {
    y: -reach,
    scale: size,
  });
  return join(times(8, (i) => place(arrow, { rotate: i * 45 })));
}

const stormyScribble = stroke('M170 120c-30-40 60-60 60-20s-70 30-40-10s90-20 70 16s-70 0-30-24s80 10 44 36', INK, 6);

const roundPinch = join(
  flat.circle(0, 0, 52, 'none', { stroke: COLOURS.violet, width: 7 }),
  stroke('M-16-10h.1M16-10h.1', COLOURS.violet, 10),
  stroke('M-12 16H12', COLOURS.violet, 6),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#7A5AD6', '#43309C']),
    rays(),
    oddAsteroid('bone', { x: 300, y: 445, scale: 2.5, rotate: -8 }),
    spaceEla(295, 250, 340, { pose: 'sit', mood: 'curious' }),
  ),
  pages: [
    picture(
      emptySpace('teal', 2),
      oddAsteroid('bone', { x: 320, y: 185, scale: 2, rotate: 12 }),
      spaceEla(165, 425, 240, {
        pose: 'float',
        mood: 'worried',
        look: 'up',
        tilt: 8,
        holding: roundHoleBox({ x: 52, y: -4, scale: 0.72 }),
      }),
      pinch({ x: 450, y: 500, helmet: true, mood: 'surprised', scale: 0.75, rotate: 10 }),
    ),
    picture(
      sky(['#FFE6C4', '#F2B98E']),
      stroke('M0 90H600M0 400H600', '#D99A70', 4),
      (['potato', 'peanut', 'top'] as const).map((shape, i) => {
        const [x, y] = [150 + i * 150, i === 1 ? 160 : 255];
        return porthole(x, y, 72, [
          emptySpace('blue', i),
          oddAsteroid(shape, { x, y, scale: 0.64, rotate: i * 14 - 24 }),
        ]);
      }),
      ela(300, 440, 290, { pose: 'hips', mood: 'worried', look: 'up' }),
      roundHoleBox({ x: 130, y: 470, rotate: -24, scale: 0.7 }),
      pinch({ x: 470, y: 505, mood: 'happy', scale: 0.7 }),
    ),
    picture(
      cabin({ r: 90, wall: '#CDEFE6', trim: COLOURS.coral }),
      speechBubble({
        x: 300,
        y: 215,
        width: 450,
        height: 290,
        towards: [385, 425],
        content: [
          place([earth({ r: 72 }), pull(78, 1.2)], { x: -80 }),
          place([oddAsteroid('potato', { scale: 0.45 }), pull(46, 0.45)], { x: 135 }),
        ],
      }),
      ela(190, 475, 230, { pose: 'hips', mood: 'worried', look: 'right' }),
      pinch({ x: 410, y: 540, mood: 'happy', claws: 1 }),
    ),
    picture(
      sky(['#FF8A6B', '#B8407A']),
      rays({ x: 200, y: 250 }),
      roundHoleBox({ x: 430, y: 170, rotate: 32, scale: 0.75 }),
      stormyScribble,
      ela(215, 340, 380, { pose: 'jump', mood: 'worried', look: 'left' }),
      glow(440, 440, 150, '#3B2A8C', 0.8),
      pinch({ x: 440, y: 500, mood: 'sad', scale: 1.1 }),
      droplet({ x: 385, y: 455, scale: 0.5 }),
    ),
    picture(
      cabin({ x: 300, y: 130, r: 68, wall: '#8E92D6', trim: '#5B5FB0', view: emptySpace('deep', 4) }),
      glow(260, 350, 240, COLOURS.paper, 0.5),
      ela(215, 370, 310, { pose: 'wave', mood: 'sad', look: 'right', tilt: 5 }),
      drawing(roundPinch, { x: 410, y: 315, scale: 0.95, rotate: 8 }),
      shell({ x: 420, y: 515, scale: 1.15 }),
      crayon({ x: 320, y: 490, rotate: 40 }),
    ),
    picture(
      zoom(cabin({ wall: '#FFD9C0', x: 330, y: 200, r: 70, view: emptySpace('plum') }), {
        x: 350,
        y: 320,
        scale: 1.35,
      }),
      ela(180, 340, 370, { pose: 'point', mood: 'shy', look: 'right', tilt: 4 }),
      drawing(pinch({ y: 54, scale: 0.88, mood: 'happy' }), { x: 400, y: 270, scale: 1.2, rotate: 8 }),
      shell({ x: 420, y: 535, scale: 1.3, peeking: true }),
      heart({ x: 305, y: 455, scale: 0.8, rotate: -14 }),
      crayon({ x: 430, y: 120, rotate: 60 }, COLOURS.coral),
    ),
    picture(
      cabin({
        x: 395,
        y: 290,
        r: 95,
        view: [emptySpace('teal', 3), parentAsteroid(385, 305, 46), littleMoon(452, 255, 10)],
      }),
      gallery(
        (['bone', 'potato', 'peanut', 'top'] as const).map((shape) => oddAsteroid(shape, { scale: 0.68, rotate: -12 })),
      ),
      ela(180, 375, 280, { pose: 'point', mood: 'curious', look: 'right', tilt: -8 }),
      pinch({ x: 390, y: 530, mood: 'laughing', claws: 2, scale: 0.85 }),
      crayon({ x: 426, y: 452, rotate: 20, scale: 0.8 }, COLOURS.teal),
    ),
  ],
};
