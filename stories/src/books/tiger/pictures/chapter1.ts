import {
  burst,
  COLOURS,
  earth,
  exclamationMark,
  flat,
  glow,
  hills,
  ink,
  jupiter,
  picture,
  questionMark,
  rays,
  shadow,
  sky,
  space,
  sparkle,
  sparkles,
  speechBubble,
  speedLines,
  stars,
  stroke,
  sun,
  telescope,
  times,
  tree,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { polka } from '../cast/polka';
import { tavi, taviFace, taviOutside } from '../cast/tavi';
import { cloudBank, cloudWall, RUST, wigglyJupiter } from '../scenery/clouds';
import { card, polkasRocket, leaves, snapshot, tabletop } from '../scenery/home';
import { camera, comb, mirror } from '../scenery/tools';

const cover = picture(
  sky('space'),
  jupiter({ x: 370, y: 250, r: 215, spot: false }),
  taviOutside(205, 450, 460, 'wave', 'proud', { holding: camera({ x: 56, y: -34, scale: 1.4, rotate: 10 }) }),
);

const bestStripes = picture(
  sky('day'),
  sun({ x: 480, y: 140, r: 44 }),
  hills({ y: 350 }),
  tree({ x: 70, y: 410, scale: 1.5 }),
  rays({ x: 250, y: 260, opacity: 0.22 }),
  ink.path('M150 470V530Q250 566 350 530V470Z', COLOURS.wood),
  ink.ellipse(250, 470, 100, 24, '#F0C78A'),
  tavi(250, 300, 350, 'wave', 'proud', { holding: mirror({ rotate: 18, scale: 1.1 }, taviFace(74, 'proud')) }),
  sparkles({ x: 100, y: 60, width: 300, height: 50, count: 5, colour: COLOURS.white }),
  leaves('#2E9459', { x: 20, y: 630 }),
  leaves('#2E9459', { x: 590, y: 640 }),
  ink.rect(440, 480, 40, 66, COLOURS.paper, { radius: 14 }),
  ink.path('M384 492Q392 440 460 440T536 492Z', COLOURS.gold),
  polka('thinking', { x: 460, y: 446, scale: 0.9, flip: true, waving: true }),
);

const stripesInTheSky = picture(
  sky('night'),
  stars({ height: 400 }),
  hills({ y: 420, far: '#33559A', near: '#1F5A66' }),
  speechBubble({
    x: 185,
    y: 205,
    width: 190,
    height: 170,
    towards: [140, 370],
    colour: '#FFF3D6',
    content: jupiter({ r: 62, spot: false }),
  }),
  ink.path('M62 532Q80 510 76 476H160Q156 510 176 532Z', COLOURS.wood),
  ink.ellipse(118, 476, 42, 11, '#F0C78A'),
  telescope({ x: 228, y: 530, scale: 1.15, aim: 38 }),
  polka('excited', { x: 108, y: 480, scale: 0.72, look: [1, 0] }),
  glow(390, 110, 30, COLOURS.gold),
  sparkle(390, 110, 13),
  shadow(450, 540, 160),
  tavi(450, 372, 290, 'jump', 'surprised', { flip: true, look: 'left' }),
  comb({ x: 330, y: 450, rotate: 150 }),
  stroke('M326 396v26M346 404v30', COLOURS.white, 4, { opacity: 0.7 }),
  exclamationMark({ x: 450, y: 170, scale: 1.2, rotate: 10 }),
);

const offTheyZoom = picture(
  space('off'),
  earth({ x: 70, y: 220, r: 30 }),
  glow(470, 160, 150, COLOURS.orange, 0.4),
  jupiter({ x: 470, y: 160, r: 74, spot: false, rotate: -12 }),
  speedLines({ x: 130, y: 320, rotate: -18 }),
  speedLines({ x: 440, y: 510, rotate: -18 }),
  polkasRocket('happy', { x: 300, y: 405, scale: 1.5, rotate: 72, flame: 1.1 }),
  taviOutside(240, 222, 230, 'point', 'determined', { look: 'right', tilt: -14 }),
);

const orangeWall = picture(
  tabletop(500),
  card(
    snapshot(
      cloudBank(-40, RUST, 130),
      cloudBank(200, RUST, 150),
      cloudBank(430, RUST, 150),
      taviOutside(290, 350, 400, 'hips', 'proud'),
    ),
    { x: 262, y: 270, scale: 1.65, rotate: -6 },
  ),
  burst({ x: 150, y: 478, r: 46 }),
  camera({ x: 130, y: 510, rotate: -6 }),
  polka('thinking', { x: 450, y: 540, scale: 1.15, flip: true, look: [1, -1] }),
  questionMark({ x: 496, y: 360, rotate: 12 }),
);

// Eleven Earths span Jupiter's width exactly.
const elevenEarths = picture(
  space('eleven'),
  jupiter({ x: 310, y: 260, r: 209, spot: false }),
  times(11, (i) => earth({ x: 120 + i * 38, y: 260, r: 19 })),
  speedLines({ x: 290, y: 478, rotate: 166, length: 110, spread: 70 }),
  polkasRocket('surprised', { x: 160, y: 490, scale: 1, rotate: 72 }),
);

const asBigAsHeCan = picture(
  cloudWall(130),
  rays({ opacity: 0.3 }),
  taviOutside(310, 335, 410, 'cheer', 'determined'),
  stroke('M112 262l-24-22M140 240l-10-30M508 262l24-22M484 240l10-30M196 530l-26 14M424 530l26 14', COLOURS.white, 8),
);

const thatTinySpot = picture(
  tabletop(520, '#FFE0B8'),
  card(
    snapshot(
      sky('space'),
      stars({ count: 14, height: 200 }),
      jupiter({ x: 270, y: 280, r: 235, spot: false }),
      flat.circle(510, 500, 7, COLOURS.gold),
    ),
    { x: 230, y: 235, scale: 1.4, rotate: -4 },
  ),
  flat.circle(334, 321, 17, 'none', { stroke: COLOURS.coral, width: 4 }),
  polka('laughing', { x: 236, y: 420, scale: 0.95, flying: true, waving: true, rotate: -20 }),
  tavi(456, 420, 310, 'shrug', 'surprised', { look: 'left' }),
  questionMark({ x: 462, y: 210, rotate: 10 }),
);

const secondBest = picture(
  space('grand'),
  wigglyJupiter(380, 250, 290),
  taviOutside(170, 440, 180, 'float', 'wonder', { view: 'back', tilt: 20 }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [bestStripes, stripesInTheSky, offTheyZoom, orangeWall, elevenEarths, asBigAsHeCan, thatTinySpot, secondBest],
};
