import {
  COLOURS,
  darken,
  dots,
  flat,
  glow,
  ground,
  haze,
  ink,
  INK,
  join,
  lighten,
  linear,
  mix,
  picture,
  place,
  randomFrom,
  rays,
  rock,
  scatter,
  sky,
  stars,
  stroke,
  times,
  type Fragment,
  type Placement,
  type Seed,
} from '../../../kit';

export const RUST = '#E8481F';

/** A drawing under a coat of dust. Its outlines stay dark. */
export function dusted(drawing: string): string {
  return drawing
    .replaceAll('"#FFF"', '"#FFFFFF"')
    .replace(/#[0-9A-F]{6}\b/gi, (colour) => (colour === INK ? colour : mix(colour, RUST, 0.62)));
}

/** Daytime skies on Mars are butterscotch, and turn blue only around the setting Sun. */
const LIGHTS = {
  day: { sky: ['#E9AE72', '#FBDDA6', '#FFF0CE'], far: '#E39B72', soil: '#EC8450' },
  rusty: { sky: ['#E39A62', '#F8C992', '#FFE3B8'], far: '#D2603F', soil: '#E2643C' },
  morning: { sky: ['#DE9DA4', '#FBCDB4', '#FFEBD2'], far: '#D48B86', soil: '#E87D5C' },
  windy: { sky: ['#C97F52', '#EDB279', '#F8D49C'], far: '#DA9868', soil: '#DD7444' },
  high: { sky: ['#54407F', '#C08A98', '#FBD5AE', '#FBD5AE'], far: '#D9977C', soil: '#D9714F' },
  evening: { sky: ['#6F5688', '#B48C9B', '#E6BDA6'], far: '#9F6677', soil: '#BF644F' },
  sunset: { sky: ['#3C3272', '#6E6396', '#A596AE'], far: '#66507F', soil: '#94525E' },
  night: { sky: ['#120F3C', '#28226E', '#4C3A8C'], far: '#3F2F6E', soil: '#703F66' },
};
export type Light = keyof typeof LIGHTS;

export interface Landscape {
  light?: Light;
  horizon?: number;
  seed?: Seed;
  /** Drawn between the sky and the land. */
  beyond?: Fragment;
  /** Leaves out the far cliffs. */
  bare?: boolean;
  /** Degrees by which the land rises to the right. */
  slope?: number;
}

function mesas(horizon: number, colour: string, seed: Seed): Fragment {
  const between = randomFrom(seed);
  return times(3, (i) => {
    const [x = 0, top = 0, tall = 0] = [i * 230 + between(-90, 0), between(50, 120), between(45, 105)].map(Math.round);
    const edge = `l14 ${tall / 2}l16 5l36 ${tall / 2 + 25}`;
    return [
      flat.path(`M${x - 30} ${horizon + 30}l44 ${-tall / 2 - 25}l14-5l12 ${-tall / 2}h${top}${edge}Z`, colour),
      flat.path(`M${x + 22 + top} ${horizon - tall}h18${edge}h-70Z`, darken(colour, 0.09)),
      stroke(`M${x + 44} ${horizon - tall + 16}h${top - 34}`, lighten(colour, 0.16), 4),
    ];
  });
}

function highClouds(horizon: number, seed: Seed): string {
  const wisps = scatter({ seed: `${seed}/clouds`, count: 4, x: -60, y: 40, height: horizon - 170 });
  return stroke(wisps.map(([x, y]) => `M${x} ${y}h120m-80 13h130`).join(''), COLOURS.white, 13, { opacity: 0.2 });
}

function grit(top: number, soil: string, seed: Seed): Fragment {
  const area = { y: top, height: 600 - top };
  const ripples = scatter({ ...area, seed, count: 7 }).map(([x, y]) => `M${x} ${y}q18-7 36 0t30 0`);
  return [
    stroke(ripples.join(''), lighten(soil, 0.16), 3.5, { opacity: 0.7 }),
    dots(scatter({ ...area, seed: `${seed}/small`, count: 22 }), darken(soil, 0.26), 5, 0.7),
    dots(scatter({ ...area, seed: `${seed}/large`, count: 6 }), darken(soil, 0.2), 11),
  ];
}

export function landscape({ light = 'day', horizon = 360, seed = 1, beyond, bare, slope = 0 }: Landscape = {}): string {
  const { far, soil, sky: stops } = LIGHTS[light];
  const land = [
    !bare && mesas(horizon, far, seed),
    ground({ y: horizon, colour: mix(soil, far, 0.5), roll: bare ? 2 : 12, seed }),
    ground({ y: horizon + 36, colour: soil, roll: bare ? 3 : 14, seed: `${seed}/near` }),
  ];
  return join(
    sky(stops),
    light === 'night' && stars({ seed, height: horizon }),
    light === 'sunset' && stars({ seed, count: 22, height: 110 }),
    (light === 'day' || light === 'morning' || light === 'evening') && highClouds(horizon, seed),
    beyond,
    place(land, { rotate: -slope, x: slope * -6, y: slope * 6, scale: 1 + slope / 60 }),
    grit(horizon + 60 + slope * 8, soil, seed),
  );
}

/** The ground filling the picture, seen from above. */
export function soilFromAbove(light: Light, seed: Seed): string {
  const { soil } = LIGHTS[light];
  return join(
    sky([lighten(soil, 0.12), darken(soil, 0.08)]),
    glow(300, 300, 330, '#FFD9A0', 0.45),
    grit(0, soil, seed),
  );
}

export function boulder(x: number, y: number, r: number, light: Light = 'day'): string {
  return rock({ x, y, r, seed: x, colour: darken(mix(LIGHTS[light].soil, '#B8402C', 0.4), 0.12) });
}

export function smallSun(x: number, y: number): string {
  return glow(x, y, 120, '#FFFBE8', 0.9) + flat.circle(x, y, 22, COLOURS.white);
}

export function blueSun(x: number, y: number, reach = 330): string {
  return join(
    glow(x, y, reach * 1.3, '#2F86FF', 1),
    glow(x, y, reach, '#4FB4FF', 1),
    glow(x, y, reach * 0.42, '#DDF6FF', 1),
    flat.circle(x, y, reach / 17, COLOURS.white),
  );
}

/** The two rocks of the drawing, standing either side of x,y. */
export function twinRocks({ colour = '#6A4064', ...at }: Placement & { colour?: string }): string {
  const parts = [
    ink.path('M-150 0l14-70l-6-50l22-64l30-8l20 52l-4 66l22 74Z', colour),
    ink.path('M52 0l20-52l-4-40q-14-34 26-42q54-4 42 38l-4 42l22 54Z', colour),
    stroke('M-92-178l14 40l-4 64l18 64M64-10l16-42l-4-42', lighten(colour, 0.25), 5),
    stroke('M-132-96h24M-130-50h32M100-84h24M104-36h22', darken(colour, 0.3), 4),
  ];
  return place(parts, at);
}

/** A flat stone to sit on, 170 wide, whose top is 40 above x,y. */
export function seat(at: Placement): string {
  return place(
    [
      ink.path('M-94-2l6-24l14-14H70l18 22l4 16L30 10L-50 8Z', '#8E4A48'),
      ink.path('M-80-36l26-18l74-4l52 14l-16 18l-80 4Z', '#D68C74', { width: 4 }),
      stroke('M-24-20l-8 14l6 12M56-24l8 20', INK, 3),
    ],
    at,
  );
}

export function dustPuff(at: Placement): string {
  const parts = [
    flat.ellipse(0, -4, 78, 46, haze('#FFD2A6', 0.9)),
    dots(
      [
        [-24, 0],
        [0, -14],
        [22, 2],
      ],
      '#FBC093',
      42,
      0.75,
    ),
    dots(
      [
        [-54, 8],
        [52, 6],
        [34, -34],
      ],
      '#FBC093',
      18,
      0.75,
    ),
    dots(scatter({ count: 14, x: -64, y: -48, width: 128, height: 64 }), RUST, 4.5),
  ];
  return place(parts, at);
}

/** A dust devil about 400 tall, touching the ground at x,y. */
export function whirlwind(at: Placement): string {
  const coils = times(9, (i) => {
    const [x, y, r] = [Math.round(Math.sin(i * 0.7) * 26), -20 - i * 44, 20 + i * 13];
    return [
      flat.ellipse(x, y, r, 22 + i * 2, i % 2 ? '#E0703E' : '#EE9058', { opacity: 0.9 }),
      stroke(`M${x - r} ${y}q${r} ${30 + i * 2} ${r * 2.1}-8`, '#FFE2B8', 5),
    ];
  });
  return place([coils, dots(scatter({ x: -150, y: -400, width: 300, height: 380, count: 30 }), RUST, 7)], at);
}

export function gust(at: Placement): string {
  return place(
    stroke('M-170 0H20c50 0 46-56 12-52c-20 4-14 28 2 24M-120 24H70c40 0 38 44 10 42M-200-24H-50', '#FFF0D2', 7),
    { opacity: 0.85, ...at },
  );
}

/** Ice swept clear of dust, centred on x,y and about 520 wide. */
export function iceSheet(at: Placement): string {
  const shore = 'M-260 0C-270-60-140-84-20-78S270-74 262-6S150 84 0 82S-252 66-260 0Z';
  const parts = [
    flat.path(shore, linear(['#A5DDF8', '#EAFAFF']), { stroke: '#F6B08A', width: 12 }),
    flat.ellipse(0, 0, 220, 60, haze(COLOURS.white, 0.7)),
    stroke('M-200 10l50-34M-176 22l30-20M130 46l60-40M166 46l26-17M-30-44l30-18', COLOURS.white, 5),
  ];
  return place(parts, at);
}

/** A cover: rays over a strip of Mars. */
export function cover({ light = 'day', beyond }: Landscape, ...subjects: Fragment[]): string {
  const { soil, sky: stops } = LIGHTS[light];
  return picture(sky(stops), rays(), beyond, ground({ y: 470, colour: soil }), subjects);
}
