import { blinking } from '../../../heroes/rig/blinking';
import { COLOURS, dots, flat, ink, INK, place, stroke, tube, type Placement } from '../../../kit';

/** Nuka's letter, sealed with her paw print and capped with snow. */
export function letter(at: Placement): string {
  return place(
    [
      ink.rect(-60, -38, 120, 78, '#FFE7B0', { radius: 7 }),
      stroke('M-56-32L0 10L56-32', INK, 4),
      flat.ellipse(0, 16, 13, 11, COLOURS.coral),
      dots(
        [
          [-15, 2],
          [-5, -4],
          [6, -4],
          [16, 2],
        ],
        COLOURS.coral,
        9,
      ),
      ink.path(
        'M-64-34q0-18 26-15q20-14 42-2q30-10 48 0q18 4 10 20q-12 10-24 0q-18 14-34 0q-22 10-38 0q-22 14-30-3Z',
        COLOURS.white,
        { width: 4 },
      ),
    ],
    at,
  );
}

/** The mail goose faces left, with her head at x,y and her feet 250 below it. */
export function goose({ beaming, ...at }: Placement & { beaming?: boolean }): string {
  const smilingEye = stroke('M-13 0q7-10 14 0', INK, 4);
  return place(
    [
      tube('M62 220V248H40M98 220V248H78', COLOURS.orange, 7, 4),
      ink.path('M0 170Q0 120 70 124Q130 128 170 96Q176 226 80 226Q0 226 0 170Z', COLOURS.white),
      tube('M8 10Q40 60 28 110', COLOURS.white, 38),
      flat.ellipse(36, 142, 25, 42, COLOURS.white),
      ink.path('M66 156Q110 162 142 146Q130 204 72 192', '#DDE3F7', { width: 4 }),
      tube('M8 86Q32 98 54 84M50 90l26 18', COLOURS.coral, 12, 4),
      ink.circle(0, 0, 36, COLOURS.white),
      letter({ x: -84, y: 66, rotate: 10, scale: 0.95 }),
      ink.path('M-26-4Q-60 2-80 18Q-50 30-24 20Z', COLOURS.orange),
      flat.ellipse(8, 14, 9, 6, COLOURS.pink),
      beaming ? smilingEye : blinking(flat.ellipse(-6, -2, 5.5, 7, INK), smilingEye),
      ink.path('M-26-26l-4-26q34-14 62 0l-4 28ZM-26-26l-22 8q34 4 76-6Z', COLOURS.blue, { width: 4 }),
    ],
    at,
  );
}
