import {
  cloud,
  COLOURS,
  dots,
  flat,
  glow,
  ground,
  hills,
  ink,
  join,
  linear,
  place,
  porthole,
  scatter,
  sky,
  stars,
  stroke,
  times,
  tree,
  type Placement,
} from '../../../kit';
import { carrot } from './props';

export const SOIL = '#9A5F3A';

const LIGHT = {
  day: { far: '#A5DDB0', near: '#5DBE68', cloud: COLOURS.white },
  dawn: { far: '#C6D9A0', near: '#74BE62', cloud: '#FFEFE0' },
  dusk: { far: '#8A6FA8', near: '#3F8570', cloud: '#F2A2B0' },
  night: { far: '#34508F', near: '#25666E', cloud: '#4A56B0' },
};

/** Sky, hills and grass, with the skyline at `y`. */
export function meadow(time: keyof typeof LIGHT, y = 380): string {
  const { far, near, cloud: colour } = LIGHT[time];
  const tufts = scatter({ seed: time, count: 12, y: y + 90, height: 510 - y });
  return join(
    sky(time),
    (time === 'night' || time === 'dusk') && stars({ height: time === 'night' ? y : y / 2, count: 50 }),
    cloud({ x: 90, y: y * 0.42, scale: 0.9, colour }),
    cloud({ x: 520, y: y * 0.62, scale: 0.7, colour }),
    hills({ y, far, near, seed: time }),
    tree({ x: 34, y: y + 50, scale: 0.6, colour: near }),
    tree({ x: 570, y: y + 56, scale: 0.7, colour: near }),
    stroke(tufts.map((at) => `M${at}l-5-11m5 11l6-13`).join(''), '#2C7A4C', 3, { opacity: 0.6 }),
  );
}

/** A row of growing carrots, with its earth down to the foot of the picture. */
export function carrotRow(y: number): string {
  return join(
    times(7, (i) => carrot({ x: 30 + i * 90, y: y + 2, scale: 0.85, rotate: i % 2 ? 6 : -5 })),
    ground({ y, colour: SOIL, roll: 4, outline: true }),
    dots(scatter({ y: y + 18, height: 600 - y, count: 18 }), '#6E4028', 8),
  );
}

/** A tree stump whose top is at x,y. */
export function stump(at: Placement): string {
  const parts = [
    ink.path('M-62 0Q-58 56-80 78Q0 98 80 78Q58 56 62 0Z', COLOURS.wood),
    stroke('M-34 30q2 24-6 42M8 34v44M40 28q0 24 8 42', '#874A1E', 4),
    ink.ellipse(0, 0, 62, 17, '#F3C98B'),
  ];
  return place(parts, at);
}

/** Clods of earth flying out of a hole at x,y. */
export function flyingSoil(x: number, y: number): string {
  const clods = times(8, (i) => {
    const [side, step] = [i % 2 ? 1 : -1, i >> 1];
    return ink.ellipse(
      x + side * (110 + step * 30),
      y - 30 - ((step * 47 + i * 13) % 120),
      15 - step * 2,
      11 - step,
      SOIL,
      {
        width: 3.5,
        rotate: i * 40,
      },
    );
  });
  return join(clods);
}

/** Grandma's house under its grassy roof, 300 wide, standing on x,y. */
export function burrow(at: Placement): string {
  const lampLight = flat.circle(0, 0, 30, COLOURS.gold) + stroke('M-30 0H30M0-30V30', COLOURS.wood, 4);
  const parts = [
    ink.rect(56, -206, 32, 70, COLOURS.coral, { radius: 5 }),
    ink.path('M-150 0C-150-230 150-230 150 0Z', linear(['#FFE9C2', '#F2C58E'])),
    ink.path(
      'M-158-50C-130-236 130-236 158-50Q130-52 118-92Q84-90 66-124Q30-108 0-134Q-30-108-66-124Q-84-90-118-92Q-130-52-158-50Z',
      '#4CAE62',
    ),
    glow(0, -40, 130, COLOURS.gold),
    ink.path('M-40 0V-56C-40-112 40-112 40-56V0Z', '#FFC247'),
    [-92, 92].map((x) => place(porthole(0, 0, 17, lampLight, COLOURS.wood), { x, y: -44 })),
  ];
  return place(parts, at);
}
