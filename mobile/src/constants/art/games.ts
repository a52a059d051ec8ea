import { inkedSvg } from '@space-visitors/stories/svg';
import { COLOURS } from '../theme';

const { ink, gold, white, mist, coral, water, land, header, paper, shadowGrey } = COLOURS;

const picture = (...shapes: string[]): string => inkedSvg(64, 64, shapes.join(''), 3);
const ball = (x: number, y: number, r: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
const box = (x: number, y: number, width: number, height: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="5" fill="${fill}"/>`;
const line = (path: string): string => `<path d="${path}"/>`;
const dotted = (path: string): string => `<path d="${path}" stroke-dasharray=".1 5.5"/>`;
const tilted = (degrees: number, shapes: string): string => `<g transform="rotate(${degrees} 32 60)">${shapes}</g>`;
const pointer = (x: number, y: number): string => `<path d="M${x} ${y}l-7-9h14z" fill="${coral}"/>`;
const goldIf = (isChosen: boolean): string => (isChosen ? gold : mist);

function star(x: number, y: number, r: number): string {
  const points = Array.from({ length: 10 }, (_, i) => {
    const [reach, angle] = [i % 2 === 0 ? r : r * 0.52, (i * Math.PI) / 5];
    return `${(x + reach * Math.sin(angle)).toFixed(1)},${(y - reach * Math.cos(angle)).toFixed(1)}`;
  });
  return `<polygon points="${points.join(' ')}" fill="${gold}" stroke-width="2"/>`;
}

function earth(x: number, y: number, r: number): string {
  const green = `<circle cx="${x - r * 0.2}" cy="${y - r * 0.15}" r="${r * 0.45}" fill="${land}" stroke="none"/>`;
  return ball(x, y, r, water) + green;
}

function sizes(isBig: boolean): string {
  return picture(
    ball(12, 49, 8, goldIf(!isBig)),
    ball(42, 38, 19, goldIf(isBig)),
    isBig ? pointer(42, 14) : pointer(12, 35),
  );
}

function distances(isFar: boolean): string {
  const visitors = ball(31, 40, 6, goldIf(!isFar)) + ball(54, 40, 6, goldIf(isFar));
  return picture(dotted('M20 40h32'), earth(12, 40, 10), visitors, pointer(isFar ? 54 : 31, 28));
}

function dial(needle: string): string {
  const zones = `<path d="M13 44a19 19 0 0 1 9-16" stroke="${land}" stroke-width="6"/><path d="M51 44a19 19 0 0 0-9-16" stroke="${coral}" stroke-width="6"/>`;
  return picture(
    `<path d="M4 52v-8a28 28 0 0 1 56 0v8z" fill="${white}"/>`,
    zones,
    `<path d="${needle}" stroke-width="4.5"/>`,
    ball(32, 44, 4, gold),
  );
}

function moonRing(visitor: string): string {
  const ring = `<circle cx="28" cy="37" r="23" fill="${mist}" stroke-dasharray=".1 5.5"/>`;
  return picture(ring, earth(24, 41, 7), ball(10, 21, 5.5, white), visitor);
}

const eared = (x: number, y: number, fill: string): string =>
  ball(x - 10, y - 11, 6, fill) + ball(x + 10, y - 11, 6, fill) + ball(x, y, 13, fill);

/** The picture beside an instruction, and on the tile of a game or a mission. */
export const GAME_ART = {
  big: sizes(true),
  small: sizes(false),
  twins: picture(ball(15, 40, 12, gold), ball(49, 40, 12, gold), line('M25 13h14M25 21h14')),
  tower: picture(box(5, 43, 54, 16, coral), box(14, 27, 36, 16, gold), box(23, 11, 18, 16, water)),
  near: distances(false),
  far: distances(true),
  inside: moonRing(star(38, 30, 9)),
  outside: moonRing(star(53, 11, 9)),
  map: picture(
    dotted('M6 26a32 32 0 0 1 32 32M6 7a51 51 0 0 1 51 51'),
    earth(15, 49, 12),
    ball(30, 37, 6, gold),
    ball(43, 22, 6, coral),
  ),
  fast: dial('M32 44l18-11'),
  slow: dial('M32 44l-18-8'),
  race: picture(
    `<path d="M13 8h42v30h-42z" fill="${white}"/>`,
    `<path d="M13 8h14v10h-14zM41 8h14v10h-14zM27 18h14v10h-14zM13 28h14v10h-14zM41 28h14v10h-14z" fill="${ink}" stroke="none"/>`,
    '<path d="M12 6v53" stroke-width="5"/>',
  ),
  podium: picture(box(4, 26, 19, 33, gold), box(23, 36, 19, 23, water), box(42, 46, 19, 13, coral), star(13, 13, 9)),
  cards: picture(
    tilted(-16, box(11, 11, 28, 40, header) + star(25, 31, 8)),
    tilted(16, box(25, 11, 28, 40, paper) + ball(39, 31, 7, coral)),
  ),
  shadow: picture(eared(43, 42, shadowGrey), eared(20, 27, gold), line('M15 25v1M25 25v1M16 32q4 3 8 0')),
  hops: picture(
    dotted('M10 42q11-34 22 0q11-44 22-8'),
    earth(10, 50, 8),
    ball(32, 50, 7, white),
    ball(54, 50, 7, white),
    star(54, 28, 9),
  ),
  pattern: picture(
    star(11, 52, 9),
    star(32, 52, 9),
    star(32, 32, 9),
    star(53, 52, 9),
    star(53, 32, 9),
    star(53, 12, 9),
  ),
};

export type GameArt = keyof typeof GAME_ART;

/** A leap that is longer and higher for each digit of `moons`. */
export function hopArt(moons: number): string {
  const half = 2 + 7.5 * String(moons).length;
  const leap = dotted(`M${32 - half} 54q${half} ${-half * 4} ${half * 2} 0`);
  return picture(leap, ball(32 - half, 56, 3, water), ball(32 + half, 55, 6, white));
}

export const QUESTION_MARK = picture(
  `<path d="M21 22c0-15 23-15 23 0c0 9-12 8-12 18M32 52v.1" stroke="${gold}" stroke-width="8"/>`,
);
