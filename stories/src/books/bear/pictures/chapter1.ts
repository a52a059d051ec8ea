import {
  blobPath,
  clip,
  cloud,
  COLOURS,
  dottedTrail,
  droplet,
  fade,
  flat,
  ground,
  hills,
  ink,
  INK,
  linear,
  picture,
  place,
  questionMark,
  rays,
  simpleFace,
  SIZE,
  sky,
  sleepMarks,
  soundWaves,
  space,
  speedLines,
  sphere,
  stars,
  stroke,
  sun,
  tree,
  tube,
  type FaceMood,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bo, boHead, boInProfile, boOnGround, paw, pillow } from '../cast/bo';
import { flit } from '../cast/flit';
import { curtainedWindow, DARK_WALL, headboard, quilt, room } from '../scenery/indoors';
import { branch, forest, logHouse, meadow, nightSky, tufts } from '../scenery/outdoors';
import { lamp, wagon } from '../scenery/props';

const SUNSET = ['#7B5CC4', '#F2859B', '#FFC477', '#FFE6A0'];

function settingSun(x: number, y: number, r: number, mood: FaceMood = 'calm'): string {
  return sun({ x, y, r, face: simpleFace({ mood, scale: 1.4 }) });
}

const cover = picture(
  sky(SUNSET),
  settingSun(400, 240, 125),
  ground({ y: 450, colour: '#4E9A6B' }),
  bo(205, 560, 390, { pose: 'run', mood: 'surprised', look: 'right' }),
);

const wideAwake = picture(
  room(DARK_WALL, 540),
  curtainedWindow(420, 110, 150, 150, sky(['#0E0B33', '#231C66'])),
  headboard(70, 170, 330),
  ink.rect(440, 420, 130, 170, COLOURS.wood, { radius: 10 }),
  ink.rect(458, 445, 94, 46, '#D58E4C', { radius: 6, width: 4 }),
  lamp({ x: 490, y: 288, scale: 1.1 }),
  pillow({ x: 335, y: 365, rotate: 12, scale: 0.95 }),
  boHead(190, 318, 260, 'worried', 'right'),
  quilt(50, 425, 370),
  paw(125, 425),
  paw(250, 415),
);

const chase = picture(
  sky(SUNSET),
  cloud({ x: 170, y: 130, colour: '#FFD3C4' }),
  settingSun(470, 265, 72),
  hills({ y: 345, far: '#C98A9E', near: '#5FA85E' }),
  logHouse({ x: 95, y: 362, scale: 0.36 }),
  flat.path('M-10 560Q260 540 400 450T500 380Q520 420 450 480T120 610H-10Z', '#F6D79B'),
  tufts(500, '#3C8350'),
  speedLines({ x: 245, y: 345, length: 50, spread: 50 }),
  wagon({ x: 135, y: 548, rotate: -6, scale: 0.95 }),
  boOnGround(328, 535, 270, { pose: 'run', mood: 'worried', look: 'right' }),
  droplet({ x: 268, y: 262, rotate: 130, scale: 0.7 }),
);

const treetop = picture(
  sky('dusk'),
  stars({ count: 16, height: 150 }),
  sun({ x: 470, y: 475, r: 55, outline: false }),
  ground({ y: 462, colour: '#8A5A9C', roll: 8 }),
  flat.path('M330 610Q470 440 640 560V610Z', '#54579A'),
  flat.path('M-60 610Q210 340 480 610Z', '#35706F'),
  tufts(555, '#4FA893'),
  dottedTrail('M590 545Q490 490 420 560Q340 500 250 492'),
  tree({ x: 210, y: 495, scale: 1.1, colour: '#2F8F6B' }),
  wagon({ x: 130, y: 520, scale: 0.5, rotate: -14 }),
  bo(218, 318, 215, { pose: 'reach', mood: 'sad', look: 'right', tilt: 8 }),
  stroke('M150 305q-14 2-20 14M280 312q14 2 18 14', COLOURS.paper, 3),
  questionMark({ x: 360, y: 150, rotate: 12 }),
);

const meeting = picture(
  sky(['#2B2273', '#6B429F', '#DB6F96']),
  stars({ count: 30, seed: 4, height: 350 }),
  forest(540, '#43307F', 110),
  branch(105),
  flit({ x: 405, y: 255, scale: 1.35, rotate: 180, flip: true, mood: 'excited', wings: 'folded' }),
  bo(180, 640, 410, { pose: 'shrug', mood: 'surprised', look: 'right', tilt: -6 }),
  [40, 200, 370].map((x) => cloud({ x, y: 585, scale: 1.35, colour: '#2F8F6B', outline: true })),
);

const lesson = picture(
  nightSky(5, 30),
  meadow(470),
  branch(150),
  flit({ x: 465, y: 385, scale: 0.78, mood: 'proud', wings: 'pointing', flip: true }),
  stroke('M372 150v50', COLOURS.paper, 4),
  lamp({ x: 372, y: 198, scale: 1.15 }),
  boOnGround(195, 535, 320, { pose: 'tiptoe', mood: 'curious', look: 'right' }),
  tube('M88 400Q60 462 200 468Q300 466 318 436m-26 0l28-4 2 28', COLOURS.gold, 7, 3.5),
  pillow({ x: 400, y: 520, scale: 0.55 }),
);

/** Half a page: the lamp stays where it is, and Bo's head is dark on the side away from it. */
function headAsEarth(top: number, head: string): string {
  return clip(
    flat.rect(0, top, SIZE, 300),
    flat.rect(0, top, 385, 300, linear(['#FFE9A8', '#F7A95C'], 0)),
    flat.rect(385, top, 215, 300, '#5A50B8'),
    stars({ seed: top, count: 24, x: 400, y: top, width: 200, height: 300 }),
    lamp({ x: 140, y: 118 + top * 0.78, scale: 1.1 }),
    head,
    flat.rect(385, top, 215, 300, INK, { opacity: 0.42 }),
  );
}

const dayAndNight = picture(
  headAsEarth(0, boInProfile('basking', { x: 385, y: 190, flip: true })),
  headAsEarth(300, boInProfile('amazed', { x: 385, y: 425 })),
  soundWaves({ x: 190, y: 200, colour: COLOURS.coral, gap: 16 }),
  soundWaves({ x: 200, y: 405, colour: COLOURS.coral, rotate: -10 }),
  tube('M-10 300H610', COLOURS.paper, 8),
);

// Seen from above the North Pole, where Earth turns anticlockwise.
const ARCTIC = [
  place(flat.path(blobPath(52, 'asia', 0.4), COLOURS.green), { x: 34, y: -46 }),
  place(flat.path(blobPath(40, 'america', 0.4), COLOURS.green), { x: -46, y: 38 }),
  place(flat.path(blobPath(24, 'europe', 0.4), COLOURS.green), { x: 66, y: 50 }),
  flat.path(blobPath(21, 'ice', 0.3), COLOURS.white),
];

const ridingTheWorld = picture(
  space(7),
  sun({ x: 20, y: 400, r: 80 }),
  flat.path('M310 235H600V565H310Z', fade('#07052A', 0.85, 0)),
  sphere({ colour: COLOURS.blue, surface: ARCTIC, x: 310, y: 400, r: 165, phase: 0.75, darkness: 0.62 }),
  place(
    [
      pillow({ x: -82, y: -14, scale: 0.48, rotate: -22 }),
      bo(0, 0, 190, { pose: 'sit', mood: 'wonder', look: 'left' }),
      flit({ x: 82, y: -42, scale: 0.52, wings: 'folded', mood: 'calm', rotate: 20 }),
    ],
    { x: 402, y: 270, rotate: 35 },
  ),
  tube('M275 208Q185 220 138 295m-4-34l3 36 34-12', COLOURS.gold, 8, 4),
);

const sunrise = picture(
  sky('dawn'),
  rays({ x: 150, y: 350, opacity: 0.25 }),
  settingSun(150, 335, 80, 'laughing'),
  hills({ y: 400, far: '#A9D49A', near: '#58B368' }),
  tufts(500, '#3C8350'),
  branch(120, '#58B368'),
  flit({ x: 450, y: 212, scale: 0.85, rotate: 180, wings: 'folded', mood: 'sleepy' }),
  sleepMarks({ x: 330, y: 230, scale: 0.7, flip: true }),
  boOnGround(335, 550, 270, { pose: 'cheer', mood: 'laughing' }),
  pillow({ x: 170, y: 515, scale: 0.65, rotate: -6 }),
);

export const pictures: ChapterPictures = {
  cover,
  pages: [wideAwake, chase, treetop, meeting, lesson, dayAndNight, ridingTheWorld, sunrise],
};
