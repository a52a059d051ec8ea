import { COLOURS, ink, place, stroke, type Placement } from '../../../kit';

/** One of the voices on the golden record, about 100 long. */
export function songbird(at: Placement): string {
  const parts = [
    ink.path('M26-22L48-26L34-13L48-4L26-4Z', COLOURS.gold, { width: 3.5 }),
    ink.path('M-50-12L-16-4C-18-44 34-44 34-8C34 36-36 42-50-12Z', COLOURS.coral, { width: 4 }),
    stroke('M-18 6Q-2 24 10 4M10-16q5-7 10 0M-4 28v12M8 26v14', undefined, 3.5),
  ];
  return place(parts, at);
}
