import {
  cycle,
  darken,
  lighten,
  line,
  oval,
  patch,
  polar,
  randomFrom,
  round,
  spell,
  times,
  type Between,
  type Point,
} from '../../svg';

const STONES = ['#ABA7BA', '#C4A78A', '#9AA6BF', '#C79683', '#B8B0A2', '#A996B5', '#D1BE98'];
/** Where craters may lie, in half widths and half heights, clear of the edge, each other and the rider's feet. */
const CRATERS: readonly Point[] = [
  [-0.62, -0.05],
  [-0.27, 0.46],
  [0.2, 0.42],
  [0.58, -0.08],
  [-0.03, -0.2],
];
/** How much of each side is rounded into the corner at its end. */
const ROUNDING = 0.36;

type Corner = readonly [from: Point, tip: Point, to: Point];

const towards = (from: Point, to: Point, share: number): Point => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

/** Where a quadratic curve turns back along one axis, or its start if it never does. */
function farthest(from: number, tip: number, to: number): number {
  return (tip - from) * (tip - to) > 0 ? (from * to - tip * tip) / (from - 2 * tip + to) : from;
}

/** A lump with a level top to stand on, whose curve reaches exactly -1 and 1 both ways. */
function lump(between: Between): Corner[] {
  const tips: Point[] = [
    [between(-0.5, -0.34), -0.92],
    [between(0.34, 0.5), -0.92],
    ...times(8, (i) => polar(i * 35 - 32 + between(-9, 9), between(0.86, 1.12))),
  ];
  const corners = tips.map((tip, i): Corner => [
    towards(tip, cycle(tips, i + tips.length - 1), ROUNDING),
    tip,
    towards(tip, cycle(tips, i + 1), ROUNDING),
  ]);
  const fitting = (axis: 0 | 1): ((point: Point) => number) => {
    const values = corners.flatMap(([from, tip, to]) => [
      from[axis],
      farthest(from[axis], tip[axis], to[axis]),
      to[axis],
    ]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return (point) => (2 * (point[axis] - low)) / (high - low) - 1;
  };
  const [across, down] = [fitting(0), fitting(1)];
  const fit = (point: Point): Point => [across(point), down(point)];
  return corners.map(([from, tip, to]) => [fit(from), fit(tip), fit(to)]);
}

/** A visitor's own rock around 0,0. With its outline, it fills `width` and `height` exactly. */
export function drawRock(id: string, width: number, height: number, outline: number): string {
  const between = randomFrom(`rock ${id}`);
  const stone = cycle(STONES, Math.floor(between(0, STONES.length)));
  const [rx, ry] = [(width - outline) / 2, (height - outline) / 2];
  const corners = lump(between);
  const path = (move: (point: Point) => Point): string => {
    const at = (point: Point): string => spell([move(point)[0] * rx, move(point)[1] * ry]);
    return `M${corners.map(([from, tip, to]) => `${at(from)}Q${at(tip)} ${at(to)}`).join('L')}z`;
  };
  const whole = path((point) => point);
  const lit = path((point) => towards(point, [-0.3, -0.6], Math.max(0, 0.07 * point[0] + 0.11 * point[1] + 0.03)));
  const craters = CRATERS.map(([x, y]) => ({
    x: (x + between(-0.06, 0.06)) * rx,
    y: (y + between(-0.09, 0.06)) * ry,
    r: between(0.07, 0.17),
  }));
  const bowls = (drop: number): string =>
    craters.map(({ x, y, r }) => oval(x, y + drop * r * ry, round(r * rx), round(r * ry * 1.15))).join('');
  const shadow = darken(stone, 0.24);
  return (
    patch(whole, shadow) +
    patch(lit, stone) +
    patch(bowls(0.3), lighten(stone, 0.4)) +
    patch(bowls(0), shadow) +
    line(whole, outline)
  );
}
