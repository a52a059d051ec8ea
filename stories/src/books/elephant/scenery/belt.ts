import {
  asteroid,
  blobPath,
  clip,
  COLOURS,
  crater,
  craters,
  cratersAt,
  darken,
  dots,
  flat,
  glow,
  ground,
  haze,
  ink,
  join,
  lighten,
  linear,
  place,
  rocket,
  scatter,
  sky,
  sparkle,
  sphere,
  stars,
  stroke,
  times,
  tube,
} from '../../../kit';
import type { Globe, Placement, Point, RocketOptions } from '../../../kit';

const SHAPES = {
  bone: {
    colour: '#D9CDBE',
    d: 'M-40-18Q0-10 40-20C52-56 104-52 100-16Q96-4 102 8C108 48 54 54 40 20Q0 12-40 22C-54 58-108 48-100 10Q-96 0-102-12C-106-52-52-54-40-18Z',
  },
  potato: { colour: '#C9955E', d: 'M-84-6C-90-50-36-58-4-48C30-62 88-44 86 2C88 44 40 54 8 48C-30 62-80 44-84-6Z' },
  peanut: { colour: '#E8B98A', d: 'M-4-24C20-60 94-52 94 0S24 58-4 26C-30 52-92 44-92 0S-28-48-4-24Z' },
  moonlet: {
    colour: '#B4B4CC',
    d: 'M-84-4L-66-44Q-60-54-46-54L-8-64Q4-66 14-60L62-46Q74-42 76-28L84 14Q86 26 74 36L34 74Q24 82 10 76L-18 58L-62 48Q-74 44-78 32Z',
  },
  top: {
    colour: '#8FA0C9',
    d: 'M-12-54Q0-62 12-54Q40-30 80-14Q92-4 80 8Q36 30 10 62Q0 72-10 62Q-36 30-80 8Q-92-4-80-14Q-40-30-12-54Z',
  },
};

/** A rock too small to have pulled itself round, up to 200 wide. */
export function oddAsteroid(shape: keyof typeof SHAPES, at: Placement = {}): string {
  const { colour, d } = SHAPES[shape];
  const surface = clip(
    flat.path(d),
    place(flat.path(d, colour), { x: -5, y: -10 }),
    crater(-58, -8, 11, colour, 0.9),
    crater(56, -14, 9, colour, 0.9),
    crater(-12, 2, 5, colour, 0.9),
    crater(34, 8, 6, colour, 0.9),
  );
  return place(
    [flat.path(d, darken(colour, 0.24)), surface, ink.path(d, 'none', { width: 4.5 / Math.max(at.scale ?? 1, 0.8) })],
    at,
  );
}

export const BONE_COLOUR = SHAPES.bone.colour;

const CRAYONS = {
  bone: COLOURS.orange,
  potato: COLOURS.wood,
  peanut: COLOURS.gold,
  moonlet: COLOURS.violet,
  top: COLOURS.blue,
  parent: COLOURS.coral,
  ceres: COLOURS.steel,
};

/** One of the worlds as Ela draws it, up to 200 wide. */
export function crayoned(world: keyof typeof CRAYONS, at: Placement): string {
  const outlines = { ...SHAPES, parent: { d: blobPath(90, 'parent', 0.22) }, ceres: { d: blobPath(90, 'ceres', 0) } };
  const edge = darken(CRAYONS[world], 0.25);
  const bumps = stroke('M-52-6h.1M50-10h.1M14 8h.1', edge, 16);
  return place([flat.path(outlines[world].d, lighten(CRAYONS[world], 0.55), { stroke: edge, width: 10 }), bumps], at);
}

const PARENT_ROCK = '#C08A78';

export function parentAsteroid(x: number, y: number, r: number): string {
  return asteroid({ x, y, r, colour: PARENT_ROCK, seed: 'parent', lumpiness: 0.22 });
}

export function littleMoon(x: number, y: number, r: number): string {
  return oddAsteroid('moonlet', { x, y: y - r * 0.2, scale: r / 80 });
}

/** The sharply curved ground of the asteroid that has a moon, highest at `y`. */
export function parentGround(y: number): string {
  return join(
    ink.path(
      `M-20 ${y + 110}Q40 ${y + 30} 130 ${y + 24}Q220 ${y - 12} 330 ${y}Q420 ${y - 2} 490 ${y + 36}Q570 ${y + 50} 620 ${y + 120}V720H-20Z`,
      linear([PARENT_ROCK, darken(PARENT_ROCK, 0.45)]),
    ),
    craters({ y: y + 80, height: 70, count: 4, colour: darken(PARENT_ROCK, 0.12), seed: y }),
  );
}

/** A stretch of the bone's ground, from `y` down, with one of its ends rising far off. */
export function boneGround(y: number): string {
  const { colour } = SHAPES.bone;
  return join(
    flat.path(`M250 ${y + 20}C290 ${y - 250} 560 ${y - 290} 620 ${y - 190}V600Z`, darken(colour, 0.45)),
    ink.path(`M-20 ${y - 20}Q300 ${y + 30} 620 ${y - 20}V720H-20Z`, linear([colour, darken(colour, 0.35)])),
    craters({ y: y + 110, height: 40, count: 3, colour, seed: y }),
  );
}

export function pebble(x: number, y: number, r = 16): string {
  const pits: Point[] = [
    [-r * 0.35, -r * 0.2],
    [r * 0.3, r * 0.25],
  ];
  return place([ink.path(blobPath(r, x), '#E8B98A', { width: 1.5 + r / 10 }), dots(pits, '#B98A6A', r * 0.36)], {
    x,
    y,
  });
}

export function planetCrumb(x: number, y: number, r: number): string {
  return asteroid({ x, y, r, colour: '#C9955E', seed: 'old crumb', lumpiness: 0.24 });
}

export function gleamingCrumb(x: number, y: number, r: number): string {
  return join(
    sparkle(x + r, y - r * 1.1, r * 0.45, COLOURS.paper),
    sparkle(x - r * 0.3, y - r * 1.5, r * 0.3),
    planetCrumb(x, y, r),
  );
}

const CERES_GREY = '#85809C';

/** The bright salt of Occator crater, seen from above, about 100 wide. */
function saltSpots(at: Placement): string {
  return place(
    [
      glow(0, 0, 70, COLOURS.white, 0.75),
      flat.path('M-24-2L-14-8L-12-20L0-14L12-20L14-6L22 2L10 10L6 20L-6 14L-18 16Z', COLOURS.white),
      dots(scatter({ x: 30, y: -18, width: 26, height: 34, count: 6 }), COLOURS.white, 7),
    ],
    at,
  );
}

export function ceres(globe: Globe): string {
  const pits = scatter({ x: -90, y: -90, width: 180, height: 180, count: 9, seed: 'ceres' });
  const surface = [
    cratersAt(
      pits.map(([x, y], i) => [x, y, 4 + (i % 4) * 2]),
      CERES_GREY,
      1,
    ),
    crater(20, -16, 26, CERES_GREY, 1),
    saltSpots({ x: 17, y: -16, scale: 0.34 }),
  ];
  return sphere({ ...globe, colour: CERES_GREY, surface });
}

/** The crater floor on Ceres, from `y` down, under the far wall. */
export function craterFloor(y: number, tint: keyof typeof SKIES = 'deep'): string {
  return join(
    sky(SKIES[tint]),
    stars({ seed: y, height: y }),
    ground({ y: y - 50, colour: '#57527A', roll: 30, seed: y }),
    ground({ y, colour: CERES_GREY, roll: 10, seed: y + 1 }),
    craters({ y: y + 30, height: 30, count: 3, colour: CERES_GREY, seed: y }),
  );
}

/** A shining drift of salt, about 400 wide, that lies round x,y. */
export function saltDrift(at: Placement): string {
  return place(
    [
      flat.ellipse(0, -10, 270, 130, haze(COLOURS.ice, 0.7)),
      flat.path(
        'M-200 10Q-170-22-110-26Q-60-40-20-74Q0-88 22-72Q64-36 120-28Q180-20 200 12Q170 58 0 60T-200 10Z',
        linear([COLOURS.white, '#C9D6FA']),
      ),
      stroke('M-130 14l40-10l30 14M70 0l40 12l36-8M-30 36l44 8l36-10', '#AEBBEA', 4),
      sparkle(-70, -62, 18, COLOURS.white),
      sparkle(18, -112, 24, COLOURS.ice),
      sparkle(104, -60, 15, COLOURS.white),
      sparkle(-6, -24, 13, COLOURS.blue),
    ],
    at,
  );
}

/** What is left where `saltDrift` lay. */
export function dugHole({ x = 0, y = 0, scale = 1 }: Placement): string {
  return crater(x, y + 12 * scale, 160 * scale, '#6A6589', 0.22);
}

/** Arrows that press towards 0,0 from all round, ending `reach` away. */
export function pullArrows(reach: number, size: number, angles = times(8, (i) => i * 45)): string {
  const arrow = place(ink.path('M0 0L13-15H5V-30H-5V-15H-13Z', COLOURS.coral, { width: 3 }), {
    y: -reach,
    scale: size,
  });
  return join(angles.map((rotate) => place(arrow, { rotate })));
}

const SKIES = {
  teal: ['#08203F', '#0F4560', '#1B6E78'],
  plum: ['#1E0F40', '#4A1A66', '#8A3078'],
  deep: ['#080726', '#141048', '#221B66'],
  blue: ['#101652', '#1F3590', '#3560BE'],
};

/** Stars and nothing else, as the belt really looks. */
export function emptySpace(tint: keyof typeof SKIES, seed = 1): string {
  return sky(SKIES[tint]) + stars({ seed: `${tint}${seed}` });
}

export function elaRocket(options: RocketOptions): string {
  return rocket({ colour: '#8FCF4E', ...options });
}

export function tether(d: string): string {
  return tube(d, COLOURS.paper, 4, 2);
}
