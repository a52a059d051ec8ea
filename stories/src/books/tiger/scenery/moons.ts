import {
  asteroid,
  COLOURS,
  crater,
  cycle,
  dots,
  flat,
  ink,
  join,
  linear,
  place,
  scatter,
  sphere,
  stroke,
  times,
  type Globe,
  type Placement,
  type Scatter,
} from '../../../kit';

const CRACK = '#C9805E';
const DISC = { x: -90, y: -90, width: 180, height: 180 };

export function io(globe: Globe): string {
  const vents = scatter({ ...DISC, seed: 'io', count: 11 });
  return sphere({ ...globe, colour: '#FFE066', surface: [dots(vents, '#FF9A45', 32), dots(vents, '#A8382F', 13)] });
}

export function europa(globe: Globe): string {
  const cracks = 'M-100-30Q-10-60 96 20M-70 70Q-20-10 50-90M-96 30Q0 20 70 76M-40-94Q-10 10 10 100M30 30L98-34';
  return sphere({ ...globe, colour: '#F7FBFF', surface: stroke(cracks, CRACK, 3, { opacity: 0.7 }) });
}

export function ganymede(globe: Globe): string {
  const colour = '#C7B8AC';
  const surface = [
    flat.path('M-10-100Q90-90 100 0Q50 24 20-10T-10-100ZM-100 0Q-50-20-34 24T-60 84Z', '#927F7C'),
    stroke('M-60-50Q-10-10 10 80M-48-60Q4-14 24 76', '#E6DCD2', 4),
    crater(54, 50, 13, colour, 1),
  ];
  return sphere({ ...globe, colour, surface });
}

export function callisto(globe: Globe): string {
  const spots = (seed: string, size: number): string => dots(scatter({ ...DISC, seed, count: 14 }), '#F6EEDD', size);
  return sphere({ ...globe, colour: '#76647A', surface: [spots('big', 17), spots('small', 8)] });
}

/** A small lumpy moon. Each number gives another one. */
export function potatoMoon(kind: number, x: number, y: number, r: number): string {
  return asteroid({
    x,
    y,
    r,
    seed: kind,
    lumpiness: 0.36,
    colour: cycle(['#D9A66B', '#B3A9CC', '#D98268', '#9DB4C9'], kind),
  });
}

export function potatoMoons(area: Scatter): string {
  return join(scatter(area).map(([x, y], i) => potatoMoon(i, x, y, cycle([13, 9, 18], i))));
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
  const cracks = `M-10 ${y + 50}Q250 ${y + 10} 610 ${y + 130}M90 ${y}Q200 ${y + 90} 130 610M520 ${y}Q380 ${y + 70} -10 ${y + 170}M330 ${y - 6}Q420 ${y + 110} 580 610`;
  return join(
    ink.path(`M-10 ${y + 10}Q300 ${y - 26} 610 ${y + 10}V610H-10Z`, linear([COLOURS.white, '#B4D7F5'])),
    stroke(cracks, '#E8C4AE', 11),
    stroke(cracks, CRACK, 3.5),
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

/** A slice through Europa: thick ice from `top` to `shore`, then ocean down to a rocky floor. */
export function oceanSlice(top: number, shore: number): string {
  const ripples = times(9, (i) => `M${cycle([40, 400, 210, 480, 90], i)} ${shore + 44 + i * 22}q14-12 28 0t28 0t28 0`);
  return join(
    flat.rect(0, shore - 40, 600, 600, linear(['#2FB6DA', '#1C5CB0', '#151F6B', '#151F6B'])),
    stroke(ripples.join(''), '#8FE3FF', 4, { opacity: 0.45 }),
    ink.path('M-10 570Q50 520 110 562T250 566T400 556T610 540V610H-10Z', '#4B3F7E'),
    ink.path(`M-10 ${top}H610V${shore}${'l-36 14l-42-14'.repeat(8)}Z`, linear([COLOURS.white, '#9FD0F5'])),
    stroke(`M70 ${top + 4}l18 28-12 22 16 26M530 ${top + 4}l-16 26 14 24-10 24M300 ${top + 4}l-10 22 10 18`, CRACK, 4),
  );
}
