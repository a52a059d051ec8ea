import { hero, HERO_COLOURS, type HeroOptions } from '../../../heroes';
import { blinking } from '../../../heroes/rig/blinking';
import { COLOURS, flat, ink, INK, place, stroke, tube, type Placement } from '../../../kit';

export function ela(options: HeroOptions): string {
  return hero('elephant', options);
}

export function spaceEla(options: HeroOptions): string {
  return ela({ ...options, helmet: true });
}

/** Rolled into a ball about x,y, 260 across, with her ears folded over her eyes. */
export function curledEla({ isPeeping, ...at }: Placement & { isPeeping: boolean }): string {
  const { fur, shade, suit, trim } = HERO_COLOURS.elephant;
  const ear = (lift: number): string =>
    place(
      [ink.path('M0-36C-30-52-66-30-62 0C-58 34-14 50 8 30Q24-4 0-36Z', shade), flat.ellipse(-20, -1, 23, 26, trim)],
      { x: 64, y: -30 - lift * 0.7, rotate: lift },
    );
  const eye = [ink.circle(-27, -26, 14, COLOURS.white, { width: 3.5 }), flat.circle(-32, -23, 7.5, INK)].join('');
  return place(
    [
      tube('M100 70q34 6 40-18', shade, 6, 4),
      ink.circle(0, 22, 116, COLOURS.white),
      flat.circle(0, -30, 102, '#5A70C0'),
      ink.ellipse(0, -22, 64, 66, fur),
      stroke('M-6-88q0-12-7-15M4-88q2-13 10-16', INK, 4),
      flat.ellipse(-38, 6, 11, 8, COLOURS.pink),
      isPeeping && blinking(eye, stroke('M-39-26q12 9 24 0', INK, 4)),
      tube('M0-4C-4 30 10 50 30 44C46 36 36 16 24 24', fur, 15, 4.5),
      flat.circle(0, -10, 14, fur),
      ear(0),
      place(ear(isPeeping ? 48 : 0), { flip: true }),
      ink.circle(0, -30, 102, 'none', { width: 10 }),
      flat.circle(0, -30, 102, 'none', { stroke: COLOURS.ice, width: 4.5 }),
      [false, true].map((flip) =>
        place(
          [
            ink.ellipse(32, 112, 27, 30, fur),
            stroke('M20 98h.1M32 93h.1M44 98h.1', COLOURS.paper, 9),
            tube('M104 44Q100 84 70 96', COLOURS.white, 22),
            ink.circle(66, 98, 17, suit),
          ],
          { flip },
        ),
      ),
    ],
    at,
  );
}
