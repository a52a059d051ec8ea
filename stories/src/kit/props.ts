import { COLOURS, darken, INK, lighten } from './colours';
import { polar, times } from '../svg/geometry';
import { clip, glow, linear } from './paint';
import { dots, flat, ink, stroke, tube } from './shapes';
import { space } from './skies';
import { join, place, SIZE, type Fragment, type Placement } from './svg';

/** A round riveted window. `view` is drawn in the same coordinates as x and y, and is cut off at the glass. */
export function porthole(x: number, y: number, r: number, view: Fragment, frame: string = COLOURS.gold): string {
  const rim = Math.max(9, r * 0.13);
  const rivets = r > 60 ? 12 : 0;
  const gleam = `M${polar(200, r * 0.86, [x, y])}A${r * 0.86} ${r * 0.86} 0 0 1 ${polar(232, r * 0.86, [x, y])}`;
  return join(
    ink.circle(x, y, r + rim, frame),
    clip(flat.circle(x, y, r), flat.circle(x, y, r, '#9ADCF8'), view),
    stroke(gleam, COLOURS.white, rim * 0.4, { opacity: 0.45 }),
    ink.circle(x, y, r, 'none', { width: 4 }),
    dots(
      times(rivets, (i) => polar(i * 30 + 15, r + rim / 2, [x, y])),
      darken(frame, 0.4),
      rim * 0.36,
    ),
  );
}

export interface RocketOptions extends Placement {
  /** Nose and fins. */
  colour?: string;
  hull?: string;
  /** True, or a length where 1 is the usual flame. */
  flame?: boolean | number;
  /** Seen through the porthole, drawn about 0,0 within a radius of 36. */
  window?: Fragment;
}

/** Points up, centred on x,y: the nose is at -150, the feet at 120 and the fins 95 to each side. */
export function rocket({ colour = COLOURS.coral, hull = '#FFF8EA', flame, window, ...at }: RocketOptions = {}): string {
  const body = 'M0-150C62-104 76-6 44 88H-44C-76-6-62-104 0-150Z';
  const fin = ink.path('M50 6Q104 44 92 120Q72 88 40 80Z', colour);
  const fire = (width: number, length: number): string => {
    const reach = length * Number(flame);
    return `M${-width} 100Q${-width * 1.6} ${100 + reach * 0.45} 0 ${100 + reach}Q${width * 1.6} ${100 + reach * 0.45} ${width} 100Z`;
  };
  const parts = [
    Boolean(flame) && [
      glow(0, 150, 105, COLOURS.orange),
      ink.path(fire(28, 125), COLOURS.orange),
      flat.path(fire(18, 88), COLOURS.gold),
      flat.path(fire(9, 50), COLOURS.white),
    ],
    ink.path('M-30 84H30L36 106H-36Z', COLOURS.steel),
    fin,
    place(fin, { flip: true }),
    clip(
      flat.path(body),
      flat.path(body, hull),
      ink.path('M-70-160H70V-96Q0-72-70-96Z', colour),
      ink.path('M-70 52Q0 70 70 52V100H-70Z', colour),
      flat.path('M0-150C44-96 52-6 26 90H80V-150Z', INK, { opacity: 0.12 }),
    ),
    stroke('M-14-122q-8 8-13 18', COLOURS.white, 5, { opacity: 0.7 }),
    ink.path(body),
    tube('M0 54V112', darken(colour, 0.12), 7),
    place(porthole(0, 0, 36, window), { y: -20 }),
  ];
  return place(parts, at);
}

export interface CabinOptions {
  /** What is outside, in the picture's own coordinates. Stars by default. */
  view?: Fragment;
  /** The window's centre and radius. */
  x?: number;
  y?: number;
  r?: number;
  wall?: string;
  trim?: string;
}

function controlDesk(trim: string): string {
  return join(
    tube('M34-70L48-104', COLOURS.steel, 5, 4),
    ink.circle(49, -106, 10, COLOURS.coral, { width: 4 }),
    ink.rect(-72, -76, 144, 82, trim, { radius: 16 }),
    ink.rect(-58, -62, 66, 40, '#23306E', { radius: 8, width: 4 }),
    stroke('M-50-40h10l6-13 9 22 7-12h16', '#8CF5C8', 3),
    ink.circle(28, -50, 8, COLOURS.gold, { width: 3 }),
    ink.circle(52, -50, 8, COLOURS.pink, { width: 3 }),
    stroke('M22-26h36M22-16h36', darken(trim, 0.4), 4),
  );
}

/** Fills the picture with the inside of a rocket. The floor starts at y 480. */
export function cabin({
  view = space(),
  x = 300,
  y = 240,
  r = 150,
  wall = '#F6E3C5',
  trim = COLOURS.teal,
}: CabinOptions = {}): string {
  const side = [
    flat.path('M-300 0H-196Q-270 220-236 490H-300Z', darken(wall, 0.12)),
    tube('M-196-10Q-270 220-236 490', trim, 14, 4),
    dots(
      times(5, (i) => [-282, 150 + i * 56]),
      darken(wall, 0.35),
      7,
    ),
  ];
  return join(
    flat.rect(0, 0, SIZE, SIZE, linear([lighten(wall, 0.2), darken(wall, 0.08)])),
    stroke('M0 120Q300 84 600 120M0 400Q300 416 600 400', darken(wall, 0.14), 3),
    place(side, { x: 300 }),
    place(side, { x: 300, flip: true }),
    flat.circle(x, y + 9, r * 1.15, INK, { opacity: 0.12 }),
    porthole(x, y, r, view),
    ink.path('M-10 492Q300 466 610 492V610H-10Z', linear(['#8378C9', '#5F52A8'])),
    stroke('M150 486L90 600M300 482V600M450 486L510 600M0 545Q300 524 600 545', INK, 3, { opacity: 0.18 }),
    place(controlDesk(trim), { x: 92, y: 500 }),
  );
}

/** Stands on x,y and is about 190 tall. It looks to the right, `aim` degrees above level. */
export function telescope({
  colour = COLOURS.blue,
  aim = 30,
  ...at
}: Placement & { colour?: string; aim?: number } = {}): string {
  const barrel = [
    ink.rect(-88, -9, 34, 18, COLOURS.gold, { radius: 4 }),
    ink.path('M-60-16L66-25V25L-60 16Z', colour),
    stroke('M-46-7L50-14', COLOURS.white, 4, { opacity: 0.6 }),
    ink.rect(58, -30, 26, 60, COLOURS.gold, { radius: 7 }),
    ink.ellipse(85, 0, 8, 25, COLOURS.ice, { width: 4 }),
  ];
  const parts = [
    tube('M0-108L6-12', darken(COLOURS.wood), 7),
    tube('M-48-6L0-112L48-6', COLOURS.wood, 8),
    place(barrel, { y: -132, rotate: -aim }),
    ink.circle(0, -116, 11, COLOURS.gold),
  ];
  return place(parts, at);
}
