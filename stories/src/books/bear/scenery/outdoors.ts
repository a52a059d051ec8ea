import {
  cloud,
  COLOURS,
  cycle,
  flat,
  glow,
  ground,
  ink,
  INK,
  join,
  lighten,
  linear,
  place,
  randomFrom,
  scatter,
  SIZE,
  sky,
  speechBubble,
  stars,
  stroke,
  tag,
  times,
  tree,
  tube,
  type Bubble,
  type Placement,
  type Point,
  type Seed,
} from '../../../kit';
import { LAMPLIGHT } from './props';

export const SNOW = '#C9D6FA';
export const NIGHT_GRASS = '#2C7A78';
export const POLAR_SKY = ['#0E1040', '#1B2A72', '#3562A8'];

const HORIZONS = { blue: '#5568C4', teal: '#3FA3B0', plum: '#B05CB0' };

export function nightSky(seed: Seed, count = 70, horizon: keyof typeof HORIZONS = 'blue'): string {
  return sky(['#15174F', '#2B3290', HORIZONS[horizon]]) + stars({ seed, count });
}

/** A far line of fir trees, standing on height y. */
export function forest(y: number, colour = '#1F2A6E', height = 70): string {
  const between = randomFrom(y);
  const firs = times(17, (i) => {
    const h = Math.round(height * between(0.55, 1.1));
    const [w, tier] = [Math.round(h * 0.16), Math.round(h / 2)];
    return `M${i * 37 - w * 2} ${y}l${w * 1.5} ${-tier}h${-w / 2}l${w} ${-tier}l${w} ${tier}h${-w / 2}l${w * 1.5} ${tier}Z`;
  });
  return flat.path(firs.join(''), colour) + flat.rect(0, y - 1, SIZE, SIZE - y + 1, colour);
}

export function tufts(y: number, colour: string): string {
  const blades = scatter({ seed: y, count: 9, y, height: SIZE - y }).map((spot) => `M${spot}l-7-12m7 12v-17m0 17l8-12`);
  return stroke(blades.join(''), colour, 3);
}

export function meadow(y: number): string {
  return join(forest(y - 8), ground({ y, colour: NIGHT_GRASS, seed: y, roll: 12 }), tufts(y + 35, '#4FA893'));
}

export function snowfield(y: number, colour = SNOW): string {
  return join(
    flat.path(`M0 ${y}v-40l80-60 70 56 60-34 90 62 110-86 80 64 50-30 60 40V600H0Z`, '#4D63B8'),
    flat.path(`M80 ${y - 100}l35 28-24-4-12 14-12-14-22 2ZM410 ${y - 102}l42 34-28-6-14 16-14-16-28 5Z`, colour),
    forest(y, '#26357F', 42),
    ground({ y: y + 4, colour, roll: 10, seed: y }),
    ground({ y: (y + SIZE) / 2, colour: lighten(colour, 0.2), seed: y + 1 }),
  );
}

export function snowyFir(x: number, y: number, scale = 1): string {
  const caps = 'M0-182Q8-160 20-148Q8-138 0-146Q-8-138-20-148Q-8-160 0-182ZM-34-96q16 8 30 4M8-44q20 2 38-4';
  return place(
    [tree({ kind: 'pine', colour: '#2E7F8C' }), flat.path(caps, COLOURS.white, { stroke: COLOURS.white, width: 4 })],
    { x, y, scale },
  );
}

/** The meadow from a hilltop, with the path that crosses it from the front left to the far right. */
export function longPath(): string {
  return join(
    forest(325, '#1A2160', 40),
    ground({ y: 330, colour: '#24606F', roll: 8 }),
    ground({ y: 410, colour: NIGHT_GRASS, seed: 3 }),
    flat.path('M20 610Q120 470 330 440T400 380T474 334Q410 352 440 380T380 470T300 610Z', '#B8A284'),
    tufts(470, '#4FA893'),
  );
}

/** Flit's tree: a trunk at the right edge, and a branch reaching left whose underside is at height y. */
export function branch(y: number, leaves = '#2F8F6B'): string {
  const bark = '#7A4A3C';
  return join(
    tube(`M600 ${y + 10}Q520 ${y - 14} 440 ${y - 12}H250q-40 0-70-26`, bark, 20),
    ink.path('M556-10Q580 300 540 610H610V-10Z', bark),
    [
      [160, -48],
      [232, -50],
      [520, -70],
    ].map(([x = 0, rise = 0]) => cloud({ x, y: y + rise, scale: 0.62, colour: leaves, outline: true })),
  );
}

/** A log house standing on x,y, 260 wide. */
export function logHouse({ snowy, blazing, ...at }: Placement & { snowy?: boolean; blazing?: boolean }): string {
  const pane = blazing ? '#FFF6C8' : '#39448F';
  return place(
    [
      blazing && glow(0, -90, 290, LAMPLIGHT, 0.9),
      ink.rect(52, -224, 32, 70, COLOURS.stone),
      ink.path('M-110 0V-120L0-206L110-120V0Z', snowy ? '#C8564F' : COLOURS.wood),
      stroke('M-106-28H106M-106-58H106M-106-88H106M-106-118H106M-68-148H68', blazing ? LAMPLIGHT : '#7A3F3C', 3.5),
      tube('M-130-108L0-212L130-108', snowy ? COLOURS.white : COLOURS.teal, 22),
      ink.path('M-80 0V-64a30 30 0 0 1 60 0V0Z', blazing ? LAMPLIGHT : '#6B3F45'),
      ink.rect(16, -96, 66, 60, pane, { radius: 6 }),
      stroke('M49-96v60M16-66h66', INK, 4),
      ink.circle(0, -146, 17, pane),
    ],
    at,
  );
}

/** A curtain of light that rises from a wavy hem and fades upwards. */
export function aurora(hem: readonly Point[], colour: string, height = 170): string {
  const columns = hem.slice(1).flatMap(([toX, toY], span) => {
    const [fromX, fromY] = cycle(hem, span);
    const count = Math.round((toX - fromX) / 14);
    return times(count, (i): Point => [
      Math.round(fromX + ((toX - fromX) * i) / count),
      Math.round(fromY + ((toY - fromY) * (1 - Math.cos((Math.PI * i) / count))) / 2),
    ]);
  });
  const between = randomFrom(colour);
  const light = linear([
    [0, colour, 0],
    [0.55, colour, 0.25],
    [0.9, colour, 0.75],
    [1, colour, 0],
  ]);
  const beams = columns.map(([x, y]) => {
    const reach = Math.round(height * between(0.75, 1.1));
    return tag('rect', { x, y: y - reach, width: 21, height: reach });
  });
  return tag('g', { fill: light }, beams);
}

export const AURORA_GREEN = '#5CFFB0';
export const AURORA_PINK = '#FF7AC8';

/** A speech bubble with a piece of night inside, rimmed so that it shows against the real sky. */
export function nightBubble(bubble: Bubble & { width: number; height: number }): string {
  const { x, y, width, height, content } = bubble;
  return (
    speechBubble({ ...bubble, colour: COLOURS.paper, content: undefined }) +
    place([flat.ellipse(0, 0, width / 2 - 9, height / 2 - 9, '#2C2578'), content], { x, y })
  );
}
