import { HERO_COLOURS } from '../../../heroes';
import { character, COLOURS, darken, flat, ink, place, stroke, tube, INK, type Cue } from '../../../kit';
import { facing, type Looking } from './facing';

const FUR = darken(HERO_COLOURS.bear.fur, 0.03);
const COAT = '#3F9E6B';

/** Bo's father in his winter coat, with his face at x,y and his feet 240 below it. */
export function papa(looking: Looking): string {
  const { at, turn, nod, face } = facing(looking, INK, 7);
  const head = [
    [-52, 52].map((x) => ink.circle(x, -38, 19, FUR)),
    ink.ellipse(0, 2, 66, 56, FUR),
    flat.ellipse(turn * 1.55, 24, 30, 25, HERO_COLOURS.bear.pale),
    place(face, { x: turn / 4, y: -3, scale: 1.3 }),
    ink.circle(0, -86, 12, COLOURS.paper),
    ink.path('M-44-40C-42-92 42-92 44-40Q0-54-44-40Z', COLOURS.coral),
  ];
  return place(
    [
      tube('M-34 200V220h6M32 200V220h10', FUR, 32),
      tube('M-46 72Q-88 100-84 146M46 72Q88 100 84 146', COAT, 28),
      [-84, 84].map((x) => ink.circle(x, 158, 17, FUR)),
      ink.path('M-46 50Q-84 120-68 200Q0 216 68 200Q84 120 46 50Z', COAT),
      stroke('M14 112h.1M16 144h.1M15 176h.1', COLOURS.gold, 12),
      tube('M-44 56Q0 76 44 56M-26 68l-4 48', COLOURS.coral, 15, 4),
      place(head, { rotate: nod }),
    ],
    at,
  );
}

export function livingPapa(options: Looking, opens?: Cue): string {
  return character('papa', papa, options, {
    opens,
    tap: { motion: 'squash', sound: 'hum' },
    tapped: { mood: 'laughing' },
  });
}
