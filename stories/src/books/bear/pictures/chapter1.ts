import {
  clip,
  cloud,
  COLOURS,
  dottedTrail,
  droplet,
  earth,
  fade,
  flat,
  ground,
  hills,
  ink,
  INK,
  join,
  picture,
  place,
  questionMark,
  rays,
  simpleFace,
  SIZE,
  sky,
  sleepMarks,
  space,
  speedLines,
  stars,
  stroke,
  sun,
  tree,
  tube,
  type FaceMood,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { bo, boHead, boOnGround, paw, pillow } from '../cast/bo';
import { flit } from '../cast/flit';
import { curtainedWindow, DARK_WALL, headboard, quilt, room } from '../scenery/indoors';
import { branch, forest, logHouse, meadow, nightSky, tufts } from '../scenery/outdoors';
import { lamp, LAMPLIGHT, wagon } from '../scenery/props';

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
  speedLines({ x: 215, y: 300, length: 70 }),
  wagon({ x: 135, y: 548, rotate: -6, scale: 0.95 }),
  boOnGround(328, 535, 270, { pose: 'run', mood: 'determined', look: 'right' }),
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
  wagon({ x: 118, y: 520, scale: 0.5, rotate: -20 }),
  bo(222, 305, 205, { pose: 'reach', mood: 'sad', look: 'right', tilt: 8 }),
  cloud({ x: 215, y: 312, scale: 0.62, colour: '#3C9A75', outline: true }),
  questionMark({ x: 360, y: 150, rotate: 12 }),
);

const meeting = picture(
  sky(['#2B2273', '#6B429F', '#DB6F96']),
  stars({ count: 30, seed: 4, height: 350 }),
  forest(540, '#43307F', 110),
  branch(105),
  flit({ x: 405, y: 255, scale: 1.35, rotate: 180, mood: 'excited', wings: 'pointing' }),
  bo(180, 640, 410, { pose: 'shrug', mood: 'surprised', look: 'right', tilt: -6 }),
  [40, 200, 370].map((x) => cloud({ x, y: 585, scale: 1.35, colour: '#2F8F6B', outline: true })),
);

const lesson = picture(
  nightSky(5, 30),
  meadow(470),
  branch(150),
  flit({ x: 470, y: 385, scale: 0.72, mood: 'proud', wings: 'raised', rotate: -12 }),
  stroke('M372 150v50', COLOURS.paper, 4),
  lamp({ x: 372, y: 198, scale: 1.15 }),
  boOnGround(195, 535, 320, { pose: 'tiptoe', mood: 'curious', look: 'right' }),
  tube('M88 400Q60 462 200 468Q300 466 318 436m-26 0l28-4 2 28', COLOURS.gold, 7, 3.5),
  pillow({ x: 400, y: 520, scale: 0.55 }),
);

/** Bo's head beside the lamp, dark on the side that is turned away from it. */
function headAsEarth(y: number, look: 'left' | 'right'): string {
  const facingLamp = look === 'left';
  return join(
    flat.path(`M150 ${y}L385 ${y - 92}V${y + 108}Z`, LAMPLIGHT, { opacity: 0.3 }),
    lamp({ x: 150, y: y - 80, scale: 1.1 }),
    bo(385, y + 290, 400, { look, mood: facingLamp ? 'happy' : 'wonder' }),
    flat.path(`M385 ${y - 125}H600V${y + 200}H385Z`, fade(INK, 0.62, 0)),
  );
}

const dayAndNight = picture(
  sky(['#F2A65A', '#FFD98F']),
  clip(flat.rect(0, 0, SIZE, 300), flat.rect(385, 0, 215, 300, '#39348F'), headAsEarth(185, 'left')),
  clip(flat.rect(0, 300, SIZE, 300), flat.rect(385, 300, 215, 300, '#39348F'), headAsEarth(435, 'right')),
  tube('M-10 300H610', COLOURS.paper, 8),
);

const ridingTheWorld = picture(
  space(7),
  sun({ x: 20, y: 400, r: 80 }),
  flat.path('M310 235H600V565H310Z', fade('#07052A', 0.85, 0)),
  earth({ x: 310, y: 400, r: 165, phase: 0.75, darkness: 0.62 }),
  place(
    [
      pillow({ x: -82, y: -14, scale: 0.48, rotate: -22 }),
      bo(0, 0, 190, { pose: 'sit', mood: 'wonder', look: 'left' }),
      flit({ x: 82, y: -42, scale: 0.52, wings: 'folded', mood: 'calm', rotate: 20 }),
    ],
    { x: 392, y: 268, rotate: 28 },
  ),
  tube('M290 205Q180 212 128 300m-4-34l3 36 34-12', COLOURS.gold, 8, 4),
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
