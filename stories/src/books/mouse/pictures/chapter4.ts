import {
  actor,
  burst,
  COLOURS,
  darken,
  dottedTrail,
  droplet,
  flat,
  glow,
  hearts,
  linear,
  musicNote,
  picture,
  place,
  rays,
  shadow,
  sky,
  soundWaves,
  speechBubble,
  stroke,
  type Bubble,
  type Cue,
} from '../../../kit';
import type { ChapterPictures } from '../../book';
import { moonCaptain } from '../cast/captain';
import { antenna } from '../cast/captainHead';
import { drawPip, moonPip } from '../cast/pip';
import { blackSky, DUST, moonscape } from '../scenery/moonscape';
import { pea, soupPot, spoon, SPOON_AERIAL } from '../scenery/props';
import { lander } from '../scenery/vehicles';

/** A speech bubble with only a crossed-out sound in it. */
function silence(bubble: Bubble): string {
  const content = [soundWaves({ x: -34, gap: 17, colour: COLOURS.violet }), stroke('M-30 32L32-32', COLOURS.coral, 8)];
  return speechBubble({ width: 130, height: 108, content, ...bubble });
}

/** From the moment that the antenna falls until the helmets touch, nothing on a page makes a sound. */
function silently(motion: Extract<Cue, string>, figures: Partial<Exclude<Cue, string>> = {}): Cue {
  return { motion, ...figures, sound: null };
}

const peaSong = picture(
  moonscape(440, DUST.warm),
  moonCaptain(
    { x: 350, y: 535, scale: 1, pose: 'dance', mood: 'singing', lookAt: [100, 200], nod: -10, aerial: false },
    { opens: { motion: 'swing', turn: 4, ms: 1400 }, tap: silently('wiggle'), tapped: { mood: 'laughing' } },
  ),
  actor('antenna', antenna({ x: 420, y: 118, rotate: 64, scale: 1.1 }), {
    opens: silently('glide', { x: -60, y: 64, turn: -54, after: 1100, ms: 1400 }),
    tap: silently('wiggle'),
    pivot: [420, 118],
  }),
  actor('song', silence({ x: 142, y: 280, towards: [250, 300] }), {
    opens: silently('hold', { ms: 1500 }),
    before: speechBubble({
      x: 142,
      y: 280,
      width: 130,
      height: 108,
      towards: [250, 300],
      content: [pea(-22, 6, 17), musicNote({ x: 18 })],
    }),
  }),
  moonPip(
    { x: 130, y: 528, scale: 1.1, pose: 'think', mood: 'curious', lookAt: [330, 280] },
    {
      opens: silently('hold', { ms: 1700 }),
      before: { mood: 'laughing' },
      tap: silently('shiver'),
      tapped: { mood: 'worried' },
    },
  ),
);

const shout = picture(
  moonscape(340),
  dottedTrail('M380 480Q500 420 460 356', darken(DUST.noon, 0.35), 7),
  moonCaptain(
    { x: 465, y: 346, scale: 0.24, pose: 'march', mood: 'singing', lookAt: [600, 200], nod: -10, aerial: false },
    { opens: silently('walk', { x: -40, ms: 2600 }), tap: silently('hop') },
  ),
  moonPip(
    { x: 200, y: 540, scale: 2.6, pose: 'point', mood: 'calling', lookAt: [460, 280], pointAt: [420, 490] },
    { opens: silently('lunge', { turn: 8, ms: 1200 }), tap: silently('squash'), tapped: { mood: 'shouting' } },
  ),
  actor('shout', silence({ x: 320, y: 190, towards: [280, 310] }), { opens: silently('appear', { after: 500 }) }),
  shadow(430, 516, 120),
  actor('antenna', antenna({ x: 380, y: 508, rotate: 82, scale: 1.8 }), { tap: silently('wiggle') }),
);

const noBong = picture(
  moonscape(390, DUST.cool),
  dottedTrail('M150 520Q60 450 100 402', darken(DUST.cool, 0.35), 7),
  moonCaptain(
    { x: 100, y: 394, scale: 0.18, pose: 'dance', mood: 'singing', lookAt: [0, 250], aerial: false },
    { idle: 'sway', tap: silently('hop') },
  ),
  shadow(456, 532, 240),
  actor('pot', soupPot({ x: 456, y: 532, scale: 1.35 }), {
    opens: silently('shiver', { after: 400, ms: 1600 }),
    tap: silently('shiver'),
  }),
  moonPip(
    {
      x: 248,
      y: 532,
      scale: 2.7,
      pose: 'wave',
      mood: 'cross',
      lookAt: [430, 420],
      holding: spoon({ rotate: 86, scale: 1.1 }),
    },
    {
      opens: silently('swing', { turn: -10 }),
      before: { mood: 'straining' },
      tap: silently('swing', { turn: -10 }),
      tapped: { mood: 'straining' },
    },
  ),
  stroke('M375 315q30 14 38 44M398 298q32 18 40 52', COLOURS.white, 5, { opacity: 0.7 }),
  actor('no bong', silence({ x: 455, y: 210, towards: [480, 370] }), { opens: silently('appear', { after: 1500 }) }),
);

const dance = picture(
  moonscape(460),
  rays({ x: 360, y: 300, colour: COLOURS.pink, opacity: 0.12 }),
  moonCaptain(
    {
      x: 375,
      y: 530,
      scale: 1.02,
      rotate: 7,
      pose: 'dance',
      mood: 'eager',
      lookAt: [140, 420],
      nod: 14,
      aerial: false,
    },
    {
      opens: silently('swing', { turn: 9, after: 1200, ms: 2800 }),
      before: { mood: 'laughing' },
      tap: silently('hop'),
      tapped: { mood: 'laughing' },
    },
  ),
  shadow(140, 530, 70),
  moonPip(
    { x: 140, y: 490, scale: 1.25, aloft: true, pose: 'jump', mood: 'shouting', pointAt: [370, 160] },
    {
      opens: silently('wiggle', { ms: 1500 }),
      before: { mood: 'calling' },
      tap: silently('shiver'),
      tapped: { mood: 'cross' },
    },
  ),
  stroke('M76 400q-12 22-4 46M196 372q12 10 12 28M470 470q22 14 26 40', COLOURS.gold, 5),
);

const feelingSmall = picture(
  moonscape(400, DUST.dim),
  glow(370, 380, 210, COLOURS.blue, 0.3),
  shadow(385, 468, 230),
  actor(
    'sitting down',
    moonCaptain(
      {
        x: 370,
        y: 500,
        scale: 0.78,
        aloft: true,
        pose: 'sit',
        mood: 'sad',
        lookAt: [600, 520],
        nod: 20,
        aerial: false,
      },
      {
        opens: silently('hold', { ms: 1800 }),
        before: { y: 468, pose: 'hail', mood: 'alarmed', lookAt: [600, 200], nod: -10 },
        tap: silently('hold'),
        tapped: { mood: 'alarmed' },
      },
    ),
    { opens: silently('squash', { after: 1800 }), pivot: [370, 468] },
  ),
  actor('tear', droplet({ x: 366, y: 296, scale: 0.42 }), { opens: silently('dawn', { after: 2300, ms: 900 }) }),
  moonPip(
    { x: 130, y: 430, scale: 0.8, pose: 'walk', mood: 'worried', lookAt: [370, 300] },
    { opens: silently('walk', { x: -170, after: 2200 }), tap: silently('hold'), tapped: { mood: 'determined' } },
  ),
);

const tink = picture(
  moonscape(520, DUST.dim),
  moonCaptain(
    { x: 225, y: 700, scale: 1.45, aloft: true, pose: 'palm', mood: 'surprised', lookAt: [420, 350], aerial: false },
    { opens: silently('hold', { ms: 1500 }), before: { mood: 'sad' }, tap: 'hold', tapped: { mood: 'tender' } },
  ),
  moonPip(
    { x: 420, y: 434, scale: 1.45, aloft: true, pose: 'tiptoe', mood: 'shy', lookAt: [250, 300] },
    {
      opens: silently('leap', { x: 150, y: 190, ms: 1600 }),
      before: { mood: 'determined' },
      tap: { motion: 'lunge', turn: -5, ms: 700, sound: 'twinkle' },
      tapped: { mood: 'calm' },
    },
  ),
  actor('tink', burst({ x: 363, y: 338, r: 19 }), {
    opens: { motion: 'appear', after: 1400, sound: 'twinkle' },
    pivot: 'middle',
  }),
);

const imHere = picture(
  blackSky('here'),
  glow(340, 330, 380, '#FF9D7A', 0.7),
  moonCaptain(
    { x: 150, y: 890, scale: 2.15, aloft: true, pose: 'palm', mood: 'touched', lookAt: [440, 370], aerial: false },
    { opens: silently('hold', { ms: 1800 }), before: { mood: 'surprised' }, tap: 'hold', tapped: { mood: 'tender' } },
  ),
  moonPip(
    { x: 436, y: 494, scale: 2.15, aloft: true, mood: 'talking', lookAt: [200, 290], reachFor: [340, 420] },
    { tap: 'hold', tapped: { mood: 'calm' } },
  ),
  actor('voice', soundWaves({ x: 384, y: 366, rotate: 192, gap: 19, colour: COLOURS.white }), {
    opens: { motion: 'appear', after: 500, ms: 1100, sound: 'hum' },
    pivot: 'right',
    idle: 'shimmer',
  }),
  actor('hearts', hearts({ x: 500, y: 272, scale: 0.8 }), { opens: { motion: 'dawn', after: 1800 }, idle: 'float' }),
);

const mending = [
  actor('spoon', SPOON_AERIAL, {
    opens: { motion: 'leap', x: 90, y: -10, turn: 100, after: 300, sound: 'pop' },
    tap: 'wiggle',
  }),
  actor('signal', soundWaves({ x: -4, y: -58, rotate: 195, gap: 13, colour: COLOURS.gold }), {
    opens: { motion: 'dawn', after: 1700, ms: 700 },
    idle: 'shimmer',
  }),
];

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
  moonCaptain(
    {
      x: 235,
      y: 592,
      scale: 1.12,
      aloft: true,
      pose: 'offer',
      mood: 'tender',
      lookAt: [370, 150],
      aerial: mending,
      rider: moonPip(
        { x: 0, y: 0, scale: 1, aloft: true, pose: 'reach', mood: 'happy', reachFor: [-110, -40] },
        { tap: 'hop', tapped: { mood: 'proud' } },
      ),
    },
    { tap: 'hold', tapped: { mood: 'sheepish' } },
  ),
);

export const pictures: ChapterPictures = {
  cover: picture(
    sky(['#B8437F', '#FF9A7A']),
    rays(),
    drawPip({ x: 220, y: 560, scale: 4.4, helmet: true, pose: 'wave', mood: 'calling', lookAt: [560, 260] }),
    place(silence({ x: 0, y: 0, towards: [-50, 70] }), { x: 460, y: 160, scale: 1.7 }),
  ),
  pages: [peaSong, shout, noBong, dance, feelingSmall, tink, imHere, mended],
};
