import {
  burst,
  COLOURS,
  droplet,
  flat,
  glow,
  linear,
  hearts,
  musicNote,
  picture,
  place,
  rays,
  shadow,
  sky,
  soundWaves,
  sparkles,
  speechBubble,
  stroke,
  dottedTrail,
  type Bubble,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { moonCaptain } from '../cast/captain';
import { antenna } from '../cast/captainHead';
import { moonPip } from '../cast/pip';
import { blackSky, DUST, moonscape, spray } from '../scenery/moonscape';
import { pea, soupPot, spoon } from '../scenery/props';
import { lander } from '../scenery/vehicles';

/** A speech bubble with only a crossed-out sound in it. */
function silence(bubble: Bubble): string {
  const content = [soundWaves({ x: -34, gap: 17, colour: COLOURS.violet }), stroke('M-30 32L32-32', COLOURS.coral, 8)];
  return speechBubble({ width: 130, height: 108, content, ...bubble });
}

const peaSong = picture(
  moonscape(440, DUST.warm),
  shadow(345, 537, 250),
  moonCaptain({ x: 345, y: 535, scale: 0.98, pose: 'dance', mood: 'singing', nod: 6, aerial: false }),
  antenna({ x: 440, y: 130, rotate: 70 }),
  speechBubble({
    x: 135,
    y: 255,
    width: 120,
    height: 100,
    towards: [250, 322],
    content: place([pea(-20, 6, 17), musicNote({ x: 18 })], { opacity: 0.3 }),
  }),
  shadow(135, 542, 100),
  moonPip(135, 540, 155, { pose: 'think', mood: 'curious', look: 'right' }),
);

const shout = picture(
  moonscape(340),
  shadow(465, 397, 120),
  moonCaptain({ x: 465, y: 395, scale: 0.5, pose: 'carry', mood: 'singing', aerial: false, flip: true }),
  shadow(200, 545, 200),
  moonPip(195, 545, 320, { pose: 'point', mood: 'surprised', look: 'right' }),
  silence({ x: 350, y: 135, towards: [300, 225] }),
  shadow(430, 510, 120),
  antenna({ x: 380, y: 505, rotate: 80, scale: 1.6 }),
);

const noBong = picture(
  moonscape(390, DUST.cool),
  moonCaptain({ x: 120, y: 398, scale: 0.3, pose: 'dance', mood: 'singing', aerial: false }),
  shadow(350, 542, 340),
  soupPot({ x: 450, y: 540, scale: 1.05 }),
  moonPip(270, 540, 240, {
    pose: 'wave',
    mood: 'determined',
    look: 'right',
    holding: spoon({ rotate: 96 }),
  }),
  stroke('M385 345q30 14 38 50M408 328q32 18 40 56', COLOURS.white, 5, { opacity: 0.7 }),
  silence({ x: 445, y: 230, towards: [480, 380] }),
);

const dance = picture(
  moonscape(460),
  rays({ x: 360, y: 300, colour: COLOURS.pink, opacity: 0.12 }),
  shadow(370, 535, 190),
  spray({ x: 400, y: 530, scale: 0.7 }),
  moonCaptain({ x: 345, y: 500, scale: 0.92, rotate: 12, pose: 'dance', mood: 'laughing', nod: -16, aerial: false }),
  shadow(145, 537, 100),
  moonPip(145, 505, 175, { pose: 'jump', mood: 'determined', look: 'right', tilt: -8 }),
  stroke('M62 380q-12 22-4 46M228 370q12 20 8 40M520 290q18 24 14 54', COLOURS.gold, 5),
);

const feelingSmall = picture(
  moonscape(400, DUST.dim),
  glow(330, 390, 210, COLOURS.blue, 0.3),
  shadow(330, 470, 220),
  moonCaptain({ x: 330, y: 500, scale: 0.68, pose: 'sit', mood: 'sad', look: [0, 1], nod: 10, aerial: false }),
  droplet({ x: 355, y: 326, scale: 0.5 }),
  moonPip(130, 560, 150, { view: 'back', pose: 'walk' }),
);

const tink = picture(
  moonscape(520, DUST.dim),
  dottedTrail('M560 600Q580 470 500 440', COLOURS.gold, 7),
  moonCaptain({ x: 225, y: 715, scale: 1.45, pose: 'show', mood: 'surprised', look: [1, 0], aerial: false }),
  moonPip(438, 460, 175, { pose: 'tiptoe', flip: true, mood: 'shy', look: 'left', tilt: -16 }),
  burst({ x: 353, y: 328, r: 26 }),
);

const imHere = picture(
  blackSky('here'),
  glow(340, 330, 380, '#FF9D7A', 0.7),
  moonCaptain({ x: 175, y: 845, scale: 1.9, pose: 'show', mood: 'tender', look: [1, 0], aerial: false }),
  moonPip(445, 505, 225, { pose: 'stand', mood: 'happy', look: 'left', tilt: -8 }),
  soundWaves({ x: 372, y: 350, rotate: 180, gap: 20, colour: COLOURS.gold }),
  hearts({ x: 440, y: 205, scale: 0.9 }),
);

const mended = picture(
  moonscape(450, DUST.warm),
  lander({ x: 60, y: 460, scale: 0.5 }),
  glow(540, 350, 130, COLOURS.blue, 0.7),
  flat.path(
    'M330 480Q440 440 490 370Q540 320 610 350V520Z',
    linear([
      [0, DUST.noon],
      [0.6, DUST.warm],
      [1, DUST.warm, 0],
    ]),
  ),
  dottedTrail('M470 500Q540 450 510 420T545 360', COLOURS.violet),
  shadow(260, 540, 280),
  moonCaptain({
    x: 255,
    y: 590,
    scale: 1.05,
    pose: 'offer',
    mood: 'tender',
    look: [1, -1],
    rider: moonPip(-6, -6, 125, {
      pose: 'point',
      flip: true,
      mood: 'proud',
      holding: spoon({ rotate: 80, scale: 0.55 }),
    }),
  }),
  soundWaves({ x: 240, y: 165, rotate: 200, gap: 15, colour: COLOURS.gold }),
  sparkles({ x: 200, y: 100, width: 120, height: 60, count: 3 }),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#B8437F', '#FF9A7A']),
    rays(),
    moonPip(230, 560, 400, { pose: 'wave', mood: 'singing' }),
    place(silence({ x: 0, y: 0, towards: [-50, 70] }), { x: 460, y: 160, scale: 1.7 }),
  ),
  pages: [peaSong, shout, noBong, dance, feelingSmall, tink, imHere, mended],
};
