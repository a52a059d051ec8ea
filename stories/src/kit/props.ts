import { COLOURS, darken, INK } from './colours';
import { polar, times } from '../svg/geometry';
import { clip, glow } from './paint';
import { dots, flat, ink, stroke, tube } from './shapes';
import { join, place, type Fragment, type Placement } from './svg';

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
