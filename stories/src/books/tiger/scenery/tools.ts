import {
  clip,
  COLOURS,
  dots,
  flat,
  INK,
  ink,
  place,
  polar,
  stroke,
  times,
  tube,
  type Fragment,
  type Placement,
} from '../../../kit';

// Each tool is drawn upright, with 0,0 where a paw grips it.

export function mirror(at: Placement, reflection?: Fragment): string {
  return place(
    [
      tube('M0 16V-30', COLOURS.pink, 11, 4),
      ink.circle(0, -70, 48, COLOURS.pink, { width: 4 }),
      ink.circle(0, -70, 38, '#B5E6FA', { width: 3 }),
      reflection
        ? clip(flat.circle(0, -70, 37), place(reflection, { y: -70 }))
        : stroke('M-20-68l22-22M-8-56l26-26', COLOURS.white, 6),
    ],
    at,
  );
}

export function comb(at: Placement): string {
  return place(
    [tube('M0-66h18M0-52h18M0-38h18M0-24h18', COLOURS.teal, 4, 3), tube('M0 14V-66', COLOURS.teal, 9, 3.5)],
    at,
  );
}

export function scissors(at: Placement): string {
  const half = [
    ink.path('M-12-8L3-62a12 12 0 0 1 23 6Q16-30-2-4Z', '#E6ECFA', { width: 4 }),
    tube('M-12-4a14 14 0 1 0 .1 0', COLOURS.coral, 6, 3.5),
  ];
  return place([half, place(half, { flip: true }), flat.circle(0, -28, 4, INK)], at);
}

export function net(at: Placement): string {
  return place(
    [
      ink.path('M0-172Q110-170 104-122Q80-84 0-88Z', COLOURS.white, { opacity: 0.55, width: 3 }),
      stroke('M30-168V-90M56-164V-94M82-154V-104M10-150H86M10-128H102M10-108H88', INK, 2, { opacity: 0.6 }),
      tube('M0 30V-88', COLOURS.wood, 7, 4),
      tube('M0-88a24 42 0 1 1 .1 0', COLOURS.teal, 6, 3.5),
    ],
    at,
  );
}

export function mop(at: Placement): string {
  return place(
    [
      tube('M0 56V-90', COLOURS.wood, 8, 4),
      tube(
        'M-8-98Q-38-108-36-140M8-98Q38-108 38-138M-4-98Q-22-120-14-152M4-98Q20-120 14-152M0-98V-146',
        COLOURS.white,
        10,
        3,
      ),
      ink.rect(-20, -102, 40, 16, COLOURS.teal, { radius: 6, width: 4 }),
    ],
    at,
  );
}

export function bucket(at: Placement): string {
  return place(
    [
      stroke('M-32 36Q-30 0 0 0T32 36', INK, 4),
      [-18, 2, 20].map((x, i) => ink.circle(x, 32 - (i % 2) * 5, 12, COLOURS.white, { width: 3 })),
      ink.path('M-36 36H36L27 92H-27Z', COLOURS.blue, { width: 4 }),
      stroke('M-22 50l4 28', COLOURS.white, 4, { opacity: 0.6 }),
    ],
    at,
  );
}

/** A pizza, 110 across. */
export function pizza(at: Placement): string {
  return place(
    [
      ink.circle(0, 0, 54, '#E39A4C', { width: 4 }),
      flat.circle(0, 0, 44, '#FFE066'),
      dots(
        times(6, (i) => polar(i * 60 + 30, 27)),
        '#D8402F',
        17,
      ),
      stroke('M-52 0H52M-26-45L26 45M26-45L-26 45', '#B86F32', 2.5),
    ],
    at,
  );
}

export function camera(at: Placement): string {
  return place(
    [
      ink.rect(-38, -42, 24, 14, COLOURS.coral, { radius: 4, width: 4 }),
      ink.rect(-52, -32, 104, 68, COLOURS.teal, { radius: 14 }),
      ink.circle(0, 2, 25, COLOURS.paper, { width: 4 }),
      ink.circle(0, 2, 14, '#34409A', { width: 3 }),
      dots(
        [
          [-4, -3],
          [37, -17],
        ],
        COLOURS.white,
        9,
      ),
    ],
    at,
  );
}

/** Polka's machine for seeing through ice stands on x,y. `dish` goes in the socket on top. */
export function iceScanner(at: Placement, dish?: Fragment): string {
  return place(
    [
      tube('M-40-20L-50-4M40-20L50-4', COLOURS.steel, 8, 4),
      place(dish, { y: -130 }),
      ink.rect(-14, -128, 28, 26, COLOURS.steel, { radius: 5, width: 4 }),
      ink.rect(-62, -108, 124, 90, COLOURS.gold, { radius: 16 }),
      ink.rect(-48, -94, 70, 60, '#23306E', { radius: 9, width: 4 }),
      stroke(dish ? 'M-40-64q7-20 14 0t14 0t13 0t13 0' : 'M-38-64h50', '#8CF5C8', 4),
      [-82, -52].map((y) => ink.circle(41, y, 9, y < -60 ? COLOURS.coral : COLOURS.teal, { width: 3 })),
    ],
    at,
  );
}
