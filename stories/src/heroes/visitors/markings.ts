import { darken, line, oval, ovalPair, patch } from '../../svg';
import type { Coat } from '../rig/types';

/** Each is drawn around the point between the eyes, and keeps close to them, so that it fits every skull. */
export const MARKINGS = {
  patch: (gap, { pale }) => patch(oval(-gap - 2, -2, 12.5, 14), pale),
  freckles: (gap, { fur }) =>
    line([-gap, gap].map((x) => `M${x - 5} 12h.1m5 2h.1m5-2h.1`).join(''), 3, darken(fur, 0.5)),
  spectacles: (gap, { pale }) => patch(ovalPair(gap, -0.5, 11, 12), pale),
  heart: (_, { pale }) => patch('M0-5c-15-9-7-20 0-12c7-8 15 3 0 12z', pale),
  dapples: (gap, { shade }) =>
    patch(
      oval(-gap - 3, -14, 5) +
        oval(7 - gap, -19, 3) +
        oval(-gap - 11, -4, 3) +
        oval(gap + 10, -7, 4) +
        oval(gap + 2, -15, 3),
      shade,
    ),
  blaze: (_, { pale }) => patch('M0-27c7 4 3 20 9 40h-18c6-20 2-36 9-40z', pale),
  brows: (gap, { pale }) => patch(ovalPair(gap - 2, -14, 6, 4), pale),
} satisfies Record<string, (gap: number, coat: Coat) => string>;
