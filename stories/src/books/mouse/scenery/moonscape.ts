import {
  COLOURS,
  crater,
  craters,
  cratersAt,
  darken,
  dots,
  flat,
  ground,
  hills,
  join,
  lighten,
  linear,
  place,
  randomFrom,
  polar,
  rock,
  sky,
  stars,
  stroke,
  times,
  type Placement,
  type Point,
  type Seed,
} from '../../../kit';

/** Moon dust in different lights. */
export const DUST = { noon: '#D5D0E4', warm: '#E2CFC6', cool: '#A9B4DC', dim: '#7773AE' } as const;

/** With no air, the Moon's sky is black even by day. */
export function blackSky(seed: Seed): string {
  return join(sky(['#0A0828', '#171248', '#2A2068']), stars({ seed, count: 64 }));
}

/** Black sky, far hills and cratered ground from `horizon` down. */
export function moonscape(horizon: number, colour: string = DUST.noon): string {
  const between = randomFrom(`${horizon}${colour}`);
  return join(
    blackSky(horizon),
    hills({
      y: horizon - 36,
      far: darken(colour, 0.42),
      near: darken(colour, 0.3),
      layers: 1,
      roll: 42,
      seed: horizon,
    }),
    ground({ y: horizon, colour, roll: 9, seed: horizon }),
    craters({ y: horizon + 26, height: 570 - horizon, colour: darken(colour, 0.06), count: 5, seed: horizon }),
    rock({ x: between(20, 580), y: horizon + 14, r: 16, colour: darken(colour, 0.14), seed: horizon }),
    rock({
      x: between(0, 1) < 0.5 ? 24 : 576,
      y: 604,
      r: between(36, 64),
      colour: darken(colour, 0.26),
      seed: horizon,
    }),
  );
}

/** Bowl after bowl, out to the horizon. */
export function craterField(horizon: number, colour: string = DUST.noon): string {
  const rows = times(4, (row) =>
    cratersAt(
      times(7 - row, (i) => [
        (i + (row % 2 ? 0.7 : 0.3)) * (600 / (6.4 - row)),
        horizon + 24 + row * (28 + row * 11) + (i % 2) * 9,
        24 + row * 13 - (i % 3) * 4,
      ]),
      colour,
    ),
  );
  return join(blackSky('field'), ground({ y: horizon, colour, roll: 6 }), rows);
}

/** The floor of the big crater, with its wall curving up all round. */
export function craterFloor(floor: number, colour: string = DUST.cool): string {
  const rim = `M-10 ${floor - 250}Q300 ${floor - 110} 610 ${floor - 250}`;
  return join(
    blackSky(floor),
    flat.path(`${rim}V600H-10Z`, linear([darken(colour, 0.25), darken(colour, 0.55)])),
    stroke(rim, lighten(colour), 10),
    stroke(
      times(7, (i) => `M${i * 100} ${floor - 150 - Math.abs(i - 3) * 18}q${(3 - i) * 4} 70 ${(3 - i) * 20} 120`).join(
        '',
      ),
      darken(colour, 0.5),
      5,
    ),
    flat.ellipse(300, floor + 190, 520, 200, colour),
    craters({ y: floor + 50, height: 530 - floor, colour, count: 4, seed: floor }),
  );
}

/** The round top of a hill at x,y. */
export function hilltop(x: number, y: number): string {
  const hill = [
    flat.ellipse(0, 260, 420, 260, linear([DUST.noon, DUST.dim])),
    crater(-150, 70, 36, DUST.noon),
    crater(130, 96, 46, DUST.noon),
  ];
  return place(hill, { x, y });
}

/** Dust thrown up from x,y. With no air it flies in clean arcs and makes no cloud. */
export function spray(at: Placement = {}): string {
  const between = randomFrom('spray');
  const grains = (count: number): Point[] => times(count, () => polar(between(195, 345), between(40, 110)));
  return place(
    [
      stroke('M-24-8Q-50-56-92-50M24-8Q50-56 92-50M-10-16Q-20-64-44-84M10-16Q20-64 44-84', COLOURS.white, 4, {
        opacity: 0.7,
      }),
      dots(grains(18), '#F1EDFB', 6),
      dots(grains(8), '#B9B1D8', 11),
    ],
    at,
  );
}

/** The heap that the Captain's antlers are stuck in, centred on x,y. */
export function dustHeap(colour: string, at: Placement): string {
  const top = 'M-250 10Q-200-34-140-40Q-90-42-60-34Q0-28 60-34Q90-42 140-40Q200-34 250 10';
  return place(
    [
      flat.path(
        `${top}Q0 70-250 10Z`,
        linear([
          [0, lighten(colour)],
          [0.6, colour],
          [1, colour, 0],
        ]),
      ),
      stroke(top, darken(colour, 0.4), 4),
      rock({ x: -140, r: 12, colour }),
      rock({ x: 110, y: 8, r: 16, colour }),
    ],
    at,
  );
}
