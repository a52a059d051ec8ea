import {
  actor,
  clip,
  cloud,
  COLOURS,
  curveThrough,
  cycle,
  darken,
  flat,
  join,
  jupiter,
  lighten,
  linear,
  place,
  polar,
  randomFrom,
  stroke,
  times,
  tube,
  type Placement,
} from '../../../kit';

export const CREAM = '#FCEBCB';
export const TAN = '#E9B47E';
export const RUST = '#DB7F45';

/** One of Jupiter's stripes from close by: a bank of cloud from height `y` down. */
export function cloudBank(y: number, colour: string, puff = 60): string {
  const between = randomFrom(`${y}${colour}`);
  const billows = times(Math.ceil(900 / puff), () => {
    const width = Math.round(puff * between(0.8, 1.5));
    return `a${width * 0.6} ${width * 0.42} 0 0 1 ${width} 0`;
  });
  const wisps = times(
    4,
    (i) =>
      `M${Math.round(i * 160 + between(-30, 50))} ${Math.round(y + puff * between(0.3, 0.7))}h${puff * 0.7}a${puff / 7} ${puff / 7} 0 1 0-6-${puff / 4}`,
  );
  return join(
    flat.path(
      `M${Math.round(between(-130, -80))} ${y}${billows.join('')}V760H-130Z`,
      linear([
        [0, lighten(colour, 0.12)],
        [0.3, darken(colour, 0.08)],
      ]),
      { stroke: lighten(colour, 0.4), width: 3 },
    ),
    stroke(wisps.join(''), colour === CREAM ? TAN : lighten(colour, 0.45), puff / 16, { opacity: 0.8 }),
  );
}

/** Stripes of cloud from the height `y` down, growing towards the viewer. */
export function cloudSea(y: number): string {
  return join(
    [0, 0.1, 0.26, 0.48, 0.78].map((share, i) =>
      cloudBank(Math.round(y + share * (600 - y)), cycle([TAN, CREAM, RUST, CREAM, RUST], i), 36 + i * 18),
    ),
  );
}

/** Stripes that fill the picture, `height` each. */
export function cloudWall(height: number): string {
  return join(
    times(Math.ceil(640 / height), (i) => cloudBank(i * height - 20, cycle([CREAM, RUST, CREAM, TAN], i), 76)),
  );
}

/** The storm's arms, 180 from the middle. `squash` is 1 from straight above. */
export function stormArms(squash: number): string {
  const arm = (start: number): string =>
    curveThrough(
      times(9, (i) => {
        const [x, y] = polar(start + i * 42, 16 + i * 20);
        return [x, y * squash];
      }),
    );
  return stroke(arm(0) + arm(180), '#FFB48C', 9) + stroke(arm(90) + arm(270), '#B23238', 6);
}

/** The Great Red Spot, 400 wide. It turns anticlockwise. */
export function redSpot(at: Placement): string {
  return place(
    [
      flat.ellipse(0, 0, 206, 134, '#F28A5B'),
      flat.ellipse(0, 0, 180, 115, '#E25A42'),
      flat.ellipse(0, 0, 104, 66, '#C93F3B'),
      stormArms(0.64),
    ],
    at,
  );
}

/** The pale stripe that bends round a `redSpot` in the same place. */
export function curlingStripe(at: Placement): string {
  return place(
    [
      flat.path('M-520 0Q-330-10-240-90Q0-250 240-90Q330-10 520 0Q330 14 240 94Q0 250-240 94Q-330 14-520 0Z', CREAM),
      stroke('M-420-6Q-300-24-226-84Q0-226 226-84M420 8Q300 28 226 88Q0 226-226 88', TAN, 7),
      [-1, 1].map((side) =>
        stroke(`M${side * 236} 20q${side * 40} 10 ${side * 46}-18t${side * -24}-18q${side * -14} 8 0 18`, RUST, 6),
      ),
    ],
    at,
  );
}

/** An arrow of wind, blowing to the right of x,y. */
export function gust(at: Placement): string {
  return place(
    [
      tube('M-70 0q35-16 70 0t64 0M42-22L68-2L48 24', COLOURS.ice, 9, 3.5),
      stroke('M-92-24q26-12 52-6M-84 24q26-10 52-2', COLOURS.white, 5),
    ],
    at,
  );
}

/** Puffs from a jet pack, trailing left from x,y. */
export function jetPuffs(at: Placement): string {
  return place(
    times(3, (i) => cloud({ x: -i * 52, scale: 0.36 - i * 0.08, outline: true })),
    at,
  );
}

export function rope(d: string): string {
  return tube(d, '#F3D9A0', 5, 3);
}

/** Jupiter with the wiggly orange stripe that Tavi wants. It starts to wiggle `after` so many milliseconds. */
export function wigglyJupiter(x: number, y: number, r: number, after: number): string {
  const stripe = place(stroke(`M-84-22q12-12 24 0${'t24 0'.repeat(6)}`, '#F58A3C', 15), { x, y, scale: r / 100 });
  const wiggle = { motion: 'swing', x: r * 0.02, y: r * 0.03, turn: 2.5, sound: 'giggle' } as const;
  return join(
    jupiter({ x, y, r, spot: false, face: clip(flat.circle(0, 0, 98.5), flat.rect(-100, -40, 200, 36, CREAM)) }),
    actor('stripe', stripe, { opens: { ...wiggle, after }, tap: wiggle, pivot: 'middle' }),
  );
}
