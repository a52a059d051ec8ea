import {
  clip,
  COLOURS,
  cycle,
  darken,
  dots,
  flat,
  INK,
  ink,
  join,
  linear,
  place,
  rocket,
  sky,
  stroke,
  times,
  tube,
  type FaceMood,
  type Fragment,
  type Placement,
  type Point,
  type RocketOptions,
} from '../../../kit';
import { polkaFace } from '../cast/polka';
import { SCARF_RED } from '../cast/tavi';

/** Polka's rocket, with her at the window looking ahead unless `window` says otherwise. */
export function polkasRocket({
  mood,
  gaze = [1, 0],
  ...options
}: RocketOptions & { mood: FaceMood; gaze?: Point }): string {
  return rocket({
    colour: SCARF_RED,
    window: place(polkaFace(mood, gaze), { scale: 0.8, rotate: -(options.rotate ?? 0) }),
    ...options,
  });
}

/** The one wall of Polka's rocket, by the light of each hour and mood. */
const LIGHTS = { day: '#CDEFE4', morning: '#E9F3C8', lamp: '#FFE0B8', evening: '#8E9BD6' };

/** Inside Polka's rocket, which she has papered with spots and hung with spotty bunting. */
export function spottyWall(light: keyof typeof LIGHTS): string {
  const wall = LIGHTS[light];
  const flags = times(8, (i): Point => [34 + i * 76, Math.round(62 - (i - 3.5) ** 2 * 2.6)]);
  return join(
    sky([wall, darken(wall, 0.12)]),
    dots(
      times(56, (i) => [(i % 7) * 96 + (Math.floor(i / 7) % 2) * 48, 30 + Math.floor(i / 7) * 76]),
      COLOURS.white,
      24,
      0.3,
    ),
    stroke('M0 20Q300 104 600 20', darken(wall, 0.45), 3),
    flat.path(
      flags.map(([x, y]) => `M${x - 22} ${y + (x < 300 ? -2 : 2)}l44 ${x < 300 ? 4 : -4}l-22 38Z`).join(''),
      COLOURS.coral,
    ),
    dots(
      flags.map(([x, y]) => [x, y + 13]),
      INK,
      10,
      0.7,
    ),
  );
}

/** Her shelf of knitting wool and a pot plant, 150 wide, from x,y. */
export function woolShelf(x: number, y: number): string {
  const wool = [SCARF_RED, COLOURS.gold].map((colour, i) => [
    ink.circle(26 + i * 42, -20, 19, colour, { width: 3.5 }),
    stroke(`M${12 + i * 42}-28q16-2 28 10M${10 + i * 42}-17q14-2 24 9`, darken(colour, 0.25), 3),
  ]);
  return place(
    [
      wool,
      ink.path('M120-28Q92-50 100-72Q122-58 120-28Q122-66 146-70Q148-44 120-28Z', COLOURS.green, { width: 3.5 }),
      ink.path('M102-30H138L133 0H107Z', COLOURS.blue, { width: 3.5 }),
      ink.rect(0, 0, 150, 11, COLOURS.wood, { radius: 5, width: 3.5 }),
    ],
    { x, y },
  );
}

/** The floor from `top` down, with a rug like a leaf. */
export function floor(top: number): string {
  return join(
    ink.rect(-10, top, 620, 300, linear(['#8378C9', '#5F52A8'])),
    flat.path(`M50 ${top + 62}Q270 ${top - 30} 570 ${top + 56}Q300 ${top + 160} 50 ${top + 62}Z`, '#5FBF8A'),
    stroke(
      `M24 ${top + 62}L520 ${top + 57}${[150, 260, 370].map((x) => `M${x + 50} ${top + 34}l-50 26 50 28`).join('')}`,
      '#459F73',
      4,
    ),
  );
}

/** The table top from `top` down. */
export function table(top: number): string {
  return join(
    ink.rect(-10, top, 620, 300, linear(['#F0B777', '#C98446'])),
    stroke(`M20 ${top + 40}h130M380 ${top + 62}h170M120 ${top + 110}h190`, COLOURS.wood, 4, { opacity: 0.5 }),
  );
}

/** A photograph or a drawing, 200 square. The content is drawn about its middle. */
export function card(content: Fragment, at: Placement): string {
  return place(
    [
      ink.rect(-112, -112, 224, 236, COLOURS.white, { radius: 7, width: 3 / Math.sqrt(at.scale ?? 1) }),
      content && clip(flat.rect(-100, -100, 200, 200), content),
    ],
    at,
  );
}

/** Shrinks a whole scene to fit a `card`. */
export function snapshot(...scene: Fragment[]): string {
  return place(scene, { x: -100, y: -100, scale: 1 / 3 });
}

/** The spotty scarf, streaming right from x,y. */
export function looseScarf(at: Placement): string {
  const spots = times(7, (i): Point => [18 + i * 30, cycle([-6, 16, 6, 22, -2, 6, -16], i)]);
  return place(
    [
      tube('M214-34l24-4M216-20l24-2M218-6l24 0M220 8l24 2', SCARF_RED, 5, 3),
      ink.path('M0-28Q60-8 110-14T214-42L222 16Q170 34 110 42T0 28Z', SCARF_RED, { width: 4 }),
      dots(spots, INK, 17),
    ],
    at,
  );
}

/** An open box standing on x,y. */
export function box(at: Placement, contents?: Fragment): string {
  return place(
    [
      ink.path('M-70-84L-98-122H-30L-10-84ZM70-84L104-116H40L14-84Z', '#E9B877'),
      contents,
      ink.rect(-72, -86, 144, 86, '#D99A55', { radius: 5 }),
      stroke('M-18-58h36', darken('#D99A55', 0.5), 11),
    ],
    at,
  );
}

/** A teacup standing on x,y. */
export function teacup(at: Placement): string {
  return place(
    [
      tube('M44-56C86-62 80-16 34-20', COLOURS.white, 7, 3.5),
      ink.rect(-24, -10, 48, 10, COLOURS.white, { radius: 4, width: 3.5 }),
      ink.path('M-54-72H54Q54-8 0-8T-54-72Z', COLOURS.white, { width: 3.5 }),
      stroke('M-46-56H46M-38-38H38', COLOURS.blue, 7),
    ],
    at,
  );
}

export function jamJar(at: Placement): string {
  return place(
    [
      ink.rect(-34, -76, 68, 76, '#DD3D4A', { radius: 16, width: 4 }),
      ink.rect(-30, -90, 60, 18, COLOURS.gold, { radius: 6, width: 4 }),
      flat.ellipse(0, -36, 23, 19, COLOURS.paper),
      flat.path('M-10-42H10Q10-28 0-24Q-10-28-10-42Z', '#DD3D4A'),
      stroke('M-7-45L0-42L7-45', COLOURS.green, 4),
    ],
    at,
  );
}

export function toast(at: Placement): string {
  return place(
    [ink.path('M-32 34V-10C-52-42 52-42 32-10V34Z', '#FBDC9E', { width: 4 }), flat.ellipse(2, 6, 18, 13, '#DD3D4A')],
    at,
  );
}

export function radio(at: Placement): string {
  return place(
    [
      stroke('M26-64L44-112', INK, 4),
      ink.circle(45, -115, 7, COLOURS.coral, { width: 3 }),
      ink.rect(-52, -68, 104, 68, COLOURS.blue, { radius: 14 }),
      ink.circle(-16, -34, 21, COLOURS.paper, { width: 4 }),
      stroke('M-26-42h20M-29-34h26M-26-26h20M20-46h18M20-34h18M20-22h18', INK, 3),
    ],
    at,
  );
}

/** Tavi's medal, hanging from x,y on a ribbon that reaches `span` to each side. */
export function medal(at: Placement, span = 26): string {
  return place(
    [
      tube(`M${-span} 0Q${-span * 0.7} 30 0 46Q${span * 0.7} 30 ${span} 0`, '#AE78F0', 9, 3),
      ink.circle(0, 62, 25, COLOURS.gold, { width: 4 }),
      stroke('M-12 56h24M-12 68h24', INK, 4.5),
    ],
    at,
  );
}

/** A fan of jungle leaves growing from x,y. */
export function leaves(colour: string, at: Placement): string {
  const leaf = [
    ink.path('M0 0Q-52-90 0-170Q52-90 0 0Z', colour, { stroke: darken(colour, 0.45), width: 4 }),
    stroke('M0-10V-130M0-50l-16-24M0-76l16-24', darken(colour, 0.3), 3),
  ];
  return place(
    [-56, 56, -22, 18].map((rotate) => place(leaf, { rotate })),
    at,
  );
}
