import {
  blobPath,
  clip,
  COLOURS,
  crater,
  craters,
  cycle,
  dots,
  flat,
  ground,
  ink,
  join,
  linear,
  place,
  polar,
  sphere,
  stroke,
  times,
  type Globe,
  type Placement,
  type Point,
} from '../../../kit';

const CRACK = '#C9805E';

export function io(globe: Globe): string {
  const vents = times(10, (i) => polar(i * 137, 28 + i * 7));
  return sphere({ ...globe, colour: '#FFE066', surface: [dots(vents, '#FF9A45', 32), dots(vents, '#A8382F', 13)] });
}

export function europa(globe: Globe): string {
  const cracks =
    'M-100-20q20-16 40-10q14-16 40-8q20-12 40 4q30-6 70 22M-76 62l30-24 8-26 34-14 12-36 30-34M-60 30q24 0 36 16q24-4 40 14q24-6 44 14M-40-80l18 22-6 20M30 20l26 8 30-10M10 86l8-26';
  return sphere({ ...globe, colour: '#F7FBFF', surface: stroke(cracks, CRACK, 3, { opacity: 0.7 }) });
}

export function ganymede(globe: Globe): string {
  const colour = '#C7B8AC';
  const surface = [
    flat.path(
      'M4-70Q30-92 62-66Q92-44 72-18Q56-24 48-4Q20 6 18-22Q-8-36 4-70ZM-80-6Q-60-30-42-8Q-14-6-24 22Q-10 52-40 56Q-50 36-72 36ZM-54-60Q-30-76-24-50Q-44-34-54-60Z',
      '#927F7C',
    ),
    crater(6, 68, 9, colour, 1),
    crater(54, 50, 13, colour, 1),
  ];
  return sphere({ ...globe, colour, surface });
}

export function callisto(globe: Globe): string {
  const spots = (turn: number, size: number): string =>
    dots(
      times(12, (i) => polar(turn + i * 137, 26 + i * 6)),
      '#F6EEDD',
      size,
    );
  return sphere({ ...globe, colour: '#76647A', surface: [spots(0, 18), spots(52, 8)] });
}

/** Amalthea, the fifth moon to be found: small, red and far from round. It is 120 wide. */
export function tomatoMoon(at: Placement): string {
  const colour = '#E8553F';
  return place(
    [
      ink.path('M0-32C30-52 62-30 60 2C58 50-58 50-60 2C-62-30-30-52 0-32Z', colour, { width: 4 }),
      flat.path('M0-34L26-34L12-24L22-10L2-18L-14-8L-12-23L-28-32Z', '#7FA85A'),
      crater(32, 12, 9, colour, 0.9),
      stroke('M-48-4q2-16 16-20', COLOURS.white, 4, { opacity: 0.6 }),
    ],
    at,
  );
}

/** A ring of small moons round x,y, no two alike. */
export function moonRing([x, y]: Point, radius: number, count: number): string {
  const along = (i: number, out: number): Point => polar((i * 360) / count, radius + out, [x, y]);
  const colours = ['#D9A66B', '#B3A9CC', '#D98268', '#9DB4C9', '#E8D9B0'];
  const moons = times(count, (i) =>
    blobPath(cycle([14, 9, 17, 11], i), radius + i, 0.36, along(i, cycle([0, 8, -8], i))),
  );
  return join(
    flat.circle(x, y, radius, 'none', { stroke: COLOURS.lilac, width: 2, dash: '6 10', opacity: 0.6 }),
    dots(
      times(count * 2, (i) => along(i / 2 + 0.25, cycle([-22, 20, 12, -14, 24], i))),
      '#E3D6C4',
      7,
    ),
    // One shape for all the moons of a colour.
    colours.map((colour, turn) =>
      ink.path(join(moons.filter((_, i) => i % colours.length === turn)), colour, { width: 3 }),
    ),
  );
}

/** The top of a small moon, to stand on at height `y`. */
export function moonTop(y: number): string {
  const colour = '#B3A9CC';
  return ground({ y, colour, roll: 6, outline: true }) + craters({ y: y + 30, height: 60, count: 4, colour });
}

/** One of Io's volcanoes, with its umbrella of spray, standing on x,y. */
export function volcano(at: Placement): string {
  return place(
    [
      stroke('M0-20Q-8-84-44-36M0-20Q8-84 44-36M0-20Q-4-98-24-66M0-20Q4-98 24-66', '#9ADCF8', 5),
      ink.path('M-30 6L-11-24H11L30 6', '#FF9A45', { width: 4 }),
    ],
    at,
  );
}

/** Europa's cracked ice, from the skyline at `y` to the foot of the picture. */
export function icePlain(y: number): string {
  const plain = `M-10 ${y + 10}Q300 ${y - 26} 610 ${y + 10}V610H-10Z`;
  const cracks = `M-10 ${y + 50}Q250 ${y + 10} 610 ${y + 130}M90 ${y}Q200 ${y + 90} 130 610M520 ${y}Q380 ${y + 70} -10 ${y + 170}M330 ${y - 6}Q420 ${y + 110} 580 610`;
  return join(
    flat.path(plain, linear([COLOURS.white, '#B4D7F5'])),
    clip(flat.path(plain), stroke(cracks, '#E8C4AE', 11), stroke(cracks, CRACK, 3.5)),
    stroke(plain),
  );
}

/** A block of ice standing on x,y. */
export function iceBump(at: Placement): string {
  return place(
    [
      ink.path('M-70 0L-54-84L-14-118L44-96L72 0Z', '#E9F7FF', { width: 4 }),
      flat.path('M-13-114L42-93L68-3H14L6-70Z', '#A9D2F2'),
    ],
    at,
  );
}

/** The dark, salty ocean from `shore` down. */
export function ocean(shore: number): string {
  const ripples = times(7, (i) => `M${cycle([40, 400, 210, 480, 90], i)} ${shore + 40 + i * 24}q14-12 28 0t28 0t28 0`);
  return join(
    flat.rect(0, shore - 20, 600, 620 - shore, linear(['#2FB6DA', '#1C5CB0', '#151F6B'])),
    stroke(ripples.join(''), '#8FE3FF', 4, { opacity: 0.45 }),
  );
}

/** A slice through Europa's ice from `top` to `shore`. Two dashed mountains, one on the other, show how thick it is. */
export function iceSlice(top: number, shore: number, mountainsAt: number): string {
  const height = (shore - top - 8) / 2;
  const mountain = stroke('M-80 0L-36-58L-24-48L0-100L80 0ZM29-64L12-70L2-56L-8-70L-17-63', '#4B4F9E', 4, {
    dash: '9 8',
  });
  return join(
    ink.path(`M-10 ${top}H610V${shore}${'l-36 10l-42-10'.repeat(8)}Z`, linear(['#E4F4FF', '#8FC4F0'])),
    stroke(times(3, (i) => `M0 ${top + (i + 1) * height * 0.52}q150-14 300 0t300 0`).join(''), COLOURS.white, 4, {
      opacity: 0.5,
    }),
    [1, 2].map((n) => place(mountain, { x: mountainsAt, y: top + 5 + n * height, scale: height / 100 })),
  );
}
