import { COLOURS } from '../theme';
import { inkedSvg, twinkle } from '@space-visitors/stories/svg';

const { ink, gold, paper, white, coral, water, land } = COLOURS;
const STAR = 'M24 5l5.8 12.2l13.2 1.7l-9.7 9.2l2.5 13.2l-11.8-6.5l-11.8 6.5l2.5-13.2l-9.7-9.2l13.2-1.7z';
const SPEAKER = `<path d="M7 19h7l10-9v28l-10-9h-7z" fill="${ink}"/>`;
const bold = (path: string): string => `<path d="${path}" stroke-width="7"/>`;

const SHAPES = {
  back: bold('M29 10L15 24l14 14'),
  next: bold('M19 10l14 14l-14 14'),
  down: bold('M10 18l14 14l14-14'),
  close: bold('M13 13l22 22M35 13L13 35'),
  plus: bold('M24 10v28M10 24h28'),
  minus: bold('M10 24h28'),
  check: `<path d="M11 25l9 9l17-19" stroke-width="12"/><path d="M11 25l9 9l17-19" stroke="${white}" stroke-width="6"/>`,
  tick: `<circle cx="24" cy="24" r="21" fill="${land}" stroke-width="4"/><path d="M14 25l7 7l13-15" stroke-width="5.5"/>`,
  retry: `<path d="M38 27a14.5 14.5 0 1 1-6-15" stroke-width="6"/><path d="M37 5l3 15l-15-2z" fill="${ink}"/>`,
  gear: '<path d="M24 6v6M24 36v6M6 24h6M36 24h6M11.3 11.3l4 4M32.7 32.7l4 4M11.3 36.7l4-4M32.7 15.3l4-4" stroke-width="7"/><circle cx="24" cy="24" r="9.5" stroke-width="8"/>',
  erase: `<path d="M17 11h25v26h-25l-12-13z" fill="${white}"/><path d="M23 19l10 10M33 19l-10 10"/>`,
  mail: `<rect x="5" y="11" width="38" height="27" rx="5" fill="${paper}"/><path d="M7 14l17 13l17-13"/>`,
  speaker: `${SPEAKER}<path d="M31 18q4 6 0 12M37 12q9 12 0 24" stroke-width="4"/>`,
  stop: `<rect x="13" y="13" width="22" height="22" rx="4" fill="${ink}"/>`,
  play: `<path d="M15 8l25 16l-25 16z" fill="${gold}"/>`,
  pause: bold('M17 12v24M31 12v24'),
  brush: `<path d="M19 26L37 6c3-3 8 1 5 5L26 32z" fill="${coral}"/><path d="M19 26c-9-1-8 10-14 14c8 5 22 2 21-8z" fill="${water}"/>`,
  bulb: `<path d="M18 34c0-6-7-8-7-16a13 13 0 0 1 26 0c0 8-7 10-7 16z" fill="${gold}"/><path d="M18 34h12v5l-3 4h-6l-3-4z" fill="${white}"/>`,
  star: `<path d="${STAR}" fill="${gold}"/>`,
  sparkle: `<path d="${twinkle(24, 24, 21)}" fill="${white}"/>`,
  emptyStar: `<path d="${STAR}" fill="${white}"/>`,
  book: `<path d="M24 13c-5-4-12-5-19-4v27c7-1 14 0 19 4c5-4 12-5 19-4v-27c-7-1-14 0-19 4zv27" fill="${paper}"/>`,
  bookmark: `<path d="M12 4h24v40l-12-10l-12 10z" fill="${coral}"/>`,
  journal: `<rect x="10" y="5" width="31" height="38" rx="5" fill="${land}"/><rect x="20" y="13" width="14" height="10" rx="2" fill="${paper}" stroke-width="2.5"/><path d="M6 14h8M6 24h8M6 34h8"/>`,
  cup: `<path d="M13 11H5c0 9 4 13 11 14M35 11h8c0 9-4 13-11 14" stroke-width="6"/><path d="M13 11H5c0 9 4 13 11 14M35 11h8c0 9-4 13-11 14" stroke="${gold}" stroke-width="2"/><path d="M21 29h6v9h-6z" fill="${gold}" stroke-width="2.4"/><path d="M12 5h24v13a12 12 0 0 1-24 0z" fill="${gold}" stroke-width="2.4"/><rect x="13" y="37" width="22" height="7" rx="2.5" fill="${coral}" stroke-width="2.4"/><path d="M17 10v8q0 4 3 6" stroke="${white}" stroke-width="2.4"/>`,
  radar: `<circle cx="24" cy="24" r="19" fill="${water}"/><circle cx="24" cy="24" r="9"/><path d="M24 24l13-13"/><circle cx="24" cy="24" r="2" fill="${ink}"/>`,
  shield: `<path d="M24 5l17 6v12c0 10-7 17-17 21c-10-4-17-11-17-21v-12z" fill="${coral}"/>`,
  lock: `<path d="M15 22v-6a9 9 0 0 1 18 0v6" stroke-width="5"/><rect x="9" y="21" width="30" height="22" rx="6" fill="${gold}"/><path d="M24 29v6" stroke-width="5"/>`,
  clock: `<circle cx="24" cy="24" r="19" fill="${white}"/><path d="M24 13v11l8 5"/>`,
  sun: `<path d="M24 3v4M24 41v4M3 24h4M41 24h4M9 9l3 3M36 36l3 3M9 39l3-3M36 12l3-3"/><circle cx="24" cy="24" r="11" fill="${gold}"/>`,
  telescope: `<path d="M24 27l-9 17M24 27l9 17"/><path d="M4 25l13-7l5 10l-14 6z" fill="${white}"/><path d="M16 15L37 5l7 15l-21 10z" fill="${coral}"/>`,
  moon: `<path d="M27 6a18.5 18.5 0 1 0 15 26a15 15 0 0 1-15-26z" fill="${gold}"/>`,
  hand: `<path d="M15 27v-15a3.3 3.3 0 0 1 6.6 0v-4a3.3 3.3 0 0 1 6.6 0v2a3.3 3.3 0 0 1 6.6 0v5a3.2 3.2 0 0 1 6.4 0v15c0 8-5 14-13 14c-10 0-14-6-21-17c-2-4 3-6 5-3zM21.6 12v10M28.2 10v12M34.8 15v8" fill="${gold}" stroke-width="3"/>`,
  rocket: `<g transform="rotate(40 24 24)"><path d="M19 36l5 10l5-10z" fill="${gold}" stroke-width="3"/><path d="M16 24l-7 13h30l-7-13z" fill="${coral}" stroke-width="3"/><path d="M24 1c10 8 10 22 7 35h-14c-3-13-3-27 7-35z" fill="${white}" stroke-width="3"/><circle cx="24" cy="18" r="4" fill="${water}" stroke-width="2.5"/></g>`,
  noInternet: `<path d="M14 37a9 9 0 0 1-1-18a12 12 0 0 1 23 1a8.5 8.5 0 0 1-1 17z" fill="${white}"/><path d="M10 42L39 8" stroke-width="4.5"/>`,
  globe: `<circle cx="24" cy="24" r="19" fill="${water}"/><path d="M13 13c8-4 13 2 9 7s-3 9-9 7s-6-10 0-14zM30 27c6-4 10 0 6 6s-11 0-6-6z" fill="${land}" stroke="none"/>`,
};

export type IconName = keyof typeof SHAPES;

export function iconSvg(name: IconName): string {
  return inkedSvg(48, 48, SHAPES[name]);
}
