import { seededRandom } from '@space-visitors/domain';
import { COLOURS } from '../theme';
import { flatSvg, inkedSvg, starPath, twinkle } from '@space-visitors/stories/svg';

const { ink, water, land, paper, gold, white, coral } = COLOURS;

export const EARTH = inkedSvg(
  100,
  100,
  `<circle cx="50" cy="50" r="46" fill="${water}" stroke="none"/>` +
    `<path d="M17 18A46 46 0 0 1 48 4c6 10-2 15-9 18s-4 12-14 14S8 34 9 29zM72 10A46 46 0 0 1 95 41c-9 4-14-3-17-10S64 18 72 10zM92 68A46 46 0 0 1 56 95c-5-9 2-14 10-16s12-14 26-11zM7 66c9-4 17 2 18 9s5 10 4 16A46 46 0 0 1 7 66z" fill="${land}" stroke="none"/>` +
    '<circle cx="50" cy="50" r="46" stroke-width="5"/>' +
    `<g stroke="none"><ellipse cx="36" cy="48" rx="4.5" ry="5.5" fill="${ink}"/><ellipse cx="64" cy="48" rx="4.5" ry="5.5" fill="${ink}"/>` +
    `<circle cx="37.5" cy="46" r="1.7" fill="${white}"/><circle cx="65.5" cy="46" r="1.7" fill="${white}"/>` +
    '<ellipse cx="26" cy="59" rx="6" ry="3.6" fill="#FF9DB4"/><ellipse cx="74" cy="59" rx="6" ry="3.6" fill="#FF9DB4"/></g>' +
    '<path d="M41 60q9 10 18 0" stroke-width="4"/>',
);

export const MOON = inkedSvg(
  48,
  48,
  '<circle cx="24" cy="24" r="21" fill="#F3EEDD" stroke-width="4"/>' +
    '<g fill="#CFC6AE" stroke="none"><circle cx="17" cy="18" r="5"/><circle cx="31" cy="28" r="6"/><circle cx="18" cy="33" r="3"/></g>',
);

export const SUN = inkedSvg(
  100,
  100,
  `<path transform="translate(50 50)" d="${starPath(12, 47, 36)}" fill="#FFB13D"/>` +
    `<circle cx="50" cy="50" r="30" fill="${gold}"/>` +
    '<path d="M35 47q4.5-6 9 0M56 47q4.5-6 9 0M42 57q8 9 16 0"/>' +
    '<g fill="#FF9D7A" stroke="none"><ellipse cx="32" cy="56" rx="4.5" ry="3"/><ellipse cx="68" cy="56" rx="4.5" ry="3"/></g>',
);

export const CAR = inkedSvg(
  120,
  56,
  '<path d="M4 24h18M10 34h14" stroke="#B9A97E" stroke-width="4"/>' +
    `<path d="M32 42v-11q0-6 8-7l9-13q3-4 8-4h22q5 0 9 5l10 12q17 1 17 11v7z" fill="${coral}"/>` +
    '<path d="M50 24l7-11h10v11zM73 24v-11h7l9 11z" fill="#CDEBFF" stroke-width="2.5"/>' +
    `<circle cx="51" cy="43" r="9" fill="${ink}"/><circle cx="97" cy="43" r="9" fill="${ink}"/>` +
    `<g fill="${paper}" stroke="none"><circle cx="51" cy="43" r="4"/><circle cx="97" cy="43" r="4"/></g>`,
);

const STARFIELD_SIDE = 900;

function starfield(): string {
  const random = seededRandom('night');
  const spot = (): number => Math.round(random() * STARFIELD_SIDE);
  const dots = (count: number): string => Array.from({ length: count }, () => `M${spot()} ${spot()}h.1`).join('');
  const twinkles = Array.from({ length: 22 }, () => twinkle(spot(), spot(), 5 + Math.round(random() * 5))).join('');
  return flatSvg(
    STARFIELD_SIDE,
    STARFIELD_SIDE,
    `<g stroke="${white}" stroke-linecap="round"><path d="${dots(110)}" stroke-width="2" opacity=".45"/>` +
      `<path d="${dots(40)}" stroke-width="3.4" opacity=".7"/></g><path d="${twinkles}" fill="${paper}" opacity=".8"/>`,
  );
}

export const STARFIELD = starfield();

export const RAYS = flatSvg(
  200,
  200,
  Array.from(
    { length: 12 },
    (_, i) => `<path d="M100 100L87 0h26z" fill="${gold}" opacity=".2" transform="rotate(${i * 30} 100 100)"/>`,
  ).join(''),
);
