import type { Decoration } from '@space-visitors/domain';
import { inkedSvg } from '@space-visitors/stories/svg';
import { ACCENTS, COLOURS } from '@/constants/theme';

const { coral, gold, water, white } = COLOURS;
const [pink, orange, , , , , lilac] = ACCENTS;

const petal = (turn: number): string =>
  `<circle cx="24" cy="13" r="8.5" fill="${lilac}" transform="rotate(${turn} 24 25)"/>`;
const arch = (r: number, fill: string): string =>
  `<path d="M${24 - r} 36v-3a${r} ${r} 0 0 1 ${2 * r} 0v3z" fill="${fill}" stroke-width="2.4"/>`;

const SHAPES: Record<Decoration, string> = {
  heart: `<path d="M24 42C-6 22 10-2 24 14C38-2 54 22 24 42z" fill="${coral}"/><path d="M12 18q1-4 5-4" stroke="${white}"/>`,
  crown: `<path d="M9 39L5 13l11 9l8-14l8 14l11-9l-4 26z" fill="${gold}"/><circle cx="24" cy="30" r="3.5" fill="${coral}" stroke-width="2"/>`,
  bow: `<path d="M24 24C2 0-4 46 24 24C46 0 52 46 24 24M22 25l-8 16l7-1l3-12l3 12l7 1l-8-16" fill="${pink}"/><circle cx="24" cy="24" r="5" fill="${coral}"/>`,
  flower: `${[0, 72, 144, 216, 288].map(petal).join('')}<circle cx="24" cy="25" r="7" fill="${gold}"/>`,
  rainbow: arch(22, coral) + arch(16.5, gold) + arch(11, water) + arch(5.5, white),
  balloon: `<path d="M24 34q-5 5 0 7t-1 5" stroke-width="2.4"/><path d="M24 33C2 24 10 3 24 3s22 21 0 30l3 3h-6z" fill="${orange}"/><path d="M17 14q1-4 5-5" stroke="${white}"/>`,
};

export function decorationSvg(decoration: Decoration): string {
  return inkedSvg(48, 48, SHAPES[decoration], 3);
}
