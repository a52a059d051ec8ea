import { clip, COLOURS, flat, ink, join, linear, place, stroke, times, tube } from '../../../kit';
import type { Fragment, Placement } from '../../../kit';
import { woolly } from './ice';

/** Dilly's kitchen. The floor starts at y 450, and `view` shows in the window about 420,190. */
export function kitchen(wall: string, view: Fragment): string {
  const curtain = ink.path('M-104-104H-56Q-56-20-88 20Q-78 60-84 96H-104Z', COLOURS.coral, { width: 4 });
  return join(
    flat.rect(0, 0, 600, 450, wall),
    stroke(times(10, (i) => `M${30 + i * 60} 0V450`).join(''), COLOURS.white, 20, { opacity: 0.22 }),
    flat.rect(0, 450, 600, 150, linear(['#DDA066', '#B9763F'])),
    stroke('M0 496H600M0 552H600M140 452v44M420 452v44M280 496v56', COLOURS.wood, 3),
    tube('M-10 446H610', COLOURS.paper, 10, 4),
    clip(flat.rect(330, 100, 180, 180), view),
    ink.rect(330, 100, 180, 180, 'none', { width: 7 }),
    place([curtain, place(curtain, { flip: true }), tube('M-112-104H112', COLOURS.wood, 6, 4)], { x: 420, y: 196 }),
  );
}

/** Its top is at x,y and its feet 110 below. */
export function table(at: Placement): string {
  const parts = [
    tube('M-70 30l-8 76M70 30l8 76', COLOURS.wood, 12),
    ink.path(
      'M-100 0H100l8 42q-18 16-36 0q-18 16-36 0q-18 16-36 0q-18 16-36 0q-18 16-36 0q-18 16-36 0Z',
      COLOURS.white,
    ),
    stroke('M-70 22h.1M-35 22h.1M0 22h.1M35 22h.1M70 22h.1', COLOURS.coral, 10),
  ];
  return place(parts, at);
}

/** Its seat is at x,y and its feet 85 below. */
export function stool(at: Placement): string {
  const legs = tube('M-24 10l-8 72M24 10l8 72M-28 52H28', COLOURS.wood, 7, 4);
  return place([legs, ink.rect(-44, 0, 88, 18, COLOURS.teal, { radius: 9, width: 4 })], at);
}

/** A posy, held at x,y. */
export function flowers(at: Placement): string {
  const blooms = [COLOURS.pink, COLOURS.white, COLOURS.lilac].map((colour, i) =>
    place([ink.path(woolly(11, 11, 6), colour, { width: 3 }), flat.circle(0, 0, 5, COLOURS.gold)], {
      x: (i - 1) * 22,
      y: i === 1 ? -66 : -46,
    }),
  );
  return place([tube('M0 18L-22-46M0 18V-66M0 18L22-46', '#3FA565', 3, 2), blooms], at);
}
