import {
  clip,
  COLOURS,
  crater,
  dots,
  flat,
  glow,
  ink,
  INK,
  moon,
  nightSidePath,
  place,
  sparkle,
  sphere,
  stroke,
  tube,
  type Fragment,
  type Placement,
} from '../../../kit';

const CHEESE = '#FFD04D';

/** Only the lit part of a globe of radius 100, which is the unlit part half a month later. */
function litPart(globe: string, phase: number): string {
  return phase === 0.5 ? globe : clip(flat.path(nightSidePath((phase + 0.5) % 1)), globe);
}

/** The Moon as it looks from the garden, with its night side lost in the sky. */
export function gardenMoon(x: number, y: number, r: number, phase: number): string {
  return place([glow(phase === 0.5 ? 0 : -50, 0, 190, '#FFF1C9', 0.3), litPart(moon({ outline: false }), phase)], {
    x,
    y,
    scale: r / 100,
  });
}

/** The Captain's ball of cheese. With a phase, it is lit like the Moon. */
export function cheese(x: number, y: number, r: number, phase?: number): string {
  const surface = [
    crater(-74, -14, 14, CHEESE, 1),
    crater(-22, -52, 17, CHEESE, 1),
    crater(44, -18, 21, CHEESE, 1),
    crater(-26, 34, 20, CHEESE, 1),
    crater(40, 58, 12, CHEESE, 1),
  ];
  return sphere({ x, y, r, colour: CHEESE, surface, phase, darkness: 0.95 });
}

/** Hangs from x,y and is 100 tall. */
export function lamp(at: Placement = {}): string {
  const parts = [
    glow(0, 60, 150, COLOURS.gold, 0.75),
    stroke('M-18 26C-22-8 22-8 18 26'),
    ink.rect(-24, 32, 48, 56, '#FFF6C8', { radius: 14 }),
    flat.circle(0, 60, 13, COLOURS.gold),
    ink.path('M-28 36Q0 6 28 36ZM-26 86H26L30 100H-30Z', COLOURS.teal),
  ];
  return place(parts, at);
}

/** Stands on x,y. Its rim is 130 up and 240 across, and `sleeper` is tucked in behind the front of it. */
export function teacup({ sleeper, ...at }: Placement & { sleeper?: Fragment } = {}): string {
  const parts = [
    ink.ellipse(0, -4, 160, 24, '#FFF3F0'),
    flat.ellipse(0, -6, 100, 13, INK, { opacity: 0.14 }),
    tube('M-108-104C-184-126-176-30-84-44', '#FFF3F0', 14),
    ink.ellipse(0, -130, 120, 24, '#D9B9D6'),
    sleeper,
    ink.path('M-120-130Q0-84 120-130C120-50 84-6 0-6S-120-50-120-130Z', '#FFF3F0'),
    stroke('M-104-80Q0-40 104-80', COLOURS.pink, 9),
    dots(
      [
        [-66, -40],
        [-24, -30],
        [24, -30],
        [66, -40],
      ],
      COLOURS.blue,
      13,
    ),
    ink.path('M-96-122Q-30-134 50-114L36-70Q-30-86-84-74Z', COLOURS.teal, { width: 4 }),
    stroke('M-60-120L-54-84M-20-120V-84M18-114L12-80M-84-100Q-20-108 38-94', COLOURS.paper, 3, { opacity: 0.7 }),
  ];
  return place(parts, at);
}

export function pea(x: number, y: number, r: number): string {
  return sphere({ x, y, r, colour: '#7ADB5E' });
}

/** Stands upside down on x,y and is 120 tall. */
export function flowerpot(at: Placement = {}): string {
  return place(
    [
      ink.path('M-52-120H52L68-26H-68Z', '#E37F52'),
      stroke('M-38-104L-48-44', '#F7AE83', 7),
      ink.rect(-78, -30, 156, 30, '#CC6742', { radius: 7 }),
    ],
    at,
  );
}

/** Stands on x,y and is 100 tall. */
export function soupPot(at: Placement = {}): string {
  const parts = [
    tube('M-84-72H84', COLOURS.steel, 10),
    ink.path('M-66-96H66V-24Q66 0 42 0H-42Q-66 0-66-24Z', COLOURS.coral),
    ink.ellipse(0, -96, 70, 14, '#8A3550'),
    dots(
      [
        [-40, -56],
        [0, -50],
        [40, -56],
        [-20, -24],
        [20, -24],
      ],
      COLOURS.paper,
      13,
    ),
  ];
  return place(parts, at);
}

/** Held at x,y, with its bowl 80 above. */
export function spoon(at: Placement = {}): string {
  return place(
    [
      tube('M0 14V-60', '#E4E9FA', 7, 4),
      ink.ellipse(0, -78, 16, 23, '#E4E9FA', { width: 4 }),
      stroke('M-6-88q-3 8 0 16', COLOURS.white, 4),
    ],
    at,
  );
}

/** The crumb of space rock, lying on x,y. */
export function crumb(at: Placement = {}): string {
  const parts = [
    glow(0, -14, 64, COLOURS.gold, 0.9),
    ink.path('M-17 0L-21-15L-7-29L13-25L21-9L13 0Z', '#6A5F96', { width: 3.5 }),
    flat.path('M-16-15L-6-25L10-22L2-12Z', '#E9E4FF'),
    sparkle(20, -34, 14, COLOURS.white),
    sparkle(-27, -32, 8),
  ];
  return place(parts, at);
}

/** What the Captain's helmet has for an antenna, once Pip has mended it. */
export const SPOON_AERIAL = spoon({ y: -6, scale: 0.62 });
