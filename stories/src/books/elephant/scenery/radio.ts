import { heroHead } from '../../../heroes';
import { COLOURS, dots, flat, ink, INK, join, place, simpleFace, stroke, times, tube } from '../../../kit';
import type { Placement } from '../../../kit';

/** On top of a helmet. */
export const AERIAL = tube('M0 0V-12', COLOURS.steel, 2, 2) + ink.circle(0, -16, 5, COLOURS.coral, { width: 2.5 });

/** Stands on x,y, 110 wide and 130 tall with its aerial. */
export function radio(at: Placement): string {
  return place(
    [
      tube('M30-70L42-120', COLOURS.steel, 4, 3),
      ink.circle(43, -124, 8, COLOURS.coral, { width: 3.5 }),
      ink.rect(-55, -74, 110, 74, COLOURS.coral, { radius: 16 }),
      ink.circle(-17, -37, 25, COLOURS.paper, { width: 3.5 }),
      stroke('M-30-48H-4M-34-37H0M-30-26H-4', INK, 3),
      stroke('M32-51h.1M32-24h.1', COLOURS.gold, 17),
    ],
    at,
  );
}

/** The dog that Auntie imagines, weeping over his empty bowl. He sits on x,y and is 200 tall. */
export function giantDog(at: Placement): string {
  const [fur, dark] = ['#E8B06E', '#8A5632'];
  return place(
    [
      tube('M50-14Q92-14 90-56', fur, 12, 4),
      ink.path('M-30-100Q-70-40-58 0H58Q70-40 30-100Z', fur),
      stroke('M-22-44V0M22-44V0M0-30V0', INK, 4),
      tube('M-32-84Q0-70 32-84', COLOURS.blue, 9, 3),
      ink.ellipse(0, -138, 58, 54, fur),
      ink.path('M-34-184Q-84-184-84-112Q-56-92-48-134ZM34-184Q84-184 84-112Q56-92 48-134Z', dark),
      flat.ellipse(0, -116, 28, 23, COLOURS.paper),
      simpleFace({ y: -146, mood: 'crying', cheeks: false }),
      flat.ellipse(0, -136, 11, 8, INK),
      ink.path('M-138-26L-148 0H-66L-76-26Z', COLOURS.coral, { width: 4 }),
      ink.ellipse(-107, -26, 31, 7, '#8E2447', { width: 4 }),
    ],
    at,
  );
}

/** The stall where Auntie imagines Ela, about 0,0 and 170 wide. */
export const MARKET_STALL = join(
  tube('M-74-44V60M74-44V60', COLOURS.wood, 5, 3),
  heroHead('elephant', { x: 0, y: -4, size: 84, mood: 'laughing' }),
  ink.path('M-70-72H70L88-42H-88Z', COLOURS.white, { width: 4 }),
  flat.path(times(4, (i) => `M${i * 38 - 66}-70h19l${i * 7 - 8} 26h-22Z`).join(''), COLOURS.coral),
  [INK, '#C9955E'].map((colour, i) => stroke('M-62 28l8-2M-38 26l8 3M-51 13l8 1', colour, 22 - i * 6)),
  [INK, COLOURS.orange].map((colour, i) =>
    dots(
      [
        [38, 27],
        [58, 27],
        [48, 12],
      ],
      colour,
      23 - i * 6,
    ),
  ),
  ink.rect(-82, 34, 164, 32, COLOURS.wood, { radius: 5, width: 4 }),
);

/** Stands on x,y, 200 wide. */
export function sofa(at: Placement): string {
  return place(
    [
      stroke('M-76-14V0M76-14V0', INK, 12),
      ink.rect(-82, -124, 164, 90, COLOURS.coral, { radius: 26 }),
      ink.path('M-100-14V-70a16 16 0 0 1 32 0V-52H68V-70a16 16 0 0 1 32 0V-14Z', '#FF9488'),
      stroke('M0-120V-52', INK, 4),
    ],
    at,
  );
}
