import { COLOURS, darken, INK, lighten } from './colours';
import { polar, times } from '../svg/geometry';
import { cratersAt } from './land';
import { fade, glow, radial } from './paint';
import { dots, flat, ink, stroke } from './shapes';
import { sparkle } from './skies';
import { sphere, type Globe } from './spheres';
import { join, place, type Fragment, type Placement } from './svg';

type Band = readonly [top: number, colour: string];

/** Cloud bands for a sphere's `surface`, listed from north (-100) to south (100). */
function bands(list: readonly Band[], ripple = 4): string {
  return join(
    list.map(([top, colour], i) => {
      const wave = i % 2 ? ripple : -ripple;
      return flat.path(`M-104 ${top - 6}q26 ${6 + wave} 52 8t52 3t52-3t52-8V104H-104Z`, colour);
    }),
  );
}

/** The Sun, with a glow out to twice its radius. It looks best with `rays` when it has a face. */
export function sun({
  r = 70,
  rays = true,
  outline = true,
  face,
  ...at
}: Omit<Globe, 'phase' | 'darkness'> & { rays?: boolean } = {}): string {
  const shapes = outline ? ink : flat;
  const width = Math.min(500 / r, 8);
  const flames = times(
    12,
    (i) =>
      `Q${polar(i * 30 + 9, 122)} ${polar(i * 30 + 15, 142)}Q${polar(i * 30 + 21, 122)} ${polar(i * 30 + 30, 108)}`,
  );
  const body = [
    glow(0, 0, 250, COLOURS.gold, 0.8),
    rays && shapes.path(`M108 0${flames.join('')}Z`, '#FFAA3D', { width }),
    (rays ? flat : shapes).circle(
      0,
      0,
      100,
      radial(['#FFF8CF', '#FFE478', '#FFCB47'], { cx: 0.42, cy: 0.4, r: 0.62 }),
      { width },
    ),
    face,
  ];
  return place(body, { ...at, scale: r / 100 });
}

export function earth(globe: Globe = {}): string {
  const { x = 0, y = 0, r = 100, opacity } = globe;
  const land = (d: string): string => flat.path(d, COLOURS.green, { stroke: '#8FDCF5', width: 4 });
  const surface = [
    land(
      'M-100-50Q-78-92-38-80Q-16-72-28-56Q-22-42-40-32Q-46-20-58-22Q-58-8-42-2Q-22-6-10 10Q4 18-6 36Q-14 50-26 58Q-30 76-40 84Q-50 66-46 44Q-62 28-54 8Q-76-4-80-22Q-98-28-100-50Z',
    ),
    land(
      'M26-62Q34-86 70-84L108-40Q104-8 90-14Q80-28 72-24Q84-6 90 2Q78 18 76 36Q68 62 54 60Q44 42 46 20Q44 6 28 6Q10-2 16-20Q22-36 42-34Q58-30 58-40Q44-48 32-42Q18-46 26-62Z',
    ),
    flat.path('M26-20Q44-30 66-18Q70-6 52-6Q30-4 26-20Z', '#EBD98A'),
    flat.ellipse(0, -101, 42, 15, COLOURS.white),
    flat.ellipse(0, 103, 46, 13, COLOURS.white),
    stroke('M-18-38h26M-8-29h14M-92 26h26M-82 35h22M4 62h30M16 71h26M62-58h24', COLOURS.white, 7, { opacity: 0.85 }),
  ];
  const air = flat.circle(x, y, r + Math.min(r * 0.1, 16), '#8FD8FF', { opacity: 0.22 * (opacity ?? 1) });
  return air + sphere({ ...globe, colour: '#44A8F2', surface });
}

/** Earth's Moon. Give `phase` for a crescent, half or gibbous Moon. */
export function moon(globe: Globe = {}): string {
  const colour = '#EDE8E0';
  const seas =
    'M-66-46Q-48-74-20-66Q-4-58 10-62Q34-66 38-44Q60-38 56-16Q44-4 32-16Q22-34 4-36Q-14-26-32-32Q-48-22-44-4Q-42 18-62 12Q-86-12-66-46Z';
  const surface = [
    flat.path(seas, '#DAD4DB'),
    cratersAt(
      [
        [-14, 64, 15],
        [52, 42, 12],
        [-58, 44, 8],
        [76, -6, 7],
        [-2, -80, 7],
      ],
      colour,
      1,
    ),
    dots(
      [
        [20, 30],
        [24, 78],
        [-30, 28],
        [60, -58],
      ],
      '#C6BFCD',
      6,
    ),
  ];
  return sphere({ ...globe, colour, surface });
}

export function mars(globe: Globe = {}): string {
  const colour = '#EE7F4B';
  const surface = [
    flat.path(
      'M-104 14Q-70 4-48 26Q-24 44 4 30Q22 18 28-8Q42-26 52 0Q66 22 104 10V44Q70 62 36 52Q0 72-36 58Q-72 44-104 52Z',
      '#C95A3C',
    ),
    flat.path('M-40-58Q-6-72 34-56Q50-42 26-40Q-4-48-28-40Q-50-44-40-58Z', '#F8A56E'),
    stroke('M-58 0q18-2 30 6t30 0', '#A94433', 4),
    cratersAt(
      [
        [-58, -30, 11],
        [68, -34, 8],
        [20, 78, 8],
      ],
      colour,
      1,
    ),
    flat.path('M-46-100Q-40-78-20-82Q0-72 18-82Q40-78 46-100Z', '#FFF4EA'),
  ];
  return sphere({ ...globe, colour, surface });
}

/** `spot: false` turns the Great Red Spot out of sight. */
export function jupiter({ spot = true, ...globe }: Globe & { spot?: boolean } = {}): string {
  const [cream, tan, rust] = ['#FCEBCB', '#E5B27F', '#CE7A4C'];
  const surface = [
    bands([
      [-74, cream],
      [-60, tan],
      [-48, cream],
      [-34, rust],
      [-12, cream],
      [-1, '#F6D29B'],
      [12, rust],
      [32, cream],
      [52, tan],
      [66, cream],
      [76, '#C99B78'],
    ]),
    stroke('M-70-24q10-6 20 0t20 1M14-20q10 5 20 0t22-3M-76 20q12 6 22 2t22 2', tan, 3),
    stroke('M-40 62h6M-16 64h6M8 64h6', COLOURS.white, 5),
    spot && [
      flat.ellipse(36, 36, 29, 18, cream),
      flat.ellipse(36, 36, 23, 13.5, '#DD523D'),
      stroke('M24 37q2-8 14-7t10 7q-4 6-14 3', '#F79672', 3),
    ],
  ];
  return sphere({ ...globe, colour: '#C99B78', surface });
}

type Ring = readonly [inner: number, outer: number, colour: string];

/** Draws the far half of the rings, the ball (radius 100), then the near half. */
function ringed(ball: Fragment, rings: readonly Ring[], tilt: number, rotate: number, edge: number): Fragment {
  const half = (sweep: 0 | 1): string => {
    const arc = (r: number, back = false): string =>
      `A${r} ${r * tilt} 0 0 ${back ? 1 - sweep : sweep} ${back ? -r : r} 0`;
    const parts = rings.map(([inner, outer, colour]) =>
      // The thin stroke hides the seam between the halves.
      flat.path(`M${-outer} 0${arc(outer)}H${inner}${arc(inner, true)}Z`, colour, { stroke: colour, width: 0.8 }),
    );
    const radii = rings.flatMap(([inner, outer]) => [inner, outer]);
    const rims = [Math.min(...radii), Math.max(...radii)].map((r) => `M${-r} 0${arc(r)}`);
    return place([parts, edge > 0 && stroke(rims.join(''), INK, edge)], { rotate });
  };
  return [half(1), ball, half(0)];
}

export interface RingedGlobe extends Globe {
  /** How open the rings look: 0.1 is nearly edge-on and 0.6 is from above. */
  tilt?: number;
  rings?: boolean;
}

function ringedPlanet(options: RingedGlobe, colour: string, surface: Fragment, ringList: readonly Ring[]): string {
  const { x = 0, y = 0, r = 100, tilt = 0.3, rotate = 0, rings = true, opacity, ...globe } = options;
  const scale = r / 100;
  const ball = place(sphere({ ...globe, r, rotate, colour, surface }), { scale: 1 / scale });
  const edge = globe.outline === false ? 0 : Math.min(4, 1 + r / 25) / scale;
  return place(rings ? ringed(ball, ringList, tilt, rotate, edge) : ball, { x, y, scale, opacity });
}

/** The rings reach 2.1 times `r`. */
export function saturn(options: RingedGlobe = {}): string {
  const surface = bands(
    [
      [-72, '#EBC583'],
      [-50, '#F9E2AC'],
      [-28, '#EDBE7A'],
      [-12, '#FCEBC0'],
      [18, '#EBC583'],
      [44, '#F5D89C'],
      [66, '#D9AC72'],
    ],
    1,
  );
  const rings: Ring[] = [
    [128, 146, '#C4A385'],
    [146, 178, '#FBEBC8'],
    [186, 210, '#E3C79B'],
  ];
  return ringedPlanet({ rotate: -16, ...options }, '#D2B07E', surface, rings);
}

/** Lying on its side, with thin upright rings out to 1.6 times `r`. */
export function uranus(options: RingedGlobe = {}): string {
  const surface = bands(
    [
      [-58, '#B2EEEC'],
      [-20, '#9AE3E6'],
      [30, '#88D8E0'],
      [64, '#9AE3E6'],
    ],
    1,
  );
  return ringedPlanet({ rotate: 98, tilt: 0.38, ...options }, '#D0F7F2', surface, [[132, 160, '#DDF3FF']]);
}

/** Pale blue-green, a little bluer than Uranus. The deep blue of the well-known photographs was enhanced. */
export function neptune(globe: Globe = {}): string {
  const surface = [
    bands([
      [-66, '#A3D8E8'],
      [-34, '#8CCBE0'],
      [4, '#A8DCEA'],
      [40, '#86C5DC'],
      [68, '#74B6D2'],
    ]),
    flat.ellipse(-42, 26, 22, 13, '#5C9FC2'),
    stroke('M-62 44q18 6 38 3M14-48q24 2 46-6M32-38q14 0 26-4M26 58q16 0 30-6', COLOURS.white, 4.5),
  ];
  return sphere({ ...globe, colour: '#82C2DA', surface });
}

/** The head is at x,y and the tail streams to the right until you `rotate` it. Point it away from the Sun. */
export function comet({
  r = 26,
  length = 280,
  colour = COLOURS.ice,
  face,
  ...at
}: Placement & { r?: number; length?: number; colour?: string; face?: Fragment } = {}): string {
  const tail = (reach: number, spread: number, bend: number, fill: string): string =>
    flat.path(
      `M0 ${-r}Q${reach / 2} ${-spread} ${reach} ${bend - spread}V${bend + spread}Q${reach / 2} ${spread} 0 ${r}Z`,
      fill,
    );
  const surface = cratersAt(
    [
      [-48, 58, 15],
      [58, -48, 18],
    ],
    colour,
    1,
  );
  const body = [
    tail(length * 0.85, r * 1.7, r * 1.6, fade('#FFE9AE', 0.5, 0)),
    tail(length, r * 1.6, 0, fade(darken(colour, 0.05), 0.7, 0)),
    tail(length * 0.75, r * 0.6, 0, fade(COLOURS.white, 0.9, 0)),
    glow(0, 0, r * 2.6, lighten(colour), 0.9),
    times(3, (i) => sparkle(length * (0.3 + i * 0.2), r * (i % 2 ? 0.9 : -0.8), r * 0.32, COLOURS.white)),
    sphere({ r, colour, surface, face }),
  ];
  return place(body, at);
}
