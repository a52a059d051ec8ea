import {
  clip,
  COLOURS,
  cycle,
  darken,
  flat,
  glow,
  ink,
  INK,
  join,
  lighten,
  place,
  radial,
  stroke,
  times,
  toPlaced,
  tube,
  type Fragment,
  type Placement,
  type Point,
} from '../../../kit';
import { pillow } from '../cast/bo';

export const LAMPLIGHT = '#FFD877';

/** Bo's lamp hangs from x,y and is 120 tall. */
export function lamp({ lit = true, ...at }: Placement & { lit?: boolean } = {}): string {
  return place(
    [
      lit && glow(0, 72, 150, LAMPLIGHT, 0.75),
      tube('M-19 30C-26-8 26-8 19 30', COLOURS.gold, 4, 3.5),
      ink.path(
        'M-24 42Q-46 74-24 106H24Q46 74 24 42Z',
        lit ? radial([COLOURS.white, '#FFE98F', '#FFC24D']) : '#565A9E',
      ),
      !lit && stroke('M-17 60q-6 14 0 28', COLOURS.lilac, 4),
      ink.path('M-32 44Q-28 22 0 22T32 44Z', COLOURS.coral),
      ink.rect(-32, 104, 64, 16, COLOURS.coral, { radius: 6 }),
    ],
    at,
  );
}

const SHADES = [COLOURS.gold, COLOURS.pink, '#9BE8C4', COLOURS.orange, '#A9DDFF'];

/** Nuka's lamps, each standing on its spot. The first `dark` of them are switched off. */
export function tableLamps(spots: readonly (readonly [x: number, y: number, scale: number])[], dark = 0): string {
  return join(
    spots.map(([x, y, scale], i) => {
      const shade = i < dark ? darken(cycle(SHADES, i), 0.55) : lighten(cycle(SHADES, i), 0.2);
      return place(
        [
          i >= dark && glow(0, -70, 95, '#FFF6C8', 0.9),
          ink.path('M-5-54V-36Q-28-14-14 0H14Q28-14 5-36V-54Z', darken(cycle(SHADES, i + 2), i < dark ? 0.55 : 0.1), {
            width: 4,
          }),
          ink.path(
            cycle(['M-20-100H20L38-52H-38Z', 'M-40-52C-40-112 40-112 40-52Z', 'M-28-102H28V-52H-28Z'], i),
            shade,
            { width: 4 },
          ),
        ],
        { x, y, scale },
      );
    }),
  );
}

/** Stands on x,y with the pillow aboard. Its handle runs to `handle`, a point of the picture. */
export function wagon(at: Placement, handle: Point): string {
  return (
    tube(`M${toPlaced([70, -44], at)}L${handle}`, COLOURS.steel, 6, 4) +
    place(
      [
        pillow({ x: -22, y: -106, scale: 0.64, rotate: -10 }),
        lamp({ x: 52, y: -142, scale: 0.62 }),
        ink.path('M-80-78H80L70-28H-70Z', COLOURS.coral),
        stroke('M-60-56H60', COLOURS.paper, 6),
        [-44, 44].map((x) => ink.circle(x, -21, 21, COLOURS.paper) + flat.circle(x, -21, 6, INK)),
      ],
      at,
    )
  );
}

/** Stands on x,y. Its seat is at -42. Its rope runs to a `hand` in the picture, or else lies on the snow. */
export function sled(load: Fragment, at: Placement, hand: Point = toPlaced([150, 0], at)): string {
  const [x, y] = toPlaced([100, -34], at);
  return (
    stroke(`M${x} ${y}Q${(x + hand[0]) / 2} ${Math.max(y, hand[1]) + 4} ${hand}`, COLOURS.orange, 5) +
    place(
      [
        tube('M-50-34V-6M44-34V-6M-92-6H80Q112-8 100-40', COLOURS.coral, 7, 4),
        load,
        ink.rect(-90, -44, 172, 16, COLOURS.wood, { radius: 7 }),
      ],
      at,
    )
  );
}

/** An empty jam jar standing on x,y. */
export function jar(at: Placement): string {
  const glass = 'M-28-92V-82Q-42-76-42-62V-12Q-42 0-28 0H28Q42 0 42-12V-62Q42-76 28-82V-92Z';
  return place(
    [
      flat.path(glass, COLOURS.ice, { opacity: 0.35 }),
      ink.path(glass, 'none', { width: 4 }),
      stroke('M-30-60V-22', COLOURS.white, 5, { opacity: 0.8 }),
      ink.rect(-34, -102, 68, 14, COLOURS.coral, { radius: 5, width: 4 }),
    ],
    at,
  );
}

function mesh(top: number, depth: number, width: number): string {
  const strings = times(
    12,
    (i) => `M${i * 22 - 180} ${top}l${depth} ${depth}M${180 - i * 22} ${top}l${-depth} ${depth}`,
  );
  return stroke(strings.join(''), COLOURS.paper, width, { opacity: 0.8 });
}

/** Held at x,y, with the middle of the bag 190 above. */
export function net(at: Placement): string {
  const bag = 'M-62-30C-70 90 70 90 62-30Z';
  return place(
    [
      tube('M0 40V-150', COLOURS.wood, 8, 4),
      place(
        [
          flat.path(bag, '#8F9BE0', { opacity: 0.55 }),
          tube('M-62-30Q0-62 62-30', COLOURS.gold, 6, 4),
          clip(flat.path(bag), mesh(-30, 100, 2)),
          ink.path(bag, 'none', { width: 4 }),
          tube('M-62-30Q0-10 62-30', COLOURS.gold, 6, 4),
        ],
        { y: -200 },
      ),
    ],
    at,
  );
}

function sock(at: Placement): string {
  return place(
    [
      ink.path('M-14-36H14V8Q12 34-26 34Q-44 26-30 12L-14 4Z', COLOURS.paper, { width: 4 }),
      stroke('M-9-25H9M-9-9H9M-28 21l4 6', COLOURS.coral, 7),
    ],
    at,
  );
}

function leaf(at: Placement): string {
  return place([ink.path('M0 22Q-32-6 0-38Q32-6 0 22Z', COLOURS.green, { width: 4 }), stroke('M0 34V-18', INK, 3)], at);
}

const NET_DOME = 'M-58 92C-78-34 78-34 58 92';

/** The net and its haul, for Bo to wear on his head. It is open mesh, so that it cannot be taken for a bag. */
export const NET_ON_HEAD = join(
  tube('M-56 92L-128 150', COLOURS.wood, 6, 3),
  clip(flat.path(`${NET_DOME}Q0 116-58 92Z`), mesh(-20, 130, 1.3)),
  stroke(NET_DOME, COLOURS.paper, 2),
  tube('M-58 92Q0 118 58 92', COLOURS.gold, 4, 2.5),
  leaf({ x: 26, y: -6, scale: 0.5, rotate: 40 }),
  sock({ x: -38, y: 14, scale: 0.6, rotate: 40 }),
);
