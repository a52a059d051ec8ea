import { inkedSvg } from '@space-visitors/stories/svg';
import { COLOURS } from '../../../constants/theme';

/** The top of Earth, twice as wide as it is tall. */
export const HORIZON = inkedSvg(
  600,
  300,
  `<path d="M2 316a298 298 0 0 1 596 0z" fill="${COLOURS.water}" stroke="${COLOURS.water}" stroke-width="34" opacity=".22"/>` +
    `<path d="M2 316a298 298 0 0 1 596 0z" fill="${COLOURS.water}" stroke="none"/>` +
    `<path d="M62 137A298 298 0 0 1 238 24c26 22 10 44-14 62s6 52-34 76S96 170 62 137zM392 33A298 298 0 0 1 572 194c-50 20-96-6-104-46s-78-26-96-58s4-44 20-57zM270 214c34-24 96-8 92 30s-70 56-98 30s-14-46 6-60z" fill="${COLOURS.land}" stroke="none"/>` +
    '<path d="M2 316a298 298 0 0 1 596 0"/>',
  4,
);
